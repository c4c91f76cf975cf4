import { drawBranch, drawLeaf, drawStem } from '../drawing/foliage.mjs';
import { drawApple } from '../drawing/fruit.mjs';
import { parsePoints } from '../drawing/geometry.mjs';
import {
  castShadow,
  drawGlow,
  drawSpeckles,
  embossGroup,
  roughenGroup,
} from '../drawing/shading.mjs';
import {
  createTransform,
  drawCrack,
  drawLeaves,
  drawScene,
  drawSporeRings,
  drawSpot,
  drawSunkenSpot,
  scatterSpots,
  SUNLIT_COLORS,
  YELLOW_LEAF_COLORS,
} from './symptoms.mjs';

const drawFruitScab = area => {
  const [x, y, radius] = area;
  return [
    drawGlow([x, y, radius * 1.25], '#5c5a1c88', 4),
    embossGroup(
      2.4,
      0.2,
      drawSpot(area, [
        [0, radius > 20 ? '#96703f' : '#3b3420'],
        [0.5, radius > 20 ? '#6b4c2a' : '#2c2a1a'],
        [0.72, '#23231a'],
        [0.9, '#2c2d1e'],
        [0.95, '#c9c8a8'],
        [1, '#c9c8a800'],
      ]),
    ),
  ].join('');
};

const drawOliveBlotches = () =>
  roughenGroup(
    20,
    0.2,
    scatterSpots([200, 6, 160, 76], 17, [14, 32], area =>
      drawSpot(area, [
        [0, '#2f2d17'],
        [0.55, '#45431cdd'],
        [0.8, '#8c8c2c77'],
        [1, '#b5b53c00'],
      ]),
    ),
  );

const drawScab = () =>
  drawScene([
    drawLeaves('apple', '840,110,8,1,50'),
    drawBranch('-20,90,30 440,116,34 780,116,38 1220,30,44'),
    drawLeaf('apple', {
      ...createTransform(350, 128, 150, 0.95),
      colors: YELLOW_LEAF_COLORS,
      content: drawOliveBlotches(),
    }),
    drawLeaf('apple', {
      ...createTransform(440, 160, 110, 1.5),
      content: drawOliveBlotches(),
    }),
    drawApple({
      ...createTransform(760, 480, -4, 1.48),
      colors: ['#dfe477', '#b3c447', '#7f9a30'],
      content: [
        roughenGroup(40, 0.06, drawGlow([130, -40, 90, 130], '#d2402e99', 36)),
        roughenGroup(12, 0.06, [
          scatterSpots([0, 20, 175, 150], 20, [4, 12], drawFruitScab),
          parsePoints(
            '-84,20,28 96,-40,24 -40,-60,17 -30,110,30 70,84,38 24,36,54',
          ).map(drawFruitScab),
        ]),
        [
          '-14,10,0 18,34,7 52,66,6 92,96,0',
          '46,2,0 22,36,5 2,70,0',
          '-46,100,0 -30,112,4 -12,116,0',
          '-96,8,0 -82,22,3 -78,38,0',
        ].map(points => drawCrack(points)),
      ],
    }),
  ]);

const drawBitterRotLesion = ([x, y, radius]) =>
  roughenGroup(15, 0.016, [
    drawGlow([x, y, radius * 1.1], '#a8381f99', 8),
    embossGroup(
      1,
      0.06,
      drawSunkenSpot(
        [x, y, radius],
        [
          '#3a1f12',
          '#60361a',
          '#4d2a15',
          '#7e4a22',
          '#6a3c1c',
          '#94592a',
          '#a06630',
        ],
      ),
    ),
    castShadow(
      drawSporeRings(
        [x, y],
        [0.08, 0.22, 0.38, 0.54, 0.7].map(fraction => fraction * radius),
        0.8 + radius / 80,
        ['#ffd2ae', '#f2955e', '#b85c2c'],
      ),
      { offset: 1, blur: 0.6 },
    ),
  ]);

const drawBitterRot = () =>
  drawScene([
    drawLeaves('apple', '420,80,140,1.3,-50 760,80,36,1.3,50 860,70,-4,1,40'),
    drawBranch('-20,20,44 400,70,38 700,76,34 1220,20,28'),
    drawApple({
      ...createTransform(590, 476, 3, 1.66),
      colors: ['#f7e27c', '#ecb04a', '#cf4a30'],
      content: parsePoints('52,36,108 -110,96,22').map(drawBitterRotLesion),
    }),
  ]);

const drawRustSpot = area => {
  const [x, y, radius] = area;
  return (
    drawSpot(
      [x, y, radius * 1.3],
      [
        [0, '#d9530f'],
        [0.3, '#e58a1e'],
        [0.54, '#efba30'],
        [0.68, '#de8a22'],
        [0.77, '#b0481cbb'],
        [0.86, '#c7c23c88'],
        [1, '#c7c23c00'],
      ],
    ) +
    drawSpeckles(
      [x, y, radius * 0.4],
      Math.round(radius * 1.3),
      ['#40160a', '#7a2a0c'],
      0.9,
    )
  );
};

const drawRustLeaf = transform =>
  drawLeaf('apple', {
    ...transform,
    content: roughenGroup(9, 0.07, [
      scatterSpots([200, 8, 170, 90], 14, [2, 6], drawRustSpot),
      parsePoints(
        '84,-34,15 140,50,21 186,-46,24 246,44,16 290,-14,18 70,36,9 200,14,10 336,34,8',
      ).map(drawRustSpot),
    ]),
  });

const drawCedarRust = () =>
  drawScene(
    [
      drawRustLeaf(createTransform(230, 240, -18, 1.7)),
      drawRustLeaf(createTransform(116, 500, 46, 1.3)),
      drawBranch('60,930,44 100,440,36 190,-20,28') +
        drawStem('116,340,16 160,354,13 200,365,13') +
        drawStem('136,262,13 190,253,11'),
      drawRustLeaf(createTransform(250, 376, 12, 2.2)),
    ],
    SUNLIT_COLORS,
  );

export const plates = {
  'apple-scab-1': drawScab,
  'apple-bitter-rot-1': drawBitterRot,
  'apple-cedar-rust-1': drawCedarRust,
};
