import type { Html } from './html';

/** The page is for paper, so it does not use the app's dark palette. It fits both A4 and US Letter. */
export const SUMMARY_STYLE: Html = {
  markup: `
@page { margin: 11mm 14mm; }
* { box-sizing: border-box; margin: 0; }
html { background: #fff; color: #111317; print-color-adjust: exact; -webkit-print-color-adjust: exact;
  font: 12px/1.4 Inter, -apple-system, 'Segoe UI', Roboto, 'Helvetica Neue', Arial, sans-serif; }
body { max-width: 182mm; margin: 0 auto; display: flex; flex-direction: column; gap: 16px;
  overflow-wrap: anywhere; }
header { border-bottom: 2px solid; padding-bottom: 12px; }
.eyebrow, h2 { font-size: 10px; font-weight: 700; letter-spacing: .09em; text-transform: uppercase; }
h1 { font-size: 26px; line-height: 1.2; letter-spacing: -.02em; margin: 6px 0 2px; }
h1.long { font-size: 16px; }
header p:last-child { font-size: 14px; }
header span { white-space: nowrap; }
h2 { border-bottom: 1px solid #c9ccd2; padding-bottom: 4px; margin-bottom: 6px; }
.muted, dt, figcaption, footer { color: #565b65; }
.columns { display: flex; gap: 24px; }
.columns > * { flex: 1; min-width: 0; }
.columns > figure { flex: none; }
img { display: block; max-width: min(332px, 100vw - 32px); max-height: 216px; border-radius: 6px; }
figcaption { font-size: 10px; margin-top: 4px; }
dl { display: grid; grid-template-columns: auto 1fr; align-content: start; }
dt, dd { padding: 5px 0; border-bottom: 1px solid #e6e8eb; }
dt { padding-right: 16px; white-space: nowrap; }
dt:first-of-type, dd:first-of-type { padding-top: 0; }
dt:last-of-type, dd:last-of-type { border: 0; }
h1, dd span { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; }
.figures { display: flex; flex-wrap: wrap; gap: 4px 32px; margin: 8px 0 6px; }
.figures b { display: block; font-size: 17px; line-height: 1.25; letter-spacing: -.01em; }
svg { display: block; width: 100%; font-size: 10px; }
svg text { fill: #565b65; }
svg .key { fill: #111317; font-weight: 700; }
svg .braking { fill: #c4261d; }
ul { list-style: none; padding: 0; display: grid; gap: 3px; font-size: 11px; }
li { display: flex; gap: 8px; }
li > bdi { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
li > b { flex: none; width: 10px; }
li > b.braking { color: #c4261d; }
time { flex: none; font-variant-numeric: tabular-nums; }
.files { font-size: 11px; grid-template-columns: 116px 1fr; }
.files dt, .files dd { padding: 1px 0; border: 0; }
code, .files dt { font: 10.5px/15px ui-monospace, Menlo, Consolas, monospace; color: #111317; }
footer { font-size: 10px; display: grid; gap: 4px; border-top: 1px solid #c9ccd2; padding-top: 8px; }
@media print {
  body { min-height: 99vh; }
  footer { margin-top: auto; }
}
@media screen { body { gap: 20px; padding: 32px 16px; box-sizing: content-box; } }
@media screen and (max-width: 560px) { .columns { flex-direction: column; gap: 16px; } }
`,
};
