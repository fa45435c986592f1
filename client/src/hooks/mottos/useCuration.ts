import * as api from "@yearbook/common/endpoints/mottos";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";
import { useDownload } from "../api/useDownload";

export const useCreateMotto = () => useApiMutation(api.createMotto);
export const useUpdateMotto = () => useApiMutation(api.updateMotto);
export const useRemoveMotto = () => useApiMutation(api.removeMotto);

const byMotto = ({ items }: { items: { mottoId: string; classes: number }[] }) =>
  new Map(items.map(({ mottoId, classes }) => [mottoId, classes]));

/** How many classes saved each motto, by its id. */
export const useMottoSaves = () => useApiQuery(api.listMottoSaves, {}, { select: byMotto }).data;

export const useMottoExport = () => useDownload(api.exportMottos);
