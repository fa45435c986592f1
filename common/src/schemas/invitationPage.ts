import type { z } from "zod";
import type { Refusal } from "../refusals/refusal";
import type { invitationSchema } from "./accounts";

/** What an invitation's page hands to the app that starts in it. */
export interface InvitationPageData {
  invited: z.infer<typeof invitationSchema>;
  /** If its form was posted: until when the mailed code holds, or why there is none. */
  posted?: {
    email: string;
    validUntil?: number;
    refusal?: Pick<Refusal, "status" | "code" | "message" | "details">;
  };
}
