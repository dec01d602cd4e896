/** How a change ended: as a badge, and as the words of a banner or a toast. */
import type { Outcome } from '@pitlamp/core/control/model';
import type { Written } from '@pitlamp/core/control/writePath';
import { t } from 'i18next';

import { Badge, type HealthTone } from '@/components/Badge';
import { Text } from '@/components/Text';
import { obstacleText, outcomeText } from '@/i18n/controlText';

const TONES: Record<Outcome['status'], HealthTone> = {
  applied: 'good',
  'needs-restart': 'caution',
  unknown: 'caution',
  refused: 'danger',
  'partly-applied': 'danger',
  'not-applied': 'danger',
};

export function newsOf(written: Written): { tone: HealthTone; title: string; body: string } {
  if (written.ok) {
    const { status } = written.value;
    return {
      tone: TONES[status],
      title: t(`controls.outcome.${status}`),
      body: outcomeText(written.value),
    };
  }
  const tone = written.error.reason === 'unchanged' ? 'muted' : 'danger';
  return { tone, title: t('controls.nothingChanged'), body: obstacleText(written.error) };
}

export function OutcomeBadge({ written }: { written: Written }) {
  const { tone, title } = newsOf(written);
  return <Badge tone={tone} label={title} />;
}

/** Explains anything but a plain success. */
export function OutcomeNote({ written }: { written: Written }) {
  if (written.ok && written.value.status === 'applied' && !written.value.replyLost) return null;
  return (
    <Text variant="caption" tone="muted">
      {newsOf(written).body}
    </Text>
  );
}
