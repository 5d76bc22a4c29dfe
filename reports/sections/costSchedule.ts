import { calculateBudget, calculateContingency } from '@/domain/estimate';
import { buildProjectSchedule } from '@/domain/schedule';
import { COST_COMPONENTS, type CostSplit } from '@/domain/types';

import { renderSection } from '../elements';
import type { Html } from '../html';
import { renderTable } from '../table';
import type { ReportContext } from '../types';

export function renderCostSchedule({ project, t, formatters, formatAmount }: ReportContext): Html {
  const { snapshot } = project;
  const contingency = calculateContingency(snapshot);
  const budget = calculateBudget(snapshot);
  const formatValues = (split: CostSplit | null, total: number) => [
    ...COST_COMPONENTS.map((component) => split && formatAmount(split[component])),
    formatAmount(total),
  ];

  return renderSection(
    t('report.schedule.title'),
    renderTable({
      className: 'numbered schedule',
      markerLabel: t('report.schedule.number'),
      titleLabel: t('report.schedule.item'),
      valueLabels: [
        ...COST_COMPONENTS.map((component) => t(`costComponents.${component}`)),
        t('report.schedule.total'),
      ],
      rows: buildProjectSchedule(project).map((item) => ({
        marker: item.number,
        title: item.title,
        description: item.description,
        values: formatValues(item, item.total),
      })),
      closingRows: [
        {
          title: t('report.schedule.midpoint'),
          values: formatValues(snapshot, snapshot.mid),
          className: 'subtotal',
        },
        {
          title: t('report.summary.contingency', {
            percent: formatters.formatPercent(snapshot.contingencyPct / 100),
          }),
          values: formatValues(null, contingency),
        },
        {
          title: t('report.summary.total'),
          values: formatValues(null, budget),
          className: 'total',
        },
      ],
    }),
  );
}
