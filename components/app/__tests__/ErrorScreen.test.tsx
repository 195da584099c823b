import { renderAsync } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';

import { pressButton } from '@/app/__tests__/support/userActions';
import { ErrorScreen } from '@/components/app/ErrorScreen';

jest.mock('expo', () => ({ ...jest.requireActual<object>('expo'), reloadAppAsync: jest.fn() }));

test('restarts the app, and needs none of its providers', async () => {
  await renderAsync(<ErrorScreen />);

  await pressButton('Restart Liftreel');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
