import { useNavigation } from '@react-navigation/native';
import { EMERGENCY_UNLOCKS_PER_MONTH } from '@reading-focus/domain/limits';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Crown from 'lucide-react-native/icons/crown';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Palette from 'lucide-react-native/icons/palette';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Target from 'lucide-react-native/icons/target';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { useState, type ReactElement } from 'react';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SettingsGroup } from '../../components/SettingsGroup';
import { showActionError, useAction } from '../../hooks/useAction';
import { useApp, useAppState } from '../../hooks/useApp';
import { selectAnalyticsOptIn } from '../../store/analytics';
import type { DeviceValues } from '../../store/persistedValues';
import {
  selectDailyTarget,
  selectEmergencyUnlocksLeft,
  selectIsPremium,
} from '../../store/selectors';
import { savePreferences, setAnalyticsOptIn } from '../../store/settings';
import { listOptions } from '../../utils/options';
import { AccountGroup } from './AccountGroup';
import { DataGroup } from './DataGroup';

const APPEARANCE_LABELS: Record<DeviceValues['appearance'], string> = {
  system: 'Match my phone',
  light: 'Light',
  dark: 'Dark',
};

function ReadingGroup(): ReactElement {
  const navigation = useNavigation();
  const dailyTargetMin = useAppState(selectDailyTarget);
  const unlocksLeft = useAppState(selectEmergencyUnlocksLeft);
  const isPremium = useAppState(selectIsPremium);
  return (
    <SettingsGroup title="Reading">
      <ListRow
        icon={Target}
        title="Target and reminders"
        description={`${dailyTargetMin} minutes a day`}
        onPress={() => navigation.navigate('ReadingTarget')}
      />
      <ListRow
        icon={LockOpen}
        title="Emergency unlocks"
        description={`${unlocksLeft} of ${EMERGENCY_UNLOCKS_PER_MONTH} left this month`}
      />
      <ListRow
        icon={Crown}
        title="Subscription"
        description={isPremium ? 'Premium' : 'Free plan'}
        onPress={() => navigation.navigate('Paywall')}
      />
    </SettingsGroup>
  );
}

function DeviceGroup(): ReactElement {
  const app = useApp();
  const appearance = useAppState(state => state.appearance);
  const isHapticsEnabled = useAppState(state => state.isHapticsEnabled);
  const [isChoosingAppearance, setIsChoosingAppearance] = useState(false);
  return (
    <>
      <SettingsGroup title="This phone">
        <ListRow
          icon={Palette}
          title="Appearance"
          description={APPEARANCE_LABELS[appearance]}
          onPress={() => setIsChoosingAppearance(true)}
        />
        <SwitchRow
          icon={Vibrate}
          title="Haptics"
          isChecked={isHapticsEnabled}
          onChange={isChecked =>
            savePreferences(app, { isHapticsEnabled: isChecked }).catch(
              showActionError,
            )
          }
        />
      </SettingsGroup>
      {isChoosingAppearance && (
        <ChoiceSheet
          label="Appearance"
          options={listOptions(APPEARANCE_LABELS)}
          value={appearance}
          onChange={value =>
            savePreferences(app, { appearance: value }).catch(showActionError)
          }
          onClose={() => setIsChoosingAppearance(false)}
        />
      )}
    </>
  );
}

function PrivacyGroup(): ReactElement {
  const app = useApp();
  const navigation = useNavigation();
  const analyticsOptIn = useAppState(selectAnalyticsOptIn);
  const saving = useAction((isChecked: boolean) =>
    setAnalyticsOptIn(app, isChecked),
  );
  return (
    <SettingsGroup title="Privacy">
      <SwitchRow
        icon={ChartColumn}
        title="Share usage analytics"
        description="Anonymous, and never your notes"
        isChecked={analyticsOptIn}
        onChange={saving.run}
      />
      <ListRow
        icon={ShieldCheck}
        title="What leaves your phone"
        onPress={() => navigation.navigate('Privacy')}
      />
    </SettingsGroup>
  );
}

export function SettingsScreen(): ReactElement {
  return (
    <ScrollScreen header={<ScreenHeader title="Settings" />}>
      <AccountGroup />
      <ReadingGroup />
      <DeviceGroup />
      <PrivacyGroup />
      <DataGroup />
    </ScrollScreen>
  );
}
