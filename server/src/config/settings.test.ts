import { expect, test } from "vitest";
import { readSettings } from "./settings";

test("the defaults serve on loopback, and an empty value counts as not set", () => {
  expect(readSettings({ PORT: " ", SMTP_URL: "" })).toMatchObject({
    publicUrl: "http://127.0.0.1:3000",
    trustedProxies: [],
    bucket: undefined,
  });
});

test("lists may be parted by commas, semicolons or spaces", () => {
  const settings = readSettings({
    OPERATOR_EMAILS: "Ada@Example.org; bo@example.org,",
    TRUST_PROXY: "loopback, 10.0.0.0/8 ::1",
  });
  expect(settings.operatorEmails).toEqual(["ada@example.org", "bo@example.org"]);
  expect(settings.trustedProxies).toEqual(["loopback", "10.0.0.0/8", "::1"]);
});

test.each([
  ["HOST", "localhost:3000"],
  ["HOST", "http://localhost"],
  ["PORT", "70000"],
  ["PUBLIC_URL", "yearbook.example.org"],
  ["PUBLIC_URL", "https://example.org/yearbook"],
  ["DATABASE_URL", "mysql://localhost/yearbook"],
  ["SERVER_SECRET", "short"],
  ["SMTP_URL", "mail.example.org:25"],
  ["MAIL_FROM", "Yearbook"],
  ["OPERATOR_EMAILS", "ada"],
  ["TRUST_PROXY", "true"],
  ["TRUST_PROXY", "10.0.0.0/99"],
  ["S3_URL", "https://store.example.org/keys-are-missing"],
  ["S3_URL", "https://key:secret@store.example.org/yearbook"],
  ["IOS_APP_ID", "org.example.yearbook"],
  ["ANDROID_PACKAGE", "org.example.without_fingerprint"],
  ["LOG_LEVEL", "loud"],
])("%s=%s is refused by name", (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name);
});
