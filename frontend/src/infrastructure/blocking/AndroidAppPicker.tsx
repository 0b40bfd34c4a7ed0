import type { InstalledApp } from '@reading-focus/domain/blockRules';
import type { ReactElement } from 'react';
import { getAppBlockerModule } from '../../../modules/app-blocker';
import { InstalledAppPicker } from '../../screens/blocking/picker/InstalledAppPicker';
import type { AppPickerProps } from '../../services/device/appBlocker';

function loadInstalledApps(): Promise<InstalledApp[]> {
  return getAppBlockerModule().getInstalledApps();
}

export function AndroidAppPicker(props: AppPickerProps): ReactElement {
  return (
    <InstalledAppPicker {...props} loadInstalledApps={loadInstalledApps} />
  );
}
