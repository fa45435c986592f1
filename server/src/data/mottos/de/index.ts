import brands from "./brands.json" with { type: "json" };
import farewell from "./farewell.json" with { type: "json" };
import film from "./film.json" with { type: "json" };
import food from "./food.json" with { type: "json" };
import freedom from "./freedom.json" with { type: "json" };
import games from "./games.json" with { type: "json" };
import history from "./history.json" with { type: "json" };
import literature from "./literature.json" with { type: "json" };
import luxury from "./luxury.json" with { type: "json" };
import music from "./music.json" with { type: "json" };
import mythology from "./mythology.json" with { type: "json" };
import nature from "./nature.json" with { type: "json" };
import party from "./party.json" with { type: "json" };
import school from "./school.json" with { type: "json" };
import science from "./science.json" with { type: "json" };
import selfMockery from "./selfMockery.json" with { type: "json" };
import sport from "./sport.json" with { type: "json" };
import tech from "./tech.json" with { type: "json" };
import travel from "./travel.json" with { type: "json" };

export const GERMAN_MOTTOS = [
  brands,
  farewell,
  film,
  food,
  freedom,
  games,
  history,
  literature,
  luxury,
  music,
  mythology,
  nature,
  party,
  school,
  science,
  selfMockery,
  sport,
  tech,
  travel,
].flat();
