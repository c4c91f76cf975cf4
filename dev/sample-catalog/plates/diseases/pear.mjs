import { drawBranch, drawLeaf, drawStem } from '../drawing/foliage.mjs';
import { drawPear } from '../drawing/fruit.mjs';
import {
  createPolylinePath,
  createTubePath,
  parsePoints,
  sampleSpline,
} from '../drawing/geometry.mjs';
import { pickRandom } from '../drawing/random.mjs';
import {
  castShadow,
  drawGlow,
  drawSolid,
  roughenGroup,
} from '../drawing/shading.mjs';
import {
  createLinearGradient,
  fillPath,
  repeatMarkup,
  strokePath,
  transformGroup,
} from '../drawing/svg.mjs';
import {
  creaseGroup,
  createTransform,
  drawCrack,
  drawGum,
  drawLeaves,
  drawScene,
  drawSpot,
  scatterSpots,
  SUNLIT_COLORS,
  YELLOW_LEAF_COLORS,
} from './symptoms.mjs';

const BLIGHT_COLORS = [
  ['#6e4526', '#3a2417', '#1c1310'],
  ['#94592a', '#59321a', '#2a1a12'],
];

const drawBlightedLeaf = ([x, y, angle, scale, bend]) => {
  const outline = createTubePath([
    [0, 0, 4],
    [70, bend * 0.05, 110],
    [180, bend * 0.25, 140],
    [300, bend * 0.6, 76],
    [390, bend * 1.2, 2],
  ]);
  const midrib = createPolylinePath(
    sampleSpline([
      [-90, -bend / 8],
      [70, bend * 0.05],
      [180, bend * 0.25],
      [300, bend * 0.6],
      [380, bend * 1.14],
    ]),
  );
  const veins = repeatMarkup(
    12,
    index =>
      `M${30 + index * 24},${bend * (index / 13) ** 2 * 0.8}l70,${
        index % 2 ? 70 : -70
      }`,
  );
  return castShadow(
    transformGroup(
      { x, y, angle, scale },
      transformGroup({ x: 90, y: bend / 8 }, [
        roughenGroup(
          30,
          0.014,
          drawSolid(outline, '#2a1a12', {
            depth: 16,
            gloss: 0.16,
            content: [
              creaseGroup(
                fillPath(
                  outline,
                  createLinearGradient(pickRandom(BLIGHT_COLORS)),
                ),
                { height: -18, frequency: '0.009 0.022', gloss: 0.1 },
              ),
              strokePath(veins, '#a87a48', 2, 0.4),
            ],
          }),
        ),
        strokePath(midrib, '#1a100b', 8),
        strokePath(midrib, '#7d5530', 2),
      ]),
    ),
  );
};

const drawFireBlight = () =>
  drawScene(
    [
      drawLeaves(
        'pear',
        '250,810,196,0.7,40 262,760,-6,0.85,50 280,650,214,0.66,-40',
      ),
      parsePoints(
        '400,290,140,0.74,-60 690,130,76,0.8,70 850,240,40,0.66,90 520,166,168,0.66,-110',
      ).map(drawBlightedLeaf),
      drawBranch(
        '230,930,36 284,620,31 370,340,27 510,170,23 690,126,19 840,220,15 880,370,11 836,470,7',
        {
          color: '#2f2019',
          content: drawGlow([240, 860, 90, 220], '#85803c', 40),
        },
      ),
      parsePoints(
        '440,240,74,0.92,50 590,136,84,0.86,-50 876,340,66,0.56,60 838,466,112,0.52,-60 334,430,74,0.56,40',
      ).map(drawBlightedLeaf),
      [
        '312,520,12 318,544,24',
        '392,310,10 396,330,20',
        '520,170,10 522,194,21',
      ].map(drawGum),
    ],
    SUNLIT_COLORS,
  );

const drawFabraeaSpot = ([x, y, radius]) =>
  drawSpot(
    [x, y, radius * 1.3],
    [
      [0, '#0f0908'],
      [0.16, '#0f0908'],
      [0.24, '#523420'],
      [0.55, '#331c15'],
      [0.74, '#4a1e24dd'],
      [1, '#8f3a3000'],
    ],
  );

const drawSpottedLeaf = (transform, colors) =>
  drawLeaf('pear', {
    ...transform,
    colors,
    content: roughenGroup(3, 0.15, [
      scatterSpots([190, 8, 180, 106], 60, [1.5, 4], drawFabraeaSpot),
      scatterSpots([200, 8, 170, 96], 42, [5, 10], drawFabraeaSpot),
    ]),
  });

const drawFabraeaLeafSpot = () =>
  drawScene([
    drawSpottedLeaf(createTransform(900, 100, 24, 0.95)),
    drawBranch('-20,110,24 440,96,28 840,90,32 1220,20,36') +
      drawStem('420,98,11 370,150,9') +
      drawStem('520,96,11 512,190,10'),
    drawSpottedLeaf(createTransform(350, 170, 128, 1.25)),
    drawPear({
      ...createTransform(840, 500, -4, 1.24),
      content: [
        roughenGroup(
          5,
          0.1,
          scatterSpots([0, 50, 160, 170], 48, [3, 13], drawFabraeaSpot),
        ),
        drawCrack('0,60,0 36,84,7 70,90,5 104,120,0'),
      ],
    }),
    drawSpottedLeaf(createTransform(510, 210, 96, 1.46), YELLOW_LEAF_COLORS),
  ]);

export const plates = {
  'pear-fire-blight-1': drawFireBlight,
  'pear-fabraea-leaf-spot-1': drawFabraeaLeafSpot,
};
