import { drawOrchardBackground } from '../drawing/backgrounds.mjs';
import { drawLeaf } from '../drawing/foliage.mjs';
import { createTubePath, parsePoints } from '../drawing/geometry.mjs';
import { getRandom } from '../drawing/random.mjs';
import {
  castShadow,
  drawGlow,
  drawMottle,
  drawSolid,
  drawSpeckles,
  roughenGroup,
} from '../drawing/shading.mjs';
import {
  blurGroup,
  createEllipsePath,
  createRadialGradient,
  fillPath,
  groupMarkup,
  mirrorGroup,
  repeatMarkup,
  strokePath,
  transformGroup,
} from '../drawing/svg.mjs';
import { createSymmetricPath, drawLimb, drawSpecimen } from './anatomy.mjs';
import { drawWebbing } from './damage.mjs';

const BODY = createSymmetricPath(
  'M0,-178C46,-178 84,-140 104,-92C140,-50 144,40 128,100C110,170 56,204 0,204',
);
const LEGS = [
  '40,-140,34 74,-196,27 96,-244,22 104,-290,16 100,-346,7',
  '76,-110,32 134,-146,26 176,-174,21 210,-208,15 238,-252,7',
  '104,40,30 170,52,25 216,76,20 254,108,14 290,148,7',
  '90,110,30 146,160,25 178,204,20 198,254,14 210,312,7',
];
const SETA_ROOTS =
  '30,-140 72,-96 30,-60 84,-40 118,-50 32,0 92,20 32,64 90,90 30,124 66,156 22,182';
const BODY_COLORS = ['#faf3bc', '#e2d67e', '#b9b050'];

const drawMite = () => [
  mirrorGroup(() => [
    LEGS.map(points =>
      transformGroup(
        { angle: getRandom(-4, 4) },
        drawLimb(points, {
          color: '#f5e6a8',
          shadeColor: '#9a8430',
          gloss: 0.6,
          setae: { count: 3, length: 38, color: '#fffbe6' },
        }),
      ),
    ),
    drawLimb('18,-170,22 20,-208,15 10,-232,8', { color: '#f0dc9a' }),
  ]),
  drawSolid(createEllipsePath(0, -184, 20, 34), '#f0d98e', {
    depth: 8,
    shade: 0.4,
    gloss: 0.5,
  }),
  drawSolid(BODY, createRadialGradient(BODY_COLORS), {
    depth: 40,
    shade: 0.5,
    shadeColor: '#4d4a10',
    gloss: 0.6,
    content: [
      mirrorGroup(() => [
        roughenGroup(38, 0.04, drawGlow([84, 0, 44, 66], '#1c260e', 8)),
        drawSpeckles([70, 30, 50, 100], 60, ['#39441888'], 5),
        drawGlow([70, -108, 6, 8], '#d92a1a', 1.6),
      ]),
      repeatMarkup(54, index =>
        strokePath(
          `M-150,${index * 7 - 180}q150,${index - 14} 300,0`,
          '#fffbd8',
          0.8,
          0.25,
        ),
      ),
      blurGroup(3, strokePath('M-104,-84Q0,-56 104,-84', '#7d7428', 4, 0.5)),
    ],
  }),
  mirrorGroup(() =>
    parsePoints(SETA_ROOTS).map(([x, y]) =>
      fillPath(
        createTubePath([
          [x, y, 3],
          [x * 1.2 + 8, y * 1.14 + 12, 2],
          [x * 1.44 + 14, y * 1.26 + 40, 0.5],
        ]),
        '#fffdf0',
        0.9,
      ),
    ),
  ),
];

const drawEgg = ([x, y]) =>
  castShadow(
    drawSolid(
      createEllipsePath(x, y, 27),
      createRadialGradient(['#fffef0', '#e9e6b0cc']),
      {
        depth: 9,
        shade: 0.3,
        gloss: 0.8,
        content: drawGlow([x - 9, y - 10, 5], '#fff', 1),
      },
    ),
    { offset: 6, blur: 4 },
  );

export const plates = {
  'strawberry-spider-mite-1': () =>
    groupMarkup([
      drawOrchardBackground(),
      castShadow(
        blurGroup(
          2.6,
          drawLeaf('strawberry', {
            x: -320,
            y: 860,
            angle: -26,
            scale: 4.1,
            bend: 0,
            content: [
              drawMottle(createEllipsePath(200, 0, 240), '#a3853a', {
                frequency: 0.015,
                coverage: 0.35,
                opacity: 0.5,
              }),
              drawMottle(createEllipsePath(200, 0, 240), '#ece6a0', {
                frequency: 0.3,
                coverage: 0.24,
                contrast: 7,
                opacity: 0.45,
              }),
            ],
          }),
        ),
      ),
      parsePoints('200,300 256,256 176,236 930,690 990,650').map(drawEgg),
      drawSpecimen({ x: 190, y: 660, angle: -30, scale: 0.36 }, drawMite()),
      drawSpecimen({ x: 1030, y: 440, angle: 190, scale: 0.3 }, drawMite()),
      drawWebbing([600, 450, 900, 640], 70),
      drawSpecimen({ x: 580, y: 480, angle: 48, scale: 1.12 }, drawMite()),
    ]),
};
