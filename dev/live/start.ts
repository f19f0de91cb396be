// npm run dev:live: the dev entry on NOAA's real weather.
import { spawn } from 'node:child_process';
import type { AddressInfo } from 'node:net';
import { NOAA_ORIGIN } from '../../core/sources/noaa/noaaSource';
import { startPassThrough } from './passThrough';

void startPassThrough(NOAA_ORIGIN).then((server) => {
  const { port } = server.address() as AddressInfo;
  const env = { ...process.env, EXPO_PUBLIC_NOAA_ORIGIN: `http://127.0.0.1:${port}` };
  spawn('npm run dev', { shell: true, stdio: 'inherit', env }).on('exit', (code) => process.exit(code ?? 1));
});
