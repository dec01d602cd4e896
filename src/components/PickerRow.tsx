/** A row that shows the chosen option, and opens a sheet with all of them. */
import { useState } from 'react';

import { ChoiceList, type ChoiceProps } from '@/components/Choice';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';

interface Props<T extends string | number | null> extends ChoiceProps<T> {
  icon?: IconName;
  hint?: string;
  /** Shown in the row in place of the chosen option's label. */
  summary?: string;
}

export function PickerRow<T extends string | number | null>({
  icon,
  hint,
  summary,
  onChange,
  ...choice
}: Props<T>) {
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find(({ value }) => value === choice.value);
  return (
    <>
      <Row
        label={choice.label}
        icon={icon}
        hint={hint}
        value={summary ?? chosen?.label}
        onPress={() => setOpen(true)}
      />
      <Sheet title={choice.label} open={open} onClose={() => setOpen(false)}>
        <ChoiceList
          {...choice}
          onChange={(value) => {
            setOpen(false);
            onChange(value);
          }}
        />
      </Sheet>
    </>
  );
}
