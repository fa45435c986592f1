import { getServiceInfo } from "@yearbook/common/endpoints/service";
import { useApiQuery } from "./useApiQuery";

export const useServiceInfo = () => useApiQuery(getServiceInfo, {});
