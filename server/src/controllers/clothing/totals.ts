import type * as api from "@yearbook/common/endpoints/orders";
import { totalsOf } from "../../models/clothing/counts";
import type { Controller } from "../call";

export const orderTotals: Controller<typeof api.orderTotals> = async ({ db, classId }) => ({
  items: await totalsOf(db, classId),
});
