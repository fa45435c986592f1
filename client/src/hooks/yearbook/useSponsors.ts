import * as api from "@yearbook/common/endpoints/sponsors";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";

export const useSponsors = () => useApiQuery(api.listSponsors, {});
export const useAddSponsor = () => useApiMutation(api.createSponsor);
export const useChangeSponsor = () => useApiMutation(api.updateSponsor);
export const useDeleteSponsor = () => useApiMutation(api.deleteSponsor);
