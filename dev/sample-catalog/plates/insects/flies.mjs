// The wing has its base at the origin, its tip on +x and its leading edge toward -y.
import { drawOrchardBackground } from '../drawing/backgrounds.mjs';
import { drawBlueberry } from '../drawing/berries.mjs';
import { drawLeaf } from '../drawing/foliage.mjs';
import {
  castShadow,
  drawGlow,
  drawHairs,
  drawSolid,
  drawSpeckles,
} from '../drawing/shading.mjs';
import {
  blurGroup,
  createEllipsePath,
  createRadialGradient,
  groupMarkup,
  mirrorGroup,
  repeatMarkup,
  strokePath,
  transformGroup,
} from '../drawing/svg.mjs';
import {
  createSymmetricPath,
  drawClearWing,
  drawEye,
  drawLegPairs,
  drawLimb,
  drawSclerite,
  drawSpecimen,
} from './anatomy.mjs';

const WING =
  'M0,-8C60,-40 220,-70 310,-54C372,-40 376,18 320,48C240,88 110,84 56,48Q20,36 0,10Z';
const WING_VEINS =
  'M0,-6Q70,-22 128,-48M10,-4Q170,-24 296,-56M40,-2Q200,-8 356,-22M10,4Q190,18 344,30M10,8Q130,40 250,72M14,14Q60,44 104,68M140,-8L138,14M222,21L214,62';
const THORAX = createSymmetricPath(
  'M0,-136C46,-136 72,-106 74,-60C76,-16 56,16 34,28L0,32',
);
const SCUTELLUM = createSymmetricPath('M0,12L38,12Q30,58 0,62');
const ABDOMEN = createSymmetricPath(
  'M0,30L44,34C84,70 82,150 48,200Q24,236 0,240',
);
const LEGS = [
  '40,-100,17 116,-140,10 138,-214,7 176,-274,5',
  '50,-60,17 150,-78,10 226,-124,7 296,-138,5',
  '40,0,19 118,110,11 124,206,7 158,282,5',
];
const BRISTLE_COLOR = '#1c1008';
const BRISTLES =
  'M24,-50q4,30 0,56M26,-14q6,30 2,56M60,-84q20,14 26,44M62,-40q18,20 18,50M54,-112q22,0 36,22M12,54q2,30 -10,56M30,30q14,26 12,56M18,-160q14,10 16,34M22,-186q12,6 16,26M8,-176q8,-20 18,-34';

const drawAbdomen = ({ abdomenColor, bandColor, tipColor }) =>
  drawSolid(ABDOMEN, abdomenColor, {
    depth: 26,
    gloss: 0.55,
    content: [
      blurGroup(
        1.6,
        repeatMarkup(4, index =>
          strokePath(
            `M-90,${62 + index * 36}Q0,${90 + index * 36} 90,${
              62 + index * 36
            }`,
            bandColor,
            11,
            0.92,
          ),
        ),
      ),
      drawGlow([0, 232, 56, 34], tipColor, 6),
      drawHairs([0, 140, 80, 110], 320, [BRISTLE_COLOR], {
        length: 11,
        width: 0.8,
      }),
    ],
  });

const drawHead = ({ headColor, eyeColors, arista }) => [
  mirrorGroup(() => [
    drawLimb('8,-198,14 15,-226,10', { color: headColor }),
    strokePath(arista, BRISTLE_COLOR, 1.2),
  ]),
  drawSclerite(createEllipsePath(0, -168, 58, 40), headColor, {
    depth: 12,
    gloss: 0.25,
    content: drawSpeckles([0, -158, 7], 4, ['#4a1c0a'], 3.4),
  }),
  mirrorGroup(() =>
    transformGroup(
      { x: 47, y: -172, angle: -14 },
      drawEye([0, 0, 27, 37], eyeColors),
    ),
  ),
];

const drawFly = species => [
  drawLegPairs(LEGS, {
    color: '#d2a458',
    tarsomereCount: 5,
    bands: species.legBands,
    setae: { count: 14, length: 5, color: BRISTLE_COLOR },
  }),
  drawAbdomen(species),
  mirrorGroup(() => drawLimb('50,14,5 76,34,13 86,44,9', { color: '#f0e0ae' })),
  drawHead(species),
  drawSclerite(THORAX, createRadialGradient(species.thoraxColors), {
    depth: 26,
    gloss: 0.55,
    content: [
      species.thoraxPattern,
      drawHairs([0, -56, 72, 84], 300, [BRISTLE_COLOR], {
        length: 9,
        width: 0.8,
        spread: 8,
      }),
    ],
  }),
  drawSclerite(SCUTELLUM, species.scutellumColor, {
    depth: 9,
    shade: 0.4,
    gloss: 0.4,
  }),
  mirrorGroup(() => [
    transformGroup(
      { x: 60, y: -34, angle: species.wingAngle },
      drawClearWing(WING, WING_VEINS, '#5c3c1c', species.wingPattern),
    ),
    strokePath(BRISTLES, BRISTLE_COLOR, 1.7),
  ]),
];

const drawSpottedWingDrosophila = () =>
  drawFly({
    arista:
      'M18,-218L54,-252M28,-228l-1,-14M36,-235l0,-14M44,-242l1,-12M32,-231l13,2M41,-240l12,2',
    headColor: '#d9a552',
    eyeColors: ['#ff5a3a', '#c4140f'],
    thoraxColors: ['#eab962', '#b3712a'],
    thoraxPattern: '',
    scutellumColor: '#d9a24e',
    abdomenColor: '#dfb25e',
    bandColor: '#3d2210',
    tipColor: '#24130a',
    legBands: {},
    wingAngle: 36,
    wingPattern: drawGlow([298, -36, 36, 27], '#1a110c', 5),
  });

const drawBlueberryMaggotFly = () =>
  drawFly({
    arista: 'M18,-218Q36,-228 52,-246',
    headColor: '#d99a3e',
    eyeColors: ['#6fa552', '#96381e', '#5a1a12'],
    thoraxColors: ['#3d3a38', '#0c0b0b'],
    scutellumColor: '#fbf7e6',
    thoraxPattern: mirrorGroup(() => [
      blurGroup(3, strokePath('M13,-116V-16M36,-106V-20', '#a9a9a0', 11, 0.45)),
      strokePath('M54,-116Q72,-90 72,-48', '#f6efd4', 11),
    ]),
    abdomenColor: '#171413',
    bandColor: '#f3eedc',
    tipColor: '#0c0a09',
    legBands: { 0: { range: [0, 0.75], color: '#211812' } },
    wingAngle: 20,
    wingPattern: blurGroup(1.6, [
      strokePath('M62,-34L74,56', '#1c130d', 32),
      strokePath('M84,-30L130,-30', '#1c130d', 26),
      strokePath('M140,-46Q128,10 138,84', '#1c130d', 34),
      strokePath('M150,40Q190,-30 250,-48Q310,-52 350,-14', '#1c130d', 30),
      strokePath('M226,-30Q270,0 296,58', '#1c130d', 22),
      strokePath('M190,-6Q218,30 222,76', '#1c130d', 22),
    ]),
  });

export const plates = {
  'blueberry-spotted-wing-drosophila-1': () =>
    groupMarkup([
      drawOrchardBackground(),
      blurGroup(
        8,
        drawBlueberry({ x: 90, y: 150, scale: 1.4, crown: [-10, -20] }),
      ),
      castShadow(drawBlueberry({ x: 650, y: 520, scale: 2.7, crown: null })),
      drawSpecimen(
        { x: 590, y: 440, angle: -14, scale: 1.24 },
        drawSpottedWingDrosophila(),
      ),
    ]),
  'blueberry-maggot-1': () =>
    groupMarkup([
      drawOrchardBackground(),
      castShadow(
        drawLeaf('blueberry', {
          x: -140,
          y: 300,
          angle: 8,
          scale: 3.7,
          scaleY: 4,
          colors: ['#c2dc78', '#8fbe50', '#5a9638'],
        }),
      ),
      castShadow(drawBlueberry({ x: 1090, y: 130, scale: 0.95 })),
      castShadow(drawBlueberry({ x: 120, y: 780, scale: 1.05 })),
      drawSpecimen(
        { x: 600, y: 450, angle: 10, scale: 1.2 },
        drawBlueberryMaggotFly(),
      ),
    ]),
};
