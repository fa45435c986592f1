import { useQuery } from "@tanstack/react-query";
import { getMottoPicture } from "@yearbook/common/endpoints/classMotto";
import type { MottoPictureQuery } from "@yearbook/common/schemas/ideas";
import { callForFile } from "../../services/api/http";
import { SERVER_URL } from "../../services/api/serverUrl";
import { shareFile } from "../../services/files/shareFile";
import { queryKeyOf } from "../../services/storage/replyCache";
import { useCurrentClass } from "../account/useSession";

export { CAN_SHARE_PICTURES } from "../../services/files/shareFile";

/** The whole address of a page of the app, in the current class. */
export const useClassLink = (path: string) => `${SERVER_URL}${path}?class=${useCurrentClass().id}`;

const toBase64 = (bytes: ArrayBuffer) =>
  btoa(Array.from(new Uint8Array(bytes), (byte) => String.fromCharCode(byte)).join(""));

/** The poster, to show and to share. It is kept only while it is shown. */
export const useMottoPicture = (query: MottoPictureQuery) =>
  useQuery({
    queryKey: queryKeyOf(getMottoPicture, { query }),
    async queryFn() {
      const file = await callForFile(getMottoPicture, { query });
      const uri = `data:${file.mediaType};base64,${toBase64(file.bytes)}`;
      return { uri, share: () => shareFile(file) };
    },
    staleTime: "static",
    gcTime: 0,
    persister: undefined,
    structuralSharing: false,
  });
