export interface BroadcastsTables {
  broadcasts: {
    id: string;
    classId: string;
    senderId: string | null;
    subject: string;
    body: string;
    sentAt: string;
    recipients: number;
    /** The emptied row stays, so that deleting wins back none of the day's allowance. */
    deleted: 0 | 1;
  };
}
