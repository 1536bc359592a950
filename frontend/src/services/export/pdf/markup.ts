/** HTML that is safe to insert. A plain string never is, so `markup` escapes it. */
export interface Markup {
  readonly html: string;
}

type MarkupValue = string | number | null | Markup | readonly MarkupValue[];

function toHtml(value: MarkupValue): string {
  if (value === null) return '';
  if (typeof value === 'object') return 'html' in value ? value.html : value.map(toHtml).join('');
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes each interpolated string, and inserts nested `Markup` as it is. */
export function markup(fragments: TemplateStringsArray, ...values: readonly MarkupValue[]): Markup {
  return { html: fragments.map((fragment, index) => fragment + toHtml(values[index] ?? null)).join('') };
}
