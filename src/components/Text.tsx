/** All text, by its role on the screen. */
import { createContext, useContext } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

const VARIANTS = {
  title: 'text-2xl font-bold',
  heading: 'text-lg font-semibold',
  strong: 'text-base font-semibold',
  body: 'text-base',
  caption: 'text-sm',
  small: 'text-xs',
  /** Above a section or a figure. */
  label: 'text-xs font-medium uppercase tracking-wider',
  headline: 'font-mono text-4xl font-bold tracking-tighter',
  figure: 'font-mono text-lg font-bold tracking-tighter',
  mono: 'font-mono text-sm tracking-tight',
};

const TONES = {
  text: 'text-text',
  muted: 'text-muted',
  onAccent: 'text-onAccent',
  good: 'text-good',
  caution: 'text-caution',
  danger: 'text-danger',
};

/** How far the system's text size may enlarge text. iOS would go on to over three times. */
const MAX_SCALE = 2;
const MAX_SCALE_OF_LARGE: Partial<Record<keyof typeof VARIANTS, number>> = {
  title: 1.5,
  headline: 1.25,
};

/** True inside a picture, whose frame cannot grow with the system's text size. */
export const FixedTextSize = createContext(false);

export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({ variant = 'body', tone, className = '', ...props }: Props) {
  const color = TONES[tone ?? (variant === 'label' ? 'muted' : 'text')];
  return (
    <NativeText
      allowFontScaling={!useContext(FixedTextSize)}
      maxFontSizeMultiplier={MAX_SCALE_OF_LARGE[variant] ?? MAX_SCALE}
      className={`${VARIANTS[variant]} ${color} ${className}`}
      {...props}
    />
  );
}
