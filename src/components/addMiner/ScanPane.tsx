/** The Scan tab. It sweeps only when asked to, since the phone may be on someone else's network. */
import { useTranslation } from 'react-i18next';

import { OtherNetwork } from '@/components/addMiner/OtherNetwork';
import { ScanProgress } from '@/components/addMiner/ScanProgress';
import { Sightings } from '@/components/addMiner/Sightings';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenBody } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useAccessAdvice, type LocalNetwork } from '@/hooks/useLocalNetwork';
import { useScan, type Scan } from '@/hooks/useScan';

interface Starter {
  onScan: (subnet: string) => unknown;
}

function Invitation({ subnet, onScan }: Starter & Pick<LocalNetwork, 'subnet'>) {
  const { t } = useTranslation();
  return subnet ? (
    <EmptyState
      icon="radio-outline"
      title={t('addMiner.scan.introTitle')}
      body={t('addMiner.scan.introBody', { subnet })}
      action={{ label: t('addMiner.scan.start'), onPress: () => onScan(subnet) }}
    />
  ) : (
    <EmptyState
      icon="wifi-outline"
      title={t('addMiner.scan.noWifiTitle')}
      body={t('addMiner.scan.noWifiBody')}
    />
  );
}

function Results({ scan, onScan, onStop }: Starter & { scan: Scan; onStop: () => void }) {
  const { t } = useTranslation();
  const { subnet, status, sightings } = scan;
  const again = { label: t('addMiner.scan.again'), onPress: () => onScan(subnet) };
  if (status === 'finished' && sightings.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('addMiner.scan.noneTitle', { subnet })}
        body={t('addMiner.scan.noneBody')}
        action={again}
      />
    );
  }
  return (
    <>
      {status === 'running' && <ScanProgress scan={scan} onStop={onStop} />}
      {status === 'stopped' && <Banner title={t('addMiner.scan.stopped')} />}
      {sightings.length > 0 && <Sightings sightings={sightings} />}
      {status !== 'running' && <Button variant="secondary" icon="refresh" {...again} />}
    </>
  );
}

export function ScanPane({ network }: { network?: LocalNetwork }) {
  const { scan, start, stop } = useScan();
  const accessAdvice = useAccessAdvice();
  return (
    <ScreenBody>
      {!network && <Skeleton className="h-40" />}
      {network?.isDenied && <EmptyState icon="lock-closed-outline" {...accessAdvice} />}
      {network?.isDenied === false && (
        <>
          {scan ? (
            <Results scan={scan} onScan={start} onStop={stop} />
          ) : (
            <Invitation subnet={network.subnet} onScan={start} />
          )}
          <OtherNetwork onScan={start} />
        </>
      )}
    </ScreenBody>
  );
}
