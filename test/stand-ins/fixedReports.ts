// The fixed reports of the acceptance checks. Only their times follow the clock, and they have no history.
import type { FlightMovement } from '../../core/flights/types';
import type { Notam } from '../../core/notams/types';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/time/durations';
import { periodGroup, timeGroup } from './reportTimes';
import type { ReportTexts } from './standInWeather';

const METARS: Record<string, string> = {
  KSFO: '28012KT 10SM BKN008 20/14 A3001',
  EGLL: '24010KT 210V280 9999 FEW020 SCT045CB OVC090 20/12 Q1015',
  KJFK: '18008KT 4SM HZ BKN025 22/17 A2998',
  EDDF: '00000KT 0400 0250NE FZFG VV002 M01/M01 Q1028',
  KLAX: '25007KT 10SM CLR 24/12 A2995',
  LFPG: 'COR 05006KT CAVOK 18/07 Q1021',
  KDEN: '31022G38KT 10SM TS SCT070CB 27/06 A3012',
  KTRK: 'AUTO 20005KT 10SM 12/M02 A3022',
  KOAK: '29009KT 10SM FEW012 19/13 A3001',
  LOWS: 'NIL',
  LSZH: 'STATION UNDER REPAIR',
};
const STALE_STATION = 'KOAK';

const roundedDown = (step: number) => Math.floor(Date.now() / step) * step;

function metar(icao: string) {
  const observedAt = roundedDown(10 * MINUTE_MS) - (icao === STALE_STATION ? 2 * HOUR_MS : 0);
  return { icao, raw: `METAR ${icao} ${timeGroup(observedAt)} ${METARS[icao]}` };
}

function tafs(): Record<string, string> {
  const start = roundedDown(HOUR_MS);
  const hours = (from: number, to: number) => periodGroup(start + from * HOUR_MS, start + to * HOUR_MS);
  const heading = `${timeGroup(start - 20 * MINUTE_MS)} ${hours(0, 24)}`;
  const clearing = `FM${timeGroup(start + 6 * HOUR_MS).slice(0, -1)}`;
  return {
    KSFO: `TAF KSFO ${heading} 28012KT P6SM BKN008 TEMPO ${hours(2, 4)} 1/2SM FG VV002 ${clearing} 29015KT P6SM FEW020`,
    EGLL: `TAF AMD EGLL ${heading} 24010KT 9999 SCT045 PROB30 TEMPO ${hours(3, 7)} 4000 TSRA BKN012CB BECMG ${hours(10, 12)} BKN020`,
    KJFK: `TAF AMD KJFK ${heading} CNL`,
  };
}

function notams(icao: string): Notam[] {
  const today = roundedDown(HOUR_MS);
  const notam = (
    number: string,
    fromDay: number,
    toDay: number | null,
    text: string,
    estimatedEnd = false,
  ): Notam => ({
    id: `${icao} ${number}`,
    icao,
    number,
    validFrom: today + fromDay * DAY_MS,
    validTo: toDay === null ? null : today + toDay * DAY_MS,
    permanent: toDay === null,
    estimatedEnd,
    text,
    fetchedAt: Date.now(),
  });
  return [
    notam('A0104/27', 2, 3, 'TWY B CLSD FOR RESURFACING'),
    notam('A0101/27', -9, -2, 'ILS RWY 28R U/S'),
    notam('A0103/27', -1, 5, 'RWY 01L/19R CLSD', true),
    notam('A0102/27', -30, null, 'APRON 4 RENAMED APRON WEST'),
  ];
}

function movements(icao: string): FlightMovement[] {
  const movement = (
    direction: FlightMovement['direction'],
    inMinutes: number,
    flightNo: string,
    otherIcao: string,
    status: string,
  ) => ({
    id: `${icao} ${flightNo}`,
    icao,
    direction,
    scheduled: roundedDown(HOUR_MS) + inMinutes * MINUTE_MS,
    flightNo,
    otherIcao,
    status,
  });
  return [
    movement('departure', 140, 'XC204', 'KJFK', 'Delayed'),
    movement('departure', 75, 'XC118', 'KLAX', 'On time'),
    movement('arrival', 95, 'XC931', 'EGLL', 'En route'),
  ];
}

/** The one airport for which this source has NOTAMs and a schedule. */
const LISTED_AIRPORT = 'KSFO';

export const fixedReports: ReportTexts = {
  metars: async (codes) =>
    Object.keys(METARS)
      .filter((icao) => codes === 'all' || codes.includes(icao))
      .map(metar),
  history: async () => [],
  tafs: async (codes) =>
    Object.entries(tafs()).flatMap(([icao, raw]) => (codes.includes(icao) ? { icao, raw } : [])),
  notams: async (icao) => (icao === LISTED_AIRPORT ? notams(icao) : null),
  movements: async (icao) => (icao === LISTED_AIRPORT ? movements(icao) : []),
};
