// Tells a bulletin's titles from the last lines of an ICAO NOTAM, whose text has no end mark and may hold blank lines.
// A line that could be either stays in the text.

const LONGEST_TITLE = 160;

const SECTION_WORD =
  /\b(?:AERODROMES?|AIRPORTS?|DEPARTURE|DESTINATION|ARRIVAL|ALTERNATES?(?: \d\b)?|ALTN|EN-? ?ROUTE|FIRS?|NAV(?:IGATION|AIDS?)?|WARNINGS|RUNWAYS?|TAXIWAYS?|APRONS?|OBSTACLES?|OBSTRUCTIONS?|AIRSPACE|COMMUNICATIONS?|SERVICES?|APPROACH|PROCEDURES?|LIGHTING|GENERAL|OTHER|MILITARY|COMPANY|INFORMATION|FDC|NOTAMS?)\b/g;
const RULE = /^ *[-=_*+#~][-=_*+#~ ]{2,}$/;
const DECORATED = /^ *[-=_*+#~]{2}/;
const PAGE_NUMBER = /^\W*PAGE \d+ ?(?:OF|\/) ?\d+\W*$/;
const BULLETIN_END = /^\W*END OF (?:THE )?(?:BULLETIN|BRIEFING|PIB|REPORT|NOTAMS?)\W*$/;
const NOTHING_LISTED = /^\W*(?:NIL|NO (?:\w+ )?NOTAMS?(?: FOUND| IN FORCE| FOR THIS \w+)?)\W*$/;
/** "EGKK - GATWICK", "EGKK (GATWICK)" or "EGKK/LGW GATWICK". */
const CODE_AND_NAME = /^\W*[A-Z]{4}(?: +- | +\(| ?\/)\D+$/;
const LEADING_OR_BRACKETED_CODE = /^\W*([A-Z]{3,4})\b|\(([A-Z]{4})\b/g;
const MIXED_CASE = /^\W*(?:[A-Z]+\W+)?[A-Z][a-z].*[^.]$/;
const UNFINISHED = /(?:[,:]|\b(?:TO|AT|OF|OR|AND|FOR|FM|FROM|VIA|CTC))$/i;

/**
 * A `rule` or a `placeTitle` is the bulletin's wherever it stands. A `place` or a `heading` could also be
 * the end of a wrapped sentence, so the layout decides.
 */
type LineKind = 'blank' | 'rule' | 'placeTitle' | 'place' | 'heading' | 'text';

interface Surroundings {
  places: readonly string[];
  nextPlaces: readonly string[];
  /** The NOTAM is in capitals, so that words in mixed case are the bulletin's. */
  capitals: boolean;
  /** The nearest line below that is not blank. */
  below: string;
  /** Neither a blank line nor the name of a place lies between this line and the next NOTAM. */
  touchesNext: boolean;
}

function kindOf(
  written: string,
  { places, nextPlaces, capitals, below, touchesNext }: Surroundings,
): LineKind {
  if (written === '') return 'blank';
  if (written.length > LONGEST_TITLE) return 'text';
  const line = written.toUpperCase();
  if (RULE.test(line) || PAGE_NUMBER.test(line)) return 'rule';
  const rest = line.replace(SECTION_WORD, '');
  if (rest !== line && !/[\w.]/.test(rest)) return DECORATED.test(line) ? 'rule' : 'heading';

  const titleShaped = CODE_AND_NAME.test(rest);
  const place = Array.from(
    rest.matchAll(LEADING_OR_BRACKETED_CODE),
    ([, first, inner]) => first ?? inner ?? '',
  )
    // A title says KPDX where the FAA's format says PDX.
    .flatMap((code) => [code, code.replace(/^[KP]/, '')])
    .find((code) => nextPlaces.includes(code));
  if (place && !/\d|\.$/.test(rest)) {
    if (!places.includes(place)) return titleShaped || DECORATED.test(line) ? 'placeTitle' : 'place';
    if (titleShaped && touchesNext) return 'heading';
  }
  const emptySection = NOTHING_LISTED.test(line) || (titleShaped && NOTHING_LISTED.test(below));
  return emptySection || (capitals && MIXED_CASE.test(written)) ? 'heading' : 'text';
}

/** `places` are this NOTAM's locations, and `nextPlaces` those of the one that follows. */
export function withoutTitles(
  text: string,
  places: readonly string[],
  nextPlaces: readonly string[],
): string {
  const lines = text.trimStart().replace(/\n$/, '').split('\n');
  const bulletinEnd = lines.findIndex((line) => BULLETIN_END.test(line.toUpperCase()));
  if (bulletinEnd > 0) lines.length = bulletinEnd;

  const capitals = lines[0] === lines[0]?.toUpperCase();
  const around = { places, nextPlaces, capitals, below: '', touchesNext: true };
  let end = lines.length;
  for (let index = lines.length - 1; index > 0; index--) {
    const line = lines[index] ?? '';
    const kind = kindOf(line, around);
    const continuesSentence = kind === 'place' && UNFINISHED.test(lines[index - 1] ?? '');
    if (kind === 'text' || continuesSentence) break;
    if (kind === 'place' ? around.touchesNext : kind !== 'heading') end = index;
    around.touchesNext &&= kind === 'rule' || kind === 'heading';
    around.below = line.toUpperCase() || around.below;
  }
  // With no title over it, a NIL is the text's own last word.
  const firstCut = lines.findIndex((line, index) => index >= end && line !== '');
  return lines.slice(0, lines[firstCut]?.trim().toUpperCase() === 'NIL' ? firstCut + 1 : end).join('\n');
}
