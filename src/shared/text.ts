export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateCodePoints(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join('');
}

/** Removes NUL, which ends a string in SQLite's C API. */
export function removeNulCharacters(text: string): string {
  return text.replaceAll('\0', '');
}
