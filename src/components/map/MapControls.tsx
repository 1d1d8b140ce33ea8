import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Glass } from '@/components/ui/Glass';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { openSystemSettings } from '@/hooks/alerts/openSystemSettings';
import type { DevicePosition } from '@/hooks/map/useDevicePosition';
import type { MapCamera } from '@/hooks/map/useMapCamera';

/** Shows about 100 nm across on a phone. */
const LOCAL_ZOOM = 7.5;

interface ControlGroupProps {
  isHorizontal?: boolean;
}

export function ControlGroup({ isHorizontal, children }: PropsWithChildren<ControlGroupProps>): ReactNode {
  return (
    <Glass borderRadius={RADII.control} className={isHorizontal ? 'flex-row' : 'flex-col'}>
      {children}
    </Glass>
  );
}

export function ZoomButtons({ camera, isHorizontal }: ControlGroupProps & { camera: MapCamera }): ReactNode {
  return (
    <ControlGroup isHorizontal={isHorizontal}>
      <IconButton
        icon="add"
        variant="plain"
        accessibilityLabel="Zoom in"
        onPress={() => camera.changeZoom(1)}
      />
      <IconButton
        icon="remove"
        variant="plain"
        accessibilityLabel="Zoom out"
        onPress={() => camera.changeZoom(-1)}
      />
    </ControlGroup>
  );
}

export function LocateButton({ camera, device }: { camera: MapCamera; device: DevicePosition }): ReactNode {
  const { colors } = useTheme();
  const zoom = Math.max(camera.state?.viewport.zoom ?? 0, LOCAL_ZOOM);

  function openSettings(): void {
    device.dismissDenial();
    void openSystemSettings();
  }

  return (
    <>
      {device.isLocating ? (
        <View className="size-11 items-center justify-center">
          <ActivityIndicator accessibilityLabel="Finding your position" color={colors.accent} />
        </View>
      ) : (
        <IconButton
          icon="navigate-outline"
          variant="plain"
          accessibilityLabel="Locate me"
          onPress={() => device.requestPosition((position) => camera.moveTo(position, zoom))}
        />
      )}
      <Sheet
        isVisible={device.isDenied}
        title="Location access is off"
        onClose={device.dismissDenial}
        footer={<Button label="Open settings" icon="settings-outline" onPress={openSettings} />}
      >
        <Text tone="secondary">
          Allow location access to centre the map on where you are. Everything else works without it.
        </Text>
      </Sheet>
    </>
  );
}
