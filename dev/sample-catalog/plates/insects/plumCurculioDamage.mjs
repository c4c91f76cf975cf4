import { drawOrchardBackground } from '../drawing/backgrounds.mjs';
import { drawBranch, drawLeaf } from '../drawing/foliage.mjs';
import {
  drawPeach,
  GREEN_PEACH_COLORS,
  PEACH_PATH,
} from '../drawing/fruit.mjs';
import { getRandom, pickRandom } from '../drawing/random.mjs';
import {
  castShadow,
  drawGlow,
  drawMottle,
  drawSolid,
  embossGroup,
  roughenGroup,
} from '../drawing/shading.mjs';
import {
  blurGroup,
  createEllipsePath,
  createLinearGradient,
  createRadialGradient,
  fillPath,
  groupMarkup,
  repeatMarkup,
  strokePath,
  transformGroup,
} from '../drawing/svg.mjs';
import { drawSclerite } from './anatomy.mjs';
import { drawFrass, drawGum, drawLarva } from './damage.mjs';

const CRESCENT = 'M-34,-20C-52,40 48,44 36,-18C28,20 -28,18 -34,-20Z';

export const drawEggScar = transform =>
  transformGroup(transform, [
    drawGlow([0, 6, 50, 38], '#55661c88', 12),
    roughenGroup(14, 0.2, drawGlow([0, 2, 28, 17], '#a08a40cc', 4)),
    roughenGroup(5, 0.16, [
      blurGroup(2, strokePath(CRESCENT, '#9a7a38', 9, 0.85)),
      embossGroup(
        2,
        0.25,
        fillPath(
          CRESCENT,
          createLinearGradient(['#5a3412', '#2a1405', '#6b3f16']),
        ),
      ),
    ]),
  ]);

export const drawGreenPeach = transform =>
  drawPeach({ colors: GREEN_PEACH_COLORS, blush: '#93b048', ...transform });

const drawCutPeach = () =>
  drawSolid(
    PEACH_PATH,
    createRadialGradient(
      [
        [0.2, '#f0a04a'],
        [0.5, '#fbc55c'],
        [0.9, '#fbd982'],
        [1, '#e9c65e'],
      ],
      [0.5, 0.5, 0.54],
    ),
    {
      depth: 6,
      shade: 0.4,
      content: [
        blurGroup(
          0.6,
          repeatMarkup(260, () =>
            transformGroup(
              { angle: getRandom(0, 360) },
              strokePath(
                `M60,0q30,${getRandom(-6, 6)} ${getRandom(30, 130)},0`,
                pickRandom(['#fff0b4', '#e58a32']),
                1,
                0.3,
              ),
            ),
          ),
        ),
        drawMottle(PEACH_PATH, '#fff', {
          frequency: 0.3,
          coverage: 0.12,
          contrast: 9,
          opacity: 0.25,
        }),
        roughenGroup(26, 0.2, drawGlow([-30, -14, 74, 104], '#c4372acc', 9)),
        roughenGroup(26, 0.05, [
          drawGlow([56, 40, 108, 92], '#a5611fd0', 9),
          blurGroup(
            3,
            strokePath('M90,0Q140,-50 178,-96', '#8a4c1a', 15, 0.85),
          ),
        ]),
        roughenGroup(
          20,
          0.05,
          embossGroup(
            2,
            0.12,
            drawSolid(
              createEllipsePath(56, 42, 88, 72),
              createRadialGradient(['#3a1c0a', '#84491a']),
              { depth: 10 },
            ),
          ),
        ),
        drawSclerite(
          'M-30,-106C24,-90 38,-10 18,34Q0,68 -28,82C-84,50 -112,-70 -30,-106Z',
          '#96502c',
          {
            depth: 18,
            gloss: 0.25,
            content: embossGroup(9, '0.09 0.04', [
              fillPath(PEACH_PATH, '#a55c34'),
              drawMottle(PEACH_PATH, '#4a1c0e', {
                frequency: '0.13 0.05',
                coverage: 0.36,
                contrast: 10,
              }),
            ]),
          },
        ),
        drawFrass([66, 44, 70, 58], 130, 2.6),
        blurGroup(5, strokePath(PEACH_PATH, '#ee8a3a', 14, 0.6)),
        strokePath(PEACH_PATH, '#c4502e', 3),
      ],
    },
  );

export const plates = {
  'peach-plum-curculio-2': () =>
    groupMarkup([
      drawOrchardBackground(),
      blurGroup(3, [
        drawLeaf('peach', { x: 380, y: 70, angle: 128, scale: 1.6 }),
        drawLeaf('peach', { x: 820, y: 50, angle: 48, scale: 1.7 }),
      ]),
      drawBranch('-20,110,50 500,66,46 1220,10,38') +
        drawBranch('590,66,34 596,110,26 600,180,34'),
      castShadow(drawGreenPeach({ x: 600, y: 462, scale: 1.66, scaleY: 1.76 })),
      drawEggScar({ x: 660, y: 380, scale: 1.6, angle: -112 }),
      drawEggScar({ x: 690, y: 610, scale: 1.3, angle: 62 }),
      drawEggScar({ x: 400, y: 490, scale: 1.2, scaleY: 1.05, angle: 76 }),
      drawGum([684, 664, 11, 15]),
    ]),
  'peach-plum-curculio-3': () =>
    groupMarkup([
      drawOrchardBackground(),
      drawPeach({ x: 640, y: 462, scale: 2.05, angle: -8 }),
      castShadow(
        transformGroup(
          { x: 590, y: 440, scale: 2.05, angle: -8 },
          drawCutPeach(),
        ),
      ),
      drawLarva('590,560,46 660,606,78 750,594,86 812,522,80 800,436,58', {
        color: '#fbf0cf',
        headColor: '#c9853a',
      }),
    ]),
};
