import { useContext } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { MaxFontScaleContext } from '../contexts/MaxFontScaleContext';
import type { Tone } from '../theme/usePalette';

const VARIANTS = {
  /** Read at arm's length, in the service view. */
  giant: ['font-serif text-[38px] leading-[46px]', 'stout'],
  title: ['font-serif text-[28px] leading-[34px]', 'stout'],
  figure: ['font-serif text-[22px] leading-[28px]', 'stout'],
  heading: ['font-serif text-[18px] leading-[24px]', 'stout'],
  large: ['font-sans-medium text-[22px] leading-[30px]', 'stout'],
  strong: ['font-sans-semibold text-[15px] leading-[21px]', 'stout'],
  body: ['font-sans text-[15px] leading-[22px]', 'oak'],
  label: ['font-sans-semibold text-[13px] leading-[18px]', 'oak'],
  caption: ['font-sans text-[13px] leading-[18px]', 'smoke'],
  small: ['font-sans-semibold text-[12px] leading-[16px]', 'oak'],
} as const satisfies Record<string, [string, Tone]>;

/** Large type grows less than body text, as it does in both systems' own text styles. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof VARIANTS, number>> = {
  giant: 1.2,
  title: 1.3,
  figure: 1.45,
  large: 1.6,
  heading: 1.7,
};

const TONES: Record<Tone, string> = {
  stout: 'text-stout',
  oak: 'text-oak',
  smoke: 'text-smoke',
  paper: 'text-paper',
  'on-bitters': 'text-on-bitters',
  bitters: 'text-bitters',
  mint: 'text-mint',
  amber: 'text-amber',
  cherry: 'text-cherry',
  tonic: 'text-tonic',
};

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});

interface Props extends Omit<TextProps, 'style'> {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** Digits of equal width, for figures in a column. */
  tabular?: boolean;
}

/** All of the app's text. `className` is for layout; type and colour come from the props. */
export function Text({
  variant = 'body',
  tone,
  tabular,
  className = '',
  ...props
}: Props) {
  const [type, usualTone] = VARIANTS[variant];
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(
        maxFontScale,
        MAX_FONT_SCALES[variant] ?? maxFontScale,
      )}
      {...props}
      className={`${type} ${TONES[tone ?? usualTone]} ${className}`}
      style={tabular ? styles.tabular : undefined}
    />
  );
}
