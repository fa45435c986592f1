import * as api from "@yearbook/common/endpoints/sponsors";
import { useApiMutation } from "./useApiMutation";
import { useApiQuery } from "./useApiQuery";

const invalidates = [api.listSponsors];

export const useSponsors = () => useApiQuery(api.listSponsors, {});
export const useAddSponsor = () => useApiMutation(api.createSponsor, { invalidates });
export const useChangeSponsor = () => useApiMutation(api.updateSponsor, { invalidates });
export const useDeleteSponsor = () => useApiMutation(api.deleteSponsor, { invalidates });
