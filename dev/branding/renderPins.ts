import { CATEGORY_COLORS, PALETTES } from '@okolo/common/colors';
import { Resvg } from '@resvg/resvg-js';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../mobile/src/assets/pins');

const PINS = {
  monument: { icon: 'landmark', color: CATEGORY_COLORS.monument.light },
  food: { icon: 'utensils', color: CATEGORY_COLORS.food.light },
  culture: { icon: 'drama', color: CATEGORY_COLORS.culture.light },
  accommodation: { icon: 'bed-double', color: CATEGORY_COLORS.accommodation.light },
  nature: { icon: 'trees', color: CATEGORY_COLORS.nature.light },
  other: { icon: 'info', color: CATEGORY_COLORS.other.light },
  audio: { icon: 'headphones', color: PALETTES.light.primary },
  start: { icon: 'footprints', color: PALETTES.light.success },
  finish: { icon: 'flag', color: PALETTES.light.text },
};

function createPinSvg(icon: string, color: string): string {
  const iconSvg = readFileSync(require.resolve(`lucide-static/icons/${icon}.svg`), 'utf8');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="96" height="96" color="#fff">
    <filter id="shadow" x="-20%" y="-20%" width="140%" height="140%">
      <feDropShadow dx="0" dy="2" stdDeviation="2" flood-opacity="0.35" />
    </filter>
    <circle cx="48" cy="48" r="42" fill="#fff" filter="url(#shadow)" />
    <circle cx="48" cy="48" r="37" fill="${color}" />
    <g transform="translate(26.4 26.4) scale(1.8)">${iconSvg}</g>
  </svg>`;
}

for (const [name, { icon, color }] of Object.entries(PINS)) {
  const bitmap = new Resvg(createPinSvg(icon, color)).render().asPng();
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.png`), bitmap);
}
