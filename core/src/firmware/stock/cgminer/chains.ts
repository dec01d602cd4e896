/** The `stats` of Antminer hardware, where each board and fan has numbered keys of its own. */
import { highest, positive, present, text, type Fields } from '../../fields';
import { terahashes } from '../rates';

/** An S9 has sixteen connectors, and its boards sit on 6 to 8. */
const CONNECTORS = Array.from({ length: 16 }, (_, index) => index + 1);

export const numbered = (stats: Fields, key: string) =>
  CONNECTORS.map((connector) => positive(stats[`${key}${connector}`]));

/** The hottest of a board's sensors, which come as one number or as `78-50-69-70`. */
const hottest = (sensors: unknown) =>
  highest((text(sensors)?.split(/\b-/) ?? [sensors]).map(positive));

function chipTempOf(stats: Fields, connector: number) {
  const sensor = (key: string) => hottest(stats[`${key}${connector}`]);
  // Beside `temp_chip`, `temp2_` can be a board sensor.
  if (`temp_chip${connector}` in stats) return sensor('temp_chip');
  return highest(['temp2_', 'temp_in_chip_', 'temp_out_chip_'].map(sensor));
}

export function readChains(stats: Fields, rateUnit: unknown) {
  const boards = CONNECTORS.map((connector) => ({
    hashrateThs: terahashes(stats[`chain_rate${connector}`], rateUnit),
    chipTempC: chipTempOf(stats, connector),
    chipCount: positive(stats[`chain_acn${connector}`]),
  })).filter(({ hashrateThs, chipTempC, chipCount }) => hashrateThs || chipTempC || chipCount);

  return {
    boards,
    boardTempC: highest(numbered(stats, 'temp')),
    fansRpm: present(numbered(stats, 'fan')),
    frequencyMhz: positive(stats.frequency),
    expectedHashrateThs: terahashes(positive(stats.total_rateideal), rateUnit),
  };
}
