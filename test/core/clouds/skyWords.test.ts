import { expect, test } from 'vitest';
import { describeSideView, skyWords } from '../../../core/clouds/skyWords';
import { DEFAULT_SETTINGS } from '../../../core/settings/settings';
import { createFormat } from '../../../core/units/format';
import { metar } from '../reports/builders';

const format = createFormat(DEFAULT_SETTINGS);

test.each([
  ['10SM SKC', 'Sky clear', null],
  ['10SM CLR', 'Sky clear', /^CLR: .* below 12,000 ft/],
  ['CAVOK', 'Sky clear', /^CAVOK: no cloud below 5,000 ft/],
  ['9999 NSC', 'Sky clear', /^NSC: .*There may be cloud higher up/],
  ['9999 NCD', 'Sky clear', /^NCD: an automatic sensor/],
  ['9999', 'Sky not reported', /There may be a ceiling/],
  ['0100 FG VV///', 'Height unknown', /Vertical visibility, height unknown.*There may be a ceiling/],
  ['9999 BKN020 //////CB', null, /Cumulonimbus, height unknown\.$/],
  ['9999 BKN020', null, null],
])('%s reads %s', (groups, headline, caption) => {
  expect(skyWords(metar(groups), format)).toEqual({
    headline,
    caption: caption && expect.stringMatching(caption),
  });
});

test.each([
  ['FEW020 SCT045CB', 'Few 2,000 ft. Scattered 4,500 ft, cumulonimbus. No ceiling.'],
  ['BKN/// OVC030', 'Broken, height unknown. Overcast 3,000 ft. Ceiling 3,000 ft or lower.'],
  ['', 'Sky not reported. Ceiling unknown.'],
])('a screen reader hears all of "%s"', (groups, expected) => {
  expect(describeSideView(metar(`9999 ${groups}`), format)).toBe(`Side view of the sky. ${expected}`);
});
