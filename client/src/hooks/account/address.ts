import { changeAddress, requestAddressCode } from "@yearbook/common/endpoints/accounts";
import { userStore } from "../../services/account/session";
import { call } from "../../services/api/http";

export const sendAddressCode = (email: string) => call(requestAddressCode, { body: { email } });

export async function moveToAddress(email: string, code: string) {
  await userStore.save(await call(changeAddress, { body: { email, code } }));
}
