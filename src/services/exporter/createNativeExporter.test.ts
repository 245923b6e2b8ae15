import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { FakeFiles } from '../../../test/fakeFiles';
import { createNativeExporter, SHARED_FILE_RETENTION_MS } from './createNativeExporter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let files;
let exporter;

beforeEach(() => {
  jest.useFakeTimers();
  files = new FakeFiles();
  exporter = createNativeExporter(files);
  shareAsync.mockReset();
  printToFileAsync.mockImplementation(async () => ({
    uri: await files.writeTemporaryFile('random.pdf', '%PDF'),
  }));
});

afterEach(() => jest.useRealTimers());

test('shares a printed PDF under the given name', async () => {
  await exporter.sharePdf('2026-03.pdf', '<p>Mart</p>');

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/2026-03\.pdf$/), {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('prints independently of the Android font scale', async () => {
  await exporter.sharePdf('2026-03.pdf', '<p>Mart</p>');

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ textZoom: 100 }));
});

test('keeps the file for the receiver after the sheet closes', async () => {
  await exporter.shareFile('2026.csv', 'a;b', 'text/csv');

  expect(files.contentByUri.has(shareAsync.mock.calls[0][0])).toBe(true);
});

test('leaves no file after the retention period', async () => {
  await exporter.sharePdf('2026-03.pdf', '<p>Mart</p>');
  await jest.advanceTimersByTimeAsync(SHARED_FILE_RETENTION_MS);

  expect(files.contentByUri.size).toBe(0);
});

test('deletes the file at once when sharing fails', async () => {
  shareAsync.mockRejectedValue(new Error('Another share request is being processed'));

  await expect(exporter.shareFile('2026.csv', 'a;b', 'text/csv')).rejects.toThrow('share request');
  expect(files.contentByUri.size).toBe(0);
});
