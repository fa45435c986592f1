import { ordersAsMemberSees } from "../../models/clothing/watched";
import type { MemberContext } from "../call";

/** An order's mark is for organisers, since it would tell classmates of a change of size too. */
export const watchOrders = ({ db, classId, userId }: MemberContext) =>
  ordersAsMemberSees(db, { classId, userId });
