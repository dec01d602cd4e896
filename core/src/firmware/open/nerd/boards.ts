/** The Nerd boards' lists, for firmware from before it sent them. */
import type { Fields } from '../../fields';
import { listsIn, tuningOffers, type MakerLists } from '../tuning';

const BM1370_VOLTAGE = {
  options: [1120, 1130, 1140, 1150, 1160, 1170, 1180, 1190, 1200],
  stock: 1150,
};

const BOARDS: (MakerLists & { name: string })[] = [
  {
    name: 'NerdAxe',
    frequencyMhz: { options: [400, 425, 450, 475, 485, 500, 525, 550, 575], stock: 485 },
    coreVoltageMv: { options: [1100, 1150, 1200, 1250, 1300], stock: 1200 },
  },
  {
    name: 'NerdAxeGamma',
    frequencyMhz: { options: [500, 515, 525, 550, 575], stock: 515 },
    coreVoltageMv: BM1370_VOLTAGE,
  },
  {
    name: 'NerdQAxe+',
    frequencyMhz: { options: [400, 425, 450, 475, 490, 500, 525, 550, 575], stock: 490 },
    coreVoltageMv: { options: [1100, 1150, 1200, 1250, 1300, 1350], stock: 1250 },
  },
  {
    name: 'NerdQAxe++',
    frequencyMhz: { options: [500, 515, 525, 550, 575, 590, 600], stock: 600 },
    coreVoltageMv: BM1370_VOLTAGE,
  },
];

export function tuningOf(info: Fields, asic: Fields) {
  const board = BOARDS.find(({ name }) => name === info.deviceModel);
  return tuningOffers(listsIn(asic), board);
}
