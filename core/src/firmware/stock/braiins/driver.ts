/** Braiins OS, on Antminers and on the Braiins Mini Miner. */
import type { Driver } from '../../driver';
import { askDevice, hasFrontPage, hasRest, LABEL, socketBuild } from './api';
import { braiinsControl } from './control';
import { readRest } from './readRest';
import { readSocket } from './readSocket';

export const braiins: Driver = {
  id: 'braiins',
  label: LABEL,
  kind: 'stock-firmware',
  login: { factory: { user: 'root', password: '' } },
  async recognise(link) {
    if ((await hasRest(link)) && (await hasFrontPage(link))) return { model: null };
    return (await socketBuild(link)) ? { model: (await askDevice(link)).model } : null;
  },
  read: async (link) => ((await hasRest(link)) ? readRest(link) : readSocket(link)),
  control: braiinsControl,
};
