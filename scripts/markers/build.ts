// Renders the map's marker images into assets/markers.
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { renderPng } from '../renderPng';
import { indexSource, markerPictures } from './pictures';

const FOLDER = 'assets/markers';
/** One density serves every phone: Android scales a resource to its screen, and iOS to the view. */
const SCALE = 3;

async function build(): Promise<void> {
  rmSync(FOLDER, { recursive: true, force: true });
  mkdirSync(FOLDER);
  const pictures = markerPictures();
  for (const [name, svg] of pictures)
    writeFileSync(`${FOLDER}/${name}@${SCALE}x.png`, renderPng(svg, { scale: SCALE }));

  const filepath = `${FOLDER}/index.ts`;
  writeFileSync(filepath, await format(indexSource(), { ...(await resolveConfig(filepath)), filepath }));
  console.log(`Wrote ${pictures.size} images to ${FOLDER}.`);
}

void build();
