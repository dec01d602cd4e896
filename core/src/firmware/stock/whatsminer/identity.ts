/** What both of Whatsminer's APIs say of the machine. */
import { macAddress, text } from '../../fields';

export const LABEL = 'Whatsminer';

/** Its chips work at over 90 °C. */
const HEAT_THRESHOLD_C = 100;

export const modelName = (type: unknown) => `${LABEL} ${text(type) ?? ''}`.trim();

export function identityOf(facts: Record<'model' | 'mac' | 'hostname' | 'firmware', unknown>) {
  return {
    model: modelName(facts.model),
    hardwareId: macAddress(facts.mac),
    hostname: text(facts.hostname),
    firmwareVersion: text(facts.firmware),
    algorithm: 'sha256d' as const,
    heatThresholdC: HEAT_THRESHOLD_C,
  };
}
