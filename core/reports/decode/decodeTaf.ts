// Decodes a TAF. It never throws: what cannot be read is left out.
import type { TafReport } from '../types';
import { saysAnything } from './conditions';
import type { ReportContext } from './context';
import { readReport } from './readReport';
import { resolveForecastTime, resolveTime } from './resolveTime';
import { tafPeriods } from './tafPeriods';
import { tafSections } from './tafSections';

export function decodeTaf(raw: string, context: ReportContext): TafReport {
  const { station, time, heading, body } = readReport(raw);
  const issuedAt = resolveTime(time, context.referenceTime) ?? context.referenceTime;
  const sections = tafSections(body);
  const { from, to, groups } = sections[0];
  // Some military TAFs give no time of issue, so theirs may lie any distance from the reference.
  const validFrom =
    resolveForecastTime(from, issuedAt) ?? (time ? null : resolveTime(from, issuedAt)) ?? issuedAt;
  const validTo = Math.max(validFrom, resolveForecastTime(to, validFrom) ?? validFrom);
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
