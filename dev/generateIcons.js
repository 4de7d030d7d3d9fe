// Usage: node dev/generateIcons.js
// Renders the app's icons from assets/logo.svg.
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import appConfig from '../app.config.js';

const TRANSPARENT = '#FFFFFF00';

const ICONS = [
  // The App Store rejects an icon with an alpha channel.
  { name: 'icon', sizePx: 1024, logoPx: 660, background: appConfig.primaryColor, channels: 3 },
  // Android launchers mask everything outside the central 61 %.
  { name: 'adaptiveIcon', sizePx: 1024, logoPx: 480 },
  { name: 'splashIcon', sizePx: 1024, logoPx: 1024 },
  { name: 'notificationIcon', sizePx: 96, logoPx: 92 },
];

const whiteLogo = Buffer.from(
  readFileSync('assets/logo.svg', 'utf8').replace(/fill="#\w+"/, 'fill="#FFFFFF"'),
);

for (const { name, sizePx, logoPx, background = TRANSPARENT, channels = 4 } of ICONS) {
  const image = sharp({ create: { width: sizePx, height: sizePx, channels, background } }).composite([
    { input: await sharp(whiteLogo).resize(logoPx).toBuffer() },
  ]);
  await (channels === 3 ? image.removeAlpha() : image).toFile(`assets/${name}.png`);
}
