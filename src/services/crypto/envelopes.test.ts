import { decryptEnvelope, encryptRecord } from '@/services/crypto/envelopes';
import { Keyring, UnknownKeyVersionError } from '@/services/crypto/Keyring';
import { webCryptoCipher } from '@dev/fakes/webCryptoCipher';
import {
  buildAsset,
  buildField,
  buildPhoto,
  buildSample,
  buildShape,
  USER_ID,
} from '@dev/testing/builders';

let keyring;

beforeAll(async () => {
  keyring = await Keyring.generate(webCryptoCipher);
});

async function buildEnvelope(record) {
  const write = await encryptRecord(keyring, record, 'set');
  return {
    ...write,
    id: write.recordId,
    createdBy: USER_ID,
    updatedBy: USER_ID,
    deleted: false,
    hasCodeHash: write.codeHash !== null,
  };
}

it.each([
  buildAsset({ code: 'T-1' }),
  buildSample({ values: { a: -1.5 } }),
  buildField(),
  buildPhoto(),
  buildShape(),
])('round-trips a $collection', async (record) => {
  expect(await decryptEnvelope(keyring, await buildEnvelope(record))).toEqual(record);
});

it.each([
  { id: USER_ID },
  { assetId: USER_ID },
  { sampleId: USER_ID },
  { updatedAt: 1 },
  { deleted: true },
  { collection: 'asset' },
])('rejects an envelope in which the server set %j', async (changes) => {
  const envelope = await buildEnvelope(buildPhoto());

  expect(await decryptEnvelope(keyring, { ...envelope, ...changes })).toBeNull();
});

it.each([{ lat: 91 }, { name: null }, { color: 'red' }, { createdAt: 1e20 }])(
  'rejects an asset whose content has %j',
  async (changes) => {
    expect(await decryptEnvelope(keyring, await buildEnvelope(buildAsset(changes)))).toBeNull();
  },
);

it('throws on a key version that the keyring lacks', async () => {
  const envelope = { ...(await buildEnvelope(buildAsset())), keyVersion: 2 };

  await expect(decryptEnvelope(keyring, envelope)).rejects.toThrow(UnknownKeyVersionError);
});

it('hashes a code the same way after a rotation, ignoring case and outer spaces', async () => {
  const rotatedKeyring = await Keyring.generate(webCryptoCipher, keyring);

  expect(rotatedKeyring.hashCode(' t-014 ')).toBe(keyring.hashCode('T-014'));
});

it('hashes a code differently in another project', async () => {
  const otherKeyring = await Keyring.generate(webCryptoCipher);

  expect(otherKeyring.hashCode('T-014')).not.toBe(keyring.hashCode('T-014'));
});
