import { html, type Html, type HtmlContent } from './html';

/**
 * A section stays on one page where it fits, because WebKit neither repeats a table header nor
 * keeps a heading with what follows. `canSplit` is for content that would leave a large gap.
 */
export function renderSection(
  title: HtmlContent,
  content: HtmlContent,
  { canSplit = false } = {},
): Html {
  return html`<section class="${canSplit ? 'splittable' : 'unsplittable'}">
    <h2>${title}</h2>
    ${content}
  </section>`;
}

export function renderList(items: HtmlContent[]): Html {
  return html`<ul>
    ${items.map((item) => html`<li>${item}</li>`)}
  </ul>`;
}

export function renderNote(content: HtmlContent): Html {
  return html`<p class="note">${content}</p>`;
}

export function renderDefinition(term: string, value: HtmlContent, className = ''): Html {
  return html`<div class="${className}">
    <dt>${term}</dt>
    <dd>${value}</dd>
  </div>`;
}
