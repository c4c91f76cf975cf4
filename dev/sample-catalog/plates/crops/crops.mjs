import {
  drawBlueberry,
  drawGrape,
  drawGrapeCluster,
  drawStrawberry,
} from '../drawing/berries.mjs';
import { drawBlossom } from '../drawing/blossom.mjs';
import {
  drawBranch,
  drawGrapeLeaf,
  drawLeaf,
  drawStem,
} from '../drawing/foliage.mjs';
import { drawApple, drawPeach, drawPear } from '../drawing/fruit.mjs';
import { castShadow, drawGlow } from '../drawing/shading.mjs';
import {
  fillPath,
  FRAME_PATH,
  groupMarkup,
  strokePath,
} from '../drawing/svg.mjs';

const RED_GRAPE_COLORS = ['#b873ab', '#76306f', '#3a123f'];

/** Draws `layers` back to front on a pastel background, each with a soft shadow. */
const drawCropPlate = (backgroundColor, shadowColor, layers) =>
  groupMarkup([
    fillPath(FRAME_PATH, backgroundColor),
    drawGlow([560, 420, 380, 280], '#ffffff70', 110),
    layers.map(layer =>
      castShadow(layer, { offset: 12, blur: 13, color: `${shadowColor}48` }),
    ),
  ]);

const drawPeachCrop = () =>
  drawCropPlate('#ffe6d7', '#7a3414', [
    [
      drawLeaf('peach', {
        x: 470,
        y: 196,
        angle: 172,
        bend: -110,
        scale: 0.92,
      }),
      drawLeaf('peach', { x: 740, y: 190, angle: 4, bend: 110, scale: 0.92 }),
    ],
    drawPeach({ x: 790, y: 490, scale: 0.98, angle: -20 }),
    drawBranch('330,150,15 500,196,24 680,176,20 850,124,13') +
      drawBranch('510,198,17 506,240,15 500,300,18') +
      drawBranch('700,176,13 724,240,12 734,326,14'),
    drawPeach({ x: 490, y: 512, scale: 1.3, angle: 4 }),
    drawLeaf('peach', { x: 540, y: 204, angle: 14, bend: 70, scale: 0.86 }),
    drawLeaf('peach', { x: 450, y: 196, angle: 150, bend: -90, scale: 0.9 }),
  ]);

const drawBlueberryCrop = () =>
  drawCropPlate('#e0e6fb', '#1f2a66', [
    [
      drawLeaf('blueberry', {
        x: 450,
        y: 240,
        angle: 166,
        bend: -40,
        scale: 0.8,
      }),
      drawLeaf('blueberry', { x: 730, y: 220, angle: 8, scale: 0.84 }),
      drawLeaf('blueberry', { x: 620, y: 210, angle: -24, scale: 0.62 }),
    ],
    [
      drawBranch('350,140,18 480,214,17 620,214,14 740,220,9', {
        color: '#93603f',
      }),
      [
        '500,216,10 470,300,8 430,420,9',
        '590,216,10 610,280,8 610,360,9',
        '680,218,9 750,300,8 780,440,9',
      ].map(points => drawStem(points, '#9b8a4a')),
    ],
    drawBlueberry({
      x: 610,
      y: 368,
      scale: 0.56,
      crown: [30, -50],
      colors: ['#b79ad0', '#77599f', '#3a2a63'],
    }),
    drawBlueberry({ x: 800, y: 510, scale: 0.7, crown: [70, 20] }),
    drawBlueberry({ x: 400, y: 500, scale: 0.72, crown: [-60, 10] }),
    drawBlueberry({ x: 604, y: 618, scale: 0.82, crown: [6, 10] }),
  ]);

const drawStrawberryCrop = () =>
  drawCropPlate('#ffe0e4', '#7a1428', [
    [-52, 62, 4].map(angle =>
      castShadow(
        drawLeaf('strawberry', {
          x: 730,
          y: 320,
          angle: angle - 12,
          scale: 0.66,
          bend: 10,
        }),
        { offset: 4, blur: 5 },
      ),
    ),
    drawLeaf('strawberry', { x: 420, y: 400, angle: 196, scale: 0.62 }),
    drawStrawberry({ x: 790, y: 580, scale: 0.86, angle: -26 }),
    drawStrawberry({ x: 516, y: 486, scale: 1.32, angle: 10 }),
    drawBlossom({ x: 286, y: 620, scale: 0.95, angle: 14 }),
  ]);

const drawAppleCrop = () =>
  drawCropPlate('#e5f2d9', '#2c4a14', [
    drawLeaf('apple', { x: 500, y: 224, angle: 190, bend: -60, scale: 0.76 }),
    drawApple({
      x: 820,
      y: 546,
      scale: 0.92,
      angle: 14,
      colors: ['#f5d869', '#e8793a', '#b52a26'],
    }),
    drawApple({ x: 510, y: 510, scale: 1.36, angle: -5 }),
    drawLeaf('apple', { x: 536, y: 232, angle: -20, bend: 60, scale: 0.84 }),
  ]);

const drawGrapeCrop = () =>
  drawCropPlate('#ede2f8', '#3c1a5e', [
    drawGrapeLeaf({ x: 720, y: 270, angle: 22, scale: 0.78 }),
    drawGrapeLeaf({ x: 440, y: 240, angle: 158, scale: 0.56 }),
    [
      strokePath(
        'M400,150C330,110 270,110 250,140S290,190 290,156S200,110 170,170',
        '#8aa548',
        5,
      ),
      drawBranch('390,150,17 570,136,22 760,160,15'),
    ],
    drawGrapeCluster({ x: 572, y: 470, scale: 0.98 }, (berry, index) =>
      drawGrape(
        index % 4 === 1 ? { ...berry, colors: RED_GRAPE_COLORS } : berry,
      ),
    ),
  ]);

const drawPearCrop = () =>
  drawCropPlate('#fcf3cf', '#5e4a0e', [
    drawLeaf('pear', { x: 510, y: 176, angle: 166, bend: -50, scale: 0.74 }),
    drawPear({
      x: 770,
      y: 552,
      scale: 0.98,
      angle: 16,
      colors: ['#fbe88a', '#e6c346', '#b08f2a'],
    }),
    drawPear({ x: 510, y: 510, scale: 1.2, angle: -5 }),
    drawLeaf('pear', { x: 526, y: 170, angle: -2, bend: 50, scale: 0.72 }),
  ]);

export const plates = {
  'crop-peach': drawPeachCrop,
  'crop-blueberry': drawBlueberryCrop,
  'crop-strawberry': drawStrawberryCrop,
  'crop-apple': drawAppleCrop,
  'crop-grape': drawGrapeCrop,
  'crop-pear': drawPearCrop,
};
