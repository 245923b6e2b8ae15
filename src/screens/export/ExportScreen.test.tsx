import { act, screen } from '@testing-library/react-native';

import { createRecords } from '../../../dev/demo/recordBuilders';
import { press, renderApp } from '../../../test/renderApp';

async function openYearExport() {
  const app = await renderApp({ records: createRecords() });
  await press('Reports', 'tab');
  await press('Export the year');
  return app.services.exporter;
}

test.each([
  [/Share as PDF/, 'elegecen-2027.pdf', 'application/pdf'],
  [/Spreadsheet/, 'elegecen-2027.csv', 'text/csv'],
])('%s shares %s', async (buttonName, fileName, mimeType) => {
  const exporter = await openYearExport();

  await press(buttonName);

  expect(exporter.sharedFiles).toMatchObject([{ fileName, mimeType }]);
});

test('closes after the share sheet', async () => {
  await openYearExport();

  await press(/Spreadsheet/);

  expect(screen.queryByRole('heading', { name: 'Export' })).toBeNull();
});

test('shows progress and disables both formats while the file is prepared', async () => {
  const exporter = await openYearExport();
  jest.spyOn(exporter, 'sharePdf').mockReturnValue(new Promise(() => {}));

  await press(/Share as PDF/);

  expect(screen.getByRole('button', { name: /Preparing/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: /Spreadsheet/ })).toBeDisabled();
});

test('shows a failure', async () => {
  const exporter = await openYearExport();
  jest.spyOn(exporter, 'sharePdf').mockRejectedValue(new Error('No space left on device'));

  await press(/Share as PDF/);

  expect(screen.getByText(/The file could not be shared/)).toBeOnTheScreen();
});

test('shares on a retry after a failure', async () => {
  const exporter = await openYearExport();
  jest.spyOn(exporter, 'sharePdf').mockRejectedValueOnce(new Error('No space left on device'));
  await press(/Share as PDF/);

  await press(/Share as PDF/);

  expect(exporter.sharedFiles).toHaveLength(1);
});

test('does not navigate when sharing ends after the sheet was closed', async () => {
  const exporter = await openYearExport();
  let finishSharing;
  jest.spyOn(exporter, 'sharePdf').mockReturnValue(new Promise((resolve) => (finishSharing = resolve)));
  await press(/Share as PDF/);
  await press('Close');

  await act(async () => finishSharing());

  expect(screen.getByRole('heading', { name: 'Year 2027' })).toBeOnTheScreen();
});
