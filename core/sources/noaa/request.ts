// One request to NOAA, with every way that it can fail turned into a SourceError.
import { SECOND_MS } from '../../time/durations';
import { SourceError } from '../weatherSource';

const TIMEOUT_MS = 15 * SECOND_MS;

export interface NoaaOptions {
  origin: string;
  /** NOAA asks each client to name itself. */
  userAgent: string;
}

interface NoaaResponse {
  /** Null when NOAA answers that it has nothing. */
  body: Uint8Array | null;
  sourceTime: number | null;
}

export async function requestNoaa({ origin, userAgent }: NoaaOptions, path: string): Promise<NoaaResponse> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  // Raced as well as signalled, so that the limit holds whatever a fetch does with a stalled body.
  const timedOut = new Promise<never>((_, reject) => controller.signal.addEventListener('abort', reject));

  async function exchange(): Promise<NoaaResponse> {
    const response = await fetch(origin + path, {
      headers: { 'User-Agent': userAgent },
      signal: controller.signal,
    });
    if (!response.ok) throw new SourceError('refused', { cause: response.status });
    const body = response.status === 204 ? null : new Uint8Array(await response.arrayBuffer());
    return { body, sourceTime: Date.parse(response.headers.get('date') ?? '') || null };
  }

  try {
    return await Promise.race([exchange(), timedOut]);
  } catch (cause) {
    if (cause instanceof SourceError) throw cause;
    throw new SourceError(controller.signal.aborted ? 'timeout' : 'unreachable', { cause });
  } finally {
    clearTimeout(timer);
  }
}
