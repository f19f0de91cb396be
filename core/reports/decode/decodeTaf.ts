// Decodes a TAF. It never throws: what cannot be read is left out.
import type { TafReport } from '../types';
import { saysAnything } from './conditions';
import type { ReportContext } from './context';
import { readReport } from './readReport';
import { resolveTime } from './resolveTime';
import { tafPeriods } from './tafPeriods';
import { tafSections } from './tafSections';

export function decodeTaf(raw: string, context: ReportContext): TafReport {
  const { station, time, heading, body } = readReport(raw);
  const issuedAt = (time && resolveTime(time, context.referenceTime)) ?? context.referenceTime;
  const sections = tafSections(body);
  const { from, to, groups } = sections[0];
  const validFrom = (from && resolveTime(from, issuedAt)) ?? issuedAt;
  const validTo = Math.max(validFrom, (to && resolveTime(to, validFrom)) ?? validFrom);
  const periods = validTo > validFrom ? tafPeriods(sections, { validFrom, validTo }) : [];

  let status: TafReport['status'] = 'undecodable';
  if (groups.some(({ kind }) => kind === 'cancelled')) status = 'cancelled';
  else if (periods.some(saysAnything)) status = 'decoded';
  else if (groups.some(({ kind }) => kind === 'nil')) status = 'nil';

  const icao = station && (time || status !== 'undecodable') ? station : context.icao;
  return {
    id: `${icao}-${issuedAt}`,
    icao,
    raw,
    status,
    amended: heading.includes('amended'),
    corrected: heading.includes('corrected'),
    issuedAt,
    validFrom,
    validTo,
    periods: status === 'decoded' ? periods : [],
    fetchedAt: context.fetchedAt,
  };
}
