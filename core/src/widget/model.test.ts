import { expect, test } from 'vitest';

import { buildReport } from '../firmware/report';
import { NO_VITALS } from '../fleet/model';
import { createFormat } from '../format';
import { HOUR_MS } from '../time';
import { fitWidgetTable } from './layout';
import { buildWidgetModel, updatedLabel } from './model';

const EVENING = new Date(2027, 0, 4, 21, 5).getTime();
const MIDNIGHT = new Date(2027, 0, 5).getTime();
const ALL_FIELDS = ['efficiency', 'temperatures', 'power', 'address'];
const USUAL = { hashrateThs: 1.2, powerW: 18, chipTempC: 58, vrTempC: 50 };

function modelOf(miners, { unit = 'C', away = false, ...choices } = {}) {
  const entries = Object.entries(miners);
  const vitalsOf = ({ measures, details, algorithm = 'sha256d', ...vitals }) => {
    const report = buildReport(
      { model: 'Any', algorithm },
      { ...USUAL, ...measures },
      details ?? {}
    );
    const read = { reading: report.measures, details: report.details };
    return { ...NO_VITALS, status: 'online', lastSeenAt: EVENING, ...read, ...vitals };
  };
  const fleet = {
    miners: entries.map(([id, { algorithm = 'sha256d' }]) => ({
      id,
      name: id,
      host: `${id}.lan`,
      algorithm,
    })),
    vitals: Object.fromEntries(entries.map(([id, miner]) => [id, vitalsOf(miner)])),
    rules: [],
    away,
  };
  return buildWidgetModel(fleet, {
    widgetMinerIds: Object.keys(miners),
    widgetFields: ALL_FIELDS,
    format: createFormat('en-GB', unit),
    say: (phrase, values = {}) => [phrase, ...Object.values(values)].join(' '),
    ...choices,
  });
}

test('totals cover the whole fleet, and rows the chosen miners and fields', () => {
  const choices = { widgetMinerIds: ['c', 'deleted', 'a'], widgetFields: ['power'] };
  expect(modelOf({ a: {}, b: {}, c: {} }, choices)).toMatchObject({
    headline: '3.60 TH/s',
    totals: 'online 3 3 · 54.0 W',
    hint: '',
    rows: ['a', 'c'].map((name) => ({ name, address: '', cells: ['1.20 TH/s', '18.0 W'] })),
  });
});

test("fields keep one order, in the user's units", () => {
  expect(modelOf({ a: {} }, { unit: 'F' }).rows[0]).toMatchObject({
    address: 'a.lan',
    cells: ['1.20 TH/s', '18.0 W', '136°/122°F', '15.0 J/TH'],
  });
});

test('a missing figure is never zero, and a partial power total says so', () => {
  const model = modelOf({ a: { measures: { powerW: null, vrTempC: null } }, b: {} });
  expect(model.rows[0].cells).toEqual(['1.20 TH/s', '—', '58°C', '—']);
  expect(model.totals).toContain('partialPower 18.0 W 1 2');
});

test('offline, locked and unread miners are marked, and show no old figures', () => {
  const model = modelOf({ a: { status: 'offline' }, b: { locked: true }, c: NO_VITALS });
  expect(model.rows).toMatchObject([
    { status: 'offline', tone: 'danger', cells: [] },
    { status: 'locked', cells: [] },
    { status: 'unread', cells: [] },
  ]);
  expect(model.headline).toBe('0 TH/s');
  expect(JSON.stringify(model)).not.toContain('null');
});

test('an idle miner shows no hashrate, whatever it still reports', () => {
  expect(modelOf({ a: { details: { idleCause: 'no-pool' } } }).rows[0]).toMatchObject({
    tone: 'caution',
    cells: ['0 TH/s', '18.0 W', '58°/50°C', '—'],
  });
});

test('a Scrypt hashrate stands apart, in its own units', () => {
  const scrypt = { algorithm: 'scrypt', measures: { hashrateThs: 0.002, powerW: 620 } };
  const model = modelOf({ a: {}, scrypt });
  expect(model.headline).toBe('1.20 TH/s');
  expect(model.totals).toContain('+ 2.00 GH/s');
  expect(model.rows[1].cells).toContain('0.310 J/MH');
});

test('the time is that of the oldest reading that counts, and gains its date at midnight', () => {
  const model = modelOf({
    a: {},
    late: { lastSeenAt: EVENING - HOUR_MS },
    gone: { status: 'offline', lastSeenAt: 0 },
  });
  expect(updatedLabel(model, MIDNIGHT - 1)).toBe('updated 20:05');
  expect(updatedLabel(model, MIDNIGHT)).toMatch(/^updated 4 Jan.* 20:05$/);
});

test('away from home the last values stay, and no miner is shown as well', () => {
  const model = modelOf({ a: {} }, { away: true });
  expect(model).toMatchObject({ headline: '1.20 TH/s', rows: [{ tone: 'muted' }] });
});

test('with no miners, or none chosen, it says what to do', () => {
  expect(modelOf({})).toMatchObject({ headline: 'emptyTitle', hint: 'emptyHint' });
  expect(modelOf({ a: {} }, { widgetMinerIds: [] })).toMatchObject({
    rows: [],
    hint: 'chooseHint',
  });
});

test.each([256, 289, 360])('every field leaves room for a name in %i points', (width) => {
  const { columnWidths, gap } = fitWidgetTable(modelOf({ a: {} }, { unit: 'F' }), width);
  expect(columnWidths).toHaveLength(4);
  expect(columnWidths.reduce((left, column) => left - column - gap, width)).toBeGreaterThan(70);
});
