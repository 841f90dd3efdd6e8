/** `Start Time`, `start_time` and `START-TIME ` have one key. */
export function getColumnKey(name: string): string {
  return name.toLowerCase().replace(/[\s_\-"]/g, '');
}
