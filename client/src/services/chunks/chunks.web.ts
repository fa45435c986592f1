/** Metro's own loader. It fetches an address once, and again only after a failure. */
declare const __loadBundleAsync: (address: string) => Promise<void>;

/** What two chunks share. The build takes it out of the first load and leaves its address here. */
const SHARED_CODE = document.querySelector<HTMLMetaElement>("meta[name=shared-code]")?.content;
const OWN_SCRIPTS = [...document.scripts].flatMap((script) => script.getAttribute("src") ?? []);

async function loadSharedCode() {
  if (SHARED_CODE) await __loadBundleAsync(SHARED_CODE);
}

/** A release removes the chunks of the one before it, so a tab that stayed open has to start anew. */
async function reloadIfOutdated() {
  const reply = await fetch("/");
  const page = await reply.text();
  const isCurrent = [...OWN_SCRIPTS, SHARED_CODE ?? ""].every((name) => page.includes(name));
  if (reply.ok && !isCurrent) window.location.reload();
}

/** For code that nobody is waiting for yet, so its failure never reloads the page. */
export async function loadChunkAhead<Chunk>(load: () => Promise<Chunk>) {
  await loadSharedCode();
  return load();
}

export async function loadChunk<Chunk>(load: () => Promise<Chunk>) {
  try {
    return await loadChunkAhead(load);
  } catch (error) {
    await Promise.allSettled([reloadIfOutdated()]);
    throw error;
  }
}

/** For a moment in which the person is busy anyway. A failure is met again by `loadChunk`. */
export function warmUpChunks() {
  void Promise.allSettled([loadSharedCode()]);
}
