/** The miners that the scan has found so far, to be added one by one or all at once. */
import { enrol, minerAt, type EnrolFailure } from '@pitlamp/core/discovery/enrol';
import type { Sighting } from '@pitlamp/core/discovery/recognise';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { SightingRow } from '@/components/addMiner/SightingRow';
import { Button } from '@/components/Button';
import { RowGroup, Section } from '@/components/Card';
import { useEnrolParts, useRoom } from '@/hooks/useEnrol';
import { useFleet } from '@/hooks/useFleet';
import { useUpgrade } from '@/hooks/useTier';

function useAddAll() {
  const parts = useEnrolParts();
  return useMutation({
    async mutationFn(sightings: Sighting[]) {
      const leftOut = new Map<Sighting, EnrolFailure>();
      // In turn, so that the fleet gets them in the order shown.
      for (const where of sightings) {
        const outcome = await enrol(parts, { where });
        if (!outcome.ok) leftOut.set(where, outcome.error);
      }
      return leftOut;
    },
  });
}

export function Sightings({ sightings }: { sightings: Sighting[] }) {
  const { t } = useTranslation();
  const upgrade = useUpgrade();
  const addAll = useAddAll();
  const { room, canGrow } = useRoom();
  const miners = useFleet((state) => state.miners);
  const fresh = sightings.filter(({ endpoint }) => !minerAt(miners, endpoint));
  const needsPremium = canGrow && fresh.length > room;

  return (
    <Section
      title={t('addMiner.scan.found', { count: sightings.length })}
      accessory={
        fresh.length > 1 && (
          <Button
            label={t('addMiner.scan.addAll')}
            variant={needsPremium ? 'secondary' : 'primary'}
            icon={needsPremium ? 'lock-closed' : undefined}
            busy={addAll.isPending}
            onPress={needsPremium ? upgrade : () => addAll.mutate(fresh)}
          />
        )
      }
    >
      <RowGroup>
        {sightings.map((sighting) => (
          <SightingRow
            key={sighting.endpoint.host}
            sighting={sighting}
            isQueued={addAll.isPending && addAll.variables.includes(sighting)}
            leftOut={addAll.data?.get(sighting)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
