import { createTubePath, parsePoints } from '../drawing/geometry.mjs';
import { getRandom, getRandomPoint } from '../drawing/random.mjs';
import {
  drawGlow,
  drawMottle,
  drawSolid,
  drawSpeckles,
  roughenGroup,
} from '../drawing/shading.mjs';
import {
  blurGroup,
  createEllipsePath,
  createLinearGradient,
  createRadialGradient,
  fillPath,
  FRAME_PATH,
  strokePath,
} from '../drawing/svg.mjs';
import { creaseGroup, drawScene, scatterSpots } from './symptoms.mjs';

const TRUNK_PATH = createTubePath('560,1200,900 600,450,800 560,-300,820');
const CANKERS = parsePoints(
  '380,200,70 720,170,52 590,420,120 850,450,62 340,590,58 700,700,78 490,760,30 520,130,24 860,260,22',
);

const drawBlister = ([x, y, radius]) =>
  fillPath(
    createEllipsePath(x, y, radius * 1.5, radius),
    createRadialGradient(['#b09a86', '#6d5546', '#2c1d16']),
  ) + strokePath(`M${x - radius / 2},${y}h${radius}`, '#2a160c', 2.4);

const drawStain = ([x, y, radius]) =>
  drawGlow([x, y + radius * 0.6, radius * 1.25, radius * 1.7], '#1c0d07bb', 9);

/** Draws a glassy mass of overlapping lobes. */
const drawGumMass = ([x, y, radius]) => {
  const lobes = Array.from({ length: 9 }, () => [
    ...getRandomPoint([x, y, radius * 0.85, radius * 0.75]),
    radius * getRandom(0.3, 0.52),
  ]);
  const path =
    lobes.map(lobe => createEllipsePath(...lobe)).join('') +
    createEllipsePath(x, y, radius * 0.6);
  return roughenGroup(
    radius / 7,
    0.014,
    drawSolid(path, createLinearGradient(['#4f1a05', '#96400a', '#c26a10']), {
      depth: radius / 9,
      shadeColor: '#300d02',
      gloss: 0.6,
      content: [
        drawMottle(path, '#3d1204', {
          frequency: 0.03,
          coverage: 0.35,
          opacity: 0.6,
        }),
        lobes.map(([lobeX, lobeY, size]) =>
          drawGlow(
            [lobeX + size * 0.2, lobeY + size * 0.45, size * 0.55, size * 0.3],
            '#ffb62ecc',
          ),
        ),
        drawSpeckles([x, y, radius], 26, ['#ffdf8a', '#5c2406'], 2),
        lobes.map(([lobeX, lobeY, size]) =>
          blurGroup(
            1.2,
            strokePath(
              `M${lobeX - size * 0.62},${lobeY - size * 0.25}q${size * 0.1},${
                -size * 0.3
              } ${size * 0.4},${-size * 0.4}`,
              '#fffaf0',
              size / 9,
              0.85,
            ),
          ),
        ),
      ],
    }),
  );
};

const drawGummosis = () =>
  drawScene([
    drawSolid(TRUNK_PATH, '#75604f', {
      depth: 90,
      shade: 0.8,
      content: [
        creaseGroup(
          [
            fillPath(FRAME_PATH, '#85705f'),
            drawMottle(FRAME_PATH, '#b5aa9b', {
              frequency: '0.008 0.04',
              opacity: 0.6,
            }),
            drawMottle(FRAME_PATH, '#43291e', {
              frequency: '0.02 0.008',
              coverage: 0.35,
              opacity: 0.7,
            }),
          ],
          { height: 12, frequency: '0.02 0.007', gloss: 0.04, octaveCount: 4 },
        ),
        roughenGroup(
          8,
          0.1,
          scatterSpots([580, 450, 400, 520], 90, [5, 12], drawBlister),
        ),
        roughenGroup(60, '0.05 0.01', CANKERS.map(drawStain)),
      ],
    }),
    CANKERS.map(drawGumMass),
  ]);

export const plates = { 'peach-gummosis-1': drawGummosis };
