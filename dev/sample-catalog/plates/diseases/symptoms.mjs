// Parts that several disease plates use. An `area` is [x, y, radiusX, radiusY].
import { drawOrchardBackground } from '../drawing/backgrounds.mjs';
import { drawLeaf } from '../drawing/foliage.mjs';
import {
  createTubePath,
  getPolarPoint,
  parsePoints,
} from '../drawing/geometry.mjs';
import { getRandom, getRandomPoint } from '../drawing/random.mjs';
import {
  castShadow,
  drawGlow,
  drawSolid,
  drawSpeckles,
  roughenGroup,
} from '../drawing/shading.mjs';
import {
  blurGroup,
  clipGroup,
  createEllipsePath,
  createLinearGradient,
  createRadialGradient,
  fillPath,
  filterGroup,
  repeatMarkup,
  strokePath,
  transformGroup,
} from '../drawing/svg.mjs';

export const YELLOW_LEAF_COLORS = ['#e9dc58', '#b9bb3a', '#6f9630'];

export const SUNLIT_COLORS = [
  '#5f8440',
  '#93b063',
  '#b9cc8a',
  '#d5e2b0',
  '#e9efd6',
];
const SHADE_COLORS = ['#12240f', '#1f3a1a', '#3a5c28', '#587a36', '#93ab5c'];

/** Draws `layers` back to front, each with a shadow, over blurred foliage. */
export const drawScene = (layers, backgroundColors = SHADE_COLORS) =>
  drawOrchardBackground(backgroundColors) +
  layers
    .map(layer => castShadow(layer, { offset: 9, blur: 8, color: '#0c120650' }))
    .join('');

export const createTransform = (x, y, angle = 0, scale = 1) => ({
  x,
  y,
  angle,
  scale,
});

/** Draws healthy leaves from 'x,y,angle,scale,bend' tuples. The petiole ends at x, y. */
export const drawLeaves = (species, tuples) =>
  parsePoints(tuples).map(([x, y, angle, scale, bend]) =>
    castShadow(
      transformGroup(
        { x, y, angle, scale },
        drawLeaf(species, { x: 30, bend }),
      ),
      { offset: 4, blur: 4, color: '#0c120644' },
    ),
  );

/** Fills `area` with concentric `stops`, from the center outward. */
export const drawSpot = (area, stops) =>
  fillPath(
    createEllipsePath(...area),
    createRadialGradient(stops, [0.5, 0.5, 0.5]),
  );

export const scatterSpots = (area, count, [minimum, maximum], drawItem) =>
  repeatMarkup(count, () =>
    drawItem([...getRandomPoint(area), getRandom(minimum, maximum)]),
  );

/** Draws a depression, with a shadow under the rim that faces the light. */
export const drawSunkenSpot = (area, stops) => {
  const [x, y, radiusX, radiusY = radiusX] = area;
  const path = createEllipsePath(...area);
  const offset = radiusX / 14;
  return [
    blurGroup(
      offset / 2,
      fillPath(
        createEllipsePath(x + offset / 2, y + offset * 0.7, radiusX, radiusY),
        '#fff1de',
        0.3,
      ),
    ),
    drawSpot(area, stops),
    clipGroup(
      path,
      blurGroup(
        offset,
        strokePath(
          createEllipsePath(
            x + offset * 1.5,
            y + offset * 2,
            radiusX + offset * 2,
            radiusY + offset * 2,
          ),
          '#140602',
          offset * 4,
          0.4,
        ),
      ),
    ),
  ].join('');
};

/** Draws cushions of spores on concentric rings. `colors` run from light to dark. */
export const drawSporeRings = (center, ringRadii, size, colors) =>
  ringRadii
    .map(ringRadius =>
      repeatMarkup(Math.round((ringRadius * 4.4) / size), () => {
        const point = getPolarPoint(
          center,
          getRandom(0, 2 * Math.PI),
          ringRadius + getRandom(-size, size),
        );
        return fillPath(
          createEllipsePath(...point, size * getRandom(0.4, 1.2)),
          createRadialGradient(colors),
        );
      }),
    )
    .join('');

/** Draws a tapered split through 'x,y,width' points, with a corky lip. */
export const drawCrack = (points, lipColor = '#b58d57') => {
  const path = createTubePath(points);
  return roughenGroup(9, 0.09, [
    strokePath(path, lipColor, 2.5, 0.8),
    fillPath(path, '#1c0e07'),
  ]);
};

/** Lights `content` as a creased surface: positive `height` blisters, negative wrinkles. */
export const creaseGroup = (
  content,
  { height, frequency, gloss = 0.2, octaveCount = 2 },
) => {
  const light = '<feDistantLight azimuth="235" elevation="52"/>';
  return filterGroup(
    `<feTurbulence type="turbulence" baseFrequency="${frequency}" numOctaves="${octaveCount}" seed="${Math.round(
      getRandom(1, 999),
    )}" result="relief"/>
    <feDiffuseLighting surfaceScale="${height}">${light}</feDiffuseLighting>
    <feGaussianBlur stdDeviation="0.9"/>
    <feComposite in2="SourceGraphic" operator="arithmetic" k1="1.1" k3="0.2" result="lit"/>
    <feSpecularLighting in="relief" surfaceScale="${height}" specularConstant="${gloss}" specularExponent="40">${light}</feSpecularLighting>
    <feGaussianBlur stdDeviation="0.9"/>
    <feComposite in2="lit" operator="atop"/>
    <feComposite in2="SourceAlpha" operator="in"/>`,
    content,
    0.05,
  );
};

/** Draws dried tissue in the shape of `path`, which is about 400 across. */
export const drawShriveledSolid = (path, colors, content = '') =>
  roughenGroup(
    46,
    0.012,
    drawSolid(path, colors[1], {
      depth: 40,
      content: creaseGroup(
        [fillPath(path, createRadialGradient(colors)), content],
        { height: -46, frequency: '0.017 0.009', gloss: 0.22 },
      ),
    }),
  );

/** Draws a translucent amber drop through 'x,y,width' points. */
export const drawGum = points => {
  const knots = parsePoints(points);
  const [x, y, width] = knots.reduce((widest, knot) =>
    knot[2] > widest[2] ? knot : widest,
  );
  return drawSolid(
    createTubePath(points),
    createLinearGradient(['#6d2606', '#c2620c', '#eda026']),
    {
      depth: width / 7,
      shade: 0.6,
      shadeColor: '#4a1402',
      gloss: 0.7,
      content: [
        drawGlow(
          [x + width * 0.1, y + width * 0.2, width * 0.26, width * 0.2],
          '#ffd75e',
        ),
        drawSpeckles([x, y, width / 3], 7, ['#ffe9a8'], width / 50),
        drawGlow(
          [x - width * 0.2, y - width * 0.16, width * 0.06, width * 0.1],
          '#ffffff',
          1,
        ),
      ],
    },
  );
};
