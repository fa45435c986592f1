import { listOf } from "../schemas/basics";
import {
  newSponsorSchema,
  sponsorChangeSchema,
  sponsorSchema,
  sponsorTotalsSchema,
} from "../schemas/sponsors";
import { endpoint } from "./endpoint";

export const listSponsors = endpoint({
  method: "GET",
  path: "/classes/:classId/sponsors",
  summary: "The sponsors by name, with their totals",
  access: "organiser",
  output: listOf(sponsorSchema).extend({ totals: sponsorTotalsSchema }),
});

export const createSponsor = endpoint({
  method: "POST",
  path: "/classes/:classId/sponsors",
  summary: "Add a sponsor",
  access: "organiser",
  body: newSponsorSchema,
  output: sponsorSchema,
  creates: true,
});

export const getSponsor = endpoint({
  method: "GET",
  path: "/sponsors/:id",
  summary: "A sponsor",
  access: "organiser",
  output: sponsorSchema,
});

export const updateSponsor = endpoint({
  method: "PATCH",
  path: "/sponsors/:id",
  summary: "Change a sponsor",
  access: "organiser",
  body: sponsorChangeSchema,
  output: sponsorSchema,
});

export const deleteSponsor = endpoint({
  method: "DELETE",
  path: "/sponsors/:id",
  summary: "Delete a sponsor",
  access: "organiser",
});
