import type { ReactNode } from 'react';

import { Text, type TextProps, type Tone } from '@/components/ui/Text';
import { type KeywordKind, splitAtKeywords } from '@/domain/list/keywords';

const KEYWORD_TONES: Record<KeywordKind, Tone> = {
  unavailable: 'critical',
  warning: 'caution',
  itemLabel: 'accent',
};

const KEYWORD_VARIANTS = { code: 'codeBold', body: 'body' } as const;

interface MarkedTextProps extends Omit<TextProps, 'children' | 'variant'> {
  text: string;
  variant?: keyof typeof KEYWORD_VARIANTS;
}

/** NOTAM text with keywords such as CLSD and U/S marked. */
export function MarkedText({ text, variant = 'code', ...textProps }: MarkedTextProps): ReactNode {
  return (
    <Text variant={variant} {...textProps}>
      {splitAtKeywords(text).map((segment, index) =>
        segment.kind === null ? (
          segment.text
        ) : (
          <Text key={index} variant={KEYWORD_VARIANTS[variant]} tone={KEYWORD_TONES[segment.kind]}>
            {segment.text}
          </Text>
        ),
      )}
    </Text>
  );
}
