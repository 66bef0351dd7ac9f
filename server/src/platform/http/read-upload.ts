import { buffer } from 'node:stream/consumers';
import { LIMITS } from '@nahar/shared/limits';
import type { FastifyRequest } from 'fastify';
import { createFieldError, createSizeError } from '../api-error';

function rejectMalformedUpload(): never {
  throw createFieldError('file', 'invalid');
}

/** Reads the multipart field `file` into memory, up to the named limit. */
export async function readUpload(
  request: FastifyRequest,
  limitName: 'photoBytes' | 'importBytes',
): Promise<{ content: Buffer }> {
  const limits = { fileSize: LIMITS[limitName], files: 1, fields: 10, fieldSize: 1000 };
  const part = await request.file({ limits, throwFileSizeLimit: false }).catch(rejectMalformedUpload);
  if (part?.fieldname !== 'file') throw createFieldError('file', 'required');
  const content = await buffer(part.file).catch(rejectMalformedUpload);
  // The plugin's own toBuffer() misses a truncation that falls on a chunk boundary.
  if (part.file.truncated) throw createSizeError(limitName, LIMITS[limitName]);
  return { content };
}
