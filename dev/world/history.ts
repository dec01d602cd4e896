/** The workbench's button for a month of past readings. The app holds the history, so it writes them. */
import type { Panel, WorldContext } from './part';

export async function startHistory({ emit }: WorldContext) {
  const addMonth = () => emit('history.addMonth');
  const panel: Panel = {
    title: 'History',
    note: 'For the miners in the open app: made-up readings with a daily rhythm, a heat spike and a gap.',
    actions: [{ label: 'Add a month of past readings', run: addMonth }],
  };
  return { addMonth, panels: () => [panel] };
}
