import { EventEmitter, once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";

export interface ReceivedMail {
  to: string[];
  subject: string;
  text: string;
}

/** A real SMTP server on loopback that keeps what it receives. */
export async function startSmtpSink(port = 0, options: SMTPServerOptions = {}) {
  const inbox: ReceivedMail[] = [];
  const arrivals = new EventEmitter().setMaxListeners(0);
  /** Recipients whom the server tells to try later. */
  const putOff = new Set<string>();
  /** By subject: the milliseconds that the reply to the final dot takes. */
  const slowness = new Map<string, number>();
  let stalling = false;
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      if (stalling) return;
      const full = Object.assign(new Error(`${address} has a full mailbox`), { responseCode: 452 });
      done(putOff.has(address) ? full : undefined);
    },
    onData(stream, session, done) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        inbox.push({ to: session.envelope.rcptTo.map(({ address }) => address), subject, text });
        arrivals.emit("mail");
        setTimeout(done, slowness.get(subject));
      }, done);
    },
    ...options,
  });
  // A sender that is killed mid-session resets its connection.
  server.on("error", () => {});
  await once(server.listen(port, "127.0.0.1"), "listening");
  const bound = (server.server.address() as AddressInfo).port;

  /** Waits for a mail to this address, and takes it out of the inbox. */
  async function take(to: string, subject = /./, timeoutMs = 30_000): Promise<ReceivedMail> {
    const signal = AbortSignal.timeout(timeoutMs);
    for (;;) {
      const index = inbox.findIndex((mail) => mail.to.includes(to) && subject.test(mail.subject));
      if (index >= 0) return inbox.splice(index, 1)[0]!;
      await once(arrivals, "mail", { signal });
    }
  }

  return {
    port: bound,
    url: `smtp://127.0.0.1:${bound}`,
    inbox,
    putOff,
    slowness,
    /** While on, a sender gets no answer to its recipient. */
    stall: (on: boolean) => void (stalling = on),
    take,
    codeFor: async (to: string) => (await take(to, /^\d{6} /)).subject.slice(0, 6),
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
