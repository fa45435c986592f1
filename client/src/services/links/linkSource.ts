import { addEventListener, getInitialURL } from "expo-linking";

/** Both `https://host/app/…` and `scheme://app/…` mean the path `/app/…`. */
const pathOf = (url: string) => url.replace(/^(https?:\/\/[^/]+\/?|[\w.+-]+:\/+)/, "/");

export async function watchLinkSource(onPath: (path: string) => void) {
  addEventListener("url", ({ url }) => onPath(pathOf(url)));
  const url = await getInitialURL();
  if (url) onPath(pathOf(url));
}
