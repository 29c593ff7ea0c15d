// Cuts the icons named in assets/icon-glyphs.json out of Material Design Icons (Apache 2.0), whose
// whole font is 1.3 MB and would delay the first screen. To add an icon, list its name there with
// any number and run `npm run icons`.
const { readFileSync, writeFileSync } = require('node:fs');
const subsetFont = require('subset-font');

const GLYPHS_PATH = 'assets/icon-glyphs.json';
const FONT_PATH = 'assets/icon-font.ttf';

const readSourceFile = (path) => readFileSync(require.resolve(`@mdi/font/${path}`));

async function writeIconFont() {
  const css = readSourceFile('css/materialdesignicons.css').toString();
  const rules = css.matchAll(/\.mdi-([\w-]+)::before \{\s+content: "\\(\w+)"/g);
  const codePoints = new Map([...rules].map(([, name, hex]) => [name, parseInt(hex, 16)]));

  const names = Object.keys(JSON.parse(readFileSync(GLYPHS_PATH, 'utf8'))).sort();
  const unknownNames = names.filter((name) => !codePoints.has(name));
  if (unknownNames.length > 0) throw new Error(`Unknown icon names: ${unknownNames.join(', ')}`);

  const glyphs = Object.fromEntries(names.map((name) => [name, codePoints.get(name)]));
  const font = readSourceFile('fonts/materialdesignicons-webfont.ttf');
  writeFileSync(FONT_PATH, await subsetFont(font, String.fromCodePoint(...Object.values(glyphs))));
  writeFileSync(GLYPHS_PATH, `${JSON.stringify(glyphs, null, 2)}\n`);
}

writeIconFont();
