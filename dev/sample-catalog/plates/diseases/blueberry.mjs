import { drawBlueberry } from '../drawing/berries.mjs';
import { drawBranch, drawLeaf, drawStem } from '../drawing/foliage.mjs';
import {
  createPolylinePath,
  getPolarPoint,
  parsePoints,
} from '../drawing/geometry.mjs';
import {
  drawSolid,
  drawSpeckles,
  embossGroup,
  roughenGroup,
} from '../drawing/shading.mjs';
import {
  blurGroup,
  createRadialGradient,
  fillPath,
  strokePath,
  transformGroup,
} from '../drawing/svg.mjs';
import {
  creaseGroup,
  createTransform,
  drawLeaves,
  drawScene,
  drawSpot,
  drawSunkenSpot,
} from './symptoms.mjs';

const drawMummyBerry = (transform, colors) => {
  const ribs = [-150, -100, -50, 0, 50, 100, 150]
    .map(x => `M${x / 6},-176C${x * 1.5},-130 ${x * 1.6},110 ${x / 5},120`)
    .join('');
  const outline = `${createPolylinePath(
    Array.from({ length: 120 }, (_, index) =>
      getPolarPoint(
        [0, 0],
        (index * Math.PI) / 60,
        172 + 14 * Math.abs(Math.sin((index * Math.PI) / 12)),
      ),
    ),
  )}Z`;
  return transformGroup(
    transform,
    roughenGroup(
      22,
      0.014,
      drawSolid(outline, colors[1], {
        depth: 40,
        shade: 0.55,
        shadeColor: '#3d2028',
        content: [
          creaseGroup(fillPath(outline, createRadialGradient(colors)), {
            height: 6,
            frequency: '0.03 0.014',
            gloss: 0.03,
          }),
          blurGroup(8, [
            strokePath(ribs, '#5c3238', 18, 0.6),
            transformGroup({ x: 24 }, strokePath(ribs, '#fff6ee', 14, 0.55)),
          ]),
          blurGroup(1, strokePath(ribs, '#4b282c', 3, 0.5)),
          drawSunkenSpot([0, 112, 52, 38], ['#2c1a18', '#5a3a34', colors[2]]),
          fillPath(
            'M0,70l14,24 34,-4 -18,26 16,26 -34,-6 -14,20 -12,-22 -34,2 18,-24 -16,-24 32,4Z',
            '#3a2420',
            0.8,
          ),
        ],
      }),
    ),
  );
};

const drawPedicels = stems => stems.map(points => drawStem(points, '#9c8248'));

const drawMummyBerries = () =>
  drawScene([
    drawLeaves(
      'blueberry',
      '300,130,150,1,-40 820,130,14,1.1,40 640,140,-36,0.9,30',
    ),
    [
      drawBranch('-20,60,26 340,134,22 640,146,18 840,130,12', {
        color: '#93603f',
      }),
      drawPedicels([
        '340,136,12 300,230,9 280,340,10',
        '500,146,12 510,220,9 510,300,10',
        '680,146,12 750,210,9 780,300,10',
        '600,148,12 650,340,9 660,540,10',
        '420,142,12 400,380,9 400,560,10',
        '790,134,12 900,300,9 930,520,10',
      ]),
    ],
    drawBlueberry({ ...createTransform(250, 420, 0, 0.7), crown: [-50, 50] }),
    drawBlueberry({ ...createTransform(810, 350, 0, 0.66), crown: [50, 30] }),
    drawBlueberry({ ...createTransform(940, 590, 0, 0.72), crown: [40, 60] }),
    drawMummyBerry(createTransform(520, 380, 8, 0.76), [
      '#f8d3bd',
      '#e2a08c',
      '#b06e74',
    ]),
    drawMummyBerry(createTransform(390, 640, 20, 0.64), [
      '#f1ece6',
      '#c9bcba',
      '#8f7d86',
    ]),
    drawMummyBerry(createTransform(664, 620, -12, 0.82), [
      '#faeee0',
      '#e0c3b4',
      '#a98788',
    ]),
  ]);

const drawUnripeSpot = area =>
  roughenGroup(30, 0.018, [
    drawSpot(
      [area[0], area[1], area[2] * 1.5, area[2] * 1.7],
      [
        [0.5, '#8f4658'],
        [0.72, '#64406caa'],
        [1, '#54448800'],
      ],
    ),
    embossGroup(
      1.6,
      0.06,
      drawSpot(
        [...area, area[2] * 1.15],
        [
          [0, '#b9c98c'],
          [0.5, '#9db566'],
          [0.8, '#93a05a'],
          [1, '#a8705c00'],
        ],
      ),
    ),
    drawSpeckles([area[0], area[1], area[2] * 0.7], 160, ['#eef2dc'], 1.3),
  ]);

const drawPaleSpots = () =>
  transformGroup(
    { opacity: 0.85 },
    roughenGroup(
      9,
      0.06,
      parsePoints('110,-30,20 190,44,26 250,-30,23 320,30,15 90,36,11').map(
        area =>
          drawSpot(area, [
            [0, '#dbe3a0'],
            [0.6, '#c8da80'],
            [0.85, '#aeca60'],
            [1, '#aeca6000'],
          ]),
      ),
    ),
  );

const drawExobasidium = () =>
  drawScene([
    drawLeaf('blueberry', {
      ...createTransform(520, 170, 156, 1.3),
      content: drawPaleSpots(),
    }),
    drawLeaf('blueberry', {
      ...createTransform(680, 170, 8, 1.25),
      content: drawPaleSpots(),
    }),
    [
      drawBranch('420,-20,26 540,150,22 660,172,16', { color: '#93603f' }),
      drawPedicels([
        '550,156,13 500,300,10 440,460,12',
        '630,168,13 740,290,10 790,440,12',
        '590,166,12 610,240,10 616,320,10',
      ]),
    ],
    drawBlueberry({ ...createTransform(620, 380, 0, 0.62), crown: [20, -10] }),
    drawBlueberry({
      ...createTransform(830, 560, 0, 0.92),
      crown: [-10, 100],
      content: drawUnripeSpot([76, -50, 64]),
    }),
    drawBlueberry({
      ...createTransform(450, 590, 0, 1.04),
      crown: [-110, 50],
      content: drawUnripeSpot([50, 24, 76]),
    }),
  ]);

export const plates = {
  'blueberry-mummy-berry-1': drawMummyBerries,
  'blueberry-exobasidium-1': drawExobasidium,
};
