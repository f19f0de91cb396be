// Turns a TAF's written sections into periods with real times and inherited conditions.
import { SEVERITY } from '../../category/rules';
import { inherit, isUnsure } from '../inherit';
import type { StatedElements, TafPeriod } from '../types';
import { addGroup, elementsOf } from './conditions';
import type { Section } from './tafSections';
import { isLasting, type Timing, timingsOf, type Validity } from './tafTimings';

const ALL_STATED: StatedElements = { wind: true, visibility: true, sky: true, weather: true };

function asWritten({ section, change, from, to }: Timing): TafPeriod {
  const period: TafPeriod = {
    change,
    from,
    to,
    probability: section.probability,
    stated: ALL_STATED,
    windDirDeg: null,
    windVariable: false,
    windKt: null,
    gustKt: null,
    visibilitySm: null,
    visibilityBound: 'exact',
    layers: [],
    clearSky: null,
    wx: [],
    category: 'UNKNOWN',
  };
  for (const group of section.groups) {
    // A TAF has no minimum visibility, so of two ahead of the cloud the lower stands.
    const isLower = group.kind === 'visibility' && (group.visibilitySm ?? 0) < (period.visibilitySm ?? 0);
    if (isLower && !elementsOf(period).sky) period.visibilitySm = null;
    addGroup(period, group);
  }
  if (period.change !== 'FM') {
    period.stated = elementsOf(period);
    period.stated.weather ||= section.groups.some(({ kind }) => kind === 'noWeather' || kind === 'cavok');
  }
  return period;
}

/** `timeline` holds the FM and BECMG periods, earliest first. Within a BECMG window the worse side is inherited. */
function fillTemporary(period: TafPeriod, timeline: TafPeriod[]): TafPeriod {
  const next = timeline.findIndex(({ from }) => from > period.from);
  const place = next < 0 ? timeline.length - 1 : Math.max(0, next - 1);
  const prevailing = timeline[place] ?? period;
  const filled = inherit(period, prevailing);
  if (prevailing.change !== 'BECMG' || prevailing.to <= period.from) return filled;
  const beforeChange = inherit(period, timeline[place - 1] ?? period);
  return SEVERITY[beforeChange.category] > SEVERITY[filled.category] ? beforeChange : filled;
}

/** In written order. Each FM runs to the next. */
export function tafPeriods(sections: Section[], validity: Validity): TafPeriod[] {
  const written = timingsOf(sections, validity).map(asWritten);
  const lasting = written.filter((period) => isLasting(period) && !isUnsure(period, validity.validFrom));
  const start = ({ from }: TafPeriod): number => Math.max(from, validity.validFrom);

  const filled = new Map<TafPeriod, TafPeriod>();
  const timeline: TafPeriod[] = [];
  let fm: TafPeriod | null = null;
  for (const period of lasting.sort((a, b) => start(a) - start(b))) {
    const next = inherit(period, timeline.at(-1) ?? period);
    if (next.change === 'FM') {
      if (fm) fm.to = Math.max(fm.from, next.from);
      fm = next;
    }
    timeline.push(next);
    filled.set(period, next);
  }

  let writtenAhead: TafPeriod | undefined;
  return written.map((period) => {
    writtenAhead = filled.get(period) ?? writtenAhead;
    // A window that closed before its TAF began has the wrong day, so its place in the text is the better guide.
    if (writtenAhead && period.to < validity.validFrom) return inherit(period, writtenAhead);
    return filled.get(period) ?? fillTemporary(period, timeline);
  });
}
