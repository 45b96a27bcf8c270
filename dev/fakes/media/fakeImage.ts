import type { JpegImage } from '@/types/mediaAdapters';

/** A JPEG start marker, the `JFIF` identifier and an end marker. It does not decode. */
export const FAKE_IMAGE: JpegImage = {
  bytes: Uint8Array.of(0xff, 0xd8, 0x4a, 0x46, 0x49, 0x46, 0xff, 0xd9),
  width: 1600,
  height: 1200,
};
