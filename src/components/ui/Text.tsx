import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANT_CLASSES = {
  title: 'font-heading text-[32px] leading-[38px] tracking-[-1px]',
  heading: 'font-heading text-[22px] leading-[28px] tracking-[-0.5px]',
  headline: 'font-heading text-[16px] leading-[21px]',
  label: 'font-label text-[15px] leading-[20px]',
  body: 'font-body text-[15px] leading-[22px]',
  control: 'font-heading text-[14px] leading-[18px]',
  section: 'font-heading text-[13px] uppercase leading-[18px] tracking-[1px]',
  caption: 'font-label text-[13px] leading-[18px]',
  footnote: 'font-label text-[12px] leading-[16px]',
  badge: 'font-heading text-[12px] leading-[16px]',
  code: 'font-code text-[13px] leading-[19px]',
  codeBold: 'font-code-bold text-[13px] leading-[19px]',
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
  const isTitle = variant === 'title' || variant === 'heading';
  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      {...props}
    />
  );
}
