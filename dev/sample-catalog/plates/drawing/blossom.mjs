import { getPolarPoint } from './geometry.mjs';
import { getRandom } from './random.mjs';
import { castShadow, drawSolid } from './shading.mjs';
import {
  blurGroup,
  createEllipsePath,
  createLinearGradient,
  createRadialGradient,
  fillPath,
  repeatMarkup,
  strokePath,
  transformGroup,
} from './svg.mjs';

const PETAL =
  'M0,0C-22,-14 -56,-44 -47,-78C-40,-102 -14,-106 0,-102C18,-108 42,-100 48,-76C54,-44 22,-14 0,0Z';
const PISTIL_COUNT = 110;
const GOLDEN_ANGLE = 2.39996;

const drawPetal = () =>
  drawSolid(
    PETAL,
    createLinearGradient([
      [0.2, '#fffefb'],
      [0.6, '#f8f5ea'],
      [0.9, '#d5dc9a'],
    ]),
    {
      depth: 10,
      shade: 0.3,
      shadeColor: '#77707a',
      content: repeatMarkup(13, index => {
        const x = (index - 6) * 7 + getRandom(-2, 2);
        const vein = `M0,0Q${x * 0.9},-40 ${x},${getRandom(-104, -80)}`;
        return (
          strokePath(vein, '#b9b49f', 0.35, 0.5) +
          blurGroup(2.4, strokePath(vein, '#8f8a84', 3, getRandom(0, 0.24)))
        );
      }),
    },
  );

const drawStamen = () => [
  strokePath('M0,-18Q2,-26 0,-33', '#d9d674', 1.3),
  fillPath(
    'M0,-31C-5,-31 -4,-39 0,-40C4,-39 5,-31 0,-31',
    createRadialGradient(['#fbe060', '#e2a623', '#96600f']),
  ),
  strokePath('M0,-32V-39', '#8a5a12', 0.4, 0.7),
];

/** Draws a white five-petaled blossom with a radius of about 100. */
export const drawBlossom = transform =>
  transformGroup(transform, [
    repeatMarkup(5, index =>
      transformGroup(
        { angle: index * 72 + 36 },
        fillPath('M-20,0Q-16,-60 0,-92Q16,-60 20,0Z', '#5f9638'),
      ),
    ),
    repeatMarkup(5, index =>
      castShadow(transformGroup({ angle: index * 72 }, drawPetal()), {
        offset: 1,
        blur: 1.5,
        color: '#2a301455',
      }),
    ),
    castShadow(
      [
        repeatMarkup(24, index =>
          transformGroup(
            {
              angle: index * 15 + getRandom(-5, 5),
              scale: getRandom(0.85, 1.25),
            },
            drawStamen(),
          ),
        ),
        drawSolid(createEllipsePath(0, 0, 22), '#a5ad2c', {
          depth: 7,
          shade: 0.5,
          shadeColor: '#3d4a0a',
          content: repeatMarkup(PISTIL_COUNT, index =>
            fillPath(
              createEllipsePath(
                ...getPolarPoint(
                  [0, 0],
                  index * GOLDEN_ANGLE,
                  22 * Math.sqrt(index / PISTIL_COUNT),
                ),
                1.9,
              ),
              createRadialGradient(['#fdf59a', '#c4bf30']),
            ),
          ),
        }),
      ],
      { offset: 1.6, blur: 1, color: '#4a4a1466' },
    ),
  ]);
