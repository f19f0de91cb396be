// The committed marker images. If these fail, run `npm run markers`.
import { readdirSync, readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { expect, test } from 'vitest';
import { markerPictures } from '../../../scripts/markers/pictures';
import { renderPng } from '../../../scripts/renderPng';

/** Processors may round the odd edge pixel differently. A changed colour alters far more than this. */
const ROUNDING_SHARE = 0.03;
const pictures = [...markerPictures()].map(([name, svg]) => ({ file: `${name}@3x.png`, svg }));

test('there is an image for every look, and no other', () => {
  const files = readdirSync('assets/markers').filter((file) => file.endsWith('.png'));
  expect(files.sort()).toEqual(pictures.map(({ file }) => file).sort());
});

test("each image matches today's drawing and swatches", () => {
  const outdated = pictures.filter(({ file, svg }) => {
    const committed = PNG.sync.read(readFileSync(`assets/markers/${file}`)).data;
    const drawn = PNG.sync.read(renderPng(svg, { scale: 3 })).data;
    return drawn.filter((value, index) => value !== committed[index]).length > drawn.length * ROUNDING_SHARE;
  });
  expect(outdated.map(({ file }) => file)).toEqual([]);
});
