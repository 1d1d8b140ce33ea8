import type { Timestamp } from '@/domain/time/time';

export const REFRESH_INTERVALS_MINUTES = [30, 60, 120, 240] as const;

export type Appearance = 'system' | 'dark' | 'light';
export type ListLayout = 'grouped' | 'chronological' | 'compact';

export interface Settings {
  showLocalTime: boolean;
  appearance: Appearance;
  listLayout: ListLayout;
  backgroundRefresh: boolean;
  refreshMinutes: (typeof REFRESH_INTERVALS_MINUTES)[number];
  lastBackgroundRunAt: Timestamp | null;
}

export const DEFAULT_SETTINGS: Settings = {
  showLocalTime: false,
  appearance: 'dark',
  listLayout: 'grouped',
  backgroundRefresh: false,
  refreshMinutes: 60,
  lastBackgroundRunAt: null,
};
