/** Markup that needs no further escaping. Only the `html` tag creates it. */
class Html {
  constructor(readonly markup: string) {}
}

export type { Html };

/** A string is text, never markup. `false` and `undefined` render nothing. */
export type HtmlContent = Html | string | number | false | undefined | readonly HtmlContent[];

function renderContent(content: HtmlContent): string {
  if (content instanceof Html) {
    return content.markup;
  }
  if (Array.isArray(content)) {
    return content.map(renderContent).join('');
  }
  if (content === false || content === undefined) {
    return '';
  }
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated value, except the result of another `html` template. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return new Html(literals.map((literal, index) => literal + renderContent(values[index])).join(''));
}
