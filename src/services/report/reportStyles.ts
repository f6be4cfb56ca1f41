import { PDF_MARGIN_POINTS } from '../../ports/DocumentSharer';
import { COLORS_BY_THEME } from '../../theme/tokens';

const { text, textMuted, primary, border, chartLine } = COLORS_BY_THEME.light;

export const TABLE_ROW_HEIGHT = 17;

/**
 * 720 CSS pixels are the 7.5 inches between the margins. The width is fixed so that a print engine
 * with another pixel size scales the page and does not reflow it. Nothing depends on a CSS
 * background, which printing may drop, or on a hue.
 */
export const REPORT_STYLES = `
@page { size: letter; margin: ${PDF_MARGIN_POINTS}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  width: 720px; color: ${text}; overflow-wrap: anywhere; -webkit-text-size-adjust: none;
  font: 11px/15px -apple-system, Roboto, Helvetica, Arial, sans-serif;
}
small { font-size: 10px; font-weight: 400; color: ${textMuted}; }

header { display: flex; justify-content: space-between; align-items: flex-end; }
.brand { color: ${primary}; font-weight: 800; letter-spacing: 1.5px; text-transform: uppercase; }
h1 { font-size: 22px; line-height: 28px; font-weight: 800; letter-spacing: -0.4px; }
.blank { width: 200px; padding-top: 13px; border-bottom: 1px solid ${textMuted}; }

section { margin-top: 12px; break-inside: avoid; }
h2 {
  display: flex; justify-content: space-between; align-items: baseline; gap: 16px;
  margin-bottom: 5px; padding-bottom: 3px; border-bottom: 1.5px solid ${primary};
  color: ${primary}; font-size: 13px; font-weight: 800;
}
.columns { display: flex; justify-content: space-between; align-items: flex-start; gap: 20px; }
.setting > * { display: block; }
.setting b { font-size: 13px; }

table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
tr { height: ${TABLE_ROW_HEIGHT}px; break-inside: avoid; }
tbody tr { border-top: 1px solid ${border}; }
th { font-weight: inherit; text-align: left; }
thead { font-size: 10px; color: ${textMuted}; }
.figures { width: 296px; }
.figures td, .figures thead th + th { width: 76px; text-align: right; }
.figures tbody tr:first-child, .figures .current { font-weight: 700; }
.figures tbody tr:last-child > * { color: ${textMuted}; font-weight: 400; }
.empty {
  display: flex; align-items: center; justify-content: center; align-self: stretch; width: 400px;
  border: 1px dashed ${textMuted}; border-radius: 8px; color: ${textMuted};
}

svg { flex: none; overflow: visible; font-size: 10px; fill: ${textMuted}; }
.grid { stroke: ${border}; }
.bar { fill: ${chartLine}; stroke: ${primary}; stroke-width: 0.75; }
.series { fill: none; stroke: ${primary}; stroke-width: 1.75; stroke-linejoin: round; }
.dot { fill: ${primary}; }
.previous { stroke: ${text}; stroke-width: 1.25; stroke-dasharray: 4 3; }

.insight { flex: 1; }
.insight:last-child { flex: 2; }
.insight > small, .insight > b { display: block; }
.insight > small { line-height: 13px; }
.insight table { margin: 2px 0; }
.insight td { white-space: nowrap; }
.tag { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; }
.insight th ~ td { width: 1%; padding-left: 8px; }
.insight .value { font-weight: 700; text-align: right; }
footer { margin-top: 10px; padding-top: 5px; border-top: 1px solid ${textMuted}; line-height: 13px; }

.notes { margin-top: 0; break-before: page; break-inside: auto; }
.notes table { table-layout: fixed; }
.notes td { padding: 3px 12px 3px 0; vertical-align: top; white-space: pre-wrap; }
`;
