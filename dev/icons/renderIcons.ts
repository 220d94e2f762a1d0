/** Renders the app icons and launch logos into ios/ and android/. */
import { chromium } from '@playwright/test';

import { findChromium } from '../chromium';
import { runScript } from '../stack/runScript';

type Icon = {
  path: string;
  pixelSize: number;
  /** Side of the image in logo units; the logo's disc is 100 units wide. */
  viewSize: number;
  content: string;
};

const IOS_ASSET_DIRECTORY = 'ios/Exergo/Images.xcassets';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const INK_COLOR = '#252233';

const GRADIENT = `<linearGradient id="gradient" gradientUnits="userSpaceOnUse" x1="-42" y1="42" x2="42" y2="-42">
    <stop stop-color="#D1CCFF"/><stop offset=".33" stop-color="#8CE6F3"/>
    <stop offset=".67" stop-color="#7AF0C4"/><stop offset="1" stop-color="#C7FB33"/>
  </linearGradient>`;

function drawMark(color: string): string {
  return `<g fill="none" stroke="${color}" stroke-linecap="round" stroke-linejoin="round">
      <circle r="42" pathLength="56" stroke-dasharray="0 1" stroke-dashoffset=".5" stroke-width="2"/>
      <path d="M-22.5 0H22.5A22.5 22.5 0 1 0 16.7 15.1" stroke-width="6.6"/>
    </g>`;
}

function drawBackground(color: string): string {
  return `<rect x="-50%" y="-50%" width="100%" height="100%" fill="${color}"/>`;
}

const LOGO = `<circle r="50" fill="url(#gradient)"/>${drawMark(INK_COLOR)}`;

function listIosIcons(): Icon[] {
  const appIcons = Object.entries({
    AppIcon: drawBackground('url(#gradient)') + drawMark(INK_COLOR),
    'AppIcon-dark': LOGO,
    'AppIcon-tinted': drawBackground('#000') + drawMark('#FFF'),
  }).map(([name, content]) => ({
    path: `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/${name}.png`,
    pixelSize: 1024,
    viewSize: 114,
    content,
  }));
  const launchLogos = [2, 3].map(scale => ({
    path: `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    pixelSize: 160 * scale,
    viewSize: 100,
    content: LOGO,
  }));
  return [...appIcons, ...launchLogos];
}

function listAndroidIcons(): Icon[] {
  // A launcher shows the middle 72 dp of an adaptive layer's 108 dp.
  const launcherIcons = Object.entries(ANDROID_DENSITIES).flatMap(
    ([density, scale]) => {
      const prefix = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher`;
      const adaptiveLayer = { pixelSize: 108 * scale, viewSize: 162 };
      return [
        {
          path: `${prefix}.png`,
          pixelSize: 48 * scale,
          viewSize: 108,
          content: LOGO,
        },
        {
          ...adaptiveLayer,
          path: `${prefix}_background.png`,
          content: drawBackground('url(#gradient)'),
        },
        {
          ...adaptiveLayer,
          path: `${prefix}_foreground.png`,
          content: drawMark(INK_COLOR),
        },
      ];
    },
  );
  // A splash icon is 288 dp wide, so this disc is 160 dp, as on iOS.
  const launchLogo = {
    path: `${ANDROID_RESOURCE_DIRECTORY}/drawable-xxhdpi/launch_logo.png`,
    pixelSize: 288 * ANDROID_DENSITIES.xxhdpi,
    viewSize: 180,
    content: LOGO,
  };
  return [...launcherIcons, launchLogo];
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const icon of [...listIosIcons(), ...listAndroidIcons()]) {
      const { path, pixelSize, viewSize, content } = icon;
      await page.setViewportSize({ width: pixelSize, height: pixelSize });
      await page.setContent(
        `<svg style="position:fixed;inset:0" viewBox="${-viewSize / 2} ${-viewSize / 2} ${viewSize} ${viewSize}">${GRADIENT}${content}</svg>`,
      );
      await page.screenshot({ path, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

runScript(renderIcons);
