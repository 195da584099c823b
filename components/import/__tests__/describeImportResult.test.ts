import { describeImportResult } from '@/components/import/describeImportResult';
import { createEmptyResult, type ImportResult } from '@/src/services/import/importBatch';

function describeResult(overrides: Partial<ImportResult>) {
  return describeImportResult({ ...createEmptyResult(), ...overrides });
}

it('counts a duplicate', () => {
  expect(describeResult({ alreadyImportedCount: 1 })).toEqual({
    title: '1 already imported',
    tone: 'info',
  });
});

it('counts imported, duplicate and failed videos', () => {
  const result = { importedClipIds: ['a', 'b', 'c'], alreadyImportedCount: 2, failedCount: 1 };
  expect(describeResult(result).title).toBe('3 imported · 2 already imported · 1 failed');
});

it('states the storage that app-owned copies use', () => {
  expect(
    describeResult({ importedClipIds: ['a'], copiedBytes: 120 * 1024 ** 2 }).message,
  ).toContain('120 MB');
});

it('names a full disk, and what was imported before it', () => {
  expect(describeResult({ importedClipIds: ['a'], interruption: 'storageFull' })).toEqual({
    title: 'Your phone’s storage is full',
    message: '1 imported. Free up some space, then import again.',
    tone: 'error',
  });
});
