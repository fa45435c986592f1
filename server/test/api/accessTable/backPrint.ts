export default {
  member: ["GET /classes/:classId/back-print"],
  organiser: [
    "POST /classes/:classId/back-print",
    "PATCH /classes/:classId/back-print",
    "PATCH /back-print/:id",
    "DELETE /back-print/:id",
  ],
};
