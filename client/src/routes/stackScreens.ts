import { aboutScreens, type AboutParams } from "./features/about";
import { accountScreens, type AccountParams } from "./features/account";
import { albumsScreens, type AlbumsParams } from "./features/albums";
import { broadcastsScreens, type BroadcastsParams } from "./features/broadcasts";
import { clothingScreens, type ClothingParams } from "./features/clothing";
import { designVotesScreens, type DesignVotesParams } from "./features/designVotes";
import { exportsScreens, type ExportsParams } from "./features/exports";
import { forumScreens, type ForumParams } from "./features/forum";
import { ideasScreens, type IdeasParams } from "./features/ideas";
import { mottosScreens, type MottosParams } from "./features/mottos";
import { namesScreens, type NamesParams } from "./features/names";
import { operatorScreens, type OperatorParams } from "./features/operator";
import { pollsScreens, type PollsParams } from "./features/polls";
import { printerScreens, type PrinterParams } from "./features/printer";
import { printsScreens, type PrintsParams } from "./features/prints";
import { profilesScreens, type ProfilesParams } from "./features/profiles";
import { quotesScreens, type QuotesParams } from "./features/quotes";
import { reportsScreens, type ReportsParams } from "./features/reports";
import { samplesScreens, type SamplesParams } from "./features/samples";
import { sponsorsScreens, type SponsorsParams } from "./features/sponsors";
import { textsScreens, type TextsParams } from "./features/texts";
import { yearbookScreens, type YearbookParams } from "./features/yearbook";
import type { StackScreens } from "./stackScreen";

export type FeatureParams = AboutParams &
  AccountParams &
  AlbumsParams &
  BroadcastsParams &
  ClothingParams &
  DesignVotesParams &
  ExportsParams &
  ForumParams &
  IdeasParams &
  MottosParams &
  NamesParams &
  OperatorParams &
  PollsParams &
  PrinterParams &
  PrintsParams &
  ProfilesParams &
  QuotesParams &
  ReportsParams &
  SamplesParams &
  SponsorsParams &
  TextsParams &
  YearbookParams;

export const STACK_SCREENS: StackScreens<FeatureParams> = {
  ...aboutScreens,
  ...accountScreens,
  ...albumsScreens,
  ...broadcastsScreens,
  ...clothingScreens,
  ...designVotesScreens,
  ...exportsScreens,
  ...forumScreens,
  ...ideasScreens,
  ...mottosScreens,
  ...namesScreens,
  ...operatorScreens,
  ...pollsScreens,
  ...printerScreens,
  ...printsScreens,
  ...profilesScreens,
  ...quotesScreens,
  ...reportsScreens,
  ...samplesScreens,
  ...sponsorsScreens,
  ...textsScreens,
  ...yearbookScreens,
};
