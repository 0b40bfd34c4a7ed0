import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countEmergencyUnlocksLeft } from './emergencyUnlock';
import { buildSession } from './testing/fixedRecords';

function buildUnlocks(...dates: string[]) {
  return dates.map(date =>
    buildSession(date, 5, { state: 'emergencyUnlocked' }),
  );
}

test('only the unlocks of the same calendar month count', () => {
  const sessions = buildUnlocks('2024-03-15', '2025-02-28', '2025-03-01');
  assert.equal(countEmergencyUnlocksLeft(sessions, '2025-03-31'), 1);
});

test('three unlocks synced from two phones leave none, not a negative count', () => {
  const sessions = buildUnlocks('2025-03-01', '2025-03-02', '2025-03-03');
  assert.equal(countEmergencyUnlocksLeft(sessions, '2025-03-04'), 0);
});
