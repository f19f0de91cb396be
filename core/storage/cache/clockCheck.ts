// The last comparison of the device's clock with the source's, kept so that ages stay true after a restart.
import type { ClockCheck } from '../../time/clock';
import type { SqlDatabase } from '../sql';

export async function readClockCheck(db: SqlDatabase): Promise<ClockCheck | null> {
  const [check] = await db.all<ClockCheck>('SELECT sourceTime, deviceTime FROM clock_check');
  return check ?? null;
}

export async function writeClockCheck(
  db: SqlDatabase,
  { sourceTime, deviceTime }: ClockCheck,
): Promise<void> {
  await db.run('INSERT OR REPLACE INTO clock_check VALUES (1, ?, ?)', [sourceTime, deviceTime]);
}
