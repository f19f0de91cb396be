// Serves the export for the whole run, unless CEILO_URL names an app that is running already.
import { serveApp } from './serveApp';

export default async function globalSetup() {
  if (process.env.CEILO_URL) return;
  const { url, close } = await serveApp();
  process.env.CEILO_URL = url;
  return close;
}
