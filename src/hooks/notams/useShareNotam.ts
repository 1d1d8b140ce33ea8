import type { Notam } from '@/domain/notam/notam';
import { formatNotamText, formatNotamTitle } from '@/domain/share/notamText';
import { useServiceMutation } from '@/hooks/useServiceMutation';

export function useShareNotam(): (notam: Notam) => void {
  return useServiceMutation(
    ({ shareSheet }, notam: Notam) =>
      shareSheet.shareText({ title: `NOTAM ${formatNotamTitle(notam)}`, message: formatNotamText(notam) }),
    "Couldn't share the NOTAM. Try again.",
  ).mutate;
}
