import { drawOrchardBackground } from '../drawing/backgrounds.mjs';
import { drawStrawberry } from '../drawing/berries.mjs';
import { drawBlossom } from '../drawing/blossom.mjs';
import { drawLeaf } from '../drawing/foliage.mjs';
import {
  castShadow,
  drawGlow,
  drawHairs,
  drawMottle,
  roughenGroup,
} from '../drawing/shading.mjs';
import {
  blurGroup,
  createLinearGradient,
  fillPath,
  groupMarkup,
  mirrorGroup,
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

const YELLOW = '#f0dc7c';
const DARK_BROWN = '#26150b';
const MEMBRANE = createSymmetricPath('M0,80L90,130C84,220 50,272 0,274');
const CORIUM = 'M40,-90L102,-92C120,-30 124,60 106,134L50,142Q16,110 1,70L1,0Z';
const CUNEUS = 'M106,132Q100,180 74,216Q66,170 50,142Z';
const SCUTELLUM = createSymmetricPath('M0,-84L54,-82Q36,-30 0,14');
const PRONOTUM = createSymmetricPath(
  'M0,-184L44,-182C66,-160 84,-126 104,-96Q100,-76 60,-72L0,-70',
);
const HEAD = createSymmetricPath('M0,-240Q22,-238 38,-214L44,-180L0,-174');
const LEGS = [
  '40,-130,17 122,-168,9 168,-244,6 190,-280,4',
  '60,-50,18 170,-56,9 236,34,6 268,62,4',
  '60,10,27 176,96,10 176,266,6 198,316,4',
];

const drawHemelytron = () => [
  drawSclerite(
    CORIUM,
    createLinearGradient(['#b58a44', '#97582a', '#a8703a']),
    {
      depth: 18,
      shade: 0.6,
      gloss: 0.4,
      content: [
        drawMottle(CORIUM, DARK_BROWN, {
          frequency: '0.09 0.025',
          coverage: 0.45,
          opacity: 0.8,
        }),
        drawGlow([74, 110, 26, 20], '#26150bcc'),
        drawGlow([26, 10, 12, 44], '#26150baa'),
        strokePath('M72,-80L4,78', DARK_BROWN, 2.4),
        strokePath(
          'M78,-76L12,82M92,-70Q100,30 80,100M104,-84Q124,20 104,130',
          YELLOW,
          2.6,
          0.6,
        ),
        drawPunctures([60, 20, 70, 130], 600, DARK_BROWN, 1.1),
        drawHairs([60, 20, 70, 130], 420, ['#ead49a'], {
          length: 7,
          width: 0.6,
        }),
      ],
    },
  ),
  drawSclerite(
    CUNEUS,
    createLinearGradient([
      [0, '#a2572a'],
      [0.25, YELLOW],
      [0.66, '#f3e8b0'],
      [0.82, DARK_BROWN],
    ]),
    { depth: 6, shade: 0.4, gloss: 0.4 },
  ),
];

const drawPlantBug = () => [
  drawLegPairs(LEGS, {
    color: '#c49a52',
    tarsomereCount: 3,
    bands: {
      0: { range: [0.76, 0.82], color: '#5a2c14' },
      1: { range: [0.05, 0.12], color: DARK_BROWN },
    },
    setae: { count: 10, length: 8, color: DARK_BROWN },
  }),
  mirrorGroup(side =>
    transformGroup(
      { x: 24, y: -222, angle: side * 6 },
      drawLimb('0,0,9 30,-40,6 126,-98,4 190,-104,3.4 240,-92,2.4', {
        color: '#6b3d1c',
        bands: { 1: { range: [0.25, 0.65], color: '#bd8a48' } },
      }),
    ),
  ),
  drawSclerite(
    MEMBRANE,
    createLinearGradient(['#21180f', '#4d3d2a', '#8f8064']),
    {
      depth: 16,
      gloss: 0.55,
      shade: 0.4,
      content: mirrorGroup(() => [
        strokePath(
          'M22,120Q14,206 44,208Q60,206 66,190M44,150L48,206',
          '#dcc98e',
          2.2,
          0.8,
        ),
        drawGlow([56, 230, 12], '#e3d9b899'),
      ]),
    },
  ),
  mirrorGroup(drawHemelytron),
  drawSclerite(SCUTELLUM, DARK_BROWN, {
    depth: 9,
    gloss: 0.4,
    shade: 0.4,
    content: roughenGroup(
      4,
      0.15,
      fillPath(
        createSymmetricPath('M0,-34L20,-66L42,-68Q26,-26 0,8'),
        '#f7e883',
      ),
    ),
  }),
  drawSclerite(HEAD, '#c9a352', {
    depth: 11,
    gloss: 0.6,
    content: strokePath(
      'M0,-234V-194M-20,-220L-10,-192M20,-220L10,-192',
      '#4d2410',
      4,
      0.85,
    ),
  }),
  mirrorGroup(() => drawEye([43, -201, 15, 19], ['#8a4630', '#24100c'])),
  drawSclerite(PRONOTUM, '#b88a40', {
    depth: 20,
    gloss: 0.55,
    content: [
      roughenGroup(
        9,
        0.12,
        mirrorGroup(() => [
          strokePath(
            'M14,-158L20,-104M38,-156L54,-106M82,-110L88,-98',
            DARK_BROWN,
            13,
            0.85,
          ),
          strokePath('M0,-172V-84M27,-150L38,-96', YELLOW, 5, 0.8),
        ]),
      ),
      drawPunctures([0, -116, 110, 50], 520, DARK_BROWN, 1.2),
      strokePath(
        'M-102,-90Q-60,-70 0,-73Q60,-70 102,-90M-42,-180H42',
        YELLOW,
        6,
        0.9,
      ),
    ],
  }),
];

export const plates = {
  'strawberry-tarnished-plant-bug-1': () =>
    groupMarkup([
      drawOrchardBackground(),
      blurGroup(5, [
        drawLeaf('strawberry', { x: 620, y: 620, angle: -24, scale: 1.8 }),
        drawStrawberry({ x: 1080, y: 740, scale: 0.95, angle: -20 }),
      ]),
      castShadow(drawBlossom({ x: 450, y: 440, scale: 5.9, angle: 34 })),
      drawSpecimen({ x: 670, y: 470, angle: -66, scale: 1.16 }, drawPlantBug()),
    ]),
};
