import type * as api from "@yearbook/common/endpoints/broadcasts";
import { BROADCAST_LIMITS } from "@yearbook/common/limits/broadcasts";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { dayEndAfter, nextDayStart } from "@yearbook/common/rules/classDay";
import { newId } from "../../adapters/ids";
import {
  broadcastById,
  broadcastPage,
  emptyBroadcast,
  insertBroadcast,
  latestSendTimes,
  setRecipients,
  type ShownBroadcast,
} from "../../models/broadcasts";
import { classById } from "../../models/classes";
import { nameLookup, shownName } from "../../models/members";
import { deleteEntriesOfBroadcast } from "../../models/outbox";
import { recipientRows } from "../../models/recipients";
import { found, type Controller, type MemberContext } from "../call";
import { notify } from "../notify";
import { waitDetails } from "../rates";

const { perClassPerDay } = BROADCAST_LIMITS;

async function allowance({ db, classId, now }: MemberContext) {
  const { timeZone } = await classById(db, classId);
  const latest = await latestSendTimes(db, classId, perClassPerDay);
  const dayEnds = latest.map((row) => row.dayEndsAt ?? nextDayStart(row.sentAt, timeZone));
  const dayEndsAt = dayEndAfter(dayEnds[0], now, timeZone);
  return { dayEndsAt, leftToday: perClassPerDay - dayEnds.filter((end) => end > now).length };
}

function limitRefusal(now: string, retryAt: string): Refusal {
  const wait = waitDetails(now, retryAt);
  const spelledOut = { hours: Math.floor(wait.minutes / 60), restMinutes: wait.minutes % 60 };
  return new Refusal("broadcast_limit", { limit: perClassPerDay, retryAt, ...wait, ...spelledOut });
}

const present = ({ role }: MemberContext, row: ShownBroadcast, senderName: string | null) => ({
  ...row,
  senderName,
  mails: role === "organiser" ? { waiting: row.mailsWaiting ?? 0, failed: row.mailsFailed } : null,
});

export const sendBroadcast: Controller<typeof api.sendBroadcast> = async (call) => {
  const { db, classId, userId: senderId, now } = call;
  const { dayEndsAt, leftToday } = await allowance(call);
  if (leftToday === 0) throw limitRefusal(now, dayEndsAt);

  const words = { subject: call.body.subject, body: call.body.body };
  const row = { id: newId(), classId, senderId, ...words, sentAt: now, dayEndsAt };
  const counts = { recipients: 0, mailsFailed: 0, deleted: 0 } as const;
  await insertBroadcast(db, { ...row, ...counts });
  const recipients = await notify(call, {
    classId,
    to: "everyone",
    page: "broadcasts",
    wordings: { en: words, de: words },
    broadcastId: row.id,
  });
  await setRecipients(db, row.id, recipients);
  const senderName = await shownName(db, classId, senderId);
  return present(call, { ...row, ...counts, recipients, mailsWaiting: recipients }, senderName);
};

export const listBroadcasts: Controller<typeof api.listBroadcasts> = async (call) => {
  const { items, next } = await broadcastPage(call.db, call.classId, call.query.before);
  const nameOf = await nameLookup(call.db, call.classId);
  return { items: items.map((row) => present(call, row, nameOf(row.senderId))), next };
};

export const getBroadcast: Controller<typeof api.getBroadcast> = async (call) => {
  const row = found(await broadcastById(call.db, call.params.id));
  return present(call, row, await shownName(call.db, call.classId, row.senderId));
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
  await deleteEntriesOfBroadcast(db, params.id);
};
