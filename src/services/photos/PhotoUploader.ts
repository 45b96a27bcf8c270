import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PhotoFiles } from '@/services/photos/PhotoFiles';
import type { RecordStore } from '@/services/records/RecordStore';
import type { ConnectivityStore } from '@/services/sync/connectivity';
import type { Photo } from '@/types/records';
import { coalesceCalls } from '@/utils/coalesceCalls';

export const MAX_UPLOAD_RETRY_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 2_000;

export interface PhotoUpload {
  photo: Photo;
  state: 'pending' | 'uploading' | 'failed';
}

/** Uploads images one at a time, apart from the record queue, so a stuck photo blocks no record. */
export class PhotoUploader {
  /** Every saved photo whose image is not yet on the server, except deleted ones. */
  readonly uploads: StoreApi<readonly PhotoUpload[]> = createStore<readonly PhotoUpload[]>(
    () => [],
  );
  readonly uploadPending = coalesceCalls(() => this.uploadEachPhoto());

  private readonly failureCounts = new Map<string, number>();
  private readonly retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private activePhotoId: string | null = null;
  private isStopped = false;

  constructor(
    private readonly files: PhotoFiles,
    private readonly records: RecordStore,
    private readonly connectivity: ConnectivityStore,
  ) {
    files.unsentIds.subscribe(() => this.publishUploads());
    records.subscribe(() => this.publishUploads());
  }

  retryUpload(photoId: string): Promise<void> {
    this.failureCounts.delete(photoId);
    this.publishUploads();
    return this.uploadPending();
  }

  retryAllUploads(): Promise<void> {
    this.failureCounts.clear();
    this.publishUploads();
    return this.uploadPending();
  }

  stop(): void {
    this.isStopped = true;
    this.retryTimers.forEach((timer) => clearTimeout(timer));
  }

  /** Deleted photos are uploaded too, because a teammate can restore them. */
  private async uploadEachPhoto(): Promise<void> {
    for (const photo of this.listUnsentPhotos()) {
      if (this.canUpload() && this.isDue(photo.id)) await this.uploadPhoto(photo);
    }
  }

  /** The server accepts an image only after its record. */
  private isDue(photoId: string): boolean {
    return (
      this.records.findConfirmed(photoId) !== undefined &&
      this.getUploadState(photoId) === 'pending' &&
      !this.retryTimers.has(photoId)
    );
  }

  private async uploadPhoto(photo: Photo): Promise<void> {
    this.activePhotoId = photo.id;
    this.publishUploads();

    await this.files.uploadImage(photo).catch(() => this.recordFailure(photo.id));

    this.activePhotoId = null;
    this.publishUploads();
  }

  private recordFailure(photoId: string): void {
    // An attempt that fails because the device went offline does not use up a retry.
    if (!this.canUpload()) return;

    const failureCount = (this.failureCounts.get(photoId) ?? 0) + 1;
    this.failureCounts.set(photoId, failureCount);
    if (failureCount > MAX_UPLOAD_RETRY_COUNT) return;

    const retry = () => {
      this.retryTimers.delete(photoId);
      void this.uploadPending();
    };
    this.retryTimers.set(
      photoId,
      setTimeout(retry, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1)),
    );
  }

  private canUpload(): boolean {
    return !this.isStopped && this.connectivity.getState().isOnline;
  }

  private listUnsentPhotos(): Photo[] {
    return [...this.files.unsentIds.getState()].flatMap(
      (id) => this.records.findRecord('photo', id) ?? [],
    );
  }

  private publishUploads(): void {
    const uploads = this.listUnsentPhotos()
      .filter((photo) => !photo.deleted)
      .map((photo) => ({ photo, state: this.getUploadState(photo.id) }));
    if (!isEqual(uploads, this.uploads.getState())) this.uploads.setState(uploads, true);
  }

  private getUploadState(photoId: string): PhotoUpload['state'] {
    if (photoId === this.activePhotoId) return 'uploading';
    return (this.failureCounts.get(photoId) ?? 0) > MAX_UPLOAD_RETRY_COUNT ? 'failed' : 'pending';
  }
}
