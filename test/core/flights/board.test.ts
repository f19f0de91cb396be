import { expect, it } from 'vitest';
import { isDisrupted, movementsOf } from '../../../core/flights/board';
import type { FlightMovement } from '../../../core/flights/types';

const flight = (fields: Partial<FlightMovement>): FlightMovement => ({
  id: '',
  icao: 'EDDM',
  direction: 'departure',
  scheduled: 0,
  flightNo: 'XA1',
  otherIcao: 'EDDH',
  status: '',
  ...fields,
});

it('lists one direction by time, then by flight number', () => {
  const movements = [
    flight({ flightNo: 'XA1', scheduled: 100 }),
    flight({ flightNo: 'XC3', scheduled: 20 }),
    flight({ flightNo: 'XD4', direction: 'arrival' }),
    flight({ flightNo: 'XB2', scheduled: 20 }),
  ];
  expect(movementsOf(movements, 'departure').map(({ flightNo }) => flightNo)).toEqual(['XB2', 'XC3', 'XA1']);
});

it('marks disruptions however the source spells them', () => {
  const statuses = ['On time', 'CANCELED', 'Cancelled', 'Landed', 'Delayed 20 min', 'diverted'];
  expect(statuses.filter((status) => !isDisrupted(flight({ status })))).toEqual(['On time', 'Landed']);
});
