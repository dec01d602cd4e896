/** Chooses the miners that a change goes to. */
import type { Miner } from '@pitlamp/core/fleet/model';
import { useTranslation } from 'react-i18next';

import { RowGroup, Section } from '@/components/Card';
import { SwitchRow } from '@/components/Row';
import { Text } from '@/components/Text';

interface Props {
  miners: Miner[];
  chosenIds: string[];
  onChange: (chosenIds: string[]) => void;
}

export function MinerPicker({ miners, chosenIds, onChange }: Props) {
  const { t } = useTranslation();
  const allIds = miners.map(({ id }) => id);
  return (
    <Section title={t('controls.bulk.miners')}>
      {miners.length ? (
        <RowGroup>
          <SwitchRow
            label={t('controls.bulk.all')}
            value={allIds.every((id) => chosenIds.includes(id))}
            onChange={(on) => onChange(on ? allIds : [])}
          />
          {miners.map(({ id, name, model }) => (
            <SwitchRow
              key={id}
              label={name}
              hint={model}
              value={chosenIds.includes(id)}
              onChange={(on) =>
                onChange(on ? [...chosenIds, id] : chosenIds.filter((one) => one !== id))
              }
            />
          ))}
        </RowGroup>
      ) : (
        <Text tone="muted">{t('controls.bulk.noneCan')}</Text>
      )}
    </Section>
  );
}
