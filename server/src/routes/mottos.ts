import { addShippedMottos } from "../controllers/mottos/shipped";
import type { Feature } from "./route";

export const mottosFeature: Feature = { routes: [], onStart: ({ db }) => addShippedMottos(db) };
