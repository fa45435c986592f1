import * as api from "@yearbook/common/endpoints/profiles";
import * as comments from "../controllers/profiles/comments";
import * as gallery from "../controllers/profiles/gallery";
import * as myProfile from "../controllers/profiles/myProfile";
import * as template from "../controllers/profiles/template";
import type { MemberContext } from "../controllers/call";
import { profileAudience } from "../controllers/profiles/visibility";
import { route, slowRoute, type Feature } from "./route";

const ownProfile = (call: MemberContext) =>
  profileAudience(call, { classId: call.classId, userId: call.userId });

export const profilesFeature: Feature = {
  routes: [
    route(api.getTemplate, template.getTemplate),
    route(api.setTemplate, template.setTemplate),
    route(api.getMyProfile, myProfile.getMyProfile),
    route(api.saveMyProfile, myProfile.saveMyProfile, { tells: ownProfile }),
    slowRoute(api.uploadProfilePhoto, myProfile.uploadProfilePhoto, { tells: ownProfile }),
    route(api.listProfiles, gallery.listProfiles),
    route(api.getProfile, gallery.getProfile, { record: "profiles" }),
    route(api.deleteProfile, gallery.deleteProfile, {
      record: "profiles",
      tells: (call) => profileAudience(call, call.params),
    }),
    route(api.listComments, comments.listComments, { record: "profiles" }),
    route(api.createComment, comments.createComment, { record: "profiles" }),
    route(api.getComment, comments.getComment, { record: "comments" }),
    route(api.updateComment, comments.updateComment, { record: "comments" }),
    route(api.deleteComment, comments.deleteComment, { record: "comments" }),
  ],
};
