import { drawBranch } from '../drawing/foliage.mjs';
import { drawPeach, PEACH_PATH } from '../drawing/fruit.mjs';
import {
  castShadow,
  drawGlow,
  drawMottle,
  drawSpeckles,
  embossGroup,
  roughenGroup,
} from '../drawing/shading.mjs';
import { transformGroup } from '../drawing/svg.mjs';
import {
  createTransform,
  drawGum,
  drawLeaves,
  drawScene,
  drawShriveledSolid,
  drawSporeRings,
  drawSpot,
} from './symptoms.mjs';

const ROT_STOPS = [
  [0, '#4e2c17'],
  [0.6, '#6f4020'],
  [0.84, '#84491f'],
  [0.92, '#8f4a22d0'],
  [1, '#a85c2c00'],
];
export const SPORE_COLORS = ['#e6d6b4', '#c2ab84', '#8c7552'];
const WINTER_COLORS = ['#6f6a62', '#9a9c98', '#b9b4a6', '#cfdbe4', '#e6e9ea'];

const drawRot = (x, y, radius) =>
  roughenGroup(radius / 4, 0.012, [
    embossGroup(2, 0.035, drawSpot([x, y, radius, radius * 1.08], ROT_STOPS)),
    drawGlow([x - radius / 2, y - radius / 2, radius / 3], '#ffe2c030'),
  ]);

const drawSporeMat = (x, y, radius) => {
  const getRingRadii = fractions =>
    fractions.map(fraction => fraction * radius);
  return roughenGroup(radius / 4, 0.012, [
    roughenGroup(26, 0.3, drawGlow([x, y, radius * 0.66], '#b5a07acc', 12)),
    castShadow(
      roughenGroup(4, 0.6, [
        drawSporeRings(
          [x, y],
          getRingRadii([0.5, 0.58, 0.74, 0.8, 0.92, 1, 1.08]),
          2.4,
          SPORE_COLORS,
        ),
        drawSporeRings(
          [x, y],
          getRingRadii([
            0.05, 0.12, 0.18, 0.24, 0.3, 0.36, 0.42, 0.48, 0.62, 0.65, 0.68,
            0.84, 0.86,
          ]),
          4.6,
          SPORE_COLORS,
        ),
      ]),
      { offset: 1.2, blur: 1, color: '#2e1a0a99' },
    ),
  ]);
};

const drawSporulatingFruit = () =>
  drawScene([
    drawLeaves(
      'peach',
      '330,110,128,1.4,-60 800,90,44,1.5,70 860,80,10,1.2,90 250,90,160,1.1,-60',
    ),
    drawBranch('-20,50,44 330,104,40 620,112,38 1220,30,28'),
    drawPeach({
      ...createTransform(600, 470, -3, 1.68),
      content: drawRot(76, 44, 170) + drawSporeMat(84, 48, 116),
    }),
    drawBranch('590,116,30 584,150,24 584,178,28'),
    drawLeaves('peach', '440,110,140,1.1,-80'),
  ]);

const drawEarlyLesion = () =>
  drawScene([
    drawLeaves(
      'peach',
      '900,100,70,1.5,50 420,90,140,1.4,-70 960,110,36,1.2,60',
    ),
    drawBranch('-20,10,28 420,90,34 700,116,38 1220,110,44'),
    drawPeach({
      ...createTransform(590, 478, 12, 1.62),
      blush: '#c92c33',
      content: drawRot(96, 62, 66),
    }),
    drawBranch('670,118,30 654,160,24 648,200,28'),
    drawLeaves('peach', '730,116,30,1.1,80'),
  ]);

const drawTouchingFruit = () =>
  drawScene([
    drawLeaves(
      'peach',
      '260,190,130,1.2,-60 900,180,30,1.2,80 620,190,-50,1,50 500,190,-140,1,-40',
    ),
    drawBranch('-20,150,40 400,204,36 800,206,32 1220,130,26'),
    drawPeach({
      ...createTransform(830, 490, -8, 1.26),
      content: drawRot(-160, 0, 180) + drawSporeMat(-170, 0, 100),
    }),
    drawPeach({
      ...createTransform(390, 490, 6, 1.28),
      content: drawRot(70, 10, 250) + drawSporeMat(70, 10, 170),
    }),
    drawBranch('420,208,26 414,266,22') + drawBranch('796,208,26 800,270,22'),
  ]);

const drawMummy = () =>
  drawScene(
    [
      [
        drawBranch('860,150,22 980,330,17 1060,600,10'),
        drawBranch('-20,250,52 300,176,46 620,150,44 1220,170,32', {
          color: '#6e4a3c',
          content: drawGlow([600, 156, 90, 40], '#21130ecc'),
        }),
      ],
      transformGroup(
        createTransform(590, 490, 5, 1.3),
        drawShriveledSolid(
          PEACH_PATH,
          ['#7d5a42', '#4a3126', '#2a1c19'],
          [
            drawMottle(PEACH_PATH, '#b3a488', {
              frequency: 0.012,
              coverage: 0.4,
              opacity: 0.6,
            }),
            drawSpeckles([-20, 0, 150], 500, SPORE_COLORS, 1.8),
          ],
        ),
      ),
      drawBranch('606,160,34 612,220,26 610,272,36', { color: '#46302a' }),
      drawGum('660,160,20 664,184,34'),
    ],
    WINTER_COLORS,
  );

export const plates = {
  'peach-brown-rot-1': drawSporulatingFruit,
  'peach-brown-rot-3': drawEarlyLesion,
  'peach-brown-rot-4': drawTouchingFruit,
  'peach-brown-rot-5': drawMummy,
};
