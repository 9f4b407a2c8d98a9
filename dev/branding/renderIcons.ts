import { Resvg } from '@resvg/resvg-js';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';

const MOBILE_DIRECTORY = path.join(__dirname, '../../mobile');
const LOGO_SVG = readFileSync(path.join(__dirname, 'logo.svg'), 'utf8');
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** Writes a square bitmap in which the logo takes `logoRatio` of the width. */
function writeIcon(outputPath: string, sizePx: number, logoRatio: number, backdrop = ''): void {
  const offset = (100 - logoRatio * 100) / 2;
  const placement = `x="${offset}" y="${offset}" width="${logoRatio * 100}" height="${logoRatio * 100}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    ${backdrop}${LOGO_SVG.replace('<svg ', `<svg ${placement} `)}
  </svg>`;
  const absolutePath = path.join(MOBILE_DIRECTORY, outputPath);
  mkdirSync(path.dirname(absolutePath), { recursive: true });
  const bitmap = new Resvg(svg, { fitTo: { mode: 'width', value: sizePx } }).render();
  writeFileSync(absolutePath, bitmap.asPng());
}

const createBackdrop = (radius: number) =>
  `<rect width="100" height="100" rx="${radius}" fill="#fff" />`;

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  const mipmaps = `android/app/src/main/res/mipmap-${density}`;
  const drawables = `android/app/src/main/res/drawable-${density}`;
  writeIcon(`${mipmaps}/ic_launcher.png`, 48 * scale, 0.72, createBackdrop(22));
  // An adaptive icon's safe zone is the central 66 of its 108 dp.
  writeIcon(`${mipmaps}/ic_launcher_foreground.png`, 108 * scale, 0.48);
  writeIcon(`${drawables}/splash_logo.png`, 112 * scale, 0.72, createBackdrop(22));
  // Android uses only the alpha channel of a notification icon.
  writeIcon(`${drawables}/ic_notification.png`, 24 * scale, 0.95);
}

const IOS_ASSETS = 'ios/Okolo/Images.xcassets';
writeIcon(`${IOS_ASSETS}/SplashScreenLogo.imageset/logo.png`, 336, 0.72, createBackdrop(22));

const APP_ICON_PATH = `${IOS_ASSETS}/AppIcon.appiconset/icon.png`;
writeIcon(APP_ICON_PATH, 1024, 0.72, createBackdrop(0));
// The App Store rejects an icon with an alpha channel. PNG colour type 2 is RGB.
const appIconFile = path.join(MOBILE_DIRECTORY, APP_ICON_PATH);
writeFileSync(
  appIconFile,
  PNG.sync.write(PNG.sync.read(readFileSync(appIconFile)), { colorType: 2 }),
);
