// Usage: node dev/sample-catalog/plates/render.mjs [PLATE_NAME...]
// Each module in a subdirectory may export `plates`, an object that maps a
// plate name to a function that returns SVG markup.
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { launchChromium } from '../../chromium.mjs';
import { seedRandom } from './drawing/random.mjs';
import { HEIGHT, WIDTH } from './drawing/svg.mjs';

const PLATES_DIRECTORY = path.dirname(fileURLToPath(import.meta.url));
const OUTPUT_DIRECTORY = path.join(PLATES_DIRECTORY, '..', 'media');
const JPEG_QUALITIES = [88, 82, 76, 70, 64, 58];
const TARGET_BYTE_COUNT = 130_000;

const loadPlates = async () => {
  const files = await readdir(PLATES_DIRECTORY, { recursive: true });
  const modules = await Promise.all(
    files
      .filter(file => file.endsWith('.mjs') && path.dirname(file) !== '.')
      .map(file => import(pathToFileURL(path.join(PLATES_DIRECTORY, file)))),
  );
  return Object.assign({}, ...modules.map(module => module.plates));
};

const renderPlate = async (page, name, drawPlate) => {
  seedRandom(name);
  await page.setContent(
    `<body style="margin:0"><svg width="${WIDTH}" height="${HEIGHT}" style="display:block"
      color-interpolation-filters="sRGB" stroke-linecap="round" stroke-linejoin="round">${drawPlate()}</svg>`,
  );
  for (const quality of JPEG_QUALITIES) {
    const image = await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.jpg`),
      quality,
      timeout: 120_000,
    });
    if (image.length <= TARGET_BYTE_COUNT) {
      break;
    }
  }
};

const plates = await loadPlates();
const requestedNames = process.argv.slice(2);
const unknownNames = requestedNames.filter(name => !(name in plates));
if (unknownNames.length > 0) {
  throw new Error(`Unknown plate name: ${unknownNames.join(', ')}`);
}

const names = requestedNames.length > 0 ? requestedNames : Object.keys(plates);
const browser = await launchChromium();
try {
  const page = await browser.newPage({
    viewport: { width: WIDTH, height: HEIGHT },
  });
  for (const name of names) {
    await renderPlate(page, name, plates[name]);
    console.log(`Rendered ${name}.jpg`);
  }
} finally {
  await browser.close();
}
