/** The widget on iOS. It runs apart from the app, so it can use only its arguments and SwiftUI. */
import { Circle, Divider, HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetTable } from '@pitlamp/core/widget/layout';
import type { WidgetModel, WidgetRow } from '@pitlamp/core/widget/model';
import type { WidgetEnvironment } from 'expo-widgets';

import type { ColorToken, Palette } from '@/constants/themes';

interface Face {
  model: WidgetModel;
  table: WidgetTable;
  updated: string;
  palettes: Record<'light' | 'dark', Palette>;
  url: string;
}

/** The system draws its placeholder with no props at all. */
export function IosWidget({ face }: { face?: Face }, environment: WidgetEnvironment) {
  'widget';
  if (!face) return <Text modifiers={[containerBackground('clear', 'widget')]}>Pitlamp</Text>;

  const { model, table } = face;
  const palette = face.palettes[environment.colorScheme === 'light' ? 'light' : 'dark'];
  const line = (tone: ColorToken, type: Parameters<typeof font>[0]) => [
    font(type),
    foregroundStyle(palette[tone]),
    lineLimit(1),
    minimumScaleFactor(0.8),
  ];
  const drawRow = (row: WidgetRow) => (
    <HStack key={row.id} spacing={table.gap}>
      <Circle modifiers={[foregroundStyle(palette[row.tone]), frame({ width: 6, height: 6 })]} />
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={[frame({ maxWidth: 1000, alignment: 'leading' })]}
      >
        <Text modifiers={line('text', { size: table.fontSize })}>{row.name}</Text>
        {!!row.address && (
          <Text modifiers={line('muted', { size: table.addressFontSize })}>{row.address}</Text>
        )}
      </VStack>
      {!!row.status && (
        <Text modifiers={line(row.tone, { size: table.fontSize })}>{row.status}</Text>
      )}
      {row.cells.map((cell, column) => (
        <Text
          key={column}
          modifiers={line('text', { size: table.fontSize, design: 'monospaced' }).concat(
            frame({ width: table.columnWidths[column], alignment: 'trailing' })
          )}
        >
          {cell}
        </Text>
      ))}
    </HStack>
  );

  return (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[
        // The system adds margins of its own from iOS 17 on.
        padding({ all: environment.widgetContentMargins ? 0 : 14 }),
        containerBackground(palette.raised, 'widget'),
        widgetURL(face.url),
      ]}
    >
      <HStack alignment="firstTextBaseline">
        <Text modifiers={line('text', { size: 20, weight: 'bold', design: 'monospaced' })}>
          {model.headline}
        </Text>
        <Spacer />
        <Text modifiers={line('muted', { size: 10 })}>{face.updated}</Text>
      </HStack>
      {!!model.totals && <Text modifiers={line('muted', { size: 11 })}>{model.totals}</Text>}
      <Divider />
      {model.rows.map(drawRow)}
      {!!model.hint && (
        <Text modifiers={[font({ size: 12 }), foregroundStyle(palette.muted)]}>{model.hint}</Text>
      )}
      <Spacer minLength={0} />
    </VStack>
  );
}
