import { withNamesakeNumber } from "@yearbook/common/rules/names";
import { answerInWords } from "@yearbook/common/rules/profileAnswers";
import { breathe } from "../../adapters/breathe";
import { membersOf } from "../../models/members";
import { submittedProfilesOf } from "../../models/profiles";
import { templateOf } from "../../models/profileTemplates";
import { withOwners } from "../../views/profileOwners";
import type { Exporter } from "../exporter";
import { surnameCell } from "../names";
import { addPhoto, photoLookup } from "../photos";

const WORDS = {
  en: { names: ["Surname", "First name"], photo: "Photo" },
  de: { names: ["Nachname", "Vorname"], photo: "Foto" },
};

export const exportProfiles: Exporter = async ({ db, classId, language, folder }) => {
  const { fields, photoSlots } = await templateOf(db, classId);
  const profiles = withOwners(await submittedProfilesOf(db, classId), await membersOf(db, classId));
  await breathe();
  const photosOf = await photoLookup(db, classId, "profileId");
  // Photos stay when the template's slots are reduced.
  const length = Math.max(photoSlots, ...profiles.map(({ id }) => photosOf(id).length));
  const slots = Array.from({ length }, (_, index) => index);

  const rows = profiles.map(({ id, owner, answers }) => {
    const { firstName, namesakeNumber } = owner;
    const surname = surnameCell(owner, language);
    const name = [surname, firstName].filter(Boolean).join(", ");
    const ownFolder = folder.addFolder(withNamesakeNumber(name, namesakeNumber));
    const paths = photosOf(id).map((photo, index) => addPhoto(ownFolder, photo, index, length));
    return [
      surname,
      withNamesakeNumber(firstName, namesakeNumber),
      ...fields.map((field) => answerInWords(field, answers[field.key] ?? "", language)),
      ...slots.map((slot) => paths[slot] ?? null),
    ];
  });
  const { names, photo } = WORDS[language];
  const labels = fields.map(({ label }) => label);
  return { columns: [...names, ...labels, ...slots.map((slot) => `${photo} ${slot + 1}`)], rows };
};
