export async function watchLinkSource(onPath: (path: string) => void) {
  function read() {
    const url = new URL(window.location.href);
    onPath(url.pathname + url.search + url.hash);
    // A sign-in code must not stay in the history, and the class is switched only once.
    url.searchParams.delete("class");
    window.history.replaceState(window.history.state, "", url.pathname + url.search);
  }
  window.addEventListener("hashchange", read);
  read();
}
