// The rows of an observation's decoded table.
import { compact, upperFirst } from 'es-toolkit';
import type { Format } from '../units/format';
import { formatDirection, MISSING } from '../units/quantities';
import { CLEAR_SKY_NAMES, describeLayer } from './cloudWords';
import type { MetarReport, Sky, Wind } from './types';
import { describeWeather } from './weatherWords';

export interface DecodedRow {
  label: string;
  lines: string[];
}

const NOT_REPORTED = 'Not reported';

/** "240° at 12 kt, gusts 25 kt" */
export function describeWind({ windDirDeg, windVariable, windKt, gustKt }: Wind, format: Format): string {
  if (windKt === null) return NOT_REPORTED;
  const direction = windDirDeg === null ? windVariable && 'Variable' : formatDirection(windDirDeg);
  const steady = windKt === 0 ? 'Calm' : compact([direction, format.speed(windKt).text]).join(' at ');
  return gustKt === null ? steady : `${steady}, gusts ${format.speed(gustKt).text}`;
}

/** A line for each layer. */
export function describeSky({ layers, clearSky }: Sky, format: Format): string[] {
  if (layers.length > 0) return layers.map((layer) => describeLayer(layer, format));
  return [clearSky ? CLEAR_SKY_NAMES[clearSky] : NOT_REPORTED];
}

export function decodedRows(report: MetarReport, format: Format): DecodedRow[] {
  const { windFromDeg, windToDeg, minVisibilitySm, minVisibilityDirection, wx } = report;
  const row = (label: string, ...lines: string[]): DecodedRow => ({
    label,
    lines: lines.map((line) => (line === MISSING.text ? NOT_REPORTED : line)),
  });
  return compact([
    row('Wind', describeWind(report, format)),
    windFromDeg !== null &&
      windToDeg !== null &&
      row('Wind varies', `${formatDirection(windFromDeg)} to ${formatDirection(windToDeg)}`),
    row('Visibility', format.visibility(report.visibilitySm, report.visibilityBound).text),
    minVisibilitySm !== null &&
      row(
        'Minimum visibility',
        compact([format.visibility(minVisibilitySm).text, minVisibilityDirection]).join(' to the '),
      ),
    wx.length > 0 && row('Weather', ...wx.map((group) => upperFirst(describeWeather(group)))),
    row('Cloud', ...describeSky(report, format)),
    row('Ceiling', format.ceiling(report).text),
    row('Temperature', format.temperature(report.tempC).text),
    row('Dew point', format.temperature(report.dewpointC).text),
    row('Altimeter', format.pressure(report.altimeterHpa).text),
  ]);
}
