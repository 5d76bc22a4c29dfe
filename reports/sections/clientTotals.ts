import { calculateClientTotals } from '@/domain/markup';

import { renderDefinition, renderNote, renderSection } from '../elements';
import { html, type Html } from '../html';
import type { ReportContext } from '../types';

export function renderClientTotals({ project, t, formatters, formatAmount }: ReportContext): Html {
  const totals = calculateClientTotals(project.snapshot, project.markupPct);
  const markupLabel = t('report.clientTotals.markup', {
    percent: formatters.formatPercent(project.markupPct / 100),
  });

  return renderSection(t('report.clientTotals.title'), [
    html`<dl class="amounts">
      ${renderDefinition(t('report.clientTotals.cost'), formatAmount(totals.cost))}
      ${renderDefinition(markupLabel, formatAmount(totals.markupAmount))}
      ${renderDefinition(t('report.clientTotals.total'), formatAmount(totals.clientTotal), 'total')}
    </dl>`,
    renderNote(
      t('report.clientTotals.note', { percent: formatters.formatPercent(totals.marginRate) }),
    ),
  ]);
}
