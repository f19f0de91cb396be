// Checks what `npm run build:native` exported.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const EXPORT_FOLDER = 'dist';
const BYTES_PER_MB = 1_000_000;
const BYTECODE_LIMIT_MB = 6;
const NOT_FOR_PHONES = /^\/?(dev|test|scripts)\/|node_modules\/(leaflet|world-atlas|topojson-client)\//;
/** Finding this shows that the source map names its files as the pattern above expects. */
const FOR_PHONES = /^\/?platform\/googleMap\//;

interface Export {
  bundle: string;
  assets: { ext: string }[];
}

function readJson<Content>(name: string): Content {
  return JSON.parse(readFileSync(join(EXPORT_FOLDER, name), 'utf8'));
}

export function bundleFaults(platform: 'ios' | 'android'): string[] {
  const { fileMetadata } = readJson<{ fileMetadata: Record<typeof platform, Export> }>('metadata.json');
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const sizeMb = statSync(join(EXPORT_FOLDER, bundle)).size / BYTES_PER_MB;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB from ${sources.length} modules`);

  const faults = sources.filter((source) => NOT_FOR_PHONES.test(source)).map((source) => `holds ${source}`);
  if (!sources.some((source) => FOR_PHONES.test(source))) faults.push('lacks the Google map');
  if (!assets.some(({ ext }) => ext === 'db')) faults.push('lacks the airport database');
  if (!bundle.endsWith('.hbc')) faults.push('is not Hermes bytecode');
  if (sizeMb >= BYTECODE_LIMIT_MB) faults.push(`is not under ${BYTECODE_LIMIT_MB} MB`);
  return faults.map((fault) => `The ${platform} bundle ${fault}.`);
}
