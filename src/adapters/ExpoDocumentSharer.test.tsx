import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { installFakeTime } from '../../test/support/fakeTime';
import { MS_PER_MINUTE } from '../domain/timeUnits';

import { ExpoDocumentSharer } from './ExpoDocumentSharer';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

installFakeTime();

const sharer = new ExpoDocumentSharer();

function getFile(fileName: string) {
  return new File(Paths.cache, 'Print', fileName);
}

beforeEach(async () => {
  await sharer.removeTemporaryFiles();
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    const file = getFile('generated-name.pdf');
    file.write(`PDF of ${options?.html}`);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

test('a printed PDF is shared under the given name', async () => {
  await sharer.sharePdf('report.pdf', '<p>');

  expect(await getFile('report.pdf').text()).toBe('PDF of <p>');
  expect(shareAsync).toHaveBeenLastCalledWith(getFile('report.pdf').uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test.each(['sharePdf', 'shareCsv'] as const)(
  '%s replaces a file of the same name',
  async (method) => {
    await sharer[method]('document', 'first');
    await sharer[method]('document', 'second');

    expect(await getFile('document').text()).toMatch(/^(PDF of )?second$/);
  },
);

test('files stay readable until an hour after the latest share sheet closed', async () => {
  await sharer.sharePdf('report.pdf', '<p>');
  await jest.advanceTimersByTimeAsync(30 * MS_PER_MINUTE);
  await sharer.shareCsv('data.csv', 'Date');

  await jest.advanceTimersByTimeAsync(59 * MS_PER_MINUTE);
  expect(getFile('data.csv').exists).toBe(true);

  await jest.advanceTimersByTimeAsync(MS_PER_MINUTE);
  expect([getFile('data.csv').exists, getFile('report.pdf').exists]).toEqual([false, false]);
});

test('the file of a failed share is removed too', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Sharing failed'));
  await expect(sharer.shareCsv('data.csv', 'Date')).rejects.toThrow('Sharing failed');

  await jest.advanceTimersByTimeAsync(60 * MS_PER_MINUTE);

  expect(getFile('data.csv').exists).toBe(false);
});

test('removeTemporaryFiles removes the files of an earlier run of the app', async () => {
  await sharer.shareCsv('data.csv', 'Date');

  await new ExpoDocumentSharer().removeTemporaryFiles();

  expect(getFile('data.csv').exists).toBe(false);
});
