// A tortricid moth at rest, in lateral view, facing -x.
import { sampleSpline } from '../drawing/geometry.mjs';
import { getRandom } from '../drawing/random.mjs';
import {
  drawGlow,
  drawHairs,
  drawSolid,
  roughenGroup,
} from '../drawing/shading.mjs';
import {
  blurGroup,
  createEllipsePath,
  repeatMarkup,
  strokePath,
  transformGroup,
} from '../drawing/svg.mjs';
import { drawAntenna, drawEye, drawLeg, drawSclerite } from './anatomy.mjs';

export const FOREWING =
  'M-206,-46C-150,-98 60,-124 214,-124C270,-124 296,-20 284,52Q280,72 256,76C120,104 -100,88 -196,26Q-216,-10 -206,-46Z';
const FAR_WING =
  'M-200,-56C-130,-116 60,-144 196,-142Q236,-140 246,-106L-100,-20Z';
const LEGS = [
  '-226,30,20 -272,72,13 -292,122,8 -346,146,5',
  '-180,40,22 -160,96,14 -192,142,8 -232,176,5',
  '-80,50,22 0,104,14 62,146,8 132,166,5',
];

const drawScaledBody = (ellipse, colors, angle) =>
  drawSolid(createEllipsePath(...ellipse), colors[1], {
    depth: ellipse[2] / 3,
  }) +
  drawHairs(ellipse, ellipse[2] * 26, [...colors, colors[1], colors[1]], {
    angle,
    length: 10,
    width: 1.1,
    spread: 16,
  }) +
  drawGlow(
    [
      ellipse[0] + 6,
      ellipse[1] + ellipse[3] * 0.7,
      ellipse[2] * 0.8,
      ellipse[3] * 0.3,
    ],
    '#140c0666',
  );

const drawFringe = ([light, middle]) =>
  blurGroup(
    0.6,
    sampleSpline('228,-118 262,-88 282,-10 280,60', 30).map(([x, y]) =>
      drawHairs([x, y, 3], 14, [light, middle, middle], {
        angle: y / 5 - 4,
        length: 24,
        width: 1.2,
        spread: 6,
      }),
    ),
  );

/** Draws irregular transverse lines on the forewing between `startX` and `endX`. */
export const drawStriae = (startX, endX, count, color, width) =>
  roughenGroup(
    24,
    0.04,
    repeatMarkup(count, index => {
      const x = startX + ((endX - startX) * index) / count + getRandom(-4, 4);
      return strokePath(
        `M${x},-140Q${x + 40},-20 ${x - 8},100`,
        color,
        width * getRandom(0.5, 1.3),
        getRandom(0.45, 0.9),
      );
    }),
  );

/** Draws the short oblique marks along the leading edge of the forewing. */
export const drawCostalMarks = color =>
  repeatMarkup(8, index =>
    strokePath(`M${20 + index * 31},92l12,-27m-4,27l10,-22`, color, 2.6, 0.75),
  );

/** `colors` holds the light, middle and dark scale colors; `pattern` marks the forewing. */
export const drawTortricid = (colors, pattern) => {
  const [light, middle, dark] = colors;
  return [
    drawAntenna('-280,-40,5 -256,-104,4 -180,-146,3 -80,-160,2', dark, middle),
    drawLeg('-240,20,14 -290,48,10 -318,88,7 -362,100,4', {
      color: dark,
      gloss: 0.1,
    }),
    drawLeg('-130,40,14 -110,92,10 -122,124,7 -146,142,4', {
      color: dark,
      gloss: 0.1,
    }),
    LEGS.map(points =>
      drawLeg(points, {
        color: middle,
        mottleColor: dark,
        gloss: 0.1,
        bands: { 1: { range: [0.85, 1], color: light } },
        setae: { count: 8, length: 4, color: light },
      }),
    ),
    drawSolid(FAR_WING, middle, {
      depth: 14,
      content: drawStriae(-180, 250, 22, dark, 7),
    }),
    drawFringe(colors),
    drawScaledBody([-204, -12, 62, 58], colors, 0),
    drawSclerite(FOREWING, middle, {
      depth: 34,
      shade: 0.6,
      gloss: 0.22,
      content: [
        roughenGroup(15, '0.09 0.35', pattern),
        blurGroup(
          2,
          repeatMarkup(8, index =>
            strokePath(
              `M-200,-16Q40,${-70 + index * 16} 290,${-110 + index * 25}`,
              dark,
              2.4,
              0.25,
            ),
          ),
        ),
        transformGroup(
          { opacity: 0.38 },
          drawHairs([40, -16, 300, 140], 5200, colors, {
            angle: -4,
            length: 6,
            width: 1.7,
            spread: 9,
          }),
        ),
        strokePath('M222,-122C270,-114 292,-20 281,58', dark, 4, 0.8),
      ],
    }),
    drawScaledBody([-202, -32, 38, 28], colors, -6),
    drawScaledBody([-306, 16, 22, 11], colors, 175),
    drawScaledBody([-270, -10, 33, 34], colors, 215),
    drawEye([-278, -4, 17, 18], ['#5a4a3a', '#0c0806']),
    drawAntenna('-272,-30,6 -236,-84,5 -150,-110,3.6 -40,-104,2', dark, light),
  ];
};
