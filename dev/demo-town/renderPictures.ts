// Renders illustrations/**/*.svg to pictures/**/*.png: `npx tsx dev/demo-town/renderPictures.ts`.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { Resvg } from '@resvg/resvg-js';

const PICTURE_WIDTH_PX = 1000;
const sourceDirectory = join(__dirname, 'illustrations');
const outputDirectory = join(__dirname, 'pictures');

const sourcePaths = readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' });

for (const sourcePath of sourcePaths.filter(path => path.endsWith('.svg'))) {
  const renderer = new Resvg(readFileSync(join(sourceDirectory, sourcePath)), {
    fitTo: { mode: 'width', value: PICTURE_WIDTH_PX },
    font: { loadSystemFonts: false },
  });
  const outputPath = join(outputDirectory, sourcePath.replace(/\.svg$/, '.png'));
  mkdirSync(dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, renderer.render().asPng());
}
