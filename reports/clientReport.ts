import { buildClientSchedule, type ClientSchedule } from '@/domain/markup';
import { getPriceSource } from '@/domain/priceSource';

import { renderNote, renderSection } from './elements';
import { html, renderUserText, type Html, type HtmlContent } from './html';
import { renderBusinessLetterhead } from './sections/letterhead';
import { renderScope } from './sections/scope';
import { renderTitleBlock } from './sections/titleBlock';
import { renderTable } from './table';
import type { ReportContext } from './types';

function renderTotal({ t, formatAmount }: ReportContext, clientTotal: number): Html {
  return html`<div class="headline">
    <div>
      <strong>${t('report.client.total')}</strong>
      ${renderNote(t('report.client.totalNote'))}
    </div>
    <p class="headline-amount">${formatAmount(clientTotal)}</p>
  </div>`;
}

function renderBasis({ project, t }: ReportContext): Html {
  const { type } = getPriceSource(project);
  // Only the UK baseline has a known tax treatment, and the business may not be VAT-registered.
  const taxKey = type === 'baseline' ? 'vatIncluded' : 'taxUnconfirmed';
  const sentences = [
    t('report.client.notFixed'),
    t(`report.client.priceSources.${type}`),
    t(`report.client.${taxKey}`),
  ];
  return renderNote(sentences.join(' '));
}

function renderSchedule(context: ReportContext, schedule: ClientSchedule): Html {
  const { t, formatAmount } = context;
  const table = renderTable({
    className: 'numbered',
    markerLabel: t('report.schedule.number'),
    titleLabel: t('report.schedule.item'),
    valueLabels: [t('report.client.amount')],
    rows: schedule.lines.map(({ number, title, description, amount }) => ({
      marker: number,
      title,
      description,
      values: [formatAmount(amount)],
    })),
    closingRows: [
      {
        title: t('report.client.contingency'),
        description: t('report.client.contingencyDescription'),
        values: [formatAmount(schedule.contingency)],
      },
      {
        title: t('report.client.total'),
        values: [formatAmount(schedule.clientTotal)],
        className: 'total',
      },
    ],
  });
  return renderSection(t('report.schedule.title'), [table, renderBasis(context)]);
}

function renderTerms({ business, t }: ReportContext): Html | null {
  if (!business?.terms) return null;
  const terms = html`<p class="terms">${renderUserText(business.terms)}</p>`;
  return renderSection(t('report.client.terms'), terms);
}

/**
 * Every amount comes from `buildClientSchedule`, since any other would reveal the markup. The app
 * is not named either, because the same inputs would give the client the midpoint.
 */
export function renderClientReport(context: ReportContext): HtmlContent {
  const schedule = buildClientSchedule(context.project);
  return [
    renderBusinessLetterhead(context),
    renderTitleBlock(context),
    renderTotal(context, schedule.clientTotal),
    renderSchedule(context, schedule),
    // Short terms would leave a page of their own nearly empty.
    html`<div class="unsplittable">${renderScope(context)} ${renderTerms(context)}</div>`,
  ];
}
