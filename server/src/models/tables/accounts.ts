import type { Currency } from "@yearbook/common/rules/money";
import type { Role, SchoolYears } from "@yearbook/common/schemas/accounts";
import type { Language } from "@yearbook/common/schemas/basics";
import type { PushPlatform } from "@yearbook/common/schemas/broadcasts";

export interface AccountsTables {
  users: {
    id: string;
    email: string;
    firstName: string;
    surname: string;
    language: Language;
    rulesAcceptedAt: string | null;
    createdAt: string;
  };
  sessions: {
    /** The hash of the token. */
    id: string;
    userId: string;
    pushToken: string | null;
    pushPlatform: PushPlatform | null;
    createdAt: string;
  };
  mailedCodes: {
    id: string;
    email: string;
    codeHash: string;
    linkHash: string | null;
    /** The hash of the network that asked for it. */
    network: string;
    inviteCode: string | null;
    /** Set where the code moves this account to the address, and signs nobody in. */
    userId: string | null;
    wrongTries: number;
    wrongTriesElsewhere: number;
    expiresAt: string;
  };
  classes: {
    id: string;
    school: string;
    year: number;
    label: string;
    timeZone: string;
    currency: Currency;
    schoolYears: SchoolYears;
    inviteCode: string;
    createdAt: string;
  };
  memberships: {
    id: string;
    classId: string;
    userId: string;
    role: Role;
    removed: 0 | 1;
    /** Removed by their own choice, so an invitation lets them back in. */
    hasLeft: 0 | 1;
    /** An organiser's correction for this class; null means the person's own. */
    firstName: string | null;
    surname: string | null;
    joinedAt: string;
  };
}
