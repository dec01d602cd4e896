/** The widget on Android. These components are called as plain functions, so they take no hooks. */
import { fitWidgetTable, type WidgetTable } from '@pitlamp/core/widget/layout';
import type { WidgetModel, WidgetRow } from '@pitlamp/core/widget/model';
import {
  FlexWidget,
  TextWidget,
  type HexColor,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import { PALETTES, type ColorToken } from '@/constants/themes';

import { DASHBOARD_URL } from './identity';

type Colors = Record<ColorToken, HexColor>;

const PADDING = 12;
const ACROSS = { width: 'match_parent', flexDirection: 'row', alignItems: 'center' } as const;
const FILLING = { width: 0, flex: 1 };

// The table is fitted to the widget, so it must not grow with the system's text size.
const Line = ({ text, ...style }: TextWidgetStyle & { text: string }) => (
  <TextWidget text={text} maxLines={1} truncate="END" allowFontScaling={false} style={style} />
);

function MinerRow({ row, table, colors }: { row: WidgetRow; table: WidgetTable; colors: Colors }) {
  const { fontSize, gap } = table;
  const dot = { width: 6, height: 6, borderRadius: 3, backgroundColor: colors[row.tone] };
  return (
    <FlexWidget style={{ ...ACROSS, marginTop: 4 }}>
      <FlexWidget style={dot} />
      <FlexWidget style={{ ...FILLING, marginLeft: gap }}>
        <Line text={row.name} color={colors.text} fontSize={fontSize} />
        {!!row.address && (
          <Line text={row.address} color={colors.muted} fontSize={table.addressFontSize} />
        )}
      </FlexWidget>
      {!!row.status && <Line text={row.status} color={colors[row.tone]} fontSize={fontSize} />}
      {row.cells.map((cell, column) => (
        <Line
          key={column}
          text={cell}
          color={colors.text}
          fontFamily="monospace"
          fontSize={fontSize}
          textAlign="right"
          width={table.columnWidths[column]}
          marginLeft={gap}
        />
      ))}
    </FlexWidget>
  );
}

/** The widget is drawn as a picture, so a screen reader needs its words apart. */
const spoken = ({ headline, totals, rows, hint }: WidgetModel, updated: string) =>
  [headline, totals, ...rows.flatMap((row) => [row.name, row.status, ...row.cells]), hint, updated]
    .filter(Boolean)
    .join(', ');

interface Props {
  model: WidgetModel;
  updated: string;
  widthDp: number;
  scheme: 'light' | 'dark';
}

export function AndroidWidget({ model, updated, widthDp, scheme }: Props) {
  const colors = PALETTES[scheme] as Colors;
  const table = fitWidgetTable(model, widthDp - 2 * PADDING);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: DASHBOARD_URL }}
      accessibilityLabel={spoken(model, updated)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: PADDING,
        borderRadius: 16,
        backgroundColor: colors.raised,
      }}
    >
      <FlexWidget style={ACROSS}>
        <FlexWidget style={FILLING}>
          <Line
            text={model.headline}
            color={colors.text}
            fontFamily="monospace"
            fontSize={20}
            fontWeight="bold"
          />
        </FlexWidget>
        <Line text={updated} color={colors.muted} fontSize={10} />
      </FlexWidget>
      {!!model.totals && <Line text={model.totals} color={colors.muted} fontSize={11} />}
      <FlexWidget style={{ ...ACROSS, height: 1, marginTop: 6, backgroundColor: colors.rule }} />
      {model.rows.map((row) => (
        <MinerRow key={row.id} row={row} table={table} colors={colors} />
      ))}
      {!!model.hint && (
        <TextWidget text={model.hint} style={{ color: colors.muted, fontSize: 12, marginTop: 6 }} />
      )}
    </FlexWidget>
  );
}
