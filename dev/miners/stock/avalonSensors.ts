/** The `estats` of each Avalon model. */
import type { Machine } from '../machine';
import type { Rating } from '../physics';

export interface AvalonModel extends Rating {
  name: string;
  /** `MODEL`, as the firmware spells it. */
  code: 'nano3' | 'Nano3s' | 'Mini3' | 'Q';
  product: string;
  /** The share of stock work in each mode. */
  modeLoads: number[];
  /** The options of `ascset`. */
  options: string[];
}

export interface AvalonState {
  mode: number;
  level: number;
  lamp: string;
  /** Changes of mode are refused meanwhile. */
  isCalibrating: boolean;
}

const STOP_CODES = { overheated: 3, fault: 6 };

function tokensOf(machine: Machine, { code, hashrateThs }: AvalonModel, state: AvalonState) {
  const now = machine.read();
  const stopCode = machine.halted ? STOP_CODES[machine.halted] : machine.paused ? 4 : 0;
  // With no pool the chips hash dummy work.
  const liveThs = machine.isMining || stopCode ? now.hashrateThs : now.expectedHashrateThs;
  const watts = Math.round(now.powerW);
  const chipSerial = `0201${machine.mac.replaceAll(':', '').toLowerCase()}`;

  return {
    ...(code === 'nano3'
      ? { DNA: '0'.repeat(16), HDNA: chipSerial, WORKLEVEL: state.mode }
      : { DNA: chipSerial, WORKMODE: state.mode, WORKLEVEL: state.level }),
    ...(code === 'Nano3s' && { LEDUser: state.lamp }),
    SSID: '',
    SYSTEMSTATU: `Work: In ${stopCode ? 'Idle' : 'Work'}, Hash Board: 1`,
    ITemp: -273,
    OTemp: Math.round(now.boardTempC),
    TMax: stopCode ? 0 : Math.round(now.chipTempC),
    TAvg: stopCode ? 0 : Math.round(now.chipTempC - 6),
    Fan1: now.fanRpm,
    FanR: `${now.fanPct}%`,
    PS: code === 'nano3' ? `0 0 0 4 2760 ${watts} 331` : `0 0 27600 4 0 3510 ${watts}`,
    GHSspd: (liveThs * 1e3).toFixed(2),
    DHspd: `${now.errorPct.toFixed(3)}%`,
    GHSmm: (now.expectedHashrateThs * 1e3).toFixed(2),
    GHSavg: (hashrateThs * 980).toFixed(2),
    Freq: machine.running.frequencyMhz,
    SoftOFF: stopCode,
    MPO: watts + 5,
  };
}

export function avalonStats(machine: Machine, model: AvalonModel, state: AvalonState) {
  const block = Object.entries(tokensOf(machine, model, state))
    .filter(([name]) => !machine.faults.omit.includes(name))
    .map(([name, value]) => `${name}[${value}]`)
    .join(' ');
  const row = model.code === 'Q' ? { 'MM ID0:Summary': `'STATS':{${block}}` } : { 'MM ID0': block };
  return { STATS: [row] };
}
