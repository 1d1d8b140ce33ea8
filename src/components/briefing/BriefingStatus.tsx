import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Glass } from '@/components/ui/Glass';
import type { IconName } from '@/components/ui/Icon';
import { RADII } from '@/constants/tokens';
import { useServices } from '@/contexts/services';
import {
  type BriefingWarning,
  describeOutdatedAge,
  getBriefingWarning,
} from '@/domain/briefing/briefingWarning';
import type { FetchState, LocationId } from '@/domain/location/location';
import { useRefreshProgress } from '@/hooks/refresh/useRefreshProgress';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';

import { RefreshProgressRow } from './RefreshProgressRow';

const WARNING_APPEARANCES: Record<BriefingWarning['kind'], { icon: IconName; actionLabel?: string }> = {
  notConfigured: { icon: 'construct' },
  offline: { icon: 'cloud-offline' },
  failed: { icon: 'warning', actionLabel: 'Retry' },
  notLoaded: { icon: 'cloud-download', actionLabel: 'Load' },
  stale: { icon: 'time', actionLabel: 'Refresh' },
};

interface BriefingStatusProps {
  locations: readonly (LocationId & FetchState)[];
  onRetry(): void;
  /** A short message on an opaque surface, for use over a map. */
  isSlim?: boolean;
}

/** The progress of a refresh, or why the NOTAMs can be incomplete. Renders nothing when all is current. */
export function BriefingStatus({ locations, onRetry, isSlim }: BriefingStatusProps): ReactNode {
  const now = useNow();
  const progress = useRefreshProgress(locations);
  const warning = getBriefingWarning(locations, {
    isSourceConfigured: useServices().notamSource.isConfigured,
    isOnline: useIsOnline(),
    now,
  });

  function renderWarning({ kind, message, shortMessage }: BriefingWarning): ReactNode {
    const { icon, actionLabel } = WARNING_APPEARANCES[kind];
    const action = actionLabel ? { label: actionLabel, onPress: onRetry } : undefined;
    return <Banner icon={icon} message={isSlim ? shortMessage : message} action={action} />;
  }

  // A map has no header with the fetch time, and a refresh against a slow source can take minutes.
  const note = isSlim ? describeOutdatedAge(locations, now) : null;
  const content = progress ? (
    <RefreshProgressRow {...progress} note={note} />
  ) : (
    warning && renderWarning(warning)
  );
  return content && isSlim ? (
    <Glass borderRadius={RADII.control} className="w-full max-w-md self-center">
      {content}
    </Glass>
  ) : (
    content
  );
}
