pragma foreign_keys = off;
CREATE TABLE "migrations" ("name" text primary key);
CREATE TABLE "users" ("id" text not null primary key, "email" text not null unique, "firstName" text not null, "surname" text not null, "language" text not null, "createdAt" text not null);
CREATE TABLE "sessions" ("id" text not null primary key, "userId" text not null references "users" ("id") on delete cascade, "pushToken" text unique, "pushPlatform" text, "createdAt" text not null);
CREATE TABLE "signInCodes" ("email" text not null primary key, "codeHash" text not null, "inviteCode" text, "wrongTries" integer not null, "expiresAt" text not null);
CREATE TABLE "classes" ("id" text not null primary key, "school" text not null, "year" integer not null, "label" text not null, "timeZone" text not null, "inviteCode" text not null unique, "createdAt" text not null);
CREATE TABLE "memberships" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "userId" text not null references "users" ("id") on delete cascade, "role" text not null, "removed" integer not null, "firstName" text, "surname" text, "joinedAt" text not null, constraint "memberships_once" unique ("userId", "classId"));
CREATE TABLE "outbox" ("id" text not null primary key, "kind" text not null, "userId" text references "users" ("id") on delete cascade, "target" text not null, "payload" text not null, "attempts" integer not null, "dueAt" text not null, "expiresAt" text not null);
CREATE TABLE "timers" ("classId" text not null references "classes" ("id") on delete cascade, "kind" text not null, "subjectId" text not null, "dueAt" text not null, constraint "timers_key" primary key ("classId", "kind", "subjectId"));
CREATE TABLE "rateCounts" ("id" text not null primary key, "count" integer not null, "resetsAt" text not null);
CREATE TABLE "answers" ("userId" text not null references "users" ("id") on delete cascade, "key" text not null, "requestHash" text not null, "reply" text not null, "createdAt" text not null, constraint "answers_key" primary key ("userId", "key"));
CREATE TABLE "clothingItems" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "name" text not null, "garment" text not null, "priceCents" integer not null, "sizeOptions" text not null, "colourOptions" text not null, "fitNote" text not null, "articleNumber" text not null, "printNote" text not null, "minimum" integer, "withdrawn" integer not null, "position" integer not null, "version" integer not null);
CREATE TABLE "clothingRounds" ("classId" text not null primary key references "classes" ("id") on delete cascade, "deadline" text not null, "remindedAt" text);
CREATE TABLE "roundChanges" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "userId" text references "users" ("id") on delete set null, "kind" text not null, "deadline" text not null, "createdAt" text not null);
CREATE TABLE "guests" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "firstName" text not null, "surname" text not null);
CREATE TABLE "orders" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "userId" text references "users" ("id") on delete cascade, "guestId" text references "guests" ("id") on delete cascade, "enteredBy" text references "users" ("id") on delete set null, "itemId" text not null references "clothingItems" ("id") on delete cascade, "sizeId" text not null, "colourId" text not null, "quantity" integer not null, "status" text not null, "orderedPriceCents" integer not null, "version" integer not null, "updatedAt" text not null);
CREATE TABLE "orderCounts" ("itemId" text not null references "clothingItems" ("id") on delete cascade, "sizeId" text not null, "colourId" text not null, "stripe" integer not null, "quantity" integer not null, constraint "orderCounts_key" primary key ("itemId", "sizeId", "colourId", "stripe"));
CREATE TABLE "clothingAnswers" ("classId" text not null references "classes" ("id") on delete cascade, "userId" text not null references "users" ("id") on delete cascade, "notOrdering" integer not null, "backPrintChosen" integer not null, "backPrintName" text, constraint "clothingAnswers_key" primary key ("classId", "userId"));
CREATE TABLE "printerLists" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "number" integer not null, "fingerprint" text not null, "counts" text not null, "createdAt" text not null, constraint "printerLists_number" unique ("classId", "number"));
CREATE TABLE "printerDetails" ("classId" text not null primary key references "classes" ("id") on delete cascade, "contact" text not null, "contactBy" text references "users" ("id") on delete set null, "deliveryDate" text, "note" text not null);
CREATE TABLE "handOuts" ("orderId" text not null primary key references "orders" ("id") on delete cascade, "version" integer not null);
CREATE TABLE "downloadLinks" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "sessionId" text not null references "sessions" ("id") on delete cascade, "kinds" text not null, "language" text not null, "expiresAt" text not null);
CREATE TABLE "mottos" ("id" text not null primary key, "title" text not null, "description" text not null, "tags" text not null, "language" text not null, "trademark" integer not null);
CREATE TABLE "shippedMottos" ("id" text not null primary key);
CREATE TABLE "mottoVersion" ("id" text not null primary key);
CREATE TABLE "polls" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "kind" text not null, "title" text not null, "questions" text not null, "status" text not null, "closesAt" text, "secretFingerprint" text, "createdAt" text not null);
CREATE TABLE "votes" ("pollId" text not null references "polls" ("id") on delete cascade, "voterHash" text not null, "questionId" text not null, "choiceId" text not null, constraint "votes_key" primary key ("pollId", "voterHash", "questionId")) without rowid;
CREATE TABLE "voterReceipts" ("pollId" text not null references "polls" ("id") on delete cascade, "userId" text not null references "users" ("id") on delete cascade, constraint "voterReceipts_key" primary key ("pollId", "userId")) without rowid;
CREATE TABLE "ideas" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "authorId" text references "users" ("id") on delete set null, "text" text not null, "subline" text not null, "textKey" text not null, "mottoId" text, "mergedIntoId" text references "ideas" ("id") on delete cascade, "hidden" integer not null, "shortlisted" integer not null, "createdAt" text not null, constraint "ideas_saved_once" unique ("mottoId", "classId"));
CREATE TABLE "ideaLikes" ("subjectId" text not null references "ideas" ("id") on delete cascade, "userId" text not null references "users" ("id") on delete cascade, constraint "ideaLikes_key" primary key ("subjectId", "userId"));
CREATE TABLE "mottoVotes" ("id" text not null primary key references "polls" ("id") on delete cascade, "classId" text not null references "classes" ("id") on delete cascade, "options" text not null, "isRunOff" integer not null);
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
CREATE TABLE "broadcasts" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "senderId" text references "users" ("id") on delete set null, "subject" text not null, "body" text not null, "sentAt" text not null, "recipients" integer not null, "deleted" integer not null);
CREATE TABLE "sampleRequests" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "requesterId" text not null references "users" ("id") on delete cascade, "line" text not null, "address" text not null, "status" text not null, "note" text not null, "createdAt" text not null);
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
('014_samples');
insert into "users" values
('01a2e9b1-0b0a-73fa-8bd1-602779ceb2d9','organiser@example.org','Jonas','Becker','en','2027-01-06T06:30:23.752Z'),
('01a2e9b1-0b57-7326-b519-fb3bb242685f','student@example.org','Mia','Schneider','en','2027-01-06T06:30:23.830Z'),
('01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b','spkxyb4_9lqq@example.org','Lena','Müller','en','2027-01-06T06:30:23.869Z'),
('01a2e9b1-0ba2-7235-b9c9-6dd57967665b','pp9rnkkyd-ve@example.org','Lena','Müller','en','2027-01-06T06:30:23.905Z'),
('01a2e9b1-0bcc-727a-99b9-345207d5e97b','0oqk0vogy1jc@example.org','Emre','Özdemir','en','2027-01-06T06:30:23.947Z'),
('01a2e9b1-0be5-7591-b8d2-f27233e607be','horoo-aonl4q@example.org','Clara','von Arnim','en','2027-01-06T06:30:23.972Z'),
('01a2e9b1-0bff-705e-a6d0-f84bdaf10c85','jvmmpahll3nk@example.org','Finn','Kühn','en','2027-01-06T06:30:23.998Z'),
('01a2e9b1-0c1a-7729-921b-07f6ac613566','p_e2crdzihrf@example.org','Linh','Nguyễn','en','2027-01-06T06:30:24.025Z'),
('01a2e9b1-0c2e-708a-bbf5-d6830664a3f8','qs-noupnksvi@example.org','Noah','Zimmer','en','2027-01-06T06:30:24.045Z'),
('01a2e9b1-0c45-75cd-92e2-15557b49ffc7','emjbtrswanhi@example.org','Sofia','Rossi','en','2027-01-06T06:30:24.069Z'),
('01a2e9b1-0c66-771f-81dd-3de2b5d000f1','mo8pymuxdtmj@example.org','Daan','van Leeuwen','en','2027-01-06T06:30:24.102Z'),
('01a2e9b1-0c80-7471-9317-a0ad7d3c9f61','dbzy_stn4j4e@example.org','Elif','Yılmaz','en','2027-01-06T06:30:24.128Z'),
('01a2e9b1-0c94-76b8-9e58-d4ece1ec4df9','ksgpd2mba3ut@example.org','Paul','Meyer','en','2027-01-06T06:30:24.147Z'),
('01a2e9b1-0ca8-74be-b550-a7c50a1f83e8','5hbiavzzzkaq@example.org','Amira','Haddad','en','2027-01-06T06:30:24.165Z'),
('01a2e9b1-0cb7-76f9-a5c8-44b7b054af5f','704o65rkhgcf@example.org','Jakob','Kunz','en','2027-01-06T06:30:24.183Z'),
('01a2e9b1-0ccb-753b-a00e-74ba733dcf1a','njx-8aobsjjq@example.org','Olena','Shevchenko','en','2027-01-06T06:30:24.202Z'),
('01a2e9b1-0ce0-71ca-be8a-98b9e4701cef','nxiz4tg2zr5o@example.org','Tim','Wagner','en','2027-01-06T06:30:24.223Z'),
('01a2e9b1-0cfc-7318-8a59-9821656a61d7','j5meb1lyphmr@example.org','Hannah','Vogel','en','2027-01-06T06:30:24.252Z'),
('01a2e9b1-0d1e-7569-a5da-8df81abae538','operator@example.org','Sam','Operator','en','2027-01-06T06:30:24.285Z');
insert into "sessions" values
('eNaszu4Myrs86gAyF1dp8X4ZGXG-EXwFJmqXfp3EWhY','01a2e9b1-0b0a-73fa-8bd1-602779ceb2d9',NULL,NULL,'2027-01-06T06:30:23.752Z'),
('k2ctKqfC40_vTAZDIdlV_cqIT9cEvYrES9ohJyJDWyk','01a2e9b1-0b57-7326-b519-fb3bb242685f',NULL,NULL,'2027-01-06T06:30:23.830Z'),
('0uvTA9EHtgOPL4M2FPuvO3mg3M7klKnzNdHVICEwexk','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b',NULL,NULL,'2027-01-06T06:30:23.869Z'),
('mtda-8kmlJeMZy0qNPbDQIlhlfMydgxfSndJJo-Fvyg','01a2e9b1-0ba2-7235-b9c9-6dd57967665b',NULL,NULL,'2027-01-06T06:30:23.905Z'),
('dtBP2qzgmtaWAgqtlku5IX09PPNft7u7oiuY5njCJr8','01a2e9b1-0bcc-727a-99b9-345207d5e97b',NULL,NULL,'2027-01-06T06:30:23.947Z'),
('-DwSBWx__rYqCmHwlT9I07-rXg0vc5t_6yvQSgOetbc','01a2e9b1-0be5-7591-b8d2-f27233e607be',NULL,NULL,'2027-01-06T06:30:23.972Z'),
('2KvulqaM5C-wObiCgWJphjb5VT9B7evAbIOjc7FuT-s','01a2e9b1-0bff-705e-a6d0-f84bdaf10c85',NULL,NULL,'2027-01-06T06:30:23.998Z'),
('ev7-_D0DNAVDSiZQKXXXjQbZm4UXN8bRvibZdRNIuIw','01a2e9b1-0c1a-7729-921b-07f6ac613566',NULL,NULL,'2027-01-06T06:30:24.025Z'),
('-k-ZtjRjFZg9Uefu3rdkNh6XSaZcXqAAbiS-TdQqq1U','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8',NULL,NULL,'2027-01-06T06:30:24.045Z'),
('A2m3d7-BnDCBS_ItrFuV4BocZqUlU3tR-JhnKxJY49A','01a2e9b1-0c45-75cd-92e2-15557b49ffc7',NULL,NULL,'2027-01-06T06:30:24.069Z'),
('KEqonRvYKS-LKZGQDztUC2TmQLfIc6EPNZ1fxlumZnQ','01a2e9b1-0c66-771f-81dd-3de2b5d000f1',NULL,NULL,'2027-01-06T06:30:24.102Z'),
('rx_W3uOVRG4zGBbRin0xdKsx03IrpTD4VWa0G5Ua3ZA','01a2e9b1-0c80-7471-9317-a0ad7d3c9f61',NULL,NULL,'2027-01-06T06:30:24.128Z'),
('H-SBEGU5HGE7tkzFaOC5zmoVhSgaSJaTtRFgunf7XbE','01a2e9b1-0c94-76b8-9e58-d4ece1ec4df9',NULL,NULL,'2027-01-06T06:30:24.147Z'),
('R70vy1i2nlv5p-1wlL6hZzimzYPzgc0w3gRdF7BIDfM','01a2e9b1-0ca8-74be-b550-a7c50a1f83e8',NULL,NULL,'2027-01-06T06:30:24.165Z'),
('jvGtv8uJJjh0g77XzPh4rIii5UbK6ZMk218BkyiZXMA','01a2e9b1-0cb7-76f9-a5c8-44b7b054af5f',NULL,NULL,'2027-01-06T06:30:24.183Z'),
('WyzkGwFKacUpWVj0yF41VL2VUdXWjxVmkHBi7A1qiCU','01a2e9b1-0ccb-753b-a00e-74ba733dcf1a',NULL,NULL,'2027-01-06T06:30:24.202Z'),
('tjOE9YzznAM-0HiT-2bxDqVQ_caNJiTuBD31Fl53R7Y','01a2e9b1-0ce0-71ca-be8a-98b9e4701cef',NULL,NULL,'2027-01-06T06:30:24.223Z'),
('Z8WXzFgr6FVYsLbuZYIM0hZ8-vpK5U1Avp-ZWB_YQfc','01a2e9b1-0cfc-7318-8a59-9821656a61d7',NULL,NULL,'2027-01-06T06:30:24.252Z'),
('topWmeySsaTs4DSgOSqhVKd-IJen2YPox5fYMTjuIS4','01a2e9b1-0d1e-7569-a5da-8df81abae538',NULL,NULL,'2027-01-06T06:30:24.285Z');
insert into "classes" values
('01a2e9b1-0b25-738c-a0ca-7acc7beec093','Gymnasium am Park',2027,'Q2','Europe/Berlin','yYvDedhvG8LhY1Zcabnu','2027-01-06T06:30:23.781Z');
insert into "memberships" values
('01a2e9b1-0b26-76eb-9de4-40a1dd149730','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0b0a-73fa-8bd1-602779ceb2d9','organiser',0,NULL,NULL,'2027-01-06T06:30:23.781Z'),
('01a2e9b1-0b59-7515-b07d-45fd23df20ac','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0b57-7326-b519-fb3bb242685f','member',0,NULL,NULL,'2027-01-06T06:30:23.830Z'),
('01a2e9b1-0b80-766c-bb5e-fda53b63470c','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b','member',0,NULL,NULL,'2027-01-06T06:30:23.869Z'),
('01a2e9b1-0ba2-7235-b9c9-719e99bfb202','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0ba2-7235-b9c9-6dd57967665b','member',0,NULL,NULL,'2027-01-06T06:30:23.905Z'),
('01a2e9b1-0bcd-72be-bce2-3bc3d91df3b0','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0bcc-727a-99b9-345207d5e97b','member',0,NULL,NULL,'2027-01-06T06:30:23.947Z'),
('01a2e9b1-0be5-7591-b8d2-f5b42b666245','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0be5-7591-b8d2-f27233e607be','member',0,NULL,NULL,'2027-01-06T06:30:23.972Z'),
('01a2e9b1-0c00-74ad-91fd-78af24e0f2c5','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0bff-705e-a6d0-f84bdaf10c85','member',0,NULL,NULL,'2027-01-06T06:30:23.998Z'),
('01a2e9b1-0c1b-7599-94c9-9f87e7cc502e','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c1a-7729-921b-07f6ac613566','member',0,NULL,NULL,'2027-01-06T06:30:24.025Z'),
('01a2e9b1-0c30-7643-973c-0546417f2e36','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8','member',0,NULL,NULL,'2027-01-06T06:30:24.045Z'),
('01a2e9b1-0c47-760e-92b0-44a539dcca0b','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c45-75cd-92e2-15557b49ffc7','member',0,NULL,NULL,'2027-01-06T06:30:24.069Z'),
('01a2e9b1-0c67-758a-921c-80b2e3951ed7','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c66-771f-81dd-3de2b5d000f1','member',0,NULL,NULL,'2027-01-06T06:30:24.102Z'),
('01a2e9b1-0c81-75a9-8e34-296d9219c0ee','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c80-7471-9317-a0ad7d3c9f61','member',0,NULL,NULL,'2027-01-06T06:30:24.128Z'),
('01a2e9b1-0c94-76b8-9e58-da7f3bd0346d','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c94-76b8-9e58-d4ece1ec4df9','member',0,NULL,NULL,'2027-01-06T06:30:24.147Z'),
('01a2e9b1-0ca8-74be-b550-ab2ca0d9b3aa','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0ca8-74be-b550-a7c50a1f83e8','member',0,NULL,NULL,'2027-01-06T06:30:24.165Z'),
('01a2e9b1-0cb8-74bf-b5ea-237f3f5fc8bd','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0cb7-76f9-a5c8-44b7b054af5f','member',0,NULL,NULL,'2027-01-06T06:30:24.183Z'),
('01a2e9b1-0ccb-753b-a00e-78236f79c3b2','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0ccb-753b-a00e-74ba733dcf1a','member',0,NULL,NULL,'2027-01-06T06:30:24.202Z'),
('01a2e9b1-0ce0-71ca-be8a-9fc73dd27b44','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0ce0-71ca-be8a-98b9e4701cef','member',0,NULL,NULL,'2027-01-06T06:30:24.223Z'),
('01a2e9b1-0cfd-700e-bfdc-299616861e1b','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0cfc-7318-8a59-9821656a61d7','member',0,NULL,NULL,'2027-01-06T06:30:24.252Z');
insert into "timers" values
('01a2e9b1-0b25-738c-a0ca-7acc7beec093','roundClosed','','2027-01-10T19:00:00.000Z'),
('01a2e9b1-0b25-738c-a0ca-7acc7beec093','orderReminder','','2027-01-09T19:00:00.000Z'),
('01a2e9b1-0b25-738c-a0ca-7acc7beec093','orderConfirmation','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b','2027-01-06T06:32:24.356Z'),
('01a2e9b1-0b25-738c-a0ca-7acc7beec093','orderConfirmation','01a2e9b1-0ba2-7235-b9c9-6dd57967665b','2027-01-06T06:32:24.372Z'),
('01a2e9b1-0b25-738c-a0ca-7acc7beec093','orderConfirmation','01a2e9b1-0bcc-727a-99b9-345207d5e97b','2027-01-06T06:32:24.387Z'),
('01a2e9b1-0b25-738c-a0ca-7acc7beec093','orderConfirmation','01a2e9b1-0be5-7591-b8d2-f27233e607be','2027-01-06T06:32:24.401Z'),
('01a2e9b1-0b25-738c-a0ca-7acc7beec093','orderConfirmation','01a2e9b1-0bff-705e-a6d0-f84bdaf10c85','2027-01-06T06:32:24.420Z'),
('01a2e9b1-0b25-738c-a0ca-7acc7beec093','orderConfirmation','01a2e9b1-0c1a-7729-921b-07f6ac613566','2027-01-06T06:32:24.427Z'),
('01a2e9b1-0b25-738c-a0ca-7acc7beec093','orderConfirmation','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8','2027-01-06T06:32:24.441Z'),
('01a2e9b1-0b25-738c-a0ca-7acc7beec093','orderConfirmation','01a2e9b1-0c45-75cd-92e2-15557b49ffc7','2027-01-06T06:32:24.459Z'),
('01a2e9b1-0b25-738c-a0ca-7acc7beec093','orderConfirmation','01a2e9b1-0c66-771f-81dd-3de2b5d000f1','2027-01-06T06:32:24.469Z'),
('01a2e9b1-0b25-738c-a0ca-7acc7beec093','orderConfirmation','01a2e9b1-0c80-7471-9317-a0ad7d3c9f61','2027-01-06T06:32:24.493Z'),
('01a2e9b1-0b25-738c-a0ca-7acc7beec093','orderConfirmation','01a2e9b1-0c94-76b8-9e58-d4ece1ec4df9','2027-01-06T06:32:24.504Z'),
('01a2e9b1-0b25-738c-a0ca-7acc7beec093','orderConfirmation','01a2e9b1-0ca8-74be-b550-a7c50a1f83e8','2027-01-06T06:32:24.516Z'),
('01a2e9b1-0b25-738c-a0ca-7acc7beec093','orderConfirmation','01a2e9b1-0b0a-73fa-8bd1-602779ceb2d9','2027-01-06T06:32:24.524Z'),
('01a2e9b1-0b25-738c-a0ca-7acc7beec093','pollCloses','01a2e9b1-0eec-75cd-939d-f8f16e6e789f','2027-01-15T06:30:24.746Z'),
('01a2e9b1-0b25-738c-a0ca-7acc7beec093','pollCloses','01a2e9b1-106d-7208-ac3e-3e4bd9d1ba3e','2027-01-09T06:30:25.130Z');
insert into "rateCounts" values
('V5cfQL-69ND00vzTlZdti9efKIYiZ7_JUoxnWlq8FFE',0,'2027-01-06T06:40:23.698Z'),
('Z1pRcqLc_kO4z0egBrV11k-pm7q4tUR-R8RJ-MR7I_g',0,'2027-01-06T06:40:23.698Z'),
('0beMjF8I53v8CZV7ZNADQXZY5FMh14A4Y5bUzd9gH_Q',0,'2027-01-07T06:30:23.752Z'),
('1OBGc3Yl8GwXjivAHoyTeCE-fKEfESmYp41q-nvJs1s',0,'2027-01-06T06:40:23.806Z'),
('jT3jGlKk49b2M2PHVUH5xpZf-V2e6FN6E0503dG3hQQ',0,'2027-01-07T06:30:23.830Z'),
('O7MVxo5sQND88uiU2t-Ddrlkv3EjCuiu4ojvFMsHev8',0,'2027-01-06T06:40:23.855Z'),
('bjuoEC_QV0jBPVqRrLuWnRf2E8x-D8oUb1fx9MbeG1g',0,'2027-01-07T06:30:23.869Z'),
('bq2k6vaPEfO828cf00dDF5UhpF2Oiz2hqrGCSH4EPbc',0,'2027-01-06T06:40:23.894Z'),
('TWrK0rz_fUYXyEcENU662O0vJseMoPY2SU0224dkIxY',0,'2027-01-07T06:30:23.905Z'),
('y2O_K1MB9XyT9W74swNYToGeTPi9A_VJOmVjsM0AfAk',0,'2027-01-06T06:40:23.937Z'),
('E-zD0v4uftlZB36fIbATo1zzJ6NdZWQzSAtFn18tG5c',0,'2027-01-07T06:30:23.947Z'),
('L6yvSo0Xhaoa0XBv1PhiTFT-lly-cxQm8008RXue_is',0,'2027-01-06T06:40:23.964Z'),
('CfUygNmCiTYTsXzha75c6JCugpQn7Ktq5dWqjNOAlC8',0,'2027-01-07T06:30:23.972Z'),
('YFJnepoQ8sSJr76E0Ge-im3Q9erzT3fEf1ldkVGj0Dk',0,'2027-01-06T06:40:23.990Z'),
('HtzVQkZtTQAfda842JcLX41YvY2RmfvljGif99cKScU',0,'2027-01-07T06:30:23.998Z'),
('UI6NfKwPduZwAOWg1T20st2GoAyIkSyNkylarUq7l9Y',0,'2027-01-06T06:40:24.018Z'),
('dvaUG_JDh1A-ZuB2s3eMRgGcbsdTqLKyQP0kzWMnJ3g',0,'2027-01-07T06:30:24.025Z'),
('KdRZtN9eG96WOt3y2ao68qKC5Vjx8TBg7ziAVnEGy2s',0,'2027-01-06T06:40:24.041Z'),
('aMid7cFDUITAXsmZ9YY6oVDoroXdadrbUg19gUrRJzw',0,'2027-01-07T06:30:24.045Z'),
('ay_EvIA-VkX2rTzu88cddn3BgEBol2-6R0KvutIN-rU',0,'2027-01-06T06:40:24.062Z'),
('Jh2BkEcyKiZlAwSXzCqNvvruysEfOd4smn_-6Bih5bE',0,'2027-01-07T06:30:24.069Z'),
('rf-tCXTn5j5yPXMgNp8t48zwGFksUq9MUqp3MuFkrLc',0,'2027-01-06T06:40:24.093Z'),
('Oq2u71TQHvIOaosQ7oMbB17Rdl_CB05NtmHCNUJMTG4',0,'2027-01-07T06:30:24.102Z'),
('OxGWtv0fFVcz_BBkn1HLbIeABKJvnDy7pJZA2lyJ03k',0,'2027-01-06T06:40:24.120Z'),
('sHdXgm8TBqqZqyi9YA6_Sv6kInYKk5shF3HKEHenC44',0,'2027-01-07T06:30:24.128Z'),
('liyBQjVPMX4cVAtyMhygnNtod-5LKumNWJTh318dvoo',0,'2027-01-06T06:40:24.144Z'),
('19IPIVMEphNp7urRmZqflcnXksJAYPkYBnVr42blZKY',0,'2027-01-07T06:30:24.147Z'),
('M5cb7_L9b7jtrl5Q7Kws_fpmhrXhhbKxefPmmp4Gt0w',0,'2027-01-06T06:40:24.161Z'),
('Z-f3iMYxsOjktaD6x6vwrGGlkyOk9xRkjoIkz6ltPyM',0,'2027-01-07T06:30:24.165Z'),
('pkxDCuYBOFM8PqNpwvnwtr_hQoRnK1Y0s7k8QGoFHyU',0,'2027-01-06T06:40:24.179Z'),
('XtmH6mZe_kD8udQLzJrPeMdw5xrZoAni-lcoZx9bIBQ',0,'2027-01-07T06:30:24.183Z'),
('emQtR1a2GbjSLCs5IMuylY33Ao4Vm-_JrnSsFz-MDAg',0,'2027-01-06T06:40:24.197Z'),
('btnC_zxwCk0BEKHuOmeC1OjSFI9meUHosrAvONW4Xks',0,'2027-01-07T06:30:24.202Z'),
('Fivs44SU5ryfssx6SfE_Tj_01UvwhDfKd2zZVYe5xao',0,'2027-01-06T06:40:24.217Z'),
('AuCePXDaKwgRuXx4voqxQ3G0_4td-kluYW_yASOIZGk',0,'2027-01-07T06:30:24.223Z'),
('Kwsk-TPxdRannrdZTfShFF1dMIT0bD0R4gg61jW32zI',0,'2027-01-06T06:40:24.246Z'),
('tra1DBX-gcpn1Hr-m6GMjXvJBzkK4XvE09d2PiNuzjU',0,'2027-01-07T06:30:24.252Z'),
('E2rtzZo8-ex6zttrYdtvPkI5bdAcYG70vHB44j0TDV0',0,'2027-01-06T06:40:24.277Z'),
('cxbyh66q7OPohqCHgj9POORoFHAZAZ4tWbvraTcqwPU',0,'2027-01-07T06:30:24.285Z'),
('9LbK1tXnW78zBslonbDUQaPB_1JbVv3uLs7HcIBwz00',1,'2027-01-07T06:30:25.132Z'),
('PDcOAys8dBzTVg50LbyorKx7UN0u9QA7JWIISpdOfPY',2,'2027-01-07T06:30:28.489Z');
insert into "clothingItems" values
('01a2e9b1-0d3d-750a-81ef-0e886d74ba45','01a2e9b1-0b25-738c-a0ca-7acc7beec093','Hoodie','hoodie',3490,'[{"id":"qAt5PsJ5","name":"XS","swatch":null,"unavailable":false},{"id":"vBsbA1Ry","name":"S","swatch":null,"unavailable":false},{"id":"HCZ223jZ","name":"M","swatch":null,"unavailable":false},{"id":"48QmMwRh","name":"L","swatch":null,"unavailable":false},{"id":"hJeU8ZaB","name":"XL","swatch":null,"unavailable":false},{"id":"zv3OTLHO","name":"XXL","swatch":null,"unavailable":false},{"id":"-V5-hTu_","name":"3XL","swatch":null,"unavailable":false}]','[{"id":"bqLZhBTG","name":"Navy","swatch":"#1f2c4d","unavailable":false},{"id":"fZlm7PZz","name":"Black","swatch":"#1b1b1f","unavailable":false},{"id":"D4tIimVh","name":"Burgundy","swatch":"#6e1f32","unavailable":false},{"id":"M_9TbepY","name":"Sage","swatch":"#a9bba0","unavailable":false},{"id":"W6VMaEqL","name":"White","swatch":"#fafafa","unavailable":false}]','Unisex and roomy. Between two sizes, take the smaller.','HD-280','Motto on the front, all names on the back',20,0,1,1),
('01a2e9b1-0d42-70fd-b94f-2d8b5c1c5262','01a2e9b1-0b25-738c-a0ca-7acc7beec093','T-shirt','tShirt',1490,'[{"id":"cLT_2VHp","name":"XS","swatch":null,"unavailable":false},{"id":"TxCPWYCG","name":"S","swatch":null,"unavailable":false},{"id":"JerU4a8V","name":"M","swatch":null,"unavailable":false},{"id":"PYHb4PBg","name":"L","swatch":null,"unavailable":false},{"id":"HVwdAc-D","name":"XL","swatch":null,"unavailable":false},{"id":"4yg95TaB","name":"XXL","swatch":null,"unavailable":false},{"id":"JLJ4nlpi","name":"3XL","swatch":null,"unavailable":false}]','[{"id":"Pva5zKGn","name":"White","swatch":"#fafafa","unavailable":false},{"id":"mZjhFwK8","name":"Black","swatch":"#1b1b1f","unavailable":false},{"id":"OIU-GWIi","name":"Sky blue","swatch":"#a6cbe8","unavailable":false}]','Organic cotton, regular fit.','TS-150','Motto on the front',NULL,0,2,1),
('01a2e9b1-0d46-7148-824b-6aacd685111e','01a2e9b1-0b25-738c-a0ca-7acc7beec093','Tote bag','bag',650,'[{"id":"x-I74axM","name":"One size","swatch":null,"unavailable":false}]','[{"id":"-9AikJjE","name":"Natural","swatch":"#f1e9d6","unavailable":false},{"id":"25q9CGD6","name":"Black","swatch":"#1b1b1f","unavailable":false}]','','BG-101','',NULL,0,3,1);
insert into "clothingRounds" values
('01a2e9b1-0b25-738c-a0ca-7acc7beec093','2027-01-10T19:00:00.000Z',NULL);
insert into "roundChanges" values
('01a2e9b1-0d52-7381-81a8-2a13dac6ddcf','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0b0a-73fa-8bd1-602779ceb2d9','opened','2027-01-10T19:00:00.000Z','2027-01-06T06:30:24.336Z');
insert into "guests" values
('01a2e9b1-0e15-769f-93fb-599be9c7cc04','01a2e9b1-0b25-738c-a0ca-7acc7beec093','Katrin','Lehmann');
insert into "orders" values
('01a2e9b1-0d65-7568-add8-9a868fb2c5f4','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b',NULL,NULL,'01a2e9b1-0d3d-750a-81ef-0e886d74ba45','vBsbA1Ry','bqLZhBTG',1,'active',3490,1,'2027-01-06T06:30:24.356Z'),
('01a2e9b1-0d71-731e-99de-88bb1a861dd8','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b',NULL,NULL,'01a2e9b1-0d42-70fd-b94f-2d8b5c1c5262','TxCPWYCG','Pva5zKGn',1,'active',1490,1,'2027-01-06T06:30:24.368Z'),
('01a2e9b1-0d75-705b-9dd7-9e5b0defef5d','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0ba2-7235-b9c9-6dd57967665b',NULL,NULL,'01a2e9b1-0d3d-750a-81ef-0e886d74ba45','HCZ223jZ','D4tIimVh',1,'active',3490,1,'2027-01-06T06:30:24.372Z'),
('01a2e9b1-0d7d-774c-9b15-3dfbf87820cc','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0ba2-7235-b9c9-6dd57967665b',NULL,NULL,'01a2e9b1-0d46-7148-824b-6aacd685111e','x-I74axM','-9AikJjE',1,'active',650,1,'2027-01-06T06:30:24.381Z'),
('01a2e9b1-0d84-72ee-8ffe-bb8ec82ddcbd','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0bcc-727a-99b9-345207d5e97b',NULL,NULL,'01a2e9b1-0d3d-750a-81ef-0e886d74ba45','48QmMwRh','fZlm7PZz',1,'active',3490,1,'2027-01-06T06:30:24.387Z'),
('01a2e9b1-0d8b-7762-b08e-230c02531dd5','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0bcc-727a-99b9-345207d5e97b',NULL,NULL,'01a2e9b1-0d42-70fd-b94f-2d8b5c1c5262','PYHb4PBg','mZjhFwK8',1,'active',1490,1,'2027-01-06T06:30:24.393Z'),
('01a2e9b1-0d91-75c5-8423-700876a6f08e','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0be5-7591-b8d2-f27233e607be',NULL,NULL,'01a2e9b1-0d3d-750a-81ef-0e886d74ba45','qAt5PsJ5','M_9TbepY',1,'active',3490,1,'2027-01-06T06:30:24.401Z'),
('01a2e9b1-0d97-711a-88da-3b409df32556','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0be5-7591-b8d2-f27233e607be',NULL,NULL,'01a2e9b1-0d42-70fd-b94f-2d8b5c1c5262','cLT_2VHp','Pva5zKGn',1,'active',1490,1,'2027-01-06T06:30:24.406Z'),
('01a2e9b1-0d9e-73ac-9c58-a2314ad99864','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0be5-7591-b8d2-f27233e607be',NULL,NULL,'01a2e9b1-0d46-7148-824b-6aacd685111e','x-I74axM','-9AikJjE',1,'active',650,1,'2027-01-06T06:30:24.414Z'),
('01a2e9b1-0da4-77f7-9f9a-6c57721deadb','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0bff-705e-a6d0-f84bdaf10c85',NULL,NULL,'01a2e9b1-0d3d-750a-81ef-0e886d74ba45','hJeU8ZaB','bqLZhBTG',1,'active',3490,1,'2027-01-06T06:30:24.420Z'),
('01a2e9b1-0dab-752b-bc49-2dee41f0965d','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c1a-7729-921b-07f6ac613566',NULL,NULL,'01a2e9b1-0d3d-750a-81ef-0e886d74ba45','vBsbA1Ry','M_9TbepY',1,'active',3490,1,'2027-01-06T06:30:24.427Z'),
('01a2e9b1-0db5-7338-b0aa-45a2ed6974f3','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c1a-7729-921b-07f6ac613566',NULL,NULL,'01a2e9b1-0d46-7148-824b-6aacd685111e','x-I74axM','25q9CGD6',1,'active',650,1,'2027-01-06T06:30:24.437Z'),
('01a2e9b1-0dba-768b-96fe-8a968a6d8a8e','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8',NULL,NULL,'01a2e9b1-0d3d-750a-81ef-0e886d74ba45','48QmMwRh','bqLZhBTG',1,'active',3490,1,'2027-01-06T06:30:24.441Z'),
('01a2e9b1-0dc5-70bd-b0dc-a94799dd65fe','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8',NULL,NULL,'01a2e9b1-0d42-70fd-b94f-2d8b5c1c5262','PYHb4PBg','OIU-GWIi',1,'active',1490,1,'2027-01-06T06:30:24.453Z'),
('01a2e9b1-0dcb-7007-aaeb-08ed73c89612','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c45-75cd-92e2-15557b49ffc7',NULL,NULL,'01a2e9b1-0d3d-750a-81ef-0e886d74ba45','HCZ223jZ','bqLZhBTG',1,'active',3490,1,'2027-01-06T06:30:24.459Z'),
('01a2e9b1-0dd5-73fd-bc9e-ad2177ea16da','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c66-771f-81dd-3de2b5d000f1',NULL,NULL,'01a2e9b1-0d3d-750a-81ef-0e886d74ba45','zv3OTLHO','fZlm7PZz',1,'active',3490,1,'2027-01-06T06:30:24.469Z'),
('01a2e9b1-0de5-7049-831d-4e91d63df228','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c66-771f-81dd-3de2b5d000f1',NULL,NULL,'01a2e9b1-0d42-70fd-b94f-2d8b5c1c5262','4yg95TaB','Pva5zKGn',1,'active',1490,1,'2027-01-06T06:30:24.485Z'),
('01a2e9b1-0ded-763f-bb8f-15490c0d2974','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c80-7471-9317-a0ad7d3c9f61',NULL,NULL,'01a2e9b1-0d3d-750a-81ef-0e886d74ba45','HCZ223jZ','D4tIimVh',1,'active',3490,1,'2027-01-06T06:30:24.493Z'),
('01a2e9b1-0df4-7176-bcf1-5165a9948714','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c80-7471-9317-a0ad7d3c9f61',NULL,NULL,'01a2e9b1-0d46-7148-824b-6aacd685111e','x-I74axM','-9AikJjE',1,'active',650,1,'2027-01-06T06:30:24.500Z'),
('01a2e9b1-0df8-7629-bef9-978b261cc9cb','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c94-76b8-9e58-d4ece1ec4df9',NULL,NULL,'01a2e9b1-0d3d-750a-81ef-0e886d74ba45','48QmMwRh','bqLZhBTG',1,'active',3490,1,'2027-01-06T06:30:24.504Z'),
('01a2e9b1-0e05-733a-86d4-aca872155a9a','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0ca8-74be-b550-a7c50a1f83e8',NULL,NULL,'01a2e9b1-0d42-70fd-b94f-2d8b5c1c5262','JerU4a8V','OIU-GWIi',1,'active',1490,1,'2027-01-06T06:30:24.516Z'),
('01a2e9b1-0e0d-738c-b7b8-8e64f7e1d47b','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0b0a-73fa-8bd1-602779ceb2d9',NULL,NULL,'01a2e9b1-0d3d-750a-81ef-0e886d74ba45','48QmMwRh','bqLZhBTG',1,'active',3490,1,'2027-01-06T06:30:24.524Z'),
('01a2e9b1-0e15-769f-93fb-5734332749c4','01a2e9b1-0b25-738c-a0ca-7acc7beec093',NULL,'01a2e9b1-0e15-769f-93fb-599be9c7cc04','01a2e9b1-0b0a-73fa-8bd1-602779ceb2d9','01a2e9b1-0d3d-750a-81ef-0e886d74ba45','HCZ223jZ','bqLZhBTG',1,'active',3490,1,'2027-01-06T06:30:24.532Z');
insert into "orderCounts" values
('01a2e9b1-0d3d-750a-81ef-0e886d74ba45','vBsbA1Ry','bqLZhBTG',0,1),
('01a2e9b1-0d42-70fd-b94f-2d8b5c1c5262','TxCPWYCG','Pva5zKGn',0,1),
('01a2e9b1-0d3d-750a-81ef-0e886d74ba45','HCZ223jZ','D4tIimVh',0,2),
('01a2e9b1-0d46-7148-824b-6aacd685111e','x-I74axM','-9AikJjE',0,3),
('01a2e9b1-0d3d-750a-81ef-0e886d74ba45','48QmMwRh','fZlm7PZz',0,1),
('01a2e9b1-0d42-70fd-b94f-2d8b5c1c5262','PYHb4PBg','mZjhFwK8',0,1),
('01a2e9b1-0d3d-750a-81ef-0e886d74ba45','qAt5PsJ5','M_9TbepY',0,1),
('01a2e9b1-0d42-70fd-b94f-2d8b5c1c5262','cLT_2VHp','Pva5zKGn',0,1),
('01a2e9b1-0d3d-750a-81ef-0e886d74ba45','hJeU8ZaB','bqLZhBTG',0,1),
('01a2e9b1-0d3d-750a-81ef-0e886d74ba45','vBsbA1Ry','M_9TbepY',0,1),
('01a2e9b1-0d46-7148-824b-6aacd685111e','x-I74axM','25q9CGD6',0,1),
('01a2e9b1-0d3d-750a-81ef-0e886d74ba45','48QmMwRh','bqLZhBTG',0,3),
('01a2e9b1-0d42-70fd-b94f-2d8b5c1c5262','PYHb4PBg','OIU-GWIi',0,1),
('01a2e9b1-0d3d-750a-81ef-0e886d74ba45','HCZ223jZ','bqLZhBTG',0,2),
('01a2e9b1-0d3d-750a-81ef-0e886d74ba45','zv3OTLHO','fZlm7PZz',0,1),
('01a2e9b1-0d42-70fd-b94f-2d8b5c1c5262','4yg95TaB','Pva5zKGn',0,1),
('01a2e9b1-0d42-70fd-b94f-2d8b5c1c5262','JerU4a8V','OIU-GWIi',0,1);
insert into "clothingAnswers" values
('01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0ba2-7235-b9c9-6dd57967665b',0,1,'Leni'),
('01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0bff-705e-a6d0-f84bdaf10c85',0,1,'Finni K.'),
('01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0cb7-76f9-a5c8-44b7b054af5f',1,1,NULL),
('01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0ccb-753b-a00e-74ba733dcf1a',1,0,NULL);
insert into "printerDetails" values
('01a2e9b1-0b25-738c-a0ca-7acc7beec093','Clothing committee
clothing@example.org','01a2e9b1-0b0a-73fa-8bd1-602779ceb2d9','2027-02-10','Please deliver to the school office, packed by size.');
insert into "mottos" values
('de-abikalypse','ABIkalypse','Nach uns die Stille. Vor uns die Welt.
Das Schulhaus als überwucherte Ruine, davor die Stufe im Gegenlicht; die Namensliste heißt „Überlebende {year}“.','["film","selfMockery"]','de',0),
('de-abi-vegas','ABI Vegas','Mit schlechten Karten den Jackpot geknackt.
Ein Leuchtschild mit Glühbirnenrand auf dem Rücken, darunter ein Automat, dessen Walzen auf {year} stehen bleiben.','["travel","luxury"]','de',0),
('de-abivengers','ABIvengers','Unsere Superkraft: alles in der letzten Nacht.
Jeder Leistungskurs bekommt ein eigenes Heldenwappen am Ärmel, das Jahrbuch beginnt als Comicheft.
Anspielung auf Marvels Avengers.','["film"]','de',1),
('de-abitar','ABItar','Aufbruch nach Irgendwo, Hauptsache ohne Gong.
Leuchtend blaue Ranken wachsen über Kapuze und Schultern, das Schulhaus schwebt auf einem Felsen.
Anspielung auf Avatar.','["film","nature"]','de',1),
('de-fluch-der-karabik','Fluch der KarABIk','Ohne Kompass durch jeden Kurs.
Eine angesengte Seekarte des Schulgeländes, auf der ein rotes Kreuz den Ausgang markiert.
Anspielung auf Fluch der Karibik.','["film","travel"]','de',1),
('de-abi-wan-kenobi','ABI-Wan Kenobi','Das sind nicht die Fehler, die Sie suchen.
Eine Gestalt in Kutte hält einen leuchtenden Textmarker; das Vorwort läuft schräg in den Sternenhimmel.
Anspielung auf Star Wars.','["film"]','de',1),
('de-abi-potter','ABI Potter','Und die Kammer des Kopierers.
Vier Hauswappen für Sprachen, Naturwissenschaften, Künste und Sport, gehalten von einer übermüdeten Eule.
Anspielung auf Harry Potter.','["literature","film"]','de',1),
('de-abi-jones','ABI Jones','Jäger des verlorenen Punktes.
Eine Figur rettet ihr Zeugnis unter dem sinkenden Schultor hindurch, verfolgt von einer riesigen Papierkugel.
Anspielung auf Indiana Jones.','["film","history"]','de',1),
('de-abissic-park','ABIssic Park','Wir haben die Dinos überlebt. Sogar den Overheadprojektor.
Ein Projektor als Saurierskelett im Museum, mit Fundort und Raumnummer auf dem Schild.
Anspielung auf Jurassic Park.','["film","science"]','de',1),
('de-abi-impossible','ABI Impossible','Dieser Jahrgang löst sich in fünf Sekunden auf.
Eine Zündschnur läuft vom Ärmelbund bis zur Jahreszahl; die Steckbriefe sind Geheimakten mit geschwärzten Noten.
Anspielung auf Mission: Impossible.','["film"]','de',1),
('de-abi-royale','ABI Royale','Geprüft, nicht gerührt.
Smokingkragen und Fliege als Frontdruck, hinten ein Ausweis mit der „Lizenz zum Gehen“.
Anspielung auf James Bond in Casino Royale.','["film","luxury"]','de',1),
('de-haus-des-abis','Haus des ABIs','Der Plan war perfekt. Gelernt haben wir trotzdem.
Rote Hoodies mit dem Grundriss des Sekretariats; statt Namen trägt jede Person ihre Traumstadt.
Anspielung auf Haus des Geldes.','["film"]','de',1),
('de-stranger-abi','Stranger ABI','Endlich raus aus der Parallelwelt.
Eine bunte Lichterkette buchstabiert TSCHÜSS, darunter hängt das Schulhaus kopfüber.
Anspielung auf Stranger Things.','["film"]','de',1),
('de-how-i-met-your-abi','How I Met Your ABI','Kinder, das wird jetzt eine längere Geschichte.
Ein gelber Schirm über allen Namen; jedes Schuljahr ist im Jahrbuch eine Staffel mit Episodenführer.
Anspielung auf How I Met Your Mother.','["film"]','de',1),
('de-game-of-abi','Game of ABI','Der Sommer naht.
Ein Thron aus Linealen, Zirkeln und leeren Füllern, silbern auf Anthrazit.
Anspielung auf Game of Thrones.','["film","literature"]','de',1),
('de-abiflix','ABIflix','Alle Staffeln durch. Ja, wir sind noch da.
Der Rücken als Startseite mit Kursfotos als Kacheln und dem Knopf „Abspann überspringen“.
Anspielung auf Netflix.','["film","tech"]','de',1),
('de-the-walking-abi','The Walking ABI','Erste Stunde, und trotzdem aufrecht.
Schlurfende Schatten mit Rucksäcken ziehen am Saum entlang auf eine Bushaltestelle zu.
Anspielung auf The Walking Dead.','["film","selfMockery"]','de',1),
('de-abiwood','ABIwood','{year}: Die Statisten übernehmen die Hauptrollen.
Weiße Riesenbuchstaben auf dem Hügel hinter der Schule, jeder Name in einem eigenen Gehwegstern.
Anspielung auf Hollywood.','["film","luxury"]','de',1),
('de-abigascar','ABIgascar','Lächeln, winken, Zeugnis nehmen.
Vier Pinguine graben sich mit Mensalöffeln unter dem Schulzaun durch.
Anspielung auf Madagascar.','["film","nature"]','de',1),
('de-findet-abi','Findet ABI','Einfach schwimmen, auch ohne Ahnung.
Ein Wimmelbild als Korallenriff, in dem jeder Fisch einen Vornamen trägt und einer das Zeugnis versteckt.
Anspielung auf Findet Nemo.','["film","nature"]','de',1),
('de-abikuna-matata','ABIkuna Matata','Die Sorgen bleiben im Spind.
Vor einer riesigen orangen Sonne wird ein Zeugnis vom Felsen in die Höhe gehalten.
Anspielung auf Disneys König der Löwen.','["film","freedom"]','de',1),
('de-abistellar','ABIstellar','Eine Stunde hier sind sieben Jahre draußen.
Die Klassenuhr wird in ein schwarzes Loch gezogen, der Zeiger steht kurz vor dem Gong.
Anspielung auf Interstellar.','["film","science"]','de',1),
('de-und-taeglich-gruesst-das-abitier','Und täglich grüßt das ABItier','Heute klingelt der Wecker zum letzten Mal.
Ein Murmeltier im Schlafanzug zieht einem Klappzahlenwecker um 6:00 Uhr den Stecker.
Anspielung auf Und täglich grüßt das Murmeltier.','["film","selfMockery"]','de',1),
('de-ziemlich-bestes-abi','Ziemlich bestes ABI','Zufällig zusammengesetzt, freiwillig geblieben.
Im Jahrbuch stellen alle Banknachbarn ihr erstes gemeinsames Foto nach.
Anspielung auf Ziemlich beste Freunde.','["film"]','de',1),
('de-tatort-abi','Tatort ABI','Alle waren dabei, keiner weiß etwas.
Kreideumriss eines Schulranzens hinter Absperrband; die Steckbriefe sind Zeugenaussagen.
Anspielung auf Tatort.','["film","selfMockery"]','de',1),
('de-hasta-la-vista-abi','Hasta la vista, ABI','Wir kommen nicht wieder.
Eine Roboterhand reckt den Daumen aus einem Meer von Arbeitsblättern.
Anspielung auf Terminator.','["film","tech"]','de',1),
('de-abitanic','ABItanic','Eisberg gesehen, Kurs gewechselt, angekommen.
Ein Dampfer umkurvt einen Eisberg aus Formeln, in jedem Bullauge stehen Initialen.','["film","history"]','de',0),
('de-abibusters','ABIbusters','Die Geister der Oberstufe sind eingefangen.
Ein Gespenst aus Karopapier verschwindet im Staubsauger; vorn ein Namensschild wie am Overall.
Anspielung auf Ghostbusters.','["film"]','de',1),
('de-der-teufel-traegt-abi','Der Teufel trägt ABI','Ein Abschluss steht einfach jedem.
Das Jahrbuch als Modemagazin mit einer Fotostrecke der mutigsten Outfits aus Klasse 7.
Anspielung auf Der Teufel trägt Prada.','["film","luxury"]','de',1),
('de-abi-allein-zu-haus','ABI allein zu Haus','Und plötzlich wäscht keiner mehr unsere Wäsche.
Ein Buntstift-Schlachtplan für die erste eigene Wohnung, samt Gefahrenzone Waschmaschine.
Anspielung auf Kevin – Allein zu Haus.','["film","selfMockery"]','de',1),
('de-super-abio','Super ABIo','Letztes Schloss, letzter Sprung, Fahne hoch.
Ein Pixel-Level läuft um den Saum, aus dem Fragezeichenblock springt das Zeugnis.
Anspielung auf Super Mario.','["games"]','de',1),
('de-abi-kart','ABI Kart','In der letzten Runde alles aufgeholt.
Eine Regenbogenstrecke windet sich um die Schule, die Bananenschalen tragen Klausurtermine.
Anspielung auf Mario Kart.','["games","sport"]','de',1),
('de-abicraft','ABIcraft','Block für Block bis zum Ausgang gegraben.
Ein Werkbankraster, in dem Papier, Tinte und Schlafmangel ein Zeugnis ergeben.
Anspielung auf Minecraft.','["games"]','de',1),
('de-abipoly','ABIpoly','Wir gehen über Los und kommen nicht zurück.
Ein Spielbrett mit den Schulfluren als Straßen; das teuerste Feld ist der Platz an der Heizung.
Anspielung auf Monopoly.','["games","luxury"]','de',1),
('de-pokabimon','PokABImon','Punkte: Wir schnappten sie uns fast alle.
Jeder Steckbrief ist eine Sammelkarte mit Typ, Spezialattacke und Entwicklung seit Klasse 5.
Anspielung auf Pokémon.','["games"]','de',1),
('de-grand-theft-abi','Grand Theft ABI','Fünf Sterne, und keiner hält uns auf.
Ein Cover aus schrägen Comicfeldern mit Schulbus, Fahrradflucht und Hausmeister mit Sonnenbrille.
Anspielung auf Grand Theft Auto (GTA).','["games"]','de',1),
('de-the-legend-of-abi','The Legend of ABI','Mit einem halben Herzen durch den letzten Tempel.
Eine fast leere Herzleiste auf der Brust, hinten steckt ein Füller im Steinsockel.
Anspielung auf The Legend of Zelda.','["games","mythology"]','de',1),
('de-abitris','ABItris','Alle Lücken gefüllt, jetzt verschwindet die Reihe.
Bunte Stundenplanblöcke fallen den Rücken hinab, der letzte lange Stein räumt alles ab.
Anspielung auf Tetris.','["games"]','de',1),
('de-die-siedler-von-abitan','Die Siedler von ABItan','Tausche zwei Schaf gegen acht Stunden Schlaf.
Das Schulgelände aus Sechseckfeldern, mit Rohstoffkarten für Kreide, Papier und Geduld.
Anspielung auf Catan.','["games"]','de',1),
('de-abi-aergere-dich-nicht','ABI ärgere dich nicht','Oft rausgeflogen, trotzdem alle im Ziel.
Vier Spielfiguren mit Doktorhut stehen im Häuschen, der Würfel zeigt die einzige willkommene Sechs.
Anspielung auf Mensch ärgere Dich nicht.','["games","selfMockery"]','de',1),
('de-abi-crossing','ABI Crossing','Reif für die eigene Insel.
Eine Pastellinsel mit Zelt und Obstbäumen; alle zeichnen sich für das Jahrbuch als Tier.
Anspielung auf Animal Crossing.','["games","nature"]','de',1),
('de-among-abi','Among ABI','Irgendwer hier hat heimlich gelernt.
Eine Reihe kleiner Raumfahrer am Notfallknopf, einer versteckt Karteikarten hinter dem Rücken.
Anspielung auf Among Us.','["games","selfMockery"]','de',1),
('de-abi-unlocked','ABI Unlocked','Tutorial beendet. Offene Welt freigeschaltet.
Eine goldene Erfolgsmeldung auf der Brust, hinten eine Weltkarte, auf der nur der Heimatort aufgedeckt ist.','["games","tech"]','de',0),
('de-escape-abi','Escape ABI','Jahrelang gerätselt, dabei war die Tür offen.
Ein geknacktes Zahlenschloss auf der Brust; durch das Jahrbuch führt eine echte Rätselspur.','["games","freedom"]','de',0),
('de-pac-abi','Pac-ABI','Punkte gefressen, Geister abgehängt.
Der Schulgrundriss als Neonlabyrinth, die vier Verfolger heißen wie die Prüfungsfächer.
Anspielung auf Pac-Man.','["games"]','de',1),
('de-abi-uno','ABI Uno','Letzte Karte, und keiner legt mehr plus vier.
Eine Richtungswechsel-Karte auf der Brust, hinten ein Kartenfächer in den Farben der Schulhefte.
Anspielung auf Uno.','["games"]','de',1),
('de-wer-wird-abionaer','Wer wird ABIonär?','Alle Joker verbraucht und richtig geraten.
Eine Quizfrage „Was kommt jetzt?“ mit vier Antworten, eingeloggt ist „D: Ausschlafen“.
Anspielung auf Wer wird Millionär.','["games","film"]','de',1),
('de-playmoabil','PlaymoABIl','Ab heute spielen wir in Lebensgröße.
Jedes Porträt steckt in einer Spielzeugschachtel, daneben drei typische Zubehörteile.
Anspielung auf Playmobil.','["games"]','de',1),
('de-abios-amigos','ABIos Amigos','Die Siesta haben wir uns verdient.
Eine bunte Scherenschnitt-Girlande über den Schultern, darunter eine Hängematte zwischen zwei Kakteen.','["travel","freedom"]','de',0),
('de-abi-airlines','ABI Airlines','Flug {year} ist endlich zum Einsteigen bereit.
Eine Bordkarte auf der Brust, hinten alle Namen auf einer Abflugtafel mit ihren Zielen.','["travel"]','de',0),
('de-abu-dhabi','Abu DhABI','Nach langer Wüste endlich die Oase.
Eine goldene Skyline aus Stiften und Geodreiecken steigt aus sandfarbenem Stoff.','["travel","luxury"]','de',0),
('de-copacabina','CopacABIna','Wir tauschen Schulbank gegen Sandbank.
Das schwarz-weiße Wellenpflaster von Rio läuft über die Bauchtasche, darauf steht ein einzelner Schulstuhl.','["travel","freedom"]','de',0),
('de-abiza','ABIza','Der letzte Gong ist unser erster Beat.
Die Sonne versinkt als Discokugel im Meer, gedruckt im Verlauf von Pink zu Orange.','["travel","music"]','de',0),
('de-hawabi','HawABI','Aloha heißt auch Tschüss.
Ein Blütenkranz rund um den Kragen, in dem jede Blüte aus einer Heftseite gefaltet ist.','["travel","nature"]','de',0),
('de-abivederci','ABIvederci','Schön war''s. Aber jetzt ist basta.
Ein mintgrüner Roller mit Bücherstapel fährt eine Küstenstraße hinab und verliert dabei die Blätter.','["travel"]','de',0),
('de-abi-road','ABI Road','Einmal über die Straße, und wir sind Legenden.
Alle Kurse lassen sich im Gänsemarsch auf dem Zebrastreifen vor der Schule fotografieren.
Anspielung auf Abbey Road der Beatles.','["music","travel"]','de',1),
('de-abibnb','ABIbnb','Lange gewohnt, drei Sterne, wir checken aus.
Die Schule als Unterkunftsanzeige mit echten Gästebewertungen zu WLAN, Heizung und Frühstück.
Anspielung auf Airbnb.','["travel","tech"]','de',1),
('de-safabi','SafABI','Die Wildnis ruft, die Herde zieht.
Ein Fernglasausschnitt zeigt Giraffen mit Schulranzen; das Jahrbuch ist ein Führer zu den Arten des Pausenhofs.','["travel","nature"]','de',0),
('de-kabitaene','KABItäne','Ab jetzt bestimmen wir den Kurs.
Marineblauer Hoodie mit vier Goldstreifen am Ärmel und den Namen rund um ein Steuerrad.','["travel","freedom"]','de',0),
('de-abi-ahoi','ABI ahoi','Leinen los, wir haben lange genug gerudert.
Ein aus der Matheklausur gefaltetes Schiffchen fährt auf blauen Linealwellen.','["travel"]','de',0),
('de-route-abi','Route ABI','Tank voll, Kopf leer, Straße frei.
Ein rostiges Highwayschild mit der Nummer {yy}, die Schule nur noch winzig im Rückspiegel.','["travel","freedom"]','de',0),
('de-abinteuer','ABInteuer','Die Karte endet hier. Wir gehen weiter.
Ein Wanderrucksack voller Aufnäher, einer für jede Klassenfahrt.','["travel","nature"]','de',0),
('de-kabinenpersonal','KABInenpersonal','Die Ausgänge befinden sich überall.
Eine Sicherheitskarte erklärt in Piktogrammen, wie man die Aula über die Notrutsche verlässt.','["travel"]','de',0),
('de-skandinabien','SkandinABIen','Auch in dunklen Zeiten cool geblieben.
Ein Norwegermuster aus Elchen, Büroklammern und Prozentzeichen quer über der Brust.','["travel","nature"]','de',0),
('de-abicatraz','ABIcatraz','Die Insel galt als ausbruchsicher. Bis {year}.
Strichlisten bedecken den Rücken, mittendrin gibt ein Loch in der Mauer den Blick aufs Meer frei.','["freedom","history"]','de',0),
('de-abilymp','ABIlymp','Die Götter steigen herab.
Die Schule als Tempel über den Wolken; im Steckbrief steht, wofür jede Person als Gottheit zuständig ist.','["mythology"]','de',0),
('de-abikropolis','ABIkropolis','Die Säulen gehen. Mal sehen, was stehen bleibt.
Tempelsäulen aus Namen spazieren unter einem wackelnden Schuldach davon.','["mythology","history"]','de',0),
('de-abidyssee','ABIdyssee','Selbst Odysseus war schneller zu Hause.
Die Irrfahrt durch die Schuljahre als schwarze Vasenmalerei auf terrakottafarbenem Stoff.','["mythology","literature"]','de',0),
('de-abilantis','ABIlantis','Wir tauchen ab und werden zur Legende.
Ein versunkenes Klassenzimmer mit Quallen am Projektor, die Namen steigen in Luftblasen auf.','["mythology","nature"]','de',0),
('de-walhabi','WalhABI','Die letzte Schlacht ist geschrieben.
Ein Drachenboot mit Bleistiften als Rudern, jedes Schild an der Bordwand steht für einen Kurs.','["mythology","history"]','de',0),
('de-abikules','ABIkules','Zwölf Aufgaben? Das war bei uns ein Dienstag.
Eine Marmorstatue ringt mit einer Hydra, deren Köpfe a), b), c) und d) heißen.','["mythology"]','de',0),
('de-abikarus','ABIkarus','Hoch geflogen, und das Wachs hat gehalten.
Zwei Flügel über den Schulterblättern, auf jeder Feder steht ein Name.','["mythology","freedom"]','de',0),
('de-abisyphos','ABIsyphos','Der Stein ist oben. Und da bleibt er.
Eine Figur picknickt auf dem Gipfel, den Felsbrocken hat sie mit einem Duden verkeilt.','["mythology","selfMockery"]','de',0),
('de-abiseidon','ABIseidon','Wir haben hier genug Wellen gemacht.
Ein Meeresgott hebt eine Mensagabel als Dreizack aus türkiser Brandung.','["mythology"]','de',0),
('de-excabilur','ExcABIlur','Viele haben gezogen. Wir haben''s rausbekommen.
Ein Zirkel steckt im Fels, darum die Stufe als Tafelrunde mit kreisförmig gesetzten Namen.','["mythology","literature"]','de',0),
('de-abirinth','ABIrinth','Den Faden oft verloren, den Ausgang doch gefunden.
Ein lösbares Labyrinth auf dem Rücken, dessen roter Faden in der Kapuzenkordel endet.','["mythology","games"]','de',0),
('de-abikadabra','ABIkadabra','Eben noch da, und schon verschwunden.
Aus einem Zylinder ragen nur noch Hasenohren; im Jahrbuch folgt auf das Stufenfoto dieselbe Treppe ohne uns.','["mythology"]','de',0),
('de-abillesferse','ABIllesferse','Jeder hat eine Schwachstelle. Unsere hieß Mathe.
Eine geflügelte Sandale mit Pflaster, in der ein Geodreieck steckt.','["mythology","selfMockery"]','de',0),
('de-das-orakel-von-abi','Das Orakel von ABI','Wir haben geraten, und es ist eingetreten.
Eine Kristallkugel auf Tempelstufen; jede Person bekommt im Jahrbuch eine Weissagung vom Banknachbarn.','["mythology","selfMockery"]','de',0),
('de-rock-am-abi','Rock am ABI','Wir waren der Headliner. Zugabe gibt''s keine.
Ein Festivalplakat mit allen Namen als Line-up, dazu ein gedrucktes Einlassband am Ärmel.
Anspielung auf Rock am Ring.','["music"]','de',1),
('de-abichella','ABIchella','Jahrelang angestanden, jetzt erste Reihe.
Ein Riesenrad vor Palmen in Pastell, in jeder Gondel sitzt ein Leistungskurs.
Anspielung auf Coachella.','["music","travel"]','de',1),
('de-abistock','ABIstock','Liebe, Frieden, Freistunde.
Geschwungene Sechzigerschrift auf Batikstoff, eine Taube sitzt auf dem Tafellineal.
Anspielung auf Woodstock.','["music","history"]','de',1),
('de-abi-dc','ABI/DC','Die Sicherung ist raus, wir auch.
Ein Blitz spaltet die Schulglocke, darunter stehen die Prüfungstage als Tourdaten.
Anspielung auf AC/DC.','["music"]','de',1),
('de-abbi','ABBI','Thank you for the Zeugnis.
Glitzerschrift mit gespiegeltem B über vier Paar Plateaustiefeln.
Anspielung auf ABBA.','["music"]','de',1),
('de-bohemian-rhabisody','Bohemian RhABIsody','Viel zu lang, völlig wirr und doch ein Meisterwerk.
Vier von unten beleuchtete Gesichter im Dunkeln; jeder Kurs stellt das Bild für seine Seite nach.
Anspielung auf Queens Bohemian Rhapsody.','["music"]','de',1),
('de-abivision','ABIvision','Zwölf Punkte hätten uns völlig gereicht.
Eine Wertungstafel, auf der die Fächer ihre Punkte vergeben, umrahmt von Fähnchen und Konfetti.
Anspielung auf den Eurovision Song Contest.','["music","selfMockery"]','de',1),
('de-abify','ABIfy','Dein Jahresrückblick {year}: zu viele Minuten Mathe.
Ein Musikplayer bei der letzten Sekunde; alle steuern ein Lied zur Trackliste auf dem Rücken bei.
Anspielung auf Spotify.','["music","tech"]','de',1),
('de-abi-unplugged','ABI Unplugged','Wir ziehen den Stecker und spielen draußen weiter.
Ein loses Kabel schreibt in einer Linie das Motto und endet neben einer Akustikgitarre.','["music","freedom"]','de',0),
('de-abideus','ABIdeus','Nicht jede Note saß, aber was für ein Finale.
Mozart mit Kopfhörern vor einer Partitur, deren Notenköpfe die Porträts der Stufe sind.','["music","history"]','de',0),
('de-abi-in-dur','ABI in Dur','Genug Moll gehabt.
Eine Klaviatur am Saum, deren letzte Tasten als bunte Vögel davonfliegen.','["music"]','de',0),
('de-abi-records','ABI Records','Seite A ist durch. Jetzt drehen wir auf.
Eine Schallplatte füllt den Rücken, die Namen bilden die Rillen, das Schulwappen ist das Etikett.','["music"]','de',0),
('de-highway-to-abi','Highway to ABI','Ohne Tempolimit, aber mit vielen Baustellen.
Ein Gitarrenhals wird zur Autobahn, das blaue Schild zeigt „Ausfahrt {year}“.
Anspielung auf Highway to Hell von AC/DC.','["music","travel"]','de',1),
('de-wasabi','WasABI','Scharf auf alles, was jetzt kommt.
Eine Sushirolle mit Doktorhut und Tränen in den Augen, hellgrün auf Schwarz.','["food"]','de',0),
('de-kohlrabi','KohlrABI','Wir machen uns vom Acker.
Eine Knolle mit Wanderstock steigt aus dem Beet; das Jahrbuchcover ist eine Samentüte.','["food","nature"]','de',0),
('de-abicado','ABIcado','Ewig unreif, und plötzlich genau richtig.
Zwei Avocadohälften klatschen sich ab, der Kern trägt einen Prüfstempel.','["food","selfMockery"]','de',0),
('de-abiccino','ABIccino','Viel Schaum geschlagen, aber stark im Abgang.
Eine Tasse von oben mit dem Schulwappen im Milchschaum, dazu eine volle Stempelkarte am Ärmel.','["food"]','de',0),
('de-penne-allarrabiata','Penne all''ArrABIata','Mit Biss raus aus der Penne.
Eine Nudelpackung mit Sichtfenster, auf der die Schuljahre als Kochzeit stehen.','["food"]','de',0),
('de-kebabi','KebABI','Einmal Zukunft mit alles.
Ein Drehspieß aus Schulbüchern; das Inhaltsverzeichnis leuchtet als Imbisstafel.','["food"]','de',0),
('de-harabi','HarABI','Eine bunte Tüte verlässt den Laden.
Die Bauchtasche wird zur Naschtüte, jedes Fruchtgummi darin trägt einen Spitznamen.
Anspielung auf Haribo.','["food"]','de',1),
('de-abitella','ABItella','Wir haben dick aufgetragen und alles ausgelöffelt.
Ein leer gekratztes Glas mit der Stufe als Zutatenliste: „Kann Spuren von Wissen enthalten“.
Anspielung auf Nutella.','["food"]','de',1),
('de-bon-abitit','Bon ABItit','Alles durchgekaut, die Rechnung bitte.
Ein langer Kassenbon zählt Schulstunden, Klausuren und Pausenbrote, Summe: ein Zeugnis.','["food"]','de',0),
('de-abi-al-dente','ABI al dente','Lange gekocht und nicht weich geworden.
Eine einzige Spaghetti schlingt sich von einer Gabel aus durch sämtliche Vornamen.','["food"]','de',0),
('de-abi-to-go','ABI to go','Zum Mitnehmen, bitte.
Ein Pappbecher mit Beinen; auf jedem Hoodie steht der eigene Name liebevoll falsch geschrieben.','["food","freedom"]','de',0),
('de-abikose','ABIkose','Weiche Schale, harter Kern, endlich reif.
Ein altes Obstkistenetikett in Orange mit der Aufschrift „Abschlussklasse, sonnengereift“.','["food","nature"]','de',0),
('de-abi-margherita','ABI Margherita','Wenig drauf, aber alle lieben uns.
Jeder Hoodie zeigt ein Pizzastück; im Kreis aufgestellt ergibt die Stufe eine ganze Pizza.','["food","selfMockery"]','de',0),
('de-rhabirber','RhABIrber','Viel geredet, mündlich hat''s gereicht.
Rosa Stangen mit Sprechblasen statt Blättern, gefüllt mit den besten Ausreden der Stufe.','["food","selfMockery"]','de',0),
('de-abi-suesssauer','ABI süßsauer','Froh zu gehen, traurig auch.
Ein geknackter Glückskeks, auf dessen Zettel jede Person ihren eigenen Zukunftssatz drucken lässt.','["food"]','de',0),
('de-abilympics','ABIlympics','Dabei sein war nicht alles. Bestehen schon.
Sportpiktogramme für Bussprint, Ranzenheben und Fristenweitwurf rund um eine Fackel.
Anspielung auf die Olympischen Spiele.','["sport"]','de',1),
('de-abi-league','ABI League','Aufstieg {year}, diese Klasse hält uns nicht.
Der Hoodie als Trikot mit Rückennummer, das Jahrbuch als Stickeralbum zum Tauschen.','["sport"]','de',0),
('de-abithlon','ABIthlon','Lesen, schreiben, durchhalten.
Drei Figuren schwimmen durch Papier, radeln zur ersten Stunde und reißen das Zielband.','["sport"]','de',0),
('de-abipfiff','ABIpfiff','In der Nachspielzeit das Ding gedreht.
Eine Trillerpfeife hängt gedruckt um den Hals, hinten zeigt die Anzeigetafel 90+{yy}.','["sport"]','de',0),
('de-formel-abi','Formel ABI','Nach all den Runden endlich die Zielflagge.
Karopapier geht in eine Zielflagge über, die Fächer kleben als Sponsoren auf den Ärmeln.
Anspielung auf die Formel 1.','["sport"]','de',1),
('de-tour-de-abi','Tour de ABI','Jede Etappe ging bergauf.
Gelber Hoodie mit dem Höhenprofil der Schulzeit, die Prüfungswoche ist die Bergankunft.
Anspielung auf die Tour de France.','["sport","travel"]','de',1),
('de-muhammad-abi','Muhammad ABI','Oft in den Seilen, nie am Boden.
Ein altes Boxplakat kündigt „Stufe gegen Prüfung“ an, darüber hängen zwei rote Handschuhe.
Anspielung auf Muhammad Ali.','["sport","history"]','de',1),
('de-air-abi','Air ABI','Mit der Schlusssirene versenkt.
Eine Silhouette fliegt mit einem Papierknäuel zum Dunking auf den Mülleimer zu.
Anspielung auf Nikes Air Jordan.','["sport"]','de',1),
('de-karabiner','KarABIner','Wir haben uns gegenseitig gesichert.
Ein Kletterseil verbindet alle Namen bis zum Gipfelkreuz; das Jahrbuch hat ein Gipfelbuch zum Eintragen.','["sport","nature"]','de',0),
('de-abi-bowl','ABI Bowl','Touchdown auf dem letzten Yard.
Collegejacken-Optik mit einem Taktikplan, dessen Pfeile alle zum Schultor führen.
Anspielung auf den Super Bowl.','["sport"]','de',1),
('de-seepferdchen-mit-abi','Seepferdchen mit ABI','Jahrelang geschwommen, nie untergegangen.
Ein rundes Schwimmabzeichen mit Doktorhut als Aufnäher, hinten die Namen auf Beckenbahnen.','["sport","selfMockery"]','de',0),
('de-abiseits','ABIseits','Der Videobeweis sagt: Es zählt.
Eine kalibrierte Linie zeigt, dass die Fußspitze gerade noch auf der Seite „bestanden“ steht.','["sport","selfMockery"]','de',0),
('de-abipollo-yy','ABIpollo {yy}','Ein kleiner Schnitt für uns, ein großer Schritt nach draußen.
Ein runder Missionsaufnäher mit der Crew am Rand und einem Turnschuhabdruck im Mondstaub.','["science","history"]','de',0),
('de-abinauten','ABInauten','Wir verlassen die Umlaufbahn.
Im Visier eines Raumhelms spiegelt sich die immer kleinere Schule.','["science","travel"]','de',0),
('de-abivolution','ABIvolution','Vom Ranzenträger zum aufrechten Abgang.
Fünf Silhouetten richten sich vom Erstklässler bis zur Abiturientin auf, die Tasche wird immer kleiner.','["science","history"]','de',0),
('de-e-abi2','E = ABI²','Relativ wenig Energie, jede Menge Erfolg.
Eine wirre Kreideherleitung auf tafelgrünem Stoff, das Ergebnis ist doppelt unterstrichen.','["science"]','de',0),
('de-abioaktiv','ABIoaktiv','Wir strahlen noch jahrelang.
Ein Warnzeichen aus drei Geodreiecken, gedruckt mit nachleuchtender Farbe.','["science"]','de',0),
('de-schroedingers-abi','Schrödingers ABI','Bis zum Öffnen des Umschlags war alles möglich.
Eine Katze schaut mit Zeugnis im Maul quicklebendig aus dem Karton.','["science","selfMockery"]','de',0),
('de-grabitation','GrABItation','Uns zieht nichts mehr runter.
Stühle, Hefte und Newtons Apfel schweben den Rücken hinauf in die Kapuze.','["science","freedom"]','de',0),
('de-abi-q-e-d','ABI q. e. d.','Was zu bestehen war.
Vorn nur das kleine Beweisquadrat, hinten Voraussetzung, Behauptung und alle Unterschriften als Beweis.','["science"]','de',0),
('de-abileitung','ABIleitung','Wendepunkt erreicht, Steigung positiv.
Ein Graph mit dem Tiefpunkt „Mittelstufe“ schießt über die Schulter aus dem Koordinatensystem.','["science"]','de',0),
('de-big-bang-abi','Big Bang ABI','Aus dem Nichts entstanden, ab jetzt dehnen wir uns aus.
Die Namen fliegen als Galaxien von einem hellen Punkt mit den Koordinaten der Schule weg.','["science"]','de',0),
('de-stabil','StABIl','Unter Druck geprüft und nicht gebrochen.
Die Bauzeichnung einer Brücke aus Bleistiften, mit Lastpfeilen für jedes Prüfungsfach.','["science","tech"]','de',0),
('de-abiotische-faktoren','ABIotische Faktoren','Wenig Licht, kaum Luft, trotzdem gewachsen.
Eine Schautafel zeigt das Klassenzimmer als Ökosystem mit beschrifteter Fensterbankzone.','["science","nature"]','de',0),
('de-alabi','AlABI','Wir waren die ganze Zeit hier. Ehrlich.
Eine Collage echter, anonymisierter Entschuldigungszettel mit dem Stempel „glaubhaft“.','["selfMockery"]','de',0),
('de-abisolut-planlos','ABIsolut planlos','Und trotzdem pünktlich am Ziel.
Eine Navigationsroute verknotet sich über den ganzen Rücken, Start und Ziel liegen direkt nebeneinander.','["selfMockery"]','de',0),
('de-abi-auf-den-letzten-druecker','ABI auf den letzten Drücker','Dieses Motto entstand gestern Nacht.
Ein absichtlich halb ausgemalter Entwurf mit dem Dateinamen „pulli_final_wirklich_3“.','["selfMockery"]','de',0),
('de-passabil','PassABIl','Mehr wollten wir nie.
Ein riesiger Lorbeerkranz umrahmt ein winziges, rot gekritzeltes „Na gut“.','["selfMockery"]','de',0),
('de-rehabilitiert','RehABIlitiert','Von wegen, aus uns wird nichts.
Alte Klassenbucheinträge in Schreibschrift, quer darüber der Stempel „Freispruch“.','["selfMockery","freedom"]','de',0),
('de-abisschen-spaet','ABIsschen spät','Der Bus war schuld. Jedes Mal.
Eine Haltestellenanzeige mit „Jahrgang {year}: kommt gleich“, der letzte Buchstabe rennt hinterher.','["selfMockery"]','de',0),
('de-abi-aus-versehen','ABI aus Versehen','Wir wollten nur unsere Freunde treffen.
Ein Strichmännchen mit Brotdose bekommt verdutzt eine Urkunde in die Hand gedrückt.','["selfMockery"]','de',0),
('de-abi-im-schlaf','ABI im Schlaf','Andere träumen nur davon.
Ein Faultier hängt an der Bauchtasche, auf der Kapuze steht „Bitte nicht aufrufen“.','["selfMockery","nature"]','de',0),
('de-abigeschrieben','ABIgeschrieben','Wir nennen es Schwarmintelligenz.
Derselbe Satz in den Handschriften der ganzen Stufe, immer mit demselben Fehler.','["selfMockery"]','de',0),
('de-abi-mit-luecke','ABI mit Lücke','Den Mut dazu hatten wir.
Das Motto als Lückentext, den man sich gegenseitig mit Textilstift ausfüllt.','["selfMockery"]','de',0),
('de-abikea','ABIKEA','Lernst du noch oder schraubst du schon an der Zukunft?
Eine wortlose Aufbauanleitung für das Zeugnis, bei der am Ende drei Schrauben übrig sind.
Anspielung auf IKEA.','["selfMockery"]','de',1),
('de-habicht','HABIcht','Scharfer Blick, vor allem aufs Nachbarblatt.
Ein Greifvogel mit Lesebrille späht über einen aufgestellten Ordner.','["nature","selfMockery"]','de',0),
('de-veni-vidi-abi','Veni, vidi, ABI','Wir kamen, sahen auf die Uhr und siegten.
Eine Cäsarbüste mit Kaugummiblase, die Namen darunter wie in Stein gemeißelt.','["history"]','de',0),
('de-abimperium','ABImperium','Alle Wege führen hier raus.
Ein römisches Bodenmosaik mit der Schule in der Mitte und Straßen zu allen künftigen Wohnorten.','["history"]','de',0),
('de-vive-labi','Vive l''ABI','Freiheit, Gleichheit, Hitzefrei.
Die Stufe stürmt mit wehender Fahne eine Barrikade aus Schulstühlen, gemalt wie in Öl.','["history","freedom"]','de',0),
('de-tutanchabi','TutanchABI','An unserer Handschrift rätseln sie noch in 3000 Jahren.
Eine Goldmaske über Hieroglyphen aus Bus, Brezel und Taschenrechner.','["history","mythology"]','de',0),
('de-abi-capone','ABI Capone','Ein Zeugnis, das wir nicht ablehnen konnten.
Nadelstreifen und Geigenkasten voller Karteikarten; das Stufenfoto in Sepia heißt „Die Familie“.','["history","film"]','de',0),
('de-abi-da-vinci','ABI da Vinci','Unvollendet, aber eindeutig genial.
Die berühmte Proportionsstudie im Hoodie, mit Handy, Füller, Brot und Buch in den vier Händen.','["history","science"]','de',0),
('de-trabi','TrABI','Lange drauf gewartet, und er läuft.
Ein himmelblauer Zweitakter mit Dachzelt und dem Kennzeichen AB-I {year}.
Anspielung auf den Trabant.','["history","travel"]','de',1),
('de-habemus-abi','Habemus ABI','Weißer Rauch, diesmal nicht aus dem Chemiesaal.
Aus dem Schulschornstein steigt eine Wolke in Form eines Doktorhuts; das Stufenfoto entsteht am Balkon.','["history"]','de',0),
('de-abisolutismus','ABIsolutismus','Der Jahrgang, das sind wir.
Eine barocke Sonne mit Namen als Strahlen, im Jahrbuch Herrscherporträts mit Turnmatte als Umhang.','["history","luxury"]','de',0),
('de-wild-wild-abi','Wild Wild ABI','Diese Schule ist zu klein für uns alle.
Jede Person bekommt ein Fahndungsplakat; auf dem Hoodie rollt ein Steppenläufer durch den Flur.','["history","film"]','de',0),
('de-abi-et-labora','ABI et labora','Gebetet haben wir mehr.
Eine mittelalterliche Buchseite mit goldener Initiale und schlafenden Schreibern am Rand.','["history","selfMockery"]','de',0),
('de-abinaissance','ABInaissance','Nach finsteren Jahren erwacht das Leben.
Zwei Freskenhände berühren sich beinahe und reichen dabei einen Tintenkiller weiter.','["history"]','de',0),
('de-kabile-und-liebe','KABIle und Liebe','Das Drama hat ein Ende, und alle leben noch.
Ein gelber Hoodie als zerlesenes Lektüreheft mit Kritzeleien und der Stufe als Personenverzeichnis.','["literature"]','de',0),
('de-moby-abi','Moby ABI','Jahrelang gejagt, endlich an Land gezogen.
Ein weißer Wal aus Buchseiten unter einem winzigen Ruderboot, im Stil eines Holzschnitts.','["literature","nature"]','de',0),
('de-abi-im-wunderland','ABI im Wunderland','Wir sind hier alle ein bisschen versetzt.
Ein Kaninchen mit Taschenuhr fällt zwischen Teetassen und Stundenplänen den Rücken hinab.','["literature"]','de',0),
('de-abi-baba','ABI Baba','Schultor, öffne dich!
Eine Felsentür gibt goldenes Licht frei; die Räuberzahl im Untertitel entspricht der Größe der Stufe.','["literature","mythology"]','de',0),
('de-rabinson-crusoe','RABInson Crusoe','Jahrelang nur auf Freitag gewartet.
Eine Insel mit Schulpult und Palme, davor eine Flaschenpost mit allen Namen.','["literature","travel"]','de',0),
('de-rabin-hood','RABIn Hood','Von den Schlauen genommen, mit allen geteilt.
Waldgrüner Hoodie mit Feder an der Kapuze, ein Pfeil heftet die Hausaufgaben an eine Eiche.','["literature","history"]','de',0),
('de-abi-langstrumpf','ABI Langstrumpf','Zwei mal drei macht vier, und bestanden haben wir.
Zwei verschieden geringelte Ärmel, hinten stemmt ein Kind mit Zöpfen das Schulhaus.
Anspielung auf Pippi Langstrumpf.','["literature","freedom"]','de',1),
('de-abi-oder-nicht-abi','ABI oder nicht ABI','Das ist jetzt keine Frage mehr.
Hamlet hält den Schädel des Schulskeletts hoch, das Jahrbuch ist in fünf Akte geteilt.','["literature"]','de',0),
('de-abifisto','ABIfisto','Da stehn wir nun vorm Schulhoftor und sind so klug als wie zuvor.
Ein schwarzer Pudel mit Hörnchen sitzt auf einem Pakt, den alle in Rot unterschrieben haben.','["literature","selfMockery"]','de',0),
('de-in-80-klausuren-zum-abi','In 80 Klausuren zum ABI','Die Wette haben wir gewonnen.
Ein Heißluftballon aus Klausurbögen wirft Wörterbücher als Ballast ab.','["literature","travel"]','de',0),
('de-sherlock-abi','Sherlock ABI','Fall gelöst, Rechenweg unbekannt.
Eine Lupe über einem Fingerabdruck, dessen Linien aus den Namen bestehen.','["literature"]','de',0),
('de-das-letzte-kabitel','Das letzte KABItel','Fortsetzung folgt, an lauter verschiedenen Orten.
Ein offenes Buch mit leerer rechter Seite; das Jahrbuch endet mit Platz für das erste Klassentreffen.','["literature"]','de',0),
('de-abirix','ABIrix','Ein kleiner Jahrgang hört nicht auf, Widerstand zu leisten.
Eine Lupe über der Landkarte zeigt die Schule als Palisadendorf; das letzte Foto ist ein Festbankett.
Anspielung auf Asterix.','["literature","history"]','de',1),
('de-es-war-einmal-ein-abi','Es war einmal ein ABI','Und wenn sie nicht verschlafen haben, feiern sie noch heute.
Ein Scherenschnitt mit Dornenhecke ums Schulhaus und einer Spur aus Pausenbrotkrümeln.','["literature","mythology"]','de',0),
('de-per-anhalter-durchs-abi','Per Anhalter durchs ABI','Keine Panik. Die Antwort war leider nie 42.
Ein Handtuch als Druck über der Schulter, hinten ein ausgestreckter Daumen zwischen Planeten.
Anspielung auf Per Anhalter durch die Galaxis.','["literature","science"]','de',1),
('de-abi-exe','ABI.exe','Wurde erfolgreich beendet. Bitte nicht neu starten.
Ein graues Dialogfenster mit vollem Ladebalken und dem Mauszeiger auf „Schließen“.','["tech"]','de',0),
('de-chatabi','ChatABI','Natürliche Intelligenz. Kann Fehler machen.
Ein Chatverlauf: „Schreib uns ein Motto“, darunter „Ihr habt euer Limit erreicht“.
Anspielung auf ChatGPT.','["tech","selfMockery"]','de',1),
('de-abigram','ABIgram','Die Story endet, die Highlights bleiben.
Ein Neunerraster aus Stufenfotos, die Zahl der Schultage steht als Beitragszahl im Profil.
Anspielung auf Instagram.','["tech"]','de',1),
('de-abipedia','ABIpedia','Halbwissen, an dem alle mitgeschrieben haben.
Jeder Steckbrief ist ein Lexikonartikel mit Infobox und dem Vermerk „Beleg fehlt“.
Anspielung auf Wikipedia.','["tech","literature"]','de',1),
('de-abizon','ABIzon','Zeugnis zugestellt. Rückgabe ausgeschlossen.
Kartonbrauner Hoodie mit Paketband und einer Sendungsverfolgung seit der Einschulung.
Anspielung auf Amazon.','["tech"]','de',1),
('de-whatsabi','WhatsABI','Jahrgang {year} hat die Gruppe verlassen.
Zwei blaue Haken auf der Brust, hinten die besten Nachrichten aus dem Stufenchat.
Anspielung auf WhatsApp.','["tech"]','de',1),
('de-abi-404','ABI 404','Jahrgang nicht gefunden.
Eine Fehlerseite mit leerem Pixelstuhl und dem Hinweis „Versuchen Sie es am See“.','["tech","freedom"]','de',0),
('de-strg-abi-entf','Strg + ABI + Entf','Alle Tasks beendet.
Drei dicke Tasten vorn, hinten ein Taskmanager, in dem Mathe 99 Prozent des Speichers belegt.','["tech"]','de',0),
('de-gigabit','GigABIt','Wir sind schneller weg, als das Schul-WLAN lädt.
Glasfasern ziehen als Leuchtspuren aus einem verstaubten Router davon.','["tech"]','de',0),
('de-abi-zip','ABI.zip','Jahre an Stoff, auf drei Nächte komprimiert.
Eine Zipjacke, deren Reißverschluss einen überquellenden Dateiordner schließt.','["tech","selfMockery"]','de',0),
('de-abi-bei-1','ABI bei 1 %','Der Akku hat genau gereicht.
Ein roter Batteriestrich auf der Brust, das Ladekabel führt hinten zu einem Liegestuhl.','["tech","selfMockery"]','de',0),
('de-kabillos','KABIllos','Nicht mehr angeschlossen, aber immer verbunden.
Ein Funksymbol, dessen drei Bögen aus den Vornamen gesetzt sind.','["tech","freedom"]','de',0),
('de-abigorithmus','ABIgorithmus','Solange nicht bestanden: weiterlernen. Schleife beendet.
Ein Flussdiagramm des Schultags, aus dem genau ein Pfeil zu „return Freiheit“ führt.','["tech","science"]','de',0),
('de-abienen','ABIenen','Ausgeschwärmt wird {year}.
Honiggelbe Waben mit je einem Namen, eine gepunktete Flugbahn führt über die Schulter.','["nature"]','de',0),
('de-habitat','HABItat','Erfolgreich aufgezogen, bereit zur Auswilderung.
Eine offene Transportkiste am Waldrand, aus der Turnschuhspuren in alle Richtungen führen.','["nature","freedom"]','de',0),
('de-abisaurus','ABIsaurus','Die Großen von gestern hinterlassen Spuren.
Ein T-Rex versucht mit zu kurzen Armen, sich den Doktorhut aufzusetzen.','["nature","history"]','de',0),
('de-abibara','ABIbara','Ruhe bewahrt, egal wie hoch das Wasser stand.
Ein Capybara sitzt mit Orange auf dem Kopf in einem Bad aus Lernzetteln.','["nature","selfMockery"]','de',0),
('de-mount-abirest','Mount ABIrest','Die Luft war dünn, die Aussicht ist es wert.
Höhenlinien über dem ganzen Rücken, die Lager heißen Unter-, Mittel- und Oberstufe.','["nature","sport"]','de',0),
('de-abi-borealis','ABI Borealis','Selten zu sehen, aber dann spektakulär.
Grünes und violettes Polarlicht steht über der dunklen Silhouette der Turnhalle.','["nature","science"]','de',0),
('de-wallabi','WallABI','Leerer Beutel, große Sprünge.
Ein kleines Känguru schaut aus der Bauchtasche, hinten setzt es über den Schulzaun.','["nature","travel"]','de',0),
('de-abimorphose','ABImorphose','Genug durch Bücher gefressen. Jetzt wird geflogen.
Eine Raupe kriecht den Ärmel hoch, auf dem Rücken öffnet ein Falter Flügel aus Buchseiten.','["nature","science"]','de',0),
('de-abiflug','ABIflug','Das Nest war schön, der Himmel ist größer.
Zugvögel bilden über einem Nest aus Bleistiftspänen die Zahl {yy}.','["nature","freedom"]','de',0),
('de-nach-uns-die-abiflut','Nach uns die ABIflut','Alle an Bord, keiner bleibt sitzen.
Eine Arche mit zwei Leuten aus jedem Kurs an der Reling schaukelt über dem Pausenhof.','["mythology","nature"]','de',0),
('de-cabirio','CABIrio','Nach oben ist alles offen.
Ein rotes Cabrio von hinten, aus dem Arbeitsblätter in den Sommerhimmel wehen.','["freedom","luxury"]','de',0),
('de-abi-und-davon','ABI und davon','Sucht uns nicht, uns geht''s gut.
Ein geknotetes Seil aus Schals hängt aus dem Fenster des Oberstufenraums.','["freedom"]','de',0),
('de-abigemeldet','ABIgemeldet','Diese Nachricht wurde automatisch am Strand erstellt.
Eine Abwesenheitsnotiz in Schreibmaschinenschrift, im Feld „Zurück am“ steht ein Unendlichzeichen.','["freedom","tech"]','de',0),
('de-unabihaengig','UnABIhängig','Hiermit erklären wir uns für frei. Mama, holst du uns ab?
Eine feierliche Urkunde mit Wachssiegel und den echten Unterschriften der ganzen Stufe.','["freedom","history"]','de',0),
('de-abi-auf-bewaehrung','ABI auf Bewährung','Wegen guter Führung entlassen, zur allgemeinen Überraschung.
Porträts vor der Messlatte, auf dem Schild steht das jeweils harmloseste Schulvergehen.','["freedom","selfMockery"]','de',0),
('de-carpe-abi','Carpe ABI','Nutze den Tag. Gern ab mittags.
Eine Sonnenuhr, deren Skala erst bei zwölf beginnt, fein in Gold gestickt.','["freedom","history"]','de',0),
('de-habi-end','HABI End','Und jetzt geht''s erst richtig los.
Eine Schlusstafel wie im Stummfilm, hinter der die Stufe in den Sonnenuntergang radelt.','["freedom","film"]','de',0),
('de-dont-worry-be-abi','Don''t worry, be ABI','Die Sorgen haben jetzt Ferien.
Ein gelbes Lachgesicht, dessen Mund aus einem Winkelmesser besteht.','["freedom","music"]','de',0),
('de-habibi','HABIbi','Aus Mitschülern wurden Lieblingsmenschen.
Ein großes Herz aus dem Wort „Freundschaft“ in allen Sprachen, die in der Stufe gesprochen werden.','["freedom","travel"]','de',0),
('de-kabital','KABItal','Lange eingezahlt, jetzt gibt''s Zinsen.
Ein fein gravierter Geldschein mit dem Schulportal und dem Nennwert {year}.','["luxury"]','de',0),
('de-abi-de-luxe','ABI de Luxe','Limitierte Auflage, wird nicht nachproduziert.
Ton in Ton gestickt, jeder Hoodie trägt seine eigene Seriennummer am Bund.','["luxury"]','de',0),
('de-abi-no-yy','ABI No. {yy}','Ein Hauch von Freiheit mit sehr eigener Note.
Ein schlichter Parfümflakon voll blauer Tinte; Kopfnote Kreide, Basisnote Turnhalle.
Anspielung auf Chanel No. 5.','["luxury"]','de',1),
('de-louis-abitton','Louis ABItton','Wir packen unsere Koffer mit Stil.
Ein Monogrammmuster aus Spitzern, Büroklammern und den Initialen der Schule in Braun und Gold.
Anspielung auf Louis Vuitton.','["luxury","travel"]','de',1),
('de-grand-hotel-abi','Grand Hotel ABI','Die Stammgäste reisen ab.
Ein Schlüsselanhänger aus Messing mit Raumnummer; das Jahrbuch ist das Gästebuch in Samtrot.','["luxury","travel"]','de',0),
('de-abistokratie','ABIstokratie','Der Adel dankt ab.
Ein Wappen mit zwei Pausenhoftauben, dazu bekommt jeder Name einen Titel wie „von der letzten Reihe“.','["luxury","history"]','de',0),
('de-der-grosse-gatsabi','Der große GatsABI','Ein bisschen Glanz nach all der Lektüre.
Ein goldener Art-déco-Rahmen auf Schwarz, in der Ferne leuchtet grün das Notausgangsschild.','["luxury","literature"]','de',0),
('de-abimant','ABImant','Unter Druck entstanden, fürs Leben geschliffen.
Ein Brillant aus Silberlinien mit einer Facette für jede Person.','["luxury","science"]','de',0),
('de-ferrabi','FerrABI','Lange im Leerlauf, jetzt Vollgas.
Roter Hoodie mit gelbem Wappen, in dem sich ein Turnpferd aufbäumt.
Anspielung auf Ferrari.','["luxury","sport"]','de',1),
('de-first-class-abi','First Class ABI','Von der ersten Klasse in die erste Klasse.
Links die Schultüte, rechts der Liegesitz am Flugzeugfenster; im Jahrbuch Einschulungsfoto neben Ballfoto.','["luxury","travel"]','de',0),
('de-fruehstueck-bei-abi','Frühstück bei ABI','Das Pausenbrot war unser Schmuckstück.
Eine türkise Brotdose mit weißer Schleife, darüber Perlenkette und große Sonnenbrille.
Anspielung auf Frühstück bei Tiffany.','["luxury","film"]','de',1),
('de-abidas','ABIdas','Drei Streifen Textmarker, und es lief.
Drei schiefe Neonstriche laufen die Ärmel hinunter, wie eben erst markiert.
Anspielung auf Adidas.','["sport"]','de',1),
('de-kabinett','KABInett','Wir treten geschlossen zurück.
Ein Gruppenfoto auf der Schultreppe im Regierungsstil, jede Person mit ihrem eigenen Ministerium.','["history","freedom"]','de',0),
('de-variabil','VariABIl','Wir haben x gefunden und suchen jetzt das Weite.
Ein eingekreistes x bekommt Beine und spaziert aus seiner Gleichung.','["science","freedom"]','de',0),
('de-abi-und-zu','ABI und zu','Waren wir sogar da.
Ein Anwesenheitskalender, dessen wenige Häkchen zusammen die {yy} ergeben.','["selfMockery"]','de',0),
('de-abirissparty','ABIrissparty','Wir lassen nur die Erinnerungen stehen.
Eine Discokugel schwingt als Abrissbirne durch eine Mauer aus Aktenordnern.','["music","freedom"]','de',0),
('de-abispann','ABIspann','Bitte bleiben Sie nicht sitzen.
Alle Namen laufen weiß auf Schwarz als Filmabspann, mit Rollen wie „Stimme aus der letzten Reihe“.','["film"]','de',0),
('de-abi-bingo','ABI-Bingo','„Das kommt in der Klausur dran.“ Reihe voll!
Eine Bingokarte mit den Lieblingssätzen des Kollegiums, auf der alle Felder abgestempelt sind.','["games"]','de',0),
('de-abisode-yy','ABIsode {yy}','Das Erwachen der Freizeit.
Ein gemaltes Weltraum-Kinoplakat mit der Stufe in Heldenpose und zwei Sonnen über dem Sportplatz.
Anspielung auf Star Wars.','["film","freedom"]','de',1),
('de-abithek','ABIthek','Zu Risiken und Nebenwirkungen fragen Sie unsere Lehrkräfte.
Das Vorwort liegt als viel zu oft gefalteter Beipackzettel im Jahrbuch.','["science","selfMockery"]','de',0),
('de-abifahrt','ABIfahrt','Von hier an geht''s mit Schwung.
Ein Pistenplan mit der schwarzen Abfahrt „Mündliche“, dazu ein Skipass am Ärmel.','["sport","travel"]','de',0),
('de-abicasso','ABIcasso','Keiner versteht unsere Lösungen, also ist es Kunst.
Alle zeichnen ihr Gegenüber in einer einzigen Linie; die Galerie füllt den Rücken.
Anspielung auf Picasso.','["history","selfMockery"]','de',1),
('de-abionnement-gekuendigt','ABIonnement gekündigt','Nein, wir möchten kein Angebot zur Verlängerung.
Ein Kündigungsformular auf dem Rücken, als Grund ist „Brauche ich nicht mehr“ angekreuzt.','["freedom","tech"]','de',0),
('en-the-last-episode','The Last Episode','No cliffhanger. Everybody makes it.
A streaming screen counts down to "Next up: everything else" over a still of the school gate.','["film"]','en',0),
('en-thats-a-wrap','That''s a Wrap','Years of footage, mostly bloopers.
A clapperboard marked "Take {yy}", with a yearbook spread of the portraits that went wrong.','["film"]','en',0),
('en-the-one-where-we-leave','The One Where We Leave','Could we be any more finished?
An orange sofa on the school field; photograph each friendship group on it.
A nod to Friends.','["film"]','en',1),
('en-gradiators','Gradiators','Are you not educated?
A bronze helmet with a pencil crest stands in an arena of exam desks.','["film","history"]','en',0),
('en-jurassic-marks','Jurassic Marks','Somehow, we found a way.
A dinosaur footprint stamped through a report card, ringed in amber.
A nod to Jurassic Park.','["film","science"]','en',1),
('en-may-the-course-be-with-you','May the Course Be With You','It is certainly done with us.
Two glowing rulers cross under a star field made of initials.
A nod to Star Wars.','["film"]','en',1),
('en-the-gradfather','The Gradfather','They made us an offer. It was conditional.
A puppeteer''s hand lets go of its strings, white on black with one red rose.
A nod to The Godfather.','["film"]','en',1),
('en-the-breakfast-grads','The Breakfast Grads','Don''t you forget our locker numbers.
A raised fist on the sports field; every profile is a short letter answering "Who do you think you are?"
A nod to The Breakfast Club.','["film"]','en',1),
('en-mission-passable','Mission: Passable','This knowledge will self-destruct in five seconds.
An agent dangles from the hood on a printed wire, one inch above an answer sheet.
A nod to Mission: Impossible.','["film","selfMockery"]','en',1),
('en-no-post-credits-scene','No Post-Credits Scene','Seriously, we have gone. You can go home.
A caretaker sweeps an empty cinema while our names roll up the screen.','["film"]','en',0),
('en-level-yy-complete','Level {yy} Complete','Progress saved. New map unlocked.
A pixel results screen totals lessons survived, pens lost and friends gained.','["games"]','en',0),
('en-final-boss-defeated','Final Boss Defeated','It had three phases and a calculator paper.
A toppled exam-paper monster with an empty health bar and one tiny hero on top.','["games"]','en',0),
('en-side-quest-champions','Side Quest Champions','We got round to the main story eventually.
A quest log of clubs, trips and bake sales, with "Graduate" ticked last.','["games","selfMockery"]','en',0),
('en-check-mates','Check, Mates','Started as pawns, crossed the board together.
A chessboard with a name in each square and the king resting on its side.','["games"]','en',0),
('en-no-continues-needed','No Continues Needed','One life, one coin, one high score.
An arcade leaderboard ranks everybody''s three initials in joint first place.','["games"]','en',0),
('en-natural-twenty','Natural Twenty','No preparation, incredible roll.
A gold twenty-sided die on the chest; profiles are character sheets with a special skill.','["games"]','en',0),
('en-get-out-of-school-free','Get Out of School Free','This card may be kept for life.
An orange board-game card shows a student flying out of an open locker.
A nod to Monopoly.','["games","freedom"]','en',1),
('en-the-missing-pieces','The Missing Pieces','This place won''t look complete without us.
A jigsaw of the school with gaps on the back, and one missing piece on each chest.','["games"]','en',0),
('en-wish-you-were-here','Wish You Were Here','Glad that we''re not.
A vintage seaside postcard addressed to the staff room, with the school as the stamp.','["travel","freedom"]','en',0),
('en-mind-the-gap-year','Mind the Gap Year','This class terminates here. All change, please.
A yellow platform line along the hem, under a rail map that branches into every name.','["travel"]','en',0),
('en-the-scenic-route','The Scenic Route','We were never behind. We were sightseeing.
A camper van follows a winding road past landmarks from every school trip.','["travel","selfMockery"]','en',0),
('en-seas-the-day','Seas the Day','We finally rose above C level.
A sailing boat with a lined-paper sail crests a wave shaped like the letter C.','["travel","nature"]','en',0),
('en-exit-yy','Exit {yy}','We have been indicating for years.
A green motorway sign with one lane for "School" and five for "Everywhere else".','["travel","freedom"]','en',0),
('en-excess-baggage','Excess Baggage','Leaving with more friends than we checked in.
A bulging suitcase covered in stickers, each drawn by a different classmate.','["travel"]','en',0),
('en-myth-us-yet','Myth Us Yet?','Future years will doubt we were real.
A unicorn, a yeti and a sea serpent pose for a blurry class photo.','["mythology"]','en',0),
('en-from-the-ashes','From the Ashes','Burnt out in May, airborne by July.
A copper phoenix rises from pencil shavings, its wings running down both sleeves.','["mythology","freedom"]','en',0),
('en-kraken-on','Kraken On','Eight deadlines at once, and we handled them all.
A sea monster wraps around the hoodie holding a different textbook in each arm.','["mythology"]','en',0),
('en-the-midas-class','The Midas Class','Everything we touched turned to gold stars.
One gold-foil handprint on the chest and a shower of reward stickers down the back.','["mythology","luxury"]','en',0),
('en-the-farewell-tour','The Farewell Tour','Same venue every day. Sold out for years.
A faded band shirt lists classrooms as tour dates, ending with the main hall.','["music"]','en',0),
('en-leaving-on-a-high-note','Leaving on a High Note','It''s the only note we ever took.
A stave climbs the back and its last note floats off as a balloon.','["music","selfMockery"]','en',0),
('en-here-comes-side-b','Here Comes Side B','Flip us over. The good stuff is next.
A cassette labelled "Mix {yy}" unspools its tape into everyone''s signature.','["music"]','en',0),
('en-treble-makers','Treble Makers','The corridors are about to get very quiet.
A treble clef in sunglasses leans against the head teacher''s door.','["music"]','en',0),
('en-mic-drop-yy','Mic Drop {yy}','No further answers.
A microphone tumbles down the sleeve in five frames and cracks the cuff.','["music"]','en',0),
('en-now-thats-what-i-call-leaving','Now That''s What I Call Leaving','All the hits, none of the homework.
A loud compilation cover with chrome lettering and one chosen song beside each name.
A nod to Now That''s What I Call Music.','["music"]','en',1),
('en-smells-like-leavers-spirit','Smells Like Leavers'' Spirit','Homework? Never mind.
A photocopied grunge flyer with torn tape and a scrawled, sleepy smile.
A nod to Nirvana.','["music"]','en',1),
('en-vinyl-exams','Vinyl Exams','For the record, we passed.
A square yearbook in a record sleeve, with the thank-yous as liner notes.','["music"]','en',0),
('en-pasta-la-vista','Pasta La Vista','We pasta lot of exams to wear this.
A bow-tie noodle waves from a scooter, with the names spelled in alphabet pasta.','["food","travel"]','en',0),
('en-well-done','Well Done','Grilled for years, and still a rare bunch.
A diner-style burger with one labelled layer for each school year.','["food"]','en',0),
('en-the-last-slice','The Last Slice','Everybody wanted a piece of us.
An open pizza box with one slice left and our names on the delivery receipt.','["food"]','en',0),
('en-freshly-squeezed','Freshly Squeezed','They gave us lemons. Look what we made.
A lemon-yellow juice carton lists the class as ingredients: "Not from concentration".','["food","selfMockery"]','en',0),
('en-smart-cookies','Smart Cookies','We only crumbled a little.
A bitten biscuit on the chest leaves a trail of crumbs round to an empty jar on the back.','["food"]','en',0),
('en-lettuce-leave','Lettuce Leave','We cannot romaine.
A salad marches out of the canteen carrying tiny protest signs.','["food","freedom"]','en',0),
('en-espresso-exit','Espresso Exit','Thanks a latte. The daily grind is over.
Overlapping coffee rings on a revision page form the digits {yy}.','["food"]','en',0),
('en-best-batch-yet','Best Batch Yet','Slow to rise, worth the wait.
A bakery stamp reading "Baked {year}"; each profile is a recipe for that person.','["food"]','en',0),
('en-full-time','Full Time','They think it''s all over. We checked, it is.
A stadium scoreboard reads Us 1, Exams 0 above a team sheet of the whole year.','["sport"]','en',0),
('en-buzzer-beaters','Buzzer Beaters','Submitted at 11:59. Nothing but net.
A rolled-up essay drops through a hoop as the red clock shows 0.1.','["sport","selfMockery"]','en',0),
('en-personal-best','Personal Best','Different lanes, same finish line.
A race bib with each wearer''s own number and running lanes curving over the shoulder.','["sport"]','en',0),
('en-free-agents','Free Agents','Contract expired. Open to offers.
Trading-card profiles list position in class, career highlights and transfer rumours.','["sport","freedom"]','en',0),
('en-retire-our-number','Retire Our Number','There will never be another {yy}.
A championship banner hangs from the gym rafters, recreated in felt appliqué.','["sport"]','en',0),
('en-pass-it-on','Pass It On','We ran our leg. Don''t drop it.
A diploma is handed over as a relay baton; the last yearbook page is advice for the next class.','["sport"]','en',0),
('en-stuck-the-landing','Stuck the Landing','Please ignore everything that happened mid-air.
A wildly looping dotted line ends in a perfect gymnast''s pose and three cards showing 10.','["sport","selfMockery"]','en',0),
('en-escape-velocity','Escape Velocity','It took years to build up this much speed.
A pencil rocket breaks orbit round the school clock, with the real equation underneath.','["science","freedom"]','en',0),
('en-in-our-element','In Our Element','Periodically brilliant.
Each hoodie has its own element tile, with initials as the symbol and their birthday as the number.','["science"]','en',0),
('en-we-argon','We Argon','Don''t expect a reaction.
An empty flask with its stopper popped and a violet glow drifting up to the hood.','["science"]','en',0),
('en-powerhouse-of-the-school','Powerhouse of the School','It''s the one fact we''re all taking with us.
A textbook mitochondrion whose folds are labelled with our names.','["science","selfMockery"]','en',0),
('en-off-on-a-tangent','Off on a Tangent','We touched the point once and kept going.
A neat circle on the chest with one straight line that runs away down the sleeve.','["science"]','en',0),
('en-the-outliers','The Outliers','No curve could have predicted us.
A scatter plot with a dull trend line and a happy cluster of named dots far above it.','["science"]','en',0),
('en-potential-now-kinetic','Potential, Now Kinetic','They always said we had a lot of it.
A roller coaster tips over its highest point, annotated with force arrows.','["science"]','en',0),
('en-peer-reviewed','Peer Reviewed','Results surprising. Cannot be replicated.
The yearbook is a journal paper with an abstract, and every profile is written by two friends.','["science","literature"]','en',0),
('en-due-today-done-today','Due Today, Done Today','A proud tradition comes to an end.
A wall planner is spotless except for one square scribbled completely black.','["selfMockery"]','en',0),
('en-could-do-better','Could Do Better','Did.
Real remarks from old reports in red handwriting, with our one-word reply in gold.','["selfMockery"]','en',0),
('en-we-were-told-thered-be-a-recap','We Were Told There''d Be a Recap','Is adulthood going to be on the test?
A lone raised hand in the middle of a vast, empty exam hall.','["selfMockery"]','en',0),
('en-the-dog-ate-our-motto','The Dog Ate Our Motto','It was really good, honestly.
A bite-shaped gap in the back print and a guilty beagle peering out of the pocket.','["selfMockery"]','en',0),
('en-fashionably-late','Fashionably Late','Sorry, we were becoming icons.
A catwalk made of late slips, each bearing a classmate''s best excuse.','["selfMockery","luxury"]','en',0),
('en-winging-it-since-day-one','Winging It Since Day One','And look how far we flew.
A scruffy pigeon in aviator goggles wears a row of medals.','["selfMockery","nature"]','en',0),
('en-group-project','Group Project','Somehow, everyone''s name ended up on it.
A title slide in clashing fonts with the entire class crammed into the author box.','["selfMockery"]','en',0),
('en-lost-property','Lost Property','Unclaimed for years, finally going home.
A sewn-in name label blown up to chest size, over a heap of single gloves and bottles.','["selfMockery"]','en',0),
('en-were-history','We''re History','Please revise us thoroughly.
A museum case shows a chewed pen and a bus pass as priceless artefacts.','["history"]','en',0),
('en-the-roaring-leavers','The Roaring Leavers','Told to keep it down since the first day.
Gold Art Deco fans frame a jazz band; portraits are shot like silent-film stars.','["history","luxury"]','en',0),
('en-end-of-an-era','End of an Era','Historians will call it the loud period.
An embroidered-looking medieval tapestry records the great events, including the canteen flood.','["history"]','en',0),
('en-independence-pending','Independence Pending','Free at last, but home for dinner.
A parchment signed by everyone, with a small box for a parent''s signature.','["history","freedom"]','en',0),
('en-the-great-abdication','The Great Abdication','We leave the good table to our heirs.
A crown rests on a plastic canteen chair beneath a royal proclamation.','["history","luxury"]','en',0),
('en-rome-wasnt-built-the-night-before','Rome Wasn''t Built the Night Before','Our coursework was.
A Colosseum of flashcards held together by tape, lit by one desk lamp.','["history","selfMockery"]','en',0),
('en-great-expectations-roughly-met','Great Expectations, Roughly Met','It was the best of terms, it was the worst of terms.
A clothbound classic cover with a repeating pattern of alarm clocks.','["literature","selfMockery"]','en',0),
('en-exit-pursued-by-a-bell','Exit, Pursued by a Bell','All''s well that ends.
A woodcut player flees a school bell with bear''s legs; the names form the cast list.','["literature"]','en',0),
('en-plot-twist-we-made-it','Plot Twist: We Made It','Even the narrator is surprised.
A paperback back cover with a blurb and astonished review quotes from teachers.','["literature"]','en',0),
('en-end-of-prologue','End of Prologue','Chapter one starts tomorrow.
A single typeset page with a printed ribbon bookmark falling from the hood.','["literature","freedom"]','en',0),
('en-nevermore','Nevermore','Quoth the class, on being set more homework.
An ink raven perches on a silenced alarm clock, black on deep purple.','["literature"]','en',0),
('en-mischief-graduated','Mischief Graduated','We solemnly swear we were mostly in lessons.
A fold-out parchment map of the school with named footprints heading for the doors.
A nod to Harry Potter.','["literature","film"]','en',1),
('en-ctrl-alt-del-ighted','Ctrl Alt Del-ighted','School has stopped responding. So have we.
Three grinning keycaps jump off a keyboard with parachutes.','["tech"]','en',0),
('en-free-trial-ended','Free Trial Ended','Adulthood will now be billed monthly.
A pricing table compares School and Real Life, with the cancel button greyed out.','["tech","selfMockery"]','en',0),
('en-safely-ejected','Safely Ejected','All memories saved.
A memory stick in a mortarboard springs from its port; the yearbook chapters are folders.','["tech"]','en',0),
('en-version-yy-0','Version {yy}.0','Out of beta. Some bugs are now features.
Release notes list what was added, fixed and quietly removed since the first year.','["tech"]','en',0),
('en-hello-world','Hello, World','We compiled on the last attempt.
A green terminal prompt on the chest and the class as an array of names on the back.','["tech"]','en',0),
('en-leafers','Leafers','Same roots, new branches.
A broad oak whose leaves are the green thumbprints of the whole class.','["nature"]','en',0),
('en-otter-here','Otter Here','We held hands so nobody drifted off.
A raft of sea otters floats downstream, each with a diploma on its belly.','["nature"]','en',0),
('en-bigger-pond-please','Bigger Pond, Please','We have outgrown the bowl.
A koi leaps from a goldfish bowl on the front and lands in an ocean on the back.','["nature","freedom"]','en',0),
('en-late-bloomers','Late Bloomers','Worth every bit of the watering.
A seed packet with sowing instructions and the note "Flowers in summer {year}".','["nature"]','en',0),
('en-alpaca-my-bags','Alpaca My Bags','No more drama, no more prob-llama.
An alpaca in a travel pillow carries a wobbling tower of moving boxes.','["nature","travel"]','en',0),
('en-make-a-wish','Make a Wish','One deep breath and we''re everywhere.
A dandelion at the hem sends its seeds, one per leaver, over the shoulder.','["nature","freedom"]','en',0),
('en-the-bell-does-dismiss-us','The Bell Does Dismiss Us','Just this once, it''s official.
A school bell with its clapper flying off on little wings.','["freedom"]','en',0),
('en-no-hall-pass-required','No Hall Pass Required','We may be some time.
A battered pass with "Destination: anywhere" and the return time left blank.','["freedom"]','en',0),
('en-pens-down','Pens Down','Heads up.
One dropped biro on the chest; the yearbook cover looks straight up at a sky full of paper.','["freedom"]','en',0),
('en-alarm-off','Alarm Off','Do not disturb until autumn.
A phone list of seven morning alarms, each one switched to grey.','["freedom","tech"]','en',0),
('en-class-act','Class Act','Took a bow, took the good pens.
A velvet-red hoodie with gold curtain tassels and an awards-night envelope for every profile.','["luxury","film"]','en',0),
('en-twenty-four-carat-class','Twenty-Four Carat Class','Tested under heat, and still shining.
A gold ingot hallmarked with the school''s initials and {yy}.','["luxury"]','en',0),
('en-pandoras-locker','Pandora''s Locker','We cleared it out. Hope was under the gym kit.
A locker door bursts open with winged worksheets and one small golden glow at the bottom.','["mythology","selfMockery"]','en',0),
('en-centaurs-of-attention','Centaurs of Attention','Half student, half asleep, all legend.
A star chart joins the dots into a centaur with a backpack, each star named for a leaver.','["mythology"]','en',0),
('en-here-were-dragons','Here Were Dragons','We dealt with them. You''re welcome.
An old map of the campus with a snoring dragon curled around the exam hall.','["mythology","travel"]','en',0),
('en-reader-we-finished','Reader, We Finished','And we even read some of the books.
A library due-date card stamped with every first day of term and, last, "Returned".','["literature"]','en',0),
('en-unsubscribed','Unsubscribed','Reason for leaving: too many assignments.
A tiny underlined link on the chest and a cheerfully ticked exit survey on the back.','["tech","freedom"]','en',0),
('en-youre-on-mute','You''re on Mute','We said: we''re leaving!
A video-call grid of baby photos with a cursor hovering over the red button.','["tech","selfMockery"]','en',0),
('en-old-money-new-diplomas','Old Money, New Diplomas','One of these is true.
A cream country-club crest with crossed rulers and an embroidered empty piggy bank.','["luxury","selfMockery"]','en',0),
('en-priceless-and-missing','Priceless and Missing','Last seen leaving by the main gate.
An empty velvet cushion behind laser beams; each profile is paired with its own gemstone.','["luxury"]','en',0),
('en-rich-in-stories','Rich in Stories','Everything else went on snacks.
An engraved banknote with the caretaker''s portrait and the school''s postcode as its serial number.','["luxury","selfMockery"]','en',0),
('en-owl-be-off-then','Owl Be Off, Then','Wiser, and now fully nocturnal.
An owl with a suitcase tips its mortarboard against a full moon.','["nature"]','en',0),
('en-toucan-graduate','Toucan Graduate','Turns out all of us can.
A jungle print with one bright beak holding a very long scroll of names.','["nature"]','en',0),
('en-recalculating','Recalculating','You have reached your destination. Now what?
A map pin on the school and dozens of dotted routes fanning out, all marked "similar time".','["travel","tech"]','en',0),
('en-gone-for-good-ish','Gone for Good(ish)','See you at the reunion.
A shop-door sign with a cardboard clock set to "Back in ten years".','["freedom"]','en',0),
('en-last-ones-out','Last Ones Out','Yes, we put the chairs up.
A light switch on the chest; on the back, classroom windows that glow in the dark.','["freedom"]','en',0),
('en-donut-call-us','Donut Call Us','We''ll be a-round, just not here.
A pink glazed ring fills the back, with initials as the sprinkles.','["food"]','en',0),
('en-sine-off','Sine Off','Cos we''re done, and it''s time to get a tan.
A sine wave rolls out of graph paper and breaks on a beach with a protractor sun.','["science","travel"]','en',0),
('01a2e9b1-0e49-7088-914b-2f55643cc864','ABI op Platt','Wat mutt, dat mutt. Nu is Sluss.
Ein Leuchtturm auf dem Rücken, in dessen Lichtkegel alle Namen und die {year} stehen.','["travel","Dialekt"]','de',0);
insert into "shippedMottos" values
('de-abikalypse'),
('de-abi-vegas'),
('de-abivengers'),
('de-abitar'),
('de-fluch-der-karabik'),
('de-abi-wan-kenobi'),
('de-abi-potter'),
('de-abi-jones'),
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
('de-und-taeglich-gruesst-das-abitier'),
('de-ziemlich-bestes-abi'),
('de-tatort-abi'),
('de-hasta-la-vista-abi'),
('de-abitanic'),
('de-abibusters'),
('de-der-teufel-traegt-abi'),
('de-abi-allein-zu-haus'),
('de-super-abio'),
('de-abi-kart'),
('de-abicraft'),
('de-abipoly'),
('de-pokabimon'),
('de-grand-theft-abi'),
('de-the-legend-of-abi'),
('de-abitris'),
('de-die-siedler-von-abitan'),
('de-abi-aergere-dich-nicht'),
('de-abi-crossing'),
('de-among-abi'),
('de-abi-unlocked'),
('de-escape-abi'),
('de-pac-abi'),
('de-abi-uno'),
('de-wer-wird-abionaer'),
('de-playmoabil'),
('de-abios-amigos'),
('de-abi-airlines'),
('de-abu-dhabi'),
('de-copacabina'),
('de-abiza'),
('de-hawabi'),
('de-abivederci'),
('de-abi-road'),
('de-abibnb'),
('de-safabi'),
('de-kabitaene'),
('de-abi-ahoi'),
('de-route-abi'),
('de-abinteuer'),
('de-kabinenpersonal'),
('de-skandinabien'),
('de-abicatraz'),
('de-abilymp'),
('de-abikropolis'),
('de-abidyssee'),
('de-abilantis'),
('de-walhabi'),
('de-abikules'),
('de-abikarus'),
('de-abisyphos'),
('de-abiseidon'),
('de-excabilur'),
('de-abirinth'),
('de-abikadabra'),
('de-abillesferse'),
('de-das-orakel-von-abi'),
('de-rock-am-abi'),
('de-abichella'),
('de-abistock'),
('de-abi-dc'),
('de-abbi'),
('de-bohemian-rhabisody'),
('de-abivision'),
('de-abify'),
('de-abi-unplugged'),
('de-abideus'),
('de-abi-in-dur'),
('de-abi-records'),
('de-highway-to-abi'),
('de-wasabi'),
('de-kohlrabi'),
('de-abicado'),
('de-abiccino'),
('de-penne-allarrabiata'),
('de-kebabi'),
('de-harabi'),
('de-abitella'),
('de-bon-abitit'),
('de-abi-al-dente'),
('de-abi-to-go'),
('de-abikose'),
('de-abi-margherita'),
('de-rhabirber'),
('de-abi-suesssauer'),
('de-abilympics'),
('de-abi-league'),
('de-abithlon'),
('de-abipfiff'),
('de-formel-abi'),
('de-tour-de-abi'),
('de-muhammad-abi'),
('de-air-abi'),
('de-karabiner'),
('de-abi-bowl'),
('de-seepferdchen-mit-abi'),
('de-abiseits'),
('de-abipollo-yy'),
('de-abinauten'),
('de-abivolution'),
('de-e-abi2'),
('de-abioaktiv'),
('de-schroedingers-abi'),
('de-grabitation'),
('de-abi-q-e-d'),
('de-abileitung'),
('de-big-bang-abi'),
('de-stabil'),
('de-abiotische-faktoren'),
('de-alabi'),
('de-abisolut-planlos'),
('de-abi-auf-den-letzten-druecker'),
('de-passabil'),
('de-rehabilitiert'),
('de-abisschen-spaet'),
('de-abi-aus-versehen'),
('de-abi-im-schlaf'),
('de-abigeschrieben'),
('de-abi-mit-luecke'),
('de-abikea'),
('de-habicht'),
('de-veni-vidi-abi'),
('de-abimperium'),
('de-vive-labi'),
('de-tutanchabi'),
('de-abi-capone'),
('de-abi-da-vinci'),
('de-trabi'),
('de-habemus-abi'),
('de-abisolutismus'),
('de-wild-wild-abi'),
('de-abi-et-labora'),
('de-abinaissance'),
('de-kabile-und-liebe'),
('de-moby-abi'),
('de-abi-im-wunderland'),
('de-abi-baba'),
('de-rabinson-crusoe'),
('de-rabin-hood'),
('de-abi-langstrumpf'),
('de-abi-oder-nicht-abi'),
('de-abifisto'),
('de-in-80-klausuren-zum-abi'),
('de-sherlock-abi'),
('de-das-letzte-kabitel'),
('de-abirix'),
('de-es-war-einmal-ein-abi'),
('de-per-anhalter-durchs-abi'),
('de-abi-exe'),
('de-chatabi'),
('de-abigram'),
('de-abipedia'),
('de-abizon'),
('de-whatsabi'),
('de-abi-404'),
('de-strg-abi-entf'),
('de-gigabit'),
('de-abi-zip'),
('de-abi-bei-1'),
('de-kabillos'),
('de-abigorithmus'),
('de-abienen'),
('de-habitat'),
('de-abisaurus'),
('de-abibara'),
('de-mount-abirest'),
('de-abi-borealis'),
('de-wallabi'),
('de-abimorphose'),
('de-abiflug'),
('de-nach-uns-die-abiflut'),
('de-cabirio'),
('de-abi-und-davon'),
('de-abigemeldet'),
('de-unabihaengig'),
('de-abi-auf-bewaehrung'),
('de-carpe-abi'),
('de-habi-end'),
('de-dont-worry-be-abi'),
('de-habibi'),
('de-kabital'),
('de-abi-de-luxe'),
('de-abi-no-yy'),
('de-louis-abitton'),
('de-grand-hotel-abi'),
('de-abistokratie'),
('de-der-grosse-gatsabi'),
('de-abimant'),
('de-ferrabi'),
('de-first-class-abi'),
('de-fruehstueck-bei-abi'),
('de-abidas'),
('de-kabinett'),
('de-variabil'),
('de-abi-und-zu'),
('de-abirissparty'),
('de-abispann'),
('de-abi-bingo'),
('de-abisode-yy'),
('de-abithek'),
('de-abifahrt'),
('de-abicasso'),
('de-abionnement-gekuendigt'),
('en-the-last-episode'),
('en-thats-a-wrap'),
('en-the-one-where-we-leave'),
('en-gradiators'),
('en-jurassic-marks'),
('en-may-the-course-be-with-you'),
('en-the-gradfather'),
('en-the-breakfast-grads'),
('en-mission-passable'),
('en-no-post-credits-scene'),
('en-level-yy-complete'),
('en-final-boss-defeated'),
('en-side-quest-champions'),
('en-check-mates'),
('en-no-continues-needed'),
('en-natural-twenty'),
('en-get-out-of-school-free'),
('en-the-missing-pieces'),
('en-wish-you-were-here'),
('en-mind-the-gap-year'),
('en-the-scenic-route'),
('en-seas-the-day'),
('en-exit-yy'),
('en-excess-baggage'),
('en-myth-us-yet'),
('en-from-the-ashes'),
('en-kraken-on'),
('en-the-midas-class'),
('en-the-farewell-tour'),
('en-leaving-on-a-high-note'),
('en-here-comes-side-b'),
('en-treble-makers'),
('en-mic-drop-yy'),
('en-now-thats-what-i-call-leaving'),
('en-smells-like-leavers-spirit'),
('en-vinyl-exams'),
('en-pasta-la-vista'),
('en-well-done'),
('en-the-last-slice'),
('en-freshly-squeezed'),
('en-smart-cookies'),
('en-lettuce-leave'),
('en-espresso-exit'),
('en-best-batch-yet'),
('en-full-time'),
('en-buzzer-beaters'),
('en-personal-best'),
('en-free-agents'),
('en-retire-our-number'),
('en-pass-it-on'),
('en-stuck-the-landing'),
('en-escape-velocity'),
('en-in-our-element'),
('en-we-argon'),
('en-powerhouse-of-the-school'),
('en-off-on-a-tangent'),
('en-the-outliers'),
('en-potential-now-kinetic'),
('en-peer-reviewed'),
('en-due-today-done-today'),
('en-could-do-better'),
('en-we-were-told-thered-be-a-recap'),
('en-the-dog-ate-our-motto'),
('en-fashionably-late'),
('en-winging-it-since-day-one'),
('en-group-project'),
('en-lost-property'),
('en-were-history'),
('en-the-roaring-leavers'),
('en-end-of-an-era'),
('en-independence-pending'),
('en-the-great-abdication'),
('en-rome-wasnt-built-the-night-before'),
('en-great-expectations-roughly-met'),
('en-exit-pursued-by-a-bell'),
('en-plot-twist-we-made-it'),
('en-end-of-prologue'),
('en-nevermore'),
('en-mischief-graduated'),
('en-ctrl-alt-del-ighted'),
('en-free-trial-ended'),
('en-safely-ejected'),
('en-version-yy-0'),
('en-hello-world'),
('en-leafers'),
('en-otter-here'),
('en-bigger-pond-please'),
('en-late-bloomers'),
('en-alpaca-my-bags'),
('en-make-a-wish'),
('en-the-bell-does-dismiss-us'),
('en-no-hall-pass-required'),
('en-pens-down'),
('en-alarm-off'),
('en-class-act'),
('en-twenty-four-carat-class'),
('en-pandoras-locker'),
('en-centaurs-of-attention'),
('en-here-were-dragons'),
('en-reader-we-finished'),
('en-unsubscribed'),
('en-youre-on-mute'),
('en-old-money-new-diplomas'),
('en-priceless-and-missing'),
('en-rich-in-stories'),
('en-owl-be-off-then'),
('en-toucan-graduate'),
('en-recalculating'),
('en-gone-for-good-ish'),
('en-last-ones-out'),
('en-donut-call-us'),
('en-sine-off');
insert into "mottoVersion" values
('01a2e9b1-0e49-7088-914b-3228006bef75');
insert into "polls" values
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','01a2e9b1-0b25-738c-a0ca-7acc7beec093','ranking','Our school days','[{"id":"01a2e9b1-0e51-73ac-82c1-6266a97a9e70","text":"Who had the best excuse for being late?"},{"id":"01a2e9b1-0e51-73ac-82c1-66c7abded58e","text":"Whose notes saved us all?"},{"id":"01a2e9b1-0e51-73ac-82c1-6b8796363b49","text":"Who could talk a teacher out of any test?"}]','closed','2027-01-06T06:30:24.736Z',NULL,'2027-01-06T06:30:24.592Z'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','01a2e9b1-0b25-738c-a0ca-7acc7beec093','ranking','Ten years from now','[{"id":"01a2e9b1-0eec-75cd-939d-e58849e0f9cf","text":"Who is most likely to come back as a teacher?"},{"id":"01a2e9b1-0eec-75cd-939d-eb5a20768eb5","text":"Who is most likely to be famous?"},{"id":"01a2e9b1-0eec-75cd-939d-ec93c3d27e81","text":"Who is most likely to live on another continent?"},{"id":"01a2e9b1-0eec-75cd-939d-f172d617678d","text":"Who is most likely to organise the reunion?"},{"id":"01a2e9b1-0eec-75cd-939d-f4c0ce74eb8c","text":"Who is most likely to turn up late to it?"}]','open','2027-01-15T06:30:24.746Z','FgMEpsbqZ0Nfmo42pJKKAUZnCzjf170NR6pSCTT1mSI','2027-01-06T06:30:24.748Z'),
('01a2e9b1-0f4e-70b4-baf0-8d94a7e2821f','01a2e9b1-0b25-738c-a0ca-7acc7beec093','ranking','The class trip','[{"id":"01a2e9b1-0f4e-70b4-baf0-87149e7a9b68","text":"Who packed the most?"},{"id":"01a2e9b1-0f4e-70b4-baf0-883f4aa763b6","text":"Who slept the least?"}]','draft',NULL,NULL,'2027-01-06T06:30:24.845Z'),
('01a2e9b1-106d-7208-ac3e-3e4bd9d1ba3e','01a2e9b1-0b25-738c-a0ca-7acc7beec093','motto','','[]','open','2027-01-09T06:30:25.130Z','FgMEpsbqZ0Nfmo42pJKKAUZnCzjf170NR6pSCTT1mSI','2027-01-06T06:30:25.132Z');
insert into "votes" values
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','2ExEBellkL-V6c7hKPFjxMCMCtQn6LrII5lOGG_33nI','01a2e9b1-0e51-73ac-82c1-6266a97a9e70','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','3bcShPY0he47H4SkV1lZQHWJkJ6TtOg8BNzknp3j-wI','01a2e9b1-0e51-73ac-82c1-6266a97a9e70','01a2e9b1-0bcc-727a-99b9-345207d5e97b'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','56BJpoJNaRhMB0q3muF59FwxmgFPK1rWV1La2wRn__Y','01a2e9b1-0e51-73ac-82c1-6b8796363b49','01a2e9b1-0c94-76b8-9e58-d4ece1ec4df9'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','5wo3GVvCyjBnAZcZXB1U5R4klj1OGsSqe-sh0uww_RU','01a2e9b1-0e51-73ac-82c1-6b8796363b49','01a2e9b1-0c94-76b8-9e58-d4ece1ec4df9'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','64j-pA_t0P-KnoFbQjtMLgv258S93N7qJWjQcCvsqjQ','01a2e9b1-0e51-73ac-82c1-6b8796363b49','01a2e9b1-0ca8-74be-b550-a7c50a1f83e8'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','6hZ_m_Rars7ai-sFc2uisUNKH8hCSRbgSL9Y2_UlQjE','01a2e9b1-0e51-73ac-82c1-66c7abded58e','01a2e9b1-0c80-7471-9317-a0ad7d3c9f61'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','6tHeEQ8uq_QgmqBo7VE5RY0gr8RZX1bdmILEDszG2IE','01a2e9b1-0e51-73ac-82c1-6266a97a9e70','01a2e9b1-0bcc-727a-99b9-345207d5e97b'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','8u_3JBkoAqu49b3TuqwKOLY2DGAR2VU48xY6Nqgxt_w','01a2e9b1-0e51-73ac-82c1-66c7abded58e','01a2e9b1-0c45-75cd-92e2-15557b49ffc7'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','98Vzj_5f8naSFfAshuLLHRw0XE9ZJzdaey2VkJud2pc','01a2e9b1-0e51-73ac-82c1-66c7abded58e','01a2e9b1-0c1a-7729-921b-07f6ac613566'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','9MOutIlQqEtBlBPV6ILRy774C4z0B2hoqbOdQMBZxeY','01a2e9b1-0e51-73ac-82c1-6b8796363b49','01a2e9b1-0ca8-74be-b550-a7c50a1f83e8'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','9OKIIMJ3XAClMC_dS1vGma_b-3283ceQ7ExOioZ2ViU','01a2e9b1-0e51-73ac-82c1-6266a97a9e70','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','9wkD2F00UjnUyo_uvRxCmidnB-Irh3M92xrvcAgncOM','01a2e9b1-0e51-73ac-82c1-6b8796363b49','01a2e9b1-0ce0-71ca-be8a-98b9e4701cef'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','AN0cD8bIfQlEQJQ--5YXCiVbI_7kg78_lE7GraMiZV8','01a2e9b1-0e51-73ac-82c1-6b8796363b49','01a2e9b1-0cb7-76f9-a5c8-44b7b054af5f'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','DJPLVGJdtBIW6ccgxw4abZgeA3sXDFXxMWbqmQrzBO4','01a2e9b1-0e51-73ac-82c1-66c7abded58e','01a2e9b1-0c66-771f-81dd-3de2b5d000f1'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','EUOC4yW1GZAKsDKqGpyhTP48dpfHEHzwPKD9h6yzWCc','01a2e9b1-0e51-73ac-82c1-6266a97a9e70','01a2e9b1-0ba2-7235-b9c9-6dd57967665b'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','EwyZQvzGlXsPRNwG5o-h5dAa_E4WdLiOzu1qpayc-G8','01a2e9b1-0e51-73ac-82c1-6266a97a9e70','01a2e9b1-0be5-7591-b8d2-f27233e607be'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','H1_mbdpkGu5c0jKQjcvBGBVqfErB5fm3lsuoah2H0Mg','01a2e9b1-0e51-73ac-82c1-66c7abded58e','01a2e9b1-0c1a-7729-921b-07f6ac613566'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','Jf9SUKqgXWBWOUX20pHkBlChgXRHcSis7a0OEBjMQ9c','01a2e9b1-0e51-73ac-82c1-6266a97a9e70','01a2e9b1-0be5-7591-b8d2-f27233e607be'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','KhWttCU08Zy84Qgr-PkIdHEEqSs1fOKzJYqm-Tdn-zw','01a2e9b1-0e51-73ac-82c1-6266a97a9e70','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','LMLuiCqQulj5_iTscqKxBmsS-ys-KvfdEs9-x-2b72A','01a2e9b1-0e51-73ac-82c1-6b8796363b49','01a2e9b1-0cb7-76f9-a5c8-44b7b054af5f'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','Mn4p_MsTY3lpWfHsNGXWkEXoeumk4-3j1R10ddjWdj0','01a2e9b1-0e51-73ac-82c1-6266a97a9e70','01a2e9b1-0ba2-7235-b9c9-6dd57967665b'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','N3AHgBoVB6LptmSdEHZt41CqH-V8JDJ5sn5BHuduOdE','01a2e9b1-0e51-73ac-82c1-66c7abded58e','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','N40H_G2NO7jw6Nre8phmTAZvYaq0zDO4l0RogSP9ILE','01a2e9b1-0e51-73ac-82c1-6b8796363b49','01a2e9b1-0ca8-74be-b550-a7c50a1f83e8'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','OguAvZrL2GGGa7wvVNYCgVTLHF-lhu4AV0QldD55l5E','01a2e9b1-0e51-73ac-82c1-6b8796363b49','01a2e9b1-0c94-76b8-9e58-d4ece1ec4df9'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','PUZFqNIlZqU3WTb8VkwW5W2np-xHMJ4kipN2ChP3hbY','01a2e9b1-0e51-73ac-82c1-66c7abded58e','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','QZO7gitYdruhgVdyK4Nw9VtczYp3-1ZsHkn78-mRl3s','01a2e9b1-0e51-73ac-82c1-6266a97a9e70','01a2e9b1-0ba2-7235-b9c9-6dd57967665b'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','WBAC-ZbFlkglXOBDU8ZcgYvwZw5AqlUL9EOYjTe1fI8','01a2e9b1-0e51-73ac-82c1-6266a97a9e70','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','XoYbBCPSHF0pypZm_l5-zARMZNUTtLjV4mVAvEqtEXo','01a2e9b1-0e51-73ac-82c1-6b8796363b49','01a2e9b1-0ca8-74be-b550-a7c50a1f83e8'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','_XWUPVqwJv1cUXvDVuakATkJb1K7e3jxa18XLt-OU9s','01a2e9b1-0e51-73ac-82c1-66c7abded58e','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','b4IA9aHLHPtJhHwdPA5vUB9SLiSsx1RKozU0ij8K1Lk','01a2e9b1-0e51-73ac-82c1-6b8796363b49','01a2e9b1-0c94-76b8-9e58-d4ece1ec4df9'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','eraFKiBg-6YWnvwACMsNmV_fIXPqacUeHYL5B7rpEBA','01a2e9b1-0e51-73ac-82c1-66c7abded58e','01a2e9b1-0c66-771f-81dd-3de2b5d000f1'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','fTsexWwOKZafDPiHNqCNaUUN9Ut3u_tM_BJKErTVZYQ','01a2e9b1-0e51-73ac-82c1-6b8796363b49','01a2e9b1-0c94-76b8-9e58-d4ece1ec4df9'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','ghwEC41Giadczs8ELFDVshaRkMYVoHmMA_gBkyqAawA','01a2e9b1-0e51-73ac-82c1-6b8796363b49','01a2e9b1-0ccb-753b-a00e-74ba733dcf1a'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','hz31phXd4GYNJkGhloqQu1o8dhmJW7An1prDiCZpdcY','01a2e9b1-0e51-73ac-82c1-66c7abded58e','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','j9wb7qU8biYxg4m6PakzgoCHBqPG0O9qb_8dYmzWNtQ','01a2e9b1-0e51-73ac-82c1-66c7abded58e','01a2e9b1-0c1a-7729-921b-07f6ac613566'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','kada7_2Yulg4VRE6hJO2NyH311RG27PFzPj0yOACCrc','01a2e9b1-0e51-73ac-82c1-6266a97a9e70','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','kenLtkqzeaaz9CwBv9m9VXfPNoLH9iozkmeA7Bo3CM8','01a2e9b1-0e51-73ac-82c1-66c7abded58e','01a2e9b1-0c1a-7729-921b-07f6ac613566'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','kjd1ld44Ze23D-lZJgB9gsve92gXIPPyX3muYs3q57M','01a2e9b1-0e51-73ac-82c1-66c7abded58e','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','lP_E6kRIZZBTeC7DmWBP2IHJ24-zhy1m-9QlNKfCVLM','01a2e9b1-0e51-73ac-82c1-66c7abded58e','01a2e9b1-0c1a-7729-921b-07f6ac613566'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','lnApG8uBBv8qH8wJGtmdUmAb5C9NzGU8zBNC2fA0y6I','01a2e9b1-0e51-73ac-82c1-6266a97a9e70','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','qcbG4Puv7ypU5xdQO8Ohl5wLj_f8P9N-Uvw1AWPgwj8','01a2e9b1-0e51-73ac-82c1-6b8796363b49','01a2e9b1-0c94-76b8-9e58-d4ece1ec4df9'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','sCUjM7sYq_aDJ9Re3FiwRsOq4hX9ZMqGFi9VAVl0rYs','01a2e9b1-0e51-73ac-82c1-6266a97a9e70','01a2e9b1-0bff-705e-a6d0-f84bdaf10c85'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','u-udhhLmsyMM-Y4w3qCRI087e-q_5SbRPzyWPWOOLso','01a2e9b1-0e51-73ac-82c1-66c7abded58e','01a2e9b1-0c1a-7729-921b-07f6ac613566'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','y6lIPaTCd-wn79AQLt0vjWI1NmpbRgMszE2qeCuqmNs','01a2e9b1-0e51-73ac-82c1-6b8796363b49','01a2e9b1-0ccb-753b-a00e-74ba733dcf1a'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','zYj8jMw3pseGP9megdgqeNkRBHPcTywUrnvOQB_zkM8','01a2e9b1-0e51-73ac-82c1-6b8796363b49','01a2e9b1-0c94-76b8-9e58-d4ece1ec4df9'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','03HLwUmuwQ_QDPPb9TnLwEtLQ8cUUOiwIwcspLylHKQ','01a2e9b1-0eec-75cd-939d-e58849e0f9cf','01a2e9b1-0ba2-7235-b9c9-6dd57967665b'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','03HLwUmuwQ_QDPPb9TnLwEtLQ8cUUOiwIwcspLylHKQ','01a2e9b1-0eec-75cd-939d-eb5a20768eb5','01a2e9b1-0c66-771f-81dd-3de2b5d000f1'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','03HLwUmuwQ_QDPPb9TnLwEtLQ8cUUOiwIwcspLylHKQ','01a2e9b1-0eec-75cd-939d-ec93c3d27e81','01a2e9b1-0c94-76b8-9e58-d4ece1ec4df9'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','03HLwUmuwQ_QDPPb9TnLwEtLQ8cUUOiwIwcspLylHKQ','01a2e9b1-0eec-75cd-939d-f172d617678d','01a2e9b1-0b57-7326-b519-fb3bb242685f'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','03HLwUmuwQ_QDPPb9TnLwEtLQ8cUUOiwIwcspLylHKQ','01a2e9b1-0eec-75cd-939d-f4c0ce74eb8c','01a2e9b1-0bcc-727a-99b9-345207d5e97b'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','EEfCEPSCJEQh2lrgdtI85_R-JsFLg1GEEWNRd7qiRkk','01a2e9b1-0eec-75cd-939d-e58849e0f9cf','01a2e9b1-0bcc-727a-99b9-345207d5e97b'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','EEfCEPSCJEQh2lrgdtI85_R-JsFLg1GEEWNRd7qiRkk','01a2e9b1-0eec-75cd-939d-eb5a20768eb5','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','EEfCEPSCJEQh2lrgdtI85_R-JsFLg1GEEWNRd7qiRkk','01a2e9b1-0eec-75cd-939d-ec93c3d27e81','01a2e9b1-0ccb-753b-a00e-74ba733dcf1a'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','EEfCEPSCJEQh2lrgdtI85_R-JsFLg1GEEWNRd7qiRkk','01a2e9b1-0eec-75cd-939d-f172d617678d','01a2e9b1-0cfc-7318-8a59-9821656a61d7'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','EEfCEPSCJEQh2lrgdtI85_R-JsFLg1GEEWNRd7qiRkk','01a2e9b1-0eec-75cd-939d-f4c0ce74eb8c','01a2e9b1-0be5-7591-b8d2-f27233e607be'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','G0FBPW_9JLCBqam-eJ5cI_vvfU33tZF1RHJJkhJPOJ8','01a2e9b1-0eec-75cd-939d-e58849e0f9cf','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','G0FBPW_9JLCBqam-eJ5cI_vvfU33tZF1RHJJkhJPOJ8','01a2e9b1-0eec-75cd-939d-eb5a20768eb5','01a2e9b1-0c45-75cd-92e2-15557b49ffc7'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','G0FBPW_9JLCBqam-eJ5cI_vvfU33tZF1RHJJkhJPOJ8','01a2e9b1-0eec-75cd-939d-ec93c3d27e81','01a2e9b1-0c94-76b8-9e58-d4ece1ec4df9'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','G0FBPW_9JLCBqam-eJ5cI_vvfU33tZF1RHJJkhJPOJ8','01a2e9b1-0eec-75cd-939d-f172d617678d','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','G0FBPW_9JLCBqam-eJ5cI_vvfU33tZF1RHJJkhJPOJ8','01a2e9b1-0eec-75cd-939d-f4c0ce74eb8c','01a2e9b1-0be5-7591-b8d2-f27233e607be'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','Sjy_DL4ocIRCD4ti7tofdX5VllZTh7p8WldmeVEfKis','01a2e9b1-0eec-75cd-939d-e58849e0f9cf','01a2e9b1-0ba2-7235-b9c9-6dd57967665b'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','Sjy_DL4ocIRCD4ti7tofdX5VllZTh7p8WldmeVEfKis','01a2e9b1-0eec-75cd-939d-eb5a20768eb5','01a2e9b1-0c1a-7729-921b-07f6ac613566'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','Sjy_DL4ocIRCD4ti7tofdX5VllZTh7p8WldmeVEfKis','01a2e9b1-0eec-75cd-939d-ec93c3d27e81','01a2e9b1-0cb7-76f9-a5c8-44b7b054af5f'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','Sjy_DL4ocIRCD4ti7tofdX5VllZTh7p8WldmeVEfKis','01a2e9b1-0eec-75cd-939d-f172d617678d','01a2e9b1-0b57-7326-b519-fb3bb242685f'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','Sjy_DL4ocIRCD4ti7tofdX5VllZTh7p8WldmeVEfKis','01a2e9b1-0eec-75cd-939d-f4c0ce74eb8c','01a2e9b1-0c1a-7729-921b-07f6ac613566'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','ajveAUKajY4gLc3GDzJi3c7Q4W5MB9jiPoOZznkXt7w','01a2e9b1-0eec-75cd-939d-e58849e0f9cf','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','ajveAUKajY4gLc3GDzJi3c7Q4W5MB9jiPoOZznkXt7w','01a2e9b1-0eec-75cd-939d-eb5a20768eb5','01a2e9b1-0c66-771f-81dd-3de2b5d000f1'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','ajveAUKajY4gLc3GDzJi3c7Q4W5MB9jiPoOZznkXt7w','01a2e9b1-0eec-75cd-939d-ec93c3d27e81','01a2e9b1-0ca8-74be-b550-a7c50a1f83e8'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','ajveAUKajY4gLc3GDzJi3c7Q4W5MB9jiPoOZznkXt7w','01a2e9b1-0eec-75cd-939d-f172d617678d','01a2e9b1-0cfc-7318-8a59-9821656a61d7'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','ekzxzkrBXnKXR7KCnOb038o_e1Gi40XmafmW_RugoHc','01a2e9b1-0eec-75cd-939d-eb5a20768eb5','01a2e9b1-0c1a-7729-921b-07f6ac613566'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','ekzxzkrBXnKXR7KCnOb038o_e1Gi40XmafmW_RugoHc','01a2e9b1-0eec-75cd-939d-ec93c3d27e81','01a2e9b1-0cb7-76f9-a5c8-44b7b054af5f'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','ekzxzkrBXnKXR7KCnOb038o_e1Gi40XmafmW_RugoHc','01a2e9b1-0eec-75cd-939d-f172d617678d','01a2e9b1-0cfc-7318-8a59-9821656a61d7'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','ekzxzkrBXnKXR7KCnOb038o_e1Gi40XmafmW_RugoHc','01a2e9b1-0eec-75cd-939d-f4c0ce74eb8c','01a2e9b1-0c1a-7729-921b-07f6ac613566'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','g4feDPi-4aLdunsJp3geZqSTFEUB9OPouVhZ6I8batg','01a2e9b1-0eec-75cd-939d-e58849e0f9cf','01a2e9b1-0bcc-727a-99b9-345207d5e97b'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','g4feDPi-4aLdunsJp3geZqSTFEUB9OPouVhZ6I8batg','01a2e9b1-0eec-75cd-939d-eb5a20768eb5','01a2e9b1-0c1a-7729-921b-07f6ac613566'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','g4feDPi-4aLdunsJp3geZqSTFEUB9OPouVhZ6I8batg','01a2e9b1-0eec-75cd-939d-ec93c3d27e81','01a2e9b1-0ccb-753b-a00e-74ba733dcf1a'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','g4feDPi-4aLdunsJp3geZqSTFEUB9OPouVhZ6I8batg','01a2e9b1-0eec-75cd-939d-f172d617678d','01a2e9b1-0b57-7326-b519-fb3bb242685f'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','g4feDPi-4aLdunsJp3geZqSTFEUB9OPouVhZ6I8batg','01a2e9b1-0eec-75cd-939d-f4c0ce74eb8c','01a2e9b1-0bcc-727a-99b9-345207d5e97b'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','iqBQOfjPGdJqNMwWC2YWUwD1xAvJ-Sm_f_gGgo0J2Yk','01a2e9b1-0eec-75cd-939d-e58849e0f9cf','01a2e9b1-0be5-7591-b8d2-f27233e607be'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','iqBQOfjPGdJqNMwWC2YWUwD1xAvJ-Sm_f_gGgo0J2Yk','01a2e9b1-0eec-75cd-939d-eb5a20768eb5','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','iqBQOfjPGdJqNMwWC2YWUwD1xAvJ-Sm_f_gGgo0J2Yk','01a2e9b1-0eec-75cd-939d-ec93c3d27e81','01a2e9b1-0c94-76b8-9e58-d4ece1ec4df9'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','iqBQOfjPGdJqNMwWC2YWUwD1xAvJ-Sm_f_gGgo0J2Yk','01a2e9b1-0eec-75cd-939d-f172d617678d','01a2e9b1-0b0a-73fa-8bd1-602779ceb2d9'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','iqBQOfjPGdJqNMwWC2YWUwD1xAvJ-Sm_f_gGgo0J2Yk','01a2e9b1-0eec-75cd-939d-f4c0ce74eb8c','01a2e9b1-0be5-7591-b8d2-f27233e607be'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','nY08NKH-Lzu23Wim6S4SXwF33gnfuIURArHdEP1FNzc','01a2e9b1-0eec-75cd-939d-e58849e0f9cf','01a2e9b1-0be5-7591-b8d2-f27233e607be'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','nY08NKH-Lzu23Wim6S4SXwF33gnfuIURArHdEP1FNzc','01a2e9b1-0eec-75cd-939d-eb5a20768eb5','01a2e9b1-0c1a-7729-921b-07f6ac613566'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','nY08NKH-Lzu23Wim6S4SXwF33gnfuIURArHdEP1FNzc','01a2e9b1-0eec-75cd-939d-ec93c3d27e81','01a2e9b1-0ca8-74be-b550-a7c50a1f83e8'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','nY08NKH-Lzu23Wim6S4SXwF33gnfuIURArHdEP1FNzc','01a2e9b1-0eec-75cd-939d-f172d617678d','01a2e9b1-0cfc-7318-8a59-9821656a61d7'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','nY08NKH-Lzu23Wim6S4SXwF33gnfuIURArHdEP1FNzc','01a2e9b1-0eec-75cd-939d-f4c0ce74eb8c','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','pCBJ8_-r5RQA8MlXdMtl7QJtoRnjTOcCoD-NsDA4Pxc','01a2e9b1-0eec-75cd-939d-e58849e0f9cf','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','pCBJ8_-r5RQA8MlXdMtl7QJtoRnjTOcCoD-NsDA4Pxc','01a2e9b1-0eec-75cd-939d-ec93c3d27e81','01a2e9b1-0ca8-74be-b550-a7c50a1f83e8'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','pCBJ8_-r5RQA8MlXdMtl7QJtoRnjTOcCoD-NsDA4Pxc','01a2e9b1-0eec-75cd-939d-f172d617678d','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','pCBJ8_-r5RQA8MlXdMtl7QJtoRnjTOcCoD-NsDA4Pxc','01a2e9b1-0eec-75cd-939d-f4c0ce74eb8c','01a2e9b1-0bcc-727a-99b9-345207d5e97b'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','q0Y-HEAvA7RJZUV9G_ALQjLz71PlBZ6pQHx6EbblIBI','01a2e9b1-0eec-75cd-939d-eb5a20768eb5','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','q0Y-HEAvA7RJZUV9G_ALQjLz71PlBZ6pQHx6EbblIBI','01a2e9b1-0eec-75cd-939d-ec93c3d27e81','01a2e9b1-0c94-76b8-9e58-d4ece1ec4df9'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','q0Y-HEAvA7RJZUV9G_ALQjLz71PlBZ6pQHx6EbblIBI','01a2e9b1-0eec-75cd-939d-f172d617678d','01a2e9b1-0b0a-73fa-8bd1-602779ceb2d9'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','q0Y-HEAvA7RJZUV9G_ALQjLz71PlBZ6pQHx6EbblIBI','01a2e9b1-0eec-75cd-939d-f4c0ce74eb8c','01a2e9b1-0bcc-727a-99b9-345207d5e97b'),
('01a2e9b1-106d-7208-ac3e-3e4bd9d1ba3e','95zPtkmvTsoxzc93Q4fvKC1jKMMT4nghjmz2RHy86Z0','motto','01a2e9b1-0fa6-72dc-ba46-30793f2e1f08'),
('01a2e9b1-106d-7208-ac3e-3e4bd9d1ba3e','CkZaE3ZmN220V7-9F73DEuiMqXUnpjGBE2PVC4wFBIA','motto','01a2e9b1-0fbd-70b0-97e5-d31a8a16e616'),
('01a2e9b1-106d-7208-ac3e-3e4bd9d1ba3e','E-JV29yNO_SD2bE09GTIdTLOYfpxnvixRcyaOwSWHks','motto','01a2e9b1-0fa6-72dc-ba46-30793f2e1f08'),
('01a2e9b1-106d-7208-ac3e-3e4bd9d1ba3e','Mg_MKOGC15uyAeJ2A7rhraw65_ZwlTOdpWg7m-BjYUQ','motto','01a2e9b1-0fe1-7153-b57a-01de98eedb88'),
('01a2e9b1-106d-7208-ac3e-3e4bd9d1ba3e','NKOjcswUUs4dEJ5seqAbxQM7YyW-SCE3NfQEoDXc-6o','motto','01a2e9b1-0fa6-72dc-ba46-30793f2e1f08'),
('01a2e9b1-106d-7208-ac3e-3e4bd9d1ba3e','Qp_LC9FQFHJ4A1Zo47t1y93Y_5hlyryJ2YgjV_3b3iI','motto','01a2e9b1-0f56-77fa-86a4-44a2fcd9df89'),
('01a2e9b1-106d-7208-ac3e-3e4bd9d1ba3e','Yqgo881hDlBYDAw7_Ogby33Di5MdUykr2iu-s0-xxJc','motto','01a2e9b1-0fbd-70b0-97e5-d31a8a16e616'),
('01a2e9b1-106d-7208-ac3e-3e4bd9d1ba3e','gKh0yIeIhRMZ8IhOTDXqmHGRm86l_rxTuyR0ptlZ2v8','motto','01a2e9b1-0f56-77fa-86a4-44a2fcd9df89'),
('01a2e9b1-106d-7208-ac3e-3e4bd9d1ba3e','qXwb9S0UJogl5Wpt4Ic-xQGit6mis9vkHXXYFda4vkI','motto','01a2e9b1-0f56-77fa-86a4-44a2fcd9df89'),
('01a2e9b1-106d-7208-ac3e-3e4bd9d1ba3e','ywWdbO3LQGEtm1vO2CrBhadfO0B-EiaZBT8Opeqja3Q','motto','01a2e9b1-0f56-77fa-86a4-44a2fcd9df89');
insert into "voterReceipts" values
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b'),
('01a2e9b1-106d-7208-ac3e-3e4bd9d1ba3e','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','01a2e9b1-0ba2-7235-b9c9-6dd57967665b'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','01a2e9b1-0ba2-7235-b9c9-6dd57967665b'),
('01a2e9b1-106d-7208-ac3e-3e4bd9d1ba3e','01a2e9b1-0ba2-7235-b9c9-6dd57967665b'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','01a2e9b1-0bcc-727a-99b9-345207d5e97b'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','01a2e9b1-0bcc-727a-99b9-345207d5e97b'),
('01a2e9b1-106d-7208-ac3e-3e4bd9d1ba3e','01a2e9b1-0bcc-727a-99b9-345207d5e97b'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','01a2e9b1-0be5-7591-b8d2-f27233e607be'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','01a2e9b1-0be5-7591-b8d2-f27233e607be'),
('01a2e9b1-106d-7208-ac3e-3e4bd9d1ba3e','01a2e9b1-0be5-7591-b8d2-f27233e607be'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','01a2e9b1-0bff-705e-a6d0-f84bdaf10c85'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','01a2e9b1-0bff-705e-a6d0-f84bdaf10c85'),
('01a2e9b1-106d-7208-ac3e-3e4bd9d1ba3e','01a2e9b1-0bff-705e-a6d0-f84bdaf10c85'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','01a2e9b1-0c1a-7729-921b-07f6ac613566'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','01a2e9b1-0c1a-7729-921b-07f6ac613566'),
('01a2e9b1-106d-7208-ac3e-3e4bd9d1ba3e','01a2e9b1-0c1a-7729-921b-07f6ac613566'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8'),
('01a2e9b1-106d-7208-ac3e-3e4bd9d1ba3e','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','01a2e9b1-0c45-75cd-92e2-15557b49ffc7'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','01a2e9b1-0c45-75cd-92e2-15557b49ffc7'),
('01a2e9b1-106d-7208-ac3e-3e4bd9d1ba3e','01a2e9b1-0c45-75cd-92e2-15557b49ffc7'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','01a2e9b1-0c66-771f-81dd-3de2b5d000f1'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','01a2e9b1-0c66-771f-81dd-3de2b5d000f1'),
('01a2e9b1-106d-7208-ac3e-3e4bd9d1ba3e','01a2e9b1-0c66-771f-81dd-3de2b5d000f1'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','01a2e9b1-0c80-7471-9317-a0ad7d3c9f61'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','01a2e9b1-0c80-7471-9317-a0ad7d3c9f61'),
('01a2e9b1-106d-7208-ac3e-3e4bd9d1ba3e','01a2e9b1-0c80-7471-9317-a0ad7d3c9f61'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','01a2e9b1-0c94-76b8-9e58-d4ece1ec4df9'),
('01a2e9b1-0eec-75cd-939d-f8f16e6e789f','01a2e9b1-0c94-76b8-9e58-d4ece1ec4df9'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','01a2e9b1-0ca8-74be-b550-a7c50a1f83e8'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','01a2e9b1-0cb7-76f9-a5c8-44b7b054af5f'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','01a2e9b1-0ccb-753b-a00e-74ba733dcf1a'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','01a2e9b1-0ce0-71ca-be8a-98b9e4701cef'),
('01a2e9b1-0e51-73ac-82c1-6dce11d90d0b','01a2e9b1-0cfc-7318-8a59-9821656a61d7');
insert into "ideas" values
('01a2e9b1-0f56-77fa-86a4-44a2fcd9df89','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0bcc-727a-99b9-345207d5e97b','ABIkalypse','Nach uns die Stille. Vor uns die Welt.','abikalypse','de-abikalypse',NULL,0,1,'2027-01-06T06:30:24.853Z'),
('01a2e9b1-0fa6-72dc-ba46-30793f2e1f08','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0be5-7591-b8d2-f27233e607be','ABI Vegas','Mit schlechten Karten den Jackpot geknackt.','abivegas','de-abi-vegas',NULL,0,1,'2027-01-06T06:30:24.934Z'),
('01a2e9b1-0fbd-70b0-97e5-d31a8a16e616','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0bff-705e-a6d0-f84bdaf10c85','Out of Office','We will not be replying on our return.','outofoffice',NULL,NULL,0,1,'2027-01-06T06:30:24.956Z'),
('01a2e9b1-0fe1-7153-b57a-01de98eedb88','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c1a-7729-921b-07f6ac613566','The Last Episode','No cliffhanger. Everybody makes it.','thelastepisode','en-the-last-episode',NULL,0,1,'2027-01-06T06:30:24.993Z'),
('01a2e9b1-0ffe-7190-88b6-c270bb2ae7e3','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8','Gone Like the Wi-Fi','Never really connected.','gonelikethewi-fi',NULL,NULL,0,0,'2027-01-06T06:30:25.022Z'),
('01a2e9b1-100e-711c-9d61-21ef902f43e0','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c45-75cd-92e2-15557b49ffc7','Mission: Passable','This knowledge will self-destruct in five seconds.','mission:passable','en-mission-passable',NULL,0,0,'2027-01-06T06:30:25.038Z'),
('01a2e9b1-101c-721c-a2bc-cfe73004d064','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c66-771f-81dd-3de2b5d000f1','Gone like the school WiFi','','goneliketheschoolwifi',NULL,NULL,0,0,'2027-01-06T06:30:25.052Z'),
('01a2e9b1-1028-72df-91fb-061910d3e437','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0b57-7326-b519-fb3bb242685f','Parkour','Über jede Hürde am Gymnasium am Park.','parkour',NULL,NULL,0,0,'2027-01-06T06:30:25.064Z'),
('01a2e9b1-103f-7192-b9d5-ae10004244ab','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c94-76b8-9e58-d4ece1ec4df9','Seas the Day','We finally rose above C level.','seastheday','en-seas-the-day',NULL,0,0,'2027-01-06T06:30:25.086Z');
insert into "ideaLikes" values
('01a2e9b1-0f56-77fa-86a4-44a2fcd9df89','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b'),
('01a2e9b1-0f56-77fa-86a4-44a2fcd9df89','01a2e9b1-0ba2-7235-b9c9-6dd57967665b'),
('01a2e9b1-0f56-77fa-86a4-44a2fcd9df89','01a2e9b1-0bcc-727a-99b9-345207d5e97b'),
('01a2e9b1-0f56-77fa-86a4-44a2fcd9df89','01a2e9b1-0be5-7591-b8d2-f27233e607be'),
('01a2e9b1-0f56-77fa-86a4-44a2fcd9df89','01a2e9b1-0bff-705e-a6d0-f84bdaf10c85'),
('01a2e9b1-0f56-77fa-86a4-44a2fcd9df89','01a2e9b1-0c1a-7729-921b-07f6ac613566'),
('01a2e9b1-0f56-77fa-86a4-44a2fcd9df89','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8'),
('01a2e9b1-0f56-77fa-86a4-44a2fcd9df89','01a2e9b1-0c45-75cd-92e2-15557b49ffc7'),
('01a2e9b1-0f56-77fa-86a4-44a2fcd9df89','01a2e9b1-0c66-771f-81dd-3de2b5d000f1'),
('01a2e9b1-0f56-77fa-86a4-44a2fcd9df89','01a2e9b1-0c80-7471-9317-a0ad7d3c9f61'),
('01a2e9b1-0f56-77fa-86a4-44a2fcd9df89','01a2e9b1-0c94-76b8-9e58-d4ece1ec4df9'),
('01a2e9b1-0f56-77fa-86a4-44a2fcd9df89','01a2e9b1-0ca8-74be-b550-a7c50a1f83e8'),
('01a2e9b1-0fa6-72dc-ba46-30793f2e1f08','01a2e9b1-0ba2-7235-b9c9-6dd57967665b'),
('01a2e9b1-0fa6-72dc-ba46-30793f2e1f08','01a2e9b1-0bcc-727a-99b9-345207d5e97b'),
('01a2e9b1-0fa6-72dc-ba46-30793f2e1f08','01a2e9b1-0be5-7591-b8d2-f27233e607be'),
('01a2e9b1-0fa6-72dc-ba46-30793f2e1f08','01a2e9b1-0bff-705e-a6d0-f84bdaf10c85'),
('01a2e9b1-0fa6-72dc-ba46-30793f2e1f08','01a2e9b1-0c1a-7729-921b-07f6ac613566'),
('01a2e9b1-0fa6-72dc-ba46-30793f2e1f08','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8'),
('01a2e9b1-0fa6-72dc-ba46-30793f2e1f08','01a2e9b1-0c45-75cd-92e2-15557b49ffc7'),
('01a2e9b1-0fa6-72dc-ba46-30793f2e1f08','01a2e9b1-0c66-771f-81dd-3de2b5d000f1'),
('01a2e9b1-0fa6-72dc-ba46-30793f2e1f08','01a2e9b1-0c80-7471-9317-a0ad7d3c9f61'),
('01a2e9b1-0fa6-72dc-ba46-30793f2e1f08','01a2e9b1-0c94-76b8-9e58-d4ece1ec4df9'),
('01a2e9b1-0fbd-70b0-97e5-d31a8a16e616','01a2e9b1-0bcc-727a-99b9-345207d5e97b'),
('01a2e9b1-0fbd-70b0-97e5-d31a8a16e616','01a2e9b1-0be5-7591-b8d2-f27233e607be'),
('01a2e9b1-0fbd-70b0-97e5-d31a8a16e616','01a2e9b1-0bff-705e-a6d0-f84bdaf10c85'),
('01a2e9b1-0fbd-70b0-97e5-d31a8a16e616','01a2e9b1-0c1a-7729-921b-07f6ac613566'),
('01a2e9b1-0fbd-70b0-97e5-d31a8a16e616','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8'),
('01a2e9b1-0fbd-70b0-97e5-d31a8a16e616','01a2e9b1-0c45-75cd-92e2-15557b49ffc7'),
('01a2e9b1-0fbd-70b0-97e5-d31a8a16e616','01a2e9b1-0c66-771f-81dd-3de2b5d000f1'),
('01a2e9b1-0fbd-70b0-97e5-d31a8a16e616','01a2e9b1-0c80-7471-9317-a0ad7d3c9f61'),
('01a2e9b1-0fbd-70b0-97e5-d31a8a16e616','01a2e9b1-0c94-76b8-9e58-d4ece1ec4df9'),
('01a2e9b1-0fe1-7153-b57a-01de98eedb88','01a2e9b1-0be5-7591-b8d2-f27233e607be'),
('01a2e9b1-0fe1-7153-b57a-01de98eedb88','01a2e9b1-0bff-705e-a6d0-f84bdaf10c85'),
('01a2e9b1-0fe1-7153-b57a-01de98eedb88','01a2e9b1-0c1a-7729-921b-07f6ac613566'),
('01a2e9b1-0fe1-7153-b57a-01de98eedb88','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8'),
('01a2e9b1-0fe1-7153-b57a-01de98eedb88','01a2e9b1-0c45-75cd-92e2-15557b49ffc7'),
('01a2e9b1-0fe1-7153-b57a-01de98eedb88','01a2e9b1-0c66-771f-81dd-3de2b5d000f1'),
('01a2e9b1-0fe1-7153-b57a-01de98eedb88','01a2e9b1-0c80-7471-9317-a0ad7d3c9f61'),
('01a2e9b1-0ffe-7190-88b6-c270bb2ae7e3','01a2e9b1-0bff-705e-a6d0-f84bdaf10c85'),
('01a2e9b1-0ffe-7190-88b6-c270bb2ae7e3','01a2e9b1-0c1a-7729-921b-07f6ac613566'),
('01a2e9b1-0ffe-7190-88b6-c270bb2ae7e3','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8'),
('01a2e9b1-0ffe-7190-88b6-c270bb2ae7e3','01a2e9b1-0c45-75cd-92e2-15557b49ffc7'),
('01a2e9b1-0ffe-7190-88b6-c270bb2ae7e3','01a2e9b1-0c66-771f-81dd-3de2b5d000f1'),
('01a2e9b1-100e-711c-9d61-21ef902f43e0','01a2e9b1-0c1a-7729-921b-07f6ac613566'),
('01a2e9b1-100e-711c-9d61-21ef902f43e0','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8'),
('01a2e9b1-100e-711c-9d61-21ef902f43e0','01a2e9b1-0c45-75cd-92e2-15557b49ffc7'),
('01a2e9b1-101c-721c-a2bc-cfe73004d064','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8'),
('01a2e9b1-101c-721c-a2bc-cfe73004d064','01a2e9b1-0c45-75cd-92e2-15557b49ffc7'),
('01a2e9b1-1028-72df-91fb-061910d3e437','01a2e9b1-0c45-75cd-92e2-15557b49ffc7');
insert into "mottoVotes" values
('01a2e9b1-106d-7208-ac3e-3e4bd9d1ba3e','01a2e9b1-0b25-738c-a0ca-7acc7beec093','[{"id":"01a2e9b1-0fa6-72dc-ba46-30793f2e1f08","text":"ABI Vegas","subline":"Mit schlechten Karten den Jackpot geknackt."},{"id":"01a2e9b1-0f56-77fa-86a4-44a2fcd9df89","text":"ABIkalypse","subline":"Nach uns die Stille. Vor uns die Welt."},{"id":"01a2e9b1-0fbd-70b0-97e5-d31a8a16e616","text":"Out of Office","subline":"We will not be replying on our return."},{"id":"01a2e9b1-0fe1-7153-b57a-01de98eedb88","text":"The Last Episode","subline":"No cliffhanger. Everybody makes it."}]',0);
insert into "albums" values
('01a2e9b1-10b6-7209-afa5-de9b9423cb5a','01a2e9b1-0b25-738c-a0ca-7acc7beec093','Sports day','01a2e9b1-0b0a-73fa-8bd1-602779ceb2d9'),
('01a2e9b1-132f-74ec-9096-f37548b78d03','01a2e9b1-0b25-738c-a0ca-7acc7beec093','Class trip to Lake Garda','01a2e9b1-0b0a-73fa-8bd1-602779ceb2d9'),
('01a2e9b1-15d5-770b-8852-6bbc236372c5','01a2e9b1-0b25-738c-a0ca-7acc7beec093','Last week of school','01a2e9b1-0b0a-73fa-8bd1-602779ceb2d9');
insert into "photos" values
('01a2e9b1-115c-712c-b44e-83011d6d5534','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0b57-7326-b519-fb3bb242685f','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-115c-712c-b44e-83011d6d5534',37023,'jpeg','01a2e9b1-10b6-7209-afa5-de9b9423cb5a',NULL,800,600,NULL),
('01a2e9b1-1253-706b-8638-ec0d8bc43f41','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0ba2-7235-b9c9-6dd57967665b','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-1253-706b-8638-ec0d8bc43f41',44371,'jpeg','01a2e9b1-10b6-7209-afa5-de9b9423cb5a',NULL,800,600,NULL),
('01a2e9b1-12ae-77ee-89d3-1739734e4d92','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0bcc-727a-99b9-345207d5e97b','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-12ae-77ee-89d3-1739734e4d92',48080,'jpeg','01a2e9b1-10b6-7209-afa5-de9b9423cb5a',NULL,800,600,NULL),
('01a2e9b1-1301-769c-b07b-377a2472b4c8','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0be5-7591-b8d2-f27233e607be','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-1301-769c-b07b-377a2472b4c8',39360,'jpeg','01a2e9b1-10b6-7209-afa5-de9b9423cb5a',NULL,800,600,NULL),
('01a2e9b1-1352-743e-8ae1-0650d8b6c0fd','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0b57-7326-b519-fb3bb242685f','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-1352-743e-8ae1-0650d8b6c0fd',37517,'jpeg','01a2e9b1-132f-74ec-9096-f37548b78d03',NULL,800,600,NULL),
('01a2e9b1-13a9-716d-bea8-d518dfcf83e8','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c1a-7729-921b-07f6ac613566','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-13a9-716d-bea8-d518dfcf83e8',46218,'jpeg','01a2e9b1-132f-74ec-9096-f37548b78d03',NULL,800,600,NULL),
('01a2e9b1-1400-736e-8469-c52aa254b715','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-1400-736e-8469-c52aa254b715',40378,'jpeg','01a2e9b1-132f-74ec-9096-f37548b78d03',NULL,800,600,NULL),
('01a2e9b1-1457-729c-8012-783bda2476a7','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c45-75cd-92e2-15557b49ffc7','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-1457-729c-8012-783bda2476a7',47666,'jpeg','01a2e9b1-132f-74ec-9096-f37548b78d03',NULL,800,600,NULL),
('01a2e9b1-14b2-77a3-94d0-ae04d046040d','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0b57-7326-b519-fb3bb242685f','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-14b2-77a3-94d0-ae04d046040d',43027,'jpeg','01a2e9b1-132f-74ec-9096-f37548b78d03',NULL,800,600,NULL),
('01a2e9b1-14f3-7158-bbd0-adc20c8b878c','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c80-7471-9317-a0ad7d3c9f61','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-14f3-7158-bbd0-adc20c8b878c',36035,'jpeg','01a2e9b1-132f-74ec-9096-f37548b78d03',NULL,800,600,NULL),
('01a2e9b1-153c-768a-afdb-f89490b8826c','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c94-76b8-9e58-d4ece1ec4df9','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-153c-768a-afdb-f89490b8826c',40644,'jpeg','01a2e9b1-132f-74ec-9096-f37548b78d03',NULL,800,600,NULL),
('01a2e9b1-1586-70ec-9e22-fe978be6284c','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0ca8-74be-b550-a7c50a1f83e8','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-1586-70ec-9e22-fe978be6284c',47062,'jpeg','01a2e9b1-132f-74ec-9096-f37548b78d03',NULL,800,600,NULL),
('01a2e9b1-15fe-70e9-b458-800d2e673b13','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0b57-7326-b519-fb3bb242685f','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-15fe-70e9-b458-800d2e673b13',43526,'jpeg','01a2e9b1-15d5-770b-8852-6bbc236372c5',NULL,800,600,NULL),
('01a2e9b1-1652-776e-ba8c-d6e38fb1342b','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0ccb-753b-a00e-74ba733dcf1a','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-1652-776e-ba8c-d6e38fb1342b',43315,'jpeg','01a2e9b1-15d5-770b-8852-6bbc236372c5',NULL,800,600,NULL),
('01a2e9b1-16a1-7521-b868-ec8942aba57b','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0ce0-71ca-be8a-98b9e4701cef','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-16a1-7521-b868-ec8942aba57b',39977,'jpeg','01a2e9b1-15d5-770b-8852-6bbc236372c5',NULL,800,600,NULL),
('01a2e9b1-16e9-75f6-bdf5-b6d876af3a61','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0cfc-7318-8a59-9821656a61d7','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-16e9-75f6-bdf5-b6d876af3a61',39274,'jpeg','01a2e9b1-15d5-770b-8852-6bbc236372c5',NULL,800,600,NULL),
('01a2e9b1-1729-77be-9b3b-6a26da123ce3','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0b57-7326-b519-fb3bb242685f','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-1729-77be-9b3b-6a26da123ce3',43927,'jpeg','01a2e9b1-15d5-770b-8852-6bbc236372c5',NULL,800,600,NULL),
('01a2e9b1-177d-739e-976c-424235276d5a','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0ba2-7235-b9c9-6dd57967665b','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-177d-739e-976c-424235276d5a',51453,'jpeg','01a2e9b1-15d5-770b-8852-6bbc236372c5',NULL,800,600,NULL),
('01a2e9b1-1812-738a-9933-b895136cff97','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-1812-738a-9933-b895136cff97',22620,'jpeg',NULL,NULL,600,600,'01a2e9b1-183e-7577-b2e8-5766f69a4a58'),
('01a2e9b1-1864-776b-9dfb-b7646cc951a3','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-1864-776b-9dfb-b7646cc951a3',37023,'jpeg',NULL,NULL,800,600,'01a2e9b1-183e-7577-b2e8-5766f69a4a58'),
('01a2e9b1-18a6-728c-8544-ee21fc598cc0','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0ba2-7235-b9c9-6dd57967665b','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-18a6-728c-8544-ee21fc598cc0',25163,'jpeg',NULL,NULL,600,600,'01a2e9b1-18cd-731d-a299-5c470a37ebf0'),
('01a2e9b1-18f4-769d-b160-f1503561ce81','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0bcc-727a-99b9-345207d5e97b','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-18f4-769d-b160-f1503561ce81',21240,'jpeg',NULL,NULL,600,600,'01a2e9b1-191b-7609-9ee6-3543562de5a2'),
('01a2e9b1-194d-74df-a7fa-05ae4b53cb3c','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0be5-7591-b8d2-f27233e607be','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-194d-74df-a7fa-05ae4b53cb3c',24080,'jpeg',NULL,NULL,600,600,'01a2e9b1-196f-718e-973c-ca97605229a4'),
('01a2e9b1-1992-776d-ac27-d5ce7e944717','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0bff-705e-a6d0-f84bdaf10c85','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-1992-776d-ac27-d5ce7e944717',21878,'jpeg',NULL,NULL,600,600,'01a2e9b1-19bf-75c3-bd2a-b5613db78773'),
('01a2e9b1-19da-7745-98e8-82c8a3ad68d4','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0bff-705e-a6d0-f84bdaf10c85','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-19da-7745-98e8-82c8a3ad68d4',37517,'jpeg',NULL,NULL,800,600,'01a2e9b1-19bf-75c3-bd2a-b5613db78773'),
('01a2e9b1-1a31-7608-9977-80c43195fc5b','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c1a-7729-921b-07f6ac613566','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-1a31-7608-9977-80c43195fc5b',26016,'jpeg',NULL,NULL,600,600,'01a2e9b1-1a53-7689-a77f-1a55be36af66'),
('01a2e9b1-1a8a-73ab-bffa-62bf05166a05','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-1a8a-73ab-bffa-62bf05166a05',22713,'jpeg',NULL,NULL,600,600,'01a2e9b1-1aa7-7279-945f-34d03d91c37c'),
('01a2e9b1-1abd-7429-9c32-f3d6a9765455','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c45-75cd-92e2-15557b49ffc7','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-1abd-7429-9c32-f3d6a9765455',25040,'jpeg',NULL,NULL,600,600,'01a2e9b1-1ae6-7498-92d6-901089c564c3'),
('01a2e9b1-1b08-75e4-adc8-0f6cfb354c2e','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c66-771f-81dd-3de2b5d000f1','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-1b08-75e4-adc8-0f6cfb354c2e',22390,'jpeg',NULL,NULL,600,600,'01a2e9b1-1b2b-76da-b520-fcfe856b47c8'),
('01a2e9b1-1b44-76e0-939e-2f50985b968d','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c66-771f-81dd-3de2b5d000f1','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-1b44-76e0-939e-2f50985b968d',43027,'jpeg',NULL,NULL,800,600,'01a2e9b1-1b2b-76da-b520-fcfe856b47c8'),
('01a2e9b1-1bac-7495-825c-ea65808ed2cb','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c80-7471-9317-a0ad7d3c9f61','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-1bac-7495-825c-ea65808ed2cb',22343,'jpeg',NULL,NULL,600,600,'01a2e9b1-1bcf-777f-9d01-5958ef9e9734'),
('01a2e9b1-1be4-75ad-afd6-95194aefecf3','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c94-76b8-9e58-d4ece1ec4df9','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-1be4-75ad-afd6-95194aefecf3',22790,'jpeg',NULL,NULL,600,600,'01a2e9b1-1c19-77fa-b747-55e76b81d7fd');
insert into "files" values
('01a2e9b1-17d5-751e-995b-0a34ef1748da','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0b57-7326-b519-fb3bb242685f','01a2e9b1-0b25-738c-a0ca-7acc7beec093/01a2e9b1-17d5-751e-995b-0a34ef1748da',63,'txt','Drama club.txt','2027-01-06T06:30:27.037Z');
insert into "texts" values
('01a2e9b1-17b1-73e3-b494-2fabd81a58af','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b','Advanced maths with Mr Lindner','courseReport','Fourteen of us signed up, and on good days nine of us were awake.

We learned that every proof is trivial, that chalk can be thrown with real accuracy, and that forgetting your calculator costs one cake. We ate very well in these two years.

Thank you for explaining integrals a fifth time without once looking at the clock.',NULL,'2027-01-06T06:30:26.992Z'),
('01a2e9b1-17c1-765f-8657-55ccc4d1e75a','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0be5-7591-b8d2-f27233e607be','Biology: two years, one surviving fern','courseReport','We began with twelve plants and high hopes. Gerald the fern has outlasted them all and will be repeating the year voluntarily.

Our finest hour was the pond excursion, on which Finn took the deepest water sample in the history of the school.',NULL,'2027-01-06T06:30:27.009Z'),
('01a2e9b1-17c9-720a-894c-145899a4221d','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8','The back row says goodbye','ownPage','Eight years, four classrooms, one radiator. To whoever inherits our seats: the window on the left opens if you lift it first.',NULL,'2027-01-06T06:30:27.017Z'),
('01a2e9b1-17e5-765f-a37b-27e92d6bafff','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0b57-7326-b519-fb3bb242685f','Drama club','ownPage',NULL,'01a2e9b1-17d5-751e-995b-0a34ef1748da','2027-01-06T06:30:27.044Z');
insert into "profileTemplates" values
('01a2e9b1-0b25-738c-a0ca-7acc7beec093','[{"key":"nickname","label":"Nickname","type":"short","required":false},{"key":"birthday","label":"Birthday","type":"date","required":true},{"key":"plans","label":"After school","type":"choice","required":true,"options":["University","Apprenticeship","Travelling","No idea yet"]},{"key":"memory","label":"What I will never forget","type":"long","required":true}]','[]',2);
insert into "profiles" values
('01a2e9b1-17f0-7388-a265-5d4429163e7f','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0b57-7326-b519-fb3bb242685f','{"nickname":"Mimi"}','draft','2027-01-06T06:30:27.054Z'),
('01a2e9b1-183e-7577-b2e8-5766f69a4a58','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b','{"nickname":"Leni","birthday":"1.1.2008","plans":"University","memory":"The night ferry on our class trip, and all of us singing to stay warm."}','submitted','2027-01-06T06:30:27.211Z'),
('01a2e9b1-18cd-731d-a299-5c470a37ebf0','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0ba2-7235-b9c9-6dd57967665b','{"nickname":"The other Lena","birthday":"12.6.2008","plans":"Apprenticeship","memory":"Getting Lena''s maths mark by mistake. Best week of my life."}','submitted','2027-01-06T06:30:27.287Z'),
('01a2e9b1-191b-7609-9ee6-3543562de5a2','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0bcc-727a-99b9-345207d5e97b','{"nickname":"Captain","birthday":"23.11.2008","plans":"Travelling","memory":"Scoring the winning goal against the teachers, and the test on the next day."}','submitted','2027-01-06T06:30:27.364Z'),
('01a2e9b1-196f-718e-973c-ca97605229a4','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0be5-7591-b8d2-f27233e607be','{"nickname":"Clari","birthday":"6.4.2008","plans":"No idea yet","memory":"Rehearsing until the caretaker switched the lights off."}','submitted','2027-01-06T06:30:27.453Z'),
('01a2e9b1-19bf-75c3-bd2a-b5613db78773','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0bff-705e-a6d0-f84bdaf10c85','{"nickname":"Pond Finn","birthday":"17.9.2008","plans":"University","memory":"The biology excursion. Nobody will let me forget it anyway."}','submitted','2027-01-06T06:30:27.596Z'),
('01a2e9b1-1a53-7689-a77f-1a55be36af66','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c1a-7729-921b-07f6ac613566','{"birthday":"28.2.2008","plans":"Apprenticeship","memory":"Our cake sale that sold out before the first break."}','submitted','2027-01-06T06:30:27.672Z'),
('01a2e9b1-1aa7-7279-945f-34d03d91c37c','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8','{"nickname":"Late Noah","birthday":"11.7.2008","plans":"Travelling","memory":"The one morning when I was on time and the lesson was cancelled."}','submitted','2027-01-06T06:30:27.756Z'),
('01a2e9b1-1ae6-7498-92d6-901089c564c3','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c45-75cd-92e2-15557b49ffc7','{"nickname":"Sofi","birthday":"22.12.2008","plans":"No idea yet","memory":"Translating the menu for forty hungry people at Lake Garda."}','submitted','2027-01-06T06:30:27.817Z'),
('01a2e9b1-1b2b-76da-b520-fcfe856b47c8','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c66-771f-81dd-3de2b5d000f1','{"birthday":"5.5.2008","plans":"University","memory":"My first day, when three people offered me the seat next to them."}','submitted','2027-01-06T06:30:27.972Z'),
('01a2e9b1-1bcf-777f-9d01-5958ef9e9734','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c80-7471-9317-a0ad7d3c9f61','{"nickname":"Eli","birthday":"16.10.2008","plans":"Apprenticeship","memory":"Free periods on the steps behind the gym."}','submitted','2027-01-06T06:30:28.052Z'),
('01a2e9b1-1c19-77fa-b747-55e76b81d7fd','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c94-76b8-9e58-d4ece1ec4df9','{"nickname":"Paule","birthday":"27.3.2008","plans":"Travelling","memory":"Setting off the fire alarm with a perfectly correct experiment."}','submitted','2027-01-06T06:30:28.129Z');
insert into "comments" values
('01a2e9b1-18dc-7468-9e6c-522488136f43','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-18cd-731d-a299-5c470a37ebf0','01a2e9b1-0bcc-727a-99b9-345207d5e97b','Always has a charger, never has a pen.','2027-01-06T06:30:27.292Z','2027-01-06T06:30:27.292Z'),
('01a2e9b1-192f-706a-871a-208ee3c9f869','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-191b-7609-9ee6-3543562de5a2','01a2e9b1-0be5-7591-b8d2-f27233e607be','The best laugh in the whole corridor. Never change!','2027-01-06T06:30:27.374Z','2027-01-06T06:30:27.374Z'),
('01a2e9b1-1938-72e9-a760-0ab7e6020033','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-191b-7609-9ee6-3543562de5a2','01a2e9b1-0bff-705e-a6d0-f84bdaf10c85','Thanks for eight years of sharing your lunch with me.','2027-01-06T06:30:27.384Z','2027-01-06T06:30:27.384Z'),
('01a2e9b1-1a15-7289-a321-5813d22ea620','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-19bf-75c3-bd2a-b5613db78773','01a2e9b1-0c1a-7729-921b-07f6ac613566','Without your notes, half of us would be repeating the year.','2027-01-06T06:30:27.605Z','2027-01-06T06:30:27.605Z'),
('01a2e9b1-1a60-7436-8bf0-54975edcc1fe','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-1a53-7689-a77f-1a55be36af66','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8','Always has a charger, never has a pen.','2027-01-06T06:30:27.680Z','2027-01-06T06:30:27.680Z'),
('01a2e9b1-1a6a-72dc-853d-37dee2e4a854','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-1a53-7689-a77f-1a55be36af66','01a2e9b1-0c45-75cd-92e2-15557b49ffc7','The best laugh in the whole corridor. Never change!','2027-01-06T06:30:27.690Z','2027-01-06T06:30:27.690Z'),
('01a2e9b1-1af3-7012-8624-d8c4154970ab','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-1ae6-7498-92d6-901089c564c3','01a2e9b1-0c66-771f-81dd-3de2b5d000f1','Thanks for eight years of sharing your lunch with me.','2027-01-06T06:30:27.827Z','2027-01-06T06:30:27.827Z'),
('01a2e9b1-1b8c-75a6-a436-17a1f04db6c5','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-1b2b-76da-b520-fcfe856b47c8','01a2e9b1-0c80-7471-9317-a0ad7d3c9f61','Without your notes, half of us would be repeating the year.','2027-01-06T06:30:27.980Z','2027-01-06T06:30:27.980Z'),
('01a2e9b1-1b90-70ee-83b1-ae700092256c','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-1b2b-76da-b520-fcfe856b47c8','01a2e9b1-0c94-76b8-9e58-d4ece1ec4df9','Always has a charger, never has a pen.','2027-01-06T06:30:27.984Z','2027-01-06T06:30:27.984Z'),
('01a2e9b1-1c2f-7449-bb08-3be2b7d3aef0','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-1c19-77fa-b747-55e76b81d7fd','01a2e9b1-0ca8-74be-b550-a7c50a1f83e8','The best laugh in the whole corridor. Never change!','2027-01-06T06:30:28.142Z','2027-01-06T06:30:28.142Z');
insert into "quotes" values
('01a2e9b1-1c37-756b-97c4-133acaaaa9a0','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0b57-7326-b519-fb3bb242685f','The proof is trivial. Give me the weekend.','Herr Brandt','Maths','2027-01-06T06:30:28.145Z'),
('01a2e9b1-1c51-71f8-ae03-221634b94b06','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b','If it starts to smoke, that is part of the plan. Open the windows anyway.','Frau Dr. Seidel','Chemistry','2027-01-06T06:30:28.177Z'),
('01a2e9b1-1c78-733e-a98d-a73479648261','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0ba2-7235-b9c9-6dd57967665b','Herr Krause: Why are you late?
Finn: You started before I got here.','Finn and Herr Krause','History','2027-01-06T06:30:28.216Z'),
('01a2e9b1-1c94-72cd-8101-7ccf212fb943','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0bcc-727a-99b9-345207d5e97b','I did read the book. Just not the inside.','Paul','German','2027-01-06T06:30:28.244Z'),
('01a2e9b1-1ca7-77ae-9281-5c3486c96c9b','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0be5-7591-b8d2-f27233e607be','Ten more laps, then we warm up.','Frau Okafor','Sport','2027-01-06T06:30:28.263Z'),
('01a2e9b1-1cb3-7525-b276-62f71bbc59fd','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0bff-705e-a6d0-f84bdaf10c85','Is this going to be in the exam, or is it just interesting?','Amira','Physics','2027-01-06T06:30:28.275Z'),
('01a2e9b1-1cc5-7078-a4bc-dcd7d5d8b222','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c1a-7729-921b-07f6ac613566','The projector and I have agreed to see other people.','Herr Brandt',NULL,'2027-01-06T06:30:28.293Z'),
('01a2e9b1-1cd4-76ca-85ba-54602c680074','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8','I''m not asleep, I''m listening with my forehead.','Noah','Philosophy','2027-01-06T06:30:28.308Z');
insert into "quoteLikes" values
('01a2e9b1-1c37-756b-97c4-133acaaaa9a0','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b'),
('01a2e9b1-1c37-756b-97c4-133acaaaa9a0','01a2e9b1-0ba2-7235-b9c9-6dd57967665b'),
('01a2e9b1-1c37-756b-97c4-133acaaaa9a0','01a2e9b1-0bcc-727a-99b9-345207d5e97b'),
('01a2e9b1-1c37-756b-97c4-133acaaaa9a0','01a2e9b1-0be5-7591-b8d2-f27233e607be'),
('01a2e9b1-1c37-756b-97c4-133acaaaa9a0','01a2e9b1-0bff-705e-a6d0-f84bdaf10c85'),
('01a2e9b1-1c37-756b-97c4-133acaaaa9a0','01a2e9b1-0c1a-7729-921b-07f6ac613566'),
('01a2e9b1-1c37-756b-97c4-133acaaaa9a0','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8'),
('01a2e9b1-1c37-756b-97c4-133acaaaa9a0','01a2e9b1-0c45-75cd-92e2-15557b49ffc7'),
('01a2e9b1-1c37-756b-97c4-133acaaaa9a0','01a2e9b1-0c66-771f-81dd-3de2b5d000f1'),
('01a2e9b1-1c37-756b-97c4-133acaaaa9a0','01a2e9b1-0c80-7471-9317-a0ad7d3c9f61'),
('01a2e9b1-1c37-756b-97c4-133acaaaa9a0','01a2e9b1-0c94-76b8-9e58-d4ece1ec4df9'),
('01a2e9b1-1c51-71f8-ae03-221634b94b06','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b'),
('01a2e9b1-1c51-71f8-ae03-221634b94b06','01a2e9b1-0ba2-7235-b9c9-6dd57967665b'),
('01a2e9b1-1c51-71f8-ae03-221634b94b06','01a2e9b1-0bcc-727a-99b9-345207d5e97b'),
('01a2e9b1-1c51-71f8-ae03-221634b94b06','01a2e9b1-0be5-7591-b8d2-f27233e607be'),
('01a2e9b1-1c51-71f8-ae03-221634b94b06','01a2e9b1-0bff-705e-a6d0-f84bdaf10c85'),
('01a2e9b1-1c51-71f8-ae03-221634b94b06','01a2e9b1-0c1a-7729-921b-07f6ac613566'),
('01a2e9b1-1c51-71f8-ae03-221634b94b06','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8'),
('01a2e9b1-1c51-71f8-ae03-221634b94b06','01a2e9b1-0c45-75cd-92e2-15557b49ffc7'),
('01a2e9b1-1c51-71f8-ae03-221634b94b06','01a2e9b1-0c66-771f-81dd-3de2b5d000f1'),
('01a2e9b1-1c51-71f8-ae03-221634b94b06','01a2e9b1-0c80-7471-9317-a0ad7d3c9f61'),
('01a2e9b1-1c51-71f8-ae03-221634b94b06','01a2e9b1-0c94-76b8-9e58-d4ece1ec4df9'),
('01a2e9b1-1c51-71f8-ae03-221634b94b06','01a2e9b1-0ca8-74be-b550-a7c50a1f83e8'),
('01a2e9b1-1c51-71f8-ae03-221634b94b06','01a2e9b1-0cb7-76f9-a5c8-44b7b054af5f'),
('01a2e9b1-1c51-71f8-ae03-221634b94b06','01a2e9b1-0ccb-753b-a00e-74ba733dcf1a'),
('01a2e9b1-1c78-733e-a98d-a73479648261','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b'),
('01a2e9b1-1c78-733e-a98d-a73479648261','01a2e9b1-0ba2-7235-b9c9-6dd57967665b'),
('01a2e9b1-1c78-733e-a98d-a73479648261','01a2e9b1-0bcc-727a-99b9-345207d5e97b'),
('01a2e9b1-1c78-733e-a98d-a73479648261','01a2e9b1-0be5-7591-b8d2-f27233e607be'),
('01a2e9b1-1c78-733e-a98d-a73479648261','01a2e9b1-0bff-705e-a6d0-f84bdaf10c85'),
('01a2e9b1-1c78-733e-a98d-a73479648261','01a2e9b1-0c1a-7729-921b-07f6ac613566'),
('01a2e9b1-1c78-733e-a98d-a73479648261','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8'),
('01a2e9b1-1c78-733e-a98d-a73479648261','01a2e9b1-0c45-75cd-92e2-15557b49ffc7'),
('01a2e9b1-1c78-733e-a98d-a73479648261','01a2e9b1-0c66-771f-81dd-3de2b5d000f1'),
('01a2e9b1-1c94-72cd-8101-7ccf212fb943','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b'),
('01a2e9b1-1c94-72cd-8101-7ccf212fb943','01a2e9b1-0ba2-7235-b9c9-6dd57967665b'),
('01a2e9b1-1c94-72cd-8101-7ccf212fb943','01a2e9b1-0bcc-727a-99b9-345207d5e97b'),
('01a2e9b1-1c94-72cd-8101-7ccf212fb943','01a2e9b1-0be5-7591-b8d2-f27233e607be'),
('01a2e9b1-1c94-72cd-8101-7ccf212fb943','01a2e9b1-0bff-705e-a6d0-f84bdaf10c85'),
('01a2e9b1-1c94-72cd-8101-7ccf212fb943','01a2e9b1-0c1a-7729-921b-07f6ac613566'),
('01a2e9b1-1c94-72cd-8101-7ccf212fb943','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8'),
('01a2e9b1-1ca7-77ae-9281-5c3486c96c9b','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b'),
('01a2e9b1-1ca7-77ae-9281-5c3486c96c9b','01a2e9b1-0ba2-7235-b9c9-6dd57967665b'),
('01a2e9b1-1ca7-77ae-9281-5c3486c96c9b','01a2e9b1-0bcc-727a-99b9-345207d5e97b'),
('01a2e9b1-1ca7-77ae-9281-5c3486c96c9b','01a2e9b1-0be5-7591-b8d2-f27233e607be'),
('01a2e9b1-1ca7-77ae-9281-5c3486c96c9b','01a2e9b1-0bff-705e-a6d0-f84bdaf10c85'),
('01a2e9b1-1cb3-7525-b276-62f71bbc59fd','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b'),
('01a2e9b1-1cb3-7525-b276-62f71bbc59fd','01a2e9b1-0ba2-7235-b9c9-6dd57967665b'),
('01a2e9b1-1cb3-7525-b276-62f71bbc59fd','01a2e9b1-0bcc-727a-99b9-345207d5e97b'),
('01a2e9b1-1cc5-7078-a4bc-dcd7d5d8b222','01a2e9b1-0b7f-70bf-92c3-b7e91fbf822b'),
('01a2e9b1-1cc5-7078-a4bc-dcd7d5d8b222','01a2e9b1-0ba2-7235-b9c9-6dd57967665b');
insert into "sponsors" values
('01a2e9b1-1cd9-718e-9b4b-3de97dc3a0c8','01a2e9b1-0b25-738c-a0ca-7acc7beec093','Bäckerei Sonnenkorn','Frau Albrecht',15000,1,'half',1,'Logo is in the shared folder.'),
('01a2e9b1-1cdc-77fe-943c-2c96d23f07e4','01a2e9b1-0b25-738c-a0ca-7acc7beec093','Fahrschule Grünlicht','Herr Demir',30000,1,'full',1,'Wants the back cover.'),
('01a2e9b1-1ce8-7159-bf19-120b9c06ede2','01a2e9b1-0b25-738c-a0ca-7acc7beec093','Eiscafé Gondola','Giulia Conti',8000,0,'quarter',0,'Pays cash after Easter.'),
('01a2e9b1-1cf2-7429-8629-92e835ee1e8e','01a2e9b1-0b25-738c-a0ca-7acc7beec093','Optik Weitblick','Herr Lindner',15000,0,'half',1,''),
('01a2e9b1-1cf8-769a-87dc-238ae957d036','01a2e9b1-0b25-738c-a0ca-7acc7beec093','Radhaus am Park','Kim Sommer',7500,1,'quarter',0,'');
insert into "threads" values
('01a2e9b1-1d00-72b8-a251-d80d93fa6d47','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0bff-705e-a6d0-f84bdaf10c85','Who can bake for the cake sale?','2027-01-06T06:30:28.352Z','2027-01-06T06:30:28.373Z','01a2e9b1-1d15-750f-a1a6-6b99eaee729b'),
('01a2e9b1-1d26-739e-8d2c-95b4f46cfc23','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0c45-75cd-92e2-15557b49ffc7','Theme days for the last week','2027-01-06T06:30:28.390Z','2027-01-06T06:30:28.409Z','01a2e9b1-1d3b-77d9-8405-d48950aa324b'),
('01a2e9b1-1d41-76da-8737-c19dbb07fc2e','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0ca8-74be-b550-a7c50a1f83e8','Photos from the Prague trip','2027-01-06T06:30:28.417Z','2027-01-06T06:30:28.421Z','01a2e9b1-1d46-724f-96c2-8006577a2c30'),
('01a2e9b1-1d4f-778e-82e3-415664df2e72','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0ccb-753b-a00e-74ba733dcf1a','Prom: town hall or boathouse?','2027-01-06T06:30:28.431Z','2027-01-06T06:30:28.463Z','01a2e9b1-1d6f-726b-a3dc-800038bc019e');
insert into "posts" values
('01a2e9b1-1d01-714b-b2d8-5da227b0ed09','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-1d00-72b8-a251-d80d93fa6d47','01a2e9b1-0bff-705e-a6d0-f84bdaf10c85','We have the table in the foyer next Wednesday. Everything we earn goes into printing.','2027-01-06T06:30:28.352Z',NULL,0),
('01a2e9b1-1d09-707b-b66e-82eb66dfd5e7','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-1d00-72b8-a251-d80d93fa6d47','01a2e9b1-0c1a-7729-921b-07f6ac613566','Two trays of brownies from me.','2027-01-06T06:30:28.358Z',NULL,0),
('01a2e9b1-1d15-750f-a1a6-6b99eaee729b','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-1d00-72b8-a251-d80d93fa6d47','01a2e9b1-0c2e-708a-bbf5-d6830664a3f8','I''ll bring baklava, if someone has a big cool box.','2027-01-06T06:30:28.373Z',NULL,0),
('01a2e9b1-1d26-739e-8d2c-9b5a4181bdeb','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-1d26-739e-8d2c-95b4f46cfc23','01a2e9b1-0c45-75cd-92e2-15557b49ffc7','Five days, five themes. So far: first day of school, pyjamas, childhood heroes. Two to go!','2027-01-06T06:30:28.390Z',NULL,0),
('01a2e9b1-1d2d-74ad-97a9-6d09c2c89a87','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-1d26-739e-8d2c-95b4f46cfc23','01a2e9b1-0c66-771f-81dd-3de2b5d000f1','Dress as your favourite teacher?','2027-01-06T06:30:28.396Z',NULL,0),
('01a2e9b1-1d35-7441-a0e8-103100f2f65c','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-1d26-739e-8d2c-95b4f46cfc23','01a2e9b1-0c80-7471-9317-a0ad7d3c9f61','Only if we ask them first 😄','2027-01-06T06:30:28.404Z',NULL,0),
('01a2e9b1-1d3b-77d9-8405-d48950aa324b','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-1d26-739e-8d2c-95b4f46cfc23','01a2e9b1-0c94-76b8-9e58-d4ece1ec4df9','Eighties. My parents'' attic is ready.','2027-01-06T06:30:28.409Z',NULL,0),
('01a2e9b1-1d41-76da-8737-c6c67b838c76','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-1d41-76da-8737-c19dbb07fc2e','01a2e9b1-0ca8-74be-b550-a7c50a1f83e8','The album is still nearly empty. Who has the pictures from the boat?','2027-01-06T06:30:28.417Z',NULL,0),
('01a2e9b1-1d46-724f-96c2-8006577a2c30','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-1d41-76da-8737-c19dbb07fc2e','01a2e9b1-0cb7-76f9-a5c8-44b7b054af5f','I do, uploading them tonight.','2027-01-06T06:30:28.421Z',NULL,0),
('01a2e9b1-1d4f-778e-82e3-4672f31c71bf','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-1d4f-778e-82e3-415664df2e72','01a2e9b1-0ccb-753b-a00e-74ba733dcf1a','Both are free on the last Saturday in June. The town hall seats 300 and closes at one. The boathouse seats 220 and has no curfew.','2027-01-06T06:30:28.431Z',NULL,0),
('01a2e9b1-1d55-73b9-8461-9621140e6aee','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-1d4f-778e-82e3-415664df2e72','01a2e9b1-0ce0-71ca-be8a-98b9e4701cef','Boathouse! Sunset on the jetty.','2027-01-06T06:30:28.437Z',NULL,0),
('01a2e9b1-1d5d-7476-836b-1b0cdb8132de','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-1d4f-778e-82e3-415664df2e72','01a2e9b1-0cfc-7318-8a59-9821656a61d7','With parents and siblings we''re more than 220, aren''t we?','2027-01-06T06:30:28.444Z',NULL,0),
('01a2e9b1-1d62-76be-824d-8bfc868495b8','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-1d4f-778e-82e3-415664df2e72','01a2e9b1-0b57-7326-b519-fb3bb242685f','Three guests each would just fit.','2027-01-06T06:30:28.450Z',NULL,0),
('01a2e9b1-1d69-701d-b681-87df54ddb0ca','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-1d4f-778e-82e3-415664df2e72','01a2e9b1-0b0a-73fa-8bd1-602779ceb2d9','My grandma needs step-free access. Does anyone know about that?','2027-01-06T06:30:28.456Z',NULL,0),
('01a2e9b1-1d6f-726b-a3dc-800038bc019e','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-1d4f-778e-82e3-415664df2e72','01a2e9b1-0bff-705e-a6d0-f84bdaf10c85','I''ll ring both on Monday and report back.','2027-01-06T06:30:28.463Z',NULL,0);
insert into "broadcasts" values
('01a2e9b1-1d79-70f9-9fcf-35a4094d6b04','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0b0a-73fa-8bd1-602779ceb2d9','Class photo on Friday','We meet on the front steps in the second break. Wear something white, and be on time: the photographer has twenty minutes.','2027-01-06T06:30:28.472Z',18,0),
('01a2e9b1-1d82-75ad-ae33-10c701f4edd6','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0b0a-73fa-8bd1-602779ceb2d9','Please finish your profile','Layout starts next month, and a profile that is not submitted cannot be printed.

It takes ten minutes. Thank you!','2027-01-06T06:30:28.480Z',18,0);
insert into "sampleRequests" values
('01a2e9b1-1d8a-735b-9791-bd5d5596c471','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0b0a-73fa-8bd1-602779ceb2d9','standard','Jonas Becker
Lindenweg 12
04329 Leipzig','shipped','Two hoodies and a T-shirt, in S, M and XL. Keep them as long as you like.','2027-01-06T06:30:28.489Z'),
('01a2e9b1-1d9c-77db-9484-c4e46f3c4908','01a2e9b1-0b25-738c-a0ca-7acc7beec093','01a2e9b1-0b0a-73fa-8bd1-602779ceb2d9','eco','Jonas Becker
Lindenweg 12
04329 Leipzig','requested','','2027-01-06T06:30:28.507Z');
CREATE INDEX "sessions_userId" on "sessions" ("userId");
CREATE INDEX "memberships_classId" on "memberships" ("classId");
CREATE INDEX "outbox_kind_dueAt" on "outbox" ("kind", "dueAt");
CREATE INDEX "outbox_userId" on "outbox" ("userId");
CREATE INDEX "outbox_target" on "outbox" ("target");
CREATE INDEX "timers_dueAt" on "timers" ("dueAt");
CREATE INDEX "clothingItems_classId_position" on "clothingItems" ("classId", "position");
CREATE INDEX "roundChanges_classId" on "roundChanges" ("classId");
CREATE INDEX "roundChanges_userId" on "roundChanges" ("userId");
CREATE INDEX "guests_classId" on "guests" ("classId");
CREATE INDEX "orders_classId" on "orders" ("classId");
CREATE INDEX "orders_userId_classId" on "orders" ("userId", "classId");
CREATE INDEX "orders_itemId" on "orders" ("itemId");
CREATE INDEX "orders_guestId" on "orders" ("guestId") where "guestId" is not null;
CREATE INDEX "orders_enteredBy" on "orders" ("enteredBy") where "enteredBy" is not null;
CREATE INDEX "clothingAnswers_userId" on "clothingAnswers" ("userId");
CREATE INDEX "printerDetails_contactBy" on "printerDetails" ("contactBy");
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
CREATE INDEX "photos_classId" on "photos" ("classId");
CREATE INDEX "photos_albumId_id" on "photos" ("albumId", "id");
CREATE INDEX "files_classId" on "files" ("classId");
CREATE INDEX "files_uploaderId" on "files" ("uploaderId");
CREATE INDEX "texts_classId" on "texts" ("classId");
CREATE INDEX "texts_authorId" on "texts" ("authorId");
CREATE INDEX "texts_fileId" on "texts" ("fileId");
CREATE INDEX "profiles_classId" on "profiles" ("classId");
CREATE INDEX "photos_profileId_id" on "photos" ("profileId", "id");
CREATE INDEX "comments_classId" on "comments" ("classId");
CREATE INDEX "comments_profileId" on "comments" ("profileId");
CREATE INDEX "comments_authorId" on "comments" ("authorId");
CREATE INDEX "quotes_classId" on "quotes" ("classId");
CREATE INDEX "quotes_authorId" on "quotes" ("authorId");
CREATE INDEX "quoteLikes_userId" on "quoteLikes" ("userId");
CREATE INDEX "sponsors_classId" on "sponsors" ("classId");
CREATE INDEX "threads_classId_activityId" on "threads" ("classId", "activityId");
CREATE INDEX "threads_authorId" on "threads" ("authorId");
CREATE INDEX "posts_threadId_id_deleted" on "posts" ("threadId", "id", "deleted");
CREATE INDEX "posts_classId" on "posts" ("classId");
CREATE INDEX "posts_authorId" on "posts" ("authorId");
CREATE INDEX "broadcasts_classId_id" on "broadcasts" ("classId", "id");
CREATE INDEX "broadcasts_senderId" on "broadcasts" ("senderId");
CREATE INDEX "sampleRequests_classId" on "sampleRequests" ("classId");
CREATE INDEX "sampleRequests_requesterId" on "sampleRequests" ("requesterId");
