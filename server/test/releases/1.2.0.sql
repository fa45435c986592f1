pragma foreign_keys = off;
CREATE TABLE "migrations" ("name" text primary key);
CREATE TABLE "users" ("id" text not null primary key, "email" text not null unique, "firstName" text not null, "surname" text not null, "language" text not null, "createdAt" text not null, "rulesAcceptedAt" text);
CREATE TABLE "sessions" ("id" text not null primary key, "userId" text not null references "users" ("id") on delete cascade, "pushToken" text unique, "pushPlatform" text, "createdAt" text not null);
CREATE TABLE "classes" ("id" text not null primary key, "school" text not null, "year" integer not null, "label" text not null, "timeZone" text not null, "inviteCode" text not null unique, "createdAt" text not null, "currency" text default 'EUR' not null, "schoolYears" integer);
CREATE TABLE "memberships" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "userId" text not null references "users" ("id") on delete cascade, "role" text not null, "removed" integer not null, "firstName" text, "surname" text, "joinedAt" text not null, "hasLeft" integer default 0 not null, constraint "memberships_once" unique ("userId", "classId"));
CREATE TABLE "outbox" ("id" text not null primary key, "kind" text not null, "userId" text references "users" ("id") on delete cascade, "classId" text references "classes" ("id") on delete cascade, "target" text not null, "payload" text not null, "attempts" integer not null, "dueAt" text not null, "expiresAt" text not null, "topic" text, "broadcastId" text references "broadcasts" ("id") on delete cascade, "refusals" integer default 0 not null);
CREATE TABLE "timers" ("classId" text not null references "classes" ("id") on delete cascade, "kind" text not null, "subjectId" text not null, "dueAt" text not null, constraint "timers_key" primary key ("classId", "kind", "subjectId"));
CREATE TABLE "rateCounts" ("id" text not null primary key, "count" integer not null, "resetsAt" text not null);
CREATE TABLE "clothingItems" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "name" text not null, "garment" text not null, "priceCents" integer not null, "sizeOptions" text not null, "colourOptions" text not null, "fitNote" text not null, "articleNumber" text not null, "printNote" text not null, "minimum" integer, "withdrawn" integer not null, "position" integer not null, "version" integer not null, "roundId" text references "rounds" ("id") on delete cascade, "minimumGroup" text, "personalText" text, "sizeTable" text, "notMade" integer default 0 not null, "readyAt" text);
CREATE TABLE "roundChanges" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "userId" text references "users" ("id") on delete set null, "kind" text not null, "deadline" text not null, "createdAt" text not null, "roundId" text references "rounds" ("id") on delete cascade);
CREATE TABLE "guests" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "firstName" text not null, "surname" text not null);
CREATE TABLE "orders" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "userId" text references "users" ("id") on delete cascade, "guestId" text references "guests" ("id") on delete cascade, "enteredBy" text references "users" ("id") on delete set null, "itemId" text not null references "clothingItems" ("id") on delete cascade, "sizeId" text not null, "colourId" text not null, "quantity" integer not null, "status" text not null, "orderedPriceCents" integer not null, "version" integer not null, "updatedAt" text not null, "personalText" text, "cancellationUntold" integer default 0 not null);
CREATE TABLE "handOuts" ("orderId" text not null primary key references "orders" ("id") on delete cascade, "version" integer not null, "tickId" text default 'unnamed' not null);
CREATE TABLE "downloadLinks" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "sessionId" text not null references "sessions" ("id") on delete cascade, "kinds" text not null, "language" text not null, "expiresAt" text not null, "roundId" text references "rounds" ("id") on delete cascade);
CREATE TABLE "mottos" ("id" text not null primary key, "title" text not null, "description" text not null, "tags" text not null, "language" text not null, "trademark" integer not null, "keywords" text default '[]' not null, "classic" integer default 0 not null, "asShipped" integer default 0 not null);
CREATE TABLE "shippedMottos" ("id" text not null primary key);
CREATE TABLE "mottoVersion" ("id" text not null primary key);
CREATE TABLE "polls" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "kind" text not null, "title" text not null, "questions" text not null, "status" text not null, "closesAt" text, "secretFingerprint" text, "createdAt" text not null);
CREATE TABLE "votes" ("pollId" text not null references "polls" ("id") on delete cascade, "voterHash" text not null, "questionId" text not null, "choiceId" text not null, "count" integer default 1 not null, constraint "votes_key" primary key ("pollId", "voterHash", "questionId")) without rowid;
CREATE TABLE "voterReceipts" ("pollId" text not null references "polls" ("id") on delete cascade, "userId" text not null references "users" ("id") on delete cascade, constraint "voterReceipts_key" primary key ("pollId", "userId")) without rowid;
CREATE TABLE "ideas" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "authorId" text references "users" ("id") on delete set null, "text" text not null, "subline" text not null, "textKey" text not null, "mottoId" text, "mergedIntoId" text references "ideas" ("id") on delete cascade, "hidden" integer not null, "shortlisted" integer not null, "createdAt" text not null, "awaitsApproval" integer default 0 not null, constraint "ideas_saved_once" unique ("mottoId", "classId"));
CREATE TABLE "ideaLikes" ("subjectId" text not null references "ideas" ("id") on delete cascade, "userId" text not null references "users" ("id") on delete cascade, constraint "ideaLikes_key" primary key ("subjectId", "userId"));
CREATE TABLE "mottoVotes" ("id" text not null primary key references "polls" ("id") on delete cascade, "classId" text not null references "classes" ("id") on delete cascade, "options" text not null, "isRunOff" integer not null, "isPast" integer default 0 not null);
CREATE TABLE "classMottos" ("classId" text not null primary key references "classes" ("id") on delete cascade, "text" text not null, "subline" text not null, "decidedAt" text not null);
CREATE TABLE "albums" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "name" text not null, "createdBy" text references "users" ("id") on delete set null);
CREATE TABLE "photos" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "uploaderId" text not null references "users" ("id") on delete cascade, "storageKey" text not null, "byteSize" integer not null, "format" text not null, "albumId" text references "albums" ("id") on delete cascade, "uploadKey" text, "width" integer not null, "height" integer not null, "profileId" text references "profiles" ("id") on delete cascade, constraint "photos_once" unique ("uploaderId", "uploadKey"));
CREATE TABLE "files" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "uploaderId" text not null references "users" ("id") on delete cascade, "storageKey" text not null, "byteSize" integer not null, "format" text not null, "name" text not null, "createdAt" text not null);
CREATE TABLE "texts" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "authorId" text references "users" ("id") on delete set null, "title" text not null, "kind" text not null, "body" text, "fileId" text references "files" ("id") on delete set null, "updatedAt" text not null);
CREATE TABLE "profileTemplates" ("classId" text not null primary key references "classes" ("id") on delete cascade, "fields" text not null, "retiredFields" text not null, "photoSlots" integer not null);
CREATE TABLE "profiles" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "userId" text not null references "users" ("id") on delete cascade, "answers" text not null, "status" text not null, "updatedAt" text not null, constraint "profiles_once" unique ("userId", "classId"));
CREATE TABLE "comments" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "profileId" text not null references "profiles" ("id") on delete cascade, "authorId" text not null references "users" ("id") on delete cascade, "text" text not null, "createdAt" text not null, "updatedAt" text not null);
CREATE TABLE "quotes" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "authorId" text references "users" ("id") on delete set null, "text" text not null, "speaker" text not null, "subject" text, "createdAt" text not null);
CREATE TABLE "quoteLikes" ("subjectId" text not null references "quotes" ("id") on delete cascade, "userId" text not null references "users" ("id") on delete cascade, constraint "quoteLikes_key" primary key ("subjectId", "userId"));
CREATE TABLE "sponsors" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "name" text not null, "contact" text not null, "amountCents" integer not null, "paid" integer not null, "adSize" text not null, "wantsCopy" integer not null, "note" text not null);
CREATE TABLE "threads" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "authorId" text references "users" ("id") on delete set null, "title" text not null, "createdAt" text not null, "activeAt" text not null, "activityId" text not null);
CREATE TABLE "posts" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "threadId" text not null references "threads" ("id") on delete cascade, "authorId" text references "users" ("id") on delete set null, "body" text not null, "createdAt" text not null, "editedAt" text, "deleted" integer not null);
CREATE TABLE "broadcasts" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "senderId" text references "users" ("id") on delete set null, "subject" text not null, "body" text not null, "sentAt" text not null, "recipients" integer not null, "deleted" integer not null, "mailsFailed" integer default 0 not null, "dayEndsAt" text);
CREATE TABLE "sampleRequests" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "requesterId" text not null references "users" ("id") on delete cascade, "line" text not null, "address" text not null, "status" text not null, "note" text not null, "createdAt" text not null);
CREATE TABLE "handledRequests" ("userId" text not null references "users" ("id") on delete cascade, "keyHash" text not null, "requestHash" text, "outcome" text, "createdAt" text not null, constraint "handledRequests_key" primary key ("userId", "keyHash"));
CREATE TABLE "changes" ("id" text not null primary key, "classId" text references "classes" ("id") on delete cascade, "userId" text references "users" ("id") on delete cascade, "audience" text not null, "mark" integer not null);
CREATE TABLE "mailedCodes" ("id" text not null primary key, "email" text not null, "codeHash" text not null, "linkHash" text, "network" text not null, "inviteCode" text, "userId" text references "users" ("id") on delete cascade, "wrongTries" integer not null, "wrongTriesElsewhere" integer not null, "expiresAt" text not null);
CREATE TABLE "rounds" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "number" integer not null, "name" text not null, "deadline" text, "quiet" integer not null, "remindedAt" text, "listedAt" text, "note" text not null, "contact" text not null, "contactBy" text references "users" ("id") on delete set null, "deliveryDate" text, "printerNote" text not null, "nameStyle" text default 'full' not null, "printedWith" text, constraint "rounds_number" unique ("classId", "number"));
CREATE TABLE "participations" ("roundId" text not null references "rounds" ("id") on delete cascade, "userId" text not null references "users" ("id") on delete cascade, "notOrdering" integer not null, constraint "participations_key" primary key ("roundId", "userId"));
CREATE TABLE "printerLists" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "roundId" text not null references "rounds" ("id") on delete cascade, "number" integer not null, "fingerprint" text not null, "counts" text not null, "createdAt" text not null, "facts" text default '[]' not null, constraint "printerLists_numberInRound" unique ("roundId", "number"));
CREATE TABLE "listTexts" ("listId" text not null references "printerLists" ("id") on delete cascade, "orderId" text references "orders" ("id") on delete set null, "itemId" text not null, "sizeId" text not null, "colourId" text not null, "quantity" integer not null, "text" text);
CREATE TABLE "backPrintNames" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "roundId" text not null references "rounds" ("id") on delete cascade, "userId" text references "users" ("id") on delete cascade, "firstName" text not null, "surname" text not null, "spelling" text, "verbatim" integer not null, "omitted" text, "admitted" integer not null, "confirmed" integer not null, "checked" integer not null, "locked" integer not null, constraint "backPrintNames_owner" unique ("roundId", "userId"));
CREATE TABLE "sentNames" ("roundId" text not null references "rounds" ("id") on delete cascade, "nameId" text not null, "name" text, "firstList" integer not null, "lastList" integer);
CREATE TABLE "letterings" ("classId" text not null primary key references "classes" ("id") on delete cascade, "style" text not null, "accent" integer not null);
CREATE TABLE "printFiles" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "uploaderId" text references "users" ("id") on delete set null, "kind" text not null, "name" text not null, "format" text not null, "storageKey" text not null, "byteSize" integer not null, "width" integer not null, "height" integer not null, "waitsUntil" text);
CREATE TABLE "prints" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "itemId" text not null references "clothingItems" ("id") on delete cascade, "position" text not null, "source" text not null, "widthMm" integer not null, "ink" text not null, "inkOnLight" text, "style" text not null, "accent" integer not null, "text" text not null, "subline" text not null, "layout" text not null, "heading" text not null, "pictureId" text references "printFiles" ("id") on delete set null, "originalId" text references "printFiles" ("id") on delete set null, constraint "prints_place" unique ("itemId", "position"));
CREATE TABLE "ideaRules" ("classId" text not null primary key references "classes" ("id") on delete cascade, "needsApproval" integer not null);
CREATE TABLE "reports" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "kind" text not null, "subjectId" text not null, "reporterId" text references "users" ("id") on delete set null, "reportedId" text references "users" ("id") on delete set null, "note" text not null, "desk" text not null, "isTold" integer not null, "createdAt" text not null, "threadId" text references "threads" ("id") on delete cascade, "postId" text references "posts" ("id") on delete cascade, "commentId" text references "comments" ("id") on delete cascade, "quoteId" text references "quotes" ("id") on delete cascade, "textId" text references "texts" ("id") on delete cascade, "photoId" text references "photos" ("id") on delete cascade, "profileId" text references "profiles" ("id") on delete cascade, "ideaId" text references "ideas" ("id") on delete cascade, "personId" text references "users" ("id") on delete cascade, constraint "reports_once" unique ("reporterId", "classId", "subjectId"));
CREATE TABLE "blocks" ("userId" text not null references "users" ("id") on delete cascade, "classId" text not null references "classes" ("id") on delete cascade, "blockedId" text not null references "users" ("id") on delete cascade, constraint "blocks_once" primary key ("userId", "classId", "blockedId"));
CREATE TABLE "designOptions" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "pollId" text not null references "polls" ("id") on delete cascade, "place" integer not null, "text" text not null, "pictureId" text references "printFiles" ("id") on delete set null);
CREATE TABLE "deletions" ("id" text not null primary key, "kind" text not null, "classId" text, "dueAt" text not null);
insert into "migrations" values
('001_accounts'),
('002_work'),
('003_clothing'),
('004_exports'),
('005_mottos'),
('006_polls'),
('007_ideas'),
('008_media'),
('009_profiles'),
('010_quotes'),
('011_sponsors'),
('012_forum'),
('013_broadcasts'),
('014_samples'),
('015_voteCounts'),
('016_handledRequests'),
('017_changes'),
('018_mail'),
('019_signIn'),
('020_usage'),
('021_rounds'),
('022_quote'),
('023_names'),
('024_prints'),
('025_mottoKeywords'),
('026_ideaApproval'),
('027_reports'),
('028_accounts'),
('029_tickIds'),
('030_designVotes'),
('031_printedWith'),
('032_deletions');
insert into "users" values
('01a2ecba-39f6-737e-ab5f-a1148d77c311','organiser@example.org','Jonas','Becker','en','2027-01-06T20:39:17.234Z','2027-01-06T20:39:17.252Z'),
('01a2ecba-3a36-73ab-a279-c0cb9669b8f1','student@example.org','Mia','Schneider','en','2027-01-06T20:39:17.300Z','2027-01-06T20:39:17.317Z'),
('01a2ecba-3a61-710d-86a6-be29ef0bc6a0','gsurng4qh4bh@example.org','Lena','Müller','en','2027-01-06T20:39:17.343Z','2027-01-06T20:39:17.354Z'),
('01a2ecba-3a87-74db-82a8-6f732b7a83fe','f4ginn1wuzta@example.org','Lena','Müller','en','2027-01-06T20:39:17.381Z','2027-01-06T20:39:17.395Z'),
('01a2ecba-3aab-7348-bb6c-f0728e4081c5','eicewtzhjlyt@example.org','Emre','Özdemir','en','2027-01-06T20:39:17.417Z','2027-01-06T20:39:17.430Z'),
('01a2ecba-3acd-7689-8b85-d9266cb976b6','hd-mp6w9m7m0@example.org','Clara','von Arnim','en','2027-01-06T20:39:17.452Z','2027-01-06T20:39:17.463Z'),
('01a2ecba-3aeb-742a-8604-a3ccba1a7b99','hrthsktv2rxi@example.org','Finn','Kühn','en','2027-01-06T20:39:17.481Z','2027-01-06T20:39:17.492Z'),
('01a2ecba-3b06-73df-bf1f-c8f5db838652','tzmze7aiu6xu@example.org','Linh','Nguyễn','en','2027-01-06T20:39:17.508Z','2027-01-06T20:39:17.518Z'),
('01a2ecba-3b24-73cc-883b-ae4292ce30d2','936tchsjrnuz@example.org','Noah','Zimmer','en','2027-01-06T20:39:17.538Z','2027-01-06T20:39:17.549Z'),
('01a2ecba-3b3f-7443-91ff-c9153a72eaaf','zk_r5tjpjtt2@example.org','Sofia','Rossi','en','2027-01-06T20:39:17.566Z','2027-01-06T20:39:17.576Z'),
('01a2ecba-3b5b-7188-980d-27b8d538663a','e13kls79ghu3@example.org','Daan','van Leeuwen','en','2027-01-06T20:39:17.594Z','2027-01-06T20:39:17.603Z'),
('01a2ecba-3b76-77e1-b915-57ec4979e538','nlfjv6k_am5p@example.org','Elif','Yılmaz','en','2027-01-06T20:39:17.620Z','2027-01-06T20:39:17.631Z'),
('01a2ecba-3b92-7159-9c25-89dd91aec8e2','4fhh7pfvimg0@example.org','Paul','Meyer','en','2027-01-06T20:39:17.649Z','2027-01-06T20:39:17.658Z'),
('01a2ecba-3bb0-771f-bda6-958a2d5b0c9d','ulbrg3qc2dkp@example.org','Amira','Haddad','en','2027-01-06T20:39:17.679Z','2027-01-06T20:39:17.689Z'),
('01a2ecba-3bcb-7623-ad86-de9f58289b09','xjj9embxmajd@example.org','Jakob','Kunz','en','2027-01-06T20:39:17.705Z','2027-01-06T20:39:17.714Z'),
('01a2ecba-3be4-7680-bde1-0d7015093aa6','rebtmy4eap5c@example.org','Olena','Shevchenko','en','2027-01-06T20:39:17.731Z','2027-01-06T20:39:17.740Z'),
('01a2ecba-3bfd-7778-9f0e-dabfd59181eb','jmadcabvjhnm@example.org','Tim','Wagner','en','2027-01-06T20:39:17.755Z','2027-01-06T20:39:17.764Z'),
('01a2ecba-3c17-714e-9ce3-1c1f87904812','haniqvncx1we@example.org','Hannah','Vogel','en','2027-01-06T20:39:17.782Z','2027-01-06T20:39:17.791Z'),
('01a2ecba-3c31-7159-825e-11ab71cb07e0','operator@example.org','Sam','Operator','en','2027-01-06T20:39:17.807Z','2027-01-06T20:39:17.815Z');
insert into "sessions" values
('PzFAKwzxq284VmjG7B8A8FiA3x0Oi_XpQXzmdFBLLIE','01a2ecba-39f6-737e-ab5f-a1148d77c311',NULL,NULL,'2027-01-06T20:39:17.234Z'),
('l3iJpkmmIBw5PyfH7hrpwEV_mzWXqhUKEDVaZ2JS4PU','01a2ecba-3a36-73ab-a279-c0cb9669b8f1',NULL,NULL,'2027-01-06T20:39:17.300Z'),
('-rRnTf76Pv9SuGngkuOeeI61xOFwSS3V4V4UPACkaJs','01a2ecba-3a61-710d-86a6-be29ef0bc6a0',NULL,NULL,'2027-01-06T20:39:17.343Z'),
('hLBNuktt8tsl9Xqwmap76KsKQCZiATqgESAl0Mc6ti0','01a2ecba-3a87-74db-82a8-6f732b7a83fe',NULL,NULL,'2027-01-06T20:39:17.381Z'),
('H48185Y-a7Zk1IuGHQZN6tcYaDIQEgmTRtcR12aCAAk','01a2ecba-3aab-7348-bb6c-f0728e4081c5',NULL,NULL,'2027-01-06T20:39:17.417Z'),
('awszuriwtDIdHME9zN82vVVsCsO0MYlOChjE6cPW1sc','01a2ecba-3acd-7689-8b85-d9266cb976b6',NULL,NULL,'2027-01-06T20:39:17.452Z'),
('HnOucddh_sar5pIHCjdV8fSC1WbHu_srNBATopg31z4','01a2ecba-3aeb-742a-8604-a3ccba1a7b99',NULL,NULL,'2027-01-06T20:39:17.481Z'),
('Ln5Hhz-uoPCfWcAloJkUsiexvHXCaFwEkRYcsQwCb7s','01a2ecba-3b06-73df-bf1f-c8f5db838652',NULL,NULL,'2027-01-06T20:39:17.508Z'),
('XHiMZg9CZKA3RSYSnDRWz7TXCHFNUaKErbmAd64Heyg','01a2ecba-3b24-73cc-883b-ae4292ce30d2',NULL,NULL,'2027-01-06T20:39:17.538Z'),
('RK98Q7YB95fb2xRh-gaNz5pP2XmhgBF3_9hF7qFiqZg','01a2ecba-3b3f-7443-91ff-c9153a72eaaf',NULL,NULL,'2027-01-06T20:39:17.566Z'),
('e6ZfRlZChFWhEAn4KTsReqHsxrbFKd78rRWxfwUdX-Q','01a2ecba-3b5b-7188-980d-27b8d538663a',NULL,NULL,'2027-01-06T20:39:17.594Z'),
('w_1HnpxMPMaow_e2L8I89-nfrlJ2Wq7zhKWOOBUzhj4','01a2ecba-3b76-77e1-b915-57ec4979e538',NULL,NULL,'2027-01-06T20:39:17.620Z'),
('SgRFDrfYz_l1x5Ahh4bDj8Bl0GdWH0UgGhq4F-3LRyA','01a2ecba-3b92-7159-9c25-89dd91aec8e2',NULL,NULL,'2027-01-06T20:39:17.649Z'),
('Iw10-8RBco9JhqhwpNJksafQsraVyPG-cO9AbJoRgBY','01a2ecba-3bb0-771f-bda6-958a2d5b0c9d',NULL,NULL,'2027-01-06T20:39:17.679Z'),
('EYFqx9ZjoStGWeO2ZDb7Jxe8rX6OWWyOSkLPvEgIReo','01a2ecba-3bcb-7623-ad86-de9f58289b09',NULL,NULL,'2027-01-06T20:39:17.705Z'),
('EzOZTqsObsJa07kqoT0F5cwTLoCSbfBwHbN61Kxsd0U','01a2ecba-3be4-7680-bde1-0d7015093aa6',NULL,NULL,'2027-01-06T20:39:17.731Z'),
('OriAtlseaO25inD2chR4dnt4hdXgGBhEZpFrLUwRXEA','01a2ecba-3bfd-7778-9f0e-dabfd59181eb',NULL,NULL,'2027-01-06T20:39:17.755Z'),
('vE0fZoAm0RAXIlHdfC6Fh7qaKKVqktR2bpPkZTAK1o0','01a2ecba-3c17-714e-9ce3-1c1f87904812',NULL,NULL,'2027-01-06T20:39:17.782Z'),
('JS6eZJKLpJxM0jncoD3Nj8IFf9txlFCKfu9wG5nhiLY','01a2ecba-3c31-7159-825e-11ab71cb07e0',NULL,NULL,'2027-01-06T20:39:17.807Z');
insert into "classes" values
('01a2ecba-3a12-757d-892a-20d5ae60ba28','Gymnasium am Park',2027,'Q2','Europe/Berlin','AnAI3vYhNESXC-J-VL7w','2027-01-06T20:39:17.263Z','EUR',NULL);
insert into "memberships" values
('01a2ecba-3a12-757d-892a-2674a259f03e','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-39f6-737e-ab5f-a1148d77c311','organiser',0,NULL,NULL,'2027-01-06T20:39:17.263Z',0),
('01a2ecba-3a3a-7681-ab6e-e08998ec6a93','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a36-73ab-a279-c0cb9669b8f1','member',0,NULL,NULL,'2027-01-06T20:39:17.300Z',0),
('01a2ecba-3a62-7247-b3b7-3d1eee44efab','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a61-710d-86a6-be29ef0bc6a0','member',0,NULL,NULL,'2027-01-06T20:39:17.343Z',0),
('01a2ecba-3a89-77d8-a313-dabb9f705368','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a87-74db-82a8-6f732b7a83fe','member',0,NULL,NULL,'2027-01-06T20:39:17.381Z',0),
('01a2ecba-3aad-7300-9ecd-687f74bcc86a','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3aab-7348-bb6c-f0728e4081c5','member',0,NULL,NULL,'2027-01-06T20:39:17.417Z',0),
('01a2ecba-3acf-77db-a99c-c807744eeb46','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3acd-7689-8b85-d9266cb976b6','member',0,NULL,NULL,'2027-01-06T20:39:17.452Z',0),
('01a2ecba-3aec-70da-b6ec-e2ec1bb0eb0c','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3aeb-742a-8604-a3ccba1a7b99','member',0,NULL,NULL,'2027-01-06T20:39:17.481Z',0),
('01a2ecba-3b07-71a9-87e3-b4cf3057b670','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b06-73df-bf1f-c8f5db838652','member',0,NULL,NULL,'2027-01-06T20:39:17.508Z',0),
('01a2ecba-3b25-7194-bf11-3bb97f2a1b7c','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b24-73cc-883b-ae4292ce30d2','member',0,NULL,NULL,'2027-01-06T20:39:17.538Z',0),
('01a2ecba-3b41-70b2-9c2d-b79071895eed','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b3f-7443-91ff-c9153a72eaaf','member',0,NULL,NULL,'2027-01-06T20:39:17.566Z',0),
('01a2ecba-3b5c-734a-925b-3a5a17059d22','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b5b-7188-980d-27b8d538663a','member',0,NULL,NULL,'2027-01-06T20:39:17.594Z',0),
('01a2ecba-3b78-7554-90b0-b8075b0f9596','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b76-77e1-b915-57ec4979e538','member',0,NULL,NULL,'2027-01-06T20:39:17.620Z',0),
('01a2ecba-3b94-768e-884e-52b97d86dce8','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b92-7159-9c25-89dd91aec8e2','member',0,NULL,NULL,'2027-01-06T20:39:17.649Z',0),
('01a2ecba-3bb2-700a-bb11-32f48cee4cb9','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3bb0-771f-bda6-958a2d5b0c9d','member',0,NULL,NULL,'2027-01-06T20:39:17.679Z',0),
('01a2ecba-3bcc-7448-aa20-a46fad3b2ecb','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3bcb-7623-ad86-de9f58289b09','member',0,NULL,NULL,'2027-01-06T20:39:17.705Z',0),
('01a2ecba-3be6-711c-b646-a01342f1ec43','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3be4-7680-bde1-0d7015093aa6','member',0,NULL,NULL,'2027-01-06T20:39:17.731Z',0),
('01a2ecba-3bfe-736f-ba2d-774cb145d2c9','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3bfd-7778-9f0e-dabfd59181eb','member',0,NULL,NULL,'2027-01-06T20:39:17.755Z',0),
('01a2ecba-3c18-768f-8160-67dc04ab3e27','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3c17-714e-9ce3-1c1f87904812','member',0,NULL,NULL,'2027-01-06T20:39:17.782Z',0);
insert into "timers" values
('01a2ecba-3a12-757d-892a-20d5ae60ba28','roundClosed','','2027-01-10T19:00:00.000Z'),
('01a2ecba-3a12-757d-892a-20d5ae60ba28','orderReminder','','2027-01-09T19:00:00.000Z'),
('01a2ecba-3a12-757d-892a-20d5ae60ba28','orderConfirmation','01a2ecba-3a61-710d-86a6-be29ef0bc6a0','2027-01-06T20:41:17.880Z'),
('01a2ecba-3a12-757d-892a-20d5ae60ba28','orderConfirmation','01a2ecba-3a87-74db-82a8-6f732b7a83fe','2027-01-06T20:41:17.894Z'),
('01a2ecba-3a12-757d-892a-20d5ae60ba28','orderConfirmation','01a2ecba-3aab-7348-bb6c-f0728e4081c5','2027-01-06T20:41:17.905Z'),
('01a2ecba-3a12-757d-892a-20d5ae60ba28','orderConfirmation','01a2ecba-3acd-7689-8b85-d9266cb976b6','2027-01-06T20:41:17.916Z'),
('01a2ecba-3a12-757d-892a-20d5ae60ba28','orderConfirmation','01a2ecba-3aeb-742a-8604-a3ccba1a7b99','2027-01-06T20:41:17.937Z'),
('01a2ecba-3a12-757d-892a-20d5ae60ba28','orderConfirmation','01a2ecba-3b06-73df-bf1f-c8f5db838652','2027-01-06T20:41:17.943Z'),
('01a2ecba-3a12-757d-892a-20d5ae60ba28','orderConfirmation','01a2ecba-3b24-73cc-883b-ae4292ce30d2','2027-01-06T20:41:17.956Z'),
('01a2ecba-3a12-757d-892a-20d5ae60ba28','orderConfirmation','01a2ecba-3b3f-7443-91ff-c9153a72eaaf','2027-01-06T20:41:17.968Z'),
('01a2ecba-3a12-757d-892a-20d5ae60ba28','orderConfirmation','01a2ecba-3b5b-7188-980d-27b8d538663a','2027-01-06T20:41:17.976Z'),
('01a2ecba-3a12-757d-892a-20d5ae60ba28','orderConfirmation','01a2ecba-3b76-77e1-b915-57ec4979e538','2027-01-06T20:41:17.988Z'),
('01a2ecba-3a12-757d-892a-20d5ae60ba28','orderConfirmation','01a2ecba-3b92-7159-9c25-89dd91aec8e2','2027-01-06T20:41:18.000Z'),
('01a2ecba-3a12-757d-892a-20d5ae60ba28','orderConfirmation','01a2ecba-3bb0-771f-bda6-958a2d5b0c9d','2027-01-06T20:41:18.007Z'),
('01a2ecba-3a12-757d-892a-20d5ae60ba28','orderConfirmation','01a2ecba-39f6-737e-ab5f-a1148d77c311','2027-01-06T20:41:18.013Z'),
('01a2ecba-3a12-757d-892a-20d5ae60ba28','unusedPrintFile','01a2ecba-3db9-771c-95e4-5f7c066d627a','2027-01-07T20:39:18.322Z'),
('01a2ecba-3a12-757d-892a-20d5ae60ba28','pollCloses','01a2ecba-3f14-775d-b736-db8337ecad2e','2027-01-15T20:39:18.544Z'),
('01a2ecba-3a12-757d-892a-20d5ae60ba28','unusedPrintFile','01a2ecba-3f8b-71dc-a914-84462bff6d60','2027-01-07T20:39:18.717Z'),
('01a2ecba-3a12-757d-892a-20d5ae60ba28','pollCloses','01a2ecba-410d-767e-a64e-1a6516c4d7bf','2027-01-09T20:39:19.047Z'),
('01a2ecba-3a12-757d-892a-20d5ae60ba28','unusedDocument','01a2ecba-4628-709f-964c-645fea3d06ed','2027-01-07T20:39:20.368Z'),
('01a2ecba-3a12-757d-892a-20d5ae60ba28','reports','','2027-01-06T20:49:21.708Z');
insert into "rateCounts" values
('GnQuC9OmQymcuKbFPtiOeam2UBS5dAVmdNHxFyqmRho',0,'2027-01-06T20:49:17.205Z'),
('V5cfQL-69ND00vzTlZdti9efKIYiZ7_JUoxnWlq8FFE',0,'2027-01-06T20:49:17.205Z'),
('R-xNI-egpv_9Enygdyk61Z6pNN8JAJWBdiVn6VCMV4Y',0,'2027-01-06T20:49:17.205Z'),
('4FWGThcbH_3UNCMK33wFCTKVidXD5BC99qK9yM5inuA',0,'2027-01-06T20:49:17.287Z'),
('1OBGc3Yl8GwXjivAHoyTeCE-fKEfESmYp41q-nvJs1s',0,'2027-01-06T20:49:17.287Z'),
('ZwBVBJZWctESEEX31miJNPS2yVCCPhTyFeuqTwkfACY',0,'2027-01-06T20:49:17.332Z'),
('sI6namurkW41nljZ3W10QBjck6w93vaRCXlYRY9ESjk',0,'2027-01-06T20:49:17.332Z'),
('DpCa3UcezH4NhlX_HRR2V5KLFXql6aRdKpw2XEjmCoI',0,'2027-01-06T20:49:17.369Z'),
('Wxv-zSD-2voifW36yvN4VAq9m8g8E417Ux48YW4L6M4',0,'2027-01-06T20:49:17.369Z'),
('-dQ3mndv1i6XkbwxX8Or9GPyT9IEZriwfxGKzkrH87s',0,'2027-01-06T20:49:17.407Z'),
('ZmbTSxumIdfTD1ZqUsUHeYu7nfdFmZYAuEEImIVNvd4',0,'2027-01-06T20:49:17.407Z'),
('xgQx4SiLNn9W89qaoqw4ncmxgIN6A603eYRIzjvDjcE',0,'2027-01-06T20:49:17.442Z'),
('W1T-fI8ZB_bOPFnsOu0r9T0wVX6G_nDWcLQZw3TbAzI',0,'2027-01-06T20:49:17.442Z'),
('y2PA2fBAvJKq13ZU1zQynqdhnZmeGP9agZGpKO9lqGs',0,'2027-01-06T20:49:17.473Z'),
('t54rLTnQba0YnxrCW26hylFjvhQSwaOlf9uzPgzotn8',0,'2027-01-06T20:49:17.473Z'),
('ECcy3sxi0dKr-4TIEv6_IWPG-dQhBv--6YrPC6NhSjY',0,'2027-01-06T20:49:17.501Z'),
('u3b4Vjv3hOGluUuCDnPPTOroEi4tFfGbU607QLdjbk8',0,'2027-01-06T20:49:17.501Z'),
('ShVfN0DCI_H9zoaIdqMQlyfNdNEGaCBOxZOoy3ZhMiA',0,'2027-01-06T20:49:17.530Z'),
('GNs8ZTkkvfA5n3R9YKU3mNgZILZelaU338aQHzndRsM',0,'2027-01-06T20:49:17.530Z'),
('SpcZrnUBcIu7pg09PWpAPiH5Y6U2NMq5mpNJgcxuA3Y',0,'2027-01-06T20:49:17.559Z'),
('hYOK3FDTh0R1TQ4dG7YPWYJCcrXJVVoD9AnyQMBoZyg',0,'2027-01-06T20:49:17.559Z'),
('KLE9v0xoD6hMtt_pbqRkc53ImnDXPZGYQU43gWxeHPM',0,'2027-01-06T20:49:17.587Z'),
('i8P-JSjAMlX6r_1LPsp7wOT2-s0RbSSA_9ipRo1lJA8',0,'2027-01-06T20:49:17.587Z'),
('V_Ipi8_jZ6HV4icP8Ork1_-wb5CgfI3kiTQeTfhWb5U',0,'2027-01-06T20:49:17.613Z'),
('OB8pv3BCcAykyL8kfU9ZNc9NnCcqtVDUkom04gDpUa0',0,'2027-01-06T20:49:17.613Z'),
('9Z7ot85KOXpUYLEBgg-3I_qLmwkVnsZNlwzAB1ohjjQ',0,'2027-01-06T20:49:17.641Z'),
('7RRDbvu_BzDrHmT30CdnkG5q2323vmnsJ62Q1hENhRI',0,'2027-01-06T20:49:17.641Z'),
('tW1CVmJC3ET1ylMOmDsuzcwxc_AZZxh7QCtj12MFOz4',0,'2027-01-06T20:49:17.667Z'),
('Fctx9vyEP7TWM35Lm7Tb-HjIUPhW8sMZuSqL8VdY3-k',0,'2027-01-06T20:49:17.667Z'),
('OG7xMcbBvXLhpUeHVPBnJq_bU1cWRjYmASuy4czTVMA',0,'2027-01-06T20:49:17.698Z'),
('NLZYzCrNmL2jfPr4ATaM5cgGqi3-njXZW9PV-iCGGR8',0,'2027-01-06T20:49:17.698Z'),
('ONLYHxdzAa_7MV3YOpeosVHW01s0Dcqc-dXSzxSGr-k',0,'2027-01-06T20:49:17.724Z'),
('sGbjRqniRFMMG0whR6Z48cbDBPQ0gAkF-sor00jju8s',0,'2027-01-06T20:49:17.724Z'),
('qs8bCvrrb3vhbSywe0q3V4camDXGsc2VV5m-SVDz7cI',0,'2027-01-06T20:49:17.749Z'),
('JP5qFQTjETuAXHgn0yWTX3feS7Vld4W6S8I7mVPlxLc',0,'2027-01-06T20:49:17.749Z'),
('unusJsaCgBOITiA47I6BGnGuOma7EWQyp1kRil83D5A',0,'2027-01-06T20:49:17.774Z'),
('I22jb4XVQLEoLkW8MFJepGdTeHXeTca2ERp_REXFn_Y',0,'2027-01-06T20:49:17.774Z'),
('cMwBaJEXuF3scoyRNOhrv27kXWi-N0x7MhTnOODsQrU',0,'2027-01-06T20:49:17.800Z'),
('E2rtzZo8-ex6zttrYdtvPkI5bdAcYG70vHB44j0TDV0',0,'2027-01-06T20:49:17.800Z'),
('k95mpvCzMbGQ6X-fEYZ20vCwsfO9yOlvNLWPNKTcumY',1,'2027-01-06T21:39:17.855Z'),
('hPtw_LkpS_jCCL6H1ii99wnIdekVH98j_wabTon9igo',2,'2027-01-07T20:39:18.724Z'),
('5ofWJGY64As-t65LijxpNc3MzHtSVE1xJEapInkanDg',2,'2027-01-07T20:39:21.671Z');
insert into "clothingItems" values
('01a2ecba-3c44-763f-8ae1-a24ed5f6508f','01a2ecba-3a12-757d-892a-20d5ae60ba28','Hoodie','hoodie',3490,'[{"id":"XLrxBhAY","name":"XS","swatch":null,"unavailable":false},{"id":"3j3bis2i","name":"S","swatch":null,"unavailable":false},{"id":"pgfeAC6q","name":"M","swatch":null,"unavailable":false},{"id":"EK0d8OSh","name":"L","swatch":null,"unavailable":false},{"id":"AJ0knVek","name":"XL","swatch":null,"unavailable":false},{"id":"PN9kqJ_J","name":"XXL","swatch":null,"unavailable":false,"surchargeCents":300},{"id":"ev76hVIZ","name":"3XL","swatch":null,"unavailable":false,"surchargeCents":300}]','[{"id":"mXlY7HwQ","name":"Navy","swatch":"#1f2c4d","unavailable":false},{"id":"6J_SkWoR","name":"Black","swatch":"#1b1b1f","unavailable":false},{"id":"OOZHApfL","name":"Burgundy","swatch":"#6e1f32","unavailable":false},{"id":"GfittyRV","name":"Sage","swatch":"#a9bba0","unavailable":false},{"id":"9-pH7Nks","name":"White","swatch":"#fafafa","unavailable":false}]','Unisex and roomy. Between two sizes, take the smaller.','HD-280','Motto on the front, all names on the back',25,0,1,2,'01a2ecba-3a16-74b9-960f-edeea92dc57a','01a2ecba-3c50-71ec-94d7-80518f4bf876','{"label":"Nickname on the sleeve","maxLength":12,"surchargeCents":350}','{"unit":"cm","rows":[{"size":"XS","chest":"49","length":"64"},{"size":"S","chest":"53","length":"67"},{"size":"M","chest":"57","length":"70"},{"size":"L","chest":"61","length":"73"},{"size":"XL","chest":"65","length":"76"},{"size":"XXL","chest":"69","length":"79"},{"size":"3XL","chest":"73","length":"82"}]}',0,NULL),
('01a2ecba-3c4f-779d-812c-ef27d2f1f542','01a2ecba-3a12-757d-892a-20d5ae60ba28','T-shirt','tShirt',1490,'[{"id":"Fso-If1f","name":"XS","swatch":null,"unavailable":false},{"id":"DOX3GLWk","name":"S","swatch":null,"unavailable":false},{"id":"5Cdcffem","name":"M","swatch":null,"unavailable":false},{"id":"_wj9LZ5p","name":"L","swatch":null,"unavailable":false},{"id":"3a-UNiCL","name":"XL","swatch":null,"unavailable":false},{"id":"vDWXJVAP","name":"XXL","swatch":null,"unavailable":false},{"id":"FL8CdV7E","name":"3XL","swatch":null,"unavailable":false}]','[{"id":"5VJLFkAs","name":"White","swatch":"#fafafa","unavailable":false},{"id":"o5zEtqIx","name":"Black","swatch":"#1b1b1f","unavailable":false},{"id":"l0Oajjkq","name":"Sky blue","swatch":"#a6cbe8","unavailable":false}]','Organic cotton, regular fit.','TS-150','Motto on the front',25,0,2,1,'01a2ecba-3a16-74b9-960f-edeea92dc57a','01a2ecba-3c50-71ec-94d7-80518f4bf876',NULL,NULL,0,NULL),
('01a2ecba-3c59-731b-b2a1-1752fd09e307','01a2ecba-3a12-757d-892a-20d5ae60ba28','Tote bag','bag',650,'[{"id":"d2Zgcld4","name":"One size","swatch":null,"unavailable":false}]','[{"id":"Hpp0SN9b","name":"Natural","swatch":"#f1e9d6","unavailable":false},{"id":"s9EfOkSo","name":"Black","swatch":"#1b1b1f","unavailable":false}]','','BG-101','',NULL,0,3,1,'01a2ecba-3a16-74b9-960f-edeea92dc57a',NULL,NULL,NULL,0,NULL);
insert into "roundChanges" values
('01a2ecba-3c62-703d-8282-6e37c6b9ed60','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-39f6-737e-ab5f-a1148d77c311','opened','2027-01-10T19:00:00.000Z','2027-01-06T20:39:17.855Z','01a2ecba-3a16-74b9-960f-edeea92dc57a');
insert into "guests" values
('01a2ecba-3d04-71a9-a465-e1e2074568d3','01a2ecba-3a12-757d-892a-20d5ae60ba28','Katrin','Lehmann');
insert into "orders" values
('01a2ecba-3c7a-729f-a15d-b39f48adf984','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a61-710d-86a6-be29ef0bc6a0',NULL,NULL,'01a2ecba-3c44-763f-8ae1-a24ed5f6508f','3j3bis2i','mXlY7HwQ',1,'active',3840,1,'2027-01-06T20:39:17.880Z','Lenchen',0),
('01a2ecba-3c82-71b6-ab0c-27f1251a5e77','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a61-710d-86a6-be29ef0bc6a0',NULL,NULL,'01a2ecba-3c4f-779d-812c-ef27d2f1f542','DOX3GLWk','5VJLFkAs',1,'active',1490,1,'2027-01-06T20:39:17.889Z',NULL,0),
('01a2ecba-3c88-715d-a18a-8809b0dbbf98','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a87-74db-82a8-6f732b7a83fe',NULL,NULL,'01a2ecba-3c44-763f-8ae1-a24ed5f6508f','pgfeAC6q','OOZHApfL',1,'active',3490,1,'2027-01-06T20:39:17.894Z',NULL,0),
('01a2ecba-3c8d-743b-bdad-5884b1bbd6e4','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a87-74db-82a8-6f732b7a83fe',NULL,NULL,'01a2ecba-3c59-731b-b2a1-1752fd09e307','d2Zgcld4','Hpp0SN9b',1,'active',650,1,'2027-01-06T20:39:17.900Z',NULL,0),
('01a2ecba-3c92-71fb-a37f-7216d799a193','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3aab-7348-bb6c-f0728e4081c5',NULL,NULL,'01a2ecba-3c44-763f-8ae1-a24ed5f6508f','EK0d8OSh','6J_SkWoR',1,'active',3490,1,'2027-01-06T20:39:17.905Z',NULL,0),
('01a2ecba-3c97-7430-8c48-9bf20647f32e','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3aab-7348-bb6c-f0728e4081c5',NULL,NULL,'01a2ecba-3c4f-779d-812c-ef27d2f1f542','_wj9LZ5p','o5zEtqIx',1,'active',1490,1,'2027-01-06T20:39:17.910Z',NULL,0),
('01a2ecba-3c9d-76fc-a1a6-ce106fe19ab3','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3acd-7689-8b85-d9266cb976b6',NULL,NULL,'01a2ecba-3c44-763f-8ae1-a24ed5f6508f','XLrxBhAY','GfittyRV',1,'active',3490,1,'2027-01-06T20:39:17.916Z',NULL,0),
('01a2ecba-3ca4-7038-a43d-66caccf710e6','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3acd-7689-8b85-d9266cb976b6',NULL,NULL,'01a2ecba-3c4f-779d-812c-ef27d2f1f542','Fso-If1f','5VJLFkAs',1,'active',1490,1,'2027-01-06T20:39:17.923Z',NULL,0),
('01a2ecba-3caa-767a-8bc3-3b3783951f4c','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3acd-7689-8b85-d9266cb976b6',NULL,NULL,'01a2ecba-3c59-731b-b2a1-1752fd09e307','d2Zgcld4','Hpp0SN9b',1,'active',650,1,'2027-01-06T20:39:17.930Z',NULL,0),
('01a2ecba-3cb1-71ba-8b25-256ea202e7ab','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3aeb-742a-8604-a3ccba1a7b99',NULL,NULL,'01a2ecba-3c44-763f-8ae1-a24ed5f6508f','AJ0knVek','mXlY7HwQ',1,'active',3840,1,'2027-01-06T20:39:17.937Z','Käpt’n Finn',0),
('01a2ecba-3cb8-71be-9708-de07471dac26','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b06-73df-bf1f-c8f5db838652',NULL,NULL,'01a2ecba-3c44-763f-8ae1-a24ed5f6508f','3j3bis2i','GfittyRV',1,'active',3490,1,'2027-01-06T20:39:17.943Z',NULL,0),
('01a2ecba-3cbe-70b9-95f8-15eaea958350','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b06-73df-bf1f-c8f5db838652',NULL,NULL,'01a2ecba-3c59-731b-b2a1-1752fd09e307','d2Zgcld4','s9EfOkSo',1,'active',650,1,'2027-01-06T20:39:17.950Z',NULL,0),
('01a2ecba-3cc4-775e-99bc-73ca9f6cf7dd','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b24-73cc-883b-ae4292ce30d2',NULL,NULL,'01a2ecba-3c44-763f-8ae1-a24ed5f6508f','EK0d8OSh','mXlY7HwQ',1,'active',3490,1,'2027-01-06T20:39:17.956Z',NULL,0),
('01a2ecba-3ccb-7158-b39f-fa22856d1df3','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b24-73cc-883b-ae4292ce30d2',NULL,NULL,'01a2ecba-3c4f-779d-812c-ef27d2f1f542','_wj9LZ5p','l0Oajjkq',1,'active',1490,1,'2027-01-06T20:39:17.962Z',NULL,0),
('01a2ecba-3cd1-737f-bc76-1727bf7016be','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b3f-7443-91ff-c9153a72eaaf',NULL,NULL,'01a2ecba-3c44-763f-8ae1-a24ed5f6508f','pgfeAC6q','mXlY7HwQ',1,'active',3490,1,'2027-01-06T20:39:17.968Z',NULL,0),
('01a2ecba-3cd8-7076-84a3-b18aa087a792','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b5b-7188-980d-27b8d538663a',NULL,NULL,'01a2ecba-3c44-763f-8ae1-a24ed5f6508f','PN9kqJ_J','6J_SkWoR',1,'active',3790,1,'2027-01-06T20:39:17.976Z',NULL,0),
('01a2ecba-3cdf-75e3-84b8-72bf1aec849e','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b5b-7188-980d-27b8d538663a',NULL,NULL,'01a2ecba-3c4f-779d-812c-ef27d2f1f542','vDWXJVAP','5VJLFkAs',1,'active',1490,1,'2027-01-06T20:39:17.982Z',NULL,0),
('01a2ecba-3ce5-705b-8812-28688f727f52','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b76-77e1-b915-57ec4979e538',NULL,NULL,'01a2ecba-3c44-763f-8ae1-a24ed5f6508f','pgfeAC6q','OOZHApfL',1,'active',3490,1,'2027-01-06T20:39:17.988Z',NULL,0),
('01a2ecba-3ceb-76ef-82d9-9f463727c990','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b76-77e1-b915-57ec4979e538',NULL,NULL,'01a2ecba-3c59-731b-b2a1-1752fd09e307','d2Zgcld4','Hpp0SN9b',1,'active',650,1,'2027-01-06T20:39:17.994Z',NULL,0),
('01a2ecba-3cf1-756e-b5c9-ac4b010f881c','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b92-7159-9c25-89dd91aec8e2',NULL,NULL,'01a2ecba-3c44-763f-8ae1-a24ed5f6508f','EK0d8OSh','mXlY7HwQ',1,'active',3490,1,'2027-01-06T20:39:18.000Z',NULL,0),
('01a2ecba-3cf7-7638-8789-1f1481229bb8','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3bb0-771f-bda6-958a2d5b0c9d',NULL,NULL,'01a2ecba-3c4f-779d-812c-ef27d2f1f542','5Cdcffem','l0Oajjkq',1,'active',1490,1,'2027-01-06T20:39:18.007Z',NULL,0),
('01a2ecba-3cfd-767e-814c-fa30bfa45a72','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-39f6-737e-ab5f-a1148d77c311',NULL,NULL,'01a2ecba-3c44-763f-8ae1-a24ed5f6508f','EK0d8OSh','mXlY7HwQ',1,'active',3490,1,'2027-01-06T20:39:18.013Z',NULL,0),
('01a2ecba-3d03-77e0-baa7-e593b2785486','01a2ecba-3a12-757d-892a-20d5ae60ba28',NULL,'01a2ecba-3d04-71a9-a465-e1e2074568d3','01a2ecba-39f6-737e-ab5f-a1148d77c311','01a2ecba-3c44-763f-8ae1-a24ed5f6508f','pgfeAC6q','mXlY7HwQ',1,'active',3490,1,'2027-01-06T20:39:18.019Z',NULL,0);
insert into "mottos" values
('de-abidas','ABIdas','{years} Jahre Trainingsanzug. Sportzeug trotzdem vergessen.
Drei schiefe Neonstriche laufen die Ärmel hinunter, wie eben erst markiert.
Anspielung auf Adidas.','["brands","sport"]','de',1,'["Adidas","Sneaker","Streetwear","Sportmarke","Trainingsanzug","Schuhe","cool","lässig"]',1,1),
('de-abiletten','ABIletten','{years} Jahre eine Schlappe nach der anderen. Mit Socken.
Zwei gestreifte Badeschlappen mit Tennissocken stehen verlassen vor dem Schultor.
Anspielung auf die Adilette.','["brands","selfMockery"]','de',1,'["Adiletten","Badelatschen","Adilette","Adidas","Schlappen","Socken","chillen","Sommer","chill","entspannt","summer","lustig","witzig","Humor","funny"]',1,1),
('de-abicetamol','ABIcetamol','{years} Jahre Kopfschmerzen, immer pünktlich zur Klausur.
Eine Tablettenschachtel mit Blister, im Beipackzettel stehen die Namen als Wirkstoffe.','["brands","science"]','de',0,'["Paracetamol","Medizin","Tablette","Apotheke","Kopfschmerzen","Medikament","medicine","lustig","witzig","Humor","funny"]',1,1),
('de-abiprofen','ABIprofen','{years} Jahre Schmerzen, und das Sekretariat hatte nur ein Kühlpack.
Eine Packung mit dem Aufdruck „{year} mg akut“, die Kurse als Nebenwirkungen.','["brands","science"]','de',0,'["Ibuprofen","Medizin","Tablette","Apotheke","Arzt","Kater","medicine","doctor","lustig","witzig","Humor","funny"]',1,1),
('de-abikea','ABIKEA','{years} Jahre ohne Anleitung. Paar Schrauben locker, aber steht.
Eine wortlose Aufbauanleitung für das Zeugnis, bei der am Ende drei Schrauben übrig sind.
Anspielung auf IKEA.','["brands","selfMockery"]','de',1,'["IKEA","Schweden","Möbel","Handwerk","Umzug","Köttbullar","Handwerker","Ausbildung","lustig","witzig","Humor","funny"]',1,1),
('de-abizon-prime','ABIzon Prime','{years} Jahre Lieferzeit. Die Lösungen lagen beim Nachbarn.
Kartonbrauner Hoodie mit Paketband und einer Sendungsverfolgung seit der Einschulung.
Anspielung auf Amazon.','["brands","tech"]','de',1,'["Amazon","Paket","Shopping","Lieferung","DHL","Post","lustig","witzig","Humor","funny"]',1,1),
('de-deutsche-abi-bahn','Deutsche ABI-Bahn','Ankunft nach {years} Jahren. Den Anschluss verloren wir in Mathe.
Eine blaue Anzeigetafel mit allen Namen, Zielen und Verspätungsgründen.
Anspielung auf die Deutsche Bahn.','["brands","travel"]','de',1,'["Deutsche Bahn","DB","Zug","Verspätung","ICE","Bahnhof","Deutschlandticket","train","Bahn","late","zu spät","lustig","witzig","Humor","funny"]',0,1),
('de-mcabi','McABI','{years} Jahre so einsatzbereit wie die Eismaschine.
Eine rote Pommestüte voller Bleistifte, der Kassenbon listet die Namen.
Anspielung auf McDonald''s.','["brands","food"]','de',1,'["McDonalds","Burger","McDonald''s","Pommes","Fast Food","Mäcces","Happy Meal","fries","Kartoffel","Junkfood","lustig","witzig","Humor","funny"]',1,1),
('de-abi-meal','HABI Meal','Wenig Inhalt, aber Hauptsache, es gibt was zum Mitnehmen.
Eine rote Pappbox mit Henkeln und Lächeln, jede Person ist eine Sammelfigur.
Anspielung auf das Happy Meal.','["brands","food"]','de',1,'["McDonalds","Fast Food","Happy Meal","Burger","Nuggets","Kindheit","Junkfood","childhood","Kindheitshelden","lustig","witzig","Humor","funny"]',0,1),
('de-red-abi','Red ABI','Flügel gab''s keine. Nur Herzrasen in der ersten Stunde.
Eine blau-silberne Dose mit Flügeln aus Karteikarten.
Anspielung auf Red Bull.','["brands","food"]','de',1,'["Energy Drink","Koffein","Red Bull","Dose","Monster","wach","cool","lässig"]',0,1),
('de-abitella','ABItella','{years} Jahre dick aufgetragen. Kann Spuren von Wissen enthalten.
Ein leer gekratztes Glas, auf dessen Etikett die ganze Stufe als Zutatenliste steht.
Anspielung auf Nutella.','["brands","food"]','de',1,'["Nutella","Schokolade","Frühstück","Brot","süß","chocolate","breakfast","cute","niedlich","lustig","witzig","Humor","funny"]',1,1),
('de-abi-sport','Quadratisch, praktisch, ABI','{years} Jahre geknickt, aber immer von der Schokoladenseite.
Ein Turm bunter Schokoquadrate, jeder Kurs ist eine eigene Sorte.
Anspielung auf Ritter Sport.','["brands","food"]','de',1,'["Schokolade","Süßigkeiten","Ritter Sport","Milka","bunt","chocolate","candy","sweets","lustig","witzig","Humor","funny"]',0,1),
('de-abi-nord-abi-sued','ALDI Jahre fürs ABI','In jeder Freistunde da. Der Backautomat wird uns vermissen.
Ein Discounterprospekt, in dem jede Person ein Angebot der Woche ist.
Anspielung auf Aldi.','["brands"]','de',1,'["Aldi","Supermarkt","Discounter","Lidl","einkaufen","Angebot","Kasse","lustig","witzig","Humor","funny"]',0,1),
('de-abirando','ABIrando','{years} Jahre unterwegs. Kalt und durchgeschüttelt, aber geliefert.
Ein oranger Würfelrucksack auf dem Rücken, die Route endet am Schultor.
Anspielung auf Lieferando.','["brands","food"]','de',1,'["Lieferdienst","Pizza","Lieferando","bestellen","Fahrrad","App","cycling","lustig","witzig","Humor","funny"]',0,1),
('de-abi-kleinanzeigen','ABI Kleinanzeigen','{years} Jahre Wissen, wie neu, nie benutzt. Was letzte Note?
Eine Anzeige mit unscharfem Foto vom Mathebuch: zu verschenken, nur Abholung.
Anspielung auf Kleinanzeigen.','["brands","tech"]','de',1,'["eBay","Vinted","Kleinanzeigen","Secondhand","Flohmarkt","Meme","lustig","witzig","Humor","funny"]',0,1),
('de-abibnb','ABIbnb','{years} Jahre gewohnt. Kein WLAN, Gastgeber laut. Zwei Sterne.
Die Schule als Unterkunftsanzeige mit echten Gästebewertungen zu WLAN, Heizung und Frühstück.
Anspielung auf Airbnb.','["brands","travel"]','de',1,'["Airbnb","Hotel","Bewertung","Urlaub","Check-out","holiday","vacation","Ferien","lustig","witzig","Humor","funny"]',0,1),
('de-abi-tuev','ABI-TÜV','Erhebliche Mängel, oben kein Licht. Plakette trotzdem gekriegt.
Eine Prüfplakette auf der Brust, hinten der Mängelbericht der Stufe.
Anspielung auf den TÜV.','["brands","selfMockery"]','de',1,'["TÜV","Auto","Werkstatt","Führerschein","Prüfung","car","fahren","lustig","witzig","Humor","funny"]',0,1),
('de-yippie-jaja-yippie-abi','Yippie jaja, yippie ABI','{years} Jahre Pfusch am Bau. Abgenommen wurde es trotzdem.
Oranger Arbeitshoodie mit Zollstock am Ärmel und Farbspritzern.
Anspielung auf Hornbach.','["brands"]','de',1,'["Baumarkt","Handwerk","Hornbach","Baustelle","OBI","Werkzeug","Handwerker","Ausbildung","lustig","witzig","Humor","funny"]',0,1),
('de-stabilo','StABIlo','{years} Jahre alles markiert, nichts gemerkt.
Ein neongelber Strich quer über die Brust, hinten ist jeder Name markiert.
Anspielung auf Stabilo.','["brands","school"]','de',1,'["Textmarker","Stift","Stabilo","Neon","lernen","Lernzettel","lustig","witzig","Humor","funny"]',1,1),
('de-abicrombie-finish','ABIcrombie & Finish','{years} Jahre im Dunkeln getappt, aber gut dabei gerochen.
Collegebuchstaben aus Filz mit einem kleinen Elch auf der Brust.
Anspielung auf Abercrombie & Fitch.','["brands"]','de',1,'["Mode","College","Abercrombie & Fitch","2000er","Elch","fashion","Klamotten","2000s","cool","lässig"]',0,1),
('de-gut-guenstig-bestanden','Gut & günstig zum ABI','Gleiches Zeugnis wie die Streber, halber Aufwand.
Weiße Billigverpackung mit rotem Preisschild, die Namen stehen als Zutatenliste hinten.
Anspielung auf Gut & Günstig.','["brands","selfMockery"]','de',1,'["Supermarkt","Edeka","Eigenmarke","Discounter","sparen","Schnitt","lustig"]',0,1),
('de-heute-abi-spaeter-zahlen','Heute ABI, später zahlen','{years} Jahre alles aufgeschoben. Die Rechnung kommt im Studium.
Ein rosa Bezahlknopf, darunter ein Ratenplan mit allen Fächern.
Anspielung auf Klarna.','["brands","tech"]','de',1,'["Klarna","Raten","Shopping","Schulden","aufschieben","App","lustig"]',0,1),
('de-abi-auf-temu-bestellt','ABI auf Temu bestellt','{years} Jahre Versand, und auf dem Foto sah der Schnitt besser aus.
Ein zerknautschtes oranges Päckchen, daneben „bestellt“ und „bekommen“ im Vergleich.
Anspielung auf Temu.','["brands","selfMockery"]','de',1,'["Temu","Wish","Shein","billig","Paket","Meme","lustig","witzig","Humor","funny"]',0,1),
('de-danke-taschenrechner','Danke, Taschenrechner','Er hat das Abi gemacht. Wir haben ihn nur getragen.
Ein Taschenrechner mit Doktorhut, dessen Tasten die Initialen der Stufe zeigen.','["brands","school"]','de',0,'["Taschenrechner","GTR","rechnen","Error","Nerd","lustig","witzig","Humor","funny"]',0,1),
('de-flixabi','FlixABI','{years} Jahre Fahrt, kein WLAN, Klo defekt. Aber angekommen.
Ein knallgrüner Fernbus mit einem Gesicht in jedem Fenster.
Anspielung auf FlixBus.','["brands","travel"]','de',1,'["FlixBus","Fernbus","Reisebus","Autobahn","Raststätte","lustig","witzig","Humor","funny"]',0,1),
('de-habibi','HABIbi','Als Fremde eingeschult, als Familie rausgeschmissen.
Ein großes Herz aus dem Wort „Freundschaft“ in allen Sprachen, die in der Stufe gesprochen werden.','["farewell"]','de',0,'["Habibi","Freundschaft","Liebe","Familie","arabisch","Vielfalt","Herz","multikulti","friendship","Freunde","friends","love","family","diversity","emotional","schön","herzlich","sentimental","heartfelt"]',1,1),
('de-habi-end','HABI End','Vor allem für die Lehrer.
Eine Schlusstafel wie im Stummfilm, hinter der die Stufe in den Sonnenuntergang radelt.','["farewell","film"]','de',0,'["Happy End","Ende","Sonnenuntergang","Liebesfilm","ending","Finale","Schluss","sunset","emotional","schön","herzlich","sentimental","heartfelt"]',1,1),
('de-abischied','ABIschied','{years} Jahre wollten wir nach Hause. Jetzt will keiner gehen.
Ein Taschentuch mit gestickten Initialen winkt aus einem Zugfenster.','["farewell"]','de',0,'["Tränen","traurig","vermissen","Tschüss","letzter Schultag","tears","weinen","sad","Wehmut","wehmütig","bittersüß","tiefgründig","goodbye","bye","farewell","Lebewohl","emotional","schön","herzlich","sentimental","heartfelt"]',1,1),
('de-abi-ever-after','HABIly ever after','Das Märchen war: „Ich fang diesmal früher an zu lernen.“
Goldene Schreibschrift auf einem Märchenbuchdeckel, die Namen als Ranke.','["farewell","literature"]','de',0,'["Märchen","Happy End","für immer","Romantik","Hochzeit","fairy tale","romance","romantisch","romantic","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-das-waren-die-guten-alten-zeiten','Das waren die guten alten Zeiten','Und wir haben die ganze Zeit auf die Uhr geguckt.
Eine Wand aus Sofortbildern, jedes von Hand beschriftet.','["farewell"]','de',0,'["Erinnerungen","Nostalgie","Polaroid","Foto","Realschule","ohne Wortspiel","memories","nostalgia","nostalgisch","photo","Fotografie","Kamera","Abschluss","Mittlere Reife","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-morgen-um-acht','Morgen um acht?','{years} Jahre mussten wir das nie fragen.
Eine kleine Uhr über dem Herzen, hinten unser Treffpunkt als Strichzeichnung.','["farewell"]','de',0,'["Freundschaft","vermissen","Alltag","Realschule","ohne Wortspiel","friendship","Freunde","friends","Wehmut","wehmütig","bittersüß","tiefgründig","Abschluss","Mittlere Reife","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-gleicher-himmel-neue-staedte','Gleicher Himmel, neue Städte','Wehe, einer schaltet die Gruppe stumm.
Ein Sternbild verbindet die künftigen Wohnorte, darunter die Koordinaten der Schule.','["farewell","travel"]','de',0,'["Freundschaft","Sterne","Umzug","Heimat","Zukunft","Studium","friendship","Freunde","friends","stars","hometown","poetisch","tiefgründig","future","university","Uni","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-von-der-schultuete-bis-hier','Von der Schultüte bis hier','Mit Süßigkeiten angelockt, {years} Jahre dabehalten.
Vorn das eigene Einschulungsfoto, hinten das Stufenfoto von heute.','["farewell"]','de',0,'["Einschulung","Kindheit","Grundschule","Kinderfoto","erwachsen","Realschule","childhood","Kindheitshelden","Abschluss","Mittlere Reife","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-weisst-du-noch','Weißt du noch?','Den Stoff: nein. Alles andere: für immer.
Eine golden leuchtende Kugel auf der Brust, hinten ein Filmstreifen.','["farewell"]','de',0,'["Erinnerungen","Nostalgie","Gen Z","aesthetic","Foto","memories","nostalgia","nostalgisch","modern","aktuell","trendy","photo","Fotografie","Kamera","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-ein-letzter-sommer','Ein letzter Sommer','Bevor „Kommst du raus?“ vier Stunden Zugfahrt heißt.
Fahrräder liegen am Seeufer, gedruckt wie ein verblichenes Foto.','["farewell"]','de',0,'["Sommer","See","Freunde","Nostalgie","Dorf","Heimat","summer","nostalgia","nostalgisch","hometown","poetisch","tiefgründig","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-alle-anders-alle-abi','Alle anders, alle ABI','{years} Jahre nie einig. Außer bei Entfall.
Ein Regenbogen aus den Fingerabdrücken der ganzen Stufe.','["farewell"]','de',0,'["Vielfalt","Regenbogen","Pride","Toleranz","Zusammenhalt","bunt","queer","diversity","rainbow","together","Gemeinschaft","Team","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-legenden-gehen-nie-ganz','Legenden gehen nie ganz','{years} Jahre. Die halbe Hausordnung gibt es wegen uns.
Eine Ruhmeshalle mit Goldrahmen, in jedem steht ein Name.','["farewell"]','de',0,'["Legenden","Hall of Fame","unvergessen","Helden","Realschule","legends","Abschluss","Mittlere Reife","episch","stolz","epic"]',0,1),
('de-endlich-leider','Endlich. Leider.','{years} Jahre die Tage gezählt. Jetzt fehlen sie.
Vorn steht nur „Endlich.“, hinten nur „Leider.“, kleine Serifenschrift auf Creme.','["farewell","freedom"]','de',0,'["bittersüß","Abschied","vermissen","minimalistisch","schlicht","emotional","Wehmut"]',0,1),
('de-bis-morgen','Bis morgen','{years} Jahre hat das gestimmt.
Zwei Wörter klein über dem Herzen gestickt, hinten das Schultor im Abendlicht.','["farewell","school"]','de',0,'["letzter Schultag","vermissen","traurig","schlicht","Realschule","Matura","emotional","schön","herzlich"]',0,1),
('de-abikalypse','ABIkalypse','Die Schule steht noch. Wir haben unser Bestes gegeben.
Das Schulhaus als überwucherte Ruine, davor die Stufe im Gegenlicht; die Namensliste heißt „Überlebende {year}“.','["film","selfMockery"]','de',0,'["Apokalypse","Weltuntergang","Endzeit","Katastrophe","Zombie","überleben","düster","survival","survivors","Survivor","durchhalten","episch","stolz","epic"]',1,1),
('de-abivengers','ABIvengers','Ein Schnipser, und die Hälfte fehlt. Wie jeden Freitag.
Jeder Leistungskurs bekommt ein eigenes Heldenwappen am Ärmel, das Jahrbuch beginnt als Comicheft.
Anspielung auf Marvels Avengers.','["film"]','de',1,'["Avengers","Marvel","Superhelden","Iron Man","Thor","Hulk","Comic","Kino","superhero","Helden","movie","cinema","episch","stolz","epic"]',1,1),
('de-abitar','ABItar','So oft blaugemacht, die Farbe geht nicht mehr ab.
Leuchtend blaue Ranken wachsen über Kapuze und Schultern, das Schulhaus schwebt auf einem Felsen.
Anspielung auf Avatar.','["film","nature"]','de',1,'["Avatar","Pandora","blau","Kino","schwänzen","Science-Fiction","movie","cinema","skipping","sci-fi","lustig","witzig","Humor","funny"]',1,1),
('de-abitar-herren-der-elemente','ABItar: Herren der Elemente','Vier Elemente gemeistert. Chemie wollte 118.
Vier Elementzeichen für vier Prüfungsfächer, ein blauer Pfeil läuft über die Kapuze.
Anspielung auf Avatar – Der Herr der Elemente.','["film"]','de',1,'["Aang","Elemente","Anime","Zeichentrick","Feuer","Wasser","Kindheit","cartoon","Animation","fire","childhood","Kindheitshelden","episch","stolz","epic"]',0,1),
('de-fluch-der-karabik','Fluch der KarABIk','Der schlechteste Jahrgang? Aber ihr kennt alle unsere Namen.
Eine angesengte Seekarte des Schulgeländes, auf der ein rotes Kreuz den Ausgang markiert.
Anspielung auf Fluch der Karibik.','["film","travel"]','de',1,'["Piraten","Jack Sparrow","Schatz","Karibik","Schiff","Totenkopf","Meer","Kino","pirate","ship","Boot","ocean","Ozean","sea","movie","cinema","episch","stolz","epic"]',1,1),
('de-abi-wan-kenobi','ABI-Wan Kenobi','Gelernt wir nicht haben. Bestanden wir trotzdem sind.
Eine Gestalt in Kutte hält einen leuchtenden Textmarker; das Vorwort läuft schräg in den Sternenhimmel.
Anspielung auf Star Wars.','["film"]','de',1,'["Star Wars","Jedi","Yoda","Lichtschwert","Darth Vader","Science-Fiction","Weltall","sci-fi","space","Weltraum","Universum","universe","Kosmos","episch","stolz","epic"]',1,1),
('de-abi-potter','ABI Potter','{years} Jahre auf den Brief gewartet. Der einzige, der kam, war blau.
Vier Hauswappen für Sprachen, Naturwissenschaften, Künste und Sport, gehalten von einer übermüdeten Eule.
Anspielung auf Harry Potter.','["film","literature"]','de',1,'["Harry Potter","Hogwarts","Zauberer","Magie","Fantasy","Eule","Gryffindor","Hexe","wizard","zaubern","magic","Zauber","witch","episch","stolz","epic"]',1,1),
('de-dobabi-ist-frei','DobABI ist frei','{years} Jahre geschuftet, und es gab nicht mal eine Socke.
Eine einzelne Socke schaut aus einer Zeugnismappe, darüber zwei große Ohren.
Anspielung auf Harry Potter.','["film","freedom"]','de',1,'["Dobby","Harry Potter","Hauself","Socke","Hogwarts","lustig","witzig","Humor","funny"]',0,1),
('de-abissic-park','ABIssic Park','{years} Jahre unter Dinosauriern. Einer hatte noch Folien von 1994.
Ein aufgebogenes Schultor mit Krallenspuren, darüber ein Saurierskelett im roten Kreis.
Anspielung auf Jurassic Park.','["film"]','de',1,'["Dinosaurier","Jurassic World","Jurassic Park","T-Rex","Urzeit","Ausbruch","dinosaur","Dino","escape","episch","stolz","epic"]',1,1),
('de-abi-impossible','ABI Impossible','Unser Wissen zerstört sich fünf Sekunden nach Abgabe selbst.
Eine Zündschnur läuft vom Ärmelbund bis zur Jahreszahl; die Steckbriefe sind Geheimakten mit geschwärzten Noten.
Anspielung auf Mission: Impossible.','["film"]','de',1,'["Mission Impossible","Agent","Mission: Impossible","Action","Spion","Geheimdienst","Tom Cruise","spy","cool","lässig"]',1,1),
('de-abi-royale','ABI Royale','Null Ahnung, null Plan, sieben Punkte.
Smokingkragen und Fliege als Frontdruck, hinten ein Agentenausweis mit der Nummer 0{yy}.
Anspielung auf James Bond in Casino Royale.','["film","luxury"]','de',1,'["James Bond","007","Agent","Casino","Poker","Smoking","Spion","spy","elegant","edel","stilvoll","classy"]',1,1),
('de-haus-des-abis','Haus des ABIs','{years} Jahre drin, und die ganze Beute ist ein Blatt Papier.
Rote Hoodies mit dem Grundriss des Sekretariats; statt Namen trägt jede Person ihre Traumstadt.
Anspielung auf Haus des Geldes.','["film"]','de',1,'["Haus des Geldes","Money Heist","Bankraub","Netflix","Serie","Maske","rot","Überfall","TV series","Fernsehen","TV show","cool","lässig"]',1,1),
('de-stranger-abi','ABIside Down','{years} Jahre Horror, und das Schlimmste war das Schulklo.
Eine bunte Lichterkette buchstabiert TSCHÜSS, darunter hängt das Schulhaus kopfüber.
Anspielung auf Stranger Things.','["film"]','de',1,'["Stranger Things","Netflix","Serie","80er","Mystery","Horror","Retro","TV series","Fernsehen","TV show","80s","Achtziger","gruselig","scary","Vintage","oldschool","cool","lässig"]',1,1),
('de-abiflix','ABIflix','{years} Staffeln, und ständig fragt einer, ob wir noch da sind.
Der Rücken als Startseite mit Kursfotos als Kacheln und dem Knopf „Abspann überspringen“.
Anspielung auf Netflix.','["film","tech","brands"]','de',1,'["Netflix","Streaming","Serie","bingen","Couch","chillen","Fernsehen","TV series","TV show","chill","entspannt","lustig","witzig","Humor","funny"]',1,1),
('de-the-walking-abi','The Walking ABI','{years} Jahre auf der Suche nach Hirn. Vor allem um 7:45 Uhr.
Schlurfende Schatten mit Rucksäcken ziehen am Saum entlang auf eine Bushaltestelle zu.
Anspielung auf The Walking Dead.','["film","selfMockery"]','de',1,'["Zombie","The Walking Dead","Horror","Serie","müde","Halloween","gruselig","scary","TV series","Fernsehen","TV show","tired","lustig","witzig","Humor","funny"]',1,1),
('de-abiwood','ABIwood','{years} Jahre so getan, als hätten wir''s verstanden. Oscar, bitte.
Weiße Riesenbuchstaben auf dem Hügel hinter der Schule, jeder Name in einem eigenen Gehwegstern.
Anspielung auf Hollywood.','["film","luxury"]','de',1,'["Hollywood","Stars","Kino","Oscar","roter Teppich","Los Angeles","Walk of Fame","Glamour","Sterne","movie","cinema","elegant","edel","stilvoll","classy"]',1,1),
('de-abikuna-matata','ABIkuna Matata','Sorgen hatten {years} Jahre lang nur unsere Eltern.
Vor einer riesigen orangen Sonne wird ein Zeugnis vom Felsen in die Höhe gehalten.
Anspielung auf Disneys König der Löwen.','["film","nature"]','de',1,'["König der Löwen","Hakuna Matata","Disney","Löwe","Simba","Afrika","Safari","Kindheit","lion","Tiere","childhood","Kindheitshelden","emotional","schön","herzlich","sentimental","heartfelt"]',1,1),
('de-abistellar','ABIstellar','Eine Doppelstunde hier sind sieben Jahre draußen.
Die Klassenuhr wird in ein schwarzes Loch gezogen, der Zeiger steht kurz vor dem Gong.
Anspielung auf Interstellar.','["film","science"]','de',1,'["Interstellar","Weltall","schwarzes Loch","Science-Fiction","Zeit","Nolan","space","Weltraum","Universum","universe","Kosmos","sci-fi","lustig","witzig","Humor","funny"]',0,1),
('de-ziemlich-bestes-abi','Ziemlich bestes ABI','Zufällig nebeneinander gesetzt, freiwillig geblieben.
Im Jahrbuch stellen alle Banknachbarn ihr erstes gemeinsames Foto nach.
Anspielung auf Ziemlich beste Freunde.','["film","farewell"]','de',1,'["Ziemlich beste Freunde","Freundschaft","Zusammenhalt","Kino","friendship","Freunde","friends","together","Gemeinschaft","Team","movie","cinema","emotional","schön","herzlich","sentimental","heartfelt"]',1,1),
('de-tatort-abi','Tatort ABI','{years} Jahre verhört. Keiner hat was gewusst.
Kreideumriss eines Schulranzens hinter Absperrband; die Steckbriefe sind Zeugenaussagen.
Anspielung auf Tatort.','["film","selfMockery"]','de',1,'["Krimi","Polizei","Tatort","Ermittlung","True Crime","Verbrechen","Fernsehen","crime","police","lustig","witzig","Humor","funny"]',1,1),
('de-hasta-la-vista-abi','Hasta la vista, ABI','Wir kommen wieder. Aber nur, weil noch Bücher fehlen.
Eine Roboterhand reckt den Daumen aus einem Meer von Arbeitsblättern.
Anspielung auf Terminator.','["film","tech"]','de',1,'["Terminator","Roboter","Action","Schwarzenegger","80er","robot","80s","Achtziger","cool","lässig"]',1,1),
('de-abitanic','ABItanic','{years} Jahre am Sinken, und der Musikkurs spielt einfach weiter.
Ein Dampfer umkurvt einen Eisberg aus Formeln, in jedem Bullauge stehen Initialen.','["film","history"]','de',0,'["Titanic","Schiff","Eisberg","Untergang","Meer","Liebesfilm","ship","Boot","ocean","Ozean","sea","lustig","witzig","Humor","funny"]',1,1),
('de-barabi','BarABI','Wir können alles werden. Außer das mit NC.
Eine pinke Spielzeugschachtel als Fotorahmen; auf jedem Hoodie steht „Diese BarABI ist …“.
Anspielung auf Barbie.','["film","brands"]','de',1,'["Barbie","Ken","pink","Puppe","Glitzer","Spielzeug","Kino","Girls","movie","cinema","Girlpower","Mädchen","Frauen","cool","lässig"]',1,1),
('de-abi-ist-kenough','3,4 ist Kenough','Mathe war nie unser Ding. Wir sind eher so Strand.
Bunter Batikstoff mit weicher Flockschrift, hinten zwei neongelbe Rollschuhe.
Anspielung auf Barbie.','["film"]','de',1,'["Ken","Barbie","Strand","Batik","Meme","beach","Meer","Urlaub","Sommer","lustig","witzig","Humor","funny"]',0,1),
('de-squid-abi','Rotes Licht, grünes Licht, ABI','Wer sich bewegt, muss an die Tafel.
Grüne Trainingsjacke mit eigener Startnummer, die Buchstaben bestehen aus Kreis, Dreieck und Quadrat.
Anspielung auf Squid Game.','["film","games"]','de',1,'["Squid Game","Netflix","Serie","Korea","überleben","K-Drama","TV series","Fernsehen","TV show","survival","survivors","Survivor","durchhalten","cool","lässig"]',0,1),
('de-breaking-abi','Breaking ABI','Das Einzige, was wir in Chemie ausgelöst haben, war der Feueralarm.
Zwei grüne Elementkacheln auf Schwarz, darunter ein qualmender Erlenmeyerkolben.
Anspielung auf Breaking Bad.','["film","science"]','de',1,'["Breaking Bad","Chemie","Serie","Heisenberg","Labor","Netflix","chemistry","Naturwissenschaft","TV series","Fernsehen","TV show","cool","lässig"]',1,1),
('de-abi-capone','ABI Capone','{years} Jahre an der Tafel verhört. Wir haben kein Wort gesagt.
Nadelstreifen und Geigenkasten voller Karteikarten; das Stufenfoto in Sepia heißt „Die Familie“.','["film","history"]','de',0,'["Mafia","Gangster","Al Capone","Der Pate","20er","Italien","Familie","1920s","Zwanziger","Italy","italienisch","family","cool","lässig"]',1,1),
('de-prison-abi','ABI Break','{years} Jahre den Ausbruch geplant. Auf der Tür stand „Ziehen“.
Der Schulgrundriss läuft als Tattoo über beide Ärmel.
Anspielung auf Prison Break.','["film","freedom"]','de',1,'["Prison Break","Gefängnis","Ausbruch","Serie","Tattoo","prison","Knast","jail","escape","TV series","Fernsehen","TV show","cool","lässig"]',1,1),
('de-gossip-abi','Gossip ABI','Wir wussten alles über jeden. Nur nichts über den Stoff.
Eine Eilmeldung auf einem Klapphandy, dazu ein Kussmund auf dem Ärmel.
Anspielung auf Gossip Girl.','["film","luxury"]','de',1,'["Gossip Girl","Serie","New York","Klatsch","Drama","2000er","Girls","TV series","Fernsehen","TV show","2000s","Girlpower","Mädchen","Frauen","frech","provokant","lustig","cheeky"]',0,1),
('de-greys-abitomy','Grey''s ABItomy','{years} Jahre Notenaufnahme. Mathe konnten wir nicht mehr retten.
Ein Hoodie in OP-Blau mit gedrucktem Stethoskop und Namensschild.
Anspielung auf Grey''s Anatomy.','["film","science"]','de',1,'["Arzt","Medizin","Grey''s Anatomy","Krankenhaus","Serie","Pflege","doctor","medicine","TV series","Fernsehen","TV show","lustig","witzig","Humor","funny"]',1,1),
('de-abigerton','ABIgerton','Der Skandal der Saison: Wir haben alle bestanden.
Blauregen umrankt ein Gesellschaftsblatt, das über jede Person ein Gerücht kennt.
Anspielung auf Bridgerton.','["film","luxury"]','de',1,'["Bridgerton","Netflix","Serie","Ball","Adel","Romantik","Abiball","TV series","Fernsehen","TV show","romance","romantisch","romantic","prom","Abschlussball","elegant","edel","stilvoll","classy"]',0,1),
('de-spongeabi','SpongeABI','{years} Jahre aufgesaugt, in einer Nacht ausgewrungen.
Gelber Hoodie mit Schwammlöchern, hinten die Tafel „Eine Ewigkeit später“.
Anspielung auf SpongeBob.','["film"]','de',1,'["SpongeBob","Schwammkopf","Bikini Bottom","Patrick","Zeichentrick","Meme","Kindheit","cartoon","Animation","childhood","Kindheitshelden","lustig","witzig","Humor","funny"]',1,1),
('de-abi-blocksberg','ABI Blocksberg','Eene meene Klassenbuch, {years} Jahre sind genug.
Ein Besen zieht Sterne über den Rücken, vorn sitzt eine rote Schleife.
Anspielung auf Bibi Blocksberg.','["film"]','de',1,'["Hexe","Bibi und Tina","Bibi Blocksberg","Hörspiel","Kindheit","Magie","Besen","witch","childhood","Kindheitshelden","magic","Zauber","lustig","witzig","Humor","funny"]',1,1),
('de-fast-abious','Fast & ABIous','{years} Jahre fast pünktlich, fast gelernt, fast durchgefallen.
Zwei Autos trennen sich an einer Gabelung, die Namen bilden den Mittelstreifen.
Anspielung auf Fast & Furious.','["film","farewell"]','de',1,'["Auto","Tuning","Fast & Furious","Action","Familie","Rennen","Drift","car","fahren","family","racing","cool","lässig"]',0,1),
('de-der-herr-der-punkte','Der Herr der Punkte','Ein Punkt, uns zu retten, und ewig zu feilschen.
Ein goldener Ring, in den alle Vornamen graviert sind, über einer Karte des Schulgeländes.
Anspielung auf Der Herr der Ringe.','["film","literature","mythology"]','de',1,'["Herr der Ringe","Hobbit","Gandalf","Fantasy","Mittelerde","Tolkien","episch","stolz","epic"]',0,1),
('de-die-tribute-von-abi','Die Tribute von ABI','„Freiwillige vor“, und hundert Leute suchen was im Rucksack.
Ein brennender Vogel im Ring hält einen Füller, jeder Kurs ist ein Distrikt.
Anspielung auf Die Tribute von Panem.','["film","literature"]','de',1,'["Hunger Games","Panem","Arena","Dystopie","Katniss","lustig","witzig","Humor","funny"]',1,1),
('de-the-wolf-of-abi-street','The Wolf of ABI Street','{years} Jahre Halbwissen als Referat verkauft.
Gelber Kasten auf Schwarz, es regnet Klausuren, vorn steht „Verkauf mir diesen Stift“.
Anspielung auf The Wolf of Wall Street.','["film","luxury"]','de',1,'["Börse","Geld","The Wolf of Wall Street","Aktien","Wirtschaft","Wolf","BWL","reich","money","Cash","stocks","Finanzen","frech","provokant","lustig","cheeky"]',1,1),
('de-fack-ju-abi','Fack ju ABI','{years} Jare Schuhle, unt mann merkt es.
Sprühschrift auf der Tafel, jeder Fehler ist rot angestrichen.
Anspielung auf Fack ju Göhte.','["film","school"]','de',1,'["Fack ju Göhte","Komödie","Rechtschreibung","Graffiti","Deutsch","lustig","witzig","Humor","funny"]',1,1),
('de-mamma-abia','Mamma ABIa','Eigentlich ist es ihr Abschluss. Sie hat die Plakate gebastelt.
Blau-weiße Inselhäuser mit Bougainvillea und einer Discokugel.
Anspielung auf Mamma Mia.','["film","music"]','de',1,'["ABBA","Musical","Mamma Mia","Griechenland","Sommer","Insel","Greece","summer","island","lustig","witzig","Humor","funny"]',0,1),
('de-walt-abisney','Walt ABIsney','{years} Jahre Märchen erzählt, warum die Hausaufgaben fehlen.
Das Schulhaus als Schloss unter einem Sternschnuppenbogen.
Anspielung auf Disney.','["film","brands"]','de',1,'["Disney","Schloss","Märchen","Prinzessin","Micky Maus","Kindheit","Disneyland","fairy tale","princess","childhood","Kindheitshelden","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-lilo-abi','ABIhana','Heißt Familie. Und Familie heißt: Alle kriegen die Lösungen.
Hibiskusblüten und ein Surfbrett, hinter dem zwei blaue Ohren hervorschauen.
Anspielung auf Lilo & Stitch.','["film","farewell"]','de',1,'["Stitch","Ohana","Lilo & Stitch","Disney","Hawaii","Familie","Alien","süß","family","cute","niedlich","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-ich-einfach-unverbesserlich','Ich, einfach unverbesserlich','Stand so unter jeder Klausur.
Gelber Hoodie mit Latzhosentasche und einer Schutzbrille auf der Kapuze.
Anspielung auf die Minions.','["film","selfMockery"]','de',1,'["Minions","Banane","gelb","Zeichentrick","Realschule","cartoon","Animation","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-one-abi','One Piece of Paper','{years} Jahre, tausend Folgen, und das ist der ganze Schatz?
Ein Strohhut auf der Kapuze, jede Person bekommt einen Steckbrief mit Kopfgeld.
Anspielung auf One Piece.','["film"]','de',1,'["Anime","One Piece","Manga","Piraten","Ruffy","Japan","pirate","episch","stolz","epic"]',0,1),
('de-abiruto','ABIruto','Gerannt sind wir nur, wenn es in der Mensa Pommes gab.
Ein Stirnband mit Schulwappen, hinten sprintet die Stufe mit nach hinten gestreckten Armen.
Anspielung auf Naruto.','["film"]','de',1,'["Anime","Naruto","Manga","Ninja","Japan","Ramen","lustig","witzig","Humor","funny"]',0,1),
('de-ich-hab-abi-holt-mich-hier-raus','Ich hab ABI, holt mich hier raus','Die härteste Prüfung war das Mensaessen.
Ein Dschungelschild aus Bambus mit Sternen für jedes bestandene Fach.
Anspielung auf das Dschungelcamp.','["film"]','de',1,'["Dschungelcamp","Trash-TV","Reality","Dschungel","RTL","Mensa","jungle","canteen","lustig","witzig","Humor","funny"]',0,1),
('de-germanys-next-topabi','Germany''s Next TopABI','Ich habe heute leider keine Hausaufgaben für Sie.
Jeder Steckbrief ist eine Sedcard, der Schulflur wird zum Laufsteg.
Anspielung auf Germany''s Next Topmodel.','["film","luxury"]','de',1,'["GNTM","Model","Germany''s Next Topmodel","Mode","Casting","Reality","Heidi Klum","fashion","Klamotten","lustig","witzig","Humor","funny"]',0,1),
('de-wer-wird-abionaer','Wer wird ABIonär?','{years} Jahre geraten. Der Telefonjoker lag auf dem Klo.
Eine Quizfrage „Was kommt jetzt?“ mit vier Antworten, eingeloggt ist „D: Ausschlafen“.
Anspielung auf Wer wird Millionär.','["film","games"]','de',1,'["Quiz","Millionär","Wer wird Millionär","Günther Jauch","Fernsehen","Show","Geld","money","Cash","lustig","witzig","Humor","funny"]',1,1),
('de-abi-vs-wild','ABI vs. Wild','{years} Jahre ausgesetzt. Sieben Gegenstände, keiner war ein Stift.
Ein Tarnmuster aus Kaffeeflecken, hinten liegt die Ausrüstung ordentlich aufgereiht.
Anspielung auf 7 vs. Wild.','["film","nature"]','de',1,'["Survival","YouTube","7 vs. Wild","Wildnis","Camping","Wald","Outdoor","überleben","survivors","Survivor","durchhalten","zelten","forest","lustig","witzig","Humor","funny"]',0,1),
('de-abispann','ABIspann','{years} Jahre Überlänge, und keiner bleibt sitzen.
Alle Namen laufen weiß auf Schwarz als Filmabspann, mit Rollen wie „Stimme aus der letzten Reihe“.','["film","farewell"]','de',0,'["Abspann","Kino","Ende","Popcorn","Credits","movie","cinema","ending","Finale","Schluss","lustig","witzig","Humor","funny"]',1,1),
('de-superabi','SuperABI','Unsere Superkraft: ein Halbjahr in einer Nacht.
Ein aufgerissenes Hemd gibt ein rotes A im Diamantschild frei.
Anspielung auf Superman.','["film"]','de',1,'["Superman","Superhelden","DC","Comic","Superkraft","Umhang","superhero","Helden","episch","stolz","epic"]',1,1),
('de-abiladdin','ABIladdin','Drei Wünsche frei: Erste Entfall, letzte Entfall, dazwischen Film.
Eine Wunderlampe, aus deren Rauch die Namen steigen, Gold auf Nachtblau.','["film","mythology"]','de',0,'["Aladdin","Wunderlampe","Dschinni","Teppich","Märchen","1001 Nacht","Wünsche"]',1,1),
('de-die-drei-fragezeichen','Die drei ???','{years} Jahre stand genau das unter unseren Klausuren.
Drei Fragezeichen in Korrekturrot, Weiß und Blau auf einem schwarzen Hoodie.
Anspielung auf Die drei Fragezeichen.','["film","literature"]','de',1,'["drei Fragezeichen","Hörspiel","Detektive","Kindheit","Kassette","Krimi","lustig"]',0,1),
('de-glabiator','GlABIator','{years} Jahre um jeden halben Punkt gekämpft.
Ein Helm liegt im Sand, dahinter das Schulgebäude als Kolosseum.','["film","history"]','de',0,'["Gladiator","Rom","Arena","Kolosseum","Antike","Kampf","episch"]',1,1),
('de-shrek-lass-nach','Shrek lass nach','{years} Jahre im Sumpf, und wir sind die mit dem Happy End.
Zwei grüne Ohren auf der Kapuze, hinten ein Holzschild vor dem Schultor.
Anspielung auf Shrek.','["film","selfMockery"]','de',1,'["Shrek","Oger","Sumpf","Meme","grün","Realschule","lustig","witzig","Humor","funny"]',0,1),
('de-phineas-und-fertig','Phineas und Fertig','Wir wissen, was wir heute machen: nichts.
Ein Bauplan für endlose Sommerferien, in der Ecke ein Schnabeltier mit Hut.
Anspielung auf Phineas und Ferb.','["film","school"]','de',1,'["Phineas und Ferb","Perry","Sommerferien","Kinderserie","Realschule","lustig","witzig","Humor","funny"]',0,1),
('de-wasabi','WasABI','Bei unserem Schnitt kommen allen die Tränen.
Eine Sushirolle mit Doktorhut und Tränen in den Augen, hellgrün auf Schwarz.','["food"]','de',0,'["Sushi","Japan","scharf","Wasabi","Asien","Chili","lustig","witzig","Humor","funny"]',1,1),
('de-kohlrabi','KohlrABI','{years} Jahre nichts in der Rübe, und jetzt die dickste Ernte.
Eine Knolle mit Wanderstock steigt aus dem Beet; das Jahrbuchcover ist eine Samentüte.','["food","nature"]','de',0,'["Gemüse","Bauernhof","vegan","Dorf","Garten","Landwirtschaft","Traktor","vegetables","farm","Kuh","Bauer","lustig","witzig","Humor","funny"]',1,1),
('de-abicado','ABIcado','{years} Jahre unreif, und genau am Prüfungstag kurz gut.
Zwei Avocadohälften klatschen sich ab, der Kern trägt einen Prüfstempel.','["food","selfMockery"]','de',0,'["Avocado","vegan","Obst","grün","Toast","süß","fruit","cute","niedlich","lustig","witzig","Humor","funny"]',1,1),
('de-abiccino','ABIccino','{years} Jahre viel Schaum, wenig dahinter. Ab jetzt ist uns alles Latte.
Eine Tasse von oben mit dem Schulwappen im Milchschaum, dazu eine volle Stempelkarte am Ärmel.','["food"]','de',0,'["Kaffee","Cappuccino","Café","Koffein","Espresso","Barista","coffee","lustig","witzig","Humor","funny"]',1,1),
('de-kebabi','KebABI','Einmal Abschluss mit alles. Ohne Mathe, Chef.
Ein Drehspieß aus Schulbüchern; das Inhaltsverzeichnis leuchtet als Imbisstafel.','["food"]','de',0,'["Döner","Kebab","Imbiss","Dürüm","Fast Food","türkisch","Mittagspause","Junkfood","Türkei","lustig","witzig","Humor","funny"]',1,1),
('de-als-der-doener-noch-3-50-war','Als der Döner noch 3,50 war','Da fingen wir an. Nur sein Preis stieg schneller als unsere Fehlstunden.
Eine Imbisstafel mit einem durchgestrichenen Preis für jedes Schuljahr.','["food","farewell"]','de',0,'["Döner","Inflation","Nostalgie","Imbiss","Realschule","Meme","nostalgia","nostalgisch","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-penne-allarrabiata','Penne all''ArrABIata','{years} Jahre Penne. Die meiste Zeit wörtlich.
Eine Nudelpackung mit Sichtfenster, auf der die Schuljahre als Kochzeit stehen.','["food"]','de',0,'["Nudeln","Pasta","Italien","scharf","Spaghetti","kochen","Italy","italienisch","lustig","witzig","Humor","funny"]',1,1),
('de-abi-margherita','ABI Margherita','Nicht viel drauf, aber jeder mag uns.
Jeder Hoodie zeigt ein Pizzastück; im Kreis aufgestellt ergibt die Stufe eine ganze Pizza.','["food","selfMockery"]','de',0,'["Pizza","Italien","Käse","Pizzeria","Italy","italienisch","lustig","witzig","Humor","funny"]',0,1),
('de-finanziert-durch-kuchenverkauf','Finanziert durch Kuchenverkauf','Drei Jahre gebacken. Reicht für diesen Pulli.
Ein Waffeleisen als Firmenlogo, hinten die Bilanz in Muffins.','["food","school"]','de',0,'["Kuchen","Waffeln","backen","Abikasse","Klassenkasse","Realschule","lustig","witzig","Humor","funny"]',0,1),
('de-5-minuten-abi','5-Minuten-ABI','Aufgießen, kurz ziehen lassen, als Referat servieren.
Ein gelber Instantbecher mit Plastikgabel, die Namen stehen als Zusatzstoffe am Rand.
Anspielung auf die 5 Minuten Terrine.','["food","selfMockery"]','de',1,'["Instantnudeln","Terrine","Mittagspause","Wasserkocher","last minute","lustig","witzig","Humor","funny"]',0,1),
('de-abibo','ABIbo','{years} Jahre in einer Tüte. Jetzt kleben wir halt aneinander.
Eine goldene Tüte, in der jeder Kurs eine eigene Bärenfarbe hat.
Anspielung auf Haribo.','["food","brands"]','de',1,'["Haribo","Gummibärchen","Goldbären","naschen","bunt","süß","lustig","witzig","Humor","funny"]',1,1),
('de-cabiri-sonne','CABIri-Sonne','{years} Jahre ausgequetscht, und den Strohhalm nie reinbekommen.
Ein silberner Trinkbeutel mit Orangen, hinten aufgeblasen zum Drauftreten.
Anspielung auf Capri-Sun.','["food","brands"]','de',1,'["Capri-Sun","Trinkpäckchen","Pausenhof","Orange","Grundschule","Nostalgie","lustig","witzig","Humor","funny"]',0,1),
('de-wissensdurstloescher','Wissensdurstlöscher','0,5 Liter, 2 Prozent Inhalt. Wie unsere Aufsätze.
Ein knallbunter Eistee-Karton mit Strohhalm, jeder Kurs ist eine Sorte.
Anspielung auf Durstlöscher.','["food","brands"]','de',1,'["Durstlöscher","Eistee","Kiosk","Pfirsich","Freistunde","Realschule","lustig","witzig","Humor","funny"]',0,1),
('de-ueberraschungs-abi','Überraschungs-ABI','In jedem siebten steckt ein Einserschnitt.
Ein orange-weißes Ei, aus dessen gelber Kapsel ein gerolltes Zeugnis fällt.
Anspielung auf das Überraschungsei.','["food","brands"]','de',1,'["Überraschungsei","Ü-Ei","Kinder","Schokolade","Spielzeug","lustig","witzig","Humor","funny"]',0,1),
('de-abicatraz','ABIcatraz','{years} Jahre gesessen. Unser einziges Verbrechen: sechs werden.
Strichlisten bedecken den Rücken, mittendrin gibt ein Loch in der Mauer den Blick aufs Meer frei.','["freedom","history"]','de',0,'["Gefängnis","Alcatraz","Ausbruch","Häftling","Flucht","prison","Knast","jail","escape","cool","lässig"]',1,1),
('de-abi-auf-bewaehrung','ABI auf Bewährung','Nach {years} Jahren entlassen. An guter Führung lag''s nicht.
Porträts vor der Messlatte, auf dem Schild steht das jeweils harmloseste Schulvergehen.','["freedom","selfMockery"]','de',0,'["Gefängnis","Entlassung","Gericht","Mugshot","Polizei","prison","Knast","jail","police","lustig","witzig","Humor","funny"]',1,1),
('de-cabirio','CABIrio','Oben nichts drin? Wir nennen es offen.
Ein rotes Cabrio von hinten, aus dem Arbeitsblätter in den Sommerhimmel wehen.','["freedom","luxury"]','de',0,'["Cabrio","Auto","Sommer","Roadtrip","Führerschein","car","fahren","summer","cool","lässig"]',1,1),
('de-abi-und-davon','ABI und davon','Eingepackt haben wir schon fünf Minuten vor dem Gong.
Ein geknotetes Seil aus Schals hängt aus dem Fenster des Oberstufenraums.','["freedom"]','de',0,'["Flucht","weg","Papierflieger","Aufbruch","Ballon","Hoffnung","motivierend","inspirierend","poetisch","cool","lässig"]',1,1),
('de-unabihaengig','UnABIhängig','Endlich frei. Mama, holst du uns ab?
Eine feierliche Urkunde mit Wachssiegel und den echten Unterschriften der ganzen Stufe.','["freedom"]','de',0,'["Unabhängigkeit","erwachsen","Eltern","ausziehen","volljährig","parents","lustig","witzig","Humor","funny"]',1,1),
('de-abigemeldet','ABIgemeldet','Diesmal sogar ohne gefälschte Unterschrift.
Eine Abwesenheitsnotiz in Schreibmaschinenschrift, im Feld „Zurück am“ steht ein Unendlichzeichen.','["freedom","tech"]','de',0,'["Abwesenheit","Urlaub","offline","Büro","Logout","holiday","vacation","Ferien","lustig","witzig","Humor","funny"]',1,1),
('de-rehabilitiert','RehABIlitiert','„Aus euch wird nichts.“ Wir nehmen Entschuldigungen schriftlich an.
Alte Klassenbucheinträge in Schreibschrift, quer darüber der Stempel „Freispruch“.','["freedom","selfMockery"]','de',0,'["Freispruch","Klassenbuch","Lehrer","Comeback","teachers","frech","provokant","lustig","cheeky"]',1,1),
('de-abi-in-rente','ABI in Rente','Rücken haben wir schon. Danke, Schulranzen.
Beiger Hoodie mit Rautenmuster, hinten ein Kaffeekränzchen auf der Parkbank.','["freedom","selfMockery"]','de',0,'["Rente","Oma","Opa","Senioren","Ruhestand","Bingo","Mottowoche","retirement","lustig","witzig","Humor","funny"]',0,1),
('de-hitzefrei-fuer-immer','Hitzefrei für immer','{years} Jahre hing das Thermometer im Keller.
Ein schmelzendes Thermometer tropft in einen Badesee.','["freedom"]','de',0,'["Sommer","Ferien","Sonne","See","Freibad","Realschule","summer","Abschluss","Mittlere Reife","cool","lässig"]',0,1),
('de-abigewaehlt','ABIgewählt','Erst Physik, dann Französisch, jetzt den ganzen Rest.
Ein Kurswahlbogen, auf dem jedes Fach sorgfältig durchgestrichen ist.','["freedom","school"]','de',0,'["abwählen","Kurswahl","Fächer","Oberstufe","Formular","frech","lustig","witzig","Humor","funny"]',0,1),
('de-abigeschaltet','ABIgeschaltet','Offiziell heute. Innerlich seit der Neunten.
Ein großer Ausschaltknopf auf der Brust, hinten ein Testbild mit allen Namen.','["freedom","tech"]','de',0,'["abschalten","Standby","Knopf","Feierabend","minimalistisch","lustig","witzig","Humor","funny"]',0,1),
('de-abigesessen','ABIgesessen','{years} Jahre. Für manchen Bankraub gibt''s weniger.
Eine Strichliste läuft um den ganzen Hoodie, vorn eine Häftlingsnummer mit der Jahreszahl.','["freedom","selfMockery"]','de',0,'["absitzen","Haft","Strichliste","Knast","Entlassung","frech","lustig","witzig","Humor","funny"]',0,1),
('de-super-abio','Super ABIo','{years} Level, und das Zeugnis war immer in einem anderen Schloss.
Ein Pixel-Level läuft um den Saum, aus dem Fragezeichenblock springt das Zeugnis.
Anspielung auf Super Mario.','["games"]','de',1,'["Super Mario","Nintendo","Pixel","Luigi","Retro","Videospiel","Level","Vintage","oldschool","gaming","zocken","video game","Gamer","Computerspiel","cool","lässig"]',1,1),
('de-abi-kart','ABI Kart','{years} Runden gut dabei, dann kam Mathe als blauer Panzer.
Eine Regenbogenstrecke windet sich um die Schule, die Bananenschalen tragen Klausurtermine.
Anspielung auf Mario Kart.','["games","sport"]','de',1,'["Mario Kart","Nintendo","Rennen","Switch","Banane","Videospiel","racing","gaming","zocken","video game","Gamer","Computerspiel","lustig","witzig","Humor","funny"]',1,1),
('de-abicraft','ABIcraft','{years} Jahre Survival mit einem einzigen Block. Kariert.
Ein Werkbankraster, in dem Papier, Tinte und Schlafmangel ein Zeugnis ergeben.
Anspielung auf Minecraft.','["games"]','de',1,'["Minecraft","Creeper","Pixel","Blöcke","bauen","Videospiel","gaming","zocken","video game","Gamer","Computerspiel","cool","lässig"]',1,1),
('de-abipoly','ABIpoly','{years} Jahre im Kreis gelaufen, und keiner hat uns 200 Euro gegeben.
Ein Spielbrett mit den Schulfluren als Straßen; das teuerste Feld ist der Platz an der Heizung.
Anspielung auf Monopoly.','["games","luxury"]','de',1,'["Monopoly","Brettspiel","Geld","Würfel","Schlossallee","Spieleabend","board game","Gesellschaftsspiel","money","Cash","lustig","witzig","Humor","funny"]',1,1),
('de-pokabimon','PokABImon','Lehrer setzt Klausur ein. Relaxo schläft weiter.
Jeder Steckbrief ist eine Sammelkarte mit Typ, Spezialattacke und Entwicklung seit Klasse 5.
Anspielung auf Pokémon.','["games"]','de',1,'["Pokémon","Pikachu","Nintendo","Anime","Sammelkarten","Kindheit","childhood","Kindheitshelden","cool","lässig"]',1,1),
('de-grand-theft-abi','Grand Theft ABI','Wir haben Abi vor GTA 7.
Ein Cover aus schrägen Comicfeldern mit Schulbus, Fahrradflucht und Hausmeister mit Sonnenbrille.
Anspielung auf Grand Theft Auto (GTA).','["games"]','de',1,'["GTA","Gangster","Grand Theft Auto (GTA)","PlayStation","Vice City","Videospiel","Polizei","gaming","zocken","video game","Gamer","Computerspiel","police","cool","lässig"]',1,1),
('de-die-siedler-von-abitan','Die Siedler von ABItan','Tausche zwei Schaf gegen acht Stunden Schlaf.
Das Schulgelände aus Sechseckfeldern, mit Rohstoffkarten für Kreide, Papier und Geduld.
Anspielung auf Catan.','["games"]','de',1,'["Catan","Brettspiel","Schaf","Spieleabend","Schlaf","board game","Gesellschaftsspiel","sleep","schlafen","lustig","witzig","Humor","funny"]',0,1),
('de-where-we-droppin','Where we droppin''?','{years} Jahre im Bus, und keiner weiß, wo er landen will.
Eine Landkarte mit einer Markierung für jeden künftigen Wohnort.
Anspielung auf Fortnite.','["games","farewell"]','de',1,'["Fortnite","Bus","Gaming","Squad","Realschule","Videospiel","zocken","video game","Gamer","Computerspiel","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-call-of-abi','Call of ABI','{years} Jahre hinten gecampt und trotzdem drangenommen worden.
Schablonenschrift auf Oliv, darunter die Bestenliste der Fehlstunden.
Anspielung auf Call of Duty.','["games"]','de',1,'["CoD","Shooter","Call of Duty","Warzone","Counter-Strike","PlayStation","Videospiel","gaming","zocken","video game","Gamer","Computerspiel","cool","lässig"]',1,1),
('de-uno-reverse','Uno Reverse','Setzen, Schule. Heute schreiben wir dein Zeugnis.
Eine riesige Richtungswechsel-Karte, im Jahrbuch bekommt die Schule ihr Zeugnis.
Anspielung auf Uno.','["games"]','de',1,'["Uno","Kartenspiel","Meme","Lehrer","Realschule","card game","teachers","Abschluss","Mittlere Reife","frech","provokant","lustig","cheeky"]',0,1),
('de-clash-of-klausuren','Clash of Klausuren','{years} Jahre Rathaus ausgebaut statt Allgemeinbildung.
Ein Dorf aus Schulmöbeln hinter Mauern aus Federmäppchen, die Stufe als Clanliste.
Anspielung auf Clash of Clans.','["games","selfMockery"]','de',1,'["Clash of Clans","Clash Royale","Brawl Stars","Handyspiel","Clan","Realschule","lustig","witzig","Humor","funny"]',0,1),
('de-stadt-land-schluss','Stadt, Land, Schluss','Beruf mit A? Arbeitslos. Zehn Punkte, hatten alle.
Ein Spielzettel auf Karopapier, in der Spalte „Name“ steht die ganze Stufe.','["games","school"]','de',0,'["Stadt Land Fluss","Vertretungsstunde","Zettel","Spiel","Realschule","Abschluss","lustig","witzig","Humor","funny"]',0,1),
('de-kahoot-legenden','Kahoot-Legenden','Im Quiz Platz eins. In der Klausur gab''s keine vier Farben.
Vier bunte Antwortfelder, hinten ein Treppchen mit den schlimmsten Spitznamen.
Anspielung auf Kahoot.','["games","school"]','de',1,'["Kahoot","Quiz","Spitzname","Tablet","Realschule","lustig","witzig","Humor","funny"]',0,1),
('de-veni-vidi-abi','Veni, vidi, ABI','Wir kamen zu spät, sahen ab und siegten.
Eine Cäsarbüste mit Kaugummiblase, die Namen darunter wie in Stein gemeißelt.','["history"]','de',0,'["Latein","Cäsar","Rom","Römer","Antike","Lorbeer","Latin","Rome","ancient","episch","stolz","epic"]',1,1),
('de-vive-labi','Vive l''ABI','Freiheit, Gleichheit, Fehlzeit.
Die Stufe stürmt mit wehender Fahne eine Barrikade aus Schulstühlen, gemalt wie in Öl.','["history","freedom"]','de',0,'["Revolution","Frankreich","Französisch","Rebellen","Protest","France","rebels","Rebellion","Aufstand","frech","provokant","lustig","cheeky"]',1,1),
('de-trabi','TrABI','{years} Jahre Wartezeit für ein Stück Pappe.
Ein himmelblauer Zweitakter mit Dachzelt und dem Kennzeichen AB-I {year}.
Anspielung auf den Trabant.','["history","travel"]','de',1,'["DDR","Trabant","Osten","Auto","Simson","Oldtimer","Sachsen","car","fahren","lustig","witzig","Humor","funny"]',1,1),
('de-habemus-abi','Habemus ABI','Der weiße Rauch? Unsere Mathehefte.
Aus dem Schulschornstein steigt eine Wolke in Form eines Doktorhuts; das Stufenfoto entsteht am Balkon.','["history"]','de',0,'["Papst","Religion","Kirche","Latein","Vatikan","Konklave","church","Gott","Glaube","Bibel","faith","Latin","lustig","witzig","Humor","funny"]',1,1),
('de-wild-wild-abi','Wanted: ABI {yy}','{years} Jahre gesucht, meistens in der ersten Stunde.
Jede Person bekommt ein Fahndungsplakat; auf dem Hoodie rollt ein Steppenläufer durch den Flur.','["history","film"]','de',0,'["Western","Cowboy","Wilder Westen","Wanted","Country","Saloon","Rodeo","cool","lässig"]',1,1),
('de-kabinett','KABInett','{years} Jahre viel geredet, nichts gesagt. Wir sind regierungsfähig.
Ein Gruppenfoto auf der Schultreppe im Regierungsstil, jede Person mit ihrem eigenen Ministerium.','["history"]','de',0,'["Politik","Regierung","Kanzler","Bundestag","Wahl","Demokratie","politics","lustig","witzig","Humor","funny"]',1,1),
('de-abicasso','ABIcasso','Keiner versteht unsere Lösungen. Also Kunst.
Alle zeichnen ihr Gegenüber in einer einzigen Linie; die Galerie füllt den Rücken.
Anspielung auf Picasso.','["history","selfMockery"]','de',1,'["Kunst","Picasso","malen","Museum","kreativ","Van Gogh","Banksy","art","lustig","witzig","Humor","funny"]',0,1),
('de-ritter-der-tafelrunde','Ritter der Tafelrunde','{years} Jahre Tafeldienst. Schwamm drüber.
Ein Wappen mit Schwamm und gekreuzten Linealen, die Namen stehen im Kreis.','["history","school","mythology"]','de',0,'["Ritter","Mittelalter","Burg","König Artus","Schwert","Realschule","knight","medieval","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-wir-sind-geschichte','Wir sind Geschichte','Kommen wir jetzt in der Klausur dran?
Eine Museumsvitrine mit Tintenkiller, Busticket und einem versteinerten Pausenbrot.','["history","selfMockery"]','de',0,'["Museum","Geschichtsunterricht","Vitrine","Fossil","Realschule","lustig","witzig","Humor","funny"]',0,1),
('de-kabile-und-liebe','KABIle und Liebe','Nie gelesen, elf Punkte drauf bekommen.
Ein gelber Hoodie als zerlesenes Lektüreheft mit Kritzeleien und der Stufe als Personenverzeichnis.','["literature"]','de',0,'["Schiller","Deutsch","Theater","Drama","Reclam","Lektüre","theatre","lustig","witzig","Humor","funny"]',1,1),
('de-rabinson-crusoe','RABInson Crusoe','{years} Jahre gestrandet. Freitag kam, wir nicht.
Eine Insel mit Schulpult und Palme, davor eine Flaschenpost mit allen Namen.','["literature","travel"]','de',0,'["Insel","Wochenende","gestrandet","Abenteuer","Roman","island","adventure","lustig","witzig","Humor","funny"]',0,1),
('de-rabin-hood','RABIn Hood','Den Strebern genommen, in die Gruppe geschickt.
Waldgrüner Hoodie mit Feder an der Kapuze, ein Pfeil heftet die Hausaufgaben an eine Eiche.','["literature","mythology"]','de',0,'["Robin Hood","abschreiben","Bogen","Wald","Held","forest","lustig","witzig","Humor","funny"]',1,1),
('de-das-letzte-kabitel','Das letzte KABItel','Das erste Buch, bei dem wir nicht nur die Zusammenfassung wollten.
Ein offenes Buch mit leerer rechter Seite; das Jahrbuch endet mit Platz für das erste Klassentreffen.','["literature","farewell"]','de',0,'["Buch","lesen","Kapitel","BookTok","Roman","Bibliothek","book","emotional","schön","herzlich","sentimental","heartfelt"]',1,1),
('de-abirix','ABIrix','Ganz Deutschland lernt. Ganz Deutschland? Ein Jahrgang nicht.
Eine Lupe über der Landkarte zeigt die Schule als Palisadendorf; das letzte Foto ist ein Festbankett.
Anspielung auf Asterix.','["literature","history"]','de',1,'["Asterix","Obelix","Comic","Gallier","Römer","lustig","witzig","Humor","funny"]',1,1),
('de-sherlock-abi','Aktenzeichen XY ungelöst','{years} Jahre x gesucht. Die Ermittlungen werden eingestellt.
Eine Lupe über einer Gleichung, daneben eine Fallakte mit allen Namen als Zeugen.
Anspielung auf Aktenzeichen XY.','["literature"]','de',1,'["Sherlock Holmes","Detektiv","Krimi","London","Rätsel","detective","crime","lustig","witzig","Humor","funny","Aktenzeichen","Mathe"]',0,1),
('de-enemies-to-abi','Enemies to ABI','Wir und die Schule. {years} Bände Slow Burn.
Ein Buchcover in Pastell mit Farbschnitt und bunten Klebezetteln.','["literature","farewell"]','de',0,'["BookTok","Liebe","Romance","Buch","New Adult","Romantik","love","romantisch","romantic","book","lesen","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-was-will-uns-der-jahrgang-damit','Was will uns der Jahrgang damit sagen?','Nichts. Der Vorhang ist einfach blau, und wir sind einfach weg.
Ein reclamgelbes Heft mit Kugelschreiber-Kritzeleien und den Namen als Personenverzeichnis.','["literature","selfMockery"]','de',0,'["Deutsch","Interpretation","Lektüre","Gedicht","Analyse","Autor","lustig"]',0,1),
('de-conni-macht-abi','Conni macht ABI','Und hat als Einzige dafür gelernt.
Ein quadratisches Bilderbuchcover mit rot-weißem Ringelpulli und Augenringen.
Anspielung auf die Conni-Bücher.','["literature","school"]','de',1,'["Conni","Pixi","Bilderbuch","Kinderbuch","Meme","Ringelpulli","lustig","witzig","Humor","funny"]',0,1),
('de-faust-aufs-abi','Faust aufs ABI','Da stehn wir nun, wir armen Toren, und haben auch das Buch verloren.
Ein zerfleddertes gelbes Lektüreheft, aus dem ein Pudel mit Hörnern schaut.','["literature","selfMockery"]','de',0,'["Faust","Goethe","Mephisto","Lektüre","Deutsch","Reim","lustig","witzig","Humor","funny"]',0,1),
('de-die-verwandlung','Die Verwandlung','Eines Morgens wachten wir auf und waren arbeitslos.
Ein Käfer mit Doktorhut liegt auf dem Rücken im Bett und schaut aufs Handy.','["literature","selfMockery"]','de',0,'["Kafka","Käfer","Lektüre","Deutsch","ausschlafen","ironisch","lustig","witzig","Humor","funny"]',0,1),
('de-abi-langstrumpf','ABI Langstrumpf','Zwei mal drei macht vier. So kam auch unser Schnitt zustande.
Zwei rote Zöpfe stehen von der Kapuze ab, die Ärmel sind verschieden geringelt.
Anspielung auf Pippi Langstrumpf.','["literature","film"]','de',1,'["Pippi Langstrumpf","Lindgren","Kinderbuch","Schweden","Zöpfe","frech","lustig","witzig","Humor","funny"]',1,1),
('de-kabital','KABItal','{years} Jahre Vollzeit, null Gehalt. Wir schicken die Rechnung.
Ein fein gravierter Geldschein mit dem Schulportal und dem Nennwert {year}.','["luxury"]','de',0,'["Geld","Bank","Wirtschaft","reich","Kapital","Aktien","BWL","money","Cash","stocks","Finanzen","cool","lässig"]',1,1),
('de-louis-abitton','Louis ABItton','Die Tasche ist fake, die Augenringe sind echt.
Ein Monogrammmuster aus Spitzern, Büroklammern und den Initialen der Schule in Braun und Gold.
Anspielung auf Louis Vuitton.','["luxury","brands"]','de',1,'["Louis Vuitton","Mode","Designer","Paris","Tasche","Gucci","fashion","Klamotten","elegant","edel","stilvoll","classy"]',1,1),
('de-grand-hotel-abi','Grand Hotel ABI','{years} Jahre gut geschlafen. Nur der Weckdienst stellte Fragen.
Ein Schlüsselanhänger aus Messing mit Raumnummer; das Jahrbuch ist das Gästebuch in Samtrot.','["luxury","travel"]','de',0,'["Hotel","fünf Sterne","Check-out","Urlaub","Vintage","holiday","vacation","Ferien","elegant","edel","stilvoll","classy"]',1,1),
('de-abistokratie','ABIstokratie','Von und zu spät.
Ein Wappen mit zwei Pausenhoftauben, dazu bekommt jeder Name einen Titel wie „von der letzten Reihe“.','["luxury","history"]','de',0,'["Adel","König","Krone","Royal","Wappen","Königin","king","crown","elegant","edel","stilvoll","classy"]',1,1),
('de-der-grosse-gatsabi','Der große GatsABI','Die goldenen Zwanziger: unsere. Das Geld: von Oma.
Ein goldener Art-déco-Rahmen auf Schwarz, in der Ferne leuchtet grün das Notausgangsschild.','["luxury","literature","party"]','de',0,'["Gatsby","20er","Gold","Art déco","Abiball","Glamour","Jazz","1920s","Zwanziger","prom","Abschlussball","elegant","edel","stilvoll","classy"]',1,1),
('de-abimant','ABImant','{years} Jahre Druck. Geglänzt haben wir durch Abwesenheit.
Ein Brillant aus Silberlinien mit einer Facette für jede Person.','["luxury"]','de',0,'["Diamant","Schmuck","Glitzer","Edelstein","Juwel","diamond","elegant","edel","stilvoll","classy"]',1,1),
('de-ferrabi','FerrABI','Von null auf Abi in nur {years} Jahren.
Roter Hoodie mit gelbem Wappen, in dem sich ein Turnpferd aufbäumt.
Anspielung auf Ferrari.','["luxury","sport","brands"]','de',1,'["Ferrari","Auto","Sportwagen","rot","Italien","Porsche","car","fahren","Italy","italienisch","cool","lässig"]',1,1),
('de-first-class-abi','First Class ABI','Erste Klasse war auch die letzte, in der wir alles konnten.
Links die Schultüte, rechts der Liegesitz am Flugzeugfenster; im Jahrbuch Einschulungsfoto neben Ballfoto.','["luxury","travel"]','de',0,'["Flugzeug","erste Klasse","Einschulung","Schultüte","Upgrade","plane","fliegen","Flug","emotional","schön","herzlich","sentimental","heartfelt"]',1,1),
('de-abicoin','ABIcoin','{years} Jahre jeden Kurs gehalten, egal wie tief er fiel.
Ein grüner Kurs schießt aus dem Koordinatensystem, vorn eine Goldmünze.','["luxury","tech"]','de',0,'["Bitcoin","Krypto","Aktien","Börse","Trading","Geld","stocks","Finanzen","money","Cash","lustig","witzig","Humor","funny"]',0,1),
('de-abi-awards','ABI Awards','Beste Hauptrolle: wir, in „Ich hab''s zu Hause liegen lassen“.
Eine goldene Statue mit Rucksack, jede Person gewinnt in ihrer eigenen Kategorie.','["luxury","film"]','de',0,'["Oscar","Gala","roter Teppich","Preisverleihung","Abiball","Hollywood","prom","Abschlussball","elegant","edel","stilvoll","classy"]',0,1),
('de-kabitalisten','KABItalisten','{years} Jahre minimaler Einsatz, maximale Rendite.
Eine Figur mit Zylinder springt in einen Speicher voller Notenpunkte.','["luxury"]','de',0,'["Geld","reich","Millionär","Dagobert Duck","Wirtschaft","Business","money","Cash","frech","provokant","lustig","cheeky"]',1,1),
('de-la-dolce-abita','La Dolce ABIta','Das süße Nichtstun konnten wir schon vor dem Urlaub.
Blau-weiße Kacheln, Zitronenzweige und eine Vespa, wie ein Etikett von der Amalfiküste.','["luxury","travel"]','de',0,'["Dolce Vita","Italien","Amalfi","Zitrone","Limoncello","Vespa","Sommer","ästhetisch"]',0,1),
('de-abi-dc','ABI/DC','Der Highway to Hell war bei uns die Buslinie zur ersten Stunde.
Ein Blitz spaltet die Schulglocke, darunter stehen die Prüfungstage als Tourdaten.
Anspielung auf AC/DC.','["music"]','de',1,'["AC/DC","Rock","Metal","Gitarre","Band","Blitz","Heavy Metal","Hardrock","guitar","cool","lässig"]',1,1),
('de-bohemian-rhabisody','Bohemian RhABIsody','Mamaaa, wir haben Mathe zurück.
Vier von unten beleuchtete Gesichter im Dunkeln; jeder Kurs stellt das Bild für seine Seite nach.
Anspielung auf Queens Bohemian Rhapsody.','["music"]','de',1,'["Queen","Freddie Mercury","Queens Bohemian Rhapsody","Rock","Oper","Band","episch","stolz","epic"]',1,1),
('de-abivision','ABIvision','Germany: zero points. Wir wissen, wie sich das anfühlt.
Eine Wertungstafel, auf der die Fächer ihre Punkte vergeben, umrahmt von Fähnchen und Konfetti.
Anspielung auf den Eurovision Song Contest.','["music","party"]','de',1,'["ESC","Eurovision","Eurovision Song Contest","Europa","Show","singen","Glitzer","singing","lustig","witzig","Humor","funny"]',1,1),
('de-abify','ABIfy','{years} Jahre Gratisversion: nichts überspringen, ständig Durchsagen.
Ein Musikplayer bei der letzten Sekunde; alle steuern ein Lied zur Trackliste auf dem Rücken bei.
Anspielung auf Spotify.','["music","tech","brands"]','de',1,'["Spotify","Playlist","Streaming","Song","Kopfhörer","App","cool","lässig"]',1,1),
('de-abi-wrapped','ABI Wrapped','Dein Top-Song in {years} Jahren: „Packt noch nicht ein.“
Knallige Rückblick-Kacheln mit den echten Zahlen der Stufe: Minuten, Fehlstunden, Kaffees.
Anspielung auf Spotify Wrapped.','["music","tech"]','de',1,'["Spotify","Jahresrückblick","Spotify Wrapped","Statistik","Playlist","Podcast","lustig","witzig","Humor","funny"]',0,1),
('de-abi-taylors-version','ABI (Taylor''s Version)','{years} Eras, und Mathe war der toxische Ex.
Ein Pastellraster mit einem Foto pro Schuljahr, am Ärmel Freundschaftsarmbänder.
Anspielung auf Taylor Swift.','["music"]','de',1,'["Taylor Swift","Swiftie","Eras Tour","Pop","Konzert","Armband","concert","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-kabital-bra','KABItal Bra','{years} Jahre, und die einzige Eins war in den Charts.
Eine Goldkette mit Schulwappen, hinten die Klausuren als Chartliste.
Anspielung auf Capital Bra.','["music"]','de',1,'["Deutschrap","Rap","Capital Bra","Hip-Hop","Goldkette","Berlin","cool","lässig"]',1,1),
('de-straight-outta-abi','Straight Outta ABI','{years} Jahre, ein Block. Und der war geliehen.
Drei schwarz-weiße Balken wie ein Warnaufkleber, darunter die Postleitzahl.
Anspielung auf Straight Outta Compton.','["music"]','de',1,'["Hip-Hop","Rap","Straight Outta Compton","90er","Streetwear","Oldschool","90s","Neunziger","cool","lässig"]',1,1),
('de-abicii','ABIcii','Weckt uns, wenn die Doppelstunde vorbei ist.
Zwei Dreiecke über einem Meer aus Händen, die Schuljahre heißen Levels.
Anspielung auf Avicii.','["music","party"]','de',1,'["Avicii","DJ","EDM","House","Festival","Party","Musik","emotional","schön","herzlich","sentimental","heartfelt"]',1,1),
('de-abilos-durch-die-nacht','Ahnungslos durch die Nacht','Bis das Referat erwacht.
Glitzerschrift im Scheinwerferlicht über einem nächtlichen Schreibtisch.
Anspielung auf Helene Fischer.','["music","party"]','de',1,'["Schlager","Atemlos","Helene Fischer","Karaoke","Party","feiern","Feier","Fete","lustig","witzig","Humor","funny"]',0,1),
('de-abideus','ABIdeus','Mozart hatte mit 18 dreißig Sinfonien. Wir haben diesen Pulli.
Mozart mit Kopfhörern vor einer Partitur, deren Notenköpfe die Porträts der Stufe sind.','["music","history"]','de',0,'["Mozart","Klassik","Orchester","Klavier","Chor","Beethoven","Geige","elegant","edel","stilvoll","classy"]',1,1),
('de-abschiedstour-year','Abschiedstour {year}','{years} Jahre dieselbe Halle. Zugabe nur für die, die müssen.
Ein verwaschenes Tourshirt mit Raumnummern statt Städten, alle ausverkauft.','["music","farewell"]','de',0,'["Tour","Konzert","Band","Merch","Realschule","Vintage","concert","Abschluss","Mittlere Reife","cool","lässig"]',0,1),
('de-dont-worry-be-abi','Don''t worry, be ABI','{years} Jahre „wird schon“ gesagt. Und es wurde.
Ein gelbes Lachgesicht, dessen Mund aus einem Winkelmesser besteht.','["music","freedom"]','de',0,'["Smiley","gute Laune","happy","glücklich","gelb","lustig","witzig","Humor","funny"]',0,1),
('de-abibefehl','ABIbefehl','{years} Jahre nicht gewusst, wer der Babo ist. War die Sekretärin.
Ein roter Haftzettel mit Amtssiegel und allen Namen, schwarz-weiß wie ein Rapcover.
Anspielung auf Haftbefehl.','["music","selfMockery"]','de',1,'["Haftbefehl","Babo","Offenbach","Straßenrap","Sekretariat","frech","lustig","witzig","Humor","funny"]',0,1),
('de-abilymp','ABIlymp','{years} Jahre Halbgötter mit Halbwissen.
Die Schule als Tempel über den Wolken; im Steckbrief steht, wofür jede Person als Gottheit zuständig ist.','["mythology"]','de',0,'["Götter","Olymp","Griechenland","Zeus","Antike","Percy Jackson","gods","griechisch","Greek","Greece","ancient","episch","stolz","epic"]',1,1),
('de-abikropolis','ABIkropolis','Wir gehen. Die Ruine bleibt.
Tempelsäulen aus Namen spazieren unter einem wackelnden Schuldach davon.','["mythology","history"]','de',0,'["Akropolis","Griechenland","Athen","Antike","Tempel","Götter","Greece","ancient","gods","griechisch","Greek","episch","stolz","epic"]',1,1),
('de-abidyssee','ABIdyssee','{years} Jahre Irrfahrt. Odysseus war schneller.
Die Irrfahrt durch die Schuljahre als schwarze Vasenmalerei auf terrakottafarbenem Stoff.','["mythology","literature"]','de',0,'["Odyssee","Antike","Griechenland","Schiff","Homer","Held","ancient","Greece","ship","Boot","lustig","witzig","Humor","funny"]',0,1),
('de-abilantis','ABIlantis','Unser Wissen: Es soll mal existiert haben.
Ein versunkenes Klassenzimmer mit Quallen am Projektor, die Namen steigen in Luftblasen auf.','["mythology","nature"]','de',0,'["Atlantis","Unterwasser","Meer","Meerjungfrau","Poseidon","tauchen","ocean","Ozean","sea","mermaid","diving","episch","stolz","epic"]',1,1),
('de-walhabi','WalhABI','Tapfer gefallen. Nur nicht durch.
Ein Drachenboot mit Bleistiften als Rudern, jedes Schild an der Bordwand steht für einen Kurs.','["mythology","history"]','de',0,'["Wikinger","Walhalla","Thor","Odin","nordisch","Krieger","Viking","episch","stolz","epic"]',1,1),
('de-abirinth','ABIrinth','{years} Jahre hier, und wo ist jetzt Raum 214?
Ein lösbares Labyrinth auf dem Rücken, dessen roter Faden in der Kapuzenkordel endet.','["mythology","games"]','de',0,'["Labyrinth","Irrgarten","Rätsel","Escape Room","Maze Runner","lustig","witzig","Humor","funny"]',1,1),
('de-abikadabra','ABIkadabra','Aus nichts fünf Punkte gemacht. Den Trick verraten wir nicht.
Aus einem Zylinder ragen nur noch Hasenohren; im Jahrbuch folgt auf das Stufenfoto dieselbe Treppe ohne uns.','["mythology"]','de',0,'["Magie","Zauberer","Zaubertrick","Hase","Zylinder","magic","Zauber","wizard","zaubern","lustig","witzig","Humor","funny"]',1,1),
('de-abilles','ABIlles','Unverwundbar. Bis auf Mathe.
Ein antiker Krieger, in dessen Ferse ein Zirkel steckt, schwarz auf Terrakotta.','["mythology","selfMockery"]','de',0,'["Achilles","Achillesferse","Troja","Sage","Krieger","lustig","witzig","Humor","funny"]',0,1),
('de-habitat','HABItat','Nach {years} Jahren Käfighaltung ausgewildert. Bitte weiter füttern.
Eine offene Transportkiste am Waldrand, aus der Turnschuhspuren in alle Richtungen führen.','["nature","freedom"]','de',0,'["Zoo","Wildnis","Biologie","Tiere","Wald","biology","Bio","Naturwissenschaft","animals","forest","lustig","witzig","Humor","funny"]',1,1),
('de-abibara','CapABIra','Die Klausur brennt, der Puls bleibt bei 40.
Ein Capybara sitzt mit Orange auf dem Kopf in einem Bad aus Lernzetteln.','["nature","selfMockery"]','de',0,'["Capybara","chillen","Meme","süß","entspannt","Tiere","chill","cute","niedlich","animals","lustig","witzig","Humor","funny"]',0,1),
('de-mount-abirest','Mount ABIrest','{years} Jahre Aufstieg, und das ohne Sauerstoff im Klassenraum.
Höhenlinien über dem ganzen Rücken, die Lager heißen Unter-, Mittel- und Oberstufe.','["nature","sport"]','de',0,'["Berge","Gipfel","Klettern","Wandern","Everest","Alpen","Bouldern","mountain","climbing","hiking","episch","stolz","epic"]',1,1),
('de-nach-uns-die-abiflut','Nach uns die ABIflut','Das Dach war schon vorher undicht.
Eine Arche mit zwei Leuten aus jedem Kurs an der Reling schaukelt über dem Pausenhof.','["nature","mythology"]','de',0,'["Sintflut","Arche Noah","Welle","Regen","Wetter","Sturm","weather","frech","provokant","lustig","cheeky"]',1,1),
('de-abi-for-future','ABI for Future','{years} Jahre Energie gespart. Vor allem unsere.
Ein gemaltes Pappschild mit Erdkugel, gedruckt auf ungefärbter Baumwolle.','["nature"]','de',0,'["Klima","Umwelt","Fridays for Future","Nachhaltigkeit","Erde","Zukunft","Erdkunde","climate","Klimawandel","Umweltschutz","environment","future","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-wallabi','WallABI','{years} Jahre nichts im Beutel. Jetzt die großen Sprünge.
Ein Känguru mit Sonnenbrille springt über den Schulzaun, das Zeugnis im Beutel.','["nature","selfMockery"]','de',0,'["Wallaby","Känguru","Australien","Tiere","springen","süß","Outback"]',0,1),
('de-die-kleine-raupe-nimmerda','Die kleine Raupe Nimmerda','Am Montag fehlte sie eine Stunde, am Freitag fünf.
Eine bunte Raupe frisst Löcher in den Stundenplan und fliegt hinten als Falter davon.
Anspielung auf Die kleine Raupe Nimmersatt.','["nature","literature"]','de',1,'["Raupe","Schmetterling","Bilderbuch","Fehlstunden","Realschule","süß","lustig","witzig","Humor","funny"]',0,1),
('de-der-fruehe-vogel-hat-entfall','Der frühe Vogel hat Entfall','Und erfährt es erst, wenn er schon im Bus sitzt.
Ein zerzauster Spatz mit Kaffeebecher starrt auf den Vertretungsplan.','["nature","selfMockery"]','de',0,'["Vogel","Wecker","Morgenmuffel","erste Stunde","Realschule","lustig","witzig","Humor","funny"]',0,1),
('de-abiza','ABIza','Wir feiern da, sobald wir es auf der Karte finden.
Die Sonne versinkt als Discokugel im Meer, gedruckt im Verlauf von Pink zu Orange.','["party","travel"]','de',0,'["Ibiza","Party","Insel","Club","DJ","Spanien","Strand","House","Sonnenuntergang","feiern","Feier","Fete","island","Spain","beach","Meer","Urlaub","Sommer","sunset","cool","lässig"]',1,1),
('de-abi-vegas','ABI Vegas','{years} Jahre geblufft. Was in der Klausur stand, bleibt in der Klausur.
Ein Leuchtschild mit Glühbirnenrand auf dem Rücken, darunter ein Automat, dessen Walzen auf {year} stehen bleiben.','["party","luxury","games"]','de',0,'["Las Vegas","Poker","Casino","Jackpot","Glücksspiel","Roulette","Blackjack","Karten","zocken","USA","Neon","Glück","Amerika","America","cool","lässig"]',1,1),
('de-rock-am-abi','Rock am ABI','{years} Jahre wenig Schlaf, schlimme Klos und die besten Leute.
Ein Festivalplakat mit allen Namen als Line-up, dazu ein gedrucktes Einlassband am Ärmel.
Anspielung auf Rock am Ring.','["party","music"]','de',1,'["Festival","Rock","Rock am Ring","Konzert","Camping","Band","Bühne","Moshpit","Party","Musik","concert","zelten","cool","lässig"]',1,1),
('de-abirissparty','ABIrissparty','Keine Sorge, das Gebäude sah vorher schon so aus.
Eine Discokugel schwingt als Abrissbirne durch eine Mauer aus Aktenordnern.','["party","music"]','de',0,'["Abriss","Party","Baustelle","Eskalation","Disco","Abiball","Abistreich","feiern","Feier","Fete","prom","Abschlussball","frech","provokant","lustig","cheeky"]',1,1),
('de-abillermann','ABIllermann','{years} Jahre die letzte Reihe mit dem Handtuch reserviert.
Ein Strandhandtuch reserviert den Lehrerstuhl, daneben steht ein Eimer voller Stifte.','["party","travel"]','de',0,'["Mallorca","Malle","Ballermann","Schlager","Abifahrt","Strand","Sangria","Spanien","Party","beach","Meer","Urlaub","Sommer","Spain","feiern","Feier","Fete","lustig","witzig","Humor","funny"]',0,1),
('de-abirol-spritz','ABIrol Spritz','Drei Teile Glück, zwei Teile Panik, ein Spritzer Wissen.
Ein oranges Glas mit Eis vor gestreiftem Sonnenschirm, gemalt wie ein altes Italienplakat.
Anspielung auf Aperol.','["party","food","brands"]','de',1,'["Aperol Spritz","Cocktail","Aperol","Sommer","Italien","Orange","Aperitif","Terrasse","Alkohol","Drinks","trinken","summer","Italy","italienisch","cool","lässig"]',0,1),
('de-bacabi','BacABI','{years} Jahre Rum: gesessen, gedruckst, gekriegt.
Ein Flaschenetikett mit übernächtigter Fledermaus und dem Aufdruck „Jahrgang {year}“.
Anspielung auf Bacardi.','["party","brands"]','de',1,'["Rum","Cocktail","Bacardi","Alkohol","Karibik","Party","Fledermaus","Drinks","trinken","alcohol","saufen","feiern","Feier","Fete","lustig","witzig","Humor","funny"]',1,1),
('de-abisolut','ABIsolut','40 Prozent. Mehr hatten wir in keiner Klausur.
Blaue Blockschrift auf Weiß, darunter die Namen in Schreibschrift als Etikettentext.
Anspielung auf Absolut Vodka.','["party","brands"]','de',1,'["Wodka","Alkohol","Absolut Vodka","Party","Shots","schlicht","alcohol","trinken","saufen","feiern","Feier","Fete","seriös","dezent","zeitlos","cool","lässig"]',1,1),
('de-abipirinha','ABIpirinha','Mündlich ausgequetscht, eiskalt bestanden.
Limettenhälften und Eiswürfel mit den Kursnamen purzeln in ein Glas.','["party","food"]','de',0,'["Caipirinha","Cocktail","Limette","Brasilien","Bar","Sommer","Alkohol","Drinks","trinken","summer","cool","lässig"]',1,1),
('de-abier','ABIer','Bei uns war Hopfen und Malz doch nicht verloren.
Ein runder Bierdeckel mit Schulwappen, die Striche am Rand zählen die Schuljahre.','["party","food"]','de',0,'["Bier","Brauerei","Kneipe","Prost","Fass","Stammtisch","Dorf","beer","Alkohol","trinken","saufen","lustig","witzig","Humor","funny"]',1,1),
('de-oabi-is','O''ABI is!','Nix glernt, ois bestanden.
Ein Lebkuchenherz mit Zuckerschrift vor blau-weißen Rauten.','["party","food"]','de',0,'["Oktoberfest","Wiesn","Bayern","München","Bier","Tracht","Dirndl","Brezel","Volksfest","Dialekt","beer","Alkohol","trinken","saufen","lustig","witzig","Humor","funny"]',0,1),
('de-abi-alaaf','ABI Alaaf','{years} Jahre als Schüler verkleidet. Keiner hat''s gemerkt.
Eine Narrenkappe auf der Kapuze, aus der Bauchtasche fliegen Kamelle.','["party"]','de',0,'["Karneval","Fasching","Köln","Kostüm","Konfetti","Mottowoche","Rheinland","Verkleidung","lustig","witzig","Humor","funny"]',0,1),
('de-abires-ski','ABIrès-Ski','Mit den Noten ging''s bergab. Wir hatten Spaß dabei.
Eine verspiegelte Skibrille in Neonfarben, in der die ganze Stufe tanzt.','["party","sport"]','de',0,'["Après-Ski","Ski","Hütte","Winter","Alpen","Österreich","Schnee","Party","skiing","Skifahren","Wintersport","snow","feiern","Feier","Fete","lustig","witzig","Humor","funny"]',0,1),
('de-afterhour-yy','Afterhour {yy}','Das erste Mal, dass wir freiwillig länger bleiben.
Ein verwackeltes Blitzlichtfoto der Stufe bei Sonnenaufgang mit orangem Datumsstempel.','["party","music"]','de',0,'["Techno","Rave","Club","Nacht","Berlin","wach","Einwegkamera","cool","lässig"]',0,1),
('de-bergabi','BergABI','Unser Schnitt sagt zum Medizinstudium: heute leider nicht.
Schwarz auf Schwarz, nur ein bunter Kamerasticker klebt auf der Brust.
Anspielung auf das Berghain.','["party","music"]','de',1,'["Techno","Berlin","Berghain","Club","Türsteher","Rave","schwarz","minimalistisch","minimalist","schlicht","simple","kurz","cool","lässig"]',0,1),
('de-abi-hangover','ABI Hangover','{years} Jahre Filmriss. Und wem gehört dieses Zeugnis?
Ein Tiger sitzt im verwüsteten Klassenraum, das Jahrbuch rekonstruiert alles aus Fotos.
Anspielung auf Hangover.','["party","film"]','de',1,'["Kater","Filmriss","Hangover","Party","Komödie","Tiger","Las Vegas","feiern","Feier","Fete","lustig","witzig","Humor","funny"]',0,1),
('de-abi-night-fever','ABI Night Fever','Das erste Fieber, das wir nicht vortäuschen.
Eine Discokugel über leuchtenden Tanzbodenkacheln, in jeder Kachel ein Name.
Anspielung auf Saturday Night Fever.','["party","music"]','de',1,'["Disco","70er","Saturday Night Fever","tanzen","Discokugel","Glitzer","Retro","Abiball","70s","Siebziger","dancing","Tanz","dance","Vintage","oldschool","prom","Abschlussball","cool","lässig"]',0,1),
('de-cirque-du-abi','Cirque du ABI','{years} Jahre Zirkus. Sucht euch neue Clowns.
Ein altes Zirkusplakat, auf dem jeder Kurs seine eigene Nummer bekommt.
Anspielung auf den Cirque du Soleil.','["party"]','de',1,'["Zirkus","Manege","Cirque du Soleil","Clown","Akrobatik","Show","Jahrmarkt","circus","episch","stolz","epic"]',1,1),
('de-moet-abi','Moët & ABI','Oben Schaum, unten Flasche. Aber guter Jahrgang.
Ein Korken schießt aus der Flasche, die Namen perlen in Gold hinterher.
Anspielung auf Moët & Chandon.','["party","luxury"]','de',1,'["Champagner","Sekt","Moët & Chandon","Gold","anstoßen","Abiball","Wein","champagne","prom","Abschlussball","wine","Alkohol","elegant","edel","stilvoll","classy"]',0,1),
('de-chateau-abi','Château ABI','Schwieriger Jahrgang. Lag viel, ist aber stark im Abgang.
Die Schule als Kupferstich auf einem Weinetikett, bordeauxrot auf Creme.','["party","luxury","food"]','de',0,'["Wein","Jahrgang","Frankreich","Winzer","Weinfest","Old Money","wine","Alkohol","France","elegant","edel","stilvoll","classy"]',0,1),
('de-dorfkinder-mit-abi','Dorfkinder mit ABI','{years} Jahre um 6:12 Uhr im Bus. Uns macht nichts mehr Angst.
Ein gelbes Ortsschild mit durchgestrichener Schule, davor ein Traktor mit Boxen.','["party"]','de',0,'["Dorf","Traktor","Land","Schützenfest","Heimat","Feuerwehr","hometown","poetisch","tiefgründig","lustig","witzig","Humor","funny"]',0,1),
('de-coronabi','CoronABI','Unsere besten Noten schrieben wir mit Kamera aus.
Eine Flasche mit Limette steht im Sonnenuntergang auf einem zugeklappten Laptop.
Anspielung auf Corona Extra.','["party","brands"]','de',1,'["Corona","Homeschooling","Lockdown","Limette","Distanzunterricht","Pandemie","lustig"]',1,1),
('de-nie-wieder-erste-stunde','Nie wieder erste Stunde','{years} Jahre um sechs raus. Ab jetzt um sechs heim.
Ein Digitalwecker zeigt 06:00, darüber dreht sich eine Discokugel.','["party","freedom"]','de',0,'["Wecker","ausschlafen","feiern","Nacht","Club","durchmachen","früh aufstehen","lustig"]',0,1),
('de-muttizettel-abgelaufen','Muttizettel abgelaufen','Die Unterschrift konnten wir eh schon besser als sie.
Ein zerknittertes Formular mit Clubstempel, im Unterschriftenfeld die ganze Stufe.','["party","school"]','de',0,'["volljährig","achtzehn","Club","Disco","feiern","Eltern","Unterschrift","lustig"]',0,1),
('de-der-lehrer-beendet-den-unterricht','Der Lehrer beendet den Unterricht','Heute machen wir das mal selbst.
Eine Schulglocke mit Sonnenbrille, dahinter fliegt die Tür auf.','["school"]','de',0,'["Lehrer","Gong","Klingel","Unterricht","Realschule","teachers","Abschluss","Mittlere Reife","frech","provokant","lustig","cheeky"]',0,1),
('de-entfall','Entfall','Alle Stunden. Für immer. Steht so in Untis.
Ein Vertretungsplan, in dem jede Zeile rot durchgestrichen ist.','["school","freedom"]','de',0,'["Vertretungsplan","Freistunde","Untis","Stundenplan","Ausfall","Realschule","Abschluss","Mittlere Reife","cool","lässig"]',0,1),
('de-wollte-ich-auch-gerade-sagen','Wollte ich auch gerade sagen','{years} Jahre mündliche Mitarbeit.
Eine halb gehobene Hand, die sich auch am Kopf kratzen könnte.','["school","selfMockery"]','de',0,'["melden","mündlich","Unterricht","Ausreden","Realschule","excuses","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-hatten-wir-was-auf','Hatten wir was auf?','{years} Jahre, jeden Morgen um 7:58 Uhr.
Der Klassenchat um 23:48 Uhr als Screenshot auf dem Rücken.','["school","selfMockery"]','de',0,'["Hausaufgaben","Klassenchat","vergessen","Realschule","homework","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-kommt-das-in-der-klausur-dran','Kommt das in der Klausur dran?','{years} Jahre, eine einzige Frage, ehrliches Interesse.
Vorn die Frage in Handschrift, hinten die Antwort als roter Stempel.','["school"]','de',0,'["Klausur","Prüfung","Test","lernen","Oberstufe","exams","lustig","witzig","Humor","funny"]',0,1),
('de-letzte-reihe','Letzte Reihe','Nichts gesehen, nichts gehört, alles kommentiert.
Eine bekritzelte Tischplatte, in die alle Namen geritzt sind.','["school"]','de',0,'["Klassenzimmer","Sitzplan","Banknachbar","Realschule","Abschluss","Mittlere Reife","cool","lässig"]',0,1),
('de-danke-fuer-eure-aufmerksamkeit','Danke für eure Aufmerksamkeit','{years} Jahre. Gibt es noch Fragen? Bitte nicht.
Eine letzte Folie in Regenbogen-WordArt, als Quelle steht da „Google“.','["school","farewell"]','de',0,'["Referat","PowerPoint","Präsentation","Vortrag","Realschule","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-generation-overheadprojektor','Generation Overheadprojektor','Das Smartboard kommt nächstes Jahr. Seit {years} Jahren.
Ein Projektor mit Heiligenschein wirft die Namen schief an die Wand.','["school","tech"]','de',0,'["Overheadprojektor","Polylux","Tafel","Digitalisierung","Kreide","Retro","Vintage","oldschool","lustig","witzig","Humor","funny"]',0,1),
('de-years-jahre-stosslueften','{years} Jahre Stoßlüften','Alles, was wir gelernt haben, ist zum Fenster raus.
Ein weit offenes Fenster, davor die Stufe in Winterjacken.','["school"]','de',0,'["Corona","lüften","Pandemie","Klassenzimmer","kalt","Realschule","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-stuehle-hoch','Stühle hoch','Zum letzten Mal, und auf einmal hat''s keiner eilig.
Ein leerer Klassenraum im Abendlicht, auf jedem Stuhl steht ein Name.','["school","farewell"]','de',0,'["Klassenzimmer","letzter Schultag","Ende","Realschule","ending","Finale","Schluss","Abschluss","Mittlere Reife","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-g9-directors-cut','G9: Director''s Cut','Gleiche Handlung, ein Jahr länger.
Eine DVD-Hülle mit Bonusmaterial, die Kurse sind die Kapitel.','["school","film"]','de',0,'["G9","13 Jahre","Gymnasium","Überlänge","Oberstufe","lustig","witzig","Humor","funny"]',0,1),
('de-g8-speedrun','G8: Speedrun','Ein Jahr gespart. Verbringen wir jetzt in Australien.
Eine Stoppuhr mit grünen Zwischenzeiten für jedes Schuljahr.','["school","games"]','de',0,'["G8","12 Jahre","Gymnasium","Turbo-Abi","schnell","lustig","witzig","Humor","funny"]',0,1),
('de-keep-it-real','Keep it REAL','Zehn Jahre echt. Nur die Entschuldigungen waren fake.
Ein Graffiti-Tag über einer Backsteinwand, die Namen als Sticker.','["school","music"]','de',0,'["Realschule","Mittlere Reife","10. Klasse","Hip-Hop","Realschulabschluss","Abschluss","cool","lässig"]',1,1),
('de-reality-stars','REALity Stars','Zehn Staffeln Drama, und keiner hat uns dafür bezahlt.
Ein goldener Stern mit Kamera, jede Person bekommt ihre Bauchbinde.','["school","film"]','de',0,'["Realschule","Reality","Trash-TV","Mittlere Reife","Love Island","Abschluss","lustig","witzig","Humor","funny"]',1,1),
('de-bereal-yy','BeREAL {yy}','Zehn Jahre, und immer zwei Stunden zu spät gepostet.
Das Klassenfoto mit kleinem Einschulungsfoto oben in der Ecke.
Anspielung auf BeReal.','["school","tech"]','de',1,'["Realschule","Social Media","BeReal","10. Klasse","Foto","Abschluss","Mittlere Reife","soziale Medien","App","photo","Fotografie","Kamera","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-unreal','UnREAL','Zehn Jahre hat keiner dran geglaubt. Wir am wenigsten.
Chromschrift mit Bildstörung, als würde der Hoodie noch laden.','["school"]','de',0,'["Realschule","Mittlere Reife","Realschulabschluss","Y2K","Abschluss","cool","lässig"]',0,1),
('de-mittlere-reife-volle-groesse','Mittlere Reife','Für die volle waren wir zu lustig.
Eine Reifeskala aus Bananen, der Pfeil zeigt auf die mit Sonnenbrille.','["school","food"]','de',0,'["Mittlere Reife","Realschule","MSA","Banane","Mittelschule","Abschluss","lustig","witzig","Humor","funny"]',0,1),
('de-10-von-10','10 von 10','Würden trotzdem nicht wiederkommen.
Zehn goldene Sterne über einer Bewertung mit Häkchen „verifizierter Schüler“.','["school"]','de',0,'["10. Klasse","Realschule","Bewertung","MSA","Gesamtschule","10 Jahre","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-qualifiziert','QUALIfiziert','Jetzt wissen wir, warum das Wort mit Qual anfängt.
Eine Startaufstellung mit Zielflagge, alle stehen auf der Pole.','["school","sport"]','de',0,'["Quali","Mittelschule","Hauptschule","9. Klasse","Ausbildung","cool","lässig"]',0,1),
('de-hakuna-matura','Hakuna MATURA','Die Sorgen überlassen wir der Siebten.
Ein Erdmännchen hebt das Zeugnis vor einer riesigen Abendsonne hoch.
Anspielung auf Disneys König der Löwen.','["school","film"]','de',1,'["Matura","Österreich","Schweiz","König der Löwen","Disney","Maturaball","Maturanten","emotional","schön","herzlich","sentimental","heartfelt"]',1,1),
('de-maturassic-park','MATURAssic Park','{years} Jahre unter Fossilien, und alle waren pragmatisiert.
Ein Saurierskelett mit Maturahut im roten Kreis, der Zaun ist durchgebissen.
Anspielung auf Jurassic Park.','["school","film"]','de',1,'["Matura","Dinosaurier","Jurassic Park","Österreich","Schweiz","Maturaball","Maturanten","dinosaur","Dino","episch","stolz","epic"]',1,1),
('de-matura-royale','MATURA Royale','{years} Jahre geblufft, mit einem Vierer gewonnen.
Ein Royal Flush mit den Gesichtern der Klasse, gold auf Schwarz.
Anspielung auf James Bond in Casino Royale.','["school","luxury"]','de',1,'["Matura","Casino","Maturaball","James Bond","Österreich","Maturanten","elegant","edel","stilvoll","classy"]',1,1),
('de-matoura-yy','MaTOURa {yy}','{years} Jahre auf Tour. Zugabe nur beim Herbsttermin.
Ein Bandshirt mit allen Schularbeiten als Tourdaten.','["school","music"]','de',0,'["Matura","Konzert","Festival","Maturareise","Schweiz","Kanti","Maturanten","concert","Party","Musik","cool","lässig"]',1,1),
('de-matura-eh','Matura? Eh.','{years} Jahre gezittert, und es is sich eh ausgangen.
Zwei Wörter in großer Schrift, darunter winzig eine weiße Fahne.','["school","selfMockery"]','de',0,'["Matura","Österreich","Wien","Dialekt","HTL","HAK","Oida","Maturanten","lustig","witzig","Humor","funny"]',0,1),
('de-ich-geh-kurz-aufs-klo','Ich geh kurz aufs Klo','Nach {years} Jahren kommen wir diesmal nicht wieder.
Eine angelehnte Klassentür, dahinter Strand und Palmen.','["school"]','de',0,'["Toilette","Unterricht","schwänzen","Ausreden","Realschule","skipping","excuses","Abschluss","Mittlere Reife","frech","provokant","lustig","cheeky"]',0,1),
('de-laengste-klassenfahrt-der-welt','Längste Klassenfahrt der Welt','{years} Jahre „Wann sind wir da?“, und jetzt will keiner aussteigen.
Ein Reisebus voller Aufkleber, einer für jede Fahrt und jeden Wandertag.','["school","travel","farewell"]','de',0,'["Klassenfahrt","Wandertag","Jugendherberge","Kursfahrt","Bus","Realschule","school trip","Abschluss","Mittlere Reife","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-15-punkte','15 Punkte','Insgesamt.
Eine riesige rote 15 vorn, das zweite Wort steht winzig auf dem Rücken.','["school","selfMockery"]','de',0,'["Noten","Punkte","Oberstufe","Streber","NC","Leistungskurs","grades","lustig","witzig","Humor","funny"]',0,1),
('de-ehrenrunde-inklusive','Ehrenrunde inklusive','Manche von uns wurden vom Publikum zurückgerufen.
Eine Laufbahn mit Extraschleife, alle kommen gemeinsam ins Ziel.','["school","selfMockery"]','de',0,'["sitzenbleiben","Ehrenrunde","wiederholen","nachsitzen","Realschule","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-sonstige-mitarbeit-anwesend','Sonstige Mitarbeit: anwesend','{years} Jahre Blickkontakt vermieden.
Eine Zeile aus dem Notenbuch, daneben ein Augenpaar, das angestrengt zur Seite schaut.','["school","selfMockery"]','de',0,'["mündlich","melden","drankommen","still","Noten","Unterricht","lustig"]',0,1),
('de-nach-15-minuten-darf-man-gehen','Nach 15 Minuten darf man gehen','Wir haben zur Sicherheit {years} Jahre gewartet.
Eine Schuluhr auf Viertel nach, darunter eine offene Tür und leere Stühle.','["school","freedom"]','de',0,'["Schulmythos","warten","Uhr","Lehrer fehlt","Klassenzimmer","Viertelstunde","lustig"]',0,1),
('de-folgefehler','Folgefehler','{years} Jahre falsch gerechnet, trotzdem Punkte bekommen.
Eine lange Rechnung voller roter Kringel endet auf der doppelt unterstrichenen Jahreszahl.','["school","selfMockery"]','de',0,'["Mathe","Rechenweg","Klausur","Korrektur","Rotstift","Fehler","lustig"]',0,1),
('de-schick-mal-ich-aenders-auch-ab','Schick mal, ich änder''s auch ab','{years} Jahre, eine Hausaufgabe, hundertmal derselbe Fehler.
Eine Chatblase um 23:47 Uhr, darunter ein unscharfes Heftfoto mit allen Namen.','["school","selfMockery"]','de',0,'["Hausaufgaben","abschreiben","Klassenchat","Nachricht","Teamwork","lustig"]',0,1),
('de-wer-fehlt-heute-alle','Wer fehlt heute? Alle.','{years} Jahre Klassenbuch. Das ist der letzte Eintrag.
Eine aufgeschlagene Klassenbuchseite, in der Spalte „fehlend“ steht die ganze Stufe.','["school","farewell"]','de',0,'["Klassenbuch","Anwesenheit","Fehlstunden","Namen","Abschied","letzter Schultag","lustig"]',0,1),
('de-mut-zur-luecke','Mut zur Lücke','{years} Jahre. Es war sehr viel Mut.
Der Schriftzug als Lückentext, auf dem Rücken fehlt jedem Namen ein Buchstabe.','["school","selfMockery"]','de',0,'["lernen","Lückentext","Risiko","Prüfung","faul","Wissenslücke","lustig"]',0,1),
('de-sportzeug-vergessen','Sportzeug vergessen','{years} Jahre Stammplatz auf der Bank.
Ein einsamer Turnbeutel hängt am Haken, gesetzt wie das Wappen eines Sportvereins.','["school","sport"]','de',0,'["Sportunterricht","Turnbeutel","Turnhalle","Ausrede","Bank","unsportlich","lustig"]',0,1),
('de-maturausch','MATURAusch','Doppelt gesehen ist unser Wissen ganz ordentlich.
Der Schriftzug steht doppelt und leicht versetzt da, in Pink und Blau auf Schwarz.','["school","party"]','de',0,'["Matura","Österreich","Maturaball","Maturareise","Rausch","feiern","Schweiz"]',0,1),
('de-maturalcatraz','MATURAlcatraz','{years} Jahre abgesessen, mit Genügend begnadigt.
Das Schulhaus auf einem Felsen, davor rudert die Klasse auf einer Schulbank davon.','["school","freedom"]','de',0,'["Matura","Österreich","Maturaball","Alcatraz","Insel","Ausbruch","Flucht"]',0,1),
('de-abschlusslicht','ABSCHLUSSlicht','Zehn Jahre ganz hinten, und trotzdem vor den Gymnasiasten raus.
Ein rotes Rücklicht zieht eine Leuchtspur aus allen Namen vom Schulhof.','["school","party"]','de',0,'["Realschule","Abschlussklasse","zehnte Klasse","Mittlere Reife","Roller","frech","lustig"]',0,1),
('de-real-talk-wir-sind-raus','REAL Talk: Wir sind raus','Zehn Jahre „Erzähl''s doch der ganzen Klasse“. Bitte sehr.
Eine große Sprechblase im Graffiti-Stil, darunter ein fallendes Mikrofon.','["school","freedom"]','de',0,'["Realschule","Abschlussklasse","zehnte Klasse","Real Talk","Graffiti","Jugendsprache","cool"]',0,1),
('de-der-rest-ist-hausaufgabe','Der Rest ist Hausaufgabe','Dann wissen wir ja alle, was damit passiert.
Ein Tafelanschrieb bricht mitten im Satz ab, darunter stehen alle Namen in Kreide.','["school","selfMockery"]','de',0,'["Hausaufgaben","Tafel","Lehrer","Gong","Realschule","Abschluss","lustig","witzig","Humor","funny"]',0,1),
('de-ich-hab-das-anders-aber-auch-falsch','Ich hab das anders, aber auch falsch','{years} Jahre Ergebnisse verglichen.
Drei Sprechblasen vor der Klassentür: „42“, „minus 7“ und „Es gab eine Rückseite?“.','["school","selfMockery"]','de',0,'["Mathe","Ergebnis","vergleichen","Klausur","Realschule","lustig","witzig","Humor","funny"]',0,1),
('de-es-gab-eine-rueckseite','Es gab eine Rückseite?','Egal. Bestanden.
Vorn steht nur die Frage, auf dem Rücken Aufgabe 4 bis 9 und alle Namen.','["school","selfMockery"]','de',0,'["Rückseite","Arbeitsblatt","Prüfung","Panik","Realschule","Matura","lustig","witzig","Humor","funny"]',0,1),
('de-koennen-wir-einen-film-gucken','Können wir einen Film gucken?','Ist doch die letzte Stunde. Diesmal wirklich.
Ein Röhrenfernseher auf dem Rollwagen fährt in den Sonnenuntergang.','["school","farewell"]','de',0,'["letzte Stunde","Medienwagen","Ferien","Fernseher","Realschule","bittersüß","lustig","witzig","Humor","funny"]',0,1),
('de-sie-koennen-uns-nicht-alle-durchfallen-lassen','Sie können uns nicht alle durchfallen lassen','{years} Jahre unsere einzige Strategie. Ging auf.
Die Stufe steht untergehakt wie auf einem Streikplakat, rot auf Creme.','["school","selfMockery"]','de',0,'["durchfallen","Zusammenhalt","Streik","Strategie","Realschule","frech","lustig","witzig","Humor","funny"]',0,1),
('de-erwartungshorizont','Erwartungshorizont','Wir haben ihn nie gesehen, aber er soll sehr schön sein.
Ein Sonnenuntergang über einem Meer aus Karopapier, weit vorn ein winziges Schlauchboot.','["school","selfMockery"]','de',0,'["Erwartung","Horizont","Korrektur","Oberstufe","Sonnenuntergang","ironisch","lustig","witzig","Humor","funny"]',0,1),
('de-thema-verfehlt-abi-getroffen','Thema verfehlt, ABI getroffen','Acht Seiten geschrieben. Die Frage lesen wir später.
Eine Zielscheibe, alle Pfeile stecken daneben in der Wand, einer im Zeugnis.','["school","selfMockery"]','de',0,'["Aufsatz","Deutsch","Rotstift","Zielscheibe","Korrektur","lustig","witzig","Humor","funny"]',0,1),
('de-ihr-koennt-dann-leise-gehen','Ihr könnt dann leise gehen','Leise wird schwierig.
Der Satz steht winzig auf der Brust, hinten eine Wand aus Lautsprechern.','["school","freedom"]','de',0,'["laut","Abgabe","Abistreich","Lehrer","Realschule","Abschluss","frech"]',0,1),
('de-ich-warte-bis-es-ruhig-ist','Ich warte, bis es ruhig ist','Nach {years} Jahren: bitte sehr. Zu ruhig, oder?
Ein leerer Klassenraum, vorn eine Lehrkraft mit verschränkten Armen und einer Träne.','["school","farewell"]','de',0,'["Lehrer","Lehrerspruch","Ruhe","laut","Realschule","bittersüß","frech"]',0,1),
('de-euch-setz-ich-auseinander','Euch setz ich auseinander','{years} Jahre versucht. Jetzt probiert''s das Leben.
Ein Sitzplan voller Pfeile, die alle wieder am selben Tisch enden.','["school","selfMockery"]','de',0,'["Sitzplan","Banknachbar","beste Freunde","quatschen","Realschule","emotional","herzlich"]',0,1),
('de-ich-halt-dir-einen-platz-frei','Ich halt dir einen Platz frei','Egal, in welcher Stadt.
Zwei Schulstühle als feine Strichzeichnung, über einem hängt ein Hoodie.','["school","farewell"]','de',0,'["Banknachbar","beste Freunde","vermissen","Umzug","Realschule","emotional","schön","herzlich"]',0,1),
('de-zwischen-zwei-noten','Zwischen zwei Noten','{years} Jahre auf dem Flur verhandelt. Wir nehmen die bessere.
Ein Basar-Preisschild, auf dem die Vier durchgestrichen und eine Drei minus notiert ist.','["school","selfMockery"]','de',0,'["Notenbesprechung","verhandeln","mündlich","Flur","Realschule","lustig","witzig","Humor","funny"]',0,1),
('de-und-jetzt-macht-lisa-weiter','Und jetzt macht Lisa weiter','{years} Jahre Gruppenreferat. Danke, Lisa.
Fünf Strichfiguren vor einer Folie, nur eine hält Karteikarten; der Name lässt sich tauschen.','["school","selfMockery"]','de',0,'["Referat","Gruppenarbeit","Präsentation","Teamwork","Realschule","lustig","witzig","Humor","funny"]',0,1),
('de-ab-naechstem-halbjahr-lern-ich','Ab nächstem Halbjahr lern ich','Wie, es gibt keins mehr?
Ein nagelneuer Planer, in dem nur die erste Seite schön beschriftet ist.','["school","selfMockery"]','de',0,'["Vorsatz","aufschieben","Halbjahr","Planer","Realschule","Matura","lustig","witzig","Humor","funny"]',0,1),
('de-erfinder-der-vier-tage-woche','Erfinder der Vier-Tage-Woche','Wir waren unserer Zeit einfach voraus.
Ein Wochenplan, in dem links und rechts je eine Spalte abgerissen ist.','["school","selfMockery"]','de',0,'["Fehlstunden","Attest","Wochenende","Montag","Freitag","frech","lustig","witzig","Humor","funny"]',0,1),
('de-abi-mal-daumen','ABI mal Daumen','Unser Schnitt: ziemlich genau 3,14.
Ein großes π, dessen Nachkommastellen nach und nach in die Namen übergehen.','["school","selfMockery"]','de',0,'["Pi","Schnitt","Notendurchschnitt","Kreis","Zahl","Nerd","lustig","witzig","Humor","funny"]',0,1),
('de-matura-mit-ach-und-krach','MATURA mit Ach und Krach','Das Ach kam von den Eltern. Den Krach machen wir.
Zwei Comic-Sprechblasen, eine seufzt klein, die andere sprengt den Rücken.','["school","selfMockery"]','de',0,'["Matura","Österreich","Schweiz","Maturaball","knapp","laut","lustig","witzig","Humor","funny"]',0,1),
('de-maturakatastrophe','MATURAkatastrophe','Die Direktion war {years} Jahre vorgewarnt.
Eine Wetterkarte mit einem Wirbelsturm über der Schule, benannt nach der Klasse.','["school","nature"]','de',0,'["Matura","Österreich","Schweiz","Maturaball","Unwetter","Chaos","frech","lustig","witzig","Humor","funny"]',0,1),
('de-maturtalent','MATURtalent','Muss so sein. Gelernt haben wir ja nicht.
Ein Bio-Gütesiegel mit der Aufschrift „ohne Zusatz von Fleiß“.','["school","selfMockery"]','de',0,'["Matura","Österreich","Schweiz","Naturtalent","Gütesiegel","Kanti","lustig","witzig","Humor","funny"]',0,1),
('de-abschluss-mit-lustig','Abschluss mit lustig','Zehn Jahre hieß es: Euch wird das Lachen noch vergehen.
Ein Klassenbuch, aus dem Konfetti quillt, vorn ein Smiley in Rotstift.','["school","selfMockery"]','de',0,'["Realschule","Abschlussklasse","10. Klasse","Mittlere Reife","Hauptschule","lachen","frech","lustig","witzig","Humor","funny"]',0,1),
('de-realitaetsverlust','REALitätsverlust','Zehn Jahre dachten wir, danach wird''s entspannter.
Ein Wecker zeigt 5:30 Uhr, daneben liegt der Ausbildungsvertrag.','["school","selfMockery"]','de',0,'["Realschule","Mittlere Reife","10. Klasse","Ausbildung","Azubi","Abschluss","lustig","witzig","Humor","funny"]',0,1),
('de-hab-ich-nur-nicht-dabei','Hab ich, nur nicht dabei','Gilt für Hausaufgaben, Sportzeug und Zukunftspläne.
Ein umgestülpter Rucksack, aus dem nur eine alte Mandarine fällt.','["school","selfMockery"]','de',0,'["Ausrede","vergessen","Rucksack","Zukunftsplan","Realschule","Matura","lustig","witzig","Humor","funny"]',0,1),
('de-das-lernt-man-nicht-an-einem-abend','Das lernt man nicht an einem Abend','Doch.
Vorn der Satz in Lehrerschrift, hinten ein einziges Wort in riesigen Buchstaben.','["school","freedom"]','de',0,'["Lehrerspruch","Nachtschicht","last minute","Realschule","Matura","minimalistisch","frech","lustig","witzig","Humor","funny"]',0,1),
('de-ihr-seid-die-elite-von-morgen','Ihr seid die Elite von morgen','Das macht uns auch Angst.
Ein goldenes Wappen, darunter drückt die Stufe an einer Tür, auf der „Ziehen“ steht.','["school","selfMockery"]','de',0,'["Elite","Gymnasium","Lehrerspruch","Wappen","ironisch","lustig","witzig","Humor","funny"]',0,1),
('de-begruende-deine-antwort','Begründe deine Antwort','Bauchgefühl. {years} Jahre lang.
Eine Aufgabe mit zwölf leeren Linien, auf der ersten steht ein einziges Wort.','["school","selfMockery"]','de',0,'["Operator","Aufgabe","Arbeitsblatt","minimalistisch","Realschule","frech","lustig","witzig","Humor","funny"]',0,1),
('de-fundkiste-yy','Fundkiste {yy}','Drei Jacken, elf Brotdosen und unsere Jugend liegen noch hier.
Eine überquellende Kiste, an jedem Fundstück hängt ein Zettel mit einem Namen.','["school","farewell"]','de',0,'["Fundkiste","Jugend","Brotdose","Nostalgie","Realschule","bittersüß","emotional"]',0,1),
('de-abipollo-yy','ABIpollo {yy}','Dass wir bestanden haben, halten manche bis heute für gefälscht.
Ein runder Missionsaufnäher mit der Crew am Rand und einem Turnschuhabdruck im Mondstaub.','["science","history"]','de',0,'["Weltall","Rakete","NASA","Mond","Apollo","Raumfahrt","Astronaut","space","Weltraum","Universum","universe","Kosmos","rocket","moon","episch","stolz","epic"]',1,1),
('de-abinauten','ABInauten','{years} Jahre hinterm Mond. Das zählt als Berufserfahrung.
Im Visier eines Raumhelms spiegelt sich die immer kleinere Schule.','["science","travel"]','de',0,'["Astronaut","Weltall","Planeten","Galaxie","Sterne","Mars","space","Weltraum","Universum","universe","Kosmos","stars","episch","stolz","epic"]',1,1),
('de-area-yy','Area {yy}','Hier wurde {years} Jahre lang intelligentes Leben vermutet.
Ein Ufo saugt die Stufe im grünen Lichtstrahl vom Pausenhof.','["science"]','de',0,'["Alien","Ufo","Area 51","Weltall","Verschwörung","Außerirdische","space","Weltraum","Universum","universe","Kosmos","conspiracy","lustig","witzig","Humor","funny"]',0,1),
('de-abivolution','ABIvolution','Vom Scout-Ranzen zum geliehenen Kuli in {years} Jahren.
Fünf Silhouetten richten sich vom Erstklässler bis zur Abiturientin auf, die Tasche wird immer kleiner.','["science","history"]','de',0,'["Evolution","Biologie","Darwin","Affe","Steinzeit","biology","Bio","Naturwissenschaft","monkey","Tiere","Stone Age","lustig","witzig","Humor","funny"]',1,1),
('de-e-abi2','E = ABI²','Relativ wenig gelernt, relativ bestanden.
Eine wirre Kreideherleitung auf tafelgrünem Stoff, das Ergebnis ist doppelt unterstrichen.','["science"]','de',0,'["Physik","Einstein","Formel","Genie","Nerd","physics","Naturwissenschaft","lustig","witzig","Humor","funny"]',1,1),
('de-abioaktiv','ABIoaktiv','Halbwertszeit unseres Wissens: bis zum Parkplatz.
Ein Warnzeichen aus drei Geodreiecken, gedruckt mit nachleuchtender Farbe.','["science"]','de',0,'["radioaktiv","Chemie","Physik","Atom","Neon","chemistry","Naturwissenschaft","physics","lustig","witzig","Humor","funny"]',1,1),
('de-schroedingers-abi','Schrödingers ABI','Solange Mama nicht nachschaut, ist es eine 1,0.
Eine Katze schaut mit Zeugnis im Maul quicklebendig aus dem Karton.','["science","selfMockery"]','de',0,'["Katze","Physik","Quanten","Nerd","Philosophie","cat","Tiere","animals","physics","Naturwissenschaft","lustig","witzig","Humor","funny"]',0,1),
('de-abileitung','ABIleitung','Unsere Motivation ging gegen null. Das hier ist der Wendepunkt.
Ein Graph mit dem Tiefpunkt „Mittelstufe“ schießt über die Schulter aus dem Koordinatensystem.','["science","school"]','de',0,'["Mathe","Ableitung","Analysis","Kurve","Funktion","maths","Mathematik","math","lustig","witzig","Humor","funny"]',1,1),
('de-stabil','StABIl','Unser Schnitt nicht. Aber wir.
Ein einziges Wort in schwerer Blockschrift, darunter klein alle Namen.','["science"]','de',0,'["stabil","Jugendsprache","minimalistisch","stark","Technik","Ingenieur","minimalist","schlicht","simple","kurz","cool","lässig"]',1,1),
('de-abiotikum','ABIotikum','{years} Jahre täglich verabreicht. Jetzt sind wir bildungsresistent.
Eine zweifarbige Kapsel platzt auf, heraus rieseln die Namen.','["science"]','de',0,'["Antibiotikum","Medizin","Biologie","Arzt","Apotheke","Bakterien","medicine","biology","Bio","Naturwissenschaft","doctor","lustig","witzig","Humor","funny"]',1,1),
('de-die-chemie-hat-gestimmt','Die Chemie hat gestimmt','{years} Jahre. Nur im Fach nicht.
Ein Periodensystem, in dem jedes Element die Initialen einer Person trägt.','["science","farewell"]','de',0,'["Chemie","Periodensystem","Labor","Freundschaft","MINT","Realschule","chemistry","Naturwissenschaft","friendship","Freunde","friends","Abschluss","Mittlere Reife","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-kraftwerk-der-zelle','Kraftwerk der Zelle','{years} Jahre Schule, und das ist hängen geblieben.
Ein Mitochondrium mit Sonnenbrille, beschriftet wie im Biobuch.','["science","selfMockery"]','de',0,'["Biologie","Mitochondrium","Meme","Zelle","DNA","Realschule","biology","Bio","Naturwissenschaft","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-alabi','AlABI','Zur Tatzeit waren wir alle beim Kieferorthopäden.
Eine Collage echter, anonymisierter Entschuldigungszettel mit dem Stempel „glaubhaft“.','["selfMockery","school"]','de',0,'["Alibi","schwänzen","Fehlstunden","Entschuldigung","Krimi","Ausreden","skipping","crime","excuses","lustig","witzig","Humor","funny"]',1,1),
('de-abisolut-planlos','ABIsolut planlos','{years} Jahre Berufsorientierung. Ergebnis: irgendwas mit Ausschlafen.
Eine Navigationsroute verknotet sich über den ganzen Rücken, Start und Ziel liegen direkt nebeneinander.','["selfMockery"]','de',0,'["planlos","verpeilt","Chaos","lost","Zukunft","future","lustig","witzig","Humor","funny"]',1,1),
('de-abi-auf-den-letzten-druecker','ABI auf den letzten Drücker','{years} Jahre Zeit gehabt. Gestern angefangen.
Ein absichtlich halb ausgemalter Entwurf mit dem Dateinamen „pulli_final_wirklich_3“.','["selfMockery"]','de',0,'["Prokrastination","Deadline","aufschieben","last minute","Stress","procrastination","Burnout","Nervenzusammenbruch","Druck","lustig","witzig","Humor","funny"]',0,1),
('de-abisschen-spaet','ABIsschen spät','{years} Jahre war der Bus schuld. Auch bei denen, die laufen.
Eine Haltestellenanzeige mit „Jahrgang {year}: kommt gleich“, der letzte Buchstabe rennt hinterher.','["selfMockery","school"]','de',0,'["Verspätung","Bus","verschlafen","zu spät","Ausreden","late","excuses","lustig","witzig","Humor","funny"]',0,1),
('de-abi-aus-versehen','ABI aus Versehen','Wir wollten nur unsere Freunde sehen.
Ein Strichmännchen mit Brotdose bekommt verdutzt eine Urkunde in die Hand gedrückt.','["selfMockery"]','de',0,'["Zufall","Freunde","Glück","ups","lustig","witzig","Humor","funny"]',0,1),
('de-abi-im-schlaf','ABI im Schlaf','Geweckt wurden wir nur zum Abgeben.
Ein Faultier hängt an der Bauchtasche, auf der Kapuze steht „Bitte nicht aufrufen“.','["selfMockery"]','de',0,'["Schlaf","müde","Bett","Pyjama","Traum","Wecker","sleep","schlafen","tired","alarm","früh aufstehen","Montag","lustig","witzig","Humor","funny"]',1,1),
('de-abigeschrieben','ABIgeschrieben','Danke an die eine, die immer die Hausaufgaben hatte.
Derselbe Satz in den Handschriften der ganzen Stufe, immer mit demselben Fehler.','["selfMockery","school"]','de',0,'["abschreiben","spicken","Hausaufgaben","Spickzettel","schummeln","homework","frech","provokant","lustig","cheeky"]',1,1),
('de-abi-und-zu','ABI und zu','Waren wir sogar da.
Ein Anwesenheitskalender, dessen wenige Häkchen zusammen die {yy} ergeben.','["selfMockery","school"]','de',0,'["schwänzen","Fehlstunden","blaumachen","Anwesenheit","skipping","lustig","witzig","Humor","funny"]',0,1),
('de-labil','LABIl','{years} Jahre, drei Nervenzusammenbrüche pro Woche, ein Zeugnis.
Ein Wackelturm aus Holzklötzen, auf dem ganz oben ein Doktorhut balanciert.','["selfMockery"]','de',0,'["Stress","Nerven","Jenga","Chaos","Klausurenphase","Burnout","Nervenzusammenbruch","Druck","lustig","witzig","Humor","funny"]',1,1),
('de-miserabil','MiserABIl','Nach dem Schnitt fragt später keiner. Bitte fangt jetzt damit an.
Eine Theatermaske weint Freudentränen auf ein zerknittertes Zeugnis.','["selfMockery"]','de',0,'["schlechte Noten","knapp","Les Misérables","Drama","lustig","witzig","Humor","funny"]',1,1),
('de-abiwesend','ABIwesend','Das Attest reichen wir nach.
Ein leerer Stuhl mit Hoodie darüber, die Kapuze meldet sich.','["selfMockery","school"]','de',0,'["abwesend","träumen","Fehlstunden","müde","tired","lustig","witzig","Humor","funny"]',1,1),
('de-vier-gewinnt','Vier gewinnt','{years} Jahre keinen Punkt verschwendet.
Ein blaues Spielgitter, in dem vier rote Vieren eine Reihe bilden.
Anspielung auf Vier gewinnt.','["selfMockery","games"]','de',1,'["Noten","knapp","Vier gewinnt","bestanden","Realschule","Brettspiel","grades","Abschluss","Mittlere Reife","board game","Gesellschaftsspiel","lustig","witzig","Humor","funny"]',0,1),
('de-stets-bemueht','Stets bemüht','Meistens darum, nicht dranzukommen.
Zwei Wörter in feiner Goldstickerei unter einem übertrieben großen Wappen.','["selfMockery","school"]','de',0,'["Zeugnis","minimalistisch","Realschule","Noten","ohne Wortspiel","minimalist","schlicht","simple","kurz","Abschluss","Mittlere Reife","grades","lustig","witzig","Humor","funny"]',0,1),
('de-delulu-bis-zum-abi','Delulu bis zum ABI','{years} Jahre manifestiert statt gelernt.
Rosa Wolken, Sternchen und eine Kristallkugel, die 15 Punkte zeigt.','["selfMockery"]','de',0,'["Gen Z","Meme","TikTok","Jugendsprache","manifestieren","modern","aktuell","trendy","lustig","witzig","Humor","funny"]',0,1),
('de-und-was-machst-du-danach','Und was machst du danach?','Erst mal dieser Frage aus dem Weg gehen, Oma.
Vorn die Frage, hinten ein Ankreuzfeld: Studium, Ausbildung, Australien, nächste Frage.','["selfMockery"]','de',0,'["Zukunft","Studium","Ausbildung","planlos","FSJ","Uni","Beruf","future","university","lustig","witzig","Humor","funny"]',0,1),
('de-keine-steuern-aber-gedichtanalyse','Keine Steuern, aber Gedichtanalyse','Das Finanzamt kriegt von uns einen fünfhebigen Jambus.
Ein Steuerformular, in dem alle Stilmittel farbig markiert sind.','["selfMockery","school"]','de',0,'["Deutsch","Gedicht","erwachsen","Steuern","Realschule","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-motto-wird-nachgereicht','Motto wird nachgereicht','Liegt zu Hause. Ist aber fertig.
Ein gelber Klebezettel auf einem sonst völlig leeren Hoodie.','["selfMockery","school"]','de',0,'["Hausaufgaben","Ausreden","minimalistisch","Anti-Motto","Realschule","Matura","homework","excuses","minimalist","schlicht","simple","kurz","ironisch","sarkastisch","Abschluss","Mittlere Reife","Maturanten","lustig","witzig","Humor","funny"]',0,1),
('de-wir-waren-die-schlimmsten','Wir waren die Schlimmsten','Hat man bisher jedem Jahrgang gesagt. Bei uns stimmt''s.
Ein Siegerpokal voller Klassenbucheinträge im Wortlaut.','["selfMockery","school"]','de',0,'["Chaos","Lehrer","Klassenbuch","legendär","Realschule","teachers","Abschluss","Mittlere Reife","frech","provokant","lustig","cheeky"]',0,1),
('de-abigezockt','ABIgezockt','{years} Jahre nichts auf der Hand. Stand alles auf dem Unterarm.
Ein Ass schaut aus dem Ärmel, auf der Brust liegt ein Stapel Chips.','["selfMockery","games"]','de',0,'["Poker","zocken","Karten","Bluff","Skat","Casino","frech","provokant","lustig","cheeky"]',1,1),
('de-abigetaucht','ABIgetaucht','{years} Jahre den Stift fallen lassen, sobald einer an die Tafel sollte.
Ein Periskop schaut aus der Bauchtasche, hinten ein gelbes U-Boot.','["selfMockery","nature"]','de',0,'["tauchen","U-Boot","Unterwasser","Meer","Hai","Wal","diving","ocean","Ozean","sea","shark","lustig","witzig","Humor","funny"]',0,1),
('de-abigehakt','ABIgehakt','{years} Jahre. Die einzige Aufgabe, die wir fertig gemacht haben.
Eine Liste mit Kindergarten, Schule und Weltherrschaft, zwei Haken sind gesetzt.','["selfMockery"]','de',0,'["To-do-Liste","Haken","erledigt","minimalistisch","fertig","minimalist","schlicht","simple","kurz","cool","lässig"]',1,1),
('de-instabil','InstABIl','Auf Insta sah es nach Lernen aus.
Zwei Fotos nebeneinander: die Stufe im Feed und die Stufe in der ersten Stunde.
Anspielung auf Instagram.','["selfMockery","tech"]','de',1,'["Instagram","Filter","Social Media","Selfie","Realität","soziale Medien","App","lustig","witzig","Humor","funny"]',1,1),
('de-mama-ich-hab-abi','Mama, ich hab ABI','Nein, du musst nicht in der Schule anrufen und nachfragen.
Ein Chatverlauf mit sieben verpassten Anrufen und einem Herz.','["selfMockery","farewell"]','de',0,'["Eltern","Mama","Familie","stolz","Überraschung","parents","family","lustig","witzig","Humor","funny"]',0,1),
('de-arbeitslos-aber-mit-abi','Arbeitslos, aber mit ABI','{years} Jahre hart darauf hingearbeitet.
Eine edle Visitenkarte mit Namen, bei Beruf steht nichts.','["selfMockery"]','de',0,'["arbeitslos","Job","Zukunft","Beruf","Karriere","Sarkasmus","future","sarcasm","sarkastisch","sarcastic","ironisch","ironic","schwarzer Humor","lustig","witzig","Humor","funny"]',0,1),
('de-theoretisch-reif','Theoretisch reif','{years} Jahre. Praktisch ruft Mama noch beim Arzt an.
Ein Obstaufkleber mit „essreif“ und Prüfsiegel klebt groß und schief auf der Brust.','["selfMockery","science"]','de',0,'["Reifeprüfung","Matura","erwachsen","Hochschulreife","Eltern","Aufkleber","lustig"]',0,1),
('de-die-fachkraefte-kommen','Die Fachkräfte kommen','{years} Jahre Vorbereitung. Es tut uns jetzt schon leid.
Warnwesten-Gelb mit Reflexstreifen, ein Strichmännchen hält den Bauplan falsch herum.','["selfMockery","luxury"]','de',0,'["Fachkräftemangel","Ausbildung","Arbeit","Zukunft","Realschule","Warnweste","lustig"]',0,1),
('de-die-eins-steht','Die Eins steht','Halt hinterm Komma.
Eine riesige goldene Eins, davor winzig eine Drei und ein Komma.','["selfMockery","school"]','de',0,'["Schnitt","Einser","Notendurchschnitt","Komma","minimalistisch","lustig","witzig","Humor","funny"]',0,1),
('de-luecke-im-lebenslauf','Lücke im Lebenslauf','Beginnt morgen. Wir freuen uns riesig.
Ein tabellarischer Lebenslauf, in dessen letzter Zeile eine Hängematte hängt.','["selfMockery","history"]','de',0,'["Lebenslauf","Gap Year","Bewerbung","chillen","Realschule","lustig","witzig","Humor","funny"]',0,1),
('de-wir-zahlen-mal-eure-rente','Wir zahlen mal eure Rente','Also seid lieber nett. Und rechnet nicht mit viel.
Ein Rentenbescheid mit dem Stufenfoto als einziger Sicherheit.','["selfMockery","luxury"]','de',0,'["Rentenbescheid","Generation","Boomer","Arbeit","Realschule","frech","lustig","witzig","Humor","funny"]',0,1),
('de-bildschirmzeit-years-jahre','Bildschirmzeit: {years} Jahre','Dazwischen war wohl Unterricht.
Ein Wochenbericht mit riesigen Balken, ganz unten ein Strich für „Bildung“.','["selfMockery","tech"]','de',0,'["Bildschirmzeit","scrollen","Smartphone","Handyverbot","Realschule","lustig","witzig","Humor","funny"]',0,1),
('de-akzeptabil','AkzeptABIl','Das größte Lob, das wir hier je bekommen haben.
Ein müder Lehrerstempel mit waagerechtem Daumen, riesig und in Gold.','["selfMockery","school"]','de',0,'["akzeptabel","Lob","Stempel","Durchschnitt","reicht","lustig","witzig","Humor","funny"]',0,1),
('de-abigelenkt','ABIgelenkt','Wir hatten ein richtig gutes Motto, aber dann war da ein Hund auf dem Schulhof.
Der Schriftzug läuft nach drei Buchstaben aus der Zeile und folgt einer Pfotenspur.','["selfMockery","school"]','de',0,'["abgelenkt","Hund","Schulhof","Konzentration","Fenster","lustig","witzig","Humor","funny"]',0,1),
('de-abigestuerzt','ABIgestürzt','Erst der Schnitt, dann der Schulserver, heute wir.
Ein blauer Fehlerbildschirm mit Partyhut, der Fehlercode ist die Jahreszahl.','["selfMockery","party"]','de',0,'["Absturz","Server","Bluescreen","Abiparty","Windows","lustig","witzig","Humor","funny"]',0,1),
('de-abigebrannt','ABIgebrannt','Kein Geld, kein Plan, und der Pulli war auch nicht billig.
Ein leerer Geldbeutel, aus dem eine Motte mit Doktorhut fliegt.','["selfMockery","freedom"]','de',0,'["pleite","Abikasse","Kuchenverkauf","Taschengeld","Konto","lustig","witzig","Humor","funny"]',0,1),
('de-allgemeine-hochstapelreife','Allgemeine Hochstapelreife','{years} Jahre „Ah, okay, danke“ gesagt und nichts verstanden.
Ein amtliches Zeugnis mit Siegel, das einen falschen Schnurrbart trägt.','["selfMockery","school"]','de',0,'["Hochschulreife","Hochstapler","bluffen","Urkunde","ironisch","lustig","witzig","Humor","funny"]',0,1),
('de-abigabe-23-59','ABIgabe 23:59','Angefangen 23:12.
Eine rote Digitaluhr auf der Brust, hinten ein Upload-Balken bei 99 Prozent.','["selfMockery","school"]','de',0,'["Abgabe","Deadline","Upload","aufschieben","Mitternacht","lustig","witzig","Humor","funny"]',0,1),
('de-rentabil','RentABIl','Null investiert, 300 Punkte rausgeholt.
Ein Börsenchart, der die ganze Schulzeit flach liegt und am letzten Tag hochschießt.','["selfMockery","luxury"]','de',0,'["rentabel","Rendite","Minimalprinzip","Wirtschaft","faul","lustig","witzig","Humor","funny"]',0,1),
('de-abilympics','ABIlympics','Gold im Aufschieben, Silber im Rausreden, Bronze im Bussprint.
Sportpiktogramme für Bussprint, Ranzenheben und Fristenweitwurf rund um eine Fackel.
Anspielung auf die Olympischen Spiele.','["sport"]','de',1,'["Olympia","Medaille","Olympischen Spiele","Gold","Leichtathletik","Fackel","Sieger","winners","Gewinner","Erfolg","success","Sieg","episch","stolz","epic"]',1,1),
('de-abi-league','ABI League','{years} Jahre Gruppenphase, und immer hat nur einer gearbeitet.
Der Hoodie als Trikot mit Rückennummer, das Jahrbuch als Stickeralbum zum Tauschen.','["sport"]','de',0,'["Fußball","Champions League","Bundesliga","Trikot","Stadion","Pokal","Verein","football","soccer","Ball","kicken","cool","lässig"]',1,1),
('de-abipfiff','ABIpfiff','{years} Jahre auf Zeit gespielt und 5 Punkte mitgenommen.
Eine Trillerpfeife hängt gedruckt um den Hals, hinten zeigt die Anzeigetafel 90+{yy}.','["sport"]','de',0,'["Fußball","Abpfiff","Schiedsrichter","Tor","Bundesliga","WM","football","soccer","Ball","kicken","World Cup","Weltmeisterschaft","EM","lustig","witzig","Humor","funny"]',0,1),
('de-abiseits','ABIseits','Wir können es nicht erklären, aber der Videobeweis sagt: zählt.
Eine kalibrierte Linie zeigt, dass die Fußspitze gerade noch auf der Seite „bestanden“ steht.','["sport","selfMockery"]','de',0,'["Fußball","Abseits","VAR","Schiedsrichter","knapp","football","soccer","Ball","kicken","lustig","witzig","Humor","funny"]',0,1),
('de-fc-abi-yy','FC ABI {yy}','Kreisliga im Unterricht, Champions League in der Pause.
Ein Retrotrikot mit Schulwappen, Rückennummer und dem Kiosk als Sponsor.','["sport"]','de',0,'["Fußball","Trikot","Mannschaft","Verein","Bayern München","BVB","Kreisliga","Transfer","football","soccer","Ball","kicken","cool","lässig"]',0,1),
('de-formel-abi','Formel ABI','Die einzige Formel, die wir uns merken konnten.
Karopapier geht in eine Zielflagge über, die Fächer kleben als Sponsoren auf den Ärmeln.
Anspielung auf die Formel 1.','["sport"]','de',1,'["Formel 1","F1","Rennen","Motorsport","Auto","Boxenstopp","Verstappen","racing","car","fahren","cool","lässig"]',1,1),
('de-muhammad-abi','Muhammad ABI','{years} Runden durchgeboxt. Angezählt hat uns nur Mathe.
Ein altes Boxplakat kündigt „Stufe gegen Prüfung“ an, darüber hängen zwei rote Handschuhe.
Anspielung auf Muhammad Ali.','["sport"]','de',1,'["Boxen","Kampfsport","Muhammad Ali","Champion","Ring","Rocky","MMA","boxing","martial arts","wrestling","Sieger","Gewinner","Erfolg","winner","episch","stolz","epic"]',1,1),
('de-air-abi','Air ABI','{years} Jahre Wurftraining. Der Mülleimer steht noch.
Eine Silhouette fliegt mit einem Papierknäuel zum Dunking auf den Mülleimer zu.
Anspielung auf Nikes Air Jordan.','["sport","brands"]','de',1,'["Basketball","Jordan","Nikes Air Jordan","NBA","Nike","Sneaker","Dunk","cool","lässig"]',1,1),
('de-gym-nasium','Gym-nasium','{years} Jahre Kopftag geskippt.
Eine Hantel aus Schulbüchern im Stil eines alten Bodybuilding-Shirts.','["sport"]','de',0,'["Fitness","Gym","Muskeln","pumpen","Protein","Training","Gymnasium","muscles","Bodybuilding","Kraftsport","lustig","witzig","Humor","funny"]',0,1),
('de-abithon','ABIthon','{years} Jahre spaziert, die letzte Nacht gesprintet.
Eine Startnummer vorn, hinten die Route durchs Schulhaus als Laufstatistik.','["sport"]','de',0,'["Marathon","Laufen","Joggen","Ziel","Strava","Triathlon","running","episch","stolz","epic"]',0,1),
('de-teilnehmerurkunde','ABI: die Teilnehmerurkunde','Mehr war bei den Bundesjugendspielen auch nie drin.
Eine schlichte Urkunde mit dem eigenen Namen, schief aufgedruckt.','["sport","selfMockery","school"]','de',0,'["Bundesjugendspiele","Sportunterricht","Urkunde","Völkerball","Realschule","unsportlich","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-voelkerball-veteranen','Völkerball-Veteranen','Was soll uns das Leben jetzt noch an den Kopf werfen?
Ein abgewetzter Schaumstoffball als Orden, hinten die Stufe als letzte Reihe im Feld.','["sport","school"]','de',0,'["Völkerball","Turnhalle","Sportunterricht","Schulsport","Realschule","lustig","witzig","Humor","funny"]',0,1),
('de-klassenerhalt','Klassenerhalt','{years} Saisons Abstiegskampf. Der Trainer hatte uns längst aufgegeben.
Eine Tabelle, in der die Stufe einen Punkt über dem Strich steht, dazu ein Fanschal.','["sport","selfMockery"]','de',0,'["Abstiegskampf","Tabelle","Relegation","Versetzung","Realschule","Fußball","lustig","witzig","Humor","funny"]',0,1),
('de-seepferdchen-fuehrerschein-abi','Seepferdchen, Führerschein, ABI','Nur eins davon im ersten Versuch.
Drei gestickte Abzeichen nebeneinander auf der Brust, das erste ist orange.','["sport","selfMockery"]','de',0,'["Seepferdchen","Abzeichen","schwimmen","Führerschein","Aufnäher","lustig","witzig","Humor","funny"]',0,1),
('de-whatsabi','WhatsABI','{years} Jahre Schule: gelesen, nicht geantwortet.
Zwei blaue Haken auf der Brust, hinten die besten Nachrichten aus dem Stufenchat.
Anspielung auf WhatsApp.','["tech","brands"]','de',1,'["WhatsApp","Chat","Handy","Gruppenchat","Sprachnachricht","Emoji","Social Media","phone","Smartphone","soziale Medien","App","lustig","witzig","Humor","funny"]',1,1),
('de-abitok','ABITok','{years} Jahre „nur noch ein Video, dann lern ich“.
Türkis-rot verschobene Schrift, am Rand Herz, Sprechblase und {year} Likes.
Anspielung auf TikTok.','["tech","brands"]','de',1,'["TikTok","Social Media","For You Page","viral","Trend","Handy","Video","soziale Medien","App","phone","Smartphone","lustig","witzig","Humor","funny"]',0,1),
('de-snabichat','SnABIchat','Der Stoff war nach einmal Ansehen weg.
Ein weißer Geist mit Doktorhut auf Gelb, neben jedem Namen die Zahl der gemeinsamen Tage.
Anspielung auf Snapchat.','["tech","brands"]','de',1,'["Snapchat","Streak","Social Media","Filter","Selfie","Geist","soziale Medien","App","lustig","witzig","Humor","funny"]',0,1),
('de-chatabi','ChatABI','Dieser Jahrgang kann Fehler machen. Bitte Zeugnisse überprüfen.
Ein Chatverlauf: „Schreib uns ein Motto“, darunter „Ihr habt euer Limit erreicht“.
Anspielung auf ChatGPT.','["tech","selfMockery"]','de',1,'["ChatGPT","KI","künstliche Intelligenz","Roboter","Hausaufgaben","Prompt","AI","robot","homework","lustig","witzig","Humor","funny"]',0,1),
('de-gerne-hier-ist-dein-abimotto','Gerne! Hier ist dein Abimotto:','Soll ich es noch etwas menschlicher klingen lassen?
Eine graue Chatblase, samt mitkopiertem Knopf „Neu generieren“.','["tech","selfMockery"]','de',0,'["KI","ChatGPT","copy paste","Meme","Prompt","AI","lustig","witzig","Humor","funny"]',0,1),
('de-abipedia','ABIpedia','{years} Jahre Referate, und die Links waren noch blau.
Jeder Steckbrief ist ein Lexikonartikel mit Infobox und dem Vermerk „Beleg fehlt“.
Anspielung auf Wikipedia.','["tech"]','de',1,'["Wikipedia","Referat","Lexikon","Internet","copy paste","lustig","witzig","Humor","funny"]',1,1),
('de-abi-loading-100','ABI loading … 100 %','Hätte zehn Minuten gedauert, lief aber übers Schul-WLAN.
Ein voller Ladebalken quer über der Brust, hinten ein Strich Empfang.','["tech","school"]','de',0,'["WLAN","Ladebalken","Download","Internet","Digitalisierung","lustig","witzig","Humor","funny"]',1,1),
('de-abi-bei-1','ABI bei 1 %','{years} Jahre Energiesparmodus. Hat jemand ein Ladekabel?
Ein roter Batteriestrich auf der Brust, das Ladekabel führt hinten zu einem Liegestuhl.','["tech","selfMockery"]','de',0,'["Akku","Handy","Batterie","müde","Ladekabel","phone","Smartphone","tired","lustig","witzig","Humor","funny"]',0,1),
('de-abiphone-yy','ABIphone {yy}','Wie der letzte Jahrgang, nur teurer und schneller leer.
Ein Sperrbildschirm mit Stufenfoto und dem Regler „Zum Gehen wischen“.
Anspielung auf das iPhone.','["tech","brands"]','de',1,'["Apple","iPhone","Handy","Smartphone","iPad","phone","cool","lässig"]',1,1),
('de-abilingo','ABIlingo','{years} Jahre Streak, und wir können einen Apfel bestellen.
Eine grüne Eule weint am Schultor, daneben erlischt eine Flamme.
Anspielung auf Duolingo.','["tech","school"]','de',1,'["Duolingo","Sprachen","Französisch","Spanisch","Vokabeln","Eule","App","lustig","witzig","Humor","funny"]',0,1),
('de-abionnement-gekuendigt','ABIonnement gekündigt','Mit sechs abgeschlossen, ohne die AGB lesen zu können.
Ein Kündigungsformular auf dem Rücken, als Grund ist „Brauche ich nicht mehr“ angekreuzt.','["tech","freedom"]','de',0,'["Abo","Kündigung","Vertrag","Streaming","lustig","witzig","Humor","funny"]',0,1),
('de-hoert-man-mich','Hört man mich?','Unser Mikro ging übrigens die ganze Zeit.
Schwarze Videokacheln mit Initialen, der Zeiger steht auf „Verlassen“.','["tech","school"]','de',0,'["Homeschooling","Corona","Zoom","Teams","Lockdown","Videokonferenz","lustig","witzig","Humor","funny"]',0,1),
('de-abi-final-final-2-pdf','ABI_final_final_2.pdf','Hochgeladen um 23:59 Uhr. Datei ist leer.
Ein Dateisymbol auf der Brust, hinten ein Ordner mit allen Namen als Versionen.','["tech","selfMockery"]','de',0,'["Datei","PDF","Abgabe","Deadline","Facharbeit","Moodle","IServ","lustig","witzig","Humor","funny"]',0,1),
('de-abi-in-doppelter-geschwindigkeit','ABI in doppelter Geschwindigkeit','{years} Jahre Unterricht. Verstanden haben wir''s nachts auf YouTube.
Ein Videoplayer mit fast vollem Balken, die Kapitel sind die Schuljahre.','["tech","school"]','de',0,'["YouTube","Lernvideo","Erklärvideo","Nachhilfe","Nacht","lustig","witzig","Humor","funny"]',0,1),
('de-1000-aura-300-punkte','1000 Aura, 300 Punkte','Die einzigen Punkte, die wir je freiwillig gesammelt haben.
Ein leuchtender Farbverlauf um ein Zeugnis, am Rand läuft ein Punktezähler.','["tech","selfMockery"]','de',0,'["Aura","Jugendwort","Jugendsprache","Gen Z","Meme","Unterkurs","cool"]',0,1),
('de-abios-amigos','ABIos Amigos','Fünf Jahre Spanisch, und selbst das ist falsch geschrieben.
Eine bunte Scherenschnitt-Girlande über den Schultern, darunter eine Hängematte zwischen zwei Kakteen.','["travel","party"]','de',0,'["Mexiko","Spanisch","Spanien","Kaktus","Tequila","Tacos","Fiesta","Mexico","Spain","lustig","witzig","Humor","funny"]',1,1),
('de-abi-airlines','ABI Airlines','{years} Jahre Turbulenzen, und keiner ist geflogen.
Eine Bordkarte auf der Brust, hinten alle Namen auf einer Abflugtafel mit ihren Zielen.','["travel"]','de',0,'["Flugzeug","Flughafen","Pilot","Lufthansa","Bordkarte","Fernweh","plane","fliegen","Flug","cool","lässig"]',1,1),
('de-abu-dhabi','Abu DhABI','{years} Jahre Wüste im Kopf. Jetzt scheich egal.
Eine goldene Skyline aus Stiften und Geodreiecken steigt aus sandfarbenem Stoff.','["travel","luxury"]','de',0,'["Dubai","Wüste","Orient","Kamel","Gold","reich","desert","cool","lässig"]',1,1),
('de-hawabi','HawABI','{years} Jahre gesurft. Meistens unterm Tisch.
Ein Blütenkranz rund um den Kragen, in dem jede Blüte aus einer Heftseite gefaltet ist.','["travel"]','de',0,'["Hawaii","Surfen","Aloha","Insel","Strand","Blumen","tropisch","surfing","island","beach","Meer","Urlaub","Sommer","flowers","cool","lässig"]',1,1),
('de-abivederci','ABIvederci','{years} Jahre niente capito, trotzdem tutto bene.
Ein mintgrüner Roller mit Bücherstapel fährt eine Küstenstraße hinab und verliert dabei die Blätter.','["travel","farewell"]','de',0,'["Italien","Vespa","Dolce Vita","Rom","Ciao","Sommer","Roller","Italy","italienisch","Mittelmeer","Rome","summer","cool","lässig"]',1,1),
('de-karabik','KarABIk','Reifeprüfung bestanden. Reif sind wir nur für die Insel.
Eine Hängematte zwischen zwei Bleistiftpalmen über türkisem Wasser.','["travel"]','de',0,'["Karibik","Insel","Urlaub","Palmen","Strand","Malediven","Bali","island","holiday","vacation","Ferien","beach","Meer","Sommer","cool","lässig"]',1,1),
('de-safabi','SafABI','Unsere Big Five: Mathe, Physik, Chemie, Latein, Französisch.
Ein Fernglasausschnitt zeigt Giraffen mit Schulranzen; das Jahrbuch ist ein Führer zu den Arten des Pausenhofs.','["travel","nature"]','de',0,'["Safari","Afrika","Giraffe","Elefant","Zebra","Löwe","Dschungel","lion","Tiere","jungle","cool","lässig"]',1,1),
('de-kabitaene','KABItäne','{years} Jahre in jedem Kurs untergegangen. Jetzt bestimmen wir ihn.
Marineblauer Hoodie mit vier Goldstreifen am Ärmel und den Namen rund um ein Steuerrad.','["travel","freedom"]','de',0,'["Kapitän","Schiff","Segeln","Anker","maritim","Meer","Kreuzfahrt","ship","Boot","sailing","ocean","Ozean","sea","cool","lässig"]',1,1),
('de-route-abi','Route ABI','{years} Jahre Theorie. Und wer von uns hat jetzt ein Auto?
Ein rostiges Highwayschild mit der Nummer {yy}, die Schule nur noch winzig im Rückspiegel.','["travel","freedom"]','de',0,'["Roadtrip","Route 66","USA","Highway","Van","Motorrad","Führerschein","Amerika","America","cool","lässig"]',1,1),
('de-au-revoir-abi','ABIentôt','Sechs Jahre Französisch, und Arthur est immer noch un perroquet.
Ein Eiffelturm aus einer Tintenlinie, daneben ein Croissant und Ringelstreifen.','["travel","farewell"]','de',0,'["Frankreich","Paris","Französisch","Croissant","Eiffelturm","France","elegant","edel","stilvoll","classy"]',0,1),
('de-abi-down-under','ABI Down Under','Wir finden uns selbst. Zusammen mit 20.000 anderen Deutschen.
Ein gelbes Warnschild mit Känguru samt Rucksack, die Schrift steht kopf.','["travel","selfMockery"]','de',0,'["Australien","Work and Travel","Gap Year","Känguru","Auslandsjahr","Koala","Australia","lustig","witzig","Humor","funny"]',0,1),
('de-abi-camp','ABI Camp','{years} Jahre Unterricht im Container. Zelten ist ein Upgrade.
Ein Lagerfeuer unter Sternen als runder Aufnäher, ein Bulli parkt daneben.','["travel","nature"]','de',0,'["Camping","Zelt","Lagerfeuer","Bulli","Vanlife","Pfadfinder","See","zelten","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-naechster-halt-keine-ahnung','Nächster Halt: keine Ahnung','{years} Jahre mitgefahren, ohne auf den Plan zu gucken.
Ein Liniennetz mit allen Schuljahren als Stationen, das am Saum ins Leere führt.','["travel","selfMockery"]','de',0,'["Haltestelle","U-Bahn","Fahrplan","planlos","Realschule","Matura","lustig","witzig","Humor","funny"]',0,1),
('de-hotel-mama-verlaengert','Hotel Mama verlängert','Die Welt steht uns offen. Aber der Kühlschrank auch.
Ein Türanhänger mit fünf Sternen und „Bitte nicht vor zwölf stören“.','["travel","luxury"]','de',0,'["Hotel Mama","ausziehen","Eltern","Kühlschrank","Realschule","Matura","lustig","witzig","Humor","funny"]',0,1),
('en-just-did-it','Just Did It','At 3 a.m. On the day it was due.
A teacher''s red tick, as big as a sports logo.
A nod to Nike.','["brands","sport"]','en',1,'["Nike","sneakers","trainers","minimalist","motivation","Adidas","minimalistisch","schlicht","simple","kurz","cool","stylish"]',1,1),
('en-some-assembly-required','Some Assembly Required','We sat through every one. On the floor.
Wordless flat-pack instructions for a GRÄDUATE, with three screws left over.
A nod to IKEA.','["brands","school"]','en',1,'["IKEA","furniture","assembly","Sweden","DIY","funny","humour","joke","lustig"]',0,1),
('en-im-leavin-it','I''m Leavin'' It','Motivation''s been down longer than the ice cream machine.
A red carton of pencil fries, with our names on the receipt.
A nod to McDonald''s.','["brands","food"]','en',1,'["McDonalds","fast food","McDonald''s","burger","fries","leavers","Junkfood","Pommes","Kartoffel","funny","humour","joke","lustig"]',0,1),
('en-venti-vidi-vici','Venti, Vidi, Vici','Late to first period. Holding an iced coffee.
A paper cup with your own name misspelt in marker.
A nod to Starbucks.','["brands","food"]','en',1,'["coffee","latte","Starbucks","cafe","seniors","caffeine","Kaffee","graduation","funny","humour","joke","lustig"]',0,1),
('en-unexpected-leaver-in-the-bagging-area','Unexpected Leaver in the Bagging Area','Finally old enough. Still waiting for assistance.
A self-checkout screen with a receipt of all our names.','["brands"]','en',0,'["supermarket","shopping","Tesco","UK","leavers","receipt","British","England","funny","humour","joke","lustig"]',0,1),
('en-grad-now-pay-later','Grad Now, Pay Later','Adulthood, in forty years of easy instalments.
A pink checkout button above a receipt that runs down the whole back.
A nod to Klarna.','["brands","freedom"]','en',1,'["Klarna","shopping","checkout","debt","student loans","receipt","funny"]',0,1),
('en-ordered-our-diplomas-on-temu','Ordered Our Diplomas on Temu','Took thirteen years. Grades not as pictured.
A crushed orange parcel beside two photos, "ordered" and "received".
A nod to Temu.','["brands","selfMockery"]','en',1,'["Temu","Shein","parcel","online shopping","meme","seniors","funny","humour","joke","lustig"]',0,1),
('en-shouldve-gone-to-lessons','Should''ve Gone to Lessons','We see that now.
An eye chart whose shrinking rows are our names, inside a green oval.
A nod to Specsavers.','["brands","selfMockery"]','en',1,'["Specsavers","glasses","eye test","advert","UK","British","leavers","funny","humour","joke","lustig"]',0,1),
('en-not-just-any-leavers','Not Just Any Leavers','These are slow-cooked, barely revised, hand-stressed leavers.
Thin white type on black, with gravy poured lovingly over an exam paper.
A nod to M&S Food.','["brands","food"]','en',1,'["M&S","Marks and Spencer","advert","posh","UK","British","leavers","funny","humour","joke","lustig"]',0,1),
('en-the-good-old-days','The Good Old Days','And we spent them watching the clock.
A wall of instant photos, each captioned by hand.','["farewell"]','en',0,'["memories","nostalgia","polaroid","photo","seniors","leavers","Erinnerungen","Nostalgie","nostalgisch","Foto","Fotografie","Kamera","graduation","heartfelt","emotional","sentimental","wholesome"]',1,1),
('en-see-you-tomorrow','See You Tomorrow','We said it every day but this one.
Small stitched handwriting over the heart, with the school gate on the back.','["farewell"]','en',0,'["friendship","last day","sad","tears","missing you","Freundschaft","Freunde","friends","Tränen","weinen","traurig","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-same-sky-new-cities','Same Sky, New Cities','Nobody mute the group chat.
A constellation joins the places we''re going, above the school''s coordinates.','["farewell","travel"]','en',0,'["friendship","stars","moving","university","hometown","distance","Freundschaft","Freunde","friends","Sterne","Studium","Uni","Heimat","poetisch","tiefgründig","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-end-of-an-era','End of an Era','The staff have asked for it not to be repeated.
Large serif letters over a faded photo of the front steps.','["farewell","history"]','en',0,'["ending","nostalgia","leavers","seniors","legacy","Ende","Finale","Schluss","Nostalgie","nostalgisch","graduation","heartfelt","emotional","sentimental","wholesome"]',1,1),
('en-core-memory','Core Memory','Forgot the quadratic formula. Kept all of you.
A glowing golden orb on the chest, and shelves of them on the back.
A nod to Inside Out.','["farewell","film"]','en',1,'["memories","Pixar","Inside Out","feelings","nostalgia","psychology","Erinnerungen","Gefühle","Therapie","Nostalgie","nostalgisch","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-one-last-summer','One Last Summer','Before "you coming out?" needs a train ticket.
Bikes dropped by a lake, printed like a sun-faded photograph.','["farewell"]','en',0,'["summer","lake","friends","hometown","sunshine","Sommer","Heimat","poetisch","tiefgründig","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-text-me-when-you-get-there','Text Me When You Get There','Even if it takes ten years.
One blue message bubble, and a world map of tiny pins.','["farewell"]','en',0,'["friendship","future","travel","best friends","Freundschaft","Freunde","friends","Zukunft","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-from-crayons-to-caps','From Crayons to Caps','Same handwriting.
Your name in your own kindergarten handwriting, under a crayon mortarboard.','["farewell"]','en',0,'["childhood","kindergarten","growing up","seniors","art","Kindheit","Kindheitshelden","graduation","Kunst","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-the-best-is-yet-to-come','The Best Is Yet to Come','Not for this school. We were it.
A road runs into a sunrise in three warm stripes.','["farewell"]','en',0,'["future","hope","inspirational","motivation","dreams","new beginning","Zukunft","inspiring","motivational","uplifting","deep","Neuanfang","Hoffnung","Neustart","motivierend","heartfelt","emotional","sentimental","wholesome"]',1,1),
('en-legends-leave','Legends Leave','Half the school rules are named after us.
A hall of fame with a gold frame for every name.','["farewell"]','en',0,'["legends","legacy","hall of fame","heroes","GOAT","Legenden","epic","proud","episch"]',1,1),
('en-gone-for-good-ish','Gone for Good(ish)','Back on Monday for the coat we left.
A shop-door sign with a cardboard clock set to "Back in ten years".','["farewell","freedom"]','en',0,'["reunion","goodbye","shop sign","leavers","Tschüss","bye","farewell","Lebewohl","funny","humour","joke","lustig"]',0,1),
('en-we-met-by-alphabetical-order','We Met by Alphabetical Order','And stayed on purpose.
The class register from A to Z, with hand-drawn lines joining the friends.','["farewell","school"]','en',0,'["friendship","register","names","best friends","heartfelt","sentimental","leavers","seniors"]',0,1),
('en-couldnt-wait-to-leave','Couldn''t Wait to Leave','Can''t believe we have to.
The first line small on the chest, the second across the back above every name.','["farewell","freedom"]','en',0,'["bittersweet","goodbye","emotional","heartfelt","minimalist","seniors","leavers"]',0,1),
('en-the-one-where-we-leave','The One Where We Leave','Ten seasons of sitting around, and nobody did any work.
An orange sofa on the school field; photograph each friendship group on it.
A nod to Friends.','["film","farewell"]','en',1,'["Friends","sitcom","TV series","90s","friendship","leavers","Serie","Fernsehen","TV show","90er","Neunziger","Freundschaft","Freunde","heartfelt","emotional","sentimental","wholesome"]',1,1),
('en-the-one-where-theyre-seniors','The One Where They''re Seniors','We were on a break. For four years.
Coloured dots between the letters, with a yellow frame on the hood.
A nod to Friends.','["film"]','en',1,'["Friends","seniors","sitcom","TV series","New York","graduation","Serie","Fernsehen","TV show","funny","humour","joke","lustig"]',1,1),
('en-the-last-episode','The Last Episode','Loved the cast. Never followed the plot.
A streaming screen counts down to "Next up: everything else" over a still of the school gate.','["film","farewell"]','en',0,'["Netflix","streaming","finale","TV series","binge","Serie","Fernsehen","TV show","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-are-you-still-learning','Are You Still Learning?','Honestly, we fell asleep in season two.
A paused streaming screen with the cursor on "Exit".
A nod to Netflix.','["film"]','en',1,'["Netflix","streaming","binge","TV series","meme","Serie","Fernsehen","TV show","funny","humour","joke","lustig"]',0,1),
('en-thats-a-wrap','That''s a Wrap','Best Actor: all of us, for "I left it at home".
A clapperboard marked "Take {yy}", with a yearbook spread of the portraits that went wrong.','["film"]','en',0,'["Hollywood","movie","cinema","director","Oscars","red carpet","Kino","cool","stylish"]',1,1),
('en-gradiators','Gradiators','We fought to the death over half a mark.
A bronze helmet with a pencil crest stands in an arena of exam desks.','["film","history"]','en',0,'["gladiator","Rome","warrior","Sparta","ancient","Latin","Rom","Antike","Latein","epic","proud","episch"]',1,1),
('en-may-the-course-be-with-you','May the Course Be With You','Study, we did not. Pass, somehow we did.
Two glowing rulers cross under a star field made of initials.
A nod to Star Wars.','["film"]','en',1,'["Star Wars","Jedi","Yoda","space","sci-fi","lightsaber","Weltall","Weltraum","Universum","universe","Kosmos","Science-Fiction","funny","humour","joke","lustig"]',1,1),
('en-the-gradfather','The Gradfather','They made us an offer. It was conditional.
A puppeteer''s hand lets go of its strings, white on black with one red rose.
A nod to The Godfather.','["film"]','en',1,'["mafia","Godfather","The Godfather","gangster","mob","Italy","UCAS","Italien","italienisch","cool","stylish"]',1,1),
('en-mission-passable','Mission: Passable','Everything we learned will self-destruct at the gate.
An agent dangles from the hood on a printed wire, one inch above an answer sheet.
A nod to Mission: Impossible.','["film"]','en',1,'["spy","Mission Impossible","Mission: Impossible","action","agent","movie","Spion","Kino","cinema","funny","humour","joke","lustig"]',0,1),
('en-grads-endgame','Grads: Endgame','Half of us vanished every Friday.
The class steps out of glowing portals, and the year turns to dust at its edge.
A nod to Marvel''s Avengers.','["film"]','en',1,'["Avengers","Marvel","Marvel''s Avengers","superhero","comic","Iron Man","movie","Superhelden","Helden","Kino","cinema","epic","proud","episch"]',1,1),
('en-no-way-homework','No Way Homework','Great power. Absolutely no responsibility.
A masked figure hangs from the hood, with our names caught in the web.
A nod to Spider-Man.','["film"]','en',1,'["Spiderman","Marvel","Spider-Man","superhero","comic","homework","Superhelden","Helden","Hausaufgaben","funny","humour","joke","lustig"]',0,1),
('en-the-dark-night-before','The Dark Night Before','Not the essay they deserved, but the one they got at 4 a.m.
A searchlight throws a mortarboard onto the clouds.
A nod to Batman.','["film"]','en',1,'["Batman","DC","superhero","all-nighter","Joker","Superhelden","Helden","funny","humour","joke","lustig"]',0,1),
('en-breaking-grad','Breaking Grad','All we ever cooked was our GPA.
Two green element tiles above a beaker that has set off the fire alarm.
A nod to Breaking Bad.','["film","science"]','en',1,'["chemistry","TV series","Breaking Bad","Heisenberg","lab","seniors","Chemie","Naturwissenschaft","Serie","Fernsehen","TV show","graduation","cool","stylish"]',1,1),
('en-grads-anatomy','Grad''s Anatomy','60% caffeine, 39% gossip, 1% syllabus.
Scrub-blue fabric with a printed stethoscope and name badge.
A nod to Grey''s Anatomy.','["film","science"]','en',1,'["doctor","medicine","Grey''s Anatomy","hospital","nurse","TV series","Arzt","Medizin","Serie","Fernsehen","TV show","funny","humour","joke","lustig"]',1,1),
('en-dearest-gentle-leaver','Dearest Gentle Leaver','The season has ended, and what a scandal it was.
Wisteria frames a society paper with a rumour about each of us.
A nod to Bridgerton.','["film","luxury"]','en',1,'["Bridgerton","Netflix","ball","romance","gossip","royal","Romantik","romantisch","romantic","elegant","classy","fancy"]',0,1),
('en-get-in-loser-were-graduating','Get In, Loser, We''re Graduating','On Wednesdays we were absent.
Cut-out magazine letters on a pink scrapbook cover.
A nod to Mean Girls.','["film"]','en',1,'["Mean Girls","pink","Y2K","seniors","comedy","girls","graduation","Girlpower","Mädchen","Frauen","cheeky","sassy","savage","funny","frech"]',0,1),
('en-what-like-its-hard','What, Like It''s Hard?','Yes. We cried twice a week.
A pink fluffy pen signs a diploma beside a tiny dog.
A nod to Legally Blonde.','["film"]','en',1,'["pink","law","Legally Blonde","college","Harvard","comedy","girls","Girlpower","Mädchen","Frauen","funny","humour","joke","lustig"]',0,1),
('en-this-barbie-graduated','This Barbie Graduated','She can be anything. Please stop asking what.
A hot-pink doll box, with a starburst for each wearer''s next job.
A nod to Barbie.','["film","brands"]','en',1,'["Barbie","Ken","pink","doll","toy","movie","Kino","cinema","cool","stylish"]',0,1),
('en-the-summer-we-turned-free','The Summer We Turned Free','Torn between two loves: sleep and a passing grade.
Hydrangeas, a beach house and handwriting in washed-out blue.
A nod to The Summer I Turned Pretty.','["film","farewell"]','en',1,'["summer","beach","The Summer I Turned Pretty","romance","TV series","Outer Banks","aesthetic","Sommer","Strand","Meer","Urlaub","Romantik","romantisch","romantic","Serie","Fernsehen","TV show","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-dumped-from-the-villa','Dumped From the Villa','School just wasn''t our type on paper. Especially Paper 2.
A white water bottle with each name in pink script.
A nod to Love Island.','["film"]','en',1,'["Love Island","reality TV","UK","leavers","dating","British","England","funny","humour","joke","lustig"]',0,1),
('en-im-a-leaver-get-me-out-of-here','I''m a Leaver, Get Me Out of Here','The eating trial was every day at 12:30.
A jungle sign with a star for every subject.
A nod to I''m a Celebrity.','["film"]','en',1,'["jungle","reality TV","I''m a Celebrity","UK","leavers","survival","Dschungel","British","England","überleben","survivors","Survivor","durchhalten","funny","humour","joke","lustig"]',0,1),
('en-completed-it-mate','Completed It, Mate','The reading list? Yeah. Twice. Don''t ask what happens.
A small yellow hatchback with one red door pulls out of the gates.
A nod to The Inbetweeners.','["film"]','en',1,'["UK","sitcom","The Inbetweeners","sixth form","leavers","banter","British","England","funny","humour","joke","lustig"]',0,1),
('en-to-graduation-and-beyond','To Graduation and Beyond','We also went lifeless whenever an adult walked in.
Cloud wallpaper on sky blue, with your name written under a boot.
A nod to Toy Story.','["film"]','en',1,'["Pixar","Disney","Toy Story","childhood","toy","space","Kindheit","Kindheitshelden","Weltall","Weltraum","Universum","universe","Kosmos","heartfelt","emotional","sentimental","wholesome"]',1,1),
('en-its-all-ogre-now','It''s All Ogre Now','Our excuses had layers.
Two green ears on the hood, and a signpost to Far Far Away.
A nod to Shrek.','["film"]','en',1,'["Shrek","meme","cartoon","green","fairy tale","Zeichentrick","Animation","Märchen","funny","humour","joke","lustig"]',0,1),
('en-ka-ciao','Ka-Ciao','Zero to gone before the bell stops ringing.
A red racing jacket with a lightning bolt and the number {yy}.
A nod to Cars.','["film","sport"]','en',1,'["Lightning McQueen","car","Cars","Pixar","racing","Disney","Auto","fahren","Rennen","funny","humour","joke","lustig"]',0,1),
('en-one-eternity-later','One Eternity Later','And all we''ve written is "The".
A tiki-patterned time card with sea flowers.
A nod to SpongeBob.','["film"]','en',1,'["SpongeBob","cartoon","meme","childhood","Nickelodeon","Zeichentrick","Animation","Kindheit","Kindheitshelden","funny","humour","joke","lustig"]',0,1),
('en-training-arc-complete','Training Arc: Complete','The filler episodes were the best part.
A manga page with speed lines, and a panel for every friend group.','["film"]','en',0,'["anime","manga","Naruto","Dragon Ball","Japan","ninja","epic","proud","episch"]',0,1),
('en-final-girls-and-boys','Final Girls and Boys','We turned the paper over. There was a back page.
A scratched VHS cover with a dark corridor and dripping letters.','["film"]','en',0,'["horror","Halloween","Scream","slasher","zombie","spooky","gruselig","scary","cool","stylish"]',0,1),
('en-the-walking-grads','The Walking Grads','Dead inside since first period.
Shuffling silhouettes with backpacks cross the hem.
A nod to The Walking Dead.','["film","selfMockery"]','en',1,'["zombie","apocalypse","The Walking Dead","horror","tired","TV series","gruselig","scary","müde","Serie","Fernsehen","TV show","funny","humour","joke","lustig"]',0,1),
('en-licence-to-leave','Licence to Leave','Zero plans, zero sleep, seven tabs open.
A printed bow tie, and agent number 0{yy} in a spiral.
A nod to James Bond.','["film","luxury"]','en',1,'["James Bond","007","spy","tuxedo","casino","leavers","Spion","elegant","classy","fancy"]',0,1),
('en-we-did-not-volunteer','We Did Not Volunteer','We just made eye contact with the teacher.
A burning bird in a ring grips a pencil, with a district for each class.
A nod to The Hunger Games.','["film","literature"]','en',1,'["Hunger Games","dystopia","The Hunger Games","tribute","Katniss","funny","humour","joke","lustig"]',0,1),
('en-all-in-this-together','All in This Together','Which explains the identical answers.
Red and white varsity letters, with the class mid-jump.
A nod to High School Musical.','["film","music"]','en',1,'["musical","Disney","High School Musical","seniors","Wildcats","2000s","graduation","2000er","heartfelt","emotional","sentimental","wholesome"]',1,1),
('en-summer-is-coming','Summer Is Coming','We know nothing, and we have the grades to prove it.
A throne of rulers and pens, silver on charcoal.
A nod to Game of Thrones.','["film"]','en',1,'["dragon","fantasy","Game of Thrones","medieval","TV series","knight","Drachen","Mittelalter","Serie","Fernsehen","TV show","Ritter","epic","proud","episch"]',0,1),
('en-100-faithful-60-present','100% Faithful, 60% Present','Banished at last, and taking the gold.
Hooded green cloaks round a table, each slate bearing a classmate''s name.
A nod to The Traitors.','["film","selfMockery"]','en',1,'["Traitors","faithful","reality TV","castle","cloak","British","leavers"]',0,1),
('en-the-breakfast-club-is-closed','The Missed Breakfast Club','Came for detention. Left with each other.
One raised fist on an empty football field, in faded eighties colours.
A nod to The Breakfast Club.','["film","farewell"]','en',1,'["Breakfast Club","eighties","detention","retro","movie","friendship","seniors"]',0,1),
('en-everything-everywhere-all-due-at-once','Everything, Everywhere, All Due at Once','In another universe, we started early.
A swirl of worksheets with a googly eye stuck on every one.
A nod to Everything Everywhere All at Once.','["film","selfMockery"]','en',1,'["multiverse","deadlines","googly eyes","movie","A24","seniors","leavers","funny","humour","joke","lustig"]',0,1),
('en-10-things-we-hate-about-school','10 Things We Hate About School','Mostly, that we''re going to miss it.
A handwritten list on lined paper, with a tear smudging number ten.
A nod to 10 Things I Hate About You.','["film","school"]','en',1,'["romcom","90s","list","poem","seniors","leavers","bittersweet","heartfelt"]',0,1),
('en-pasta-la-vista','Pasta La Vista','Absolutely cooked, and not a penne to our name.
A bow-tie noodle waves from a scooter, with the names spelled in alphabet pasta.','["food","travel"]','en',0,'["pasta","Italy","spaghetti","noodles","cooking","Nudeln","Italien","italienisch","funny","humour","joke","lustig"]',1,1),
('en-the-last-slice','The Last Slice','Years of good behaviour for one very thin pizza party.
An open pizza box with one slice left and our names on the delivery receipt.','["food"]','en',0,'["pizza","takeaway","cheese","delivery","funny","humour","joke","lustig"]',0,1),
('en-thanks-a-latte','Thanks a Latte','This diploma belongs to the barista.
Overlapping coffee rings on a revision page form the digits {yy}.','["food"]','en',0,'["coffee","cafe","espresso","caffeine","thanks","Kaffee","Danke","Dankbarkeit","dankbar","grateful","funny","humour","joke","lustig"]',1,1),
('en-time-served','Time Served','Our only crime was turning five.
Tally marks cover an orange hoodie, with a mugshot board for your name.','["freedom"]','en',0,'["prison","jail","parole","escape","crime","police","Gefängnis","Knast","Ausbruch","Krimi","Polizei","funny","humour","joke","lustig"]',1,1),
('en-alarm-off','Alarm Off','All nine of them.
A phone list of seven morning alarms, each one switched to grey.','["freedom","tech"]','en',0,'["sleep","alarm","lie-in","summer","morning","Schlaf","schlafen","Wecker","früh aufstehen","Montag","Sommer","funny","humour","joke","lustig"]',0,1),
('en-level-yy-complete','Level {yy} Complete','Skipped every cutscene. No idea what the plot was.
A pixel results screen totals lessons survived, pens lost and friends gained.','["games"]','en',0,'["gaming","pixel","retro","arcade","Mario","Nintendo","Videospiel","zocken","video game","Gamer","Computerspiel","Vintage","oldschool","cool","stylish"]',1,1),
('en-final-boss-defeated','Final Boss Defeated','No strategy. We just pressed C.
A toppled exam-paper monster with an empty health bar and one tiny hero on top.','["games"]','en',0,'["gaming","boss","Elden Ring","Zelda","RPG","exams","Videospiel","zocken","video game","Gamer","Computerspiel","Klausur","Prüfung","epic","proud","episch"]',0,1),
('en-side-quest-champions','Side Quest Champions','We got round to the main story eventually.
A quest log of clubs, trips and bake sales, with "Graduate" ticked last.','["games","selfMockery"]','en',0,'["gaming","RPG","quest","procrastination","adventure","Videospiel","zocken","video game","Gamer","Computerspiel","Prokrastination","aufschieben","Abenteuer","funny","humour","joke","lustig"]',0,1),
('en-get-out-of-school-free','Get Out of School Free','Years of passing Go, and nobody paid us once.
An orange board-game card shows a student flying out of an open locker.
A nod to Monopoly.','["games","freedom"]','en',1,'["Monopoly","board game","jail","prison","money","Brettspiel","Gesellschaftsspiel","Gefängnis","Knast","Geld","Cash","funny","humour","joke","lustig"]',1,1),
('en-victory-royale-yy','Victory Royale {yy}','Hid in a bush for four years. Still counts.
A school bus hangs from a balloon while the class glides down.
A nod to Fortnite.','["games"]','en',1,'["Fortnite","battle royale","gaming","squad","shooter","Videospiel","zocken","video game","Gamer","Computerspiel","cool","stylish"]',0,1),
('en-grand-theft-diploma','Grand Theft Diploma','We got ours before GTA 7.
A cover of slanted comic panels starring the class, with five wanted stars.
A nod to Grand Theft Auto.','["games"]','en',1,'["GTA","gaming","Grand Theft Auto","PlayStation","gangster","heist","Videospiel","zocken","video game","Gamer","Computerspiel","cool","stylish"]',0,1),
('en-achievement-get-the-end','Advancement Made: The End','Thirteen years on survival. Still can''t craft an email.
A pixel portal in the school gate, and a hotbar of pens and snacks.
A nod to Minecraft.','["games"]','en',1,'["Minecraft","gaming","pixel","blocks","Roblox","Videospiel","zocken","video game","Gamer","Computerspiel","cool","stylish"]',0,1),
('en-tutorial-complete','Tutorial Complete','Wait, that was the tutorial?
A tiny figure steps out of a cave above an enormous open world.','["games"]','en',0,'["gaming","open world","adulthood","Xbox","future","Videospiel","zocken","video game","Gamer","Computerspiel","Zukunft","funny","humour","joke","lustig"]',0,1),
('en-gg-no-rematch','GG, No Rematch','Carried by one kid with good notes.
A match scoreboard lists all our gamer tags as MVP.','["games"]','en',0,'["gaming","esports","Call of Duty","Valorant","Discord","League of Legends","Videospiel","zocken","video game","Gamer","Computerspiel","cool","stylish"]',0,1),
('en-built-different','Built Different','Several pieces missing. Nobody read the instructions.
Each of us as a brick figure, and the yearbook as the instruction booklet.
A nod to Lego.','["games","brands"]','en',1,'["Lego","bricks","toy","childhood","construction","Kindheit","Kindheitshelden","cool","stylish"]',0,1),
('en-kahoot-hall-of-fame','Kahoot Hall of Fame','Unbeatable, as long as the answer was a shape.
Four bright answer tiles, and a podium of our worst nicknames on the back.
A nod to Kahoot.','["games","school"]','en',1,'["Kahoot","quiz","nicknames","podium","seniors","leavers","funny","humour","joke","lustig"]',0,1),
('en-were-history','We''re History','Will we be on the test?
A museum case shows a chewed pen and a bus pass as priceless artefacts.','["history","school"]','en',0,'["history","museum","revision","Egypt","ancient","Ägypten","Antike","funny","humour","joke","lustig"]',1,1),
('en-rome-wasnt-built-the-night-before','Rome Wasn''t Built the Night Before','Our coursework was.
A Colosseum of flashcards held together by tape, lit by one desk lamp.','["history","selfMockery"]','en',0,'["Rome","coursework","procrastination","Roman Empire","all-nighter","Rom","Prokrastination","aufschieben","funny","humour","joke","lustig"]',0,1),
('en-our-roman-empire','Our Roman Empire','We''ll think about this place every day.
The school as a marble ruin, laurels round the year in Roman numerals.','["history","selfMockery"]','en',0,'["Roman Empire","Rome","meme","marble","nostalgic","heartfelt","seniors"]',0,1),
('en-master-has-given-us-a-diploma','Master Has Given Us a Diploma','All those years of unpaid work, and not even a sock.
A single sock pokes out of a rolled certificate.
A nod to Harry Potter.','["literature","film"]','en',1,'["Harry Potter","Dobby","sock","elf","magic","Magie","Zauber","funny","humour","joke","lustig"]',0,1),
('en-plot-twist-we-made-it','Plot Twist: We Made It','There was no foreshadowing whatsoever.
A paperback back cover with a blurb and astonished review quotes from teachers.','["literature"]','en',0,'["book","reading","novel","BookTok","story","Buch","lesen","funny","humour","joke","lustig"]',1,1),
('en-enemies-to-lovers','Enemies to Lovers','Hated this place until the very last week.
A pastel romance cover, bristling with page tabs.','["literature","farewell"]','en',0,'["BookTok","romance","love","book","library","Romantik","romantisch","romantic","Liebe","Buch","lesen","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-2b-or-not-2b','2B or Not 2B','Never read it. Wrote four pages on it.
Hamlet holds up a pencil stub, in woodcut style.','["literature","school"]','en',0,'["Shakespeare","Hamlet","English","theatre","drama","poetry","Theater","funny","humour","joke","lustig"]',0,1),
('en-diary-of-a-wimpy-grad','Diary of a Wimpy Grad','Thirteen years, and nobody touched the homework.
Stick figures on lined paper, each drawn by the person it shows.
A nod to Diary of a Wimpy Kid.','["literature","selfMockery"]','en',1,'["Wimpy Kid","diary","comic","stick figure","book","seniors","funny","humour","joke","lustig"]',0,1),
('en-an-inspector-called','An Inspector Called','We were all out.
A pink-lit dining room with empty chairs and a ringing telephone.','["literature","school"]','en',0,'["An Inspector Calls","Priestley","GCSE English","set text","UK","leavers","funny","humour","joke","lustig"]',0,1),
('en-great-expectations','Great Expectations','Since lowered. Then met.
A clothbound classic whose gold title has been corrected to "Okay" in red pen.','["literature","selfMockery"]','en',0,'["Dickens","classic novel","predicted grades","English","seniors","leavers","funny","humour","joke","lustig"]',0,1),
('en-the-very-absent-caterpillar','The Very Absent Caterpillar','On Monday we missed one class. On Tuesday we missed two.
A bright caterpillar eats holes through a timetable and flies off the back as a butterfly.
A nod to The Very Hungry Caterpillar.','["literature","nature"]','en',1,'["caterpillar","butterfly","picture book","attendance","seniors","leavers","cute","funny","humour","joke","lustig"]',0,1),
('en-the-great-gradsby','The Great Gradsby','The green light symbolises the exit sign.
A gold Art Deco frame on black, with a green exit light far away.','["luxury","literature","party"]','en',0,'["Gatsby","1920s","gold","prom","Art Deco","champagne","jazz","20er","Zwanziger","Abiball","Abschlussball","Champagner","elegant","classy","fancy"]',1,1),
('en-limited-edition','Limited Edition','Discontinued after complaints from staff.
Tone-on-tone stitching, with your own serial number on the cuff.','["luxury"]','en',0,'["exclusive","streetwear","designer","minimalist","Supreme","minimalistisch","schlicht","simple","kurz","elegant","classy","fancy"]',1,1),
('en-made-under-pressure','Made Under Pressure','Like diamonds, and every essay we ever handed in.
A line-drawn diamond in silver, with one facet for each of us.','["luxury"]','en',0,'["diamond","jewellery","sparkle","inspirational","Diamant","inspiring","motivational","uplifting","deep","elegant","classy","fancy"]',1,1),
('en-the-farewell-tour','The Farewell Tour','Same venue every day. We never learned the words.
A faded band shirt lists classrooms as tour dates, ending with the main hall.','["music","farewell"]','en',0,'["tour","band","concert","rock","merch","vintage","Konzert","cool","stylish"]',1,1),
('en-the-end-of-an-eras-tour','The End of an Eras Tour','Thirteen eras. We don''t talk about the middle school one.
A pastel grid with one photo per school year, and bead bracelets on the cuff.
A nod to Taylor Swift.','["music"]','en',1,'["Taylor Swift","Swiftie","pop","concert","friendship bracelets","Konzert","heartfelt","emotional","sentimental","wholesome"]',1,1),
('en-in-our-senior-era','In Our Senior Era','Attendance (Ten Minute Version).
Wavy retro letters stacked five times, with a small disco ball.
A nod to Taylor Swift.','["music"]','en',1,'["seniors","Taylor Swift","groovy","70s","retro","TikTok","graduation","70er","Siebziger","Vintage","oldschool","cool","stylish"]',1,1),
('en-straight-outta-high-school','Straight Outta High School','Not straight A''s. Just straight out.
Three black and white bars like an advisory sticker.
A nod to Straight Outta Compton.','["music"]','en',1,'["hip hop","rap","Straight Outta Compton","seniors","90s","streetwear","graduation","90er","Neunziger","cool","stylish"]',1,1),
('en-started-from-the-bottom-set','Started From the Bottom Set','Same hoodie as the top set.
A staircase of exercise books leads up to a gold owl.
A nod to Drake.','["music"]','en',1,'["Drake","rap","hip hop","leavers","UK","underdog","British","England","funny","humour","joke","lustig"]',0,1),
('en-they-not-like-us','They Not Like Us','The teachers, that is. They''ve been very clear.
White gothic letters on black, with the school pinned on a map.
A nod to Kendrick Lamar.','["music"]','en',1,'["Kendrick","rap","Kendrick Lamar","hip hop","streetwear","rivalry","cool","stylish"]',0,1),
('en-thank-u-next','Thank U, Next','One taught us algebra. One taught us pain. Same teacher.
A pink scrapbook with a thank-you note to each subject.
A nod to Ariana Grande.','["music"]','en',1,'["pop","pink","Ariana Grande","breakup","thanks","teachers","Danke","Dankbarkeit","dankbar","grateful","Lehrer","cheeky","sassy","savage","funny","frech"]',0,1),
('en-grad','grad','365 missing assignments
One blurry lower-case word on acid green.
A nod to Charli xcx.','["music"]','en',1,'["brat","pop","Charli xcx","meme","Gen Z","minimalist","green","modern","aktuell","trendy","minimalistisch","schlicht","simple","kurz","cheeky","sassy","savage","funny","frech"]',0,1),
('en-class-of-yy-wrapped','Class of {yy} Wrapped','Most played: "I''ll wait."
Bright stat cards with our real minutes, absences and coffees.
A nod to Spotify Wrapped.','["music","tech"]','en',1,'["Spotify","playlist","Spotify Wrapped","statistics","streaming","podcast","funny","humour","joke","lustig"]',0,1),
('en-now-thats-what-i-call-leaving','Now That''s What I Call Leaving','Featuring the hit single "Was That Due Today?"
A loud compilation cover with chrome lettering and one chosen song beside each name.
A nod to Now That''s What I Call Music.','["music"]','en',1,'["pop","CD","Now That''s What I Call Music","UK","leavers","2000s","album","British","England","2000er","funny","humour","joke","lustig"]',0,1),
('en-here-comes-side-b','Here Comes Side B','Side A was mostly skips.
A cassette labelled "Mix {yy}" unspools its tape into everyone''s signature.','["music","farewell"]','en',0,'["cassette","mixtape","vinyl","retro","80s","Vintage","oldschool","80er","Achtziger","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-leaving-on-a-high-note','Leaving on a High Note','It''s the only note we ever took.
A stave climbs the back and its last note floats off as a balloon.','["music","selfMockery"]','en',0,'["choir","orchestra","marching band","piano","singing","classical","singen","funny","humour","joke","lustig"]',0,1),
('en-senior-advisory','Senior Advisory','Contains explicit lack of motivation.
The black and white warning label from an album cover, the names as a track list.','["music","school"]','en',0,'["parental advisory","album cover","rap","hip hop","streetwear","seniors","cool"]',0,1),
('en-oops-we-did-it','Oops, We Did It','Nobody is asking us to do it again.
Bubblegum pink Y2K lettering, with a fluffy pen and a diploma.
A nod to Britney Spears.','["music","selfMockery"]','en',1,'["Britney","Y2K","2000s","pop","accident","seniors","leavers","funny","humour","joke","lustig"]',0,1),
('en-gods-of-the-hallway','Gods of the Hallway','Immortal, untouchable, late to third period.
Marble statues in sunglasses lean against the lockers.','["mythology"]','en',0,'["Greek gods","Olympus","Zeus","Percy Jackson","toga","Greece","Griechenland","epic","proud","episch"]',0,1),
('en-the-graddyssey','The Graddyssey','Ten years to get home? We did thirteen, by school bus.
Our school years wind round the hem as black figures on a Greek vase.','["mythology","selfMockery"]','en',0,'["Odyssey","Homer","Odysseus","voyage","Greek myth","seniors","leavers","funny","humour","joke","lustig"]',0,1),
('en-otter-here','Otter Here','Stayed afloat by holding hands and lying down.
A raft of sea otters floats downstream, each with a diploma on its belly.','["nature"]','en',0,'["otter","cute","river","animals","friendship","süß","niedlich","Tiere","Freundschaft","Freunde","friends","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-unbothered-since-day-one','Unbothered Since Day One','In hindsight, we should have been slightly bothered.
A capybara soaks in a bath of revision notes, an orange on its head.','["nature","selfMockery"]','en',0,'["capybara","chill","sloth","panda","meme","animals","chillen","entspannt","Faultier","Tiere","funny","humour","joke","lustig"]',0,1),
('en-late-bloomers','Late Bloomers','Late to everything else, too.
A seed packet with sowing instructions and the note "Flowers in summer {year}".','["nature"]','en',0,'["flowers","garden","plants","spring","sunflower","growth","Blumen","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-feral-since-freshman-year','Feral Since Freshman Year','Now being released into the wild.
A raccoon in a mortarboard climbs out of a locker, printed like a bootleg band tee.','["nature","selfMockery"]','en',0,'["raccoon","animal","feral","chaos","wild","meme","seniors","funny"]',0,1),
('en-koalafied','Koalafied','Slept eighteen hours a day. Passed anyway.
A koala in a mortarboard dozes on a giant pencil.','["nature","selfMockery"]','en',0,'["koala","Australia","nap","qualified","seniors","leavers","cute","funny","humour","joke","lustig"]',1,1),
('en-gradchella','Gradchella','Overpriced, no sleep, came for the outfits.
A pastel festival poster with palms, a Ferris wheel and all of us as the line-up.
A nod to Coachella.','["party","music"]','en',1,'["festival","seniors","Coachella","California","boho","concert","desert","Party","Musik","graduation","Konzert","Wüste","cool","stylish"]',1,1),
('en-gradstonbury','Gradstonbury','Five years, awful toilets, best people we''ve ever met.
A patchwork poster with a pyramid stage, and a printed wristband on the cuff.
A nod to Glastonbury.','["party","music"]','en',1,'["festival","leavers","Glastonbury","UK","camping","Reading","concert","Party","Musik","British","England","zelten","Konzert","cool","stylish"]',0,1),
('en-viva-las-grads','Viva Las Grads','Bet it all on C. The house lost.
A neon welcome sign, with dice that land on our year.','["party","luxury","games"]','en',0,'["Las Vegas","poker","casino","cards","jackpot","gambling","prom","Abiball","Abschlussball","cool","stylish"]',0,1),
('en-the-afterparty','The Afterparty','First thing we''ve ever stayed late for.
A blurry flash photo of the class with an orange date stamp.','["party"]','en',0,'["party","club","night out","prom","leavers","house party","feiern","Feier","Fete","Abiball","Abschlussball","cool","stylish"]',0,1),
('en-last-orders','Last Orders','Finally getting served something other than detention.
A painted pub sign called The Leavers'' Arms, established {year}.','["party","farewell"]','en',0,'["pub","beer","UK","leavers","bar","Wetherspoons","Bier","Alkohol","trinken","saufen","British","England","funny","humour","joke","lustig"]',0,1),
('en-last-dance','Last Dance','Four years of dancing around the question.
A mirror ball scatters our names across the back as spots of light.','["party","farewell"]','en',0,'["prom","disco","dancing","ball","homecoming","glitter","Abiball","Abschlussball","tanzen","Tanz","dance","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-panic-at-the-finals','Panic! At the Finals','We write guesses, not essays.
An emo tour poster with roses, eyeliner and a burning answer sheet.
A nod to Panic! At the Disco.','["party","music"]','en',1,'["emo","exams","Panic! At the Disco","band","2000s","pop punk","stress","Klausur","Prüfung","2000er","Burnout","Nervenzusammenbruch","Druck","funny","humour","joke","lustig"]',0,1),
('en-adios-amigos','Adios, Amigos','Four years of Spanish, and this is what we kept.
Paper bunting across the shoulders, above a burst piñata.','["party","travel"]','en',0,'["fiesta","Mexico","Spanish","Spain","languages","seniors","Mexiko","Spanien","graduation","funny","humour","joke","lustig"]',0,1),
('en-last-rodeo','Last Rodeo','Somehow it always looked like our first.
A rope spells the year above boots and a tossed hat.','["party","history"]','en',0,'["cowboy","western","country","rodeo","Texas","horse","Wild West","Pferd","Tiere","cool","stylish"]',0,1),
('en-ibiza-is-calling','Ibiza Is Calling','Results day can go to voicemail.
An incoming-call screen over a sunset, with both buttons green.','["party","travel"]','en',0,'["Ibiza","holiday","Magaluf","Zante","beach","leavers","spring break","Urlaub","vacation","Ferien","Strand","Meer","Sommer","funny","humour","joke","lustig"]',0,1),
('en-senioritis','Senioritis','Showing symptoms since freshman year.
A prescription label with your own name: one diploma, no refills.','["school","selfMockery"]','en',0,'["seniors","high school","USA","lazy","medicine","doctor","senior year","graduation","Amerika","America","faul","Faulheit","Medizin","Arzt","funny","humour","joke","lustig"]',1,1),
('en-class-of-year','Class of {year}','You had to be there. We often weren''t.
Arched varsity letters on the front, and the year built from our names on the back.','["school","farewell"]','en',0,'["Class of {year}","seniors","varsity","college","graduation","simple","high school","cool","stylish"]',1,1),
('en-leavers-yy','Leavers {yy}','Five years of "take that hoodie off". Make us.
Two big digits filled with every name, and a nickname on the chest.','["school"]','en',0,'["leavers","UK","uniform","Year 11","Year 13","Class of {year}","simple","British","England","funny","humour","joke","lustig"]',1,1),
('en-senior-citizens','Senior Citizens','Bad backs, daily naps, complaining about the kids.
A retirement-club crest with bingo balls and reading glasses.','["school","selfMockery"]','en',0,'["seniors","retirement","grandma","bingo","USA","spirit week","graduation","Rente","Amerika","America","funny","humour","joke","lustig"]',1,1),
('en-rate-your-stay','Rate Your Stay','Loved the other guests. Staff kept waking us.
A five-star review card, with the school''s reply underneath.','["school"]','en',0,'["seniors","review","rating","USA","high school","graduation","Amerika","America","funny","humour","joke","lustig"]',0,1),
('en-senior-skip-day','Senior Skip Day','Extended indefinitely.
An attendance sheet with every name marked absent, pinned to a beach towel.','["school","freedom"]','en',0,'["seniors","skipping","ditch day","USA","Ferris Bueller","attendance","graduation","schwänzen","Amerika","America","cheeky","sassy","savage","funny","frech"]',0,1),
('en-senior-sunset','Senior Sunset','Would''ve made the sunrise, but it was early.
A sunrise on the front and a sunset on the back, over the same bleachers.','["school","farewell"]','en',0,'["seniors","sunset","sunrise","USA","golden hour","aesthetic","graduation","Sonnenuntergang","Amerika","America","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-no-cap-just-gown','No Cap, Just Gown','Our only true story all year.
A mortarboard flies off the shoulder, leaving a dotted trail.','["school"]','en',0,'["seniors","slang","Gen Z","graduation","cap and gown","meme","modern","aktuell","trendy","funny","humour","joke","lustig"]',1,1),
('en-worth-the-tassel','Worth the Tassel','Thirteen years of work for a hat we throw away.
A gold tassel hangs from the hood as if it were the drawstring.','["school"]','en',0,'["seniors","graduation","cap and gown","college","diploma","USA","Amerika","America","funny","humour","joke","lustig"]',1,1),
('en-varsity-nappers','Varsity Nappers','Four years, never missed a practice.
A letterman jacket print with a chenille Z and a pillow patch.','["school","selfMockery","sport"]','en',0,'["seniors","varsity","sleep","letterman","tired","USA","graduation","Schlaf","schlafen","müde","Amerika","America","funny","humour","joke","lustig"]',0,1),
('en-the-bell-does-dismiss-us','The Bell Does Dismiss Us','And we packed up five minutes ago.
A school bell with its clapper flying off on little wings.','["school","freedom"]','en',0,'["teachers","bell","classroom","last day","seniors","Lehrer","graduation","cheeky","sassy","savage","funny","frech"]',0,1),
('en-pens-down','Pens Down','They were all borrowed anyway.
One dropped biro on the chest; the yearbook cover looks straight up at a sky full of paper.','["school","freedom"]','en',0,'["exams","GCSE","A levels","finals","leavers","test","Klausur","Prüfung","cool","stylish"]',0,1),
('en-its-our-own-time-were-wasting','It''s Our Own Time We''re Wasting','And we plan to enjoy it.
A deckchair in an empty classroom, under a clock with no hands.','["school"]','en',0,'["teachers","leavers","UK","detention","quotes","Lehrer","British","England","cheeky","sassy","savage","funny","frech"]',0,1),
('en-worst-year-group-theyve-ever-had','Worst Year Group They''ve Ever Had','Their words. Our legacy.
A gold trophy engraved with real lines from our assemblies.','["school"]','en',0,'["leavers","UK","teachers","assembly","chaos","Year 11","British","England","Lehrer","cheeky","sassy","savage","funny","frech"]',0,1),
('en-sixth-form-final-form','Sixth Form, Final Form','Two years of "study periods". Ask the corner shop.
A three-stage evolution from giant blazer to lanyard to hoodie.','["school","games"]','en',0,'["sixth form","A levels","leavers","UK","Year 13","college","British","England","funny","humour","joke","lustig"]',0,1),
('en-gcse-ya-later','GCSE Ya Later','Show your working? We''re showing ourselves out.
An exam paper cover with our names as the candidates.','["school"]','en',0,'["GCSE","leavers","Year 11","UK","exams","results day","British","England","Klausur","Prüfung","funny","humour","joke","lustig"]',0,1),
('en-a-level-up','A-Level Up','Picked three subjects we loved. Cured.
A pixel envelope bursts open above a full experience bar.','["school","games"]','en',0,'["A levels","results day","sixth form","UK","leavers","university","British","England","Studium","Uni","cool","stylish"]',0,1),
('en-ofsted-rated-gone','Rated Outstanding','As is most of our homework.
A school-gate banner with our own inspection verdicts.','["school"]','en',0,'["Ofsted","UK","leavers","inspection","teachers","British","England","Lehrer","funny","humour","joke","lustig"]',0,1),
('en-powered-by-meal-deals','Powered by Meal Deals','Main, snack, drink: the only three choices we took seriously.
A yellow price sticker, with everybody''s order listed on the back.','["school","food"]','en',0,'["meal deal","lunch","Tesco","Greggs","UK","leavers","sixth form","British","England","funny","humour","joke","lustig"]',0,1),
('en-this-is-not-a-mock','This Is Not a Mock','Wait. That one counted?
A green fire-exit figure sprints off with a results envelope.','["school"]','en',0,'["mocks","exams","fire drill","UK","leavers","GCSE","Klausur","Prüfung","British","England","funny","humour","joke","lustig"]',0,1),
('en-permanent-free-period','Permanent Free Period','We''ve been rehearsing since September.
A timetable with every box left beautifully blank.','["school","freedom"]','en',0,'["timetable","schedule","free period","sixth form","break","recess","cool","stylish"]',0,1),
('en-any-questions-no-good','Any Questions? No? Good.','We only made the title slide.
A final slide in rainbow WordArt, with the source given as Google.','["school"]','en',0,'["presentation","PowerPoint","slides","speech","homework","Hausaufgaben","funny","humour","joke","lustig"]',0,1),
('en-back-row-alumni','Back Row Alumni','Heard nothing. Saw everything.
A desk top scratched with all our names and one game of noughts and crosses.','["school"]','en',0,'["classroom","desk","alumni","friends","seniors","graduation","cool","stylish"]',0,1),
('en-can-i-borrow-a-pen','Can I Borrow a Pen?','Thirteen years. Never bought one.
A chewed biro on the chest, and a tally of debts on the back.','["school"]','en',0,'["pen","stationery","classroom","pencil","leavers","funny","humour","joke","lustig"]',0,1),
('en-last-bus-home','Last Bus Home','The one time we wouldn''t mind missing it.
A double-decker with a face in each window and "Not in service" on the front.','["school","farewell"]','en',0,'["bus","school bus","UK","leavers","commute","British","England","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-senior-moment','Senior Moment','We walked in here for something. Four years ago.
A retirement-club crest with reading glasses, a sticky note and the year.','["school","selfMockery"]','en',0,'["seniors","forgetful","retirement","grandpa","old","funny","high school"]',1,1),
('en-kiss-our-class-goodbye','Kiss Our Class Goodbye','It''s the first one we''ve all shown up to.
One red lipstick print over a varsity year, signatures all round it.','["school","freedom"]','en',0,'["seniors","kiss","lipstick","cheeky","sassy","goodbye","funny"]',1,1),
('en-class-dismissed','Class Dismissed','First instruction we''ve ever followed first time.
Chalk capitals trail off the edge of a board, the door swinging beside it.','["school","farewell"]','en',0,'["seniors","leavers","chalkboard","bell","last day","simple","goodbye"]',1,1),
('en-a-pleasure-to-have-in-class','A Pleasure to Have in Class','Citation needed.
A report card comment in neat teacher''s handwriting with a blue footnote mark.','["school","selfMockery"]','en',0,'["report card","comment","teacher","parents evening","sarcastic","seniors","funny"]',0,1),
('en-predicted-worse','Predicted Worse','Seven years of lowering expectations paid off.
A results slip with the forecast scribbled out and a smug gold star.','["school","selfMockery"]','en',0,'["predicted grades","results day","sixth form","UCAS","leavers","British","funny"]',0,1),
('en-error-carried-forward','Error Carried Forward','Wrong since Year 7. Still got the method marks.
A page of crossed-out working that ends in the year, underlined twice.','["school","selfMockery"]','en',0,'["maths","mark scheme","working","exam","leavers","British","funny"]',0,1),
('en-sorry-miss-were-off','Sorry, Miss. We''re Off.','And yes, we would do that at home.
A signed white school shirt with a loosened tie, printed on the hoodie.','["school","farewell"]','en',0,'["leavers","Year 11","shirt signing","teacher","British","cheeky","funny"]',0,1),
('en-there-was-a-back-page','There Was a Back Page?','Never mind. We passed.
Only the question on the front; questions 6 to 12 and all our names on the back.','["school","selfMockery"]','en',0,'["exam paper","back page","panic","finals","seniors","leavers","funny","humour","joke","lustig"]',0,1),
('en-well-wait','We''ll Wait','You finally got your silence. Bit much, isn''t it?
An empty classroom, and a teacher with folded arms and one tear.','["school","farewell"]','en',0,'["teacher quotes","silence","loud","classroom","seniors","leavers","bittersweet","cheeky"]',0,1),
('en-saved-you-a-seat','Saved You a Seat','Whichever city you end up in.
Two classroom chairs in one fine line, with a hoodie thrown over one.','["school","farewell"]','en',0,'["best friends","lunch table","missing you","distance","seniors","leavers","heartfelt","emotional"]',0,1),
('en-you-two-separate','You Two, Separate','They tried for years. Good luck, universities.
A seating plan full of arrows that all lead back to the same table.','["school","farewell"]','en',0,'["seating plan","best friends","talking","teacher quotes","seniors","leavers","heartfelt"]',0,1),
('en-they-cant-fail-all-of-us','They Can''t Fail All of Us','Our only strategy. It worked.
The class stands arm in arm like a union poster, red on cream.','["school","selfMockery"]','en',0,'["failing","solidarity","strike","strategy","seniors","leavers","cheeky","funny","humour","joke","lustig"]',0,1),
('en-can-you-round-that-up','Can You Round That Up?','The only math we ever cared about.
A 79.4 in varsity numbers, being pushed uphill by the whole class.','["school","selfMockery"]','en',0,'["grades","GPA","extra credit","begging","rounding","seniors","funny","humour","joke","lustig"]',0,1),
('en-academic-comeback','Academic Comeback','Starts Monday. Wait, we graduated?
A brand-new planner with one beautiful first page and nothing after it.','["school","selfMockery"]','en',0,'["comeback","planner","lock in","TikTok","seniors","leavers","funny","humour","joke","lustig"]',0,1),
('en-just-change-it-a-bit','Just Change It a Bit','One homework. Two hundred authors.
A midnight message with a blurry photo of a worksheet, sent to every name.','["school","selfMockery"]','en',0,'["copying","group chat","worksheet","answers","seniors","leavers","funny","humour","joke","lustig"]',0,1),
('en-in-conclusion','In Conclusion','We are leaving, due to the fact that we will no longer be here. (500 words)
Double-spaced type with suspiciously wide margins fills the whole back.','["school","selfMockery"]','en',0,'["essay","word count","waffle","English","seniors","leavers","funny","humour","joke","lustig"]',0,1),
('en-put-a-wet-paper-towel-on-it','Put a Wet Paper Towel on It','Fixed everything but our grades.
One blue paper towel, framed in gold like a holy relic.','["school","selfMockery"]','en',0,'["first aid","school nurse","primary school","nostalgia","UK","British","leavers","funny","humour","joke","lustig"]',0,1),
('en-study-leave','Study Leave','We understood half of that.
The first word is tiny and crossed out; the second fills the chest.','["school","selfMockery"]','en',0,'["study leave","revision","GCSE","sixth form","UK","British","leavers","funny","humour","joke","lustig"]',0,1),
('en-can-i-go-to-the-bathroom','Can I Go to the Bathroom?','Don''t wait up.
A hall pass lies in the sand beside footprints heading for the sea.','["school","freedom"]','en',0,'["hall pass","bathroom","toilet","skipping","seniors","cheeky","funny","humour","joke","lustig"]',0,1),
('en-perfect-attendance','Perfect Attendance','At lunch.
A gold award ribbon, with the second line stitched very small on its tail.','["school","selfMockery"]','en',0,'["attendance","award","lunch","cafeteria","absences","seniors","leavers","funny","humour","joke","lustig"]',0,1),
('en-gifted-and-tired','Gifted and Tired','Peaked at age eight. Still showed up.
A faded gold star with bags under its eyes.','["school","selfMockery"]','en',0,'["gifted kid","burnout","gold star","tired","seniors","leavers","funny","humour","joke","lustig"]',0,1),
('en-hope-this-email-finds-you-well','Hope This Email Finds You Well','Because you won''t be finding us.
An email draft to all staff with our names in copy and no attachment.','["school","tech"]','en',0,'["email","extension","excuses","inbox","seniors","leavers","cheeky","funny","humour","joke","lustig"]',0,1),
('en-you-cant-do-this-the-night-before','You Can''t Do This the Night Before','Correct. We did it that morning.
The warning in red teacher''s handwriting on the front, a diploma on the back.','["school","freedom"]','en',0,'["teacher quotes","all-nighter","last minute","coursework","seniors","leavers","cheeky","funny","humour","joke","lustig"]',0,1),
('en-show-your-work','Show Your Work','We''d rather not say whose it was.
A page of neat sums, clearly photographed over somebody''s shoulder.','["school","selfMockery"]','en',0,'["working","copying","math","answers","seniors","cheeky","funny","humour","joke","lustig"]',0,1),
('en-lost-property','Lost Property','Three coats, nine water bottles and our entire childhood.
An overflowing box, with a name label tied to each thing in it.','["school","farewell"]','en',0,'["lost and found","childhood","nostalgia","coats","seniors","leavers","bittersweet","heartfelt"]',0,1),
('en-one-fun-fact-about-us','One Fun Fact About Us','Thirteen years, and we still haven''t thought of one.
A name sticker with a long, empty line and a bead of sweat.','["school","selfMockery"]','en',0,'["icebreaker","first day","name tag","awkward","seniors","leavers","funny","humour","joke","lustig"]',0,1),
('en-something-to-share-with-the-class','Something to Share With the Class?','Yes, actually. We love you lot.
A folded paper note on the chest, opened on the back to show every name.','["school","farewell"]','en',0,'["passing notes","teacher quotes","love","friendship","leavers","heartfelt","emotional"]',0,1),
('en-escape-velocity','Escape Velocity','Assume no friction, no air resistance and no plan.
A pencil rocket breaks orbit round the school clock, with the real equation underneath.','["science","freedom"]','en',0,'["space","rocket","NASA","physics","astronaut","Weltall","Weltraum","Universum","universe","Kosmos","Rakete","Physik","Naturwissenschaft","epic","proud","episch"]',0,1),
('en-houston-we-have-diplomas','Houston, We Have Diplomas','Some people still think it was faked.
A mission patch with the crew''s names round the edge.','["science"]','en',0,'["space","astronaut","moon","NASA","seniors","galaxy","Weltall","Weltraum","Universum","universe","Kosmos","Mond","graduation","epic","proud","episch"]',0,1),
('en-we-need-space','We Need Space','It''s not us, school. It''s you.
A flying saucer beams the class up off the sports field.','["science"]','en',0,'["alien","UFO","space","planets","breakup","stars","Weltall","Weltraum","Universum","universe","Kosmos","Sterne","funny","humour","joke","lustig"]',0,1),
('en-powerhouse-of-the-school','Powerhouse of the School','Can''t do taxes. Ask us about mitochondria.
A textbook mitochondrion whose folds are labelled with our names.','["science","selfMockery"]','en',0,'["biology","mitochondria","cell","meme","DNA","Biologie","Bio","Naturwissenschaft","funny","humour","joke","lustig"]',0,1),
('en-sine-off','Sine Off','Cos we''re done, and it''s time to get a tan.
A sine wave rolls out of graph paper and breaks on a beach with a protractor sun.','["science"]','en',0,'["maths","trigonometry","calculus","graph","nerd","Mathe","Mathematik","math","funny","humour","joke","lustig"]',0,1),
('en-found-x-leaving','Found X. Leaving.','It was in the back of the book the whole time.
A circled x grows legs and walks out of its equation.','["science","school"]','en',0,'["maths","algebra","calculator","equation","Mathe","Mathematik","math","funny","humour","joke","lustig"]',0,1),
('en-calc-you-later','Calc You Later','Our motivation approached zero. That''s the limit.
A calculator display spells BYE, with our initials on the keys.','["science","school"]','en',0,'["maths","calculus","calculator","seniors","AP","Mathe","Mathematik","math","graduation","funny","humour","joke","lustig"]',1,1),
('en-due-today-done-today','Due Today, Done Today','Assigned in September.
A wall planner is spotless except for one square scribbled completely black.','["selfMockery","school"]','en',0,'["procrastination","deadline","homework","last minute","seniors","Prokrastination","aufschieben","Hausaufgaben","graduation","funny","humour","joke","lustig"]',1,1),
('en-could-do-better','Could Do Better','Could. Chose peace.
Real remarks from old reports in red handwriting, with our one-word reply in gold.','["selfMockery","school"]','en',0,'["report card","teachers","grades","underdog","leavers","Lehrer","Noten","cheeky","sassy","savage","funny","frech"]',0,1),
('en-the-dog-ate-our-motto','The Dog Ate Our Motto','It was really good, honestly.
A bite-shaped gap in the back print and a guilty beagle peering out of the pocket.','["selfMockery","school"]','en',0,'["dog","homework","excuses","puppy","pet","Hund","Tiere","animals","Hausaufgaben","Ausreden","funny","humour","joke","lustig"]',0,1),
('en-fashionably-late','Fashionably Late','The bell was more of a suggestion.
A catwalk made of late slips, each bearing a classmate''s best excuse.','["selfMockery","luxury"]','en',0,'["late","fashion","tardy","runway","Vogue","model","Verspätung","zu spät","Mode","Klamotten","cheeky","sassy","savage","funny","frech"]',0,1),
('en-winging-it-since-day-one','Winging It Since Day One','We thought somebody here had a plan.
A scruffy pigeon in aviator goggles wears a row of medals.','["selfMockery","nature"]','en',0,'["pigeon","bird","no plan","chaos","luck","funny","humour","joke","lustig"]',0,1),
('en-group-project','Group Project','One of us did the work. All of us are graduating.
A title slide in clashing fonts with the entire class crammed into the author box.','["selfMockery","school"]','en',0,'["teamwork","presentation","copying","together","Zusammenhalt","Gemeinschaft","Team","funny","humour","joke","lustig"]',0,1),
('en-academic-weapons','Academic Weapons','Never fired.
A heavy-metal crest of crossed highlighters, one of them snapped.','["selfMockery","school"]','en',0,'["studying","revision","TikTok","meme","nerd","funny","humour","joke","lustig"]',0,1),
('en-cooked-but-graduated','Cooked, but Graduated','Locked in with eleven minutes to go.
A frying pan with a smiling egg in a mortarboard.','["selfMockery","food"]','en',0,'["slang","Gen Z","meme","exams","stress","modern","aktuell","trendy","Klausur","Prüfung","Burnout","Nervenzusammenbruch","Druck","funny","humour","joke","lustig"]',0,1),
('en-delulu-was-the-solulu','Delulu Was the Solulu','Didn''t study. Manifested.
Pink clouds, sparkles and a crystal ball showing straight As.','["selfMockery"]','en',0,'["manifesting","TikTok","slang","astrology","zodiac","tarot","Sternzeichen","funny","humour","joke","lustig"]',0,1),
('en-cs-get-degrees','Cs Get Degrees','And we are fully committed to testing that.
A huge varsity C in a laurel wreath.','["selfMockery","school"]','en',0,'["grades","average","GPA","college","seniors","Noten","graduation","funny","humour","joke","lustig"]',1,1),
('en-dont-ask-about-our-plans','Don''t Ask About Our Plans','We were still asking to use the bathroom last week.
A tick list on the back: uni, job, gap year, next question.','["selfMockery"]','en',0,'["future","university","college","career","apprenticeship","gap year","Zukunft","Studium","Uni","funny","humour","joke","lustig"]',0,1),
('en-this-is-fine','This Is Fine','Six assignments missing. Taking a quick nap.
A calm student sips coffee in a classroom full of cartoon flames.','["selfMockery"]','en',0,'["meme","fire","stress","chaos","exams","Feuer","Burnout","Nervenzusammenbruch","Druck","Klausur","Prüfung","funny","humour","joke","lustig"]',0,1),
('en-here-for-the-hoodie','Here for the Hoodie','Longest checkout line of our lives.
Tiny plain type on the chest, with a very long receipt on the back.','["selfMockery"]','en',0,'["minimalist","leavers","anti-motto","hoodie","sarcasm","minimalistisch","schlicht","simple","kurz","ironisch","sarkastisch","Sarkasmus","sarcastic","ironic","schwarzer Humor","funny","humour","joke","lustig"]',0,1),
('en-professional-yappers','Professional Yappers','You can move our seats. We talk to everyone.
A seating plan tangled with speech bubbles.','["selfMockery","school"]','en',0,'["talking","gossip","slang","friends","classroom","funny","humour","joke","lustig"]',0,1),
('en-five-more-minutes','Five More Minutes','Said it every morning. Mean it today.
A column of alarms from 6:30 to 8:25, all snoozed.','["selfMockery"]','en',0,'["sleep","alarm","bed","tired","pyjamas","lazy","Schlaf","schlafen","Wecker","früh aufstehen","Montag","müde","faul","Faulheit","funny","humour","joke","lustig"]',0,1),
('en-our-parents-are-shocked-too','Our Parents Are Shocked Too','They called the office to check.
A tabloid front page with the class photo as breaking news.','["selfMockery"]','en',0,'["parents","newspaper","news","surprise","family","Eltern","Nachrichten","Familie","funny","humour","joke","lustig"]',0,1),
('en-unemployed','Unemployed','And it only took thirteen years of training.
One word in proud gold varsity letters.','["selfMockery","freedom"]','en',0,'["job","work","adulthood","minimalist","sarcasm","minimalistisch","schlicht","simple","kurz","Sarkasmus","sarkastisch","sarcastic","ironisch","ironic","schwarzer Humor","funny","humour","joke","lustig"]',0,1),
('en-graduated-with-honorable-mention','Graduated With Honorable Mentions','Mostly in staff meetings.
A gold-foil certificate whose small print lists the class''s incidents.','["selfMockery","tech"]','en',0,'["honors","award","certificate","trouble","staff room","seniors","funny"]',0,1),
('en-summa-cum-barely','Magna Cum Barely','It rounds up. We checked.
An Ivy League crest in navy and gold, one laurel held on with tape.','["selfMockery","school"]','en',0,'["Latin","honors","GPA","college","crest","preppy","seniors","funny"]',1,1),
('en-your-future-doctors','Your Future Doctors','We''d start eating apples now.
A printed lab coat, with the stethoscope on upside down.','["selfMockery","science"]','en',0,'["doctor","nurse","careers","warning","apple","seniors","leavers","cheeky","funny","humour","joke","lustig"]',0,1),
('en-tomorrows-leaders','Tomorrow''s Leaders','Today''s not great for us.
A campaign poster of the class, all asleep on their desks.','["selfMockery","school"]','en',0,'["leaders","president","campaign","procrastination","seniors","leavers","funny","humour","joke","lustig"]',0,1),
('en-peaked','Peaked','Might as well get it on a hoodie.
One word above a mountain whose summit flag carries the year.','["selfMockery","history"]','en',0,'["peaked in high school","mountain","summit","minimalist","sarcastic","seniors","funny","humour","joke","lustig"]',0,1),
('en-full-time','Full Time','Outplayed for years. Scraped it on penalties.
A stadium scoreboard reads Us 1, Exams 0 above a team sheet of the whole year.','["sport"]','en',0,'["football","soccer","Premier League","World Cup","stadium","UK","Fußball","Ball","kicken","WM","Weltmeisterschaft","EM","British","England","cool","stylish"]',0,1),
('en-leavers-fc','Leavers FC','Big on talent. Forgot our kit.
A club crest, your own squad number and the corner shop as sponsor.','["sport"]','en',0,'["football","soccer","FIFA","team","kit","Messi","Ronaldo","Fußball","Ball","kicken","cool","stylish"]',0,1),
('en-buzzer-beaters','Buzzer Beaters','Submitted at 11:59. Nothing but net.
A rolled-up essay drops through a hoop as the red clock shows 0.1.','["sport","selfMockery"]','en',0,'["basketball","NBA","deadline","Jordan","hoops","funny","humour","joke","lustig"]',0,1),
('en-retire-our-number','Retire Our Number','School record for absences. It will never be broken.
A championship banner hangs from the gym rafters, recreated in felt appliqué.','["sport"]','en',0,'["jersey","basketball","hockey","champions","seniors","varsity","graduation","epic","proud","episch"]',0,1),
('en-outta-the-park','Outta the Park','We touched every base except the reading.
A script baseball logo with a tail, and pinstripes on the sleeves.','["sport"]','en',0,'["baseball","softball","home run","seniors","cricket","graduation","cool","stylish"]',0,1),
('en-lights-out-and-away-we-go','Lights Out and Away We Go','Our strategy was worse than Ferrari''s. Still finished.
Five red start lights over a racing jacket with subjects as sponsors.
A nod to Formula 1.','["sport"]','en',1,'["F1","racing","Formula 1","car","motorsport","Ferrari","Rennen","Auto","fahren","cool","stylish"]',0,1),
('en-last-rep','Last Rep','Trained to failure. Passed anyway.
A barbell loaded with textbooks, like an old gym shirt.','["sport"]','en',0,'["gym","fitness","lifting","workout","boxing","muscles","Boxen","Muskeln","Bodybuilding","Kraftsport","funny","humour","joke","lustig"]',0,1),
('en-personal-best','Personal Best','Four-year marathon. Started running last Tuesday.
A race bib with each wearer''s own number and running lanes curving over the shoulder.','["sport"]','en',0,'["running","track","marathon","athletics","swimming","Olympics","Laufen","Schwimmen","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-stuck-the-landing','Stuck the Landing','Please ignore everything that happened mid-air.
A wildly looping dotted line ends in a perfect gymnast''s pose and three cards showing 10.','["sport","selfMockery"]','en',0,'["gymnastics","skateboarding","cheer","ballet","snowboarding","funny","humour","joke","lustig"]',0,1),
('en-senior-country-club','Senior Country Club','Below par for four years. Apparently that''s only good in golf.
A green and cream crest with crossed pencils, stitched like a golf polo.','["sport","luxury"]','en',0,'["golf","country club","preppy","tennis","old money","crest","seniors"]',0,1),
('en-pacer-test-survivors','Pacer Test Survivors','Nothing in adult life can scare us like that beep.
Two cones and a loudspeaker, stitched like an expedition badge.','["sport","school"]','en',0,'["pacer test","bleep test","PE","gym class","running","seniors","funny","humour","joke","lustig"]',0,1),
('en-class-of-year-has-left-the-chat','Class of {year} Has Left the Chat','Homework: seen 8:02 p.m.
A grey system message on the chest, and our best texts on the back.','["tech"]','en',0,'["group chat","WhatsApp","texting","phone","social media","Class of {year}","Handy","Smartphone","soziale Medien","App","funny","humour","joke","lustig"]',1,1),
('en-streak-ended','Streak Ended','2,340 days, and the lessons vanished after one view.
A flame and an hourglass on bright yellow.
A nod to Snapchat.','["tech"]','en',1,'["Snapchat","streak","social media","Duolingo","app","soziale Medien","funny","humour","joke","lustig"]',0,1),
('en-certainly-heres-a-class-motto','Certainly! Here''s a Class Motto:','Would you like it to sound more human?
A grey chat bubble, with the Regenerate button copied by mistake.','["tech","selfMockery"]','en',0,'["AI","ChatGPT","artificial intelligence","robot","copy paste","meme","KI","Roboter","funny","humour","joke","lustig"]',0,1),
('en-free-trial-ended','Free Trial Ended','Wait, how much is rent?
A pricing table compares School and Real Life, with the cancel button greyed out.','["tech","selfMockery"]','en',0,'["subscription","adulthood","bills","streaming","money","Geld","Cash","funny","humour","joke","lustig"]',0,1),
('en-finished-on-1','Finished on 1%','Low power mode since the first day. Anyone got a charger?
A red sliver of battery, with a cable that leads to a hammock.','["tech","selfMockery"]','en',0,'["battery","phone","iPhone","Apple","tired","Handy","Smartphone","müde","funny","humour","joke","lustig"]',0,1),
('en-diploma-final-final-v3','diploma_FINAL_final_v3','Uploaded at 11:59. Wrong file.
A file icon on the chest, and a folder of our names as versions on the back.','["tech","selfMockery"]','en',0,'["file","upload","deadline","Google Classroom","Canvas","seniors","funny","humour","joke","lustig"]',0,1),
('en-educated-at-2x-speed','Educated at 2x Speed','Thanks to our teachers, and one guy on YouTube.
A video player with an almost full bar, its chapters named after our school years.','["tech","selfMockery"]','en',0,'["YouTube","tutorial","cramming","video","revision","seniors","leavers","funny","humour","joke","lustig"]',0,1),
('en-screen-time-13-years','Screen Time: 13 Years','Apparently there were lessons on.
A weekly report of huge bars, with one sliver marked "Education".','["tech","selfMockery"]','en',0,'["screen time","scrolling","phone ban","doomscrolling","seniors","leavers","funny","humour","joke","lustig"]',0,1),
('en-mind-the-gap-year','Mind the Gap Year','Off to find ourselves. Couldn''t find the library.
A yellow platform line along the hem, under a rail map that branches into every name.','["travel"]','en',0,'["London","Tube","train","gap year","UK","leavers","Interrail","Zug","Bahn","British","England","funny","humour","joke","lustig"]',1,1),
('en-seas-the-day','Seas the Day','Four years at C level, and nobody drowned.
A sailing boat with a lined-paper sail crests a wave shaped like the letter C.','["travel","nature"]','en',0,'["sailing","ocean","boat","nautical","anchor","cruise","carpe diem","Segeln","Meer","Ozean","sea","funny","humour","joke","lustig"]',1,1),
('en-now-boarding','Now Boarding','One diploma each. Emotional baggage is extra.
A boarding pass from HERE to ANYWHERE, with our names on the departures board.','["travel"]','en',0,'["airport","plane","flight","passport","pilot","world","Flugzeug","fliegen","Flug","cool","stylish"]',1,1),
('en-exit-yy','Exit {yy}','No map, no gas money, not turning around.
A green motorway sign with one lane for "School" and five for "Everywhere else".','["travel","freedom"]','en',0,'["road trip","highway","car","driving","Route 66","Auto","fahren","cool","stylish"]',0,1),
('en-wish-you-were-here','Wish You Were Here','Love, the attendance office.
A vintage seaside postcard addressed to the staff room, with the school as the stamp.','["travel","freedom"]','en',0,'["postcard","holiday","beach","vacation","seaside","Urlaub","Ferien","Strand","Meer","Sommer","cheeky","sassy","savage","funny","frech"]',0,1),
('en-out-of-office','Out of Office','For the first time, not the principal''s.
An auto-reply printed over a striped deckchair.','["travel","freedom"]','en',0,'["vacation","holiday","email","summer","beach","Urlaub","Ferien","Sommer","Strand","Meer","funny","humour","joke","lustig"]',0,1),
('01a2ecba-3e74-7736-ade0-eabc4b11e0cb','ABI op Platt','Wat mutt, dat mutt. Nu is Sluss.
Ein Leuchtturm auf dem Rücken, in dessen Lichtkegel alle Namen und die {year} stehen.','["travel","Dialekt"]','de',0,'[]',0,0);
insert into "shippedMottos" values
('de-abidas'),
('de-abiletten'),
('de-abicetamol'),
('de-abiprofen'),
('de-abikea'),
('de-abizon-prime'),
('de-deutsche-abi-bahn'),
('de-mcabi'),
('de-abi-meal'),
('de-red-abi'),
('de-abitella'),
('de-abi-sport'),
('de-abi-nord-abi-sued'),
('de-abirando'),
('de-abi-kleinanzeigen'),
('de-abibnb'),
('de-abi-tuev'),
('de-yippie-jaja-yippie-abi'),
('de-stabilo'),
('de-abicrombie-finish'),
('de-gut-guenstig-bestanden'),
('de-heute-abi-spaeter-zahlen'),
('de-abi-auf-temu-bestellt'),
('de-danke-taschenrechner'),
('de-flixabi'),
('de-habibi'),
('de-habi-end'),
('de-abischied'),
('de-abi-ever-after'),
('de-das-waren-die-guten-alten-zeiten'),
('de-morgen-um-acht'),
('de-gleicher-himmel-neue-staedte'),
('de-von-der-schultuete-bis-hier'),
('de-weisst-du-noch'),
('de-ein-letzter-sommer'),
('de-alle-anders-alle-abi'),
('de-legenden-gehen-nie-ganz'),
('de-endlich-leider'),
('de-bis-morgen'),
('de-abikalypse'),
('de-abivengers'),
('de-abitar'),
('de-abitar-herren-der-elemente'),
('de-fluch-der-karabik'),
('de-abi-wan-kenobi'),
('de-abi-potter'),
('de-dobabi-ist-frei'),
('de-abissic-park'),
('de-abi-impossible'),
('de-abi-royale'),
('de-haus-des-abis'),
('de-stranger-abi'),
('de-abiflix'),
('de-the-walking-abi'),
('de-abiwood'),
('de-abikuna-matata'),
('de-abistellar'),
('de-ziemlich-bestes-abi'),
('de-tatort-abi'),
('de-hasta-la-vista-abi'),
('de-abitanic'),
('de-barabi'),
('de-abi-ist-kenough'),
('de-squid-abi'),
('de-breaking-abi'),
('de-abi-capone'),
('de-prison-abi'),
('de-gossip-abi'),
('de-greys-abitomy'),
('de-abigerton'),
('de-spongeabi'),
('de-abi-blocksberg'),
('de-fast-abious'),
('de-der-herr-der-punkte'),
('de-die-tribute-von-abi'),
('de-the-wolf-of-abi-street'),
('de-fack-ju-abi'),
('de-mamma-abia'),
('de-walt-abisney'),
('de-lilo-abi'),
('de-ich-einfach-unverbesserlich'),
('de-one-abi'),
('de-abiruto'),
('de-ich-hab-abi-holt-mich-hier-raus'),
('de-germanys-next-topabi'),
('de-wer-wird-abionaer'),
('de-abi-vs-wild'),
('de-abispann'),
('de-superabi'),
('de-abiladdin'),
('de-die-drei-fragezeichen'),
('de-glabiator'),
('de-shrek-lass-nach'),
('de-phineas-und-fertig'),
('de-wasabi'),
('de-kohlrabi'),
('de-abicado'),
('de-abiccino'),
('de-kebabi'),
('de-als-der-doener-noch-3-50-war'),
('de-penne-allarrabiata'),
('de-abi-margherita'),
('de-finanziert-durch-kuchenverkauf'),
('de-5-minuten-abi'),
('de-abibo'),
('de-cabiri-sonne'),
('de-wissensdurstloescher'),
('de-ueberraschungs-abi'),
('de-abicatraz'),
('de-abi-auf-bewaehrung'),
('de-cabirio'),
('de-abi-und-davon'),
('de-unabihaengig'),
('de-abigemeldet'),
('de-rehabilitiert'),
('de-abi-in-rente'),
('de-hitzefrei-fuer-immer'),
('de-abigewaehlt'),
('de-abigeschaltet'),
('de-abigesessen'),
('de-super-abio'),
('de-abi-kart'),
('de-abicraft'),
('de-abipoly'),
('de-pokabimon'),
('de-grand-theft-abi'),
('de-die-siedler-von-abitan'),
('de-where-we-droppin'),
('de-call-of-abi'),
('de-uno-reverse'),
('de-clash-of-klausuren'),
('de-stadt-land-schluss'),
('de-kahoot-legenden'),
('de-veni-vidi-abi'),
('de-vive-labi'),
('de-trabi'),
('de-habemus-abi'),
('de-wild-wild-abi'),
('de-kabinett'),
('de-abicasso'),
('de-ritter-der-tafelrunde'),
('de-wir-sind-geschichte'),
('de-kabile-und-liebe'),
('de-rabinson-crusoe'),
('de-rabin-hood'),
('de-das-letzte-kabitel'),
('de-abirix'),
('de-sherlock-abi'),
('de-enemies-to-abi'),
('de-was-will-uns-der-jahrgang-damit'),
('de-conni-macht-abi'),
('de-faust-aufs-abi'),
('de-die-verwandlung'),
('de-abi-langstrumpf'),
('de-kabital'),
('de-louis-abitton'),
('de-grand-hotel-abi'),
('de-abistokratie'),
('de-der-grosse-gatsabi'),
('de-abimant'),
('de-ferrabi'),
('de-first-class-abi'),
('de-abicoin'),
('de-abi-awards'),
('de-kabitalisten'),
('de-la-dolce-abita'),
('de-abi-dc'),
('de-bohemian-rhabisody'),
('de-abivision'),
('de-abify'),
('de-abi-wrapped'),
('de-abi-taylors-version'),
('de-kabital-bra'),
('de-straight-outta-abi'),
('de-abicii'),
('de-abilos-durch-die-nacht'),
('de-abideus'),
('de-abschiedstour-year'),
('de-dont-worry-be-abi'),
('de-abibefehl'),
('de-abilymp'),
('de-abikropolis'),
('de-abidyssee'),
('de-abilantis'),
('de-walhabi'),
('de-abirinth'),
('de-abikadabra'),
('de-abilles'),
('de-habitat'),
('de-abibara'),
('de-mount-abirest'),
('de-nach-uns-die-abiflut'),
('de-abi-for-future'),
('de-wallabi'),
('de-die-kleine-raupe-nimmerda'),
('de-der-fruehe-vogel-hat-entfall'),
('de-abiza'),
('de-abi-vegas'),
('de-rock-am-abi'),
('de-abirissparty'),
('de-abillermann'),
('de-abirol-spritz'),
('de-bacabi'),
('de-abisolut'),
('de-abipirinha'),
('de-abier'),
('de-oabi-is'),
('de-abi-alaaf'),
('de-abires-ski'),
('de-afterhour-yy'),
('de-bergabi'),
('de-abi-hangover'),
('de-abi-night-fever'),
('de-cirque-du-abi'),
('de-moet-abi'),
('de-chateau-abi'),
('de-dorfkinder-mit-abi'),
('de-coronabi'),
('de-nie-wieder-erste-stunde'),
('de-muttizettel-abgelaufen'),
('de-der-lehrer-beendet-den-unterricht'),
('de-entfall'),
('de-wollte-ich-auch-gerade-sagen'),
('de-hatten-wir-was-auf'),
('de-kommt-das-in-der-klausur-dran'),
('de-letzte-reihe'),
('de-danke-fuer-eure-aufmerksamkeit'),
('de-generation-overheadprojektor'),
('de-years-jahre-stosslueften'),
('de-stuehle-hoch'),
('de-g9-directors-cut'),
('de-g8-speedrun'),
('de-keep-it-real'),
('de-reality-stars'),
('de-bereal-yy'),
('de-unreal'),
('de-mittlere-reife-volle-groesse'),
('de-10-von-10'),
('de-qualifiziert'),
('de-hakuna-matura'),
('de-maturassic-park'),
('de-matura-royale'),
('de-matoura-yy'),
('de-matura-eh'),
('de-ich-geh-kurz-aufs-klo'),
('de-laengste-klassenfahrt-der-welt'),
('de-15-punkte'),
('de-ehrenrunde-inklusive'),
('de-sonstige-mitarbeit-anwesend'),
('de-nach-15-minuten-darf-man-gehen'),
('de-folgefehler'),
('de-schick-mal-ich-aenders-auch-ab'),
('de-wer-fehlt-heute-alle'),
('de-mut-zur-luecke'),
('de-sportzeug-vergessen'),
('de-maturausch'),
('de-maturalcatraz'),
('de-abschlusslicht'),
('de-real-talk-wir-sind-raus'),
('de-der-rest-ist-hausaufgabe'),
('de-ich-hab-das-anders-aber-auch-falsch'),
('de-es-gab-eine-rueckseite'),
('de-koennen-wir-einen-film-gucken'),
('de-sie-koennen-uns-nicht-alle-durchfallen-lassen'),
('de-erwartungshorizont'),
('de-thema-verfehlt-abi-getroffen'),
('de-ihr-koennt-dann-leise-gehen'),
('de-ich-warte-bis-es-ruhig-ist'),
('de-euch-setz-ich-auseinander'),
('de-ich-halt-dir-einen-platz-frei'),
('de-zwischen-zwei-noten'),
('de-und-jetzt-macht-lisa-weiter'),
('de-ab-naechstem-halbjahr-lern-ich'),
('de-erfinder-der-vier-tage-woche'),
('de-abi-mal-daumen'),
('de-matura-mit-ach-und-krach'),
('de-maturakatastrophe'),
('de-maturtalent'),
('de-abschluss-mit-lustig'),
('de-realitaetsverlust'),
('de-hab-ich-nur-nicht-dabei'),
('de-das-lernt-man-nicht-an-einem-abend'),
('de-ihr-seid-die-elite-von-morgen'),
('de-begruende-deine-antwort'),
('de-fundkiste-yy'),
('de-abipollo-yy'),
('de-abinauten'),
('de-area-yy'),
('de-abivolution'),
('de-e-abi2'),
('de-abioaktiv'),
('de-schroedingers-abi'),
('de-abileitung'),
('de-stabil'),
('de-abiotikum'),
('de-die-chemie-hat-gestimmt'),
('de-kraftwerk-der-zelle'),
('de-alabi'),
('de-abisolut-planlos'),
('de-abi-auf-den-letzten-druecker'),
('de-abisschen-spaet'),
('de-abi-aus-versehen'),
('de-abi-im-schlaf'),
('de-abigeschrieben'),
('de-abi-und-zu'),
('de-labil'),
('de-miserabil'),
('de-abiwesend'),
('de-vier-gewinnt'),
('de-stets-bemueht'),
('de-delulu-bis-zum-abi'),
('de-und-was-machst-du-danach'),
('de-keine-steuern-aber-gedichtanalyse'),
('de-motto-wird-nachgereicht'),
('de-wir-waren-die-schlimmsten'),
('de-abigezockt'),
('de-abigetaucht'),
('de-abigehakt'),
('de-instabil'),
('de-mama-ich-hab-abi'),
('de-arbeitslos-aber-mit-abi'),
('de-theoretisch-reif'),
('de-die-fachkraefte-kommen'),
('de-die-eins-steht'),
('de-luecke-im-lebenslauf'),
('de-wir-zahlen-mal-eure-rente'),
('de-bildschirmzeit-years-jahre'),
('de-akzeptabil'),
('de-abigelenkt'),
('de-abigestuerzt'),
('de-abigebrannt'),
('de-allgemeine-hochstapelreife'),
('de-abigabe-23-59'),
('de-rentabil'),
('de-abilympics'),
('de-abi-league'),
('de-abipfiff'),
('de-abiseits'),
('de-fc-abi-yy'),
('de-formel-abi'),
('de-muhammad-abi'),
('de-air-abi'),
('de-gym-nasium'),
('de-abithon'),
('de-teilnehmerurkunde'),
('de-voelkerball-veteranen'),
('de-klassenerhalt'),
('de-seepferdchen-fuehrerschein-abi'),
('de-whatsabi'),
('de-abitok'),
('de-snabichat'),
('de-chatabi'),
('de-gerne-hier-ist-dein-abimotto'),
('de-abipedia'),
('de-abi-loading-100'),
('de-abi-bei-1'),
('de-abiphone-yy'),
('de-abilingo'),
('de-abionnement-gekuendigt'),
('de-hoert-man-mich'),
('de-abi-final-final-2-pdf'),
('de-abi-in-doppelter-geschwindigkeit'),
('de-1000-aura-300-punkte'),
('de-abios-amigos'),
('de-abi-airlines'),
('de-abu-dhabi'),
('de-hawabi'),
('de-abivederci'),
('de-karabik'),
('de-safabi'),
('de-kabitaene'),
('de-route-abi'),
('de-au-revoir-abi'),
('de-abi-down-under'),
('de-abi-camp'),
('de-naechster-halt-keine-ahnung'),
('de-hotel-mama-verlaengert'),
('en-just-did-it'),
('en-some-assembly-required'),
('en-im-leavin-it'),
('en-venti-vidi-vici'),
('en-unexpected-leaver-in-the-bagging-area'),
('en-grad-now-pay-later'),
('en-ordered-our-diplomas-on-temu'),
('en-shouldve-gone-to-lessons'),
('en-not-just-any-leavers'),
('en-the-good-old-days'),
('en-see-you-tomorrow'),
('en-same-sky-new-cities'),
('en-end-of-an-era'),
('en-core-memory'),
('en-one-last-summer'),
('en-text-me-when-you-get-there'),
('en-from-crayons-to-caps'),
('en-the-best-is-yet-to-come'),
('en-legends-leave'),
('en-gone-for-good-ish'),
('en-we-met-by-alphabetical-order'),
('en-couldnt-wait-to-leave'),
('en-the-one-where-we-leave'),
('en-the-one-where-theyre-seniors'),
('en-the-last-episode'),
('en-are-you-still-learning'),
('en-thats-a-wrap'),
('en-gradiators'),
('en-may-the-course-be-with-you'),
('en-the-gradfather'),
('en-mission-passable'),
('en-grads-endgame'),
('en-no-way-homework'),
('en-the-dark-night-before'),
('en-breaking-grad'),
('en-grads-anatomy'),
('en-dearest-gentle-leaver'),
('en-get-in-loser-were-graduating'),
('en-what-like-its-hard'),
('en-this-barbie-graduated'),
('en-the-summer-we-turned-free'),
('en-dumped-from-the-villa'),
('en-im-a-leaver-get-me-out-of-here'),
('en-completed-it-mate'),
('en-to-graduation-and-beyond'),
('en-its-all-ogre-now'),
('en-ka-ciao'),
('en-one-eternity-later'),
('en-training-arc-complete'),
('en-final-girls-and-boys'),
('en-the-walking-grads'),
('en-licence-to-leave'),
('en-we-did-not-volunteer'),
('en-all-in-this-together'),
('en-summer-is-coming'),
('en-100-faithful-60-present'),
('en-the-breakfast-club-is-closed'),
('en-everything-everywhere-all-due-at-once'),
('en-10-things-we-hate-about-school'),
('en-pasta-la-vista'),
('en-the-last-slice'),
('en-thanks-a-latte'),
('en-time-served'),
('en-alarm-off'),
('en-level-yy-complete'),
('en-final-boss-defeated'),
('en-side-quest-champions'),
('en-get-out-of-school-free'),
('en-victory-royale-yy'),
('en-grand-theft-diploma'),
('en-achievement-get-the-end'),
('en-tutorial-complete'),
('en-gg-no-rematch'),
('en-built-different'),
('en-kahoot-hall-of-fame'),
('en-were-history'),
('en-rome-wasnt-built-the-night-before'),
('en-our-roman-empire'),
('en-master-has-given-us-a-diploma'),
('en-plot-twist-we-made-it'),
('en-enemies-to-lovers'),
('en-2b-or-not-2b'),
('en-diary-of-a-wimpy-grad'),
('en-an-inspector-called'),
('en-great-expectations'),
('en-the-very-absent-caterpillar'),
('en-the-great-gradsby'),
('en-limited-edition'),
('en-made-under-pressure'),
('en-the-farewell-tour'),
('en-the-end-of-an-eras-tour'),
('en-in-our-senior-era'),
('en-straight-outta-high-school'),
('en-started-from-the-bottom-set'),
('en-they-not-like-us'),
('en-thank-u-next'),
('en-grad'),
('en-class-of-yy-wrapped'),
('en-now-thats-what-i-call-leaving'),
('en-here-comes-side-b'),
('en-leaving-on-a-high-note'),
('en-senior-advisory'),
('en-oops-we-did-it'),
('en-gods-of-the-hallway'),
('en-the-graddyssey'),
('en-otter-here'),
('en-unbothered-since-day-one'),
('en-late-bloomers'),
('en-feral-since-freshman-year'),
('en-koalafied'),
('en-gradchella'),
('en-gradstonbury'),
('en-viva-las-grads'),
('en-the-afterparty'),
('en-last-orders'),
('en-last-dance'),
('en-panic-at-the-finals'),
('en-adios-amigos'),
('en-last-rodeo'),
('en-ibiza-is-calling'),
('en-senioritis'),
('en-class-of-year'),
('en-leavers-yy'),
('en-senior-citizens'),
('en-rate-your-stay'),
('en-senior-skip-day'),
('en-senior-sunset'),
('en-no-cap-just-gown'),
('en-worth-the-tassel'),
('en-varsity-nappers'),
('en-the-bell-does-dismiss-us'),
('en-pens-down'),
('en-its-our-own-time-were-wasting'),
('en-worst-year-group-theyve-ever-had'),
('en-sixth-form-final-form'),
('en-gcse-ya-later'),
('en-a-level-up'),
('en-ofsted-rated-gone'),
('en-powered-by-meal-deals'),
('en-this-is-not-a-mock'),
('en-permanent-free-period'),
('en-any-questions-no-good'),
('en-back-row-alumni'),
('en-can-i-borrow-a-pen'),
('en-last-bus-home'),
('en-senior-moment'),
('en-kiss-our-class-goodbye'),
('en-class-dismissed'),
('en-a-pleasure-to-have-in-class'),
('en-predicted-worse'),
('en-error-carried-forward'),
('en-sorry-miss-were-off'),
('en-there-was-a-back-page'),
('en-well-wait'),
('en-saved-you-a-seat'),
('en-you-two-separate'),
('en-they-cant-fail-all-of-us'),
('en-can-you-round-that-up'),
('en-academic-comeback'),
('en-just-change-it-a-bit'),
('en-in-conclusion'),
('en-put-a-wet-paper-towel-on-it'),
('en-study-leave'),
('en-can-i-go-to-the-bathroom'),
('en-perfect-attendance'),
('en-gifted-and-tired'),
('en-hope-this-email-finds-you-well'),
('en-you-cant-do-this-the-night-before'),
('en-show-your-work'),
('en-lost-property'),
('en-one-fun-fact-about-us'),
('en-something-to-share-with-the-class'),
('en-escape-velocity'),
('en-houston-we-have-diplomas'),
('en-we-need-space'),
('en-powerhouse-of-the-school'),
('en-sine-off'),
('en-found-x-leaving'),
('en-calc-you-later'),
('en-due-today-done-today'),
('en-could-do-better'),
('en-the-dog-ate-our-motto'),
('en-fashionably-late'),
('en-winging-it-since-day-one'),
('en-group-project'),
('en-academic-weapons'),
('en-cooked-but-graduated'),
('en-delulu-was-the-solulu'),
('en-cs-get-degrees'),
('en-dont-ask-about-our-plans'),
('en-this-is-fine'),
('en-here-for-the-hoodie'),
('en-professional-yappers'),
('en-five-more-minutes'),
('en-our-parents-are-shocked-too'),
('en-unemployed'),
('en-graduated-with-honorable-mention'),
('en-summa-cum-barely'),
('en-your-future-doctors'),
('en-tomorrows-leaders'),
('en-peaked'),
('en-full-time'),
('en-leavers-fc'),
('en-buzzer-beaters'),
('en-retire-our-number'),
('en-outta-the-park'),
('en-lights-out-and-away-we-go'),
('en-last-rep'),
('en-personal-best'),
('en-stuck-the-landing'),
('en-senior-country-club'),
('en-pacer-test-survivors'),
('en-class-of-year-has-left-the-chat'),
('en-streak-ended'),
('en-certainly-heres-a-class-motto'),
('en-free-trial-ended'),
('en-finished-on-1'),
('en-diploma-final-final-v3'),
('en-educated-at-2x-speed'),
('en-screen-time-13-years'),
('en-mind-the-gap-year'),
('en-seas-the-day'),
('en-now-boarding'),
('en-exit-yy'),
('en-wish-you-were-here'),
('en-out-of-office');
insert into "mottoVersion" values
('01a2ecba-3e75-705c-a3a3-7dabecb444d8');
insert into "polls" values
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','01a2ecba-3a12-757d-892a-20d5ae60ba28','ranking','Our school days','[{"id":"01a2ecba-3e7f-732f-bc5b-255f810d4eab","text":"Who had the best excuse for being late?"},{"id":"01a2ecba-3e7f-732f-bc5b-293923084cd8","text":"Whose notes saved us all?"},{"id":"01a2ecba-3e7f-732f-bc5b-2de6bbed05c2","text":"Who could talk a teacher out of any test?"}]','closed','2027-01-06T20:39:18.530Z',NULL,'2027-01-06T20:39:18.397Z'),
('01a2ecba-3f14-775d-b736-db8337ecad2e','01a2ecba-3a12-757d-892a-20d5ae60ba28','ranking','Ten years from now','[{"id":"01a2ecba-3f14-775d-b736-c65262665e54","text":"Who is most likely to come back as a teacher?"},{"id":"01a2ecba-3f14-775d-b736-c9030c2b3f6d","text":"Who is most likely to be famous?"},{"id":"01a2ecba-3f14-775d-b736-cfb0b613002f","text":"Who is most likely to live on another continent?"},{"id":"01a2ecba-3f14-775d-b736-d05ee65ad939","text":"Who is most likely to organise the reunion?"},{"id":"01a2ecba-3f14-775d-b736-d5c78bdf4a17","text":"Who is most likely to turn up late to it?"}]','open','2027-01-15T20:39:18.544Z','FgMEpsbqZ0Nfmo42pJKKAUZnCzjf170NR6pSCTT1mSI','2027-01-06T20:39:18.547Z'),
('01a2ecba-3f72-715d-a6be-c21d5652735e','01a2ecba-3a12-757d-892a-20d5ae60ba28','ranking','The class trip','[{"id":"01a2ecba-3f72-715d-a6be-bb4b3c830673","text":"Who packed the most?"},{"id":"01a2ecba-3f72-715d-a6be-bc209c7c1375","text":"Who slept the least?"}]','draft',NULL,NULL,'2027-01-06T20:39:18.640Z'),
('01a2ecba-3fc6-76b8-8ed2-aad6e591be92','01a2ecba-3a12-757d-892a-20d5ae60ba28','design','What goes on the hoodie''s sleeve?','[]','open',NULL,'FgMEpsbqZ0Nfmo42pJKKAUZnCzjf170NR6pSCTT1mSI','2027-01-06T20:39:18.724Z'),
('01a2ecba-410d-767e-a64e-1a6516c4d7bf','01a2ecba-3a12-757d-892a-20d5ae60ba28','motto','','[]','open','2027-01-09T20:39:19.047Z','FgMEpsbqZ0Nfmo42pJKKAUZnCzjf170NR6pSCTT1mSI','2027-01-06T20:39:19.050Z');
insert into "votes" values
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','7c-GzDn5zd3CD5Lmk1OSCvjf8UeqxZIqvcJGbVlUazI','01a2ecba-3e7f-732f-bc5b-293923084cd8','01a2ecba-3b3f-7443-91ff-c9153a72eaaf',1),
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','9-AiMgJNDbd6LqF_pTMt0XdGVMe_J8ItlaW-iznhAiM','01a2ecba-3e7f-732f-bc5b-293923084cd8','01a2ecba-3b06-73df-bf1f-c8f5db838652',6),
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','D2ikMlN7n1LlLDZz0xIyOFMyiXAExbqxQGcVfUtT3gU','01a2ecba-3e7f-732f-bc5b-2de6bbed05c2','01a2ecba-3bb0-771f-bda6-958a2d5b0c9d',4),
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','Ez8gy0S5KC5rwnEOB2xYchlw6Gw1T2SZXJ6kZ9UnO1I','01a2ecba-3e7f-732f-bc5b-2de6bbed05c2','01a2ecba-3b92-7159-9c25-89dd91aec8e2',7),
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','K3CvxjAD-NdtIlgBXdtgc69gKp1O0Qs7SNY1kdO4228','01a2ecba-3e7f-732f-bc5b-255f810d4eab','01a2ecba-3a87-74db-82a8-6f732b7a83fe',3),
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','UdtM23epBWJg54Xk-_vGIVCs1DKzmsn9WzHEiLnTmrU','01a2ecba-3e7f-732f-bc5b-255f810d4eab','01a2ecba-3aab-7348-bb6c-f0728e4081c5',2),
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','_G24N9AslNEwIhOmTimqUiK4j3oylhQ139eNbRpLey4','01a2ecba-3e7f-732f-bc5b-293923084cd8','01a2ecba-3b5b-7188-980d-27b8d538663a',2),
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','_rri20O_ZzVSX-Kk4AnQJ34qbcDBqBikA3k7n6A4eOU','01a2ecba-3e7f-732f-bc5b-2de6bbed05c2','01a2ecba-3bcb-7623-ad86-de9f58289b09',2),
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','a4TQVesoDNwlTW0oDDd9_CSpI3IJ8TE1Ijj5K-ww54g','01a2ecba-3e7f-732f-bc5b-255f810d4eab','01a2ecba-3a61-710d-86a6-be29ef0bc6a0',6),
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','aunCastx4eSLa3ElHFN_k8F3U1jCaYtTiYjNDjxfExk','01a2ecba-3e7f-732f-bc5b-2de6bbed05c2','01a2ecba-3be4-7680-bde1-0d7015093aa6',2),
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','bUqL2-ckxHLKriz8NJUYi-oTQAy-2XdxRHhINoxxpe8','01a2ecba-3e7f-732f-bc5b-293923084cd8','01a2ecba-3b76-77e1-b915-57ec4979e538',1),
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','pPmI2x6mqR7t5AZ3DyVkQsQ17PCuiPiJ-EweSHcqVpU','01a2ecba-3e7f-732f-bc5b-293923084cd8','01a2ecba-3b24-73cc-883b-ae4292ce30d2',5),
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','pRNZYB5dnQSmXbcKUCPLhTBvGTb0dg9mx4oXZlO0ZT8','01a2ecba-3e7f-732f-bc5b-255f810d4eab','01a2ecba-3aeb-742a-8604-a3ccba1a7b99',1),
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','pivkgO-elqGMQzIMJu7AHzAUOvjWH1BhN7yp4TuvO0c','01a2ecba-3e7f-732f-bc5b-255f810d4eab','01a2ecba-3acd-7689-8b85-d9266cb976b6',2),
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','yTdlMAo5y-ID5c79gaCmYGBfWz1ZJAiLi2GhGzsm8bg','01a2ecba-3e7f-732f-bc5b-2de6bbed05c2','01a2ecba-3bfd-7778-9f0e-dabfd59181eb',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','17Nvqr82pATMTRy9P_naSErLulPzEuHcxCLhrNNzFpU','01a2ecba-3f14-775d-b736-c65262665e54','01a2ecba-3acd-7689-8b85-d9266cb976b6',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','17Nvqr82pATMTRy9P_naSErLulPzEuHcxCLhrNNzFpU','01a2ecba-3f14-775d-b736-c9030c2b3f6d','01a2ecba-3b24-73cc-883b-ae4292ce30d2',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','17Nvqr82pATMTRy9P_naSErLulPzEuHcxCLhrNNzFpU','01a2ecba-3f14-775d-b736-cfb0b613002f','01a2ecba-3b92-7159-9c25-89dd91aec8e2',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','17Nvqr82pATMTRy9P_naSErLulPzEuHcxCLhrNNzFpU','01a2ecba-3f14-775d-b736-d05ee65ad939','01a2ecba-39f6-737e-ab5f-a1148d77c311',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','17Nvqr82pATMTRy9P_naSErLulPzEuHcxCLhrNNzFpU','01a2ecba-3f14-775d-b736-d5c78bdf4a17','01a2ecba-3acd-7689-8b85-d9266cb976b6',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','2NyCxfEZlrPDVFP_oZSzkfdXqaNZqmJxPhcfwsysCuQ','01a2ecba-3f14-775d-b736-c9030c2b3f6d','01a2ecba-3b06-73df-bf1f-c8f5db838652',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','2NyCxfEZlrPDVFP_oZSzkfdXqaNZqmJxPhcfwsysCuQ','01a2ecba-3f14-775d-b736-cfb0b613002f','01a2ecba-3bcb-7623-ad86-de9f58289b09',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','2NyCxfEZlrPDVFP_oZSzkfdXqaNZqmJxPhcfwsysCuQ','01a2ecba-3f14-775d-b736-d05ee65ad939','01a2ecba-3c17-714e-9ce3-1c1f87904812',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','2NyCxfEZlrPDVFP_oZSzkfdXqaNZqmJxPhcfwsysCuQ','01a2ecba-3f14-775d-b736-d5c78bdf4a17','01a2ecba-3b06-73df-bf1f-c8f5db838652',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','9MyDJEPCSVzgIcvg4Ug_qsHuND0gsBZWGpUOAECVTIM','01a2ecba-3f14-775d-b736-c65262665e54','01a2ecba-3aab-7348-bb6c-f0728e4081c5',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','9MyDJEPCSVzgIcvg4Ug_qsHuND0gsBZWGpUOAECVTIM','01a2ecba-3f14-775d-b736-c9030c2b3f6d','01a2ecba-3b24-73cc-883b-ae4292ce30d2',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','9MyDJEPCSVzgIcvg4Ug_qsHuND0gsBZWGpUOAECVTIM','01a2ecba-3f14-775d-b736-cfb0b613002f','01a2ecba-3be4-7680-bde1-0d7015093aa6',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','9MyDJEPCSVzgIcvg4Ug_qsHuND0gsBZWGpUOAECVTIM','01a2ecba-3f14-775d-b736-d05ee65ad939','01a2ecba-3c17-714e-9ce3-1c1f87904812',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','9MyDJEPCSVzgIcvg4Ug_qsHuND0gsBZWGpUOAECVTIM','01a2ecba-3f14-775d-b736-d5c78bdf4a17','01a2ecba-3acd-7689-8b85-d9266cb976b6',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','B_gYjy9zx5UC1yEyUaIyzMISRA6jYWcqUmxsCpHlsF0','01a2ecba-3f14-775d-b736-c65262665e54','01a2ecba-3aab-7348-bb6c-f0728e4081c5',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','B_gYjy9zx5UC1yEyUaIyzMISRA6jYWcqUmxsCpHlsF0','01a2ecba-3f14-775d-b736-c9030c2b3f6d','01a2ecba-3b06-73df-bf1f-c8f5db838652',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','B_gYjy9zx5UC1yEyUaIyzMISRA6jYWcqUmxsCpHlsF0','01a2ecba-3f14-775d-b736-cfb0b613002f','01a2ecba-3be4-7680-bde1-0d7015093aa6',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','B_gYjy9zx5UC1yEyUaIyzMISRA6jYWcqUmxsCpHlsF0','01a2ecba-3f14-775d-b736-d05ee65ad939','01a2ecba-3a36-73ab-a279-c0cb9669b8f1',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','B_gYjy9zx5UC1yEyUaIyzMISRA6jYWcqUmxsCpHlsF0','01a2ecba-3f14-775d-b736-d5c78bdf4a17','01a2ecba-3aab-7348-bb6c-f0728e4081c5',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','IZthAOLQ0GH82vs0rot0upanXFw1CJwoodxiH4SyQqc','01a2ecba-3f14-775d-b736-c65262665e54','01a2ecba-3a87-74db-82a8-6f732b7a83fe',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','IZthAOLQ0GH82vs0rot0upanXFw1CJwoodxiH4SyQqc','01a2ecba-3f14-775d-b736-c9030c2b3f6d','01a2ecba-3b5b-7188-980d-27b8d538663a',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','IZthAOLQ0GH82vs0rot0upanXFw1CJwoodxiH4SyQqc','01a2ecba-3f14-775d-b736-cfb0b613002f','01a2ecba-3b92-7159-9c25-89dd91aec8e2',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','IZthAOLQ0GH82vs0rot0upanXFw1CJwoodxiH4SyQqc','01a2ecba-3f14-775d-b736-d05ee65ad939','01a2ecba-3a36-73ab-a279-c0cb9669b8f1',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','IZthAOLQ0GH82vs0rot0upanXFw1CJwoodxiH4SyQqc','01a2ecba-3f14-775d-b736-d5c78bdf4a17','01a2ecba-3aab-7348-bb6c-f0728e4081c5',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','Q5J-m7r8hy1XWLPjTaekXalLKqmyxLMVjvV57TDp4us','01a2ecba-3f14-775d-b736-c65262665e54','01a2ecba-3a61-710d-86a6-be29ef0bc6a0',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','Q5J-m7r8hy1XWLPjTaekXalLKqmyxLMVjvV57TDp4us','01a2ecba-3f14-775d-b736-c9030c2b3f6d','01a2ecba-3b5b-7188-980d-27b8d538663a',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','Q5J-m7r8hy1XWLPjTaekXalLKqmyxLMVjvV57TDp4us','01a2ecba-3f14-775d-b736-cfb0b613002f','01a2ecba-3bb0-771f-bda6-958a2d5b0c9d',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','Q5J-m7r8hy1XWLPjTaekXalLKqmyxLMVjvV57TDp4us','01a2ecba-3f14-775d-b736-d05ee65ad939','01a2ecba-3c17-714e-9ce3-1c1f87904812',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','VqnUyK2bVM-03aSw0mKv2iuu2rqgwVFehW2lFvhrptk','01a2ecba-3f14-775d-b736-c65262665e54','01a2ecba-3a61-710d-86a6-be29ef0bc6a0',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','VqnUyK2bVM-03aSw0mKv2iuu2rqgwVFehW2lFvhrptk','01a2ecba-3f14-775d-b736-cfb0b613002f','01a2ecba-3bb0-771f-bda6-958a2d5b0c9d',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','VqnUyK2bVM-03aSw0mKv2iuu2rqgwVFehW2lFvhrptk','01a2ecba-3f14-775d-b736-d05ee65ad939','01a2ecba-3a61-710d-86a6-be29ef0bc6a0',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','VqnUyK2bVM-03aSw0mKv2iuu2rqgwVFehW2lFvhrptk','01a2ecba-3f14-775d-b736-d5c78bdf4a17','01a2ecba-3aab-7348-bb6c-f0728e4081c5',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','nKWXLrwKG0bjsT9PRbkWC00icRw1p--1It0deZ6GAyc','01a2ecba-3f14-775d-b736-c65262665e54','01a2ecba-3a61-710d-86a6-be29ef0bc6a0',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','nKWXLrwKG0bjsT9PRbkWC00icRw1p--1It0deZ6GAyc','01a2ecba-3f14-775d-b736-c9030c2b3f6d','01a2ecba-3b3f-7443-91ff-c9153a72eaaf',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','nKWXLrwKG0bjsT9PRbkWC00icRw1p--1It0deZ6GAyc','01a2ecba-3f14-775d-b736-cfb0b613002f','01a2ecba-3b92-7159-9c25-89dd91aec8e2',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','nKWXLrwKG0bjsT9PRbkWC00icRw1p--1It0deZ6GAyc','01a2ecba-3f14-775d-b736-d05ee65ad939','01a2ecba-3a61-710d-86a6-be29ef0bc6a0',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','nKWXLrwKG0bjsT9PRbkWC00icRw1p--1It0deZ6GAyc','01a2ecba-3f14-775d-b736-d5c78bdf4a17','01a2ecba-3acd-7689-8b85-d9266cb976b6',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','nmFiiWFhx1_MleKwS1zxvwaPz8jwBuKEzoyEAwNCbQY','01a2ecba-3f14-775d-b736-c9030c2b3f6d','01a2ecba-3b24-73cc-883b-ae4292ce30d2',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','nmFiiWFhx1_MleKwS1zxvwaPz8jwBuKEzoyEAwNCbQY','01a2ecba-3f14-775d-b736-cfb0b613002f','01a2ecba-3b92-7159-9c25-89dd91aec8e2',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','nmFiiWFhx1_MleKwS1zxvwaPz8jwBuKEzoyEAwNCbQY','01a2ecba-3f14-775d-b736-d05ee65ad939','01a2ecba-39f6-737e-ab5f-a1148d77c311',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','nmFiiWFhx1_MleKwS1zxvwaPz8jwBuKEzoyEAwNCbQY','01a2ecba-3f14-775d-b736-d5c78bdf4a17','01a2ecba-3aab-7348-bb6c-f0728e4081c5',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','qnyFWulKzVwMDdeclTtFXdDNqBVYBP3ZPZKdXW3hv2k','01a2ecba-3f14-775d-b736-c65262665e54','01a2ecba-3acd-7689-8b85-d9266cb976b6',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','qnyFWulKzVwMDdeclTtFXdDNqBVYBP3ZPZKdXW3hv2k','01a2ecba-3f14-775d-b736-c9030c2b3f6d','01a2ecba-3b06-73df-bf1f-c8f5db838652',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','qnyFWulKzVwMDdeclTtFXdDNqBVYBP3ZPZKdXW3hv2k','01a2ecba-3f14-775d-b736-cfb0b613002f','01a2ecba-3bb0-771f-bda6-958a2d5b0c9d',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','qnyFWulKzVwMDdeclTtFXdDNqBVYBP3ZPZKdXW3hv2k','01a2ecba-3f14-775d-b736-d05ee65ad939','01a2ecba-3c17-714e-9ce3-1c1f87904812',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','qnyFWulKzVwMDdeclTtFXdDNqBVYBP3ZPZKdXW3hv2k','01a2ecba-3f14-775d-b736-d5c78bdf4a17','01a2ecba-3b24-73cc-883b-ae4292ce30d2',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','scgIh0rieccdRGg4uZJG2LjdQb3lHGr0sXsOPlIkyzo','01a2ecba-3f14-775d-b736-c65262665e54','01a2ecba-3a87-74db-82a8-6f732b7a83fe',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','scgIh0rieccdRGg4uZJG2LjdQb3lHGr0sXsOPlIkyzo','01a2ecba-3f14-775d-b736-c9030c2b3f6d','01a2ecba-3b06-73df-bf1f-c8f5db838652',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','scgIh0rieccdRGg4uZJG2LjdQb3lHGr0sXsOPlIkyzo','01a2ecba-3f14-775d-b736-cfb0b613002f','01a2ecba-3bcb-7623-ad86-de9f58289b09',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','scgIh0rieccdRGg4uZJG2LjdQb3lHGr0sXsOPlIkyzo','01a2ecba-3f14-775d-b736-d05ee65ad939','01a2ecba-3a36-73ab-a279-c0cb9669b8f1',1),
('01a2ecba-3f14-775d-b736-db8337ecad2e','scgIh0rieccdRGg4uZJG2LjdQb3lHGr0sXsOPlIkyzo','01a2ecba-3f14-775d-b736-d5c78bdf4a17','01a2ecba-3b06-73df-bf1f-c8f5db838652',1),
('01a2ecba-3fc6-76b8-8ed2-aad6e591be92','6gTv-H23X0cbqMjFRJu2O9a0vH0yTgjZMV77oUJZVgk','design','01a2ecba-3fc7-7266-900e-24b73cd8d536',1),
('01a2ecba-3fc6-76b8-8ed2-aad6e591be92','INXod_F6OGOpSa_CWEP_XReOG1F_DnOiPcqgYqx0lms','design','01a2ecba-3fc7-7266-900e-2058beaa3dc2',1),
('01a2ecba-3fc6-76b8-8ed2-aad6e591be92','UaibTVgHWd8LAGBN6EWuFlEuG5rcUqPFcaw9JmUWRCM','design','01a2ecba-3fc7-7266-900e-24b73cd8d536',1),
('01a2ecba-3fc6-76b8-8ed2-aad6e591be92','XGeZv5kJSd5HhpFbdD3eFSu_SMwXTNuN_197304aeKM','design','01a2ecba-3fc7-7266-900e-2058beaa3dc2',1),
('01a2ecba-3fc6-76b8-8ed2-aad6e591be92','aMxNt3br045Agufp2pFPO73ZJIL3p_RGELkQLRcpRIk','design','01a2ecba-3fc7-7266-900e-24b73cd8d536',1),
('01a2ecba-3fc6-76b8-8ed2-aad6e591be92','g6ZpKgu8_t4DwCqDdLnK4aNuQy_H_HAqLQ8bCAiX8Ks','design','01a2ecba-3fc7-7266-900e-2058beaa3dc2',1),
('01a2ecba-3fc6-76b8-8ed2-aad6e591be92','spX466g_tI7gXjNzR_o2jJv9ZEo4aigPXq-sL_iI7Ws','design','01a2ecba-3fc7-7266-900e-2058beaa3dc2',1),
('01a2ecba-410d-767e-a64e-1a6516c4d7bf','0CypGpzwWmN20qEUaRaROSWA_nxTPHwXhZqYVduoms8','motto','01a2ecba-4062-71ca-a10c-101ff339422a',1),
('01a2ecba-410d-767e-a64e-1a6516c4d7bf','7cWsZZkXtSuJg0UW54LOtmEYblTxq2QLuP5e0JfXIX0','motto','01a2ecba-4062-71ca-a10c-101ff339422a',1),
('01a2ecba-410d-767e-a64e-1a6516c4d7bf','DPkgaOlLIpIgPvKDdHEYuUVl38W2q7OIfRT4Pv88sZo','motto','01a2ecba-408e-75fe-b7d0-3b0175ac80eb',1),
('01a2ecba-410d-767e-a64e-1a6516c4d7bf','InJR2mlDFH3pM6N9DTWNgZqprCgym2_aYECIWIToMHw','motto','01a2ecba-400d-7619-b3a9-b51377515659',1),
('01a2ecba-410d-767e-a64e-1a6516c4d7bf','JJFXrFuah6foxLd2cyHrJeZ0lrlX2v0aklpLyjbPXjQ','motto','01a2ecba-400d-7619-b3a9-b51377515659',1),
('01a2ecba-410d-767e-a64e-1a6516c4d7bf','NSlnTzUPVRDqaDGlZSGdw5GEFZaC3BczPwfFyyj1piY','motto','01a2ecba-4062-71ca-a10c-101ff339422a',1),
('01a2ecba-410d-767e-a64e-1a6516c4d7bf','ORBIBQi9M0RgVEkjvdxgmy8kdRAxmG4-N5Ka1O1A2Kw','motto','01a2ecba-400d-7619-b3a9-b51377515659',1),
('01a2ecba-410d-767e-a64e-1a6516c4d7bf','V9UY67eXTTvZ6wKkEb9ijLE-BSjf90jjMFYgT85gQt8','motto','01a2ecba-407a-71c2-9138-a701373e0796',1),
('01a2ecba-410d-767e-a64e-1a6516c4d7bf','l8VFiTBBbz-BZBxWl01IPTX5xAm4X8rUuqEPR7pq3jc','motto','01a2ecba-407a-71c2-9138-a701373e0796',1),
('01a2ecba-410d-767e-a64e-1a6516c4d7bf','w7vWLLZ7aWUYCwhp97xYZ6k6eQp80TDW23772ijLpKE','motto','01a2ecba-400d-7619-b3a9-b51377515659',1);
insert into "voterReceipts" values
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','01a2ecba-3a61-710d-86a6-be29ef0bc6a0'),
('01a2ecba-3f14-775d-b736-db8337ecad2e','01a2ecba-3a61-710d-86a6-be29ef0bc6a0'),
('01a2ecba-3fc6-76b8-8ed2-aad6e591be92','01a2ecba-3a61-710d-86a6-be29ef0bc6a0'),
('01a2ecba-410d-767e-a64e-1a6516c4d7bf','01a2ecba-3a61-710d-86a6-be29ef0bc6a0'),
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','01a2ecba-3a87-74db-82a8-6f732b7a83fe'),
('01a2ecba-3f14-775d-b736-db8337ecad2e','01a2ecba-3a87-74db-82a8-6f732b7a83fe'),
('01a2ecba-3fc6-76b8-8ed2-aad6e591be92','01a2ecba-3a87-74db-82a8-6f732b7a83fe'),
('01a2ecba-410d-767e-a64e-1a6516c4d7bf','01a2ecba-3a87-74db-82a8-6f732b7a83fe'),
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','01a2ecba-3aab-7348-bb6c-f0728e4081c5'),
('01a2ecba-3f14-775d-b736-db8337ecad2e','01a2ecba-3aab-7348-bb6c-f0728e4081c5'),
('01a2ecba-3fc6-76b8-8ed2-aad6e591be92','01a2ecba-3aab-7348-bb6c-f0728e4081c5'),
('01a2ecba-410d-767e-a64e-1a6516c4d7bf','01a2ecba-3aab-7348-bb6c-f0728e4081c5'),
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','01a2ecba-3acd-7689-8b85-d9266cb976b6'),
('01a2ecba-3f14-775d-b736-db8337ecad2e','01a2ecba-3acd-7689-8b85-d9266cb976b6'),
('01a2ecba-3fc6-76b8-8ed2-aad6e591be92','01a2ecba-3acd-7689-8b85-d9266cb976b6'),
('01a2ecba-410d-767e-a64e-1a6516c4d7bf','01a2ecba-3acd-7689-8b85-d9266cb976b6'),
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','01a2ecba-3aeb-742a-8604-a3ccba1a7b99'),
('01a2ecba-3f14-775d-b736-db8337ecad2e','01a2ecba-3aeb-742a-8604-a3ccba1a7b99'),
('01a2ecba-3fc6-76b8-8ed2-aad6e591be92','01a2ecba-3aeb-742a-8604-a3ccba1a7b99'),
('01a2ecba-410d-767e-a64e-1a6516c4d7bf','01a2ecba-3aeb-742a-8604-a3ccba1a7b99'),
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','01a2ecba-3b06-73df-bf1f-c8f5db838652'),
('01a2ecba-3f14-775d-b736-db8337ecad2e','01a2ecba-3b06-73df-bf1f-c8f5db838652'),
('01a2ecba-3fc6-76b8-8ed2-aad6e591be92','01a2ecba-3b06-73df-bf1f-c8f5db838652'),
('01a2ecba-410d-767e-a64e-1a6516c4d7bf','01a2ecba-3b06-73df-bf1f-c8f5db838652'),
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','01a2ecba-3b24-73cc-883b-ae4292ce30d2'),
('01a2ecba-3f14-775d-b736-db8337ecad2e','01a2ecba-3b24-73cc-883b-ae4292ce30d2'),
('01a2ecba-3fc6-76b8-8ed2-aad6e591be92','01a2ecba-3b24-73cc-883b-ae4292ce30d2'),
('01a2ecba-410d-767e-a64e-1a6516c4d7bf','01a2ecba-3b24-73cc-883b-ae4292ce30d2'),
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','01a2ecba-3b3f-7443-91ff-c9153a72eaaf'),
('01a2ecba-3f14-775d-b736-db8337ecad2e','01a2ecba-3b3f-7443-91ff-c9153a72eaaf'),
('01a2ecba-410d-767e-a64e-1a6516c4d7bf','01a2ecba-3b3f-7443-91ff-c9153a72eaaf'),
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','01a2ecba-3b5b-7188-980d-27b8d538663a'),
('01a2ecba-3f14-775d-b736-db8337ecad2e','01a2ecba-3b5b-7188-980d-27b8d538663a'),
('01a2ecba-410d-767e-a64e-1a6516c4d7bf','01a2ecba-3b5b-7188-980d-27b8d538663a'),
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','01a2ecba-3b76-77e1-b915-57ec4979e538'),
('01a2ecba-3f14-775d-b736-db8337ecad2e','01a2ecba-3b76-77e1-b915-57ec4979e538'),
('01a2ecba-410d-767e-a64e-1a6516c4d7bf','01a2ecba-3b76-77e1-b915-57ec4979e538'),
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','01a2ecba-3b92-7159-9c25-89dd91aec8e2'),
('01a2ecba-3f14-775d-b736-db8337ecad2e','01a2ecba-3b92-7159-9c25-89dd91aec8e2'),
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','01a2ecba-3bb0-771f-bda6-958a2d5b0c9d'),
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','01a2ecba-3bcb-7623-ad86-de9f58289b09'),
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','01a2ecba-3be4-7680-bde1-0d7015093aa6'),
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','01a2ecba-3bfd-7778-9f0e-dabfd59181eb'),
('01a2ecba-3e7f-732f-bc5b-31f8b5b523a5','01a2ecba-3c17-714e-9ce3-1c1f87904812');
insert into "ideas" values
('01a2ecba-400d-7619-b3a9-b51377515659','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3aab-7348-bb6c-f0728e4081c5','ABIkalypse','Die Schule steht noch. Wir haben unser Bestes gegeben.','abikalypse','de-abikalypse',NULL,0,1,'2027-01-06T20:39:18.794Z',0),
('01a2ecba-4062-71ca-a10c-101ff339422a','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3acd-7689-8b85-d9266cb976b6','ABI Vegas','13 Jahre geblufft. Was in der Klausur stand, bleibt in der Klausur.','abivegas','de-abi-vegas',NULL,0,1,'2027-01-06T20:39:18.881Z',0),
('01a2ecba-407a-71c2-9138-a701373e0796','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3aeb-742a-8604-a3ccba1a7b99','Out of Office','We will not be replying on our return.','outofoffice',NULL,NULL,0,1,'2027-01-06T20:39:18.905Z',0),
('01a2ecba-408e-75fe-b7d0-3b0175ac80eb','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b06-73df-bf1f-c8f5db838652','The Last Episode','Loved the cast. Never followed the plot.','thelastepisode','en-the-last-episode',NULL,0,1,'2027-01-06T20:39:18.926Z',0),
('01a2ecba-40a2-723c-a0a2-0960d0063dae','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b24-73cc-883b-ae4292ce30d2','Gone Like the Wi-Fi','Never really connected.','gonelikethewi-fi',NULL,NULL,0,0,'2027-01-06T20:39:18.945Z',0),
('01a2ecba-40b3-74a7-91d4-f68f9a2740d5','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b3f-7443-91ff-c9153a72eaaf','Mission: Passable','Everything we learned will self-destruct at the gate.','mission:passable','en-mission-passable',NULL,0,0,'2027-01-06T20:39:18.962Z',0),
('01a2ecba-40c9-7262-beb7-042603fe3787','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b5b-7188-980d-27b8d538663a','Gone like the school WiFi','','goneliketheschoolwifi',NULL,NULL,0,0,'2027-01-06T20:39:18.984Z',0),
('01a2ecba-40d6-73a3-b492-708c1f2d58be','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a36-73ab-a279-c0cb9669b8f1','Parkour','Über jede Hürde am Gymnasium am Park.','parkour',NULL,NULL,0,0,'2027-01-06T20:39:18.997Z',0),
('01a2ecba-40e3-741a-9be8-ddeddea3673f','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b92-7159-9c25-89dd91aec8e2','Seas the Day','Four years at C level, and nobody drowned.','seastheday','en-seas-the-day',NULL,0,0,'2027-01-06T20:39:19.010Z',0);
insert into "ideaLikes" values
('01a2ecba-400d-7619-b3a9-b51377515659','01a2ecba-3a61-710d-86a6-be29ef0bc6a0'),
('01a2ecba-400d-7619-b3a9-b51377515659','01a2ecba-3a87-74db-82a8-6f732b7a83fe'),
('01a2ecba-400d-7619-b3a9-b51377515659','01a2ecba-3aab-7348-bb6c-f0728e4081c5'),
('01a2ecba-400d-7619-b3a9-b51377515659','01a2ecba-3acd-7689-8b85-d9266cb976b6'),
('01a2ecba-400d-7619-b3a9-b51377515659','01a2ecba-3aeb-742a-8604-a3ccba1a7b99'),
('01a2ecba-400d-7619-b3a9-b51377515659','01a2ecba-3b06-73df-bf1f-c8f5db838652'),
('01a2ecba-400d-7619-b3a9-b51377515659','01a2ecba-3b24-73cc-883b-ae4292ce30d2'),
('01a2ecba-400d-7619-b3a9-b51377515659','01a2ecba-3b3f-7443-91ff-c9153a72eaaf'),
('01a2ecba-400d-7619-b3a9-b51377515659','01a2ecba-3b5b-7188-980d-27b8d538663a'),
('01a2ecba-400d-7619-b3a9-b51377515659','01a2ecba-3b76-77e1-b915-57ec4979e538'),
('01a2ecba-400d-7619-b3a9-b51377515659','01a2ecba-3b92-7159-9c25-89dd91aec8e2'),
('01a2ecba-400d-7619-b3a9-b51377515659','01a2ecba-3bb0-771f-bda6-958a2d5b0c9d'),
('01a2ecba-4062-71ca-a10c-101ff339422a','01a2ecba-3a87-74db-82a8-6f732b7a83fe'),
('01a2ecba-4062-71ca-a10c-101ff339422a','01a2ecba-3aab-7348-bb6c-f0728e4081c5'),
('01a2ecba-4062-71ca-a10c-101ff339422a','01a2ecba-3acd-7689-8b85-d9266cb976b6'),
('01a2ecba-4062-71ca-a10c-101ff339422a','01a2ecba-3aeb-742a-8604-a3ccba1a7b99'),
('01a2ecba-4062-71ca-a10c-101ff339422a','01a2ecba-3b06-73df-bf1f-c8f5db838652'),
('01a2ecba-4062-71ca-a10c-101ff339422a','01a2ecba-3b24-73cc-883b-ae4292ce30d2'),
('01a2ecba-4062-71ca-a10c-101ff339422a','01a2ecba-3b3f-7443-91ff-c9153a72eaaf'),
('01a2ecba-4062-71ca-a10c-101ff339422a','01a2ecba-3b5b-7188-980d-27b8d538663a'),
('01a2ecba-4062-71ca-a10c-101ff339422a','01a2ecba-3b76-77e1-b915-57ec4979e538'),
('01a2ecba-4062-71ca-a10c-101ff339422a','01a2ecba-3b92-7159-9c25-89dd91aec8e2'),
('01a2ecba-407a-71c2-9138-a701373e0796','01a2ecba-3aab-7348-bb6c-f0728e4081c5'),
('01a2ecba-407a-71c2-9138-a701373e0796','01a2ecba-3acd-7689-8b85-d9266cb976b6'),
('01a2ecba-407a-71c2-9138-a701373e0796','01a2ecba-3aeb-742a-8604-a3ccba1a7b99'),
('01a2ecba-407a-71c2-9138-a701373e0796','01a2ecba-3b06-73df-bf1f-c8f5db838652'),
('01a2ecba-407a-71c2-9138-a701373e0796','01a2ecba-3b24-73cc-883b-ae4292ce30d2'),
('01a2ecba-407a-71c2-9138-a701373e0796','01a2ecba-3b3f-7443-91ff-c9153a72eaaf'),
('01a2ecba-407a-71c2-9138-a701373e0796','01a2ecba-3b5b-7188-980d-27b8d538663a'),
('01a2ecba-407a-71c2-9138-a701373e0796','01a2ecba-3b76-77e1-b915-57ec4979e538'),
('01a2ecba-407a-71c2-9138-a701373e0796','01a2ecba-3b92-7159-9c25-89dd91aec8e2'),
('01a2ecba-408e-75fe-b7d0-3b0175ac80eb','01a2ecba-3acd-7689-8b85-d9266cb976b6'),
('01a2ecba-408e-75fe-b7d0-3b0175ac80eb','01a2ecba-3aeb-742a-8604-a3ccba1a7b99'),
('01a2ecba-408e-75fe-b7d0-3b0175ac80eb','01a2ecba-3b06-73df-bf1f-c8f5db838652'),
('01a2ecba-408e-75fe-b7d0-3b0175ac80eb','01a2ecba-3b24-73cc-883b-ae4292ce30d2'),
('01a2ecba-408e-75fe-b7d0-3b0175ac80eb','01a2ecba-3b3f-7443-91ff-c9153a72eaaf'),
('01a2ecba-408e-75fe-b7d0-3b0175ac80eb','01a2ecba-3b5b-7188-980d-27b8d538663a'),
('01a2ecba-408e-75fe-b7d0-3b0175ac80eb','01a2ecba-3b76-77e1-b915-57ec4979e538'),
('01a2ecba-40a2-723c-a0a2-0960d0063dae','01a2ecba-3aeb-742a-8604-a3ccba1a7b99'),
('01a2ecba-40a2-723c-a0a2-0960d0063dae','01a2ecba-3b06-73df-bf1f-c8f5db838652'),
('01a2ecba-40a2-723c-a0a2-0960d0063dae','01a2ecba-3b24-73cc-883b-ae4292ce30d2'),
('01a2ecba-40a2-723c-a0a2-0960d0063dae','01a2ecba-3b3f-7443-91ff-c9153a72eaaf'),
('01a2ecba-40a2-723c-a0a2-0960d0063dae','01a2ecba-3b5b-7188-980d-27b8d538663a'),
('01a2ecba-40b3-74a7-91d4-f68f9a2740d5','01a2ecba-3b06-73df-bf1f-c8f5db838652'),
('01a2ecba-40b3-74a7-91d4-f68f9a2740d5','01a2ecba-3b24-73cc-883b-ae4292ce30d2'),
('01a2ecba-40b3-74a7-91d4-f68f9a2740d5','01a2ecba-3b3f-7443-91ff-c9153a72eaaf'),
('01a2ecba-40c9-7262-beb7-042603fe3787','01a2ecba-3b24-73cc-883b-ae4292ce30d2'),
('01a2ecba-40c9-7262-beb7-042603fe3787','01a2ecba-3b3f-7443-91ff-c9153a72eaaf'),
('01a2ecba-40d6-73a3-b492-708c1f2d58be','01a2ecba-3b3f-7443-91ff-c9153a72eaaf');
insert into "mottoVotes" values
('01a2ecba-410d-767e-a64e-1a6516c4d7bf','01a2ecba-3a12-757d-892a-20d5ae60ba28','[{"id":"01a2ecba-4062-71ca-a10c-101ff339422a","text":"ABI Vegas","subline":"13 Jahre geblufft. Was in der Klausur stand, bleibt in der Klausur."},{"id":"01a2ecba-400d-7619-b3a9-b51377515659","text":"ABIkalypse","subline":"Die Schule steht noch. Wir haben unser Bestes gegeben."},{"id":"01a2ecba-407a-71c2-9138-a701373e0796","text":"Out of Office","subline":"We will not be replying on our return."},{"id":"01a2ecba-408e-75fe-b7d0-3b0175ac80eb","text":"The Last Episode","subline":"Loved the cast. Never followed the plot."}]',0,0);
insert into "albums" values
('01a2ecba-4171-714f-814d-be81e986a28e','01a2ecba-3a12-757d-892a-20d5ae60ba28','Sports day','01a2ecba-39f6-737e-ab5f-a1148d77c311'),
('01a2ecba-4286-7213-bfdb-81495f51d5d7','01a2ecba-3a12-757d-892a-20d5ae60ba28','Class trip to Lake Garda','01a2ecba-39f6-737e-ab5f-a1148d77c311'),
('01a2ecba-4483-7583-ae42-2e2ae50f1497','01a2ecba-3a12-757d-892a-20d5ae60ba28','Last week of school','01a2ecba-39f6-737e-ab5f-a1148d77c311');
insert into "photos" values
('01a2ecba-4192-7540-822d-1569c03fc2f3','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a36-73ab-a279-c0cb9669b8f1','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-4192-7540-822d-1569c03fc2f3',37023,'jpeg','01a2ecba-4171-714f-814d-be81e986a28e',NULL,800,600,NULL),
('01a2ecba-41dc-70f9-8dc3-c036c2ddbdae','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a87-74db-82a8-6f732b7a83fe','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-41dc-70f9-8dc3-c036c2ddbdae',44371,'jpeg','01a2ecba-4171-714f-814d-be81e986a28e',NULL,800,600,NULL),
('01a2ecba-421c-77e2-9027-0c2ae607b296','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3aab-7348-bb6c-f0728e4081c5','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-421c-77e2-9027-0c2ae607b296',48080,'jpeg','01a2ecba-4171-714f-814d-be81e986a28e',NULL,800,600,NULL),
('01a2ecba-425b-7078-91df-5817b8d54645','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3acd-7689-8b85-d9266cb976b6','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-425b-7078-91df-5817b8d54645',39360,'jpeg','01a2ecba-4171-714f-814d-be81e986a28e',NULL,800,600,NULL),
('01a2ecba-42a0-71ea-827c-8dac2beb4ae4','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a36-73ab-a279-c0cb9669b8f1','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-42a0-71ea-827c-8dac2beb4ae4',37517,'jpeg','01a2ecba-4286-7213-bfdb-81495f51d5d7',NULL,800,600,NULL),
('01a2ecba-42dd-77dd-9974-c08bc0cd5a5d','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b06-73df-bf1f-c8f5db838652','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-42dd-77dd-9974-c08bc0cd5a5d',46218,'jpeg','01a2ecba-4286-7213-bfdb-81495f51d5d7',NULL,800,600,NULL),
('01a2ecba-4316-7045-a586-3842742d6011','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b24-73cc-883b-ae4292ce30d2','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-4316-7045-a586-3842742d6011',40378,'jpeg','01a2ecba-4286-7213-bfdb-81495f51d5d7',NULL,800,600,NULL),
('01a2ecba-4353-731c-b15e-aa863329593f','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b3f-7443-91ff-c9153a72eaaf','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-4353-731c-b15e-aa863329593f',47666,'jpeg','01a2ecba-4286-7213-bfdb-81495f51d5d7',NULL,800,600,NULL),
('01a2ecba-4396-76ad-91bf-982afc174658','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a36-73ab-a279-c0cb9669b8f1','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-4396-76ad-91bf-982afc174658',43027,'jpeg','01a2ecba-4286-7213-bfdb-81495f51d5d7',NULL,800,600,NULL),
('01a2ecba-43d7-737b-bfc9-a7375b2bdefb','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b76-77e1-b915-57ec4979e538','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-43d7-737b-bfc9-a7375b2bdefb',36035,'jpeg','01a2ecba-4286-7213-bfdb-81495f51d5d7',NULL,800,600,NULL),
('01a2ecba-4412-770c-8d68-089a10dc5422','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b92-7159-9c25-89dd91aec8e2','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-4412-770c-8d68-089a10dc5422',40644,'jpeg','01a2ecba-4286-7213-bfdb-81495f51d5d7',NULL,800,600,NULL),
('01a2ecba-4454-701b-8725-f4b7faaf9cff','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3bb0-771f-bda6-958a2d5b0c9d','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-4454-701b-8725-f4b7faaf9cff',47062,'jpeg','01a2ecba-4286-7213-bfdb-81495f51d5d7',NULL,800,600,NULL),
('01a2ecba-449c-7713-a212-f00898d1cde6','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a36-73ab-a279-c0cb9669b8f1','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-449c-7713-a212-f00898d1cde6',43526,'jpeg','01a2ecba-4483-7583-ae42-2e2ae50f1497',NULL,800,600,NULL),
('01a2ecba-44dc-7020-aa4d-3cdc16b60009','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3be4-7680-bde1-0d7015093aa6','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-44dc-7020-aa4d-3cdc16b60009',43315,'jpeg','01a2ecba-4483-7583-ae42-2e2ae50f1497',NULL,800,600,NULL),
('01a2ecba-451c-7598-be16-0d7d035a39e2','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3bfd-7778-9f0e-dabfd59181eb','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-451c-7598-be16-0d7d035a39e2',39977,'jpeg','01a2ecba-4483-7583-ae42-2e2ae50f1497',NULL,800,600,NULL),
('01a2ecba-455b-713f-b93d-442c0ff36468','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3c17-714e-9ce3-1c1f87904812','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-455b-713f-b93d-442c0ff36468',39274,'jpeg','01a2ecba-4483-7583-ae42-2e2ae50f1497',NULL,800,600,NULL),
('01a2ecba-459a-7578-a3b4-ebdc2d6f90a0','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a36-73ab-a279-c0cb9669b8f1','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-459a-7578-a3b4-ebdc2d6f90a0',43927,'jpeg','01a2ecba-4483-7583-ae42-2e2ae50f1497',NULL,800,600,NULL),
('01a2ecba-45da-7577-bf80-a8605a8454ec','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a87-74db-82a8-6f732b7a83fe','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-45da-7577-bf80-a8605a8454ec',51453,'jpeg','01a2ecba-4483-7583-ae42-2e2ae50f1497',NULL,800,600,NULL),
('01a2ecba-4665-77e6-9cbe-4fc8031d0ba6','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a61-710d-86a6-be29ef0bc6a0','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-4665-77e6-9cbe-4fc8031d0ba6',22620,'jpeg',NULL,NULL,600,600,'01a2ecba-4684-77e4-928a-7a7bc73d87c2'),
('01a2ecba-469a-75b1-b7bc-337647d073fb','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a61-710d-86a6-be29ef0bc6a0','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-469a-75b1-b7bc-337647d073fb',37023,'jpeg',NULL,NULL,800,600,'01a2ecba-4684-77e4-928a-7a7bc73d87c2'),
('01a2ecba-46e2-72e1-adec-0781eaa3cb0b','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a87-74db-82a8-6f732b7a83fe','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-46e2-72e1-adec-0781eaa3cb0b',25163,'jpeg',NULL,NULL,600,600,'01a2ecba-4706-735c-83e4-5850772f95b5'),
('01a2ecba-4735-74c6-ab3d-4e8184edc229','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3aab-7348-bb6c-f0728e4081c5','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-4735-74c6-ab3d-4e8184edc229',21240,'jpeg',NULL,NULL,600,600,'01a2ecba-4758-7310-afa1-2c29d762dd94'),
('01a2ecba-478c-76c9-a289-b7fcd0b9ed22','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3acd-7689-8b85-d9266cb976b6','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-478c-76c9-a289-b7fcd0b9ed22',24080,'jpeg',NULL,NULL,600,600,'01a2ecba-47b0-71fb-afa4-2107b005488f'),
('01a2ecba-47ce-72df-96e5-5cd090ffc75d','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3aeb-742a-8604-a3ccba1a7b99','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-47ce-72df-96e5-5cd090ffc75d',21878,'jpeg',NULL,NULL,600,600,'01a2ecba-47ef-7618-b603-203ae5e32506'),
('01a2ecba-4809-713a-8471-202e9b0a7e94','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3aeb-742a-8604-a3ccba1a7b99','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-4809-713a-8471-202e9b0a7e94',37517,'jpeg',NULL,NULL,800,600,'01a2ecba-47ef-7618-b603-203ae5e32506'),
('01a2ecba-4855-7719-83d2-a4d54da09297','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b06-73df-bf1f-c8f5db838652','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-4855-7719-83d2-a4d54da09297',26016,'jpeg',NULL,NULL,600,600,'01a2ecba-4877-77bc-8f92-f1b1d582d579'),
('01a2ecba-48a2-768a-a270-c0b206f79e73','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b24-73cc-883b-ae4292ce30d2','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-48a2-768a-a270-c0b206f79e73',22713,'jpeg',NULL,NULL,600,600,'01a2ecba-48c5-734b-9007-b4f0a431a8da'),
('01a2ecba-48e0-77af-84fb-dc1cdd51d0f1','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b3f-7443-91ff-c9153a72eaaf','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-48e0-77af-84fb-dc1cdd51d0f1',25040,'jpeg',NULL,NULL,600,600,'01a2ecba-4902-744d-854d-2a0e03df539c'),
('01a2ecba-4928-73d3-a6ad-82c6ab3ddb59','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b5b-7188-980d-27b8d538663a','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-4928-73d3-a6ad-82c6ab3ddb59',22390,'jpeg',NULL,NULL,600,600,'01a2ecba-4948-72c1-9e3a-a0d8350b0de5'),
('01a2ecba-4961-731e-9d38-18fcc4633727','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b5b-7188-980d-27b8d538663a','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-4961-731e-9d38-18fcc4633727',43027,'jpeg',NULL,NULL,800,600,'01a2ecba-4948-72c1-9e3a-a0d8350b0de5'),
('01a2ecba-49ae-700c-8ff3-4627bb3de209','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b76-77e1-b915-57ec4979e538','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-49ae-700c-8ff3-4627bb3de209',22343,'jpeg',NULL,NULL,600,600,'01a2ecba-49d1-774d-9723-71a7382d5053'),
('01a2ecba-49eb-758b-9bfe-764309fdfcc8','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b92-7159-9c25-89dd91aec8e2','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-49eb-758b-9bfe-764309fdfcc8',22790,'jpeg',NULL,NULL,600,600,'01a2ecba-4a0c-758e-8fd5-1327d110920b');
insert into "files" values
('01a2ecba-4628-709f-964c-645fea3d06ed','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a36-73ab-a279-c0cb9669b8f1','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-4628-709f-964c-645fea3d06ed',63,'txt','Drama club.txt','2027-01-06T20:39:20.368Z');
insert into "texts" values
('01a2ecba-460d-70ee-9972-2456453ef734','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a61-710d-86a6-be29ef0bc6a0','Advanced maths with Mr Lindner','courseReport','Fourteen of us signed up, and on good days nine of us were awake.

We learned that every proof is trivial, that chalk can be thrown with real accuracy, and that forgetting your calculator costs one cake. We ate very well in these two years.

Thank you for explaining integrals a fifth time without once looking at the clock.',NULL,'2027-01-06T20:39:20.332Z'),
('01a2ecba-4615-74a5-beca-f6e6f748c54b','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3acd-7689-8b85-d9266cb976b6','Biology: two years, one surviving fern','courseReport','We began with twelve plants and high hopes. Gerald the fern has outlasted them all and will be repeating the year voluntarily.

Our finest hour was the pond excursion, on which Finn took the deepest water sample in the history of the school.',NULL,'2027-01-06T20:39:20.341Z'),
('01a2ecba-461d-76b9-a6f8-0790c01a9066','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b24-73cc-883b-ae4292ce30d2','The back row says goodbye','ownPage','Eight years, four classrooms, one radiator. To whoever inherits our seats: the window on the left opens if you lift it first.',NULL,'2027-01-06T20:39:20.348Z'),
('01a2ecba-4639-7384-af02-6d953ebf53a3','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a36-73ab-a279-c0cb9669b8f1','Drama club','ownPage',NULL,'01a2ecba-4628-709f-964c-645fea3d06ed','2027-01-06T20:39:20.377Z');
insert into "profileTemplates" values
('01a2ecba-3a12-757d-892a-20d5ae60ba28','[{"key":"nickname","label":"Nickname","type":"short","required":false},{"key":"birthday","label":"Birthday","type":"date","required":true},{"key":"plans","label":"After school","type":"choice","required":true,"options":["University","Apprenticeship","Travelling","No idea yet"]},{"key":"memory","label":"What I will never forget","type":"long","required":true}]','[]',2);
insert into "profiles" values
('01a2ecba-464d-757a-881b-55376b128652','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a36-73ab-a279-c0cb9669b8f1','{"nickname":"Mimi"}','draft','2027-01-06T20:39:20.395Z'),
('01a2ecba-4684-77e4-928a-7a7bc73d87c2','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a61-710d-86a6-be29ef0bc6a0','{"nickname":"Leni","birthday":"1.1.2008","plans":"University","memory":"The night ferry on our class trip, and all of us singing to stay warm."}','submitted','2027-01-06T20:39:20.518Z'),
('01a2ecba-4706-735c-83e4-5850772f95b5','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a87-74db-82a8-6f732b7a83fe','{"nickname":"The other Lena","birthday":"12.6.2008","plans":"Apprenticeship","memory":"Getting Lena''s maths mark by mistake. Best week of my life."}','submitted','2027-01-06T20:39:20.590Z'),
('01a2ecba-4758-7310-afa1-2c29d762dd94','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3aab-7348-bb6c-f0728e4081c5','{"nickname":"Captain","birthday":"23.11.2008","plans":"Travelling","memory":"Scoring the winning goal against the teachers, and the test on the next day."}','submitted','2027-01-06T20:39:20.673Z'),
('01a2ecba-47b0-71fb-afa4-2107b005488f','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3acd-7689-8b85-d9266cb976b6','{"nickname":"Clari","birthday":"6.4.2008","plans":"No idea yet","memory":"Rehearsing until the caretaker switched the lights off."}','submitted','2027-01-06T20:39:20.761Z'),
('01a2ecba-47ef-7618-b603-203ae5e32506','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3aeb-742a-8604-a3ccba1a7b99','{"nickname":"Pond Finn","birthday":"17.9.2008","plans":"University","memory":"The biology excursion. Nobody will let me forget it anyway."}','submitted','2027-01-06T20:39:20.885Z'),
('01a2ecba-4877-77bc-8f92-f1b1d582d579','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b06-73df-bf1f-c8f5db838652','{"birthday":"28.2.2008","plans":"Apprenticeship","memory":"Our cake sale that sold out before the first break."}','submitted','2027-01-06T20:39:20.957Z'),
('01a2ecba-48c5-734b-9007-b4f0a431a8da','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b24-73cc-883b-ae4292ce30d2','{"nickname":"Late Noah","birthday":"11.7.2008","plans":"Travelling","memory":"The one morning when I was on time and the lesson was cancelled."}','submitted','2027-01-06T20:39:21.036Z'),
('01a2ecba-4902-744d-854d-2a0e03df539c','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b3f-7443-91ff-c9153a72eaaf','{"nickname":"Sofi","birthday":"22.12.2008","plans":"No idea yet","memory":"Translating the menu for forty hungry people at Lake Garda."}','submitted','2027-01-06T20:39:21.096Z'),
('01a2ecba-4948-72c1-9e3a-a0d8350b0de5','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b5b-7188-980d-27b8d538663a','{"birthday":"5.5.2008","plans":"University","memory":"My first day, when three people offered me the seat next to them."}','submitted','2027-01-06T20:39:21.228Z'),
('01a2ecba-49d1-774d-9723-71a7382d5053','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b76-77e1-b915-57ec4979e538','{"nickname":"Eli","birthday":"16.10.2008","plans":"Apprenticeship","memory":"Free periods on the steps behind the gym."}','submitted','2027-01-06T20:39:21.304Z'),
('01a2ecba-4a0c-758e-8fd5-1327d110920b','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b92-7159-9c25-89dd91aec8e2','{"nickname":"Paule","birthday":"27.3.2008","plans":"Travelling","memory":"Setting off the fire alarm with a perfectly correct experiment."}','submitted','2027-01-06T20:39:21.361Z');
insert into "comments" values
('01a2ecba-4721-750c-b533-029ec6425c82','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-4706-735c-83e4-5850772f95b5','01a2ecba-3aab-7348-bb6c-f0728e4081c5','Always has a charger, never has a pen.','2027-01-06T20:39:20.605Z','2027-01-06T20:39:20.605Z'),
('01a2ecba-476c-779e-aaf6-6fb8b1635648','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-4758-7310-afa1-2c29d762dd94','01a2ecba-3acd-7689-8b85-d9266cb976b6','The best laugh in the whole corridor. Never change!','2027-01-06T20:39:20.683Z','2027-01-06T20:39:20.683Z'),
('01a2ecba-4777-702c-912f-589d7035cf77','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-4758-7310-afa1-2c29d762dd94','01a2ecba-3aeb-742a-8604-a3ccba1a7b99','Thanks for eight years of sharing your lunch with me.','2027-01-06T20:39:20.693Z','2027-01-06T20:39:20.693Z'),
('01a2ecba-483d-7039-979b-2e54d03fdd8b','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-47ef-7618-b603-203ae5e32506','01a2ecba-3b06-73df-bf1f-c8f5db838652','Without your notes, half of us would be repeating the year.','2027-01-06T20:39:20.893Z','2027-01-06T20:39:20.893Z'),
('01a2ecba-4886-772d-b854-e878dde3fb0e','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-4877-77bc-8f92-f1b1d582d579','01a2ecba-3b24-73cc-883b-ae4292ce30d2','Always has a charger, never has a pen.','2027-01-06T20:39:20.965Z','2027-01-06T20:39:20.965Z'),
('01a2ecba-488d-731a-9ac9-7d7c04e3ae04','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-4877-77bc-8f92-f1b1d582d579','01a2ecba-3b3f-7443-91ff-c9153a72eaaf','The best laugh in the whole corridor. Never change!','2027-01-06T20:39:20.973Z','2027-01-06T20:39:20.973Z'),
('01a2ecba-4914-73b9-a499-d67cf0eacc71','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-4902-744d-854d-2a0e03df539c','01a2ecba-3b5b-7188-980d-27b8d538663a','Thanks for eight years of sharing your lunch with me.','2027-01-06T20:39:21.106Z','2027-01-06T20:39:21.106Z'),
('01a2ecba-4994-733a-bcf8-d1f9de1fdcb2','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-4948-72c1-9e3a-a0d8350b0de5','01a2ecba-3b76-77e1-b915-57ec4979e538','Without your notes, half of us would be repeating the year.','2027-01-06T20:39:21.235Z','2027-01-06T20:39:21.235Z'),
('01a2ecba-499b-7129-8cf9-c4d88026e3ba','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-4948-72c1-9e3a-a0d8350b0de5','01a2ecba-3b92-7159-9c25-89dd91aec8e2','Always has a charger, never has a pen.','2027-01-06T20:39:21.242Z','2027-01-06T20:39:21.242Z'),
('01a2ecba-4a19-77c8-a795-ba4424fbeebe','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-4a0c-758e-8fd5-1327d110920b','01a2ecba-3bb0-771f-bda6-958a2d5b0c9d','The best laugh in the whole corridor. Never change!','2027-01-06T20:39:21.368Z','2027-01-06T20:39:21.368Z');
insert into "quotes" values
('01a2ecba-4a21-74af-a3f6-9829a5ef6bdf','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a36-73ab-a279-c0cb9669b8f1','The proof is trivial. Give me the weekend.','Herr Brandt','Maths','2027-01-06T20:39:21.376Z'),
('01a2ecba-4a38-76ca-99c7-a37a197a9112','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a61-710d-86a6-be29ef0bc6a0','If it starts to smoke, that is part of the plan. Open the windows anyway.','Frau Dr. Seidel','Chemistry','2027-01-06T20:39:21.400Z'),
('01a2ecba-4a55-737e-9227-aee3844caf00','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a87-74db-82a8-6f732b7a83fe','Herr Krause: Why are you late?
Finn: You started before I got here.','Finn and Herr Krause','History','2027-01-06T20:39:21.428Z'),
('01a2ecba-4a64-7469-af47-788675dd2918','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3aab-7348-bb6c-f0728e4081c5','I did read the book. Just not the inside.','Paul','German','2027-01-06T20:39:21.444Z'),
('01a2ecba-4a71-779d-9b0f-ab472abc47b0','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3acd-7689-8b85-d9266cb976b6','Ten more laps, then we warm up.','Frau Okafor','Sport','2027-01-06T20:39:21.457Z'),
('01a2ecba-4a7d-770c-96cb-df6516f2caa5','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3aeb-742a-8604-a3ccba1a7b99','Is this going to be in the exam, or is it just interesting?','Amira','Physics','2027-01-06T20:39:21.468Z'),
('01a2ecba-4a8a-77cb-af28-d7bf8dbec02d','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b06-73df-bf1f-c8f5db838652','The projector and I have agreed to see other people.','Herr Brandt',NULL,'2027-01-06T20:39:21.481Z'),
('01a2ecba-4a97-727b-8bca-ac36684fbc3d','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b24-73cc-883b-ae4292ce30d2','I''m not asleep, I''m listening with my forehead.','Noah','Philosophy','2027-01-06T20:39:21.495Z');
insert into "quoteLikes" values
('01a2ecba-4a21-74af-a3f6-9829a5ef6bdf','01a2ecba-3a61-710d-86a6-be29ef0bc6a0'),
('01a2ecba-4a21-74af-a3f6-9829a5ef6bdf','01a2ecba-3a87-74db-82a8-6f732b7a83fe'),
('01a2ecba-4a21-74af-a3f6-9829a5ef6bdf','01a2ecba-3aab-7348-bb6c-f0728e4081c5'),
('01a2ecba-4a21-74af-a3f6-9829a5ef6bdf','01a2ecba-3acd-7689-8b85-d9266cb976b6'),
('01a2ecba-4a21-74af-a3f6-9829a5ef6bdf','01a2ecba-3aeb-742a-8604-a3ccba1a7b99'),
('01a2ecba-4a21-74af-a3f6-9829a5ef6bdf','01a2ecba-3b06-73df-bf1f-c8f5db838652'),
('01a2ecba-4a21-74af-a3f6-9829a5ef6bdf','01a2ecba-3b24-73cc-883b-ae4292ce30d2'),
('01a2ecba-4a21-74af-a3f6-9829a5ef6bdf','01a2ecba-3b3f-7443-91ff-c9153a72eaaf'),
('01a2ecba-4a21-74af-a3f6-9829a5ef6bdf','01a2ecba-3b5b-7188-980d-27b8d538663a'),
('01a2ecba-4a21-74af-a3f6-9829a5ef6bdf','01a2ecba-3b76-77e1-b915-57ec4979e538'),
('01a2ecba-4a21-74af-a3f6-9829a5ef6bdf','01a2ecba-3b92-7159-9c25-89dd91aec8e2'),
('01a2ecba-4a38-76ca-99c7-a37a197a9112','01a2ecba-3a61-710d-86a6-be29ef0bc6a0'),
('01a2ecba-4a38-76ca-99c7-a37a197a9112','01a2ecba-3a87-74db-82a8-6f732b7a83fe'),
('01a2ecba-4a38-76ca-99c7-a37a197a9112','01a2ecba-3aab-7348-bb6c-f0728e4081c5'),
('01a2ecba-4a38-76ca-99c7-a37a197a9112','01a2ecba-3acd-7689-8b85-d9266cb976b6'),
('01a2ecba-4a38-76ca-99c7-a37a197a9112','01a2ecba-3aeb-742a-8604-a3ccba1a7b99'),
('01a2ecba-4a38-76ca-99c7-a37a197a9112','01a2ecba-3b06-73df-bf1f-c8f5db838652'),
('01a2ecba-4a38-76ca-99c7-a37a197a9112','01a2ecba-3b24-73cc-883b-ae4292ce30d2'),
('01a2ecba-4a38-76ca-99c7-a37a197a9112','01a2ecba-3b3f-7443-91ff-c9153a72eaaf'),
('01a2ecba-4a38-76ca-99c7-a37a197a9112','01a2ecba-3b5b-7188-980d-27b8d538663a'),
('01a2ecba-4a38-76ca-99c7-a37a197a9112','01a2ecba-3b76-77e1-b915-57ec4979e538'),
('01a2ecba-4a38-76ca-99c7-a37a197a9112','01a2ecba-3b92-7159-9c25-89dd91aec8e2'),
('01a2ecba-4a38-76ca-99c7-a37a197a9112','01a2ecba-3bb0-771f-bda6-958a2d5b0c9d'),
('01a2ecba-4a38-76ca-99c7-a37a197a9112','01a2ecba-3bcb-7623-ad86-de9f58289b09'),
('01a2ecba-4a38-76ca-99c7-a37a197a9112','01a2ecba-3be4-7680-bde1-0d7015093aa6'),
('01a2ecba-4a55-737e-9227-aee3844caf00','01a2ecba-3a61-710d-86a6-be29ef0bc6a0'),
('01a2ecba-4a55-737e-9227-aee3844caf00','01a2ecba-3a87-74db-82a8-6f732b7a83fe'),
('01a2ecba-4a55-737e-9227-aee3844caf00','01a2ecba-3aab-7348-bb6c-f0728e4081c5'),
('01a2ecba-4a55-737e-9227-aee3844caf00','01a2ecba-3acd-7689-8b85-d9266cb976b6'),
('01a2ecba-4a55-737e-9227-aee3844caf00','01a2ecba-3aeb-742a-8604-a3ccba1a7b99'),
('01a2ecba-4a55-737e-9227-aee3844caf00','01a2ecba-3b06-73df-bf1f-c8f5db838652'),
('01a2ecba-4a55-737e-9227-aee3844caf00','01a2ecba-3b24-73cc-883b-ae4292ce30d2'),
('01a2ecba-4a55-737e-9227-aee3844caf00','01a2ecba-3b3f-7443-91ff-c9153a72eaaf'),
('01a2ecba-4a55-737e-9227-aee3844caf00','01a2ecba-3b5b-7188-980d-27b8d538663a'),
('01a2ecba-4a64-7469-af47-788675dd2918','01a2ecba-3a61-710d-86a6-be29ef0bc6a0'),
('01a2ecba-4a64-7469-af47-788675dd2918','01a2ecba-3a87-74db-82a8-6f732b7a83fe'),
('01a2ecba-4a64-7469-af47-788675dd2918','01a2ecba-3aab-7348-bb6c-f0728e4081c5'),
('01a2ecba-4a64-7469-af47-788675dd2918','01a2ecba-3acd-7689-8b85-d9266cb976b6'),
('01a2ecba-4a64-7469-af47-788675dd2918','01a2ecba-3aeb-742a-8604-a3ccba1a7b99'),
('01a2ecba-4a64-7469-af47-788675dd2918','01a2ecba-3b06-73df-bf1f-c8f5db838652'),
('01a2ecba-4a64-7469-af47-788675dd2918','01a2ecba-3b24-73cc-883b-ae4292ce30d2'),
('01a2ecba-4a71-779d-9b0f-ab472abc47b0','01a2ecba-3a61-710d-86a6-be29ef0bc6a0'),
('01a2ecba-4a71-779d-9b0f-ab472abc47b0','01a2ecba-3a87-74db-82a8-6f732b7a83fe'),
('01a2ecba-4a71-779d-9b0f-ab472abc47b0','01a2ecba-3aab-7348-bb6c-f0728e4081c5'),
('01a2ecba-4a71-779d-9b0f-ab472abc47b0','01a2ecba-3acd-7689-8b85-d9266cb976b6'),
('01a2ecba-4a71-779d-9b0f-ab472abc47b0','01a2ecba-3aeb-742a-8604-a3ccba1a7b99'),
('01a2ecba-4a7d-770c-96cb-df6516f2caa5','01a2ecba-3a61-710d-86a6-be29ef0bc6a0'),
('01a2ecba-4a7d-770c-96cb-df6516f2caa5','01a2ecba-3a87-74db-82a8-6f732b7a83fe'),
('01a2ecba-4a7d-770c-96cb-df6516f2caa5','01a2ecba-3aab-7348-bb6c-f0728e4081c5'),
('01a2ecba-4a8a-77cb-af28-d7bf8dbec02d','01a2ecba-3a61-710d-86a6-be29ef0bc6a0'),
('01a2ecba-4a8a-77cb-af28-d7bf8dbec02d','01a2ecba-3a87-74db-82a8-6f732b7a83fe');
insert into "sponsors" values
('01a2ecba-4a9e-71ce-b71e-d831ef25322e','01a2ecba-3a12-757d-892a-20d5ae60ba28','Bäckerei Sonnenkorn','Frau Albrecht',15000,1,'half',1,'Logo is in the shared folder.'),
('01a2ecba-4aa5-75c3-bb1e-55bfded2f139','01a2ecba-3a12-757d-892a-20d5ae60ba28','Fahrschule Grünlicht','Herr Demir',30000,1,'full',1,'Wants the back cover.'),
('01a2ecba-4aab-7266-af88-8635ce0f7028','01a2ecba-3a12-757d-892a-20d5ae60ba28','Eiscafé Gondola','Giulia Conti',8000,0,'quarter',0,'Pays cash after Easter.'),
('01a2ecba-4ab1-741b-961a-2e310ce050fe','01a2ecba-3a12-757d-892a-20d5ae60ba28','Optik Weitblick','Herr Lindner',15000,0,'half',1,''),
('01a2ecba-4ab7-75bf-9d46-9cd2d6110c15','01a2ecba-3a12-757d-892a-20d5ae60ba28','Radhaus am Park','Kim Sommer',7500,1,'quarter',0,'');
insert into "threads" values
('01a2ecba-4ac0-714f-b889-2ee69b360c00','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3aeb-742a-8604-a3ccba1a7b99','Who can bake for the cake sale?','2027-01-04T04:01:21.534Z','2027-01-04T13:15:21.552Z','01a2ecba-4ad1-70ca-9ad2-99263702b481'),
('01a2ecba-4ad8-73d8-930c-1ff5e7ca3680','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b3f-7443-91ff-c9153a72eaaf','Theme days for the last week','2027-01-04T17:52:21.559Z','2027-01-05T07:43:21.581Z','01a2ecba-4aee-713b-aeab-680215b0d7c6'),
('01a2ecba-4af6-71af-a2f0-597a59e702d0','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3bb0-771f-bda6-958a2d5b0c9d','Photos from the Prague trip','2027-01-05T12:20:21.588Z','2027-01-05T16:57:21.596Z','01a2ecba-4afd-7762-abc7-7c91a2d9a429'),
('01a2ecba-4b04-7629-99b3-3fd68721655c','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3be4-7680-bde1-0d7015093aa6','Prom: town hall or boathouse?','2027-01-05T21:34:21.603Z','2027-01-06T20:39:21.638Z','01a2ecba-4b27-7168-b43b-351892d36494');
insert into "posts" values
('01a2ecba-4ac0-714f-b889-33dc38defbd9','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-4ac0-714f-b889-2ee69b360c00','01a2ecba-3aeb-742a-8604-a3ccba1a7b99','We have the table in the foyer next Wednesday. Everything we earn goes into printing.','2027-01-04T04:01:21.534Z',NULL,0),
('01a2ecba-4aca-73f3-bc32-bc9756bcc08e','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-4ac0-714f-b889-2ee69b360c00','01a2ecba-3b06-73df-bf1f-c8f5db838652','Two trays of brownies from me.','2027-01-04T08:38:21.544Z',NULL,0),
('01a2ecba-4ad1-70ca-9ad2-99263702b481','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-4ac0-714f-b889-2ee69b360c00','01a2ecba-3b24-73cc-883b-ae4292ce30d2','I''ll bring baklava, if someone has a big cool box.','2027-01-04T13:15:21.552Z',NULL,0),
('01a2ecba-4ad8-73d8-930c-23f66c2e5b35','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-4ad8-73d8-930c-1ff5e7ca3680','01a2ecba-3b3f-7443-91ff-c9153a72eaaf','Five days, five themes. So far: first day of school, pyjamas, childhood heroes. Two to go!','2027-01-04T17:52:21.559Z',NULL,0),
('01a2ecba-4adf-747b-b81d-0ed4619fa57f','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-4ad8-73d8-930c-1ff5e7ca3680','01a2ecba-3b5b-7188-980d-27b8d538663a','Dress as your favourite teacher?','2027-01-04T22:29:21.566Z',NULL,0),
('01a2ecba-4ae6-761d-b3ba-26e23242dcea','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-4ad8-73d8-930c-1ff5e7ca3680','01a2ecba-3b76-77e1-b915-57ec4979e538','Only if we ask them first 😄','2027-01-05T03:06:21.573Z',NULL,0),
('01a2ecba-4aee-713b-aeab-680215b0d7c6','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-4ad8-73d8-930c-1ff5e7ca3680','01a2ecba-3b92-7159-9c25-89dd91aec8e2','Eighties. My parents'' attic is ready.','2027-01-05T07:43:21.581Z',NULL,0),
('01a2ecba-4af6-71af-a2f0-5f63da6ec0c8','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-4af6-71af-a2f0-597a59e702d0','01a2ecba-3bb0-771f-bda6-958a2d5b0c9d','The album is still nearly empty. Who has the pictures from the boat?','2027-01-05T12:20:21.588Z',NULL,0),
('01a2ecba-4afd-7762-abc7-7c91a2d9a429','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-4af6-71af-a2f0-597a59e702d0','01a2ecba-3bcb-7623-ad86-de9f58289b09','I do, uploading them tonight.','2027-01-05T16:57:21.596Z',NULL,0),
('01a2ecba-4b04-7629-99b3-4337abd4fa17','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-4b04-7629-99b3-3fd68721655c','01a2ecba-3be4-7680-bde1-0d7015093aa6','Both are free on the last Saturday in June. The town hall seats 300 and closes at one. The boathouse seats 220 and has no curfew.','2027-01-05T21:34:21.603Z',NULL,0),
('01a2ecba-4b0b-772d-bf5f-0a781e0b524e','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-4b04-7629-99b3-3fd68721655c','01a2ecba-3bfd-7778-9f0e-dabfd59181eb','Boathouse! Sunset on the jetty.','2027-01-06T02:11:21.610Z',NULL,0),
('01a2ecba-4b11-722b-b86e-c0dcb796f799','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-4b04-7629-99b3-3fd68721655c','01a2ecba-3c17-714e-9ce3-1c1f87904812','With parents and siblings we''re more than 220, aren''t we?','2027-01-06T06:48:21.616Z',NULL,0),
('01a2ecba-4b18-74ce-8ee7-1fc4112d2a97','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-4b04-7629-99b3-3fd68721655c','01a2ecba-3a36-73ab-a279-c0cb9669b8f1','Three guests each would just fit.','2027-01-06T11:25:21.623Z',NULL,0),
('01a2ecba-4b20-766c-93f2-585660264a32','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-4b04-7629-99b3-3fd68721655c','01a2ecba-39f6-737e-ab5f-a1148d77c311','My grandma needs step-free access. Does anyone know about that?','2027-01-06T16:02:21.631Z',NULL,0),
('01a2ecba-4b27-7168-b43b-351892d36494','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-4b04-7629-99b3-3fd68721655c','01a2ecba-3aeb-742a-8604-a3ccba1a7b99','I''ll ring both on Monday and report back.','2027-01-06T20:39:21.638Z',NULL,0);
insert into "broadcasts" values
('01a2ecba-4b2f-765a-865a-8eb74d4e7517','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-39f6-737e-ab5f-a1148d77c311','Class photo on Friday','We meet on the front steps in the second break. Wear something white, and be on time: the photographer has twenty minutes.','2027-01-02T20:39:21.645Z',18,0,0,'2027-01-02T23:00:00.000Z'),
('01a2ecba-4b3e-72dc-88b7-b9a6714048b0','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-39f6-737e-ab5f-a1148d77c311','Please finish your profile','Layout starts next month, and a profile that is not submitted cannot be printed.

It takes ten minutes. Thank you!','2027-01-04T20:39:21.661Z',18,0,0,'2027-01-04T23:00:00.000Z');
insert into "sampleRequests" values
('01a2ecba-4b49-7657-919d-702bef89565a','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-39f6-737e-ab5f-a1148d77c311','standard','Jonas Becker
Lindenweg 12
04329 Leipzig','shipped','Two hoodies and a T-shirt, in S, M and XL. Keep them as long as you like.','2027-01-06T20:39:21.671Z'),
('01a2ecba-4b5b-7133-9a3a-31499a753e43','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-39f6-737e-ab5f-a1148d77c311','eco','Jonas Becker
Lindenweg 12
04329 Leipzig','requested','','2027-01-06T20:39:21.690Z');
insert into "changes" values
('writer,,01a2ecba-39f6-737e-ab5f-a1148d77c311',NULL,'01a2ecba-39f6-737e-ab5f-a1148d77c311','writer',169255869),
('class,01a2ecba-3a12-757d-892a-20d5ae60ba28,','01a2ecba-3a12-757d-892a-20d5ae60ba28',NULL,'class',2079642044),
('class,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3a36-73ab-a279-c0cb9669b8f1','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a36-73ab-a279-c0cb9669b8f1','class',1453808050),
('class,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3a61-710d-86a6-be29ef0bc6a0','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a61-710d-86a6-be29ef0bc6a0','class',441386339),
('class,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3a87-74db-82a8-6f732b7a83fe','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a87-74db-82a8-6f732b7a83fe','class',1340425268),
('class,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3aab-7348-bb6c-f0728e4081c5','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3aab-7348-bb6c-f0728e4081c5','class',678125885),
('class,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3acd-7689-8b85-d9266cb976b6','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3acd-7689-8b85-d9266cb976b6','class',33438608),
('class,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3aeb-742a-8604-a3ccba1a7b99','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3aeb-742a-8604-a3ccba1a7b99','class',588224460),
('class,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3b06-73df-bf1f-c8f5db838652','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b06-73df-bf1f-c8f5db838652','class',243560870),
('class,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3b24-73cc-883b-ae4292ce30d2','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b24-73cc-883b-ae4292ce30d2','class',1034550629),
('class,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3b3f-7443-91ff-c9153a72eaaf','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b3f-7443-91ff-c9153a72eaaf','class',963544775),
('class,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3b5b-7188-980d-27b8d538663a','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b5b-7188-980d-27b8d538663a','class',1239141522),
('class,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3b76-77e1-b915-57ec4979e538','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b76-77e1-b915-57ec4979e538','class',125366818),
('class,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3b92-7159-9c25-89dd91aec8e2','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b92-7159-9c25-89dd91aec8e2','class',897379181),
('class,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3bb0-771f-bda6-958a2d5b0c9d','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3bb0-771f-bda6-958a2d5b0c9d','class',2048577310),
('class,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3bcb-7623-ad86-de9f58289b09','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3bcb-7623-ad86-de9f58289b09','class',182424051),
('class,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3be4-7680-bde1-0d7015093aa6','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3be4-7680-bde1-0d7015093aa6','class',1310972468),
('class,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3bfd-7778-9f0e-dabfd59181eb','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3bfd-7778-9f0e-dabfd59181eb','class',1668384055),
('class,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3c17-714e-9ce3-1c1f87904812','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3c17-714e-9ce3-1c1f87904812','class',1244020069),
('class,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-39f6-737e-ab5f-a1148d77c311','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-39f6-737e-ab5f-a1148d77c311','class',556730483),
('organisers,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3a61-710d-86a6-be29ef0bc6a0','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a61-710d-86a6-be29ef0bc6a0','organisers',479045238),
('organisers,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3a87-74db-82a8-6f732b7a83fe','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a87-74db-82a8-6f732b7a83fe','organisers',903852571),
('organisers,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3aab-7348-bb6c-f0728e4081c5','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3aab-7348-bb6c-f0728e4081c5','organisers',1730825992),
('organisers,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3acd-7689-8b85-d9266cb976b6','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3acd-7689-8b85-d9266cb976b6','organisers',895925713),
('organisers,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3aeb-742a-8604-a3ccba1a7b99','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3aeb-742a-8604-a3ccba1a7b99','organisers',337321834),
('organisers,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3b06-73df-bf1f-c8f5db838652','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b06-73df-bf1f-c8f5db838652','organisers',1371072706),
('organisers,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3b24-73cc-883b-ae4292ce30d2','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b24-73cc-883b-ae4292ce30d2','organisers',2067163032),
('organisers,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3b3f-7443-91ff-c9153a72eaaf','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b3f-7443-91ff-c9153a72eaaf','organisers',2067456954),
('organisers,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3b5b-7188-980d-27b8d538663a','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b5b-7188-980d-27b8d538663a','organisers',640046942),
('organisers,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3b76-77e1-b915-57ec4979e538','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b76-77e1-b915-57ec4979e538','organisers',676486492),
('organisers,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3b92-7159-9c25-89dd91aec8e2','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b92-7159-9c25-89dd91aec8e2','organisers',1075375467),
('organisers,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3bb0-771f-bda6-958a2d5b0c9d','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3bb0-771f-bda6-958a2d5b0c9d','organisers',6178520),
('organisers,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-39f6-737e-ab5f-a1148d77c311','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-39f6-737e-ab5f-a1148d77c311','organisers',731555843),
('organisers,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3be4-7680-bde1-0d7015093aa6','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3be4-7680-bde1-0d7015093aa6','organisers',1802596587),
('operators',NULL,NULL,'operators',1063844783),
('writer,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3a36-73ab-a279-c0cb9669b8f1','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a36-73ab-a279-c0cb9669b8f1','writer',1188395284),
('writer,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3a61-710d-86a6-be29ef0bc6a0','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a61-710d-86a6-be29ef0bc6a0','writer',91676756),
('writer,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3a87-74db-82a8-6f732b7a83fe','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a87-74db-82a8-6f732b7a83fe','writer',1918852577),
('writer,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3aab-7348-bb6c-f0728e4081c5','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3aab-7348-bb6c-f0728e4081c5','writer',777062362),
('writer,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3acd-7689-8b85-d9266cb976b6','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3acd-7689-8b85-d9266cb976b6','writer',27444618),
('writer,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3aeb-742a-8604-a3ccba1a7b99','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3aeb-742a-8604-a3ccba1a7b99','writer',2111382168),
('writer,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3b06-73df-bf1f-c8f5db838652','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b06-73df-bf1f-c8f5db838652','writer',1455528522),
('writer,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3b24-73cc-883b-ae4292ce30d2','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b24-73cc-883b-ae4292ce30d2','writer',841437730),
('writer,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3b3f-7443-91ff-c9153a72eaaf','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b3f-7443-91ff-c9153a72eaaf','writer',1281179776),
('writer,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3b5b-7188-980d-27b8d538663a','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b5b-7188-980d-27b8d538663a','writer',977929046),
('writer,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3b76-77e1-b915-57ec4979e538','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b76-77e1-b915-57ec4979e538','writer',2055521206),
('writer,01a2ecba-3a12-757d-892a-20d5ae60ba28,01a2ecba-3b92-7159-9c25-89dd91aec8e2','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3b92-7159-9c25-89dd91aec8e2','writer',1262454902),
('organisers,01a2ecba-3a12-757d-892a-20d5ae60ba28,','01a2ecba-3a12-757d-892a-20d5ae60ba28',NULL,'organisers',1124206364);
insert into "rounds" values
('01a2ecba-3a16-74b9-960f-edeea92dc57a','01a2ecba-3a12-757d-892a-20d5ae60ba28',1,'','2027-01-10T19:00:00.000Z',0,NULL,NULL,'','Clothing committee
clothing@example.org','01a2ecba-39f6-737e-ab5f-a1148d77c311','2027-02-10','Please deliver to the school office, packed by size.','full',NULL);
insert into "participations" values
('01a2ecba-3a16-74b9-960f-edeea92dc57a','01a2ecba-3bcb-7623-ad86-de9f58289b09',1),
('01a2ecba-3a16-74b9-960f-edeea92dc57a','01a2ecba-3be4-7680-bde1-0d7015093aa6',1);
insert into "backPrintNames" values
('01a2ecba-3a18-715c-97e3-ac53eb22f3c0','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a16-74b9-960f-edeea92dc57a','01a2ecba-39f6-737e-ab5f-a1148d77c311','Jonas','Becker',NULL,0,NULL,1,0,0,0),
('01a2ecba-3a3b-7638-8efd-dc5583b0daea','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a16-74b9-960f-edeea92dc57a','01a2ecba-3a36-73ab-a279-c0cb9669b8f1','Mia','Schneider',NULL,0,NULL,1,0,0,0),
('01a2ecba-3a63-72fb-8f3d-3600697cec97','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a16-74b9-960f-edeea92dc57a','01a2ecba-3a61-710d-86a6-be29ef0bc6a0','Lena','Müller',NULL,0,NULL,1,0,0,0),
('01a2ecba-3aad-7300-9ecd-6dde685b8d51','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a16-74b9-960f-edeea92dc57a','01a2ecba-3aab-7348-bb6c-f0728e4081c5','Emre','Özdemir',NULL,0,NULL,1,0,0,0),
('01a2ecba-3acf-77db-a99c-cf718a01c08a','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a16-74b9-960f-edeea92dc57a','01a2ecba-3acd-7689-8b85-d9266cb976b6','Clara','von Arnim',NULL,0,NULL,1,0,0,0),
('01a2ecba-3b08-70aa-b520-0a8a0040d39e','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a16-74b9-960f-edeea92dc57a','01a2ecba-3b06-73df-bf1f-c8f5db838652','Linh','Nguyễn',NULL,0,NULL,1,0,0,0),
('01a2ecba-3b26-7435-96a2-0f8124a481b6','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a16-74b9-960f-edeea92dc57a','01a2ecba-3b24-73cc-883b-ae4292ce30d2','Noah','Zimmer',NULL,0,NULL,1,0,0,0),
('01a2ecba-3b41-70b2-9c2d-b8f4665f63c0','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a16-74b9-960f-edeea92dc57a','01a2ecba-3b3f-7443-91ff-c9153a72eaaf','Sofia','Rossi',NULL,0,NULL,1,0,0,0),
('01a2ecba-3b5d-7638-9231-dab0535114bc','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a16-74b9-960f-edeea92dc57a','01a2ecba-3b5b-7188-980d-27b8d538663a','Daan','van Leeuwen',NULL,0,NULL,1,0,0,0),
('01a2ecba-3b78-7554-90b0-bd7f630073f4','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a16-74b9-960f-edeea92dc57a','01a2ecba-3b76-77e1-b915-57ec4979e538','Elif','Yılmaz',NULL,0,NULL,1,0,0,0),
('01a2ecba-3b94-768e-884e-5501df3f9fa8','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a16-74b9-960f-edeea92dc57a','01a2ecba-3b92-7159-9c25-89dd91aec8e2','Paul','Meyer',NULL,0,NULL,1,0,0,0),
('01a2ecba-3bb2-700a-bb11-3582a4b8309b','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a16-74b9-960f-edeea92dc57a','01a2ecba-3bb0-771f-bda6-958a2d5b0c9d','Amira','Haddad',NULL,0,NULL,1,0,0,0),
('01a2ecba-3be6-711c-b646-a4bc820fa0ad','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a16-74b9-960f-edeea92dc57a','01a2ecba-3be4-7680-bde1-0d7015093aa6','Olena','Shevchenko',NULL,0,NULL,1,0,0,0),
('01a2ecba-3bfe-736f-ba2d-790ed4949278','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a16-74b9-960f-edeea92dc57a','01a2ecba-3bfd-7778-9f0e-dabfd59181eb','Tim','Wagner',NULL,0,NULL,1,0,0,0),
('01a2ecba-3c19-75bd-ade2-5caa927c23d7','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a16-74b9-960f-edeea92dc57a','01a2ecba-3c17-714e-9ce3-1c1f87904812','Hannah','Vogel',NULL,0,NULL,1,0,0,0),
('01a2ecba-3a8a-72db-82bd-5cffc6d90949','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a16-74b9-960f-edeea92dc57a','01a2ecba-3a87-74db-82a8-6f732b7a83fe','Lena','Müller','Leni',0,NULL,1,1,0,0),
('01a2ecba-3aed-7539-9ed3-b4991e7ac1f5','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a16-74b9-960f-edeea92dc57a','01a2ecba-3aeb-742a-8604-a3ccba1a7b99','Finn','Kühn','Finni K.',0,NULL,1,1,0,0),
('01a2ecba-3bcc-7448-aa20-ab88fd6845aa','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a16-74b9-960f-edeea92dc57a','01a2ecba-3bcb-7623-ad86-de9f58289b09','Jakob','Kunz',NULL,0,'declined',1,1,0,0),
('01a2ecba-3d2f-7595-ba7c-9f3b21c72471','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a16-74b9-960f-edeea92dc57a',NULL,'Frau Dr.','Albrecht',NULL,0,NULL,1,0,0,0),
('01a2ecba-3d30-7212-82a6-06199ad49989','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a16-74b9-960f-edeea92dc57a',NULL,'Jonna','Brandt',NULL,0,NULL,1,0,0,0),
('01a2ecba-3d30-7212-82a6-0b12e5750587','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3a16-74b9-960f-edeea92dc57a',NULL,'Ilja','PETROV',NULL,0,NULL,1,0,0,0);
insert into "printFiles" values
('01a2ecba-3db9-771c-95e4-5f7c066d627a','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-39f6-737e-ab5f-a1148d77c311','picture','picture.png','png','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-3db9-771c-95e4-5f7c066d627a',26596,800,900,NULL),
('01a2ecba-3f8b-71dc-a914-84462bff6d60','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-39f6-737e-ab5f-a1148d77c311','picture','picture.png','png','01a2ecba-3a12-757d-892a-20d5ae60ba28/01a2ecba-3f8b-71dc-a914-84462bff6d60',26596,800,900,NULL);
insert into "prints" values
('01a2ecba-3e3d-743b-894e-469a4bc45c67','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3c44-763f-8ae1-a24ed5f6508f','front','motto',280,'White','Black','college',1,'ABIkalypse','Nach uns die Stille.','year','',NULL,NULL),
('01a2ecba-3e3d-743b-894e-49cdd74270fa','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3c4f-779d-812c-ef27d2f1f542','front','motto',280,'White','Black','college',1,'ABIkalypse','Nach uns die Stille.','year','',NULL,NULL),
('01a2ecba-3e49-732c-9fe1-10e143c0e661','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3c44-763f-8ae1-a24ed5f6508f','back','names',300,'White','Black','college',1,'','','year','ABIkalypse',NULL,NULL),
('01a2ecba-3e55-70af-b371-2b115a261364','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3c44-763f-8ae1-a24ed5f6508f','leftSleeve','picture',80,'',NULL,'college',1,'','','year','','01a2ecba-3db9-771c-95e4-5f7c066d627a',NULL),
('01a2ecba-3e60-7761-855c-6044604b6e6f','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3c59-731b-b2a1-1752fd09e307','front','motto',240,'White','Black','badge',1,'ABIkalypse','Nach uns die Stille.','year','',NULL,NULL);
insert into "reports" values
('01a2ecba-4b6d-71dd-be7d-db7df50913b0','01a2ecba-3a12-757d-892a-20d5ae60ba28','photo','01a2ecba-45da-7577-bf80-a8605a8454ec','01a2ecba-3a61-710d-86a6-be29ef0bc6a0','01a2ecba-3a87-74db-82a8-6f732b7a83fe','I am in the background of this one, and nobody asked me.','organisers',0,'2027-01-06T20:39:21.708Z',NULL,NULL,NULL,NULL,NULL,'01a2ecba-45da-7577-bf80-a8605a8454ec',NULL,NULL,NULL),
('01a2ecba-4b75-740c-b2a5-e9af52a6a8b4','01a2ecba-3a12-757d-892a-20d5ae60ba28','thread','01a2ecba-4b04-7629-99b3-3fd68721655c','01a2ecba-3a61-710d-86a6-be29ef0bc6a0','01a2ecba-3be4-7680-bde1-0d7015093aa6','','organisers',0,'2027-01-06T20:39:21.716Z','01a2ecba-4b04-7629-99b3-3fd68721655c',NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL),
('01a2ecba-4b7e-7626-ac30-5cfb072398d6','01a2ecba-3a12-757d-892a-20d5ae60ba28','person','01a2ecba-39f6-737e-ab5f-a1148d77c311','01a2ecba-3a61-710d-86a6-be29ef0bc6a0','01a2ecba-39f6-737e-ab5f-a1148d77c311','He keeps deleting other people''s quotes without a reason.','operators',0,'2027-01-06T20:39:21.724Z',NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,'01a2ecba-39f6-737e-ab5f-a1148d77c311');
insert into "designOptions" values
('01a2ecba-3fc7-7266-900e-2058beaa3dc2','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3fc6-76b8-8ed2-aad6e591be92',0,'The school''s emblem','01a2ecba-3f8b-71dc-a914-84462bff6d60'),
('01a2ecba-3fc7-7266-900e-24b73cd8d536','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3fc6-76b8-8ed2-aad6e591be92',1,'Just the year',NULL),
('01a2ecba-3fc7-7266-900e-2a6705144b58','01a2ecba-3a12-757d-892a-20d5ae60ba28','01a2ecba-3fc6-76b8-8ed2-aad6e591be92',2,'Nothing',NULL);
CREATE INDEX "sessions_userId" on "sessions" ("userId");
CREATE INDEX "memberships_classId" on "memberships" ("classId");
CREATE INDEX "outbox_userId" on "outbox" ("userId");
CREATE INDEX "outbox_classId" on "outbox" ("classId");
CREATE INDEX "outbox_target" on "outbox" ("target");
CREATE INDEX "timers_dueAt" on "timers" ("dueAt");
CREATE INDEX "clothingItems_classId_position" on "clothingItems" ("classId", "position");
CREATE INDEX "roundChanges_classId" on "roundChanges" ("classId");
CREATE INDEX "roundChanges_userId" on "roundChanges" ("userId");
CREATE INDEX "guests_classId" on "guests" ("classId");
CREATE INDEX "orders_classId" on "orders" ("classId");
CREATE INDEX "orders_userId_classId" on "orders" ("userId", "classId");
CREATE INDEX "orders_guestId" on "orders" ("guestId") where "guestId" is not null;
CREATE INDEX "orders_enteredBy" on "orders" ("enteredBy") where "enteredBy" is not null;
CREATE INDEX "downloadLinks_classId" on "downloadLinks" ("classId");
CREATE INDEX "downloadLinks_sessionId" on "downloadLinks" ("sessionId");
CREATE INDEX "polls_classId" on "polls" ("classId");
CREATE INDEX "voterReceipts_userId" on "voterReceipts" ("userId");
CREATE INDEX "ideas_classId_textKey" on "ideas" ("classId", "textKey");
CREATE INDEX "ideas_authorId" on "ideas" ("authorId");
CREATE INDEX "ideas_mergedIntoId" on "ideas" ("mergedIntoId");
CREATE INDEX "ideaLikes_userId" on "ideaLikes" ("userId");
CREATE INDEX "mottoVotes_classId" on "mottoVotes" ("classId");
CREATE INDEX "albums_classId" on "albums" ("classId");
CREATE INDEX "albums_createdBy" on "albums" ("createdBy");
CREATE INDEX "photos_albumId_id" on "photos" ("albumId", "id");
CREATE INDEX "texts_authorId" on "texts" ("authorId");
CREATE INDEX "texts_fileId" on "texts" ("fileId");
CREATE INDEX "photos_profileId_id" on "photos" ("profileId", "id");
CREATE INDEX "comments_profileId" on "comments" ("profileId");
CREATE INDEX "quotes_classId" on "quotes" ("classId");
CREATE INDEX "quotes_authorId" on "quotes" ("authorId");
CREATE INDEX "quoteLikes_userId" on "quoteLikes" ("userId");
CREATE INDEX "sponsors_classId" on "sponsors" ("classId");
CREATE INDEX "threads_classId_activityId" on "threads" ("classId", "activityId");
CREATE INDEX "posts_threadId_id_deleted" on "posts" ("threadId", "id", "deleted");
CREATE INDEX "posts_classId" on "posts" ("classId");
CREATE INDEX "broadcasts_classId_id" on "broadcasts" ("classId", "id");
CREATE INDEX "broadcasts_senderId" on "broadcasts" ("senderId");
CREATE INDEX "sampleRequests_classId" on "sampleRequests" ("classId");
CREATE INDEX "sampleRequests_requesterId" on "sampleRequests" ("requesterId");
CREATE INDEX "handledRequests_createdAt" on "handledRequests" ("createdAt");
CREATE INDEX "changes_classId" on "changes" ("classId");
CREATE INDEX "changes_userId" on "changes" ("userId");
CREATE INDEX "outbox_broadcastId_kind" on "outbox" ("broadcastId", "kind");
CREATE INDEX "outbox_kind_classId_dueAt_id" on "outbox" ("kind", "classId", "dueAt", "id");
CREATE INDEX "mailedCodes_email" on "mailedCodes" ("email");
CREATE INDEX "mailedCodes_userId" on "mailedCodes" ("userId");
CREATE INDEX "photos_classId_byteSize" on "photos" ("classId", "byteSize");
CREATE INDEX "photos_uploaderId_byteSize" on "photos" ("uploaderId", "byteSize");
CREATE INDEX "files_classId_byteSize" on "files" ("classId", "byteSize");
CREATE INDEX "files_uploaderId_byteSize" on "files" ("uploaderId", "byteSize");
CREATE INDEX "threads_authorId_classId" on "threads" ("authorId", "classId");
CREATE INDEX "posts_authorId_classId" on "posts" ("authorId", "classId");
CREATE INDEX "comments_authorId_classId" on "comments" ("authorId", "classId");
CREATE INDEX "texts_classId_id" on "texts" ("classId", "id");
CREATE INDEX "profiles_classId_id" on "profiles" ("classId", "id");
CREATE INDEX "comments_classId_id" on "comments" ("classId", "id");
CREATE INDEX "rateCounts_resetsAt" on "rateCounts" ("resetsAt");
CREATE INDEX "rounds_contactBy" on "rounds" ("contactBy");
CREATE INDEX "clothingItems_roundId_position" on "clothingItems" ("roundId", "position");
CREATE INDEX "roundChanges_roundId" on "roundChanges" ("roundId");
CREATE INDEX "downloadLinks_roundId" on "downloadLinks" ("roundId");
CREATE INDEX "participations_userId" on "participations" ("userId");
CREATE INDEX "printerLists_classId" on "printerLists" ("classId");
CREATE INDEX "listTexts_listId_orderId" on "listTexts" ("listId", "orderId");
CREATE INDEX "listTexts_orderId" on "listTexts" ("orderId");
CREATE INDEX "orders_counted" on "orders" ("itemId", "status", "sizeId", "colourId", "quantity", "personalText", "userId", "guestId");
CREATE INDEX "backPrintNames_classId" on "backPrintNames" ("classId");
CREATE INDEX "backPrintNames_userId" on "backPrintNames" ("userId");
CREATE INDEX "sentNames_roundId" on "sentNames" ("roundId");
CREATE INDEX "sentNames_nameId" on "sentNames" ("nameId");
CREATE INDEX "printFiles_classId" on "printFiles" ("classId");
CREATE INDEX "printFiles_uploaderId" on "printFiles" ("uploaderId");
CREATE INDEX "prints_classId" on "prints" ("classId");
CREATE INDEX "prints_pictureId" on "prints" ("pictureId");
CREATE INDEX "prints_originalId" on "prints" ("originalId");
CREATE INDEX "reports_classId_desk_id" on "reports" ("classId", "desk", "id");
CREATE INDEX "reports_desk_id" on "reports" ("desk", "id");
CREATE INDEX "reports_subjectId" on "reports" ("subjectId");
CREATE INDEX "reports_reportedId" on "reports" ("reportedId");
CREATE INDEX "reports_threadId" on "reports" ("threadId");
CREATE INDEX "reports_postId" on "reports" ("postId");
CREATE INDEX "reports_commentId" on "reports" ("commentId");
CREATE INDEX "reports_quoteId" on "reports" ("quoteId");
CREATE INDEX "reports_textId" on "reports" ("textId");
CREATE INDEX "reports_photoId" on "reports" ("photoId");
CREATE INDEX "reports_profileId" on "reports" ("profileId");
CREATE INDEX "reports_ideaId" on "reports" ("ideaId");
CREATE INDEX "reports_personId" on "reports" ("personId");
CREATE INDEX "blocks_classId" on "blocks" ("classId");
CREATE INDEX "blocks_blockedId" on "blocks" ("blockedId");
CREATE INDEX "designOptions_classId" on "designOptions" ("classId");
CREATE INDEX "designOptions_pollId" on "designOptions" ("pollId");
CREATE INDEX "designOptions_pictureId" on "designOptions" ("pictureId");
CREATE INDEX "deletions_dueAt" on "deletions" ("dueAt");
