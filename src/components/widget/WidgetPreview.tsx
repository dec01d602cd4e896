/** The widget as the home screen will show it, drawn from the same model. */
import { fitWidgetTable, type WidgetTable } from '@pitlamp/core/widget/layout';
import { buildWidgetModel, updatedLabel, type WidgetRow } from '@pitlamp/core/widget/model';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusDot } from '@/components/Badge';
import { Text } from '@/components/Text';
import { useFleet } from '@/hooks/useFleet';
import { useFormat, useNow } from '@/hooks/useFormat';
import { sayOnWidget } from '@/i18n/widgetFace';
import { usePreferences } from '@/store/preferences';

/** Until the first layout tells. */
const USUAL_WIDTH = 330;

const sized = (fontSize: number) => ({ fontSize, lineHeight: fontSize * 1.3 });
const ONE_LINE = { numberOfLines: 1, allowFontScaling: false };

function MinerRow({ row, table }: { row: WidgetRow; table: WidgetTable }) {
  const type = sized(table.fontSize);
  return (
    <View className="flex-row items-center" style={{ gap: table.gap }}>
      <StatusDot tone={row.tone} />
      <View className="flex-1">
        <Text {...ONE_LINE} style={type}>
          {row.name}
        </Text>
        {!!row.address && (
          <Text {...ONE_LINE} tone="muted" style={sized(table.addressFontSize)}>
            {row.address}
          </Text>
        )}
      </View>
      {!!row.status && (
        <Text {...ONE_LINE} tone={row.tone} style={type}>
          {row.status}
        </Text>
      )}
      {row.cells.map((cell, column) => (
        <Text
          key={column}
          {...ONE_LINE}
          variant="mono"
          className="text-right"
          style={{ ...type, width: table.columnWidths[column] }}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

export function WidgetPreview() {
  const { t } = useTranslation();
  const [width, setWidth] = useState(USUAL_WIDTH);
  const fleet = useFleet((state) => state);
  const settings = { ...usePreferences(), format: useFormat(), say: sayOnWidget };
  const model = buildWidgetModel(fleet, settings);
  const table = fitWidgetTable(model, width);
  const updated = updatedLabel(model, useNow());

  return (
    <View
      role="group"
      aria-label={t('widget.preview')}
      className="min-h-40 w-full max-w-sm rounded-2xl border border-border bg-raised p-3"
    >
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View className="flex-row items-center justify-between gap-2">
          <Text {...ONE_LINE} variant="figure" className="shrink" style={sized(20)}>
            {model.headline}
          </Text>
          <Text {...ONE_LINE} tone="muted" style={sized(10)}>
            {updated}
          </Text>
        </View>
        {!!model.totals && (
          <Text {...ONE_LINE} tone="muted" style={sized(11)}>
            {model.totals}
          </Text>
        )}
        <View className="mt-2 gap-1.5 border-t border-rule pt-2">
          {model.rows.map((row) => (
            <MinerRow key={row.id} row={row} table={table} />
          ))}
          {!!model.hint && (
            <Text variant="small" tone="muted">
              {model.hint}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}
