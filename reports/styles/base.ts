import { COLORS, FONT_FAMILY, NARROW_SCREEN } from './tokens';

// Spacing is always a top margin, because a trailing bottom margin can add a blank page.
// A section stays on one page where it fits, because WebKit neither repeats a table header nor
// keeps a heading with what follows it.
export const BASE_STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html {
  font: 9pt/1.4 ${FONT_FAMILY};
  font-variant-numeric: tabular-nums;
  color: ${COLORS.text};
  background: #FFF;
  color-scheme: only light;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: 100%;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
h1 { margin-top: 0.3rem; font-size: 2.1rem; line-height: 1.2; letter-spacing: -0.01em; }
h2 { padding-bottom: 0.5rem; font-size: 1.25rem; break-after: avoid; }
h3, dt, .note { font-size: 0.92rem; color: ${COLORS.secondary}; }
ul { padding-left: 1.2rem; }
li { margin-top: 0.15rem; }
li::marker { color: ${COLORS.strongLine}; }
section { margin-top: 1.7rem; }
section > .note { margin-top: 0.6rem; break-before: avoid; }
section > .note + .note { margin-top: 0; }
section, .unsplittable, .callout { break-inside: avoid; }
.user-text { white-space: pre-wrap; word-break: break-word; overflow-wrap: anywhere; }
.callout { margin-top: 1rem; padding: 0.7rem 1rem; border-radius: 4px; background: ${COLORS.tint}; }
.columns { display: flex; gap: 1rem 2rem; }
.columns > div { flex: 1; padding-top: 0.5rem; border-top: 1px solid ${COLORS.line}; }

.letterhead {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.8rem 2rem;
  padding-bottom: 1.1rem;
  border-bottom: 2px solid ${COLORS.text};
}
.letterhead img { flex: none; max-width: 230px; max-height: 76px; }
.business-name { font-size: 1.7rem; font-weight: 700; line-height: 1.2; color: ${COLORS.text}; }
.letterhead > .business-name { flex: 1; }
.contact { max-width: 55%; text-align: right; color: ${COLORS.secondary}; }
.contact:first-child { text-align: left; }
.contact .business-name { padding-bottom: 0.15rem; font-size: 1.2rem; }

.letterhead + .title-block { margin-top: 1.4rem; }
.document-line { display: flex; align-items: baseline; justify-content: space-between; gap: 1rem; }
.document-line strong { color: ${COLORS.brand}; letter-spacing: 0.08em; text-transform: uppercase; }
.document-line time { flex: none; }
.details { display: flex; flex-wrap: wrap; margin-top: 1rem; border-bottom: 1px solid ${COLORS.line}; }
.details > div { width: 25%; padding: 0.5rem 1rem 0.5rem 0; border-top: 1px solid ${COLORS.line}; }
.details > .half { width: 50%; }
.details > .full { width: 100%; }
.details dd { font-weight: 600; }

@media screen {
  html { font-size: 14px; }
  body { max-width: 820px; margin: 0 auto; padding: 28px; }
}
${NARROW_SCREEN} {
  body { padding: 20px 16px; }
  h1 { font-size: 1.6rem; }
  .letterhead { flex-wrap: wrap; }
  .contact { width: 100%; max-width: none; text-align: left; }
  .columns { flex-direction: column; }
  .details > div { width: 50%; }
  .details > .half { width: 100%; }
}`;
