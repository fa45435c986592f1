import type * as api from "@yearbook/common/endpoints/accounts";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { addressChangedMail, addressCodeMail } from "../../data/mail/address";
import { enqueue, readdressMail } from "../../models/outbox";
import { updateUser, userByEmail, userById } from "../../models/users";
import type { SlowController } from "../call";
import { mailCode, redeemCode } from "./codes";
import { describeUser } from "./me";

export const requestAddressCode: SlowController<typeof api.requestAddressCode> = async (call) => {
  const { userId, body } = call;
  const { email, language } = await userById(call.db, userId);
  if (body.email === email) throw new Refusal("same_address");
  const purpose = { email: body.email, userId, inviteCode: null };
  return mailCode(call, purpose, (code) => addressCodeMail(code)[language]);
};

export const changeAddress: SlowController<typeof api.changeAddress> = async ({ write }) => {
  const changed = await write(async (call) => {
    const { db, now, userId, body } = call;
    const { email } = body;
    const user = await userById(db, userId);
    // A repeat after a lost reply.
    if (user.email === email) return describeUser(call, user);
    const redeemed = await redeemCode(call, { ...body, userId });
    if (redeemed instanceof Refusal) return redeemed;
    // Said only now, to someone who has shown that the address is theirs.
    if (await userByEmail(db, email)) throw new Refusal("address_taken");

    await updateUser(db, userId, { email });
    await readdressMail(db, userId, email);
    const { subject, body: text } = addressChangedMail(email)[user.language];
    const payload = JSON.stringify({ subject, text });
    await enqueue(db, now, [{ kind: "mail", userId, target: user.email, payload }]);
    return describeUser(call, { ...user, email });
  });
  if (changed instanceof Refusal) throw changed;
  return changed;
};
