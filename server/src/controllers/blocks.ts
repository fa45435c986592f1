import type * as api from "@yearbook/common/endpoints/blocks";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { compareNames } from "@yearbook/common/rules/names";
import { blocksOf, deleteBlock, insertBlock } from "../models/blocks";
import { membersOf, membershipOf } from "../models/members";
import { found, type Controller } from "./call";

export const listBlocks: Controller<typeof api.listBlocks> = async (call) => {
  const blocked = new Set((await blocksOf(call.db, call)).map(({ blockedId }) => blockedId));
  const members = await membersOf(call.db, call.classId);
  return {
    items: members
      .filter(({ userId }) => blocked.has(userId))
      .sort(compareNames)
      .map(({ userId, distinctName }) => ({ userId, name: distinctName })),
  };
};

export const blockMember: Controller<typeof api.blockMember> = async (call) => {
  const { db, classId, userId, params } = call;
  if (params.userId === userId) throw new Refusal("about_oneself");
  found((await membershipOf(db, params))[0]);
  await insertBlock(db, { classId, userId, blockedId: params.userId });
};

export const unblockMember: Controller<typeof api.unblockMember> = async (call) => {
  const { db, classId, userId, params } = call;
  await deleteBlock(db, { classId, userId, blockedId: params.userId });
};
