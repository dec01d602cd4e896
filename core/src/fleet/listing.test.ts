import { expect, test } from 'vitest';

import { buildReport } from '../firmware/report';
import { listMiners } from './listing';
import { NO_VITALS } from './model';

const fleet = [
  ['Rack 10', 'online', { hashrateThs: 0.5, chipTempC: 55, bestDiff: 9e9 }],
  ['Büro', 'offline', { hashrateThs: 6, chipTempC: 69, bestDiff: 1e12 }],
  ['Rack 2', 'online', { hashrateThs: 1.2, chipTempC: 74 }],
  ['Attic', 'online', {}],
];

const state = {
  rules: [],
  miners: fleet.map(([name], index) => ({
    id: name,
    name,
    model: 'Gamma',
    host: `127.0.0.${index + 11}`,
  })),
  vitals: Object.fromEntries(
    fleet.map(([name, status, read]) => {
      const { measures, details } = buildReport({ model: 'Gamma', algorithm: 'sha256d' }, read, {});
      return [name, { ...NO_VITALS, status, reading: measures, details }];
    })
  ),
};

const names = (listing) =>
  listMiners(state, { search: '', minerSort: 'own', minerFilter: 'all', ...listing }).map(
    ({ name }) => name
  );

test.each([
  ['own', ['Rack 10', 'Büro', 'Rack 2', 'Attic']],
  ['attention', ['Rack 2', 'Büro', 'Rack 10', 'Attic']],
  ['name', ['Attic', 'Büro', 'Rack 2', 'Rack 10']],
  ['hashrate', ['Rack 2', 'Rack 10', 'Büro', 'Attic']],
  ['temperature', ['Rack 2', 'Rack 10', 'Büro', 'Attic']],
  ['bestDiff', ['Büro', 'Rack 10', 'Rack 2', 'Attic']],
])('sorts by %s', (minerSort, order) => {
  expect(names({ minerSort })).toEqual(order);
});

test.each([
  ['online', ['Rack 10', 'Rack 2', 'Attic']],
  ['offline', ['Büro']],
  ['warnings', ['Büro', 'Rack 2']],
])('shows only %s', (minerFilter, shown) => {
  expect(names({ minerFilter })).toEqual(shown);
});

test.each([
  ['  BURO ', ['Büro']],
  ['gamma rack', ['Rack 10', 'Rack 2']],
  ['0.14', ['Attic']],
  ['(', []],
])('a search for "%s" looks in name, model and address', (search, found) => {
  expect(names({ search })).toEqual(found);
});
