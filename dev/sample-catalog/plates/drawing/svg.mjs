// SVG primitives. A `paint` is a CSS color or the result of a gradient function.
export const WIDTH = 1200;
export const HEIGHT = 900;

let idCount = 0;
const createId = () => `id${++idCount}`;

export const repeatMarkup = (count, drawItem) =>
  Array.from({ length: count }, (_, index) => drawItem(index)).join('');

const joinMarkup = content => [content].flat(Infinity).join('');

/** Each stop is a color, evenly spaced, or an [offset, color] pair. */
const createGradient = (tag, attributes, stops) => {
  const id = createId();
  const stopMarkup = stops.map((stop, index) => {
    const [offset, color] = Array.isArray(stop)
      ? stop
      : [index / (stops.length - 1), stop];
    return `<stop offset="${offset}" stop-color="${color}"/>`;
  });
  return {
    reference: `url(#${id})`,
    definition: `<${tag} id="${id}" ${attributes}>${stopMarkup.join(
      '',
    )}</${tag}>`,
  };
};

/** Coordinates are fractions of the bounding box. */
export const createLinearGradient = (stops, [x1, y1, x2, y2] = [0, 0, 0, 1]) =>
  createGradient(
    'linearGradient',
    `x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}"`,
    stops,
  );

export const createRadialGradient = (
  stops,
  [x, y, radius] = [0.36, 0.3, 0.8],
) =>
  createGradient('radialGradient', `cx="${x}" cy="${y}" r="${radius}"`, stops);

export const fillPath = (path, paint, opacity = 1) =>
  `${paint.definition ?? ''}<path d="${path}" fill="${
    paint.reference ?? paint
  }" opacity="${opacity}"/>`;

export const strokePath = (path, color, width, opacity = 1) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" opacity="${opacity}"/>`;

export const createEllipsePath = (x, y, radiusX, radiusY = radiusX) =>
  `M${x - radiusX},${y}a${radiusX},${radiusY} 0 1 0 ${
    2 * radiusX
  },0a${radiusX},${radiusY} 0 1 0 ${-2 * radiusX},0Z`;

export const FRAME_PATH = `M0,0H${WIDTH}V${HEIGHT}H0Z`;

export const transformGroup = (
  { x = 0, y = 0, angle = 0, scale = 1, scaleY = Math.abs(scale), opacity = 1 },
  content,
) =>
  `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale} ${scaleY})" opacity="${opacity}">${joinMarkup(
    content,
  )}</g>`;

/** Calls `drawSide` twice and reflects the second result across x = 0. */
export const mirrorGroup = drawSide =>
  joinMarkup(drawSide(1)) + transformGroup({ scale: -1 }, drawSide(-1));

export const clipGroup = (path, content) => {
  const id = createId();
  return `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${joinMarkup(
    content,
  )}</g>`;
};

/** `margin` extends the filter region by a fraction of the bounding box. */
export const filterGroup = (primitives, content, margin = 0.5) => {
  const id = createId();
  const size = 1 + 2 * margin;
  return `<filter id="${id}" x="${-margin}" y="${-margin}" width="${size}" height="${size}">${primitives}</filter><g filter="url(#${id})">${joinMarkup(
    content,
  )}</g>`;
};

export const blurGroup = (radius, content) =>
  `<g style="filter:blur(${radius}px)">${joinMarkup(content)}</g>`;

export const groupMarkup = content => `<g>${joinMarkup(content)}</g>`;
