export default {
  member: [
    "POST /classes/:classId/reports",
    "GET /classes/:classId/blocks",
    "PUT /classes/:classId/blocks/:userId",
    "DELETE /classes/:classId/blocks/:userId",
  ],
  organiser: ["GET /classes/:classId/reports", "POST /reports/:id/removal", "DELETE /reports/:id"],
  operator: [
    "GET /operator/reports",
    "POST /operator/reports/:id/removal",
    "DELETE /operator/reports/:id",
    "GET /operator/photos/:id",
    "GET /operator/files/:id",
  ],
};
