import type { ClassRow } from "../models/classes";
import { safeName } from "./fileNames";
import { classTitle } from "./printer/job";

/** A print shop gets files from many schools, so the name says whose it is. */
export const downloadName = (subject: string, schoolClass: ClassRow, extension: string): string =>
  safeName(`${subject} - ${classTitle(schoolClass)} - ${schoolClass.school}`) + extension;
