import { getRandom, pickRandom } from './random.mjs';
import {
  blurGroup,
  createEllipsePath,
  createLinearGradient,
  fillPath,
  FRAME_PATH,
  HEIGHT,
  repeatMarkup,
  transformGroup,
  WIDTH,
} from './svg.mjs';

const FOLIAGE_COLORS = ['#1f3d17', '#35601f', '#4f7d2a', '#7ba53f', '#a5c262'];

export const SUNLIT_FOLIAGE_COLORS = [
  '#6b9440',
  '#8fb456',
  '#a9c76c',
  '#c9dc92',
  '#e2ecb8',
];

const getRandomPosition = () => ({
  x: getRandom(0, WIDTH),
  y: getRandom(0, HEIGHT),
});

/** Draws out-of-focus foliage with bokeh over the whole frame. */
export const drawOrchardBackground = (colors = FOLIAGE_COLORS) =>
  fillPath(
    FRAME_PATH,
    createLinearGradient([colors[3], colors[1]], [0, 0, 0.6, 1]),
  ) +
  blurGroup(
    26,
    repeatMarkup(46, () =>
      transformGroup(
        { ...getRandomPosition(), angle: getRandom(20, 140), opacity: 0.8 },
        fillPath(
          createEllipsePath(0, 0, getRandom(90, 220), getRandom(30, 70)),
          pickRandom(colors),
        ),
      ),
    ),
  ) +
  blurGroup(
    6,
    repeatMarkup(18, () =>
      transformGroup(
        getRandomPosition(),
        fillPath(
          createEllipsePath(0, 0, getRandom(18, 46)),
          '#f6f9cf',
          getRandom(0.06, 0.22),
        ),
      ),
    ),
  );
