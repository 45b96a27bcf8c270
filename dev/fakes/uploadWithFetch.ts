import type { UploadFile } from '@/types/coreAdapters';

export const uploadWithFetch: UploadFile = async ({ url, headers, fields, bytes }) => {
  const body = new FormData();
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  body.append('file', new Blob([bytes as BlobPart]));

  const response = await fetch(url, { method: 'POST', headers, body });
  return response.status;
};
