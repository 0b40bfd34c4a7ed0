import { buildBook } from '@reading-focus/domain/testing/recordBuilders';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shareBookNotes } from '../../frontend/src/store/noteExport';
import { launchWithBook } from './support/scenarios';

async function getExportName(title: string) {
  const phone = await launchWithBook();
  await shareBookNotes(phone.app, buildBook({ title }));
  return phone.device.getState().sharedFile.name;
}

test('the file name has no character that is reserved in a path or URL', async () => {
  assert.equal(
    await getExportName('../Either/Or? #1: 100%'),
    'Either-Or-1-100-notes.md',
  );
});

test('the file name keeps the letters of any script', async () => {
  assert.equal(
    await getExportName('Élégance गोदान 三体'),
    'Élégance-गोदान-三体-notes.md',
  );
});

test('a title without letters still gives a file name', async () => {
  assert.equal(await getExportName('📚?'), 'notes.md');
});

test('the longest title gives a file name of at most 255 bytes', async () => {
  const name = await getExportName('𠮷'.repeat(500));
  assert.ok(Buffer.byteLength(name) <= 255);
});
