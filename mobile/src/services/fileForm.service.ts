import type { LocalFile } from './localFile';

/** Builds the multipart body of an upload. */
export async function createFileForm({ uri, mimeType }: LocalFile): Promise<FormData> {
  const form = new FormData();
  // React Native streams a `{ uri }` part from disk, which the DOM's FormData type does not describe.
  form.append('file', { uri, name: 'upload', type: mimeType } as unknown as Blob);
  return form;
}
