import { expect, test } from "vitest";
import { judgeFailure } from "./smtpFailure";

test.each([
  ["RCPT TO", "550 5.1.1 <a@example.org>: User unknown in relay recipient table", "final"],
  ["RCPT TO", "550-5.1.1 No such account\n550 5.1.1 Check the address", "final"],
  ["RCPT TO", "501 5.1.3 Bad recipient address syntax", "final"],
  ["RCPT TO", "556 5.1.10 The domain takes no mail", "final"],
  ["RCPT TO", "550 5.2.1 Mailbox disabled", "final"],
  ["MAIL FROM", "552 5.3.4 Message too big", "final"],
  ["DATA", "554 5.6.0 Invalid content", "final"],
  ["RCPT TO", "450 4.1.2 Domain not found", "mailbox"],
  ["RCPT TO", "552 5.2.2 Over quota", "mailbox"],
  ["RCPT TO", "450 Greylisted", "mailbox"],
  ["RCPT TO", "550 Mailbox unavailable", "unclear"],
  ["RCPT TO", "550 <sender@example.org> unknown", "unclear"],
  ["RCPT TO", "550 5.4.4 Unable to route", "unclear"],
  ["DATA", "554 Transaction failed", "unclear"],
  ["RCPT TO", "550 5.4.5 Daily allowance used", "server"],
  ["DATA", "550 5.4.5 Daily allowance used", "server"],
  ["RCPT TO", "554 5.7.1 Access denied", "server"],
  ["RCPT TO", "530 Log in first", "server"],
  ["RCPT TO", "550 relay not permitted", "server"],
  ["RCPT TO", "550 5.1.0 <us@example.org>: Sender address rejected", "server"],
  ["RCPT TO", "450 4.1.8 Domain not found", "server"],
  ["RCPT TO", "421 Closing", "server"],
  ["MAIL FROM", "550 5.1.1 No such account", "server"],
  ["AUTH PLAIN", "535 Wrong password", "server"],
])("%s answered with %j is %s", (command, response, failure) => {
  expect(judgeFailure({ command, response, responseCode: parseInt(response) })).toBe(failure);
});

test("without a reply, only a message that is too large is given up", () => {
  expect(judgeFailure({ code: "EMESSAGE", command: "MAIL FROM" })).toBe("final");
  expect(judgeFailure({ code: "ETIMEDOUT", command: "CONN" })).toBe("server");
});
