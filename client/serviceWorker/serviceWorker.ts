// Keeps this release's files, and nothing else, so that the app opens without a connection.
import { isWebAppPage } from "@yearbook/common/rules/links";

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. All files but the page are named by their content. */
declare const RELEASE: { id: string; files: string[] };

const PAGE = "/";
/** On a connection that is up but carries nothing, the stored page is shown after this long. */
const PATIENCE_MS = 3000;

async function storeRelease() {
  const cache = await caches.open(RELEASE.id);
  await Promise.all(
    RELEASE.files.map(async (file) => {
      const unchanged = await caches.match(file);
      await (unchanged ? cache.put(file, unchanged) : cache.add(file));
    }),
  );
  await cache.add(PAGE);
  await self.skipWaiting();
}

async function dropOtherReleases() {
  const others = (await caches.keys()).filter((id) => id !== RELEASE.id);
  await Promise.all(others.map((id) => caches.delete(id)));
  await self.clients.claim();
}

const stored = (path: string) => caches.match(path, { cacheName: RELEASE.id, ignoreVary: true });

/** The server's page comes first, so that a reload always brings the newest release. */
async function newestPage(request: Request) {
  const fresh = fetch(request);
  const timeUp = new Promise<undefined>((resolve) => setTimeout(resolve, PATIENCE_MS));
  const reply = await Promise.race([fresh, timeUp]).catch(() => undefined);
  return reply && reply.status < 500 ? reply : ((await stored(PAGE)) ?? fresh);
}

self.addEventListener("install", (event) => event.waitUntil(storeRelease()));
self.addEventListener("activate", (event) => event.waitUntil(dropOtherReleases()));
self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.method !== "GET") return;
  if (isWebAppPage(pathname)) event.respondWith(newestPage(request));
  else if (RELEASE.files.includes(pathname)) {
    event.respondWith(stored(pathname).then((reply) => reply ?? fetch(request)));
  }
});
