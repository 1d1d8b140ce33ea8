import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useState } from 'react';

import { useTheme } from '@/contexts/theme';
import { useAlertSync } from '@/hooks/alerts/useAlertSync';
import { useHasAccess } from '@/hooks/billing/useEntitlement';
import { useAutomaticEntitlementCheck } from '@/hooks/billing/useEntitlementCheck';
import { useAutomaticRefresh } from '@/hooks/refresh/useAutomaticRefresh';
import { useBackgroundRegistration } from '@/hooks/refresh/useBackgroundRegistration';
import { AboutScreen } from '@/screens/AboutScreen';
import { AlertFormScreen } from '@/screens/AlertFormScreen';
import { AlertsScreen } from '@/screens/AlertsScreen';
import { BookmarksScreen } from '@/screens/BookmarksScreen';
import { ChangesScreen } from '@/screens/ChangesScreen';
import { DrawAreaScreen } from '@/screens/DrawAreaScreen';
import { FiltersScreen } from '@/screens/FiltersScreen';
import { FlightDetailsScreen } from '@/screens/FlightDetailsScreen';
import { LookupScreen } from '@/screens/LookupScreen';
import { MapScreen } from '@/screens/MapScreen';
import { NotamDetailScreen } from '@/screens/NotamDetailScreen';
import { PaywallScreen } from '@/screens/PaywallScreen';
import { RouteFormScreen } from '@/screens/RouteFormScreen';
import { RouteNotamsScreen } from '@/screens/RouteNotamsScreen';
import { RoutesScreen } from '@/screens/RoutesScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';

import type { ScreenParams } from './screenParams';
import { useNotificationLinks } from './useNotificationLinks';

const Stack = createNativeStackNavigator<ScreenParams>();

/** From iOS 26 a swipe to the right anywhere goes back, which competes with the map and with swipeable rows. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
/** A contained modal stays inside the root view on iOS, so toasts appear above it. */
const SHEET_OPTIONS = { presentation: 'containedTransparentModal', animation: 'fade' } as const;

/** Effects that run only while the user has access and the navigator is ready. */
function SubscriberEffects(): null {
  useAutomaticRefresh();
  useNotificationLinks();
  return null;
}

/** Without access the subscriber screens are not registered, so no link or action can reach them. */
export function RootNavigator(): ReactNode {
  const { scheme, colors } = useTheme();
  const hasAccess = useHasAccess();
  const [isReady, setIsReady] = useState(false);
  useAutomaticEntitlementCheck();
  useBackgroundRegistration();
  useAlertSync();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {hasAccess ? (
          <>
            <Stack.Screen name="Routes" component={RoutesScreen} />
            <Stack.Screen name="RouteForm" component={RouteFormScreen} />
            <Stack.Screen name="RouteNotams" component={RouteNotamsScreen} />
            <Stack.Screen name="Changes" component={ChangesScreen} />
            <Stack.Screen name="Lookup" component={LookupScreen} />
            <Stack.Screen name="NotamDetail" component={NotamDetailScreen} />
            <Stack.Screen name="Map" component={MapScreen} options={{ animation: 'fade' }} />
            <Stack.Screen name="DrawArea" component={DrawAreaScreen} options={{ gestureEnabled: false }} />
            <Stack.Screen name="Bookmarks" component={BookmarksScreen} />
            <Stack.Screen name="Alerts" component={AlertsScreen} />
            <Stack.Screen name="AlertForm" component={AlertFormScreen} />
            <Stack.Screen name="Filters" component={FiltersScreen} options={SHEET_OPTIONS} />
            <Stack.Screen name="FlightDetails" component={FlightDetailsScreen} options={SHEET_OPTIONS} />
          </>
        ) : (
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        )}
        <Stack.Group navigationKey={hasAccess ? 'subscriber' : 'locked'}>
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </Stack.Group>
      </Stack.Navigator>
      {hasAccess && isReady && <SubscriberEffects />}
    </NavigationContainer>
  );
}
