import { spawnSync } from 'node:child_process';
import { expect, it } from 'vitest';

const now = '2027-03-15T12:00:00Z';

function decode(lines) {
  const input = lines.map((line) => (typeof line === 'string' ? line : JSON.stringify(line))).join('\r\n');
  const options = { input, encoding: 'utf8', env: { ...process.env, TZ: 'Asia/Tokyo' } };
  const { stdout, stderr, status } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/decode.ts'],
    options,
  );
  return {
    answers: stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
    stderr,
    status,
  };
}

it('prints a report with ISO times, or null, for each line', () => {
  expect(
    decode([
      { kind: 'metar', raw: 'EGPF 151150Z 9999 BKN008', now },
      '',
      { kind: 'TAF', raw: 'EGPF 151100Z 1512/1524 CAVOK', now: '2027-03-15 12:00' },
      { kind: 'metar', raw: 'nonsense' },
    ]),
  ).toMatchObject({
    status: 0,
    stderr: '',
    answers: [
      { icao: 'EGPF', observedAt: '2027-03-15T11:50:00.000Z', category: 'IFR' },
      {
        fetchedAt: '2027-03-15T12:00:00.000Z',
        periods: [{ to: '2027-03-16T00:00:00.000Z', category: 'VFR' }],
      },
      null,
    ],
  });
});

it('names the fault in a bad line and goes on to the next', () => {
  const { answers, stderr, status } = decode([
    'EGPF 151150Z',
    { kind: 'sigmet', raw: '', now },
    { kind: 'metar', now },
    { kind: 'metar', raw: '', now: '03/04/2027' },
    { kind: 'metar', raw: 'EGPF 151150Z CAVOK', now },
  ]);
  expect(answers).toMatchObject([null, null, null, null, { category: 'VFR' }]);
  expect(stderr).toMatch(
    /1: is not JSON\n.*2: kind must be.*\n.*3: raw is missing\n.*4: now must be an ISO time/,
  );
  expect(status).toBe(1);
});
