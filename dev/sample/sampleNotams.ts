// Makes up a few NOTAMs for an airport: in force, upcoming, expired, permanent and with an estimated end.
import type { Notam } from '../../core/notams/types';
import { DAY_MS, HOUR_MS } from '../../core/time/durations';
import { between, chance } from './chance';
import type { SampleStation } from './station';
import { digits } from './writeGroups';

/** Days count from the start of today. */
const NOTICES: { text: string; fromDay: number; toDay: number | null; estimatedEnd?: boolean }[] = [
  { text: 'TWY B BTN TWY A AND APRON CLSD DUE WIP', fromDay: -3, toDay: 9 },
  { text: 'OBST CRANE 1.2NM NE OF ARP, 210FT AGL, LGTD', fromDay: -20, toDay: 40, estimatedEnd: true },
  { text: 'AD CLSD DUE RWY MAINT, EXC HEL WITH 30 MIN PPR', fromDay: 2, toDay: 2.25 },
  { text: 'ALL PAPI U/S', fromDay: -6, toDay: -1 },
  { text: 'BIRD CONCENTRATION IN VCY OF AD. AMEND AIP AD 2.23', fromDay: -45, toDay: null },
  { text: 'AVGAS 100LL NOT AVBL', fromDay: -1, toDay: 3 },
];

/** Large airports have them all, and some small ones have none. */
export function sampleNotams({ icao, type }: SampleStation, now: number): Notam[] {
  const today = Math.floor(now / DAY_MS) * DAY_MS;
  return NOTICES.flatMap(({ text, fromDay, toDay, estimatedEnd = false }, index) => {
    const key = `${icao} ${text}`;
    if (type !== 'large' && chance(key) > 0.3) return [];
    const start = today + between(5, 22, `${key} hour`) * HOUR_MS;
    const validFrom = start + fromDay * DAY_MS;
    const serial = between(1, 900, `${icao} serial`) * 10 + index;
    const number = `A${digits(serial, 4)}/${digits(new Date(validFrom).getUTCFullYear() % 100, 2)}`;
    const validTo = toDay === null ? null : start + toDay * DAY_MS;
    return {
      id: `${icao}-${number}`,
      icao,
      number,
      validFrom,
      validTo,
      permanent: validTo === null,
      estimatedEnd,
      text,
      fetchedAt: now,
    };
  });
}
