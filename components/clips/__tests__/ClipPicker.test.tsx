import { screen } from '@testing-library/react-native';

import { renderScreen } from '@/app/__tests__/support/renderScreen';
import { pressControl } from '@/app/__tests__/support/userActions';
import { ClipPicker } from '@/components/clips/ClipPicker';
import { insertTestClips } from '@/src/db/__tests__/support/clipFactory';
import { createTestAccountServices } from '@/src/services/__tests__/support/testServices';
import { BUILT_IN_TAGS } from '@/src/utils/builtInTags';

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () =>
  jest.requireActual('@/components/clips/__tests__/support/fakeFlashListLayout'),
);

const { squat, row } = BUILT_IN_TAGS;

async function renderSquatPicker() {
  const { services } = await createTestAccountServices();
  await insertTestClips(services.database, [
    { id: 'squat', tagIds: [squat.id] },
    { id: 'row', tagIds: [row.id] },
  ]);
  const onToggleClip = jest.fn();
  await renderScreen(
    () => (
      <ClipPicker initialTagId={squat.id} selectedClipIds={['row']} onToggleClip={onToggleClip} />
    ),
    services,
  );
  return onToggleClip;
}

test('starts with the clips of initialTagId', async () => {
  await renderSquatPicker();
  expect(await screen.findByRole('checkbox')).toHaveAccessibleName(/^Squat, /);
});

test('"All" reveals a selected clip of another exercise', async () => {
  await renderSquatPicker();
  await pressControl('radio', 'All');
  expect(await screen.findByRole('checkbox', { name: /^Row, / })).toBeChecked();
});

test('pressing a tile reports its clip', async () => {
  const onToggleClip = await renderSquatPicker();
  await pressControl('checkbox', /^Squat, /);
  expect(onToggleClip.mock.lastCall).toMatchObject([{ id: 'squat' }]);
});
