import { drawOrchardBackground } from '../drawing/backgrounds.mjs';
import { drawLeaf } from '../drawing/foliage.mjs';
import { drawPeach } from '../drawing/fruit.mjs';
import { getRandom } from '../drawing/random.mjs';
import {
  castShadow,
  drawGlow,
  drawHairs,
  drawSolid,
  roughenGroup,
} from '../drawing/shading.mjs';
import {
  blurGroup,
  clipGroup,
  createEllipsePath,
  createLinearGradient,
  createRadialGradient,
  fillPath,
  groupMarkup,
  mirrorGroup,
  repeatMarkup,
  strokePath,
  transformGroup,
} from '../drawing/svg.mjs';
import {
  createSymmetricPath,
  drawEye,
  drawLegPairs,
  drawLimb,
  drawPunctures,
  drawSclerite,
  drawSpecimen,
} from './anatomy.mjs';

const METALLIC_GREEN = ['#9be07a', '#1f9a58', '#0b5238', '#12281a'];
const ABDOMEN = createSymmetricPath(
  'M0,-60L130,-50C166,30 164,130 112,196C80,240 36,262 0,264',
);
const ELYTRON =
  'M1,-66L96,-76C136,-72 146,-30 146,30C146,110 128,176 74,196Q24,206 1,190Z';
const PRONOTUM = createSymmetricPath(
  'M0,-176L62,-186C100,-170 120,-120 118,-76Q60,-60 0,-54',
);
const HEAD = createSymmetricPath(
  'M0,-266L32,-264Q44,-256 42,-234C60,-220 62,-190 58,-170L0,-160',
);
const SCUTELLUM = createSymmetricPath('M0,-62L28,-62Q22,-28 0,-14');
const LEGS = [
  '70,-120,30 150,-156,21 164,-236,10 204,-296,7',
  '90,-20,32 196,-24,20 250,52,10 320,86,7',
  '90,60,38 204,112,24 222,212,11 262,296,8',
];
const TUFTS = [
  [150, 10, 0],
  [153, 54, 8],
  [148, 98, 18],
  [135, 140, 30],
  [113, 178, 44],
  [36, 222, 80],
];

const drawTuft = ([x, y, angle]) =>
  drawGlow([x, y, 11], '#f6f3e4', 2) +
  drawHairs([x - 3, y, 10, 11], 90, ['#fff', '#e9e4cf'], {
    angle: angle + 20,
    length: 19,
    width: 1.3,
  });

const drawElytron = side =>
  drawSclerite(
    ELYTRON,
    createLinearGradient(
      ['#8a4418', '#d4863a', '#a9521c', '#5a3a14'],
      [0, 0, 1, 0.1],
    ),
    {
      depth: 26,
      gloss: 0.5,
      content: [
        repeatMarkup(8, index => {
          const x = 16 + index * 16;
          const stria = `M${x * 0.86},-58Q${x * 1.24},70 ${x * 0.76},190`;
          return [
            blurGroup(2, strokePath(stria, '#3d1806', 5, 0.5)),
            `<g stroke-dasharray="0.5 7">${strokePath(
              stria,
              '#2a1004',
              3.2,
              0.7,
            )}</g>`,
            transformGroup(
              { x: 7 },
              blurGroup(1.4, strokePath(stria, '#ffd79a', 2.4, 0.4)),
            ),
          ].join('');
        }),
        roughenGroup(
          14,
          0.25,
          drawGlow([side > 0 ? 44 : 92, 10, 10, 52], '#fff4d8cc', 7),
        ),
        blurGroup(1.6, strokePath(ELYTRON, '#145a38', 9, 0.9)),
      ],
    },
  );

const drawGreenSclerite = (path, depth, highlight) =>
  drawSclerite(path, createRadialGradient(METALLIC_GREEN, [0.4, 0.4, 0.72]), {
    depth,
    gloss: 0.5,
    content: [
      drawGlow([92, -110, 22, 40], '#c98a2c88'),
      roughenGroup(12, 0.3, drawGlow(highlight, '#f0ffe6e0', 6)),
      drawPunctures([0, -150, 130], 1300, '#062a1c', 1.1),
    ],
  });

const drawBeetle = () => [
  drawLegPairs(LEGS, {
    color: '#16241a',
    gloss: 0.8,
    tarsomereCount: 5,
    setae: { count: 8, length: 11, color: '#2a1c10' },
  }),
  mirrorGroup(() => [
    drawLimb('42,-232,8 68,-246,6 80,-256,6 90,-268,6', { color: '#6b3516' }),
    [
      '88,-266,10 78,-304,5',
      '88,-266,10 96,-306,5',
      '88,-266,10 112,-298,5',
    ].map(points => drawLimb(points, { color: '#2a1a10' })),
    drawLimb('16,-258,6 24,-278,5 18,-290,4', { color: '#3d2412' }),
  ]),
  drawSolid(
    ABDOMEN,
    createRadialGradient(['#2a8a54', '#0a2a1c'], [0.45, 0.85, 0.4]),
    {
      depth: 16,
      gloss: 0.6,
      content: drawPunctures([0, 230, 90, 40], 240, '#04180f', 1.2),
    },
  ),
  mirrorGroup(() => TUFTS.map(drawTuft)),
  mirrorGroup(drawElytron),
  drawGreenSclerite(SCUTELLUM, 7, [-6, -46, 5]),
  mirrorGroup(() => drawEye([53, -206, 14, 17], ['#4a4034', '#0c0a08'])),
  drawGreenSclerite(HEAD, 14, [-16, -214, 12, 8]),
  drawGreenSclerite(PRONOTUM, 26, [-40, -128, 26, 13]),
];

const drawSkeletonizedPatch = area => {
  const path = createEllipsePath(...area);
  const holes = repeatMarkup(20 * 12, index => {
    const row = Math.floor(index / 20);
    const x = area[0] + ((index % 20) - 10 + (row % 2) / 2) * 3.4;
    return createEllipsePath(
      x,
      area[1] + (row - 6) * 2.4,
      getRandom(1.1, 1.7),
      getRandom(0.8, 1.2),
    );
  });
  return roughenGroup(8, 0.09, [
    drawGlow(area, '#a89444', 1.5),
    fillPath(path, '#b99a52'),
    clipGroup(path, fillPath(holes, '#3a5a22')),
  ]);
};

export const plates = {
  'peach-japanese-beetle-1': () =>
    groupMarkup([
      drawOrchardBackground(),
      blurGroup(9, drawPeach({ x: 1090, y: 790, scale: 1.2 })),
      castShadow(
        drawLeaf('peach', {
          x: -380,
          y: 880,
          angle: -25,
          scale: 5.2,
          scaleY: 8,
          bend: 4,
          colors: ['#b2d264', '#7db044', '#4a8a2f'],
          content: [
            [124, -24, 24, 13],
            [136, 30, 20, 12],
            [286, -16, 24, 10],
            [280, 22, 20, 10],
            [182, -38, 18, 8],
          ].map(drawSkeletonizedPatch),
        }),
      ),
      drawSpecimen({ x: 600, y: 445, angle: 62, scale: 1.22 }, drawBeetle()),
    ]),
};
