export default {
  member: [
    "GET /classes/:classId/ideas",
    "POST /classes/:classId/ideas",
    "GET /ideas/:id",
    "PATCH /ideas/:id",
    "DELETE /ideas/:id",
    "PUT /ideas/:id/like",
    "DELETE /ideas/:id/like",
    "GET /classes/:classId/motto",
    "GET /motto-votes/:id/choice",
    "PUT /motto-votes/:id/choice",
  ],
  organiser: [
    "POST /ideas/:id/merge",
    "PUT /classes/:classId/motto",
    "DELETE /classes/:classId/motto",
    "POST /classes/:classId/motto-votes",
    "POST /motto-votes/:id/run-off",
    "PATCH /motto-votes/:id",
    "DELETE /motto-votes/:id",
  ],
};
