import { getMarket } from '@/domain/referenceData';

import { renderDefinition } from '../elements';
import { html, renderUserText, type Html } from '../html';
import type { ReportContext } from '../types';

const NO_BREAK_SPACE = '\u00a0';

export function renderTitleBlock(context: ReportContext): Html {
  const { kind, project, business, title, date, t, formatters } = context;
  const location = t('report.details.locationValue', {
    areaType: t(`areaTypes.${project.areaType}`),
    country: getMarket(project.countryCode).name,
  });
  const client = { term: t('report.details.client'), text: project.clientName };
  const site = { term: t('report.details.site'), text: project.siteAddress };
  const replyTo = {
    term: t('report.details.replyTo'),
    text: business?.email || business?.phone || '',
  };
  // A request leaves out the client's name, and keeps empty entries to be filled in by hand.
  const parties =
    kind === 'quoteRequest' ? [site, replyTo] : [client, site].filter(({ text }) => text !== '');

  return html`<div class="title-block">
    <p class="document-line">
      <strong>${title}</strong>
      <time datetime="${date}">${formatters.formatDate(date)}</time>
    </p>
    <h1>${renderUserText(project.name)}</h1>
    <dl class="details">
      ${parties.map(({ term, text }) =>
        renderDefinition(
          term,
          renderUserText(text || NO_BREAK_SPACE),
          parties.length === 1 ? 'full' : 'half',
        ),
      )}
      ${renderDefinition(t('report.details.work'), t(`categories.${project.category}`))}
      ${renderDefinition(t('report.details.size'), formatters.formatSize(project.size, project.unit))}
      ${renderDefinition(t('report.details.finish'), t(`finishes.${project.finish}`))}
      ${renderDefinition(t('report.details.location'), location)}
    </dl>
  </div>`;
}
