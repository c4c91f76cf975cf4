import {
  drawGrape,
  drawGrapeCluster,
  GREEN_GRAPE_COLORS,
} from '../drawing/berries.mjs';
import { drawBranch, drawGrapeLeaf, drawStem } from '../drawing/foliage.mjs';
import { parsePoints } from '../drawing/geometry.mjs';
import { getRandom, getRandomPoint } from '../drawing/random.mjs';
import {
  drawGlow,
  drawHairs,
  drawMottle,
  drawSpeckles,
  embossGroup,
  roughenGroup,
} from '../drawing/shading.mjs';
import { createEllipsePath, transformGroup } from '../drawing/svg.mjs';
import {
  createTransform,
  drawCrack,
  drawScene,
  drawShriveledSolid,
  drawSporeRings,
  drawSpot,
  scatterSpots,
  SUNLIT_COLORS,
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
    [110, 60, 210],
    [
      [0, '#b08a60'],
      [0.3, '#8a5834'],
      [0.8, '#7a4528'],
      [0.92, '#a8783c'],
      [1, '#a8783c00'],
    ],
  );
  return drawGreenGrape({
    ...berry,
    content: stage === 5 ? roughenGroup(50, 0.008, rot) : '',
  });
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
  drawScene(
    [
      drawStem('420,50,14 350,150,11 310,280,10'),
      drawGrapeLeaf({
        ...createTransform(310, 280, 92, 1.06),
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
    ],
    SUNLIT_COLORS,
  );

const OIL_SPOTS = parsePoints(
  '100,44,40 190,-44,44 286,20,32 160,140,36 40,-110,38 176,-160,26 10,130,28 -50,-70,20 130,80,28 220,-20,24 70,-80,22 210,170,16 330,-10,14 110,-120,14',
);

const drawOilSpot = ([x, y, radius]) =>
  drawSpot(
    [x, y, radius * 1.15],
    [
      [0.15, radius > 36 ? '#7d4418' : '#d0bd44'],
      [0.45, '#d9bd3cee'],
      [0.7, '#d6d24cdd'],
      [1, '#b5c84400'],
    ],
  );

const drawDown = area =>
  drawGlow([area[0], area[1], area[2] * 1.2], '#c9c46699', 5) +
  embossGroup(
    0.7,
    0.2,
    drawSpot(area, [
      [0.55, '#f4f4e8'],
      [1, '#f2f4e000'],
    ]),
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
      content: transformGroup(
        { opacity: 0.86 },
        roughenGroup(30, 0.035, OIL_SPOTS.map(drawOilSpot)),
      ),
    }),
    drawGrapeLeaf({
      ...createTransform(826, 340, 76, 1.12),
      colors: ['#a9c47e', '#7fa35e', '#5a8348'],
      content: roughenGroup(30, 0.035, OIL_SPOTS.map(drawDown)),
    }),
  ]);

const drawPowder = (area, opacity) => {
  const path = createEllipsePath(...area);
  return transformGroup(
    { opacity },
    roughenGroup(area[2] * 0.5, 8 / area[2], [
      drawSpot(area, ['#eceee6aa', '#e2e5dc77', '#e2e5dc00']),
      drawMottle(path, '#f6f6f0', {
        frequency: 2.4 / area[2],
        coverage: 0.45,
        opacity: 0.8,
      }),
      drawSpeckles(area, 220, ['#ffffff', '#c2c6b8'], area[2] / 50),
    ]),
  );
};

const drawMildewedBerry = (berry, index) =>
  drawGrape({
    ...berry,
    colors: ['#b9d070', '#7fa544', '#48722c'],
    content: [
      drawMottle(BERRY_PATH, '#5c4a2a', {
        frequency: 0.07,
        coverage: 0.25,
        opacity: 0.4,
      }),
      drawPowder(
        [...getRandomPoint([0, -10, 110]), getRandom(150, 230)],
        index % 4 === 1 ? 0.3 : 0.95,
      ),
      index % 9 === 5
        ? transformGroup(
            { angle: getRandom(-50, 50) },
            roughenGroup(
              50,
              0.014,
              drawCrack(
                '-40,-200,10 10,-90,34 -6,0,26 40,80,14 30,150,0',
                '#6b4a24',
              ),
            ),
          )
        : '',
    ],
  });

const drawPowderyMildew = () =>
  drawScene([
    drawStem('800,40,14 880,140,11 910,270,10'),
    drawGrapeLeaf({
      ...createTransform(910, 270, 86, 1.05),
      content: scatterSpots([130, 0, 200, 190], 26, [30, 64], area =>
        drawPowder(area, 0.55),
      ),
    }),
    drawCane(),
    drawGrapeCluster(createTransform(470, 470, 0, 1.3), drawMildewedBerry),
  ]);

export const plates = {
  'grape-black-rot-1': drawBlackRot,
  'grape-downy-mildew-1': drawDownyMildew,
  'grape-powdery-mildew-1': drawPowderyMildew,
};
