import { describe, expect, it } from 'vitest';
import { readBulletin } from '../../../core/notams/read/readBulletin';
import { BULLETIN, icaoNotam, march } from './builders';

const first = (text: string) => readBulletin(text).notices[0];

describe('the ICAO format', () => {
  it('keeps the schedule and the limits in the text, and every location', () => {
    expect(readBulletin(BULLETIN).notices[1]).toEqual({
      number: 'A0102/27',
      locations: ['EDDM', 'EDMO'],
      validFrom: march(2),
      validTo: Date.UTC(2027, 3, 2),
      permanent: false,
      estimatedEnd: true,
      text: 'Schedule: MON-FRI 0800-1600\nUAS FLIGHTS WI 2NM OF ARP\n\nCTC TWR BEFORE START\nLimits: GND to 400FT AGL',
      ends: { number: 'A0090/27', how: 'Replaced' },
    });
  });

  it.each([
    ['PERM', { validTo: null, permanent: true }],
    ['UFN', { validTo: null, permanent: false }],
    ['2703052400', { validTo: march(6), estimatedEnd: false }],
    ['2703051800EST', { validTo: march(5, 18), estimatedEnd: true }],
  ])('reads the end %s', (to, expected) => expect(first(icaoNotam({ to }))).toMatchObject(expected));

  it('takes a lettered list in the text for text', () => {
    const text = 'MASTS:\nA) 10FT\nB) 20FT\nC) 30FT\nD) 40FT\nE) 50FT\nF) 60FT\nG) 70FT\nH) 80FT';
    expect(first(icaoNotam({ text }))).toMatchObject({ text, validTo: march(5, 18) });
  });

  it('drops the brackets round a NOTAM and keeps those in its text', () => {
    const text = '1) CRANE (LGTD\nAT NIGHT)\n2) MAST (UNLGTD)';
    expect(first(`(${icaoNotam({ text })})\nNNNN\nANY TITLE (EDDN)`)?.text).toBe(text);
  });

  it('reads a number that comes without NOTAMN', () => {
    expect(first(icaoNotam({ heading: 'A0101/27' }))).toEqual(first(icaoNotam()));
  });

  it('names the part of a long NOTAM, and takes no word of that for a location', () => {
    expect(first(icaoNotam({ place: 'EDDM PART 1 OF 2' }))).toMatchObject({
      locations: ['EDDM'],
      text: 'PART 1 OF 2\nRWY 08L/26R CLSD',
    });
  });
});

describe('the FAA format', () => {
  it('reads domestic and FDC NOTAMs', () => {
    expect(readBulletin(BULLETIN).notices.slice(2)).toMatchObject([
      {
        number: '03/012',
        locations: ['PDX'],
        validFrom: march(1, 14),
        validTo: march(1, 22),
        text: 'TWY B BTN TWY B2 AND\nTWY B4 CLSD',
      },
      { number: 'FDC 7/4410', locations: ['PDX'], validTo: null, permanent: true },
    ]);
  });

  it('files a NOTAM under the place affected, not its issuer', () => {
    expect(first('!MMV 03/002 7S3 AD AP CLSD 2703011400-2703012200')?.locations).toEqual(['7S3']);
  });

  it('takes the last period for its own, even when wrapped', () => {
    expect(
      first('!PDX 03/013 PDX WIP WAS 2701010000-2701020000\n\nNOW 2703011400-\n2703012200\nEST'),
    ).toMatchObject({
      validFrom: march(1, 14),
      estimatedEnd: true,
      text: 'WIP WAS 2701010000-2701020000\n\nNOW',
    });
  });

  it.each([
    [' EXC\nHEL\n\nANY TITLE', 'AD AP CLSD EXC\nHEL'],
    ['\nEXC HEL\nCREATED: 01 Mar 2027 09:00:00', 'AD AP CLSD\nEXC HEL'],
    ['\nEXC HEL', 'AD AP CLSD\nEXC HEL'],
    ['.\nRUNWAY NOTAMS', 'AD AP CLSD'],
  ])('tells text from titles in %j after the period', (rest, text) => {
    expect(first(`!PDX 03/015 PDX AD AP CLSD 2703011400-2703012200${rest}`)?.text).toBe(text);
  });

  it('reads one whose exclamation mark was not copied', () => {
    expect(first('PDX 03/012 PDX TWY B CLSD 2703011400-2703012200')?.text).toBe('TWY B CLSD');
  });
});

describe('a bulletin', () => {
  it.each([
    ['Windows line ends', BULLETIN.replaceAll('\n', '\r\n')],
    ['telex line ends', BULLETIN.replaceAll('\n', '\r\r\n')],
    ['old Mac line ends', BULLETIN.replaceAll('\n', '\r')],
    ['Unicode line ends', BULLETIN.replaceAll('\n', '\u2028')],
    ['lower case', BULLETIN.toLowerCase()],
    ['non-breaking spaces', BULLETIN.replaceAll(' ', '\u00A0')],
    ['en dashes', BULLETIN.replaceAll('-', '\u2013')],
    ['invisible marks', `\uFEFF${BULLETIN.replaceAll('/', '/\u200B')}`],
    ['trailing spaces', BULLETIN.replaceAll('\n', ' \t\n')],
  ])('reads the same with %s', (_, text) => expect(readBulletin(text)).toEqual(readBulletin(BULLETIN)));

  const two = `${icaoNotam()}\n${icaoNotam({ heading: 'A0102/27 NOTAMN' })}`;
  it.each([
    ['indented', two.replace(/^/gm, '   ')],
    ['on one line', two.replaceAll('\n', ' ')],
  ])('reads the same when %s', (_, text) => expect(readBulletin(text)).toEqual(readBulletin(two)));

  it('lists a repeated NOTAM once', () => {
    expect(readBulletin(BULLETIN + BULLETIN).notices).toHaveLength(4);
  });

  it.each([
    ['a day that does not exist', icaoNotam({ from: '2702300600' })],
    ['an hour that does not exist', icaoNotam({ to: '2703052500' })],
    ['an end before its start', icaoNotam({ to: '2702010000' })],
    ['an end cut short', icaoNotam({ to: '27030518' })],
    ['no text', icaoNotam({ text: '' })],
    ['no number', icaoNotam({ heading: '' })],
    ['only a number', 'A0200/27 NOTAMN'],
    ['no period', '!PDX 03/014 PDX RWY 03/21 CLSD'],
    ['its period in words', 'A0200/27 - TWY K CLSD. 01 MAR 06:00 2027 UNTIL 02 MAR 06:00 2027.'],
  ])('counts a NOTAM with %s as unreadable, and leaves its neighbours whole', (_, broken) => {
    const { notices, unreadable } = readBulletin(
      [icaoNotam({ text: 'ONE' }), broken, icaoNotam({ text: 'TWO' })].join('\n'),
    );
    expect(notices.map(({ text }) => text)).toEqual(['ONE', 'TWO']);
    expect(unreadable).toHaveLength(1);
  });
});
