export default {
  organiser: [
    "GET /classes/:classId/samples",
    "POST /classes/:classId/samples",
    "GET /samples/:id",
    "DELETE /samples/:id",
  ],
  operator: ["GET /samples", "PATCH /samples/:id"],
};
