/**
 * What a failed send says about trying again.
 * - `final`: the recipient does not exist, or the message can never be taken.
 * - `mailbox`: this mailbox cannot take it now.
 * - `unclear`: a refusal that may be about the recipient or about us, such as a bare 550.
 * - `server`: no mail would get through, for a quota, the relay, the sender, the login or the line.
 */
export type SmtpFailure = "final" | "mailbox" | "unclear" | "server";

/** The fields that nodemailer gives its errors. */
export interface SmtpError {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

// The subject and detail of RFC 3463's status codes. X.1.10 is from RFC 7505.
const BAD_RECIPIENT = /^(1\.([12346]|10)|2\.1)$/;
const BAD_MESSAGE = /^(2\.3|3\.4|6\.\d+)$/;
const FULL_MAILBOX = /^2\.2$/;
/** The sender's address, the mail system, its network (but for the recipient's route), its policy. */
const NOT_THE_RECIPIENT = /^(1\.[78]|3\.\d+|4\.(?!4$)\d+|7\.\d+)$/;

/** For servers that give no status code, or one that says nothing. */
const WORDS_ABOUT_US = /\b(sender|relay|quota|limit|exceeded|too many|authenticat)/i;
/** Closing down, a local error (RFC 5321), and the replies of RFC 4954 about the login. */
const REPLIES_ABOUT_US = [421, 451, 454, 530, 534, 535, 538];

export function judgeFailure(error: SmtpError): SmtpFailure {
  const { code, command, response = "", responseCode } = error;
  // Without a reply, this code means that the message is larger than the server has announced.
  if (!responseCode) return code === "EMESSAGE" ? "final" : "server";
  const status = /^\d{3}[ -]#?[45]\.(\d+\.\d+)\b/.exec(response)?.[1] ?? "";
  const isPermanent = responseCode >= 500;
  if (isPermanent && BAD_MESSAGE.test(status)) return "final";
  if (command !== "RCPT TO" && command !== "DATA") return "server";

  if (BAD_RECIPIENT.test(status)) return isPermanent ? "final" : "mailbox";
  if (FULL_MAILBOX.test(status)) return "mailbox";
  const words = response.split(/\s+/).filter((word) => !word.includes("@"));
  if (
    NOT_THE_RECIPIENT.test(status) ||
    REPLIES_ABOUT_US.includes(responseCode) ||
    WORDS_ABOUT_US.test(words.join(" "))
  ) {
    return "server";
  }
  return isPermanent ? "unclear" : "mailbox";
}
