import {
  calculateAllowanceRate,
  calculateBudget,
  calculateContingency,
  isStructuralCategory,
} from '@/domain/estimate';
import { COST_COMPONENTS } from '@/domain/types';

import { renderDefinition, renderNote, renderSection } from '../elements';
import { html, type Html } from '../html';
import type { ReportContext } from '../types';

export function renderCostSummary({ project, t, formatters, formatAmount }: ReportContext): Html {
  const { snapshot } = project;
  const contingency = calculateContingency(snapshot);
  const budget = calculateBudget(snapshot);
  const allowanceLabel = t('report.summary.allowances', {
    percent: formatters.formatPercent(calculateAllowanceRate(project)),
  });
  const contingencyLabel = t('report.summary.contingency', {
    percent: formatters.formatPercent(snapshot.contingencyPct / 100),
  });
  const reasonKey = isStructuralCategory(project.category) ? 'structuralReason' : 'standardReason';

  return renderSection(t('report.summary.title'), [
    html`<dl class="amounts">
      ${COST_COMPONENTS.map((component) =>
        renderDefinition(t(`costComponents.${component}`), formatAmount(snapshot[component])),
      )}
      ${renderDefinition(t('report.summary.midpoint'), formatAmount(snapshot.mid), 'subtotal')}
      ${
        snapshot.allowances > 0 &&
        renderDefinition(allowanceLabel, formatAmount(snapshot.allowances), 'included')
      }
      ${renderDefinition(contingencyLabel, formatAmount(contingency))}
      ${renderDefinition(t('report.summary.total'), formatAmount(budget), 'total')}
    </dl>`,
    renderNote(t(`report.summary.${reasonKey}`)),
  ]);
}
