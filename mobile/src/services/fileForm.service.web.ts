import type { LocalFile } from './localFile';

/** Builds the multipart body of an upload from a copy of the bytes, since the file on disk may change. */
export async function createFileForm({ uri, name, mimeType }: LocalFile): Promise<FormData> {
  const response = await fetch(uri);
  const form = new FormData();
  form.append('file', new Blob([await response.arrayBuffer()], { type: mimeType }), name);
  return form;
}
