import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { BRAND_MARK_SIZE, buildBrandMarkSvg } from '@/src/design-system/brandMark';
import { brandColors } from '@/src/design-system/themes';

const OUTPUT_DIRECTORY = 'assets';

interface BrandAsset {
  fileName: string;
  sizePixels: number;
  /** The width of the mark as a fraction of the image's width. */
  markScale: number;
  hasBackground?: boolean;
  isMonochrome?: boolean;
}

// Android masks an adaptive icon to a safe circle of 61% of its width, and a splash icon to 66%.
const BRAND_ASSETS: BrandAsset[] = [
  { fileName: 'icon.png', sizePixels: 1024, markScale: 0.68, hasBackground: true },
  { fileName: 'adaptive-icon.png', sizePixels: 1024, markScale: 0.48 },
  {
    fileName: 'adaptive-icon-monochrome.png',
    sizePixels: 1024,
    markScale: 0.48,
    isMonochrome: true,
  },
  { fileName: 'notification-icon.png', sizePixels: 96, markScale: 0.92, isMonochrome: true },
  { fileName: 'splash-icon.png', sizePixels: 1024, markScale: 0.62 },
  { fileName: 'favicon.png', sizePixels: 48, markScale: 0.8, hasBackground: true },
];

function buildAssetSvg({ sizePixels, markScale, hasBackground, isMonochrome }: BrandAsset): string {
  const { white, highlight, heroStart, heroEnd } = brandColors;
  const margin = (BRAND_MARK_SIZE * (1 - markScale)) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}">
  <linearGradient id="hero" x1="0.2" y1="0" x2="0.8" y2="1">
    <stop stop-color="${heroStart}"/>
    <stop offset="1" stop-color="${heroEnd}"/>
  </linearGradient>
  <rect width="100%" height="100%" fill="${hasBackground ? 'url(#hero)' : 'none'}"/>
  <g transform="translate(${margin} ${margin}) scale(${markScale})">
    ${buildBrandMarkSvg(white, isMonochrome ? white : highlight)}
  </g>
</svg>`;
}

for (const asset of BRAND_ASSETS) {
  const outputPath = path.join(OUTPUT_DIRECTORY, asset.fileName);
  writeFileSync(outputPath, new Resvg(buildAssetSvg(asset)).render().asPng());
  console.log(`Wrote ${outputPath}`);
}
