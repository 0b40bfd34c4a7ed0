import type { AppContext } from './appContext';
import { switchIdentity } from './profile';

export function continueAsGuest(app: AppContext): Promise<void> {
  return switchIdentity(app, { identity: { type: 'guest' } });
}
