import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readBulletin } from '../../../core/notams/read/readBulletin';
import { BULLETIN, icaoNotam } from './builders';

const fragment = fc.oneof(fc.constantFrom(...BULLETIN.split(/(\s)/)), fc.string({ unit: 'binary' }));
const edit = fc.tuple(fc.nat(BULLETIN.length), fc.nat(30), fragment);
const damaged = fc
  .array(edit)
  .map((edits) =>
    edits.reduce((text, [at, cut, put]) => text.slice(0, at) + put + text.slice(at + cut), BULLETIN),
  );
const jumbled = fc.array(fragment, { size: 'medium' }).map((parts) => parts.join(' '));

it('never throws, and gives only whole NOTAMs, whatever the text', () => {
  fc.assert(
    fc.property(fc.oneof(damaged, jumbled), (text) => {
      for (const notice of readBulletin(text).notices) {
        expect(notice.validTo ?? Infinity).toBeGreaterThanOrEqual(notice.validFrom);
        expect(notice.number && notice.text && notice.locations[0]).toBeTruthy();
      }
    }),
    { numRuns: 500 },
  );
});

it('loses no line of a text that ends as a sentence, however much the others look like titles', () => {
  const line = fc.constantFrom(
    '',
    'RUNWAY',
    'EDDN - NUERNBERG',
    '-----',
    'NIL',
    'A) ONE',
    'F) SIX',
    '(SEE',
    'AIP)',
  );
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      const text = ['WIP', ...lines, 'USE CAUTION.'].join('\n');
      const bulletin = `${icaoNotam({ text })}\n\nEDDN - NUERNBERG\n${icaoNotam({ place: 'EDDN' })}`;
      expect(readBulletin(bulletin).notices[0]?.text).toBe(text);
    }),
  );
});
