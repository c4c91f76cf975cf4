// The adult is drawn in lateral view, facing -x.
import {
  drawOrchardBackground,
  SUNLIT_FOLIAGE_COLORS,
} from '../drawing/backgrounds.mjs';
import { createTubePath, parsePoints } from '../drawing/geometry.mjs';
import {
  drawGlow,
  drawHairs,
  drawMottle,
  embossGroup,
  roughenGroup,
} from '../drawing/shading.mjs';
import {
  blurGroup,
  createEllipsePath,
  fillPath,
  groupMarkup,
  repeatMarkup,
  strokePath,
  transformGroup,
} from '../drawing/svg.mjs';
import {
  drawEye,
  drawLeg,
  drawLimb,
  drawPunctures,
  drawSclerite,
  drawSpecimen,
} from './anatomy.mjs';
import { drawEggScar, drawGreenPeach } from './plumCurculioDamage.mjs';

const ELYTRA =
  'M-84,-92C-60,-136 -20,-146 10,-146Q26,-172 46,-150Q62,-144 74,-150C92,-196 132,-186 142,-132Q160,-118 176,-122Q200,-128 206,-90C250,-50 274,10 262,52C200,96 20,92 -70,50C-96,10 -96,-50 -84,-92Z';
const PRONOTUM =
  'M-72,-96C-100,-122 -130,-112 -146,-104Q-168,-108 -178,-84Q-200,-72 -208,-52C-214,-10 -196,26 -170,42Q-120,66 -70,54Z';
const NEAR_LEGS = [
  '-136,44,40 -196,118,21 -204,196,15 -262,216,11',
  '-30,62,40 6,140,21 -24,214,15 -80,238,11',
  '84,66,44 200,118,22 218,202,15 282,222,11',
];
const FAR_LEGS = [
  '-150,30,30 -246,74,17 -292,140,12 -340,150,9',
  '-50,50,30 -92,110,17 -106,166,12 -146,178,9',
  '110,50,32 128,116,17 112,172,12 156,184,9',
];

const drawCuticle = (path, depth, content) =>
  drawSclerite(path, '#5c4029', {
    depth,
    gloss: 0.28,
    shade: 0.75,
    content: [
      embossGroup(4, 0.07, [
        fillPath(path, '#63452c'),
        drawMottle(path, '#1c120c', {
          frequency: 0.025,
          contrast: 6,
          opacity: 0.85,
        }),
        drawMottle(path, '#b9783a', {
          frequency: 0.035,
          coverage: 0.33,
          contrast: 6,
          opacity: 0.7,
        }),
      ]),
      drawHairs([0, -20, 290, 150], 1500, ['#c99a5a', '#d9cdb4', '#8a5a2c'], {
        length: 7,
        angle: 15,
      }),
      content,
    ],
  });

const drawElytra = () =>
  drawCuticle(ELYTRA, 36, [
    roughenGroup(26, 0.07, [
      blurGroup(3, strokePath('M166,-112Q176,-40 140,50', '#e2d6bc', 42, 0.8)),
      blurGroup(4, strokePath('M204,-70Q214,-10 190,50', '#bd7c34', 24, 0.7)),
    ]),
    drawHairs([160, -34, 28, 92], 420, ['#fff', '#d9c9a4', '#a87a44'], {
      length: 10,
      angle: 25,
      width: 1.3,
    }),
    repeatMarkup(7, index => {
      const y = -104 + index * 26;
      const ridge = `M-84,${y * 0.8}Q110,${y * 1.5 - 10} 262,${34 + index * 3}`;
      return (
        blurGroup(1.4, strokePath(ridge, '#d1ad7c', 3, 0.35)) +
        transformGroup(
          { y: 11 },
          `<g stroke-dasharray="2 13">${strokePath(
            ridge,
            '#120a06',
            7,
            0.7,
          )}</g>`,
        )
      );
    }),
    roughenGroup(
      14,
      0.12,
      parsePoints(
        '106,-150,42,36 28,-146,26,16 84,-84,38,15 188,-110,16,14',
      ).map(([x, y, radiusX, radiusY]) => [
        drawGlow([x, y, radiusX, radiusY], '#170e09', 5),
        drawGlow(
          [x - radiusX / 4, y - radiusY / 3, radiusX / 2.4, radiusY / 6],
          '#d9c9b999',
          3,
        ),
      ]),
    ),
  ]);

const drawLegs = (legs, color) =>
  legs.map(points =>
    drawLeg(points, {
      color,
      mottleColor: '#21150d',
      gloss: 0.3,
      tarsomereCount: 3,
      setae: { count: 20, length: 4, color: '#cdb88e' },
    }),
  );

const drawCurculio = () => [
  drawLegs(FAR_LEGS, '#4a301c'),
  drawCuticle(createEllipsePath(50, 46, 190, 56), 18, ''),
  drawLimb('-296,52,6 -338,2,6 -358,8,6 -374,18,6 -386,30,13 -402,56,6', {
    color: '#6b3d1e',
  }),
  drawCuticle(
    createTubePath('-232,-16,56 -276,22,34 -302,80,28 -304,140,27'),
    8,
    drawGlow([-304, 136, 26, 40], '#1a0f09'),
  ),
  drawCuticle(createEllipsePath(-216, -16, 50, 50), 16, ''),
  drawEye([-236, -16, 18, 22], ['#3a3430', '#060505']),
  drawLimb('-296,92,8 -248,60,7 -244,82,7 -246,98,7 -250,112,15 -258,142,7', {
    color: '#8f5628',
  }),
  drawCuticle(PRONOTUM, 26, [
    drawPunctures([-140, -26, 80, 90], 200, '#120a06', 3),
    roughenGroup(
      10,
      0.2,
      strokePath('M-196,-52Q-140,-40 -116,-62T-76,-60', '#dccfb2', 7, 0.7),
    ),
  ]),
  drawElytra(),
  drawLegs(NEAR_LEGS, '#80552e'),
];

export const plates = {
  'peach-plum-curculio-1': () =>
    groupMarkup([
      drawOrchardBackground(SUNLIT_FOLIAGE_COLORS),
      drawGreenPeach({ x: 600, y: 1100, scale: 3.6, scaleY: 4, angle: -84 }),
      drawEggScar({ x: 450, y: 748, scale: 1.7, scaleY: 1.2, angle: 160 }),
      drawGlow([690, 630, 310, 46], '#1c2a0899'),
      drawSpecimen({ x: 670, y: 380, scale: 1.42, angle: -2 }, drawCurculio()),
    ]),
};
