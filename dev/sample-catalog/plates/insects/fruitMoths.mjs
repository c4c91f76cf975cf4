import {
  drawOrchardBackground,
  SUNLIT_FOLIAGE_COLORS,
} from '../drawing/backgrounds.mjs';
import {
  drawGrape,
  drawGrapeCluster,
  GREEN_GRAPE_COLORS,
} from '../drawing/berries.mjs';
import { drawLeaf, drawStem } from '../drawing/foliage.mjs';
import { drawApple } from '../drawing/fruit.mjs';
import {
  castShadow,
  drawGlow,
  drawMottle,
  roughenGroup,
} from '../drawing/shading.mjs';
import {
  createEllipsePath,
  createRadialGradient,
  fillPath,
  groupMarkup,
  strokePath,
} from '../drawing/svg.mjs';
import { drawSpecimen } from './anatomy.mjs';
import { drawFrass, drawWebbing } from './damage.mjs';
import {
  drawCostalMarks,
  drawStriae,
  drawTortricid,
  FOREWING,
} from './tortricid.mjs';

const drawCodlingMoth = () =>
  drawTortricid(
    ['#dcd8cd', '#8e877c', '#3f352c'],
    [
      drawGlow([-150, -10, 70, 90], '#4a403688'),
      drawStriae(-200, 150, 24, '#40352b', 6),
      drawStriae(-110, 130, 17, '#e9e6dc', 4),
      fillPath('M156,-130Q118,-50 160,20L200,100H300V-140Z', '#3a2112'),
      fillPath(
        createEllipsePath(216, -44, 46, 70),
        createRadialGradient(['#a9622a', '#5f3215']),
      ),
      strokePath(
        'M186,-104Q160,-46 194,14M240,-106Q270,-44 244,16',
        '#dba24c',
        9,
        0.95,
      ),
      strokePath('M204,-70h22M202,-48h28M206,-24h22', '#1c0f08', 4),
      drawCostalMarks('#d9cdb4'),
    ],
  );

const drawOrientalFruitMoth = () =>
  drawTortricid(
    ['#b9ae9c', '#72665a', '#2e2620'],
    [
      drawMottle(FOREWING, '#2c2520', { frequency: 0.02, opacity: 0.7 }),
      drawStriae(-190, 250, 26, '#25201b', 6),
      drawStriae(-130, 240, 13, '#b9b3a6', 3.4),
      strokePath(
        'M10,-116Q40,-80 34,-40M34,-120Q62,-84 58,-46',
        '#cfc9bb',
        5,
        0.7,
      ),
      drawGlow([226, -48, 22, 44], '#b5ac9a88'),
      strokePath('M230,-86h10M236,-64h10M240,-42h10M240,-20h10', '#120e0b', 4),
      drawGlow([150, 6, 6], '#efe9da', 1),
      drawCostalMarks('#e2dccb'),
    ],
  );

const drawGrapeBerryMoth = () =>
  drawTortricid(
    ['#d9be94', '#80593a', '#38221a'],
    [
      fillPath('M-220,-130H40L10,110H-220Z', '#66677a'),
      drawStriae(-200, 0, 9, '#3a3040', 6),
      drawStriae(-170, 0, 6, '#aab4cf', 4),
      fillPath('M50,-140H300V110H30Z', '#d2b182'),
      drawStriae(60, 270, 11, '#96602f', 7),
      roughenGroup(22, 0.04, [
        fillPath(
          'M20,-130H62Q60,-60 108,-20Q70,30 76,110H-6Q30,0 20,-130Z',
          '#45261a',
        ),
        strokePath(createEllipsePath(200, -8, 44, 46), '#f0e2c0', 12),
        fillPath(createEllipsePath(200, -8, 44, 46), '#552c18'),
        fillPath('M116,-130H196L160,-70Z', '#45261a'),
        fillPath(createEllipsePath(268, 52, 22), '#45261a'),
      ]),
      drawCostalMarks('#3a2216'),
    ],
  );

const drawFlaggedShoot = () => [
  drawStem('1230,640,26 1110,330,20 1040,150,16 970,110,13'),
  drawStem('976,112,13 920,112,11 880,150,8', '#5f4522'),
  [
    [880, 146, 122],
    [886, 140, 92],
    [916, 112, 160],
    [930, 114, 70],
  ].map(([x, y, angle]) =>
    roughenGroup(
      18,
      0.03,
      drawLeaf('peach', {
        x,
        y,
        angle,
        scale: 0.5,
        scaleY: 0.42,
        bend: angle > 100 ? -110 : 90,
        colors: ['#a89a4a', '#7d6430', '#45301a'],
      }),
    ),
  ),
  drawFrass([984, 114, 18, 14], 30, 4),
  drawLeaf('peach', { x: 1070, y: 220, angle: -50, scale: 0.8 }),
];

const drawInfestedGrape = (berry, index) =>
  drawGrape({
    ...berry,
    colors: GREEN_GRAPE_COLORS,
    content:
      index % 3 === 0
        ? [
            roughenGroup(70, 0.02, drawGlow([40, 10, 120], '#6b1f4ae6', 22)),
            drawGlow([40, 10, 20], '#1c0a0c', 4),
            drawFrass([54, 30, 30], 12, 9),
          ]
        : '',
  });

export const plates = {
  'apple-codling-moth-1': () =>
    groupMarkup([
      drawOrchardBackground(),
      drawApple({
        x: 600,
        y: 720,
        scale: 3.3,
        angle: 64,
        colors: ['#e3e88a', '#b5cb52', '#7fa035'],
        content: drawGlow([130, -60, 110, 130], '#d6402cb0', 40),
      }),
      roughenGroup(24, 0.04, [
        drawGlow([860, 700, 90, 74], '#b3231ecc', 14),
        drawGlow([860, 700, 52, 44], '#2a1206', 5),
      ]),
      drawFrass([868, 712, 54, 40], 110, 8),
      drawSpecimen(
        { x: 610, y: 410, scale: 1.36, angle: -8 },
        drawCodlingMoth(),
      ),
    ]),
  'peach-oriental-fruit-moth-1': () =>
    groupMarkup([
      drawOrchardBackground(SUNLIT_FOLIAGE_COLORS),
      castShadow(drawFlaggedShoot()),
      castShadow(
        drawLeaf('peach', {
          x: 1250,
          y: 660,
          angle: 181,
          scale: 3.3,
          bend: -14,
        }),
      ),
      drawSpecimen(
        { x: 530, y: 500, scale: -1.3, angle: 4 },
        drawOrientalFruitMoth(),
      ),
    ]),
  'grape-berry-moth-1': () =>
    groupMarkup([
      drawOrchardBackground(),
      drawGrapeCluster(
        { x: 560, y: 640, scale: 2.7, angle: -76 },
        drawInfestedGrape,
      ),
      drawWebbing([620, 700, 300, 100], 60, 0.8),
      drawSpecimen(
        { x: 620, y: 370, scale: 1.32, angle: 8 },
        drawGrapeBerryMoth(),
      ),
    ]),
};
