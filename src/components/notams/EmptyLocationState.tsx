import type { ReactNode } from 'react';

import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/QueryState';
import { ScrollContent } from '@/components/ui/Screen';
import type { BriefingLocation } from '@/domain/briefing/briefing';
import { FAILURE_REASONS } from '@/domain/location/failureMessages';
import { describeEmptyResult } from '@/domain/location/sourceMessages';
import { useIsLocationLoading } from '@/hooks/refresh/useIsLocationLoading';

function getStateProps(location: BriefingLocation): EmptyStateProps {
  const { code, failure, fetchedAt } = location;
  if (failure !== null) {
    const icon = failure === 'offline' ? 'cloud-offline' : 'warning';
    return { icon, gradient: 'caution', title: `Couldn't load ${code}`, message: FAILURE_REASONS[failure] };
  }
  if (fetchedAt === null) {
    return {
      icon: 'cloud-download',
      title: 'Not loaded yet',
      message: `This device has no data for ${code}.`,
    };
  }
  return {
    icon: 'help',
    gradient: 'information',
    title: 'Check an official briefing',
    message: describeEmptyResult(location),
  };
}

/** Fills the screen of a single location that has no NOTAMs to list, with the reason. */
export function EmptyLocationState({
  location,
  onRetry,
}: {
  location: BriefingLocation;
  onRetry(): void;
}): ReactNode {
  const isLoading = useIsLocationLoading(location.code);
  return (
    <ScrollContent hasFloatingBar>
      {isLoading ? (
        <LoadingState accessibilityLabel={`Loading the NOTAMs for ${location.code}`} />
      ) : (
        <EmptyState
          {...getStateProps(location)}
          action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
        />
      )}
    </ScrollContent>
  );
}
