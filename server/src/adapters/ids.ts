/** Ids rise with time, so they keep insertion order and new rows land at the end of an index. */
export { v7 as newId } from "uuid";
