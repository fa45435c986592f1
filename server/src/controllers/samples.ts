import type * as api from "@yearbook/common/endpoints/samples";
import { SAMPLE_LIMITS } from "@yearbook/common/limits/samples";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { APP_PAGES } from "@yearbook/common/rules/links";
import { DAY } from "@yearbook/common/rules/durations";
import type { SampleRequest } from "@yearbook/common/schemas/samples";
import { newId } from "../adapters/ids";
import { sampleResponseMail, sampleRequested } from "../data/mail/samples";
import { lockClass } from "../models/classes";
import type { Db } from "../models/database/database";
import { deleteSample, insertSample, sampleRequests, updateSample } from "../models/samples";
import { found, type Context, type Controller } from "./call";
import { mailOperators, notify } from "./notify";
import { spend } from "./rates";

const sampleById = async (db: Db, id: string) => found((await sampleRequests(db, { id }))[0]);

const handlesSamples = ({ services }: Context) => services.settings.operatorEmails.length > 0;

function tellOperators(context: Context, request: SampleRequest) {
  const { publicUrl, operatorEmails } = context.services.settings;
  const mail = sampleRequested(request, publicUrl + APP_PAGES.sampleRequests);
  return mailOperators(context, request.classId, operatorEmails, mail);
}

export const listSamples: Controller<typeof api.listSamples> = async (call) => ({
  items: await sampleRequests(call.db, { classId: call.classId }),
  handled: handlesSamples(call),
});

export const requestSample: Controller<typeof api.requestSample> = async (call) => {
  const { db, classId, userId: requesterId, body, now: createdAt } = call;
  if (!handlesSamples(call)) throw new Refusal("samples_not_handled");
  const earlier = await sampleRequests(db, { classId });
  if (earlier.some(({ line, status }) => line === body.line && status === "requested")) {
    throw new Refusal("sample_already_requested");
  }
  const limit = SAMPLE_LIMITS.requestsPerClassPerDay;
  await spend(call, { key: `samples ${classId}`, limit, windowMs: DAY });
  const id = newId();
  await insertSample(db, {
    id,
    classId,
    requesterId,
    ...body,
    status: "requested",
    note: "",
    createdAt,
  });
  const request = await sampleById(db, id);
  await tellOperators(call, request);
  return request;
};

export const getSample: Controller<typeof api.getSample> = ({ db, params }) =>
  sampleById(db, params.id);

export const withdrawSample: Controller<typeof api.withdrawSample> = async ({ db, params }) => {
  const { id } = await sampleById(db, params.id);
  await deleteSample(db, id);
};

export const listAllSamples: Controller<typeof api.listAllSamples> = async ({ db }) => ({
  items: await sampleRequests(db),
});

export const rereadSample = ({ db }: Context, id = "") => sampleById(db, id);

export const respondToSample: Controller<typeof api.respondToSample> = async (call) => {
  const { db, params, body } = call;
  await lockClass(db, (await sampleById(db, params.id)).classId, "organisers");
  // It may have been withdrawn while this waited for the lock.
  const before = await sampleById(db, params.id);
  const { status = before.status, note = status === before.status ? before.note : "" } = body;
  if (status === before.status && note === before.note) return before;

  await updateSample(db, before.id, { status, note });
  const after = { ...before, status, note };
  await notify(call, {
    classId: before.classId,
    to: before.requesterRemoved ? "organisers" : [before.requesterId],
    page: "samples",
    wordings: sampleResponseMail(after),
  });
  return after;
};
