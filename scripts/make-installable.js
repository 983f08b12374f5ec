// Adds a manifest and icons to the built web app, so that a browser offers to install it.
import { readFileSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';

const { name, web } = JSON.parse(readFileSync('app.json', 'utf8')).expo;
const iconPath = (size) => `/icon-${size}.png`;

for (const size of [180, 192, 512])
  await sharp('assets/icon.png')
    .resize(size)
    .toFile(`dist${iconPath(size)}`);

const manifest = {
  id: '/',
  name,
  short_name: 'Work Permit',
  start_url: '/',
  display: 'standalone',
  theme_color: web.themeColor,
  background_color: web.themeColor,
  // The drawing keeps to the middle of a full square, so it also survives a round mask.
  icons: [192, 512].flatMap((size) =>
    ['any', 'maskable'].map((purpose) => ({
      src: iconPath(size),
      sizes: `${size}x${size}`,
      type: 'image/png',
      purpose,
    })),
  ),
};
writeFileSync('dist/manifest.json', JSON.stringify(manifest));

const links = `<link rel="manifest" href="/manifest.json"><link rel="apple-touch-icon" href="${iconPath(180)}">`;
writeFileSync(
  'dist/index.html',
  readFileSync('dist/index.html', 'utf8').replace('</head>', `${links}</head>`),
);
