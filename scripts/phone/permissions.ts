// Generates the native projects in a temporary folder, and checks what they ask of the user.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { difference, partition, uniq } from 'es-toolkit';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets/brand'];
const MANIFEST = 'src/main/AndroidManifest.xml';

const EXPECTED = {
  ios: ['NSLocationWhenInUseUsageDescription'],
  // Android grants the last three without asking.
  android: ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'ACCESS_NETWORK_STATE', 'INTERNET', 'VIBRATE'],
};

function prebuild(folder: string): void {
  for (const path of PREBUILD_INPUTS) cpSync(path, join(folder, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: folder,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function iosPermissions(folder: string): string[] {
  const plist = readFileSync(join(folder, 'ios/Ceilo/Info.plist'), 'utf8');
  return plist.match(/\w+UsageDescription|UIBackgroundModes/g) ?? [];
}

/** Gradle merges each library's manifest into the app's, less what the app's removes. */
function androidPermissions(folder: string): string[] {
  const libraries = Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages);
  const tags = [
    join(folder, 'android/app', MANIFEST),
    ...libraries.map((path) => join(path, 'android', MANIFEST)),
  ]
    .filter((manifest) => existsSync(manifest))
    .flatMap((manifest) => readFileSync(manifest, 'utf8').match(/<uses-permission[^>]*>/g) ?? []);
  const nameIn = (tag: string): string => /name="(?:android\.permission\.)?([^"]+)"/.exec(tag)![1]!;
  const [removed, added] = partition(tags, (tag) => tag.includes('tools:node="remove"'));
  return difference(uniq(added.map(nameIn)), removed.map(nameIn));
}

function compare(platform: keyof typeof EXPECTED, asked: string[]): string[] {
  console.log(`${platform} asks for ${asked.join(', ')}`);
  return [
    ...difference(asked, EXPECTED[platform]).map((name) => `The ${platform} app should not ask for ${name}.`),
    ...difference(EXPECTED[platform], asked).map((name) => `The ${platform} app needs ${name}.`),
  ];
}

export function permissionFaults(): string[] {
  const folder = mkdtempSync(join(tmpdir(), 'ceilo-prebuild-'));
  try {
    prebuild(folder);
    return [...compare('ios', iosPermissions(folder)), ...compare('android', androidPermissions(folder))];
  } finally {
    rmSync(folder, { recursive: true });
  }
}
