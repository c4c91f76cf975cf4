import { drawOrchardBackground } from '../drawing/backgrounds.mjs';
import { parsePoints } from '../drawing/geometry.mjs';
import { drawGlow, drawHairs, roughenGroup } from '../drawing/shading.mjs';
import {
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
  drawAntenna,
  drawClearWing,
  drawEye,
  drawLegPairs,
  drawLimb,
  drawSclerite,
  drawSpecimen,
} from './anatomy.mjs';
import { drawFrass, drawGum } from './damage.mjs';
import { drawTrunk } from './trunk.mjs';

const STEEL_BLUE = ['#4a68a8', '#1a2650', '#090c1c'];
const FOREWING =
  'M0,-10C100,-26 280,-50 352,-40C390,-30 380,6 340,18C240,30 90,22 0,12Z';
const HINDWING =
  'M0,-6C90,-14 220,-16 274,0C290,30 220,70 140,82C70,90 16,60 0,16Z';
const HINDWING_VEINS =
  'M0,0L276,8M0,2L150,22L250,46M150,22L206,66M0,6L150,80M0,10L84,80M152,-10L150,22';
const ABDOMEN = createSymmetricPath(
  'M0,-30L38,-30C56,40 58,150 36,232Q22,276 0,284',
);
const LEGS = [
  '30,-130,15 92,-164,10 112,-220,7 144,-264,4',
  '30,-60,16 118,40,12 176,104,7 232,140,4',
  '24,-20,16 88,112,14 128,216,7 168,300,4',
];

const drawWings = () => [
  transformGroup({ x: 38, y: -56, angle: 14 }, [
    strokePath(HINDWING, '#12162a', 9),
    drawClearWing(
      HINDWING,
      HINDWING_VEINS,
      '#12162a',
      fillPath(HINDWING, '#e0b45a', 0.3),
    ),
  ]),
  transformGroup({ x: 42, y: -98, angle: -4 }, [
    drawHairs([358, -14, 16, 26], 160, ['#141a30', '#39405c'], {
      angle: 10,
      length: 20,
    }),
    drawSclerite(
      FOREWING,
      createLinearGradient(
        ['#121830', '#34508f', '#1c2148', '#100f1f'],
        [0, 0, 1, 0],
      ),
      {
        depth: 9,
        gloss: 0.35,
        content: [
          drawHairs(
            [190, -8, 200, 40],
            1100,
            ['#4f6db0', '#0a0c1a', '#2c3768'],
            { angle: -4, length: 7, spread: 6 },
          ),
          strokePath(
            'M0,-2L360,-32M0,2L240,-6L370,-14M240,-6L350,8M0,8L300,18',
            '#060712',
            2,
            0.8,
          ),
        ],
      },
    ),
  ]),
];

const drawFemaleMoth = () => [
  drawLegPairs(LEGS, {
    color: '#161c38',
    bands: { 1: { range: [0.92, 1], color: '#e9e2c8' } },
    setae: { count: 8, length: 8, color: '#0c0e1c' },
  }),
  mirrorGroup(drawWings),
  drawHairs([0, 266, 18, 16], 200, STEEL_BLUE, {
    length: 42,
    width: 1.6,
    spread: 24,
  }),
  drawSclerite(ABDOMEN, STEEL_BLUE[1], {
    depth: 20,
    gloss: 0.5,
    content: [
      drawHairs([0, 120, 60, 170], 900, STEEL_BLUE, { length: 8, spread: 6 }),
      repeatMarkup(7, index =>
        strokePath(`M-60,${4 + index * 38}q60,20 120,0`, '#04050c', 3, 0.8),
      ),
      fillPath('M-60,82Q0,100 60,82V152Q0,172 -60,152Z', '#f5791a'),
      drawHairs([0, 122, 60, 32], 380, ['#ffb04a', '#d9500c'], {
        length: 10,
        spread: 6,
      }),
    ],
  }),
  mirrorGroup(() => [
    drawAntenna(
      '12,-186,6 52,-244,7 112,-286,9 160,-296,3',
      '#0d1022',
      '#46578a',
    ),
    drawLimb('8,-186,10 10,-214,5', { color: '#161c38' }),
  ]),
  drawSclerite(createEllipsePath(0, -170, 32, 26), STEEL_BLUE[1], {
    depth: 9,
    gloss: 0.5,
  }),
  mirrorGroup(() => drawEye([26, -174, 14, 18], ['#54402c', '#0c0806'])),
  drawSclerite(
    createEllipsePath(0, -84, 54, 72),
    createRadialGradient(STEEL_BLUE),
    {
      depth: 20,
      gloss: 0.5,
      content: [
        drawHairs([0, -84, 54, 72], 600, STEEL_BLUE, { length: 11 }),
        strokePath(
          'M-26,-146Q-20,-90 -40,-46M26,-146Q20,-90 40,-46',
          '#04050c',
          3,
          0.7,
        ),
      ],
    },
  ),
];

export const plates = {
  'peach-peachtree-borer-1': () =>
    groupMarkup([
      drawOrchardBackground(),
      drawTrunk(
        'M130,-60C150,300 130,600 20,960H1190C1070,600 1060,300 1080,-60Z',
        '#b5a592',
      ),
      roughenGroup(50, 0.03, drawGlow([286, 760, 130, 120], '#2a1406dd', 18)),
      parsePoints(
        '250,690,46,40 330,716,52,44 200,752,36,40 276,770,58,48 372,786,38,34 322,836,30,40 218,836,24,36 300,640,20,24',
      ).map(drawGum),
      drawFrass([286, 750, 116, 100], 130, 4),
      drawSpecimen(
        { x: 610, y: 440, angle: -8, scale: 1.14 },
        drawFemaleMoth(),
      ),
    ]),
};
