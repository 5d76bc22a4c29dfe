import { html, type Html, type HtmlContent } from './html';

export function renderSection(title: string, content: HtmlContent): Html {
  return html`<section>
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
