import { renderList, renderSection } from './elements';
import { html, type Html, type HtmlContent } from './html';
import { renderClientTotals } from './sections/clientTotals';
import { renderCostSchedule } from './sections/costSchedule';
import { renderCostSummary } from './sections/costSummary';
import { renderAppLetterhead, renderBusinessLetterhead } from './sections/letterhead';
import { renderMaterialGuide } from './sections/materialGuide';
import { renderPlanningRange } from './sections/planningRange';
import { renderQuoteComparison } from './sections/quoteComparison';
import { renderScope } from './sections/scope';
import { renderTitleBlock } from './sections/titleBlock';
import type { ReportContext } from './types';

function renderOwnCopyNotice({ t }: ReportContext): Html {
  return html`<p class="own-copy-notice">
    <strong>${t('report.ownCopy.label')}</strong> ${t('report.ownCopy.notice')}
  </p>`;
}

function renderAdvice({ t }: ReportContext): Html {
  return renderSection(
    t('report.advice.title'),
    renderList([
      html`<strong>${t('threeQuotes')}</strong>`,
      t('report.advice.sameSchedule'),
      t('notLive'),
    ]),
  );
}

export function renderProjectReport(context: ReportContext): HtmlContent {
  const { isOwnCopy } = context;
  return [
    isOwnCopy && renderOwnCopyNotice(context),
    renderBusinessLetterhead(context) ?? renderAppLetterhead(context),
    renderTitleBlock(context),
    renderPlanningRange(context),
    renderCostSummary(context),
    renderScope(context),
    renderCostSchedule(context),
    isOwnCopy && [renderClientTotals(context), renderQuoteComparison(context)],
    // The advice is too short for a page of its own.
    html`<div class="unsplittable">${renderMaterialGuide(context)} ${renderAdvice(context)}</div>`,
  ];
}
