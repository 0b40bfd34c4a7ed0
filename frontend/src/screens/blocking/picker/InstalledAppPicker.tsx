import type { InstalledApp } from '@reading-focus/domain/blockRules';
import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import type { AppPickerProps } from '../../../services/device/appBlocker';
import { AppList } from './AppList';
import { AppsPlaceholder } from './AppsPlaceholder';
import { CategoryList } from './CategoryList';
import { createSelection } from './createSelection';
import { PICKER_TITLES, PickerHeader, type PickerTab } from './PickerHeader';
import { SiteField } from './SiteField';
import { useInstalledApps } from './useInstalledApps';
import { useRulesDraft } from './useRulesDraft';
import { WebsiteList } from './WebsiteList';

interface InstalledAppPickerProps extends AppPickerProps {
  /** Must keep its identity between renders. */
  loadInstalledApps: () => Promise<InstalledApp[]>;
}

/** The picker for Android, which has no system picker for apps and websites. */
export function InstalledAppPicker({
  purpose,
  initialSelection,
  onClose,
  loadInstalledApps,
}: InstalledAppPickerProps): ReactElement {
  const { apps, hasFailed, reloadApps } = useInstalledApps(loadInstalledApps);
  const draft = useRulesDraft(initialSelection);
  const { rules, setRule } = draft;
  const [tab, setTab] = useState<PickerTab>('apps');
  const [query, setQuery] = useState('');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isMotionReduced = useReducedMotion();

  function handleCancel(): void {
    if (draft.hasChanges) setIsConfirmingDiscard(true);
    else onClose(initialSelection);
  }

  function handleDone(): void {
    // A site that was typed but not added belongs to the selection too.
    const finalRules = draft.siteInput.trim() ? draft.submitSiteInput() : rules;
    if (finalRules) onClose(createSelection(finalRules, apps));
    else setTab('websites');
  }

  function renderTab(): ReactElement {
    if (tab === 'websites') {
      return <WebsiteList rules={rules} setRule={setRule} />;
    }
    if (!apps) {
      return <AppsPlaceholder hasFailed={hasFailed} onRetry={reloadApps} />;
    }
    if (tab === 'categories') {
      return <CategoryList apps={apps} rules={rules} setRule={setRule} />;
    }
    return (
      <AppList
        apps={apps}
        purpose={purpose}
        query={query}
        initialPackageNames={draft.initialRules.packageNames}
        rules={rules}
        setRule={setRule}
      />
    );
  }

  const header = (
    <>
      <PickerHeader
        purpose={purpose}
        rules={rules}
        tab={tab}
        onTabChange={setTab}
        onCancel={handleCancel}
      />
      {tab === 'apps' && (
        <SearchField
          label="Search apps"
          value={query}
          onChangeText={setQuery}
        />
      )}
      {tab === 'websites' && (
        <SiteField
          value={draft.siteInput}
          error={draft.siteError}
          onChangeText={draft.changeSiteInput}
          onSubmit={draft.submitSiteInput}
        />
      )}
    </>
  );

  return (
    <Modal
      aria-label={PICKER_TITLES[purpose]}
      animationType={isMotionReduced ? 'none' : 'slide'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={handleCancel}
    >
      <Screen
        header={header}
        footer={<Button label="Done" onPress={handleDone} />}
      >
        {renderTab()}
      </Screen>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard your changes?"
          confirmLabel="Discard"
          cancelLabel="Keep choosing"
          onConfirm={async () => onClose(initialSelection)}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Modal>
  );
}
