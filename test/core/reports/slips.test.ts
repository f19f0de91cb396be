import { expect, it } from 'vitest';
import { rate } from '../../../core/category/rate';
import { STANDARD_RULES } from '../../../core/category/rules';
import { metar, taf, withoutRaw } from './builders';

it.each([
  ['230/08KT', '23008KT'],
  ['23008 KT', '23008KT'],
  ['2300 8KT 0400', '23008KT 0400'],
  ['23018 G32KT', '23018G32KT'],
  ['23018G32', '23018G32KT'],
  ['23018KTG32KT', '23018G32KT'],
  ['2301832KT', '23018G32KT'],
  ['23008K', '23008KT'],
  ['23004MS', '23004MPS'],
  ['VBR02KT', 'VRB02KT'],
  ['CALM', '00000KT'],
  ['23008KT190V260', '23008KT 190V260'],
  ['1 1/2 SM', '1 1/2SM'],
  ['600 FG', '0600 FG'],
  ['99999', '9999'],
  ['9999/6000', '6000'],
  ['3000-DZ', '3000 -DZ'],
  ['CAVOC', 'CAVOK'],
  ['-SN/BR', '-SN BR'],
  ['HVYSN', '+SN'],
  ['X7TSRA', 'TSRA'],
  ['BKN 006', 'BKN006'],
  ['BKNOO6', 'BKN006'],
  ['BNK006', 'BKN006'],
  ['0VC006', 'OVC006'],
  ['OV006', 'OVC006'],
  ['SCT018 CB', 'SCT018CB'],
  ['SCT018TCU/CB', 'SCT018CB'],
  ['SCT004BKN006', 'SCT004 BKN006'],
  ['BKN00607/06', 'BKN006 07/06'],
  ['07/06Q1004', '07/06 Q1004'],
  ['07/6', '07/'],
  ['Q 1004', 'Q1004'],
  ['9999 WIBBLE X123 BKN006', '9999 BKN006'],
])('reads the METAR slip "%s" as "%s"', (slip, meant) => {
  expect(metar(meant).status).toBe('decoded');
  expect(withoutRaw(metar(slip))).toEqual(withoutRaw(metar(meant)));
});

it.each([
  ['FM 160600', 'FM160600'],
  ['BECMG1601/1603', 'BECMG 1601/1603'],
  ['BECMG 1601/ 1603', 'BECMG 1601/1603'],
  ['BECMG 16011603', 'BECMG 1601/1603'],
  ['BEMCG 1601/1603', 'BECMG 1601/1603'],
  ['TEMP0 1601/1603', 'TEMPO 1601/1603'],
  ['PROB 40 1601/1603', 'PROB40 1601/1603'],
  ['PRO40 1601/1603', 'PROB40 1601/1603'],
  ['TEMPO PROB40 1601/1603', 'PROB40 TEMPO 1601/1603'],
  ['PROB40TEMPO 1601/1603', 'PROB40 TEMPO 1601/1603'],
])('reads the TAF slip "%s" as "%s"', (slip, meant) => {
  const decode = (change) => taf(`23005KT 9999 FEW030 ${change} 0800 FG`).periods;
  expect(decode(meant)).toHaveLength(2);
  expect(decode(slip)).toEqual(decode(meant));
});

it.each(['BKN06', 'BKN0060', 'OVC', 'OVC0X6', 'BLM006', 'CIG006'])(
  'marks the rating as partial when %s hides the ceiling',
  (group) => {
    expect(rate(metar(`9999 FEW004 ${group} 07/06`), STANDARD_RULES)).toEqual({
      category: 'VFR',
      partial: true,
    });
  },
);

it('fills in a change that is dated the day before from the weather written ahead of it', () => {
  const { periods } = taf('23005KT 9999 FEW030 BECMG 1520/1522 BKN008 BECMG 1508/1510 27015KT');
  expect(periods.map(({ category }) => category)).toEqual(['VFR', 'IFR', 'IFR']);
});

it("takes a polar station's grid wind for no change", () => {
  expect(taf('23005KT 9999 FEW030 GRID05015G25KT').periods).toHaveLength(1);
});
