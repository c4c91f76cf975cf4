/** Accepts an array of number tuples, or the same as text: 'x,y x,y,width'. */
export const parsePoints = points =>
  typeof points === 'string'
    ? points
        .trim()
        .split(/\s+/)
        .map(point => point.split(',').map(Number))
    : points;

export const interpolatePoint = (start, end, fraction) =>
  start.map((value, index) => value + (end[index] - value) * fraction);

/** Samples a Catmull-Rom spline through `points`, in every dimension. */
export const sampleSpline = (points, stepCount = 10) => {
  const knots = parsePoints(points);
  const samples = knots.slice(0, -1).flatMap((start, index) => {
    const previous = knots[index - 1] ?? start;
    const end = knots[index + 1];
    const next = knots[index + 2] ?? end;
    return Array.from({ length: stepCount }, (_, step) => {
      const t = step / stepCount;
      return start.map((b, axis) => {
        const [a, c, d] = [previous[axis], end[axis], next[axis]];
        const cubic = 3 * (b - c) + d - a;
        const quadratic = 2 * a - 5 * b + 4 * c - d;
        return b + 0.5 * t * (c - a + t * (quadratic + t * cubic));
      });
    });
  });
  return [...samples, knots.at(-1)];
};

export const createPolylinePath = points =>
  `M${points.map(([x, y]) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}`;

export const getPolarPoint = ([x, y], radians, distance) => [
  x + Math.cos(radians) * distance,
  y + Math.sin(radians) * distance,
];

export const getDirection = (start, end) =>
  Math.atan2(end[1] - start[1], end[0] - start[0]);

/** Returns the outline of a round-ended tube through 'x,y,width' points. */
export const createTubePath = points => {
  const samples = sampleSpline(points);
  const getEdge = turn =>
    samples.map((point, index) => {
      const direction = getDirection(
        samples[index - 1] ?? point,
        samples[index + 1] ?? point,
      );
      return getPolarPoint(point, direction + turn, point[2] / 2);
    });
  const left = getEdge(Math.PI / 2);
  const right = getEdge(-Math.PI / 2).reverse();
  return `${createPolylinePath(left)}A.1,.1 0 0 0 ${
    right[0]
  }L${createPolylinePath(right).slice(1)}A.1,.1 0 0 0 ${left[0]}Z`;
};
