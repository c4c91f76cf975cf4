import { getRandom } from '../drawing/random.mjs';
import { drawSolid, drawSpeckles } from '../drawing/shading.mjs';
import {
  blurGroup,
  createRadialGradient,
  fillPath,
  FRAME_PATH,
  repeatMarkup,
  strokePath,
  transformGroup,
} from '../drawing/svg.mjs';
import { createTransform } from './symptoms.mjs';

const CONIDIUM_PATH =
  'M0,-4C8,-6 14,-29 42,-29S76,-6 84,-4V4C76,6 70,29 42,29S8,6 0,4Z';

const drawConidium = () =>
  strokePath(CONIDIUM_PATH, '#ffffff', 9, 0.6) +
  drawSolid(CONIDIUM_PATH, createRadialGradient(['#e6f0fa', '#8db3dd']), {
    depth: 6,
    shade: 0.5,
    shadeColor: '#1d3f80',
    content: drawSpeckles([42, 0, 26, 20], 34, ['#4d78b8', '#ffffff'], 2.6),
  }) +
  strokePath(CONIDIUM_PATH, '#2b4c8c', 1.8);

const drawSporeChain = (sporeCount, angle) =>
  sporeCount === 0
    ? ''
    : transformGroup({ x: 84, angle, scale: 0.97 }, [
        drawConidium(),
        sporeCount % 3 === 0
          ? drawSporeChain(sporeCount - 1, -34) +
            drawSporeChain(sporeCount - 2, 48)
          : drawSporeChain(sporeCount - 1, getRandom(-12, 12)),
      ]);

const drawSporeChains = () =>
  fillPath(
    FRAME_PATH,
    createRadialGradient(['#fbfaf0', '#e2e9e6', '#93a7b2'], [0.5, 0.5, 0.75]),
  ) +
  drawSpeckles([600, 450, 700], 160, ['#7d94ad55'], 2.4) +
  blurGroup(
    8,
    repeatMarkup(16, () =>
      transformGroup(
        {
          ...createTransform(
            getRandom(0, 1200),
            getRandom(0, 900),
            getRandom(0, 360),
          ),
          opacity: 0.4,
        },
        drawSporeChain(2, 0),
      ),
    ),
  ) +
  transformGroup(createTransform(350, 1040, -92, 1.6), drawSporeChain(7, 0)) +
  transformGroup(createTransform(900, 1060, -84, 1.6), drawSporeChain(5, 0));

export const plates = { 'peach-brown-rot-6': drawSporeChains };
