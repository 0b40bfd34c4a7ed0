import { STRICT_MODE_DELAY_SECONDS } from '@reading-focus/domain/session';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { SwitchRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SettingsGroup } from '../../components/SettingsGroup';
import { useAction } from '../../hooks/useAction';
import { useApp, useAppState } from '../../hooks/useApp';
import { setStrictMode } from '../../store/settings';
import { LockedAppsSetup } from './LockedAppsSetup';

function StrictModeGroup(): ReactElement {
  const app = useApp();
  const isEnabled = useAppState(state => state.isStrictModeEnabled);
  const isLockedOn = useAppState(
    state => state.isStrictModeEnabled && state.openSession !== null,
  );
  const saving = useAction((isChecked: boolean) =>
    setStrictMode(app, isChecked),
  );
  return (
    <SettingsGroup
      title="Willpower"
      footnote={
        isLockedOn
          ? "Strict mode can't be turned off during a session."
          : 'An emergency unlock is never delayed.'
      }
    >
      <SwitchRow
        icon={Hourglass}
        title="Strict mode"
        description={`Ending early takes a ${STRICT_MODE_DELAY_SECONDS}-second wait`}
        isChecked={isEnabled}
        disabled={isLockedOn}
        onChange={saving.run}
      />
    </SettingsGroup>
  );
}

export function LockedAppsScreen(): ReactElement {
  return (
    <ScrollScreen hasTabBar header={<TabHeader title="Locked apps" />}>
      <LockedAppsSetup />
      <StrictModeGroup />
    </ScrollScreen>
  );
}
