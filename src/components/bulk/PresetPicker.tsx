/** Chooses a preset by name, for miners of any model. */
import { GRADES, presetKey, type PresetLabel } from '@pitlamp/core/control/presets';
import { listSavedPresets } from '@pitlamp/core/control/savedPresets';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Chips } from '@/components/Choice';
import { useRuntime } from '@/hooks/useRuntime';
import { presetName } from '@/i18n/controlText';

interface Props {
  value: PresetLabel;
  onChange: (label: PresetLabel) => void;
}

export function PresetPicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  const { db } = useRuntime();
  const { data: saved = [] } = useQuery({
    queryKey: ['saved-presets'],
    queryFn: () => listSavedPresets(db),
  });
  const all = [...GRADES.map((grade) => ({ grade })), ...saved.map(({ name }) => ({ name }))];
  const labels = new Map(all.map((label) => [presetKey(label), label]));
  return (
    <Chips
      label={t('tuning.presets')}
      options={[...labels].map(([key, label]) => ({ value: key, label: presetName(label) }))}
      value={presetKey(value)}
      onChange={(key) => onChange(labels.get(key) ?? value)}
    />
  );
}
