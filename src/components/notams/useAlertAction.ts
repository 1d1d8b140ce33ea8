import { useNavigation } from '@react-navigation/native';

import type { LocationId } from '@/domain/location/location';

import type { PillAction } from './ActionPill';

/** Opens the alert form with the location filled in. */
export function useAlertAction({ kind, code }: LocationId): PillAction {
  const navigation = useNavigation();
  return {
    label: 'Alert',
    accessibilityLabel: `Alert for ${code}`,
    icon: 'notifications-outline',
    onPress: () => navigation.navigate('AlertForm', { target: { kind, code } }),
  };
}
