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
CREATE TABLE "rounds" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "number" integer not null, "name" text not null, "deadline" text, "quiet" integer not null, "remindedAt" text, "listedAt" text, "note" text not null, "contact" text not null, "contactBy" text references "users" ("id") on delete set null, "deliveryDate" text, "printerNote" text not null, "nameStyle" text default 'full' not null, constraint "rounds_number" unique ("classId", "number"));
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
('030_designVotes');
insert into "users" values
('01a2eb80-2383-73be-af30-cc0ba420bf94','organiser@example.org','Jonas','Becker','en','2027-01-06T14:56:13.184Z','2027-01-06T14:56:13.195Z'),
('01a2eb80-23a3-7658-a220-abd799158f66','student@example.org','Mia','Schneider','en','2027-01-06T14:56:13.218Z','2027-01-06T14:56:13.226Z'),
('01a2eb80-23b5-7539-a63d-a26011711510','c9dwec58svzr@example.org','Lena','Müller','en','2027-01-06T14:56:13.236Z','2027-01-06T14:56:13.245Z'),
('01a2eb80-23c8-752b-a1d4-711d3841c931','jt5jyhia7iyk@example.org','Lena','Müller','en','2027-01-06T14:56:13.255Z','2027-01-06T14:56:13.261Z'),
('01a2eb80-23d6-7186-a22e-6d453a235a8e','s-jiiylbbysk@example.org','Emre','Özdemir','en','2027-01-06T14:56:13.269Z','2027-01-06T14:56:13.275Z'),
('01a2eb80-23e4-750c-abba-c103bee0a2b8','kskfons1fpnt@example.org','Clara','von Arnim','en','2027-01-06T14:56:13.283Z','2027-01-06T14:56:13.288Z'),
('01a2eb80-23f0-74c3-b6d7-d0291508a372','trypewokbbrh@example.org','Finn','Kühn','en','2027-01-06T14:56:13.296Z','2027-01-06T14:56:13.301Z'),
('01a2eb80-23fc-76c6-baa1-ca86385d8584','-yuiyctdise-@example.org','Linh','Nguyễn','en','2027-01-06T14:56:13.307Z','2027-01-06T14:56:13.312Z'),
('01a2eb80-2408-76f8-b037-005cc2df77d5','mg7pqg2ruwlc@example.org','Noah','Zimmer','en','2027-01-06T14:56:13.319Z','2027-01-06T14:56:13.324Z'),
('01a2eb80-2413-703c-9689-b7c17d018925','vy8i_inzwzkm@example.org','Sofia','Rossi','en','2027-01-06T14:56:13.330Z','2027-01-06T14:56:13.335Z'),
('01a2eb80-241e-7678-93b4-5962a517029d','3yteypg9dp33@example.org','Daan','van Leeuwen','en','2027-01-06T14:56:13.342Z','2027-01-06T14:56:13.346Z'),
('01a2eb80-2429-75fd-86ab-adb0678076f1','xkxzmnzgdnmp@example.org','Elif','Yılmaz','en','2027-01-06T14:56:13.352Z','2027-01-06T14:56:13.357Z'),
('01a2eb80-2434-71dc-b622-7b3f5caa55eb','gw_omhd27oy0@example.org','Paul','Meyer','en','2027-01-06T14:56:13.363Z','2027-01-06T14:56:13.367Z'),
('01a2eb80-243e-776c-afb5-e081c5da79c1','l7mbiioc9tkm@example.org','Amira','Haddad','en','2027-01-06T14:56:13.373Z','2027-01-06T14:56:13.380Z'),
('01a2eb80-244a-72b9-9ebf-51f6dc6aecd3','zb6cpobv09qs@example.org','Jakob','Kunz','en','2027-01-06T14:56:13.386Z','2027-01-06T14:56:13.389Z'),
('01a2eb80-2454-705e-ba4a-64d7602122c6','n6ctxwbaqegb@example.org','Olena','Shevchenko','en','2027-01-06T14:56:13.395Z','2027-01-06T14:56:13.399Z'),
('01a2eb80-245e-72f6-8a18-5c4b0a2f6160','eg6_bon4hf4m@example.org','Tim','Wagner','en','2027-01-06T14:56:13.405Z','2027-01-06T14:56:13.409Z'),
('01a2eb80-2468-73f9-a5ba-0ac49d51ffdd','r8z6xg6vuvax@example.org','Hannah','Vogel','en','2027-01-06T14:56:13.415Z','2027-01-06T14:56:13.419Z'),
('01a2eb80-2471-763a-bd39-e5fb6a120e4f','operator@example.org','Sam','Operator','en','2027-01-06T14:56:13.425Z','2027-01-06T14:56:13.427Z');
insert into "sessions" values
('6ei9qY0GW8JROGxf-2dc19zORVxBcvFPNkZbbSu4lSs','01a2eb80-2383-73be-af30-cc0ba420bf94',NULL,NULL,'2027-01-06T14:56:13.184Z'),
('IuhJ0KghXf8vymnxid0lM3uiLd9AISa8mTKpG1S6QjY','01a2eb80-23a3-7658-a220-abd799158f66',NULL,NULL,'2027-01-06T14:56:13.218Z'),
('lZj0gVCxHUB15gc8iyhwUJqhbzfncbk3sMQP31aWa-Y','01a2eb80-23b5-7539-a63d-a26011711510',NULL,NULL,'2027-01-06T14:56:13.236Z'),
('SaMGNEGo5HcktxRKe2jZw9ahns5r26Y9tMINJ7xnn8c','01a2eb80-23c8-752b-a1d4-711d3841c931',NULL,NULL,'2027-01-06T14:56:13.255Z'),
('r-uRCDmvERbGl10jYdPUIkE7D3vKHynn5EybP1yXRxY','01a2eb80-23d6-7186-a22e-6d453a235a8e',NULL,NULL,'2027-01-06T14:56:13.269Z'),
('3Zpwn3J66xfKavUBsQzWZQH-zt5BAiocKGM6p1Y0IxA','01a2eb80-23e4-750c-abba-c103bee0a2b8',NULL,NULL,'2027-01-06T14:56:13.283Z'),
('dEFh1G-Ii6i19eiLMp8-zd5aJ1SFgtG0cU0PVRO61tM','01a2eb80-23f0-74c3-b6d7-d0291508a372',NULL,NULL,'2027-01-06T14:56:13.296Z'),
('chJsx5hJMfwWnhppfpxdhKGL2hozMcQKdugXW3d-C2U','01a2eb80-23fc-76c6-baa1-ca86385d8584',NULL,NULL,'2027-01-06T14:56:13.307Z'),
('9_v1XEPb6VAn4YJt_cVaa5XUKcJF2m00x1eFJmGh970','01a2eb80-2408-76f8-b037-005cc2df77d5',NULL,NULL,'2027-01-06T14:56:13.319Z'),
('Cwvmw8vmDlv_XDMLUXbNFuh1ChRzOdpda76ZKEQqooU','01a2eb80-2413-703c-9689-b7c17d018925',NULL,NULL,'2027-01-06T14:56:13.330Z'),
('tA9mUKbUgCDjLXFIZF_UiYNZ8JNHFzMRCGpwVtAjEF0','01a2eb80-241e-7678-93b4-5962a517029d',NULL,NULL,'2027-01-06T14:56:13.342Z'),
('-R1MJwH9fo6WsYtIniFrQ7VyhCcEbgKy2Og42mQtN1w','01a2eb80-2429-75fd-86ab-adb0678076f1',NULL,NULL,'2027-01-06T14:56:13.352Z'),
('pIlBbS-9Q5fOrvlg7ZzMUoQbu-mA9l3xBfT8GnQ6v5c','01a2eb80-2434-71dc-b622-7b3f5caa55eb',NULL,NULL,'2027-01-06T14:56:13.363Z'),
('AGUP8QMNsD5hXOPuDCfXrtXjOVOPFzcitlvobJg1s_A','01a2eb80-243e-776c-afb5-e081c5da79c1',NULL,NULL,'2027-01-06T14:56:13.373Z'),
('UlobwSemEM9cu9tadWe2v-EBPILrgL33Vb8YffpfVaU','01a2eb80-244a-72b9-9ebf-51f6dc6aecd3',NULL,NULL,'2027-01-06T14:56:13.386Z'),
('woy4Oui3flzTg4-VTq7WeFSZF8YF86WGXGq9t1D84J8','01a2eb80-2454-705e-ba4a-64d7602122c6',NULL,NULL,'2027-01-06T14:56:13.395Z'),
('D-NtxdvzutRX2AyyD9nEwct6RM72BpbIuqV35Vszvmo','01a2eb80-245e-72f6-8a18-5c4b0a2f6160',NULL,NULL,'2027-01-06T14:56:13.405Z'),
('ByhshBlLtCRZ-0e4uv9xB8t2tx3t3gxikbzzypU74WY','01a2eb80-2468-73f9-a5ba-0ac49d51ffdd',NULL,NULL,'2027-01-06T14:56:13.415Z'),
('sedePQYiKe3G0uWnYHM2MrowyRgYohsgnBQ16tsa4NM','01a2eb80-2471-763a-bd39-e5fb6a120e4f',NULL,NULL,'2027-01-06T14:56:13.425Z');
insert into "classes" values
('01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','Gymnasium am Park',2027,'Q2','Europe/Berlin','SJ7mSwhxY2AMpKzp8U0h','2027-01-06T14:56:13.200Z','EUR',NULL);
insert into "memberships" values
('01a2eb80-2391-71ce-87f4-f01d859cdfe6','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2383-73be-af30-cc0ba420bf94','organiser',0,NULL,NULL,'2027-01-06T14:56:13.200Z',0),
('01a2eb80-23a5-71ee-8033-242b0ec8d075','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23a3-7658-a220-abd799158f66','member',0,NULL,NULL,'2027-01-06T14:56:13.218Z',0),
('01a2eb80-23b6-7309-bb3b-55aa3657267a','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23b5-7539-a63d-a26011711510','member',0,NULL,NULL,'2027-01-06T14:56:13.236Z',0),
('01a2eb80-23c9-76fb-822e-98842867e88c','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23c8-752b-a1d4-711d3841c931','member',0,NULL,NULL,'2027-01-06T14:56:13.255Z',0),
('01a2eb80-23d7-7464-b150-2e0bc9097ea3','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23d6-7186-a22e-6d453a235a8e','member',0,NULL,NULL,'2027-01-06T14:56:13.269Z',0),
('01a2eb80-23e5-72bd-8807-05ae1a57c860','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23e4-750c-abba-c103bee0a2b8','member',0,NULL,NULL,'2027-01-06T14:56:13.283Z',0),
('01a2eb80-23f1-736c-8995-7b264b5ab87f','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23f0-74c3-b6d7-d0291508a372','member',0,NULL,NULL,'2027-01-06T14:56:13.296Z',0),
('01a2eb80-23fd-70fa-a480-d2d79c17fc47','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23fc-76c6-baa1-ca86385d8584','member',0,NULL,NULL,'2027-01-06T14:56:13.307Z',0),
('01a2eb80-2409-717e-b0c1-e9009ea37efd','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2408-76f8-b037-005cc2df77d5','member',0,NULL,NULL,'2027-01-06T14:56:13.319Z',0),
('01a2eb80-2414-75e9-a3d5-38f6281c32de','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2413-703c-9689-b7c17d018925','member',0,NULL,NULL,'2027-01-06T14:56:13.330Z',0),
('01a2eb80-241f-73fc-bfac-b5dae765979f','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-241e-7678-93b4-5962a517029d','member',0,NULL,NULL,'2027-01-06T14:56:13.342Z',0),
('01a2eb80-242a-7059-b03d-049aafba7764','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2429-75fd-86ab-adb0678076f1','member',0,NULL,NULL,'2027-01-06T14:56:13.352Z',0),
('01a2eb80-2435-769c-8181-feaea35bd663','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2434-71dc-b622-7b3f5caa55eb','member',0,NULL,NULL,'2027-01-06T14:56:13.363Z',0),
('01a2eb80-243e-776c-afb5-e6cd81e3a48f','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-243e-776c-afb5-e081c5da79c1','member',0,NULL,NULL,'2027-01-06T14:56:13.373Z',0),
('01a2eb80-244b-73ee-9eb2-362e6fb55151','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-244a-72b9-9ebf-51f6dc6aecd3','member',0,NULL,NULL,'2027-01-06T14:56:13.386Z',0),
('01a2eb80-2455-7429-962a-05263b64e513','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2454-705e-ba4a-64d7602122c6','member',0,NULL,NULL,'2027-01-06T14:56:13.395Z',0),
('01a2eb80-245f-743f-9084-6a898ef1ec54','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-245e-72f6-8a18-5c4b0a2f6160','member',0,NULL,NULL,'2027-01-06T14:56:13.405Z',0),
('01a2eb80-2469-76fb-85c2-369dd509e2ce','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2468-73f9-a5ba-0ac49d51ffdd','member',0,NULL,NULL,'2027-01-06T14:56:13.415Z',0);
insert into "timers" values
('01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','roundClosed','','2027-01-10T19:00:00.000Z'),
('01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','orderReminder','','2027-01-09T19:00:00.000Z'),
('01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','orderConfirmation','01a2eb80-23b5-7539-a63d-a26011711510','2027-01-06T14:58:13.456Z'),
('01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','orderConfirmation','01a2eb80-23c8-752b-a1d4-711d3841c931','2027-01-06T14:58:13.463Z'),
('01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','orderConfirmation','01a2eb80-23d6-7186-a22e-6d453a235a8e','2027-01-06T14:58:13.468Z'),
('01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','orderConfirmation','01a2eb80-23e4-750c-abba-c103bee0a2b8','2027-01-06T14:58:13.472Z'),
('01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','orderConfirmation','01a2eb80-23f0-74c3-b6d7-d0291508a372','2027-01-06T14:58:13.478Z'),
('01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','orderConfirmation','01a2eb80-23fc-76c6-baa1-ca86385d8584','2027-01-06T14:58:13.481Z'),
('01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','orderConfirmation','01a2eb80-2408-76f8-b037-005cc2df77d5','2027-01-06T14:58:13.485Z'),
('01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','orderConfirmation','01a2eb80-2413-703c-9689-b7c17d018925','2027-01-06T14:58:13.489Z'),
('01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','orderConfirmation','01a2eb80-241e-7678-93b4-5962a517029d','2027-01-06T14:58:13.492Z'),
('01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','orderConfirmation','01a2eb80-2429-75fd-86ab-adb0678076f1','2027-01-06T14:58:13.496Z'),
('01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','orderConfirmation','01a2eb80-2434-71dc-b622-7b3f5caa55eb','2027-01-06T14:58:13.500Z'),
('01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','orderConfirmation','01a2eb80-243e-776c-afb5-e081c5da79c1','2027-01-06T14:58:13.503Z'),
('01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','orderConfirmation','01a2eb80-2383-73be-af30-cc0ba420bf94','2027-01-06T14:58:13.505Z'),
('01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','unusedPrintFile','01a2eb80-252e-7063-ac72-e29391c16e2e','2027-01-07T14:56:13.697Z'),
('01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','pollCloses','01a2eb80-25e0-7669-b258-a33da5c2e86d','2027-01-15T14:56:13.790Z'),
('01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','unusedPrintFile','01a2eb80-2611-728f-bc5d-e582da24055a','2027-01-07T14:56:13.879Z'),
('01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','pollCloses','01a2eb80-26b8-73ac-ac0f-16107a3b1fb5','2027-01-09T14:56:14.006Z'),
('01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','unusedDocument','01a2eb80-2935-7276-899c-f04f65998a9b','2027-01-07T14:56:14.647Z'),
('01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','reports','','2027-01-06T15:06:15.219Z');
insert into "rateCounts" values
('GnQuC9OmQymcuKbFPtiOeam2UBS5dAVmdNHxFyqmRho',0,'2027-01-06T15:06:13.167Z'),
('V5cfQL-69ND00vzTlZdti9efKIYiZ7_JUoxnWlq8FFE',0,'2027-01-06T15:06:13.167Z'),
('R-xNI-egpv_9Enygdyk61Z6pNN8JAJWBdiVn6VCMV4Y',0,'2027-01-06T15:06:13.167Z'),
('4FWGThcbH_3UNCMK33wFCTKVidXD5BC99qK9yM5inuA',0,'2027-01-06T15:06:13.212Z'),
('1OBGc3Yl8GwXjivAHoyTeCE-fKEfESmYp41q-nvJs1s',0,'2027-01-06T15:06:13.212Z'),
('Tdg7Xr4MAIx9FCIgxkWX8cmEnau6T13MCjZfrp2SL1Y',0,'2027-01-06T15:06:13.231Z'),
('flgxPipKzxgXNBLu06Qx-jqPjVnKXhR271IDyu6YZJc',0,'2027-01-06T15:06:13.231Z'),
('MkHNxKSm_V6eLBL7p-jfG1aTvZ_MGva3nKzJXrNZkJw',0,'2027-01-06T15:06:13.251Z'),
('TJQKdWedE46TG64j6kBjk8zlVocFqL_6l30uR7pTFFA',0,'2027-01-06T15:06:13.251Z'),
('ISHe_y9T-hIFEWQypo5P-f1XOUHC0Oj0vGX8NJ649ac',0,'2027-01-06T15:06:13.266Z'),
('vizu3WzkHV9Zd24nwTKxuBbEor8lPr0D2WLChIzjR4s',0,'2027-01-06T15:06:13.266Z'),
('xoydENlH-9xyfqZVBxIryZUVJTz5ZoAdGT-2hYkpf_k',0,'2027-01-06T15:06:13.279Z'),
('Gd4M7NV1VrahkSFmp6FKQTWCRCPEz9JUncehUBCvsLo',0,'2027-01-06T15:06:13.279Z'),
('W5jJfb_bhMGnQq14MSWc6kzD6LjwFyHEcnA5kL8AnM4',0,'2027-01-06T15:06:13.292Z'),
('PLGxuAEbJCdosgiENZhIgfBH7R7_9JLNBV2t-_ZjzJo',0,'2027-01-06T15:06:13.292Z'),
('CIq4t4s8wV1h9aSvR5BQNTzwfckqxHJHYi7s9jrmYFo',0,'2027-01-06T15:06:13.304Z'),
('kyRaj5ckqHFPSkwloxCHENMYGK50uD7d6peaDjeTn2o',0,'2027-01-06T15:06:13.304Z'),
('bvedUXyOixqJWQckPFQ7EljrAeN8n7xaBL5vIoXIfLI',0,'2027-01-06T15:06:13.316Z'),
('oGdpVg3O0Hi--mqFWdkhnDmtPQ0K06FRlXKQiadB4CE',0,'2027-01-06T15:06:13.316Z'),
('G69A84Jn2t7rCEc2ajjYIOrK9hVwtm81hQYNrkR4bGE',0,'2027-01-06T15:06:13.327Z'),
('-Ozv14DEtoFYghZFNK-Q3Fruvg4Xx1TtPYTUV4Ylbfg',0,'2027-01-06T15:06:13.327Z'),
('Fa24aG0a3FOoeMWfB3rX-5ZmlXd8exJVUM0eMnBHSSU',0,'2027-01-06T15:06:13.339Z'),
('mF0_HIibhrB-MlOCr1rxTK-4F5XJ3YpTwuNatVvEBn4',0,'2027-01-06T15:06:13.339Z'),
('CiMf6AYoCsULnH22aITP2wToA5-t6pWb-vIuPl6BWwo',0,'2027-01-06T15:06:13.350Z'),
('EhvYLg6c9y7AoJt6Sa5Xp9XDeong74T4dUdYJIyzNCQ',0,'2027-01-06T15:06:13.350Z'),
('9K74M1CrdOoKDScB9ZBjfnzam5YDVXEww-upLq5XMPk',0,'2027-01-06T15:06:13.360Z'),
('gaCjP2bLJRFRlKykdxarMcVSvk0u8kkpzF4lWFJJoH4',0,'2027-01-06T15:06:13.360Z'),
('1xmUDH_oXphi6AsbaVIQwk_ACZJNnD0rBjKptEF05oI',0,'2027-01-06T15:06:13.370Z'),
('0yx5JP9xnGzawzc87j5sW8wnm07_fWlGx2Z2liqnQb0',0,'2027-01-06T15:06:13.370Z'),
('Eiu2SlT2BjBmR55StAr51HC9rsyG9dPZDJL6zEF9P10',0,'2027-01-06T15:06:13.383Z'),
('gIf3nhBQVX0cy0SyIyy2kMJd2gDjse4be7nDBhx6ut8',0,'2027-01-06T15:06:13.383Z'),
('8CDSillSSsaLCR2NRXdXu6eiDYMTsorcJfeYENAjKrY',0,'2027-01-06T15:06:13.393Z'),
('0vN_IiPFWR25EbB9tKjyQTaDeDU_CNhLZrB21ZTvy4E',0,'2027-01-06T15:06:13.393Z'),
('tgdb7bwL3NmrKXyVREzZ2FZyM4-Fr1wdAqZErKWluRg',0,'2027-01-06T15:06:13.403Z'),
('lyL8bGeAdS_-mZY9UZA0wJR7aOR7_oQKPaabeNVwcVs',0,'2027-01-06T15:06:13.403Z'),
('RxTuPpWAwGZHlM1SIiqTSKraqeFJPuwlgmW-mnLYNdg',0,'2027-01-06T15:06:13.413Z'),
('aHf0K7vEdw5DtvqfnWft6q0yumh-y10enGvFjPL2Nck',0,'2027-01-06T15:06:13.413Z'),
('cMwBaJEXuF3scoyRNOhrv27kXWi-N0x7MhTnOODsQrU',0,'2027-01-06T15:06:13.422Z'),
('E2rtzZo8-ex6zttrYdtvPkI5bdAcYG70vHB44j0TDV0',0,'2027-01-06T15:06:13.422Z'),
('q9U_Nm3THOBL2OhT0g3JU-4PfwoIZ_pLxN1C4EI2XxU',1,'2027-01-06T15:56:13.444Z'),
('Hhi92MLOaxfK0YKbqXoSYS8DNpORvzkKAlvJmohrQFU',2,'2027-01-07T14:56:13.883Z'),
('i1_WjYVp7pWAZKni1bB3i2o4E646r_sZXgLR8IY-A5I',2,'2027-01-07T14:56:15.202Z');
insert into "clothingItems" values
('01a2eb80-2478-74cd-8953-4639bdca893a','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','Hoodie','hoodie',3490,'[{"id":"PIvK6Vc3","name":"XS","swatch":null,"unavailable":false},{"id":"OsL3YLfx","name":"S","swatch":null,"unavailable":false},{"id":"Mx8CPZ40","name":"M","swatch":null,"unavailable":false},{"id":"WaI0P9FM","name":"L","swatch":null,"unavailable":false},{"id":"H9RbiPFu","name":"XL","swatch":null,"unavailable":false},{"id":"q9Ks1hjE","name":"XXL","swatch":null,"unavailable":false,"surchargeCents":300},{"id":"SOPPMm0y","name":"3XL","swatch":null,"unavailable":false,"surchargeCents":300}]','[{"id":"G3Tu-zxw","name":"Navy","swatch":"#1f2c4d","unavailable":false},{"id":"p7o_SoZD","name":"Black","swatch":"#1b1b1f","unavailable":false},{"id":"ZWvhbvFO","name":"Burgundy","swatch":"#6e1f32","unavailable":false},{"id":"Fcy7E1lh","name":"Sage","swatch":"#a9bba0","unavailable":false},{"id":"BDwkz53J","name":"White","swatch":"#fafafa","unavailable":false}]','Unisex and roomy. Between two sizes, take the smaller.','HD-280','Motto on the front, all names on the back',25,0,1,2,'01a2eb80-2393-72db-8e9c-80e8c0dc2960','01a2eb80-247e-7001-a38e-62adee3561a5','{"label":"Nickname on the sleeve","maxLength":12,"surchargeCents":350}','{"unit":"cm","rows":[{"size":"XS","chest":"49","length":"64"},{"size":"S","chest":"53","length":"67"},{"size":"M","chest":"57","length":"70"},{"size":"L","chest":"61","length":"73"},{"size":"XL","chest":"65","length":"76"},{"size":"XXL","chest":"69","length":"79"},{"size":"3XL","chest":"73","length":"82"}]}',0,NULL),
('01a2eb80-247d-72ad-9495-cde75b964beb','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','T-shirt','tShirt',1490,'[{"id":"9i_namWa","name":"XS","swatch":null,"unavailable":false},{"id":"jyy5U3Qg","name":"S","swatch":null,"unavailable":false},{"id":"LxpYiM4a","name":"M","swatch":null,"unavailable":false},{"id":"WQIunXdg","name":"L","swatch":null,"unavailable":false},{"id":"696mlsye","name":"XL","swatch":null,"unavailable":false},{"id":"p9Xja5ii","name":"XXL","swatch":null,"unavailable":false},{"id":"aDby--UV","name":"3XL","swatch":null,"unavailable":false}]','[{"id":"tn8evBGJ","name":"White","swatch":"#fafafa","unavailable":false},{"id":"_1kEf0Wb","name":"Black","swatch":"#1b1b1f","unavailable":false},{"id":"MRj8POET","name":"Sky blue","swatch":"#a6cbe8","unavailable":false}]','Organic cotton, regular fit.','TS-150','Motto on the front',25,0,2,1,'01a2eb80-2393-72db-8e9c-80e8c0dc2960','01a2eb80-247e-7001-a38e-62adee3561a5',NULL,NULL,0,NULL),
('01a2eb80-2481-7252-82ef-9ec96ec31997','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','Tote bag','bag',650,'[{"id":"ZgHRzuPa","name":"One size","swatch":null,"unavailable":false}]','[{"id":"mecnFIp9","name":"Natural","swatch":"#f1e9d6","unavailable":false},{"id":"uOAg20G2","name":"Black","swatch":"#1b1b1f","unavailable":false}]','','BG-101','',NULL,0,3,1,'01a2eb80-2393-72db-8e9c-80e8c0dc2960',NULL,NULL,NULL,0,NULL);
insert into "roundChanges" values
('01a2eb80-2485-70ee-84d1-0c26f5e20e07','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2383-73be-af30-cc0ba420bf94','opened','2027-01-10T19:00:00.000Z','2027-01-06T14:56:13.444Z','01a2eb80-2393-72db-8e9c-80e8c0dc2960');
insert into "guests" values
('01a2eb80-24c4-7608-b4bf-7faf61df6b4e','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','Katrin','Lehmann');
insert into "orders" values
('01a2eb80-2491-72e7-892b-7474487ac387','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23b5-7539-a63d-a26011711510',NULL,NULL,'01a2eb80-2478-74cd-8953-4639bdca893a','OsL3YLfx','G3Tu-zxw',1,'active',3840,1,'2027-01-06T14:56:13.456Z','Lenchen',0),
('01a2eb80-2495-715f-a7bd-665a159cf438','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23b5-7539-a63d-a26011711510',NULL,NULL,'01a2eb80-247d-72ad-9495-cde75b964beb','jyy5U3Qg','tn8evBGJ',1,'active',1490,1,'2027-01-06T14:56:13.461Z',NULL,0),
('01a2eb80-2498-76ab-8056-d9ca10b6434a','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23c8-752b-a1d4-711d3841c931',NULL,NULL,'01a2eb80-2478-74cd-8953-4639bdca893a','Mx8CPZ40','ZWvhbvFO',1,'active',3490,1,'2027-01-06T14:56:13.463Z',NULL,0),
('01a2eb80-249a-719f-aa18-b65b61557441','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23c8-752b-a1d4-711d3841c931',NULL,NULL,'01a2eb80-2481-7252-82ef-9ec96ec31997','ZgHRzuPa','mecnFIp9',1,'active',650,1,'2027-01-06T14:56:13.466Z',NULL,0),
('01a2eb80-249c-7588-a145-d9fb6bf50489','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23d6-7186-a22e-6d453a235a8e',NULL,NULL,'01a2eb80-2478-74cd-8953-4639bdca893a','WaI0P9FM','p7o_SoZD',1,'active',3490,1,'2027-01-06T14:56:13.468Z',NULL,0),
('01a2eb80-249e-7739-9a34-07d50b8ff5cb','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23d6-7186-a22e-6d453a235a8e',NULL,NULL,'01a2eb80-247d-72ad-9495-cde75b964beb','WQIunXdg','_1kEf0Wb',1,'active',1490,1,'2027-01-06T14:56:13.470Z',NULL,0),
('01a2eb80-24a0-72fb-a93a-ca76c203a31c','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23e4-750c-abba-c103bee0a2b8',NULL,NULL,'01a2eb80-2478-74cd-8953-4639bdca893a','PIvK6Vc3','Fcy7E1lh',1,'active',3490,1,'2027-01-06T14:56:13.472Z',NULL,0),
('01a2eb80-24a2-7038-a245-228031ee6919','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23e4-750c-abba-c103bee0a2b8',NULL,NULL,'01a2eb80-247d-72ad-9495-cde75b964beb','9i_namWa','tn8evBGJ',1,'active',1490,1,'2027-01-06T14:56:13.474Z',NULL,0),
('01a2eb80-24a4-7163-846c-08f6886e80a4','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23e4-750c-abba-c103bee0a2b8',NULL,NULL,'01a2eb80-2481-7252-82ef-9ec96ec31997','ZgHRzuPa','mecnFIp9',1,'active',650,1,'2027-01-06T14:56:13.476Z',NULL,0),
('01a2eb80-24a7-7604-8b34-02c430e219b6','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23f0-74c3-b6d7-d0291508a372',NULL,NULL,'01a2eb80-2478-74cd-8953-4639bdca893a','H9RbiPFu','G3Tu-zxw',1,'active',3840,1,'2027-01-06T14:56:13.478Z','Käpt’n Finn',0),
('01a2eb80-24a9-722d-bafc-ccaa2d9d28b7','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23fc-76c6-baa1-ca86385d8584',NULL,NULL,'01a2eb80-2478-74cd-8953-4639bdca893a','OsL3YLfx','Fcy7E1lh',1,'active',3490,1,'2027-01-06T14:56:13.481Z',NULL,0),
('01a2eb80-24ab-72e3-8289-43abaa6d2045','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23fc-76c6-baa1-ca86385d8584',NULL,NULL,'01a2eb80-2481-7252-82ef-9ec96ec31997','ZgHRzuPa','uOAg20G2',1,'active',650,1,'2027-01-06T14:56:13.483Z',NULL,0),
('01a2eb80-24ad-74b6-ade9-c8f184f23997','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2408-76f8-b037-005cc2df77d5',NULL,NULL,'01a2eb80-2478-74cd-8953-4639bdca893a','WaI0P9FM','G3Tu-zxw',1,'active',3490,1,'2027-01-06T14:56:13.485Z',NULL,0),
('01a2eb80-24b0-7430-8fc3-9b5f31a283df','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2408-76f8-b037-005cc2df77d5',NULL,NULL,'01a2eb80-247d-72ad-9495-cde75b964beb','WQIunXdg','MRj8POET',1,'active',1490,1,'2027-01-06T14:56:13.487Z',NULL,0),
('01a2eb80-24b2-732d-8104-884ee1d4ce10','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2413-703c-9689-b7c17d018925',NULL,NULL,'01a2eb80-2478-74cd-8953-4639bdca893a','Mx8CPZ40','G3Tu-zxw',1,'active',3490,1,'2027-01-06T14:56:13.489Z',NULL,0),
('01a2eb80-24b4-75df-ba2d-46f545777147','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-241e-7678-93b4-5962a517029d',NULL,NULL,'01a2eb80-2478-74cd-8953-4639bdca893a','q9Ks1hjE','p7o_SoZD',1,'active',3790,1,'2027-01-06T14:56:13.492Z',NULL,0),
('01a2eb80-24b6-74d1-bfb0-b2962c21d929','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-241e-7678-93b4-5962a517029d',NULL,NULL,'01a2eb80-247d-72ad-9495-cde75b964beb','p9Xja5ii','tn8evBGJ',1,'active',1490,1,'2027-01-06T14:56:13.494Z',NULL,0),
('01a2eb80-24b8-715f-8e63-db0ed96da3b3','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2429-75fd-86ab-adb0678076f1',NULL,NULL,'01a2eb80-2478-74cd-8953-4639bdca893a','Mx8CPZ40','ZWvhbvFO',1,'active',3490,1,'2027-01-06T14:56:13.496Z',NULL,0),
('01a2eb80-24ba-7075-af58-eb252b09d1a6','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2429-75fd-86ab-adb0678076f1',NULL,NULL,'01a2eb80-2481-7252-82ef-9ec96ec31997','ZgHRzuPa','mecnFIp9',1,'active',650,1,'2027-01-06T14:56:13.498Z',NULL,0),
('01a2eb80-24bd-7191-8128-49a503e0620b','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2434-71dc-b622-7b3f5caa55eb',NULL,NULL,'01a2eb80-2478-74cd-8953-4639bdca893a','WaI0P9FM','G3Tu-zxw',1,'active',3490,1,'2027-01-06T14:56:13.500Z',NULL,0),
('01a2eb80-24bf-766b-8579-b8ca5a746826','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-243e-776c-afb5-e081c5da79c1',NULL,NULL,'01a2eb80-247d-72ad-9495-cde75b964beb','LxpYiM4a','MRj8POET',1,'active',1490,1,'2027-01-06T14:56:13.503Z',NULL,0),
('01a2eb80-24c1-7032-a2aa-281de276164b','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2383-73be-af30-cc0ba420bf94',NULL,NULL,'01a2eb80-2478-74cd-8953-4639bdca893a','WaI0P9FM','G3Tu-zxw',1,'active',3490,1,'2027-01-06T14:56:13.505Z',NULL,0),
('01a2eb80-24c3-76af-8a22-b0b90ac13c49','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd',NULL,'01a2eb80-24c4-7608-b4bf-7faf61df6b4e','01a2eb80-2383-73be-af30-cc0ba420bf94','01a2eb80-2478-74cd-8953-4639bdca893a','Mx8CPZ40','G3Tu-zxw',1,'active',3490,1,'2027-01-06T14:56:13.507Z',NULL,0);
insert into "mottos" values
('de-abidas','ABIdas','{years} Jahre Hürdenlauf in Jogginghose.
Drei schiefe Neonstriche laufen die Ärmel hinunter, wie eben erst markiert.
Anspielung auf Adidas.','["brands","sport"]','de',1,'["Adidas","Sneaker","Streetwear","Sportmarke","Trainingsanzug","Schuhe","cool","lässig"]',1,1),
('de-abiletten','ABIletten','{years} Jahre durchgeschlappt.
Zwei gestreifte Badeschlappen mit Tennissocken stehen verlassen vor dem Schultor.
Anspielung auf die Adilette.','["brands","selfMockery"]','de',1,'["Adiletten","Badelatschen","Adilette","Adidas","Schlappen","Socken","chillen","Sommer","chill","entspannt","summer","lustig","witzig","Humor","funny"]',1,1),
('de-abicetamol','ABIcetamol','{years} Jahre Kopfschmerzen. Jetzt wirkt''s.
Eine Tablettenschachtel mit Blister, im Beipackzettel stehen die Namen als Wirkstoffe.','["brands","science"]','de',0,'["Paracetamol","Medizin","Tablette","Apotheke","Kopfschmerzen","Medikament","medicine","lustig","witzig","Humor","funny"]',1,1),
('de-abiprofen','ABIprofen','{years} Jahre, und der Tiefschlaf war nur eine Nebenwirkung.
Eine Packung mit dem Aufdruck „{year} mg akut“, die Kurse als Nebenwirkungen.','["brands","science"]','de',0,'["Ibuprofen","Medizin","Tablette","Apotheke","Arzt","Kater","medicine","doctor","lustig","witzig","Humor","funny"]',1,1),
('de-abikea','ABIKEA','{years} Jahre ohne Anleitung. Hält trotzdem.
Eine wortlose Aufbauanleitung für das Zeugnis, bei der am Ende drei Schrauben übrig sind.
Anspielung auf IKEA.','["brands","selfMockery"]','de',1,'["IKEA","Schweden","Möbel","Handwerk","Umzug","Köttbullar","Handwerker","Ausbildung","lustig","witzig","Humor","funny"]',1,1),
('de-abizon-prime','ABIzon Prime','Lieferzeit: {years} Jahre.
Kartonbrauner Hoodie mit Paketband und einer Sendungsverfolgung seit der Einschulung.
Anspielung auf Amazon.','["brands","tech"]','de',1,'["Amazon","Paket","Shopping","Lieferung","DHL","Post","lustig","witzig","Humor","funny"]',1,1),
('de-deutsche-abi-bahn','Deutsche ABI-Bahn','Ankunft nach {years} Jahren. Wir bitten um Entschuldigung.
Eine blaue Anzeigetafel mit allen Namen, Zielen und Verspätungsgründen.
Anspielung auf die Deutsche Bahn.','["brands","travel"]','de',1,'["Deutsche Bahn","DB","Zug","Verspätung","ICE","Bahnhof","Deutschlandticket","train","Bahn","late","zu spät","lustig","witzig","Humor","funny"]',0,1),
('de-saenk-ju-for-traevelling','Sänk ju for trävelling','Nach {years} Jahren: Dieser Jahrgang endet hier.
Ein roter Streifen läuft um den weißen Hoodie, vorn steht „Bitte alle aussteigen“.
Anspielung auf die Deutsche Bahn.','["brands","travel"]','de',1,'["Deutsche Bahn","Zug","Endstation","Durchsage","Englisch","Realschule","train","Bahn","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-just-do-abi','Just do ABI','{years} Jahre „mach ich morgen“.
Ein Korrekturhaken in Rotstift, groß wie ein Sportlogo.
Anspielung auf Nike.','["brands","sport"]','de',1,'["Nike","Sneaker","Haken","minimalistisch","Realschule","Motivation","minimalist","schlicht","simple","kurz","Abschluss","Mittlere Reife","cool","lässig"]',1,1),
('de-mcabi','McABI','{years} Jahre Warteschlange. Unsere Nummer wird aufgerufen.
Eine rote Pommestüte voller Bleistifte, der Kassenbon listet die Namen.
Anspielung auf McDonald''s.','["brands","food"]','de',1,'["McDonalds","Burger","McDonald''s","Pommes","Fast Food","Mäcces","Happy Meal","fries","Kartoffel","Junkfood","lustig","witzig","Humor","funny"]',1,1),
('de-abi-meal','ABI Meal','{years} Jahre nur wegen der Überraschung am Ende.
Eine rote Pappbox mit Henkeln und Lächeln, jede Person ist eine Sammelfigur.
Anspielung auf das Happy Meal.','["brands","food"]','de',1,'["McDonalds","Fast Food","Happy Meal","Burger","Nuggets","Kindheit","Junkfood","childhood","Kindheitshelden","lustig","witzig","Humor","funny"]',0,1),
('de-red-abi','Red ABI','{years} Jahre wach. Jetzt kommen die Flügel.
Eine blau-silberne Dose mit Flügeln aus Karteikarten.
Anspielung auf Red Bull.','["brands","food"]','de',1,'["Energy Drink","Koffein","Red Bull","Dose","Monster","wach","cool","lässig"]',0,1),
('de-abitella','ABItella','{years} Jahre geschmiert, am Ende alles rausgekratzt.
Ein leer gekratztes Glas mit der Stufe als Zutatenliste: „Kann Spuren von Wissen enthalten“.
Anspielung auf Nutella.','["brands","food"]','de',1,'["Nutella","Schokolade","Frühstück","Brot","süß","chocolate","breakfast","cute","niedlich","lustig","witzig","Humor","funny"]',1,1),
('de-abi-sport','ABI Sport','{years} Jahre geknickt, nie gebrochen.
Ein Turm bunter Schokoquadrate, jeder Kurs ist eine eigene Sorte.
Anspielung auf Ritter Sport.','["brands","food"]','de',1,'["Schokolade","Süßigkeiten","Ritter Sport","Milka","bunt","chocolate","candy","sweets","lustig","witzig","Humor","funny"]',0,1),
('de-abibucks','ABIbucks','{years} Jahre, und unser Name ist immer noch falsch geschrieben.
Ein grünes Rundlogo mit müder Nixe, vorn der eigene Name in Filzstift.
Anspielung auf Starbucks.','["brands","food"]','de',1,'["Kaffee","Café","Starbucks","Latte","Becher","coffee","lustig","witzig","Humor","funny"]',1,1),
('de-abi-nord-abi-sued','ABI Nord, ABI Süd','Nach {years} Jahren: Alles muss raus.
Ein Discounterprospekt, in dem jede Person ein Angebot der Woche ist.
Anspielung auf Aldi.','["brands"]','de',1,'["Aldi","Supermarkt","Discounter","Lidl","einkaufen","Angebot","Kasse","lustig","witzig","Humor","funny"]',0,1),
('de-abi-lohnt-sich','ABI lohnt sich','Wir schließen Kasse {yy} für Sie.
Blau, Gelb und Rot wie eine Einkaufstüte, hinten ein meterlanger Bon.
Anspielung auf Lidl.','["brands"]','de',1,'["Lidl","Supermarkt","Discounter","Edeka","Rewe","Kassenbon","lustig","witzig","Humor","funny"]',0,1),
('de-abirando','ABIrando','{years} Jahre unterwegs. Kalt und durchgeschüttelt, aber geliefert.
Ein oranger Würfelrucksack auf dem Rücken, die Route endet am Schultor.
Anspielung auf Lieferando.','["brands","food"]','de',1,'["Lieferdienst","Pizza","Lieferando","bestellen","Fahrrad","App","cycling","lustig","witzig","Humor","funny"]',0,1),
('de-abi-kleinanzeigen','ABI Kleinanzeigen','{years} Jahre Wissen, kaum benutzt. Was letzte Preis?
Eine Anzeige mit unscharfem Foto vom Mathebuch: zu verschenken, nur Abholung.
Anspielung auf Kleinanzeigen.','["brands","tech"]','de',1,'["eBay","Vinted","Kleinanzeigen","Secondhand","Flohmarkt","Meme","lustig","witzig","Humor","funny"]',0,1),
('de-abibnb','ABIbnb','{years} Jahre gewohnt. Kein WLAN, Gastgeber laut. Zwei Sterne.
Die Schule als Unterkunftsanzeige mit echten Gästebewertungen zu WLAN, Heizung und Frühstück.
Anspielung auf Airbnb.','["brands","travel"]','de',1,'["Airbnb","Hotel","Bewertung","Urlaub","Check-out","holiday","vacation","Ferien","lustig","witzig","Humor","funny"]',0,1),
('de-abi-tuev','ABI-TÜV','{years} Jahre geprüft. Mit leichten Mängeln bestanden.
Eine Prüfplakette auf der Brust, hinten der Mängelbericht der Stufe.
Anspielung auf den TÜV.','["brands","selfMockery"]','de',1,'["TÜV","Auto","Werkstatt","Führerschein","Prüfung","car","fahren","lustig","witzig","Humor","funny"]',0,1),
('de-yippie-jaja-yippie-abi','Yippie jaja, yippie ABI','{years} Jahre Baustelle. Projekt fertig.
Oranger Arbeitshoodie mit Zollstock am Ärmel und Farbspritzern.
Anspielung auf Hornbach.','["brands"]','de',1,'["Baumarkt","Handwerk","Hornbach","Baustelle","OBI","Werkzeug","Handwerker","Ausbildung","lustig","witzig","Humor","funny"]',0,1),
('de-stabilo','StABIlo','{years} Jahre alles markiert, nichts gemerkt.
Ein neongelber Strich quer über die Brust, hinten ist jeder Name markiert.
Anspielung auf Stabilo.','["brands","school"]','de',1,'["Textmarker","Stift","Stabilo","Neon","lernen","Lernzettel","lustig","witzig","Humor","funny"]',1,1),
('de-abicrombie-finish','ABIcrombie & Finish','{years} Jahre im Dunkeln gestanden und gut ausgesehen.
Collegebuchstaben aus Filz mit einem kleinen Elch auf der Brust.
Anspielung auf Abercrombie & Fitch.','["brands"]','de',1,'["Mode","College","Abercrombie & Fitch","2000er","Elch","fashion","Klamotten","2000s","cool","lässig"]',0,1),
('de-dolce-gabina','Dolce & GABIna','{years} Jahre Jogginghose. Jetzt Haute Couture.
Goldene Barockranken und Zitronen rahmen einen schlichten Schriftzug auf Schwarz.
Anspielung auf Dolce & Gabbana.','["brands","luxury"]','de',1,'["Dolce","Gabbana","Mode","Designer","Italien","Fashion","Laufsteg","edel"]',0,1),
('de-gut-guenstig-bestanden','Gut & Günstig bestanden','{years} Jahre. Kein Markenschnitt, schmeckt aber genauso.
Weiße Billigverpackung mit rotem Preisschild, die Namen stehen als Zutatenliste hinten.
Anspielung auf Gut & Günstig.','["brands","selfMockery"]','de',1,'["Supermarkt","Edeka","Eigenmarke","Discounter","sparen","Schnitt","lustig"]',0,1),
('de-too-good-to-stay','Too Good To Stay','{years} Jahre im Regal. Kurz vor Ladenschluss gerettet.
Eine braune Überraschungstüte, aus der Zeugnisrollen ragen, Schrift in Petrol.
Anspielung auf Too Good To Go.','["brands","freedom"]','de',1,'["Too Good To Go","App","Tüte","retten","nachhaltig","selbstbewusst","cool"]',0,1),
('de-heute-abi-spaeter-zahlen','Heute ABI, später zahlen','{years} Jahre alles aufgeschoben. Die Rechnung kommt im Studium.
Ein rosa Bezahlknopf, darunter ein Ratenplan mit allen Fächern.
Anspielung auf Klarna.','["brands","tech"]','de',1,'["Klarna","Raten","Shopping","Schulden","aufschieben","App","lustig"]',0,1),
('de-habibi','HABIbi','{years} Jahre. Aus Fremden wurde Familie.
Ein großes Herz aus dem Wort „Freundschaft“ in allen Sprachen, die in der Stufe gesprochen werden.','["farewell"]','de',0,'["Habibi","Freundschaft","Liebe","Familie","arabisch","Vielfalt","Herz","multikulti","friendship","Freunde","friends","love","family","diversity","emotional","schön","herzlich","sentimental","heartfelt"]',1,1),
('de-habi-end','HABI End','{years} Jahre Drama, und dann das.
Eine Schlusstafel wie im Stummfilm, hinter der die Stufe in den Sonnenuntergang radelt.','["farewell","film"]','de',0,'["Happy End","Ende","Sonnenuntergang","Liebesfilm","ending","Finale","Schluss","sunset","emotional","schön","herzlich","sentimental","heartfelt"]',1,1),
('de-abischied','ABIschied','{years} Jahre wollten wir weg. Und jetzt das.
Ein Taschentuch mit gestickten Initialen winkt aus einem Zugfenster.','["farewell"]','de',0,'["Tränen","traurig","vermissen","Tschüss","letzter Schultag","tears","weinen","sad","Wehmut","wehmütig","bittersüß","tiefgründig","goodbye","bye","farewell","Lebewohl","emotional","schön","herzlich","sentimental","heartfelt"]',1,1),
('de-abi-ever-after','ABI ever after','{years} Jahre, und wir würden uns wieder nebeneinandersetzen.
Goldene Schreibschrift auf einem Märchenbuchdeckel, die Namen als Ranke.','["farewell","literature"]','de',0,'["Märchen","Happy End","für immer","Romantik","Hochzeit","fairy tale","romance","romantisch","romantic","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-das-waren-die-guten-alten-zeiten','Das waren die guten alten Zeiten','Und wir waren dabei.
Eine Wand aus Sofortbildern, jedes von Hand beschriftet.','["farewell"]','de',0,'["Erinnerungen","Nostalgie","Polaroid","Foto","Realschule","ohne Wortspiel","memories","nostalgia","nostalgisch","photo","Fotografie","Kamera","Abschluss","Mittlere Reife","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-morgen-um-acht','Morgen um acht?','{years} Jahre mussten wir das nie fragen.
Eine kleine Uhr über dem Herzen, hinten unser Treffpunkt als Strichzeichnung.','["farewell"]','de',0,'["Freundschaft","vermissen","Alltag","Realschule","ohne Wortspiel","friendship","Freunde","friends","Wehmut","wehmütig","bittersüß","tiefgründig","Abschluss","Mittlere Reife","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-gleicher-himmel-neue-staedte','Gleicher Himmel, neue Städte','{years} Jahre ein Ort. Jetzt überall.
Ein Sternbild verbindet die künftigen Wohnorte, darunter die Koordinaten der Schule.','["farewell","travel"]','de',0,'["Freundschaft","Sterne","Umzug","Heimat","Zukunft","Studium","friendship","Freunde","friends","stars","hometown","poetisch","tiefgründig","future","university","Uni","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-von-der-schultuete-bis-hier','Von der Schultüte bis hier','{years} Jahre, einmal geblinzelt.
Vorn das eigene Einschulungsfoto, hinten das Stufenfoto von heute.','["farewell"]','de',0,'["Einschulung","Kindheit","Grundschule","Kinderfoto","erwachsen","Realschule","childhood","Kindheitshelden","Abschluss","Mittlere Reife","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-weisst-du-noch','Weißt du noch?','{years} Jahre. So fängt ab jetzt jeder gute Abend an.
Eine golden leuchtende Kugel auf der Brust, hinten ein Filmstreifen.','["farewell"]','de',0,'["Erinnerungen","Nostalgie","Gen Z","aesthetic","Foto","memories","nostalgia","nostalgisch","modern","aktuell","trendy","photo","Fotografie","Kamera","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-auf-uns','Auf uns','{years} Jahre Zufall, der Rest ist Absicht.
Viele gezeichnete Hände stoßen an, mit Gläsern, Dosen und Trinkpäckchen.','["farewell","party"]','de',0,'["anstoßen","Zusammenhalt","Freundschaft","Gemeinschaft","Realschule","Danke","together","Team","friendship","Freunde","friends","Abschluss","Mittlere Reife","thanks","Dankbarkeit","dankbar","grateful","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-golden-hour-yy','Golden Hour {yy}','Das schönste Licht kommt zum Schluss.
Die Stufe als Silhouette auf dem Sportplatz, der Verlauf geht von Gold zu Rosa.','["farewell"]','de',0,'["Sonnenuntergang","Sommer","aesthetic","Gold","Sonne","sunset","summer","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-ein-letzter-sommer','Ein letzter Sommer','Bevor wir alle woanders wohnen.
Fahrräder liegen am Seeufer, gedruckt wie ein verblichenes Foto.','["farewell"]','de',0,'["Sommer","See","Freunde","Nostalgie","Dorf","Heimat","summer","nostalgia","nostalgisch","hometown","poetisch","tiefgründig","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-alle-anders-alle-abi','Alle anders, alle ABI','{years} Jahre nie einig. Außer bei Entfall.
Ein Regenbogen aus den Fingerabdrücken der ganzen Stufe.','["farewell"]','de',0,'["Vielfalt","Regenbogen","Pride","Toleranz","Zusammenhalt","bunt","queer","diversity","rainbow","together","Gemeinschaft","Team","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-legenden-gehen-nie-ganz','Legenden gehen nie ganz','{years} Jahre. Die halbe Hausordnung gibt es wegen uns.
Eine Ruhmeshalle mit Goldrahmen, in jedem steht ein Name.','["farewell"]','de',0,'["Legenden","Hall of Fame","unvergessen","Helden","Realschule","legends","Abschluss","Mittlere Reife","episch","stolz","epic"]',0,1),
('de-zufaellig-klasse-absichtlich-fam','Zufällig Klasse, absichtlich Familie','{years} Jahre. Ausgesucht hätten wir''s nicht besser.
Ein handgezeichneter Sitzplan, dessen Tische sich zu einem Stammbaum verbinden.','["farewell","school"]','de',0,'["Freundschaft","Familie","Zusammenhalt","Sitzplan","emotional","Gemeinschaft","schön"]',0,1),
('de-endlich-leider','Endlich. Leider.','{years} Jahre die Tage gezählt. Jetzt fehlen sie.
Vorn steht nur „Endlich.“, hinten nur „Leider.“, kleine Serifenschrift auf Creme.','["farewell","freedom"]','de',0,'["bittersüß","Abschied","vermissen","minimalistisch","schlicht","emotional","Wehmut"]',0,1),
('de-abikalypse','ABIkalypse','{years} Jahre Weltuntergang. Wir leben noch.
Das Schulhaus als überwucherte Ruine, davor die Stufe im Gegenlicht; die Namensliste heißt „Überlebende {year}“.','["film","selfMockery"]','de',0,'["Apokalypse","Weltuntergang","Endzeit","Katastrophe","Zombie","überleben","düster","survival","survivors","Survivor","durchhalten","episch","stolz","epic"]',1,1),
('de-abivengers','ABIvengers','{years} Jahre Vorgeschichte. Das ist das Endgame.
Jeder Leistungskurs bekommt ein eigenes Heldenwappen am Ärmel, das Jahrbuch beginnt als Comicheft.
Anspielung auf Marvels Avengers.','["film"]','de',1,'["Avengers","Marvel","Superhelden","Iron Man","Thor","Hulk","Comic","Kino","superhero","Helden","movie","cinema","episch","stolz","epic"]',1,1),
('de-abitar','ABItar','{years} Jahre blaugemacht.
Leuchtend blaue Ranken wachsen über Kapuze und Schultern, das Schulhaus schwebt auf einem Felsen.
Anspielung auf Avatar.','["film","nature"]','de',1,'["Avatar","Pandora","blau","Kino","schwänzen","Science-Fiction","movie","cinema","skipping","sci-fi","lustig","witzig","Humor","funny"]',1,1),
('de-abitar-herren-der-elemente','ABItar: Herren der Elemente','Als die Schule uns am meisten brauchte, verschwanden wir.
Vier Elementzeichen für vier Prüfungsfächer, ein blauer Pfeil läuft über die Kapuze.
Anspielung auf Avatar – Der Herr der Elemente.','["film"]','de',1,'["Aang","Elemente","Anime","Zeichentrick","Feuer","Wasser","Kindheit","cartoon","Animation","fire","childhood","Kindheitshelden","episch","stolz","epic"]',0,1),
('de-fluch-der-karabik','Fluch der KarABIk','{years} Jahre ohne Kompass, und trotzdem den Schatz.
Eine angesengte Seekarte des Schulgeländes, auf der ein rotes Kreuz den Ausgang markiert.
Anspielung auf Fluch der Karibik.','["film","travel"]','de',1,'["Piraten","Jack Sparrow","Schatz","Karibik","Schiff","Totenkopf","Meer","Kino","pirate","ship","Boot","ocean","Ozean","sea","movie","cinema","episch","stolz","epic"]',1,1),
('de-abi-wan-kenobi','ABI-Wan Kenobi','{years} Jahre Padawan. Bestanden wir haben.
Eine Gestalt in Kutte hält einen leuchtenden Textmarker; das Vorwort läuft schräg in den Sternenhimmel.
Anspielung auf Star Wars.','["film"]','de',1,'["Star Wars","Jedi","Yoda","Lichtschwert","Darth Vader","Science-Fiction","Weltall","sci-fi","space","Weltraum","Universum","universe","Kosmos","episch","stolz","epic"]',1,1),
('de-abi-potter','ABI Potter','{years} Jahre auf den Brief gewartet. Er heißt Zeugnis.
Vier Hauswappen für Sprachen, Naturwissenschaften, Künste und Sport, gehalten von einer übermüdeten Eule.
Anspielung auf Harry Potter.','["film","literature"]','de',1,'["Harry Potter","Hogwarts","Zauberer","Magie","Fantasy","Eule","Gryffindor","Hexe","wizard","zaubern","magic","Zauber","witch","episch","stolz","epic"]',1,1),
('de-dobabi-ist-frei','DobABI ist frei','Die Schule hat uns ein Zeugnis geschenkt.
Eine einzelne Socke schaut aus einer Zeugnismappe, darüber zwei große Ohren.
Anspielung auf Harry Potter.','["film","freedom"]','de',1,'["Dobby","Harry Potter","Hauself","Socke","Hogwarts","lustig","witzig","Humor","funny"]',0,1),
('de-abissic-park','ABIssic Park','{years} Jahre eingezäunt. Der Strom ist aus.
Ein aufgebogenes Schultor mit Krallenspuren, darüber ein Saurierskelett im roten Kreis.
Anspielung auf Jurassic Park.','["film"]','de',1,'["Dinosaurier","Jurassic World","Jurassic Park","T-Rex","Urzeit","Ausbruch","dinosaur","Dino","escape","episch","stolz","epic"]',1,1),
('de-abi-impossible','ABI Impossible','Dieser Jahrgang löst sich in fünf Sekunden auf.
Eine Zündschnur läuft vom Ärmelbund bis zur Jahreszahl; die Steckbriefe sind Geheimakten mit geschwärzten Noten.
Anspielung auf Mission: Impossible.','["film"]','de',1,'["Mission Impossible","Agent","Mission: Impossible","Action","Spion","Geheimdienst","Tom Cruise","spy","cool","lässig"]',1,1),
('de-abi-royale','ABI Royale','{years} Jahre im Dienst. Lizenz zum Gehen.
Smokingkragen und Fliege als Frontdruck, hinten ein Agentenausweis mit der Nummer 0{yy}.
Anspielung auf James Bond in Casino Royale.','["film","luxury"]','de',1,'["James Bond","007","Agent","Casino","Poker","Smoking","Spion","spy","elegant","edel","stilvoll","classy"]',1,1),
('de-haus-des-abis','Haus des ABIs','{years} Jahre geplant. Bella ciao.
Rote Hoodies mit dem Grundriss des Sekretariats; statt Namen trägt jede Person ihre Traumstadt.
Anspielung auf Haus des Geldes.','["film"]','de',1,'["Haus des Geldes","Money Heist","Bankraub","Netflix","Serie","Maske","rot","Überfall","TV series","Fernsehen","TV show","cool","lässig"]',1,1),
('de-stranger-abi','Stranger ABI','{years} Jahre Parallelwelt. Das Tor ist zu.
Eine bunte Lichterkette buchstabiert TSCHÜSS, darunter hängt das Schulhaus kopfüber.
Anspielung auf Stranger Things.','["film"]','de',1,'["Stranger Things","Netflix","Serie","80er","Mystery","Horror","Retro","TV series","Fernsehen","TV show","80s","Achtziger","gruselig","scary","Vintage","oldschool","cool","lässig"]',1,1),
('de-how-i-met-your-abi','How I Met Your ABI','{years} Staffeln, und es wird legen… Moment… där.
Ein gelber Schirm über allen Namen; jedes Schuljahr ist im Jahrbuch eine Staffel mit Episodenführer.
Anspielung auf How I Met Your Mother.','["film"]','de',1,'["How I Met Your Mother","HIMYM","Sitcom","Serie","Barney","Freunde","TV series","Fernsehen","TV show","lustig","witzig","Humor","funny"]',1,1),
('de-game-of-abi','Game of ABI','{years} Staffeln, und diesmal ist das Ende gut.
Ein Thron aus Linealen, Zirkeln und leeren Füllern, silbern auf Anthrazit.
Anspielung auf Game of Thrones.','["film"]','de',1,'["Game of Thrones","Drachen","Thron","Serie","Fantasy","Mittelalter","House of the Dragon","dragon","TV series","Fernsehen","TV show","medieval","episch","stolz","epic"]',1,1),
('de-abiflix','ABIflix','{years} Staffeln durchgesuchtet. Keine Fortsetzung.
Der Rücken als Startseite mit Kursfotos als Kacheln und dem Knopf „Abspann überspringen“.
Anspielung auf Netflix.','["film","tech","brands"]','de',1,'["Netflix","Streaming","Serie","bingen","Couch","chillen","Fernsehen","TV series","TV show","chill","entspannt","lustig","witzig","Humor","funny"]',1,1),
('de-the-walking-abi','The Walking ABI','{years} Jahre untot zur ersten Stunde.
Schlurfende Schatten mit Rucksäcken ziehen am Saum entlang auf eine Bushaltestelle zu.
Anspielung auf The Walking Dead.','["film","selfMockery"]','de',1,'["Zombie","The Walking Dead","Horror","Serie","müde","Halloween","gruselig","scary","TV series","Fernsehen","TV show","tired","lustig","witzig","Humor","funny"]',1,1),
('de-abiwood','ABIwood','{years} Jahre so getan, als hätten wir''s verstanden. Oscar, bitte.
Weiße Riesenbuchstaben auf dem Hügel hinter der Schule, jeder Name in einem eigenen Gehwegstern.
Anspielung auf Hollywood.','["film","luxury"]','de',1,'["Hollywood","Stars","Kino","Oscar","roter Teppich","Los Angeles","Walk of Fame","Glamour","Sterne","movie","cinema","elegant","edel","stilvoll","classy"]',1,1),
('de-abigascar','ABIgascar','{years} Jahre nur gelächelt und gewinkt.
Vier Pinguine graben sich mit Mensalöffeln unter dem Schulzaun durch.
Anspielung auf Madagascar.','["film","nature"]','de',1,'["Madagascar","Pinguin","Zoo","Zeichentrick","Löwe","Ausbruch","Kindheit","penguin","Tiere","cartoon","Animation","lion","escape","childhood","Kindheitshelden","lustig","witzig","Humor","funny"]',1,1),
('de-findet-abi','Findet ABI','{years} Jahre Gedächtnis wie Dorie. Trotzdem gefunden.
Ein Wimmelbild als Korallenriff, in dem jeder Fisch einen Vornamen trägt und einer das Zeugnis versteckt.
Anspielung auf Findet Nemo.','["film","nature"]','de',1,'["Findet Nemo","Fisch","Pixar","Disney","Meer","Unterwasser","vergesslich","fish","Tiere","ocean","Ozean","sea","lustig","witzig","Humor","funny"]',1,1),
('de-abikuna-matata','ABIkuna Matata','{years} Jahre Gebrüll. Ab heute sorgenfrei.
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
('de-hasta-la-vista-abi','Hasta la vista, ABI','{years} Jahre Widerstand. Wir kommen nicht zurück.
Eine Roboterhand reckt den Daumen aus einem Meer von Arbeitsblättern.
Anspielung auf Terminator.','["film","tech"]','de',1,'["Terminator","Roboter","Action","Schwarzenegger","80er","robot","80s","Achtziger","cool","lässig"]',1,1),
('de-abitanic','ABItanic','{years} Jahre Eisberge, und alle passen auf die Tür.
Ein Dampfer umkurvt einen Eisberg aus Formeln, in jedem Bullauge stehen Initialen.','["film","history"]','de',0,'["Titanic","Schiff","Eisberg","Untergang","Meer","Liebesfilm","ship","Boot","ocean","Ozean","sea","lustig","witzig","Humor","funny"]',1,1),
('de-der-teufel-traegt-abi','Der Teufel trägt ABI','{years} Jahre Hölle, aber die Outfits saßen.
Das Jahrbuch als Modemagazin mit einer Fotostrecke der mutigsten Outfits aus Klasse 7.
Anspielung auf Der Teufel trägt Prada.','["film","luxury"]','de',1,'["Mode","Prada","Der Teufel trägt Prada","Vogue","Laufsteg","Teufel","Magazin","fashion","Klamotten","devil","elegant","edel","stilvoll","classy"]',0,1),
('de-abi-allein-zu-haus','ABI allein zu Haus','{years} Jahre Bildung, und wie geht jetzt die Waschmaschine an?
Ein Buntstift-Schlachtplan für die erste eigene Wohnung, samt Gefahrenzone Waschmaschine.
Anspielung auf Kevin – Allein zu Haus.','["film"]','de',1,'["Kevin allein zu Haus","Weihnachten","Kevin – Allein zu Haus","ausziehen","WG","erwachsen","Eltern","Christmas","parents","lustig","witzig","Humor","funny"]',0,1),
('de-barabi','BarABI','{years} Jahre in der Box. Jetzt können wir alles sein.
Eine pinke Spielzeugschachtel als Fotorahmen; auf jedem Hoodie steht „Diese BarABI ist …“.
Anspielung auf Barbie.','["film","brands"]','de',1,'["Barbie","Ken","pink","Puppe","Glitzer","Spielzeug","Kino","Girls","movie","cinema","Girlpower","Mädchen","Frauen","cool","lässig"]',1,1),
('de-abi-ist-kenough','ABI ist Kenough','Unser Job ist jetzt Strand.
Bunter Batikstoff mit weicher Flockschrift, hinten zwei neongelbe Rollschuhe.
Anspielung auf Barbie.','["film"]','de',1,'["Ken","Barbie","Strand","Batik","Meme","beach","Meer","Urlaub","Sommer","lustig","witzig","Humor","funny"]',0,1),
('de-squid-abi','Rotes Licht, grünes Licht, raus','{years} Jahre nicht bewegt, sobald sich vorne einer umdreht.
Grüne Trainingsjacke mit eigener Startnummer, die Buchstaben bestehen aus Kreis, Dreieck und Quadrat.
Anspielung auf Squid Game.','["film","games"]','de',1,'["Squid Game","Netflix","Serie","Korea","überleben","K-Drama","TV series","Fernsehen","TV show","survival","survivors","Survivor","durchhalten","cool","lässig"]',0,1),
('de-breaking-abi','Breaking ABI','{years} Jahre nur für den Stoff hier.
Zwei grüne Elementkacheln auf Schwarz, ein Wohnmobil qualmt auf dem Lehrerparkplatz.
Anspielung auf Breaking Bad.','["film","science"]','de',1,'["Breaking Bad","Chemie","Serie","Heisenberg","Labor","Netflix","chemistry","Naturwissenschaft","TV series","Fernsehen","TV show","cool","lässig"]',1,1),
('de-better-call-abi','Better Call ABI','{years} Jahre aus allem rausgeredet.
Eine grelle Anwaltsreklame in Gelb und Rot mit der Telefonnummer 0800-{year}.
Anspielung auf Better Call Saul.','["film"]','de',1,'["Anwalt","Jura","Better Call Saul","Serie","Ausreden","Gericht","Suits","TV series","Fernsehen","TV show","excuses","lustig","witzig","Humor","funny"]',0,1),
('de-abi-capone','ABI Capone','{years} Jahre dichtgehalten. Die Familie geht.
Nadelstreifen und Geigenkasten voller Karteikarten; das Stufenfoto in Sepia heißt „Die Familie“.','["film","history"]','de',0,'["Mafia","Gangster","Al Capone","Der Pate","20er","Italien","Familie","1920s","Zwanziger","Italy","italienisch","family","cool","lässig"]',1,1),
('de-pabio-escobar','PABIo Escobar','{years} Jahre mit Stoff gehandelt: Mathe, Deutsch, Englisch.
Ein Koffer voller Karteikarten unter Palmen, im Stil eines Fahndungsfotos.
Anspielung auf Narcos.','["film"]','de',1,'["Narcos","Kartell","Gangster","Mafia","Kolumbien","Serie","TV series","Fernsehen","TV show","frech","provokant","lustig","cheeky"]',1,1),
('de-prison-abi','Prison ABI','{years} Jahre den Ausbruch geplant.
Der Schulgrundriss läuft als Tattoo über beide Ärmel.
Anspielung auf Prison Break.','["film","freedom"]','de',1,'["Prison Break","Gefängnis","Ausbruch","Serie","Tattoo","prison","Knast","jail","escape","TV series","Fernsehen","TV show","cool","lässig"]',1,1),
('de-gossip-abi','Gossip ABI','Ihr wisst, ihr werdet uns vermissen. XOXO
Eine Eilmeldung auf einem Klapphandy, dazu ein Kussmund auf dem Ärmel.
Anspielung auf Gossip Girl.','["film","luxury"]','de',1,'["Gossip Girl","Serie","New York","Klatsch","Drama","2000er","Girls","TV series","Fernsehen","TV show","2000s","Girlpower","Mädchen","Frauen","frech","provokant","lustig","cheeky"]',0,1),
('de-greys-abitomy','Grey''s ABItomy','{years} Staffeln Notaufnahme. Alle durchgekommen.
Ein Hoodie in OP-Blau mit gedrucktem Stethoskop und Namensschild.
Anspielung auf Grey''s Anatomy.','["film","science"]','de',1,'["Arzt","Medizin","Grey''s Anatomy","Krankenhaus","Serie","Pflege","doctor","medicine","TV series","Fernsehen","TV show","lustig","witzig","Humor","funny"]',1,1),
('de-abigerton','ABIgerton','Geneigte Leserschaft, die Saison ist beendet.
Blauregen umrankt ein Gesellschaftsblatt, das über jede Person ein Gerücht kennt.
Anspielung auf Bridgerton.','["film","luxury"]','de',1,'["Bridgerton","Netflix","Serie","Ball","Adel","Romantik","Abiball","TV series","Fernsehen","TV show","romance","romantisch","romantic","prom","Abschlussball","elegant","edel","stilvoll","classy"]',0,1),
('de-spongeabi','SpongeABI','{years} Jahre aufgesaugt, in einer Nacht ausgewrungen.
Gelber Hoodie mit Schwammlöchern, hinten die Tafel „Eine Ewigkeit später“.
Anspielung auf SpongeBob.','["film"]','de',1,'["SpongeBob","Schwammkopf","Bikini Bottom","Patrick","Zeichentrick","Meme","Kindheit","cartoon","Animation","childhood","Kindheitshelden","lustig","witzig","Humor","funny"]',1,1),
('de-abi-blocksberg','ABI Blocksberg','{years} Jahre. Eene meene Stundenplan, ruft uns bitte nie mehr an.
Ein Besen zieht Sterne über den Rücken, vorn sitzt eine rote Schleife.
Anspielung auf Bibi Blocksberg.','["film"]','de',1,'["Hexe","Bibi und Tina","Bibi Blocksberg","Hörspiel","Kindheit","Magie","Besen","witch","childhood","Kindheitshelden","magic","Zauber","lustig","witzig","Humor","funny"]',1,1),
('de-yabbadabidoo','YabbadABIdoo','{years} Jahre Unterricht mit Technik aus der Steinzeit.
Ein Overheadprojektor aus Fels, die Namen sind in eine Steintafel gehauen.
Anspielung auf Familie Feuerstein.','["film","history"]','de',1,'["Steinzeit","Flintstones","Familie Feuerstein","Zeichentrick","Dinosaurier","Stone Age","cartoon","Animation","dinosaur","Dino","lustig","witzig","Humor","funny"]',0,1),
('de-teletabis','TeletABIs','Nach {years} Jahren: Winke, winke.
Vier Hoodiefarben mit je einer Antenne auf der Kapuze, die Sonne trägt einen Doktorhut.
Anspielung auf die Teletubbies.','["film"]','de',1,'["Teletubbies","Kindheit","Kinderserie","bunt","Fernsehen","childhood","Kindheitshelden","lustig","witzig","Humor","funny"]',0,1),
('de-fast-abious','Fast & ABIous','{years} Jahre zu spät los und trotzdem im Ziel.
Zwei Autos trennen sich an einer Gabelung, die Namen bilden den Mittelstreifen.
Anspielung auf Fast & Furious.','["film","farewell"]','de',1,'["Auto","Tuning","Fast & Furious","Action","Familie","Rennen","Drift","car","fahren","family","racing","cool","lässig"]',0,1),
('de-der-herr-der-punkte','Der Herr der Punkte','{years} Jahre hieß es: Du kommst nicht vorbei.
Ein goldener Ring, in den alle Vornamen graviert sind, über einer Karte des Schulgeländes.
Anspielung auf Der Herr der Ringe.','["film","literature","mythology"]','de',1,'["Herr der Ringe","Hobbit","Gandalf","Fantasy","Mittelerde","Tolkien","episch","stolz","epic"]',0,1),
('de-die-tribute-von-abi','Die Tribute von ABI','Freiwillig gemeldet hat sich keiner.
Ein brennender Vogel im Ring hält einen Füller, jeder Kurs ist ein Distrikt.
Anspielung auf Die Tribute von Panem.','["film","literature"]','de',1,'["Hunger Games","Panem","Arena","Dystopie","Katniss","lustig","witzig","Humor","funny"]',1,1),
('de-the-wolf-of-abi-street','The Wolf of ABI Street','{years} Jahre Halbwissen teuer verkauft.
Gelber Kasten auf Schwarz, es regnet Klausuren, vorn steht „Verkauf mir diesen Stift“.
Anspielung auf The Wolf of Wall Street.','["film","luxury"]','de',1,'["Börse","Geld","The Wolf of Wall Street","Aktien","Wirtschaft","Wolf","BWL","reich","money","Cash","stocks","Finanzen","frech","provokant","lustig","cheeky"]',1,1),
('de-fack-ju-abi','Fack ju ABI','{years} Jare Schuhle haben sich gelont.
Sprühschrift auf der Tafel, jeder Fehler ist rot angestrichen.
Anspielung auf Fack ju Göhte.','["film","school"]','de',1,'["Fack ju Göhte","Komödie","Rechtschreibung","Graffiti","Deutsch","lustig","witzig","Humor","funny"]',1,1),
('de-mamma-abia','Mamma ABIa','{years} Jahre, und Mama hat die Plakate gebastelt.
Blau-weiße Inselhäuser mit Bougainvillea und einer Discokugel.
Anspielung auf Mamma Mia.','["film","music"]','de',1,'["ABBA","Musical","Mamma Mia","Griechenland","Sommer","Insel","Greece","summer","island","lustig","witzig","Humor","funny"]',0,1),
('de-walt-abisney','Walt ABIsney','{years} Jahre Märchen erzählt, warum die Hausaufgaben fehlen.
Das Schulhaus als Schloss unter einem Sternschnuppenbogen.
Anspielung auf Disney.','["film","brands"]','de',1,'["Disney","Schloss","Märchen","Prinzessin","Micky Maus","Kindheit","Disneyland","fairy tale","princess","childhood","Kindheitshelden","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-lilo-abi','ABIhana','{years} Jahre Chaos, und trotzdem hat uns jemand behalten.
Hibiskusblüten und ein Surfbrett, hinter dem zwei blaue Ohren hervorschauen.
Anspielung auf Lilo & Stitch.','["film","farewell"]','de',1,'["Stitch","Ohana","Lilo & Stitch","Disney","Hawaii","Familie","Alien","süß","family","cute","niedlich","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-ich-einfach-unverbesserlich','Ich, einfach unverbesserlich','Stand so unter jeder Klausur.
Gelber Hoodie mit Latzhosentasche und einer Schutzbrille auf der Kapuze.
Anspielung auf die Minions.','["film","selfMockery"]','de',1,'["Minions","Banane","gelb","Zeichentrick","Realschule","cartoon","Animation","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-one-abi','One Piece of Paper','{years} Jahre Filler für ein Stück Papier.
Ein Strohhut auf der Kapuze, jede Person bekommt einen Steckbrief mit Kopfgeld.
Anspielung auf One Piece.','["film"]','de',1,'["Anime","One Piece","Manga","Piraten","Ruffy","Japan","pirate","episch","stolz","epic"]',0,1),
('de-abiruto','ABIruto','{years} Jahre Filler. Jetzt rennen wir.
Ein Stirnband mit Schulwappen, hinten sprintet die Stufe mit nach hinten gestreckten Armen.
Anspielung auf Naruto.','["film"]','de',1,'["Anime","Naruto","Manga","Ninja","Japan","Ramen","lustig","witzig","Humor","funny"]',0,1),
('de-attack-on-abi','Attack on ABI','{years} Jahre hinter Mauern. Jetzt wollen wir ans Meer.
Zwei gekreuzte Flügel auf Dunkelgrün, über die Schulmauer schaut eine riesige Klausur.
Anspielung auf Attack on Titan.','["film","freedom"]','de',1,'["Anime","Manga","Attack on Titan","Titan","Japan","Mauer","episch","stolz","epic"]',0,1),
('de-ich-hab-abi-holt-mich-hier-raus','Ich hab ABI, holt mich hier raus','{years} Jahre Prüfungen, und das Essen war ähnlich.
Ein Dschungelschild aus Bambus mit Sternen für jedes bestandene Fach.
Anspielung auf das Dschungelcamp.','["film"]','de',1,'["Dschungelcamp","Trash-TV","Reality","Dschungel","RTL","Mensa","jungle","canteen","lustig","witzig","Humor","funny"]',0,1),
('de-germanys-next-topabi','Germany''s Next TopABI','Wir haben heute ein Zeugnis für dich.
Jeder Steckbrief ist eine Sedcard, der Schulflur wird zum Laufsteg.
Anspielung auf Germany''s Next Topmodel.','["film","luxury"]','de',1,'["GNTM","Model","Germany''s Next Topmodel","Mode","Casting","Reality","Heidi Klum","fashion","Klamotten","lustig","witzig","Humor","funny"]',0,1),
('de-wer-wird-abionaer','Wer wird ABIonär?','{years} Jahre geraten, alle Joker weg.
Eine Quizfrage „Was kommt jetzt?“ mit vier Antworten, eingeloggt ist „D: Ausschlafen“.
Anspielung auf Wer wird Millionär.','["film","games"]','de',1,'["Quiz","Millionär","Wer wird Millionär","Günther Jauch","Fernsehen","Show","Geld","money","Cash","lustig","witzig","Humor","funny"]',1,1),
('de-abi-vs-wild','ABI vs. Wild','{years} Jahre ausgesetzt. Sieben Gegenstände, keiner war ein Stift.
Ein Tarnmuster aus Kaffeeflecken, hinten liegt die Ausrüstung ordentlich aufgereiht.
Anspielung auf 7 vs. Wild.','["film","nature"]','de',1,'["Survival","YouTube","7 vs. Wild","Wildnis","Camping","Wald","Outdoor","überleben","survivors","Survivor","durchhalten","zelten","forest","lustig","witzig","Humor","funny"]',0,1),
('de-abispann','ABIspann','{years} Jahre Überlänge. Keiner bleibt sitzen.
Alle Namen laufen weiß auf Schwarz als Filmabspann, mit Rollen wie „Stimme aus der letzten Reihe“.','["film","farewell"]','de',0,'["Abspann","Kino","Ende","Popcorn","Credits","movie","cinema","ending","Finale","Schluss","lustig","witzig","Humor","funny"]',1,1),
('de-abi-007','ABI 007','{years} Jahre in geheimer Mission: nicht drankommen.
Eine Silhouette mit gezücktem Füller in einer Spirale aus Collegeblockdraht.
Anspielung auf James Bond.','["film"]','de',1,'["James Bond","Agent","Spion","Geheimdienst","London","spy","cool","lässig"]',1,1),
('de-das-dschungelabi','Das DschungelABI','{years} Jahre Affentheater. Die Wildnis ruft.
Ein Bär treibt auf dem Rücken den Fluss hinab, das Zeugnis liegt auf seinem Bauch.
Anspielung auf Das Dschungelbuch.','["film","nature"]','de',1,'["Dschungel","Dschungelbuch","Das Dschungelbuch","Disney","Bär","Affe","chillen","jungle","monkey","Tiere","chill","entspannt","lustig","witzig","Humor","funny"]',0,1),
('de-maxton-abi','Maxton ABI','{years} Jahre Elite-Drama mit kaputter Heizung.
Ein Internatswappen auf Dunkelblau, dazu eine gedruckte Krawatte.
Anspielung auf Maxton Hall.','["film","luxury"]','de',1,'["Maxton Hall","Serie","Internat","Elite","BookTok","Dark Academia","TV series","Fernsehen","TV show","elegant","edel","stilvoll","classy"]',0,1),
('de-gute-noten-schlechte-noten','Gute Noten, schlechte Noten','{years} Jahre, täglich eine neue Folge.
Ein Serienvorspann, in dem sich jede Person dramatisch zur Kamera dreht.
Anspielung auf GZSZ.','["film","school"]','de',1,'["GZSZ","Soap","Fernsehen","Drama","Noten","Realschule","grades","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-die-sendung-mit-dem-abi','Die Sendung mit dem ABI','{years} Jahre Lach- und Fehlgeschichten.
Ein oranger Hoodie mit Klimperaugen, hinten erklärt eine Sachgeschichte die Oberstufe.
Anspielung auf Die Sendung mit der Maus.','["film"]','de',1,'["Maus","Kindheit","Kinderserie","KiKA","Elefant","Fernsehen","childhood","Kindheitshelden","lustig","witzig","Humor","funny"]',0,1),
('de-the-big-abi-theory','The Big ABI Theory','{years} Jahre auf demselben Platz. Jetzt ist er frei.
Ein Atommodell kreist um ein Sofa, auf dem ein Platz reserviert ist.
Anspielung auf The Big Bang Theory.','["film","science"]','de',1,'["Big Bang Theory","Sheldon","The Big Bang Theory","Sitcom","Nerd","Physik","Urknall","Serie","physics","Naturwissenschaft","TV series","Fernsehen","TV show","lustig","witzig","Humor","funny"]',0,1),
('de-superabi','SuperABI','{years} Jahre die Note in letzter Sekunde gerettet.
Ein aufgerissenes Hemd gibt ein rotes A im Diamantschild frei.
Anspielung auf Superman.','["film"]','de',1,'["Superman","Superhelden","DC","Comic","Superkraft","Umhang","superhero","Helden","episch","stolz","epic"]',1,1),
('de-abiana-jones','ABIana Jones','{years} Jahre auf der Jagd nach dem verlorenen Punkt.
Hut und Peitsche rutschen gerade noch unter dem sich schließenden Schultor durch.
Anspielung auf Indiana Jones.','["film","travel"]','de',1,'["Indiana Jones","Abenteuer","Schatzsuche","Tempel","Archäologie","Kino","Hut"]',1,1),
('de-abi-balboa','ABI Balboa','{years} Jahre eingesteckt, Sieg nach Punkten.
Die Stufe reißt oben auf der Schultreppe die Arme hoch, grauer Hoodie, rote Handschuhe.
Anspielung auf Rocky.','["film","sport"]','de',1,'["Rocky","Boxen","Kampf","Training","Underdog","Kino","Sieg"]',0,1),
('de-abiwatch','ABIwatch','{years} Jahre über Wasser gehalten. Wir rennen in Zeitlupe raus.
Rettungsschwimmer-Look in Rot und Gelb, die Boje trägt die Jahreszahl.
Anspielung auf Baywatch.','["film","travel"]','de',1,'["Baywatch","Strand","Rettungsschwimmer","schwimmen","Malibu","Sommer","retro"]',1,1),
('de-abiladdin','ABIladdin','{years} Jahre, drei Wünsche: Entfall, Entfall, Abi.
Eine Wunderlampe, aus deren Rauch die Namen steigen, Gold auf Nachtblau.','["film","mythology"]','de',0,'["Aladdin","Wunderlampe","Dschinni","Teppich","Märchen","1001 Nacht","Wünsche"]',1,1),
('de-die-drei-fragezeichen','Die drei ???','{years} Jahre stand genau das unter unseren Klausuren.
Drei Fragezeichen in Korrekturrot, Weiß und Blau auf einem schwarzen Hoodie.
Anspielung auf Die drei Fragezeichen.','["film","literature"]','de',1,'["drei Fragezeichen","Hörspiel","Detektive","Kindheit","Kassette","Krimi","lustig"]',0,1),
('de-glabiator','GlABIator','{years} Jahre Arena. Der Daumen zeigt nach oben.
Ein Helm liegt im Sand, dahinter das Schulgebäude als Kolosseum.','["film","history"]','de',0,'["Gladiator","Rom","Arena","Kolosseum","Antike","Kampf","episch"]',1,1),
('de-denn-sie-wissen-nicht-was-sie-tu','Denn sie wissen nicht, was sie tun','{years} Jahre lang. Und keiner hat''s gemerkt.
Ein altes Kinoplakat in Rot und Creme, die Stufe lehnt in Lederjacken am Fahrradständer.','["film","selfMockery"]','de',0,'["Rebellen","James Dean","planlos","Filmklassiker","retro","Lederjacke","lustig"]',0,1),
('de-wasabi','WasABI','{years} Jahre Tränen in den Augen.
Eine Sushirolle mit Doktorhut und Tränen in den Augen, hellgrün auf Schwarz.','["food"]','de',0,'["Sushi","Japan","scharf","Wasabi","Asien","Chili","lustig","witzig","Humor","funny"]',1,1),
('de-kohlrabi','KohlrABI','Nach {years} Jahren machen wir uns vom Acker.
Eine Knolle mit Wanderstock steigt aus dem Beet; das Jahrbuchcover ist eine Samentüte.','["food","nature"]','de',0,'["Gemüse","Bauernhof","vegan","Dorf","Garten","Landwirtschaft","Traktor","vegetables","farm","Kuh","Bauer","lustig","witzig","Humor","funny"]',1,1),
('de-abicado','ABIcado','{years} Jahre unreif, plötzlich perfekt.
Zwei Avocadohälften klatschen sich ab, der Kern trägt einen Prüfstempel.','["food","selfMockery"]','de',0,'["Avocado","vegan","Obst","grün","Toast","süß","fruit","cute","niedlich","lustig","witzig","Humor","funny"]',1,1),
('de-abiccino','ABIccino','{years} Jahre wach gehalten. Ab jetzt Latte.
Eine Tasse von oben mit dem Schulwappen im Milchschaum, dazu eine volle Stempelkarte am Ärmel.','["food"]','de',0,'["Kaffee","Cappuccino","Café","Koffein","Espresso","Barista","coffee","lustig","witzig","Humor","funny"]',1,1),
('de-kebabi','KebABI','{years} Jahre durchgedreht. Einmal Zukunft mit alles.
Ein Drehspieß aus Schulbüchern; das Inhaltsverzeichnis leuchtet als Imbisstafel.','["food"]','de',0,'["Döner","Kebab","Imbiss","Dürüm","Fast Food","türkisch","Mittagspause","Junkfood","Türkei","lustig","witzig","Humor","funny"]',1,1),
('de-als-der-doener-noch-3-50-war','Als der Döner noch 3,50 war','Da haben wir hier angefangen.
Eine Imbisstafel mit einem durchgestrichenen Preis für jedes Schuljahr.','["food","farewell"]','de',0,'["Döner","Inflation","Nostalgie","Imbiss","Realschule","Meme","nostalgia","nostalgisch","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-penne-allarrabiata','Penne all''ArrABIata','{years} Jahre gekocht und immer noch Biss.
Eine Nudelpackung mit Sichtfenster, auf der die Schuljahre als Kochzeit stehen.','["food"]','de',0,'["Nudeln","Pasta","Italien","scharf","Spaghetti","kochen","Italy","italienisch","lustig","witzig","Humor","funny"]',1,1),
('de-bon-abitit','Bon ABItit','{years} Gänge. Die Rechnung, bitte.
Ein langer Kassenbon zählt Schulstunden, Klausuren und Pausenbrote, Summe: ein Zeugnis.','["food"]','de',0,'["Restaurant","Menü","Koch","Kassenbon","Frankreich","France","lustig","witzig","Humor","funny"]',1,1),
('de-abi-margherita','ABI Margherita','Wenig drauf, aber alle lieben uns.
Jeder Hoodie zeigt ein Pizzastück; im Kreis aufgestellt ergibt die Stufe eine ganze Pizza.','["food","selfMockery"]','de',0,'["Pizza","Italien","Käse","Pizzeria","Italy","italienisch","lustig","witzig","Humor","funny"]',0,1),
('de-abi-to-go','ABI to go','{years} Jahre durchgekaut. Den Rest bitte einpacken.
Ein Pappbecher mit Beinen; auf jedem Hoodie steht der eigene Name liebevoll falsch geschrieben.','["food","freedom"]','de',0,'["Kaffee","Becher","Take-away","Bäcker","coffee","lustig","witzig","Humor","funny"]',1,1),
('de-abicatraz','ABIcatraz','{years} Jahre gesessen, keiner hat gesungen.
Strichlisten bedecken den Rücken, mittendrin gibt ein Loch in der Mauer den Blick aufs Meer frei.','["freedom","history"]','de',0,'["Gefängnis","Alcatraz","Ausbruch","Häftling","Flucht","prison","Knast","jail","escape","cool","lässig"]',1,1),
('de-abi-auf-bewaehrung','ABI auf Bewährung','Nach {years} Jahren wegen guter Führung entlassen.
Porträts vor der Messlatte, auf dem Schild steht das jeweils harmloseste Schulvergehen.','["freedom","selfMockery"]','de',0,'["Gefängnis","Entlassung","Gericht","Mugshot","Polizei","prison","Knast","jail","police","lustig","witzig","Humor","funny"]',1,1),
('de-cabirio','CABIrio','{years} Jahre gedeckelt. Jetzt oben offen.
Ein rotes Cabrio von hinten, aus dem Arbeitsblätter in den Sommerhimmel wehen.','["freedom","luxury"]','de',0,'["Cabrio","Auto","Sommer","Roadtrip","Führerschein","car","fahren","summer","cool","lässig"]',1,1),
('de-abi-und-davon','ABI und davon','{years} Jahre mit der Jacke schon an.
Ein geknotetes Seil aus Schals hängt aus dem Fenster des Oberstufenraums.','["freedom"]','de',0,'["Flucht","weg","Papierflieger","Aufbruch","Ballon","Hoffnung","motivierend","inspirierend","poetisch","cool","lässig"]',1,1),
('de-unabihaengig','UnABIhängig','Endlich frei. Mama, holst du uns ab?
Eine feierliche Urkunde mit Wachssiegel und den echten Unterschriften der ganzen Stufe.','["freedom"]','de',0,'["Unabhängigkeit","erwachsen","Eltern","ausziehen","volljährig","parents","lustig","witzig","Humor","funny"]',1,1),
('de-carpe-abi','Carpe ABI','{years} Jahre den Tag genutzt. Meistens den letzten.
Eine Sonnenuhr, deren Skala erst bei zwölf beginnt, fein in Gold gestickt.','["freedom"]','de',0,'["Carpe Diem","Latein","ausschlafen","Philosophie","YOLO","Latin","lustig","witzig","Humor","funny"]',1,1),
('de-abigemeldet','ABIgemeldet','{years} Jahre. Wir sind nicht im Haus und kommen auch nicht wieder.
Eine Abwesenheitsnotiz in Schreibmaschinenschrift, im Feld „Zurück am“ steht ein Unendlichzeichen.','["freedom","tech"]','de',0,'["Abwesenheit","Urlaub","offline","Büro","Logout","holiday","vacation","Ferien","lustig","witzig","Humor","funny"]',1,1),
('de-rehabilitiert','RehABIlitiert','Von wegen, aus uns wird nichts.
Alte Klassenbucheinträge in Schreibschrift, quer darüber der Stempel „Freispruch“.','["freedom","selfMockery"]','de',0,'["Freispruch","Klassenbuch","Lehrer","Comeback","teachers","frech","provokant","lustig","cheeky"]',1,1),
('de-abi-in-rente','ABI in Rente','Nach {years} Dienstjahren in den Ruhestand.
Beiger Hoodie mit Rautenmuster, hinten ein Kaffeekränzchen auf der Parkbank.','["freedom","selfMockery"]','de',0,'["Rente","Oma","Opa","Senioren","Ruhestand","Bingo","Mottowoche","retirement","lustig","witzig","Humor","funny"]',0,1),
('de-hitzefrei-fuer-immer','Hitzefrei für immer','{years} Jahre fehlte immer ein Grad.
Ein schmelzendes Thermometer tropft in einen Badesee.','["freedom"]','de',0,'["Sommer","Ferien","Sonne","See","Freibad","Realschule","summer","Abschluss","Mittlere Reife","cool","lässig"]',0,1),
('de-super-abio','Super ABIo','{years} Level, und der Endgegner liegt.
Ein Pixel-Level läuft um den Saum, aus dem Fragezeichenblock springt das Zeugnis.
Anspielung auf Super Mario.','["games"]','de',1,'["Super Mario","Nintendo","Pixel","Luigi","Retro","Videospiel","Level","Vintage","oldschool","gaming","zocken","video game","Gamer","Computerspiel","cool","lässig"]',1,1),
('de-abi-kart','ABI Kart','{years} Runden Letzter, dann kam der Stern.
Eine Regenbogenstrecke windet sich um die Schule, die Bananenschalen tragen Klausurtermine.
Anspielung auf Mario Kart.','["games","sport"]','de',1,'["Mario Kart","Nintendo","Rennen","Switch","Banane","Videospiel","racing","gaming","zocken","video game","Gamer","Computerspiel","lustig","witzig","Humor","funny"]',1,1),
('de-abicraft','ABIcraft','{years} Jahre Hardcore-Modus. Jetzt Kreativ.
Ein Werkbankraster, in dem Papier, Tinte und Schlafmangel ein Zeugnis ergeben.
Anspielung auf Minecraft.','["games"]','de',1,'["Minecraft","Creeper","Pixel","Blöcke","bauen","Videospiel","gaming","zocken","video game","Gamer","Computerspiel","cool","lässig"]',1,1),
('de-abipoly','ABIpoly','{years} Jahre Schulstraße. Jetzt kaufen wir die Schlossallee.
Ein Spielbrett mit den Schulfluren als Straßen; das teuerste Feld ist der Platz an der Heizung.
Anspielung auf Monopoly.','["games","luxury"]','de',1,'["Monopoly","Brettspiel","Geld","Würfel","Schlossallee","Spieleabend","board game","Gesellschaftsspiel","money","Cash","lustig","witzig","Humor","funny"]',1,1),
('de-pokabimon','PokABImon','{years} Jahre Relaxo, und trotzdem alle Orden.
Jeder Steckbrief ist eine Sammelkarte mit Typ, Spezialattacke und Entwicklung seit Klasse 5.
Anspielung auf Pokémon.','["games"]','de',1,'["Pokémon","Pikachu","Nintendo","Anime","Sammelkarten","Kindheit","childhood","Kindheitshelden","cool","lässig"]',1,1),
('de-grand-theft-abi','Grand Theft ABI','{years} Jahre Punkte geklaut, mit fünf Sternen entkommen.
Ein Cover aus schrägen Comicfeldern mit Schulbus, Fahrradflucht und Hausmeister mit Sonnenbrille.
Anspielung auf Grand Theft Auto (GTA).','["games"]','de',1,'["GTA","Gangster","Grand Theft Auto (GTA)","PlayStation","Vice City","Videospiel","Polizei","gaming","zocken","video game","Gamer","Computerspiel","police","cool","lässig"]',1,1),
('de-the-legend-of-abi','The Legend of ABI','Mit einem halben Herzen durch den letzten Tempel.
Eine fast leere Herzleiste auf der Brust, hinten steckt ein Füller im Steinsockel.
Anspielung auf The Legend of Zelda.','["games"]','de',1,'["Zelda","Link","The Legend of Zelda","Nintendo","Schwert","Fantasy","Videospiel","gaming","zocken","video game","Gamer","Computerspiel","episch","stolz","epic"]',1,1),
('de-die-siedler-von-abitan','Die Siedler von ABItan','Tausche zwei Schaf gegen acht Stunden Schlaf.
Das Schulgelände aus Sechseckfeldern, mit Rohstoffkarten für Kreide, Papier und Geduld.
Anspielung auf Catan.','["games"]','de',1,'["Catan","Brettspiel","Schaf","Spieleabend","Schlaf","board game","Gesellschaftsspiel","sleep","schlafen","lustig","witzig","Humor","funny"]',0,1),
('de-abi-aergere-dich-nicht','ABI ärgere dich nicht','Oft rausgeflogen, trotzdem alle im Ziel.
Vier Spielfiguren mit Doktorhut stehen im Häuschen, der Würfel zeigt die einzige willkommene Sechs.
Anspielung auf Mensch ärgere Dich nicht.','["games"]','de',1,'["Mensch ärgere dich nicht","Brettspiel","Würfel","Spieleabend","board game","Gesellschaftsspiel","lustig","witzig","Humor","funny"]',1,1),
('de-among-abi','Among ABI','{years} Jahre „Ich hab auch nicht gelernt“. Einer lügt.
Eine Reihe kleiner Raumfahrer am Notfallknopf, einer versteckt Karteikarten hinter dem Rücken.
Anspielung auf Among Us.','["games","selfMockery"]','de',1,'["Among Us","Impostor","Videospiel","Meme","gaming","zocken","video game","Gamer","Computerspiel","lustig","witzig","Humor","funny"]',0,1),
('de-abi-unlocked','ABI Unlocked','{years} Jahre Tutorial. Jetzt Open World.
Eine goldene Erfolgsmeldung auf der Brust, hinten eine Weltkarte, auf der nur der Heimatort aufgedeckt ist.','["games","tech"]','de',0,'["Gaming","Achievement","Level up","Xbox","Konsole","Videospiel","zocken","video game","Gamer","Computerspiel","cool","lässig"]',0,1),
('de-where-we-droppin','Where we droppin''?','{years} Jahre im Bus. Danke an den Fahrer.
Eine Landkarte mit einer Markierung für jeden künftigen Wohnort.
Anspielung auf Fortnite.','["games","farewell"]','de',1,'["Fortnite","Bus","Gaming","Squad","Realschule","Videospiel","zocken","video game","Gamer","Computerspiel","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-call-of-abi','Call of ABI','{years} Jahre in der letzten Reihe gecampt. Nie erwischt.
Schablonenschrift auf Oliv, darunter die Bestenliste der Fehlstunden.
Anspielung auf Call of Duty.','["games"]','de',1,'["CoD","Shooter","Call of Duty","Warzone","Counter-Strike","PlayStation","Videospiel","gaming","zocken","video game","Gamer","Computerspiel","cool","lässig"]',1,1),
('de-abi-ultimate-team','ABI Ultimate Team','{years} Jahre Packs geöffnet, nur Ikonen gezogen.
Jede Person bekommt eine goldene Spielerkarte mit Werten wie Tempo und Ausreden.
Anspielung auf EA Sports FC.','["games","sport"]','de',1,'["FIFA","Fußball","EA Sports FC","EA FC","PlayStation","Sammelkarten","football","soccer","Ball","kicken","cool","lässig"]',0,1),
('de-afk-ab-year','AFK ab {year}','{years} Jahre Grind. Wir sind dann mal offline.
Ein leerer Gamingstuhl dreht sich noch, das Headset hängt am Haken.','["games","tech"]','de',0,'["Gaming","Discord","Twitch","offline","PC","Realschule","Videospiel","zocken","video game","Gamer","Computerspiel","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-uno-reverse','Uno Reverse','Jetzt geben wir die Noten.
Eine riesige Richtungswechsel-Karte, im Jahrbuch bekommt die Schule ihr Zeugnis.
Anspielung auf Uno.','["games"]','de',1,'["Uno","Kartenspiel","Meme","Lehrer","Realschule","card game","teachers","Abschluss","Mittlere Reife","frech","provokant","lustig","cheeky"]',0,1),
('de-veni-vidi-abi','Veni, vidi, ABI','{years} Jahre, und mit dem Latein am Ende.
Eine Cäsarbüste mit Kaugummiblase, die Namen darunter wie in Stein gemeißelt.','["history"]','de',0,'["Latein","Cäsar","Rom","Römer","Antike","Lorbeer","Latin","Rome","ancient","episch","stolz","epic"]',1,1),
('de-vive-labi','Vive l''ABI','Freiheit, Gleichheit, Hitzefrei.
Die Stufe stürmt mit wehender Fahne eine Barrikade aus Schulstühlen, gemalt wie in Öl.','["history","freedom"]','de',0,'["Revolution","Frankreich","Französisch","Rebellen","Protest","France","rebels","Rebellion","Aufstand","frech","provokant","lustig","cheeky"]',1,1),
('de-tutanchabi','TutanchABI','{years} Jahre Hieroglyphen an der Tafel.
Eine Goldmaske über Hieroglyphen aus Bus, Brezel und Taschenrechner.','["history","mythology"]','de',0,'["Ägypten","Pharao","Pyramide","Mumie","Kleopatra","Egypt","lustig","witzig","Humor","funny"]',1,1),
('de-trabi','TrABI','{years} Jahre drauf gewartet, und er läuft.
Ein himmelblauer Zweitakter mit Dachzelt und dem Kennzeichen AB-I {year}.
Anspielung auf den Trabant.','["history","travel"]','de',1,'["DDR","Trabant","Osten","Auto","Simson","Oldtimer","Sachsen","car","fahren","lustig","witzig","Humor","funny"]',1,1),
('de-habemus-abi','Habemus ABI','Nach {years} Jahren: weißer Rauch.
Aus dem Schulschornstein steigt eine Wolke in Form eines Doktorhuts; das Stufenfoto entsteht am Balkon.','["history"]','de',0,'["Papst","Religion","Kirche","Latein","Vatikan","Konklave","church","Gott","Glaube","Bibel","faith","Latin","lustig","witzig","Humor","funny"]',1,1),
('de-wild-wild-abi','Wild Wild ABI','{years} Jahre. Diese Schule ist zu klein für uns alle.
Jede Person bekommt ein Fahndungsplakat; auf dem Hoodie rollt ein Steppenläufer durch den Flur.','["history","film"]','de',0,'["Western","Cowboy","Wilder Westen","Wanted","Country","Saloon","Rodeo","cool","lässig"]',1,1),
('de-kabinett','KABInett','Nach {years} Jahren treten wir geschlossen zurück.
Ein Gruppenfoto auf der Schultreppe im Regierungsstil, jede Person mit ihrem eigenen Ministerium.','["history"]','de',0,'["Politik","Regierung","Kanzler","Bundestag","Wahl","Demokratie","politics","lustig","witzig","Humor","funny"]',1,1),
('de-abicasso','ABIcasso','Keiner versteht unsere Lösungen. Also Kunst.
Alle zeichnen ihr Gegenüber in einer einzigen Linie; die Galerie füllt den Rücken.
Anspielung auf Picasso.','["history","selfMockery"]','de',1,'["Kunst","Picasso","malen","Museum","kreativ","Van Gogh","Banksy","art","lustig","witzig","Humor","funny"]',0,1),
('de-ritter-der-tafelrunde','Ritter der Tafelrunde','{years} Jahre Tafeldienst. Wir legen den Schwamm nieder.
Ein Wappen mit Schwamm und gekreuzten Linealen, die Namen stehen im Kreis.','["history","school","mythology"]','de',0,'["Ritter","Mittelalter","Burg","König Artus","Schwert","Realschule","knight","medieval","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-abilon','ABIlon','{years} Jahre hochgestapelt, und keiner hat ein Wort verstanden.
Ein schiefer Turm aus Schulbüchern wächst in die Wolken, Gold auf Lapisblau.','["history","mythology"]','de',0,'["Babylon","Babel","Turm","Antike","Sprachen","Weltwunder","episch"]',0,1),
('de-kabile-und-liebe','KABIle und Liebe','{years} Jahre Drama, und alle leben noch.
Ein gelber Hoodie als zerlesenes Lektüreheft mit Kritzeleien und der Stufe als Personenverzeichnis.','["literature"]','de',0,'["Schiller","Deutsch","Theater","Drama","Reclam","Lektüre","theatre","lustig","witzig","Humor","funny"]',1,1),
('de-abi-im-wunderland','ABI im Wunderland','{years} Jahre zu spät, zu spät, zu spät.
Ein Kaninchen mit Taschenuhr fällt zwischen Teetassen und Stundenplänen den Rücken hinab.','["literature"]','de',0,'["Alice im Wunderland","Märchen","Hase","Disney","Grinsekatze","fairy tale","lustig","witzig","Humor","funny"]',1,1),
('de-abi-baba','ABI Baba','Nach {years} Jahren: Schultor, öffne dich!
Eine Felsentür gibt goldenes Licht frei; die Räuberzahl im Untertitel entspricht der Größe der Stufe.','["literature","mythology"]','de',0,'["1001 Nacht","Orient","Räuber","Märchen","Schatz","fairy tale","episch","stolz","epic"]',1,1),
('de-rabinson-crusoe','RABInson Crusoe','{years} Jahre nur auf Freitag gewartet.
Eine Insel mit Schulpult und Palme, davor eine Flaschenpost mit allen Namen.','["literature","travel"]','de',0,'["Insel","Wochenende","gestrandet","Abenteuer","Roman","island","adventure","lustig","witzig","Humor","funny"]',0,1),
('de-rabin-hood','RABIn Hood','{years} Jahre von den Schlauen genommen, mit allen geteilt.
Waldgrüner Hoodie mit Feder an der Kapuze, ein Pfeil heftet die Hausaufgaben an eine Eiche.','["literature","mythology"]','de',0,'["Robin Hood","abschreiben","Bogen","Wald","Held","forest","lustig","witzig","Humor","funny"]',1,1),
('de-das-letzte-kabitel','Das letzte KABItel','{years} Jahre, und wir wollten das Buch nicht zuklappen.
Ein offenes Buch mit leerer rechter Seite; das Jahrbuch endet mit Platz für das erste Klassentreffen.','["literature","farewell"]','de',0,'["Buch","lesen","Kapitel","BookTok","Roman","Bibliothek","book","emotional","schön","herzlich","sentimental","heartfelt"]',1,1),
('de-abirix','ABIrix','{years} Jahre Widerstand, ganz ohne Zaubertrank.
Eine Lupe über der Landkarte zeigt die Schule als Palisadendorf; das letzte Foto ist ein Festbankett.
Anspielung auf Asterix.','["literature","history"]','de',1,'["Asterix","Obelix","Comic","Gallier","Römer","lustig","witzig","Humor","funny"]',1,1),
('de-es-war-einmal-ein-abi','Es war einmal ein ABI','Und wenn sie nicht verschlafen haben, feiern sie noch heute.
Ein Scherenschnitt mit Dornenhecke ums Schulhaus und einer Spur aus Pausenbrotkrümeln.','["literature"]','de',0,'["Märchen","Grimm","Prinzessin","Dornröschen","Happy End","fairy tale","princess","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-sherlock-abi','Sherlock ABI','{years} Jahre ohne Spur. Fall trotzdem gelöst.
Eine Lupe über einem Fingerabdruck, dessen Linien aus den Namen bestehen.','["literature"]','de',0,'["Sherlock Holmes","Detektiv","Krimi","London","Rätsel","detective","crime","lustig","witzig","Humor","funny"]',0,1),
('de-enemies-to-abi','Enemies to ABI','Wir und die Schule. {years} Bände Slow Burn.
Ein Buchcover in Pastell mit Farbschnitt und bunten Klebezetteln.','["literature","farewell"]','de',0,'["BookTok","Liebe","Romance","Buch","New Adult","Romantik","love","romantisch","romantic","book","lesen","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-was-will-uns-der-jahrgang-damit','Was will uns der Jahrgang damit sagen?','{years} Jahre interpretiert. Er will einfach gehen.
Ein reclamgelbes Heft mit Kugelschreiber-Kritzeleien und den Namen als Personenverzeichnis.','["literature","selfMockery"]','de',0,'["Deutsch","Interpretation","Lektüre","Gedicht","Analyse","Autor","lustig"]',0,1),
('de-kabital','KABItal','{years} Jahre eingezahlt. Wir heben ab.
Ein fein gravierter Geldschein mit dem Schulportal und dem Nennwert {year}.','["luxury"]','de',0,'["Geld","Bank","Wirtschaft","reich","Kapital","Aktien","BWL","money","Cash","stocks","Finanzen","cool","lässig"]',1,1),
('de-louis-abitton','Louis ABItton','{years} Jahre Markenzeichen: Augenringe.
Ein Monogrammmuster aus Spitzern, Büroklammern und den Initialen der Schule in Braun und Gold.
Anspielung auf Louis Vuitton.','["luxury","brands"]','de',1,'["Louis Vuitton","Mode","Designer","Paris","Tasche","Gucci","fashion","Klamotten","elegant","edel","stilvoll","classy"]',1,1),
('de-abi-no-yy','ABI No. {yy}','{years} Jahre, eine ganz eigene Note.
Ein schlichter Parfümflakon voll blauer Tinte; Kopfnote Kreide, Basisnote Turnhalle.
Anspielung auf Chanel No. 5.','["luxury","brands"]','de',1,'["Chanel","Parfüm","Chanel No. 5","Duft","Paris","Beauty","minimalistisch","minimalist","schlicht","simple","kurz","elegant","edel","stilvoll","classy"]',1,1),
('de-grand-hotel-abi','Grand Hotel ABI','{years} Jahre Vollpension. Wir checken aus.
Ein Schlüsselanhänger aus Messing mit Raumnummer; das Jahrbuch ist das Gästebuch in Samtrot.','["luxury","travel"]','de',0,'["Hotel","fünf Sterne","Check-out","Urlaub","Vintage","holiday","vacation","Ferien","elegant","edel","stilvoll","classy"]',1,1),
('de-abistokratie','ABIstokratie','{years} Jahre regiert. Wir danken ab.
Ein Wappen mit zwei Pausenhoftauben, dazu bekommt jeder Name einen Titel wie „von der letzten Reihe“.','["luxury","history"]','de',0,'["Adel","König","Krone","Royal","Wappen","Königin","king","crown","elegant","edel","stilvoll","classy"]',1,1),
('de-der-grosse-gatsabi','Der große GatsABI','{years} Jahre Anlauf für unsere goldenen Zwanziger.
Ein goldener Art-déco-Rahmen auf Schwarz, in der Ferne leuchtet grün das Notausgangsschild.','["luxury","literature","party"]','de',0,'["Gatsby","20er","Gold","Art déco","Abiball","Glamour","Jazz","1920s","Zwanziger","prom","Abschlussball","elegant","edel","stilvoll","classy"]',1,1),
('de-abimant','ABImant','{years} Jahre Druck. Jetzt glänzen wir.
Ein Brillant aus Silberlinien mit einer Facette für jede Person.','["luxury"]','de',0,'["Diamant","Schmuck","Glitzer","Edelstein","Juwel","diamond","elegant","edel","stilvoll","classy"]',1,1),
('de-ferrabi','FerrABI','{years} Jahre Spielstraße, jetzt Vollgas.
Roter Hoodie mit gelbem Wappen, in dem sich ein Turnpferd aufbäumt.
Anspielung auf Ferrari.','["luxury","sport","brands"]','de',1,'["Ferrari","Auto","Sportwagen","rot","Italien","Porsche","car","fahren","Italy","italienisch","cool","lässig"]',1,1),
('de-first-class-abi','First Class ABI','Von der ersten Klasse in die erste Klasse.
Links die Schultüte, rechts der Liegesitz am Flugzeugfenster; im Jahrbuch Einschulungsfoto neben Ballfoto.','["luxury","travel"]','de',0,'["Flugzeug","erste Klasse","Einschulung","Schultüte","Upgrade","plane","fliegen","Flug","emotional","schön","herzlich","sentimental","heartfelt"]',1,1),
('de-abi-de-luxe','ABI de Luxe','{years} Jahre Holzklasse. Jetzt das Upgrade.
Ton in Ton gestickt, jeder Hoodie trägt seine eigene Seriennummer am Bund.','["luxury"]','de',0,'["Limited Edition","exklusiv","Premium","schlicht","Gold","seriös","dezent","zeitlos","elegant","edel","stilvoll","classy"]',1,1),
('de-abicoin','ABIcoin','{years} Jahre jeden Kurs abstürzen sehen. Trotzdem im Plus.
Ein grüner Kurs schießt aus dem Koordinatensystem, vorn eine Goldmünze.','["luxury","tech"]','de',0,'["Bitcoin","Krypto","Aktien","Börse","Trading","Geld","stocks","Finanzen","money","Cash","lustig","witzig","Humor","funny"]',0,1),
('de-abi-awards','ABI Awards','Nach {years} Jahren: Wir danken Mama und dem Taschenrechner.
Eine goldene Statue mit Rucksack, jede Person gewinnt in ihrer eigenen Kategorie.','["luxury","film"]','de',0,'["Oscar","Gala","roter Teppich","Preisverleihung","Abiball","Hollywood","prom","Abschlussball","elegant","edel","stilvoll","classy"]',0,1),
('de-kabitalisten','KABItalisten','{years} Jahre minimaler Einsatz, maximale Rendite.
Eine Figur mit Zylinder springt in einen Speicher voller Notenpunkte.','["luxury"]','de',0,'["Geld","reich","Millionär","Dagobert Duck","Wirtschaft","Business","money","Cash","frech","provokant","lustig","cheeky"]',1,1),
('de-abi-carlo','ABI Carlo','{years} Jahre geraten, am Ende die Bank gesprengt.
Eine Jacht vor der Küste, das Roulettefeld mit der Jahreszahl leuchtet golden.','["luxury","sport"]','de',0,'["Monte Carlo","Monaco","Jacht","Riviera","Roulette","reich","edel"]',0,1),
('de-la-dolce-abita','La Dolce ABIta','{years} Jahre Zitronen. Jetzt gibt''s Limoncello.
Blau-weiße Kacheln, Zitronenzweige und eine Vespa, wie ein Etikett von der Amalfiküste.','["luxury","travel"]','de',0,'["Dolce Vita","Italien","Amalfi","Zitrone","Limoncello","Vespa","Sommer","ästhetisch"]',0,1),
('de-abi-road','ABI Road','{years} Jahre Schulweg. Einmal noch über den Zebrastreifen.
Alle Kurse lassen sich im Gänsemarsch auf dem Zebrastreifen vor der Schule fotografieren.
Anspielung auf Abbey Road der Beatles.','["music"]','de',1,'["Beatles","Abbey Road","London","Zebrastreifen","60er","Band","cool","lässig"]',1,1),
('de-abi-dc','ABI/DC','{years} Jahre unter Strom. Wir ziehen den Stecker.
Ein Blitz spaltet die Schulglocke, darunter stehen die Prüfungstage als Tourdaten.
Anspielung auf AC/DC.','["music"]','de',1,'["AC/DC","Rock","Metal","Gitarre","Band","Blitz","Heavy Metal","Hardrock","guitar","cool","lässig"]',1,1),
('de-bohemian-rhabisody','Bohemian RhABIsody','{years} Jahre den Text nicht gekonnt, trotzdem laut mitgesungen.
Vier von unten beleuchtete Gesichter im Dunkeln; jeder Kurs stellt das Bild für seine Seite nach.
Anspielung auf Queens Bohemian Rhapsody.','["music"]','de',1,'["Queen","Freddie Mercury","Queens Bohemian Rhapsody","Rock","Oper","Band","episch","stolz","epic"]',1,1),
('de-abivision','ABIvision','{years} Jahre zero points. Heute twelve.
Eine Wertungstafel, auf der die Fächer ihre Punkte vergeben, umrahmt von Fähnchen und Konfetti.
Anspielung auf den Eurovision Song Contest.','["music","party"]','de',1,'["ESC","Eurovision","Eurovision Song Contest","Europa","Show","singen","Glitzer","singing","lustig","witzig","Humor","funny"]',1,1),
('de-abify','ABIfy','{years} Jahre ohne Skip-Taste.
Ein Musikplayer bei der letzten Sekunde; alle steuern ein Lied zur Trackliste auf dem Rücken bei.
Anspielung auf Spotify.','["music","tech","brands"]','de',1,'["Spotify","Playlist","Streaming","Song","Kopfhörer","App","cool","lässig"]',1,1),
('de-abi-wrapped','ABI Wrapped','{years} Jahre. Meistgehört: „Ich warte, bis es ruhig ist.“
Knallige Rückblick-Kacheln mit den echten Zahlen der Stufe: Minuten, Fehlstunden, Kaffees.
Anspielung auf Spotify Wrapped.','["music","tech"]','de',1,'["Spotify","Jahresrückblick","Spotify Wrapped","Statistik","Playlist","Podcast","lustig","witzig","Humor","funny"]',0,1),
('de-abi-taylors-version','ABI (Taylor''s Version)','{years} Eras, eine Tour.
Ein Pastellraster mit einem Foto pro Schuljahr, am Ärmel Freundschaftsarmbänder.
Anspielung auf Taylor Swift.','["music"]','de',1,'["Taylor Swift","Swiftie","Eras Tour","Pop","Konzert","Armband","concert","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-abiche-207','ABIche 207','{years} Jahre, und wir schlagen ein wie ein Komet.
Eine runde Sonnenbrille, in der ein Komet auf den Schulhof zurast.
Anspielung auf Apache 207.','["music"]','de',1,'["Apache","Deutschrap","Apache 207","Rap","Komet","Roller","cool","lässig"]',0,1),
('de-kabital-bra','KABItal Bra','{years} Jahre hinten gesessen, jetzt Platz eins.
Eine Goldkette mit Schulwappen, hinten die Klausuren als Chartliste.
Anspielung auf Capital Bra.','["music"]','de',1,'["Deutschrap","Rap","Capital Bra","Hip-Hop","Goldkette","Berlin","cool","lässig"]',1,1),
('de-straight-outta-abi','Straight Outta ABI','{years} Jahre, ein Block. Und der war geliehen.
Drei schwarz-weiße Balken wie ein Warnaufkleber, darunter die Postleitzahl.
Anspielung auf Straight Outta Compton.','["music"]','de',1,'["Hip-Hop","Rap","Straight Outta Compton","90er","Streetwear","Oldschool","90s","Neunziger","cool","lässig"]',1,1),
('de-abicii','ABIcii','{years} Jahre verschlafen, pünktlich zum Drop wach.
Zwei Dreiecke über einem Meer aus Händen, die Schuljahre heißen Levels.
Anspielung auf Avicii.','["music","party"]','de',1,'["Avicii","DJ","EDM","House","Festival","Party","Musik","emotional","schön","herzlich","sentimental","heartfelt"]',1,1),
('de-abi-marley','ABI Marley','{years} Jahre tiefenentspannt, ganz ohne Grund.
Ein Löwe mit Mähne in Rot, Gelb und Grün liegt in der Hängematte.
Anspielung auf Bob Marley.','["music","freedom"]','de',1,'["Reggae","Jamaika","Bob Marley","chillen","entspannt","chill","cool","lässig"]',1,1),
('de-abbi','ABBI','{years} Jahre kurz vor Waterloo, und dann gewonnen.
Glitzerschrift mit gespiegeltem B über vier Paar Plateaustiefeln.
Anspielung auf ABBA.','["music","party"]','de',1,'["ABBA","Disco","Schweden","70er","Dancing Queen","Pop","70s","Siebziger","cool","lässig"]',1,1),
('de-abilos-durch-die-nacht','ABIlos durch die Nacht','{years} Jahre atemlos, vor allem vor Abgaben.
Glitzerschrift im Scheinwerferlicht über einem nächtlichen Schreibtisch.
Anspielung auf Helene Fischer.','["music","party"]','de',1,'["Schlager","Atemlos","Helene Fischer","Karaoke","Party","feiern","Feier","Fete","lustig","witzig","Humor","funny"]',0,1),
('de-abideus','ABIdeus','{years} Jahre schiefe Noten, am Ende Standing Ovations.
Mozart mit Kopfhörern vor einer Partitur, deren Notenköpfe die Porträts der Stufe sind.','["music","history"]','de',0,'["Mozart","Klassik","Orchester","Klavier","Chor","Beethoven","Geige","elegant","edel","stilvoll","classy"]',1,1),
('de-abschiedstour-year','Abschiedstour {year}','{years} Jahre, jeden Tag dieselbe Halle.
Ein verwaschenes Tourshirt mit Raumnummern statt Städten, alle ausverkauft.','["music","farewell"]','de',0,'["Tour","Konzert","Band","Merch","Realschule","Vintage","concert","Abschluss","Mittlere Reife","cool","lässig"]',0,1),
('de-dont-worry-be-abi','Don''t worry, be ABI','{years} Jahre „wird schon“. Wurde.
Ein gelbes Lachgesicht, dessen Mund aus einem Winkelmesser besteht.','["music","freedom"]','de',0,'["Smiley","gute Laune","happy","glücklich","gelb","lustig","witzig","Humor","funny"]',0,1),
('de-abilymp','ABIlymp','{years} Jahre unter Sterblichen.
Die Schule als Tempel über den Wolken; im Steckbrief steht, wofür jede Person als Gottheit zuständig ist.','["mythology"]','de',0,'["Götter","Olymp","Griechenland","Zeus","Antike","Percy Jackson","gods","griechisch","Greek","Greece","ancient","episch","stolz","epic"]',1,1),
('de-abikropolis','ABIkropolis','{years} Jahre getragen. Die Säulen gehen.
Tempelsäulen aus Namen spazieren unter einem wackelnden Schuldach davon.','["mythology","history"]','de',0,'["Akropolis","Griechenland","Athen","Antike","Tempel","Götter","Greece","ancient","gods","griechisch","Greek","episch","stolz","epic"]',1,1),
('de-abidyssee','ABIdyssee','{years} Jahre Irrfahrt. Odysseus war schneller.
Die Irrfahrt durch die Schuljahre als schwarze Vasenmalerei auf terrakottafarbenem Stoff.','["mythology","literature"]','de',0,'["Odyssee","Antike","Griechenland","Schiff","Homer","Held","ancient","Greece","ship","Boot","lustig","witzig","Humor","funny"]',0,1),
('de-abilantis','ABIlantis','{years} Jahre abgetaucht. Jetzt Legende.
Ein versunkenes Klassenzimmer mit Quallen am Projektor, die Namen steigen in Luftblasen auf.','["mythology","nature"]','de',0,'["Atlantis","Unterwasser","Meer","Meerjungfrau","Poseidon","tauchen","ocean","Ozean","sea","mermaid","diving","episch","stolz","epic"]',1,1),
('de-walhabi','WalhABI','{years} Jahre gekämpft. Jetzt wird gefeiert.
Ein Drachenboot mit Bleistiften als Rudern, jedes Schild an der Bordwand steht für einen Kurs.','["mythology","history"]','de',0,'["Wikinger","Walhalla","Thor","Odin","nordisch","Krieger","Viking","episch","stolz","epic"]',1,1),
('de-abikules','ABIkules','{years} Jahre. Für jede gelöste Aufgabe wuchsen zwei nach.
Eine Marmorstatue ringt mit einer Hydra, deren Köpfe a), b), c) und d) heißen.','["mythology"]','de',0,'["Herkules","Held","Antike","Muskeln","Statue","ancient","muscles","Bodybuilding","Kraftsport","lustig","witzig","Humor","funny"]',0,1),
('de-abirinth','ABIrinth','{years} Jahre verlaufen, Ausgang gefunden.
Ein lösbares Labyrinth auf dem Rücken, dessen roter Faden in der Kapuzenkordel endet.','["mythology","games"]','de',0,'["Labyrinth","Irrgarten","Rätsel","Escape Room","Maze Runner","lustig","witzig","Humor","funny"]',1,1),
('de-abikadabra','ABIkadabra','{years} Jahre fauler Zauber. Und weg sind wir.
Aus einem Zylinder ragen nur noch Hasenohren; im Jahrbuch folgt auf das Stufenfoto dieselbe Treppe ohne uns.','["mythology"]','de',0,'["Magie","Zauberer","Zaubertrick","Hase","Zylinder","magic","Zauber","wizard","zaubern","lustig","witzig","Humor","funny"]',1,1),
('de-habitat','HABItat','{years} Jahre Käfighaltung. Wir werden ausgewildert.
Eine offene Transportkiste am Waldrand, aus der Turnschuhspuren in alle Richtungen führen.','["nature","freedom"]','de',0,'["Zoo","Wildnis","Biologie","Tiere","Wald","biology","Bio","Naturwissenschaft","animals","forest","lustig","witzig","Humor","funny"]',1,1),
('de-abisaurus','ABIsaurus','{years} Jahre. Älter als wir ist hier nur der Beamer.
Ein T-Rex versucht mit zu kurzen Armen, sich den Doktorhut aufzusetzen.','["nature","history"]','de',0,'["Dinosaurier","T-Rex","Urzeit","süß","dinosaur","Dino","cute","niedlich","lustig","witzig","Humor","funny"]',0,1),
('de-abibara','CapABIra','{years} Jahre alles brennt, wir baden.
Ein Capybara sitzt mit Orange auf dem Kopf in einem Bad aus Lernzetteln.','["nature","selfMockery"]','de',0,'["Capybara","chillen","Meme","süß","entspannt","Tiere","chill","cute","niedlich","animals","lustig","witzig","Humor","funny"]',0,1),
('de-mount-abirest','Mount ABIrest','{years} Jahre Aufstieg. Was für eine Aussicht.
Höhenlinien über dem ganzen Rücken, die Lager heißen Unter-, Mittel- und Oberstufe.','["nature","sport"]','de',0,'["Berge","Gipfel","Klettern","Wandern","Everest","Alpen","Bouldern","mountain","climbing","hiking","episch","stolz","epic"]',1,1),
('de-nach-uns-die-abiflut','Nach uns die ABIflut','{years} Jahre Wasser bis zum Hals.
Eine Arche mit zwei Leuten aus jedem Kurs an der Reling schaukelt über dem Pausenhof.','["nature","mythology"]','de',0,'["Sintflut","Arche Noah","Welle","Regen","Wetter","Sturm","weather","frech","provokant","lustig","cheeky"]',1,1),
('de-faulabi','Faultiere mit ABI','{years} Jahre abgehangen, nie runtergefallen.
Ein Faultier hängt an der Bauchtasche und hält das Zeugnis mit einer Kralle.','["nature","selfMockery"]','de',0,'["Faultier","faul","chillen","Schlaf","Panda","Koala","sloth","Tiere","lazy","Faulheit","chill","entspannt","sleep","schlafen","lustig","witzig","Humor","funny"]',0,1),
('de-abi-for-future','ABI for Future','{years} Jahre heiße Luft. Jetzt retten wir die Welt.
Ein gemaltes Pappschild mit Erdkugel, gedruckt auf ungefärbter Baumwolle.','["nature"]','de',0,'["Klima","Umwelt","Fridays for Future","Nachhaltigkeit","Erde","Zukunft","Erdkunde","climate","Klimawandel","Umweltschutz","environment","future","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-ente-gut-abi-gut','Ente gut, ABI gut','{years} Jahre oben ruhig, unten gestrampelt.
Eine Reihe Quietscheenten mit Doktorhut, jede anders verkleidet.','["nature"]','de',0,'["Ente","Badeente","Gans","süß","Vogel","duck","Tiere","cute","niedlich","lustig","witzig","Humor","funny"]',0,1),
('de-das-rudel-zieht-weiter','Das Rudel zieht weiter','{years} Jahre zusammen geheult.
Wölfe vor einem Vollmond, so kitschig wie auf einem Jahrmarktshirt.','["nature","farewell"]','de',0,'["Wolf","Rudel","Mond","Zusammenhalt","Fuchs","Realschule","moon","together","Gemeinschaft","Team","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-wallabi','WallABI','{years} Jahre nichts im Beutel. Jetzt die großen Sprünge.
Ein Känguru mit Sonnenbrille springt über den Schulzaun, das Zeugnis im Beutel.','["nature","selfMockery"]','de',0,'["Wallaby","Känguru","Australien","Tiere","springen","süß","Outback"]',0,1),
('de-abiza','ABIza','{years} Jahre Warm-up. Jetzt kommt der Drop.
Die Sonne versinkt als Discokugel im Meer, gedruckt im Verlauf von Pink zu Orange.','["party","travel"]','de',0,'["Ibiza","Party","Insel","Club","DJ","Spanien","Strand","House","Sonnenuntergang","feiern","Feier","Fete","island","Spain","beach","Meer","Urlaub","Sommer","sunset","cool","lässig"]',1,1),
('de-abi-vegas','ABI Vegas','{years} Jahre geblufft, am Ende All-in.
Ein Leuchtschild mit Glühbirnenrand auf dem Rücken, darunter ein Automat, dessen Walzen auf {year} stehen bleiben.','["party","luxury","games"]','de',0,'["Las Vegas","Poker","Casino","Jackpot","Glücksspiel","Roulette","Blackjack","Karten","zocken","USA","Neon","Glück","Amerika","America","cool","lässig"]',1,1),
('de-rock-am-abi','Rock am ABI','{years} Jahre Vorband, jetzt Headliner.
Ein Festivalplakat mit allen Namen als Line-up, dazu ein gedrucktes Einlassband am Ärmel.
Anspielung auf Rock am Ring.','["party","music"]','de',1,'["Festival","Rock","Rock am Ring","Konzert","Camping","Band","Bühne","Moshpit","Party","Musik","concert","zelten","cool","lässig"]',1,1),
('de-abichella','ABIchella','{years} Jahre Wüste, nur fürs Outfit gekommen.
Ein Riesenrad vor Palmen in Pastell, in jeder Gondel sitzt ein Leistungskurs.
Anspielung auf Coachella.','["party","music"]','de',1,'["Festival","Boho","Coachella","Kalifornien","Palmen","Pastell","Riesenrad","aesthetic","Influencer","Party","Musik","cool","lässig"]',1,1),
('de-abirrowland','ABIrrowland','Gestern Klausur, heute Mainstage.
Eine riesige Märchenbühne aus Schulmöbeln, alle Namen stehen als Line-up darunter.
Anspielung auf Tomorrowland.','["party","music"]','de',1,'["Festival","Techno","Tomorrowland","EDM","Rave","DJ","Elektro","Bass","Party","Musik","episch","stolz","epic"]',1,1),
('de-abistock','ABIstock','{years} Jahre im Schlamm, und später war es die beste Zeit.
Geschwungene Sechzigerschrift auf Batikstoff, eine Taube sitzt auf dem Tafellineal.
Anspielung auf Woodstock.','["party","music","history"]','de',1,'["Hippie","Festival","Woodstock","Frieden","60er","70er","Flower Power","Batik","Retro","Party","Musik","70s","Siebziger","Vintage","oldschool","cool","lässig"]',1,1),
('de-abirissparty','ABIrissparty','{years} Jahre aufgebaut, eine Nacht abgerissen.
Eine Discokugel schwingt als Abrissbirne durch eine Mauer aus Aktenordnern.','["party","music"]','de',0,'["Abriss","Party","Baustelle","Eskalation","Disco","Abiball","Abistreich","feiern","Feier","Fete","prom","Abschlussball","frech","provokant","lustig","cheeky"]',1,1),
('de-abillermann','ABIllermann','{years} Jahre die Liege reserviert. Jetzt Malle.
Ein Strandhandtuch reserviert den Lehrerstuhl, daneben steht ein Eimer voller Stifte.','["party","travel"]','de',0,'["Mallorca","Malle","Ballermann","Schlager","Abifahrt","Strand","Sangria","Spanien","Party","beach","Meer","Urlaub","Sommer","Spain","feiern","Feier","Fete","lustig","witzig","Humor","funny"]',0,1),
('de-abirol-spritz','ABIrol Spritz','{years} Jahre bitter, jetzt wird''s spritzig.
Ein oranges Glas mit Eis vor gestreiftem Sonnenschirm, gemalt wie ein altes Italienplakat.
Anspielung auf Aperol.','["party","food","brands"]','de',1,'["Aperol Spritz","Cocktail","Aperol","Sommer","Italien","Orange","Aperitif","Terrasse","Alkohol","Drinks","trinken","summer","Italy","italienisch","cool","lässig"]',0,1),
('de-bacabi','BacABI','{years} Jahre Rum-gesessen.
Ein Flaschenetikett mit übernächtigter Fledermaus und dem Aufdruck „Jahrgang {year}“.
Anspielung auf Bacardi.','["party","brands"]','de',1,'["Rum","Cocktail","Bacardi","Alkohol","Karibik","Party","Fledermaus","Drinks","trinken","alcohol","saufen","feiern","Feier","Fete","lustig","witzig","Humor","funny"]',1,1),
('de-abisolut','ABIsolut','{years} Jahre gefiltert, jetzt pur.
Blaue Blockschrift auf Weiß, darunter die Namen in Schreibschrift als Etikettentext.
Anspielung auf Absolut Vodka.','["party","brands"]','de',1,'["Wodka","Alkohol","Absolut Vodka","Party","Shots","schlicht","alcohol","trinken","saufen","feiern","Feier","Fete","seriös","dezent","zeitlos","cool","lässig"]',1,1),
('de-abipirinha','ABIpirinha','{years} Jahre ausgequetscht, jetzt eiskalt.
Limettenhälften und Eiswürfel mit den Kursnamen purzeln in ein Glas.','["party","food"]','de',0,'["Caipirinha","Cocktail","Limette","Brasilien","Bar","Sommer","Alkohol","Drinks","trinken","summer","cool","lässig"]',1,1),
('de-abier','ABIer','{years} Jahre gebraut, jetzt wird angezapft.
Ein runder Bierdeckel mit Schulwappen, die Striche am Rand zählen die Schuljahre.','["party","food"]','de',0,'["Bier","Brauerei","Kneipe","Prost","Fass","Stammtisch","Dorf","beer","Alkohol","trinken","saufen","lustig","witzig","Humor","funny"]',1,1),
('de-abimeister','ABImeister','{years} Jahre auf Punktejagd. Jetzt ist Schonzeit.
Ein Hirsch mit Bleistiften im Geweih, orange auf Flaschengrün.
Anspielung auf Jägermeister.','["party","brands"]','de',1,'["Hirsch","Alkohol","Jägermeister","Shots","Party","Jagd","Dorf","alcohol","trinken","saufen","feiern","Feier","Fete","lustig","witzig","Humor","funny"]',0,1),
('de-oabi-is','O''ABI is!','{years} Jahre Maß gehalten. Heute zwei.
Ein Lebkuchenherz mit Zuckerschrift vor blau-weißen Rauten.','["party","food"]','de',0,'["Oktoberfest","Wiesn","Bayern","München","Bier","Tracht","Dirndl","Brezel","Volksfest","Dialekt","beer","Alkohol","trinken","saufen","lustig","witzig","Humor","funny"]',0,1),
('de-abi-alaaf','ABI Alaaf','{years} Jahre so getan, als wären wir Schüler.
Eine Narrenkappe auf der Kapuze, aus der Bauchtasche fliegen Kamelle.','["party"]','de',0,'["Karneval","Fasching","Köln","Kostüm","Konfetti","Mottowoche","Rheinland","Verkleidung","lustig","witzig","Humor","funny"]',0,1),
('de-abires-ski','ABIrès-Ski','{years} Jahre bergauf, jetzt ab auf die Hütte.
Eine verspiegelte Skibrille in Neonfarben, in der die ganze Stufe tanzt.','["party","sport"]','de',0,'["Après-Ski","Ski","Hütte","Winter","Alpen","Österreich","Schnee","Party","skiing","Skifahren","Wintersport","snow","feiern","Feier","Fete","lustig","witzig","Humor","funny"]',0,1),
('de-afterhour-yy','Afterhour {yy}','{years} Jahre wach, und jetzt geht die Sonne auf.
Ein verwackeltes Blitzlichtfoto der Stufe bei Sonnenaufgang mit orangem Datumsstempel.','["party","music"]','de',0,'["Techno","Rave","Club","Nacht","Berlin","wach","Einwegkamera","cool","lässig"]',0,1),
('de-bergabi','BergABI','{years} Jahre angestanden. Schule? Heute leider nicht.
Schwarz auf Schwarz, nur ein bunter Kamerasticker klebt auf der Brust.
Anspielung auf das Berghain.','["party","music"]','de',1,'["Techno","Berlin","Berghain","Club","Türsteher","Rave","schwarz","minimalistisch","minimalist","schlicht","simple","kurz","cool","lässig"]',0,1),
('de-abi-hangover','ABI Hangover','{years} Jahre, und keiner erinnert sich an irgendwas.
Ein Tiger sitzt im verwüsteten Klassenraum, das Jahrbuch rekonstruiert alles aus Fotos.
Anspielung auf Hangover.','["party","film"]','de',1,'["Kater","Filmriss","Hangover","Party","Komödie","Tiger","Las Vegas","feiern","Feier","Fete","lustig","witzig","Humor","funny"]',0,1),
('de-abi-night-fever','ABI Night Fever','{years} Jahre Montagmorgen. Ab jetzt ist Samstagnacht.
Eine Discokugel über leuchtenden Tanzbodenkacheln, in jeder Kachel ein Name.
Anspielung auf Saturday Night Fever.','["party","music"]','de',1,'["Disco","70er","Saturday Night Fever","tanzen","Discokugel","Glitzer","Retro","Abiball","70s","Siebziger","dancing","Tanz","dance","Vintage","oldschool","prom","Abschlussball","cool","lässig"]',0,1),
('de-studio-yy','Studio {yy}','{years} Jahre auf der Liste. Jetzt ist es die Gästeliste.
Goldene Ziffern hinter roter Samtkordel, hinten die Stufe als Gästeliste.
Anspielung auf das Studio 54.','["party","luxury"]','de',1,'["Disco","VIP","Studio 54","Gästeliste","Club","New York","Glamour","Abiball","prom","Abschlussball","elegant","edel","stilvoll","classy"]',0,1),
('de-letzte-runde','Letzte Runde','{years} Jahre Stammgäste. Wir zahlen mit Punkten.
Eine Kneipenglocke und ein voller Deckel, auf dem alle unterschrieben haben.','["party","farewell"]','de',0,'["Kneipe","Bier","Bar","Stammtisch","Sperrstunde","Realschule","ohne Wortspiel","beer","Alkohol","trinken","saufen","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-cirque-du-abi','Cirque du ABI','{years} Jahre Zirkus. Die Clowns hatten die besten Nummern.
Ein altes Zirkusplakat, auf dem jeder Kurs seine eigene Nummer bekommt.
Anspielung auf den Cirque du Soleil.','["party"]','de',1,'["Zirkus","Manege","Cirque du Soleil","Clown","Akrobatik","Show","Jahrmarkt","circus","episch","stolz","epic"]',1,1),
('de-moet-abi','Moët & ABI','{years} Jahre unter Druck. Jetzt knallt''s.
Ein Korken schießt aus der Flasche, die Namen perlen in Gold hinterher.
Anspielung auf Moët & Chandon.','["party","luxury"]','de',1,'["Champagner","Sekt","Moët & Chandon","Gold","anstoßen","Abiball","Wein","champagne","prom","Abschlussball","wine","Alkohol","elegant","edel","stilvoll","classy"]',0,1),
('de-chateau-abi','Château ABI','{years} Jahre gereift, stark im Abgang.
Die Schule als Kupferstich auf einem Weinetikett, bordeauxrot auf Creme.','["party","luxury","food"]','de',0,'["Wein","Jahrgang","Frankreich","Winzer","Weinfest","Old Money","wine","Alkohol","France","elegant","edel","stilvoll","classy"]',0,1),
('de-abisinth','ABIsinth','{years} Jahre benebelt. Jetzt sehen wir klar.
Eine grüne Fee im Jugendstilrahmen schwebt über einem Zuckerwürfel.','["party","history"]','de',0,'["Absinth","Alkohol","Fee","grün","Paris","Jugendstil","alcohol","trinken","saufen","cool","lässig"]',1,1),
('de-dorfkinder-mit-abi','Dorfkinder mit ABI','{years} Jahre ein Bus pro Stunde.
Ein gelbes Ortsschild mit durchgestrichener Schule, davor ein Traktor mit Boxen.','["party"]','de',0,'["Dorf","Traktor","Land","Schützenfest","Heimat","Feuerwehr","hometown","poetisch","tiefgründig","lustig","witzig","Humor","funny"]',0,1),
('de-cannabis','CannABIs','{years} Jahre Stoff, und wir haben alles vergessen.
Ein Schulheft in Dunkelgrün, aus dessen Eselsohren Palmenblätter wachsen.','["party","brands"]','de',0,'["Stoff","grün","chillen","entspannt","frech","Reggae","lustig"]',1,1),
('de-captain-abi','Captain ABI','{years} Jahre Flaute. Jetzt ist Land in Sicht und Rum an Bord.
Ein Pirat stellt den Stiefel auf einen Stapel Schulbücher, Goldschrift auf Dunkelrot.
Anspielung auf Captain Morgan.','["party","brands"]','de',1,'["Captain Morgan","Rum","Pirat","Kapitän","trinken","feiern","Alkohol"]',1,1),
('de-havabi-club','HavABI Club','{years} Jahre im Fass. Jetzt sind wir libre.
Ein roter Sonnenkreis, davor ein Oldtimer mit allen Namen auf dem Kennzeichen.
Anspielung auf Havana Club.','["party","brands"]','de',1,'["Havana","Kuba","Cuba Libre","Rum","Cocktail","Sommer","feiern"]',1,1),
('de-coronabi','CoronABI','{years} Jahre, zwei davon im Schlafanzug.
Eine Flasche mit Limette steht im Sonnenuntergang auf einem zugeklappten Laptop.
Anspielung auf Corona Extra.','["party","brands"]','de',1,'["Corona","Homeschooling","Lockdown","Limette","Distanzunterricht","Pandemie","lustig"]',1,1),
('de-nie-wieder-erste-stunde','Nie wieder erste Stunde','{years} Jahre um sechs raus. Ab jetzt um sechs heim.
Ein Digitalwecker zeigt 06:00, darüber dreht sich eine Discokugel.','["party","freedom"]','de',0,'["Wecker","ausschlafen","feiern","Nacht","Club","durchmachen","früh aufstehen","lustig"]',0,1),
('de-muttizettel-abgelaufen','Muttizettel abgelaufen','{years} Jahre Aufsicht. Wir unterschreiben jetzt selbst.
Ein zerknittertes Formular mit Clubstempel, im Unterschriftenfeld die ganze Stufe.','["party","school"]','de',0,'["volljährig","achtzehn","Club","Disco","feiern","Eltern","Unterschrift","lustig"]',0,1),
('de-der-lehrer-beendet-den-unterricht','Der Lehrer beendet den Unterricht','Heute nicht.
Eine Schulglocke mit Sonnenbrille, dahinter fliegt die Tür auf.','["school"]','de',0,'["Lehrer","Gong","Klingel","Unterricht","Realschule","teachers","Abschluss","Mittlere Reife","frech","provokant","lustig","cheeky"]',0,1),
('de-entfall','Entfall','{years} Jahre auf diesen Vertretungsplan gewartet.
Ein Vertretungsplan, in dem jede Zeile rot durchgestrichen ist.','["school","freedom"]','de',0,'["Vertretungsplan","Freistunde","Untis","Stundenplan","Ausfall","Realschule","Abschluss","Mittlere Reife","cool","lässig"]',0,1),
('de-wollte-ich-auch-gerade-sagen','Wollte ich auch gerade sagen','{years} Jahre mündliche Mitarbeit.
Eine halb gehobene Hand, die sich auch am Kopf kratzen könnte.','["school","selfMockery"]','de',0,'["melden","mündlich","Unterricht","Ausreden","Realschule","excuses","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-hatten-wir-was-auf','Hatten wir was auf?','{years} Jahre, jeden Morgen um 7:58 Uhr.
Der Klassenchat um 23:48 Uhr als Screenshot auf dem Rücken.','["school","selfMockery"]','de',0,'["Hausaufgaben","Klassenchat","vergessen","Realschule","homework","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-kommt-das-in-der-klausur-dran','Kommt das in der Klausur dran?','{years} Jahre nur das Nötigste. Hat gereicht.
Vorn die Frage in Handschrift, hinten die Antwort als roter Stempel.','["school"]','de',0,'["Klausur","Prüfung","Test","lernen","Oberstufe","exams","lustig","witzig","Humor","funny"]',0,1),
('de-letzte-reihe','Letzte Reihe','{years} Jahre hinten gesessen, als Erste draußen.
Eine bekritzelte Tischplatte, in die alle Namen geritzt sind.','["school"]','de',0,'["Klassenzimmer","Sitzplan","Banknachbar","Realschule","Abschluss","Mittlere Reife","cool","lässig"]',0,1),
('de-danke-fuer-eure-aufmerksamkeit','Danke für eure Aufmerksamkeit','{years} Jahre. Gibt es noch Fragen? Bitte nicht.
Eine letzte Folie in Regenbogen-WordArt, als Quelle steht da „Google“.','["school","farewell"]','de',0,'["Referat","PowerPoint","Präsentation","Vortrag","Realschule","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-generation-overheadprojektor','Generation Overheadprojektor','{years} Jahre auf die Digitalisierung gewartet.
Ein Projektor mit Heiligenschein wirft die Namen schief an die Wand.','["school","tech"]','de',0,'["Overheadprojektor","Polylux","Tafel","Digitalisierung","Kreide","Retro","Vintage","oldschool","lustig","witzig","Humor","funny"]',0,1),
('de-years-jahre-stosslueften','{years} Jahre Stoßlüften','Jetzt gehen wir an die frische Luft.
Ein weit offenes Fenster, davor die Stufe in Winterjacken.','["school"]','de',0,'["Corona","lüften","Pandemie","Klassenzimmer","kalt","Realschule","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-grosse-pause','Große Pause','Nach {years} Jahren. Ende offen.
Zwei breite Pausenbalken auf der Brust, hinten der Schulhof von oben.','["school","freedom"]','de',0,'["Pause","Schulhof","Pausenbrot","Mensa","minimalistisch","Realschule","canteen","minimalist","schlicht","simple","kurz","Abschluss","Mittlere Reife","cool","lässig"]',0,1),
('de-stuehle-hoch','Stühle hoch','{years} Jahre. Der Letzte macht das Licht aus.
Ein leerer Klassenraum im Abendlicht, auf jedem Stuhl steht ein Name.','["school","farewell"]','de',0,'["Klassenzimmer","letzter Schultag","Ende","Realschule","ending","Finale","Schluss","Abschluss","Mittlere Reife","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-hefte-raus-wir-raus','Hefte raus? Wir raus.','{years} Jahre. Dieser Abgang war angekündigt.
Ein Schulheftumschlag mit Namensschild, im Feld Klasse steht „keine mehr“.','["school"]','de',0,'["Heft","Test","Lehrer","Realschule","Hauptschule","teachers","Abschluss","Mittlere Reife","frech","provokant","lustig","cheeky"]',0,1),
('de-g9-directors-cut','G9: Director''s Cut','Gleiche Handlung, ein Jahr länger.
Eine DVD-Hülle mit Bonusmaterial, die Kurse sind die Kapitel.','["school","film"]','de',0,'["G9","13 Jahre","Gymnasium","Überlänge","Oberstufe","lustig","witzig","Humor","funny"]',0,1),
('de-g8-speedrun','G8: Speedrun','Alles geskippt, trotzdem durch.
Eine Stoppuhr mit grünen Zwischenzeiten für jedes Schuljahr.','["school","games"]','de',0,'["G8","12 Jahre","Gymnasium","Turbo-Abi","schnell","lustig","witzig","Humor","funny"]',0,1),
('de-fachabi','FachABI','Vom Fach. Der Rest ist Theorie.
Ein Qualitätssiegel mit Werkzeug, Laptop und Kaffeetasse im Wappen.','["school"]','de',0,'["Fachabitur","FOS","Berufskolleg","Fachhochschulreife","Berufsschule","Ausbildung","cool","lässig"]',1,1),
('de-keep-it-real','Keep it REAL','Zehn Jahre. Nur die Entschuldigungen waren fake.
Ein Graffiti-Tag über einer Backsteinwand, die Namen als Sticker.','["school","music"]','de',0,'["Realschule","Mittlere Reife","10. Klasse","Hip-Hop","Realschulabschluss","Abschluss","cool","lässig"]',1,1),
('de-real-madrid-real-geschafft','REAL Madrid? REAL geschafft','Zehn Saisons, ein Titel.
Ein weißes Trikot mit goldener Krone und der Rückennummer 10.
Anspielung auf Real Madrid.','["school","sport"]','de',1,'["Realschule","Fußball","Real Madrid","Mittlere Reife","10. Klasse","Trikot","Abschluss","football","soccer","Ball","kicken","cool","lässig"]',0,1),
('de-reality-stars','REALity Stars','Zehn Staffeln Drama. Wir ziehen aus.
Ein goldener Stern mit Kamera, jede Person bekommt ihre Bauchbinde.','["school","film"]','de',0,'["Realschule","Reality","Trash-TV","Mittlere Reife","Love Island","Abschluss","lustig","witzig","Humor","funny"]',1,1),
('de-bereal-yy','BeREAL {yy}','Zehn Jahre ohne Filter.
Das Klassenfoto mit kleinem Einschulungsfoto oben in der Ecke.
Anspielung auf BeReal.','["school","tech"]','de',1,'["Realschule","Social Media","BeReal","10. Klasse","Foto","Abschluss","Mittlere Reife","soziale Medien","App","photo","Fotografie","Kamera","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-unreal','UnREAL','Zehn Jahre hat keiner dran geglaubt. Wir am wenigsten.
Chromschrift mit Bildstörung, als würde der Hoodie noch laden.','["school"]','de',0,'["Realschule","Mittlere Reife","Realschulabschluss","Y2K","Abschluss","cool","lässig"]',0,1),
('de-mittlere-reife-volle-groesse','Mittlere Reife, volle Größe','Zehn Jahre. Mittel ist an uns nur der Abschluss.
Eine Reifeskala aus Bananen, der Pfeil zeigt auf die mit Sonnenbrille.','["school","food"]','de',0,'["Mittlere Reife","Realschule","MSA","Banane","Mittelschule","Abschluss","lustig","witzig","Humor","funny"]',0,1),
('de-10-von-10','10 von 10','Würden trotzdem nicht wiederkommen.
Zehn goldene Sterne über einer Bewertung mit Häkchen „verifizierter Schüler“.','["school"]','de',0,'["10. Klasse","Realschule","Bewertung","MSA","Gesamtschule","10 Jahre","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-qualifiziert','QUALIfiziert','Die Qual ist rum, der Quali bleibt.
Eine Startaufstellung mit Zielflagge, alle stehen auf der Pole.','["school","sport"]','de',0,'["Quali","Mittelschule","Hauptschule","9. Klasse","Ausbildung","cool","lässig"]',0,1),
('de-ak-yy','AK {yy}','Oft ermahnt, nie erreicht.
Große Collegebuchstaben vorn, hinten bilden die Namen die Jahreszahl.','["school"]','de',0,'["Abschlussklasse","Realschule","College","schlicht","Gesamtschule","Class of {year}","Abschluss","Mittlere Reife","seriös","dezent","zeitlos","cool","lässig"]',1,1),
('de-hakuna-matura','Hakuna MATURA','{years} Jahre Sorgen, ab heute keine.
Ein Erdmännchen hebt das Zeugnis vor einer riesigen Abendsonne hoch.
Anspielung auf Disneys König der Löwen.','["school","film"]','de',1,'["Matura","Österreich","Schweiz","König der Löwen","Disney","Maturaball","Maturanten","emotional","schön","herzlich","sentimental","heartfelt"]',1,1),
('de-maturassic-park','MATURAssic Park','{years} Jahre im Gehege. Das Tor ist offen.
Ein Saurierskelett mit Maturahut im roten Kreis, der Zaun ist durchgebissen.
Anspielung auf Jurassic Park.','["school","film"]','de',1,'["Matura","Dinosaurier","Jurassic Park","Österreich","Schweiz","Maturaball","Maturanten","dinosaur","Dino","episch","stolz","epic"]',1,1),
('de-matura-royale','MATURA Royale','{years} Jahre geblufft, mit einem Vierer gewonnen.
Ein Royal Flush mit den Gesichtern der Klasse, gold auf Schwarz.
Anspielung auf James Bond in Casino Royale.','["school","luxury"]','de',1,'["Matura","Casino","Maturaball","James Bond","Österreich","Maturanten","elegant","edel","stilvoll","classy"]',1,1),
('de-matoura-yy','MaTOURa {yy}','{years} Jahre ausverkauft. Zugabe gibt''s keine.
Ein Bandshirt mit allen Schularbeiten als Tourdaten.','["school","music"]','de',0,'["Matura","Konzert","Festival","Maturareise","Schweiz","Kanti","Maturanten","concert","Party","Musik","cool","lässig"]',1,1),
('de-matura-eh','Matura? Eh.','{years} Jahre. Is sich ausgangen.
Zwei Wörter in großer Schrift, darunter winzig eine weiße Fahne.','["school","selfMockery"]','de',0,'["Matura","Österreich","Wien","Dialekt","HTL","HAK","Oida","Maturanten","lustig","witzig","Humor","funny"]',0,1),
('de-baba-schule','Baba, Schule','{years} Jahre. Leiwand war''s.
Eine winkende Hand im Stil eines Wiener Straßenschilds.','["school","farewell"]','de',0,'["Matura","Österreich","Wien","Dialekt","AHS","Maturanten","lustig","witzig","Humor","funny"]',0,1),
('de-ich-geh-kurz-aufs-klo','Ich geh kurz aufs Klo','Nach {years} Jahren kommen wir diesmal nicht wieder.
Eine angelehnte Klassentür, dahinter Strand und Palmen.','["school"]','de',0,'["Toilette","Unterricht","schwänzen","Ausreden","Realschule","skipping","excuses","Abschluss","Mittlere Reife","frech","provokant","lustig","cheeky"]',0,1),
('de-laengste-klassenfahrt-der-welt','Längste Klassenfahrt der Welt','{years} Jahre. Sind wir bald da?
Ein Reisebus voller Aufkleber, einer für jede Fahrt und jeden Wandertag.','["school","travel","farewell"]','de',0,'["Klassenfahrt","Wandertag","Jugendherberge","Kursfahrt","Bus","Realschule","school trip","Abschluss","Mittlere Reife","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-15-punkte','15 Punkte','Insgesamt.
Eine riesige rote 15 vorn, das zweite Wort steht winzig auf dem Rücken.','["school","selfMockery"]','de',0,'["Noten","Punkte","Oberstufe","Streber","NC","Leistungskurs","grades","lustig","witzig","Humor","funny"]',0,1),
('de-ehrenrunde-inklusive','Ehrenrunde inklusive','Manche fanden es so schön, sie blieben länger.
Eine Laufbahn mit Extraschleife, alle kommen gemeinsam ins Ziel.','["school","selfMockery"]','de',0,'["sitzenbleiben","Ehrenrunde","wiederholen","nachsitzen","Realschule","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-sonstige-mitarbeit-anwesend','Sonstige Mitarbeit: anwesend','{years} Jahre Blickkontakt vermieden.
Eine Zeile aus dem Notenbuch, daneben ein Augenpaar, das angestrengt zur Seite schaut.','["school","selfMockery"]','de',0,'["mündlich","melden","drankommen","still","Noten","Unterricht","lustig"]',0,1),
('de-nach-15-minuten-darf-man-gehen','Nach 15 Minuten darf man gehen','Wir haben zur Sicherheit {years} Jahre gewartet.
Eine Schuluhr auf Viertel nach, darunter eine offene Tür und leere Stühle.','["school","freedom"]','de',0,'["Schulmythos","warten","Uhr","Lehrer fehlt","Klassenzimmer","Viertelstunde","lustig"]',0,1),
('de-folgefehler','Folgefehler','{years} Jahre falsch gerechnet, trotzdem Punkte bekommen.
Eine lange Rechnung voller roter Kringel endet auf der doppelt unterstrichenen Jahreszahl.','["school","selfMockery"]','de',0,'["Mathe","Rechenweg","Klausur","Korrektur","Rotstift","Fehler","lustig"]',0,1),
('de-schick-mal-ich-aenders-auch-ab','Schick mal, ich änder''s auch ab','{years} Jahre, eine Hausaufgabe, hundert Fassungen.
Eine Chatblase um 23:47 Uhr, darunter ein unscharfes Heftfoto mit allen Namen.','["school","selfMockery"]','de',0,'["Hausaufgaben","abschreiben","Klassenchat","Nachricht","Teamwork","lustig"]',0,1),
('de-wer-fehlt-heute-alle','Wer fehlt heute? Alle.','{years} Jahre Klassenbuch. Das ist der letzte Eintrag.
Eine aufgeschlagene Klassenbuchseite, in der Spalte „fehlend“ steht die ganze Stufe.','["school","farewell"]','de',0,'["Klassenbuch","Anwesenheit","Fehlstunden","Namen","Abschied","letzter Schultag","lustig"]',0,1),
('de-mut-zur-luecke','Mut zur Lücke','{years} Jahre. Es war sehr viel Mut.
Der Schriftzug als Lückentext, auf dem Rücken fehlt jedem Namen ein Buchstabe.','["school","selfMockery"]','de',0,'["lernen","Lückentext","Risiko","Prüfung","faul","Wissenslücke","lustig"]',0,1),
('de-sportzeug-vergessen','Sportzeug vergessen','{years} Jahre Stammplatz auf der Bank.
Ein einsamer Turnbeutel hängt am Haken, gesetzt wie das Wappen eines Sportvereins.','["school","sport"]','de',0,'["Sportunterricht","Turnbeutel","Turnhalle","Ausrede","Bank","unsportlich","lustig"]',0,1),
('de-maturausch','MATURAusch','{years} Jahre nüchtern betrachtet. Das reicht.
Der Schriftzug steht doppelt und leicht versetzt da, in Pink und Blau auf Schwarz.','["school","party"]','de',0,'["Matura","Österreich","Maturaball","Maturareise","Rausch","feiern","Schweiz"]',0,1),
('de-maturalcatraz','MATURAlcatraz','{years} Jahre abgesessen, mit Genügend begnadigt.
Das Schulhaus auf einem Felsen, davor rudert die Klasse auf einer Schulbank davon.','["school","freedom"]','de',0,'["Matura","Österreich","Maturaball","Alcatraz","Insel","Ausbruch","Flucht"]',0,1),
('de-abschlusslicht','ABSCHLUSSlicht','Zehn Jahre ganz hinten, und trotzdem vor den Gymnasiasten raus.
Ein rotes Rücklicht zieht eine Leuchtspur aus allen Namen vom Schulhof.','["school","party"]','de',0,'["Realschule","Abschlussklasse","zehnte Klasse","Mittlere Reife","Roller","frech","lustig"]',0,1),
('de-real-talk-wir-sind-raus','REAL Talk: Wir sind raus','Zehn Jahre zugehört. Jetzt reden wir.
Eine große Sprechblase im Graffiti-Stil, darunter ein fallendes Mikrofon.','["school","freedom"]','de',0,'["Realschule","Abschlussklasse","zehnte Klasse","Real Talk","Graffiti","Jugendsprache","cool"]',0,1),
('de-abipollo-yy','ABIpollo {yy}','{years} Jahre Countdown. Houston, wir haben Abi.
Ein runder Missionsaufnäher mit der Crew am Rand und einem Turnschuhabdruck im Mondstaub.','["science","history"]','de',0,'["Weltall","Rakete","NASA","Mond","Apollo","Raumfahrt","Astronaut","space","Weltraum","Universum","universe","Kosmos","rocket","moon","episch","stolz","epic"]',1,1),
('de-abinauten','ABInauten','{years} Jahre im luftleeren Raum. Wir heben ab.
Im Visier eines Raumhelms spiegelt sich die immer kleinere Schule.','["science","travel"]','de',0,'["Astronaut","Weltall","Planeten","Galaxie","Sterne","Mars","space","Weltraum","Universum","universe","Kosmos","stars","episch","stolz","epic"]',1,1),
('de-area-yy','Area {yy}','{years} Jahre nach intelligentem Leben gesucht.
Ein Ufo saugt die Stufe im grünen Lichtstrahl vom Pausenhof.','["science"]','de',0,'["Alien","Ufo","Area 51","Weltall","Verschwörung","Außerirdische","space","Weltraum","Universum","universe","Kosmos","conspiracy","lustig","witzig","Humor","funny"]',0,1),
('de-abivolution','ABIvolution','{years} Jahre vom Schulranzen zum aufrechten Abgang.
Fünf Silhouetten richten sich vom Erstklässler bis zur Abiturientin auf, die Tasche wird immer kleiner.','["science","history"]','de',0,'["Evolution","Biologie","Darwin","Affe","Steinzeit","biology","Bio","Naturwissenschaft","monkey","Tiere","Stone Age","lustig","witzig","Humor","funny"]',1,1),
('de-e-abi2','E = ABI²','{years} Jahre relativ wenig Energie, trotzdem die Lösung.
Eine wirre Kreideherleitung auf tafelgrünem Stoff, das Ergebnis ist doppelt unterstrichen.','["science"]','de',0,'["Physik","Einstein","Formel","Genie","Nerd","physics","Naturwissenschaft","lustig","witzig","Humor","funny"]',1,1),
('de-abioaktiv','ABIoaktiv','{years} Jahre verstrahlt. Jetzt strahlen wir.
Ein Warnzeichen aus drei Geodreiecken, gedruckt mit nachleuchtender Farbe.','["science"]','de',0,'["radioaktiv","Chemie","Physik","Atom","Neon","chemistry","Naturwissenschaft","physics","lustig","witzig","Humor","funny"]',1,1),
('de-schroedingers-abi','Schrödingers ABI','Bestanden und durchgefallen, bis einer nachschaut.
Eine Katze schaut mit Zeugnis im Maul quicklebendig aus dem Karton.','["science","selfMockery"]','de',0,'["Katze","Physik","Quanten","Nerd","Philosophie","cat","Tiere","animals","physics","Naturwissenschaft","lustig","witzig","Humor","funny"]',0,1),
('de-abileitung','ABIleitung','{years} Jahre Tiefpunkt. Ab hier Steigung positiv.
Ein Graph mit dem Tiefpunkt „Mittelstufe“ schießt über die Schulter aus dem Koordinatensystem.','["science","school"]','de',0,'["Mathe","Ableitung","Analysis","Kurve","Funktion","maths","Mathematik","math","lustig","witzig","Humor","funny"]',1,1),
('de-stabil','StABIl','{years} Jahre gewackelt, nie gefallen.
Ein einziges Wort in schwerer Blockschrift, darunter klein alle Namen.','["science"]','de',0,'["stabil","Jugendsprache","minimalistisch","stark","Technik","Ingenieur","minimalist","schlicht","simple","kurz","cool","lässig"]',1,1),
('de-abiotikum','ABIotikum','{years} Jahre eingenommen. Jetzt sind wir resistent.
Eine zweifarbige Kapsel platzt auf, heraus rieseln die Namen.','["science"]','de',0,'["Antibiotikum","Medizin","Biologie","Arzt","Apotheke","Bakterien","medicine","biology","Bio","Naturwissenschaft","doctor","lustig","witzig","Humor","funny"]',1,1),
('de-die-chemie-hat-gestimmt','Die Chemie hat gestimmt','{years} Jahre. Nur im Fach nicht.
Ein Periodensystem, in dem jedes Element die Initialen einer Person trägt.','["science","farewell"]','de',0,'["Chemie","Periodensystem","Labor","Freundschaft","MINT","Realschule","chemistry","Naturwissenschaft","friendship","Freunde","friends","Abschluss","Mittlere Reife","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-kraftwerk-der-zelle','Kraftwerk der Zelle','{years} Jahre Schule, und das ist hängen geblieben.
Ein Mitochondrium mit Sonnenbrille, beschriftet wie im Biobuch.','["science","selfMockery"]','de',0,'["Biologie","Mitochondrium","Meme","Zelle","DNA","Realschule","biology","Bio","Naturwissenschaft","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-alabi','AlABI','{years} Jahre anwesend. Angeblich.
Eine Collage echter, anonymisierter Entschuldigungszettel mit dem Stempel „glaubhaft“.','["selfMockery","school"]','de',0,'["Alibi","schwänzen","Fehlstunden","Entschuldigung","Krimi","Ausreden","skipping","crime","excuses","lustig","witzig","Humor","funny"]',1,1),
('de-abisolut-planlos','ABIsolut planlos','{years} Jahre keine Ahnung, davon viel.
Eine Navigationsroute verknotet sich über den ganzen Rücken, Start und Ziel liegen direkt nebeneinander.','["selfMockery"]','de',0,'["planlos","verpeilt","Chaos","lost","Zukunft","future","lustig","witzig","Humor","funny"]',1,1),
('de-abi-auf-den-letzten-druecker','ABI auf den letzten Drücker','{years} Jahre Zeit gehabt. Gestern angefangen.
Ein absichtlich halb ausgemalter Entwurf mit dem Dateinamen „pulli_final_wirklich_3“.','["selfMockery"]','de',0,'["Prokrastination","Deadline","aufschieben","last minute","Stress","procrastination","Burnout","Nervenzusammenbruch","Druck","lustig","witzig","Humor","funny"]',0,1),
('de-abisschen-spaet','ABIsschen spät','{years} Jahre war der Bus schuld.
Eine Haltestellenanzeige mit „Jahrgang {year}: kommt gleich“, der letzte Buchstabe rennt hinterher.','["selfMockery","school"]','de',0,'["Verspätung","Bus","verschlafen","zu spät","Ausreden","late","excuses","lustig","witzig","Humor","funny"]',0,1),
('de-abi-aus-versehen','ABI aus Versehen','Wir wollten nur unsere Freunde sehen.
Ein Strichmännchen mit Brotdose bekommt verdutzt eine Urkunde in die Hand gedrückt.','["selfMockery"]','de',0,'["Zufall","Freunde","Glück","ups","lustig","witzig","Humor","funny"]',0,1),
('de-abi-im-schlaf','ABI im Schlaf','{years} Jahre davon geträumt. Im Unterricht.
Ein Faultier hängt an der Bauchtasche, auf der Kapuze steht „Bitte nicht aufrufen“.','["selfMockery"]','de',0,'["Schlaf","müde","Bett","Pyjama","Traum","Wecker","sleep","schlafen","tired","alarm","früh aufstehen","Montag","lustig","witzig","Humor","funny"]',1,1),
('de-abigeschrieben','ABIgeschrieben','{years} Jahre Teamarbeit.
Derselbe Satz in den Handschriften der ganzen Stufe, immer mit demselben Fehler.','["selfMockery","school"]','de',0,'["abschreiben","spicken","Hausaufgaben","Spickzettel","schummeln","homework","frech","provokant","lustig","cheeky"]',1,1),
('de-abi-und-zu','ABI und zu','Waren wir sogar da.
Ein Anwesenheitskalender, dessen wenige Häkchen zusammen die {yy} ergeben.','["selfMockery","school"]','de',0,'["schwänzen","Fehlstunden","blaumachen","Anwesenheit","skipping","lustig","witzig","Humor","funny"]',0,1),
('de-labil','LABIl','{years} Jahre am Limit, aber mit Zeugnis.
Ein Wackelturm aus Holzklötzen, auf dem ganz oben ein Doktorhut balanciert.','["selfMockery"]','de',0,'["Stress","Nerven","Jenga","Chaos","Klausurenphase","Burnout","Nervenzusammenbruch","Druck","lustig","witzig","Humor","funny"]',1,1),
('de-miserabil','MiserABIl','Aber bestanden ist bestanden.
Eine Theatermaske weint Freudentränen auf ein zerknittertes Zeugnis.','["selfMockery"]','de',0,'["schlechte Noten","knapp","Les Misérables","Drama","lustig","witzig","Humor","funny"]',1,1),
('de-abiwesend','ABIwesend','{years} Jahre körperlich da.
Ein leerer Stuhl mit Hoodie darüber, die Kapuze meldet sich.','["selfMockery","school"]','de',0,'["abwesend","träumen","Fehlstunden","müde","tired","lustig","witzig","Humor","funny"]',1,1),
('de-abinormal','ABInormal','{years} Jahre verhaltensoriginell.
Ein Smiley steht als einziger kopf in einem ordentlichen Raster.','["selfMockery"]','de',0,'["verrückt","anders","Vielfalt","einzigartig","Chaos","diversity","frech","provokant","lustig","cheeky"]',1,1),
('de-abigehoben','ABIgehoben','{years} Jahre Bodenpersonal. Jetzt winken wir von oben.
Die Stufe schwebt an Luftballons über dem Schuldach.','["selfMockery"]','de',0,'["arrogant","fliegen","Ballon","Elite","selbstbewusst","frech","provokant","lustig","cheeky"]',1,1),
('de-abigefahren','ABIgefahren','{years} Jahre Schulbus, und jetzt ohne uns.
Ein Bus mit der Anzeige „Dienstfahrt“, in jedem Fenster ein Gesicht.','["selfMockery","travel"]','de',0,'["Bus","Haltestelle","Dorf","Schulweg","pendeln","lustig","witzig","Humor","funny"]',1,1),
('de-vier-gewinnt','Vier gewinnt','{years} Jahre keinen Punkt verschwendet.
Ein blaues Spielgitter, in dem vier rote Vieren eine Reihe bilden.
Anspielung auf Vier gewinnt.','["selfMockery","games"]','de',1,'["Noten","knapp","Vier gewinnt","bestanden","Realschule","Brettspiel","grades","Abschluss","Mittlere Reife","board game","Gesellschaftsspiel","lustig","witzig","Humor","funny"]',0,1),
('de-stets-bemueht','Stets bemüht','{years} Jahre, vor allem um Freistunden.
Zwei Wörter in feiner Goldstickerei unter einem übertrieben großen Wappen.','["selfMockery","school"]','de',0,'["Zeugnis","minimalistisch","Realschule","Noten","ohne Wortspiel","minimalist","schlicht","simple","kurz","Abschluss","Mittlere Reife","grades","lustig","witzig","Humor","funny"]',0,1),
('de-delulu-bis-zum-abi','Delulu bis zum ABI','{years} Jahre manifestiert statt gelernt.
Rosa Wolken, Sternchen und eine Kristallkugel, die 15 Punkte zeigt.','["selfMockery"]','de',0,'["Gen Z","Meme","TikTok","Jugendsprache","manifestieren","modern","aktuell","trendy","lustig","witzig","Humor","funny"]',0,1),
('de-und-was-machst-du-danach','Und was machst du danach?','{years} Jahre Schule, und das ist die schwerste Frage.
Vorn die Frage, hinten ein Ankreuzfeld: Studium, Ausbildung, Australien, nächste Frage.','["selfMockery"]','de',0,'["Zukunft","Studium","Ausbildung","planlos","FSJ","Uni","Beruf","future","university","lustig","witzig","Humor","funny"]',0,1),
('de-keine-steuern-aber-gedichtanalyse','Keine Steuern, aber Gedichtanalyse','{years} Jahre bestens aufs Leben vorbereitet.
Ein Steuerformular, in dem alle Stilmittel farbig markiert sind.','["selfMockery","school"]','de',0,'["Deutsch","Gedicht","erwachsen","Steuern","Realschule","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-motto-wird-nachgereicht','Motto wird nachgereicht','Liegt zu Hause. Ist aber fertig.
Ein gelber Klebezettel auf einem sonst völlig leeren Hoodie.','["selfMockery","school"]','de',0,'["Hausaufgaben","Ausreden","minimalistisch","Anti-Motto","Realschule","Matura","homework","excuses","minimalist","schlicht","simple","kurz","ironisch","sarkastisch","Abschluss","Mittlere Reife","Maturanten","lustig","witzig","Humor","funny"]',0,1),
('de-wir-waren-die-schlimmsten','Wir waren die Schlimmsten','Hat man bisher jedem Jahrgang gesagt. Bei uns stimmt''s.
Ein Siegerpokal voller Klassenbucheinträge im Wortlaut.','["selfMockery","school"]','de',0,'["Chaos","Lehrer","Klassenbuch","legendär","Realschule","teachers","Abschluss","Mittlere Reife","frech","provokant","lustig","cheeky"]',0,1),
('de-abigezockt','ABIgezockt','{years} Jahre nichts auf der Hand und trotzdem gewonnen.
Ein Ass schaut aus dem Ärmel, auf der Brust liegt ein Stapel Chips.','["selfMockery","games"]','de',0,'["Poker","zocken","Karten","Bluff","Skat","Casino","frech","provokant","lustig","cheeky"]',1,1),
('de-abigetaucht','ABIgetaucht','{years} Jahre, immer wenn einer an die Tafel sollte.
Ein Periskop schaut aus der Bauchtasche, hinten ein gelbes U-Boot.','["selfMockery","nature"]','de',0,'["tauchen","U-Boot","Unterwasser","Meer","Hai","Wal","diving","ocean","Ozean","sea","shark","lustig","witzig","Humor","funny"]',0,1),
('de-abigehakt','ABIgehakt','{years} Jahre. Die einzige Aufgabe, die wir fertig gemacht haben.
Eine Liste mit Kindergarten, Schule und Weltherrschaft, zwei Haken sind gesetzt.','["selfMockery"]','de',0,'["To-do-Liste","Haken","erledigt","minimalistisch","fertig","minimalist","schlicht","simple","kurz","cool","lässig"]',1,1),
('de-instabil','InstABIl','{years} Jahre mit Filter sah es gut aus.
Zwei Fotos nebeneinander: die Stufe im Feed und die Stufe in der ersten Stunde.
Anspielung auf Instagram.','["selfMockery","tech"]','de',1,'["Instagram","Filter","Social Media","Selfie","Realität","soziale Medien","App","lustig","witzig","Humor","funny"]',1,1),
('de-blamabil','BlamABIl','{years} Jahre. Was in der Siebten war, bleibt in der Siebten.
Das eigene Klassenfoto aus der Sechsten, groß und ohne Gnade.','["selfMockery"]','de',0,'["peinlich","cringe","Foto","Glow-up","Pubertät","photo","Fotografie","Kamera","lustig","witzig","Humor","funny"]',1,1),
('de-mama-ich-hab-abi','Mama, ich hab ABI','Ja, wirklich. Nein, kein Scherz.
Ein Chatverlauf mit sieben verpassten Anrufen und einem Herz.','["selfMockery","farewell"]','de',0,'["Eltern","Mama","Familie","stolz","Überraschung","parents","family","lustig","witzig","Humor","funny"]',0,1),
('de-arbeitslos-aber-mit-abi','Arbeitslos, aber mit ABI','{years} Jahre für diesen Titel.
Eine edle Visitenkarte mit Namen, bei Beruf steht nichts.','["selfMockery"]','de',0,'["arbeitslos","Job","Zukunft","Beruf","Karriere","Sarkasmus","future","sarcasm","sarkastisch","sarcastic","ironisch","ironic","schwarzer Humor","lustig","witzig","Humor","funny"]',0,1),
('de-kein-plan-aber-abi','Kein Plan, aber ABI','{years} Jahre selbstbewusst genickt.
Ein leerer Bauplan mit Kaffeefleck und dem Stempel „passt schon“.','["selfMockery"]','de',0,'["planlos","improvisieren","Zukunft","Chaos","future","lustig","witzig","Humor","funny"]',0,1),
('de-theoretisch-reif','Theoretisch reif','{years} Jahre. Praktisch ruft Mama noch beim Arzt an.
Ein Obstaufkleber mit „essreif“ und Prüfsiegel klebt groß und schief auf der Brust.','["selfMockery","science"]','de',0,'["Reifeprüfung","Matura","erwachsen","Hochschulreife","Eltern","Aufkleber","lustig"]',0,1),
('de-die-fachkraefte-kommen','Die Fachkräfte kommen','{years} Jahre Vorbereitung. Es tut uns jetzt schon leid.
Warnwesten-Gelb mit Reflexstreifen, ein Strichmännchen hält den Bauplan falsch herum.','["selfMockery","luxury"]','de',0,'["Fachkräftemangel","Ausbildung","Arbeit","Zukunft","Realschule","Warnweste","lustig"]',0,1),
('de-abilympics','ABIlympics','{years} Jahre. Dabei sein war wirklich alles.
Sportpiktogramme für Bussprint, Ranzenheben und Fristenweitwurf rund um eine Fackel.
Anspielung auf die Olympischen Spiele.','["sport"]','de',1,'["Olympia","Medaille","Olympischen Spiele","Gold","Leichtathletik","Fackel","Sieger","winners","Gewinner","Erfolg","success","Sieg","episch","stolz","epic"]',1,1),
('de-abi-league','ABI League','{years} Jahre Abstiegskampf, jetzt Königsklasse.
Der Hoodie als Trikot mit Rückennummer, das Jahrbuch als Stickeralbum zum Tauschen.','["sport"]','de',0,'["Fußball","Champions League","Bundesliga","Trikot","Stadion","Pokal","Verein","football","soccer","Ball","kicken","cool","lässig"]',1,1),
('de-abipfiff','ABIpfiff','{years} Jahre gemauert, in der Nachspielzeit getroffen.
Eine Trillerpfeife hängt gedruckt um den Hals, hinten zeigt die Anzeigetafel 90+{yy}.','["sport"]','de',0,'["Fußball","Abpfiff","Schiedsrichter","Tor","Bundesliga","WM","football","soccer","Ball","kicken","World Cup","Weltmeisterschaft","EM","lustig","witzig","Humor","funny"]',0,1),
('de-abiseits','ABIseits','{years} Jahre hauchdünn. Der Videobeweis sagt: zählt.
Eine kalibrierte Linie zeigt, dass die Fußspitze gerade noch auf der Seite „bestanden“ steht.','["sport","selfMockery"]','de',0,'["Fußball","Abseits","VAR","Schiedsrichter","knapp","football","soccer","Ball","kicken","lustig","witzig","Humor","funny"]',0,1),
('de-fc-abi-yy','FC ABI {yy}','{years} Saisons, alle ablösefrei.
Ein Retrotrikot mit Schulwappen, Rückennummer und dem Kiosk als Sponsor.','["sport"]','de',0,'["Fußball","Trikot","Mannschaft","Verein","Bayern München","BVB","Kreisliga","Transfer","football","soccer","Ball","kicken","cool","lässig"]',0,1),
('de-abi-ultras','ABI Ultras','{years} Jahre jedes Heimspiel. Auch montags.
Ein Fanschal läuft um die Schultern, hinten eine Choreo in Schulfarben.','["sport"]','de',0,'["Fußball","Fans","Stadion","Kurve","Dortmund","Schalke","Zusammenhalt","football","soccer","Ball","kicken","together","Gemeinschaft","Team","cool","lässig"]',0,1),
('de-formel-abi','Formel ABI','{years} Jahre ohne Formel, trotzdem aufs Podium.
Karopapier geht in eine Zielflagge über, die Fächer kleben als Sponsoren auf den Ärmeln.
Anspielung auf die Formel 1.','["sport"]','de',1,'["Formel 1","F1","Rennen","Motorsport","Auto","Boxenstopp","Verstappen","racing","car","fahren","cool","lässig"]',1,1),
('de-tour-de-abi','Tour de ABI','{years} Jahre im Windschatten, gedopt nur mit Kaffee.
Gelber Hoodie mit dem Höhenprofil der Schulzeit, die Prüfungswoche ist die Bergankunft.
Anspielung auf die Tour de France.','["sport"]','de',1,'["Fahrrad","Radsport","Tour de France","Rennrad","Mountainbike","cycling","episch","stolz","epic"]',1,1),
('de-muhammad-abi','Muhammad ABI','{years} Runden, nie k. o.
Ein altes Boxplakat kündigt „Stufe gegen Prüfung“ an, darüber hängen zwei rote Handschuhe.
Anspielung auf Muhammad Ali.','["sport"]','de',1,'["Boxen","Kampfsport","Muhammad Ali","Champion","Ring","Rocky","MMA","boxing","martial arts","wrestling","Sieger","Gewinner","Erfolg","winner","episch","stolz","epic"]',1,1),
('de-air-abi','Air ABI','{years} Jahre Bank, dann der Buzzer Beater.
Eine Silhouette fliegt mit einem Papierknäuel zum Dunking auf den Mülleimer zu.
Anspielung auf Nikes Air Jordan.','["sport","brands"]','de',1,'["Basketball","Jordan","Nikes Air Jordan","NBA","Nike","Sneaker","Dunk","cool","lässig"]',1,1),
('de-abi-bowl','ABI Bowl','{years} Jahre nur für die Halbzeitshow gekommen.
Collegejacken-Optik mit einem Taktikplan, dessen Pfeile alle zum Schultor führen.
Anspielung auf den Super Bowl.','["sport"]','de',1,'["American Football","Super Bowl","NFL","College","Cheerleader","USA","Amerika","America","cool","lässig"]',1,1),
('de-gym-nasium','Gym-nasium','{years} Jahre bis zum Versagen. Letzter Satz.
Eine Hantel aus Schulbüchern im Stil eines alten Bodybuilding-Shirts.','["sport"]','de',0,'["Fitness","Gym","Muskeln","pumpen","Protein","Training","Gymnasium","muscles","Bodybuilding","Kraftsport","lustig","witzig","Humor","funny"]',0,1),
('de-abithon','ABIthon','{years} Jahre spaziert, die letzten zwei Wochen gesprintet.
Eine Startnummer vorn, hinten die Route durchs Schulhaus als Laufstatistik.','["sport"]','de',0,'["Marathon","Laufen","Joggen","Ziel","Strava","Triathlon","running","episch","stolz","epic"]',0,1),
('de-teilnehmerurkunde','Teilnehmerurkunde','{years} Jahre Bundesjugendspiele. Wir waren da.
Eine schlichte Urkunde mit dem eigenen Namen, schief aufgedruckt.','["sport","selfMockery","school"]','de',0,'["Bundesjugendspiele","Sportunterricht","Urkunde","Völkerball","Realschule","unsportlich","Abschluss","Mittlere Reife","lustig","witzig","Humor","funny"]',0,1),
('de-whatsabi','WhatsABI','Nach {years} Jahren: Jahrgang hat die Gruppe verlassen.
Zwei blaue Haken auf der Brust, hinten die besten Nachrichten aus dem Stufenchat.
Anspielung auf WhatsApp.','["tech","brands"]','de',1,'["WhatsApp","Chat","Handy","Gruppenchat","Sprachnachricht","Emoji","Social Media","phone","Smartphone","soziale Medien","App","lustig","witzig","Humor","funny"]',1,1),
('de-abigram','ABIgram','{years} Jahre gefolgt. Nur nicht dem Unterricht.
Ein Neunerraster aus Stufenfotos, die Zahl der Schultage steht als Beitragszahl im Profil.
Anspielung auf Instagram.','["tech","brands"]','de',1,'["Instagram","Social Media","Selfie","Influencer","Foto","Reels","soziale Medien","App","photo","Fotografie","Kamera","emotional","schön","herzlich","sentimental","heartfelt"]',1,1),
('de-abitok','ABITok','{years} Jahre „nur noch ein Video, dann lern ich“.
Türkis-rot verschobene Schrift, am Rand Herz, Sprechblase und {year} Likes.
Anspielung auf TikTok.','["tech","brands"]','de',1,'["TikTok","Social Media","For You Page","viral","Trend","Handy","Video","soziale Medien","App","phone","Smartphone","lustig","witzig","Humor","funny"]',0,1),
('de-pov-du-hast-abi','POV: Du hast ABI','Teil {years} von {years}.
Weiße Untertitelbox auf Schwarz, hinten die Kommentare der Lehrkräfte.','["tech"]','de',0,'["TikTok","Meme","POV","Gen Z","Reels","Jugendsprache","modern","aktuell","trendy","lustig","witzig","Humor","funny"]',0,1),
('de-snabichat','SnABIchat','{years} Jahre Flammen gehalten.
Ein weißer Geist mit Doktorhut auf Gelb, neben jedem Namen die Zahl der gemeinsamen Tage.
Anspielung auf Snapchat.','["tech","brands"]','de',1,'["Snapchat","Streak","Social Media","Filter","Selfie","Geist","soziale Medien","App","lustig","witzig","Humor","funny"]',0,1),
('de-chatabi','ChatABI','{years} Jahre alles selbst geschrieben. Ehrlich.
Ein Chatverlauf: „Schreib uns ein Motto“, darunter „Ihr habt euer Limit erreicht“.
Anspielung auf ChatGPT.','["tech","selfMockery"]','de',1,'["ChatGPT","KI","künstliche Intelligenz","Roboter","Hausaufgaben","Prompt","AI","robot","homework","lustig","witzig","Humor","funny"]',0,1),
('de-gerne-hier-ist-dein-abimotto','Gerne! Hier ist dein Abimotto:','Soll ich es noch etwas menschlicher klingen lassen?
Eine graue Chatblase, samt mitkopiertem Knopf „Neu generieren“.','["tech","selfMockery"]','de',0,'["KI","ChatGPT","copy paste","Meme","Prompt","AI","lustig","witzig","Humor","funny"]',0,1),
('de-abipedia','ABIpedia','{years} Jahre aus einer Quelle.
Jeder Steckbrief ist ein Lexikonartikel mit Infobox und dem Vermerk „Beleg fehlt“.
Anspielung auf Wikipedia.','["tech"]','de',1,'["Wikipedia","Referat","Lexikon","Internet","copy paste","lustig","witzig","Humor","funny"]',1,1),
('de-abi-404','ABI 404','{years} Jahre Motivation gesucht. Nicht gefunden.
Eine Fehlerseite mit leerem Pixelstuhl und dem Hinweis „Versuchen Sie es am See“.','["tech","freedom"]','de',0,'["Error","Internet","Computer","Informatik","Fehler","Nerd","coding","programmieren","lustig","witzig","Humor","funny"]',1,1),
('de-abi-exe','ABI.exe','Nach {years} Jahren: Keine Rückmeldung.
Ein graues Dialogfenster mit vollem Ladebalken und dem Mauszeiger auf „Schließen“.','["tech"]','de',0,'["Windows","Computer","Informatik","Absturz","Y2K","Nerd","programmieren","coding","lustig","witzig","Humor","funny"]',1,1),
('de-abi-loading-100','ABI loading … 100 %','{years} Jahre über das Schul-WLAN.
Ein voller Ladebalken quer über der Brust, hinten ein Strich Empfang.','["tech","school"]','de',0,'["WLAN","Ladebalken","Download","Internet","Digitalisierung","lustig","witzig","Humor","funny"]',1,1),
('de-abi-bei-1','ABI bei 1 %','{years} Jahre Energiesparmodus.
Ein roter Batteriestrich auf der Brust, das Ladekabel führt hinten zu einem Liegestuhl.','["tech","selfMockery"]','de',0,'["Akku","Handy","Batterie","müde","Ladekabel","phone","Smartphone","tired","lustig","witzig","Humor","funny"]',0,1),
('de-abiphone-yy','ABIphone {yy}','{years} Jahre Updates. Speicher voll.
Ein Sperrbildschirm mit Stufenfoto und dem Regler „Zum Gehen wischen“.
Anspielung auf das iPhone.','["tech","brands"]','de',1,'["Apple","iPhone","Handy","Smartphone","iPad","phone","cool","lässig"]',1,1),
('de-abi-maps','ABI Maps','Nach {years} Jahren: Sie haben Ihr Ziel erreicht.
Eine blaue Route voller Umwege endet in einer roten Stecknadel.
Anspielung auf Google Maps.','["tech","travel"]','de',1,'["Google","Navi","Google Maps","Karte","GPS","Route","lustig","witzig","Humor","funny"]',0,1),
('de-abilingo','ABIlingo','{years} Jahre Streak. Wir können nach dem Weg fragen.
Eine grüne Eule weint am Schultor, daneben erlischt eine Flamme.
Anspielung auf Duolingo.','["tech","school"]','de',1,'["Duolingo","Sprachen","Französisch","Spanisch","Vokabeln","Eule","App","lustig","witzig","Humor","funny"]',0,1),
('de-abionnement-gekuendigt','ABIonnement gekündigt','{years} Jahre Mindestlaufzeit reichen.
Ein Kündigungsformular auf dem Rücken, als Grund ist „Brauche ich nicht mehr“ angekreuzt.','["tech","freedom"]','de',0,'["Abo","Kündigung","Vertrag","Streaming","lustig","witzig","Humor","funny"]',0,1),
('de-main-character-abi','Main Character ABI','{years} Jahre NPC. Jetzt Hauptfigur.
Ein Scheinwerferkegel auf dem Rücken, darin der eigene Name als Filmtitel.','["tech"]','de',0,'["Gen Z","Meme","NPC","TikTok","Jugendsprache","slay","modern","aktuell","trendy","cool","lässig"]',0,1),
('de-hoert-man-mich','Hört man mich?','{years} Jahre dabei, zwei davon ohne Kamera.
Schwarze Videokacheln mit Initialen, der Zeiger steht auf „Verlassen“.','["tech","school"]','de',0,'["Homeschooling","Corona","Zoom","Teams","Lockdown","Videokonferenz","lustig","witzig","Humor","funny"]',0,1),
('de-abios-amigos','ABIos Amigos','{years} Jahre Siesta, jetzt Fiesta.
Eine bunte Scherenschnitt-Girlande über den Schultern, darunter eine Hängematte zwischen zwei Kakteen.','["travel","party"]','de',0,'["Mexiko","Spanisch","Spanien","Kaktus","Tequila","Tacos","Fiesta","Mexico","Spain","lustig","witzig","Humor","funny"]',1,1),
('de-abi-airlines','ABI Airlines','{years} Jahre Turbulenzen. Für die Landung darf geklatscht werden.
Eine Bordkarte auf der Brust, hinten alle Namen auf einer Abflugtafel mit ihren Zielen.','["travel"]','de',0,'["Flugzeug","Flughafen","Pilot","Lufthansa","Bordkarte","Fernweh","plane","fliegen","Flug","cool","lässig"]',1,1),
('de-abu-dhabi','Abu DhABI','{years} Jahre Durststrecke. Jetzt leben wir wie die Scheichs.
Eine goldene Skyline aus Stiften und Geodreiecken steigt aus sandfarbenem Stoff.','["travel","luxury"]','de',0,'["Dubai","Wüste","Orient","Kamel","Gold","reich","desert","cool","lässig"]',1,1),
('de-copacabina','CopacABIna','{years} Jahre Schulbank, jetzt Sandbank.
Das schwarz-weiße Wellenpflaster von Rio läuft über die Bauchtasche, darauf steht ein einzelner Schulstuhl.','["travel","party"]','de',0,'["Brasilien","Rio","Strand","Samba","Sommer","Palmen","beach","Meer","Urlaub","summer","cool","lässig"]',1,1),
('de-hawabi','HawABI','{years} Jahre auf die Welle gewartet. Aloha.
Ein Blütenkranz rund um den Kragen, in dem jede Blüte aus einer Heftseite gefaltet ist.','["travel"]','de',0,'["Hawaii","Surfen","Aloha","Insel","Strand","Blumen","tropisch","surfing","island","beach","Meer","Urlaub","Sommer","flowers","cool","lässig"]',1,1),
('de-abivederci','ABIvederci','{years} Jahre niente capito. Jetzt dolce vita.
Ein mintgrüner Roller mit Bücherstapel fährt eine Küstenstraße hinab und verliert dabei die Blätter.','["travel","farewell"]','de',0,'["Italien","Vespa","Dolce Vita","Rom","Ciao","Sommer","Roller","Italy","italienisch","Mittelmeer","Rome","summer","cool","lässig"]',1,1),
('de-karabik','KarABIk','{years} Jahre reif für die Insel.
Eine Hängematte zwischen zwei Bleistiftpalmen über türkisem Wasser.','["travel"]','de',0,'["Karibik","Insel","Urlaub","Palmen","Strand","Malediven","Bali","island","holiday","vacation","Ferien","beach","Meer","Sommer","cool","lässig"]',1,1),
('de-safabi','SafABI','{years} Jahre Käfig, jetzt Wildnis.
Ein Fernglasausschnitt zeigt Giraffen mit Schulranzen; das Jahrbuch ist ein Führer zu den Arten des Pausenhofs.','["travel","nature"]','de',0,'["Safari","Afrika","Giraffe","Elefant","Zebra","Löwe","Dschungel","lion","Tiere","jungle","cool","lässig"]',1,1),
('de-kabitaene','KABItäne','{years} Jahre Deck geschrubbt. Jetzt unser Kurs.
Marineblauer Hoodie mit vier Goldstreifen am Ärmel und den Namen rund um ein Steuerrad.','["travel","freedom"]','de',0,'["Kapitän","Schiff","Segeln","Anker","maritim","Meer","Kreuzfahrt","ship","Boot","sailing","ocean","Ozean","sea","cool","lässig"]',1,1),
('de-abi-ahoi','ABI ahoi','{years} Jahre Seenot. Jetzt gehört uns das Boot.
Ein aus der Matheklausur gefaltetes Schiffchen fährt auf blauen Linealwellen.','["travel"]','de',0,'["Hamburg","Hafen","Nordsee","Ostsee","Anker","maritim","Leuchtturm","Moin","cool","lässig"]',1,1),
('de-route-abi','Route ABI','{years} Jahre Baustelle. Wir nehmen die Ausfahrt.
Ein rostiges Highwayschild mit der Nummer {yy}, die Schule nur noch winzig im Rückspiegel.','["travel","freedom"]','de',0,'["Roadtrip","Route 66","USA","Highway","Van","Motorrad","Führerschein","Amerika","America","cool","lässig"]',1,1),
('de-abinteuer','ABInteuer','{years} Jahre mit Erlaubniszettel. Jetzt ohne.
Ein Wanderrucksack voller Aufnäher, einer für jede Klassenfahrt.','["travel","nature"]','de',0,'["Abenteuer","Backpacking","Weltreise","Wandern","Rucksack","Gap Year","Kompass","adventure","hiking","emotional","schön","herzlich","sentimental","heartfelt"]',1,1),
('de-au-revoir-abi','Au revoir, ABI','{years} Jahre Schule, und mehr Französisch können wir nicht.
Ein Eiffelturm aus einer Tintenlinie, daneben ein Croissant und Ringelstreifen.','["travel","farewell"]','de',0,'["Frankreich","Paris","Französisch","Croissant","Eiffelturm","France","elegant","edel","stilvoll","classy"]',0,1),
('de-abi-down-under','ABI Down Under','Erst mal ein Jahr Australien. Wie alle.
Ein gelbes Warnschild mit Känguru samt Rucksack, die Schrift steht kopf.','["travel","selfMockery"]','de',0,'["Australien","Work and Travel","Gap Year","Känguru","Auslandsjahr","Koala","Australia","lustig","witzig","Humor","funny"]',0,1),
('de-abi-camp','ABI Camp','{years} Jahre ausgehalten. Wir brechen die Zelte ab.
Ein Lagerfeuer unter Sternen als runder Aufnäher, ein Bulli parkt daneben.','["travel","nature"]','de',0,'["Camping","Zelt","Lagerfeuer","Bulli","Vanlife","Pfadfinder","See","zelten","emotional","schön","herzlich","sentimental","heartfelt"]',0,1),
('de-miabi-beach','MiABI Beach','{years} Jahre Neonröhre. Jetzt Neonlicht.
Palmen und Flamingos in Pink und Türkis vor einer gestreiften Achtziger-Sonne.','["travel","party"]','de',0,'["Miami","Florida","Flamingo","Palmen","Neon","Achtziger","Strand","Amerika"]',1,1),
('de-abifornia','ABIfornia','{years} Jahre aus dem Fenster geträumt. Jetzt fahren wir hin.
Ein Bär mit Surfbrett läuft in den Sonnenuntergang, ausgewaschener Vintage-Druck.','["travel","freedom"]','de',0,'["Kalifornien","California","Westküste","Los Angeles","Surfen","Sonne","Amerika","vintage"]',1,1),
('en-just-did-it','Just Did It','The night before.
A teacher''s red tick, as big as a sports logo.
A nod to Nike.','["brands","sport"]','en',1,'["Nike","sneakers","trainers","minimalist","motivation","Adidas","minimalistisch","schlicht","simple","kurz","cool","stylish"]',1,1),
('en-some-assembly-required','Some Assembly Required','We sat through every one. On the floor.
Wordless flat-pack instructions for a GRÄDUATE, with three screws left over.
A nod to IKEA.','["brands","school"]','en',1,'["IKEA","furniture","assembly","Sweden","DIY","funny","humour","joke","lustig"]',0,1),
('en-im-leavin-it','I''m Leavin'' It','Thirteen years in the drive-thru. Order''s up.
A red carton of pencil fries, with our names on the receipt.
A nod to McDonald''s.','["brands","food"]','en',1,'["McDonalds","fast food","McDonald''s","burger","fries","leavers","Junkfood","Pommes","Kartoffel","funny","humour","joke","lustig"]',0,1),
('en-venti-vidi-vici','Venti, Vidi, Vici','Four years, one extra shot.
A paper cup with your own name misspelt in marker.
A nod to Starbucks.','["brands","food"]','en',1,'["coffee","latte","Starbucks","cafe","seniors","caffeine","Kaffee","graduation","funny","humour","joke","lustig"]',0,1),
('en-unexpected-leaver-in-the-bagging-area','Unexpected Leaver in the Bagging Area','Approval needed.
A self-checkout screen with a receipt of all our names.','["brands"]','en',0,'["supermarket","shopping","Tesco","UK","leavers","receipt","British","England","funny","humour","joke","lustig"]',0,1),
('en-croc-on-seniors','Croc On, Seniors','Holes in our shoes, holes in our knowledge.
A foam clog with a charm for every club and team.
A nod to Crocs.','["brands"]','en',1,'["Crocs","shoes","seniors","comfy","slides","graduation","funny","humour","joke","lustig"]',0,1),
('en-grad-now-pay-later','Grad Now, Pay Later','Adulthood, in forty years of easy instalments.
A pink checkout button above a receipt that runs down the whole back.
A nod to Klarna.','["brands","freedom"]','en',1,'["Klarna","shopping","checkout","debt","student loans","receipt","funny"]',0,1),
('en-sour-sweet-senior','Sour, Sweet, Senior','Four years of attitude, and now we''re crying.
Sugar-dusted gummy figures in tiny caps tumble from a yellow bag.
A nod to Sour Patch Kids.','["brands","food"]','en',1,'["Sour Patch","candy","sweets","gummy","colourful","seniors","cute"]',0,1),
('en-the-good-old-days','The Good Old Days','We knew it while we were in them.
A wall of instant photos, each captioned by hand.','["farewell"]','en',0,'["memories","nostalgia","polaroid","photo","seniors","leavers","Erinnerungen","Nostalgie","nostalgisch","Foto","Fotografie","Kamera","graduation","heartfelt","emotional","sentimental","wholesome"]',1,1),
('en-see-you-tomorrow','See You Tomorrow','We said it every day but this one.
Small stitched handwriting over the heart, with the school gate on the back.','["farewell"]','en',0,'["friendship","last day","sad","tears","missing you","Freundschaft","Freunde","friends","Tränen","weinen","traurig","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-same-sky-new-cities','Same Sky, New Cities','Call when you get there.
A constellation joins the places we''re going, above the school''s coordinates.','["farewell","travel"]','en',0,'["friendship","stars","moving","university","hometown","distance","Freundschaft","Freunde","friends","Sterne","Studium","Uni","Heimat","poetisch","tiefgründig","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-strangers-then-this','Strangers, Then This','Best seating plan ever made.
First-day portraits on the front, and one tangled group hug on the back.','["farewell"]','en',0,'["friendship","family","together","love","classmates","Freundschaft","Freunde","friends","Familie","Zusammenhalt","Gemeinschaft","Team","Liebe","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-end-of-an-era','End of an Era','Historians will call it the loud period.
Large serif letters over a faded photo of the front steps.','["farewell","history"]','en',0,'["ending","nostalgia","leavers","seniors","legacy","Ende","Finale","Schluss","Nostalgie","nostalgisch","graduation","heartfelt","emotional","sentimental","wholesome"]',1,1),
('en-core-memory','Core Memory','We forgot the lessons and kept the lunches.
A glowing golden orb on the chest, and shelves of them on the back.
A nod to Inside Out.','["farewell","film"]','en',1,'["memories","Pixar","Inside Out","feelings","nostalgia","psychology","Erinnerungen","Gefühle","Therapie","Nostalgie","nostalgisch","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-one-last-summer','One Last Summer','Before we all have different postcodes.
Bikes dropped by a lake, printed like a sun-faded photograph.','["farewell"]','en',0,'["summer","lake","friends","hometown","sunshine","Sommer","Heimat","poetisch","tiefgründig","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-text-me-when-you-get-there','Text Me When You Get There','Wherever that is.
One blue message bubble, and a world map of tiny pins.','["farewell"]','en',0,'["friendship","future","travel","best friends","Freundschaft","Freunde","friends","Zukunft","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-from-crayons-to-caps','From Crayons to Caps','It went by in one recess.
Your name in your own kindergarten handwriting, under a crayon mortarboard.','["farewell"]','en',0,'["childhood","kindergarten","growing up","seniors","art","Kindheit","Kindheitshelden","graduation","Kunst","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-the-best-is-yet-to-come','The Best Is Yet to Come','It has a hard act to follow.
A road runs into a sunrise in three warm stripes.','["farewell"]','en',0,'["future","hope","inspirational","motivation","dreams","new beginning","Zukunft","inspiring","motivational","uplifting","deep","Neuanfang","Hoffnung","Neustart","motivierend","heartfelt","emotional","sentimental","wholesome"]',1,1),
('en-legends-leave','Legends Leave','Half the school rules are named after us.
A hall of fame with a gold frame for every name.','["farewell"]','en',0,'["legends","legacy","hall of fame","heroes","GOAT","Legenden","epic","proud","episch"]',1,1),
('en-gone-for-good-ish','Gone for Good(ish)','See you at the reunion.
A shop-door sign with a cardboard clock set to "Back in ten years".','["farewell","freedom"]','en',0,'["reunion","goodbye","shop sign","leavers","Tschüss","bye","farewell","Lebewohl","funny","humour","joke","lustig"]',0,1),
('en-last-ones-out','Last Ones Out','Yes, we put the chairs up.
A light switch on the chest; on the back, classroom windows that glow in the dark.','["farewell","school"]','en',0,'["last day","classroom","lights","ending","Ende","Finale","Schluss","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-end-of-prologue','End of Prologue','Eighteen years, and that was just the intro.
A single typeset page with a printed ribbon bookmark falling from the hood.','["farewell","literature"]','en',0,'["book","chapter","new beginning","future","reading","Buch","lesen","Neuanfang","Hoffnung","Neustart","motivierend","inspiring","Zukunft","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-we-met-by-alphabetical-order','We Met by Alphabetical Order','And stayed on purpose.
The class register from A to Z, with hand-drawn lines joining the friends.','["farewell","school"]','en',0,'["friendship","register","names","best friends","heartfelt","sentimental","leavers","seniors"]',0,1),
('en-couldnt-wait-to-leave','Couldn''t Wait to Leave','Can''t believe we have to.
The first line small on the chest, the second across the back above every name.','["farewell","freedom"]','en',0,'["bittersweet","goodbye","emotional","heartfelt","minimalist","seniors","leavers"]',0,1),
('en-the-one-where-we-leave','The One Where We Leave','Could we be any more done?
An orange sofa on the school field; photograph each friendship group on it.
A nod to Friends.','["film","farewell"]','en',1,'["Friends","sitcom","TV series","90s","friendship","leavers","Serie","Fernsehen","TV show","90er","Neunziger","Freundschaft","Freunde","heartfelt","emotional","sentimental","wholesome"]',1,1),
('en-the-one-where-theyre-seniors','The One Where They''re Seniors','We were on a break. For four years.
Coloured dots between the letters, with a yellow frame on the hood.
A nod to Friends.','["film"]','en',1,'["Friends","seniors","sitcom","TV series","New York","graduation","Serie","Fernsehen","TV show","funny","humour","joke","lustig"]',1,1),
('en-the-last-episode','The Last Episode','No cliffhanger. Everybody makes it.
A streaming screen counts down to "Next up: everything else" over a still of the school gate.','["film","farewell"]','en',0,'["Netflix","streaming","finale","TV series","binge","Serie","Fernsehen","TV show","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-are-you-still-learning','Are You Still Learning?','No.
A paused streaming screen with the cursor on "Exit".
A nod to Netflix.','["film"]','en',1,'["Netflix","streaming","binge","TV series","meme","Serie","Fernsehen","TV show","funny","humour","joke","lustig"]',0,1),
('en-thats-a-wrap','That''s a Wrap','Years of footage, mostly bloopers.
A clapperboard marked "Take {yy}", with a yearbook spread of the portraits that went wrong.','["film"]','en',0,'["Hollywood","movie","cinema","director","Oscars","red carpet","Kino","cool","stylish"]',1,1),
('en-gradiators','Gradiators','We fought for every mark. The crowd wants us gone.
A bronze helmet with a pencil crest stands in an arena of exam desks.','["film","history"]','en',0,'["gladiator","Rome","warrior","Sparta","ancient","Latin","Rom","Antike","Latein","epic","proud","episch"]',1,1),
('en-may-the-course-be-with-you','May the Course Be With You','Finished, we are.
Two glowing rulers cross under a star field made of initials.
A nod to Star Wars.','["film"]','en',1,'["Star Wars","Jedi","Yoda","space","sci-fi","lightsaber","Weltall","Weltraum","Universum","universe","Kosmos","Science-Fiction","funny","humour","joke","lustig"]',1,1),
('en-the-gradfather','The Gradfather','They made us an offer. It was conditional.
A puppeteer''s hand lets go of its strings, white on black with one red rose.
A nod to The Godfather.','["film"]','en',1,'["mafia","Godfather","The Godfather","gangster","mob","Italy","UCAS","Italien","italienisch","cool","stylish"]',1,1),
('en-mission-passable','Mission: Passable','This knowledge will self-destruct in five seconds.
An agent dangles from the hood on a printed wire, one inch above an answer sheet.
A nod to Mission: Impossible.','["film"]','en',1,'["spy","Mission Impossible","Mission: Impossible","action","agent","movie","Spion","Kino","cinema","funny","humour","joke","lustig"]',0,1),
('en-senior-things','Senior Things','Four years in the Upside Down.
Red outlined letters under a string of fairy lights, with bikes along the hem.
A nod to Stranger Things.','["film"]','en',1,'["Stranger Things","seniors","Netflix","80s","horror","TV series","graduation","80er","Achtziger","gruselig","scary","Serie","Fernsehen","TV show","cool","stylish"]',1,1),
('en-grads-endgame','Grads: Endgame','We passed. In one of fourteen million futures.
The class steps out of glowing portals, and the year turns to dust at its edge.
A nod to Marvel''s Avengers.','["film"]','en',1,'["Avengers","Marvel","Marvel''s Avengers","superhero","comic","Iron Man","movie","Superhelden","Helden","Kino","cinema","epic","proud","episch"]',1,1),
('en-no-way-homework','No Way Homework','With great power comes no more deadlines.
A masked figure hangs from the hood, with our names caught in the web.
A nod to Spider-Man.','["film"]','en',1,'["Spiderman","Marvel","Spider-Man","superhero","comic","homework","Superhelden","Helden","Hausaufgaben","funny","humour","joke","lustig"]',0,1),
('en-the-dark-night-before','The Dark Night Before','We only ever worked after sunset.
A searchlight throws a mortarboard onto the clouds.
A nod to Batman.','["film"]','en',1,'["Batman","DC","superhero","all-nighter","Joker","Superhelden","Helden","funny","humour","joke","lustig"]',0,1),
('en-breaking-grad','Breaking Grad','We were cooked. Then we cooked.
Two green element tiles, and a camper van smoking in the staff car park.
A nod to Breaking Bad.','["film","science"]','en',1,'["chemistry","TV series","Breaking Bad","Heisenberg","lab","seniors","Chemie","Naturwissenschaft","Serie","Fernsehen","TV show","graduation","cool","stylish"]',1,1),
('en-grads-anatomy','Grad''s Anatomy','It''s a beautiful day to leave.
Scrub-blue fabric with a printed stethoscope and name badge.
A nod to Grey''s Anatomy.','["film","science"]','en',1,'["doctor","medicine","Grey''s Anatomy","hospital","nurse","TV series","Arzt","Medizin","Serie","Fernsehen","TV show","funny","humour","joke","lustig"]',1,1),
('en-peaky-leavers','Peaky Leavers','By order of the Class of {year}: no more Mondays.
Flat caps and long coats walk out of the gates through smoke.
A nod to Peaky Blinders.','["film"]','en',1,'["gangster","mafia","Peaky Blinders","1920s","UK","TV series","leavers","20er","Zwanziger","British","England","Serie","Fernsehen","TV show","cool","stylish"]',0,1),
('en-dearest-gentle-leaver','Dearest Gentle Leaver','The season has ended, and what a scandal it was.
Wisteria frames a society paper with a rumour about each of us.
A nod to Bridgerton.','["film","luxury"]','en',1,'["Bridgerton","Netflix","ball","romance","gossip","royal","Romantik","romantisch","romantic","elegant","classy","fancy"]',0,1),
('en-xoxo-seniors','XOXO, Seniors','You know you''ll miss us.
A lipstick kiss on the cuff, and a gossip alert on a flip phone.
A nod to Gossip Girl.','["film"]','en',1,'["Gossip Girl","seniors","New York","2000s","drama","graduation","2000er","cheeky","sassy","savage","funny","frech"]',0,1),
('en-get-in-loser-were-graduating','Get In, Loser, We''re Graduating','The limit does not exist.
Cut-out magazine letters on a pink scrapbook cover.
A nod to Mean Girls.','["film"]','en',1,'["Mean Girls","pink","Y2K","seniors","comedy","girls","graduation","Girlpower","Mädchen","Frauen","cheeky","sassy","savage","funny","frech"]',0,1),
('en-what-like-its-hard','What, Like It''s Hard?','It was, actually.
A pink fluffy pen signs a diploma beside a tiny dog.
A nod to Legally Blonde.','["film"]','en',1,'["pink","law","Legally Blonde","college","Harvard","comedy","girls","Girlpower","Mädchen","Frauen","funny","humour","joke","lustig"]',0,1),
('en-this-barbie-graduated','This Barbie Graduated','And that is Kenough.
A hot-pink doll box, with a starburst for each wearer''s next job.
A nod to Barbie.','["film","brands"]','en',1,'["Barbie","Ken","pink","doll","toy","movie","Kino","cinema","cool","stylish"]',0,1),
('en-the-summer-we-turned-free','The Summer We Turned Free','Four years of slow burn. We picked the beach.
Hydrangeas, a beach house and handwriting in washed-out blue.
A nod to The Summer I Turned Pretty.','["film","farewell"]','en',1,'["summer","beach","The Summer I Turned Pretty","romance","TV series","Outer Banks","aesthetic","Sommer","Strand","Meer","Urlaub","Romantik","romantisch","romantic","Serie","Fernsehen","TV show","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-dumped-from-the-villa','Dumped From the Villa','We''ve got a text. It''s our results.
A white water bottle with each name in pink script.
A nod to Love Island.','["film"]','en',1,'["Love Island","reality TV","UK","leavers","dating","British","England","funny","humour","joke","lustig"]',0,1),
('en-im-a-leaver-get-me-out-of-here','I''m a Leaver, Get Me Out of Here','We survived the trials. And the canteen.
A jungle sign with a star for every subject.
A nod to I''m a Celebrity.','["film"]','en',1,'["jungle","reality TV","I''m a Celebrity","UK","leavers","survival","Dschungel","British","England","überleben","survivors","Survivor","durchhalten","funny","humour","joke","lustig"]',0,1),
('en-completed-it-mate','Completed It, Mate','School? Yeah.
A small yellow hatchback with one red door pulls out of the gates.
A nod to The Inbetweeners.','["film"]','en',1,'["UK","sitcom","The Inbetweeners","sixth form","leavers","banter","British","England","funny","humour","joke","lustig"]',0,1),
('en-to-graduation-and-beyond','To Graduation and Beyond','We''re not flying. We''re leaving with style.
Cloud wallpaper on sky blue, with your name written under a boot.
A nod to Toy Story.','["film"]','en',1,'["Pixar","Disney","Toy Story","childhood","toy","space","Kindheit","Kindheitshelden","Weltall","Weltraum","Universum","universe","Kosmos","heartfelt","emotional","sentimental","wholesome"]',1,1),
('en-ohana-means-seniors','Ohana Means Seniors','Badness level: unusually high. Love them anyway.
Hibiscus flowers and a surfboard, with two blue ears peeking over it.
A nod to Lilo & Stitch.','["film","farewell"]','en',1,'["Stitch","Disney","Lilo & Stitch","Hawaii","family","seniors","cute","Familie","graduation","süß","niedlich","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-its-all-ogre-now','It''s All Ogre Now','Get out of our swamp.
Two green ears on the hood, and a signpost to Far Far Away.
A nod to Shrek.','["film"]','en',1,'["Shrek","meme","cartoon","green","fairy tale","Zeichentrick","Animation","Märchen","funny","humour","joke","lustig"]',0,1),
('en-ka-ciao','Ka-Ciao','First time we''ve ever been quick at anything.
A red racing jacket with a lightning bolt and the number {yy}.
A nod to Cars.','["film","sport"]','en',1,'["Lightning McQueen","car","Cars","Pixar","racing","Disney","Auto","fahren","Rennen","funny","humour","joke","lustig"]',0,1),
('en-one-eternity-later','One Eternity Later','Aight, we''re heading out.
A tiki-patterned time card with sea flowers.
A nod to SpongeBob.','["film"]','en',1,'["SpongeBob","cartoon","meme","childhood","Nickelodeon","Zeichentrick","Animation","Kindheit","Kindheitshelden","funny","humour","joke","lustig"]',0,1),
('en-training-arc-complete','Training Arc: Complete','The filler episodes were the best part.
A manga page with speed lines, and a panel for every friend group.','["film"]','en',0,'["anime","manga","Naruto","Dragon Ball","Japan","ninja","epic","proud","episch"]',0,1),
('en-final-girls-and-boys','Final Girls and Boys','We heard the word exam and went in anyway.
A scratched VHS cover with a dark corridor and dripping letters.','["film"]','en',0,'["horror","Halloween","Scream","slasher","zombie","spooky","gruselig","scary","cool","stylish"]',0,1),
('en-the-walking-grads','The Walking Grads','Dead inside since first period.
Shuffling silhouettes with backpacks cross the hem.
A nod to The Walking Dead.','["film","selfMockery"]','en',1,'["zombie","apocalypse","The Walking Dead","horror","tired","TV series","gruselig","scary","müde","Serie","Fernsehen","TV show","funny","humour","joke","lustig"]',0,1),
('en-licence-to-leave','Licence to Leave','Double-O attendance.
A printed bow tie, and agent number 0{yy} in a spiral.
A nod to James Bond.','["film","luxury"]','en',1,'["James Bond","007","spy","tuxedo","casino","leavers","Spion","elegant","classy","fancy"]',0,1),
('en-we-did-not-volunteer','We Did Not Volunteer','The odds were never in our favour.
A burning bird in a ring grips a pencil, with a district for each class.
A nod to The Hunger Games.','["film","literature"]','en',1,'["Hunger Games","dystopia","The Hunger Games","tribute","Katniss","funny","humour","joke","lustig"]',0,1),
('en-we-shall-pass','We Shall Pass','And we did, you fools.
A wizard steps aside on a narrow bridge, under a ring engraved with our names.
A nod to The Lord of the Rings.','["film","literature","mythology"]','en',1,'["Gandalf","hobbit","The Lord of the Rings","fantasy","wizard","Tolkien","Zauberer","zaubern","funny","humour","joke","lustig"]',0,1),
('en-all-in-this-together','All in This Together','Four years and not one dance number.
Red and white varsity letters, with the class mid-jump.
A nod to High School Musical.','["film","music"]','en',1,'["musical","Disney","High School Musical","seniors","Wildcats","2000s","graduation","2000er","heartfelt","emotional","sentimental","wholesome"]',1,1),
('en-summer-is-coming','Summer Is Coming','Finally, a last season with a good ending.
A throne of rulers and pens, silver on charcoal.
A nod to Game of Thrones.','["film"]','en',1,'["dragon","fantasy","Game of Thrones","medieval","TV series","knight","Drachen","Mittelalter","Serie","Fernsehen","TV show","Ritter","epic","proud","episch"]',0,1),
('en-100-faithful-60-present','100% Faithful, 60% Present','Banished at last, and taking the gold.
Hooded green cloaks round a table, each slate bearing a classmate''s name.
A nod to The Traitors.','["film","selfMockery"]','en',1,'["Traitors","faithful","reality TV","castle","cloak","British","leavers"]',0,1),
('en-the-breakfast-club-is-closed','The Breakfast Club Is Closed','Came for detention. Left with each other.
One raised fist on an empty football field, in faded eighties colours.
A nod to The Breakfast Club.','["film","farewell"]','en',1,'["Breakfast Club","eighties","detention","retro","movie","friendship","seniors"]',0,1),
('en-pasta-la-vista','Pasta La Vista','Four years in hot water. We''re done.
A bow-tie noodle waves from a scooter, with the names spelled in alphabet pasta.','["food","travel"]','en',0,'["pasta","Italy","spaghetti","noodles","cooking","Nudeln","Italien","italienisch","funny","humour","joke","lustig"]',1,1),
('en-the-last-slice','The Last Slice','They saved the best for last, and it''s extra cheesy.
An open pizza box with one slice left and our names on the delivery receipt.','["food"]','en',0,'["pizza","takeaway","cheese","delivery","funny","humour","joke","lustig"]',0,1),
('en-thanks-a-latte','Thanks a Latte','Ten percent talent, ninety percent iced coffee.
Overlapping coffee rings on a revision page form the digits {yy}.','["food"]','en',0,'["coffee","cafe","espresso","caffeine","thanks","Kaffee","Danke","Dankbarkeit","dankbar","grateful","funny","humour","joke","lustig"]',1,1),
('en-taco-bout-a-class','Taco ''Bout a Class','Fell apart daily. Still everyone''s favourite.
A taco in a mortarboard shakes a bottle of hot sauce.','["food"]','en',0,'["tacos","Mexico","nachos","spicy","burrito","seniors","Mexiko","graduation","funny","humour","joke","lustig"]',1,1),
('en-so-matcha-to-miss','So Matcha to Miss','Four years of tea, all of it spilled.
An iced matcha with a bow, sage green on cream.','["food"]','en',0,'["matcha","tea","boba","bubble tea","aesthetic","Tee","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-time-served','Time Served','Four years inside. Never named names.
Tally marks cover an orange hoodie, with a mugshot board for your name.','["freedom"]','en',0,'["prison","jail","parole","escape","crime","police","Gefängnis","Knast","Ausbruch","Krimi","Polizei","funny","humour","joke","lustig"]',1,1),
('en-peace-out','Peace Out','The quiet you asked for starts Monday.
A groovy hand sign with daisies in sunset colours.','["freedom"]','en',0,'["peace","hippie","70s","retro","goodbye","seniors","70er","Siebziger","Vintage","oldschool","Tschüss","bye","farewell","Lebewohl","graduation","cool","stylish"]',1,1),
('en-schools-out-forever','School''s Out Forever','We checked. They can''t make us come back.
Worksheets explode from the front doors like confetti.','["freedom","music"]','en',0,'["summer","rock","last day","holidays","leavers","Sommer","cool","stylish"]',1,1),
('en-alarm-off','Alarm Off','Do not disturb until autumn.
A phone list of seven morning alarms, each one switched to grey.','["freedom","tech"]','en',0,'["sleep","alarm","lie-in","summer","morning","Schlaf","schlafen","Wecker","früh aufstehen","Montag","Sommer","funny","humour","joke","lustig"]',0,1),
('en-level-yy-complete','Level {yy} Complete','Skipped every cutscene. No idea what the plot was.
A pixel results screen totals lessons survived, pens lost and friends gained.','["games"]','en',0,'["gaming","pixel","retro","arcade","Mario","Nintendo","Videospiel","zocken","video game","Gamer","Computerspiel","Vintage","oldschool","cool","stylish"]',1,1),
('en-final-boss-defeated','Final Boss Defeated','It had three phases and a calculator paper.
A toppled exam-paper monster with an empty health bar and one tiny hero on top.','["games"]','en',0,'["gaming","boss","Elden Ring","Zelda","RPG","exams","Videospiel","zocken","video game","Gamer","Computerspiel","Klausur","Prüfung","epic","proud","episch"]',0,1),
('en-side-quest-champions','Side Quest Champions','We got round to the main story eventually.
A quest log of clubs, trips and bake sales, with "Graduate" ticked last.','["games","selfMockery"]','en',0,'["gaming","RPG","quest","procrastination","adventure","Videospiel","zocken","video game","Gamer","Computerspiel","Prokrastination","aufschieben","Abenteuer","funny","humour","joke","lustig"]',0,1),
('en-check-mates','Check, Mates','Started as pawns, crossed the board together.
A chessboard with a name in each square and the king resting on its side.','["games"]','en',0,'["chess","strategy","board game","friends","king","Schach","Brettspiel","Gesellschaftsspiel","König","elegant","classy","fancy"]',0,1),
('en-natural-twenty','Natural Twenty','No preparation, incredible roll.
A gold twenty-sided die on the chest; profiles are character sheets with a special skill.','["games"]','en',0,'["Dungeons and Dragons","DnD","dice","nerd","tabletop","funny","humour","joke","lustig"]',0,1),
('en-get-out-of-school-free','Get Out of School Free','Took us years to roll a double.
An orange board-game card shows a student flying out of an open locker.
A nod to Monopoly.','["games","freedom"]','en',1,'["Monopoly","board game","jail","prison","money","Brettspiel","Gesellschaftsspiel","Gefängnis","Knast","Geld","Cash","funny","humour","joke","lustig"]',1,1),
('en-victory-royale-yy','Victory Royale {yy}','Don''t forget to thank the bus driver.
A school bus hangs from a balloon while the class glides down.
A nod to Fortnite.','["games"]','en',1,'["Fortnite","battle royale","gaming","squad","shooter","Videospiel","zocken","video game","Gamer","Computerspiel","cool","stylish"]',0,1),
('en-grand-theft-diploma','Grand Theft Diploma','Five stars, and they still let us walk.
A cover of slanted comic panels starring the class, with five wanted stars.
A nod to Grand Theft Auto.','["games"]','en',1,'["GTA","gaming","Grand Theft Auto","PlayStation","gangster","heist","Videospiel","zocken","video game","Gamer","Computerspiel","cool","stylish"]',0,1),
('en-achievement-get-the-end','Achievement Get: The End','Switching to creative mode.
A pixel portal in the school gate, and a hotbar of pens and snacks.
A nod to Minecraft.','["games"]','en',1,'["Minecraft","gaming","pixel","blocks","Roblox","Videospiel","zocken","video game","Gamer","Computerspiel","cool","stylish"]',0,1),
('en-tutorial-complete','Tutorial Complete','Wait, that was the tutorial?
A tiny figure steps out of a cave above an enormous open world.','["games"]','en',0,'["gaming","open world","adulthood","Xbox","future","Videospiel","zocken","video game","Gamer","Computerspiel","Zukunft","funny","humour","joke","lustig"]',0,1),
('en-gg-no-rematch','GG, No Rematch','Class of {year} has left the lobby.
A match scoreboard lists all our gamer tags as MVP.','["games"]','en',0,'["gaming","esports","Call of Duty","Valorant","Discord","League of Legends","Videospiel","zocken","video game","Gamer","Computerspiel","cool","stylish"]',0,1),
('en-uno-out','Uno Out','Skipped a few, drew a lot, one card left.
A fan of bright cards, with the reverse card on the chest.
A nod to Uno.','["games"]','en',1,'["Uno","card game","reverse","game night","Kartenspiel","funny","humour","joke","lustig"]',0,1),
('en-built-different','Built Different','Never read the instructions. Still standing.
Each of us as a brick figure, and the yearbook as the instruction booklet.
A nod to Lego.','["games","brands"]','en',1,'["Lego","bricks","toy","childhood","construction","Kindheit","Kindheitshelden","cool","stylish"]',0,1),
('en-all-in-all-out','All In, All Out','Worst hands in the school. Best poker faces.
A fanned royal flush whose court cards wear mortarboards.','["games","party"]','en',0,'["cards","casino","chips","royal flush","gamble","seniors","cool"]',0,1),
('en-were-history','We''re History','Finally, a subject we''re good at.
A museum case shows a chewed pen and a bus pass as priceless artefacts.','["history","school"]','en',0,'["history","museum","revision","Egypt","ancient","Ägypten","Antike","funny","humour","joke","lustig"]',1,1),
('en-rome-wasnt-built-the-night-before','Rome Wasn''t Built the Night Before','Our coursework was.
A Colosseum of flashcards held together by tape, lit by one desk lamp.','["history","selfMockery"]','en',0,'["Rome","coursework","procrastination","Roman Empire","all-nighter","Rom","Prokrastination","aufschieben","funny","humour","joke","lustig"]',0,1),
('en-veni-vidi-left','Veni, Vidi, Left','We came, we saw, we barely passed.
A marble bust blows bubble gum above names cut in stone.','["history"]','en',0,'["Latin","Caesar","Rome","statue","laurel","Latein","Rom","funny","humour","joke","lustig"]',0,1),
('en-our-roman-empire','Our Roman Empire','We''ll think about this place every day.
The school as a marble ruin, laurels round the year in Roman numerals.','["history","selfMockery"]','en',0,'["Roman Empire","Rome","meme","marble","nostalgic","heartfelt","seniors"]',0,1),
('en-mischief-graduated','Mischief Graduated','We solemnly swear we were mostly in lessons.
A fold-out parchment map of the school with named footprints heading for the doors.
A nod to Harry Potter.','["literature","film"]','en',1,'["Harry Potter","Hogwarts","wizard","magic","fantasy","Zauberer","zaubern","Magie","Zauber","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-master-has-given-us-a-diploma','Master Has Given Us a Diploma','We are free.
A single sock pokes out of a rolled certificate.
A nod to Harry Potter.','["literature","film"]','en',1,'["Harry Potter","Dobby","sock","elf","magic","Magie","Zauber","funny","humour","joke","lustig"]',0,1),
('en-plot-twist-we-made-it','Plot Twist: We Made It','Even the narrator is surprised.
A paperback back cover with a blurb and astonished review quotes from teachers.','["literature"]','en',0,'["book","reading","novel","BookTok","story","Buch","lesen","funny","humour","joke","lustig"]',1,1),
('en-enemies-to-lovers','Enemies to Lovers','Us and this school. A very slow burn.
A pastel romance cover, bristling with page tabs.','["literature","farewell"]','en',0,'["BookTok","romance","love","book","library","Romantik","romantisch","romantic","Liebe","Buch","lesen","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-2b-or-not-2b','2B or Not 2B','No longer the question.
Hamlet holds up a pencil stub, in woodcut style.','["literature","school"]','en',0,'["Shakespeare","Hamlet","English","theatre","drama","poetry","Theater","funny","humour","joke","lustig"]',0,1),
('en-the-great-gradsby','The Great Gradsby','A little party never failed anybody.
A gold Art Deco frame on black, with a green exit light far away.','["luxury","literature","party"]','en',0,'["Gatsby","1920s","gold","prom","Art Deco","champagne","jazz","20er","Zwanziger","Abiball","Abschlussball","Champagner","elegant","classy","fancy"]',1,1),
('en-limited-edition','Limited Edition','Class of {year}. The staff asked for no restock.
Tone-on-tone stitching, with your own serial number on the cuff.','["luxury"]','en',0,'["exclusive","streetwear","designer","minimalist","Supreme","minimalistisch","schlicht","simple","kurz","elegant","classy","fancy"]',1,1),
('en-made-under-pressure','Made Under Pressure','Mostly between midnight and the deadline.
A line-drawn diamond in silver, with one facet for each of us.','["luxury"]','en',0,'["diamond","jewellery","sparkle","inspirational","Diamant","inspiring","motivational","uplifting","deep","elegant","classy","fancy"]',1,1),
('en-seniors-social-club','Seniors Social Club','Members only. Membership expired.
A small crest on the chest and wavy lettering across the back.','["luxury"]','en',0,'["seniors","streetwear","club","aesthetic","hotel","graduation","cool","stylish"]',0,1),
('en-the-farewell-tour','The Farewell Tour','Same venue every day. Sold out for years.
A faded band shirt lists classrooms as tour dates, ending with the main hall.','["music","farewell"]','en',0,'["tour","band","concert","rock","merch","vintage","Konzert","cool","stylish"]',1,1),
('en-the-end-of-an-eras-tour','The End of an Eras Tour','It''s us, hi. We''re the leavers, it''s us.
A pastel grid with one photo per school year, and bead bracelets on the cuff.
A nod to Taylor Swift.','["music"]','en',1,'["Taylor Swift","Swiftie","pop","concert","friendship bracelets","Konzert","heartfelt","emotional","sentimental","wholesome"]',1,1),
('en-in-our-senior-era','In Our Senior Era','Long story short, we survived.
Wavy retro letters stacked five times, with a small disco ball.
A nod to Taylor Swift.','["music"]','en',1,'["seniors","Taylor Swift","groovy","70s","retro","TikTok","graduation","70er","Siebziger","Vintage","oldschool","cool","stylish"]',1,1),
('en-straight-outta-high-school','Straight Outta High School','Not straight A''s. Just straight out.
Three black and white bars like an advisory sticker.
A nod to Straight Outta Compton.','["music"]','en',1,'["hip hop","rap","Straight Outta Compton","seniors","90s","streetwear","graduation","90er","Neunziger","cool","stylish"]',1,1),
('en-started-from-the-bottom-set','Started From the Bottom Set','Same hoodie as the top set.
A staircase of exercise books leads up to a gold owl.
A nod to Drake.','["music"]','en',1,'["Drake","rap","hip hop","leavers","UK","underdog","British","England","funny","humour","joke","lustig"]',0,1),
('en-they-not-like-us','They Not Like Us','Ask any teacher.
White gothic letters on black, with the school pinned on a map.
A nod to Kendrick Lamar.','["music"]','en',1,'["Kendrick","rap","Kendrick Lamar","hip hop","streetwear","rivalry","cool","stylish"]',0,1),
('en-thank-u-next','Thank U, Next','It was a long relationship, and we did all the work.
A pink scrapbook with a thank-you note to each subject.
A nod to Ariana Grande.','["music"]','en',1,'["pop","pink","Ariana Grande","breakup","thanks","teachers","Danke","Dankbarkeit","dankbar","grateful","Lehrer","cheeky","sassy","savage","funny","frech"]',0,1),
('en-god-it-was-brutal-in-here','God, It Was Brutal in Here','Cried in the car park. Passed anyway.
Purple fabric covered in stickers, butterflies and plasters.
A nod to Olivia Rodrigo.','["music"]','en',1,'["Olivia Rodrigo","pop","purple","teen","stickers","cheeky","sassy","savage","funny","frech"]',0,1),
('en-grad','grad','and it''s completely different but also still school
One blurry lower-case word on acid green.
A nod to Charli xcx.','["music"]','en',1,'["brat","pop","Charli xcx","meme","Gen Z","minimalist","green","modern","aktuell","trendy","minimalistisch","schlicht","simple","kurz","cheeky","sassy","savage","funny","frech"]',0,1),
('en-happier-than-ever','Happier Than Ever','And the staff room feels the same.
Soft beige with one glossy tear and small serif type.
A nod to Billie Eilish.','["music"]','en',1,'["Billie Eilish","pop","minimalist","happy","minimalistisch","schlicht","simple","kurz","funny","humour","joke","lustig"]',0,1),
('en-class-of-yy-wrapped','Class of {yy} Wrapped','Top genre: excuses.
Bright stat cards with our real minutes, absences and coffees.
A nod to Spotify Wrapped.','["music","tech"]','en',1,'["Spotify","playlist","Spotify Wrapped","statistics","streaming","podcast","funny","humour","joke","lustig"]',0,1),
('en-now-thats-what-i-call-leaving','Now That''s What I Call Leaving','All the hits, none of the homework.
A loud compilation cover with chrome lettering and one chosen song beside each name.
A nod to Now That''s What I Call Music.','["music"]','en',1,'["pop","CD","Now That''s What I Call Music","UK","leavers","2000s","album","British","England","2000er","funny","humour","joke","lustig"]',0,1),
('en-dont-look-back-in-anger','Don''t Look Back in Anger','Definitely leaving. Maybe crying.
A boxed lower-case logo, a bucket hat and a parka zip.
A nod to Oasis.','["music","farewell"]','en',1,'["Oasis","Britpop","indie","UK","leavers","Arctic Monkeys","British","England","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-here-comes-side-b','Here Comes Side B','Flip us over. The good stuff is next.
A cassette labelled "Mix {yy}" unspools its tape into everyone''s signature.','["music","farewell"]','en',0,'["cassette","mixtape","vinyl","retro","80s","Vintage","oldschool","80er","Achtziger","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-mic-drop-yy','Mic Drop {yy}','First time the back row has heard us.
A microphone tumbles down the sleeve in five frames and cracks the cuff.','["music"]','en',0,'["microphone","rap","karaoke","singing","K-pop","BTS","singen","cool","stylish"]',0,1),
('en-leaving-on-a-high-note','Leaving on a High Note','It''s the only note we ever took.
A stave climbs the back and its last note floats off as a balloon.','["music","selfMockery"]','en',0,'["choir","orchestra","marching band","piano","singing","classical","singen","funny","humour","joke","lustig"]',0,1),
('en-short-n-senior','Short n'' Senior','Four years, mostly espresso.
A baby-blue hoodie with a lipstick mark and a tiny coffee cup.
A nod to Sabrina Carpenter.','["music","school"]','en',1,'["Sabrina Carpenter","pop","album","espresso","cute","seniors","concert"]',0,1),
('en-g-r-a-d-to-go','G-R-A-D to Go','The only spelling we ever practised.
Cheerleader letters in glitter, each held up by a different pair of arms.
A nod to Chappell Roan.','["music","freedom"]','en',1,'["Chappell Roan","pop","cheer","glitter","dance","seniors","pink"]',0,1),
('en-senior-advisory','Senior Advisory','Contains explicit lack of motivation.
The black and white warning label from an album cover, the names as a track list.','["music","school"]','en',0,'["parental advisory","album cover","rap","hip hop","streetwear","seniors","cool"]',0,1),
('en-from-the-ashes','From the Ashes','Burnt out in May, airborne by July.
A copper phoenix rises from pencil shavings, its wings running down both sleeves.','["mythology","freedom"]','en',0,'["phoenix","fire","comeback","wings","rebirth","Feuer","epic","proud","episch"]',0,1),
('en-gods-of-the-hallway','Gods of the Hallway','Our attendance was mostly myth.
Marble statues in sunglasses lean against the lockers.','["mythology"]','en',0,'["Greek gods","Olympus","Zeus","Percy Jackson","toga","Greece","Griechenland","epic","proud","episch"]',0,1),
('en-otter-here','Otter Here','We held hands so nobody drifted off.
A raft of sea otters floats downstream, each with a diploma on its belly.','["nature"]','en',0,'["otter","cute","river","animals","friendship","süß","niedlich","Tiere","Freundschaft","Freunde","friends","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-see-ya-later-graduator','See Ya Later, Graduator','In a while? Unlikely.
An alligator in sunglasses skates off with a diploma.','["nature"]','en',0,'["alligator","crocodile","Florida","seniors","animals","graduation","Tiere","funny","humour","joke","lustig"]',0,1),
('en-silly-geese-flying-south','Silly Geese, Flying South','Honk if you passed.
A V of geese in mortarboards, one flying the wrong way.','["nature"]','en',0,'["goose","duck","bird","meme","animals","Ente","Tiere","funny","humour","joke","lustig"]',0,1),
('en-unbothered-since-day-one','Unbothered Since Day One','Okay, we pull out.
A capybara soaks in a bath of revision notes, an orange on its head.','["nature","selfMockery"]','en',0,'["capybara","chill","sloth","panda","meme","animals","chillen","entspannt","Faultier","Tiere","funny","humour","joke","lustig"]',0,1),
('en-late-bloomers','Late Bloomers','Late to everything else, too.
A seed packet with sowing instructions and the note "Flowers in summer {year}".','["nature"]','en',0,'["flowers","garden","plants","spring","sunflower","growth","Blumen","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-feral-since-freshman-year','Feral Since Freshman Year','Now being released into the wild.
A raccoon in a mortarboard climbs out of a locker, printed like a bootleg band tee.','["nature","selfMockery"]','en',0,'["raccoon","animal","feral","chaos","wild","meme","seniors","funny"]',0,1),
('en-gradchella','Gradchella','Four years in line. Finally headlining.
A pastel festival poster with palms, a Ferris wheel and all of us as the line-up.
A nod to Coachella.','["party","music"]','en',1,'["festival","seniors","Coachella","California","boho","concert","desert","Party","Musik","graduation","Konzert","Wüste","cool","stylish"]',1,1),
('en-gradstonbury','Gradstonbury','Five years of mud. What a line-up.
A patchwork poster with a pyramid stage, and a printed wristband on the cuff.
A nod to Glastonbury.','["party","music"]','en',1,'["festival","leavers","Glastonbury","UK","camping","Reading","concert","Party","Musik","British","England","zelten","Konzert","cool","stylish"]',0,1),
('en-seniorpalooza','Seniorpalooza','Four years of soundcheck for one loud night.
A loud gig poster with every homeroom as its own stage.
A nod to Lollapalooza.','["party","music"]','en',1,'["festival","seniors","Lollapalooza","concert","USA","summer","Party","Musik","graduation","Konzert","Amerika","America","Sommer","cool","stylish"]',0,1),
('en-viva-las-grads','Viva Las Grads','Bluffed every hand. Took the pot.
A neon welcome sign, with dice that land on our year.','["party","luxury","games"]','en',0,'["Las Vegas","poker","casino","cards","jackpot","gambling","prom","Abiball","Abschlussball","cool","stylish"]',0,1),
('en-the-afterparty','The Afterparty','School was just pres.
A blurry flash photo of the class with an orange date stamp.','["party"]','en',0,'["party","club","night out","prom","leavers","house party","feiern","Feier","Fete","Abiball","Abschlussball","cool","stylish"]',0,1),
('en-last-orders','Last Orders','You don''t have to go home, but you can''t stay here.
A painted pub sign called The Leavers'' Arms, established {year}.','["party","farewell"]','en',0,'["pub","beer","UK","leavers","bar","Wetherspoons","Bier","Alkohol","trinken","saufen","British","England","funny","humour","joke","lustig"]',0,1),
('en-club-yy','Club {yy}','Took years to get out. You''ll never get in.
Pink neon digits behind a velvet rope, with our names on the clipboard.','["party"]','en',0,'["nightclub","VIP","neon","party","DJ","prom","feiern","Feier","Fete","Abiball","Abschlussball","cool","stylish"]',0,1),
('en-rave-in-peace','Rave in Peace','Here lie our school days.
A melting acid smiley on a headstone, printed to glow.','["party","music"]','en',0,'["rave","techno","EDM","drum and bass","90s","smiley","90er","Neunziger","funny","humour","joke","lustig"]',0,1),
('en-last-dance','Last Dance','Four years, and we finally know the steps.
A mirror ball scatters our names across the back as spots of light.','["party","farewell"]','en',0,'["prom","disco","dancing","ball","homecoming","glitter","Abiball","Abschlussball","tanzen","Tanz","dance","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-panic-at-the-finals','Panic! At the Finals','We chimed in with half an answer.
An emo tour poster with roses, eyeliner and a burning answer sheet.
A nod to Panic! At the Disco.','["party","music"]','en',1,'["emo","exams","Panic! At the Disco","band","2000s","pop punk","stress","Klausur","Prüfung","2000er","Burnout","Nervenzusammenbruch","Druck","funny","humour","joke","lustig"]',0,1),
('en-adios-amigos','Adios, Amigos','Four years of Spanish, and this is what we kept.
Paper bunting across the shoulders, above a burst piñata.','["party","travel"]','en',0,'["fiesta","Mexico","Spanish","Spain","languages","seniors","Mexiko","Spanien","graduation","funny","humour","joke","lustig"]',0,1),
('en-last-rodeo','Last Rodeo','Thrown every semester. Kept the hat.
A rope spells the year above boots and a tossed hat.','["party","history"]','en',0,'["cowboy","western","country","rodeo","Texas","horse","Wild West","Pferd","Tiere","cool","stylish"]',0,1),
('en-ibiza-is-calling','Ibiza Is Calling','Results day can leave a message.
An incoming-call screen over a sunset, with both buttons green.','["party","travel"]','en',0,'["Ibiza","holiday","Magaluf","Zante","beach","leavers","spring break","Urlaub","vacation","Ferien","Strand","Meer","Sommer","funny","humour","joke","lustig"]',0,1),
('en-senioritis','Senioritis','Four years of symptoms. Finally cured.
A prescription label with your own name: one diploma, no refills.','["school","selfMockery"]','en',0,'["seniors","high school","USA","lazy","medicine","doctor","senior year","graduation","Amerika","America","faul","Faulheit","Medizin","Arzt","funny","humour","joke","lustig"]',1,1),
('en-class-of-year','Class of {year}','You had to be there.
Arched varsity letters on the front, and the year built from our names on the back.','["school","farewell"]','en',0,'["Class of {year}","seniors","varsity","college","graduation","simple","high school","cool","stylish"]',1,1),
('en-leavers-yy','Leavers {yy}','Finally allowed to wear a hoodie.
Two big digits filled with every name, and a nickname on the chest.','["school"]','en',0,'["leavers","UK","uniform","Year 11","Year 13","Class of {year}","simple","British","England","funny","humour","joke","lustig"]',1,1),
('en-senior-szn','Senior Szn','Undefeated. Occasionally present.
Airbrushed bubble letters with stars, like a shirt from the boardwalk.','["school"]','en',0,'["seniors","senior year","USA","airbrush","Y2K","high school","graduation","Amerika","America","cool","stylish"]',1,1),
('en-senior-citizens','Senior Citizens','Retiring at eighteen.
A retirement-club crest with bingo balls and reading glasses.','["school","selfMockery"]','en',0,'["seniors","retirement","grandma","bingo","USA","spirit week","graduation","Rente","Amerika","America","funny","humour","joke","lustig"]',1,1),
('en-rate-your-stay','Rate Your Stay','Ten out of ten. Would not repeat.
A five-star review card, with the school''s reply underneath.','["school"]','en',0,'["seniors","review","rating","USA","high school","graduation","Amerika","America","funny","humour","joke","lustig"]',0,1),
('en-senior-skip-day','Senior Skip Day','Extended indefinitely.
An attendance sheet with every name marked absent, pinned to a beach towel.','["school","freedom"]','en',0,'["seniors","skipping","ditch day","USA","Ferris Bueller","attendance","graduation","schwänzen","Amerika","America","cheeky","sassy","savage","funny","frech"]',0,1),
('en-senior-sunset','Senior Sunset','Same people as sunrise. Better stories.
A sunrise on the front and a sunset on the back, over the same bleachers.','["school","farewell"]','en',0,'["seniors","sunset","sunrise","USA","golden hour","aesthetic","graduation","Sonnenuntergang","Amerika","America","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-no-cap-just-gown','No Cap, Just Gown','We threw it. We actually graduated.
A mortarboard flies off the shoulder, leaving a dotted trail.','["school"]','en',0,'["seniors","slang","Gen Z","graduation","cap and gown","meme","modern","aktuell","trendy","funny","humour","joke","lustig"]',1,1),
('en-worth-the-tassel','Worth the Tassel','Ask us again after the student loans.
A gold tassel hangs from the hood as if it were the drawstring.','["school"]','en',0,'["seniors","graduation","cap and gown","college","diploma","USA","Amerika","America","funny","humour","joke","lustig"]',1,1),
('en-most-likely-to-leave','Most Likely to Leave','The only vote we all turned up for.
A yearbook portrait frame with a blank for each wearer''s own superlative.','["school"]','en',0,'["seniors","superlatives","yearbook","USA","awards","graduation","Amerika","America","funny","humour","joke","lustig"]',0,1),
('en-varsity-nappers','Varsity Nappers','Four-year starters.
A letterman jacket print with a chenille Z and a pillow patch.','["school","selfMockery","sport"]','en',0,'["seniors","varsity","sleep","letterman","tired","USA","graduation","Schlaf","schlafen","müde","Amerika","America","funny","humour","joke","lustig"]',0,1),
('en-freshmen-once','Freshmen, Once','The photos have been destroyed.
Your ninth-grade ID photo, huge and unedited, on the front.','["school","selfMockery"]','en',0,'["seniors","freshman","glow up","throwback","photo","USA","graduation","Foto","Fotografie","Kamera","Amerika","America","funny","humour","joke","lustig"]',0,1),
('en-the-bell-does-dismiss-us','The Bell Does Dismiss Us','Just this once.
A school bell with its clapper flying off on little wings.','["school","freedom"]','en',0,'["teachers","bell","classroom","last day","seniors","Lehrer","graduation","cheeky","sassy","savage","funny","frech"]',0,1),
('en-pens-down','Pens Down','Heads up.
One dropped biro on the chest; the yearbook cover looks straight up at a sky full of paper.','["school","freedom"]','en',0,'["exams","GCSE","A levels","finals","leavers","test","Klausur","Prüfung","cool","stylish"]',0,1),
('en-its-our-own-time-were-wasting','It''s Our Own Time We''re Wasting','And we plan to enjoy it.
A deckchair in an empty classroom, under a clock with no hands.','["school"]','en',0,'["teachers","leavers","UK","detention","quotes","Lehrer","British","England","cheeky","sassy","savage","funny","frech"]',0,1),
('en-worst-year-group-theyve-ever-had','Worst Year Group They''ve Ever Had','Their words. Our legacy.
A gold trophy engraved with real lines from our assemblies.','["school"]','en',0,'["leavers","UK","teachers","assembly","chaos","Year 11","British","England","Lehrer","cheeky","sassy","savage","funny","frech"]',0,1),
('en-sixth-form-final-form','Sixth Form, Final Form','Two years of frees, well spent.
A three-stage evolution from giant blazer to lanyard to hoodie.','["school","games"]','en',0,'["sixth form","A levels","leavers","UK","Year 13","college","British","England","funny","humour","joke","lustig"]',0,1),
('en-gcse-ya-later','GCSE Ya Later','Show your working? We''re showing ourselves out.
An exam paper cover with our names as the candidates.','["school"]','en',0,'["GCSE","leavers","Year 11","UK","exams","results day","British","England","Klausur","Prüfung","funny","humour","joke","lustig"]',0,1),
('en-a-level-up','A-Level Up','New map unlocked in August.
A pixel envelope bursts open above a full experience bar.','["school","games"]','en',0,'["A levels","results day","sixth form","UK","leavers","university","British","England","Studium","Uni","cool","stylish"]',0,1),
('en-blazers-off','Blazers Off','Top button undone for good.
A loosened school tie printed round the neck, signed all over.','["school","freedom"]','en',0,'["uniform","leavers","UK","tie","shirt signing","Year 11","British","England","cool","stylish"]',0,1),
('en-ofsted-rated-gone','Ofsted Rated: Gone','Outstanding, in the car park.
A school-gate banner with our own inspection verdicts.','["school"]','en',0,'["Ofsted","UK","leavers","inspection","teachers","British","England","Lehrer","funny","humour","joke","lustig"]',0,1),
('en-powered-by-meal-deals','Powered by Meal Deals','Main, snack, drink, qualifications.
A yellow price sticker, with everybody''s order listed on the back.','["school","food"]','en',0,'["meal deal","lunch","Tesco","Greggs","UK","leavers","sixth form","British","England","funny","humour","joke","lustig"]',0,1),
('en-this-is-not-a-mock','This Is Not a Mock','Please leave by the nearest exit.
A green fire-exit figure sprints off with a results envelope.','["school"]','en',0,'["mocks","exams","fire drill","UK","leavers","GCSE","Klausur","Prüfung","British","England","funny","humour","joke","lustig"]',0,1),
('en-permanent-free-period','Permanent Free Period','We''ve been rehearsing since September.
A timetable with every box left beautifully blank.','["school","freedom"]','en',0,'["timetable","schedule","free period","sixth form","break","recess","cool","stylish"]',0,1),
('en-any-questions-no-good','Any Questions? No? Good.','Thanks for listening.
A final slide in rainbow WordArt, with the source given as Google.','["school"]','en',0,'["presentation","PowerPoint","slides","speech","homework","Hausaufgaben","funny","humour","joke","lustig"]',0,1),
('en-back-row-alumni','Back Row Alumni','Heard nothing. Saw everything.
A desk top scratched with all our names and one game of noughts and crosses.','["school"]','en',0,'["classroom","desk","alumni","friends","seniors","graduation","cool","stylish"]',0,1),
('en-can-i-borrow-a-pen','Can I Borrow a Pen?','For the last time. Promise.
A chewed biro on the chest, and a tally of debts on the back.','["school"]','en',0,'["pen","stationery","classroom","pencil","leavers","funny","humour","joke","lustig"]',0,1),
('en-last-bus-home','Last Bus Home','Cheers, driver.
A double-decker with a face in each window and "Not in service" on the front.','["school","farewell"]','en',0,'["bus","school bus","UK","leavers","commute","British","England","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-senior-moment','Senior Moment','We walked in here for something. Four years ago.
A retirement-club crest with reading glasses, a sticky note and the year.','["school","selfMockery"]','en',0,'["seniors","forgetful","retirement","grandpa","old","funny","high school"]',1,1),
('en-kiss-our-class-goodbye','Kiss Our Class Goodbye','You''ll miss us when it''s quiet.
One red lipstick print over a varsity year, signatures all round it.','["school","freedom"]','en',0,'["seniors","kiss","lipstick","cheeky","sassy","goodbye","funny"]',1,1),
('en-class-dismissed','Class Dismissed','First instruction we''ve ever followed straight away.
Chalk capitals trail off the edge of a board, the door swinging beside it.','["school","farewell"]','en',0,'["seniors","leavers","chalkboard","bell","last day","simple","goodbye"]',1,1),
('en-a-pleasure-to-have-in-class','A Pleasure to Have in Class','Citation needed.
A report card comment in neat teacher''s handwriting with a blue footnote mark.','["school","selfMockery"]','en',0,'["report card","comment","teacher","parents evening","sarcastic","seniors","funny"]',0,1),
('en-predicted-worse','Predicted Worse','Seven years of lowering expectations paid off.
A results slip with the forecast scribbled out and a smug gold star.','["school","selfMockery"]','en',0,'["predicted grades","results day","sixth form","UCAS","leavers","British","funny"]',0,1),
('en-error-carried-forward','Error Carried Forward','Wrong since Year 7. Still got the method marks.
A page of crossed-out working that ends in the year, underlined twice.','["school","selfMockery"]','en',0,'["maths","mark scheme","working","exam","leavers","British","funny"]',0,1),
('en-sorry-miss-were-off','Sorry, Miss. We''re Off.','And yes, we would do that at home.
A signed white school shirt with a loosened tie, printed on the hoodie.','["school","farewell"]','en',0,'["leavers","Year 11","shirt signing","teacher","British","cheeky","funny"]',0,1),
('en-escape-velocity','Escape Velocity','Fastest we''ve ever moved in this building.
A pencil rocket breaks orbit round the school clock, with the real equation underneath.','["science","freedom"]','en',0,'["space","rocket","NASA","physics","astronaut","Weltall","Weltraum","Universum","universe","Kosmos","Rakete","Physik","Naturwissenschaft","epic","proud","episch"]',0,1),
('en-houston-we-have-diplomas','Houston, We Have Diplomas','One small step off this stage.
A mission patch with the crew''s names round the edge.','["science"]','en',0,'["space","astronaut","moon","NASA","seniors","galaxy","Weltall","Weltraum","Universum","universe","Kosmos","Mond","graduation","epic","proud","episch"]',0,1),
('en-we-need-space','We Need Space','It''s not you, school. It''s us.
A flying saucer beams the class up off the sports field.','["science"]','en',0,'["alien","UFO","space","planets","breakup","stars","Weltall","Weltraum","Universum","universe","Kosmos","Sterne","funny","humour","joke","lustig"]',0,1),
('en-we-argon','We Argon','Our last chemistry joke. No reaction needed.
An empty flask with its stopper popped and a violet glow drifting up to the hood.','["science"]','en',0,'["chemistry","periodic table","elements","lab","nerd","Chemie","Naturwissenschaft","funny","humour","joke","lustig"]',0,1),
('en-powerhouse-of-the-school','Powerhouse of the School','It''s the one fact we''re all taking with us.
A textbook mitochondrion whose folds are labelled with our names.','["science","selfMockery"]','en',0,'["biology","mitochondria","cell","meme","DNA","Biologie","Bio","Naturwissenschaft","funny","humour","joke","lustig"]',0,1),
('en-sine-off','Sine Off','Cos we''re done, and it''s time to get a tan.
A sine wave rolls out of graph paper and breaks on a beach with a protractor sun.','["science"]','en',0,'["maths","trigonometry","calculus","graph","nerd","Mathe","Mathematik","math","funny","humour","joke","lustig"]',0,1),
('en-found-x-leaving','Found X. Leaving.','Don''t ask Y.
A circled x grows legs and walks out of its equation.','["science","school"]','en',0,'["maths","algebra","calculator","equation","Mathe","Mathematik","math","funny","humour","joke","lustig"]',0,1),
('en-calc-you-later','Calc You Later','We''ve reached our limit.
A calculator display spells BYE, with our initials on the keys.','["science","school"]','en',0,'["maths","calculus","calculator","seniors","AP","Mathe","Mathematik","math","graduation","funny","humour","joke","lustig"]',1,1),
('en-due-today-done-today','Due Today, Done Today','A proud tradition comes to an end.
A wall planner is spotless except for one square scribbled completely black.','["selfMockery","school"]','en',0,'["procrastination","deadline","homework","last minute","seniors","Prokrastination","aufschieben","Hausaufgaben","graduation","funny","humour","joke","lustig"]',1,1),
('en-could-do-better','Could Do Better','Did.
Real remarks from old reports in red handwriting, with our one-word reply in gold.','["selfMockery","school"]','en',0,'["report card","teachers","grades","underdog","leavers","Lehrer","Noten","cheeky","sassy","savage","funny","frech"]',0,1),
('en-the-dog-ate-our-motto','The Dog Ate Our Motto','It was really good, honestly.
A bite-shaped gap in the back print and a guilty beagle peering out of the pocket.','["selfMockery","school"]','en',0,'["dog","homework","excuses","puppy","pet","Hund","Tiere","animals","Hausaufgaben","Ausreden","funny","humour","joke","lustig"]',0,1),
('en-fashionably-late','Fashionably Late','Sorry, we were becoming icons.
A catwalk made of late slips, each bearing a classmate''s best excuse.','["selfMockery","luxury"]','en',0,'["late","fashion","tardy","runway","Vogue","model","Verspätung","zu spät","Mode","Klamotten","cheeky","sassy","savage","funny","frech"]',0,1),
('en-winging-it-since-day-one','Winging It Since Day One','And look how far we flew.
A scruffy pigeon in aviator goggles wears a row of medals.','["selfMockery","nature"]','en',0,'["pigeon","bird","no plan","chaos","luck","funny","humour","joke","lustig"]',0,1),
('en-group-project','Group Project','Somehow, everyone''s name ended up on it.
A title slide in clashing fonts with the entire class crammed into the author box.','["selfMockery","school"]','en',0,'["teamwork","presentation","copying","together","Zusammenhalt","Gemeinschaft","Team","funny","humour","joke","lustig"]',0,1),
('en-academic-weapons','Academic Weapons','Mostly academic victims.
A heavy-metal crest of crossed highlighters, one of them snapped.','["selfMockery","school"]','en',0,'["studying","revision","TikTok","meme","nerd","funny","humour","joke","lustig"]',0,1),
('en-cooked-but-graduated','Cooked, but Graduated','We locked in on the last day.
A frying pan with a smiling egg in a mortarboard.','["selfMockery","food"]','en',0,'["slang","Gen Z","meme","exams","stress","modern","aktuell","trendy","Klausur","Prüfung","Burnout","Nervenzusammenbruch","Druck","funny","humour","joke","lustig"]',0,1),
('en-delulu-was-the-solulu','Delulu Was the Solulu','We manifested this.
Pink clouds, sparkles and a crystal ball showing straight As.','["selfMockery"]','en',0,'["manifesting","TikTok","slang","astrology","zodiac","tarot","Sternzeichen","funny","humour","joke","lustig"]',0,1),
('en-cs-get-degrees','Cs Get Degrees','And we''ve been practising.
A huge varsity C in a laurel wreath.','["selfMockery","school"]','en',0,'["grades","average","GPA","college","seniors","Noten","graduation","funny","humour","joke","lustig"]',1,1),
('en-dont-ask-about-our-plans','Don''t Ask About Our Plans','Getting this far was the plan.
A tick list on the back: uni, job, gap year, next question.','["selfMockery"]','en',0,'["future","university","college","career","apprenticeship","gap year","Zukunft","Studium","Uni","funny","humour","joke","lustig"]',0,1),
('en-this-is-fine','This Is Fine','And somehow, it was.
A calm student sips coffee in a classroom full of cartoon flames.','["selfMockery"]','en',0,'["meme","fire","stress","chaos","exams","Feuer","Burnout","Nervenzusammenbruch","Druck","Klausur","Prüfung","funny","humour","joke","lustig"]',0,1),
('en-here-for-the-hoodie','Here for the Hoodie','The education was a bonus.
Tiny plain type on the chest, with a very long receipt on the back.','["selfMockery"]','en',0,'["minimalist","leavers","anti-motto","hoodie","sarcasm","minimalistisch","schlicht","simple","kurz","ironisch","sarkastisch","Sarkasmus","sarcastic","ironic","schwarzer Humor","funny","humour","joke","lustig"]',0,1),
('en-professional-yappers','Professional Yappers','Moved seats. Kept talking.
A seating plan tangled with speech bubbles.','["selfMockery","school"]','en',0,'["talking","gossip","slang","friends","classroom","funny","humour","joke","lustig"]',0,1),
('en-five-more-minutes','Five More Minutes','Said it every morning. Mean it today.
A column of alarms from 6:30 to 8:25, all snoozed.','["selfMockery"]','en',0,'["sleep","alarm","bed","tired","pyjamas","lazy","Schlaf","schlafen","Wecker","früh aufstehen","Montag","müde","faul","Faulheit","funny","humour","joke","lustig"]',0,1),
('en-our-parents-are-shocked-too','Our Parents Are Shocked Too','But here we are.
A tabloid front page with the class photo as breaking news.','["selfMockery"]','en',0,'["parents","newspaper","news","surprise","family","Eltern","Nachrichten","Familie","funny","humour","joke","lustig"]',0,1),
('en-unemployed','Unemployed','But with a really nice hoodie.
One word in proud gold varsity letters.','["selfMockery","freedom"]','en',0,'["job","work","adulthood","minimalist","sarcasm","minimalistisch","schlicht","simple","kurz","Sarkasmus","sarkastisch","sarcastic","ironisch","ironic","schwarzer Humor","funny","humour","joke","lustig"]',0,1),
('en-graduated-with-honorable-mention','Graduated With Honorable Mentions','Mostly in staff meetings.
A gold-foil certificate whose small print lists the class''s incidents.','["selfMockery","tech"]','en',0,'["honors","award","certificate","trouble","staff room","seniors","funny"]',0,1),
('en-summa-cum-barely','Summa Cum Barely','With the highest possible sigh of relief.
An Ivy League crest in navy and gold, one laurel held on with tape.','["selfMockery","school"]','en',0,'["Latin","honors","GPA","college","crest","preppy","seniors","funny"]',1,1),
('en-full-time','Full Time','They think it''s all over. We checked, it is.
A stadium scoreboard reads Us 1, Exams 0 above a team sheet of the whole year.','["sport"]','en',0,'["football","soccer","Premier League","World Cup","stadium","UK","Fußball","Ball","kicken","WM","Weltmeisterschaft","EM","British","England","cool","stylish"]',0,1),
('en-were-going-home','We''re Going Home','It''s coming home, and so are we.
A retro football shirt with three pencils on the badge.','["sport"]','en',0,'["football","soccer","England","Euros","leavers","jersey","Fußball","Ball","kicken","funny","humour","joke","lustig"]',0,1),
('en-leavers-fc','Leavers FC','Unbeaten since Year 7. Don''t check.
A club crest, your own squad number and the corner shop as sponsor.','["sport"]','en',0,'["football","soccer","FIFA","team","kit","Messi","Ronaldo","Fußball","Ball","kicken","cool","stylish"]',0,1),
('en-buzzer-beaters','Buzzer Beaters','Submitted at 11:59. Nothing but net.
A rolled-up essay drops through a hoop as the red clock shows 0.1.','["sport","selfMockery"]','en',0,'["basketball","NBA","deadline","Jordan","hoops","funny","humour","joke","lustig"]',0,1),
('en-free-agents','Free Agents','Contract expired. Open to offers.
Trading-card profiles list position in class, career highlights and transfer rumours.','["sport","freedom"]','en',0,'["transfer","draft","NFL","team","trading cards","cool","stylish"]',0,1),
('en-retire-our-number','Retire Our Number','There will never be another {yy}.
A championship banner hangs from the gym rafters, recreated in felt appliqué.','["sport"]','en',0,'["jersey","basketball","hockey","champions","seniors","varsity","graduation","epic","proud","episch"]',0,1),
('en-last-friday-night-lights','Last Friday Night Lights','Clear eyes, full hearts, empty lockers.
Floodlights over an empty field, with the roster on the back.
A nod to Friday Night Lights.','["sport","farewell"]','en',1,'["American football","seniors","Friday Night Lights","homecoming","touchdown","cheerleading","Super Bowl","graduation","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-outta-the-park','Outta the Park','Bottom of the twelfth, and we''re heading home.
A script baseball logo with a tail, and pinstripes on the sleeves.','["sport"]','en',0,'["baseball","softball","home run","seniors","cricket","graduation","cool","stylish"]',0,1),
('en-lights-out-and-away-we-go','Lights Out and Away We Go','Box, box. Forever.
Five red start lights over a racing jacket with subjects as sponsors.
A nod to Formula 1.','["sport"]','en',1,'["F1","racing","Formula 1","car","motorsport","Ferrari","Rennen","Auto","fahren","cool","stylish"]',0,1),
('en-last-rep','Last Rep','Trained to failure. Passed anyway.
A barbell loaded with textbooks, like an old gym shirt.','["sport"]','en',0,'["gym","fitness","lifting","workout","boxing","muscles","Boxen","Muskeln","Bodybuilding","Kraftsport","funny","humour","joke","lustig"]',0,1),
('en-personal-best','Personal Best','Never ran in the halls. Watch us now.
A race bib with each wearer''s own number and running lanes curving over the shoulder.','["sport"]','en',0,'["running","track","marathon","athletics","swimming","Olympics","Laufen","Schwimmen","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-stuck-the-landing','Stuck the Landing','Please ignore everything that happened mid-air.
A wildly looping dotted line ends in a perfect gymnast''s pose and three cards showing 10.','["sport","selfMockery"]','en',0,'["gymnastics","skateboarding","cheer","ballet","snowboarding","funny","humour","joke","lustig"]',0,1),
('en-senior-country-club','Senior Country Club','Four years, well below par.
A green and cream crest with crossed pencils, stitched like a golf polo.','["sport","luxury"]','en',0,'["golf","country club","preppy","tennis","old money","crest","seniors"]',0,1),
('en-class-of-year-has-left-the-chat','Class of {year} Has Left the Chat','Seen by everyone.
A grey system message on the chest, and our best texts on the back.','["tech"]','en',0,'["group chat","WhatsApp","texting","phone","social media","Class of {year}","Handy","Smartphone","soziale Medien","App","funny","humour","joke","lustig"]',1,1),
('en-pov-you-graduated','POV: You Graduated','And nobody''s asking for the hoodie back.
A white caption box, with hearts and comments down the side.','["tech"]','en',0,'["TikTok","POV","viral","social media","Gen Z","YouTube","soziale Medien","App","modern","aktuell","trendy","funny","humour","joke","lustig"]',0,1),
('en-streak-ended','Streak Ended','2,340 days. Not restoring it.
A flame and an hourglass on bright yellow.
A nod to Snapchat.','["tech"]','en',1,'["Snapchat","streak","social media","Duolingo","app","soziale Medien","funny","humour","joke","lustig"]',0,1),
('en-photo-dump-yy','Photo Dump {yy}','Blurry, badly lit, wouldn''t delete one.
A carousel of blurry, unposed pictures wraps round the body.','["tech","farewell"]','en',0,'["Instagram","photo","selfie","BeReal","memories","social media","Foto","Fotografie","Kamera","Erinnerungen","soziale Medien","App","heartfelt","emotional","sentimental","wholesome"]',0,1),
('en-certainly-heres-a-class-motto','Certainly! Here''s a Class Motto:','Would you like it to sound more human?
A grey chat bubble, with the Regenerate button copied by mistake.','["tech","selfMockery"]','en',0,'["AI","ChatGPT","artificial intelligence","robot","copy paste","meme","KI","Roboter","funny","humour","joke","lustig"]',0,1),
('en-free-trial-ended','Free Trial Ended','Adulthood will now be billed monthly.
A pricing table compares School and Real Life, with the cancel button greyed out.','["tech","selfMockery"]','en',0,'["subscription","adulthood","bills","streaming","money","Geld","Cash","funny","humour","joke","lustig"]',0,1),
('en-error-404-seniors-not-found','Error 404: Seniors Not Found','Try the beach.
A browser page with a pixel dinosaur in a mortarboard.','["tech"]','en',0,'["error","internet","computer","seniors","wifi","coding","graduation","Informatik","programmieren","funny","humour","joke","lustig"]',1,1),
('en-hello-world','Hello, World','We compiled on the last attempt.
A green terminal prompt on the chest and the class as an array of names on the back.','["tech"]','en',0,'["coding","programming","computer science","hacker","nerd","Informatik","programmieren","cool","stylish"]',0,1),
('en-unsubscribed','Unsubscribed','Reason for leaving: too many assignments.
A tiny underlined link on the chest and a cheerfully ticked exit survey on the back.','["tech","freedom"]','en',0,'["email","YouTube","newsletter","spam","funny","humour","joke","lustig"]',0,1),
('en-finished-on-1','Finished on 1%','Low power mode since September.
A red sliver of battery, with a cable that leads to a hammock.','["tech","selfMockery"]','en',0,'["battery","phone","iPhone","Apple","tired","Handy","Smartphone","müde","funny","humour","joke","lustig"]',0,1),
('en-main-characters-only','Main Characters Only','The NPC years are over.
A spotlight on the back, with your own name as the film title.','["tech"]','en',0,'["Gen Z","main character","TikTok","slang","meme","modern","aktuell","trendy","cool","stylish"]',0,1),
('en-year-aura','+{year} Aura','Farmed daily.
A soft glowing gradient around the number, and nothing else.','["tech"]','en',0,'["aura","rizz","Gen Z","slang","meme","brainrot","modern","aktuell","trendy","cool","stylish"]',0,1),
('en-ate-left-no-crumbs','Ate. Left. No Crumbs.','Class of {year}, served.
An empty silver plate and a folded napkin.','["tech","food"]','en',0,'["slay","slang","Gen Z","TikTok","iconic","modern","aktuell","trendy","cheeky","sassy","savage","funny","frech"]',0,1),
('en-chat-were-done','Chat, We''re Done','Clip that.
A stream overlay with our names flying past in the comments.','["tech","games"]','en',0,'["Twitch","streamer","YouTube","slang","meme","funny","humour","joke","lustig"]',0,1),
('en-do-not-disturb','Do Not Disturb','Years of reminders, all marked as read.
A small crescent moon on the chest, over a stack of silenced school alerts.','["tech","freedom"]','en',0,'["phone","sleep","moon","minimalist","offline","Handy","Smartphone","Schlaf","schlafen","Mond","minimalistisch","schlicht","simple","kurz","cool","stylish"]',0,1),
('en-mind-the-gap-year','Mind the Gap Year','This class terminates here. All change, please.
A yellow platform line along the hem, under a rail map that branches into every name.','["travel"]','en',0,'["London","Tube","train","gap year","UK","leavers","Interrail","Zug","Bahn","British","England","funny","humour","joke","lustig"]',1,1),
('en-seas-the-day','Seas the Day','We finally rose above C level.
A sailing boat with a lined-paper sail crests a wave shaped like the letter C.','["travel","nature"]','en',0,'["sailing","ocean","boat","nautical","anchor","cruise","carpe diem","Segeln","Meer","Ozean","sea","funny","humour","joke","lustig"]',1,1),
('en-now-boarding','Now Boarding','The one final call we didn''t sleep through.
A boarding pass from HERE to ANYWHERE, with our names on the departures board.','["travel"]','en',0,'["airport","plane","flight","passport","pilot","world","Flugzeug","fliegen","Flug","cool","stylish"]',1,1),
('en-exit-yy','Exit {yy}','We have been indicating for years.
A green motorway sign with one lane for "School" and five for "Everywhere else".','["travel","freedom"]','en',0,'["road trip","highway","car","driving","Route 66","Auto","fahren","cool","stylish"]',0,1),
('en-wish-you-were-here','Wish You Were Here','Glad that we''re not.
A vintage seaside postcard addressed to the staff room, with the school as the stamp.','["travel","freedom"]','en',0,'["postcard","holiday","beach","vacation","seaside","Urlaub","Ferien","Strand","Meer","Sommer","cheeky","sassy","savage","funny","frech"]',0,1),
('en-aloha-seniors','Aloha, Seniors','Mentally at the beach since freshman year.
Hibiscus and a longboard in sun-faded surf-shop colours.','["travel"]','en',0,'["Hawaii","surfing","beach","tropical","seniors","island","waves","Surfen","Strand","Meer","Urlaub","Sommer","graduation","Insel","cool","stylish"]',1,1),
('en-out-of-office','Out of Office','Back: never.
An auto-reply printed over a striped deckchair.','["travel","freedom"]','en',0,'["vacation","holiday","email","summer","beach","Urlaub","Ferien","Sommer","Strand","Meer","funny","humour","joke","lustig"]',0,1),
('01a2eb80-259d-70fc-b6d5-bc4577d891a1','ABI op Platt','Wat mutt, dat mutt. Nu is Sluss.
Ein Leuchtturm auf dem Rücken, in dessen Lichtkegel alle Namen und die {year} stehen.','["travel","Dialekt"]','de',0,'[]',0,0);
insert into "shippedMottos" values
('de-abidas'),
('de-abiletten'),
('de-abicetamol'),
('de-abiprofen'),
('de-abikea'),
('de-abizon-prime'),
('de-deutsche-abi-bahn'),
('de-saenk-ju-for-traevelling'),
('de-just-do-abi'),
('de-mcabi'),
('de-abi-meal'),
('de-red-abi'),
('de-abitella'),
('de-abi-sport'),
('de-abibucks'),
('de-abi-nord-abi-sued'),
('de-abi-lohnt-sich'),
('de-abirando'),
('de-abi-kleinanzeigen'),
('de-abibnb'),
('de-abi-tuev'),
('de-yippie-jaja-yippie-abi'),
('de-stabilo'),
('de-abicrombie-finish'),
('de-dolce-gabina'),
('de-gut-guenstig-bestanden'),
('de-too-good-to-stay'),
('de-heute-abi-spaeter-zahlen'),
('de-habibi'),
('de-habi-end'),
('de-abischied'),
('de-abi-ever-after'),
('de-das-waren-die-guten-alten-zeiten'),
('de-morgen-um-acht'),
('de-gleicher-himmel-neue-staedte'),
('de-von-der-schultuete-bis-hier'),
('de-weisst-du-noch'),
('de-auf-uns'),
('de-golden-hour-yy'),
('de-ein-letzter-sommer'),
('de-alle-anders-alle-abi'),
('de-legenden-gehen-nie-ganz'),
('de-zufaellig-klasse-absichtlich-fam'),
('de-endlich-leider'),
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
('de-how-i-met-your-abi'),
('de-game-of-abi'),
('de-abiflix'),
('de-the-walking-abi'),
('de-abiwood'),
('de-abigascar'),
('de-findet-abi'),
('de-abikuna-matata'),
('de-abistellar'),
('de-ziemlich-bestes-abi'),
('de-tatort-abi'),
('de-hasta-la-vista-abi'),
('de-abitanic'),
('de-der-teufel-traegt-abi'),
('de-abi-allein-zu-haus'),
('de-barabi'),
('de-abi-ist-kenough'),
('de-squid-abi'),
('de-breaking-abi'),
('de-better-call-abi'),
('de-abi-capone'),
('de-pabio-escobar'),
('de-prison-abi'),
('de-gossip-abi'),
('de-greys-abitomy'),
('de-abigerton'),
('de-spongeabi'),
('de-abi-blocksberg'),
('de-yabbadabidoo'),
('de-teletabis'),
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
('de-attack-on-abi'),
('de-ich-hab-abi-holt-mich-hier-raus'),
('de-germanys-next-topabi'),
('de-wer-wird-abionaer'),
('de-abi-vs-wild'),
('de-abispann'),
('de-abi-007'),
('de-das-dschungelabi'),
('de-maxton-abi'),
('de-gute-noten-schlechte-noten'),
('de-die-sendung-mit-dem-abi'),
('de-the-big-abi-theory'),
('de-superabi'),
('de-abiana-jones'),
('de-abi-balboa'),
('de-abiwatch'),
('de-abiladdin'),
('de-die-drei-fragezeichen'),
('de-glabiator'),
('de-denn-sie-wissen-nicht-was-sie-tu'),
('de-wasabi'),
('de-kohlrabi'),
('de-abicado'),
('de-abiccino'),
('de-kebabi'),
('de-als-der-doener-noch-3-50-war'),
('de-penne-allarrabiata'),
('de-bon-abitit'),
('de-abi-margherita'),
('de-abi-to-go'),
('de-abicatraz'),
('de-abi-auf-bewaehrung'),
('de-cabirio'),
('de-abi-und-davon'),
('de-unabihaengig'),
('de-carpe-abi'),
('de-abigemeldet'),
('de-rehabilitiert'),
('de-abi-in-rente'),
('de-hitzefrei-fuer-immer'),
('de-super-abio'),
('de-abi-kart'),
('de-abicraft'),
('de-abipoly'),
('de-pokabimon'),
('de-grand-theft-abi'),
('de-the-legend-of-abi'),
('de-die-siedler-von-abitan'),
('de-abi-aergere-dich-nicht'),
('de-among-abi'),
('de-abi-unlocked'),
('de-where-we-droppin'),
('de-call-of-abi'),
('de-abi-ultimate-team'),
('de-afk-ab-year'),
('de-uno-reverse'),
('de-veni-vidi-abi'),
('de-vive-labi'),
('de-tutanchabi'),
('de-trabi'),
('de-habemus-abi'),
('de-wild-wild-abi'),
('de-kabinett'),
('de-abicasso'),
('de-ritter-der-tafelrunde'),
('de-abilon'),
('de-kabile-und-liebe'),
('de-abi-im-wunderland'),
('de-abi-baba'),
('de-rabinson-crusoe'),
('de-rabin-hood'),
('de-das-letzte-kabitel'),
('de-abirix'),
('de-es-war-einmal-ein-abi'),
('de-sherlock-abi'),
('de-enemies-to-abi'),
('de-was-will-uns-der-jahrgang-damit'),
('de-kabital'),
('de-louis-abitton'),
('de-abi-no-yy'),
('de-grand-hotel-abi'),
('de-abistokratie'),
('de-der-grosse-gatsabi'),
('de-abimant'),
('de-ferrabi'),
('de-first-class-abi'),
('de-abi-de-luxe'),
('de-abicoin'),
('de-abi-awards'),
('de-kabitalisten'),
('de-abi-carlo'),
('de-la-dolce-abita'),
('de-abi-road'),
('de-abi-dc'),
('de-bohemian-rhabisody'),
('de-abivision'),
('de-abify'),
('de-abi-wrapped'),
('de-abi-taylors-version'),
('de-abiche-207'),
('de-kabital-bra'),
('de-straight-outta-abi'),
('de-abicii'),
('de-abi-marley'),
('de-abbi'),
('de-abilos-durch-die-nacht'),
('de-abideus'),
('de-abschiedstour-year'),
('de-dont-worry-be-abi'),
('de-abilymp'),
('de-abikropolis'),
('de-abidyssee'),
('de-abilantis'),
('de-walhabi'),
('de-abikules'),
('de-abirinth'),
('de-abikadabra'),
('de-habitat'),
('de-abisaurus'),
('de-abibara'),
('de-mount-abirest'),
('de-nach-uns-die-abiflut'),
('de-faulabi'),
('de-abi-for-future'),
('de-ente-gut-abi-gut'),
('de-das-rudel-zieht-weiter'),
('de-wallabi'),
('de-abiza'),
('de-abi-vegas'),
('de-rock-am-abi'),
('de-abichella'),
('de-abirrowland'),
('de-abistock'),
('de-abirissparty'),
('de-abillermann'),
('de-abirol-spritz'),
('de-bacabi'),
('de-abisolut'),
('de-abipirinha'),
('de-abier'),
('de-abimeister'),
('de-oabi-is'),
('de-abi-alaaf'),
('de-abires-ski'),
('de-afterhour-yy'),
('de-bergabi'),
('de-abi-hangover'),
('de-abi-night-fever'),
('de-studio-yy'),
('de-letzte-runde'),
('de-cirque-du-abi'),
('de-moet-abi'),
('de-chateau-abi'),
('de-abisinth'),
('de-dorfkinder-mit-abi'),
('de-cannabis'),
('de-captain-abi'),
('de-havabi-club'),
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
('de-grosse-pause'),
('de-stuehle-hoch'),
('de-hefte-raus-wir-raus'),
('de-g9-directors-cut'),
('de-g8-speedrun'),
('de-fachabi'),
('de-keep-it-real'),
('de-real-madrid-real-geschafft'),
('de-reality-stars'),
('de-bereal-yy'),
('de-unreal'),
('de-mittlere-reife-volle-groesse'),
('de-10-von-10'),
('de-qualifiziert'),
('de-ak-yy'),
('de-hakuna-matura'),
('de-maturassic-park'),
('de-matura-royale'),
('de-matoura-yy'),
('de-matura-eh'),
('de-baba-schule'),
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
('de-abinormal'),
('de-abigehoben'),
('de-abigefahren'),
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
('de-blamabil'),
('de-mama-ich-hab-abi'),
('de-arbeitslos-aber-mit-abi'),
('de-kein-plan-aber-abi'),
('de-theoretisch-reif'),
('de-die-fachkraefte-kommen'),
('de-abilympics'),
('de-abi-league'),
('de-abipfiff'),
('de-abiseits'),
('de-fc-abi-yy'),
('de-abi-ultras'),
('de-formel-abi'),
('de-tour-de-abi'),
('de-muhammad-abi'),
('de-air-abi'),
('de-abi-bowl'),
('de-gym-nasium'),
('de-abithon'),
('de-teilnehmerurkunde'),
('de-whatsabi'),
('de-abigram'),
('de-abitok'),
('de-pov-du-hast-abi'),
('de-snabichat'),
('de-chatabi'),
('de-gerne-hier-ist-dein-abimotto'),
('de-abipedia'),
('de-abi-404'),
('de-abi-exe'),
('de-abi-loading-100'),
('de-abi-bei-1'),
('de-abiphone-yy'),
('de-abi-maps'),
('de-abilingo'),
('de-abionnement-gekuendigt'),
('de-main-character-abi'),
('de-hoert-man-mich'),
('de-abios-amigos'),
('de-abi-airlines'),
('de-abu-dhabi'),
('de-copacabina'),
('de-hawabi'),
('de-abivederci'),
('de-karabik'),
('de-safabi'),
('de-kabitaene'),
('de-abi-ahoi'),
('de-route-abi'),
('de-abinteuer'),
('de-au-revoir-abi'),
('de-abi-down-under'),
('de-abi-camp'),
('de-miabi-beach'),
('de-abifornia'),
('en-just-did-it'),
('en-some-assembly-required'),
('en-im-leavin-it'),
('en-venti-vidi-vici'),
('en-unexpected-leaver-in-the-bagging-area'),
('en-croc-on-seniors'),
('en-grad-now-pay-later'),
('en-sour-sweet-senior'),
('en-the-good-old-days'),
('en-see-you-tomorrow'),
('en-same-sky-new-cities'),
('en-strangers-then-this'),
('en-end-of-an-era'),
('en-core-memory'),
('en-one-last-summer'),
('en-text-me-when-you-get-there'),
('en-from-crayons-to-caps'),
('en-the-best-is-yet-to-come'),
('en-legends-leave'),
('en-gone-for-good-ish'),
('en-last-ones-out'),
('en-end-of-prologue'),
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
('en-senior-things'),
('en-grads-endgame'),
('en-no-way-homework'),
('en-the-dark-night-before'),
('en-breaking-grad'),
('en-grads-anatomy'),
('en-peaky-leavers'),
('en-dearest-gentle-leaver'),
('en-xoxo-seniors'),
('en-get-in-loser-were-graduating'),
('en-what-like-its-hard'),
('en-this-barbie-graduated'),
('en-the-summer-we-turned-free'),
('en-dumped-from-the-villa'),
('en-im-a-leaver-get-me-out-of-here'),
('en-completed-it-mate'),
('en-to-graduation-and-beyond'),
('en-ohana-means-seniors'),
('en-its-all-ogre-now'),
('en-ka-ciao'),
('en-one-eternity-later'),
('en-training-arc-complete'),
('en-final-girls-and-boys'),
('en-the-walking-grads'),
('en-licence-to-leave'),
('en-we-did-not-volunteer'),
('en-we-shall-pass'),
('en-all-in-this-together'),
('en-summer-is-coming'),
('en-100-faithful-60-present'),
('en-the-breakfast-club-is-closed'),
('en-pasta-la-vista'),
('en-the-last-slice'),
('en-thanks-a-latte'),
('en-taco-bout-a-class'),
('en-so-matcha-to-miss'),
('en-time-served'),
('en-peace-out'),
('en-schools-out-forever'),
('en-alarm-off'),
('en-level-yy-complete'),
('en-final-boss-defeated'),
('en-side-quest-champions'),
('en-check-mates'),
('en-natural-twenty'),
('en-get-out-of-school-free'),
('en-victory-royale-yy'),
('en-grand-theft-diploma'),
('en-achievement-get-the-end'),
('en-tutorial-complete'),
('en-gg-no-rematch'),
('en-uno-out'),
('en-built-different'),
('en-all-in-all-out'),
('en-were-history'),
('en-rome-wasnt-built-the-night-before'),
('en-veni-vidi-left'),
('en-our-roman-empire'),
('en-mischief-graduated'),
('en-master-has-given-us-a-diploma'),
('en-plot-twist-we-made-it'),
('en-enemies-to-lovers'),
('en-2b-or-not-2b'),
('en-the-great-gradsby'),
('en-limited-edition'),
('en-made-under-pressure'),
('en-seniors-social-club'),
('en-the-farewell-tour'),
('en-the-end-of-an-eras-tour'),
('en-in-our-senior-era'),
('en-straight-outta-high-school'),
('en-started-from-the-bottom-set'),
('en-they-not-like-us'),
('en-thank-u-next'),
('en-god-it-was-brutal-in-here'),
('en-grad'),
('en-happier-than-ever'),
('en-class-of-yy-wrapped'),
('en-now-thats-what-i-call-leaving'),
('en-dont-look-back-in-anger'),
('en-here-comes-side-b'),
('en-mic-drop-yy'),
('en-leaving-on-a-high-note'),
('en-short-n-senior'),
('en-g-r-a-d-to-go'),
('en-senior-advisory'),
('en-from-the-ashes'),
('en-gods-of-the-hallway'),
('en-otter-here'),
('en-see-ya-later-graduator'),
('en-silly-geese-flying-south'),
('en-unbothered-since-day-one'),
('en-late-bloomers'),
('en-feral-since-freshman-year'),
('en-gradchella'),
('en-gradstonbury'),
('en-seniorpalooza'),
('en-viva-las-grads'),
('en-the-afterparty'),
('en-last-orders'),
('en-club-yy'),
('en-rave-in-peace'),
('en-last-dance'),
('en-panic-at-the-finals'),
('en-adios-amigos'),
('en-last-rodeo'),
('en-ibiza-is-calling'),
('en-senioritis'),
('en-class-of-year'),
('en-leavers-yy'),
('en-senior-szn'),
('en-senior-citizens'),
('en-rate-your-stay'),
('en-senior-skip-day'),
('en-senior-sunset'),
('en-no-cap-just-gown'),
('en-worth-the-tassel'),
('en-most-likely-to-leave'),
('en-varsity-nappers'),
('en-freshmen-once'),
('en-the-bell-does-dismiss-us'),
('en-pens-down'),
('en-its-our-own-time-were-wasting'),
('en-worst-year-group-theyve-ever-had'),
('en-sixth-form-final-form'),
('en-gcse-ya-later'),
('en-a-level-up'),
('en-blazers-off'),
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
('en-escape-velocity'),
('en-houston-we-have-diplomas'),
('en-we-need-space'),
('en-we-argon'),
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
('en-full-time'),
('en-were-going-home'),
('en-leavers-fc'),
('en-buzzer-beaters'),
('en-free-agents'),
('en-retire-our-number'),
('en-last-friday-night-lights'),
('en-outta-the-park'),
('en-lights-out-and-away-we-go'),
('en-last-rep'),
('en-personal-best'),
('en-stuck-the-landing'),
('en-senior-country-club'),
('en-class-of-year-has-left-the-chat'),
('en-pov-you-graduated'),
('en-streak-ended'),
('en-photo-dump-yy'),
('en-certainly-heres-a-class-motto'),
('en-free-trial-ended'),
('en-error-404-seniors-not-found'),
('en-hello-world'),
('en-unsubscribed'),
('en-finished-on-1'),
('en-main-characters-only'),
('en-year-aura'),
('en-ate-left-no-crumbs'),
('en-chat-were-done'),
('en-do-not-disturb'),
('en-mind-the-gap-year'),
('en-seas-the-day'),
('en-now-boarding'),
('en-exit-yy'),
('en-wish-you-were-here'),
('en-aloha-seniors'),
('en-out-of-office');
insert into "mottoVersion" values
('01a2eb80-259e-7512-bcc9-a60e9104a471');
insert into "polls" values
('01a2eb80-25a1-738b-83e4-96e2a264eb46','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','ranking','Our school days','[{"id":"01a2eb80-25a1-738b-83e4-880ccffe7940","text":"Who had the best excuse for being late?"},{"id":"01a2eb80-25a1-738b-83e4-8d7caada8cc3","text":"Whose notes saved us all?"},{"id":"01a2eb80-25a1-738b-83e4-93dbe1219959","text":"Who could talk a teacher out of any test?"}]','closed','2027-01-06T14:56:13.778Z',NULL,'2027-01-06T14:56:13.729Z'),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','ranking','Ten years from now','[{"id":"01a2eb80-25e0-7669-b258-8db5d92ac392","text":"Who is most likely to come back as a teacher?"},{"id":"01a2eb80-25e0-7669-b258-93d12fed0810","text":"Who is most likely to be famous?"},{"id":"01a2eb80-25e0-7669-b258-94853b116763","text":"Who is most likely to live on another continent?"},{"id":"01a2eb80-25e0-7669-b258-9949e0d42ef4","text":"Who is most likely to organise the reunion?"},{"id":"01a2eb80-25e0-7669-b258-9f4245bdbe28","text":"Who is most likely to turn up late to it?"}]','open','2027-01-15T14:56:13.790Z','FgMEpsbqZ0Nfmo42pJKKAUZnCzjf170NR6pSCTT1mSI','2027-01-06T14:56:13.791Z'),
('01a2eb80-2601-70de-b221-2398725c9c1a','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','ranking','The class trip','[{"id":"01a2eb80-2601-70de-b221-18bdb6861827","text":"Who packed the most?"},{"id":"01a2eb80-2601-70de-b221-1de7b1e941b7","text":"Who slept the least?"}]','draft',NULL,NULL,'2027-01-06T14:56:13.824Z'),
('01a2eb80-263c-766d-a934-523639d0545d','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','design','What goes on the hoodie''s sleeve?','[]','open',NULL,'FgMEpsbqZ0Nfmo42pJKKAUZnCzjf170NR6pSCTT1mSI','2027-01-06T14:56:13.883Z'),
('01a2eb80-26b8-73ac-ac0f-16107a3b1fb5','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','motto','','[]','open','2027-01-09T14:56:14.006Z','FgMEpsbqZ0Nfmo42pJKKAUZnCzjf170NR6pSCTT1mSI','2027-01-06T14:56:14.007Z');
insert into "votes" values
('01a2eb80-25a1-738b-83e4-96e2a264eb46','5MrMVWsRX2lyvKhyMf4yLBmCExn7vbwdHDCxvOqH-9c','01a2eb80-25a1-738b-83e4-8d7caada8cc3','01a2eb80-241e-7678-93b4-5962a517029d',2),
('01a2eb80-25a1-738b-83e4-96e2a264eb46','BV-LIaEIetF26h01VfbwMdD_lb4faWKSvGvgojcYI54','01a2eb80-25a1-738b-83e4-880ccffe7940','01a2eb80-23f0-74c3-b6d7-d0291508a372',1),
('01a2eb80-25a1-738b-83e4-96e2a264eb46','CPoFTYv5d788KowbBH5tv3UO3qKh7MmLjVS0DOpw4uk','01a2eb80-25a1-738b-83e4-93dbe1219959','01a2eb80-245e-72f6-8a18-5c4b0a2f6160',1),
('01a2eb80-25a1-738b-83e4-96e2a264eb46','Eaih7Wn_h3eKgs6BwzKdDpgl-koTxXQSJKa8Wmtw3WQ','01a2eb80-25a1-738b-83e4-880ccffe7940','01a2eb80-23d6-7186-a22e-6d453a235a8e',2),
('01a2eb80-25a1-738b-83e4-96e2a264eb46','FwG7u8j6emEr7xW5eERXJWOY9VXP5z3DoIKQHg_oJuU','01a2eb80-25a1-738b-83e4-8d7caada8cc3','01a2eb80-23fc-76c6-baa1-ca86385d8584',6),
('01a2eb80-25a1-738b-83e4-96e2a264eb46','I6Q-i42FpVVfM_G0s6Kmw-xPH4XL34GLaFLQnF4HrOM','01a2eb80-25a1-738b-83e4-880ccffe7940','01a2eb80-23b5-7539-a63d-a26011711510',6),
('01a2eb80-25a1-738b-83e4-96e2a264eb46','OCM1tUWTW400jbutpoZsJponSSN4j76kZPxnY00nPqM','01a2eb80-25a1-738b-83e4-8d7caada8cc3','01a2eb80-2413-703c-9689-b7c17d018925',1),
('01a2eb80-25a1-738b-83e4-96e2a264eb46','OO_oiq3l1lz9V2Pc701dcbwZ6k5U3UHdg6T300thPYo','01a2eb80-25a1-738b-83e4-93dbe1219959','01a2eb80-2434-71dc-b622-7b3f5caa55eb',7),
('01a2eb80-25a1-738b-83e4-96e2a264eb46','OhH_oYcE6168dvVXbH9FLYoUb5zoW7O91xGJn3KxSEM','01a2eb80-25a1-738b-83e4-93dbe1219959','01a2eb80-243e-776c-afb5-e081c5da79c1',4),
('01a2eb80-25a1-738b-83e4-96e2a264eb46','WiIhicek8HGf7ClaHSSFQ684Yy4k0sQ8p1Eh7jNuDw0','01a2eb80-25a1-738b-83e4-8d7caada8cc3','01a2eb80-2408-76f8-b037-005cc2df77d5',5),
('01a2eb80-25a1-738b-83e4-96e2a264eb46','bz-dDfUpYqqdd7SglNOGNMQYGoLMVdLF2oPox23CgPM','01a2eb80-25a1-738b-83e4-880ccffe7940','01a2eb80-23c8-752b-a1d4-711d3841c931',3),
('01a2eb80-25a1-738b-83e4-96e2a264eb46','h_gwW-s_TOq_mXtdzle03IasGliTSAR-n5vBHhF_AIM','01a2eb80-25a1-738b-83e4-880ccffe7940','01a2eb80-23e4-750c-abba-c103bee0a2b8',2),
('01a2eb80-25a1-738b-83e4-96e2a264eb46','i0lkyInwsxx-iO52jSfErjyxN60nL7mFjenuE-t9mTY','01a2eb80-25a1-738b-83e4-93dbe1219959','01a2eb80-244a-72b9-9ebf-51f6dc6aecd3',2),
('01a2eb80-25a1-738b-83e4-96e2a264eb46','lIpdtVJg8aSn6RvoAnIh4p-TkB4wvVQ3Udbh5evXifI','01a2eb80-25a1-738b-83e4-93dbe1219959','01a2eb80-2454-705e-ba4a-64d7602122c6',2),
('01a2eb80-25a1-738b-83e4-96e2a264eb46','umI9SiBcbbnYKljQXxrpIacVscAyzrebORM8XecBdmw','01a2eb80-25a1-738b-83e4-8d7caada8cc3','01a2eb80-2429-75fd-86ab-adb0678076f1',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','DQzeSlEjbtyqECWNvzqH-sEDdum_733hWnt0btIecNA','01a2eb80-25e0-7669-b258-8db5d92ac392','01a2eb80-23d6-7186-a22e-6d453a235a8e',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','DQzeSlEjbtyqECWNvzqH-sEDdum_733hWnt0btIecNA','01a2eb80-25e0-7669-b258-93d12fed0810','01a2eb80-23fc-76c6-baa1-ca86385d8584',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','DQzeSlEjbtyqECWNvzqH-sEDdum_733hWnt0btIecNA','01a2eb80-25e0-7669-b258-94853b116763','01a2eb80-2454-705e-ba4a-64d7602122c6',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','DQzeSlEjbtyqECWNvzqH-sEDdum_733hWnt0btIecNA','01a2eb80-25e0-7669-b258-9949e0d42ef4','01a2eb80-23a3-7658-a220-abd799158f66',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','DQzeSlEjbtyqECWNvzqH-sEDdum_733hWnt0btIecNA','01a2eb80-25e0-7669-b258-9f4245bdbe28','01a2eb80-23d6-7186-a22e-6d453a235a8e',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','IGgLXBQrCq_ptWhFw3RJK1G7u1gkO5sDRHRE4KxC3yI','01a2eb80-25e0-7669-b258-8db5d92ac392','01a2eb80-23b5-7539-a63d-a26011711510',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','IGgLXBQrCq_ptWhFw3RJK1G7u1gkO5sDRHRE4KxC3yI','01a2eb80-25e0-7669-b258-93d12fed0810','01a2eb80-241e-7678-93b4-5962a517029d',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','IGgLXBQrCq_ptWhFw3RJK1G7u1gkO5sDRHRE4KxC3yI','01a2eb80-25e0-7669-b258-94853b116763','01a2eb80-243e-776c-afb5-e081c5da79c1',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','IGgLXBQrCq_ptWhFw3RJK1G7u1gkO5sDRHRE4KxC3yI','01a2eb80-25e0-7669-b258-9949e0d42ef4','01a2eb80-2468-73f9-a5ba-0ac49d51ffdd',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','JNmogCYoZjulhZrv9TDcZR-T95tf2ee22F1fnrVJt5Y','01a2eb80-25e0-7669-b258-93d12fed0810','01a2eb80-2408-76f8-b037-005cc2df77d5',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','JNmogCYoZjulhZrv9TDcZR-T95tf2ee22F1fnrVJt5Y','01a2eb80-25e0-7669-b258-94853b116763','01a2eb80-2434-71dc-b622-7b3f5caa55eb',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','JNmogCYoZjulhZrv9TDcZR-T95tf2ee22F1fnrVJt5Y','01a2eb80-25e0-7669-b258-9949e0d42ef4','01a2eb80-2383-73be-af30-cc0ba420bf94',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','JNmogCYoZjulhZrv9TDcZR-T95tf2ee22F1fnrVJt5Y','01a2eb80-25e0-7669-b258-9f4245bdbe28','01a2eb80-23d6-7186-a22e-6d453a235a8e',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','PYeFYKiJaNXjOr5g76pvz1VyVq5vVaH-gZuvlyVh8tc','01a2eb80-25e0-7669-b258-8db5d92ac392','01a2eb80-23b5-7539-a63d-a26011711510',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','PYeFYKiJaNXjOr5g76pvz1VyVq5vVaH-gZuvlyVh8tc','01a2eb80-25e0-7669-b258-94853b116763','01a2eb80-243e-776c-afb5-e081c5da79c1',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','PYeFYKiJaNXjOr5g76pvz1VyVq5vVaH-gZuvlyVh8tc','01a2eb80-25e0-7669-b258-9949e0d42ef4','01a2eb80-23b5-7539-a63d-a26011711510',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','PYeFYKiJaNXjOr5g76pvz1VyVq5vVaH-gZuvlyVh8tc','01a2eb80-25e0-7669-b258-9f4245bdbe28','01a2eb80-23d6-7186-a22e-6d453a235a8e',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','Pt49-hUDvqvwhW5Y8QDxRe6QhCTvW6gQqWh9B7TE00A','01a2eb80-25e0-7669-b258-8db5d92ac392','01a2eb80-23d6-7186-a22e-6d453a235a8e',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','Pt49-hUDvqvwhW5Y8QDxRe6QhCTvW6gQqWh9B7TE00A','01a2eb80-25e0-7669-b258-93d12fed0810','01a2eb80-2408-76f8-b037-005cc2df77d5',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','Pt49-hUDvqvwhW5Y8QDxRe6QhCTvW6gQqWh9B7TE00A','01a2eb80-25e0-7669-b258-94853b116763','01a2eb80-2454-705e-ba4a-64d7602122c6',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','Pt49-hUDvqvwhW5Y8QDxRe6QhCTvW6gQqWh9B7TE00A','01a2eb80-25e0-7669-b258-9949e0d42ef4','01a2eb80-2468-73f9-a5ba-0ac49d51ffdd',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','Pt49-hUDvqvwhW5Y8QDxRe6QhCTvW6gQqWh9B7TE00A','01a2eb80-25e0-7669-b258-9f4245bdbe28','01a2eb80-23e4-750c-abba-c103bee0a2b8',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','ZeZQYwqspxb3_g-e_jagHgSK8k9016mOJYmbGhqu2G4','01a2eb80-25e0-7669-b258-8db5d92ac392','01a2eb80-23e4-750c-abba-c103bee0a2b8',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','ZeZQYwqspxb3_g-e_jagHgSK8k9016mOJYmbGhqu2G4','01a2eb80-25e0-7669-b258-93d12fed0810','01a2eb80-23fc-76c6-baa1-ca86385d8584',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','ZeZQYwqspxb3_g-e_jagHgSK8k9016mOJYmbGhqu2G4','01a2eb80-25e0-7669-b258-94853b116763','01a2eb80-243e-776c-afb5-e081c5da79c1',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','ZeZQYwqspxb3_g-e_jagHgSK8k9016mOJYmbGhqu2G4','01a2eb80-25e0-7669-b258-9949e0d42ef4','01a2eb80-2468-73f9-a5ba-0ac49d51ffdd',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','ZeZQYwqspxb3_g-e_jagHgSK8k9016mOJYmbGhqu2G4','01a2eb80-25e0-7669-b258-9f4245bdbe28','01a2eb80-2408-76f8-b037-005cc2df77d5',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','b3Dh1xi9xrcPj4phDsTL0ZnjkDWxWnRTlVHU3idT7Sc','01a2eb80-25e0-7669-b258-8db5d92ac392','01a2eb80-23e4-750c-abba-c103bee0a2b8',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','b3Dh1xi9xrcPj4phDsTL0ZnjkDWxWnRTlVHU3idT7Sc','01a2eb80-25e0-7669-b258-93d12fed0810','01a2eb80-2408-76f8-b037-005cc2df77d5',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','b3Dh1xi9xrcPj4phDsTL0ZnjkDWxWnRTlVHU3idT7Sc','01a2eb80-25e0-7669-b258-94853b116763','01a2eb80-2434-71dc-b622-7b3f5caa55eb',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','b3Dh1xi9xrcPj4phDsTL0ZnjkDWxWnRTlVHU3idT7Sc','01a2eb80-25e0-7669-b258-9949e0d42ef4','01a2eb80-2383-73be-af30-cc0ba420bf94',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','b3Dh1xi9xrcPj4phDsTL0ZnjkDWxWnRTlVHU3idT7Sc','01a2eb80-25e0-7669-b258-9f4245bdbe28','01a2eb80-23e4-750c-abba-c103bee0a2b8',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','iChFWN0_EpgxC9IIEaZgRBI6CKDVaeEp85nhRv3s9rA','01a2eb80-25e0-7669-b258-8db5d92ac392','01a2eb80-23c8-752b-a1d4-711d3841c931',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','iChFWN0_EpgxC9IIEaZgRBI6CKDVaeEp85nhRv3s9rA','01a2eb80-25e0-7669-b258-93d12fed0810','01a2eb80-241e-7678-93b4-5962a517029d',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','iChFWN0_EpgxC9IIEaZgRBI6CKDVaeEp85nhRv3s9rA','01a2eb80-25e0-7669-b258-94853b116763','01a2eb80-2434-71dc-b622-7b3f5caa55eb',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','iChFWN0_EpgxC9IIEaZgRBI6CKDVaeEp85nhRv3s9rA','01a2eb80-25e0-7669-b258-9949e0d42ef4','01a2eb80-23a3-7658-a220-abd799158f66',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','iChFWN0_EpgxC9IIEaZgRBI6CKDVaeEp85nhRv3s9rA','01a2eb80-25e0-7669-b258-9f4245bdbe28','01a2eb80-23d6-7186-a22e-6d453a235a8e',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','ot0Y2ydRBhHwy9zy7pSfQAbIVDpRHzmjwjKuMxJbA9o','01a2eb80-25e0-7669-b258-93d12fed0810','01a2eb80-23fc-76c6-baa1-ca86385d8584',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','ot0Y2ydRBhHwy9zy7pSfQAbIVDpRHzmjwjKuMxJbA9o','01a2eb80-25e0-7669-b258-94853b116763','01a2eb80-244a-72b9-9ebf-51f6dc6aecd3',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','ot0Y2ydRBhHwy9zy7pSfQAbIVDpRHzmjwjKuMxJbA9o','01a2eb80-25e0-7669-b258-9949e0d42ef4','01a2eb80-2468-73f9-a5ba-0ac49d51ffdd',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','ot0Y2ydRBhHwy9zy7pSfQAbIVDpRHzmjwjKuMxJbA9o','01a2eb80-25e0-7669-b258-9f4245bdbe28','01a2eb80-23fc-76c6-baa1-ca86385d8584',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','rURpjlOaMT7bl64wqcpY3KFtiFEi0LzDCdtPc275u-U','01a2eb80-25e0-7669-b258-8db5d92ac392','01a2eb80-23b5-7539-a63d-a26011711510',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','rURpjlOaMT7bl64wqcpY3KFtiFEi0LzDCdtPc275u-U','01a2eb80-25e0-7669-b258-93d12fed0810','01a2eb80-2413-703c-9689-b7c17d018925',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','rURpjlOaMT7bl64wqcpY3KFtiFEi0LzDCdtPc275u-U','01a2eb80-25e0-7669-b258-94853b116763','01a2eb80-2434-71dc-b622-7b3f5caa55eb',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','rURpjlOaMT7bl64wqcpY3KFtiFEi0LzDCdtPc275u-U','01a2eb80-25e0-7669-b258-9949e0d42ef4','01a2eb80-23b5-7539-a63d-a26011711510',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','rURpjlOaMT7bl64wqcpY3KFtiFEi0LzDCdtPc275u-U','01a2eb80-25e0-7669-b258-9f4245bdbe28','01a2eb80-23e4-750c-abba-c103bee0a2b8',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','wIPbLqpgPPRmYbFUXeoH8aBliDAK5VfQXfDCiixLO3w','01a2eb80-25e0-7669-b258-8db5d92ac392','01a2eb80-23c8-752b-a1d4-711d3841c931',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','wIPbLqpgPPRmYbFUXeoH8aBliDAK5VfQXfDCiixLO3w','01a2eb80-25e0-7669-b258-93d12fed0810','01a2eb80-23fc-76c6-baa1-ca86385d8584',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','wIPbLqpgPPRmYbFUXeoH8aBliDAK5VfQXfDCiixLO3w','01a2eb80-25e0-7669-b258-94853b116763','01a2eb80-244a-72b9-9ebf-51f6dc6aecd3',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','wIPbLqpgPPRmYbFUXeoH8aBliDAK5VfQXfDCiixLO3w','01a2eb80-25e0-7669-b258-9949e0d42ef4','01a2eb80-23a3-7658-a220-abd799158f66',1),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','wIPbLqpgPPRmYbFUXeoH8aBliDAK5VfQXfDCiixLO3w','01a2eb80-25e0-7669-b258-9f4245bdbe28','01a2eb80-23fc-76c6-baa1-ca86385d8584',1),
('01a2eb80-263c-766d-a934-523639d0545d','6RXYtRutfJfKpgfECi9-yXJk28n2RJ0FSepbtUR4zDg','design','01a2eb80-263c-766d-a934-5405e26b3239',1),
('01a2eb80-263c-766d-a934-523639d0545d','EmTBhIBMVkNe5vHfmwJ-PgZJivof_Gtl79J1rLnTwBw','design','01a2eb80-263c-766d-a934-584fe515bac3',1),
('01a2eb80-263c-766d-a934-523639d0545d','FBADoke05H-eMOezkrq5pQbg3zGm0MtZz7oCDezUtzk','design','01a2eb80-263c-766d-a934-584fe515bac3',1),
('01a2eb80-263c-766d-a934-523639d0545d','VwQXTSBuj__5JzMX-zzaa84Qcmft7zT7WchYFrtDOD4','design','01a2eb80-263c-766d-a934-5405e26b3239',1),
('01a2eb80-263c-766d-a934-523639d0545d','_ih-0SQuGjXpzgMEcMHOTEvwrQrcAdLY6XTg8Zuw6HA','design','01a2eb80-263c-766d-a934-584fe515bac3',1),
('01a2eb80-263c-766d-a934-523639d0545d','nxjQiUyPyKSTjWK8ZyrJZhbJQyeRDioz2evFNpYZMgY','design','01a2eb80-263c-766d-a934-5405e26b3239',1),
('01a2eb80-263c-766d-a934-523639d0545d','xQu7vlW_IIqrAWABW_avP8aLwbhyjFKRN4UHirFSd4E','design','01a2eb80-263c-766d-a934-5405e26b3239',1),
('01a2eb80-26b8-73ac-ac0f-16107a3b1fb5','0-wmPqLLzHgcfm9ST261XEZR8Mp_jx5ZKlXNs-1E1R8','motto','01a2eb80-2689-734f-ae6e-3fa52c27531b',1),
('01a2eb80-26b8-73ac-ac0f-16107a3b1fb5','1kLZO3HJkpSX5hvPHvIoISl7rMKUTiK7YwN7JtSZEQM','motto','01a2eb80-2672-770a-b5f2-1ccf87663090',1),
('01a2eb80-26b8-73ac-ac0f-16107a3b1fb5','2Nz0ilddX4Rv5DCnqcPMbUBtQGSCFF0d4amBBe30N64','motto','01a2eb80-267e-7246-b31d-d5320d43b3be',1),
('01a2eb80-26b8-73ac-ac0f-16107a3b1fb5','Blsd0XMa8dTW32dnIgliY1KWL-zN5-1D8D4hXLlQ3W4','motto','01a2eb80-2654-7162-8c2b-a4bf6a268125',1),
('01a2eb80-26b8-73ac-ac0f-16107a3b1fb5','TzdpDjVOwY0MzpgTLysZnhxU41P4l4KXMQfMba8WvTs','motto','01a2eb80-2654-7162-8c2b-a4bf6a268125',1),
('01a2eb80-26b8-73ac-ac0f-16107a3b1fb5','VeacLu9FBI6Ck9oOadCB_W6uhOGy07d3HfQ-39_THuU','motto','01a2eb80-2672-770a-b5f2-1ccf87663090',1),
('01a2eb80-26b8-73ac-ac0f-16107a3b1fb5','eBFaDp8us2eTsnP1dSksnyp3IHFT_p-7aQzziU8A0vo','motto','01a2eb80-267e-7246-b31d-d5320d43b3be',1),
('01a2eb80-26b8-73ac-ac0f-16107a3b1fb5','fA0gY78YDFsBF4pV1Ut1kqSkaiM-pgEr0Yjb6rLg2sQ','motto','01a2eb80-2654-7162-8c2b-a4bf6a268125',1),
('01a2eb80-26b8-73ac-ac0f-16107a3b1fb5','h4iO1iAQPpzKElxcfF-SJR3M3ARcL4tLTieohPbj4uk','motto','01a2eb80-2672-770a-b5f2-1ccf87663090',1),
('01a2eb80-26b8-73ac-ac0f-16107a3b1fb5','qso0LxeJVi05pLGG-85zApQaAx4ZGTjDxW7GicGozjw','motto','01a2eb80-2654-7162-8c2b-a4bf6a268125',1);
insert into "voterReceipts" values
('01a2eb80-25a1-738b-83e4-96e2a264eb46','01a2eb80-23b5-7539-a63d-a26011711510'),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','01a2eb80-23b5-7539-a63d-a26011711510'),
('01a2eb80-263c-766d-a934-523639d0545d','01a2eb80-23b5-7539-a63d-a26011711510'),
('01a2eb80-26b8-73ac-ac0f-16107a3b1fb5','01a2eb80-23b5-7539-a63d-a26011711510'),
('01a2eb80-25a1-738b-83e4-96e2a264eb46','01a2eb80-23c8-752b-a1d4-711d3841c931'),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','01a2eb80-23c8-752b-a1d4-711d3841c931'),
('01a2eb80-263c-766d-a934-523639d0545d','01a2eb80-23c8-752b-a1d4-711d3841c931'),
('01a2eb80-26b8-73ac-ac0f-16107a3b1fb5','01a2eb80-23c8-752b-a1d4-711d3841c931'),
('01a2eb80-25a1-738b-83e4-96e2a264eb46','01a2eb80-23d6-7186-a22e-6d453a235a8e'),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','01a2eb80-23d6-7186-a22e-6d453a235a8e'),
('01a2eb80-263c-766d-a934-523639d0545d','01a2eb80-23d6-7186-a22e-6d453a235a8e'),
('01a2eb80-26b8-73ac-ac0f-16107a3b1fb5','01a2eb80-23d6-7186-a22e-6d453a235a8e'),
('01a2eb80-25a1-738b-83e4-96e2a264eb46','01a2eb80-23e4-750c-abba-c103bee0a2b8'),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','01a2eb80-23e4-750c-abba-c103bee0a2b8'),
('01a2eb80-263c-766d-a934-523639d0545d','01a2eb80-23e4-750c-abba-c103bee0a2b8'),
('01a2eb80-26b8-73ac-ac0f-16107a3b1fb5','01a2eb80-23e4-750c-abba-c103bee0a2b8'),
('01a2eb80-25a1-738b-83e4-96e2a264eb46','01a2eb80-23f0-74c3-b6d7-d0291508a372'),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','01a2eb80-23f0-74c3-b6d7-d0291508a372'),
('01a2eb80-263c-766d-a934-523639d0545d','01a2eb80-23f0-74c3-b6d7-d0291508a372'),
('01a2eb80-26b8-73ac-ac0f-16107a3b1fb5','01a2eb80-23f0-74c3-b6d7-d0291508a372'),
('01a2eb80-25a1-738b-83e4-96e2a264eb46','01a2eb80-23fc-76c6-baa1-ca86385d8584'),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','01a2eb80-23fc-76c6-baa1-ca86385d8584'),
('01a2eb80-263c-766d-a934-523639d0545d','01a2eb80-23fc-76c6-baa1-ca86385d8584'),
('01a2eb80-26b8-73ac-ac0f-16107a3b1fb5','01a2eb80-23fc-76c6-baa1-ca86385d8584'),
('01a2eb80-25a1-738b-83e4-96e2a264eb46','01a2eb80-2408-76f8-b037-005cc2df77d5'),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','01a2eb80-2408-76f8-b037-005cc2df77d5'),
('01a2eb80-263c-766d-a934-523639d0545d','01a2eb80-2408-76f8-b037-005cc2df77d5'),
('01a2eb80-26b8-73ac-ac0f-16107a3b1fb5','01a2eb80-2408-76f8-b037-005cc2df77d5'),
('01a2eb80-25a1-738b-83e4-96e2a264eb46','01a2eb80-2413-703c-9689-b7c17d018925'),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','01a2eb80-2413-703c-9689-b7c17d018925'),
('01a2eb80-26b8-73ac-ac0f-16107a3b1fb5','01a2eb80-2413-703c-9689-b7c17d018925'),
('01a2eb80-25a1-738b-83e4-96e2a264eb46','01a2eb80-241e-7678-93b4-5962a517029d'),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','01a2eb80-241e-7678-93b4-5962a517029d'),
('01a2eb80-26b8-73ac-ac0f-16107a3b1fb5','01a2eb80-241e-7678-93b4-5962a517029d'),
('01a2eb80-25a1-738b-83e4-96e2a264eb46','01a2eb80-2429-75fd-86ab-adb0678076f1'),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','01a2eb80-2429-75fd-86ab-adb0678076f1'),
('01a2eb80-26b8-73ac-ac0f-16107a3b1fb5','01a2eb80-2429-75fd-86ab-adb0678076f1'),
('01a2eb80-25a1-738b-83e4-96e2a264eb46','01a2eb80-2434-71dc-b622-7b3f5caa55eb'),
('01a2eb80-25e0-7669-b258-a33da5c2e86d','01a2eb80-2434-71dc-b622-7b3f5caa55eb'),
('01a2eb80-25a1-738b-83e4-96e2a264eb46','01a2eb80-243e-776c-afb5-e081c5da79c1'),
('01a2eb80-25a1-738b-83e4-96e2a264eb46','01a2eb80-244a-72b9-9ebf-51f6dc6aecd3'),
('01a2eb80-25a1-738b-83e4-96e2a264eb46','01a2eb80-2454-705e-ba4a-64d7602122c6'),
('01a2eb80-25a1-738b-83e4-96e2a264eb46','01a2eb80-245e-72f6-8a18-5c4b0a2f6160'),
('01a2eb80-25a1-738b-83e4-96e2a264eb46','01a2eb80-2468-73f9-a5ba-0ac49d51ffdd');
insert into "ideas" values
('01a2eb80-2654-7162-8c2b-a4bf6a268125','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23d6-7186-a22e-6d453a235a8e','ABIkalypse','13 Jahre Weltuntergang. Wir leben noch.','abikalypse','de-abikalypse',NULL,0,1,'2027-01-06T14:56:13.907Z',0),
('01a2eb80-2672-770a-b5f2-1ccf87663090','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23e4-750c-abba-c103bee0a2b8','ABI Vegas','13 Jahre geblufft, am Ende All-in.','abivegas','de-abi-vegas',NULL,0,1,'2027-01-06T14:56:13.938Z',0),
('01a2eb80-267e-7246-b31d-d5320d43b3be','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23f0-74c3-b6d7-d0291508a372','Out of Office','We will not be replying on our return.','outofoffice',NULL,NULL,0,1,'2027-01-06T14:56:13.950Z',0),
('01a2eb80-2689-734f-ae6e-3fa52c27531b','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23fc-76c6-baa1-ca86385d8584','The Last Episode','No cliffhanger. Everybody makes it.','thelastepisode','en-the-last-episode',NULL,0,1,'2027-01-06T14:56:13.961Z',0),
('01a2eb80-2692-71d8-a13f-6cfb5687904a','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2408-76f8-b037-005cc2df77d5','Gone Like the Wi-Fi','Never really connected.','gonelikethewi-fi',NULL,NULL,0,0,'2027-01-06T14:56:13.970Z',0),
('01a2eb80-269a-7029-a890-9d1ef76b4e3c','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2413-703c-9689-b7c17d018925','Mission: Passable','This knowledge will self-destruct in five seconds.','mission:passable','en-mission-passable',NULL,0,0,'2027-01-06T14:56:13.977Z',0),
('01a2eb80-26a2-76ba-ab1d-6818fbe33bae','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-241e-7678-93b4-5962a517029d','Gone like the school WiFi','','goneliketheschoolwifi',NULL,NULL,0,0,'2027-01-06T14:56:13.985Z',0),
('01a2eb80-26a7-704d-b9fb-638c139d4657','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23a3-7658-a220-abd799158f66','Parkour','Über jede Hürde am Gymnasium am Park.','parkour',NULL,NULL,0,0,'2027-01-06T14:56:13.990Z',0),
('01a2eb80-26aa-773d-b432-4709f94c1ccc','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2434-71dc-b622-7b3f5caa55eb','Seas the Day','We finally rose above C level.','seastheday','en-seas-the-day',NULL,0,0,'2027-01-06T14:56:13.994Z',0);
insert into "ideaLikes" values
('01a2eb80-2654-7162-8c2b-a4bf6a268125','01a2eb80-23b5-7539-a63d-a26011711510'),
('01a2eb80-2654-7162-8c2b-a4bf6a268125','01a2eb80-23c8-752b-a1d4-711d3841c931'),
('01a2eb80-2654-7162-8c2b-a4bf6a268125','01a2eb80-23d6-7186-a22e-6d453a235a8e'),
('01a2eb80-2654-7162-8c2b-a4bf6a268125','01a2eb80-23e4-750c-abba-c103bee0a2b8'),
('01a2eb80-2654-7162-8c2b-a4bf6a268125','01a2eb80-23f0-74c3-b6d7-d0291508a372'),
('01a2eb80-2654-7162-8c2b-a4bf6a268125','01a2eb80-23fc-76c6-baa1-ca86385d8584'),
('01a2eb80-2654-7162-8c2b-a4bf6a268125','01a2eb80-2408-76f8-b037-005cc2df77d5'),
('01a2eb80-2654-7162-8c2b-a4bf6a268125','01a2eb80-2413-703c-9689-b7c17d018925'),
('01a2eb80-2654-7162-8c2b-a4bf6a268125','01a2eb80-241e-7678-93b4-5962a517029d'),
('01a2eb80-2654-7162-8c2b-a4bf6a268125','01a2eb80-2429-75fd-86ab-adb0678076f1'),
('01a2eb80-2654-7162-8c2b-a4bf6a268125','01a2eb80-2434-71dc-b622-7b3f5caa55eb'),
('01a2eb80-2654-7162-8c2b-a4bf6a268125','01a2eb80-243e-776c-afb5-e081c5da79c1'),
('01a2eb80-2672-770a-b5f2-1ccf87663090','01a2eb80-23c8-752b-a1d4-711d3841c931'),
('01a2eb80-2672-770a-b5f2-1ccf87663090','01a2eb80-23d6-7186-a22e-6d453a235a8e'),
('01a2eb80-2672-770a-b5f2-1ccf87663090','01a2eb80-23e4-750c-abba-c103bee0a2b8'),
('01a2eb80-2672-770a-b5f2-1ccf87663090','01a2eb80-23f0-74c3-b6d7-d0291508a372'),
('01a2eb80-2672-770a-b5f2-1ccf87663090','01a2eb80-23fc-76c6-baa1-ca86385d8584'),
('01a2eb80-2672-770a-b5f2-1ccf87663090','01a2eb80-2408-76f8-b037-005cc2df77d5'),
('01a2eb80-2672-770a-b5f2-1ccf87663090','01a2eb80-2413-703c-9689-b7c17d018925'),
('01a2eb80-2672-770a-b5f2-1ccf87663090','01a2eb80-241e-7678-93b4-5962a517029d'),
('01a2eb80-2672-770a-b5f2-1ccf87663090','01a2eb80-2429-75fd-86ab-adb0678076f1'),
('01a2eb80-2672-770a-b5f2-1ccf87663090','01a2eb80-2434-71dc-b622-7b3f5caa55eb'),
('01a2eb80-267e-7246-b31d-d5320d43b3be','01a2eb80-23d6-7186-a22e-6d453a235a8e'),
('01a2eb80-267e-7246-b31d-d5320d43b3be','01a2eb80-23e4-750c-abba-c103bee0a2b8'),
('01a2eb80-267e-7246-b31d-d5320d43b3be','01a2eb80-23f0-74c3-b6d7-d0291508a372'),
('01a2eb80-267e-7246-b31d-d5320d43b3be','01a2eb80-23fc-76c6-baa1-ca86385d8584'),
('01a2eb80-267e-7246-b31d-d5320d43b3be','01a2eb80-2408-76f8-b037-005cc2df77d5'),
('01a2eb80-267e-7246-b31d-d5320d43b3be','01a2eb80-2413-703c-9689-b7c17d018925'),
('01a2eb80-267e-7246-b31d-d5320d43b3be','01a2eb80-241e-7678-93b4-5962a517029d'),
('01a2eb80-267e-7246-b31d-d5320d43b3be','01a2eb80-2429-75fd-86ab-adb0678076f1'),
('01a2eb80-267e-7246-b31d-d5320d43b3be','01a2eb80-2434-71dc-b622-7b3f5caa55eb'),
('01a2eb80-2689-734f-ae6e-3fa52c27531b','01a2eb80-23e4-750c-abba-c103bee0a2b8'),
('01a2eb80-2689-734f-ae6e-3fa52c27531b','01a2eb80-23f0-74c3-b6d7-d0291508a372'),
('01a2eb80-2689-734f-ae6e-3fa52c27531b','01a2eb80-23fc-76c6-baa1-ca86385d8584'),
('01a2eb80-2689-734f-ae6e-3fa52c27531b','01a2eb80-2408-76f8-b037-005cc2df77d5'),
('01a2eb80-2689-734f-ae6e-3fa52c27531b','01a2eb80-2413-703c-9689-b7c17d018925'),
('01a2eb80-2689-734f-ae6e-3fa52c27531b','01a2eb80-241e-7678-93b4-5962a517029d'),
('01a2eb80-2689-734f-ae6e-3fa52c27531b','01a2eb80-2429-75fd-86ab-adb0678076f1'),
('01a2eb80-2692-71d8-a13f-6cfb5687904a','01a2eb80-23f0-74c3-b6d7-d0291508a372'),
('01a2eb80-2692-71d8-a13f-6cfb5687904a','01a2eb80-23fc-76c6-baa1-ca86385d8584'),
('01a2eb80-2692-71d8-a13f-6cfb5687904a','01a2eb80-2408-76f8-b037-005cc2df77d5'),
('01a2eb80-2692-71d8-a13f-6cfb5687904a','01a2eb80-2413-703c-9689-b7c17d018925'),
('01a2eb80-2692-71d8-a13f-6cfb5687904a','01a2eb80-241e-7678-93b4-5962a517029d'),
('01a2eb80-269a-7029-a890-9d1ef76b4e3c','01a2eb80-23fc-76c6-baa1-ca86385d8584'),
('01a2eb80-269a-7029-a890-9d1ef76b4e3c','01a2eb80-2408-76f8-b037-005cc2df77d5'),
('01a2eb80-269a-7029-a890-9d1ef76b4e3c','01a2eb80-2413-703c-9689-b7c17d018925'),
('01a2eb80-26a2-76ba-ab1d-6818fbe33bae','01a2eb80-2408-76f8-b037-005cc2df77d5'),
('01a2eb80-26a2-76ba-ab1d-6818fbe33bae','01a2eb80-2413-703c-9689-b7c17d018925'),
('01a2eb80-26a7-704d-b9fb-638c139d4657','01a2eb80-2413-703c-9689-b7c17d018925');
insert into "mottoVotes" values
('01a2eb80-26b8-73ac-ac0f-16107a3b1fb5','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','[{"id":"01a2eb80-2672-770a-b5f2-1ccf87663090","text":"ABI Vegas","subline":"13 Jahre geblufft, am Ende All-in."},{"id":"01a2eb80-2654-7162-8c2b-a4bf6a268125","text":"ABIkalypse","subline":"13 Jahre Weltuntergang. Wir leben noch."},{"id":"01a2eb80-267e-7246-b31d-d5320d43b3be","text":"Out of Office","subline":"We will not be replying on our return."},{"id":"01a2eb80-2689-734f-ae6e-3fa52c27531b","text":"The Last Episode","subline":"No cliffhanger. Everybody makes it."}]',0,0);
insert into "albums" values
('01a2eb80-26d8-705e-bf62-11878eb8bdb5','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','Sports day','01a2eb80-2383-73be-af30-cc0ba420bf94'),
('01a2eb80-276c-73ba-a545-93d9dc22cb98','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','Class trip to Lake Garda','01a2eb80-2383-73be-af30-cc0ba420bf94'),
('01a2eb80-286f-74c7-ac41-c623b98c2508','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','Last week of school','01a2eb80-2383-73be-af30-cc0ba420bf94');
insert into "photos" values
('01a2eb80-26ea-771e-b7d2-12037a1e91d3','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23a3-7658-a220-abd799158f66','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-26ea-771e-b7d2-12037a1e91d3',37023,'jpeg','01a2eb80-26d8-705e-bf62-11878eb8bdb5',NULL,800,600,NULL),
('01a2eb80-2712-7452-9c23-c723ecc17675','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23c8-752b-a1d4-711d3841c931','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-2712-7452-9c23-c723ecc17675',44371,'jpeg','01a2eb80-26d8-705e-bf62-11878eb8bdb5',NULL,800,600,NULL),
('01a2eb80-2733-74e5-bf2c-2f8b2c3c0d2f','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23d6-7186-a22e-6d453a235a8e','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-2733-74e5-bf2c-2f8b2c3c0d2f',48080,'jpeg','01a2eb80-26d8-705e-bf62-11878eb8bdb5',NULL,800,600,NULL),
('01a2eb80-2755-77fa-80e4-2de9d3077efb','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23e4-750c-abba-c103bee0a2b8','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-2755-77fa-80e4-2de9d3077efb',39360,'jpeg','01a2eb80-26d8-705e-bf62-11878eb8bdb5',NULL,800,600,NULL),
('01a2eb80-277a-7497-9a9e-d8e674544b82','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23a3-7658-a220-abd799158f66','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-277a-7497-9a9e-d8e674544b82',37517,'jpeg','01a2eb80-276c-73ba-a545-93d9dc22cb98',NULL,800,600,NULL),
('01a2eb80-279b-708a-976b-8ee191901cea','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23fc-76c6-baa1-ca86385d8584','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-279b-708a-976b-8ee191901cea',46218,'jpeg','01a2eb80-276c-73ba-a545-93d9dc22cb98',NULL,800,600,NULL),
('01a2eb80-27ba-7029-adf2-b1fe227c0dca','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2408-76f8-b037-005cc2df77d5','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-27ba-7029-adf2-b1fe227c0dca',40378,'jpeg','01a2eb80-276c-73ba-a545-93d9dc22cb98',NULL,800,600,NULL),
('01a2eb80-27da-74de-9e26-44da7535fb12','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2413-703c-9689-b7c17d018925','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-27da-74de-9e26-44da7535fb12',47666,'jpeg','01a2eb80-276c-73ba-a545-93d9dc22cb98',NULL,800,600,NULL),
('01a2eb80-27fb-76f5-bb23-344aa78a1f55','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23a3-7658-a220-abd799158f66','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-27fb-76f5-bb23-344aa78a1f55',43027,'jpeg','01a2eb80-276c-73ba-a545-93d9dc22cb98',NULL,800,600,NULL),
('01a2eb80-281c-772c-b5e9-920cfe05ce19','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2429-75fd-86ab-adb0678076f1','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-281c-772c-b5e9-920cfe05ce19',36035,'jpeg','01a2eb80-276c-73ba-a545-93d9dc22cb98',NULL,800,600,NULL),
('01a2eb80-283a-7548-8276-ead4a38c13c4','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2434-71dc-b622-7b3f5caa55eb','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-283a-7548-8276-ead4a38c13c4',40644,'jpeg','01a2eb80-276c-73ba-a545-93d9dc22cb98',NULL,800,600,NULL),
('01a2eb80-2859-77c8-b351-4c617f0b3bf8','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-243e-776c-afb5-e081c5da79c1','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-2859-77c8-b351-4c617f0b3bf8',47062,'jpeg','01a2eb80-276c-73ba-a545-93d9dc22cb98',NULL,800,600,NULL),
('01a2eb80-287b-70b6-955b-1d9fd34c45f2','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23a3-7658-a220-abd799158f66','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-287b-70b6-955b-1d9fd34c45f2',43526,'jpeg','01a2eb80-286f-74c7-ac41-c623b98c2508',NULL,800,600,NULL),
('01a2eb80-2899-71fd-a640-e8279ee9af8f','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2454-705e-ba4a-64d7602122c6','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-2899-71fd-a640-e8279ee9af8f',43315,'jpeg','01a2eb80-286f-74c7-ac41-c623b98c2508',NULL,800,600,NULL),
('01a2eb80-28b8-75f9-910d-4ddf17960bf8','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-245e-72f6-8a18-5c4b0a2f6160','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-28b8-75f9-910d-4ddf17960bf8',39977,'jpeg','01a2eb80-286f-74c7-ac41-c623b98c2508',NULL,800,600,NULL),
('01a2eb80-28d8-7319-b3c4-7919cdc2c413','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2468-73f9-a5ba-0ac49d51ffdd','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-28d8-7319-b3c4-7919cdc2c413',39274,'jpeg','01a2eb80-286f-74c7-ac41-c623b98c2508',NULL,800,600,NULL),
('01a2eb80-28f6-74a9-b107-4b9ed44ca2e7','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23a3-7658-a220-abd799158f66','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-28f6-74a9-b107-4b9ed44ca2e7',43927,'jpeg','01a2eb80-286f-74c7-ac41-c623b98c2508',NULL,800,600,NULL),
('01a2eb80-2915-708d-93f5-dafd818189e9','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23c8-752b-a1d4-711d3841c931','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-2915-708d-93f5-dafd818189e9',51453,'jpeg','01a2eb80-286f-74c7-ac41-c623b98c2508',NULL,800,600,NULL),
('01a2eb80-294b-749f-8a7f-bf969d64408c','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23b5-7539-a63d-a26011711510','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-294b-749f-8a7f-bf969d64408c',22620,'jpeg',NULL,NULL,600,600,'01a2eb80-295b-744c-a96b-b41008988418'),
('01a2eb80-2967-73be-8822-00b02e0c19f7','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23b5-7539-a63d-a26011711510','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-2967-73be-8822-00b02e0c19f7',37023,'jpeg',NULL,NULL,800,600,'01a2eb80-295b-744c-a96b-b41008988418'),
('01a2eb80-2986-74cf-82d2-dcb18f403de3','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23c8-752b-a1d4-711d3841c931','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-2986-74cf-82d2-dcb18f403de3',25163,'jpeg',NULL,NULL,600,600,'01a2eb80-2995-7188-8031-7c098962f5fe'),
('01a2eb80-29a5-73ff-a649-155bf7a2ff19','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23d6-7186-a22e-6d453a235a8e','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-29a5-73ff-a649-155bf7a2ff19',21240,'jpeg',NULL,NULL,600,600,'01a2eb80-29b4-77c8-9e9c-6ea5049f427c'),
('01a2eb80-29c8-74be-992e-db3d1085d4ba','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23e4-750c-abba-c103bee0a2b8','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-29c8-74be-992e-db3d1085d4ba',24080,'jpeg',NULL,NULL,600,600,'01a2eb80-29d7-73f9-b373-3664f98f3c2d'),
('01a2eb80-29e3-776e-8c9d-a621c3251372','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23f0-74c3-b6d7-d0291508a372','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-29e3-776e-8c9d-a621c3251372',21878,'jpeg',NULL,NULL,600,600,'01a2eb80-29f2-70aa-9c3a-35b21d0c66c0'),
('01a2eb80-29ff-7460-b4c9-d7b828c6cfb3','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23f0-74c3-b6d7-d0291508a372','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-29ff-7460-b4c9-d7b828c6cfb3',37517,'jpeg',NULL,NULL,800,600,'01a2eb80-29f2-70aa-9c3a-35b21d0c66c0'),
('01a2eb80-2a1f-720e-a088-d982af12ef14','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23fc-76c6-baa1-ca86385d8584','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-2a1f-720e-a088-d982af12ef14',26016,'jpeg',NULL,NULL,600,600,'01a2eb80-2a2e-7035-8d7b-59a95db8aed3'),
('01a2eb80-2a3f-762a-bb1a-065bb6df5898','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2408-76f8-b037-005cc2df77d5','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-2a3f-762a-bb1a-065bb6df5898',22713,'jpeg',NULL,NULL,600,600,'01a2eb80-2a4e-743b-9529-a46dd01dc719'),
('01a2eb80-2a5b-7555-8806-6938f59b445c','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2413-703c-9689-b7c17d018925','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-2a5b-7555-8806-6938f59b445c',25040,'jpeg',NULL,NULL,600,600,'01a2eb80-2a6a-75cf-9433-d3a008570502'),
('01a2eb80-2a79-70ea-802a-ebfb3b50997e','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-241e-7678-93b4-5962a517029d','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-2a79-70ea-802a-ebfb3b50997e',22390,'jpeg',NULL,NULL,600,600,'01a2eb80-2a88-7567-93d6-f81e60bacaa1'),
('01a2eb80-2a94-77b9-818f-0ef33f28a87c','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-241e-7678-93b4-5962a517029d','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-2a94-77b9-818f-0ef33f28a87c',43027,'jpeg',NULL,NULL,800,600,'01a2eb80-2a88-7567-93d6-f81e60bacaa1'),
('01a2eb80-2ab6-7412-afbb-1eef035ffb19','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2429-75fd-86ab-adb0678076f1','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-2ab6-7412-afbb-1eef035ffb19',22343,'jpeg',NULL,NULL,600,600,'01a2eb80-2ac5-754d-b170-6b0742458cdb'),
('01a2eb80-2ad1-7409-a176-b14614dde392','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2434-71dc-b622-7b3f5caa55eb','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-2ad1-7409-a176-b14614dde392',22790,'jpeg',NULL,NULL,600,600,'01a2eb80-2adf-73a3-b642-3cf8aa36c0db');
insert into "files" values
('01a2eb80-2935-7276-899c-f04f65998a9b','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23a3-7658-a220-abd799158f66','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-2935-7276-899c-f04f65998a9b',63,'txt','Drama club.txt','2027-01-06T14:56:14.647Z');
insert into "texts" values
('01a2eb80-292b-749b-bc5f-2f50ca702c97','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23b5-7539-a63d-a26011711510','Advanced maths with Mr Lindner','courseReport','Fourteen of us signed up, and on good days nine of us were awake.

We learned that every proof is trivial, that chalk can be thrown with real accuracy, and that forgetting your calculator costs one cake. We ate very well in these two years.

Thank you for explaining integrals a fifth time without once looking at the clock.',NULL,'2027-01-06T14:56:14.634Z'),
('01a2eb80-292e-73cd-bda2-452c18fe891c','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23e4-750c-abba-c103bee0a2b8','Biology: two years, one surviving fern','courseReport','We began with twelve plants and high hopes. Gerald the fern has outlasted them all and will be repeating the year voluntarily.

Our finest hour was the pond excursion, on which Finn took the deepest water sample in the history of the school.',NULL,'2027-01-06T14:56:14.638Z'),
('01a2eb80-2931-766a-98e6-501e6dfaf75c','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2408-76f8-b037-005cc2df77d5','The back row says goodbye','ownPage','Eight years, four classrooms, one radiator. To whoever inherits our seats: the window on the left opens if you lift it first.',NULL,'2027-01-06T14:56:14.640Z'),
('01a2eb80-293a-72e0-81b3-10ba1ffc78d9','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23a3-7658-a220-abd799158f66','Drama club','ownPage',NULL,'01a2eb80-2935-7276-899c-f04f65998a9b','2027-01-06T14:56:14.650Z');
insert into "profileTemplates" values
('01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','[{"key":"nickname","label":"Nickname","type":"short","required":false},{"key":"birthday","label":"Birthday","type":"date","required":true},{"key":"plans","label":"After school","type":"choice","required":true,"options":["University","Apprenticeship","Travelling","No idea yet"]},{"key":"memory","label":"What I will never forget","type":"long","required":true}]','[]',2);
insert into "profiles" values
('01a2eb80-2941-730f-a955-0613b5b24a96','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23a3-7658-a220-abd799158f66','{"nickname":"Mimi"}','draft','2027-01-06T14:56:14.656Z'),
('01a2eb80-295b-744c-a96b-b41008988418','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23b5-7539-a63d-a26011711510','{"nickname":"Leni","birthday":"1.1.2008","plans":"University","memory":"The night ferry on our class trip, and all of us singing to stay warm."}','submitted','2027-01-06T14:56:14.715Z'),
('01a2eb80-2995-7188-8031-7c098962f5fe','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23c8-752b-a1d4-711d3841c931','{"nickname":"The other Lena","birthday":"12.6.2008","plans":"Apprenticeship","memory":"Getting Lena''s maths mark by mistake. Best week of my life."}','submitted','2027-01-06T14:56:14.744Z'),
('01a2eb80-29b4-77c8-9e9c-6ea5049f427c','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23d6-7186-a22e-6d453a235a8e','{"nickname":"Captain","birthday":"23.11.2008","plans":"Travelling","memory":"Scoring the winning goal against the teachers, and the test on the next day."}','submitted','2027-01-06T14:56:14.777Z'),
('01a2eb80-29d7-73f9-b373-3664f98f3c2d','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23e4-750c-abba-c103bee0a2b8','{"nickname":"Clari","birthday":"6.4.2008","plans":"No idea yet","memory":"Rehearsing until the caretaker switched the lights off."}','submitted','2027-01-06T14:56:14.810Z'),
('01a2eb80-29f2-70aa-9c3a-35b21d0c66c0','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23f0-74c3-b6d7-d0291508a372','{"nickname":"Pond Finn","birthday":"17.9.2008","plans":"University","memory":"The biology excursion. Nobody will let me forget it anyway."}','submitted','2027-01-06T14:56:14.867Z'),
('01a2eb80-2a2e-7035-8d7b-59a95db8aed3','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23fc-76c6-baa1-ca86385d8584','{"birthday":"28.2.2008","plans":"Apprenticeship","memory":"Our cake sale that sold out before the first break."}','submitted','2027-01-06T14:56:14.897Z'),
('01a2eb80-2a4e-743b-9529-a46dd01dc719','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2408-76f8-b037-005cc2df77d5','{"nickname":"Late Noah","birthday":"11.7.2008","plans":"Travelling","memory":"The one morning when I was on time and the lesson was cancelled."}','submitted','2027-01-06T14:56:14.929Z'),
('01a2eb80-2a6a-75cf-9433-d3a008570502','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2413-703c-9689-b7c17d018925','{"nickname":"Sofi","birthday":"22.12.2008","plans":"No idea yet","memory":"Translating the menu for forty hungry people at Lake Garda."}','submitted','2027-01-06T14:56:14.957Z'),
('01a2eb80-2a88-7567-93d6-f81e60bacaa1','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-241e-7678-93b4-5962a517029d','{"birthday":"5.5.2008","plans":"University","memory":"My first day, when three people offered me the seat next to them."}','submitted','2027-01-06T14:56:15.016Z'),
('01a2eb80-2ac5-754d-b170-6b0742458cdb','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2429-75fd-86ab-adb0678076f1','{"nickname":"Eli","birthday":"16.10.2008","plans":"Apprenticeship","memory":"Free periods on the steps behind the gym."}','submitted','2027-01-06T14:56:15.047Z'),
('01a2eb80-2adf-73a3-b642-3cf8aa36c0db','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2434-71dc-b622-7b3f5caa55eb','{"nickname":"Paule","birthday":"27.3.2008","plans":"Travelling","memory":"Setting off the fire alarm with a perfectly correct experiment."}','submitted','2027-01-06T14:56:15.074Z');
insert into "comments" values
('01a2eb80-299c-741b-a5b4-03f7a583f683','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2995-7188-8031-7c098962f5fe','01a2eb80-23d6-7186-a22e-6d453a235a8e','Always has a charger, never has a pen.','2027-01-06T14:56:14.746Z','2027-01-06T14:56:14.746Z'),
('01a2eb80-29bc-723d-ba08-8e99282e44b0','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-29b4-77c8-9e9c-6ea5049f427c','01a2eb80-23e4-750c-abba-c103bee0a2b8','The best laugh in the whole corridor. Never change!','2027-01-06T14:56:14.780Z','2027-01-06T14:56:14.780Z'),
('01a2eb80-29bf-77c5-8b3b-d85de438ead0','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-29b4-77c8-9e9c-6ea5049f427c','01a2eb80-23f0-74c3-b6d7-d0291508a372','Thanks for eight years of sharing your lunch with me.','2027-01-06T14:56:14.782Z','2027-01-06T14:56:14.782Z'),
('01a2eb80-2a16-7051-a9ec-4b6da97f2691','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-29f2-70aa-9c3a-35b21d0c66c0','01a2eb80-23fc-76c6-baa1-ca86385d8584','Without your notes, half of us would be repeating the year.','2027-01-06T14:56:14.869Z','2027-01-06T14:56:14.869Z'),
('01a2eb80-2a34-7602-8722-5edc529f117d','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2a2e-7035-8d7b-59a95db8aed3','01a2eb80-2408-76f8-b037-005cc2df77d5','Always has a charger, never has a pen.','2027-01-06T14:56:14.899Z','2027-01-06T14:56:14.899Z'),
('01a2eb80-2a36-7184-956b-1a2ebee57241','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2a2e-7035-8d7b-59a95db8aed3','01a2eb80-2413-703c-9689-b7c17d018925','The best laugh in the whole corridor. Never change!','2027-01-06T14:56:14.902Z','2027-01-06T14:56:14.902Z'),
('01a2eb80-2a70-7078-aedb-cd7ad7c694f5','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2a6a-75cf-9433-d3a008570502','01a2eb80-241e-7678-93b4-5962a517029d','Thanks for eight years of sharing your lunch with me.','2027-01-06T14:56:14.960Z','2027-01-06T14:56:14.960Z'),
('01a2eb80-2aab-765f-af2f-c292cb9d331e','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2a88-7567-93d6-f81e60bacaa1','01a2eb80-2429-75fd-86ab-adb0678076f1','Without your notes, half of us would be repeating the year.','2027-01-06T14:56:15.018Z','2027-01-06T14:56:15.018Z'),
('01a2eb80-2aad-75d8-8019-9da4b8661cff','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2a88-7567-93d6-f81e60bacaa1','01a2eb80-2434-71dc-b622-7b3f5caa55eb','Always has a charger, never has a pen.','2027-01-06T14:56:15.021Z','2027-01-06T14:56:15.021Z'),
('01a2eb80-2ae5-71ae-8729-ea4d42d0182d','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2adf-73a3-b642-3cf8aa36c0db','01a2eb80-243e-776c-afb5-e081c5da79c1','The best laugh in the whole corridor. Never change!','2027-01-06T14:56:15.077Z','2027-01-06T14:56:15.077Z');
insert into "quotes" values
('01a2eb80-2ae8-70ae-a957-c0ea63fe74f0','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23a3-7658-a220-abd799158f66','The proof is trivial. Give me the weekend.','Herr Brandt','Maths','2027-01-06T14:56:15.080Z'),
('01a2eb80-2af7-751d-92b4-418718157233','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23b5-7539-a63d-a26011711510','If it starts to smoke, that is part of the plan. Open the windows anyway.','Frau Dr. Seidel','Chemistry','2027-01-06T14:56:15.095Z'),
('01a2eb80-2b0b-75a6-aa6c-d2806cbb9a2d','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23c8-752b-a1d4-711d3841c931','Herr Krause: Why are you late?
Finn: You started before I got here.','Finn and Herr Krause','History','2027-01-06T14:56:15.114Z'),
('01a2eb80-2b14-71b2-80b2-1cdcfe77df3b','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23d6-7186-a22e-6d453a235a8e','I did read the book. Just not the inside.','Paul','German','2027-01-06T14:56:15.124Z'),
('01a2eb80-2b1c-70ee-a179-6a2c137bbd64','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23e4-750c-abba-c103bee0a2b8','Ten more laps, then we warm up.','Frau Okafor','Sport','2027-01-06T14:56:15.132Z'),
('01a2eb80-2b22-733d-9555-a97e546fda5c','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23f0-74c3-b6d7-d0291508a372','Is this going to be in the exam, or is it just interesting?','Amira','Physics','2027-01-06T14:56:15.138Z'),
('01a2eb80-2b27-73dd-abd5-dee5e18cc426','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23fc-76c6-baa1-ca86385d8584','The projector and I have agreed to see other people.','Herr Brandt',NULL,'2027-01-06T14:56:15.143Z'),
('01a2eb80-2b2b-7622-ac39-158327bfe6d9','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2408-76f8-b037-005cc2df77d5','I''m not asleep, I''m listening with my forehead.','Noah','Philosophy','2027-01-06T14:56:15.147Z');
insert into "quoteLikes" values
('01a2eb80-2ae8-70ae-a957-c0ea63fe74f0','01a2eb80-23b5-7539-a63d-a26011711510'),
('01a2eb80-2ae8-70ae-a957-c0ea63fe74f0','01a2eb80-23c8-752b-a1d4-711d3841c931'),
('01a2eb80-2ae8-70ae-a957-c0ea63fe74f0','01a2eb80-23d6-7186-a22e-6d453a235a8e'),
('01a2eb80-2ae8-70ae-a957-c0ea63fe74f0','01a2eb80-23e4-750c-abba-c103bee0a2b8'),
('01a2eb80-2ae8-70ae-a957-c0ea63fe74f0','01a2eb80-23f0-74c3-b6d7-d0291508a372'),
('01a2eb80-2ae8-70ae-a957-c0ea63fe74f0','01a2eb80-23fc-76c6-baa1-ca86385d8584'),
('01a2eb80-2ae8-70ae-a957-c0ea63fe74f0','01a2eb80-2408-76f8-b037-005cc2df77d5'),
('01a2eb80-2ae8-70ae-a957-c0ea63fe74f0','01a2eb80-2413-703c-9689-b7c17d018925'),
('01a2eb80-2ae8-70ae-a957-c0ea63fe74f0','01a2eb80-241e-7678-93b4-5962a517029d'),
('01a2eb80-2ae8-70ae-a957-c0ea63fe74f0','01a2eb80-2429-75fd-86ab-adb0678076f1'),
('01a2eb80-2ae8-70ae-a957-c0ea63fe74f0','01a2eb80-2434-71dc-b622-7b3f5caa55eb'),
('01a2eb80-2af7-751d-92b4-418718157233','01a2eb80-23b5-7539-a63d-a26011711510'),
('01a2eb80-2af7-751d-92b4-418718157233','01a2eb80-23c8-752b-a1d4-711d3841c931'),
('01a2eb80-2af7-751d-92b4-418718157233','01a2eb80-23d6-7186-a22e-6d453a235a8e'),
('01a2eb80-2af7-751d-92b4-418718157233','01a2eb80-23e4-750c-abba-c103bee0a2b8'),
('01a2eb80-2af7-751d-92b4-418718157233','01a2eb80-23f0-74c3-b6d7-d0291508a372'),
('01a2eb80-2af7-751d-92b4-418718157233','01a2eb80-23fc-76c6-baa1-ca86385d8584'),
('01a2eb80-2af7-751d-92b4-418718157233','01a2eb80-2408-76f8-b037-005cc2df77d5'),
('01a2eb80-2af7-751d-92b4-418718157233','01a2eb80-2413-703c-9689-b7c17d018925'),
('01a2eb80-2af7-751d-92b4-418718157233','01a2eb80-241e-7678-93b4-5962a517029d'),
('01a2eb80-2af7-751d-92b4-418718157233','01a2eb80-2429-75fd-86ab-adb0678076f1'),
('01a2eb80-2af7-751d-92b4-418718157233','01a2eb80-2434-71dc-b622-7b3f5caa55eb'),
('01a2eb80-2af7-751d-92b4-418718157233','01a2eb80-243e-776c-afb5-e081c5da79c1'),
('01a2eb80-2af7-751d-92b4-418718157233','01a2eb80-244a-72b9-9ebf-51f6dc6aecd3'),
('01a2eb80-2af7-751d-92b4-418718157233','01a2eb80-2454-705e-ba4a-64d7602122c6'),
('01a2eb80-2b0b-75a6-aa6c-d2806cbb9a2d','01a2eb80-23b5-7539-a63d-a26011711510'),
('01a2eb80-2b0b-75a6-aa6c-d2806cbb9a2d','01a2eb80-23c8-752b-a1d4-711d3841c931'),
('01a2eb80-2b0b-75a6-aa6c-d2806cbb9a2d','01a2eb80-23d6-7186-a22e-6d453a235a8e'),
('01a2eb80-2b0b-75a6-aa6c-d2806cbb9a2d','01a2eb80-23e4-750c-abba-c103bee0a2b8'),
('01a2eb80-2b0b-75a6-aa6c-d2806cbb9a2d','01a2eb80-23f0-74c3-b6d7-d0291508a372'),
('01a2eb80-2b0b-75a6-aa6c-d2806cbb9a2d','01a2eb80-23fc-76c6-baa1-ca86385d8584'),
('01a2eb80-2b0b-75a6-aa6c-d2806cbb9a2d','01a2eb80-2408-76f8-b037-005cc2df77d5'),
('01a2eb80-2b0b-75a6-aa6c-d2806cbb9a2d','01a2eb80-2413-703c-9689-b7c17d018925'),
('01a2eb80-2b0b-75a6-aa6c-d2806cbb9a2d','01a2eb80-241e-7678-93b4-5962a517029d'),
('01a2eb80-2b14-71b2-80b2-1cdcfe77df3b','01a2eb80-23b5-7539-a63d-a26011711510'),
('01a2eb80-2b14-71b2-80b2-1cdcfe77df3b','01a2eb80-23c8-752b-a1d4-711d3841c931'),
('01a2eb80-2b14-71b2-80b2-1cdcfe77df3b','01a2eb80-23d6-7186-a22e-6d453a235a8e'),
('01a2eb80-2b14-71b2-80b2-1cdcfe77df3b','01a2eb80-23e4-750c-abba-c103bee0a2b8'),
('01a2eb80-2b14-71b2-80b2-1cdcfe77df3b','01a2eb80-23f0-74c3-b6d7-d0291508a372'),
('01a2eb80-2b14-71b2-80b2-1cdcfe77df3b','01a2eb80-23fc-76c6-baa1-ca86385d8584'),
('01a2eb80-2b14-71b2-80b2-1cdcfe77df3b','01a2eb80-2408-76f8-b037-005cc2df77d5'),
('01a2eb80-2b1c-70ee-a179-6a2c137bbd64','01a2eb80-23b5-7539-a63d-a26011711510'),
('01a2eb80-2b1c-70ee-a179-6a2c137bbd64','01a2eb80-23c8-752b-a1d4-711d3841c931'),
('01a2eb80-2b1c-70ee-a179-6a2c137bbd64','01a2eb80-23d6-7186-a22e-6d453a235a8e'),
('01a2eb80-2b1c-70ee-a179-6a2c137bbd64','01a2eb80-23e4-750c-abba-c103bee0a2b8'),
('01a2eb80-2b1c-70ee-a179-6a2c137bbd64','01a2eb80-23f0-74c3-b6d7-d0291508a372'),
('01a2eb80-2b22-733d-9555-a97e546fda5c','01a2eb80-23b5-7539-a63d-a26011711510'),
('01a2eb80-2b22-733d-9555-a97e546fda5c','01a2eb80-23c8-752b-a1d4-711d3841c931'),
('01a2eb80-2b22-733d-9555-a97e546fda5c','01a2eb80-23d6-7186-a22e-6d453a235a8e'),
('01a2eb80-2b27-73dd-abd5-dee5e18cc426','01a2eb80-23b5-7539-a63d-a26011711510'),
('01a2eb80-2b27-73dd-abd5-dee5e18cc426','01a2eb80-23c8-752b-a1d4-711d3841c931');
insert into "sponsors" values
('01a2eb80-2b2e-7417-b060-b18031560c4c','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','Bäckerei Sonnenkorn','Frau Albrecht',15000,1,'half',1,'Logo is in the shared folder.'),
('01a2eb80-2b30-711b-bdf4-c61026c334cf','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','Fahrschule Grünlicht','Herr Demir',30000,1,'full',1,'Wants the back cover.'),
('01a2eb80-2b32-7419-b531-b121c42974f9','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','Eiscafé Gondola','Giulia Conti',8000,0,'quarter',0,'Pays cash after Easter.'),
('01a2eb80-2b34-7323-b72f-599bfca1a0e2','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','Optik Weitblick','Herr Lindner',15000,0,'half',1,''),
('01a2eb80-2b35-70dc-bdef-a257fb47576c','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','Radhaus am Park','Kim Sommer',7500,1,'quarter',0,'');
insert into "threads" values
('01a2eb80-2b38-757b-ba63-fe9f15a5c16f','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23f0-74c3-b6d7-d0291508a372','Who can bake for the cake sale?','2027-01-03T22:18:15.159Z','2027-01-04T07:32:15.166Z','01a2eb80-2b3e-71d3-b0f6-759cf6ecafd3'),
('01a2eb80-2b40-70b4-8154-3f43ee9a2ea9','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2413-703c-9689-b7c17d018925','Theme days for the last week','2027-01-04T12:09:15.168Z','2027-01-05T02:00:15.175Z','01a2eb80-2b47-746e-a682-93f9ce86f836'),
('01a2eb80-2b49-7159-92b5-a1de94d78cb3','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-243e-776c-afb5-e081c5da79c1','Photos from the Prague trip','2027-01-05T06:37:15.177Z','2027-01-05T11:14:15.180Z','01a2eb80-2b4c-7198-a6ff-505bf26c3610'),
('01a2eb80-2b4e-718b-85a4-6932dfa6a0da','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2454-705e-ba4a-64d7602122c6','Prom: town hall or boathouse?','2027-01-05T15:51:15.182Z','2027-01-06T14:56:15.193Z','01a2eb80-2b59-703a-9ec0-43767a14877e');
insert into "posts" values
('01a2eb80-2b38-757b-ba64-001715ed739c','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2b38-757b-ba63-fe9f15a5c16f','01a2eb80-23f0-74c3-b6d7-d0291508a372','We have the table in the foyer next Wednesday. Everything we earn goes into printing.','2027-01-03T22:18:15.159Z',NULL,0),
('01a2eb80-2b3b-75ea-80ea-c6224ccdad85','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2b38-757b-ba63-fe9f15a5c16f','01a2eb80-23fc-76c6-baa1-ca86385d8584','Two trays of brownies from me.','2027-01-04T02:55:15.163Z',NULL,0),
('01a2eb80-2b3e-71d3-b0f6-759cf6ecafd3','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2b38-757b-ba63-fe9f15a5c16f','01a2eb80-2408-76f8-b037-005cc2df77d5','I''ll bring baklava, if someone has a big cool box.','2027-01-04T07:32:15.166Z',NULL,0),
('01a2eb80-2b40-70b4-8154-43c50ddfbb9e','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2b40-70b4-8154-3f43ee9a2ea9','01a2eb80-2413-703c-9689-b7c17d018925','Five days, five themes. So far: first day of school, pyjamas, childhood heroes. Two to go!','2027-01-04T12:09:15.168Z',NULL,0),
('01a2eb80-2b42-76e1-aa99-d19be837ff77','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2b40-70b4-8154-3f43ee9a2ea9','01a2eb80-241e-7678-93b4-5962a517029d','Dress as your favourite teacher?','2027-01-04T16:46:15.170Z',NULL,0),
('01a2eb80-2b45-7028-ac3c-13ec8dccadb5','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2b40-70b4-8154-3f43ee9a2ea9','01a2eb80-2429-75fd-86ab-adb0678076f1','Only if we ask them first 😄','2027-01-04T21:23:15.172Z',NULL,0),
('01a2eb80-2b47-746e-a682-93f9ce86f836','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2b40-70b4-8154-3f43ee9a2ea9','01a2eb80-2434-71dc-b622-7b3f5caa55eb','Eighties. My parents'' attic is ready.','2027-01-05T02:00:15.175Z',NULL,0),
('01a2eb80-2b49-7159-92b5-a61d27e315ce','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2b49-7159-92b5-a1de94d78cb3','01a2eb80-243e-776c-afb5-e081c5da79c1','The album is still nearly empty. Who has the pictures from the boat?','2027-01-05T06:37:15.177Z',NULL,0),
('01a2eb80-2b4c-7198-a6ff-505bf26c3610','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2b49-7159-92b5-a1de94d78cb3','01a2eb80-244a-72b9-9ebf-51f6dc6aecd3','I do, uploading them tonight.','2027-01-05T11:14:15.180Z',NULL,0),
('01a2eb80-2b4e-718b-85a4-6e99693508de','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2b4e-718b-85a4-6932dfa6a0da','01a2eb80-2454-705e-ba4a-64d7602122c6','Both are free on the last Saturday in June. The town hall seats 300 and closes at one. The boathouse seats 220 and has no curfew.','2027-01-05T15:51:15.182Z',NULL,0),
('01a2eb80-2b50-77da-a0f8-2413861f0856','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2b4e-718b-85a4-6932dfa6a0da','01a2eb80-245e-72f6-8a18-5c4b0a2f6160','Boathouse! Sunset on the jetty.','2027-01-05T20:28:15.184Z',NULL,0),
('01a2eb80-2b52-7003-a563-a26c6b560289','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2b4e-718b-85a4-6932dfa6a0da','01a2eb80-2468-73f9-a5ba-0ac49d51ffdd','With parents and siblings we''re more than 220, aren''t we?','2027-01-06T01:05:15.186Z',NULL,0),
('01a2eb80-2b55-70ae-8b6e-49393b1c54db','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2b4e-718b-85a4-6932dfa6a0da','01a2eb80-23a3-7658-a220-abd799158f66','Three guests each would just fit.','2027-01-06T05:42:15.188Z',NULL,0),
('01a2eb80-2b57-7350-a22d-aa426aadf45b','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2b4e-718b-85a4-6932dfa6a0da','01a2eb80-2383-73be-af30-cc0ba420bf94','My grandma needs step-free access. Does anyone know about that?','2027-01-06T10:19:15.190Z',NULL,0),
('01a2eb80-2b59-703a-9ec0-43767a14877e','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2b4e-718b-85a4-6932dfa6a0da','01a2eb80-23f0-74c3-b6d7-d0291508a372','I''ll ring both on Monday and report back.','2027-01-06T14:56:15.193Z',NULL,0);
insert into "broadcasts" values
('01a2eb80-2b5c-74dc-a827-189f651b9b36','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2383-73be-af30-cc0ba420bf94','Class photo on Friday','We meet on the front steps in the second break. Wear something white, and be on time: the photographer has twenty minutes.','2027-01-02T14:56:15.195Z',18,0,0,'2027-01-02T23:00:00.000Z'),
('01a2eb80-2b5f-7011-9342-2afeca74f562','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2383-73be-af30-cc0ba420bf94','Please finish your profile','Layout starts next month, and a profile that is not submitted cannot be printed.

It takes ten minutes. Thank you!','2027-01-04T14:56:15.199Z',18,0,0,'2027-01-04T23:00:00.000Z');
insert into "sampleRequests" values
('01a2eb80-2b63-77e8-b346-977969d14046','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2383-73be-af30-cc0ba420bf94','standard','Jonas Becker
Lindenweg 12
04329 Leipzig','shipped','Two hoodies and a T-shirt, in S, M and XL. Keep them as long as you like.','2027-01-06T14:56:15.202Z'),
('01a2eb80-2b69-7408-8951-ffe9d0b4157a','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2383-73be-af30-cc0ba420bf94','eco','Jonas Becker
Lindenweg 12
04329 Leipzig','requested','','2027-01-06T14:56:15.209Z');
insert into "changes" values
('writer,,01a2eb80-2383-73be-af30-cc0ba420bf94',NULL,'01a2eb80-2383-73be-af30-cc0ba420bf94','writer',1494100513),
('class,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd',NULL,'class',101518202),
('class,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-23a3-7658-a220-abd799158f66','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23a3-7658-a220-abd799158f66','class',913197190),
('class,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-23b5-7539-a63d-a26011711510','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23b5-7539-a63d-a26011711510','class',1733723198),
('class,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-23c8-752b-a1d4-711d3841c931','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23c8-752b-a1d4-711d3841c931','class',1811373658),
('class,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-23d6-7186-a22e-6d453a235a8e','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23d6-7186-a22e-6d453a235a8e','class',810870160),
('class,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-23e4-750c-abba-c103bee0a2b8','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23e4-750c-abba-c103bee0a2b8','class',142965844),
('class,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-23f0-74c3-b6d7-d0291508a372','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23f0-74c3-b6d7-d0291508a372','class',541670223),
('class,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-23fc-76c6-baa1-ca86385d8584','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23fc-76c6-baa1-ca86385d8584','class',1440069567),
('class,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-2408-76f8-b037-005cc2df77d5','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2408-76f8-b037-005cc2df77d5','class',1723137619),
('class,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-2413-703c-9689-b7c17d018925','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2413-703c-9689-b7c17d018925','class',2028801471),
('class,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-241e-7678-93b4-5962a517029d','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-241e-7678-93b4-5962a517029d','class',1532291051),
('class,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-2429-75fd-86ab-adb0678076f1','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2429-75fd-86ab-adb0678076f1','class',969039082),
('class,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-2434-71dc-b622-7b3f5caa55eb','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2434-71dc-b622-7b3f5caa55eb','class',1054301123),
('class,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-243e-776c-afb5-e081c5da79c1','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-243e-776c-afb5-e081c5da79c1','class',1364940930),
('class,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-244a-72b9-9ebf-51f6dc6aecd3','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-244a-72b9-9ebf-51f6dc6aecd3','class',986847084),
('class,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-2454-705e-ba4a-64d7602122c6','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2454-705e-ba4a-64d7602122c6','class',411430687),
('class,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-245e-72f6-8a18-5c4b0a2f6160','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-245e-72f6-8a18-5c4b0a2f6160','class',250668409),
('class,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-2468-73f9-a5ba-0ac49d51ffdd','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2468-73f9-a5ba-0ac49d51ffdd','class',604351150),
('class,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-2383-73be-af30-cc0ba420bf94','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2383-73be-af30-cc0ba420bf94','class',808015699),
('organisers,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-23b5-7539-a63d-a26011711510','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23b5-7539-a63d-a26011711510','organisers',2008678477),
('organisers,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-23c8-752b-a1d4-711d3841c931','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23c8-752b-a1d4-711d3841c931','organisers',1187880876),
('organisers,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-23d6-7186-a22e-6d453a235a8e','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23d6-7186-a22e-6d453a235a8e','organisers',592598919),
('organisers,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-23e4-750c-abba-c103bee0a2b8','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23e4-750c-abba-c103bee0a2b8','organisers',1389261919),
('organisers,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-23f0-74c3-b6d7-d0291508a372','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23f0-74c3-b6d7-d0291508a372','organisers',734949951),
('organisers,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-23fc-76c6-baa1-ca86385d8584','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23fc-76c6-baa1-ca86385d8584','organisers',833554524),
('organisers,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-2408-76f8-b037-005cc2df77d5','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2408-76f8-b037-005cc2df77d5','organisers',1879006610),
('organisers,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-2413-703c-9689-b7c17d018925','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2413-703c-9689-b7c17d018925','organisers',966921203),
('organisers,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-241e-7678-93b4-5962a517029d','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-241e-7678-93b4-5962a517029d','organisers',761897652),
('organisers,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-2429-75fd-86ab-adb0678076f1','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2429-75fd-86ab-adb0678076f1','organisers',498860714),
('organisers,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-2434-71dc-b622-7b3f5caa55eb','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2434-71dc-b622-7b3f5caa55eb','organisers',1961850023),
('organisers,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-243e-776c-afb5-e081c5da79c1','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-243e-776c-afb5-e081c5da79c1','organisers',1141925503),
('organisers,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-2383-73be-af30-cc0ba420bf94','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2383-73be-af30-cc0ba420bf94','organisers',216817074),
('organisers,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-2454-705e-ba4a-64d7602122c6','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2454-705e-ba4a-64d7602122c6','organisers',1312298133),
('operators',NULL,NULL,'operators',1038950582),
('writer,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-23a3-7658-a220-abd799158f66','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23a3-7658-a220-abd799158f66','writer',1533535306),
('writer,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-23b5-7539-a63d-a26011711510','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23b5-7539-a63d-a26011711510','writer',1790815606),
('writer,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-23c8-752b-a1d4-711d3841c931','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23c8-752b-a1d4-711d3841c931','writer',360129817),
('writer,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-23d6-7186-a22e-6d453a235a8e','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23d6-7186-a22e-6d453a235a8e','writer',1649052765),
('writer,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-23e4-750c-abba-c103bee0a2b8','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23e4-750c-abba-c103bee0a2b8','writer',956227784),
('writer,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-23f0-74c3-b6d7-d0291508a372','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23f0-74c3-b6d7-d0291508a372','writer',1902839366),
('writer,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-23fc-76c6-baa1-ca86385d8584','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-23fc-76c6-baa1-ca86385d8584','writer',107097167),
('writer,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-2408-76f8-b037-005cc2df77d5','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2408-76f8-b037-005cc2df77d5','writer',669246710),
('writer,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-2413-703c-9689-b7c17d018925','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2413-703c-9689-b7c17d018925','writer',155901305),
('writer,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-241e-7678-93b4-5962a517029d','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-241e-7678-93b4-5962a517029d','writer',1885485132),
('writer,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-2429-75fd-86ab-adb0678076f1','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2429-75fd-86ab-adb0678076f1','writer',605765605),
('writer,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,01a2eb80-2434-71dc-b622-7b3f5caa55eb','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2434-71dc-b622-7b3f5caa55eb','writer',914703225),
('organisers,01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd,','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd',NULL,'organisers',153383101);
insert into "rounds" values
('01a2eb80-2393-72db-8e9c-80e8c0dc2960','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd',1,'','2027-01-10T19:00:00.000Z',0,NULL,NULL,'','Clothing committee
clothing@example.org','01a2eb80-2383-73be-af30-cc0ba420bf94','2027-02-10','Please deliver to the school office, packed by size.','full');
insert into "participations" values
('01a2eb80-2393-72db-8e9c-80e8c0dc2960','01a2eb80-244a-72b9-9ebf-51f6dc6aecd3',1),
('01a2eb80-2393-72db-8e9c-80e8c0dc2960','01a2eb80-2454-705e-ba4a-64d7602122c6',1);
insert into "backPrintNames" values
('01a2eb80-2395-736b-bf1b-eb3550e9dbe3','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2393-72db-8e9c-80e8c0dc2960','01a2eb80-2383-73be-af30-cc0ba420bf94','Jonas','Becker',NULL,0,NULL,1,0,0,0),
('01a2eb80-23a5-71ee-8033-2bd645b41c7f','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2393-72db-8e9c-80e8c0dc2960','01a2eb80-23a3-7658-a220-abd799158f66','Mia','Schneider',NULL,0,NULL,1,0,0,0),
('01a2eb80-23b6-7309-bb3b-5aa766152865','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2393-72db-8e9c-80e8c0dc2960','01a2eb80-23b5-7539-a63d-a26011711510','Lena','Müller',NULL,0,NULL,1,0,0,0),
('01a2eb80-23d7-7464-b150-3225050f3555','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2393-72db-8e9c-80e8c0dc2960','01a2eb80-23d6-7186-a22e-6d453a235a8e','Emre','Özdemir',NULL,0,NULL,1,0,0,0),
('01a2eb80-23e5-72bd-8807-0bc9b09542a3','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2393-72db-8e9c-80e8c0dc2960','01a2eb80-23e4-750c-abba-c103bee0a2b8','Clara','von Arnim',NULL,0,NULL,1,0,0,0),
('01a2eb80-23fd-70fa-a480-d6589abe6b0d','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2393-72db-8e9c-80e8c0dc2960','01a2eb80-23fc-76c6-baa1-ca86385d8584','Linh','Nguyễn',NULL,0,NULL,1,0,0,0),
('01a2eb80-2409-717e-b0c1-ef9dfa8446fe','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2393-72db-8e9c-80e8c0dc2960','01a2eb80-2408-76f8-b037-005cc2df77d5','Noah','Zimmer',NULL,0,NULL,1,0,0,0),
('01a2eb80-2414-75e9-a3d5-3d8027f64c1d','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2393-72db-8e9c-80e8c0dc2960','01a2eb80-2413-703c-9689-b7c17d018925','Sofia','Rossi',NULL,0,NULL,1,0,0,0),
('01a2eb80-241f-73fc-bfac-bbb81bb62267','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2393-72db-8e9c-80e8c0dc2960','01a2eb80-241e-7678-93b4-5962a517029d','Daan','van Leeuwen',NULL,0,NULL,1,0,0,0),
('01a2eb80-242a-7059-b03d-09f73ee52724','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2393-72db-8e9c-80e8c0dc2960','01a2eb80-2429-75fd-86ab-adb0678076f1','Elif','Yılmaz',NULL,0,NULL,1,0,0,0),
('01a2eb80-2435-769c-8182-00cd56092933','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2393-72db-8e9c-80e8c0dc2960','01a2eb80-2434-71dc-b622-7b3f5caa55eb','Paul','Meyer',NULL,0,NULL,1,0,0,0),
('01a2eb80-243f-764c-a483-7a7ef925f691','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2393-72db-8e9c-80e8c0dc2960','01a2eb80-243e-776c-afb5-e081c5da79c1','Amira','Haddad',NULL,0,NULL,1,0,0,0),
('01a2eb80-2455-7429-962a-0a57162c69fc','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2393-72db-8e9c-80e8c0dc2960','01a2eb80-2454-705e-ba4a-64d7602122c6','Olena','Shevchenko',NULL,0,NULL,1,0,0,0),
('01a2eb80-245f-743f-9084-6d6e57a0bdbf','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2393-72db-8e9c-80e8c0dc2960','01a2eb80-245e-72f6-8a18-5c4b0a2f6160','Tim','Wagner',NULL,0,NULL,1,0,0,0),
('01a2eb80-2469-76fb-85c2-3b7019e18364','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2393-72db-8e9c-80e8c0dc2960','01a2eb80-2468-73f9-a5ba-0ac49d51ffdd','Hannah','Vogel',NULL,0,NULL,1,0,0,0),
('01a2eb80-23c9-76fb-822e-9fe2b4e0add8','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2393-72db-8e9c-80e8c0dc2960','01a2eb80-23c8-752b-a1d4-711d3841c931','Lena','Müller','Leni',0,NULL,1,1,0,0),
('01a2eb80-23f2-70cd-a918-acf987c2ac93','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2393-72db-8e9c-80e8c0dc2960','01a2eb80-23f0-74c3-b6d7-d0291508a372','Finn','Kühn','Finni K.',0,NULL,1,1,0,0),
('01a2eb80-244b-73ee-9eb2-3a6ce41486ad','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2393-72db-8e9c-80e8c0dc2960','01a2eb80-244a-72b9-9ebf-51f6dc6aecd3','Jakob','Kunz',NULL,0,'declined',1,1,0,0),
('01a2eb80-24d9-76ee-9783-eed83425a412','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2393-72db-8e9c-80e8c0dc2960',NULL,'Frau Dr.','Albrecht',NULL,0,NULL,1,0,0,0),
('01a2eb80-24d9-76ee-9783-f2b1c63da9f4','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2393-72db-8e9c-80e8c0dc2960',NULL,'Jonna','Brandt',NULL,0,NULL,1,0,0,0),
('01a2eb80-24d9-76ee-9783-f7f92b3dafdb','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2393-72db-8e9c-80e8c0dc2960',NULL,'Ilja','PETROV',NULL,0,NULL,1,0,0,0);
insert into "printFiles" values
('01a2eb80-252e-7063-ac72-e29391c16e2e','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2383-73be-af30-cc0ba420bf94','picture','picture.png','png','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-252e-7063-ac72-e29391c16e2e',26596,800,900,NULL),
('01a2eb80-2611-728f-bc5d-e582da24055a','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2383-73be-af30-cc0ba420bf94','picture','picture.png','png','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd/01a2eb80-2611-728f-bc5d-e582da24055a',26596,800,900,NULL);
insert into "prints" values
('01a2eb80-2587-74d6-b936-a4bfc5845265','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2478-74cd-8953-4639bdca893a','front','motto',280,'White','Black','college',1,'ABIkalypse','Nach uns die Stille.','year','',NULL,NULL),
('01a2eb80-2588-724f-abc6-186cf5bdeadb','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-247d-72ad-9495-cde75b964beb','front','motto',280,'White','Black','college',1,'ABIkalypse','Nach uns die Stille.','year','',NULL,NULL),
('01a2eb80-258d-73fc-8782-a8cbfffa11d4','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2478-74cd-8953-4639bdca893a','back','names',300,'White','Black','college',1,'','','year','ABIkalypse',NULL,NULL),
('01a2eb80-2591-718c-88ec-6b94ca99884a','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2478-74cd-8953-4639bdca893a','leftSleeve','picture',80,'',NULL,'college',1,'','','year','','01a2eb80-252e-7063-ac72-e29391c16e2e',NULL),
('01a2eb80-2595-7042-87eb-246693e00494','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-2481-7252-82ef-9ec96ec31997','front','motto',240,'White','Black','badge',1,'ABIkalypse','Nach uns die Stille.','year','',NULL,NULL);
insert into "reports" values
('01a2eb80-2b74-73ff-9661-538c26f1d872','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','photo','01a2eb80-2915-708d-93f5-dafd818189e9','01a2eb80-23b5-7539-a63d-a26011711510','01a2eb80-23c8-752b-a1d4-711d3841c931','I am in the background of this one, and nobody asked me.','organisers',0,'2027-01-06T14:56:15.219Z',NULL,NULL,NULL,NULL,NULL,'01a2eb80-2915-708d-93f5-dafd818189e9',NULL,NULL,NULL),
('01a2eb80-2b77-72ee-bc2e-b283cb6fc14a','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','thread','01a2eb80-2b4e-718b-85a4-6932dfa6a0da','01a2eb80-23b5-7539-a63d-a26011711510','01a2eb80-2454-705e-ba4a-64d7602122c6','','organisers',0,'2027-01-06T14:56:15.222Z','01a2eb80-2b4e-718b-85a4-6932dfa6a0da',NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL),
('01a2eb80-2b79-703f-b93c-ae4d14f30530','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','person','01a2eb80-2383-73be-af30-cc0ba420bf94','01a2eb80-23b5-7539-a63d-a26011711510','01a2eb80-2383-73be-af30-cc0ba420bf94','He keeps deleting other people''s quotes without a reason.','operators',0,'2027-01-06T14:56:15.225Z',NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,'01a2eb80-2383-73be-af30-cc0ba420bf94');
insert into "designOptions" values
('01a2eb80-263c-766d-a934-5405e26b3239','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-263c-766d-a934-523639d0545d',0,'The school''s emblem','01a2eb80-2611-728f-bc5d-e582da24055a'),
('01a2eb80-263c-766d-a934-584fe515bac3','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-263c-766d-a934-523639d0545d',1,'Just the year',NULL),
('01a2eb80-263c-766d-a934-5c5a093e992c','01a2eb80-2391-71ce-87f4-ee5cbbbbc0dd','01a2eb80-263c-766d-a934-523639d0545d',2,'Nothing',NULL);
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
