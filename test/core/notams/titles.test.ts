import { expect, it } from 'vitest';
import { readBulletin } from '../../../core/notams/read/readBulletin';
import { icaoNotam } from './builders';

const NEXT = icaoNotam({ heading: 'B0007/27 NOTAMN', place: 'EDDN' });
const textBeforeNext = (text: string) => readBulletin(`${icaoNotam({ text })}\n${NEXT}`).notices[0]?.text;

it.each([
  '\nEDDN - NUERNBERG',
  '\nEDDN NUERNBERG',
  '\n\nEDDN\n',
  '\n\nALTERNATE 1\nEDDN/NUE NUERNBERG\n==========\n\nRUNWAY',
  '\n\nAERODROME (DESTINATION) - EDDN (NUERNBERG)\n',
  '\n\nNUERNBERG (EDDN)',
  '\n++++ APPROACH PROCEDURES ++++',
  '\n\nEDMA - AUGSBURG\nNIL\n\nEDDN - NUERNBERG',
  '\nPage 2 of 7\n\nAlbrecht Dürer Airport',
  '\n\nEN-ROUTE INFORMATION:\n',
  '\nEND OF BULLETIN\nPRINTED FOR CREW 12',
])('leaves the titles %j out of the text above them', (titles) => {
  expect(textBeforeNext(`TWY N CLSD${titles}`)).toBe('TWY N CLSD');
});

it('knows a title with an ICAO code over a NOTAM in FAA format', () => {
  const text = `${icaoNotam({ text: 'ONE' })}\n\nKPDX - PORTLAND\n!PDX 03/001 PDX AD AP CLSD 2703011400-PERM`;
  expect(readBulletin(text).notices[0]?.text).toBe('ONE');
});

it("leaves out an airport's title that is repeated over each of its NOTAMs", () => {
  const text = ['ONE', 'TWO'].map((text) => `EDDM - MUENCHEN\n${icaoNotam({ text })}`).join('\n\n');
  expect(readBulletin(text).notices[0]?.text).toBe('ONE');
});

it.each([
  'AD CLSD\n\nEXC HEL',
  'AD CLSD\n\nNOTE - PPR',
  'AD CLSD\n\nFUEL (AVGAS) NOT AVBL',
  'AD CLSD\n\nEDDM - USE CAUTION',
  'AD CLSD\n\nNO NOTAM WILL ANNOUNCE REOPENING',
  'AD CLSD\n*** NO EXCEPTIONS ***',
  'EXCEPTIONS\n\nNIL',
  'CTC TWR BEFORE\nDEPARTURE',
  'EXPECT DIVERSION TO\nEDDN OR EDDS',
  'SEE AIP\nEDDN AD 2.10',
  'SEE ALSO\nA0099/27 NOTAMN FOR DETAILS',
  'RWY  TORA\n---------\n08L  2100',
])('keeps every line of %j', (text) => {
  expect(textBeforeNext(text)).toBe(text);
  expect(textBeforeNext(`${text}\n\nEDDN - NUERNBERG`)).toBe(text);
});
