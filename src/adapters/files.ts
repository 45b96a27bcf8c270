import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';

import { callSharedObject } from '@/adapters/callSharedObject';
import type { FileStore, UploadFile } from '@/types/coreAdapters';

export function readBytes(file: File): Promise<Uint8Array> {
  return callSharedObject(() => file.bytes());
}

export const fileStore: FileStore = {
  readFile: async (path) => readBytes(new File(Paths.document, path)),

  async writeFile(path, bytes) {
    // A rename is atomic, so a kill or a full disk cannot leave a truncated file at `path`.
    const temporaryFile = new File(Paths.document, `${path}.partial`);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(bytes);
    temporaryFile.moveSync(new File(Paths.document, path), { overwrite: true });
  },

  async removeFile(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },

  async listFileNames(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  async findUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },
};

export const uploadFile: UploadFile = async ({ url, headers, fields, bytes }) => {
  const file = new File(Paths.cache, `upload-${randomUUID()}`);
  file.create();
  try {
    file.write(bytes);
    const { status } = await file.upload(url, {
      // iOS's default background session waits up to 7 days for a connection instead of failing.
      sessionType: 'foreground',
      httpMethod: 'POST',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'application/octet-stream',
      headers,
      parameters: fields,
    });
    return status;
  } finally {
    file.delete();
  }
};
