import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { OPEN_STAND_INS } from '../../../../dev/miners/open/standIns';
import { DRIVERS } from '../drivers';
import { MinerError } from '../failure';
import { reportSchema } from '../report';

const OPEN_DRIVERS = DRIVERS.filter(({ kind }) => kind === 'open-firmware');

const linkTo = (standIn, spoil = (body) => body) => ({
  memory: new Map(),
  async http(path) {
    const { status, body } = standIn.http({ method: 'GET', path, headers: {}, body: '' });
    return { status, headers: {}, body: status === 200 ? spoil(body) : body };
  },
});

/** The stand-in's driver, and every key at any depth of the replies that it reads. */
async function study(standIn) {
  const matches = await Promise.all(OPEN_DRIVERS.map((one) => one.recognise(linkTo(standIn))));
  const [driver, ...rivals] = OPEN_DRIVERS.filter((_, place) => matches[place]);
  expect(rivals).toEqual([]);
  const keys = new Set();
  await driver.read(
    linkTo(
      standIn,
      replacing((key, value) => keys.add(key) && value)
    )
  );
  return { driver, keys: [...keys] };
}

const replacing = (replace) => (body) =>
  JSON.stringify(JSON.parse(body, (key, value) => (key ? replace(key, value) : value)));

const oddValue = fc.oneof(
  fc.constantFrom(undefined, null, -1, 0, 1e308, 5e-324, '', 'NaN', '1e999', '9e99E', '0k', [], {}),
  fc.jsonValue({ maxDepth: 2 })
);

async function expectSound(driver, link) {
  const orRefusal = (error) => expect(error).toBeInstanceOf(MinerError);
  const finite = (_, value) => {
    if (typeof value === 'number') expect(value).toSatisfy(Number.isFinite);
    return value;
  };
  await driver.recognise(link);
  await driver.read(link).then((report) => reportSchema.parse(report), orRefusal);
  for (const part of [driver.control?.settings, driver.control?.pools]) {
    await part?.read(link).then((sheet) => JSON.stringify(sheet, finite), orRefusal);
  }
}

describe.each(Object.entries(OPEN_STAND_INS))('the replies of a %s', (_, make) => {
  test('give finite figures or a named failure, whatever their fields hold', async () => {
    const standIn = make();
    const { driver, keys } = await study(standIn);
    const spoilage = fc.dictionary(fc.constantFrom(...keys), oddValue, { minKeys: 5, maxKeys: 20 });
    await fc.assert(
      fc.asyncProperty(spoilage, (odd) =>
        expectSound(
          driver,
          linkTo(
            standIn,
            replacing((key, value) => (key in odd ? odd[key] : value))
          )
        )
      )
    );
  });

  test('fail by name when cut short or replaced', async () => {
    const standIn = make();
    const { driver } = await study(standIn);
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(0, 1, 40, 300),
        fc.oneof(fc.json(), fc.string()),
        (kept, rest) =>
          expectSound(
            driver,
            linkTo(standIn, (body) => body.slice(0, kept) + rest)
          )
      )
    );
  });

  test('are still read with any one field missing', async () => {
    const standIn = make();
    const { driver, keys } = await study(standIn);
    // Without these, a reply of Hammer 3 holds nothing to know it by.
    for (const missing of keys.filter((key) => !['data', 'device_model'].includes(key))) {
      const link = linkTo(
        standIn,
        replacing((key, value) => (key === missing ? undefined : value))
      );
      const { hashrateThs, powerW } = (await driver.read(link)).measures;
      expect(hashrateThs ?? powerW, missing).toBeGreaterThan(0);
    }
  });
});
