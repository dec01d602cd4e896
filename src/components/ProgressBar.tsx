/** How far a task has come, from 0 to 1. */
import { View } from 'react-native';

export function ProgressBar({ label, value }: { label: string; value: number }) {
  const pct = Math.round(100 * Math.min(1, Math.max(0, value)));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={pct}
      className="h-1.5 overflow-hidden rounded-full bg-selected"
    >
      <View className="h-full rounded-full bg-accent" style={{ width: `${pct}%` }} />
    </View>
  );
}
