import fc from 'fast-check';
import { expect, it } from 'vitest';
import { rate } from '../../../core/category/rate';
import { SEVERITY, STANDARD_RULES } from '../../../core/category/rules';
import { decodeMetar } from '../../../core/reports/decode/decodeMetar';
import { decodeTaf } from '../../../core/reports/decode/decodeTaf';
import { forecastAt } from '../../../core/reports/forecast';
import { describeWeather } from '../../../core/reports/weatherWords';
import { contextAt, withoutRaw } from './builders';

const METARS = [
  'METAR KMSN 151153Z AUTO 04012G22KT 010V080 1 1/4SM R36/4000VP6000FT -FZRA BR SCT004 OVC009 M01/M02 A2971 RMK AO2',
  'SPECI COR ULLI 151130Z VRB02MPS 6000 0900NE VCTS FEW003 BKN004CB 12/11 Q1002 RERA TEMPO 0300 FG',
];
const TAFS = [
  'TAF AMD EGPF 151100Z 1512/1618 23015KT 9999 BKN025 BECMG 1514/1516 4000 RA BKN008 PROB30 TEMPO 1520/1524 0800 FG BECMG 1606/1609 CAVOK',
  'TAF KMSN 151130Z 1512/1612 04012KT P6SM SKC FM151800 06015G25KT 1 1/2SM -SN OVC008 TEMPO 1519/1523 1/4SM +SN VV002 FM160400 33010KT 5SM BKN020',
];
const RUNS = { numRuns: 2000 };

const clean = fc.constantFrom(...METARS, ...TAFS);
const token = fc.constantFrom(...[...METARS, ...TAFS].join(' ').split(' '));
const edit = fc.tuple(
  fc.nat(150),
  fc.nat(3),
  fc.oneof(fc.stringMatching(/^[A-Z0-9 /+-]{0,2}$/), fc.stringMatching(/^\d$/), token),
);
const damaged = fc
  .tuple(clean, fc.array(edit, { maxLength: 6 }))
  .map(([text, edits]) =>
    edits.reduce((raw, [at, cut, added]) => raw.slice(0, at) + added + raw.slice(at + cut), text),
  );
const shuffled = fc
  .array(token, { maxLength: 40, size: 'max' })
  .map((tokens) => `EGPF 151100Z 1512/1618 ${tokens.join(' ')}`);
const anyText = fc.oneof(damaged, shuffled, fc.string({ unit: 'binary' }));

function expectSound(conditions) {
  expect(conditions.category).toBe(rate(conditions, STANDARD_RULES).category);
  expect(conditions.windDirDeg ?? 0).toBeLessThanOrEqual(360);
  expect(conditions.visibilitySm ?? 0).toBeGreaterThanOrEqual(0);
  expect(conditions.clearSky !== null && conditions.layers.length > 0).toBe(false);
  for (const group of conditions.wx) expect(describeWeather(group)).toMatch(/^[a-z][a-z ,-]+$/);
}

it('decodes any text to a sound METAR that survives storage', () => {
  fc.assert(
    fc.property(anyText, (raw) => {
      const report = decodeMetar(raw, contextAt());
      expect(JSON.parse(JSON.stringify(report))).toEqual({ ...report, raw });
      expectSound(report);
      if (report.status !== 'decoded') expect(report.category).toBe('UNKNOWN');
      if (report.minVisibilitySm !== null) expect(report.minVisibilitySm).toBeLessThan(report.visibilitySm);
    }),
    RUNS,
  );
});

it('decodes any text to a sound TAF, with a forecast for all of its validity', () => {
  fc.assert(
    fc.property(anyText, (raw) => {
      const report = decodeTaf(raw, contextAt());
      const isDecoded = report.status === 'decoded';
      expect(JSON.parse(JSON.stringify(report))).toEqual({ ...report, raw });
      expect(report.periods[0]?.change).toBe(isDecoded ? 'FM' : undefined);
      for (const period of report.periods) {
        expectSound(period);
        expect(period.to).toBeGreaterThanOrEqual(period.from);
      }
      for (const time of [report.validFrom, report.validTo - 1])
        expect(forecastAt(report, time, STANDARD_RULES) !== null).toBe(isDecoded);
    }),
    RUNS,
  );
});

it('reads any case, spacing and line ending as it reads clean text', () => {
  const gaps = fc.array(fc.constantFrom(' ', '   ', '\t', '\n', '\r\n     ', '\u00a0'), { minLength: 1 });
  fc.assert(
    fc.property(
      clean,
      gaps,
      fc.constantFrom('', ' ', '\ufeff'),
      fc.constantFrom('', '=', ' =\r\n'),
      (raw, spaces, start, end) => {
        const untidy = start + raw.toLowerCase().replace(/ /g, (_, at) => spaces[at % spaces.length]) + end;
        const decode = TAFS.includes(raw) ? decodeTaf : decodeMetar;
        expect(withoutRaw(decode(untidy, contextAt()))).toEqual(withoutRaw(decode(raw, contextAt())));
      },
    ),
  );
});

it.each(METARS)('never passes a cut-off report as whole and better: %s', (raw) => {
  const whole = decodeMetar(raw, contextAt());
  const ceilingAt = raw.search(/BKN|OVC/);
  for (let length = ceilingAt + 'BKN'.length; length < raw.length; length++) {
    const { category, partial } = rate(decodeMetar(raw.slice(0, length), contextAt()), STANDARD_RULES);
    expect(partial || SEVERITY[category] >= SEVERITY[whole.category]).toBe(true);
  }
});
