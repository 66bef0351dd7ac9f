import type { MediaKind } from '@nahar/shared/media/photo-url';
import type { Generated, Selectable } from 'kysely';

interface MediaTable {
  id: string;
  kind: MediaKind;
  uploaderId: string | null;
  usedAt: Generated<string>;
}

export type MediaRow = Selectable<MediaTable>;

declare module '../platform/database/tables' {
  interface Tables {
    media: MediaTable;
  }
}
