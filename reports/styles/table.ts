import { COLORS, NARROW_SCREEN } from './tokens';

export const TABLE_STYLES = `
table { width: 100%; border-spacing: 0; }
thead { display: table-header-group; break-after: avoid; }
tr, .closing { break-inside: avoid; }
.closing { break-before: avoid; }
th, td { padding: 0.42rem 0.6rem; text-align: left; vertical-align: baseline; }
thead th { font-size: 0.88rem; vertical-align: bottom; color: #FFF; background: ${COLORS.text}; }
tbody th, td { border-bottom: 1px solid ${COLORS.line}; }
tbody th { font-weight: 600; overflow-wrap: anywhere; }
.description { font-size: 0.92rem; font-weight: 400; color: ${COLORS.secondary}; }
.marker { width: 2.6rem; padding-right: 0; white-space: nowrap; }
td.marker { font-weight: 600; color: ${COLORS.brand}; }
.value { width: 11%; text-align: right; }
td.value { white-space: nowrap; }
td.value:last-child { font-weight: 600; }
tr.subtotal > * { border-top: 1px solid ${COLORS.text}; font-weight: 700; }
tr.total > * { border-bottom: 2px solid ${COLORS.text}; font-weight: 700; background: ${COLORS.tint}; }
tr.total > td.value { font-weight: 700; }
.long-amounts td.value { font-size: 0.88rem; }

${NARROW_SCREEN} {
  table, tbody { display: block; }
  table { border-top: 2px solid ${COLORS.text}; }
  thead, .unused { display: none; }
  tr {
    position: relative;
    display: flex;
    flex-wrap: wrap;
    gap: 0.2rem 0;
    padding: 0.7rem 0;
    border-bottom: 1px solid ${COLORS.line};
  }
  .numbered tr { padding-left: 1.8rem; }
  tr.subtotal { border-top: 1px solid ${COLORS.text}; }
  tr.total { border-bottom: 2px solid ${COLORS.text}; }
  tbody tr > th, tbody tr > td, tr.subtotal > *, tr.total > * { padding: 0; border: 0; background: none; }
  td.marker { position: absolute; left: 0; width: auto; }
  tbody th { width: 100%; }
  td.value { display: flex; justify-content: space-between; gap: 0.6rem; width: 100%; }
  .long-amounts td.value { font-size: 0.92rem; }
  td.value::before {
    content: attr(data-label);
    font-size: 0.92rem;
    font-weight: 400;
    text-align: left;
    white-space: normal;
    color: ${COLORS.secondary};
  }
  .unused + td.value::before { content: none; }
  .unused + td.value { width: auto; margin-left: auto; }
  .closing tr:not(.subtotal) th { width: auto; }
}`;
