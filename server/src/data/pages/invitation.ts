import type { invitationSchema } from "@yearbook/common/schemas/accounts";
import type { Language } from "@yearbook/common/schemas/basics";
import escape from "escape-html";
import type { z } from "zod";

type Invitation = z.output<typeof invitationSchema>;

const APP_NAME = "Yearbook Planner";

const TEXTS = {
  en: {
    tagline: "Clothing, motto and yearbook: your graduating class gets it all done here.",
    invited: "You're invited to",
    classOf: "Class of",
    loading: "Loading the app …",
    noScripts: "Turn on JavaScript to join.",
  },
  de: {
    tagline: "Kleidung, Motto und Jahrbuch: Hier bekommt dein Abschlussjahrgang alles geregelt.",
    invited: "Du bist eingeladen",
    classOf: "Abschluss",
    loading: "Die App lädt …",
    noScripts: "Schalte JavaScript ein, um beizutreten.",
  },
};

const STYLE_SHEETS = /<link rel="stylesheet"[^>]*>/g;

/**
 * The web app's page with the class named in it: for chat apps in its head, and for the visitor
 * until the app has started. The page itself holds the styles of `#invitation`.
 */
export function invitationPage(
  page: string,
  { school, label, year }: Invitation,
  { language, publicUrl }: { language: Language; publicUrl: string },
) {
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
  ];
  const body = `<main id="invitation" data-class="${escape(JSON.stringify({ school, label, year }))}">
<img src="/icons/icon192.png" alt="" width="72" height="72">
<h1>${APP_NAME}</h1>
<p>${texts.tagline}</p>
<section><small>${texts.invited}</small><h2 dir="auto">${escape(school)}</h2><p>${escape(className)}</p></section>
<footer><span>${texts.loading}</span><noscript>${texts.noScripts}</noscript></footer>
</main>`;

  // A style sheet holds back whatever follows it, so the app's goes after the class's name.
  const styleSheets = page.match(STYLE_SHEETS) ?? [];
  return page
    .replace(STYLE_SHEETS, "")
    .replace(/<html lang="\w+"/, `<html lang="${language}"`)
    .replace(/<title>.*?<\/title>/, () => head.join(""))
    .replace("</body>", () => `${body}${styleSheets.join("")}</body>`);
}
