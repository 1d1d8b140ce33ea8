import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';

import type { ScreenParams } from '@/navigation/screenParams';

/** The screens that leave the one below them in view. */
const SHEET_NAMES: (keyof ScreenParams)[] = ['Filters', 'FlightDetails'];

export function useIsScreenVisible(): boolean {
  const { key } = useRoute();
  const isBelowSheet = useNavigationState(
    ({ routes }) => routes.at(-2)?.key === key && SHEET_NAMES.some((name) => name === routes.at(-1)?.name),
  );
  return useIsFocused() || isBelowSheet;
}
