import Papa from 'papaparse';
import { afterEach, expect, it, vi } from 'vitest';

import { toCsv } from './csv';

const at = Date.UTC(2027, 0, 4, 12);
const series = {
  from: at,
  to: at,
  stepMs: 1,
  points: [{ at, mean: 0.1 + 0.2, min: 0, max: 1.25 }],
};
const nameCell = (name) => Papa.parse(toCsv(series, 'powerW', name)).data[1][1];

afterEach(() => void vi.unstubAllEnvs());

it('writes local times with their offset, and plain numbers under their unit', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  expect(toCsv(series, 'hashrateThs', 'Küche').split('\r\n')).toEqual([
    '\uFEFFTime,Miner,Mean hashrate (TH/s),Minimum hashrate (TH/s),Maximum hashrate (TH/s)',
    '2027-01-04T13:00:00+01:00,Küche,0.3,0,1.25',
  ]);
});

it.each(['=1+1', '+A1', '-2', '@SUM(A1)', ' =A1', '=A1\nB', '007', '3-1', '1e5'])(
  'keeps the name %j as text',
  (name) => expect(nameCell(name)).toBe(`'${name}`)
);

it.each(['Shed, "left"', '2nd floor'])('leaves the name %j as it is', (name) =>
  expect(nameCell(name)).toBe(name)
);
