/** Renders the icons in assets/ from assets/source/mark.svg and synthesises the chime. */
import { readFileSync, writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

interface IconSpec {
  fileName: string;
  sizePx: number;
  /** The mark's width as a fraction of the image's. */
  markScale: number;
  background?: string;
  isMonochrome?: boolean;
}

// Android masks an adaptive icon to the central 66 of 108 units, and a splash icon to a circle.
const ICONS: IconSpec[] = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    markScale: 0.78,
    background: 'linear-gradient(#FFFAF3, #FDE6D6)',
  },
  { fileName: 'adaptive-icon.png', sizePx: 1024, markScale: 0.54 },
  { fileName: 'monochrome-icon.png', sizePx: 1024, markScale: 0.54, isMonochrome: true },
  { fileName: 'notification-icon.png', sizePx: 96, markScale: 0.92, isMonochrome: true },
  { fileName: 'splash-icon.png', sizePx: 1024, markScale: 0.66 },
];

// The mark becomes a luminance mask over white: its black calyx is cut out of the tomato.
const MONOCHROME_CSS = `
  mask g { stroke: white }
  mask svg > path { fill: white }
  mask .calyx { fill: black; stroke: black }
  mask .calyx path:last-child { stroke: white }`;

async function renderIcons(): Promise<void> {
  const mark = readFileSync('assets/source/mark.svg', 'utf8');
  const monochromeMark = `<svg viewBox="0 0 1000 1000"><mask id="mask">${mark}</mask>
    <rect width="1000" height="1000" fill="white" mask="url(#mask)" /></svg>`;
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  for (const { fileName, sizePx, markScale, background, isMonochrome } of ICONS) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(`<style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background ?? 'none'} }
      body > svg { width: ${markScale * 100}vw }
      ${MONOCHROME_CSS}
    </style>${isMonochrome ? monochromeMark : mark}`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: !background });
  }
  await browser.close();
}

const SAMPLE_RATE_HZ = 22_050;
const CHIME_SEC = 2.4;
const NOTES = [
  { frequencyHz: 587.33, startSec: 0 },
  { frequencyHz: 739.99, startSec: 0.16 },
  { frequencyHz: 880, startSec: 0.32 },
];
const PARTIALS = [
  { ratio: 1, gain: 0.3, decayPerSec: 2.6 },
  { ratio: 2, gain: 0.06, decayPerSec: 5 },
  { ratio: 4, gain: 0.02, decayPerSec: 12 },
];

function computeSample(timeSec: number): number {
  let sample = 0;
  for (const { frequencyHz, startSec } of NOTES) {
    const ageSec = Math.max(0, timeSec - startSec);
    const attack = Math.min(1, ageSec / 0.012);
    for (const { ratio, gain, decayPerSec } of PARTIALS) {
      const envelope = attack * gain * Math.exp(-decayPerSec * ageSec);
      sample += envelope * Math.sin(2 * Math.PI * frequencyHz * ratio * ageSec);
    }
  }
  const release = Math.min(1, (CHIME_SEC - timeSec) / 0.3);
  return sample * release;
}

/** Writes 16-bit mono PCM, which both platforms accept as a notification sound. */
function writeChime(): void {
  const samples = Int16Array.from(
    { length: CHIME_SEC * SAMPLE_RATE_HZ },
    (_, index) => computeSample(index / SAMPLE_RATE_HZ) * 0x7fff,
  );
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // bytes per second
  header.writeUInt16LE(2, 32); // bytes per sample
  header.writeUInt16LE(16, 34); // bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  writeFileSync('assets/chime.wav', Buffer.concat([header, Buffer.from(samples.buffer)]));
}

writeChime();
void renderIcons();
