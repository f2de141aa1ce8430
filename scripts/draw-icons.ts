/** Draws the icon and the splash mark into assets/: wind in from the north-west, scent out south-east. */
import { chromium } from '@playwright/test';
import { LAUNCH } from '../tests/support/chromium';
import { COLORS } from '../theme/colors';
import SPLASH from '../theme/splash.json';

const mark = (ink: string, cone: string, scale: number) => `
  <g transform="scale(${scale}) rotate(135)" fill="none" stroke="${ink}" stroke-linecap="round" stroke-linejoin="round">
    <path d="M0 0L-16.9 -31.8A36 36 0 0 1 16.9 -31.8Z" fill="${cone}" stroke="none"/>
    <circle r="36" stroke-width="3.5"/>
    <path d="M0 28V10M-6.5 16.5L0 10L6.5 16.5" stroke-width="4"/>
    <circle r="4" fill="${ink}" stroke="none"/>
  </g>`;
const ground = `<rect x="-50" y="-50" width="100" height="100" fill="${COLORS.dark.card}"/>`;

const PICTURES = {
  icon: ground + mark(COLORS.light.page, COLORS.dark.good, 1),
  'icon-foreground': mark(COLORS.light.page, COLORS.dark.good, 0.75),
  'icon-background': ground,
  splash: mark(SPLASH.mark, SPLASH.mark, 1),
};

async function draw() {
  const browser = await chromium.launch(LAUNCH);
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const [name, picture] of Object.entries(PICTURES)) {
    await page.setContent(
      `<body style="margin:0"><svg viewBox="-50 -50 100 100" display="block">${picture}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void draw();
