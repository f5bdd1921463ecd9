import { chromium } from '@playwright/test';

import { PALETTES } from '@ui/theme/palettes';

import { launchOptions } from './chromium';

const { action, canvas, highlight } = PALETTES.light;

/** Three beads on a bent line, the last one an arrowhead, in a square of 100. */
function mark(scale: number, [line, bead, arrow] = [canvas, highlight, PALETTES.dark.route]) {
  return `<g transform="translate(50 50) scale(${scale}) translate(-47 -49)" stroke-width="4">
    <path d="M34 66.5L48 65.5M57.4 58.4L65 38" stroke="${line}" />
    <circle cx="27" cy="67" r="7" fill="none" stroke="${line}" />
    <circle cx="55" cy="65" r="7" fill="${bead}" stroke="${line}" />
    <path d="M71 21L73 46L64.5 39L53.5 38.5Z" fill="${arrow}" stroke="${arrow}" stroke-linejoin="round" />
  </g>`;
}

const WHITE: [string, string, string] = ['white', 'white', 'white'];

/** Android masks an adaptive icon down to its middle two thirds. */
const ICONS = {
  icon: { size: 1024, svg: `<rect width="100" height="100" fill="${action}" />${mark(1.1)}` },
  'adaptive-icon': { size: 1024, svg: mark(0.72) },
  'monochrome-icon': { size: 1024, svg: mark(0.72, WHITE) },
  'notification-icon': { size: 96, svg: mark(1.5, WHITE) },
  'splash-icon': {
    size: 1024,
    svg: `<circle cx="50" cy="50" r="50" fill="${action}" />${mark(1)}`,
  },
};

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  for (const [name, { size, svg }] of Object.entries(ICONS)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100">${svg}</svg>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
