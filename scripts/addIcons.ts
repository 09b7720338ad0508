import { readFileSync, writeFileSync } from 'node:fs';

import { union } from 'es-toolkit';
import subsetFont from 'subset-font';

import currentCodePoints from '../src/theme/icons/codePoints.json';

// Adds the named Material Design Icons to the app's icon font. The complete font has 1.3 MB.
// Without arguments, it rebuilds the font from the names in the code point file.

const CODE_POINTS_PATH = 'src/theme/icons/codePoints.json';
const FONT_PATH = 'src/theme/icons/FairpaceIcons.ttf';
const SOURCE_FONT_PATH = require.resolve('@mdi/font/fonts/materialdesignicons-webfont.ttf');
const STYLESHEET_PATH = require.resolve('@mdi/font/css/materialdesignicons.css');

function findCodePoint(stylesheet: string, iconName: string): number {
  const [, rule = ''] = stylesheet.split(`.mdi-${iconName}::before`);
  const [, hexDigits] = /content: "\\(\w+)"/.exec(rule) ?? [];
  if (!hexDigits) throw new Error(`Material Design Icons has no icon with name "${iconName}"`);
  return parseInt(hexDigits, 16);
}

async function addIcons(addedNames: string[]): Promise<void> {
  const stylesheet = readFileSync(STYLESHEET_PATH, 'utf8');
  const names = union(Object.keys(currentCodePoints), addedNames).sort();
  const codePoints = Object.fromEntries(
    names.map((name) => [name, findCodePoint(stylesheet, name)]),
  );
  const font = await subsetFont(
    readFileSync(SOURCE_FONT_PATH),
    String.fromCodePoint(...Object.values(codePoints)),
    { targetFormat: 'sfnt' },
  );
  writeFileSync(FONT_PATH, font);
  writeFileSync(CODE_POINTS_PATH, `${JSON.stringify(codePoints, null, 2)}\n`);
  console.log(`${FONT_PATH} has ${names.length} icons in ${font.length} bytes.`);
}

void addIcons(process.argv.slice(2));
