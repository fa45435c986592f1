import * as accounts from "@yearbook/common/endpoints/accounts";
import * as api from "@yearbook/common/endpoints/classes";
import * as address from "../controllers/accounts/address";
import * as classes from "../controllers/accounts/classes";
import { forgetExpired } from "../controllers/accounts/cleanUp";
import { deleteMe } from "../controllers/accounts/deleteAccount";
import * as invitations from "../controllers/accounts/invitations";
import * as me from "../controllers/accounts/me";
import * as members from "../controllers/accounts/members";
import * as signIn from "../controllers/accounts/signIn";
import { route, slowRoute, type Feature } from "./route";

export const accountsFeature: Feature = {
  routes: [
    slowRoute(accounts.requestCode, signIn.requestCode),
    slowRoute(accounts.verifyCode, signIn.verifyCode),
    route(accounts.signOut, signIn.signOut),
    route(accounts.getMe, me.getMe),
    route(accounts.updateMe, me.updateMe, {
      tells: ({ body }) => (body.firstName || body.surname ? "class" : "writer"),
    }),
    slowRoute(accounts.requestAddressCode, address.requestAddressCode),
    slowRoute(accounts.changeAddress, address.changeAddress),
    route(accounts.deleteMe, deleteMe),
    route(api.createClass, classes.createClass),
    route(api.getClass, classes.getClass),
    route(api.updateClass, classes.updateClass),
    route(api.renewInvitation, classes.renewInvitation),
    route(api.getInvitation, invitations.getInvitation),
    route(api.acceptInvitation, invitations.acceptInvitation),
    route(api.listMembers, members.listMembers),
    route(api.updateMember, members.updateMember),
    route(api.removeMember, members.removeMember),
  ],
  onCleanUp: forgetExpired,
};
