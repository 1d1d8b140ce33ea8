import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { BriefingLocation } from '@/domain/briefing/briefing';
import { FAILURE_REASONS } from '@/domain/location/failureMessages';
import { describeEmptyResult } from '@/domain/location/sourceMessages';
import { useIsLocationLoading } from '@/hooks/refresh/useIsLocationLoading';

interface LocationNoticeProps {
  location: BriefingLocation;
  onRetry(): void;
}

/** Says why `location` has no rows. Only a successful, empty response reads as "no NOTAMs". */
export function LocationNotice({ location, onRetry }: LocationNoticeProps): ReactNode {
  const { code, fetchedAt, failure, mergedNotamCount } = location;
  const isLoading = useIsLocationLoading(code);

  if (isLoading && (fetchedAt === null || failure !== null)) {
    return <Banner tone="secondary" icon="cloud-download-outline" message="Loading NOTAMs…" />;
  }
  if (failure !== null) {
    const message = `${fetchedAt === null ? 'Not loaded' : 'Not updated'}. ${FAILURE_REASONS[failure]}`;
    const action = failure === 'notConfigured' ? undefined : { label: 'Retry', onPress: onRetry };
    return <Banner icon="warning" message={message} action={action} />;
  }
  if (fetchedAt === null) {
    return (
      <Banner
        icon="cloud-download-outline"
        message="Not loaded yet"
        action={{ label: 'Load', onPress: onRetry }}
      />
    );
  }
  const icon = mergedNotamCount > 0 ? 'copy-outline' : 'help-circle-outline';
  return <Banner tone="secondary" icon={icon} message={describeEmptyResult(location)} />;
}
