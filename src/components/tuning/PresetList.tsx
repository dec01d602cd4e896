/** Presets with their values. Choosing one leads to its trial. */
import type { Preset } from '@pitlamp/core/control/presets';
import { differingKeys } from '@pitlamp/core/control/settingsPlan';
import type { Settings } from '@pitlamp/core/firmware/control';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { Row } from '@/components/Row';
import { presetName, settingsLine } from '@/i18n/controlText';

export interface PresetListProps {
  presets: Preset[];
  current: Settings;
  /** Absent while no trial can be started. */
  onTry?: (preset: Preset) => void;
}

export function PresetList({
  presets,
  current,
  onTry,
  onDelete,
}: PresetListProps & { onDelete?: (name: string) => void }) {
  const { t } = useTranslation();
  if (!presets.length) return null;
  return (
    <RowGroup>
      {presets.map((preset) => {
        const name = presetName(preset.label);
        const isInUse = !differingKeys(preset.tuning, current).length;
        return (
          <View key={name} className="flex-row items-center">
            <View className="flex-1">
              <Row
                label={name}
                hint={settingsLine(preset.tuning)}
                accessory={isInUse && <Badge tone="good" label={t('tuning.inUse')} />}
                onPress={onTry && !isInUse ? () => onTry(preset) : undefined}
              />
            </View>
            {onDelete && (
              <IconButton
                icon="trash-outline"
                tone="muted"
                label={t('tuning.own.delete', { name })}
                onPress={() => onDelete(name)}
              />
            )}
          </View>
        );
      })}
    </RowGroup>
  );
}
