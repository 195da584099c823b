import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { renderScreen } from '@/app/__tests__/support/renderScreen';
import { fillField, pressButton, pressControl } from '@/app/__tests__/support/userActions';
import { createTestAccountServices } from '@/src/services/__tests__/support/testServices';

import { ReportSheet } from '../ReportSheet';

async function renderReportSheet() {
  const { services, server } = await createTestAccountServices();
  const target = { peerId: 'maya', peerName: 'Maya', clipId: 'clip-1' };
  await renderScreen(() => <ReportSheet target={target} onClose={noop} />, services);
  return server;
}

async function submitReport(text: string) {
  await pressControl('radio', 'Spam');
  await fillField('Details', text);
  await pressButton('Send report');
}

test('a report requires a reason', async () => {
  const server = await renderReportSheet();

  await pressButton('Send report');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('text over 500 characters is rejected', async () => {
  const server = await renderReportSheet();

  await submitReport('a'.repeat(501));

  expect(await screen.findByRole('alert')).toHaveTextContent(/500/);
  expect(server.requests).toEqual([]);
});

test('a failed request keeps the typed text', async () => {
  await renderReportSheet();

  await submitReport('An advert');

  expect(await screen.findByText(/^Can’t reach Liftreel/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Details')).toHaveDisplayValue('An advert');
});
