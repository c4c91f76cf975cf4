import { getRandom, getRandomPoint } from '../drawing/random.mjs';
import {
  drawMottle,
  drawSolid,
  embossGroup,
  roughenGroup,
} from '../drawing/shading.mjs';
import { fillPath, repeatMarkup, transformGroup } from '../drawing/svg.mjs';

/** Fills `path` with vertically fissured bark. */
export const drawTrunk = (path, color) =>
  drawSolid(path, color, {
    depth: 70,
    content: [
      embossGroup(
        1.1,
        '0.16 0.07',
        embossGroup(5, '0.022 0.006', [
          fillPath(path, color),
          drawMottle(path, '#7d5c44', {
            frequency: '0.014 0.005',
            opacity: 0.6,
          }),
          drawMottle(path, '#cfd2bd', {
            frequency: 0.012,
            coverage: 0.3,
            contrast: 9,
            opacity: 0.45,
          }),
        ]),
      ),
      roughenGroup(
        26,
        '0.04 0.02',
        repeatMarkup(70, () => {
          const [x, y] = getRandomPoint([600, 360, 640, 640]);
          const length = getRandom(80, 260);
          const fissure = `M${x},${y}q${getRandom(6, 16)},${
            length / 2
          } 0,${length}Z`;
          return (
            transformGroup({ x: 3 }, fillPath(fissure, '#efe2cb', 0.5)) +
            fillPath(fissure, '#3a2618', 0.7)
          );
        }),
      ),
    ],
  });
