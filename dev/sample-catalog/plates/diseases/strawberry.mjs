import { drawStem } from '../shared/foliage.mjs';
import { drawStrawberry } from '../shared/fruit.mjs';
import { parsePoints } from '../shared/geometry.mjs';
import {
  castShadow,
  drawGlow,
  drawHairs,
  drawSpeckles,
  embossGroup,
  roughenGroup,
} from '../shared/shading.mjs';
import { transformGroup } from '../shared/svg.mjs';
import {
  createTransform,
  drawLeaves,
  drawScene,
  drawSporeRings,
  drawSpot,
  drawSunkenSpot,
} from './symptoms.mjs';

const drawStrawberryLeaves = (x, y, angle) =>
  drawLeaves(
    'strawberry',
    [-64, 64, 0].map(turn => [x, y, angle + turn, 0.85, 10]),
  );

const drawMold = () => {
  const patches = parsePoints(
    '60,-70,104,84 96,-10,76,90 30,10,80,80 60,70,56,60',
  );
  return [
    castShadow(
      roughenGroup(
        34,
        0.06,
        embossGroup(
          3.4,
          0.07,
          patches.map(area =>
            drawSpot(area, [
              [0, '#8e8982'],
              [0.62, '#a39e96'],
              [0.85, '#d9d5cddd'],
              [1, '#efece600'],
            ]),
          ),
        ),
      ),
      { offset: 4, blur: 4, color: '#2a140866' },
    ),
    patches.map(area =>
      drawHairs(area, 650, ['#e9e6df', '#bdb8b0', '#77726c'], {
        length: 13,
        width: 0.5,
        spread: 180,
      }),
    ),
    patches.map(area =>
      drawSpeckles(area, 600, ['#5f5a55', '#807a72', '#dedad2'], 1.2),
    ),
  ];
};

const drawGrayMold = () => {
  const transform = createTransform(570, 470, 12, 1.58);
  const rot = roughenGroup(
    36,
    0.02,
    drawSpot(
      [56, -30, 178, 200],
      [
        [0.6, '#7a5030'],
        [0.84, '#a5683cdd'],
        [1, '#b8553000'],
      ],
    ),
  );
  return drawScene([
    drawStrawberryLeaves(250, 230, 170),
    drawStrawberryLeaves(930, 200, -10),
    drawStem('660,-20,16 900,180,14 980,400,12') +
      drawStem('720,-20,18 684,80,18'),
    drawStrawberry(createTransform(1000, 590, -10, 0.8)),
    [
      drawStrawberry({ ...transform, content: rot }),
      transformGroup(transform, drawMold()),
    ],
  ]);
};

const drawAnthracnoseLesion = ([x, y, radius]) =>
  roughenGroup(7, 0.05, [
    drawGlow([x, y, radius * 1.18], '#7c3414cc', 5),
    drawSunkenSpot(
      [x, y, radius],
      ['#5c3219', '#2f1a10', '#24130d', '#6b3a1c'],
    ),
    drawSporeRings(
      [x, y],
      [0.1, 0.26, 0.46].map(fraction => fraction * radius),
      2.6,
      ['#ffc596', '#f08a4c', '#a44a1e'],
    ),
    drawSpeckles([x, y, radius * 0.9], 9, ['#a8823c'], 3),
  ]);

const drawAnthracnose = () =>
  drawScene([
    drawStrawberryLeaves(930, 220, -20),
    drawStrawberryLeaves(240, 180, 190),
    drawStem('420,-20,16 280,170,13 250,340,11') +
      drawStem('640,-20,18 630,80,18'),
    drawStrawberry({
      ...createTransform(230, 560, 10, 0.85),
      colors: ['#f4f2c6', '#d8df9a', '#dd9a6a'],
      content: drawAnthracnoseLesion([0, 20, 50]),
    }),
    drawStrawberry({
      ...createTransform(670, 470, -10, 1.58),
      content: parsePoints('44,6,70 -84,-20,36 -24,122,34').map(
        drawAnthracnoseLesion,
      ),
    }),
  ]);

export const plates = {
  'strawberry-gray-mold-1': drawGrayMold,
  'strawberry-anthracnose-1': drawAnthracnose,
};
