import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { ScrollContent } from './Screen';

const SKELETON_OPACITIES = [1, 0.65, 0.3];

/** Static skeleton cards. The parent supplies the horizontal margin. */
export function LoadingState({ accessibilityLabel }: { accessibilityLabel: string }): ReactNode {
  return (
    <View accessible role="progressbar" accessibilityLabel={accessibilityLabel} className="gap-3">
      {SKELETON_OPACITIES.map((opacity) => (
        <Card key={opacity} className="gap-4 p-4" style={{ opacity }}>
          <View className="flex-row items-center gap-3">
            <View className="size-10 rounded-xl bg-track" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-3/5 rounded-full bg-track" />
              <View className="h-2.5 w-2/5 rounded-full bg-track" />
            </View>
          </View>
          <View className="h-2.5 w-11/12 rounded-full bg-track" />
        </Card>
      ))}
    </View>
  );
}

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  /** Completes "Loading …" and "Couldn't read …", as in `your routes`. */
  subject: string;
  children(data: Data): ReactNode;
}

/** Renders the loading and error states of a stored query, so that a failed read never looks like no data. */
export function QueryState<Data>({ query, subject, children }: QueryStateProps<Data>): ReactNode {
  if (query.isSuccess) return children(query.data);
  return (
    <ScrollContent>
      {query.isError ? (
        <EmptyState
          icon="warning"
          gradient="caution"
          title={`Couldn't read ${subject}`}
          message="Your device's storage didn't answer. Nothing has been deleted."
          action={{ label: 'Try again', icon: 'refresh', onPress: () => void query.refetch() }}
        />
      ) : (
        <LoadingState accessibilityLabel={`Loading ${subject}`} />
      )}
    </ScrollContent>
  );
}
