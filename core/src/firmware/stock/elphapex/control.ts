/** Restarts an Elphapex. What its configuration script takes is not known well enough to write. */
import type { MinerControl } from '../../control';
import { cgi } from '../web/cgi';

export const elphapexControl: MinerControl = {
  async restart(link) {
    await cgi(link).write('GET', 'reboot');
  },
};
