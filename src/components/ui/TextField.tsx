import { type ReactNode, type Ref, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, TextInput, type TextInputProps, View } from 'react-native';

import { useTheme } from '@/contexts/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { MAX_FONT_SCALE, Text } from './Text';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

export function Input(props: InputProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      className="min-h-11 min-w-0 flex-1 p-0 font-label text-[16px] text-primary"
      placeholderTextColor={colors.secondary}
      selectionColor={colors.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      autoCorrect={false}
      {...props}
    />
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useEffect(() => {
    // iOS has no live regions.
    if (message && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);

  if (!message) return null;
  return (
    <View className="flex-row items-center gap-1.5 px-1">
      <Icon name="alert-circle" size={15} tone="critical" />
      <Text variant="caption" tone="critical" role="alert" aria-live="polite" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

interface TextFieldProps extends Omit<InputProps, 'onFocus' | 'onBlur'> {
  label: string;
  errorMessage?: string;
  onBlur?(): void;
}

export function TextField({ label, errorMessage, onBlur, ...inputProps }: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-accent' : 'border-stroke';

  return (
    <View className="gap-1.5">
      <View
        className={`rounded-input border bg-surface px-4 pt-2 ${errorMessage ? 'border-critical' : validBorderClass}`}
      >
        <Text variant="footnote" tone="secondary" aria-hidden>
          {label}
        </Text>
        <View className="-mt-2.5 flex-row">
          <Input
            accessibilityLabel={label}
            returnKeyType="done"
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onBlur?.();
            }}
            {...inputProps}
          />
        </View>
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

interface SearchFieldProps extends InputProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  return (
    <View className="min-h-12 flex-row items-center gap-2.5 rounded-input border border-stroke bg-surface pl-4 pr-1">
      <Icon name="search" size={18} tone="secondary" />
      <Input accessibilityLabel={props.placeholder} autoCapitalize="none" returnKeyType="search" {...props} />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          tone="secondary"
          accessibilityLabel="Clear search"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
