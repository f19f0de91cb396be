import { expect, it } from 'vitest';
import { readBulletin } from '../../../core/notams/read/readBulletin';
import { icaoNotam } from './builders';

const NEXT = icaoNotam({ heading: 'B0007/27 NOTAMN', place: 'EDDN' });
const textBeforeNext = (text: string) => readBulletin(`${icaoNotam({ text })}\n${NEXT}`).notices[0]?.text;

it.each([
  '\n\nEDDN - NUERNBERG',
  '\n-----\n== EDDN ==',
  '\n\nEDDN\n',
  '\n\nALTERNATE 1\nEDDN/NUE NUERNBERG\n==========\n\nRUNWAY',
  '\n\nAERODROME (DESTINATION) - EDDN (NUERNBERG)\n',
  '\n++++ APPROACH PROCEDURES ++++',
  '\nPage 2 of 7\n',
  '\nEND OF BULLETIN\nPRINTED FOR CREW 12',
])('leaves the titles %j out of the text above them', (titles) => {
  expect(textBeforeNext(`TWY N CLSD${titles}`)).toBe('TWY N CLSD');
});

it('knows a title with an ICAO code over a NOTAM in FAA format', () => {
  const text = `${icaoNotam({ text: 'ONE' })}\n\nKPDX - PORTLAND\n!PDX 03/001 PDX AD AP CLSD 2703011400-PERM`;
  expect(readBulletin(text).notices[0]?.text).toBe('ONE');
});

it.each([
  ['its limits', icaoNotam({ text: 'UAS\nF) GND G) FL050\nCTC TWR' }), 'UAS\nLimits: GND to FL050\nCTC TWR'],
  ['a bracket', `(${icaoNotam({ text: 'CRANES\n1)\nTWY B' })}`, 'CRANES\n1)\nTWY B'],
])('keeps the text of a NOTAM that runs on after %s', (_, notam, text) => {
  expect(readBulletin(`${notam}\n\nEDDN - NUERNBERG\n${NEXT}`).notices[0]?.text).toBe(text);
});

it.each([
  'AD CLSD\n\nEXC HEL',
  'AD CLSD\n\nNOTE - PPR',
  'AD CLSD\n\nFUEL (AVGAS) NOT AVBL',
  'AD CLSD\n\nEDDM - USE CAUTION',
  'AD CLSD\n\nNO NOTAM WILL ANNOUNCE REOPENING',
  'AD CLSD\n*** NO EXCEPTIONS ***',
  'EXCEPTIONS\n\nNIL',
  'NOT AVBL\n\nAPPROACH LIGHTING',
  'NOT AVBL\n-- RUNWAY LIGHTING',
  'AD CLSD\n\nContact ops on 555 0100',
  'AD CLSD\n\nEDDN AVBL AS ALTN',
  'AD CLSD. PLAN\nEDDN INSTEAD',
  'ALTN\nEDDN - NUERNBERG',
  'CTC TWR BEFORE\nDEPARTURE',
  'EXPECT DIVERSION TO\nEDDN OR EDDS',
  'SEE AIP\nEDDN AD 2.10',
  'SEE ALSO\nA0099/27 NOTAMN FOR DETAILS',
  'RWY  TORA\n---------\n08L  2100',
])('keeps every line of %j', (text) => {
  expect(textBeforeNext(text)).toBe(text.toUpperCase());
  expect(textBeforeNext(`${text}\n\nEDDN - NUERNBERG`)).toBe(text.toUpperCase());
});

it('keeps what looks like a title when the sentence above leads into it', () => {
  const text = 'DIVERT TO:\n\nEDDN - NUERNBERG';
  expect(textBeforeNext(text)).toBe(text);
});
