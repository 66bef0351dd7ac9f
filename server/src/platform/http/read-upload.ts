import { LIMITS } from '@nahar/shared/limits';
import type { FastifyRequest } from 'fastify';
import { createFieldError, createSizeError } from '../api-error';

export interface Upload {
  fileName: string;
  content: Buffer;
}

/** Reads the multipart field `file` into memory, up to the named limit. */
export async function readUpload(
  request: FastifyRequest,
  limitName: 'photoBytes' | 'importBytes',
): Promise<Upload> {
  try {
    const part = await request.file({
      limits: { fileSize: LIMITS[limitName], files: 1, fields: 10, fieldSize: 1000 },
    });
    if (part?.fieldname === 'file') return { fileName: part.filename ?? '', content: await part.toBuffer() };
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw createSizeError(limitName, LIMITS[limitName]);
    }
    throw createFieldError('file', 'invalid');
  }
  throw createFieldError('file', 'required');
}
