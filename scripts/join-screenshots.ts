/**
 * Joins screenshots side by side: `npm run screenshots:join -- [options] <name>...`. A name can be
 * a glob (`'visit-*'`) and can start with a variant (`dark-390/today-list`).
 */
import { globSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { Resvg } from '@resvg/resvg-js';

import { PROJECT_DIRECTORY } from './projectDirectory';

const SCREENSHOTS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const CELL_WIDTH = 390;
const CELL_HEIGHT = 844;
const GAP = 22;
const CORNER_RADIUS = 40;
const BACKGROUND_COLOR = '#D9DBE6';

function findScreenshots(name: string, defaultVariant: string): string[] {
  const relativePath = name.includes('/') ? name : path.join(defaultVariant, name);
  const pattern = path.join(SCREENSHOTS_DIRECTORY, `${relativePath.replace(/\.png$/, '')}.png`);
  const filePaths = globSync(pattern).sort();
  if (filePaths.length === 0) throw new Error(`No screenshot matches ${pattern}`);
  return filePaths;
}

function buildStripSvg(filePaths: string[], columnCount: number): string {
  const images = filePaths.map((filePath, index) => {
    const x = GAP + (index % columnCount) * (CELL_WIDTH + GAP);
    const y = GAP + Math.floor(index / columnCount) * (CELL_HEIGHT + GAP);
    return `<image transform="translate(${x} ${y})" width="${CELL_WIDTH}" height="${CELL_HEIGHT}"
      clip-path="url(#frame)" href="data:image/png;base64,${readFileSync(filePath, 'base64')}"/>`;
  });
  const width = GAP + columnCount * (CELL_WIDTH + GAP);
  const height = GAP + Math.ceil(filePaths.length / columnCount) * (CELL_HEIGHT + GAP);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <clipPath id="frame"><rect width="${CELL_WIDTH}" height="${CELL_HEIGHT}" rx="${CORNER_RADIUS}"/></clipPath>
    ${images.join('')}
  </svg>`;
}

const { values, positionals: names } = parseArgs({
  allowPositionals: true,
  options: {
    output: { type: 'string', default: path.join(SCREENSHOTS_DIRECTORY, 'strip.png') },
    variant: { type: 'string', default: 'light-390' },
    columns: { type: 'string', default: '5' },
  },
});
if (names.length === 0 || !/^[1-9]\d*$/.test(values.columns)) {
  throw new Error(
    'Usage: join-screenshots.ts [--output path] [--variant name] [--columns count] <name>...',
  );
}

const screenshotPaths = names.flatMap((name) => findScreenshots(name, values.variant));
const svg = buildStripSvg(
  screenshotPaths,
  Math.min(Number(values.columns), screenshotPaths.length),
);
const image = new Resvg(svg, {
  background: BACKGROUND_COLOR,
  font: { loadSystemFonts: false },
}).render();
mkdirSync(path.dirname(values.output), { recursive: true });
writeFileSync(values.output, image.asPng());
console.log(
  screenshotPaths.map((filePath) => path.relative(SCREENSHOTS_DIRECTORY, filePath)).join('\n'),
);
console.log(`Joined in ${values.output}`);
