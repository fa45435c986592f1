export default {
  member: [
    "GET /classes/:classId/design-votes",
    "GET /design-votes/:id/choice",
    "PUT /design-votes/:id/choice",
  ],
  organiser: [
    "POST /classes/:classId/design-votes",
    "PATCH /design-votes/:id",
    "DELETE /design-votes/:id",
  ],
};
