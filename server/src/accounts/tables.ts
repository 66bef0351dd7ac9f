import type { UserRole } from '@nahar/shared/accounts/types';
import type { Governorate } from '@nahar/shared/geography/governorates';
import type { Language } from '@nahar/shared/language';
import type { Generated } from 'kysely';

declare module '../platform/database/tables' {
  interface Tables {
    users: {
      id: Generated<string>;
      /** Null once the account is deleted, like `name` and `governorate`. */
      phone: string | null;
      name: string | null;
      governorate: Governorate | null;
      role: Generated<UserRole>;
      language: Generated<Language>;
      pushOrders: Generated<boolean>;
      pushChat: Generated<boolean>;
      orderingBlocked: Generated<boolean>;
      deleted: Generated<boolean>;
      createdAt: Generated<string>;
    };
    blockedPhones: { phoneHash: string };
    signInCodes: {
      id: Generated<string>;
      phoneHash: string;
      addressHash: string;
      codeHash: string;
      sent: Generated<boolean>;
      used: Generated<boolean>;
      attemptCount: Generated<number>;
      createdAt: Generated<string>;
    };
    sessions: {
      id: Generated<string>;
      userId: string;
      pushToken: string | null;
      createdAt: Generated<string>;
    };
    refreshTokens: {
      tokenHash: string;
      sessionId: string;
      firstUsedAt: string | null;
      createdAt: Generated<string>;
    };
    addresses: {
      id: Generated<string>;
      userId: string;
      governorate: Governorate;
      city: string;
      details: string;
    };
  }
}
