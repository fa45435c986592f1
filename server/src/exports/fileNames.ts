// eslint-disable-next-line no-control-regex
const FORBIDDEN = /[<>:"/\\|?*\u0000-\u001f]/g;
const DEVICE_NAME = /^(con|prn|aux|nul|conin\$|conout\$|(?:com|lpt)[\d¹²³])(?= *(?:\.|$))/i;
const EXTENSION = /\.[a-z\d]{1,8}$/i;

// Keeps a path of three names well within the 260 characters of Windows, and a name within the
// 255 bytes of other systems.
const MAX_CHARACTERS = 80;
const MAX_BYTES = 230;

const letters = new Intl.Segmenter();

function shorten(name: string): string {
  const fits = (text: string) =>
    text.length <= MAX_CHARACTERS && Buffer.byteLength(text) <= MAX_BYTES;
  if (fits(name)) return name;
  let kept = "";
  for (const { segment } of letters.segment(name)) {
    if (!fits(kept + segment)) break;
    kept += segment;
  }
  return kept;
}

/** A name that Windows, macOS and Linux all accept. Letters of every script stay as they are. */
export function safeName(wanted: string): string {
  const name = shorten(
    wanted
      .normalize("NFC")
      .replace(FORBIDDEN, "_")
      .replace(/^[.\s]+/, ""),
  );
  return name.replace(/[.\s]+$/, "").replace(DEVICE_NAME, "$1_") || "_";
}

export function splitExtension(fileName: string): [stem: string, extension: string] {
  const extension = EXTENSION.exec(fileName)?.[0] ?? "";
  return [fileName.slice(0, fileName.length - extension.length), extension];
}

/** Hands out safe names that differ even where letter case is ignored: "Lena", "lena (2)". */
export function uniqueNames() {
  const taken = new Set<string>();
  const lastNumber = new Map<string, number>();
  const fold = (name: string) => name.toLowerCase().toUpperCase();
  return (wanted: string, extension = ""): string => {
    const stem = safeName(wanted);
    let name = stem + extension;
    const first = fold(name);
    let number = lastNumber.get(first) ?? 1;
    while (taken.has(fold(name))) name = `${stem} (${++number})${extension}`;
    lastNumber.set(first, number);
    taken.add(fold(name));
    return name;
  };
}
