/** Text that is safe to insert into a document as it is. */
export interface Markup {
  source: string;
}

type Value = string | number | Markup | Markup[];

function serializeValue(value: Value): string {
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (typeof value === 'object') return value.source;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag for HTML and SVG that escapes every interpolated string. */
export function markup(literals: TemplateStringsArray, ...values: Value[]): Markup {
  return { source: String.raw({ raw: literals }, ...values.map(serializeValue)) };
}
