import { compareQuotes, type ComparedQuote, type QuoteComparison } from '@/domain/quotes';
import type { Quote } from '@/domain/types';
import { formatSigned } from '@/i18n/formatters';

import { renderList, renderNote, renderSection } from '../elements';
import { html, renderUserText, type Html } from '../html';
import { renderTable, type TableRow } from '../table';
import type { ReportContext } from '../types';

function describeCoverage({ t }: ReportContext, row: ComparedQuote): string {
  if (row.needsReview) return t('report.quotes.needsReview');
  if (row.missingItems.length === 0) return t('report.quotes.allItems');
  const items = row.missingItems.map((item) => item.title).join('; ');
  return t('report.quotes.missingItems', { items });
}

function buildQuoteRow(context: ReportContext, row: ComparedQuote): TableRow {
  const { t, formatters, formatAmount } = context;
  const { contractorLabel, amount, currency, receivedOn, excludedTaxPct, scopeNotes } = row.quote;
  const formatQuotedAmount = (value: number) => formatters.formatExactMoney(value, currency);
  const outlierLabel = t(`report.quotes.${row.difference > 0 ? 'outlierAbove' : 'outlierBelow'}`);
  const taxNote =
    excludedTaxPct !== null &&
    t('report.quotes.excludesTax', { percent: formatters.formatPercent(excludedTaxPct / 100, 3) });

  return {
    marker: row.marker,
    title: renderUserText(contractorLabel),
    description: [
      row.isOutlier && html`<p class="flag">${outlierLabel}</p>`,
      html`<p>
        ${t('report.quotes.received', { date: formatters.formatDate(receivedOn) })} ${taxNote}
        ${describeCoverage(context, row)}
      </p>`,
      scopeNotes !== '' && html`<p class="quote-notes">${renderUserText(scopeNotes)}</p>`,
    ],
    values: [
      formatQuotedAmount(amount),
      html`<div>
        ${formatSigned(row.difference, formatQuotedAmount)}
        <div class="description">${formatSigned(row.differenceRate, formatters.formatPercent)}</div>
      </div>`,
      formatAmount(row.likeForLikeAmount),
    ],
  };
}

function renderCheapestChange(
  { t, formatAmount }: ReportContext,
  cheapestChange: QuoteComparison['cheapestChange'],
): Html | null {
  if (!cheapestChange) return null;
  const { asEntered, likeForLike } = cheapestChange;
  const markers = { asEntered: asEntered.marker, likeForLike: likeForLike.marker };
  const amounts = {
    lowerAmount: formatAmount(likeForLike.likeForLikeAmount),
    higherAmount: formatAmount(asEntered.likeForLikeAmount),
  };
  return html`<p class="callout warning">
    <strong>${t('report.quotes.cheapestChange', markers)}</strong>
    ${t('report.quotes.cheapestAmounts', amounts)}
  </p>`;
}

function renderOtherCurrencyQuotes(
  { project, t, formatters }: ReportContext,
  quotes: Quote[],
): Html | null {
  if (quotes.length === 0) return null;
  const items = quotes.map(({ contractorLabel, amount, currency }) => [
    renderUserText(contractorLabel),
    `: ${formatters.formatExactMoney(amount, currency)}`,
  ]);
  return html`<div class="other-currency unsplittable">
    <h3>${t('report.quotes.otherCurrency', { currency: project.snapshot.currency })}</h3>
    ${renderList(items)}
  </div>`;
}

export function renderQuoteComparison(context: ReportContext): Html {
  const { project, t } = context;
  const { rows, otherCurrencyQuotes, cheapestChange } = compareQuotes(project);

  return renderSection(t('report.quotes.title'), [
    project.quotes.length === 0 && renderNote(t('report.quotes.empty')),
    rows.length > 0 && [
      renderTable({
        className: 'numbered quotes',
        markerLabel: t('report.quotes.marker'),
        titleLabel: t('report.quotes.contractor'),
        valueLabels: [
          t('report.quotes.amount'),
          t('report.quotes.difference'),
          t('report.quotes.likeForLike'),
        ],
        rows: rows.map((row) => buildQuoteRow(context, row)),
      }),
      renderNote(t('report.quotes.intro')),
    ],
    renderCheapestChange(context, cheapestChange),
    renderOtherCurrencyQuotes(context, otherCurrencyQuotes),
  ]);
}
