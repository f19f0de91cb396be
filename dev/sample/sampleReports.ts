// The dev entry's weather: report texts for the whole world, made from place and time alone.
import { once, uniq } from 'es-toolkit';
import { HOUR_MS } from '../../core/time/durations';
import type { ReportText, ReportTexts } from '../../test/stand-ins/standInWeather';
import { latestMetar, metarsSince } from './sampleMetars';
import { sampleMovements } from './sampleMovements';
import { sampleNotams } from './sampleNotams';
import { currentTaf } from './sampleTafs';
import { type Reporter, reporterOf, type SampleStation } from './station';

/** `stations` is called once, when the first report is asked for. */
export function sampleReports(stations: () => Promise<SampleStation[]>, now: () => number): ReportTexts {
  const stationsByCode = once(
    async () => new Map((await stations()).map((station) => [station.icao, station])),
  );

  async function texts(
    codes: readonly string[] | 'all',
    write: (reporter: Reporter, time: number) => string[],
  ): Promise<ReportText[]> {
    const known = await stationsByCode();
    const time = now();
    return (codes === 'all' ? [...known.keys()] : uniq(codes)).flatMap((icao) => {
      const station = known.get(icao);
      const reporter = station && reporterOf(station);
      return reporter ? write(reporter, time).map((raw) => ({ icao, raw })) : [];
    });
  }

  return {
    metars: (codes) => texts(codes, (reporter, time) => [latestMetar(reporter, time)]),
    history: (codes, hours) =>
      texts(codes, (reporter, time) => metarsSince(reporter, time - hours * HOUR_MS, time)),
    tafs: (codes) =>
      texts(codes, (reporter, time) => (reporter.issuesTafs ? [currentTaf(reporter, time)] : [])),
    async notams(icao) {
      const station = (await stationsByCode()).get(icao);
      return station ? sampleNotams(station, now()) : [];
    },
    async movements(icao) {
      const known = await stationsByCode();
      const station = known.get(icao);
      return station ? sampleMovements(station, [...known.values()], now()) : [];
    },
  };
}
