import type { Timestamp } from '@reading-focus/domain/time';
import { z } from 'zod';
import type { PermissionStatus, Unsubscribe } from './common';

export const appSelectionSchema = z.object({
  /** Opaque: only the picker that made it and the blocker of the same platform read it. */
  selectionToken: z.string(),
  appCount: z.int(),
  categoryCount: z.int(),
  webCount: z.int(),
});

export type AppSelection = z.infer<typeof appSelectionSchema>;

export interface BlockRequest {
  blockedSelection: AppSelection;
  /** Apps that stay usable even inside a blocked category. */
  allowedSelection: AppSelection | null;
  /** When the shield changes to "Check in to unlock". The block itself holds until `unblockApps`. */
  endsAt: Timestamp;
}

export interface BlockerStatus {
  permission: PermissionStatus;
  /** True when permission is approved but the system has stopped the blocking service. */
  isServiceStopped: boolean;
  /** Whether the system enforces a block right now. */
  isBlocking: boolean;
}

export interface AppBlocker {
  /** `accessibility` requires the user's consent on the disclosure screen before `requestPermission`. */
  mechanism: 'screenTime' | 'accessibility';
  /** The most apps, categories or websites that one selection may hold. */
  maxSelectionCount: number;
  getStatus(): Promise<BlockerStatus>;
  /** Resolves once the user has answered or has returned from system settings. A refusal does not reject. */
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /** Replaces the current block. Idempotent. `getStatus` tells whether it took effect. */
  blockApps(request: BlockRequest): Promise<void>;
  /** Removes every block. Idempotent, and safe without permission. */
  unblockApps(): Promise<void>;
  subscribeToStatusChange(listener: () => void): Unsubscribe;
}

/** The picker presents itself over the app while it is mounted. */
export interface AppPickerProps {
  purpose: 'block' | 'allow';
  initialSelection: AppSelection | null;
  /** Receives null for an empty selection, and `initialSelection` after a cancel. */
  onClose: (selection: AppSelection | null) => void;
}
