import type * as api from "@yearbook/common/endpoints/broadcasts";
import { BROADCAST_LIMITS } from "@yearbook/common/limits/broadcasts";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { nextDayStart, onSameDay } from "@yearbook/common/rules/classDay";
import { newId } from "../../adapters/ids";
import {
  broadcastById,
  broadcastPage,
  emptyBroadcast,
  insertBroadcast,
  latestSendTimes,
} from "../../models/broadcasts";
import { classById } from "../../models/classes";
import { nameLookup, shownName } from "../../models/members";
import { recipientRows } from "../../models/recipients";
import { found, type Controller, type MemberContext } from "../call";
import { notify } from "../notify";
import { waitDetails } from "../rates";

const { perClassPerDay } = BROADCAST_LIMITS;

async function allowance({ db, classId, now }: MemberContext) {
  const { timeZone } = await classById(db, classId);
  const latest = await latestSendTimes(db, classId, perClassPerDay);
  const today = latest.filter(({ sentAt }) => onSameDay(sentAt, now, timeZone));
  return { timeZone, leftToday: perClassPerDay - today.length };
}

function limitRefusal(now: string, timeZone: string): Refusal {
  const retryAt = nextDayStart(now, timeZone);
  const wait = waitDetails(now, retryAt);
  const spelledOut = { hours: Math.floor(wait.minutes / 60), restMinutes: wait.minutes % 60 };
  return new Refusal("broadcast_limit", { limit: perClassPerDay, retryAt, ...wait, ...spelledOut });
}

export const sendBroadcast: Controller<typeof api.sendBroadcast> = async (call) => {
  const { db, classId, userId: senderId, now } = call;
  const { timeZone, leftToday } = await allowance(call);
  if (leftToday === 0) throw limitRefusal(now, timeZone);

  const words = { subject: call.body.subject, body: call.body.body };
  const wordings = { en: words, de: words };
  const recipients = await notify(call, { classId, to: "everyone", page: "broadcasts", wordings });
  const broadcast = { id: newId(), classId, senderId, ...words, sentAt: now, recipients };
  await insertBroadcast(db, { ...broadcast, mailsFailed: 0, dayEndsAt: null, deleted: 0 });
  return { ...broadcast, senderName: await shownName(db, classId, senderId) };
};

export const listBroadcasts: Controller<typeof api.listBroadcasts> = async (call) => {
  const { items, next } = await broadcastPage(call.db, call.classId, call.query.before);
  const nameOf = await nameLookup(call.db, call.classId);
  return { items: items.map((row) => ({ ...row, senderName: nameOf(row.senderId) })), next };
};

export const getBroadcast: Controller<typeof api.getBroadcast> = async ({
  db,
  classId,
  params,
}) => {
  const row = found(await broadcastById(db, params.id));
  return { ...row, senderName: await shownName(db, classId, row.senderId) };
};

export const getBroadcastReach: Controller<typeof api.getBroadcastReach> = async (call) => {
  const { platforms } = call.services.pusher;
  const devices = await recipientRows(call.db, call.classId);
  const pushed = devices.filter((row) => row.pushPlatform && platforms.includes(row.pushPlatform));
  const people = (rows: typeof devices) => new Set(rows.map(({ userId }) => userId)).size;
  const { leftToday } = await allowance(call);
  return { recipients: people(devices), pushRecipients: people(pushed), leftToday };
};

export const deleteBroadcast: Controller<typeof api.deleteBroadcast> = async ({ db, params }) => {
  found(await emptyBroadcast(db, params.id));
};
