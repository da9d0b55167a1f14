import { fireEvent, screen, within } from '@testing-library/react-native';

import { artifacts } from '@/db/schema/artifacts';

import { createCall } from '../../services/artifacts/support/renderContent';
import { BUDGET, DECK, REPORT } from '../../services/artifacts/support/sampleContent';
import { pressButton } from '../../support/pressButton';
import { sendMessage } from '../../support/userActions';
import { renderChat } from '../chat/renderChat';
import { openFile, renderFiles } from './renderFiles';

const BUDGET_CALL = createCall('xlsx', BUDGET, 'budget');
const DECK_CALL = createCall('pptx', DECK, 'review');
const MEDIA = { bytes: new Uint8Array([1]), prompt: 'A red kite' };

test('acceptance 4: a CSV request gives a file card whose Open shows 4 rows', async () => {
  await renderChat();

  await sendMessage('Make a CSV of three fruits and prices');
  await pressButton('Open fruits.csv');

  await screen.findByText('4 rows · 2 columns');
  const rowTexts = screen.getAllByTestId('table-row').map((row) =>
    within(row)
      .getAllByText(/./)
      .map((cell) => cell.props.children),
  );
  expect(rowTexts).toEqual([
    [1, 'fruit', 'price'],
    [2, 'apple', '1.20'],
    [3, 'banana', '0.50'],
    [4, 'cherry', '3.00'],
  ]);
});

test('a selected cell shows its formula', async () => {
  await renderFiles([BUDGET_CALL]);
  await openFile('budget.xlsx');
  fireEvent.press(await screen.findByRole('cell', { name: '$113,900' }));
  expect(screen.getByText('=SUM(B2:B7)')).toBeOnTheScreen();
});

test('a sheet tab shows its sheet', async () => {
  await renderFiles([BUDGET_CALL]);
  await openFile('budget.xlsx');
  fireEvent.press(await screen.findByRole('tab', { name: 'Hiring' }));
  expect(await screen.findByRole('cell', { name: '007' })).toBeOnTheScreen();
});

test('a Word document shows its headings', async () => {
  await renderFiles([createCall('docx', REPORT, 'report')]);
  await openFile('report.docx');
  expect(await screen.findByRole('heading', { name: 'Next steps' })).toBeOnTheScreen();
});

test('a presentation shows its slides with their notes', async () => {
  await renderFiles([DECK_CALL]);
  await openFile('review.pptx');
  expect((await screen.findAllByTestId('slide'))[1]).toHaveTextContent(
    /A quarter ahead of plan.*Open with revenue/,
  );
});

test('the outline gives the values of a chart as text', async () => {
  await renderFiles([DECK_CALL]);
  await openFile('review.pptx');
  fireEvent.press(await screen.findByRole('tab', { name: 'Outline' }));
  expect(await screen.findByText('2,410')).toBeOnTheScreen();
});

test.each([
  ['image', 'image/png', 'a-red-kite.png', 'Zoom in'],
  ['audio', 'audio/wav', 'a-red-kite.wav', 'Play'],
  ['video', 'video/mp4', 'a-red-kite.mp4', 'A red kite'],
] as const)('the %s viewer opens', async (kind, mimeType, fileName, label) => {
  await renderFiles([{ ...MEDIA, kind, mimeType }]);
  await openFile(fileName);
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test('corrupt content offers another app', async () => {
  await renderFiles([BUDGET_CALL], ({ database }) =>
    database.transaction((session) => session.update(artifacts).set({ content: '{' })),
  );
  await openFile('budget.xlsx');
  expect(await screen.findByRole('button', { name: 'Open in…' })).toBeOnTheScreen();
});
