import type { ReactNode } from 'react';

import { PermissionWarning } from '@/components/alerts/PermissionWarning';
import { Banner } from '@/components/ui/Banner';
import { RowGroup, SwitchRow } from '@/components/ui/Row';
import { useNotificationPermission } from '@/hooks/alerts/useNotificationPermission';
import type { RouteFormState } from '@/hooks/routes/useRouteForm';
import { useSaveSettings, useSetting } from '@/hooks/useSettings';

export function NotifyField({ form }: { form: RouteFormState }): ReactNode {
  const { requestPermission } = useNotificationPermission();
  const isBackgroundRefreshOn = useSetting('backgroundRefresh');
  const saveSettings = useSaveSettings();
  const { notifyNew } = form.values;

  function setNotifyNew(isOn: boolean): void {
    form.updateValues({ notifyNew: isOn });
    if (isOn) void requestPermission();
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="notifications-outline"
          title="Notify on new NOTAMs"
          value={notifyNew}
          onValueChange={setNotifyNew}
        />
      </RowGroup>
      {notifyNew && <PermissionWarning />}
      {notifyNew && !isBackgroundRefreshOn && (
        <Banner
          icon="sync"
          message="These notifications need background refresh, which is off."
          action={{ label: 'Turn on', onPress: () => saveSettings({ backgroundRefresh: true }) }}
        />
      )}
    </>
  );
}
