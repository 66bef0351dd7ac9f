import type { FastifyReply } from 'fastify';

const CONTENT_TYPES = {
  json: 'application/json; charset=utf-8',
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** Marks the response as a file download. `baseName` is ASCII built by the server, never user text. */
export function setDownloadHeaders(
  reply: FastifyReply,
  baseName: string,
  format: keyof typeof CONTENT_TYPES,
): void {
  reply
    .type(CONTENT_TYPES[format])
    .header('content-disposition', `attachment; filename="${baseName}.${format}"`);
}
