import {
  createPolylinePath,
  createTubePath,
  sampleSpline,
} from './geometry.mjs';
import { getRandom } from './random.mjs';
import { drawMottle, drawSolid, embossGroup } from './shading.mjs';
import {
  blurGroup,
  clipGroup,
  createLinearGradient,
  fillPath,
  groupMarkup,
  repeatMarkup,
  strokePath,
  transformGroup,
} from './svg.mjs';

const LEAF_LENGTH = 400;
const LEAF_COLORS = ['#86b446', '#4a8a2f', '#265c24'];
const VEIN_COLOR = '#d3e596';

// `margin` holds 'x,halfWidth' points from the base to the tip.
const LEAF_SHAPES = {
  peach: {
    margin: '0,0 50,30 150,52 260,44 350,16 400,0',
    toothSize: 2,
    toothPeriod: 2,
    veinCount: 13,
  },
  apple: {
    margin: '0,0 35,58 140,106 260,90 350,34 400,0',
    toothSize: 5,
    toothPeriod: 3,
    veinCount: 7,
  },
  pear: {
    margin: '0,0 25,66 130,116 250,92 345,26 400,0',
    toothSize: 1.5,
    toothPeriod: 2,
    veinCount: 8,
  },
  blueberry: {
    margin: '0,0 60,52 180,92 290,72 365,28 400,0',
    toothSize: 0,
    toothPeriod: 2,
    veinCount: 6,
  },
  strawberry: {
    margin: '0,0 80,58 200,132 310,126 378,62 400,0',
    toothSize: 20,
    toothPeriod: 7,
    veinCount: 8,
  },
};

const addTeeth = (points, size, period) =>
  points.map(([x, y], index) => {
    const height = y < 4 ? 0 : (size * (index % period)) / period;
    return [x + height * 0.7, y + height];
  });

const drawVeins = (path, width) =>
  blurGroup(5, [
    transformGroup({ x: 5 }, strokePath(path, '#0f3512', 7, 0.4)),
    transformGroup({ x: -12 }, strokePath(path, '#d9f09a', 8, 0.2)),
  ]) + strokePath(path, VEIN_COLOR, width, 0.6);

const drawVeinlets = path =>
  drawMottle(path, '#173f16', { frequency: 0.03, opacity: 0.22 }) +
  drawMottle(path, '#d5ec95', { frequency: 0.3, coverage: 0.3, opacity: 0.16 });

/**
 * Draws a leaf 400 long, with its base at the origin and its tip on the x axis
 * (displaced by `bend`). `content` is clipped to the blade.
 */
export const drawLeaf = (
  species,
  { bend = 30, colors = LEAF_COLORS, content = '', ...transform } = {},
) => {
  const { margin, toothSize, toothPeriod, veinCount } = LEAF_SHAPES[species];
  const edge = addTeeth(sampleSpline(margin, 16), toothSize, toothPeriod);
  const halfWidth = Math.max(...edge.map(([, y]) => y));
  const bendPoints = (points, side = 1) =>
    points.map(([x, y, width]) => [
      x,
      y * side + bend * (x / LEAF_LENGTH) ** 2,
      width ?? 0,
    ]);
  const outline = `${createPolylinePath([
    ...bendPoints(edge),
    ...bendPoints(edge, -1).reverse(),
  ])}Z`;
  const midrib = bendPoints(
    sampleSpline('-30,0,6 130,0,5 270,0,3 396,0,0.6', 3),
  );
  const veins = repeatMarkup(veinCount * 2, index => {
    const x = (index / veinCount) * 175 + getRandom(-5, 5);
    const points = [
      [x, 0],
      [x + halfWidth * 0.45, halfWidth * 0.5],
      [x + halfWidth * 1.15, halfWidth],
    ];
    return createPolylinePath(
      bendPoints(sampleSpline(points), index % 2 ? 1 : -1),
    );
  });
  return transformGroup(transform, [
    drawSolid(outline, createLinearGradient(colors, [0.2, 0, 0.7, 1]), {
      depth: 12,
      shade: 0.45,
      shadeColor: '#0e3010',
      content: [
        fillPath(
          createPolylinePath([...midrib, ...bendPoints(edge).reverse()]),
          createLinearGradient(['#0b2e1066', '#b6dd7022']),
        ),
        drawVeinlets(outline),
        drawVeins(veins, 1.3),
      ],
    }),
    fillPath(createTubePath(midrib), '#bdd27c', 0.9),
    clipGroup(outline, content),
  ]);
};

const GRAPE_LEAF_MARGIN =
  '0,0 -60,26 -112,84 -78,160 -20,222 40,186 70,160 120,214 250,232 246,150 212,92 290,96 350,52 400,0';
const GRAPE_LEAF_VEIN_TIPS = [
  [400, 0],
  [250, 232],
  [250, -232],
  [-20, 222],
  [-20, -222],
  [-112, 84],
  [-112, -84],
];

/** Draws a five-lobed leaf with its petiole joint at the origin and its tip at x = 400. */
export const drawGrapeLeaf = ({
  colors = LEAF_COLORS,
  content = '',
  ...transform
} = {}) => {
  const edge = sampleSpline(GRAPE_LEAF_MARGIN, 8).map((point, index) =>
    point.map(value => value * (1 + 0.022 * (index % 4))),
  );
  const outline = `${createPolylinePath([
    ...edge,
    ...edge.map(([x, y]) => [x, -y]).reverse(),
  ])}Z`;
  const branches = GRAPE_LEAF_VEIN_TIPS.map(([x, y]) =>
    repeatMarkup(10, index => {
      const start = 0.25 + index * 0.065;
      const spread = (index % 2 ? 1 : -1) * (0.24 - index * 0.012);
      return `M${x * start},${y * start}l${x * 0.22 - y * spread},${
        y * 0.22 + x * spread
      }`;
    }),
  );
  return transformGroup(transform, [
    drawSolid(outline, createLinearGradient(colors, [0.2, 0, 0.7, 1]), {
      depth: 14,
      shade: 0.45,
      shadeColor: '#0e3010',
      content: [
        drawVeinlets(outline),
        drawVeins(branches.join(''), 1.2),
        drawVeins(GRAPE_LEAF_VEIN_TIPS.map(tip => `M0,0L${tip}`).join(''), 3.4),
      ],
    }),
    clipGroup(outline, content),
  ]);
};

/** Draws a woody twig through 'x,y,width' points. */
export const drawBranch = (
  points,
  { color = '#7d5638', content = '' } = {},
) => {
  const path = createTubePath(points);
  const width = Math.max(...sampleSpline(points).map(point => point[2]));
  return groupMarkup(
    drawSolid(path, color, {
      depth: width / 4,
      gloss: 0.2,
      content: [
        embossGroup(1.6, '0.03 0.14', fillPath(path, color)),
        drawMottle(path, '#d9c7a4', {
          frequency: '0.16 0.09',
          coverage: 0.1,
          contrast: 12,
          opacity: 0.6,
        }),
        content,
      ],
    }),
  );
};

/** Draws a smooth green stem through 'x,y,width' points. */
export const drawStem = (points, color = '#8aa548') =>
  drawSolid(createTubePath(points), color, {
    depth: 4,
    shade: 0.6,
    gloss: 0.25,
  });
