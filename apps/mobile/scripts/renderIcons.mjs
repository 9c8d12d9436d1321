import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ASSET_DIRECTORY = path.join(import.meta.dirname, '../assets');
const CONSOLE_ASSET_DIRECTORY = path.join(import.meta.dirname, '../../web/src/assets');

// Android's launcher masks keep only a centred circle of 61% of an adaptive icon's width.
const ICONS = [
  { fileName: 'icon.png', size: 1024, markPercent: 72, tileRadius: 0 },
  { fileName: 'splash-icon.png', size: 512, markPercent: 72, tileRadius: 24 },
  { fileName: 'adaptive-icon.png', size: 1024, markPercent: 50 },
  { fileName: 'monochrome-icon.png', size: 1024, markPercent: 50, isMonochrome: true },
  { fileName: 'notification-icon.png', size: 96, markPercent: 100, isMonochrome: true },
  {
    directory: CONSOLE_ASSET_DIRECTORY,
    fileName: 'logo.png',
    size: 160,
    markPercent: 72,
    tileRadius: 24,
  },
];

function buildIconSvg(markSvg, { size, markPercent, tileRadius, isMonochrome }) {
  const margin = (100 - markPercent) / 2;
  const bounds = `x="${margin}" y="${margin}" width="${markPercent}" height="${markPercent}"`;
  const tile = `<rect width="100" height="100" rx="${tileRadius}" fill="url(#amber)"/>`;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
      <linearGradient id="amber" x2="0" y2="1">
        <stop stop-color="#F7BA53"/>
        <stop offset="1" stop-color="#F7A053"/>
      </linearGradient>
      ${isMonochrome ? '<style>path { stroke: #FFFFFF; stroke-width: 7; }</style>' : ''}
      ${tileRadius === undefined ? '' : tile}
      ${markSvg.replace('<svg', `<svg ${bounds}`)}
    </svg>`;
}

const markSvg = await readFile(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
for (const { directory = ASSET_DIRECTORY, fileName, ...icon } of ICONS) {
  const iconSvg = Buffer.from(buildIconSvg(markSvg, icon));
  await sharp(iconSvg).toFile(path.join(directory, fileName));
}
