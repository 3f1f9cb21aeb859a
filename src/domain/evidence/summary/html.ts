/** Markup that `html` inserts unescaped. */
export type Html = { readonly markup: string };

type HtmlValue = Html | string | number | null | false | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === null || value === false) return '';
  if (typeof value !== 'object')
    return String(value).replace(/[&<>"']/g, (text) => `&#${text.charCodeAt(0)};`);
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
}

/** A template tag that escapes every string, so text is safe in an element and in a quoted attribute. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + renderValue(values[index] ?? null)).join('') };
}
