export default {
  member: [
    "GET /classes/:classId/prints",
    "GET /prints/:id",
    "GET /prints/:id/drawing",
    "GET /classes/:classId/lettering",
    "GET /classes/:classId/lettering/drawing",
    "GET /print-files/:id/preview",
  ],
  organiser: [
    "PUT /clothing/:id/prints/:position",
    "DELETE /clothing/:id/prints/:position",
    "GET /classes/:classId/print-preview",
    "PATCH /classes/:classId/lettering",
    "POST /classes/:classId/print-pictures",
    "POST /classes/:classId/print-originals",
    "GET /print-files/:id/file",
    "GET /classes/:classId/printer-check",
    "POST /classes/:classId/printer-pack",
    "POST /classes/:classId/printer-pack/links",
  ],
};
