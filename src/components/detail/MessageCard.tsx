import { type ReactNode, useMemo, useState } from 'react';

import { MarkedText } from '@/components/notams/MarkedText';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { getBodyText, getOriginalText, splitIntoBlocks, wrapQLine } from '@/domain/list/displayText';
import { joinWrappedLines } from '@/domain/list/joinWrappedLines';
import type { Notam } from '@/domain/notam/notam';
import { convertToPlainLanguage } from '@/domain/notam/plainLanguage';

const WORDING_SEGMENTS = [
  { value: 'original', label: 'Original' },
  { value: 'plain', label: 'Plain language' },
] as const;

/** The whole text, as published or with its contractions expanded. */
export function MessageCard({ notam }: { notam: Notam }): ReactNode {
  const [wording, setWording] = useState<'original' | 'plain'>('original');
  const isOriginal = wording === 'original';
  const blocks = useMemo(
    () =>
      splitIntoBlocks(
        isOriginal
          ? wrapQLine(getOriginalText(notam))
          : convertToPlainLanguage(joinWrappedLines(getBodyText(notam))),
      ),
    [isOriginal, notam],
  );

  return (
    <>
      <SegmentedControl
        accessibilityLabel="Wording"
        segments={WORDING_SEGMENTS}
        value={wording}
        onChange={setWording}
      />
      <Card className="p-4">
        {blocks.map((block, index) => (
          <MarkedText key={index} text={block} variant={isOriginal ? 'code' : 'body'} selectable />
        ))}
        {!isOriginal && (
          <Text variant="footnote" tone="secondary" className="mt-3">
            Expanded automatically. The original is what counts.
          </Text>
        )}
      </Card>
    </>
  );
}
