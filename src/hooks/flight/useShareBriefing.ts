import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import type { BriefingDocument } from '@/domain/share/briefingDocument';
import { renderBriefingHtml } from '@/domain/share/briefingHtml';
import { formatBriefingText } from '@/domain/share/briefingText';

export type BriefingFormat = 'text' | 'pdf';

/** The caller shows a failure, beside the buttons that retry. */
export function useShareBriefing(document: BriefingDocument): UseMutationResult<void, Error, BriefingFormat> {
  const { shareSheet } = useServices();
  const { title } = document;
  return useMutation({
    mutationFn: (format: BriefingFormat) =>
      format === 'pdf'
        ? shareSheet.sharePdf({ title, html: renderBriefingHtml(document) })
        : shareSheet.shareText({ title, message: formatBriefingText(document) }),
  });
}
