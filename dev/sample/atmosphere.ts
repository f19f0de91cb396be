// A made-up atmosphere: smooth fields that drift east around the globe and slowly change.
import { createNoise4D } from 'simplex-noise';
import { DAY_MS, HOUR_MS } from '../../core/time/durations';
import { RADIANS_PER_DEGREE } from '../../core/units/convert';
import { chance } from './chance';
import type { SampleStation } from './station';

export interface Air {
  /** From about -1, cloudless, to 1, cloud on the ground. */
  dampness: number;
  /** From about -1 to 1: fog where it is low, showers and storms where it is high. */
  instability: number;
  /** From -1 before dawn to 1 in mid-afternoon. */
  daytime: number;
  windDirDeg: number;
  windKt: number;
  tempC: number;
  pressureHpa: number;
}

let draws = 0;
const noise = createNoise4D(() => chance(`atmosphere ${draws++}`));

const DRIFT_DEG_PER_HOUR = 0.45;
const YEAR_MS = 365.25 * DAY_MS;
const NORTHERN_MIDSUMMER_MS = 200 * DAY_MS;
const WARMEST_HOUR = 15;
const COOLING_C_PER_FT = 0.0012;

const cycle = (time: number, periodMs: number): number => Math.cos((2 * Math.PI * time) / periodMs);

function usualTempC({ lat, elevationFt }: SampleStation, time: number): number {
  const yearRound = 27 - 0.42 * Math.max(0, Math.abs(lat) - 15) ** 1.04;
  const season = Math.max(lat * 0.17, -6) * cycle(time - NORTHERN_MIDSUMMER_MS, YEAR_MS);
  return yearRound + season - (elevationFt ?? 0) * COOLING_C_PER_FT;
}

export function airAt(station: SampleStation, time: number): Air {
  const lat = station.lat * RADIANS_PER_DEGREE;
  const lon = (station.lon - (time / HOUR_MS) * DRIFT_DEG_PER_HOUR) * RADIANS_PER_DEGREE;
  const [x, y, z] = [Math.cos(lat) * Math.cos(lon), Math.cos(lat) * Math.sin(lon), Math.sin(lat)];
  /** Each `layer` is a field of its own, with about `detail` features in an Earth radius. */
  const field = (layer: number, detail: number): number =>
    noise(x * detail + layer * 100, y * detail, z * detail, time / (4 * DAY_MS));

  const depression = field(0, 3.5);
  const dampness = 0.85 * depression + 0.4 * field(1, 11) + 0.25 * (Math.abs(z) - 0.6);
  const daytime = cycle(time + (station.lon / 15 - WARMEST_HOUR) * HOUR_MS, DAY_MS);
  // Trade winds blow from the east, and the westerlies take over in middle latitudes.
  const eastwardKt = 18 * field(2, 3) - 4 * Math.cos(4 * lat);
  const northwardKt = 18 * field(3, 3);
  return {
    dampness,
    instability: field(4, 8) + 0.15 * daytime + 0.2 * (0.6 - Math.abs(z)),
    daytime,
    windDirDeg: Math.atan2(eastwardKt, northwardKt) / RADIANS_PER_DEGREE + 180,
    windKt: Math.hypot(eastwardKt, northwardKt) * (1 + 0.5 * depression + 0.2 * daytime),
    tempC: usualTempC(station, time) + (4 - 3 * dampness) * daytime + 0.4 * northwardKt * z,
    pressureHpa: 1014 - depression * (8 + 26 * Math.abs(z)),
  };
}
