import { getCategoryText } from '@/domain/referenceData';
import { buildProjectSchedule } from '@/domain/schedule';
import { COST_COMPONENTS } from '@/domain/types';

import { renderDefinition, renderSection } from './elements';
import { html, type Html, type HtmlContent } from './html';
import { renderBusinessLetterhead } from './sections/letterhead';
import { renderScope } from './sections/scope';
import { renderTitleBlock } from './sections/titleBlock';
import { renderTable } from './table';
import type { ReportContext } from './types';

const BLANK_FIELDS = [
  'builderName',
  'contact',
  'date',
  'validity',
  'startDate',
  'duration',
] as const;

function renderBlankSchedule({ project, t }: ReportContext): Html {
  const valueLabels = [
    ...COST_COMPONENTS.map((component) => t(`costComponents.${component}`)),
    t('report.schedule.total'),
  ];
  const blankValues = valueLabels.map(() => '');
  const blankTotal = [...COST_COMPONENTS.map(() => null), ''];
  const table = renderTable({
    className: 'numbered',
    markerLabel: t('report.schedule.number'),
    titleLabel: t('report.schedule.item'),
    valueLabels,
    rows: buildProjectSchedule(project).map(({ number, title, description }) => ({
      marker: number,
      title,
      description,
      values: blankValues,
    })),
    closingRows: [
      { title: t('report.quoteRequest.subtotal'), values: blankValues, className: 'subtotal' },
      { title: t('report.quoteRequest.tax'), values: blankTotal },
      { title: t('report.quoteRequest.total'), values: blankTotal, className: 'total' },
    ],
  });
  return renderSection(t('report.schedule.title'), table);
}

function renderBuilderForm({ t }: ReportContext): Html {
  const taxOptions = [t('report.quoteRequest.taxIncluded'), t('report.quoteRequest.taxExcluded')];
  return renderSection(
    t('report.quoteRequest.formTitle'),
    html`<dl class="form">
      ${BLANK_FIELDS.map((field) => renderDefinition(t(`report.quoteRequest.${field}`), ''))}
      ${renderDefinition(
        t('report.quoteRequest.taxStatus'),
        taxOptions.map((option) => html`<span class="option">${option}</span>`),
      )}
      ${renderDefinition(t('report.quoteRequest.signature'), '')}
      ${renderDefinition(t('report.quoteRequest.exclusions'), '', 'multiline')}
    </dl>`,
  );
}

/** The app is not named, because the same inputs would give a builder the planning range. */
export function renderQuoteRequest(context: ReportContext): HtmlContent {
  const { project, t } = context;
  const { sizeDescription } = getCategoryText(project.category, project.countryCode);
  const intro = t('report.quoteRequest.intro', { currency: project.snapshot.currency });

  return [
    renderBusinessLetterhead(context),
    renderTitleBlock(context),
    html`<p class="callout">${intro}</p>`,
    renderScope(context, t('report.scope.size', { description: sizeDescription })),
    renderBuilderForm(context),
    renderBlankSchedule(context),
  ];
}
