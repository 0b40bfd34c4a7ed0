import type { ReactElement } from 'react';
import { useAction } from '../hooks/useAction';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  description?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => Promise<unknown>;
  /** Called after a cancel, and once `onConfirm` has settled. */
  onClose: () => void;
}

/** Confirms an action that cannot be undone. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const confirmation = useAction(() => onConfirm().finally(sheet.onClose));
  return (
    <Sheet {...sheet}>
      <Button
        variant="destructive"
        label={confirmLabel}
        isLoading={confirmation.isPending}
        onPress={confirmation.run}
      />
      <Button variant="secondary" label={cancelLabel} onPress={sheet.onClose} />
    </Sheet>
  );
}
