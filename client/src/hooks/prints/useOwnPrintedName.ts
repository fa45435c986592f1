import { useAnswer } from "../clothing/useOrders";

/** Null for someone who is not printed, and undefined until that is known. */
export const useOwnPrintedName = (roundId?: string) => useAnswer(roundId).data?.backPrintName;
