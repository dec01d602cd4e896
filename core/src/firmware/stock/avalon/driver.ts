/** Reads a Canaan Avalon. Everything is on the cgminer socket, with no login. */
import type { Driver, MinerLink } from '../../driver';
import { amount, positive, present, text, type Fields } from '../../fields';
import { askRow, demandRow } from '../cgminer/ask';
import { askPools, blockCountOf, countersOf } from '../cgminer/common';
import { readAhead } from '../cgminer/joined';
import { terahashes } from '../rates';
import { stockReport } from '../report';
import { avalonControl } from './control';
import { choiceNamed, demandAvalon, findAvalon } from './models';
import { askSensors, numberIn, numbersIn, stopCauseOf } from './sensors';

/** The firmware steers the average chip to 80–90 °C, which puts the hottest in the 90s. */
const HEAT_THRESHOLD_C = 100;
/** What cgminer holds until a pool has sent it a job. */
const UNSET_DIFFICULTY = 2 ** 64;
const READS = ['summary', 'estats', 'pools', 'coin'];

const chipSerial = (token: unknown) => (/^0*$/.test(text(token) ?? '') ? null : text(token));

function hashrateOf(tokens: Fields, summary: Fields) {
  const submittedThs = terahashes(summary['MHS 1m'], 'MH');
  // With no pool the chips run on dummy work, and the live rate looks healthy.
  if (submittedThs === 0) return 0;
  return terahashes(numberIn(tokens.GHSspd), 'GH') ?? submittedThs;
}

async function askNetworkDifficulty(link: MinerLink) {
  const difficulty = positive((await askRow(link, 'coin'))['Network Difficulty']);
  return difficulty && difficulty < UNSET_DIFFICULTY ? difficulty : null;
}

function hardwareDetails(tokens: Fields) {
  const figure = (name: string) => numberIn(tokens[name]);
  return {
    expectedHashrateThs: terahashes(positive(figure('GHSmm')), 'GH'),
    errorPct: amount(figure('DHspd')),
    frequencyMhz: positive(figure('Freq')),
    boardTempC: positive(figure('HBTemp') ?? figure('HBOTemp')),
    fansRpm: present(['Fan1', 'Fan2', 'Fan3', 'Fan4'].map(figure).map(amount)),
    chipModel: text(tokens.Core),
    wifiSignalDbm: figure('RSSI') || null,
  };
}

async function read(line: MinerLink) {
  const avalon = await demandAvalon(line);
  const link = avalon.joinsReads ? await readAhead(line, READS) : line;
  const summary = await demandRow(link, 'summary');
  const tokens = (await askSensors(link)) ?? {};
  const pools = await askPools(link);

  return stockReport(
    {
      hardwareId: avalon.mac ?? chipSerial(tokens.HDNA) ?? chipSerial(tokens.DNA),
      model: avalon.name,
      firmwareVersion: avalon.firmwareVersion,
      algorithm: 'sha256d',
      capabilities: avalon.capabilities,
      heatThresholdC: HEAT_THRESHOLD_C,
    },
    {
      ...countersOf(summary),
      hashrateThs: hashrateOf(tokens, summary),
      powerW: positive(numbersIn(tokens.PS)[avalon.powerIndex]),
      chipTempC: positive(numberIn(tokens.TMax)),
      fanPct: amount(numberIn(tokens.FanR)),
    },
    {
      ...hardwareDetails(tokens),
      pools,
      idleCause: stopCauseOf(tokens),
      blockCount: blockCountOf(summary),
      networkDifficulty: await askNetworkDifficulty(link),
      // A Nano 3 calls its modes levels.
      workMode: choiceNamed(avalon.modes, numberIn(tokens.WORKMODE ?? tokens.WORKLEVEL)) ?? null,
    }
  );
}

export const avalon: Driver = {
  id: 'avalon',
  label: 'Avalon',
  kind: 'stock-firmware',
  login: { factory: null },
  async recognise(link) {
    const found = await findAvalon(link);
    return found && { model: found.name };
  },
  read,
  control: avalonControl,
};
