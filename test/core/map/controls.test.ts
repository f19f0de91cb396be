import { expect, test } from 'vitest';
import { NO_CONTROLS, stepBack } from '../../../core/map/controls';
import { ONLY_POOR, site } from './builders';

test('going back closes the callout, the panel and the scrubber in turn, then leaves the screen', () => {
  let controls = { ...NO_CONTROLS, filter: ONLY_POOR, selected: site('EGPF'), panel: 'list', step: 0 };
  const closed = [];
  for (let back; (back = stepBack(controls)); controls = { ...controls, ...back })
    closed.push(...Object.keys(back));
  expect(closed).toEqual(['selected', 'panel', 'step']);
});
