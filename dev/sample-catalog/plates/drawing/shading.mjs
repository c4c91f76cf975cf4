// Lighting and texture. The light comes from the upper left of the local axes.
import { createPolylinePath, getPolarPoint } from './geometry.mjs';
import { getRandom, getRandomPoint, pickRandom } from './random.mjs';
import {
  blurGroup,
  clipGroup,
  createEllipsePath,
  fillPath,
  filterGroup,
  groupMarkup,
  repeatMarkup,
  strokePath,
} from './svg.mjs';

const createNoise = (frequency, octaveCount = 3) =>
  `<feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="${octaveCount}" seed="${Math.round(
    getRandom(1, 999),
  )}" result="noise"/>`;

export const castShadow = (
  content,
  { offset = 14, blur = 10, color = '#0c120688' } = {},
) =>
  `<g style="filter:drop-shadow(${
    offset * 0.6
  }px ${offset}px ${blur}px ${color})">${groupMarkup(content)}</g>`;

/** Displaces `content` by up to `amount`, which gives it irregular edges. */
export const roughenGroup = (amount, frequency, content) =>
  filterGroup(
    `${createNoise(
      frequency,
    )}<feDisplacementMap in="SourceGraphic" in2="noise" scale="${amount}" xChannelSelector="R" yChannelSelector="G"/>`,
    content,
  );

/** Lights `content` through a noise bump map. `frequency` may be 'x y'. */
export const embossGroup = (height, frequency, content) =>
  filterGroup(
    `${createNoise(frequency)}
    <feDiffuseLighting surfaceScale="${height}"><feDistantLight azimuth="235" elevation="50"/></feDiffuseLighting>
    <feComposite in2="SourceGraphic" operator="arithmetic" k1="1.3"/>
    <feComposite in2="SourceGraphic" operator="in"/>`,
    content,
    0.02,
  );

/** Fills `path` with patches of `color`. `coverage` ranges from 0 to 1. */
export const drawMottle = (
  path,
  color,
  { frequency = 0.05, coverage = 0.5, contrast = 4, opacity = 1 } = {},
) =>
  filterGroup(
    `${createNoise(frequency)}
    <feComponentTransfer><feFuncA type="linear" slope="${contrast}" intercept="${
      0.5 - contrast * (0.75 - coverage / 2)
    }"/></feComponentTransfer>
    <feComposite in="SourceGraphic" operator="in"/>`,
    fillPath(path, color, opacity),
    0,
  );

/** Draws a blurred ellipse [x, y, radiusX, radiusY]: a highlight, blush or shadow. */
export const drawGlow = (
  ellipse,
  color,
  blur = Math.min(...ellipse.slice(2)) / 2,
) => blurGroup(blur, fillPath(createEllipsePath(...ellipse), color));

/** Scatters dots in the ellipse `area`. */
export const drawSpeckles = (area, count, colors, radius) =>
  repeatMarkup(count, () =>
    fillPath(
      createEllipsePath(...getRandomPoint(area), radius * getRandom(0.5, 1.2)),
      pickRandom(colors),
      getRandom(0.5, 1),
    ),
  );

/** Scatters short strokes in the ellipse `area`. `angle` and `spread` are degrees. */
export const drawHairs = (
  area,
  count,
  colors,
  { length = 12, width = 1, angle = 90, spread = 20 } = {},
) =>
  repeatMarkup(count, () => {
    const root = getRandomPoint(area);
    const radians = ((angle + getRandom(-spread, spread)) * Math.PI) / 180;
    const tip = getPolarPoint(root, radians, length * getRandom(0.5, 1.2));
    return strokePath(
      createPolylinePath([root, tip]),
      pickRandom(colors),
      width,
      getRandom(0.4, 0.9),
    );
  });

const createInnerShadow = (input, output, blur, offset, color, opacity) =>
  `<feGaussianBlur in="SourceAlpha" stdDeviation="${blur}"/>
  <feOffset dx="${-offset * 0.7}" dy="${-offset}" result="inset"/>
  <feFlood flood-color="${color}" flood-opacity="${opacity}"/>
  <feComposite in2="inset" operator="out"/>
  <feComposite in2="${input}" operator="atop" result="${output}"/>`;

const createSpecular = (depth, gloss) =>
  `<feGaussianBlur in="SourceAlpha" stdDeviation="${depth}"/>
  <feSpecularLighting surfaceScale="${
    depth * 3
  }" specularConstant="${gloss}" specularExponent="26"><feDistantLight azimuth="235" elevation="38"/></feSpecularLighting>
  <feGaussianBlur stdDeviation="${0.4 + depth / 14}"/>
  <feComposite in2="shaded" operator="atop"/>`;

/**
 * Draws `path` as a rounded solid. `depth` is the width of the shaded rim, about
 * a fifth of the shape's width; `content` is clipped to the shape and shaded too.
 */
export const drawSolid = (
  path,
  paint,
  {
    depth = 20,
    shade = 0.7,
    shadeColor = '#140803',
    gloss = 0,
    content = '',
  } = {},
) =>
  filterGroup(
    createInnerShadow(
      'SourceGraphic',
      'rimmed',
      depth / 5,
      0,
      shadeColor,
      shade * 0.6,
    ) +
      createInnerShadow(
        'rimmed',
        'shaded',
        depth * 0.8,
        depth * 0.7,
        shadeColor,
        shade,
      ) +
      (gloss > 0 ? createSpecular(depth, gloss) : ''),
    [fillPath(path, paint), clipGroup(path, content)],
    0.4,
  );
