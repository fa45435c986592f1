import type { Db } from "../database/database";
import { createAccounts } from "./001_accounts";
import { createWork } from "./002_work";
import { createClothing } from "./003_clothing";
import { createExports } from "./004_exports";
import { createMottos } from "./005_mottos";
import { createPolls } from "./006_polls";
import { createIdeas } from "./007_ideas";
import { createMedia } from "./008_media";
import { createProfiles } from "./009_profiles";
import { createQuotes } from "./010_quotes";
import { createSponsors } from "./011_sponsors";
import { createForum } from "./012_forum";
import { createBroadcasts } from "./013_broadcasts";
import { createSamples } from "./014_samples";
import { addVoteCounts } from "./015_voteCounts";
import { createHandledRequests } from "./016_handledRequests";
import { createChanges } from "./017_changes";
import { addMailQueue } from "./018_mail";
import { allowSeveralCodes } from "./019_signIn";
import { indexUsage } from "./020_usage";
import { addTickIds } from "./029_tickIds";
import { addRounds } from "./021_rounds";
import { addQuote } from "./022_quote";
import { addNameLists } from "./023_names";
import { createPrints } from "./024_prints";
import { addMottoKeywords } from "./025_mottoKeywords";
import { addIdeaApproval } from "./026_ideaApproval";
import { createReports } from "./027_reports";
import { addLeaving } from "./028_accounts";
import { createDesignVotes } from "./030_designVotes";
import { addPrintedWith } from "./031_printedWith";
import { createDeletions } from "./032_deletions";

/** In order. A released migration never changes; add a new one. */
export const MIGRATIONS: Record<string, (db: Db) => Promise<void>> = {
  "001_accounts": createAccounts,
  "002_work": createWork,
  "003_clothing": createClothing,
  "004_exports": createExports,
  "005_mottos": createMottos,
  "006_polls": createPolls,
  "007_ideas": createIdeas,
  "008_media": createMedia,
  "009_profiles": createProfiles,
  "010_quotes": createQuotes,
  "011_sponsors": createSponsors,
  "012_forum": createForum,
  "013_broadcasts": createBroadcasts,
  "014_samples": createSamples,
  "015_voteCounts": addVoteCounts,
  "016_handledRequests": createHandledRequests,
  "017_changes": createChanges,
  "018_mail": addMailQueue,
  "019_signIn": allowSeveralCodes,
  "020_usage": indexUsage,
  "021_rounds": addRounds,
  "022_quote": addQuote,
  "023_names": addNameLists,
  "024_prints": createPrints,
  "025_mottoKeywords": addMottoKeywords,
  "026_ideaApproval": addIdeaApproval,
  "027_reports": createReports,
  "028_accounts": addLeaving,
  "029_tickIds": addTickIds,
  "030_designVotes": createDesignVotes,
  "031_printedWith": addPrintedWith,
  "032_deletions": createDeletions,
};
