const QUOTED = String.raw`"[^"]*(?:""[^"]*)*"`;
/** `end`, `duration` and `interruptions`. */
const ROW_START = String.raw`\d{4}-\d\d-\d\dT[\d:.]+,\d+,\d+,`;
/** A comma before a space was typed by the user: the exporter puts no space after a delimiter. */
const LABEL = String.raw`${QUOTED}|(?!${QUOTED},)(?:[^,\n]|, )*`;
/** May span lines, but never includes the start of another row. */
const NOTES = String.raw`(?! )(?:[^\n]|\n(?!${ROW_START}))*?`;
/** `is_break` and `is_archived`. */
const ROW_END = String.raw`,(?:true|false),(?:true|false)$`;

const ROW_PATTERN = new RegExp(`^(${ROW_START})(${LABEL}),(${NOTES})(?=${ROW_END})`, 'gm');
const QUOTED_PATTERN = new RegExp(`^${QUOTED}$`);

/**
 * Through 3.3.0 Goodtime quotes nothing, so a comma or line break in a label or note splits its
 * row, and a quotation mark can merge the following rows into it. Rows in another layout are unchanged.
 */
export function quoteGoodtimeText(text: string): string {
  return text.replace(
    ROW_PATTERN,
    (_match, start: string, label: string, notes: string) =>
      `${start}${quoteField(label)},${quoteField(notes)}`,
  );
}

function quoteField(field: string): string {
  return QUOTED_PATTERN.test(field) ? field : `"${field.replaceAll('"', '""')}"`;
}
