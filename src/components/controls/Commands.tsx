/** Pause or resume, identify and restart, as far as the miner has them. */
import type { Change } from '@pitlamp/core/control/control';
import type { Capability } from '@pitlamp/core/firmware/report';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import type { IconName } from '@/components/Icon';

interface Props {
  capabilities: Capability[];
  paused: boolean;
  disabled: boolean;
  onChange: (change: Change) => void;
}

export function Commands({ capabilities, paused, disabled, onChange }: Props) {
  const { t } = useTranslation();
  const commands: { needs: Capability; icon: IconName; label: string; change: Change }[] = [
    {
      needs: 'pause',
      icon: paused ? 'play-outline' : 'pause-outline',
      label: t(paused ? 'controls.resume' : 'controls.pause'),
      change: { kind: 'settings', settings: { paused: !paused } },
    },
    {
      needs: 'identify',
      icon: 'bulb-outline',
      label: t('controls.identify'),
      change: { kind: 'identify' },
    },
    {
      needs: 'restart',
      icon: 'refresh',
      label: t('controls.restart'),
      change: { kind: 'restart' },
    },
  ];
  const offered = commands.filter(({ needs }) => capabilities.includes(needs));
  if (!offered.length) return null;

  return (
    <Section title={t('controls.commands')}>
      <View className="flex-row flex-wrap gap-2">
        {offered.map(({ needs, change, ...button }) => (
          <Button
            key={needs}
            variant="secondary"
            className="grow"
            disabled={disabled}
            onPress={() => onChange(change)}
            {...button}
          />
        ))}
      </View>
    </Section>
  );
}
