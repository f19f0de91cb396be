import { describe, expect, it } from 'vitest';
import { decodeTaf } from '../../../core/reports/decode/decodeTaf';
import { metresToSm } from '../../../core/units/convert';
import { contextAt, layer, march, taf, withoutRaw } from './builders';

const outline = ({ periods }) =>
  periods.map(({ change, probability, from, to }) => [change, probability, from, to]);

describe('the heading', () => {
  it('gives the station, the time of issue and the validity', () => {
    expect(taf('23005KT CAVOK')).toMatchObject({
      id: `EGPF-${march(15, 11)}`,
      icao: 'EGPF',
      status: 'decoded',
      amended: false,
      corrected: false,
      issuedAt: march(15, 11),
      validFrom: march(15, 12),
      validTo: march(16, 18),
    });
  });

  it.each([
    ['TAF AMD EGPF 151100Z 1512/1612', { amended: true }],
    ['TAF EGPF 151100Z 1512/1612 AMD', { amended: true }],
    ['TAF EGPF COR 151100Z 1512/1612', { corrected: true }],
    ['TAF EGPF 1512/1612', { issuedAt: march(15, 12) }],
    ['EGPF 152300Z 1524/1624', { validFrom: march(16, 0), validTo: march(17, 0) }],
  ])('reads %s', (heading, expected) => {
    expect(decodeTaf(`${heading} 23005KT 9999 NSC`, contextAt())).toMatchObject({
      icao: 'EGPF',
      periods: [{ windKt: 5, category: 'VFR' }],
      ...expected,
    });
  });

  it.each([
    ['TAF EGPF 151100Z NIL=', 'nil'],
    ['TAF AMD EGPF 151100Z 1512/1612 CNL', 'cancelled'],
    ['TAF EGPF 151100Z 1512/1612', 'undecodable'],
    ['TAF EGPF 151100Z 23005KT 9999 NSC', 'undecodable'],
    ['TAF EGPF 151100Z 1512/2612 23005KT CAVOK', 'undecodable'],
    ['no forecast today', 'undecodable'],
  ])('gives "%s" no periods', (raw, status) => {
    expect(decodeTaf(raw, contextAt())).toMatchObject({ raw, status, periods: [] });
  });
});

describe('periods', () => {
  it('runs each FM to the next, and leaves other periods their written window', () => {
    const report = taf(
      '9999 NSC TEMPO 1513/1517 RA FM151530 8000 NSC BECMG 1522/1524 BKN010 PROB30 1602/1605 FG PROB40 TEMPO 1605/1607 DZ INTER 1610/1612 SHRA',
    );
    expect(outline(report)).toEqual([
      ['FM', null, march(15, 12), march(15, 15, 30)],
      ['TEMPO', null, march(15, 13), march(15, 17)],
      ['FM', null, march(15, 15, 30), march(16, 18)],
      ['BECMG', null, march(15, 22), march(16, 0)],
      ['PROB', 30, march(16, 2), march(16, 5)],
      ['TEMPO', 40, march(16, 5), march(16, 7)],
      ['TEMPO', null, march(16, 10), march(16, 12)],
    ]);
  });

  it('crosses the end of a year', () => {
    const { validTo, periods } = decodeTaf(
      'EGPF 311700Z 3118/0124 CAVOK FM010300 0500 FG VV001',
      contextAt(Date.UTC(2026, 11, 31, 17)),
    );
    expect([periods[1].from, validTo]).toEqual([Date.UTC(2027, 0, 1, 3), Date.UTC(2027, 0, 2)]);
  });

  it('reads 31 April as 1 May', () => {
    const { periods } = decodeTaf(
      'EGPF 301700Z 3018/3118 CAVOK TEMPO 3103/3107 0500 FG',
      contextAt(Date.UTC(2027, 3, 30, 17)),
    );
    expect(periods[1]).toMatchObject({ from: Date.UTC(2027, 4, 1, 3), to: Date.UTC(2027, 4, 1, 7) });
  });

  it.each([
    'TX12/1514Z TNM02/1605Z',
    'WS015/27045KT 620304 520009 QNH2987INS',
    'LAST NO AMDS AFT 1520 NEXT 1604',
    'AMD LTD TO CLD VIS AND WIND 1604/1611',
    'AUTOMATED SENSOR METWATCH 1522 TIL 1611 FN20011',
    'WND 31020KT AFT 1603',
    'COR 1120',
    'T 11 13 Q 1007 1008',
    'RMK NXT FCST BY 151800Z',
  ])('finds no weather in "%s"', (ending) => {
    const forecast = '23005KT 9999 FEW030 TEMPO 1514/1518 25015KT BKN020';
    expect(withoutRaw(taf(`${forecast} ${ending}`))).toEqual(withoutRaw(taf(forecast)));
  });

  it('reads on after plain language in the middle', () => {
    expect(taf('23005KT 9999 FEW030 WND 200V280 AFT 1515 BECMG 1520/1521 0800 FG').periods).toMatchObject([
      { category: 'VFR' },
      { category: 'LIFR' },
    ]);
  });
});

describe('inheritance', () => {
  const last = (changes) => taf(`23015G25KT 4000 RA BKN008 ${changes}`).periods.at(-1);

  it('carries on what a change does not mention', () => {
    expect(last('BECMG 1514/1516 31008KT')).toMatchObject({
      windDirDeg: 310,
      gustKt: null,
      visibilitySm: metresToSm(4000),
      wx: ['RA'],
      layers: [layer('BKN', 800)],
      category: 'IFR',
    });
  });

  it('carries nothing into an FM', () => {
    expect(last('FM151500 31008KT SCT030')).toMatchObject({
      visibilitySm: null,
      wx: [],
      layers: [layer('SCT', 3000)],
    });
  });

  it('carries nothing out of a TEMPO', () => {
    expect(last('TEMPO 1513/1515 0500 FG BECMG 1516/1518 SCT030')).toMatchObject({
      visibilitySm: metresToSm(4000),
      wx: ['RA'],
    });
  });

  it('ends weather at NSW, and cloud too at CAVOK', () => {
    expect(last('BECMG 1514/1516 NSW')).toMatchObject({ wx: [], category: 'IFR' });
    expect(last('BECMG 1514/1516 CAVOK')).toMatchObject({
      wx: [],
      layers: [],
      clearSky: 'CAVOK',
      category: 'VFR',
    });
  });

  it('does not call fog CAVOK', () => {
    expect(taf('23005KT CAVOK PROB30 1603/1607 0400 FG').periods[1]).toMatchObject({
      clearSky: 'NSC',
      category: 'LIFR',
    });
  });

  it('inherits by time, not by place in the text', () => {
    expect(last('BECMG 1520/1522 CAVOK TEMPO 1513/1516 27030KT').category).toBe('IFR');
  });

  it('inherits the worse side of a change that is under way', () => {
    expect(last('BECMG 1514/1518 CAVOK TEMPO 1515/1520 27030KT').category).toBe('IFR');
    expect(last('BECMG 1514/1518 CAVOK TEMPO 1518/1520 27030KT').category).toBe('VFR');
  });
});

describe('a change whose time or keyword is lost', () => {
  const second = (change) =>
    outline(taf(`23005KT 2000 BR BKN004 ${change} 27010KT 9999 SCT030 FM160600 CAVOK`))[1];

  it.each(['FM15180', 'FM1518', 'FM', 'FM141800', 'FM159900', 'BECMG 1518/152', 'BECMG'])(
    'spreads %s until the next change',
    (change) => {
      expect(second(change)).toEqual(['BECMG', null, march(15, 12), march(16, 6)]);
    },
  );

  it.each([
    ['1514/1518', march(15, 14), march(15, 18)],
    ['TEMPO 1514/151', march(15, 12), march(16, 18)],
    ['TEMPO 1514/1418', march(15, 14), march(16, 18)],
    ['TEMPO 2514/1518', march(15, 12), march(15, 18)],
    ['', march(15, 12), march(16, 18)],
  ])('reads "%s" as a TEMPO over all the time that it may mean', (change, from, to) => {
    expect(second(change)).toEqual(['TEMPO', null, from, to]);
  });

  it('does not let the halves of a window hide the visibility', () => {
    expect(taf('23005KT CAVOK TEMPO 1603 1607 0300 FG').periods[1].visibilitySm).toBe(metresToSm(300));
  });
});
