/** The Odds tab, which holds Solo Odds and Coins. */
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Segmented } from '@/components/Choice';
import { Coins } from '@/components/odds/Coins';
import { SoloOdds, type OddsChoices } from '@/components/odds/SoloOdds';
import { Screen } from '@/components/Screen';
import { useCoinRefresh } from '@/hooks/useCoinData';

const PANES = ['odds', 'coins'] as const;

export function OddsScreen() {
  const { t } = useTranslation();
  const [pane, setPane] = useState<(typeof PANES)[number]>('odds');
  const [choices, setChoices] = useState<OddsChoices>({});
  const refresh = useCoinRefresh();
  // A tab stays mounted, and the odds would be redrawn behind the others at every poll.
  const isInFront = useIsFocused();

  return (
    <Screen tab title={t(`${pane}.title`)} onRefresh={refresh.retry}>
      <Segmented
        label={t('common.tabs.Odds')}
        options={PANES.map((value) => ({ value, label: t(`${value}.title`) }))}
        value={pane}
        onChange={setPane}
      />
      {pane === 'coins' && <Coins refresh={refresh} />}
      {pane === 'odds' && isInFront && (
        <SoloOdds
          refresh={refresh}
          choices={choices}
          onChange={(change) => setChoices({ ...choices, ...change })}
        />
      )}
    </Screen>
  );
}
