import * as api from "@yearbook/common/endpoints/sponsors";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";

const invalidates = [api.listSponsors];

export const useSponsors = () => useApiQuery(api.listSponsors, {});
export const useAddSponsor = () => useApiMutation(api.createSponsor, { invalidates });
export const useChangeSponsor = () => useApiMutation(api.updateSponsor, { invalidates });
export const useDeleteSponsor = () => useApiMutation(api.deleteSponsor, { invalidates });
