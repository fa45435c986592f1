import { ACCOUNT_LIMITS } from "@yearbook/common/limits/accounts";
import type { Wordings } from "./frame";

const { codeMinutes } = ACCOUNT_LIMITS;

export const signInMail = (code: string, link: string): Wordings => ({
  en: {
    subject: `${code} is your Yearbook Planner code`,
    body: `Your sign-in code: ${code}

Or sign in with this link:
${link}

Both work once, for ${codeMinutes} minutes. If you did not ask for them, ignore this mail.
`,
  },
  de: {
    subject: `${code} ist dein Code für Yearbook Planner`,
    body: `Dein Anmeldecode: ${code}

Oder melde dich mit diesem Link an:
${link}

Beides gilt einmal und ${codeMinutes} Minuten lang. Wenn du nichts angefordert hast, ignoriere diese Mail.
`,
  },
});
