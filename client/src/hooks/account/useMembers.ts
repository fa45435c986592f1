import { listMembers } from "@yearbook/common/endpoints/classes";
import { useApiQuery } from "../api/useApiQuery";

/** The current class's members by surname. Show a member by `distinctName`. */
export const useMembers = () => useApiQuery(listMembers, {});
