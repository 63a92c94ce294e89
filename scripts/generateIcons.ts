/** Renders the app icons and splash images from mark.svg: `npm run icons`. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { lightTheme } from '@/constants/theme';

import { ROOT_DIRECTORY } from './support/paths';

const IMAGE_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/images');
const CANVAS_SIZE = 1024;
const MARK_SIZE = 96;
const ICON_MARK_RATIO = 0.7;
// Android masks an adaptive icon to a shape that may be a circle of 66/108 of the canvas.
const ADAPTIVE_MARK_RATIO = 0.48;

const markSvg = readFileSync(path.join(IMAGE_DIRECTORY, 'mark.svg'), 'utf8');
const { gradientStart, gradientEnd } = lightTheme.colors;

// The monochrome filter thresholds the red channel into alpha, which cuts the dark face out.
const DEFINITIONS = `
  <linearGradient id="gradient" x2="1" y2="1">
    <stop stop-color="${gradientStart}"/><stop offset="1" stop-color="${gradientEnd}"/>
  </linearGradient>
  <filter id="monochrome" color-interpolation-filters="sRGB">
    <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  2 0 0 0 -0.6"/>
    <feComposite in2="SourceAlpha" operator="in"/>
  </filter>`;

function drawMark(canvasRatio: number): string {
  const offset = (CANVAS_SIZE * (1 - canvasRatio)) / 2;
  const scale = (CANVAS_SIZE * canvasRatio) / MARK_SIZE;
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${markSvg}</g>`;
}

function drawBackground(cornerRadius: number): string {
  return `<rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#gradient)"/>`;
}

const contentByFileName = {
  'icon.png': drawBackground(0) + drawMark(ICON_MARK_RATIO),
  'adaptive-icon.png': drawMark(ADAPTIVE_MARK_RATIO),
  'monochrome-icon.png': `<g filter="url(#monochrome)">${drawMark(ADAPTIVE_MARK_RATIO)}</g>`,
  'splash-light.png': drawBackground(CANVAS_SIZE / 4) + drawMark(ICON_MARK_RATIO),
  'splash-dark.png': drawMark(0.9),
};

for (const [fileName, content] of Object.entries(contentByFileName)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">
    <defs>${DEFINITIONS}</defs>${content}</svg>`;
  const image = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
  writeFileSync(path.join(IMAGE_DIRECTORY, fileName), image.asPng());
}
