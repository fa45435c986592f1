import * as api from "@yearbook/common/endpoints/yearbook";
import { getYearbookProgress } from "../controllers/yearbook";
import { route, type Feature } from "./route";

export const yearbookFeature: Feature = {
  routes: [route(api.getYearbookProgress, getYearbookProgress)],
};
