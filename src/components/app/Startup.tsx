import Ionicons from '@expo/vector-icons/Ionicons';
import { Quicksand_500Medium } from '@expo-google-fonts/quicksand/500Medium';
import { Quicksand_600SemiBold } from '@expo-google-fonts/quicksand/600SemiBold';
import { Quicksand_700Bold } from '@expo-google-fonts/quicksand/700Bold';
import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';

import { FONTS } from '@/constants/tokens';
import { ServicesContext } from '@/contexts/services';
import { invalidateTopics } from '@/hooks/queryClient';
import type { ServiceContext } from '@/services/serviceContext';

import { RecoveryView } from './RecoveryView';

const FONT_FILES = {
  [FONTS.body]: Quicksand_500Medium,
  [FONTS.label]: Quicksand_600SemiBold,
  [FONTS.heading]: Quicksand_700Bold,
  [FONTS.code]: SpaceMono_400Regular,
  [FONTS.codeBold]: SpaceMono_700Bold,
  ...Ionicons.font,
};

interface StartupProps extends PropsWithChildren {
  getServiceContext(): Promise<ServiceContext>;
}

/** Holds the splash screen until the fonts and the database are ready, then provides the services. */
export function Startup({ getServiceContext, children }: StartupProps): ReactNode {
  const queryClient = useQueryClient();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const {
    data: context,
    error,
    refetch,
  } = useQuery({ queryKey: ['serviceContext'], queryFn: getServiceContext });
  // A font that fails to load leaves the system font, which must not block a briefing.
  const isSettled = Boolean((areFontsLoaded || fontError) && (context || error));

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  useEffect(
    () => context?.database.addChangeListener((topics) => void invalidateTopics(queryClient, topics)),
    [context, queryClient],
  );

  if (error) {
    return (
      <>
        {/* Without the stored settings the theme is dark, whatever the system's appearance. */}
        <StatusBar style="light" />
        <RecoveryView title="Couldn't open your data" error={error} onRetry={() => void refetch()} />
      </>
    );
  }
  if (!isSettled || !context) return null;
  return <ServicesContext value={context}>{children}</ServicesContext>;
}
