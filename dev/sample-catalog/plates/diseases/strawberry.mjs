import { drawStrawberry } from '../drawing/berries.mjs';
import { drawStem } from '../drawing/foliage.mjs';
import { parsePoints } from '../drawing/geometry.mjs';
import {
  drawGlow,
  drawHairs,
  drawSpeckles,
  embossGroup,
  roughenGroup,
} from '../drawing/shading.mjs';
import {
  createEllipsePath,
  fillPath,
  transformGroup,
} from '../drawing/svg.mjs';
import {
  createTransform,
  drawLeaves,
  drawScene,
  drawSporeRings,
  drawSpot,
  drawSunkenSpot,
  scatterSpots,
} from './symptoms.mjs';

const drawStrawberryLeaves = (x, y, angle) =>
  drawLeaves(
    'strawberry',
    [-64, 64, 0].map(turn => [x, y, angle + turn, 0.85, 10]),
  );

const drawMold = () => {
  const patches = parsePoints(
    '96,-70,84,76 110,-10,62,80 30,-20,84,80 66,60,66,76 10,70,50,54 40,130,40,46',
  );
  return [
    roughenGroup(
      40,
      0.09,
      patches.map(([x, y, radiusX, radiusY]) =>
        drawGlow([x, y, radiusX * 1.05, radiusY * 1.05], '#e6e0d4aa', 9),
      ),
    ),
    roughenGroup(
      16,
      0.4,
      embossGroup(
        5,
        0.028,
        patches.map(area =>
          drawSpot(area, [
            [0, '#8c8478'],
            [0.6, '#968e82'],
            [1, '#b5aea200'],
          ]),
        ),
      ),
    ),
    drawGlow([128, 30, 30, 100], '#2e261e66', 20),
    drawGlow([10, -40, 40, 44], '#f2eee455', 20),
    transformGroup(
      { opacity: 0.55 },
      patches.map(area => [
        drawHairs(area, 700, ['#ddd8cc', '#b5aea2', '#7a7268'], {
          length: 11,
          width: 0.4,
          spread: 180,
        }),
        drawSpeckles(area, 600, ['#5f584e', '#7a7268', '#d5cfc2'], 1),
      ]),
    ),
  ];
};

const drawGrayMold = () => {
  const transform = createTransform(570, 470, 12, 1.58);
  const rot = roughenGroup(
    36,
    0.02,
    drawSpot(
      [56, -30, 178, 200],
      [
        [0.6, '#7a5030'],
        [0.84, '#a5683cdd'],
        [1, '#b8553000'],
      ],
    ),
  );
  return drawScene([
    drawStem('400,-20,12 330,130,11 270,230,9') +
      drawStem('860,-20,12 880,100,11 920,200,9'),
    drawStrawberryLeaves(270, 230, 150),
    drawStrawberryLeaves(920, 200, 10),
    drawStem('660,-20,16 900,180,14 980,400,12') +
      drawStem('720,-20,18 684,80,18'),
    drawStrawberry(createTransform(1000, 590, -10, 0.8)),
    [
      drawStrawberry({ ...transform, content: rot }),
      transformGroup(transform, drawMold()),
    ],
  ]);
};

const drawAnthracnoseLesion = ([x, y, radius]) =>
  roughenGroup(12, 0.03, [
    drawGlow([x, y, radius * 1.16], '#7c2c14dd', 6),
    embossGroup(
      1.4,
      0.09,
      drawSunkenSpot(
        [x, y, radius, radius * 1.1],
        ['#5c3219', '#3d2214', '#3a2013', '#74401e'],
      ),
    ),
    roughenGroup(
      18,
      0.16,
      drawGlow([x, y, radius * 0.42], '#e58a52aa', radius / 7),
    ),
    drawSporeRings(
      [x, y],
      [0.12, 0.24, 0.36, 0.5].map(fraction => fraction * radius),
      1.7,
      ['#ffc596', '#f08a4c', '#b85c2c'],
    ),
    scatterSpots([x, y, radius * 0.9], Math.round(radius / 6), [2, 3], area =>
      fillPath(createEllipsePath(...area, area[2] * 1.7), '#8f6a30'),
    ),
  ]);

const drawAnthracnose = () =>
  drawScene([
    drawStem('330,-20,12 300,90,11 250,170,9') +
      drawStem('860,-20,12 890,120,11 940,220,9'),
    drawStrawberryLeaves(940, 220, 20),
    drawStrawberryLeaves(250, 170, 160),
    drawStem('420,-20,16 320,170,13 284,350,10') +
      drawStem('640,-20,18 630,80,18'),
    drawStrawberry({
      ...createTransform(230, 560, 10, 0.85),
      colors: ['#f4f2c6', '#d8df9a', '#dd9a6a'],
      content: drawAnthracnoseLesion([60, 30, 48]),
    }),
    drawStrawberry({
      ...createTransform(670, 470, -10, 1.58),
      content: parsePoints('-30,24,72 52,104,36').map(drawAnthracnoseLesion),
    }),
  ]);

export const plates = {
  'strawberry-gray-mold-1': drawGrayMold,
  'strawberry-anthracnose-1': drawAnthracnose,
};
