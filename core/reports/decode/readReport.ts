// Turns a report's text into its heading and a list of groups, for both decoders.
import { readGroup } from './groups/readGroup';
import type { DayTime, Group } from './groups/types';
import { WORDS } from './groups/words';
import { mend, rejoin } from './slips';

/** Several times the longest real TAF. Longer text is not read at all. */
export const MAX_REPORT_LENGTH = 4000;

/** Remarks are not the report, and = closes it. */
const END = /\s(?:RMK|RKM\b)|=/;
/** Whole miles and their fraction are one token. */
const TOKEN = /[MP]?\d \d\/\d\d?(?:SM|(?= SM))|[!-~]+/g;
const ODD_SPACING = /[^!-~]{2,}|[^ -~]/g;
const STATION = /^(?!\d+(?:[SK]?M)?$)[A-Z\d]{4}$/;
const TIME_WITHOUT_Z = /^\d{6}$/;

interface ReportText {
  station: string | null;
  /** When it was observed or issued. */
  time: DayTime | null;
  /** The words that qualify the whole report, such as AUTO and AMD. */
  heading: Group['kind'][];
  body: Group[];
}

const HEADING_KINDS = new Set<Group['kind']>(['reportType', 'auto', 'corrected', 'amended', 'delayed']);

function tokenise(raw: string): string[] {
  if (raw.length > MAX_REPORT_LENGTH) return [];
  const text = raw.toUpperCase();
  const end = text.search(END);
  return (end < 0 ? text : text.slice(0, end)).replace(ODD_SPACING, ' ').match(TOKEN) ?? [];
}

function readGroups(tokens: string[]): Group[] {
  const groups: Group[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index] ?? '';
    const group = readGroup(token);
    if (group) {
      groups.push(group);
      continue;
    }
    // The first half of a split group may have passed for a whole one: FEW020 CB, 2701 0KT.
    const previous = groups.at(-1)?.kind;
    const withPrevious =
      previous === 'layer' || previous === 'visibility' ? rejoin(tokens[index - 1], token) : null;
    const withNext = rejoin(token, tokens[index + 1]);
    if (withNext) {
      groups.push(withNext);
      index++;
    } else if (withPrevious) groups[groups.length - 1] = withPrevious;
    else groups.push(...(mend(token) ?? [{ kind: 'unknown', token }]));
  }
  return groups;
}

/** A bulletin that has lost its = runs on into the next station's report. */
function startsAnother(group: Group, previous: Group | undefined): boolean {
  if (group.kind === 'reportType') return true;
  return group.kind === 'time' && previous?.kind === 'unknown' && STATION.test(previous.token);
}

export function readReport(raw: string): ReportText {
  const tokens = tokenise(raw);
  // The station is known by its place, since some codes also spell weather: SASA is Salta.
  const place = tokens.findIndex((token) => !WORDS.has(token));
  const station = STATION.test(tokens[place] ?? '') ? (tokens.splice(place, 1)[0] ?? null) : null;
  if (TIME_WITHOUT_Z.test(tokens[place] ?? '')) tokens[place] += 'Z';

  const report: ReportText = { station, time: null, heading: [], body: [] };
  let inHeading = true;
  for (const group of readGroups(tokens)) {
    if (inHeading && group.kind === 'time') report.time ??= group.time;
    else if (inHeading && HEADING_KINDS.has(group.kind)) report.heading.push(group.kind);
    else if (startsAnother(group, report.body[report.body.length - 1])) break;
    else {
      inHeading &&= group.kind === 'unknown' || group.kind === 'window';
      report.body.push(group);
    }
  }
  return report;
}
