import { REPORT_STYLES } from './reportStyles';

// Mustache escapes every {{value}}. Triple braces would let a note or a tag inject markup.

const CHART = `
<svg role="img" aria-label="{{title}}" width="{{width}}" height="{{height}}">
  <text y="11">{{title}}</text>
  {{#valueTicks}}
  <line class="grid" x1="{{plotLeft}}" x2="{{width}}" y1="{{y}}" y2="{{y}}"/>
  <text x="{{plotLeft}}" y="{{y}}" dx="-5" dy="3" text-anchor="end">{{label}}</text>
  {{/valueTicks}}
  {{#dateTicks}}<text x="{{x}}" y="{{height}}" dy="-2" text-anchor="middle">{{label}}</text>{{/dateTicks}}
  {{#bars}}<path class="bar" d="M{{x}} {{y}}h{{width}}v{{height}}H{{x}}z"/>{{/bars}}
  {{#linePath}}<path class="series" d="{{linePath}}"/>{{/linePath}}
  {{#dots}}<circle class="dot" cx="{{x}}" cy="{{y}}" r="2.5"/>{{/dots}}
  {{#previousMean}}
  <line class="previous" x1="{{plotLeft}}" x2="{{width}}" y1="{{y}}" y2="{{y}}"/>
  <path class="previous" d="M{{width}} 8m-108 0h18"/>
  <text x="{{width}}" y="11" text-anchor="end">{{labels.previousMean}}</text>
  {{/previousMean}}
</svg>`;

const FIGURES = `
<section>
  <h2>{{title}} <small>{{source}}</small></h2>
  <div class="columns">
    <table class="figures">
      <thead><tr><th></th><th>{{labels.current}}</th>{{#hasPrevious}}<th>{{labels.previous}}</th>{{/hasPrevious}}</tr></thead>
      <tbody>
        {{#rows}}
        <tr><th>{{label}}</th><td class="current">{{currentText}}</td>{{#hasPrevious}}<td>{{previousText}}</td>{{/hasPrevious}}</tr>
        {{/rows}}
      </tbody>
    </table>
    {{#chart}}${CHART}{{/chart}}
    {{^chart}}<p class="empty">{{labels.empty}}</p>{{/chart}}
  </div>
</section>`;

const SETTINGS = `
<section>
  <h2>{{labels.settings}} <small>{{device}}{{#isPending}} · {{labels.settingsPending}}{{/isPending}}</small></h2>
  <div class="columns">
    {{#items}}
    <p class="setting"><small>{{label}}</small><b>{{value}}</b><small>{{detail}}</small></p>
    {{/items}}
  </div>
</section>`;

const INSIGHT = `
<div class="insight">
  <small>{{label}}</small>
  <b>{{heading}}</b>
  <table>
    {{#barPairs}}
    {{#title}}
    <tr>
      <th><p class="tag">{{title}}</p></th>
      <td><small>{{first.label}}</small></td><td class="value">{{first.valueText}}</td>
      <td><small>{{second.label}}</small></td><td class="value">{{second.valueText}}</td>
    </tr>
    {{/title}}
    {{^title}}
    <tr><td>{{first.label}}</td><td class="value">{{first.valueText}}</td></tr>
    <tr><td>{{second.label}}</td><td class="value">{{second.valueText}}</td></tr>
    {{/title}}
    {{/barPairs}}
  </table>
  <small>{{groupDefinition}} {{detail}}</small>
</div>`;

const NOTES = `
<section class="notes">
  <h2>{{labels.notes}} <small>{{labels.notesSource}} · {{period}}</small></h2>
  <table>
    <colgroup><col width="116"><col width="56"><col><col width="150"></colgroup>
    <thead><tr><th>{{labels.date}}</th><th>{{labels.severity}}</th><th>{{labels.note}}</th><th>{{labels.tags}}</th></tr></thead>
    <tbody>
      {{#notes}}
      <tr><td>{{date}}</td><td>{{severity}}</td><td>{{note}}</td><td>{{tags}}</td></tr>
      {{/notes}}
    </tbody>
  </table>
</section>`;

export const REPORT_TEMPLATE = `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <title>{{labels.title}}</title>
  <style>${REPORT_STYLES}</style>
</head>
<body>
  <header>
    <div>
      <p class="brand">{{appName}}</p>
      <h1>{{labels.title}}</h1>
      <p><b>{{period}}</b>{{#previousPeriod}} <small>· {{previousPeriod}}</small>{{/previousPeriod}}</p>
    </div>
    <div>
      <p class="blank"><small>{{labels.patient}}</small></p>
      <p class="blank"><small>{{labels.birthDate}}</small></p>
    </div>
  </header>
  {{#isIncomplete}}<p><b>{{labels.incomplete}}</b></p>{{/isIncomplete}}
  {{#settings}}${SETTINGS}{{/settings}}
  {{#sections}}${FIGURES}{{/sections}}
  <section>
    <h2>{{labels.insights}} <small>{{labels.insightsSource}}</small></h2>
    <div class="columns">{{#insights}}${INSIGHT}{{/insights}}</div>
    {{^insights}}<p>{{missingInsightsReason}}</p>{{/insights}}
  </section>
  <footer><small>{{labels.disclaimer}}</small></footer>
  {{#notes.length}}${NOTES}{{/notes.length}}
</body>
</html>`;
