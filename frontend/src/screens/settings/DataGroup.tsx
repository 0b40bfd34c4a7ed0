import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { SettingsGroup } from '../../components/SettingsGroup';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/Toast';
import { useAction } from '../../hooks/useAction';
import { useApp, useAppState } from '../../hooks/useApp';
import { deleteAccount, eraseGuestData } from '../../store/account';
import {
  exportBackup,
  restoreBackup,
  type RestoreResult,
} from '../../store/backup';
import { selectHasOpenSession } from '../../store/selectors';

type RefusalCause = Extract<RestoreResult, { outcome: 'refused' }>['cause'];

const REFUSAL_MESSAGES: Record<RefusalCause, string> = {
  truncated:
    'This backup is cut short or damaged. Try copying it to your phone again.',
  foreign: "This file isn't a Reading Focus backup.",
  newerVersion:
    'This backup comes from a newer version of the app. Update the app and try again.',
  oversized: 'This file is over 100 MB, which is too large for a backup.',
  invalidRecord: "This backup holds an entry that can't be read.",
  sessionOpen: 'Finish your session first.',
};

function RestoreRow({ disabled }: { disabled: boolean }): ReactElement {
  const app = useApp();
  const [refusalCause, setRefusalCause] = useState<RefusalCause | null>(null);
  const closeSheet = (): void => setRefusalCause(null);
  const restoring = useAction(async () => {
    const result = await restoreBackup(app);
    if (result.outcome === 'refused') {
      setRefusalCause(result.cause);
    } else if (result.outcome === 'restored') {
      showToast(
        result.changedRecordCount > 0
          ? 'Backup restored'
          : 'Everything in this backup is already here',
      );
    }
  });
  return (
    <>
      <ListRow
        icon={Download}
        title="Restore a backup"
        description={
          restoring.isPending ? 'Restoring…' : 'Adds to what you have here'
        }
        disabled={disabled}
        onPress={restoring.run}
      />
      {refusalCause && (
        <Sheet
          title="Nothing was restored"
          description={REFUSAL_MESSAGES[refusalCause]}
          onClose={closeSheet}
        >
          <Button label="OK" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

const ERASURES = {
  guest: {
    label: 'Erase data on this phone',
    title: 'Erase everything?',
    description:
      'Your books, notes and history exist only on this phone. Without a backup, they cannot be brought back.',
    confirmLabel: 'Erase everything',
    action: eraseGuestData,
  },
  account: {
    label: 'Delete account',
    title: 'Delete your account?',
    description:
      'Your books, notes and history are erased from our server and this phone, for good. A subscription is not cancelled: do that in your app store.',
    confirmLabel: 'Delete my account',
    action: deleteAccount,
  },
};

function ErasureRow({ disabled }: { disabled: boolean }): ReactElement {
  const app = useApp();
  const { label, action, ...sheet } =
    ERASURES[useAppState(state => state.identity?.type ?? 'guest')];
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={Trash}
        isDestructive
        title={label}
        disabled={disabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          {...sheet}
          onConfirm={() => action(app)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function DataGroup(): ReactElement {
  const app = useApp();
  const hasOpenSession = useAppState(selectHasOpenSession);
  const exporting = useAction(() => exportBackup(app));
  return (
    <SettingsGroup
      title="Your data"
      footnote={
        hasOpenSession
          ? 'You can restore or erase once your session is finished.'
          : undefined
      }
    >
      <ListRow
        icon={Share}
        title="Export a backup"
        description="Every book, note and session in one file"
        onPress={exporting.run}
      />
      <RestoreRow disabled={hasOpenSession} />
      <ErasureRow disabled={hasOpenSession} />
    </SettingsGroup>
  );
}
