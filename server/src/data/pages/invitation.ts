import { APP_PAGES } from "@yearbook/common/rules/links";
import type { Language } from "@yearbook/common/schemas/basics";
import type { InvitationPageData } from "@yearbook/common/schemas/invitationPage";
import escape from "escape-html";
import { INVITATION_STYLE } from "./invitationStyle";

const APP_NAME = "Yearbook Planner";

const TEXTS = {
  en: {
    tagline: "Clothing, motto and yearbook: your graduating class gets it all done here.",
    invited: "You're invited to",
    classOf: "Class of",
    email: "E-mail address",
    emailHint: "No password. We send you a six-digit code.",
    send: "Send code",
    sent: "Your code is on its way. The app is loading …",
    refused: "No code was sent. Check the address, or try again later.",
    privacy: "Privacy",
    noScripts: "Turn on JavaScript to join.",
  },
  de: {
    tagline: "Kleidung, Motto und Jahrbuch: Hier bekommt dein Abschlussjahrgang alles geregelt.",
    invited: "Du bist eingeladen",
    classOf: "Abschluss",
    email: "E-Mail-Adresse",
    emailHint: "Kein Passwort. Wir schicken dir einen sechsstelligen Code.",
    send: "Code senden",
    sent: "Dein Code ist unterwegs. Die App lädt …",
    refused: "Es wurde kein Code gesendet. Prüf die Adresse oder versuch es später noch mal.",
    privacy: "Datenschutz",
    noScripts: "Schalte JavaScript ein, um beizutreten.",
  },
};

const STYLE_SHEETS = /<link rel="stylesheet"[^>]*>/g;

function addressForm(texts: (typeof TEXTS)[Language], { posted }: InvitationPageData) {
  if (posted?.validUntil) return `<p role="status">${texts.sent}</p>`;
  return `<form method="post" novalidate>
<label>${texts.email}<input name="email" type="email" autocomplete="email" enterkeyhint="send" value="${escape(posted?.email ?? "")}"></label>
${posted ? `<small role="alert">${texts.refused}</small>` : `<small>${texts.emailHint}</small>`}
<button>${texts.send}</button>
</form>
<a href="${APP_PAGES.privacy}">${texts.privacy}</a>`;
}

/**
 * The web app's page with the class named in it: for chat apps in its head, and with a form for
 * the visitor until the app has started.
 */
export function invitationPage(
  page: string,
  data: InvitationPageData,
  { language, publicUrl }: { language: Language; publicUrl: string },
) {
  const { school, label, year } = data.invited;
  const texts = TEXTS[language];
  const className = `${label} · ${texts.classOf} ${year}`;
  const title = `${school} · ${className}`;
  const preview = {
    type: "website",
    site_name: APP_NAME,
    title,
    description: texts.tagline,
    image: `${publicUrl}/icons/icon512.png`,
  };
  const head = [
    `<title>${escape(title)}</title>`,
    `<meta name="robots" content="noindex">`,
    ...Object.entries(preview).map(
      ([name, value]) => `<meta property="og:${name}" content="${escape(value)}">`,
    ),
    `<style>${INVITATION_STYLE}</style>`,
  ];
  const body = `<main id="invitation" data-page="${escape(JSON.stringify(data))}">
<img src="/icons/icon192.png" alt="" width="72" height="72">
<h1>${APP_NAME}</h1>
<p>${texts.tagline}</p>
<section><small>${texts.invited}</small><h2 dir="auto">${escape(school)}</h2><p>${escape(className)}</p></section>
<footer><div>${addressForm(texts, data)}</div><noscript>${texts.noScripts}</noscript></footer>
</main>`;

  // A style sheet holds back whatever follows it, so the app's goes after the class's name.
  const styleSheets = page.match(STYLE_SHEETS) ?? [];
  return page
    .replace(STYLE_SHEETS, "")
    .replace(/<html lang="\w+"/, `<html lang="${language}"`)
    .replace(/<title>.*?<\/title>/, () => head.join(""))
    .replace("</body>", () => `${body}${styleSheets.join("")}</body>`);
}
