/** NMAxe has answered in three unrelated shapes. Each is put into the names that AxeOS uses. */
import type { MinerPool } from '../../control';
import { fields, isFields, list, text, type Fields } from '../../fields';
import { splitStratumUrl } from '../../stratum';

/** `flat` runs to 2.9.21, `renamed` is 2.9.30 and 2.9.31, and `nested` starts at 3.0. */
export function shapeOf(info: Fields) {
  if (isFields(info.identity) || isFields(info.miner)) return 'nested';
  return 'hwModel' in info || 'bestDiffEver' in info ? 'renamed' : 'flat';
}

function unnested(info: Fields): Fields {
  const [miner, power, temps, asic, identity] = [
    fields(info.miner),
    fields(info.power),
    fields(info.temps),
    fields(info.asic),
    fields(info.identity),
  ];
  return {
    ...miner,
    ...asic,
    ...identity,
    power: power.power,
    voltage: power.vbus,
    asicTemp: temps.asic,
    vcoreTemp: temps.vcore,
    asic: asic.model,
    asicCount: asic.count,
    sharesAccepted: miner.sAccepted,
    sharesRejected: miner.sRejected,
    networkDifficulty: miner.networkDiff,
    wifiRSSI: identity.rssi,
    fans: info.fans,
  };
}

function underOldNames(info: Fields): Fields {
  const [fan, secondFan] = list(info.fans).map(fields);
  return {
    ...info,
    boardVersion: info.hwModel,
    version: info.fwVersion,
    hostname: info.hostName,
    ASICModel: info.asic,
    smallCoreCount: info.smallCoreCnt,
    temp: info.asicTemp,
    vrTemp: info.vcoreTemp,
    bestDiff: info.bestDiffEver,
    bestSessionDiff: info.bestDiffSession,
    frequency: info.freqReq,
    coreVoltage: info.vcoreReq,
    autofanspeed: info.fanAutoSpeed,
    fanspeed: fan?.speed,
    fanrpm: fan?.rpm,
    fan2rpm: secondFan?.rpm,
  };
}

export function flattened(info: Fields): Fields {
  const shape = shapeOf(info);
  return shape === 'flat' ? info : underOldNames(shape === 'nested' ? unnested(info) : info);
}

const flatRecord = (info: Fields, suffix: string) => ({
  url: info[`stratumURL${suffix}`],
  user: info[`stratumUser${suffix}`],
  pwd: info[`stratumPassword${suffix}`],
});

/** URLs are whole here, and passwords come back in clear. */
export function poolsIn(mining: Fields): MinerPool[] {
  const { used, primary, fallback } = fields(mining.stratum);
  const [inUse, ...records] = isFields(mining.stratum)
    ? [used, primary, fallback].map(fields)
    : ['USED', '1', '2'].map((suffix) => flatRecord(mining, suffix));
  const active = records.findIndex(({ url, user }) => url === inUse?.url && user === inUse?.user);

  return records
    .map(({ url, user, pwd }, slot) => ({
      slot,
      url: text(url) ?? '',
      worker: text(user) ?? '',
      password: typeof pwd === 'string' ? pwd : null,
      isActive: slot === active,
    }))
    .filter(({ url }) => splitStratumUrl(url));
}
