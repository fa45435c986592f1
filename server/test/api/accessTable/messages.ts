export default {
  member: [
    "GET /classes/:classId/threads",
    "POST /classes/:classId/threads",
    "GET /threads/:id",
    "DELETE /threads/:id",
    "GET /threads/:id/posts",
    "POST /threads/:id/posts",
    "GET /posts/:id",
    "PATCH /posts/:id",
    "DELETE /posts/:id",
    "GET /classes/:classId/broadcasts",
    "GET /broadcasts/:id",
  ],
  organiser: [
    "POST /broadcasts",
    "GET /classes/:classId/broadcasts/reach",
    "DELETE /broadcasts/:id",
  ],
};
