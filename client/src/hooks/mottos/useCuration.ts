import * as api from "@yearbook/common/endpoints/mottos";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";
import { useDownload } from "../api/useDownload";

const invalidates = [api.getArchive];

export const useCreateMotto = () => useApiMutation(api.createMotto, { invalidates });
export const useUpdateMotto = () => useApiMutation(api.updateMotto, { invalidates });
export const useRemoveMotto = () => useApiMutation(api.removeMotto, { invalidates });

const byMotto = ({ items }: { items: { mottoId: string; classes: number }[] }) =>
  new Map(items.map(({ mottoId, classes }) => [mottoId, classes]));

/** How many classes saved each motto, by its id. */
export const useMottoSaves = () => useApiQuery(api.listMottoSaves, {}, { select: byMotto }).data;

export const useMottoExport = () => useDownload(api.exportMottos);
