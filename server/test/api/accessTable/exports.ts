export default {
  public: ["GET /downloads/:secret"],
  organiser: ["POST /exports", "POST /exports/links"],
};
