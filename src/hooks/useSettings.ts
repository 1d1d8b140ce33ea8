import { useStore } from 'zustand';

import { useServices } from '@/contexts/services';
import type { Settings } from '@/domain/settings/settings';
import { describeSaveFailure } from '@/domain/text/storageMessages';

import { useServiceMutation } from './useServiceMutation';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useServices().settingsStore, (settings) => settings[name]);
}

export function useSaveSettings(): (changes: Partial<Settings>) => void {
  return useServiceMutation(
    (context, changes: Partial<Settings>) => context.settingsStore.saveChanges(changes),
    describeSaveFailure('the setting'),
  ).mutate;
}
