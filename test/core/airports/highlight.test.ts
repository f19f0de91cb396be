import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { highlighter } from '../../../core/airports/search/highlight';
import { searchAirports } from '../../../core/airports/search/search';
import { openBundledAirports } from '../../stand-ins/nodeDatabase';

const db = openBundledAirports();
const marked = (parts) => parts.map(({ text, matched }) => (matched ? `[${text}]` : text)).join('');

describe('highlighting', () => {
  it.each([
    ['wick lond', '[Lond]on Gat[wick]'],
    ['port', 'Airport of [Port]o'],
    ['giess', '[Gieß]en'],
    ['ma', '[Ma\u0301]laga'],
    ['marthas', '[Martha’s] Vineyard'],
    ['saint paul', '[St]. [Paul] Downtown'],
    ['worth ft', '[Fort Worth]'],
    ['hongkong', '[Hong Kong]'],
    ['인천', '[인천]국제공항'],
    ['salem or', '[Salem] Airport'],
  ])('marks %j as %s', (query, expected) => {
    expect(marked(highlighter(query).name(expected.replace(/[[\]]/g, '')))).toBe(expected);
  });

  it('marks a code from its start only', () => {
    expect(marked(highlighter('eh').code('EHAM'))).toBe('[EH]AM');
    expect(marked(highlighter('ham').code('EHAM'))).toBe('EHAM');
    expect(marked(highlighter('schiphol ams').code('AMS'))).toBe('[AMS]');
  });

  it('never changes the text', () => {
    const texts = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(texts, texts, (query, rest) => {
        const parts = highlighter(query).name(rest + query);
        expect(parts.map(({ text }) => text).join('')).toBe(rest + query);
      }),
    );
  });
});

describe('a match that the row does not show', () => {
  it.each([
    ['uafm', 'UAFM'],
    ['idlewild', 'Idlewild'],
    ['bayern', 'Bayern'],
    ['bergen vestland', 'Vestland'],
    ['london ontario', undefined],
    ['gatwick', undefined],
    ['eham', undefined],
    ['london lgw', undefined],
  ])('for %j is %s', async (query, hidden) => {
    const { matches } = await searchAirports(db, query, 1);
    expect(highlighter(query).hiddenMatch(matches[0])).toBe(hidden);
  });
});
