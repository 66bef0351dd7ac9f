import { randomUUID } from 'node:crypto';
import type { ReadStream } from 'node:fs';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ApiError, createNotFoundError } from './api-error';
import type { ServerContext } from './context';
import { defineJob, enqueueJob } from './jobs/job';

// Every `relativePath` is built by the server from its own ids, never from client text.
function resolveStoredPath({ settings }: ServerContext, relativePath: string): string {
  return path.join(settings.filesDirectory, relativePath);
}

/** Writes a file under `FILES_DIR` atomically. Throws `storage_unavailable` when the write fails. */
export async function writeStoredFile(
  context: ServerContext,
  relativePath: string,
  content: Uint8Array,
): Promise<void> {
  const filePath = resolveStoredPath(context, relativePath);
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  try {
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(temporaryPath, content, { flush: true });
    await rename(temporaryPath, filePath);
  } catch (error) {
    context.log.error({ err: error }, 'file write failed');
    await Promise.allSettled([rm(temporaryPath)]);
    throw new ApiError('storage_unavailable', 'The files directory is not writable; retry the request');
  }
}

export async function openStoredFile(context: ServerContext, relativePath: string): Promise<ReadStream> {
  try {
    const file = await open(resolveStoredPath(context, relativePath));
    return file.createReadStream();
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code === 'ENOENT' ? createNotFoundError('File') : error;
  }
}

export const deleteFilesJob = defineJob({
  name: 'delete-files',
  maxAttempts: 25,
  async run(context, { relativePaths }: { relativePaths: string[] }) {
    for (const relativePath of relativePaths) {
      await rm(resolveStoredPath(context, relativePath), { recursive: true, force: true });
    }
  },
});

/** Deletes files or directories through the job queue, so that a rollback keeps them and a crash does not. */
export async function deleteStoredFiles(context: ServerContext, relativePaths: string[]): Promise<void> {
  if (relativePaths.length > 0) await enqueueJob(context, deleteFilesJob, { relativePaths });
}
