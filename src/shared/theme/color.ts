function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0').toUpperCase();
}

/** Adds an alpha channel to a `#RRGGBB` colour. `opacity` is from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return hexColor + formatChannel(opacity * 255);
}

/** The opaque colour of `foreground` drawn at `opacity` over `background`, both `#RRGGBB`. */
export function mixColors(foreground: string, background: string, opacity: number): string {
  const backgroundChannels = parseChannels(background);
  const channels = parseChannels(foreground).map(
    (channel, index) => channel * opacity + (backgroundChannels[index] ?? 0) * (1 - opacity),
  );
  return `#${channels.map(formatChannel).join('')}`;
}
