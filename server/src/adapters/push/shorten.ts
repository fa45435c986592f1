import type { Push } from "./pusher";

// Both gateways take 4096 bytes. The rest is room for the path and the envelope.
const TITLE_BYTES = 500;
const BODY_BYTES = 3000;

const bytesInJson = (text: string) => Buffer.byteLength(JSON.stringify(text)) - 2;
const letters = new Intl.Segmenter();

function cut(text: string, room: number): string {
  if (bytesInJson(text) <= room) return text;
  let used = bytesInJson("…");
  for (const { segment, index } of letters.segment(text)) {
    used += bytesInJson(segment);
    if (used > room) return `${text.slice(0, index)}…`;
  }
  return text;
}

/** Cuts between letters, so that no emoji or accent breaks. The mail has the whole text. */
export const shortened = (push: Push): Push => ({
  ...push,
  title: cut(push.title, TITLE_BYTES),
  body: cut(push.body, BODY_BYTES),
});
