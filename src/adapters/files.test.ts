import { File, Paths, UploadType } from 'expo-file-system';

import { fileStore, uploadFile } from '@/adapters/files';

const BYTES = Uint8Array.of(1, 2, 3);
const UPLOAD_REQUEST = {
  url: 'https://quadrat.example.org/photos',
  headers: { Authorization: 'Bearer token' },
  fields: { photoId: 'photo-1' },
  bytes: BYTES,
};

function mockUploadStatus(status: number) {
  return jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status, body: '', headers: {} });
}

afterEach(() => jest.restoreAllMocks());

describe('fileStore', () => {
  it('reads a file that was written to a new directory', async () => {
    await fileStore.writeFile('new/directory/a.jpg', BYTES);

    expect(await fileStore.readFile('new/directory/a.jpg')).toEqual(BYTES);
  });

  it('replaces an existing file', async () => {
    await fileStore.writeFile('replaced.jpg', Uint8Array.of(9));

    await fileStore.writeFile('replaced.jpg', BYTES);

    expect(await fileStore.readFile('replaced.jpg')).toEqual(BYTES);
  });

  it('leaves no temporary file after a write', async () => {
    await fileStore.writeFile('listed/a.jpg', BYTES);

    expect(await fileStore.listFileNames('listed')).toEqual(['a.jpg']);
  });

  it('creates no file at the path if the write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('The disk is full');
    });

    await expect(fileStore.writeFile('failed.jpg', BYTES)).rejects.toThrow();

    expect(await fileStore.findUri('failed.jpg')).toBeNull();
  });

  it('resolves a path against the current document directory', async () => {
    await fileStore.writeFile('found.jpg', BYTES);

    expect(await fileStore.findUri('found.jpg')).toBe(`${Paths.document.uri}found.jpg`);
  });

  it('lists nothing for a missing directory', async () => {
    expect(await fileStore.listFileNames('missing')).toEqual([]);
  });

  it('ignores the removal of a missing file', async () => {
    await expect(fileStore.removeFile('missing.jpg')).resolves.toBeUndefined();
  });
});

describe('uploadFile', () => {
  it('sends a multipart request with the headers and fields', async () => {
    const upload = mockUploadStatus(204);

    await uploadFile(UPLOAD_REQUEST);

    expect(upload).toHaveBeenCalledWith(
      UPLOAD_REQUEST.url,
      expect.objectContaining({
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        headers: UPLOAD_REQUEST.headers,
        parameters: UPLOAD_REQUEST.fields,
      }),
    );
  });

  it('uses the iOS session that fails when the connection drops', async () => {
    const upload = mockUploadStatus(204);

    await uploadFile(UPLOAD_REQUEST);

    expect(upload.mock.lastCall?.[1]).toMatchObject({ sessionType: 'foreground' });
  });

  it('resolves with an error status', async () => {
    mockUploadStatus(503);

    expect(await uploadFile(UPLOAD_REQUEST)).toBe(503);
  });

  it('deletes its temporary file if there is no response', async () => {
    jest.spyOn(File.prototype, 'upload').mockRejectedValue(new Error('The request timed out'));

    await expect(uploadFile(UPLOAD_REQUEST)).rejects.toThrow();

    expect(Paths.cache.list()).toEqual([]);
  });
});
