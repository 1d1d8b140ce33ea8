import type { ReactNode } from 'react';

import { Row, RowGroup, SwitchRow } from '@/components/ui/Row';
import { Section } from '@/components/ui/SectionLabel';
import { useIsOnline } from '@/hooks/useIsOnline';

import { ChoiceChips } from './ChoiceChips';
import type { SectionProps } from './sectionProps';

const FAILURE_LABELS = {
  none: 'Working',
  unavailable: 'Down',
  timeout: 'Timeout',
  throttled: 'Throttled',
  refused: 'Refused',
  invalidResponse: 'Invalid response',
};

export function NetworkSection({ controls, apiUrl, runAction }: SectionProps): ReactNode {
  const isOnline = useIsOnline();
  const { network, notamSource } = controls;

  async function refreshRoutes(): Promise<string> {
    await controls.refreshRoutes();
    return 'Refresh finished.';
  }

  async function runBackgroundTask(): Promise<string> {
    await controls.runBackgroundTask();
    const isGranted = (await controls.notifier.getPermissionStatus()) === 'granted';
    return isGranted
      ? 'Background task finished.'
      : 'Background task finished, without permission to notify.';
  }

  return (
    <Section title="Refresh">
      <RowGroup>
        <Row
          icon="refresh"
          title="Refresh all routes"
          trailing={null}
          onPress={() => runAction(refreshRoutes)}
        />
        <Row
          icon="moon"
          title="Run background task"
          subtitle="Switches background refresh on"
          trailing={null}
          onPress={() => runAction(runBackgroundTask)}
        />
        <SwitchRow
          icon="cloud-offline"
          title="Offline"
          value={!isOnline}
          onValueChange={network.setAirplaneMode}
        />
      </RowGroup>
      {apiUrl === null && (
        <ChoiceChips
          title="NOTAM source"
          labels={FAILURE_LABELS}
          value={notamSource.getFailure() ?? 'none'}
          onChange={(failure) => runAction(() => notamSource.setFailure(failure === 'none' ? null : failure))}
        />
      )}
    </Section>
  );
}
