import { mapValues } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { findAirport } from '../../../core/airports/lookup';
import { notamLocations } from '../../../core/notams/locations';
import { MAX_PASTE_LENGTH, type Paste, readPaste, type Refusal } from '../../../core/notams/paste';
import { describeRefusal } from '../../../core/notams/pasteWords';
import { groupNotams, mergeNotams } from '../../../core/notams/status';
import { migrate } from '../../../core/storage/migrate';
import { createStore } from '../../../core/storage/store';
import { readPastedNotams, writePastedNotams } from '../../../core/storage/user/pastedNotams';
import { USER_MIGRATIONS } from '../../../core/storage/user/userSchema';
import { openBundledAirports, openNodeDatabase } from '../../stand-ins/nodeDatabase';
import { BULLETIN, icaoNotam, march } from './builders';

const read = (text: string, icao = 'EDDM') => readPaste(text, { icao, locations: [icao] }, march(1));
const paste = (text: string, icao?: string) => read(text, icao) as Paste;
const numbersAt = (now: number, ...notams: string[]) =>
  mapValues(groupNotams(paste(notams.join('\n')).notams, now), (group) => group.map(({ number }) => number));

describe('reading a paste', () => {
  it("keeps this airport's NOTAMs and accounts for the rest", () => {
    expect(paste(`${BULLETIN}\nA0300/27 NOTAMN`)).toMatchObject({
      notams: [{ number: 'A0101/27' }, { number: 'A0102/27' }],
      leftOut: { elsewhere: 2, otherPlaces: ['PDX'], unreadable: ['A0300/27 NOTAMN'] },
    });
  });

  it.each([
    ['', /^No NOTAMs found/],
    ['METAR EDDM 010620Z 26005KT CAVOK', /^No NOTAMs found/],
    [icaoNotam({ place: 'EDDN' }), /^None read for EDDM. 1 was for another place \(EDDN\)/],
    [icaoNotam({ to: 'SOON' }), /1 could not be read \(A0101\/27 NOTAMN\)/],
    [icaoNotam({ heading: 'A0105/27 NOTAMC A0101/27' }), /only cancels/],
  ])('says why it refuses %j', (text, message) => {
    expect(describeRefusal(read(text) as Refusal, 'EDDM')).toMatch(message);
  });

  it('takes 1 MB and no more', () => {
    expect(paste(BULLETIN.padEnd(MAX_PASTE_LENGTH)).notams).toHaveLength(2);
    expect(read(BULLETIN.padEnd(MAX_PASTE_LENGTH + 1))).toEqual({ refused: 'tooLarge' });
  });

  it.each([
    ['KPDX', ['PDX']],
    ['PANC', ['ANC']],
    ['PHOG', ['OGG']],
    ['TJSJ', ['SJU']],
    ['PAWS', ['IYS']],
    ['KHND', ['HND']],
    ['RJTT', []],
  ])('knows %s by the FAA codes %j', async (icao, codes) => {
    const db = openBundledAirports();
    expect(await notamLocations(db, (await findAirport(db, icao))!)).toEqual([icao, ...codes]);
  });
});

describe('the list', () => {
  it('has the newest active first and the next to start first, and counts a passed estimate as active', () => {
    expect(
      numbersAt(
        march(10),
        icaoNotam({ heading: 'A1/27' }),
        icaoNotam({ heading: 'A2/27', to: '2703051800 EST' }),
        icaoNotam({ heading: 'A3/27', from: '2703200000', to: 'PERM' }),
        icaoNotam({ heading: 'A4/27', from: '2703100001', to: 'PERM' }),
        icaoNotam({ heading: 'A5/27', from: '2703100000', to: 'PERM' }),
      ),
    ).toEqual({ active: ['A5/27', 'A2/27'], upcoming: ['A4/27', 'A3/27'], expired: ['A1/27'] });
  });

  it('keeps a NOTAM through its last minute', () => {
    expect(numbersAt(march(5, 18), icaoNotam()).active).toHaveLength(1);
    expect(numbersAt(march(5, 18, 1), icaoNotam()).active).toHaveLength(0);
  });

  it('ends a replaced NOTAM when its replacement starts', () => {
    const notams = [
      icaoNotam({ heading: 'A0105/27 NOTAMR A0101/27', from: '2703030000' }),
      icaoNotam({ to: 'PERM' }),
    ];
    expect(numbersAt(march(2), ...notams).active).toEqual(['A0101/27']);
    expect(numbersAt(march(4), ...notams)).toMatchObject({ active: ['A0105/27'], expired: ['A0101/27'] });
  });

  it('lists a cancelled NOTAM and its cancellation as expired, even before it was to start', () => {
    const cancellation = 'A0105/27 NOTAMC A0101/27\nA) EDDM B) 2703020000\nE) WORK POSTPONED';
    expect(numbersAt(march(2, 1), icaoNotam({ from: '2703040000' }), cancellation).expired).toEqual([
      'A0101/27',
      'A0105/27',
    ]);
  });

  it('lists once what both the source and the paste have', () => {
    const merged = mergeNotams(paste(icaoNotam({ text: 'FROM SOURCE' })).notams, paste(BULLETIN).notams);
    expect(merged).toMatchObject([{ text: 'FROM SOURCE' }, { number: 'A0102/27' }]);
  });
});

describe('storing a paste', () => {
  async function storeWithPastes() {
    const db = openNodeDatabase();
    await migrate(db, USER_MIGRATIONS);
    const store = createStore(async () => db);
    for (const icao of ['EDDM', 'EDMO']) await writePastedNotams(store, icao, paste(BULLETIN, icao));
    return store;
  }
  const later = paste(icaoNotam({ text: `PILOTS' "LOUNGE"; CLSD -- 100% \\ <B>`, to: 'PERM' }));

  it.each([
    ['replaces', later],
    ['clears', null],
  ])("%s one airport's paste and leaves the others", async (_, next) => {
    const store = await storeWithPastes();
    await writePastedNotams(store, 'EDDM', next);
    expect(await readPastedNotams(store, 'EDDM')).toEqual(next);
    expect(await readPastedNotams(store, 'EDMO')).toEqual(paste(BULLETIN, 'EDMO'));
  });

  it('keeps the earlier paste when the write fails part way', async () => {
    const store = await storeWithPastes();
    const clashing = { ...later, notams: [...later.notams, ...later.notams] };
    await expect(writePastedNotams(store, 'EDDM', clashing)).rejects.toThrow();
    expect(await readPastedNotams(store, 'EDDM')).toEqual(paste(BULLETIN));
  });
});
