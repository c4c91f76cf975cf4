import { drawOrchardBackground } from '../drawing/backgrounds.mjs';
import { drawLeaf } from '../drawing/foliage.mjs';
import { drawPeach } from '../drawing/fruit.mjs';
import {
  castShadow,
  drawGlow,
  drawMottle,
  drawSolid,
} from '../drawing/shading.mjs';
import {
  blurGroup,
  createEllipsePath,
  createLinearGradient,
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

const BAND_COLOR = '#f1e6c8';
const ABDOMEN = createSymmetricPath(
  'M0,-90L142,-90C178,0 184,110 122,198C90,242 44,258 0,260',
);
const MEMBRANE = createSymmetricPath('M0,90L106,140C96,220 56,276 0,280');
const CORIUM = 'M60,-80L148,-94C156,-20 146,80 104,166C70,160 30,140 6,116Z';
const SCUTELLUM = createSymmetricPath(
  'M0,-75L94,-72C76,-10 42,46 33,100C28,134 12,142 0,142',
);
const PRONOTUM = createSymmetricPath(
  'M0,-170Q34,-170 58,-182Q96,-140 152,-114C174,-104 168,-86 146,-80L94,-60L0,-58',
);
const HEAD = createSymmetricPath(
  'M0,-274C20,-277 33,-264 34,-242Q32,-220 42,-205L48,-172L0,-160',
);
const LEGS = [
  '60,-120,22 160,-176,13 196,-262,9 226,-306,6',
  '80,-40,23 214,-40,13 282,48,9 330,80,6',
  '80,30,24 224,104,14 246,246,9 280,304,6',
];

const drawMarbledSclerite = (path, color, depth, content = '') =>
  drawSclerite(path, color, {
    depth,
    shade: 0.6,
    gloss: 0.22,
    content: [
      drawMottle(path, '#d9bd8e', {
        frequency: 0.09,
        coverage: 0.4,
        contrast: 6,
        opacity: 0.7,
      }),
      drawMottle(path, '#35231a', {
        frequency: 0.04,
        coverage: 0.45,
        opacity: 0.7,
      }),
      drawPunctures([0, -50, 190, 260], 4200, '#1e130d', 1.8),
      content,
    ],
  });

const drawAbdomen = () =>
  drawSolid(ABDOMEN, '#2a1d16', {
    depth: 8,
    gloss: 0.2,
    content: [
      mirrorGroup(() =>
        repeatMarkup(6, index =>
          transformGroup(
            { y: 30, angle: -22 + index * 17 },
            blurGroup(1, fillPath('M120,-5L250,-17V17L120,5Z', BAND_COLOR)),
          ),
        ),
      ),
      drawPunctures([0, 80, 200], 900, '#3a281c', 1.2),
    ],
  });

const drawStinkBug = () => [
  drawLegPairs(LEGS, {
    color: '#a98a62',
    mottleColor: '#35231a',
    tarsomereCount: 3,
    gloss: 0.3,
    bands: { 1: { range: [0.42, 0.62], color: BAND_COLOR } },
    setae: { count: 14, length: 4, color: '#4a3826' },
  }),
  mirrorGroup(side =>
    transformGroup(
      { x: 30, y: -228, angle: side * 5 },
      drawLimb('0,0,9 22,-24,7 62,-54,7 112,-76,8 178,-90,8 244,-86,5', {
        color: '#35241a',
        gloss: 0.3,
        bands: {
          3: { range: [0.8, 1], color: BAND_COLOR },
          4: { range: [0, 0.26], color: BAND_COLOR },
          2: { range: [0.9, 1], color: BAND_COLOR },
        },
      }),
    ),
  ),
  drawAbdomen(),
  drawSclerite(
    MEMBRANE,
    createLinearGradient(['#2e2016', '#5a432b', '#ad9670']),
    {
      depth: 16,
      gloss: 0.4,
      shade: 0.4,
      content: repeatMarkup(11, index =>
        strokePath(
          `M${(index - 5) * 11},140Q${(index - 5) * 19},200 ${
            (index - 5) * 14
          },270`,
          '#24170e',
          2.2,
          0.7,
        ),
      ),
    },
  ),
  mirrorGroup(() =>
    drawMarbledSclerite(
      CORIUM,
      '#8a5f45',
      14,
      strokePath('M128,-84Q132,30 88,130', '#d2b78c', 2, 0.5),
    ),
  ),
  blurGroup(3, strokePath(SCUTELLUM, '#140b06', 9, 0.8)),
  drawMarbledSclerite(SCUTELLUM, '#8a6b4a', 20, [
    [-82, -40, 0, 40, 82].map(x => drawGlow([x, -54, 6], BAND_COLOR, 1.4)),
    drawGlow([0, 134, 20, 12], '#e3cfa199'),
    drawGlow([-10, -10, 40, 50], '#e3cfa140'),
  ]),
  mirrorGroup(() => drawEye([49, -195, 15, 16], ['#7a3a2c', '#24100c'])),
  drawMarbledSclerite(
    HEAD,
    '#86664a',
    12,
    mirrorGroup(() => [
      strokePath('M7,-274L11,-214', '#1e130d', 2),
      fillPath(createEllipsePath(22, -184, 4), '#b5402c'),
    ]),
  ),
  drawMarbledSclerite(PRONOTUM, '#8a6a4a', 20, [
    [-54, -19, 19, 54].map(x => drawGlow([x, -140, 4.5], BAND_COLOR, 1)),
    mirrorGroup(() =>
      strokePath('M58,-182Q96,-140 152,-114', '#dfc796', 7, 0.8),
    ),
  ]),
];

export const plates = {
  'peach-stink-bug-1': () =>
    groupMarkup([
      drawOrchardBackground(),
      drawPeach({ x: 570, y: 560, scale: 3.1, angle: -64, blush: '#ea6a48' }),
      castShadow(
        drawLeaf('peach', { x: -40, y: 500, angle: -68, scale: 1.6, bend: 60 }),
      ),
      drawSpecimen({ x: 590, y: 460, angle: 66, scale: 1.2 }, drawStinkBug()),
    ]),
};
