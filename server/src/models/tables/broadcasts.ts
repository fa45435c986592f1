export interface BroadcastsTables {
  broadcasts: {
    id: string;
    classId: string;
    senderId: string | null;
    subject: string;
    body: string;
    sentAt: string;
    recipients: number;
    mailsFailed: number;
    /** The end of the class's day that it counts for. Null for those sent before release 1.2.0. */
    dayEndsAt: string | null;
    /** The emptied row stays, so that deleting wins back none of the day's allowance. */
    deleted: 0 | 1;
  };
}
