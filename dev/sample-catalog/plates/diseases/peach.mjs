import { drawBranch, drawLeaf } from '../shared/foliage.mjs';
import { drawPeach } from '../shared/fruit.mjs';
import {
  createPolylinePath,
  createTubePath,
  getDirection,
  getPolarPoint,
  parsePoints,
  sampleSpline,
} from '../shared/geometry.mjs';
import { getRandom, getRandomPoint, pickRandom } from '../shared/random.mjs';
import {
  castShadow,
  drawGlow,
  drawMottle,
  drawSolid,
  roughenGroup,
} from '../shared/shading.mjs';
import {
  blurGroup,
  clipGroup,
  createEllipsePath,
  createRadialGradient,
  fillPath,
  FRAME_PATH,
  strokePath,
  transformGroup,
} from '../shared/svg.mjs';
import {
  creaseGroup,
  createTransform,
  drawCrack,
  drawGum,
  drawLeaves,
  drawScene,
  drawSpot,
  drawSunkenSpot,
  scatterSpots,
  YELLOW_LEAF_COLORS,
} from './symptoms.mjs';

const drawFreckle = area =>
  drawSpot(area, [
    [0, '#23241a'],
    [0.55, '#3d4022ee'],
    [0.75, '#77772e99'],
    [1, '#b5ad4400'],
  ]);

const drawScab = () =>
  drawScene([
    drawLeaves(
      'peach',
      '300,80,120,1.5,-50 860,100,50,1.5,60 920,110,14,1.1,70',
    ),
    drawBranch('-20,30,42 400,96,38 760,110,34 1220,70,28'),
    drawPeach({
      ...createTransform(600, 480, 6, 1.7),
      colors: ['#f7e48c', '#f3c35c', '#e8973f'],
      blush: '#e2603c',
      content: [
        roughenGroup(4, 0.3, [
          scatterSpots([10, -50, 185, 140], 70, [3, 8], drawFreckle),
          scatterSpots([10, -100, 140, 80], 100, [5, 11], drawFreckle),
          scatterSpots([24, -128, 80, 40], 60, [7, 14], drawFreckle),
        ]),
        drawCrack('-6,-136,0 26,-120,5 60,-122,4 88,-100,0'),
      ],
    }),
    drawBranch('640,108,28 634,150,24 630,186,28'),
  ]);

/** Returns a counterclockwise polygon, which cuts a hole in a clockwise path. */
const createAngularPath = ([x, y, radius]) =>
  `${createPolylinePath(
    [0, 1, 2, 3, 4].map(index =>
      getPolarPoint(
        [x, y],
        -index * 1.26 + getRandom(-0.4, 0.4),
        radius * getRandom(0.6, 1.3),
      ),
    ),
  )}Z`;

const drawAngularSpot = area => {
  const path = createAngularPath(area);
  return (
    strokePath(path, '#d9d557', 5, 0.35) +
    fillPath(path, pickRandom(['#4b2226', '#64301f', '#3a1c1e']))
  );
};

const drawShotHoleLeaf = (transform, colors) => {
  const holes = scatterSpots([230, 8, 120, 34], 9, [4, 8], createAngularPath);
  const content = [
    drawGlow([350, 20, 100, 60], '#ecd23ee0', 22),
    scatterSpots([220, 10, 150, 20], 30, [2, 5], drawAngularSpot),
    scatterSpots([320, 20, 70, 34], 26, [2.5, 6], drawAngularSpot),
    roughenGroup(16, 0.08, fillPath(createEllipsePath(396, 30, 30), '#60351c')),
    strokePath(holes, '#57261d', 3.4),
  ];
  return castShadow(
    transformGroup(
      transform,
      clipGroup(
        `M-50,-200H450V200H-50Z${holes}`,
        drawLeaf('peach', { colors, content }),
      ),
    ),
  );
};

const drawFruitPit = area =>
  drawSunkenSpot(area, ['#1d0f0a', '#3b1f12', '#70431f']);

const drawBacterialSpot = () =>
  drawScene([
    drawLeaves('peach', '900,130,20,1.2,70 300,90,160,1,-50'),
    drawBranch('-20,50,26 400,104,30 850,150,34 1220,130,38'),
    drawPeach({
      ...createTransform(860, 470, -4, 1.24),
      colors: ['#eee68f', '#dfc95f', '#c7a044'],
      blush: '#dd6a3c',
      content: [
        roughenGroup(9, 0.12, [
          scatterSpots([10, 0, 150], 46, [2, 6], drawFruitPit),
          scatterSpots([20, -10, 80, 90], 30, [5, 12], drawFruitPit),
        ]),
        drawCrack('-30,-50,0 10,-20,8 30,20,7 76,50,0'),
        drawCrack('60,-60,0 24,0,6 -10,50,0'),
        drawGum('36,30,8 38,52,16'),
      ],
    }),
    drawBranch('840,150,26 846,254,22'),
    drawShotHoleLeaf(createTransform(330, 120, 108, 1.65), YELLOW_LEAF_COLORS),
    drawShotHoleLeaf(createTransform(560, 140, 99, 1.75)),
    drawShotHoleLeaf(createTransform(640, 150, 82, 1.6)),
  ]);

/** Draws a puckered leaf along 'x,y,width' points. */
const drawCurledLeaf = (points, blisterColor) => {
  const samples = sampleSpline(points, 5);
  const path = createTubePath(points);
  const drawPatches = (start, end, color) =>
    samples
      .slice(samples.length * start, samples.length * end)
      .map(([x, y, width]) =>
        drawGlow([...getRandomPoint([x, y, 26]), width * 0.5 + 2], color, 14),
      );
  const folds = samples.slice(1, -1).map((point, index) => {
    const direction = getDirection(samples[index], point);
    return createPolylinePath([
      getPolarPoint(point, direction - 1.2, point[2]),
      point,
      getPolarPoint(point, direction + 1.2, point[2]),
    ]);
  });
  const midrib = createPolylinePath(samples);
  return roughenGroup(
    40,
    0.016,
    drawSolid(path, '#5d9636', {
      depth: 20,
      shade: 0.55,
      content: [
        creaseGroup(
          [
            fillPath(path, '#5d9636'),
            drawPatches(0.2, 0.95, '#e3d56e'),
            drawPatches(0.32, 0.85, blisterColor),
            drawMottle(path, '#f3c88a', {
              frequency: 0.02,
              coverage: 0.25,
              opacity: 0.6,
            }),
          ],
          { height: 34, frequency: 0.019, gloss: 0.3, octaveCount: 1 },
        ),
        blurGroup(3, strokePath(folds.join(''), '#47101a', 4, 0.35)),
        blurGroup(6, strokePath(midrib, '#360a12', 18, 0.6)),
        strokePath(midrib, '#dcd58a', 4, 0.85),
      ],
    }),
  );
};

const drawLeafCurl = () =>
  drawScene([
    drawLeaves(
      'peach',
      '540,640,176,1.3,-60 580,600,14,1.4,60 570,500,-112,1.2,-40',
    ),
    drawBranch('470,930,40 540,690,32 580,540,24'),
    drawCurledLeaf(
      '580,550,8 600,410,100 650,250,150 760,150,130 860,170,70 870,240,8',
      '#d9565a',
    ),
    drawCurledLeaf(
      '570,570,8 490,430,110 380,300,170 240,290,160 170,400,110 220,500,50 280,480,6',
      '#c92f45',
    ),
    drawCurledLeaf(
      '575,580,8 680,480,120 820,410,190 960,470,180 990,610,130 900,690,70 840,640,6',
      '#c2243f',
    ),
  ]);

const drawGummosis = () => {
  const trunk = createTubePath('560,1100,720 590,450,620 560,-200,620');
  const cankers = parsePoints(
    '430,190,54,120 660,150,40,70 590,390,84,170 770,430,52,130 400,540,50,110 690,690,46,60',
  );
  const drawBlister = ([x, y, radius]) =>
    fillPath(
      createEllipsePath(x, y, radius * 1.5, radius),
      createRadialGradient(['#b09a86', '#6d5546', '#2c1d16']),
    ) + strokePath(`M${x - radius / 2},${y}h${radius}`, '#2a160c', 2.4);
  return drawScene([
    drawSolid(trunk, '#75604f', {
      depth: 90,
      shade: 0.8,
      content: [
        creaseGroup(
          [
            fillPath(FRAME_PATH, '#85705f'),
            drawMottle(FRAME_PATH, '#b5aa9b', {
              frequency: '0.008 0.04',
              opacity: 0.6,
            }),
            drawMottle(FRAME_PATH, '#43291e', {
              frequency: '0.02 0.008',
              coverage: 0.35,
              opacity: 0.7,
            }),
          ],
          { height: 12, frequency: '0.02 0.007', gloss: 0.04, octaveCount: 5 },
        ),
        roughenGroup(
          8,
          0.1,
          scatterSpots([580, 450, 300, 520], 90, [5, 12], drawBlister),
        ),
        roughenGroup(
          44,
          0.03,
          cankers.map(([x, y, width, length]) =>
            drawGlow([x, y + length / 3, width * 1.05, length], '#1c0d07cc', 8),
          ),
        ),
      ],
    }),
    ...cankers.map(([x, y, width, length]) =>
      roughenGroup(14, 0.016, [
        drawGum([
          [x - width * 0.45, y - 6, width * 0.6],
          [x + width * 0.4, y, width * 0.9],
        ]),
        drawGum([
          [x, y, width],
          [x + 3, y + length * 0.45, width * 0.55],
          [x, y + length, width * 0.85],
        ]),
        drawGum([
          [x - width * 0.5, y + 8, width * 0.5],
          [x - width * 0.52, y + 26, width * 0.62],
        ]),
      ]),
    ),
  ]);
};

export const plates = {
  'peach-scab-1': drawScab,
  'peach-bacterial-spot-1': drawBacterialSpot,
  'peach-leaf-curl-1': drawLeafCurl,
  'peach-gummosis-1': drawGummosis,
};
