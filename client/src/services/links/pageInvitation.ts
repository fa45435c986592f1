import type { getInvitation } from "@yearbook/common/endpoints/classes";
import type { OutputOf } from "@yearbook/common/endpoints/endpoint";

/** Only a browser's page comes with the class of its invitation. */
export const pageInvitation = (): OutputOf<typeof getInvitation> | undefined => undefined;
