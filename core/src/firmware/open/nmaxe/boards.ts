/** The NMAxe boards' lists, for firmware from before it sent them. */
import { fields, list, type Fields } from '../../fields';
import { tuningOffers, type MakerLists } from '../tuning';

const BOARDS: (MakerLists & { name: string })[] = [
  {
    name: 'NMAxe',
    frequencyMhz: { options: [400, 425, 475, 485, 500, 550, 575], stock: 575 },
    coreVoltageMv: { options: [1100, 1150, 1200, 1250, 1300], stock: 1250 },
  },
  {
    name: 'NMAxeGamma',
    frequencyMhz: { options: [400, 440, 490, 550, 575, 600, 650, 700], stock: 600 },
    coreVoltageMv: {
      options: [1000, 1025, 1050, 1100, 1125, 1150, 1175, 1200, 1225, 1250],
      stock: 1125,
    },
  },
];

/** The stock value is marked only in its label, as in "600 MHz (default)". */
function listIn(dial: unknown) {
  const choices = list(fields(dial).options).map(fields);
  const stock = choices.find(({ name }) => typeof name === 'string' && name.includes('default'));
  return { options: choices.map(({ value }) => value), stock: stock?.value };
}

export function tuningOf(flat: Fields, mining: Fields) {
  const own = { frequencyMhz: listIn(mining.overclock), coreVoltageMv: listIn(mining.vcore) };
  const board = BOARDS.find(({ name }) => name === flat.boardVersion);
  return tuningOffers(own, board);
}
