import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { createDocumentAdapters } from '@/adapters/documents';

// expo-file-system runs on its own in-memory mock. These libraries have none.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);
const adapters = createDocumentAdapters();

it('returns the name, size and content of the picked file', async () => {
  const copy = new File(Paths.cache, 'copy');
  copy.create();
  copy.write(BYTES);
  const assets = [{ name: 'traps.csv', uri: copy.uri, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  const file = await adapters.pickFile();

  expect(file).toMatchObject({ name: 'traps.csv', sizeBytes: 3 });
  expect(await file?.readBytes()).toEqual(BYTES);
});

it('returns null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await adapters.pickFile()).toBeNull();
});

it('shares a written file with its MIME type and UTI', async () => {
  await adapters.shareFile({ name: 'samples.csv', mimeType: 'text/csv', bytes: BYTES });

  const file = new File(Paths.cache, 'exports', 'samples.csv');
  expect(await file.bytes()).toEqual(BYTES);
  expect(shareAsync).toHaveBeenCalledWith(
    file.uri,
    expect.objectContaining({ mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }),
  );
});

it('returns the bytes of a captured view', async () => {
  jest.mocked(captureRef).mockResolvedValue('AQID');

  expect(await adapters.captureView({ current: null })).toEqual(BYTES);
});

it('resolves when the iOS print dialog is cancelled', async () => {
  const cancellation = Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' });
  jest.mocked(printAsync).mockRejectedValue(cancellation);

  await expect(adapters.printHtml('<p></p>')).resolves.toBeUndefined();
});

it('rejects when printing fails', async () => {
  jest.mocked(printAsync).mockRejectedValue(new Error('Printing job failed'));

  await expect(adapters.printHtml('<p></p>')).rejects.toThrow('Printing job failed');
});
