// node dev/icon/render.mjs: writes the icons and launch images of both projects.
import path from 'node:path';
import { launchChromium } from '../chromium.mjs';
import { ROOT_DIRECTORY } from '../paths.mjs';
import { MARK_RADIUS, drawMark, drawSilhouette } from './drawMark.mjs';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Petalfall/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** Returns the mark on a unit canvas, with `diameter` as a fraction of the canvas. */
const fitMark = (markup, diameter) =>
  `<g transform="translate(0.5 0.5) scale(${
    diameter / MARK_RADIUS / 2
  })">${markup}</g>`;

const drawTile = (inset, radius, markDiameter) => `
  <linearGradient id="green" x2="0" y2="1">
    <stop stop-color="#3B682D"/><stop offset="0.55" stop-color="#2F5525"/><stop offset="1" stop-color="#28491F"/>
  </linearGradient>
  <rect x="${inset}" y="${inset}" width="${1 - 2 * inset}" height="${
  1 - 2 * inset
}" rx="${radius}" fill="url(#green)"/>
  ${fitMark(drawMark(), markDiameter)}`;

// Launchers may crop an adaptive icon of 108 dp to a circle of 66 dp.
const ADAPTIVE_DIAMETER = 62 / 108;

const ANDROID_IMAGES = [
  { name: 'ic_launcher', size: 48, markup: drawTile(0.04, 0.46, 0.8) },
  {
    name: 'ic_launcher_foreground',
    size: 108,
    markup: fitMark(drawMark(), ADAPTIVE_DIAMETER),
  },
  {
    name: 'ic_launcher_monochrome',
    size: 108,
    markup: fitMark(drawSilhouette(), ADAPTIVE_DIAMETER),
  },
];

const IMAGES = [
  {
    fileName: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    size: 1024,
    markup: drawTile(0, 0, 0.9),
    // The App Store refuses an icon with an alpha channel.
    isOpaque: true,
  },
  ...[2, 3].map(scale => ({
    fileName: `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    size: 160 * scale,
    markup: fitMark(drawMark(), 0.94),
  })),
  ...Object.entries(DENSITIES).flatMap(([density, scale]) =>
    ANDROID_IMAGES.map(({ name, size, markup }) => ({
      fileName: `${ANDROID_RESOURCES}/mipmap-${density}/${name}.png`,
      size: size * scale,
      markup,
    })),
  ),
];

const browser = await launchChromium();
try {
  const page = await browser.newPage();
  for (const { fileName, size, markup, isOpaque } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<svg viewBox="0 0 1 1" style="position: fixed; inset: 0">${markup}</svg>`,
    );
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, fileName),
      omitBackground: !isOpaque,
    });
  }
} finally {
  await browser.close();
}
