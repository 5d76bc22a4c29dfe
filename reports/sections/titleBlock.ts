import { getMarket } from '@/domain/referenceData';

import { renderDefinition } from '../elements';
import { html, renderUserText, type Html } from '../html';
import type { ReportContext } from '../types';

export function renderTitleBlock(context: ReportContext): Html {
  const { kind, project, title, date, t, formatters } = context;
  const location = t('report.details.locationValue', {
    areaType: t(`areaTypes.${project.areaType}`),
    country: getMarket(project.countryCode).name,
  });
  const parties = [
    // A request goes to other builders, who need the site but not the client's name.
    { term: t('report.details.client'), text: kind === 'quoteRequest' ? '' : project.clientName },
    { term: t('report.details.site'), text: project.siteAddress },
  ].filter(({ text }) => text !== '');

  return html`<div class="title-block">
    <p class="document-line">
      <strong>${title}</strong>
      <time datetime="${date}">${formatters.formatDate(date)}</time>
    </p>
    <h1>${renderUserText(project.name)}</h1>
    <dl class="details">
      ${parties.map(({ term, text }) =>
        renderDefinition(term, renderUserText(text), parties.length === 1 ? 'full' : 'half'),
      )}
      ${renderDefinition(t('report.details.work'), t(`categories.${project.category}`))}
      ${renderDefinition(t('report.details.size'), formatters.formatSize(project.size, project.unit))}
      ${renderDefinition(t('report.details.finish'), t(`finishes.${project.finish}`))}
      ${renderDefinition(t('report.details.location'), location)}
    </dl>
  </div>`;
}
