import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';

import { buildSync } from 'esbuild';

// Bundles the Leaflet page into one HTML text, which the app carries as a string.

const { outputFiles } = buildSync({
  entryPoints: ['src/map/page/main.ts'],
  bundle: true,
  minify: true,
  write: false,
  outdir: 'unused',
  target: ['safari16', 'chrome100'],
  loader: { '.ttf': 'dataurl', '.png': 'empty' },
});

const output = (extension: string) =>
  outputFiles.find((file) => file.path.endsWith(extension))?.text ?? '';

const script = output('.js');
const policy = [
  "default-src 'none'",
  `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
  "style-src 'unsafe-inline'",
  'font-src data:',
  'img-src file: https: data:',
].join('; ');

const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>${output('.css')}</style>
</head>
<body><div id="map"></div><script>${script}</script></body>
</html>`;

writeFileSync(
  'src/map/page.generated.ts',
  `export const MAP_PAGE: string = ${JSON.stringify(html)};\n`,
);
