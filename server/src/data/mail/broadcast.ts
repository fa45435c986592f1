import type { Wording, Wordings } from "./frame";

export const broadcastMail = ({ subject, body }: Wording, senderName: string | null): Wordings => ({
  en: { subject, body: `${body}\n\nSent by ${senderName || "your organisers"}` },
  de: { subject, body: `${body}\n\nGesendet von ${senderName || "deinem Orga-Team"}` },
});
