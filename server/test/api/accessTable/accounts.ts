export default {
  public: [
    "GET /health",
    "GET /service",
    "GET /openapi.json",
    "POST /auth/request",
    "POST /auth/verify",
    "GET /invitations/:code",
  ],
  user: [
    "POST /auth/sign-out",
    "GET /me",
    "GET /changes",
    "PATCH /me",
    "POST /me/email/code",
    "PUT /me/email",
    "DELETE /me",
    "POST /classes",
    "POST /invitations/:code/accept",
    "GET /push",
    "POST /me/push-token",
  ],
  member: [
    "GET /classes/:classId",
    "GET /classes/:classId/members",
    "DELETE /classes/:classId/members/:userId",
  ],
  organiser: [
    "PATCH /classes/:classId",
    "POST /classes/:classId/invitation",
    "PATCH /classes/:classId/members/:userId",
  ],
};
