/** Stands in for the home screen: it keeps what the app last handed to the widget. */
import { updatedLabel, type WidgetModel } from '@pitlamp/core/widget/model';
import { z } from 'zod';

import { call, type Panel, type WorldContext } from './part';

const joined = (parts: string[]) => parts.filter(Boolean).join(' · ');

const describe = (model: WidgetModel, now: number): Omit<Panel, 'title'> => ({
  note: joined([updatedLabel(model, now), model.hint]),
  rows: [
    { title: model.headline, detail: model.totals },
    ...model.rows.map(({ name, address, tone, cells, status }) => ({
      title: name,
      tone,
      detail: joined([address, ...cells, status]),
    })),
  ],
});

export function startWidget({ clock }: WorldContext) {
  let shown: WidgetModel | null = null;
  const nothing = { note: 'The app has handed it nothing yet.' };

  return {
    shown: () => shown,
    panels: () => [{ title: 'Widget', ...(shown ? describe(shown, clock.now()) : nothing) }],
    calls: { 'widget.show': call(z.custom<WidgetModel>(), (model) => void (shown = model)) },
  };
}
