import { COLORS, NARROW_SCREEN } from './tokens';

export const PROJECT_STYLES = `
.own-copy-notice { padding: 0.5rem 1rem; border-radius: 4px; color: #FFF; background: ${COLORS.danger}; }
.own-copy-notice strong { margin-right: 0.5rem; letter-spacing: 0.06em; text-transform: uppercase; }
.own-copy-notice + .letterhead { margin-top: 1rem; }
.app-name { display: flex; align-items: center; gap: 0.8rem; font-size: 1.5rem; font-weight: 700; }
.callout strong { display: block; }
.callout.warning { color: ${COLORS.warning}; background: ${COLORS.warningTint}; }

.range { padding: 0.9rem 1.4rem; border-radius: 4px; background: ${COLORS.tint}; }
.range dd { font-size: 1.2rem; font-weight: 700; white-space: nowrap; }
.range-mid { width: calc(2 * var(--mid-position)); min-width: min-content; text-align: center; }
.range-mid dd { font-size: 2.4rem; line-height: 1.15; color: ${COLORS.brand}; }
.range-bar { position: relative; height: 8px; margin: 0.8rem 0 0.5rem; border-radius: 4px; background: ${COLORS.bar}; }
.range-bar::after {
  content: '';
  position: absolute;
  top: -5px;
  left: calc(var(--mid-position) - 9px);
  width: 12px;
  height: 12px;
  border: 3px solid ${COLORS.tint};
  border-radius: 50%;
  background: ${COLORS.brand};
}
.range-bounds { display: flex; flex-wrap: wrap; gap: 0.3rem 1rem; }
.range-bounds > :last-child { margin-left: auto; text-align: right; }

.amounts { border-top: 1px solid ${COLORS.line}; }
.amounts > div { display: flex; flex-wrap: wrap; gap: 0 1rem; padding: 0.3rem 0.6rem; }
.amounts dt { font-size: 1em; color: inherit; }
.amounts dd { margin-left: auto; white-space: nowrap; }
.amounts .subtotal { border-top: 1px solid ${COLORS.text}; font-weight: 700; }
.amounts .included { padding-top: 0; padding-left: 1.6rem; font-style: italic; color: ${COLORS.secondary}; }
.amounts .total { border-bottom: 2px solid ${COLORS.text}; font-weight: 700; background: ${COLORS.tint}; }

.materials tbody th, .materials td.value { font-weight: 400; }
.materials .value { width: 15%; white-space: nowrap; }
.materials .value:nth-child(2) { text-align: left; }
.flag { font-weight: 700; color: ${COLORS.danger}; }
.quote-notes { margin-top: 0.3rem; padding-left: 0.6rem; border-left: 2px solid ${COLORS.line}; }
.other-currency { margin-top: 1rem; }

${NARROW_SCREEN} {
  .own-copy-notice strong { display: block; }
  .short-amounts .amounts > div { flex-wrap: nowrap; }
  .range { padding: 0.9rem 1rem; }
  .range-mid dd { font-size: 2rem; }
  .long-amounts .range-mid dd { font-size: 1.3rem; }
  .long-amounts .range-bounds dd { font-size: 1rem; }
  .materials tbody th { font-weight: 600; }
  .materials .value { width: 100%; }
  .short-amounts .schedule th { flex: 1 0 60%; order: -2; padding-right: 0.6rem; }
  .short-amounts .schedule td.value { display: block; width: 30%; text-align: left; }
  .short-amounts .schedule td.value:nth-last-child(2) { width: 40%; }
  .short-amounts .schedule td.value::before { display: block; font-size: 0.86rem; }
  .short-amounts .schedule td.value:not(:last-child) { align-self: flex-end; }
  .short-amounts .schedule td.value:last-child { order: -1; width: auto; }
  .short-amounts .schedule td.value:last-child::before { content: none; }
}`;
