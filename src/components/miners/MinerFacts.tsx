/** The lower part of Miner Detail: boards, the pool in use, and what the device is. */
import { COINS } from '@pitlamp/core/coins/model';
import type { Details } from '@pitlamp/core/firmware/report';
import type { Miner } from '@pitlamp/core/fleet/model';
import { useTranslation } from 'react-i18next';

import { RowGroup, Section } from '@/components/Card';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import { factLine, ifReported } from '@/utils/ifReported';

export function Boards({ boards }: Pick<Details, 'boards'>) {
  const { t } = useTranslation();
  const format = useFormat();
  if (boards.length === 0) return null;
  return (
    <Section title={t('detail.boards.title')}>
      <RowGroup>
        {boards.map(({ hashrateThs, chipTempC, chipCount }, index) => (
          <Row
            key={index}
            label={t('detail.boards.name', { number: index + 1 })}
            hint={
              ifReported(chipCount, (count) => t('detail.boards.chips', { count })) ?? undefined
            }
            value={
              factLine(
                ifReported(hashrateThs, format.hashrate),
                ifReported(chipTempC, format.temperature)
              ) || null
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function PoolInUse({ pools }: Pick<Details, 'pools'>) {
  const { t } = useTranslation();
  const pool = pools.find(({ isActive }) => isActive);
  return (
    <Section title={t('detail.pool.title')}>
      <RowGroup>
        {pool ? (
          <Row label={t('detail.pool.url')} hint={pool.url} />
        ) : (
          <Row label={t('detail.pool.url')} value={pools.length ? t('detail.pool.none') : null} />
        )}
        {pool && <Row label={t('detail.pool.worker')} hint={pool.worker} />}
      </RowGroup>
    </Section>
  );
}

export function DeviceFacts({ miner, details }: { miner: Miner; details: Details | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = [
    ['model', miner.model],
    ['firmware', factLine(miner.firmware, miner.firmwareVersion)],
    ['chip', details?.chipModel ?? null],
    ['algorithm', t(`dashboard.algorithm.${miner.algorithm}`)],
    ['coin', miner.coin && COINS[miner.coin].name],
    ['address', `${miner.host}:${miner.port}`],
    ['hostname', miner.hostname],
    ['hardwareId', miner.hardwareId],
    ['wifi', ifReported(details?.wifiSignalDbm, (signalDbm) => `${format.count(signalDbm)} dBm`)],
    ['added', format.date(miner.addedAt)],
  ] as const;
  return (
    <Section title={t('detail.device.title')}>
      <RowGroup>
        {facts.map(([name, value]) => (
          <Row key={name} label={t(`detail.device.${name}`)} value={value} />
        ))}
      </RowGroup>
    </Section>
  );
}
