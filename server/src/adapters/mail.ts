import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { MINUTE } from "@yearbook/common/rules/durations";
import { createTransport } from "nodemailer";
import { newId } from "./ids";

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** Set on sign-in mail, which a server without SMTP shows in its terminal. */
  isSignIn?: boolean;
}

export interface Mailer {
  /** `judgeFailure` says what a rejection means. */
  send(mail: Mail): Promise<void>;
  close(): void;
}

// An address object is never parsed, so nothing in it can name a second recipient.
const message = (from: string, { to, subject, text }: Mail) => ({
  from,
  to: { name: "", address: to },
  subject,
  text,
});

export function smtpMailer(url: string, from: string): Mailer {
  const pool = (greetingTimeout: number, socketTimeout: number) =>
    createTransport({
      url,
      pool: true,
      maxConnections: 3,
      connectionTimeout: greetingTimeout,
      greetingTimeout,
      socketTimeout,
    });
  // The waits of RFC 5321, 4.5.3.2. Hanging up earlier on a slow server sends a mail twice.
  const notices = pool(5 * MINUTE, 10 * MINUTE);
  // Codes queue behind no notice, and would expire within those waits.
  const codes = pool(MINUTE, MINUTE);
  return {
    async send(mail) {
      await (mail.isSignIn ? codes : notices).sendMail(message(from, mail));
    },
    close() {
      notices.close();
      codes.close();
    },
  };
}

/** Without SMTP: each mail becomes an .eml file. */
export function folderMailer(folder: string, from: string): Mailer {
  const transport = createTransport({ streamTransport: true, buffer: true });
  return {
    async send(mail) {
      const built = await transport.sendMail(message(from, mail));
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, `${newId()}.eml`), built.message, { mode: 0o600 });
      if (mail.isSignIn) console.log(`To ${mail.to}: ${mail.subject}`);
    },
    close: () => transport.close(),
  };
}
