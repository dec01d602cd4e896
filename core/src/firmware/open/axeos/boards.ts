/** The Bitaxe boards, for firmware that does not name its own or list its options. */
import { text, type Fields } from '../../fields';
import type { MakerLists } from '../tuning';

type Chip = MakerLists & { name: string };

const BM1397: Chip = {
  name: 'BM1397',
  frequencyMhz: { options: [400, 425, 450, 475, 485, 500, 525, 550, 575, 600], stock: 425 },
  coreVoltageMv: { options: [1100, 1150, 1200, 1250, 1300, 1350, 1400, 1450, 1500], stock: 1400 },
};
const BM1366: Chip = {
  name: 'BM1366',
  frequencyMhz: { options: [400, 425, 450, 475, 485, 500, 525, 550, 575], stock: 485 },
  coreVoltageMv: { options: [1100, 1150, 1200, 1250, 1300], stock: 1200 },
};
const BM1368: Chip = {
  name: 'BM1368',
  frequencyMhz: { options: [400, 425, 450, 475, 485, 490, 500, 525, 550, 575], stock: 490 },
  coreVoltageMv: { options: [1100, 1150, 1166, 1200, 1250, 1300], stock: 1166 },
};
const BM1370: Chip = {
  name: 'BM1370',
  frequencyMhz: { options: [400, 490, 525, 550, 600, 625], stock: 525 },
  coreVoltageMv: { options: [1000, 1060, 1100, 1150, 1200, 1250], stock: 1150 },
};
const SLOW_BM1370: Chip = {
  ...BM1370,
  frequencyMhz: { options: [350, 375, 380, 400, 410], stock: 400 },
};

const BOARDS = [
  { name: 'Max', chip: BM1397, versions: ['2.2', '102'] },
  { name: 'Ultra', chip: BM1366, versions: ['0.11', '201', '202', '203', '204', '205', '207'] },
  { name: 'Hex', chip: BM1366, versions: ['302', '303'] },
  { name: 'Supra', chip: BM1368, versions: ['400', '401', '402', '403'] },
  { name: 'SupraHex', chip: BM1368, versions: ['701', '702'] },
  { name: 'Gamma', chip: BM1370, versions: ['600', '601', '602', '603'] },
  { name: 'GammaDuo', chip: SLOW_BM1370, versions: ['650'] },
  { name: 'GammaTurbo', chip: BM1370, versions: ['800', '801'] },
];

/** Other makers reuse the version numbers, so the chip must match too. */
export const boardOf = (info: Fields) =>
  BOARDS.find(
    ({ chip, versions }) =>
      versions.includes(text(info.boardVersion) ?? '') &&
      (text(info.ASICModel) ?? chip.name).startsWith(chip.name)
  );

/** The firmware's own name for the board comes first: version 302 is a Hex, an LV07 or an LV08. */
export function modelOf(info: Fields, asic: Fields) {
  const name = text(asic.deviceModel) ?? boardOf(info)?.name ?? text(info.deviceModelStr);
  if (!name) return `AxeOS ${text(info.ASICModel) ?? ''}`.trim();
  if (/^LV\d/.test(name)) return `Lucky Miner ${name}`;
  return BOARDS.some((board) => name.startsWith(board.name)) ? `Bitaxe ${name}` : name;
}
