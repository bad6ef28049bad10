import { chromium } from '@playwright/test';
import { LOGO_MARK } from '../src/components/ui/logoMark';
import { THEME_COLORS } from '../src/components/ui/palette';
import { findChromium } from '../test/support/findChromium';

interface IconFile {
  readonly path: string;
  readonly pixelSize: number;
  readonly background: 'square' | 'rounded' | 'none';
  /** Added on each side, in the units of `LOGO_MARK`. */
  readonly margin?: number;
}

const ICON_FILES: readonly IconFile[] = [
  // iOS rounds the corners itself, and the App Store rejects transparency.
  { path: 'assets/icon.png', pixelSize: 1024, background: 'square' },
  // Android may crop an adaptive icon to its central circle, 66 of 108 dp across.
  { path: 'assets/adaptive-icon.png', pixelSize: 1024, background: 'none', margin: 28 },
  { path: 'assets/splash-icon.png', pixelSize: 1024, background: 'rounded' },
  { path: 'dev/favicon.png', pixelSize: 96, background: 'rounded' },
];

function createIconSvg({ background, margin = 0 }: IconFile): string {
  const { accent, onAccent } = THEME_COLORS.light;
  const { size, cornerRadius, cablePath, cableWidth, plugPath, secondPlugTransform } = LOGO_MARK;
  const outerSize = size + 2 * margin;
  return `<svg viewBox="${-margin} ${-margin} ${outerSize} ${outerSize}"
      fill="${onAccent}" fill-rule="evenodd" style="position: fixed; inset: 0">
    <rect width="${size}" height="${size}" rx="${background === 'rounded' ? cornerRadius : 0}"
      fill="${background === 'none' ? 'none' : accent}"/>
    <path d="${cablePath}" fill="none" stroke="${onAccent}" stroke-width="${cableWidth}"/>
    <path d="${plugPath}"/>
    <path d="${plugPath}" transform="${secondPlugTransform}"/>
  </svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const iconFile of ICON_FILES) {
    await page.setViewportSize({ width: iconFile.pixelSize, height: iconFile.pixelSize });
    await page.setContent(createIconSvg(iconFile));
    await page.screenshot({ path: iconFile.path, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
