import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { readBytes } from '@/adapters/files';
import type { DocumentAdapters } from '@/types/documentAdapters';
import { fromBase64 } from '@/utils/bytes';

const UTI_BY_MIME_TYPE: Record<string, string> = {
  'text/csv': 'public.comma-separated-values-text',
  'application/geo+json': 'public.json',
  'application/zip': 'public.zip-archive',
  'image/jpeg': 'public.jpeg',
  'image/png': 'public.png',
};

const A4_SIZE_PT = { width: 595, height: 842 };

export function createDocumentAdapters(): DocumentAdapters {
  return {
    async pickFile() {
      // Providers report CSV under many MIME types, so a type filter would hide valid files.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;

      const file = new File(asset.uri);
      return { name: asset.name, sizeBytes: file.size, readBytes: () => readBytes(file) };
    },

    // The receiving app may read the file after the sheet closes, so it is left in the cache.
    async shareFile({ name, mimeType, bytes }) {
      const file = new File(Paths.cache, 'exports', name);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
      await shareAsync(file.uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType], dialogTitle: name });
    },

    async captureView(ref) {
      return fromBase64(await captureRef(ref, { format: 'png', result: 'base64' }));
    },

    async printHtml(html) {
      try {
        await printAsync({ html, ...A4_SIZE_PT });
      } catch (error) {
        if (!isPrintCancellation(error)) throw error;
      }
    },
  };
}

/** iOS rejects when the user closes the print dialog. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}
