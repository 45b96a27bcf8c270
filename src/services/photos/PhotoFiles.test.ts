import { MAX_PHOTO_BYTES } from '@/constants/limits';
import { openSampleDraft } from '@/services/drafts/openDraft';
import { attachImages } from '@/services/photos/attachImages';
import { loadPhotoImage } from '@/services/photos/loadPhotoImage';
import { removeOrphanImages } from '@/services/photos/removeOrphanImages';
import { toBase64 } from '@/utils/bytes';
import { StorageError } from '@/utils/errors';
import { FAKE_IMAGE } from '@dev/fakes/media/fakeImage';
import { createMemoryServer, type MemoryServer } from '@dev/memoryServer/createMemoryServer';
import { buildAsset, buildPhoto } from '@dev/testing/builders';
import {
  addMember,
  createOwner,
  restartMember,
  saveAndSync,
  type TestMember,
} from '@dev/testing/clients';
import { saveAndUploadPhoto, savePhoto } from '@dev/testing/photos';

const IMAGE_URI = `data:image/jpeg;base64,${toBase64(FAKE_IMAGE.bytes)}`;

const asset = buildAsset();
let server: MemoryServer;
let owner: TestMember;

beforeEach(async () => {
  server = createMemoryServer();
  owner = await createOwner(server, { records: [asset] });
});

async function countFiles() {
  return (await owner.disk.files.getAllKeys()).length;
}

describe('storing', () => {
  it('rejects an image that would exceed 10 MB once encrypted', async () => {
    const image = { ...FAKE_IMAGE, bytes: new Uint8Array(MAX_PHOTO_BYTES) };

    await expect(owner.project.photoFiles.storeImage(image)).rejects.toThrow('larger than 10 MB');
  });

  it('reports a full disk', async () => {
    owner.device.setState({ isStorageFull: true });

    await expect(owner.project.photoFiles.storeImage(FAKE_IMAGE)).rejects.toThrow(StorageError);
  });

  it('leaves no file if the photo records cannot be saved', async () => {
    const saveDrafts = () => Promise.reject(new StorageError());

    await expect(
      attachImages(owner.project.photoFiles, [FAKE_IMAGE], saveDrafts),
    ).rejects.toThrow();

    expect(await countFiles()).toBe(0);
  });

  it('sends the server only ciphertext', async () => {
    const photo = await saveAndUploadPhoto(owner.project, asset.id);

    const storedText = new TextDecoder().decode(server.state.photoFiles.get(photo.id));

    expect(storedText).not.toBe('');
    expect(storedText).not.toContain('JFIF');
  });
});

describe('loading', () => {
  it('keeps an uploaded image for offline viewing', async () => {
    const photo = await saveAndUploadPhoto(owner.project, asset.id);
    owner.device.setState({ isAirplaneMode: true });

    expect(await loadPhotoImage(owner.project, photo)).toEqual({ uri: IMAGE_URI });
  });

  it('downloads and decrypts the image of another member', async () => {
    const photo = await saveAndUploadPhoto(owner.project, asset.id);
    const viewer = await addMember(owner, { role: 'viewer' });

    expect(await loadPhotoImage(viewer.project, photo)).toEqual({ uri: IMAGE_URI });
  });

  it('keeps a downloaded image for offline viewing', async () => {
    const photo = await saveAndUploadPhoto(owner.project, asset.id);
    const editor = await addMember(owner);
    await loadPhotoImage(editor.project, photo);
    editor.device.setState({ isAirplaneMode: true });

    expect(await loadPhotoImage(editor.project, photo)).toEqual({ uri: IMAGE_URI });
  });

  it('reports offline for an image that was never downloaded', async () => {
    owner.device.setState({ isAirplaneMode: true });

    expect(await loadPhotoImage(owner.project, buildPhoto())).toEqual({ problem: 'offline' });
  });

  it('reports notUploaded if the server has only the record', async () => {
    const photo = buildPhoto({ assetId: asset.id });
    await saveAndSync(owner, [photo]);

    expect(await loadPhotoImage(owner.project, photo)).toEqual({ problem: 'notUploaded' });
  });

  it('reports failed for corrupt ciphertext', async () => {
    const photo = await saveAndUploadPhoto(owner.project, asset.id);
    server.state.photoFiles.set(photo.id, new Uint8Array(64));
    const editor = await addMember(owner);

    expect(await loadPhotoImage(editor.project, photo)).toEqual({ problem: 'failed' });
  });
});

describe('removing orphan images', () => {
  beforeEach(() => owner.device.setState({ isAirplaneMode: true }));

  async function restartAndRemoveOrphans() {
    await removeOrphanImages((await restartMember(owner)).project);
  }

  it('deletes an unreferenced image from an earlier launch', async () => {
    await owner.project.photoFiles.storeImage(FAKE_IMAGE);

    await restartAndRemoveOrphans();

    expect(await countFiles()).toBe(0);
  });

  it('keeps an unreferenced image from this launch', async () => {
    await owner.project.photoFiles.storeImage(FAKE_IMAGE);

    await removeOrphanImages(owner.project);

    expect(await countFiles()).toBe(1);
  });

  it('keeps the image of a stored draft', async () => {
    const photo = await owner.project.photoFiles.storeImage(FAKE_IMAGE);
    const draft = openSampleDraft(owner.project, asset);
    await owner.project.formDrafts.saveDraft({ ...draft, photos: [photo] });

    await restartAndRemoveOrphans();

    expect(await countFiles()).toBe(1);
  });

  it.each(['pending', 'forbidden'] as const)('keeps the image of a %s write', async (status) => {
    const { outbox } = owner.project;
    await savePhoto(owner.project, asset.id);
    await outbox.setStatus(outbox.getPendingWrites(), status);

    await restartAndRemoveOrphans();

    expect(await countFiles()).toBe(1);
  });

  it('keeps the image of a confirmed record', async () => {
    owner.device.setState({ isAirplaneMode: false });
    server.failures.set('POST /photos', 'media_unavailable');
    await saveAndUploadPhoto(owner.project, asset.id);

    await restartAndRemoveOrphans();

    expect(await countFiles()).toBe(1);
  });
});
