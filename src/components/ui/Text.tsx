import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANT_CLASSES = {
  title: { font: 'font-heading text-[32px] tracking-[-1px]', lineHeight: 'leading-[38px]' },
  heading: { font: 'font-heading text-[22px] tracking-[-0.5px]', lineHeight: 'leading-[28px]' },
  subheading: { font: 'font-heading text-[18px] tracking-[-0.5px]', lineHeight: 'leading-[22px]' },
  headline: { font: 'font-heading text-[16px]', lineHeight: 'leading-[21px]' },
  label: { font: 'font-label text-[15px]', lineHeight: 'leading-[20px]' },
  body: { font: 'font-body text-[15px]', lineHeight: 'leading-[22px]' },
  control: { font: 'font-heading text-[14px]', lineHeight: 'leading-[18px]' },
  section: { font: 'font-heading text-[13px] uppercase tracking-[1px]', lineHeight: 'leading-[18px]' },
  caption: { font: 'font-label text-[13px]', lineHeight: 'leading-[18px]' },
  footnote: { font: 'font-label text-[12px]', lineHeight: 'leading-[16px]' },
  badge: { font: 'font-heading text-[12px]', lineHeight: 'leading-[16px]' },
  code: { font: 'font-code text-[13px]', lineHeight: 'leading-[19px]' },
  codeBold: { font: 'font-code-bold text-[13px]', lineHeight: 'leading-[19px]' },
};

const TONE_CLASSES = {
  primary: 'text-primary',
  secondary: 'text-secondary',
  inverse: 'text-inverse',
  accent: 'text-accent',
  critical: 'text-critical',
  caution: 'text-caution',
  live: 'text-live',
};

type TextVariant = keyof typeof VARIANT_CLASSES;
export type Tone = keyof typeof TONE_CLASSES;

export const MAX_FONT_SCALE = 2;
/** Titles are already large, so they scale less, as in the system's own type styles. */
const MAX_TITLE_FONT_SCALE = 1.4;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'primary', className = '', ...props }: TextProps): ReactNode {
  const isTitle = variant === 'title' || variant === 'heading' || variant === 'subheading';
  const { font, lineHeight } = VARIANT_CLASSES[variant];
  // A fixed line height does not shrink with the font, and iOS can then shrink the font to 4 points.
  const lineHeightClass = props.adjustsFontSizeToFit ? '' : lineHeight;
  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      // React Native translates `aria-live` on a View only.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      className={`${font} ${lineHeightClass} ${TONE_CLASSES[tone]} ${className}`}
      {...props}
    />
  );
}
