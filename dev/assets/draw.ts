// Makes the fonts and icons in assets/ and public/.
// Run with: npx tsx dev/assets/draw.ts
// After a change of fonts, run pdf-template.deno.ts too.
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';
import range from 'lodash/range';
import subsetFont from 'subset-font';

import { MARK } from '@/lib/mark';
import { colors } from '@/lib/theme';

import { chromiumOptions } from '../web/chromium';

const FONT_PACKAGE = 'node_modules/@expo-google-fonts/montserrat';
const WEIGHTS = { Regular: 400, Medium: 500, Bold: 700 };
const CHARACTERS =
  String.fromCodePoint(...range(0x20, 0x7f), ...range(0xa0, 0x180), ...range(0x400, 0x460)) +
  'Ґґʼ–—‘’“”„•…€₴№→−≈\u202F';

const LEAN = { keepFeatures: ['kern', 'tnum'], noHinting: true };

// `share` is the mark's height as a part of the picture's.
const ICONS = [
  { file: 'assets/icon.png', size: 1024, share: 0.58, ground: 'square' },
  { file: 'assets/adaptive-icon.png', size: 1024, share: 0.42, ground: 'none' },
  { file: 'assets/splash.png', size: 512, share: 0.72, ground: 'none' },
  { file: 'assets/favicon.png', size: 96, share: 0.7, ground: 'round' },
  { file: 'public/icon-192.png', size: 192, share: 0.52, ground: 'square' },
  { file: 'public/icon-512.png', size: 512, share: 0.52, ground: 'square' },
] as const;

const readFont = (name: string, weight: number): Buffer =>
  readFileSync(`${FONT_PACKAGE}/${weight}${name}/Montserrat_${weight}${name}.ttf`);

async function subsetFonts(): Promise<void> {
  for (const [name, weight] of Object.entries(WEIGHTS)) {
    const font = readFont(name, weight);
    for (const [extension, targetFormat] of [
      ['ttf', 'sfnt'],
      ['woff2', 'woff2'],
    ] as const) {
      const subset = await subsetFont(font, CHARACTERS, { targetFormat, ...LEAN });
      writeFileSync(`assets/fonts/Montserrat-${name}.${extension}`, subset);
    }
  }
  copyFileSync(`${FONT_PACKAGE}/LICENSE_FONT`, 'assets/fonts/OFL.txt');
}

function iconPage({ share, ground }: (typeof ICONS)[number]): string {
  const bars = MARK.bars.map(({ path, color }) => `<path d="${path}" stroke="${color}"/>`);
  const glow = `radial-gradient(circle at 50% 20%, ${colors.navyGlow}, ${colors.navy} 80%)`;
  return `<body style="margin: 0">
    <div style="height: 100vh; display: grid; place-items: center;
      background: ${ground === 'none' ? 'none' : glow}; border-radius: ${ground === 'round' ? 22 : 0}%">
      <svg viewBox="0 0 ${MARK.width} ${MARK.height}" style="height: ${share * 100}vh"
        stroke-width="${MARK.barWidth}" stroke-linecap="round">
        <path d="${MARK.sim}" fill="${colors.card}"/>${bars.join('')}
      </svg>
    </div>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(iconPage(icon));
    await page.screenshot({ path: icon.file, omitBackground: icon.ground !== 'square' });
  }
  await browser.close();
}

void Promise.all([subsetFonts(), drawIcons()]);
