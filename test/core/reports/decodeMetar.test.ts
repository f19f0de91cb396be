import { describe, expect, it } from 'vitest';
import { decodeMetar } from '../../../core/reports/decode/decodeMetar';
import { MAX_REPORT_LENGTH } from '../../../core/reports/decode/readReport';
import { metresToSm } from '../../../core/units/convert';
import { contextAt, layer, march, metar, withoutRaw } from './builders';

it('reads every field of a full report', () => {
  const raw =
    'METAR COR EGPF 151150Z AUTO 23014G27KT 190V260 4500 1200SW R23/1400U -RA BR SCT004 BKN009CB 07/M01 Q0987';
  expect(decodeMetar(raw, contextAt())).toEqual({
    id: `EGPF-${march(15, 11, 50)}`,
    icao: 'EGPF',
    raw,
    status: 'decoded',
    observedAt: march(15, 11, 50),
    auto: true,
    corrected: true,
    windDirDeg: 230,
    windVariable: false,
    windKt: 14,
    gustKt: 27,
    windFromDeg: 190,
    windToDeg: 260,
    visibilitySm: metresToSm(4500),
    visibilityBound: 'exact',
    minVisibilitySm: metresToSm(1200),
    minVisibilityDirection: 'SW',
    wx: ['-RA', 'BR'],
    layers: [layer('SCT', 400), layer('BKN', 900, 'CB')],
    clearSky: null,
    tempC: 7,
    dewpointC: -1,
    altimeterHpa: 987,
    category: 'IFR',
    fetchedAt: march(15, 12) + 1,
  });
});

describe('groups', () => {
  it.each([
    ['00000KT', 0, 0, null],
    ['36007KT', 360, 7, null],
    ['090110G145KT', 90, 110, 145],
    ['12005G11MPS', 120, 10, 21],
    ['12037KMH', 120, 20, null],
    ['25060GP99KT', 250, 60, 99],
    ['E18009KT', 180, 9, null],
    ['///06KT', null, 6, null],
    ['51006KT', null, 6, null],
    ['/////KT', null, null, null],
  ])('reads the wind %s', (group, windDirDeg, windKt, gustKt) => {
    expect(metar(`${group} 9999`)).toMatchObject({ windDirDeg, windKt, gustKt, windVariable: false });
  });

  it('gives a variable wind no direction', () => {
    expect(metar('VRB03KT')).toMatchObject({ windDirDeg: null, windVariable: true, windKt: 3 });
  });

  it.each([
    ['0000', 0, 'exact'],
    ['0350', metresToSm(350), 'exact'],
    ['6000M', metresToSm(6000), 'exact'],
    ['800M', metresToSm(800), 'exact'],
    ['2400NDV', metresToSm(2400), 'exact'],
    ['3000NE', metresToSm(3000), 'exact'],
    ['M0200', metresToSm(200), 'lessThan'],
    ['9999', metresToSm(10_000), 'orMore'],
    ['CAVOK', metresToSm(10_000), 'orMore'],
    ['35KM', metresToSm(35_000), 'exact'],
    ['7SM', 7, 'exact'],
    ['10SM', 10, 'orMore'],
    ['P6SM', 6, 'orMore'],
    ['40SM', 40, 'exact'],
    ['M1/4SM', 0.25, 'lessThan'],
    ['2 1/2SM', 2.5, 'exact'],
    ['21/2SM', 2.5, 'exact'],
    ['13/4SM', 1.75, 'exact'],
    ['3/16SM', 3 / 16, 'exact'],
    ['15/16SM', 15 / 16, 'exact'],
    ['1/0SM', null, 'exact'],
    ['////', null, 'exact'],
    ['////SM', null, 'exact'],
    ['//// R05/P2000N', null, 'exact'],
  ])('reads the visibility %s', (group, visibilitySm, visibilityBound) => {
    expect(metar(`23005KT ${group} 07/03`)).toMatchObject({ visibilitySm, visibilityBound });
  });

  it.each([
    ['OVC000', [layer('OVC', 0)]],
    ['VV002', [layer('VV', 200)]],
    ['VV///', [layer('VV', null)]],
    ['BKN012///', [layer('BKN', 1200)]],
    ['FEW///TCU', [layer('FEW', null, 'TCU')]],
    ['///034///', [layer(null, 3400)]],
    ['//////CB', [layer(null, null, 'CB')]],
    ['///TCU', [layer(null, null, 'TCU')]],
    ['SCT025CU', [layer('SCT', 2500)]],
    ['/////////', []],
  ])('reads the sky %s', (group, layers) => {
    expect(metar(`9999 ${group}`)).toMatchObject({ layers, clearSky: null });
  });

  it.each(['CAVOK', 'NSC', 'NCD', 'CLR', 'SKC'])('tells %s from a sky that was not reported', (clearSky) => {
    expect(metar(clearSky)).toMatchObject({ layers: [], clearSky });
  });

  it('keeps every layer, and rates on the lowest ceiling wherever it stands', () => {
    const { layers, category } = metar('9999 FEW010 SCT020 SCT030 BKN060 OVC090 BKN007');
    expect(layers).toHaveLength(6);
    expect(category).toBe('IFR');
  });

  it('believes cloud and visibility over a CAVOK beside them', () => {
    expect(metar('3000 BKN004 CAVOK')).toMatchObject({
      visibilitySm: metresToSm(3000),
      clearSky: null,
      category: 'LIFR',
    });
  });

  it.each([
    ['M12/M15', -12, -15],
    ['M00/M00', 0, 0],
    ['14/', 14, null],
    ['14///', 14, null],
    ['///03', null, 3],
    ['/////', null, null],
  ])('reads the temperatures %s', (group, tempC, dewpointC) => {
    expect(metar(`9999 NSC ${group}`)).toMatchObject({ tempC, dewpointC });
  });

  it.each([
    ['Q1031', 1031],
    ['A2992', expect.closeTo(1013.2, 1)],
    ['A2998 Q1015', 1015],
    ['Q1015 A2998', 1015],
    ['Q////', null],
    ['Q0102', null],
  ])('reads the pressure %s', (group, altimeterHpa) => {
    expect(metar(`9999 NSC ${group}`).altimeterHpa).toEqual(altimeterHpa);
  });

  it('keeps present weather as written, and leaves out recent weather', () => {
    expect(metar('2000 +TSRAGR VCSH BCFG BKN010 07/06 Q1001 REFZRA').wx).toEqual(['+TSRAGR', 'VCSH', 'BCFG']);
  });
});

it.each([
  'TEMPO 0500 FG',
  'BECMG FM1230 BKN003',
  'NOSIG BKN003',
  'INTER 1200/1400 SHRA',
  'FM1300 31030KT BKN003',
  'PROB30 TS',
  'BLU 0800 FG BKN001',
  'BLACKWHT OVC002',
  'RMK FG BKN003 T00721033',
  'R23/290155 WS R23 W08/S3',
  '23290155',
  '1021',
])('does not take "%s" for part of the observation', (ending) => {
  const observation = '23005KT 9999 FEW030 07/03 Q1010';
  expect(withoutRaw(metar(`${observation} ${ending}`))).toEqual(withoutRaw(metar(observation)));
});

describe('the heading', () => {
  it.each(['METAR COR EGPF 151150Z', 'EGPF COR 151150Z', 'SPECI EGPF 151150Z COR', 'EGPF 151150Z CCB'])(
    'finds the correction in %s',
    (heading) => {
      expect(decodeMetar(`${heading} 9999`, contextAt())).toMatchObject({
        icao: 'EGPF',
        observedAt: march(15, 11, 50),
        corrected: true,
        auto: false,
      });
    },
  );

  it.each(['SASA', 'FGSQ', 'K0V4', '1A5X'])('knows the station %s by its place', (icao) => {
    expect(decodeMetar(`${icao} 151150Z 9999 NSC`, contextAt())).toMatchObject({ icao, wx: [] });
  });

  it('takes a missing station and time from the context', () => {
    expect(decodeMetar('10SM BKN008', contextAt())).toMatchObject({
      icao: 'ZZZZ',
      observedAt: march(15, 12),
      visibilitySm: 10,
    });
  });

  it.each([
    ['151204Z', '2027-03-15T12:00Z', '2027-03-15T12:04Z'],
    ['312350Z', '2027-01-01T00:05Z', '2026-12-31T23:50Z'],
    ['010002Z', '2026-12-31T23:59Z', '2027-01-01T00:02Z'],
    ['292350Z', '2028-03-01T00:05Z', '2028-02-29T23:50Z'],
    ['302350Z', '2027-03-01T00:05Z', '2027-01-30T23:50Z'],
    ['142400Z', '2027-03-15T00:05Z', '2027-03-15T00:00Z'],
    ['152575Z', '2027-03-15T12:00Z', '2027-03-15T12:00Z'],
    ['151150', '2027-03-15T12:00Z', '2027-03-15T11:50Z'],
  ])('resolves %s at %s to %s', (group, reference, expected) => {
    expect(decodeMetar(`EGPF ${group} 9999`, contextAt(Date.parse(reference))).observedAt).toBe(
      Date.parse(expected),
    );
  });

  it.each(['METAR EGPH 151150Z', 'EGPH 151150Z', '= EGPH'])(
    'stops where another report begins with %s',
    (next) => {
      expect(metar(`23005KT 9999 FEW030 ${next} 0100 FG VV001`)).toMatchObject({ wx: [], category: 'VFR' });
    },
  );
});

describe('text that yields nothing', () => {
  it('tells NIL from a failure', () => {
    expect(metar('NIL=')).toMatchObject({ status: 'nil', icao: 'EGPF', category: 'UNKNOWN' });
  });

  it.each(['', ' \n', 'this is no weather report', '<html>502</html>'])('keeps %j as undecodable', (raw) => {
    expect(decodeMetar(raw, contextAt())).toMatchObject({
      status: 'undecodable',
      raw,
      icao: 'ZZZZ',
      category: 'UNKNOWN',
    });
  });

  it('reads up to the size limit and no further', () => {
    const longest = 'EGPF 151150Z 9999 RMK'.padEnd(MAX_REPORT_LENGTH, ' X');
    expect(decodeMetar(longest, contextAt()).status).toBe('decoded');
    expect(decodeMetar(`${longest}X`, contextAt())).toMatchObject({
      status: 'undecodable',
      raw: `${longest}X`,
    });
  });
});
