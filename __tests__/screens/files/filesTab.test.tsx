import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createCall } from '../../services/artifacts/support/renderContent';
import { pressButton } from '../../support/pressButton';
import { FRUIT_CALL, openFile, renderFiles } from './renderFiles';

const PDF_CALL = createCall('pdf', '<p>Due</p>', 'invoice');

test('offers to start a chat when there are no files', async () => {
  await renderFiles([]);
  await pressButton('Start a chat');
  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

test('lists a file with its size and conversation', async () => {
  await renderFiles([FRUIT_CALL]);
  expect(await screen.findByText('54 B · Quarterly review')).toBeOnTheScreen();
});

test('a filter lists only its kinds', async () => {
  await renderFiles([FRUIT_CALL, PDF_CALL]);
  fireEvent.press(await screen.findByRole('radio', { name: 'Documents' }));
  await screen.findByText('invoice.pdf');
  expect(screen.queryByText('fruits.csv')).toBeNull();
});

test('Show all files clears a filter that matches no file', async () => {
  await renderFiles([FRUIT_CALL]);
  fireEvent.press(await screen.findByRole('radio', { name: 'Video' }));
  await pressButton('Show all files');
  expect(await screen.findByText('fruits.csv')).toBeOnTheScreen();
});

test('a PDF opens in the system viewer', async () => {
  const { adapters } = await renderFiles([PDF_CALL]);
  await openFile('invoice.pdf');
  await waitFor(() =>
    expect(adapters.sharing.viewedFiles).toMatchObject([
      { fileName: 'invoice.pdf', mimeType: 'application/pdf' },
    ]),
  );
});

test('Share passes the file name and MIME type to the share sheet', async () => {
  const { adapters } = await renderFiles([FRUIT_CALL]);
  await pressButton('More for fruits.csv');
  await pressButton('Share');
  await waitFor(() =>
    expect(adapters.sharing.sharedFiles).toMatchObject([
      { fileName: 'fruits.csv', mimeType: 'text/csv' },
    ]),
  );
});

test('Go to chat shows the card of the file', async () => {
  await renderFiles([FRUIT_CALL]);
  await pressButton('More for fruits.csv');
  await pressButton('Go to chat');
  expect(await screen.findByTestId('artifact-card')).toHaveTextContent(/fruits\.csv/);
});

test('Delete removes the file after a confirmation', async () => {
  const { adapters } = await renderFiles([FRUIT_CALL]);
  await pressButton('More for fruits.csv');
  await pressButton('Delete');
  await screen.findByText('Delete this file?');
  await pressButton('Delete');
  await screen.findByText('No files yet');
  await waitFor(async () => expect(await adapters.files.listDirectory('artifacts')).toEqual([]));
});

test('a missing file is flagged and can be regenerated', async () => {
  await renderFiles([FRUIT_CALL], ({ adapters }) => adapters.files.deletePath('artifacts'));
  await pressButton(/^fruits\.csv, File missing/);
  await pressButton('Make it again');
  expect(await screen.findByText('4 rows · 2 columns')).toBeOnTheScreen();
});
