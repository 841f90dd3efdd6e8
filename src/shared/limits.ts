export interface Limit {
  min: number;
  max: number;
}

export function clamp(value: number, { min, max }: Limit): number {
  return Math.min(max, Math.max(min, value));
}
