import type { ProfileStatus } from "@yearbook/common/schemas/profiles";

export interface ProfilesTables {
  profileTemplates: {
    classId: string;
    /** JSON. */
    fields: string;
    /** JSON: fields that were taken out. Their answers return if they do. */
    retiredFields: string;
    photoSlots: number;
  };
  profiles: {
    id: string;
    classId: string;
    userId: string;
    /** JSON, by field key. */
    answers: string;
    status: ProfileStatus;
    updatedAt: string;
  };
  comments: {
    id: string;
    classId: string;
    profileId: string;
    authorId: string;
    text: string;
    createdAt: string;
    updatedAt: string;
  };
}
