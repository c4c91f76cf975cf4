import {
  createTubePath,
  getDirection,
  interpolatePoint,
  sampleSpline,
} from '../drawing/geometry.mjs';
import { getRandom, getRandomPoint, pickRandom } from '../drawing/random.mjs';
import {
  castShadow,
  drawGlow,
  drawSolid,
  roughenGroup,
} from '../drawing/shading.mjs';
import {
  blurGroup,
  createEllipsePath,
  createRadialGradient,
  fillPath,
  repeatMarkup,
  strokePath,
  transformGroup,
} from '../drawing/svg.mjs';

/** Draws a pile of frass pellets in the ellipse `area`. */
export const drawFrass = (area, count, radius = 7) =>
  castShadow(
    repeatMarkup(count, () =>
      fillPath(
        createEllipsePath(
          ...getRandomPoint(area),
          radius * getRandom(0.6, 1.3),
          radius * getRandom(0.6, 1.1),
        ),
        createRadialGradient([
          pickRandom(['#c4823f', '#9a5a28', '#7a431c']),
          '#331706',
        ]),
      ),
    ),
    { offset: 3, blur: 3 },
  );

/** Draws a drop of amber gum in the ellipse `area`. */
export const drawGum = area => {
  const [x, y, radiusX, radiusY] = area;
  return castShadow(
    roughenGroup(
      radiusX * 0.7,
      1.1 / radiusX,
      drawSolid(
        createEllipsePath(...area),
        createRadialGradient(
          ['#f5b544dd', '#b9650fe8', '#5a2406'],
          [0.6, 0.68, 0.7],
        ),
        {
          depth: radiusX / 3,
          shade: 0.35,
          gloss: 0.6,
          content: drawGlow(
            [
              x - radiusX * 0.4,
              y - radiusY * 0.45,
              radiusX * 0.16,
              radiusY * 0.13,
            ],
            '#fff',
            1.5,
          ),
        },
      ),
    ),
    { offset: 5, blur: 4 },
  );
};

/** Draws a segmented larva along 'x,y,width' points, with its head at the last. */
export const drawLarva = (points, { color, headColor }) => {
  const samples = sampleSpline(points, 3);
  const [headX, headY, headWidth] = samples.at(-1);
  const segments = samples.slice(0, -1).map((point, index) => {
    const direction = getDirection(point, samples[index + 1]);
    const [x, y, width] = point;
    return { x, y, width, angle: (direction * 180) / Math.PI };
  });
  const creases = segments.map(({ width, ...transform }) => {
    const crease = `M0,${-width / 2}Q${-width / 5},0 0,${width / 2}`;
    return transformGroup(transform, [
      blurGroup(3.5, strokePath(crease, '#7a4a22', 7, 0.4)),
      strokePath(crease, '#7a4a22', 1.2, 0.45),
      transformGroup(
        { x: width / 7 },
        blurGroup(3, strokePath(crease, '#fff', 6, 0.5)),
      ),
      fillPath(createEllipsePath(width / 7, width / 4, width / 40), '#8a5424'),
    ]);
  });
  const body = sampleSpline(points, 9).map(([x, y, width], index) => [
    x,
    y,
    index % 3 ? width : width * 0.93,
  ]);
  return castShadow(
    [
      drawSolid(createTubePath(body.slice(0, -1)), color, {
        depth: headWidth / 3.4,
        shade: 0.5,
        shadeColor: '#6b3d18',
        gloss: 0.5,
        content: creases,
      }),
      drawSolid(
        createEllipsePath(headX, headY, headWidth * 0.46),
        createRadialGradient([headColor, '#4a220a']),
        {
          depth: headWidth / 6,
          gloss: 0.8,
          content: strokePath(
            `M${headX},${headY - headWidth / 2}v${
              headWidth / 2
            }l-12,26m12,-26l12,26`,
            '#3a1a08',
            1.5,
            0.6,
          ),
        },
      ),
    ],
    { offset: 8, blur: 6 },
  );
};

/** Draws silk strands across the ellipse `area`. */
export const drawWebbing = (area, count, width = 1.2) =>
  repeatMarkup(count, () => {
    const [start, end] = [getRandomPoint(area), getRandomPoint(area)];
    const [x, y] = interpolatePoint(start, end, 0.5);
    return strokePath(
      `M${start}Q${x},${y + 18} ${end}`,
      '#fffef2',
      width,
      getRandom(0.2, 0.65),
    );
  });
