import { z } from 'zod';
import type { AppSelection } from '../../services/device/appBlocker';

const tokenSchema = z.base64();

/** The library force-unwraps the decoded token, so invalid base64 would crash the app. */
export function getValidToken(
  selection: AppSelection | null,
): string | undefined {
  return tokenSchema.safeParse(selection?.selectionToken).data;
}
