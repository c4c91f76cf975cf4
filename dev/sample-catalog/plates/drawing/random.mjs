// Park-Miller generator. The renderer seeds it with the name of each plate.
const MODULUS = 2147483647;
const MULTIPLIER = 48271;

let state = 1;

export const seedRandom = text => {
  state = [...text].reduce(
    (hash, character) => (hash * 31 + character.codePointAt(0)) % MODULUS || 1,
    7,
  );
};

export const getRandom = (minimum = 0, maximum = 1) => {
  state = (state * MULTIPLIER) % MODULUS;
  return minimum + (state / MODULUS) * (maximum - minimum);
};

export const pickRandom = items =>
  items[Math.floor(getRandom(0, items.length))];

/** Returns a uniformly distributed point in the ellipse [x, y, radiusX, radiusY]. */
export const getRandomPoint = ([x, y, radiusX, radiusY = radiusX]) => {
  const angle = getRandom(0, 2 * Math.PI);
  const distance = Math.sqrt(getRandom());
  return [
    x + Math.cos(angle) * distance * radiusX,
    y + Math.sin(angle) * distance * radiusY,
  ];
};
