/** Every reading of a miner. The common ones are always there; the rest only where reported. */
import { heatThresholdC } from '@pitlamp/core/alerts/rules';
import { efficiencyOf, type Details } from '@pitlamp/core/firmware/report';
import { isOnline } from '@pitlamp/core/fleet/health';
import type { Miner } from '@pitlamp/core/fleet/model';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/Card';
import { Tile, TileGrid } from '@/components/Tile';
import { useFleet } from '@/hooks/useFleet';
import { useFormat } from '@/hooks/useFormat';
import { useMinerHealth } from '@/hooks/useMinerHealth';
import { modeText } from '@/i18n/modeText';
import { ifReported } from '@/utils/ifReported';

function ExtraTiles({ details }: { details: Details }) {
  const { t } = useTranslation();
  const format = useFormat();
  const extras = [
    ['frequency', ifReported(details.frequencyMhz, format.frequency)],
    ['coreVoltage', ifReported(details.coreVoltageMv, format.millivolts)],
    ['workMode', ifReported(details.workMode, modeText)],
    ['boardTemp', ifReported(details.boardTempC, format.temperature)],
    ['errors', ifReported(details.errorPct, format.percent)],
    ['blocks', ifReported(details.blockCount, format.count)],
  ] as const;
  return extras.map(
    ([name, value]) =>
      value !== null && <Tile key={name} label={t(`detail.readings.${name}`)} value={value} />
  );
}

export function Readings({ miner }: { miner: Miner }) {
  const { t } = useTranslation('translation', { keyPrefix: 'detail.readings' });
  const format = useFormat();
  const { vitals, health } = useMinerHealth(miner);
  const { reading, details } = vitals;
  const isLive = useFleet(({ away }) => !away) && isOnline(vitals);
  const thresholdC = useFleet(({ rules }) => heatThresholdC(rules, miner.id));
  const hashrateThs = health.hashrateThs ?? reading?.hashrateThs ?? null;
  const efficiencyJth = efficiencyOf(reading?.powerW ?? null, hashrateThs);
  const fanPct = ifReported(reading?.fanPct, format.percent);
  const fanRpm = details?.fansRpm.length
    ? t('rpm', { speeds: details.fansRpm.map(format.count).join(' / ') })
    : null;

  return (
    <Section title={isLive ? t('title') : t('lastKnown')}>
      <TileGrid>
        <Tile
          label={t('hashrate')}
          value={ifReported(hashrateThs, format.hashrate)}
          footnote={ifReported(details?.expectedHashrateThs, (figure) =>
            t('expected', { hashrate: format.hashrate(figure) })
          )}
        />
        <Tile
          label={t('power')}
          value={ifReported(reading?.powerW, format.power)}
          footnote={ifReported(details?.inputVoltageV, (figure) =>
            t('input', { voltage: format.volts(figure) })
          )}
        />
        <Tile
          label={t('chipTemp')}
          value={ifReported(reading?.chipTempC, format.temperature)}
          tone={health.chipTone}
          footnote={t('alarm', { temperature: format.temperature(thresholdC) })}
        />
        <Tile
          label={t('vrTemp')}
          value={ifReported(reading?.vrTempC, format.temperature)}
          tone={health.vrTone}
        />
        <Tile
          label={t('efficiency')}
          value={ifReported(efficiencyJth, (figure) => format.efficiency(figure, miner.algorithm))}
        />
        <Tile label={t('fan')} value={fanPct ?? fanRpm} footnote={fanPct && fanRpm} />
        <Tile
          label={t('bestDiff')}
          value={ifReported(reading?.bestDiff, format.difficulty)}
          footnote={t('allTime')}
        />
        <Tile
          label={t('sessionBestDiff')}
          value={ifReported(reading?.sessionBestDiff, format.difficulty)}
        />
        <Tile
          label={t('shares')}
          value={ifReported(reading?.sharesAccepted, format.count)}
          footnote={ifReported(reading?.sharesRejected, (figure) =>
            t('rejected', { shares: format.count(figure) })
          )}
        />
        <Tile label={t('uptime')} value={ifReported(reading?.uptimeS, format.uptime)} />
        {details && <ExtraTiles details={details} />}
      </TileGrid>
    </Section>
  );
}
