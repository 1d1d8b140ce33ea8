import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row, RowGroup, SwitchRow } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { GradientTile } from '@/components/ui/Tile';
import { useDismissalAction } from '@/components/ui/useDismissalAction';
import type { RouteBriefing } from '@/domain/briefing/briefing';
import { type BriefingScope, buildBriefingDocument } from '@/domain/share/briefingDocument';
import { formatBriefingText, MAX_SHARED_TEXT_LENGTH } from '@/domain/share/briefingText';
import { type BriefingFormat, useShareBriefing } from '@/hooks/flight/useShareBriefing';
import { showToast } from '@/hooks/showToast';
import { useNow } from '@/hooks/useNow';

interface OpenSheetProps {
  briefing: RouteBriefing;
  /** Null shares the whole route. */
  selectedKeys: ReadonlySet<string> | null;
  onClose(): void;
}

function OpenSheet({ briefing, selectedKeys, onClose }: OpenSheetProps): ReactNode {
  const now = useNow();
  const [includesAll, setIncludesAll] = useState(false);
  const document = useMemo(() => {
    const routeScope: BriefingScope = { type: includesAll ? 'all' : 'listed' };
    return buildBriefingDocument(
      briefing,
      selectedKeys ? { type: 'selection', keys: selectedKeys } : routeScope,
      now,
    );
  }, [briefing, selectedKeys, includesAll, now]);
  const isTextTooLong = useMemo(
    () => formatBriefingText(document).length > MAX_SHARED_TEXT_LENGTH,
    [document],
  );
  const { mutate: shareBriefing, isError } = useShareBriefing(document);
  const [isSharing, setIsSharing] = useState(false);
  const { runAfterDismissal, handleDismiss } = useDismissalAction();
  const omissionSummary = document.omissionGroups.map(({ description }) => description).join('\n');

  // The sheet hides first: on iOS, closing a Modal under the system's share sheet dismisses only the latter,
  // and the Modal then blocks the app.
  function startSharing(format: BriefingFormat): void {
    setIsSharing(true);
    if (format === 'pdf') showToast('Preparing the PDF…', 'info');
    runAfterDismissal(() =>
      shareBriefing(format, { onSuccess: onClose, onError: () => setIsSharing(false) }),
    );
  }

  const footer = (
    <View className="flex-row gap-3">
      <Button
        label="As text"
        variant="secondary"
        className="flex-1"
        isDisabled={isTextTooLong}
        onPress={() => startSharing('text')}
      />
      <Button label="As PDF" icon="share-outline" className="flex-1" onPress={() => startSharing('pdf')} />
    </View>
  );

  return (
    <Sheet
      isVisible={!isSharing}
      title={selectedKeys ? 'Share selection' : 'Share briefing'}
      subtitle={briefing.route.name}
      onClose={onClose}
      onDismiss={handleDismiss}
      footer={footer}
    >
      <Card className="flex-row items-center gap-3.5 p-4">
        <GradientTile icon="document-text" />
        <View className="flex-1">
          <Text variant="headline">{document.countSummary}</Text>
          <Text variant="caption" tone="secondary">
            With fetch times, flight details and what was left out
          </Text>
        </View>
      </Card>
      {document.warnings.map((warning) => (
        <Banner key={warning} icon="warning" message={warning} />
      ))}
      {(omissionSummary !== '' || includesAll) && (
        <RowGroup>
          <Row icon="eye-off-outline" title="Left out" subtitle={omissionSummary || 'Nothing'} />
          {!selectedKeys && (
            <SwitchRow
              icon="albums-outline"
              title="Include everything"
              value={includesAll}
              onValueChange={setIncludesAll}
            />
          )}
        </RowGroup>
      )}
      {isTextTooLong && (
        <Banner
          tone="secondary"
          icon="information-circle-outline"
          message="Too long for a message. Share it as a PDF."
        />
      )}
      {isError && (
        <Banner tone="critical" icon="alert-circle" message="The briefing wasn't shared. Try again." />
      )}
    </Sheet>
  );
}

/** A closed sheet is not mounted, so that it builds no document. */
export function ShareBriefingSheet({
  isVisible,
  ...sheetProps
}: OpenSheetProps & { isVisible: boolean }): ReactNode {
  return isVisible ? <OpenSheet {...sheetProps} /> : null;
}
