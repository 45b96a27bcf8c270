import type { DocumentAdapters, PickedFile, SharedFile } from '@/types/documentAdapters';
import { captureElement } from '@dev/browser/documents/captureElement';
import type { FakeDevice } from '@dev/fakes/device';
import { createFakeDocumentAdapters } from '@dev/fakes/documents';

/** Adds the browser's file chooser, download and print dialog. Automated runs skip the last two. */
export function createBrowserDocumentAdapters(device: FakeDevice): DocumentAdapters {
  const fake = createFakeDocumentAdapters(device);

  return {
    pickFile: () => (device.getState().fileToPick ? fake.pickFile() : openFileChooser()),

    async shareFile(file) {
      await fake.shareFile(file);
      if (!navigator.webdriver) downloadFile(file);
    },

    // In react-native-web, a view's ref is its DOM element.
    captureView: (ref) => captureElement(ref.current as unknown as HTMLElement),

    async printHtml(html) {
      await fake.printHtml(html);
      if (!navigator.webdriver) openPrintDialog(html);
    },
  };
}

function openFileChooser(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      if (!file) return resolve(null);

      const readBytes = async () => new Uint8Array(await file.arrayBuffer());
      resolve({ name: file.name, sizeBytes: file.size, readBytes });
    });
    input.click();
  });
}

function downloadFile({ name, mimeType, bytes }: SharedFile): void {
  const url = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
  URL.revokeObjectURL(url);
}

function openPrintDialog(html: string): void {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
  frame.addEventListener('load', () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}
