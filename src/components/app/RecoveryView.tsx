import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenFrame, ScrollContent } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

interface RecoveryViewProps {
  title: string;
  error: Error;
  onRetry(): void;
}

export function RecoveryView({ title, error, onRetry }: RecoveryViewProps): ReactNode {
  return (
    <ScreenFrame>
      <ScrollContent>
        <EmptyState
          icon="construct"
          gradient="caution"
          title={title}
          message="Nothing has been deleted. If trying again doesn't help, free some storage, update Clearway, and get your briefing from another source."
          action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
        >
          <Text variant="code" tone="secondary" selectable numberOfLines={4} className="mt-6 text-center">
            {error.message}
          </Text>
        </EmptyState>
      </ScrollContent>
    </ScreenFrame>
  );
}
