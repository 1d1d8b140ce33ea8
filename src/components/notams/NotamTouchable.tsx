import { StackActions, useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { playHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { getPreviewText } from '@/domain/list/displayText';
import { SEVERITY_LABELS } from '@/domain/list/labels';
import type { Notam } from '@/domain/notam/notam';
import { formatNotamTitle } from '@/domain/share/notamText';

import { BookmarkStar } from './BookmarkStar';

export interface SelectionProps {
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  /** Called on a long press, and in selection mode on any press. */
  onToggleSelection?(notamKey: string): void;
}

interface NotamTouchableProps extends PropsWithChildren<SelectionProps> {
  notam: Notam;
  /** What a screen reader says between the NOTAM's identity and its text. Falsy elements are skipped. */
  spokenDetails: (string | false | null | undefined)[];
  className: string;
  /** Positions the star, which is a sibling of the touchable so that screen readers reach both. */
  accessoryClassName: string;
}

/** The behaviour of a NOTAM in any layout: a press opens it, a long press selects it, a star bookmarks it. */
export function NotamTouchable(props: NotamTouchableProps): ReactNode {
  const { notam, spokenDetails, className, accessoryClassName, isSelected, onToggleSelection } = props;
  const navigation = useNavigation();
  const isSelecting = isSelected !== undefined;
  const spokenParts = compact([
    notam.summary,
    SEVERITY_LABELS[notam.severity],
    formatNotamTitle(notam),
    ...spokenDetails,
    getPreviewText(notam),
  ]);

  function toggleSelection(): void {
    playHaptic('selection');
    onToggleSelection?.(notam.key);
  }

  function openDetail(): void {
    // A detail screen links to others, so each is pushed. The focus check ignores the second of a double press.
    if (navigation.isFocused())
      navigation.dispatch(StackActions.push('NotamDetail', { notamKey: notam.key }));
  }

  return (
    <View>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        accessibilityLabel={spokenParts.join(', ')}
        onPress={isSelecting ? toggleSelection : openDetail}
        onLongPress={onToggleSelection && toggleSelection}
        className={className}
      >
        {props.children}
      </Touchable>
      <View
        pointerEvents={isSelecting ? 'none' : 'auto'}
        className={`absolute size-11 items-center justify-center ${accessoryClassName}`}
      >
        {isSelecting ? (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            tone={isSelected ? 'accent' : 'secondary'}
            size={24}
          />
        ) : (
          <BookmarkStar notam={notam} />
        )}
      </View>
    </View>
  );
}
