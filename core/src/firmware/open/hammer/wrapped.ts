/** Hammer 3 has an API of its own. Its replies are put into the names that Hammer 2 uses. */
import type { MinerLink } from '../../driver';
import { MinerError } from '../../failure';
import { amount, divided, fields, isFields, text, type Fields } from '../../fields';
import { get, peek } from '../api';

export async function peekDevice(link: MinerLink): Promise<Fields | null> {
  const device = fields((await peek(link, '/v2/device/info')).data);
  if (!text(device.device_model)) return null;
  return {
    DeviceModel: device.device_model,
    version: device.firmware_version,
    macAddr: device.mac_address,
    ASICModel: device.chip_type,
  };
}

export async function getStatus(link: MinerLink): Promise<Fields> {
  const { data: miner } = await get(link, '/v2/miner/status');
  if (!isFields(miner)) throw new MinerError('garbled');
  const device = fields((await peek(link, '/v2/device/status')).data);
  return {
    ...miner,
    // In H/s, where every other firmware of the family gives GH/s.
    hashRate: divided(amount(miner.current_hashrate), 1e9),
    power: miner.power_consumption,
    temp: miner.temp_board,
    vrTemp: miner.temp_vcore,
    fanspeed: miner.fan_target_speed,
    fanrpm: miner.fan_speed_rpm,
    sharesAccepted: miner.shares_accepted,
    sharesRejected: miner.shares_rejected,
    stratumURL: miner.pool_url,
    stratumPort: miner.pool_port,
    stratumUser: miner.pool_worker,
    fallbackStratumURL: miner.fallback_pool_url,
    fallbackStratumPort: miner.fallback_pool_port,
    fallbackStratumUser: miner.fallback_pool_worker,
    uptimeSeconds: device.uptime_seconds,
    wifiRSSI: device.wifi_rssi,
  };
}
