import { escapeUTF8 } from 'entities/escape';

/** Markup that is already escaped. */
export class Html {
  constructor(readonly markup: string) {}
}

type Content = Html | string | number | Content[];

function renderContent(content: Content): string {
  if (content instanceof Html) return content.markup;
  return Array.isArray(content) ? content.map(renderContent).join('') : escapeUTF8(String(content));
}

/** A template tag that escapes every value which is not `Html`. */
export function html(strings: TemplateStringsArray, ...values: Content[]): Html {
  return new Html(String.raw({ raw: strings }, ...values.map(renderContent)));
}
