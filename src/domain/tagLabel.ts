/** The label as it is stored and shown: Unicode-normalized, trimmed, with single spaces. */
export function normalizeTagLabel(text: string): string {
  return text.normalize('NFKC').trim().replace(/\s+/g, ' ');
}

/** Two labels with the same key are the same tag. */
export function getTagKey(label: string): string {
  return normalizeTagLabel(label).toLowerCase();
}
