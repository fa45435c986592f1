export default {
  user: ["GET /mottos", "GET /mottos/archive", "GET /mottos/:id"],
  operator: [
    "POST /mottos",
    "PATCH /mottos/:id",
    "DELETE /mottos/:id",
    "GET /mottos/saves",
    "GET /mottos/export",
    "POST /mottos/import",
  ],
};
