import { screen } from '@testing-library/react-native';

import { renderScreen } from '@/app/__tests__/support/renderScreen';
import { ClipTile } from '@/components/clips/ClipTile';
import { buildClip } from '@/src/db/__tests__/support/clipFactory';
import { createTestAccountServices } from '@/src/services/__tests__/support/testServices';
import type { Clip } from '@/src/types/library';

async function renderTile(fields: Partial<Clip>) {
  const { services } = await createTestAccountServices({ profile: { units: 'lb' } });
  const clip = buildClip({ sessionDate: '2025-03-14', ...fields });
  await renderScreen(() => <ClipTile clip={clip} onPress={jest.fn()} />, services);
}

test("shows the load in the user's unit", async () => {
  await renderTile({ weight: 100, weightUnit: 'kg', reps: 5 });
  expect(screen.getByText('220.5 lb × 5')).toBeOnTheScreen();
});

test.each([
  ['missing', 'Missing'],
  ['accessRequired', 'Needs photo access'],
  ['otherDevice', 'On another device'],
] as const)('the availability %s shows "%s"', async (localAvailability, expectedText) => {
  await renderTile({ localAvailability });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a backed-up clip whose source was deleted is not "Missing"', async () => {
  await renderTile({ localAvailability: 'missing', backupState: 'backedUp' });
  expect(screen.queryByText('Missing')).toBeNull();
});

test.each([
  [{ backupState: 'backedUp' }, 'Backed up'],
  [{ backupState: 'backedUp', shared: true }, 'Shared'],
  [{ backupState: 'failed', shared: true }, 'Backup failed'],
  [{ backupState: 'backedUp', shared: true, moderationState: 'underReview' }, 'Under review'],
] as const)('%j is announced as "%s"', async (fields, expectedStatus) => {
  await renderTile(fields);
  expect(screen.getByRole('button')).toHaveAccessibleName(
    `Untagged clip, ${expectedStatus}, Fri 14 Mar 2025, 0:12`,
  );
});
