import { expect, it } from 'vitest';
import { HAZARD_NAMES, hazardsOf } from '../../../core/reports/hazards';

it.each([
  ['VCTS', ['thunderstorm']],
  ['+TSRAGR', ['thunderstorm', 'hail']],
  ['-SHGS', ['hail']],
  ['+FC', ['funnelCloud']],
  ['SQ', ['squall']],
  ['VA', ['volcanicAsh']],
  ['-FZDZ', ['freezingPrecipitation']],
  ['FZUP', ['freezingPrecipitation']],
  ['-SNFZRA', ['freezingPrecipitation']],
  ['FZFG', ['freezingFog']],
  ['+SHRA', []],
])('finds the hazards of %s', (group, hazards) => {
  expect(hazardsOf({ wx: [group], gustKt: null })).toEqual(hazards);
});

it('finds no hazard across the joint of two codes', () => {
  expect(hazardsOf({ wx: ['FGRA', 'SGSN'], gustKt: null })).toEqual([]);
});

it('counts gusts from 30 kt', () => {
  expect([29, 30].map((gustKt) => hazardsOf({ wx: [], gustKt }))).toEqual([[], ['strongGusts']]);
});

it('lists each hazard once, gravest first', () => {
  const wx = ['FZFG', 'FZRA', 'VA', 'SQ', 'TSGR', 'VCTS', 'FC'];
  expect(hazardsOf({ wx, gustKt: 50 })).toEqual(Object.keys(HAZARD_NAMES));
});
