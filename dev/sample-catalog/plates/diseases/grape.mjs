import { drawOrchardBackground } from '../shared/backgrounds.mjs';
import { drawBranch, drawGrapeLeaf, drawStem } from '../shared/foliage.mjs';
import {
  drawGrape,
  drawGrapeCluster,
  GREEN_GRAPE_COLORS,
} from '../shared/fruit.mjs';
import { parsePoints } from '../shared/geometry.mjs';
import { getRandom, getRandomPoint } from '../shared/random.mjs';
import {
  drawHairs,
  drawMottle,
  drawSolid,
  drawSpeckles,
  embossGroup,
  roughenGroup,
} from '../shared/shading.mjs';
import { createEllipsePath, transformGroup } from '../shared/svg.mjs';
import {
  createTransform,
  drawCrack,
  drawScene,
  drawShriveledSolid,
  drawSporeRings,
  drawSpot,
  scatterSpots,
} from './symptoms.mjs';

const BERRY_PATH = createEllipsePath(0, 0, 180, 196);
const BROWN_BERRY_COLORS = ['#c49a6c', '#8f5d3c', '#553020'];

const drawGreenGrape = options =>
  drawGrape({ ...options, colors: GREEN_GRAPE_COLORS });

const drawBlackRotBerry = (berry, index) => {
  const stage = (index * 5) % 9;
  if (stage < 4) {
    return transformGroup(
      { ...berry, scale: berry.scale * 0.92, angle: getRandom(-30, 30) },
      drawShriveledSolid(
        BERRY_PATH,
        ['#6b6478', '#37313f', '#1c1820'],
        drawSpeckles([0, 0, 180], 160, ['#0b090d'], 5),
      ),
    );
  }
  if (stage === 4) {
    return drawGrape({
      ...berry,
      colors: BROWN_BERRY_COLORS,
      content: drawSpeckles([20, 20, 130], 170, ['#1d120d'], 5),
    });
  }
  const rot = drawSpot(
    [50, 30, 160],
    [
      [0, '#d2b48a'],
      [0.3, '#8a5834'],
      [0.8, '#7a4528'],
      [0.92, '#a8783c'],
      [1, '#a8783c00'],
    ],
  );
  return drawGreenGrape({ ...berry, content: stage === 5 ? rot : '' });
};

const drawBlackRotLeafSpot = ([x, y, radius]) =>
  drawSpot(
    [x, y, radius],
    [
      [0, '#d8b07a'],
      [0.7, '#b9824a'],
      [0.8, '#40200f'],
      [0.9, '#40200f'],
      [1, '#b5b53c00'],
    ],
  ) + drawSporeRings([x, y], [radius * 0.5], 1.2, ['#2a1a10', '#0e0805']);

const drawCane = () =>
  drawBranch('-20,90,30 400,50,30 760,40,28 1220,80,24', { color: '#8f7040' });

const drawBlackRot = () =>
  drawScene([
    drawStem('420,50,14 350,150,11 310,280,10'),
    drawGrapeLeaf({
      ...createTransform(310, 280, 104, 1.12),
      content: roughenGroup(
        5,
        0.08,
        parsePoints(
          '90,50,24 170,-36,20 260,24,22 150,130,18 40,-90,20 30,120,14 180,-140,16 320,-14,11 -30,70,12',
        ).map(drawBlackRotLeafSpot),
      ),
    }),
    drawCane(),
    drawGrapeCluster(createTransform(770, 470, 0, 1.26), drawBlackRotBerry),
  ]);

const OIL_SPOTS = parsePoints(
  '100,44,40 190,-44,44 286,20,32 160,140,36 40,-110,38 176,-160,26 10,130,28 -50,-70,20',
);

const drawOilSpot = ([x, y, radius]) =>
  drawSpot(
    [x, y, radius * 1.15],
    [
      [0, radius > 36 ? '#8f5420' : '#d9bd3c'],
      [0.36, '#d9bd3cee'],
      [0.7, '#d6d24cdd'],
      [1, '#b5c84400'],
    ],
  );

const drawDown = area =>
  roughenGroup(
    24,
    0.09,
    embossGroup(
      1.6,
      0.3,
      drawSpot(area, [
        [0.6, '#fbfbf4'],
        [1, '#f2f4e000'],
      ]),
    ),
  ) +
  drawHairs(area, 260, ['#ffffff'], { length: 6, width: 0.6, spread: 180 }) +
  drawSpeckles(area, 200, ['#ffffff', '#c6cdb4'], 1);

const drawDownyMildew = () =>
  drawScene([
    drawStem('470,50,15 400,150,12 370,290,11') +
      drawStem('760,40,15 810,180,12 826,340,11', '#a9b96a'),
    drawCane(),
    drawGrapeLeaf({
      ...createTransform(370, 290, 98, 1.26),
      content: roughenGroup(16, 0.05, OIL_SPOTS.map(drawOilSpot)),
    }),
    drawGrapeLeaf({
      ...createTransform(826, 340, 76, 1.12),
      colors: ['#a9c47e', '#7fa35e', '#5a8348'],
      content: OIL_SPOTS.map(drawDown),
    }),
  ]);

const drawPowder = (area, opacity) =>
  transformGroup({ opacity }, [
    roughenGroup(
      area[2] * 0.6,
      6 / area[2],
      drawSpot(area, [
        [0, '#f4f4ec'],
        [0.6, '#e9ebe2cc'],
        [1, '#e9ebe200'],
      ]),
    ),
    drawSpeckles(area, 220, ['#ffffff', '#d2d5c8'], area[2] / 60),
  ]);

const drawMildewedBerry = (berry, index) =>
  drawGreenGrape({
    ...berry,
    content: [
      drawMottle(BERRY_PATH, '#6b5a34', {
        frequency: 0.07,
        coverage: 0.25,
        opacity: 0.4,
      }),
      drawPowder(
        [...getRandomPoint([0, -10, 80]), getRandom(130, 210)],
        index % 4 === 1 ? 0.4 : 0.92,
      ),
      index % 7 === 5
        ? transformGroup({ angle: getRandom(-50, 50) }, [
            drawCrack('-10,-130,0 14,-50,46 10,40,54 -14,140,0', '#6b4a24'),
            drawSolid(createEllipsePath(12, 6, 17, 40), '#a88748', {
              depth: 8,
            }),
          ])
        : '',
    ],
  });

const drawPowderyMildew = () =>
  drawScene(
    [
      drawStem('800,40,14 880,140,11 910,270,10'),
      drawGrapeLeaf({
        ...createTransform(910, 270, 74, 1.15),
        content: scatterSpots([130, 0, 200, 190], 16, [34, 70], area =>
          drawPowder(area, 0.7),
        ),
      }),
      drawCane(),
      drawGrapeCluster(createTransform(480, 500, 0, 1.38), drawMildewedBerry),
    ],
    drawOrchardBackground([
      '#142b12',
      '#22421a',
      '#35601f',
      '#4f7d2a',
      '#6f9a3a',
    ]),
  );

export const plates = {
  'grape-black-rot-1': drawBlackRot,
  'grape-downy-mildew-1': drawDownyMildew,
  'grape-powdery-mildew-1': drawPowderyMildew,
};
