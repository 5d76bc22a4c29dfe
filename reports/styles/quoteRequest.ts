import { COLORS, NARROW_SCREEN } from './tokens';

export const QUOTE_REQUEST_STYLES = `
.value { width: 13%; text-align: center; }
tbody th, td { height: 2.8rem; vertical-align: middle; }
td.value { border-left: 1px solid ${COLORS.strongLine}; border-bottom-color: ${COLORS.strongLine}; }
td.value:last-child { border-right: 1px solid ${COLORS.strongLine}; }

.form { display: flex; flex-wrap: wrap; border: solid ${COLORS.strongLine}; border-width: 1px 0 0 1px; }
.form > div {
  width: 50%;
  min-height: 3.9rem;
  padding: 0.4rem 0.6rem;
  border: solid ${COLORS.strongLine};
  border-width: 0 1px 1px 0;
}
.form > .multiline { width: 100%; min-height: 11rem; }
.option { display: inline-flex; align-items: center; gap: 0.5rem; margin: 0.3rem 1.4rem 0 0; }
.option::before { content: ''; width: 1.1rem; height: 1.1rem; border: 1px solid ${COLORS.text}; }

${NARROW_SCREEN} {
  tbody th, td { height: auto; }
  tbody tr > td.value, tbody tr > td.value:last-child {
    width: calc(50% - 0.6rem);
    height: 2rem;
    margin-right: 0.6rem;
    border: 0;
    border-bottom: 1px solid ${COLORS.strongLine};
  }
  td.value::before { align-self: flex-end; }
  .form > div { width: 100%; }
}`;
