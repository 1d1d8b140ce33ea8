import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/SectionLabel';
import type { AirportDatabaseMeta } from '@/domain/airport/airport';
import { formatCount } from '@/domain/text/formatCount';
import { formatUtcDate } from '@/domain/time/formatTime';
import { useAirportDatabaseMeta } from '@/hooks/settings/useAirportDatabaseMeta';
import { useAirportDatabaseUpdate } from '@/hooks/settings/useAirportDatabaseUpdate';
import { useClearCachedNotams, useStorageUsage } from '@/hooks/settings/useNotamCache';
import type { StorageUsage } from '@/services/refresh/notamCache';

const BYTES_PER_MB = 1_000_000;

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MB).toFixed(1)} MB`;
}

function describeMeta({ version, recordCount }: AirportDatabaseMeta): string {
  return `${formatUtcDate(Date.parse(version))} · ${formatCount(recordCount, 'airport')}`;
}

function describeUsage({ totalBytes, notamCount }: StorageUsage): string {
  return `${formatCount(notamCount, 'NOTAM')} · ${formatMegabytes(totalBytes)} used in total`;
}

function describeQuery<Data>(
  query: UseQueryResult<Data | null>,
  describeData: (data: Data) => string,
): string {
  if (query.isPending) return 'Reading…';
  return query.isSuccess && query.data ? describeData(query.data) : "Couldn't read storage";
}

function UpdateRow(): ReactNode {
  const { progress, startUpdate, cancelUpdate } = useAirportDatabaseUpdate();
  if (!progress) return <Row icon="cloud-download-outline" title="Update database" onPress={startUpdate} />;

  const { receivedBytes, totalBytes } = progress;
  const fraction = totalBytes === null ? 0 : receivedBytes / totalBytes;
  const amount = totalBytes === null ? formatMegabytes(receivedBytes) : `${Math.floor(fraction * 100)}%`;
  const isInstalling = fraction >= 1;

  return (
    <View className="pb-3.5">
      <Row
        icon="cloud-download-outline"
        title="Updating database"
        subtitle={isInstalling ? 'Checking and installing' : `Downloading · ${amount}`}
        trailing={!isInstalling && <Button variant="link" label="Cancel" onPress={cancelUpdate} />}
      />
      <ProgressBar accessibilityLabel="Database download" fraction={fraction} />
    </View>
  );
}

export function DataSection(): ReactNode {
  const meta = useAirportDatabaseMeta();
  const usage = useStorageUsage();
  const { isClearing, requestClearing } = useClearCachedNotams();

  return (
    <Section title="Data">
      <RowGroup>
        <Row icon="server-outline" title="Airport database" subtitle={describeQuery(meta, describeMeta)} />
        <UpdateRow />
        <Row
          icon="trash-outline"
          title="Clear cached NOTAMs"
          subtitle={isClearing ? 'Clearing…' : describeQuery(usage, describeUsage)}
          isDisabled={isClearing}
          onPress={() => void requestClearing()}
        />
      </RowGroup>
    </Section>
  );
}
