import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/contexts/services';
import { openUrl } from '@/hooks/openUrl';

function Link({ label, url }: { label: string; url: string }): ReactNode {
  return (
    <Touchable
      role="link"
      accessibilityLabel={label}
      onPress={() => openUrl(url)}
      className="min-h-11 justify-center px-2"
    >
      <Text variant="caption" tone="secondary" className="underline">
        {label}
      </Text>
    </Touchable>
  );
}

export function LegalLinks(): ReactNode {
  const { urls } = useServices();
  return (
    <View className="flex-row">
      {urls.terms && <Link label="Terms" url={urls.terms} />}
      {urls.privacy && <Link label="Privacy" url={urls.privacy} />}
    </View>
  );
}
