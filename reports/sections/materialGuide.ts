import { buildMaterialGuide } from '@/domain/materials';
import { getMarket } from '@/domain/referenceData';
import { getUnitSymbol } from '@/i18n/formatters';

import { renderNote, renderSection } from '../elements';
import type { Html } from '../html';
import { renderTable } from '../table';
import type { ReportContext } from '../types';

export function renderMaterialGuide({ project, t, formatters }: ReportContext): Html {
  // The guide uses the current data, whose currency can differ from an older snapshot's.
  const { currency } = getMarket(project.countryCode);
  return renderSection(t('report.materials.title'), [
    renderTable({
      className: 'materials',
      titleLabel: t('report.materials.material'),
      valueLabels: [
        t('report.materials.unit'),
        t('report.materials.quantityPerSizeUnit', { unit: getUnitSymbol(project.unit) }),
        t('report.materials.quantity'),
        t('report.materials.unitCost'),
      ],
      rows: buildMaterialGuide(project).map((material) => ({
        title: material.name,
        values: [
          material.unit,
          formatters.formatQuantity(material.quantityPerSizeUnit),
          formatters.formatQuantity(material.quantity),
          formatters.formatUnitCost(material.unitCost, currency),
        ],
      })),
    }),
    renderNote(t('report.materials.intro')),
  ]);
}
