import type { Governorate } from '@nahar/shared/geography/governorates';
import type { DeliveryOverrides, StorePermissions, StoreStatus } from '@nahar/shared/stores/types';
import type { Generated, GeneratedAlways } from 'kysely';

declare module '../platform/database/tables' {
  interface Tables {
    stores: {
      id: Generated<string>;
      ownerId: string;
      name: string;
      licencePhotoUrl: string | null;
      status: Generated<StoreStatus>;
      statusReason: string | null;
      verified: Generated<boolean>;
      governorates: Governorate[];
      deliveryFeeIqd: number;
      deliveryOverrides: Generated<DeliveryOverrides>;
      contactPhone: string | null;
      logoUrl: string | null;
      coverUrl: string | null;
      about: Generated<string>;
      policy: Generated<string>;
      ratingAvg: Generated<number>;
      ratingCount: Generated<number>;
      directoryRank: GeneratedAlways<number>;
      submittedAt: Generated<string>;
      createdAt: Generated<string>;
    };
    staffMembers: {
      id: Generated<string>;
      storeId: string;
      phone: string;
      userId: string | null;
      perms: StorePermissions;
      transferOffered: Generated<boolean>;
      invitedAt: Generated<string>;
    };
  }
}
