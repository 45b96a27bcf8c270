import { attemptAsync } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_PHOTO_BYTES } from '@/constants/limits';
import type { UserContext } from '@/services/auth/userContext';
import {
  encodeContext,
  ENCRYPTION_OVERHEAD_BYTES,
  generateId,
  KEY_BYTE_COUNT,
} from '@/services/crypto/primitives';
import type { JpegImage } from '@/types/mediaAdapters';
import type { Photo } from '@/types/records';
import { fromBase64, toBase64 } from '@/utils/bytes';
import { StorageError, UserError } from '@/utils/errors';

const FILE_EXTENSION = '.jpg';

type Directory = 'unsent' | 'cache';

/** A stored image. It is uploaded once a photo record with these properties is saved. */
export type PhotoDraft = Pick<Photo, 'id' | 'width' | 'height' | 'takenAt' | 'fileKey'>;

/** `takenAt` defaults to the time at which the image is stored. */
type DatedImage = JpegImage & { takenAt?: number };

/**
 * One project's image files. A file stays in `unsent` until the server has it, so the directory is
 * the upload queue and no second write has to be atomic with the record's.
 */
export class PhotoFiles {
  readonly unsentIds: StoreApi<ReadonlySet<string>> = createStore<ReadonlySet<string>>(
    () => new Set(),
  );

  private startupIds: string[] = [];

  private constructor(
    private readonly context: UserContext,
    private readonly projectId: string,
  ) {}

  static async open(context: UserContext, projectId: string): Promise<PhotoFiles> {
    const files = new PhotoFiles(context, projectId);
    files.startupIds = await files.listIds('unsent');
    files.unsentIds.setState(new Set(files.startupIds), true);
    return files;
  }

  /** Returns the ids that were unsent when the app started. Later calls return none. */
  takeStartupIds(): string[] {
    return this.startupIds.splice(0);
  }

  async storeImage({
    bytes,
    width,
    height,
    takenAt = Date.now(),
  }: DatedImage): Promise<PhotoDraft> {
    if (bytes.length + ENCRYPTION_OVERHEAD_BYTES > MAX_PHOTO_BYTES) {
      throw new UserError('This photo is larger than 10 MB. Choose a smaller one.');
    }

    const { cipher } = this.context.adapters;
    const id = generateId(cipher);
    await this.writeImage('unsent', id, bytes);
    this.unsentIds.setState((ids) => new Set(ids).add(id), true);
    return {
      id,
      width,
      height,
      takenAt,
      fileKey: toBase64(cipher.getRandomBytes(KEY_BYTE_COUNT)),
    };
  }

  readUnsentImage(photoId: string): Promise<Uint8Array> {
    return this.context.adapters.fileStore.readFile(this.getPath('unsent', photoId));
  }

  async removeUnsentImage(photoId: string): Promise<void> {
    await this.context.adapters.fileStore.removeFile(this.getPath('unsent', photoId));
    this.unsentIds.setState((ids) => new Set([...ids].filter((id) => id !== photoId)), true);
  }

  /** Returns a local URI, after downloading and caching the image if this device lacks it. */
  async loadImageUri(photo: PhotoDraft): Promise<string> {
    const localUri = await this.findLocalUri(photo.id);
    if (localUri) return localUri;

    await this.downloadImage(photo);
    const downloadedUri = await this.findLocalUri(photo.id);
    if (!downloadedUri) throw new StorageError(`Photo ${photo.id} is missing after its download`);
    return downloadedUri;
  }

  /** Downloads the image first if this device lacks it. */
  async readImage(photo: PhotoDraft): Promise<DatedImage> {
    const { id, width, height, takenAt } = photo;
    await this.loadImageUri(photo);

    const path = this.getPath(this.unsentIds.getState().has(id) ? 'unsent' : 'cache', id);
    return { bytes: await this.context.adapters.fileStore.readFile(path), width, height, takenAt };
  }

  async uploadImage(photo: PhotoDraft): Promise<void> {
    const { adapters, api } = this.context;
    const bytes = await this.readUnsentImage(photo.id);
    const key = await adapters.cipher.importKey(fromBase64(photo.fileKey));
    await api.uploadPhoto(
      photo.id,
      await key.encrypt(bytes, encodeContext([this.projectId, photo.id])),
    );

    // The server has the image, so a full disk must not fail the upload. A later view downloads it.
    await attemptAsync(() => this.writeImage('cache', photo.id, bytes));
    await this.removeUnsentImage(photo.id);
  }

  async pruneCache(retainedIds: ReadonlySet<string>): Promise<void> {
    for (const id of await this.listIds('cache')) {
      if (!retainedIds.has(id))
        await this.context.adapters.fileStore.removeFile(this.getPath('cache', id));
    }
  }

  async removeAllImages(): Promise<void> {
    await this.pruneCache(new Set());
    for (const id of this.unsentIds.getState()) await this.removeUnsentImage(id);
  }

  private async downloadImage(photo: PhotoDraft): Promise<void> {
    const { adapters, api } = this.context;
    const { url } = await api.getPhotoUrl(photo.id);
    const ciphertext = await api.downloadPhoto(url);
    const key = await adapters.cipher.importKey(fromBase64(photo.fileKey));
    await this.writeImage(
      'cache',
      photo.id,
      await key.decrypt(ciphertext, encodeContext([this.projectId, photo.id])),
    );
  }

  private async findLocalUri(photoId: string): Promise<string | null> {
    const { fileStore } = this.context.adapters;
    return (
      (await fileStore.findUri(this.getPath('unsent', photoId))) ??
      fileStore.findUri(this.getPath('cache', photoId))
    );
  }

  private async writeImage(
    directory: Directory,
    photoId: string,
    bytes: Uint8Array,
  ): Promise<void> {
    try {
      await this.context.adapters.fileStore.writeFile(this.getPath(directory, photoId), bytes);
    } catch (cause) {
      throw new StorageError(`Writing photo ${photoId} failed`, { cause });
    }
  }

  private async listIds(directory: Directory): Promise<string[]> {
    const fileNames = await this.context.adapters.fileStore.listFileNames(
      this.getDirectoryPath(directory),
    );
    return fileNames
      .filter((name) => name.endsWith(FILE_EXTENSION))
      .map((name) => name.slice(0, -FILE_EXTENSION.length));
  }

  private getDirectoryPath(directory: Directory): string {
    return `photos/${this.context.userId}/${this.projectId}/${directory}`;
  }

  private getPath(directory: Directory, photoId: string): string {
    return `${this.getDirectoryPath(directory)}/${photoId}${FILE_EXTENSION}`;
  }
}
