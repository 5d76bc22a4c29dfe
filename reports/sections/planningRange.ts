import {
  calculateLocalRange,
  getPriceSource,
  getTaxBasis,
  isOutsideLocalRange,
} from '@/domain/priceSource';

import { renderDefinition, renderNote, renderSection } from '../elements';
import { html, type Html } from '../html';
import type { ReportContext } from '../types';

function renderLocalRange({ project, t, formatAmount }: ReportContext): Html | null {
  const localRange = calculateLocalRange(project);
  if (!localRange) return null;

  const { low, high, sourceCount, dataYear } = localRange;
  const isOutside = isOutsideLocalRange(project.snapshot.mid, localRange);
  const range = t('range', { low: formatAmount(low), high: formatAmount(high) });
  return html`<p class="callout ${isOutside ? 'warning' : 'information'}">
    <strong>${t('report.localRange.title', { range })}</strong>
    ${t('report.localRange.sources', { count: sourceCount, year: dataYear })}
    ${isOutside && t('report.localRange.outside')}
  </p>`;
}

export function renderPlanningRange(context: ReportContext): Html {
  const { project, t, formatAmount } = context;
  const { low, mid, high } = project.snapshot;
  // Rounding gives a very small estimate equal bounds.
  const midPositionPct = high === low ? 50 : Math.round(((mid - low) / (high - low)) * 100);
  const { type, year } = getPriceSource(project);
  const source = t(`priceSources.${type}`, { year });

  return renderSection(t('report.range.title'), [
    html`<div class="range" style="--mid-position: ${midPositionPct}%">
      <dl class="range-mid">${renderDefinition(t('report.range.mid'), formatAmount(mid))}</dl>
      <div class="range-bar"></div>
      <dl class="range-bounds">
        ${renderDefinition(t('report.range.low'), formatAmount(low))}
        ${renderDefinition(t('report.range.high'), formatAmount(high))}
      </dl>
    </div>`,
    renderNote(t('report.range.source', { source })),
    renderNote(`${t(`taxBasis.${getTaxBasis(project)}`)} ${t('feesExcluded')}`),
    renderLocalRange(context),
  ]);
}
