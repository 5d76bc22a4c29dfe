/** HTML that needs no further escaping. */
export interface Html {
  readonly source: string;
}

/** `false` and `null` render nothing, so that a condition can stand inside a template. */
export type HtmlContent = Html | string | number | false | null | readonly HtmlContent[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function serializeContent(content: HtmlContent): string {
  if (content === false || content === null) return '';
  if (typeof content !== 'object') {
    return String(content).replace(/[&<>"']/g, (character) => ENTITIES[character]!);
  }
  return 'source' in content ? content.source : content.map(serializeContent).join('');
}

/** Escapes every interpolated value that is not itself the result of this tag. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  const parts = literals.map((literal, index) => literal + serializeContent(values[index] ?? null));
  return { source: parts.join('') };
}

/** Keeps the line breaks and the writing direction of text that the user typed. */
export function renderUserText(text: string): Html {
  return html`<span class="user-text" dir="auto">${text}</span>`;
}
