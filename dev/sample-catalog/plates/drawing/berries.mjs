// Berries use the coordinates and options that fruit.mjs describes.
import { drawStem } from './foliage.mjs';
import { createTubePath } from './geometry.mjs';
import { getRandom } from './random.mjs';
import {
  castShadow,
  drawGlow,
  drawMottle,
  drawSolid,
  drawSpeckles,
  embossGroup,
  roughenGroup,
} from './shading.mjs';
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

export const STRAWBERRY_PATH =
  'M0,-168C80,-200 182,-160 178,-54C174,50 84,190 22,216Q0,226 -24,214C-90,180 -176,50 -178,-56C-178,-160 -80,-198 0,-168Z';

const drawAchenes = () =>
  repeatMarkup(12, row => {
    const y = -150 + row * 36 - row ** 2 * 0.35;
    const radius = 180 * Math.sqrt(1 - (Math.max(0, y + 60) / 285) ** 1.5);
    const count = Math.round(radius / 20);
    return repeatMarkup(count, column => {
      const longitude = ((column + 0.25 + (row % 2) / 2) / count - 0.5) * 2.9;
      return transformGroup(
        {
          x: Math.sin(longitude) * radius + getRandom(-4, 4),
          y: y + Math.cos(longitude) * 14 + getRandom(-4, 4),
          angle: (longitude * y) / 7,
          scale: 0.4 + 0.6 * Math.cos(longitude),
          scaleY: 1,
        },
        [
          fillPath(
            createEllipsePath(0, 0, 15, 19),
            createRadialGradient(['#5e0410cc', '#5e041000'], [0.46, 0.44, 0.5]),
          ),
          strokePath(
            'M13,-2Q12,14 0,17',
            '#ffe3dc',
            3,
            Math.max(
              0.08,
              0.7 - Math.abs(longitude + 0.45) * 0.6 - Math.abs(y + 30) / 380,
            ),
          ),
          fillPath(
            'M0,-8C6,-3 5,7 0,7S-6,-3 0,-8',
            createRadialGradient(['#fbe88c', '#b9822a']),
          ),
        ],
      );
    });
  });

const drawCalyx = () =>
  castShadow(
    [186, -8, 214, -38, 156, 22, 122, 56, 90].map(angle =>
      transformGroup(
        { y: -172, angle, scale: getRandom(0.8, 1.05) },
        drawSolid(
          'M0,-10C40,-32 90,-22 138,10C90,22 40,28 0,10Z',
          createLinearGradient(['#8dbb4a', '#2f6f28']),
          {
            depth: 6,
            shade: 0.4,
            content: strokePath('M0,0Q70,-6 130,8', '#cfe493', 1.6, 0.6),
          },
        ),
      ),
    ),
    { offset: 6, blur: 4, color: '#30040888' },
  ) + drawStem('0,-172,20 2,-214,12 20,-256,11');

export const drawStrawberry = ({
  colors = ['#ff5b43', '#e01d28', '#a10c20'],
  content = '',
  ...transform
} = {}) =>
  transformGroup(transform, [
    drawSolid(STRAWBERRY_PATH, createRadialGradient(colors), {
      depth: 42,
      shade: 0.6,
      shadeColor: '#45040e',
      content: [
        drawGlow([0, -180, 110, 40], '#ffd58a99'),
        drawGlow([-74, -46, 44, 70], '#ffffff55'),
        drawAchenes(),
        content,
      ],
    }),
    drawCalyx(),
  ]);

const drawCrown = color =>
  roughenGroup(8, 0.04, [
    drawGlow([6, 8, 78], '#0c102e88', 12),
    fillPath(
      createEllipsePath(0, 0, 58),
      createRadialGradient(['#0d0f26', '#272c55', color], [0.4, 0.4, 0.7]),
    ),
    repeatMarkup(5, index =>
      transformGroup({ angle: index * 72 }, [
        fillPath(
          'M-36,-50Q0,-80 36,-50Q14,-44 0,-24Q-14,-44 -36,-50',
          createLinearGradient([color, '#2b3260']),
        ),
        strokePath('M36,-50Q14,-44 0,-24Q-14,-44 -36,-50', '#c4d2f2', 3, 0.6),
      ]),
    ),
    fillPath(createEllipsePath(0, 0, 8), '#6d6078'),
  ]);

/** `crown` is the [x, y] position of the calyx, or null to hide it. */
export const drawBlueberry = ({
  colors = ['#8fa8dc', '#4c62a8', '#222a5e'],
  crown = [20, -40],
  content = '',
  ...transform
} = {}) => {
  const path = createEllipsePath(0, 0, 200, 186);
  return transformGroup(
    transform,
    drawSolid(path, createRadialGradient(colors), {
      depth: 46,
      shade: 0.6,
      shadeColor: '#0b0c2a',
      content: [
        drawMottle(path, '#cbd9f5', {
          frequency: 0.014,
          contrast: 3,
          opacity: 0.26,
        }),
        drawMottle(path, '#171a45', {
          frequency: 0.03,
          coverage: 0.1,
          contrast: 7,
          opacity: 0.35,
        }),
        drawMottle(path, '#e3ebff', {
          frequency: 0.4,
          coverage: 0.3,
          opacity: 0.16,
        }),
        drawGlow([-90, -84, 46, 36], '#ffffff66'),
        blurGroup(10, strokePath('M192,30Q160,160 30,182', '#b9c6f5', 20, 0.7)),
        crown
          ? transformGroup(
              { x: crown[0], y: crown[1], scaleY: 0.86 },
              drawCrown(colors[0]),
            )
          : '',
        content,
      ],
    }),
  );
};

export const GREEN_GRAPE_COLORS = ['#dcea9a', '#a3c55a', '#5d8b34'];

export const drawGrape = ({
  colors = ['#9a6cb4', '#5b2d7a', '#2c1244'],
  content = '',
  ...transform
} = {}) => {
  const path = createEllipsePath(0, 0, 190, 204);
  return transformGroup(
    transform,
    drawSolid(path, createRadialGradient(colors), {
      depth: 44,
      shade: 0.55,
      shadeColor: '#120a1c',
      content: [
        drawGlow([60, 110, 80, 50], `${colors[0]}99`, 34),
        drawMottle(path, '#cfd3f2', {
          frequency: 0.009,
          contrast: 4,
          opacity: 0.24,
        }),
        transformGroup(
          { x: -76, y: -92, angle: 40 },
          drawGlow([0, 0, 22, 38], '#ffffffc0', 12),
        ),
        blurGroup(10, strokePath('M184,40Q150,176 30,198', '#e0d4f5', 18, 0.5)),
        drawSpeckles([20, 110, 70, 50], 1, ['#3a2418'], 7),
        content,
      ],
    }),
  );
};

/**
 * Draws a conical cluster about 440 wide and 600 tall, centered on the origin.
 * `drawBerry({ x, y, scale }, index)` draws each berry.
 */
export const drawGrapeCluster = (transform, drawBerry = drawGrape) => {
  const layers = [
    { rowCounts: [4, 5, 5, 4, 3, 2, 1], top: -220 },
    { rowCounts: [3, 4, 3, 2, 1], top: -180 },
  ];
  const berries = layers.flatMap(({ rowCounts, top }) =>
    rowCounts
      .flatMap((count, row) =>
        Array.from({ length: count }, (_, column) => ({
          x: (column - (count - 1) / 2) * 88 + getRandom(-12, 12),
          y: top + row * 80 + getRandom(-13, 13),
          scale: getRandom(0.25, 0.285),
        })),
      )
      .reverse(),
  );
  return transformGroup(transform, [
    embossGroup(
      1,
      0.1,
      fillPath(createTubePath('14,-340,18 0,-280,14 0,100,10'), '#7f8a3c'),
    ),
    berries.map((berry, index) =>
      castShadow(drawBerry(berry, index), {
        offset: 5,
        blur: 6,
        color: '#12081c77',
      }),
    ),
  ]);
};
