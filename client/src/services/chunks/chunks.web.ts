const OWN_SCRIPTS = [...document.scripts].flatMap((script) => script.getAttribute("src") ?? []);

/**
 * Starts the tab anew where a chunk cannot come otherwise. A release removes the chunks of the one
 * before it, and older browsers never fetch a script again that has failed once.
 */
export async function recoverChunks(hasTriedAgain: boolean) {
  const reply = await fetch("/");
  const page = await reply.text();
  const isOutdated = OWN_SCRIPTS.some((name) => !page.includes(name));
  if (reply.ok && (isOutdated || hasTriedAgain)) window.location.reload();
}
