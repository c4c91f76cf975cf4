import { drawSolid, drawSpeckles } from './shading.mjs';
import {
  createEllipsePath,
  createRadialGradient,
  fillPath,
  repeatMarkup,
  strokePath,
  transformGroup,
} from './svg.mjs';

/** Draws a white five-petaled blossom with a radius of about 100. */
export const drawBlossom = transform =>
  transformGroup(transform, [
    repeatMarkup(5, index =>
      transformGroup(
        { angle: index * 72 },
        drawSolid('M0,0C-70,-36 -56,-104 0,-104S70,-36 0,0', '#fffefa', {
          depth: 12,
          shade: 0.3,
          shadeColor: '#8c7a78',
          content: strokePath(
            'M0,0V-76M0,0Q-20,-40 -24,-70M0,0Q20,-40 24,-70',
            '#d9d2bd',
            1.4,
            0.6,
          ),
        }),
      ),
    ),
    fillPath(
      createEllipsePath(0, 0, 23),
      createRadialGradient(['#f3e460', '#a5b232']),
    ),
    drawSpeckles([0, 0, 20], 40, ['#8d9a26'], 1.6),
    repeatMarkup(18, index =>
      transformGroup({ angle: index * 20, scale: 1 + (index % 2) * 0.2 }, [
        strokePath('M0,-20V-34', '#c9c45a', 1.6),
        fillPath(createEllipsePath(0, -35, 3.4, 4.6), '#e2a623'),
      ]),
    ),
  ]);
