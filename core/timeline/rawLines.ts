// Sets a raw TAF out as forecasters write it, a line for each change. Only the spaces between its words alter.
interface RawLine {
  /** The words that open a change, such as `PROB30 TEMPO 1514/1518`. The first line has none. */
  opening: string[];
  rest: string[];
}

const CHANGE = /^(FM\d{4,}Z?|FM|BECMG|TEMPO|INTER|PROB\d*|RMK)$/;
const TIME_OR_PERCENT = /^(\d{4}\/\d{4}|\d{6}|\d\d)$/;

export function rawLines(raw: string): RawLine[] {
  const lines: RawLine[] = [];
  for (const word of raw.match(/\S+/g) ?? []) {
    const line = lines.at(-1);
    const stillOpening = line?.rest.length === 0;
    if (stillOpening && (CHANGE.test(word) || TIME_OR_PERCENT.test(word))) line.opening.push(word);
    else if (CHANGE.test(word)) lines.push({ opening: [word], rest: [] });
    else if (line) line.rest.push(word);
    else lines.push({ opening: [], rest: [word] });
  }
  return lines;
}
