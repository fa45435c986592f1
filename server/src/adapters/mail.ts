import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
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
  /** Rejects when a later try may succeed. "undeliverable" is final. */
  send(mail: Mail): Promise<"sent" | "undeliverable">;
  close(): void;
}

const SMTP_TIMEOUT = 15_000;

// An address object is never parsed, so nothing in it can name a second recipient.
const message = (from: string, { to, subject, text }: Mail) => ({
  from,
  to: { name: "", address: to },
  subject,
  text,
});

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    pool: true,
    connectionTimeout: SMTP_TIMEOUT,
    greetingTimeout: SMTP_TIMEOUT,
    socketTimeout: SMTP_TIMEOUT,
  });
  return {
    async send(mail) {
      try {
        await transport.sendMail(message(from, mail));
        return "sent";
      } catch (error) {
        const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
        if (command === "RCPT TO" && responseCode >= 500) return "undeliverable";
        throw error;
      }
    },
    close: () => transport.close(),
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
      return "sent";
    },
    close: () => transport.close(),
  };
}
