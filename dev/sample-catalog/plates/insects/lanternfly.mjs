import { drawOrchardBackground } from '../drawing/backgrounds.mjs';
import { drawGrapeCluster } from '../drawing/berries.mjs';
import { drawGrapeLeaf } from '../drawing/foliage.mjs';
import { parsePoints } from '../drawing/geometry.mjs';
import { getRandom } from '../drawing/random.mjs';
import { drawMottle, drawSolid, roughenGroup } from '../drawing/shading.mjs';
import {
  blurGroup,
  createEllipsePath,
  createLinearGradient,
  fillPath,
  groupMarkup,
  mirrorGroup,
  repeatMarkup,
  strokePath,
  transformGroup,
} from '../drawing/svg.mjs';
import {
  createSymmetricPath,
  drawEye,
  drawLegPairs,
  drawPunctures,
  drawSclerite,
  drawSpecimen,
} from './anatomy.mjs';
import { drawTrunk } from './trunk.mjs';

const BLACK = '#171214';
const FOREWING =
  'M0,-14C80,-62 280,-104 384,-88C440,-70 444,20 400,56C290,76 110,54 0,16Z';
const HINDWING =
  'M0,-8C100,-20 260,-24 330,4C350,50 290,110 220,136C150,196 40,170 0,40Z';
const ABDOMEN = createSymmetricPath(
  'M0,-20L44,-20C70,40 66,130 34,186Q18,212 0,214',
);
const FOREWING_SPOTS =
  '56,-22 70,12 104,-42 116,-8 128,26 158,-56 166,-22 176,12 190,40 210,-64 222,-30 232,6 246,40 256,-62 268,-18';
const HINDWING_SPOTS = '70,34 116,22 104,72 152,56 62,96 134,112 96,132';
const LEGS = [
  '24,-90,16 88,-142,12 104,-210,8 128,-244,6',
  '30,-60,16 134,-128,12 196,-190,8 232,-206,6',
  '30,10,16 88,150,12 100,240,8 126,280,6',
];

const drawSpots = (points, radius) =>
  roughenGroup(
    5,
    0.1,
    parsePoints(points).map(([x, y]) =>
      fillPath(
        createEllipsePath(
          x,
          y,
          radius * getRandom(0.75, 1.2),
          radius * getRandom(0.75, 1.1),
        ),
        BLACK,
      ),
    ),
  );

const drawRadialVeins = (count, startAngle, endAngle, color, width) =>
  repeatMarkup(count, index =>
    transformGroup(
      { angle: startAngle + ((endAngle - startAngle) * index) / count },
      strokePath('M0,0Q220,-12 460,0', color, width, 0.5),
    ),
  );

const drawForewing = () =>
  drawSclerite(
    FOREWING,
    createLinearGradient(['#c99a8c', '#d2b8a6', '#bfb2a2'], [0, 0, 1, 0]),
    {
      depth: 14,
      shade: 0.4,
      gloss: 0.12,
      content: [
        drawMottle(FOREWING, '#8f7468', { frequency: 0.35, opacity: 0.3 }),
        drawRadialVeins(14, -26, 18, '#8f6c60', 1.2),
        drawSpots(FOREWING_SPOTS, 9.5),
        roughenGroup(
          4,
          0.1,
          repeatMarkup(30, index =>
            transformGroup(
              { angle: -18 + index },
              `<g stroke-linecap="butt" stroke-dasharray="${getRandom(
                7,
                12,
              )} 3.4">${strokePath(
                `M${getRandom(296, 314)},0H450`,
                BLACK,
                4.4,
                0.9,
              )}</g>`,
            ),
          ),
        ),
      ],
    },
  );

const drawHindwing = () =>
  drawSclerite(
    HINDWING,
    createLinearGradient(['#b5141c', '#ec3428'], [0, 0, 0.6, 0.6]),
    {
      depth: 14,
      shade: 0.4,
      gloss: 0.12,
      content: [
        roughenGroup(12, 0.06, [
          fillPath('M160,-30H360V190H180Q204,80 160,-30Z', BLACK),
          fillPath('M150,-30H252Q236,40 212,96Q190,40 150,-30Z', '#eef3f0'),
        ]),
        drawRadialVeins(18, -4, 80, '#5a1a1a', 1.1),
        drawSpots(HINDWING_SPOTS, 9),
      ],
    },
  );

const drawLanternfly = () => [
  drawLegPairs(LEGS, { color: '#241c1c', tarsomereCount: 3, gloss: 0.35 }),
  mirrorGroup(() => [
    transformGroup({ x: 34, y: -14, angle: 2 }, drawHindwing()),
    transformGroup({ x: 36, y: -56, angle: -10 }, drawForewing()),
  ]),
  drawSclerite(ABDOMEN, '#f0cb3c', {
    depth: 20,
    gloss: 0.35,
    content: repeatMarkup(7, index =>
      fillPath(
        `M-58,${index * 32 - 4}Q0,${index * 32 - 22} 58,${index * 32 - 4}Q0,${
          index * 32 + 42
        } -58,${index * 32 - 4}`,
        BLACK,
      ),
    ),
  }),
  mirrorGroup(() =>
    drawSolid(createEllipsePath(39, -122, 9, 11), '#f2701e', {
      depth: 3,
      gloss: 0.5,
    }),
  ),
  [
    'M0,-84L46,-78Q50,-36 22,-14L0,-2',
    'M0,-172Q14,-170 18,-150L26,-112L0,-104',
    'M0,-122L26,-116Q48,-100 52,-76L0,-72',
  ].map(halfPath =>
    drawSclerite(createSymmetricPath(halfPath), '#6b5548', {
      depth: 11,
      gloss: 0.3,
      content: [
        drawPunctures([0, -90, 56, 90], 300, BLACK, 1.2),
        strokePath(
          'M0,-170V-10M-20,-70L-12,-20M20,-70L12,-20',
          '#bfa592',
          1.8,
          0.7,
        ),
      ],
    }),
  ),
  mirrorGroup(() => drawEye([27, -136, 11, 12], ['#5a4038', '#140c0a'])),
];

export const plates = {
  'grape-spotted-lanternfly-1': () =>
    groupMarkup([
      drawOrchardBackground(),
      blurGroup(5, [
        drawGrapeLeaf({ x: 240, y: 640, angle: 130, scale: 1.1 }),
        drawGrapeCluster({ x: 1050, y: 760, scale: 0.8 }),
      ]),
      drawTrunk(
        'M370,-60C390,250 330,600 300,960H820C830,600 900,300 890,-60Z',
        '#96704c',
      ),
      drawSpecimen({ x: 600, y: 450, angle: 5, scale: 1.16 }, drawLanternfly()),
    ]),
};
