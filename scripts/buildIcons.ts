// Renders the logo into assets/images. Usage: npm run build:icons
import { chromium } from '@playwright/test';

import { LOGO_PATHS, LOGO_VIEW_BOX } from '@/constants/logo';
import { GRADIENTS } from '@/constants/tokens';

import { CHROMIUM_LAUNCH_OPTIONS } from './chromium';

interface IconSpecification {
  fileName: string;
  sizePx: number;
  logoScale: number;
  /** In percent of the size. Without it the background is transparent. */
  cornerRadius?: number;
}

const ICONS: IconSpecification[] = [
  { fileName: 'icon.png', sizePx: 1024, logoScale: 1, cornerRadius: 0 },
  // Android masks an adaptive icon to its central 66 of 108 dp.
  { fileName: 'adaptive-icon.png', sizePx: 1024, logoScale: 0.66 },
  { fileName: 'notification-icon.png', sizePx: 96, logoScale: 1.35 },
  { fileName: 'splash-icon.png', sizePx: 512, logoScale: 1, cornerRadius: 27 },
];

function createSvg({ logoScale, cornerRadius }: IconSpecification): string {
  const [startColor, endColor] = GRADIENTS.violet;
  const paths = LOGO_PATHS.map(
    ({ d, fill, fillOpacity }) => `<path d="${d}" fill="${fill}" fill-opacity="${fillOpacity}"/>`,
  );
  return `
    <svg viewBox="${LOGO_VIEW_BOX}" style="position: fixed; inset: 0">
      <linearGradient id="background" x2="1" y2="1">
        <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
      </linearGradient>
      ${cornerRadius === undefined ? '' : `<rect width="100" height="100" rx="${cornerRadius}" fill="url(#background)"/>`}
      <g transform="scale(${logoScale})" transform-origin="center">${paths.join('')}</g>
    </svg>`;
}

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.sizePx, height: icon.sizePx } });
    await page.setContent(createSvg(icon));
    await page.screenshot({ path: `assets/images/${icon.fileName}`, omitBackground: true });
  }
  await browser.close();
}

void buildIcons();
