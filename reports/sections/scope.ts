import { getCategoryText } from '@/domain/referenceData';

import { renderList, renderNote, renderSection } from '../elements';
import { html, type Html } from '../html';
import type { ReportContext } from '../types';

export function renderScope({ project, t }: ReportContext, note?: string): Html {
  const { included, excluded } = getCategoryText(project.category, project.countryCode);
  return renderSection(
    t('report.scope.title'),
    html`<div class="columns">
        <div>
          <h3>${t('report.scope.included')}</h3>
          ${renderList(included)}
        </div>
        <div>
          <h3>${t('report.scope.excluded')}</h3>
          ${renderList(excluded)}
        </div>
      </div>
      ${note !== undefined && renderNote(note)}`,
  );
}
