// Body parts shared by the insect plates. Dorsal views have the head toward -y.
import {
  createPolylinePath,
  createTubePath,
  getDirection,
  getPolarPoint,
  interpolatePoint,
  parsePoints,
  sampleSpline,
} from '../drawing/geometry.mjs';
import { getRandom, getRandomPoint } from '../drawing/random.mjs';
import { castShadow, drawMottle, drawSolid } from '../drawing/shading.mjs';
import {
  blurGroup,
  clipGroup,
  createEllipsePath,
  createLinearGradient,
  createRadialGradient,
  fillPath,
  groupMarkup,
  mirrorGroup,
  repeatMarkup,
  strokePath,
  transformGroup,
} from '../drawing/svg.mjs';

/** Completes `halfPath`, in absolute 'x,y' commands, with its reflection across x = 0. */
export const createSymmetricPath = halfPath =>
  `${halfPath}Z${halfPath.replace(/(-?[\d.]+),/g, (_, x) => `${-x},`)}Z`;

const drawSetae = (start, end, { count, length, color }) =>
  repeatMarkup(count, index => {
    const root = interpolatePoint(start, end, (index + 0.5) / count);
    const radians =
      getDirection(start, end) + (index % 2 ? 1 : -1) * getRandom(0.6, 1);
    const tip = getPolarPoint(
      root,
      radians,
      root[2] * 0.6 + length * getRandom(0.6, 1.2),
    );
    return strokePath(createPolylinePath([root, tip]), color, 1.1, 0.8);
  });

const drawSegment = (
  start,
  end,
  { color, gloss = 0.55, shadeColor, band, mottleColor },
) => {
  const [x, y, width] = interpolatePoint(start, end, 0.55);
  const endWidth = Math.min(start[2], end[2] * 1.3);
  const path = createTubePath([
    [start[0], start[1], start[2] * 0.62],
    [x, y, Math.max(width, start[2])],
    [end[0], end[1], endWidth * 0.9],
  ]);
  const bandPath =
    band &&
    createTubePath(
      band.range.map(fraction => [
        ...interpolatePoint(start, end, fraction).slice(0, 2),
        start[2] * 1.2,
      ]),
    );
  return drawSolid(path, color, {
    depth: Math.max(1.2, start[2] / 4.5),
    shade: 0.65,
    shadeColor,
    gloss,
    content: [
      band ? fillPath(bandPath, band.color) : '',
      mottleColor
        ? drawMottle(path, mottleColor, {
            frequency: 0.25,
            coverage: 0.42,
            contrast: 9,
            opacity: 0.8,
          })
        : '',
    ],
  });
};

/**
 * Draws one segment between each pair of 'x,y,width' joints. `bands` maps a
 * segment index to { range: [startFraction, endFraction], color }.
 */
export const drawLimb = (points, { bands = {}, setae, ...style }) => {
  const joints = parsePoints(points);
  return joints
    .slice(1)
    .map(
      (end, index) =>
        (setae ? drawSetae(joints[index], end, setae) : '') +
        drawSegment(joints[index], end, { ...style, band: bands[index] }),
    )
    .reverse()
    .join('');
};

/** Draws a limb whose last segment is divided into tarsomeres and ends in claws. */
export const drawLeg = (points, { tarsomereCount = 4, ...style }) => {
  const joints = parsePoints(points);
  const [ankle, tip] = joints.slice(-2);
  const tarsus = Array.from({ length: tarsomereCount + 1 }, (_, index) =>
    interpolatePoint(ankle, tip, (index / tarsomereCount) ** 0.85),
  );
  const claws = [-0.6, 0.6].map(turn =>
    createPolylinePath([
      tip,
      getPolarPoint(tip, getDirection(ankle, tip) + turn, tip[2] * 1.8),
    ]),
  );
  return (
    strokePath(claws.join(''), '#21140b', tip[2] / 3) +
    drawLimb(tarsus, {
      ...style,
      bands: {},
      setae: style.setae && { ...style.setae, count: 2 },
    }) +
    drawLimb(joints.slice(0, -1), style)
  );
};

/** Draws both limbs of each pair, with a small rotation that breaks the symmetry. */
export const drawLegPairs = (legs, style) =>
  mirrorGroup(() =>
    legs.map(points =>
      transformGroup({ angle: getRandom(-4, 4) }, drawLeg(points, style)),
    ),
  );

/** Draws a many-segmented antenna along a spline of 'x,y,width' points. */
export const drawAntenna = (points, color, ringColor) =>
  fillPath(createTubePath(points), color) +
  sampleSpline(points, 12)
    .map(([x, y, width]) =>
      fillPath(createEllipsePath(x, y, width * 0.3), ringColor, 0.7),
    )
    .join('');

export const drawEye = (ellipse, colors) => {
  const [x, y, radius] = ellipse;
  const spacing = radius / 7;
  const facets = repeatMarkup(22 * 22, index => {
    const row = Math.floor(index / 22);
    return createEllipsePath(
      x + ((index % 22) - 11 + (row % 2) / 2) * spacing,
      y + (row - 11) * spacing,
      spacing / 4,
    );
  });
  return drawSolid(
    createEllipsePath(...ellipse),
    createRadialGradient(colors),
    {
      depth: radius / 2.4,
      gloss: 0.7,
      content: fillPath(facets, '#000', 0.25),
    },
  );
};

/** Scatters pits, each with a lit lower rim, in the ellipse `area`. */
export const drawPunctures = (area, count, color, radius = 1.8) => {
  const path = repeatMarkup(count, () =>
    createEllipsePath(...getRandomPoint(area), radius * getRandom(0.6, 1.2)),
  );
  return (
    transformGroup(
      { x: radius / 2, y: radius * 0.7 },
      fillPath(path, '#fff6dd', 0.25),
    ) + fillPath(path, color, 0.8)
  );
};

/** Draws a sclerite that casts a contact shadow on the parts under it. */
export const drawSclerite = (path, paint, options) =>
  castShadow(drawSolid(path, paint, options), {
    offset: 1.5,
    blur: 2,
    color: '#0a0502bb',
  });

/** Draws a transparent wing with a faint interference sheen. */
export const drawClearWing = (path, veinPath, veinColor, pattern = '') =>
  groupMarkup([
    fillPath(
      path,
      createLinearGradient(
        ['#f1e4c488', '#f5f3ea88', '#e9dcef88', '#d9eeea88', '#f6eeda88'],
        [0, 0, 1, 0.7],
      ),
    ),
    clipGroup(path, [
      transformGroup(
        { y: 6 },
        blurGroup(3, strokePath(veinPath, '#fff', 5, 0.55)),
      ),
      drawMottle(path, veinColor, {
        frequency: 0.7,
        coverage: 0.3,
        opacity: 0.2,
      }),
      pattern,
      strokePath(veinPath, veinColor, 2.2, 0.9),
    ]),
    strokePath(path, veinColor, 1.8, 0.85),
  ]);

/** Positions an animal on its host, with a cast shadow. */
export const drawSpecimen = (transform, parts) =>
  castShadow(transformGroup(transform, parts), {
    offset: 15,
    blur: 9,
    color: '#0b100590',
  });
