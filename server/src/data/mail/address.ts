import { ACCOUNT_LIMITS } from "@yearbook/common/limits/accounts";
import type { Wordings } from "./frame";

const { codeMinutes } = ACCOUNT_LIMITS;

export const addressCodeMail = (code: string): Wordings => ({
  en: {
    subject: `${code} confirms your new address for Yearbook Planner`,
    body: `To move your account to this address, enter this code in the app: ${code}

It works once, for ${codeMinutes} minutes. If you did not ask for it, ignore this mail and give the code to nobody.
`,
  },
  de: {
    subject: `${code} bestätigt deine neue Adresse für Yearbook Planner`,
    body: `Gib diesen Code in der App ein, damit dein Konto zu dieser Adresse umzieht: ${code}

Er gilt einmal und ${codeMinutes} Minuten lang. Wenn du nichts angefordert hast, ignoriere diese Mail und gib den Code nicht weiter.
`,
  },
});

/** Goes to the old address. */
export const addressChangedMail = (email: string): Wordings => ({
  en: {
    subject: "Your Yearbook Planner account has a new address",
    body: `From now on you sign in with ${email}, and your mail goes there.

If this was not you, tell your organisers and the service's support at once.
`,
  },
  de: {
    subject: "Dein Konto bei Yearbook Planner hat eine neue Adresse",
    body: `Ab jetzt meldest du dich mit ${email} an, und deine Mails gehen dorthin.

Wenn du das nicht warst, sag sofort deinem Orga-Team und dem Support des Dienstes Bescheid.
`,
  },
});
