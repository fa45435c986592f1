import { getServiceInfo } from "@yearbook/common/endpoints/service";
import { useApiQuery } from "../api/useApiQuery";

export const useServiceInfo = () => useApiQuery(getServiceInfo, {});
