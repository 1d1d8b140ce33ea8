import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

const LEADING_BUTTONS = {
  back: { icon: 'arrow-back', accessibilityLabel: 'Back' },
  close: { icon: 'close', accessibilityLabel: 'Close' },
} as const;

/** A longer title wraps between the header's buttons on a phone, so it is set smaller. */
const MAX_REGULAR_TITLE_LENGTH = 20;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `heading` suits a title that the user wrote or that can be long. */
  titleVariant?: 'title' | 'heading';
  leading?: 'back' | 'close' | 'none';
  /** `IconButton` elements. */
  actions?: ReactNode;
}

export function ScreenHeader(props: ScreenHeaderProps): ReactNode {
  const { title, subtitle, titleVariant = 'title', leading = 'back', actions } = props;
  const navigation = useNavigation();

  return (
    <View className="flex-row items-center gap-3 px-5 pb-3 pt-2">
      {leading !== 'none' && <IconButton {...LEADING_BUTTONS[leading]} onPress={() => navigation.goBack()} />}
      <View className="flex-1">
        <Text
          variant={title.length > MAX_REGULAR_TITLE_LENGTH ? 'subheading' : titleVariant}
          role="heading"
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}
