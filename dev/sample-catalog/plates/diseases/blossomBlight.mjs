import { drawBranch } from '../drawing/foliage.mjs';
import { getRandom } from '../drawing/random.mjs';
import { castShadow, drawSolid, roughenGroup } from '../drawing/shading.mjs';
import {
  createEllipsePath,
  createLinearGradient,
  fillPath,
  repeatMarkup,
  strokePath,
  transformGroup,
} from '../drawing/svg.mjs';
import { SPORE_COLORS } from './brownRot.mjs';
import {
  creaseGroup,
  createTransform,
  drawGum,
  drawScene,
  drawSporeRings,
  drawSpot,
  drawSunkenSpot,
} from './symptoms.mjs';

const SPRING_COLORS = ['#5d7a4a', '#8fae8c', '#b7cf9c', '#bcd8e6', '#f3cfdc'];
const PETAL_PATH = 'M0,0C-74,-36 -70,-130 0,-134S74,-36 0,0';

const drawStamens = (angles, color, antherColor) =>
  angles.map(angle =>
    transformGroup({ angle, scale: getRandom(0.7, 1.15) }, [
      strokePath('M0,-8Q8,-40 0,-70', color, 2),
      fillPath(createEllipsePath(0, -72, 4, 5.5), antherColor),
    ]),
  );

const drawHealthyBlossom = transform =>
  transformGroup(transform, [
    repeatMarkup(5, index =>
      transformGroup(
        { angle: index * 72 },
        drawSolid(
          PETAL_PATH,
          createLinearGradient(['#ffe6ee', '#f8b3cb', '#c92a62']),
          {
            depth: 10,
            shade: 0.3,
            shadeColor: '#8f2a55',
            content: strokePath(
              'M0,0V-110M0,0Q-22,-50 -26,-104M0,0Q22,-50 26,-104M0,0Q-36,-40 -46,-84M0,0Q36,-40 46,-84',
              '#d9608f',
              1,
              0.35,
            ),
          },
        ),
      ),
    ),
    drawSpot([0, 0, 24], ['#e0b23c', '#b8402c', '#a51d4c00']),
    drawStamens(
      Array.from({ length: 26 }, (_, index) => index * 14),
      '#fde9ef',
      '#d99a2b',
    ),
  ]);

const drawBlightedBlossom = transform =>
  transformGroup(transform, [
    drawStamens([158, 166, 174, 181, 188, 197], '#8a6238', '#4c2f16').map(
      stamen => transformGroup({ y: 90 }, stamen),
    ),
    [214, 146, 196, 166].map(angle =>
      castShadow(
        transformGroup(
          { y: 26, angle, scale: 0.52, scaleY: getRandom(0.8, 1) },
          roughenGroup(
            22,
            0.035,
            creaseGroup(
              fillPath(
                PETAL_PATH,
                createLinearGradient(['#cfa46c', '#9a6534', '#5c3519']),
              ),
              { height: -14, frequency: '0.05 0.012', gloss: 0.05 },
            ),
          ),
        ),
        { offset: 3, blur: 3 },
      ),
    ),
    roughenGroup(
      8,
      0.06,
      drawSolid(
        'M-7,-34H7L9,-12Q34,0 30,34L44,62L16,50L0,76L-16,50L-44,60L-30,34Q-34,0 -9,-12Z',
        '#6b4026',
        { depth: 10 },
      ),
    ),
    roughenGroup(
      5,
      0.5,
      drawSporeRings([0, 24], [5, 10, 15, 20, 25], 2.2, SPORE_COLORS),
    ),
  ]);

const drawBlossomBlight = () =>
  drawScene(
    [
      drawBranch('-20,400,62 300,300,58 620,240,54 1220,190,42', {
        color: '#94553c',
        content: roughenGroup(
          12,
          0.04,
          drawSunkenSpot(
            [610, 252, 170, 40],
            ['#2e1b12', '#553521', '#35180f'],
          ),
        ),
      }),
      drawHealthyBlossom(createTransform(190, 400, 10, 1.4)),
      drawHealthyBlossom(createTransform(1040, 270, 40, 1.25)),
      drawBlightedBlossom(createTransform(730, 300, -30, 1.7)),
      drawBlightedBlossom(createTransform(570, 346, 4, 2.4)),
      drawGum('500,270,30 496,292,44') + drawGum('630,250,30 644,270,48'),
    ],
    SPRING_COLORS,
  );

export const plates = { 'peach-brown-rot-2': drawBlossomBlight };
