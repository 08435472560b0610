import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import subsetFont from 'subset-font';
import { colors, fonts } from '../../../src/theme/tokens';
import type { MapData } from './map-data';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline'",
  "style-src 'unsafe-inline'",
  'font-src data:',
  'img-src data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

/** Basic Latin to Latin Extended-A, and punctuation. Other characters use the system's font. */
const FONT_CHARACTERS = `${String.fromCodePoint(...Array(0x180).keys())}€’…–−`;

/** The copyright notice, licence description and licence URL of a font's name table. */
const LICENSE_NAME_IDS = [0, 13, 14];

async function createFontFace(family: keyof typeof fonts): Promise<string> {
  const font = readFileSync(new URL(`../../../assets/fonts/${fonts[family]}.ttf`, import.meta.url));
  const subset = await subsetFont(font, FONT_CHARACTERS, {
    targetFormat: 'woff2',
    preserveNameIds: LICENSE_NAME_IDS,
  });
  return `@font-face{font-family:${family};src:url(data:font/woff2;base64,${subset.toString('base64')})}`;
}

async function bundleFile(fileName: string, define?: Record<string, string>): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL(`../page/${fileName}`, import.meta.url))],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari15', 'chrome90'],
    loader: { '.png': 'dataurl' },
    define,
  });
  return outputFiles[0].text;
}

export async function buildHtml(data: MapData): Promise<string> {
  const colorVariables = Object.entries(colors).map(([name, value]) => `--${name}:${value}`);
  const styles = [
    await createFontFace('display'),
    await createFontFace('bodyStrong'),
    `:root{${colorVariables.join(';')}}`,
    await bundleFile('styles.css'),
  ];
  return [
    '<!doctype html><html><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    '<meta name="viewport" content="width=device-width,initial-scale=1,maximum-scale=1">',
    `<style>${styles.join('')}</style></head><body><div id="map"></div>`,
    `<script>${await bundleFile('main.ts', { MAP_DATA: JSON.stringify(data) })}</script>`,
    '</body></html>',
  ].join('');
}
