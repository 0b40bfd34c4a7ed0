import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { BlockingBanner } from '../../components/BlockingBanner';
import { Button } from '../../components/Button';
import { CardGroup } from '../../components/Card';
import { Column } from '../../components/Flex';
import { ListRow } from '../../components/ListRow';
import { OpenSessionBanner } from '../../components/OpenSessionBanner';
import { Pill } from '../../components/Pill';
import { SettingsGroup } from '../../components/SettingsGroup';
import { StatTiles } from '../../components/StatTiles';
import { SectionLabel } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useApp, useAppState } from '../../hooks/useApp';
import { useBlockingPermission } from '../../hooks/useBlockingPermission';
import type {
  AppBlocker,
  AppPickerProps,
  AppSelection,
} from '../../services/device/appBlocker';
import type { PermissionStatus } from '../../services/device/common';
import type { AppState } from '../../store/appState';
import { saveSelection, selectBlockingState } from '../../store/blocking';
import { selectHasOpenSession } from '../../store/selectors';
import { formatSelection } from '../../utils/format';

type Purpose = AppPickerProps['purpose'];

const PERMISSION_LABELS: Record<PermissionStatus, string> = {
  notDetermined: 'Not set',
  approved: 'Allowed',
  denied: 'Denied',
};

const MECHANISM_LABELS: Record<AppBlocker['mechanism'], string> = {
  screenTime: 'Screen Time access',
  accessibility: 'Accessibility access',
};

function PermissionRow(): ReactElement {
  const { mechanism } = useApp().services.appBlocker;
  const permission = useAppState(state => state.blockerStatus?.permission);
  return (
    <ListRow
      icon={permission === 'approved' ? ShieldCheck : Shield}
      title={MECHANISM_LABELS[mechanism]}
      trailing={
        permission && (
          <Pill
            label={PERMISSION_LABELS[permission]}
            tone={permission === 'approved' ? 'primary' : 'neutral'}
          />
        )
      }
    />
  );
}

/** The screen itself shows an empty selection and a permission that was never asked for. */
function selectHasBlockingFault(state: AppState): boolean {
  return (
    state.blockerStatus?.permission !== 'notDetermined' &&
    selectBlockingState(state) !== 'noSelection'
  );
}

/** The permission, the locked selection and the exceptions to it. */
export function LockedAppsSetup(): ReactElement {
  const app = useApp();
  const { AppPicker, appBlocker } = app.services;
  const { ensurePermission } = useBlockingPermission();
  const blockedSelection = useAppState(state => state.blockedSelection);
  const allowedSelection = useAppState(state => state.allowedSelection);
  const hasOpenSession = useAppState(selectHasOpenSession);
  const hasBlockingFault = useAppState(selectHasBlockingFault);
  const [picker, setPicker] = useState<Omit<AppPickerProps, 'onClose'> | null>(
    null,
  );
  /** Kept, so that the user can trim it instead of choosing again. */
  const [oversizedPick, setOversizedPick] = useState<typeof picker>(null);

  const saving = useAction(
    async (purpose: Purpose, selection: AppSelection | null) => {
      setPicker(null);
      const isTooLarge =
        (await saveSelection(app, purpose, selection)) === 'tooLarge';
      setOversizedPick(
        isTooLarge ? { purpose, initialSelection: selection } : null,
      );
    },
  );

  function openPicker(
    purpose: Purpose,
    initialSelection: AppSelection | null,
  ): void {
    ensurePermission(() => setPicker({ purpose, initialSelection }));
  }

  return (
    <>
      <OpenSessionBanner description="Your choices can't be changed until you check in." />
      {hasBlockingFault && <BlockingBanner />}
      {oversizedPick && (
        <Banner
          icon={ShieldAlert}
          title="That selection is too large"
          description={`With more than ${appBlocker.maxSelectionCount} apps, categories or websites, your phone would lock nothing. Choose whole categories instead.`}
          action={{ label: 'Change', onPress: () => setPicker(oversizedPick) }}
        />
      )}
      <CardGroup>
        <PermissionRow />
      </CardGroup>
      <Column gap="sm">
        <SectionLabel>Locked while you read</SectionLabel>
        <StatTiles
          stats={[
            { label: 'Apps', value: blockedSelection?.appCount ?? 0 },
            {
              label: 'Categories',
              value: blockedSelection?.categoryCount ?? 0,
            },
            { label: 'Websites', value: blockedSelection?.webCount ?? 0 },
          ]}
        />
        <Button
          icon={Plus}
          variant={blockedSelection ? 'secondary' : 'primary'}
          label={blockedSelection ? 'Add or remove' : 'Add apps and websites'}
          disabled={hasOpenSession}
          onPress={() => openPicker('block', blockedSelection)}
        />
      </Column>
      <SettingsGroup
        title="Always allowed"
        footnote="These stay open even inside a locked category. Maps, banking and authenticator apps belong here too."
      >
        <ListRow
          icon={BookOpen}
          title="Which app do you read in?"
          description={
            allowedSelection
              ? `${formatSelection(allowedSelection)} allowed`
              : 'None, if you read on paper'
          }
          disabled={hasOpenSession}
          onPress={() => openPicker('allow', allowedSelection)}
        />
      </SettingsGroup>
      {picker && (
        <AppPicker
          {...picker}
          onClose={selection => saving.run(picker.purpose, selection)}
        />
      )}
    </>
  );
}
