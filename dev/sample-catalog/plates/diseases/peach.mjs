import { drawBranch, drawLeaf } from '../drawing/foliage.mjs';
import { drawPeach } from '../drawing/fruit.mjs';
import {
  createPolylinePath,
  createTubePath,
  getDirection,
  getPolarPoint,
  sampleSpline,
} from '../drawing/geometry.mjs';
import { getRandom, getRandomPoint, pickRandom } from '../drawing/random.mjs';
import {
  drawGlow,
  drawMottle,
  drawSolid,
  roughenGroup,
} from '../drawing/shading.mjs';
import {
  blurGroup,
  clipGroup,
  createEllipsePath,
  fillPath,
  strokePath,
  transformGroup,
} from '../drawing/svg.mjs';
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
  SUNLIT_COLORS,
  YELLOW_LEAF_COLORS,
} from './symptoms.mjs';

const drawFreckle = area =>
  drawSpot(area, [
    [0, '#23241a'],
    [0.55, '#383620ee'],
    [0.75, '#6b642a88'],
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
  return transformGroup(
    transform,
    clipGroup(
      `M-50,-200H450V200H-50Z${holes}`,
      drawLeaf('peach', { colors, content }),
    ),
  );
};

const drawFruitPit = area =>
  drawSunkenSpot(area, ['#1d0f0a', '#3b1f12', '#70431f']);

const drawBacterialSpot = () =>
  drawScene(
    [
      drawLeaves('peach', '900,130,20,1.2,70 300,90,160,1,-50'),
      drawBranch('-20,50,26 400,104,30 850,150,34 1220,130,38'),
      drawPeach({
        ...createTransform(900, 450, -4, 1.24),
        colors: ['#eee68f', '#dfc95f', '#c7a044'],
        blush: '#dd6a3c',
        content: [
          roughenGroup(9, 0.12, [
            scatterSpots([10, 0, 150], 46, [2, 6], drawFruitPit),
            scatterSpots([20, -10, 80, 90], 30, [5, 12], drawFruitPit),
          ]),
          drawCrack('-30,-50,0 10,-20,8 30,20,7 76,50,0'),
          drawCrack('-50,30,0 -30,60,6 10,76,0'),
          drawGum('36,30,10 38,40,16'),
        ],
      }),
      drawBranch('882,152,26 886,234,22'),
      drawShotHoleLeaf(
        createTransform(330, 148, 108, 1.65),
        YELLOW_LEAF_COLORS,
      ),
      drawShotHoleLeaf(createTransform(490, 168, 98, 1.7)),
      drawShotHoleLeaf(createTransform(630, 178, 88, 1.55)),
    ],
    SUNLIT_COLORS,
  );

/** Draws a puckered leaf along 'x,y,width' points. */
const drawCurledLeaf = (points, blisterColor) => {
  const samples = sampleSpline(points, 5);
  const path = createTubePath(points);
  const drawPatches = (start, end, color) =>
    samples
      .slice(samples.length * start, samples.length * end)
      .map(([x, y, width]) =>
        drawGlow([...getRandomPoint([x, y, 54]), width * 0.42 + 2], color, 12),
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
    32,
    0.014,
    drawSolid(path, '#5d9636', {
      depth: 20,
      shade: 0.55,
      content: [
        drawMottle(path, '#2c6424', { frequency: 0.02, opacity: 0.6 }),
        strokePath(folds.join(''), '#c5dc8a', 1.6, 0.6),
        creaseGroup(
          [
            drawPatches(0.24, 0.8, '#d5d56a'),
            drawPatches(0.36, 0.72, blisterColor),
          ],
          { height: 26, frequency: 0.017, gloss: 0.25, octaveCount: 1 },
        ),
        blurGroup(3, strokePath(folds.join(''), '#3a1a12', 4, 0.25)),
        blurGroup(6, strokePath(midrib, '#24140a', 14, 0.5)),
        strokePath(midrib, '#dcd58a', 4, 0.85),
      ],
    }),
  );
};

const drawLeafCurl = () =>
  drawScene(
    [
      drawLeaves(
        'peach',
        '530,720,184,1.2,-60 520,770,-8,1.3,60 574,570,-114,1.2,-40',
      ),
      drawBranch('470,930,40 540,690,32 580,540,24'),
      drawCurledLeaf(
        '580,550,8 590,430,90 620,290,150 710,180,140 830,140,80 950,170,4',
        '#de6a66',
      ),
      drawCurledLeaf(
        '570,570,8 490,450,100 390,320,170 250,290,170 160,390,120 160,510,60 220,590,4',
        '#c93a4a',
      ),
      drawCurledLeaf(
        '575,580,8 680,490,110 820,420,190 960,470,180 1010,600,120 960,710,60 870,750,4',
        '#be2c44',
      ),
    ],
    SUNLIT_COLORS,
  );

export const plates = {
  'peach-scab-1': drawScab,
  'peach-bacterial-spot-1': drawBacterialSpot,
  'peach-leaf-curl-1': drawLeafCurl,
};
