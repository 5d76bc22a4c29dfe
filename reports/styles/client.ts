import { COLORS, NARROW_SCREEN } from './tokens';

export const CLIENT_STYLES = `
.headline {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.4rem 2rem;
  margin-top: 1.2rem;
  padding: 0.9rem 1.2rem;
  border-radius: 4px;
  background: ${COLORS.tint};
  break-inside: avoid;
}
.headline strong { font-size: 1.15rem; }
.headline-amount { font-size: 2.2rem; font-weight: 700; line-height: 1.2; color: ${COLORS.brand}; }
.terms .user-text { display: block; unicode-bidi: plaintext; }

@media print {
  section { margin-top: 1.3rem; }
  tbody th, td { padding-top: 0.27rem; padding-bottom: 0.27rem; vertical-align: top; }
  .description { float: right; width: 63%; line-height: 1.52; }
  tr.total > *, .long-amounts tr.total > td.value { padding-block: 0.6rem; font-size: 1.15rem; }
}
${NARROW_SCREEN} {
  .long-amounts .headline-amount { font-size: 1.25rem; }
  td.value { width: auto; margin-left: auto; padding-left: 0.8rem; }
  td.value::before { content: none; }
  .short-amounts tr { flex-wrap: nowrap; gap: 0.8rem; }
}`;
