// Each fruit is centered on the origin with a radius of about 200, stem end up.
// Options are a transform ({ x, y, angle, scale }) plus `colors` (light to dark)
// and `content`, which is clipped to the skin and shaded with it.
import { drawStem } from './foliage.mjs';
import { getRandom } from './random.mjs';
import {
  drawGlow,
  drawMottle,
  drawSolid,
  drawSpeckles,
  roughenGroup,
} from './shading.mjs';
import {
  blurGroup,
  createRadialGradient,
  repeatMarkup,
  strokePath,
  transformGroup,
} from './svg.mjs';

export * from './berries.mjs';

export const PEACH_PATH =
  'M0,-176C50,-212 198,-190 206,-20C212,110 110,186 30,198Q10,202 2,210Q-8,202 -30,198C-120,184 -210,110 -204,-24C-196,-180 -60,-212 0,-176Z';
export const APPLE_PATH =
  'M0,-168C70,-212 204,-180 208,-36C210,70 150,186 72,196C40,200 26,186 0,186S-40,202 -76,194C-156,176 -212,66 -206,-40C-198,-178 -70,-208 0,-168Z';
export const PEAR_PATH =
  'M4,-240C56,-240 72,-190 80,-136C90,-70 166,-24 170,80C172,180 90,226 20,220Q0,216 -20,221C-100,226 -172,170 -168,76C-164,-20 -88,-64 -74,-136C-64,-196 -48,-240 4,-240Z';

export const GREEN_PEACH_COLORS = ['#dbe596', '#a9c45e', '#6f9a3e'];

export const drawPeach = ({
  colors = ['#ffdc82', '#fbab4c', '#ee7a38'],
  blush = '#cf2f35',
  content = '',
  ...transform
} = {}) =>
  transformGroup(
    transform,
    drawSolid(PEACH_PATH, createRadialGradient(colors, [0.22, 0.4, 0.85]), {
      depth: 52,
      shade: 0.5,
      shadeColor: '#4d1410',
      content: [
        transformGroup(
          { opacity: 0.85 },
          roughenGroup(60, 0.05, [
            drawGlow([100, -40, 120, 150], blush, 44),
            drawGlow([-70, -150, 80, 40], blush, 34),
          ]),
        ),
        drawMottle(PEACH_PATH, blush, {
          frequency: '0.11 0.06',
          coverage: 0.3,
          opacity: 0.16,
        }),
        blurGroup(
          9,
          strokePath('M-4,-172C-84,-110 -96,90 -2,206', '#7a2412', 13, 0.45),
        ),
        blurGroup(
          2,
          strokePath('M-4,-172C-84,-110 -96,90 -2,206', '#7a2412', 2.5, 0.35),
        ),
        blurGroup(
          10,
          strokePath('M10,-150C-56,-96 -70,60 -10,160', '#ffeec4', 16, 0.35),
        ),
        drawGlow([0, -174, 42, 18], '#4a1a0ecc'),
        drawGlow([-118, -66, 40, 66], '#fff6e077', 26),
        drawGlow([40, -86, 50, 40], '#ffe9dc44', 28),
        drawMottle(PEACH_PATH, '#fff3e2', {
          frequency: 0.9,
          coverage: 0.3,
          opacity: 0.26,
        }),
        blurGroup(6, strokePath(PEACH_PATH, '#ffeede', 12, 0.55)),
        content,
      ],
    }),
  );

export const drawApple = ({
  colors = ['#f2603f', '#d0212a', '#8d1022'],
  content = '',
  ...transform
} = {}) =>
  transformGroup(transform, [
    drawSolid(APPLE_PATH, createRadialGradient(colors), {
      depth: 48,
      shade: 0.6,
      shadeColor: '#33060c',
      content: [
        drawGlow([-150, 80, 70, 110], '#f2c94c99', 42),
        drawGlow([0, -150, 86, 44], '#d9cf5add'),
        blurGroup(
          1.6,
          repeatMarkup(150, () => {
            const x = getRandom(-270, 270);
            return `<g stroke-dasharray="${getRandom(20, 90)} ${getRandom(
              20,
              80,
            )}">${strokePath(
              `M${x / 12},-140C${x},-230 ${x * 1.1},90 ${x / 3},200`,
              getRandom() < 0.7 ? colors[2] : '#f8c765',
              getRandom(1, 4),
              0.2,
            )}</g>`;
          }),
        ),
        drawSpeckles([0, 10, 200], 220, ['#ffe2a8aa'], 1.3),
        drawGlow([0, -146, 34, 14], '#3b2a0c'),
        blurGroup(4, strokePath('M-62,-136Q0,-104 64,-138', '#ffe9c2', 6, 0.4)),
        drawGlow([-96, -56, 52, 66], '#ffffff55'),
        roughenGroup(
          12,
          0.2,
          transformGroup(
            { x: -108, y: -70, angle: 26 },
            drawGlow([0, 0, 15, 38], '#ffffffd0', 7),
          ),
        ),
        blurGroup(9, strokePath('M196,0Q176,130 96,184', '#ffc7a8', 14, 0.6)),
        content,
      ],
    }),
    drawStem('0,-140,11 4,-190,9 22,-238,14', '#76552d'),
  ]);

export const drawPear = ({
  colors = ['#f0ea86', '#c6cc48', '#86a032'],
  content = '',
  ...transform
} = {}) =>
  transformGroup(transform, [
    drawStem('4,-230,17 10,-276,11 34,-320,15', '#76552d'),
    drawSolid(PEAR_PATH, createRadialGradient(colors, [0.34, 0.52, 0.66]), {
      depth: 42,
      shade: 0.55,
      shadeColor: '#33330a',
      content: [
        roughenGroup(40, 0.08, drawGlow([86, 70, 70, 100], '#e4622fa0', 36)),
        roughenGroup(36, 0.2, [
          drawGlow([4, -240, 50, 34], '#96692bcc'),
          drawGlow([0, 224, 56, 22], '#7b5622'),
        ]),
        drawSpeckles([0, 0, 190, 260], 1100, ['#8a6c2a99', '#6c7d2499'], 1.4),
        drawGlow([-78, 36, 34, 54], '#ffffeea0'),
        drawGlow([-28, -160, 12, 42], '#ffffee99', 10),
        blurGroup(9, strokePath('M166,90Q150,190 60,214', '#fff2b0', 14, 0.6)),
        content,
      ],
    }),
  ]);
