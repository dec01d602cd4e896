/** Which miners and which fields the widget shows. */
import { MAX_WIDGET_MINERS, preferencesSchema } from '@pitlamp/core/preferences';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowGroup, Section } from '@/components/Card';
import { Row, SwitchRow } from '@/components/Row';
import { Text } from '@/components/Text';
import { useFleet } from '@/hooks/useFleet';
import { usePreferences } from '@/store/preferences';

const FIELDS = preferencesSchema.shape.widgetFields.element.options;

const switched = <T,>(list: T[], item: T, isOn: boolean) =>
  isOn ? [...list, item] : list.filter((other) => other !== item);

export function WidgetMiners() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const miners = useFleet((state) => state.miners);
  const saved = usePreferences((preferences) => preferences.widgetMinerIds);
  // A deleted miner gives up its place.
  const chosen = saved.filter((id) => miners.some((miner) => miner.id === id));
  const isFull = chosen.length >= MAX_WIDGET_MINERS;

  return (
    <Section
      title={t('widget.miners')}
      footnote={isFull && miners.length > chosen.length ? t('widget.full') : undefined}
      accessory={
        <Text variant="small" tone="muted">
          {t('widget.chosen', { chosen: chosen.length, max: MAX_WIDGET_MINERS })}
        </Text>
      }
    >
      <RowGroup>
        {miners.length === 0 && (
          <Row
            icon="add"
            label={t('widget.addMiner')}
            onPress={() => navigation.navigate('AddMiner')}
          />
        )}
        {miners.map(({ id, name, model }) => (
          <SwitchRow
            key={id}
            label={name}
            hint={model}
            value={chosen.includes(id)}
            disabled={isFull && !chosen.includes(id)}
            onChange={(isOn) =>
              usePreferences.setState({ widgetMinerIds: switched(chosen, id, isOn) })
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function WidgetFields() {
  const { t } = useTranslation();
  const chosen = usePreferences((preferences) => preferences.widgetFields);

  return (
    <Section title={t('widget.fieldsTitle')} footnote={t('widget.fieldsNote')}>
      <RowGroup>
        {FIELDS.map((field) => (
          <SwitchRow
            key={field}
            label={t(`widget.fields.${field}`)}
            hint={field === 'temperatures' ? t('widget.temperaturesHint') : undefined}
            value={chosen.includes(field)}
            onChange={(isOn) =>
              usePreferences.setState({ widgetFields: switched(chosen, field, isOn) })
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
