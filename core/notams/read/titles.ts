// Tells a bulletin's titles from the last lines of a NOTAM. A line that could be either stays in the text.
import { takeWhile } from 'es-toolkit';

const LONGEST_TITLE = 160;

const SECTION_WORD =
  /\b(?:AERODROMES?|AIRPORTS?|DEPARTURE|DESTINATION|ARRIVAL|ALTERNATES?(?: \d\b)?|ALTN|EN-? ?ROUTE|FIRS?|NAV(?:IGATION|AIDS?)?|WARNINGS|RUNWAYS?|TAXIWAYS?|APRONS?|OBSTACLES?|OBSTRUCTIONS?|AIRSPACE|COMMUNICATIONS?|SERVICES?|APPROACH|PROCEDURES?|LIGHTING|GENERAL|OTHER|MILITARY|COMPANY|INFORMATION|FDC|NOTAMS?)\b/g;
const DIVIDER = /^(?: *[-=_*+#~][-=_*+#~ ]{2,}|\W*PAGE \d+ ?(?:OF|\/) ?\d+\W*|NNNN|)$/;
const FRAMED = /^ *[-=_*+#~]{2}.*[-=_*+#~]{2}$/;
const BULLETIN_END = /^\W*END OF (?:THE )?(?:BULLETIN|BRIEFING|PIB|REPORT|NOTAMS?)\W*$/;
/** "EGKK", "EGKK - GATWICK", "EGKK (GATWICK)" or "EGKK/LGW GATWICK". */
const CODE_AND_NAME = /^\W*([A-Z]{4})(?:(?: +- | +\(| ?\/[A-Z]{3}\b)[^\d.:]*|\W*)$/;
const UNFINISHED = /(?:[,:]|\b(?:TO|AT|OF|OR|AND|FOR|FM|FROM|VIA|CTC|USE))$/;

/** A `section` such as APPROACH LIGHTING, or a `place`, could also be an entry of a list in the text. */
type LineKind = 'divider' | 'place' | 'section' | 'text';

function kindOf(line: string, newPlaces: readonly string[]): LineKind {
  if (line.length > LONGEST_TITLE) return 'text';
  if (DIVIDER.test(line) || BULLETIN_END.test(line)) return 'divider';
  const rest = line.replace(SECTION_WORD, '');
  if (rest !== line && !/[\w.]/.test(rest)) return FRAMED.test(line) ? 'divider' : 'section';
  const code = CODE_AND_NAME.exec(rest)?.[1] ?? '';
  // A title says KPDX where the FAA's format says PDX.
  return newPlaces.includes(code) || newPlaces.includes(code.replace(/^[KP]/, '')) ? 'place' : 'text';
}

/**
 * For a text without an end mark. Words are cut from it only where a title, set apart from the text, names one of
 * `newPlaces`: the locations that the next NOTAM has and this one has not.
 */
export function withoutTitles(text: string, newPlaces: readonly string[]): string {
  const lines = takeWhile(text.trim().split('\n'), (line) => !BULLETIN_END.test(line));
  let end = lines.length;
  let below: LineKind = 'divider';
  for (let index = lines.length - 1; index > 0; index--) {
    const kind = kindOf(lines[index] ?? '', newPlaces);
    if (kind === 'text') break;
    if (kind === 'divider' && below !== 'section') {
      end = index;
      below = kind;
    } else if (kind === 'place' || below === 'divider') below = kind;
  }
  return (UNFINISHED.test(lines[end - 1] ?? '') ? lines : lines.slice(0, end)).join('\n');
}

/** What still belongs to a NOTAM after its end mark: the rest of that line, and those down to a gap or a title. */
export function runOn(rest: string, newPlaces: readonly string[]): string {
  const [sameLine, ...lines] = rest.split('\n');
  return [sameLine, ...takeWhile(lines, (line) => kindOf(line, newPlaces) === 'text')].join('\n');
}
