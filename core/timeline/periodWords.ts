// A TAF's periods and its timeline in words.
import { compact, uniq, upperFirst } from 'es-toolkit';
import type { Rating } from '../category/rate';
import { ratedVerdict, spokenVerdict } from '../category/verdict';
import { type DecodedRow, describeSky, describeWind } from '../reports/decodedRows';
import { type Hazard, HAZARD_NAMES } from '../reports/hazards';
import type { TafPeriod } from '../reports/types';
import { describeWeather } from '../reports/weatherWords';
import type { Format } from '../units/format';
import type { Interval, Span } from './spans';
import type { TafTimeline } from './tafTimeline';

interface PeriodRow extends DecodedRow {
  /** The period leaves this element as it was. */
  inherited: boolean;
}

const CHANGE_NAMES: Record<TafPeriod['change'], string> = {
  FM: 'prevailing',
  BECMG: 'becoming',
  TEMPO: 'temporarily',
  PROB: '',
};
const NOT_FORECAST = ['Not forecast'];

/** "Becoming", "40% chance", "30% chance, temporarily" */
export function describeChange({ change, probability }: TafPeriod): string {
  return upperFirst(
    compact([probability !== null && `${probability}% chance`, CHANGE_NAMES[change]]).join(', '),
  );
}

/** "14:00 to 18:00 UTC", "22 Aug 22:00 to 23 Aug 04:00 UTC". What both ends share is named once. */
export function describeInterval({ from, to }: Interval, now: number, format: Format): string {
  const [today, firstDay, lastDay] = [now, from, to].map((time) => format.day(time, now));
  return compact([
    (firstDay !== today || lastDay !== today) && firstDay,
    format.clock(from),
    format.zone(from) !== format.zone(to) && format.zone(from),
    'to',
    lastDay !== firstDay && lastDay,
    format.clock(to),
    format.zone(to),
  ]).join(' ');
}

export function periodRows(period: TafPeriod, format: Format): PeriodRow[] {
  const { change, stated, windKt, visibilitySm, visibilityBound, wx, layers, clearSky } = period;
  const row = (label: string, isStated: boolean, lines: string[] | false): PeriodRow => ({
    label,
    lines: lines || NOT_FORECAST,
    inherited: !isStated,
  });
  const weather = wx.map((group) => upperFirst(describeWeather(group)));
  if (wx.length === 0 && change !== 'FM' && stated.weather) weather.push('No significant weather');
  return compact([
    row('Wind', stated.wind, windKt !== null && [describeWind(period, format)]),
    row(
      'Visibility',
      stated.visibility,
      visibilitySm !== null && [format.visibility(visibilitySm, visibilityBound).text],
    ),
    weather.length > 0 && row('Weather', stated.weather, weather),
    row('Cloud', stated.sky, (layers.length > 0 || clearSky !== null) && describeSky(period, format)),
  ]);
}

export function nameHazards(hazards: Hazard[]): string {
  return uniq(hazards)
    .map((hazard) => HAZARD_NAMES[hazard])
    .join(', ');
}

/** The timeline for a screen reader. */
export function describeTimeline(timeline: TafTimeline, now: number, format: Format): string {
  const lane = <Value>(name: string, spans: Span<Value>[], say: (value: Value) => string): string | false =>
    spans.length > 0 &&
    `${name}: ${spans.map((span) => `${say(span.value)} ${describeInterval(span, now, format)}`).join('; ')}.`;
  const sayRating = (rating: Rating): string => spokenVerdict(ratedVerdict(rating));
  return compact([
    'Forecast timeline.',
    lane('Prevailing', timeline.prevailing, sayRating),
    lane('Temporary or possible', timeline.temporary, sayRating),
    lane('Hazards', timeline.hazards, nameHazards),
  ]).join(' ');
}
