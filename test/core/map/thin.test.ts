import fc from 'fast-check';
import { expect, test } from 'vitest';
import { REACH_IN_SPACINGS, thin } from '../../../core/map/thin';
import { apart, closestPair } from './builders';

const unit = fc.integer({ min: 0, max: 10_000 }).map((step) => step / 10_000);
const points = fc.array(fc.record({ x: unit, y: unit }), { maxLength: 300, size: 'max' });
const spacings = fc.constantFrom(0.02, 0.05, 0.133, 0.3, 0.6);
const forAny = (check) => fc.assert(fc.property(points, spacings, check));

test('no two kept points are nearer than the spacing, also across the date line and on the edges', () => {
  forAny((ranked, spacing) => closestPair(thin(ranked, spacing)) > spacing - 1e-9);
});

test('a point that outranks all of its neighbours is kept', () => {
  forAny((ranked, spacing) => {
    const kept = new Set(thin(ranked, spacing));
    return ranked.every(
      (point, index) =>
        kept.has(point) || ranked.slice(0, index).some((other) => apart(point, other) < spacing + 1e-9),
    );
  });
});

test('points beyond the reach have no say in whether a point is kept', () => {
  forAny((ranked, spacing) => {
    const kept = new Set(thin(ranked, spacing));
    return ranked.slice(-20).every((point) => {
      const near = ranked.filter((other) => apart(point, other) <= REACH_IN_SPACINGS * spacing);
      return thin(near, spacing).includes(point) === kept.has(point);
    });
  });
});

test('the far end of a long chain of neighbours does not depend on where the chain starts', () => {
  const chain = Array.from({ length: 20 }, (_, index) => ({ x: index * 0.009, y: 0.5 }));
  const farEnd = (ranked) => thin(ranked, 0.01).filter(({ x }) => x > 0.1);
  expect(farEnd(chain.slice(1))).toEqual(farEnd(chain));
});

test('a point is not hidden by one that is hidden itself', () => {
  const [first, second, third] = [0.5, 0.508, 0.516].map((x) => ({ x, y: 0.5 }));
  expect(thin([first, second, third], 0.01)).toEqual([first, third]);
});
