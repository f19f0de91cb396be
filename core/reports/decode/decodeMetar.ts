// Decodes a METAR or SPECI. It never throws: what cannot be read is left out.
import { rate } from '../../category/rate';
import { STANDARD_RULES } from '../../category/rules';
import type { MetarReport } from '../types';
import { addGroup, saysAnything } from './conditions';
import type { ReportContext } from './context';
import type { Group } from './groups/types';
import { readReport } from './readReport';
import { resolveTime } from './resolveTime';

/** What follows one of these is a forecast. */
const ENDS_OBSERVATION = new Set<Group['kind']>(['trend', 'becoming', 'temporary', 'from', 'probability']);

function observe(report: MetarReport, group: Group): void {
  switch (group.kind) {
    case 'temperatures':
      if (report.tempC !== null) return;
      report.tempC = group.tempC;
      report.dewpointC = group.dewpointC;
      return;
    case 'pressure':
      // Where both are given, hectopascals need no conversion.
      if (report.altimeterHpa === null || group.writtenInHpa) report.altimeterHpa = group.hpa;
      return;
    case 'windSector':
      report.windFromDeg ??= group.fromDeg;
      report.windToDeg ??= group.toDeg;
      return;
    case 'visibility':
      // Four digits this late are a pressure or a time that has lost its letter.
      if (report.tempC !== null || report.altimeterHpa !== null) return;
      if (report.minVisibilitySm === null && (group.visibilitySm ?? 0) < (report.visibilitySm ?? 0)) {
        report.minVisibilitySm = group.visibilitySm;
        report.minVisibilityDirection = group.direction;
      }
  }
  addGroup(report, group);
}

export function decodeMetar(raw: string, context: ReportContext): MetarReport {
  const { station, time, heading, body } = readReport(raw);
  const report: MetarReport = {
    id: '',
    icao: context.icao,
    raw,
    status: 'decoded',
    observedAt: resolveTime(time, context.referenceTime) ?? context.referenceTime,
    auto: heading.includes('auto'),
    corrected: heading.includes('corrected'),
    windDirDeg: null,
    windVariable: false,
    windKt: null,
    gustKt: null,
    windFromDeg: null,
    windToDeg: null,
    visibilitySm: null,
    visibilityBound: 'exact',
    minVisibilitySm: null,
    minVisibilityDirection: null,
    wx: [],
    layers: [],
    clearSky: null,
    tempC: null,
    dewpointC: null,
    altimeterHpa: null,
    category: 'UNKNOWN',
    fetchedAt: context.fetchedAt,
  };
  for (const group of body) {
    if (ENDS_OBSERVATION.has(group.kind)) break;
    observe(report, group);
  }

  if (report.tempC === null && report.altimeterHpa === null && !saysAnything(report)) {
    report.status = body.some(({ kind }) => kind === 'nil') ? 'nil' : 'undecodable';
  }
  // In text that is no report at all, a first word of four letters is no station either.
  if (station && (time || report.status !== 'undecodable')) report.icao = station;
  report.id = `${report.icao}-${report.observedAt}`;
  report.category = rate(report, STANDARD_RULES).category;
  return report;
}
