import { expect, it } from 'vitest';
import { describeWeather, PHENOMENA, QUALIFIERS } from '../../../core/reports/weatherWords';

it.each([
  ['RA', 'rain'],
  ['-SHRA', 'light rain showers'],
  ['+SHRASN', 'heavy rain and snow showers'],
  ['SHGS', 'showers of small hail'],
  ['-RASNPL', 'light rain, snow and ice pellets'],
  ['TS', 'thunderstorm'],
  ['+TSRAGR', 'thunderstorm with heavy rain and hail'],
  ['VCTS', 'thunderstorm nearby'],
  ['VCSH', 'showers nearby'],
  ['VCBLSN', 'blowing snow nearby'],
  ['TSVCSH', 'thunderstorm, showers nearby'],
  ['-VCTSRA', 'light rain, thunderstorm nearby'],
  ['-FZDZSN', 'light freezing drizzle and snow'],
  ['FZFG', 'freezing fog'],
  ['BCFG', 'patches of fog'],
  ['MIFG', 'shallow fog'],
  ['PRFG', 'fog over part of the airfield'],
  ['DRSA', 'low drifting sand'],
  ['+DS', 'heavy dust storm'],
  ['FC', 'funnel cloud'],
  ['+FC', 'tornado or waterspout'],
  ['+PO', 'well-developed dust whirls'],
  ['XYZ', 'XYZ'],
])('says %s as "%s"', (group, words) => {
  expect(describeWeather(group)).toBe(words);
});

it('has plain lower-case words for every intensity, descriptor and phenomenon', () => {
  for (const prefix of ['', '-', '+', 'VC']) {
    for (const descriptor of ['', 'SH', 'TS', ...Object.keys(QUALIFIERS)]) {
      for (const code of Object.keys(PHENOMENA))
        expect(describeWeather(prefix + descriptor + code)).toMatch(/^[a-z]+((-|,? )[a-z]+)*$/);
    }
  }
});
