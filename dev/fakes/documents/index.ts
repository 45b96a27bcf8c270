import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';

import type { DocumentAdapters } from '@/types/documentAdapters';
import { fromBase64, toBase64 } from '@/utils/bytes';
import type { FakeDevice, FakeFile } from '@dev/fakes/device';

const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

export function buildTextFile(name: string, text: string, mimeType = 'text/csv'): FakeFile {
  return { name, mimeType, base64: toBase64(utf8fromString(text)) };
}

export function readFileText(file: FakeFile | undefined): string {
  if (!file) throw new Error('file is undefined: nothing was shared');
  return utf8toString(fromBase64(file.base64));
}

/** A print job is appended to `sharedFiles` as `print.html`. */
export function createFakeDocumentAdapters(device: FakeDevice): DocumentAdapters {
  function appendSharedFile(file: FakeFile): void {
    device.setState(({ sharedFiles }) => ({ sharedFiles: [...sharedFiles, file] }));
  }

  return {
    async pickFile() {
      const { fileToPick } = device.getState();
      if (!fileToPick) return null;

      const bytes = fromBase64(fileToPick.base64);
      return { name: fileToPick.name, sizeBytes: bytes.length, readBytes: async () => bytes };
    },
    shareFile: async ({ name, mimeType, bytes }) =>
      appendSharedFile({ name, mimeType, base64: toBase64(bytes) }),
    captureView: async () => PNG_SIGNATURE,
    printHtml: async (html) => appendSharedFile(buildTextFile('print.html', html, 'text/html')),
  };
}
