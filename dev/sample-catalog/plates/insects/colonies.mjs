import { drawOrchardBackground } from '../drawing/backgrounds.mjs';
import { drawBranch, drawLeaf } from '../drawing/foliage.mjs';
import { drawApple, drawPeach } from '../drawing/fruit.mjs';
import {
  getDirection,
  getPolarPoint,
  parsePoints,
} from '../drawing/geometry.mjs';
import { getRandom, getRandomPoint, pickRandom } from '../drawing/random.mjs';
import {
  castShadow,
  drawGlow,
  drawHairs,
  drawSolid,
  drawSpeckles,
  roughenGroup,
} from '../drawing/shading.mjs';
import {
  blurGroup,
  createEllipsePath,
  createRadialGradient,
  fillPath,
  groupMarkup,
  mirrorGroup,
  repeatMarkup,
  strokePath,
  transformGroup,
} from '../drawing/svg.mjs';
import {
  createSymmetricPath,
  drawLegPairs,
  drawLimb,
  drawSclerite,
} from './anatomy.mjs';

const drawScaleCover = ([x, y], radius) =>
  transformGroup({ x, y, scale: radius / 50 }, [
    drawGlow([5, 8, 52], '#140a06aa', 5),
    roughenGroup(
      5,
      0.07,
      drawSolid(
        createEllipsePath(0, 0, 50, getRandom(45, 50)),
        createRadialGradient([
          '#dad6cb',
          pickRandom(['#9a958a', '#a39884', '#86837e']),
          '#5f5a52',
        ]),
        {
          depth: 12,
          shade: 0.45,
          content: [
            [42, 34, 26].map(
              ring =>
                strokePath(
                  createEllipsePath(-1, -1, ring),
                  '#4a453e',
                  1.8,
                  0.5,
                ) +
                strokePath(
                  createEllipsePath(-2, -2, ring - 3),
                  '#f0ece0',
                  1.4,
                  0.4,
                ),
            ),
            drawSpeckles([0, 0, 50], 60, ['#4a453e', '#eee'], 1),
            drawGlow([-1, -1, 17], '#332d26', 2),
          ],
        },
      ),
    ),
    drawSolid(createEllipsePath(-3, -3, 9), '#d9c27a', {
      depth: 3.4,
      gloss: 0.6,
    }),
  ]);

const drawCrawler = ([x, y]) =>
  transformGroup({ x, y, angle: getRandom(0, 360) }, [
    mirrorGroup(() =>
      strokePath('M4,-5l8,-4M5,0l9,1M4,5l8,6M2,-10l5,-7', '#e9c23a', 1.3),
    ),
    drawSclerite(createEllipsePath(0, 0, 8, 12), '#fbd62c', {
      depth: 3,
      shade: 0.3,
      gloss: 0.4,
    }),
  ]);

const drawScaleColony = () => [
  repeatMarkup(190, () => {
    const [along, across] = getRandomPoint([0, 0, 640, 118]);
    return drawScaleCover([along, across], getRandom(9, 25));
  }),
  parsePoints(
    '-400,30,46 -290,-50,54 -230,66,48 -110,-20,76 30,62,56 70,-64,52 200,10,66 330,-60,44 350,56,48',
  ).map(([x, y, radius]) => drawScaleCover([x, y], radius)),
  parsePoints('-170,-96 -40,100 130,96 270,-90 -330,92 -6,-92').map(
    drawCrawler,
  ),
];

const drawHaloedScale = point =>
  roughenGroup(5, 0.2, drawGlow([...point, 13], '#b80f2ce0', 3)) +
  drawGlow([...point, 6], '#fbe3c0', 1) +
  drawScaleCover(point, 4.4);

/** Draws a tuft of wax filaments in the ellipse `area`. */
const drawWool = (area, count) =>
  groupMarkup([
    roughenGroup(
      56,
      0.035,
      blurGroup(
        4,
        drawSolid(createEllipsePath(...area), '#f6f7fb', {
          depth: area[3] / 2.4,
          shade: 0.6,
          shadeColor: '#6f7894',
        }),
      ),
    ),
    repeatMarkup(count, () => {
      const root = getRandomPoint(area);
      const radians = getDirection(area, root) + getRandom(-1.7, 1.7);
      const length = getRandom(18, 58);
      const control = getPolarPoint(
        root,
        radians + getRandom(-1, 1),
        length * 0.6,
      );
      return strokePath(
        `M${root}Q${control} ${getPolarPoint(root, radians, length)}`,
        pickRandom(['#fff', '#fff', '#fff', '#c9d0e2']),
        getRandom(0.5, 1.2),
        getRandom(0.25, 0.7),
      );
    }),
  ]);

const drawAphid = ([x, y, angle, scale]) =>
  castShadow(
    transformGroup({ x, y, angle, scale }, [
      drawLegPairs(
        [
          '20,-54,9 56,-70,6 72,-100,4 80,-112,3',
          '30,-28,9 74,-26,6 98,0,4 110,6,3',
          '30,0,9 78,26,6 92,70,4 102,82,3',
        ],
        { color: '#6b4034', tarsomereCount: 2 },
      ),
      mirrorGroup(() =>
        drawLimb('12,-90,6 24,-106,4 40,-122,4 54,-130,3', {
          color: '#4a2a26',
        }),
      ),
      drawSolid(createEllipsePath(0, -78, 23, 19), '#542a30', {
        depth: 7,
        gloss: 0.4,
      }),
      mirrorGroup(() => fillPath(createEllipsePath(19, -82, 4), '#100808')),
      drawSclerite(
        createSymmetricPath('M0,-72C30,-72 42,-46 52,-10C66,44 40,90 0,94'),
        createRadialGradient(['#b57f80', '#74404a', '#45222c']),
        {
          depth: 17,
          gloss: 0.45,
          content: [
            repeatMarkup(
              9,
              index =>
                strokePath(
                  `M-60,${index * 16 - 58}q60,14 120,0`,
                  '#2a0e1a',
                  2,
                  0.55,
                ) +
                strokePath(
                  `M-60,${index * 16 - 51}q60,14 120,0`,
                  '#e6dcec',
                  4,
                  0.22,
                ),
            ),
            drawSpeckles([0, 30, 56, 80], 320, ['#f3eefa'], 0.9),
          ],
        },
      ),
      drawWool([0, 84, 40, 30], 220),
      drawHairs([0, 80, 34, 20], 90, ['#fff'], {
        length: 80,
        width: 0.9,
        spread: 28,
      }),
    ]),
    { offset: 6, blur: 5 },
  );

export const plates = {
  'peach-san-jose-scale-1': () =>
    groupMarkup([
      drawOrchardBackground(),
      drawPeach({
        x: 900,
        y: 660,
        scale: 1.6,
        angle: -16,
        blush: '#f59a4a',
        content: repeatMarkup(24, () =>
          drawHaloedScale(getRandomPoint([0, 20, 176, 160])),
        ),
      }),
      castShadow(
        transformGroup({ x: 540, y: 370, angle: -24 }, [
          drawBranch('-800,0,310 0,0,296 860,0,280', { color: '#7a4a38' }),
          drawScaleColony(),
        ]),
      ),
    ]),
  'apple-woolly-aphid-1': () =>
    groupMarkup([
      drawOrchardBackground(),
      blurGroup(9, drawApple({ x: 1040, y: 780, scale: 0.95 })),
      blurGroup(
        3,
        drawLeaf('apple', { x: 420, y: 230, angle: -160, scale: 1.1 }),
      ),
      drawBranch('560,480,80 470,290,44 420,224,26'),
      drawBranch(
        '-160,770,300 260,610,330 580,500,420 880,390,330 1360,240,270',
        { color: '#a08462' },
      ),
      parsePoints(
        '170,560,80,56 270,640,90,56 320,500,90,62 440,410,80,56 560,350,76,50 700,320,90,58 830,300,80,52 940,340,84,62 1040,280,60,40 830,450,80,50 420,620,70,46',
      ).map(area =>
        castShadow(drawWool(area, 520), {
          offset: 7,
          blur: 7,
          color: '#1c142866',
        }),
      ),
      parsePoints(
        '190,690,-110,0.55 1000,420,100,0.6 810,470,128,1 400,560,-120,1.05 610,520,170,1.35',
      ).map(drawAphid),
    ]),
};
