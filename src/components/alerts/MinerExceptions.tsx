/** The miners whose alerts differ from the rest, and the way to any other miner's. */
import { findRule } from '@pitlamp/core/alerts/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMuteWords } from '@/components/alerts/MuteSection';
import { RowGroup, Section } from '@/components/Card';
import { PickerRow } from '@/components/PickerRow';
import { Row } from '@/components/Row';
import { useFleet } from '@/hooks/useFleet';
import { useFormat } from '@/hooks/useFormat';
import { factLine, ifReported } from '@/utils/ifReported';

export function MinerExceptions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { temperature } = useFormat();
  const wordMute = useMuteWords();
  const miners = useFleet((state) => state.miners);
  const rules = useFleet((state) => state.rules);
  if (!miners.length) return null;

  const open = (minerId: string) => navigation.navigate('MinerAlerts', { minerId });
  const rows = miners.flatMap((miner) => {
    const count = rules.filter(({ minerId, enabled }) => minerId === miner.id && !enabled).length;
    const hint = factLine(
      wordMute(miner),
      ifReported(findRule(rules, 'over-temp', miner.id)?.thresholdC, (thresholdC) =>
        t('alerts.miners.threshold', { threshold: temperature(thresholdC) })
      ),
      count > 0 && t('alerts.miners.off', { count })
    );
    return hint ? (
      <Row key={miner.id} label={miner.name} hint={hint} onPress={() => open(miner.id)} />
    ) : (
      []
    );
  });

  return (
    <Section title={t('alerts.miners.section')}>
      <RowGroup>
        {rows}
        <PickerRow
          icon="options-outline"
          label={t('alerts.miners.pick')}
          options={miners.map(({ id, name, model }) => ({ value: id, label: name, hint: model }))}
          value={undefined}
          onChange={open}
        />
      </RowGroup>
    </Section>
  );
}
