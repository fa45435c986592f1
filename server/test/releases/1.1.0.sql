pragma foreign_keys = off;
CREATE TABLE "migrations" ("name" text primary key);
CREATE TABLE "users" ("id" text not null primary key, "email" text not null unique, "firstName" text not null, "surname" text not null, "language" text not null, "createdAt" text not null);
CREATE TABLE "sessions" ("id" text not null primary key, "userId" text not null references "users" ("id") on delete cascade, "pushToken" text unique, "pushPlatform" text, "createdAt" text not null);
CREATE TABLE "signInCodes" ("email" text not null primary key, "codeHash" text not null, "inviteCode" text, "wrongTries" integer not null, "expiresAt" text not null);
CREATE TABLE "classes" ("id" text not null primary key, "school" text not null, "year" integer not null, "label" text not null, "timeZone" text not null, "inviteCode" text not null unique, "createdAt" text not null);
CREATE TABLE "memberships" ("id" text not null primary key, "classId" text not null references "classes" ("id") on delete cascade, "userId" text not null references "users" ("id") on delete cascade, "role" text not null, "removed" integer not null, "firstName" text, "surname" text, "joinedAt" text not null, constraint "memberships_once" unique ("userId", "classId"));
CREATE TABLE "outbox" ("id" text not null primary key, "kind" text not null, "userId" text references "users" ("id") on delete cascade, "classId" text references "classes" ("id") on delete cascade, "target" text not null, "payload" text not null, "attempts" integer not null, "dueAt" text not null, "expiresAt" text not null);
CREATE TABLE "timers" ("classId" text not null references "classes" ("id") on delete cascade, "kind" text not null, "subjectId" text not null, "dueAt" text not null, constraint "timers_key" primary key ("classId", "kind", "subjectId"));
CREATE TABLE "rateCounts" ("id" text not null primary key, "count" integer not null, "resetsAt" text not null);
CREATE TABLE "answers" ("userId" text not null references "users" ("id") on delete cascade, "key" text not null, "classId" text not null, "requestHash" text not null, "reply" text, "createdAt" text not null, constraint "answers_key" primary key ("userId", "key"));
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
CREATE TABLE "votes" ("pollId" text not null references "polls" ("id") on delete cascade, "voterHash" text not null, "questionId" text not null, "choiceId" text not null, "count" integer default 1 not null, constraint "votes_key" primary key ("pollId", "voterHash", "questionId")) without rowid;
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
('014_samples'),
('015_voteCounts');
insert into "users" values
('01a2ea83-2347-7593-b4aa-afa01537d5e5','organiser@example.org','Jonas','Becker','en','2027-01-06T10:19:52.516Z'),
('01a2ea83-238a-737a-b797-b825b7d21ff6','student@example.org','Mia','Schneider','en','2027-01-06T10:19:52.585Z'),
('01a2ea83-23a5-74f8-8d55-2ade8e4e2a4c','oqqqjkf6-wd4@example.org','Lena','Müller','en','2027-01-06T10:19:52.612Z'),
('01a2ea83-23c0-755a-8ab1-a071b4326a08','6etixgnzcoi8@example.org','Lena','Müller','en','2027-01-06T10:19:52.637Z'),
('01a2ea83-23d4-73d2-9c4d-425701a96b21','wor3uj4ilfkz@example.org','Emre','Özdemir','en','2027-01-06T10:19:52.659Z'),
('01a2ea83-23e4-753b-a39a-653518135498','9-7-qn1kbz8m@example.org','Clara','von Arnim','en','2027-01-06T10:19:52.675Z'),
('01a2ea83-23fe-71fc-9d22-90d342d53215','qzhobex6flgr@example.org','Finn','Kühn','en','2027-01-06T10:19:52.701Z'),
('01a2ea83-2415-72e4-a662-88307b03f2e0','7renvxgkjrqe@example.org','Linh','Nguyễn','en','2027-01-06T10:19:52.724Z'),
('01a2ea83-2426-736c-952e-60e7fb5d1448','nwb81sppj57w@example.org','Noah','Zimmer','en','2027-01-06T10:19:52.741Z'),
('01a2ea83-243e-752b-ba22-82d5634f4a06','tfmonro217m6@example.org','Sofia','Rossi','en','2027-01-06T10:19:52.765Z'),
('01a2ea83-2453-7706-8063-3df4978968d2','d0f3lu8sopqc@example.org','Daan','van Leeuwen','en','2027-01-06T10:19:52.786Z'),
('01a2ea83-2462-752a-ac6c-e42d27d2b25b','s8vehfz6ycu1@example.org','Elif','Yılmaz','en','2027-01-06T10:19:52.801Z'),
('01a2ea83-2484-70d8-b6a8-323e612211c1','itg-rveexwrn@example.org','Paul','Meyer','en','2027-01-06T10:19:52.830Z'),
('01a2ea83-2496-7316-b5cf-0bf0cf01ea2a','ktbbnses_-qn@example.org','Amira','Haddad','en','2027-01-06T10:19:52.853Z'),
('01a2ea83-24a7-7657-ad0d-dcd47080d2e1','ppdbn0wjmtir@example.org','Jakob','Kunz','en','2027-01-06T10:19:52.870Z'),
('01a2ea83-24b7-77ef-bcc2-1ca3ff3d0a5e','g1mtp0ix0xz1@example.org','Olena','Shevchenko','en','2027-01-06T10:19:52.887Z'),
('01a2ea83-24c5-7258-8cbb-156153d4aa1f','64l5aam2m-vf@example.org','Tim','Wagner','en','2027-01-06T10:19:52.900Z'),
('01a2ea83-24dc-7678-8d8d-5a48d9be1ab4','wkwkeb1ugpne@example.org','Hannah','Vogel','en','2027-01-06T10:19:52.923Z'),
('01a2ea83-24ec-77ca-b50f-12c134534e54','operator@example.org','Sam','Operator','en','2027-01-06T10:19:52.939Z');
insert into "sessions" values
('CIXdqSuIbiqEreBvhnzuZqQiME3-lPfChPpa75jq2VY','01a2ea83-2347-7593-b4aa-afa01537d5e5',NULL,NULL,'2027-01-06T10:19:52.516Z'),
('m2AgE_WUPWkXRjWxOTxtWjCWKsorO5PTwA_xMnZk8k8','01a2ea83-238a-737a-b797-b825b7d21ff6',NULL,NULL,'2027-01-06T10:19:52.585Z'),
('8prM4XE2DCw_G7zeRvvLgsPqwx1yiJOiEI3SadGChl0','01a2ea83-23a5-74f8-8d55-2ade8e4e2a4c',NULL,NULL,'2027-01-06T10:19:52.612Z'),
('AE89u5qWo3E3Xy8pPmr8DfMo98dnMyU1z-KT0HmSF6o','01a2ea83-23c0-755a-8ab1-a071b4326a08',NULL,NULL,'2027-01-06T10:19:52.637Z'),
('vs6vxiY2ClIVRUZBumiO7UJVczLC76QkD-oY8gs3YBM','01a2ea83-23d4-73d2-9c4d-425701a96b21',NULL,NULL,'2027-01-06T10:19:52.659Z'),
('L2VLQZRmDL3_1EnOM_YPA572rpSdV9AF_nXERmtznGs','01a2ea83-23e4-753b-a39a-653518135498',NULL,NULL,'2027-01-06T10:19:52.675Z'),
('GfBSNrR_dxNSX-rGammfAAAz40kThc6cMHNQyRlKVtY','01a2ea83-23fe-71fc-9d22-90d342d53215',NULL,NULL,'2027-01-06T10:19:52.701Z'),
('6CTcHrkNJdlSX-D6nr8LbGvc_CmVGpWmZ_RuKEiWIno','01a2ea83-2415-72e4-a662-88307b03f2e0',NULL,NULL,'2027-01-06T10:19:52.724Z'),
('K8jmxXEdgHkd8WTLk9W2t1-Zab5F_lxb9PDVBwzoSbE','01a2ea83-2426-736c-952e-60e7fb5d1448',NULL,NULL,'2027-01-06T10:19:52.741Z'),
('yA0TSzxq-mkNeY6EizeWEz1maY2ZzFbtgkVZRAipHmI','01a2ea83-243e-752b-ba22-82d5634f4a06',NULL,NULL,'2027-01-06T10:19:52.765Z'),
('9GWISZPCcuNHu2Ym8s9GPPd5EWQbyHaN0h5bPRrLuQU','01a2ea83-2453-7706-8063-3df4978968d2',NULL,NULL,'2027-01-06T10:19:52.786Z'),
('Q7gEZzl1drRZgRJmVcoQ5MHL_SwSXSCJKEwoOoAgsyg','01a2ea83-2462-752a-ac6c-e42d27d2b25b',NULL,NULL,'2027-01-06T10:19:52.801Z'),
('afLqzkz514MkQQ6a1jp7UVC0y8jNrF91dvWQxbqOtuc','01a2ea83-2484-70d8-b6a8-323e612211c1',NULL,NULL,'2027-01-06T10:19:52.830Z'),
('0JUPl1wb5cyFifGdDxtypvnsCy0nzngcbfbcVR3KrFU','01a2ea83-2496-7316-b5cf-0bf0cf01ea2a',NULL,NULL,'2027-01-06T10:19:52.853Z'),
('-YkN4dLS7JQztyqooSrDf3t-lP9um_yMDwj6nxAH5NA','01a2ea83-24a7-7657-ad0d-dcd47080d2e1',NULL,NULL,'2027-01-06T10:19:52.870Z'),
('tyRDORYoICSgfesSQL-XX8ILmd3fmN5Y5t0FlKpQWIQ','01a2ea83-24b7-77ef-bcc2-1ca3ff3d0a5e',NULL,NULL,'2027-01-06T10:19:52.887Z'),
('FMbLGsou3o7oYmaziygOt-cYc4_jnVc_kOWFzL4kCCY','01a2ea83-24c5-7258-8cbb-156153d4aa1f',NULL,NULL,'2027-01-06T10:19:52.900Z'),
('CnAfcseoutccDfbWTO96OhmMK1E0lbfZKb94D1-J8Kg','01a2ea83-24dc-7678-8d8d-5a48d9be1ab4',NULL,NULL,'2027-01-06T10:19:52.923Z'),
('3RSU5uA7TcDbxUycVn2ut2Qm1rKK-7J6OFgQBuQvCq4','01a2ea83-24ec-77ca-b50f-12c134534e54',NULL,NULL,'2027-01-06T10:19:52.939Z');
insert into "classes" values
('01a2ea83-2360-73f9-8e76-43df41ae8522','Gymnasium am Park',2027,'Q2','Europe/Berlin','BhP3Yot1CLmggxebWFIJ','2027-01-06T10:19:52.542Z');
insert into "memberships" values
('01a2ea83-2361-71ad-9212-d56a9888472e','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2347-7593-b4aa-afa01537d5e5','organiser',0,NULL,NULL,'2027-01-06T10:19:52.542Z'),
('01a2ea83-238d-752e-be53-ac5d239d2218','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-238a-737a-b797-b825b7d21ff6','member',0,NULL,NULL,'2027-01-06T10:19:52.585Z'),
('01a2ea83-23a6-778d-8391-213ae697970b','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23a5-74f8-8d55-2ade8e4e2a4c','member',0,NULL,NULL,'2027-01-06T10:19:52.612Z'),
('01a2ea83-23c1-770f-bd54-75a63791dda8','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23c0-755a-8ab1-a071b4326a08','member',0,NULL,NULL,'2027-01-06T10:19:52.637Z'),
('01a2ea83-23d5-75ac-a100-91610d23bfbd','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23d4-73d2-9c4d-425701a96b21','member',0,NULL,NULL,'2027-01-06T10:19:52.659Z'),
('01a2ea83-23e5-739f-ac11-4e4d99f8ecad','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23e4-753b-a39a-653518135498','member',0,NULL,NULL,'2027-01-06T10:19:52.675Z'),
('01a2ea83-23ff-7589-9f2e-ea9123812706','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23fe-71fc-9d22-90d342d53215','member',0,NULL,NULL,'2027-01-06T10:19:52.701Z'),
('01a2ea83-2415-72e4-a662-8e9a871a067a','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2415-72e4-a662-88307b03f2e0','member',0,NULL,NULL,'2027-01-06T10:19:52.724Z'),
('01a2ea83-2427-7549-b36d-b11c65fd5494','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2426-736c-952e-60e7fb5d1448','member',0,NULL,NULL,'2027-01-06T10:19:52.741Z'),
('01a2ea83-243f-714a-a6f4-21c122c10f08','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-243e-752b-ba22-82d5634f4a06','member',0,NULL,NULL,'2027-01-06T10:19:52.765Z'),
('01a2ea83-2454-74c7-98af-8711de811729','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2453-7706-8063-3df4978968d2','member',0,NULL,NULL,'2027-01-06T10:19:52.786Z'),
('01a2ea83-2463-74c4-9828-c9ec3199c348','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2462-752a-ac6c-e42d27d2b25b','member',0,NULL,NULL,'2027-01-06T10:19:52.801Z'),
('01a2ea83-2485-764d-a189-4f3f31138c66','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2484-70d8-b6a8-323e612211c1','member',0,NULL,NULL,'2027-01-06T10:19:52.830Z'),
('01a2ea83-2497-7191-9bcb-3c48817b0c21','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2496-7316-b5cf-0bf0cf01ea2a','member',0,NULL,NULL,'2027-01-06T10:19:52.853Z'),
('01a2ea83-24a7-7657-ad0d-e0fbd1652a38','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-24a7-7657-ad0d-dcd47080d2e1','member',0,NULL,NULL,'2027-01-06T10:19:52.870Z'),
('01a2ea83-24b8-77b8-af65-6858db800188','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-24b7-77ef-bcc2-1ca3ff3d0a5e','member',0,NULL,NULL,'2027-01-06T10:19:52.887Z'),
('01a2ea83-24c6-71a9-a970-73d92097d865','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-24c5-7258-8cbb-156153d4aa1f','member',0,NULL,NULL,'2027-01-06T10:19:52.900Z'),
('01a2ea83-24dd-716b-a0b3-2d0d3abe99a6','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-24dc-7678-8d8d-5a48d9be1ab4','member',0,NULL,NULL,'2027-01-06T10:19:52.923Z');
insert into "timers" values
('01a2ea83-2360-73f9-8e76-43df41ae8522','roundClosed','','2027-01-10T19:00:00.000Z'),
('01a2ea83-2360-73f9-8e76-43df41ae8522','orderReminder','','2027-01-09T19:00:00.000Z'),
('01a2ea83-2360-73f9-8e76-43df41ae8522','orderConfirmation','01a2ea83-23a5-74f8-8d55-2ade8e4e2a4c','2027-01-06T10:21:52.994Z'),
('01a2ea83-2360-73f9-8e76-43df41ae8522','orderConfirmation','01a2ea83-23c0-755a-8ab1-a071b4326a08','2027-01-06T10:21:53.003Z'),
('01a2ea83-2360-73f9-8e76-43df41ae8522','orderConfirmation','01a2ea83-23d4-73d2-9c4d-425701a96b21','2027-01-06T10:21:53.015Z'),
('01a2ea83-2360-73f9-8e76-43df41ae8522','orderConfirmation','01a2ea83-23e4-753b-a39a-653518135498','2027-01-06T10:21:53.025Z'),
('01a2ea83-2360-73f9-8e76-43df41ae8522','orderConfirmation','01a2ea83-23fe-71fc-9d22-90d342d53215','2027-01-06T10:21:53.048Z'),
('01a2ea83-2360-73f9-8e76-43df41ae8522','orderConfirmation','01a2ea83-2415-72e4-a662-88307b03f2e0','2027-01-06T10:21:53.054Z'),
('01a2ea83-2360-73f9-8e76-43df41ae8522','orderConfirmation','01a2ea83-2426-736c-952e-60e7fb5d1448','2027-01-06T10:21:53.076Z'),
('01a2ea83-2360-73f9-8e76-43df41ae8522','orderConfirmation','01a2ea83-243e-752b-ba22-82d5634f4a06','2027-01-06T10:21:53.093Z'),
('01a2ea83-2360-73f9-8e76-43df41ae8522','orderConfirmation','01a2ea83-2453-7706-8063-3df4978968d2','2027-01-06T10:21:53.098Z'),
('01a2ea83-2360-73f9-8e76-43df41ae8522','orderConfirmation','01a2ea83-2462-752a-ac6c-e42d27d2b25b','2027-01-06T10:21:53.109Z'),
('01a2ea83-2360-73f9-8e76-43df41ae8522','orderConfirmation','01a2ea83-2484-70d8-b6a8-323e612211c1','2027-01-06T10:21:53.118Z'),
('01a2ea83-2360-73f9-8e76-43df41ae8522','orderConfirmation','01a2ea83-2496-7316-b5cf-0bf0cf01ea2a','2027-01-06T10:21:53.122Z'),
('01a2ea83-2360-73f9-8e76-43df41ae8522','orderConfirmation','01a2ea83-2347-7593-b4aa-afa01537d5e5','2027-01-06T10:21:53.125Z'),
('01a2ea83-2360-73f9-8e76-43df41ae8522','pollCloses','01a2ea83-2697-7310-a6eb-8dad6313a364','2027-01-15T10:19:53.363Z'),
('01a2ea83-2360-73f9-8e76-43df41ae8522','pollCloses','01a2ea83-27ee-779a-a8a2-48c97535baf5','2027-01-09T10:19:53.706Z');
insert into "rateCounts" values
('V5cfQL-69ND00vzTlZdti9efKIYiZ7_JUoxnWlq8FFE',0,'2027-01-06T10:29:52.490Z'),
('Z1pRcqLc_kO4z0egBrV11k-pm7q4tUR-R8RJ-MR7I_g',0,'2027-01-06T10:29:52.490Z'),
('0beMjF8I53v8CZV7ZNADQXZY5FMh14A4Y5bUzd9gH_Q',0,'2027-01-07T10:19:52.516Z'),
('1OBGc3Yl8GwXjivAHoyTeCE-fKEfESmYp41q-nvJs1s',0,'2027-01-06T10:29:52.571Z'),
('jT3jGlKk49b2M2PHVUH5xpZf-V2e6FN6E0503dG3hQQ',0,'2027-01-07T10:19:52.585Z'),
('omQ8-8Tyys4SgHtsWGl30tJB5xLZLZu5hssetygoNOA',0,'2027-01-06T10:29:52.606Z'),
('lyEStaMN1Nn_Jx5aVLdUON5K26eyh-tYMRWJ8rDpCLs',0,'2027-01-07T10:19:52.612Z'),
('vDoh4ALP0m7ArkFqGa3ZLwk1AqjOrU-IgHKPM3YAZJk',0,'2027-01-06T10:29:52.632Z'),
('VnnB-f3kL6zbvQMwuhDeAgn1EwP_6HRdHBQXYKzC_qY',0,'2027-01-07T10:19:52.637Z'),
('vnxcFXcck-cbI0sXkWfkjJVPnYOuegrpSkPx7e3abbg',0,'2027-01-06T10:29:52.654Z'),
('8c1dT-g1zRcGspHDpfkvMebnoJS5YkcoeqWQ8pquoE0',0,'2027-01-07T10:19:52.659Z'),
('vinCSx_uDmKyLck2Cfc_gmxOa5tMFekAFf5ZVfiFh3s',0,'2027-01-06T10:29:52.671Z'),
('wArYG_xzw5fFUSU5TztBOurvBtqplCKNJ9B61g1w4qA',0,'2027-01-07T10:19:52.675Z'),
('alWj7W20Cu7S5oh8mCZ545Ry79Z8_7dBf7fyEJWhZfs',0,'2027-01-06T10:29:52.695Z'),
('ru-mpbqtJX52dKde5JqqklH8L8Zlq6L3CbdF3xcjWF4',0,'2027-01-07T10:19:52.701Z'),
('Z2f_lKuowzSmyPSdyS3cxnIi05RcBfNecxlQItttrPM',0,'2027-01-06T10:29:52.719Z'),
('pqOOY2e9Ia5au8YZO_SYYLXaOUwA1KWG8lYXyfziI4w',0,'2027-01-07T10:19:52.724Z'),
('9vBZ-hPc769QnAM3SjYG6FAIg8a_ysGbq4paYM0f9K0',0,'2027-01-06T10:29:52.737Z'),
('SBYguOlgOQ_u_-EXcZF7i7nbLPflzIND0OJO1L4hEtQ',0,'2027-01-07T10:19:52.741Z'),
('j4I2NnRoqhiPFVRxfoSvT6JmKT3Mw2cNBZ21xCtkLL8',0,'2027-01-06T10:29:52.761Z'),
('OHV_9Lg7oHZ5CBUqSpa0xheQSJMJCEnySGJ5tFPEFZI',0,'2027-01-07T10:19:52.765Z'),
('RCc1-s88auSFoIIHvjIm0cVwPPvdkQGTHBbRNyaJit8',0,'2027-01-06T10:29:52.781Z'),
('D4GU92mSxvyFadx1DUePr0yn9hz_SaDlHa38uKUFF2E',0,'2027-01-07T10:19:52.786Z'),
('kQi4dn_Kam1H7WyZStOoqslILCcQ1-bLmtPdXcyeaDg',0,'2027-01-06T10:29:52.797Z'),
('FblZPdGGmss8GOnvNa9-fEU8VtAA4hvzsnZmdNLUkgo',0,'2027-01-07T10:19:52.801Z'),
('RdzwHi2Yg9OIBQqPmUqcrnzIjNIvkUNRG-WENxYG2Sc',0,'2027-01-06T10:29:52.823Z'),
('rXkrPLSXDs7GrR_WhXf7CgLx5s3sGUsGlC8V0wSeF7w',0,'2027-01-07T10:19:52.830Z'),
('YJeglfO57ELxFwJUoK8Qmdwfr36mE2mjnrzkkmBmjxA',0,'2027-01-06T10:29:52.848Z'),
('2qOLgCc4BqRV1S8DBH8mOxqu-PpVBGeXYRtDb--qd40',0,'2027-01-07T10:19:52.853Z'),
('7nkfUkCCOffgss1cArV535rtYAtel0vUqKJYn9fwULY',0,'2027-01-06T10:29:52.866Z'),
('guSDFqH8ZlXFgI_9erZhT56HBWVC_4SxOByQf7iV-8c',0,'2027-01-07T10:19:52.870Z'),
('6X2eGMHsyhp3BhnVDF4QlgEIhzJHP07iLbP75pJFqCc',0,'2027-01-06T10:29:52.883Z'),
('bG90esDY3tK9El1ut4tmZrFuCdZ72RYlgDPpO4GnkSA',0,'2027-01-07T10:19:52.887Z'),
('3apF0BZ1F13vZNzHNS3oyHV65LkIFbZVWw0yQmEm0Jo',0,'2027-01-06T10:29:52.895Z'),
('xIRwVpKJLY3_YPA0LZe-fCuFiTEN5su1RJo_kP5GB4A',0,'2027-01-07T10:19:52.900Z'),
('Xh22FnNTSTtSbQttFG0tKDMSN5ZO2AgIOh0Bw1-yfP0',0,'2027-01-06T10:29:52.918Z'),
('SCcOEDrvkT588810FPHdOyUEMmIk17WkfVz1ZHkr6_c',0,'2027-01-07T10:19:52.923Z'),
('E2rtzZo8-ex6zttrYdtvPkI5bdAcYG70vHB44j0TDV0',0,'2027-01-06T10:29:52.933Z'),
('cxbyh66q7OPohqCHgj9POORoFHAZAZ4tWbvraTcqwPU',0,'2027-01-07T10:19:52.939Z'),
('QEfkD2gCfEj_uKEoRtF7ITSqZc_WoUTvGLP7KwX7ga4',1,'2027-01-06T11:19:52.974Z'),
('2stMeEruzG-jCFOBpKAeaqnZ8kxy4YnjvwnXi7-17xI',1,'2027-01-07T10:19:53.708Z'),
('7Hp3urYAzjXbTKJDruVWSO_S2MWoOEdo05mwbXnm-BQ',2,'2027-01-07T10:19:56.473Z');
insert into "clothingItems" values
('01a2ea83-24fa-737f-8db2-14132f83652a','01a2ea83-2360-73f9-8e76-43df41ae8522','Hoodie','hoodie',3490,'[{"id":"MY_BVkHl","name":"XS","swatch":null,"unavailable":false},{"id":"F9pxJExj","name":"S","swatch":null,"unavailable":false},{"id":"aUQeWgpu","name":"M","swatch":null,"unavailable":false},{"id":"0hXEDEuy","name":"L","swatch":null,"unavailable":false},{"id":"j_47K3hZ","name":"XL","swatch":null,"unavailable":false},{"id":"sS7y3uf8","name":"XXL","swatch":null,"unavailable":false},{"id":"TtryJ-Bw","name":"3XL","swatch":null,"unavailable":false}]','[{"id":"b9G2RQAZ","name":"Navy","swatch":"#1f2c4d","unavailable":false},{"id":"vNHzowDV","name":"Black","swatch":"#1b1b1f","unavailable":false},{"id":"UFPHxjRF","name":"Burgundy","swatch":"#6e1f32","unavailable":false},{"id":"yjZSnlF9","name":"Sage","swatch":"#a9bba0","unavailable":false},{"id":"XdyTusaP","name":"White","swatch":"#fafafa","unavailable":false}]','Unisex and roomy. Between two sizes, take the smaller.','HD-280','Motto on the front, all names on the back',20,0,1,1),
('01a2ea83-2500-71ad-8300-aacfcdebfff3','01a2ea83-2360-73f9-8e76-43df41ae8522','T-shirt','tShirt',1490,'[{"id":"Oo-xWroj","name":"XS","swatch":null,"unavailable":false},{"id":"nNkuOmXs","name":"S","swatch":null,"unavailable":false},{"id":"7evBIDbD","name":"M","swatch":null,"unavailable":false},{"id":"wLONb_7K","name":"L","swatch":null,"unavailable":false},{"id":"oWeKwfLk","name":"XL","swatch":null,"unavailable":false},{"id":"vqnaeTrO","name":"XXL","swatch":null,"unavailable":false},{"id":"F1QBJBKx","name":"3XL","swatch":null,"unavailable":false}]','[{"id":"YK9dEM1Q","name":"White","swatch":"#fafafa","unavailable":false},{"id":"Mx2U6NdV","name":"Black","swatch":"#1b1b1f","unavailable":false},{"id":"QUAyE_ya","name":"Sky blue","swatch":"#a6cbe8","unavailable":false}]','Organic cotton, regular fit.','TS-150','Motto on the front',NULL,0,2,1),
('01a2ea83-2504-75dc-b11d-7580dadc93cf','01a2ea83-2360-73f9-8e76-43df41ae8522','Tote bag','bag',650,'[{"id":"SfH2NS5f","name":"One size","swatch":null,"unavailable":false}]','[{"id":"OIfaEi9N","name":"Natural","swatch":"#f1e9d6","unavailable":false},{"id":"idAz2FcY","name":"Black","swatch":"#1b1b1f","unavailable":false}]','','BG-101','',NULL,0,3,1);
insert into "clothingRounds" values
('01a2ea83-2360-73f9-8e76-43df41ae8522','2027-01-10T19:00:00.000Z',NULL);
insert into "roundChanges" values
('01a2ea83-2510-73fd-befd-4039ed84e8ff','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2347-7593-b4aa-afa01537d5e5','opened','2027-01-10T19:00:00.000Z','2027-01-06T10:19:52.974Z');
insert into "guests" values
('01a2ea83-25b3-74c6-944a-c81d71f4e8f2','01a2ea83-2360-73f9-8e76-43df41ae8522','Katrin','Lehmann');
insert into "orders" values
('01a2ea83-2523-7508-b30b-aae7c1058452','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23a5-74f8-8d55-2ade8e4e2a4c',NULL,NULL,'01a2ea83-24fa-737f-8db2-14132f83652a','F9pxJExj','b9G2RQAZ',1,'active',3490,1,'2027-01-06T10:19:52.994Z'),
('01a2ea83-2528-7679-9e9f-ae081721bcef','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23a5-74f8-8d55-2ade8e4e2a4c',NULL,NULL,'01a2ea83-2500-71ad-8300-aacfcdebfff3','nNkuOmXs','YK9dEM1Q',1,'active',1490,1,'2027-01-06T10:19:53.000Z'),
('01a2ea83-252c-7233-a655-3bfd9fe4a330','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23c0-755a-8ab1-a071b4326a08',NULL,NULL,'01a2ea83-24fa-737f-8db2-14132f83652a','aUQeWgpu','UFPHxjRF',1,'active',3490,1,'2027-01-06T10:19:53.003Z'),
('01a2ea83-2532-7274-ad1e-e5729a20c042','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23c0-755a-8ab1-a071b4326a08',NULL,NULL,'01a2ea83-2504-75dc-b11d-7580dadc93cf','SfH2NS5f','OIfaEi9N',1,'active',650,1,'2027-01-06T10:19:53.010Z'),
('01a2ea83-2537-721c-9fde-e8b6287676b3','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23d4-73d2-9c4d-425701a96b21',NULL,NULL,'01a2ea83-24fa-737f-8db2-14132f83652a','0hXEDEuy','vNHzowDV',1,'active',3490,1,'2027-01-06T10:19:53.015Z'),
('01a2ea83-253d-754d-b3f8-b1543361d911','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23d4-73d2-9c4d-425701a96b21',NULL,NULL,'01a2ea83-2500-71ad-8300-aacfcdebfff3','wLONb_7K','Mx2U6NdV',1,'active',1490,1,'2027-01-06T10:19:53.021Z'),
('01a2ea83-2541-743a-973d-911fedef7021','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23e4-753b-a39a-653518135498',NULL,NULL,'01a2ea83-24fa-737f-8db2-14132f83652a','MY_BVkHl','yjZSnlF9',1,'active',3490,1,'2027-01-06T10:19:53.025Z'),
('01a2ea83-2545-72d1-9545-fe7a97c417c5','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23e4-753b-a39a-653518135498',NULL,NULL,'01a2ea83-2500-71ad-8300-aacfcdebfff3','Oo-xWroj','YK9dEM1Q',1,'active',1490,1,'2027-01-06T10:19:53.029Z'),
('01a2ea83-2553-713b-b036-371a719addae','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23e4-753b-a39a-653518135498',NULL,NULL,'01a2ea83-2504-75dc-b11d-7580dadc93cf','SfH2NS5f','OIfaEi9N',1,'active',650,1,'2027-01-06T10:19:53.043Z'),
('01a2ea83-2559-746a-bee5-220173ee83f6','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23fe-71fc-9d22-90d342d53215',NULL,NULL,'01a2ea83-24fa-737f-8db2-14132f83652a','j_47K3hZ','b9G2RQAZ',1,'active',3490,1,'2027-01-06T10:19:53.048Z'),
('01a2ea83-255e-70d8-ad6e-550e098c810c','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2415-72e4-a662-88307b03f2e0',NULL,NULL,'01a2ea83-24fa-737f-8db2-14132f83652a','F9pxJExj','yjZSnlF9',1,'active',3490,1,'2027-01-06T10:19:53.054Z'),
('01a2ea83-2568-77cc-af71-038cfd2d8a0d','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2415-72e4-a662-88307b03f2e0',NULL,NULL,'01a2ea83-2504-75dc-b11d-7580dadc93cf','SfH2NS5f','idAz2FcY',1,'active',650,1,'2027-01-06T10:19:53.063Z'),
('01a2ea83-2574-73c2-b848-d910073d1d70','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2426-736c-952e-60e7fb5d1448',NULL,NULL,'01a2ea83-24fa-737f-8db2-14132f83652a','0hXEDEuy','b9G2RQAZ',1,'active',3490,1,'2027-01-06T10:19:53.076Z'),
('01a2ea83-257d-71a8-bd7a-72d3ed4bb737','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2426-736c-952e-60e7fb5d1448',NULL,NULL,'01a2ea83-2500-71ad-8300-aacfcdebfff3','wLONb_7K','QUAyE_ya',1,'active',1490,1,'2027-01-06T10:19:53.085Z'),
('01a2ea83-2585-72bc-880e-535fbc94ca0d','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-243e-752b-ba22-82d5634f4a06',NULL,NULL,'01a2ea83-24fa-737f-8db2-14132f83652a','aUQeWgpu','b9G2RQAZ',1,'active',3490,1,'2027-01-06T10:19:53.093Z'),
('01a2ea83-258b-771b-b297-3be6a853efd2','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2453-7706-8063-3df4978968d2',NULL,NULL,'01a2ea83-24fa-737f-8db2-14132f83652a','sS7y3uf8','vNHzowDV',1,'active',3490,1,'2027-01-06T10:19:53.098Z'),
('01a2ea83-2591-7109-a2af-b0fba7c3cef2','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2453-7706-8063-3df4978968d2',NULL,NULL,'01a2ea83-2500-71ad-8300-aacfcdebfff3','vqnaeTrO','YK9dEM1Q',1,'active',1490,1,'2027-01-06T10:19:53.104Z'),
('01a2ea83-2595-7519-9651-4ff0305587ea','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2462-752a-ac6c-e42d27d2b25b',NULL,NULL,'01a2ea83-24fa-737f-8db2-14132f83652a','aUQeWgpu','UFPHxjRF',1,'active',3490,1,'2027-01-06T10:19:53.109Z'),
('01a2ea83-259a-722f-a07d-a506d9b19781','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2462-752a-ac6c-e42d27d2b25b',NULL,NULL,'01a2ea83-2504-75dc-b11d-7580dadc93cf','SfH2NS5f','OIfaEi9N',1,'active',650,1,'2027-01-06T10:19:53.114Z'),
('01a2ea83-259e-75df-8513-db101c4fd5ed','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2484-70d8-b6a8-323e612211c1',NULL,NULL,'01a2ea83-24fa-737f-8db2-14132f83652a','0hXEDEuy','b9G2RQAZ',1,'active',3490,1,'2027-01-06T10:19:53.118Z'),
('01a2ea83-25a2-7384-8eb3-64d5a1baf8ed','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2496-7316-b5cf-0bf0cf01ea2a',NULL,NULL,'01a2ea83-2500-71ad-8300-aacfcdebfff3','7evBIDbD','QUAyE_ya',1,'active',1490,1,'2027-01-06T10:19:53.122Z'),
('01a2ea83-25a6-75fe-ac22-d6f60d2f505d','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2347-7593-b4aa-afa01537d5e5',NULL,NULL,'01a2ea83-24fa-737f-8db2-14132f83652a','0hXEDEuy','b9G2RQAZ',1,'active',3490,1,'2027-01-06T10:19:53.125Z'),
('01a2ea83-25b3-74c6-944a-c4f8764f021c','01a2ea83-2360-73f9-8e76-43df41ae8522',NULL,'01a2ea83-25b3-74c6-944a-c81d71f4e8f2','01a2ea83-2347-7593-b4aa-afa01537d5e5','01a2ea83-24fa-737f-8db2-14132f83652a','aUQeWgpu','b9G2RQAZ',1,'active',3490,1,'2027-01-06T10:19:53.138Z');
insert into "orderCounts" values
('01a2ea83-24fa-737f-8db2-14132f83652a','F9pxJExj','b9G2RQAZ',0,1),
('01a2ea83-2500-71ad-8300-aacfcdebfff3','nNkuOmXs','YK9dEM1Q',0,1),
('01a2ea83-24fa-737f-8db2-14132f83652a','aUQeWgpu','UFPHxjRF',0,2),
('01a2ea83-2504-75dc-b11d-7580dadc93cf','SfH2NS5f','OIfaEi9N',0,3),
('01a2ea83-24fa-737f-8db2-14132f83652a','0hXEDEuy','vNHzowDV',0,1),
('01a2ea83-2500-71ad-8300-aacfcdebfff3','wLONb_7K','Mx2U6NdV',0,1),
('01a2ea83-24fa-737f-8db2-14132f83652a','MY_BVkHl','yjZSnlF9',0,1),
('01a2ea83-2500-71ad-8300-aacfcdebfff3','Oo-xWroj','YK9dEM1Q',0,1),
('01a2ea83-24fa-737f-8db2-14132f83652a','j_47K3hZ','b9G2RQAZ',0,1),
('01a2ea83-24fa-737f-8db2-14132f83652a','F9pxJExj','yjZSnlF9',0,1),
('01a2ea83-2504-75dc-b11d-7580dadc93cf','SfH2NS5f','idAz2FcY',0,1),
('01a2ea83-24fa-737f-8db2-14132f83652a','0hXEDEuy','b9G2RQAZ',0,3),
('01a2ea83-2500-71ad-8300-aacfcdebfff3','wLONb_7K','QUAyE_ya',0,1),
('01a2ea83-24fa-737f-8db2-14132f83652a','aUQeWgpu','b9G2RQAZ',0,2),
('01a2ea83-24fa-737f-8db2-14132f83652a','sS7y3uf8','vNHzowDV',0,1),
('01a2ea83-2500-71ad-8300-aacfcdebfff3','vqnaeTrO','YK9dEM1Q',0,1),
('01a2ea83-2500-71ad-8300-aacfcdebfff3','7evBIDbD','QUAyE_ya',0,1);
insert into "clothingAnswers" values
('01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23c0-755a-8ab1-a071b4326a08',0,1,'Leni'),
('01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23fe-71fc-9d22-90d342d53215',0,1,'Finni K.'),
('01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-24a7-7657-ad0d-dcd47080d2e1',1,1,NULL),
('01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-24b7-77ef-bcc2-1ca3ff3d0a5e',1,0,NULL);
insert into "printerDetails" values
('01a2ea83-2360-73f9-8e76-43df41ae8522','Clothing committee
clothing@example.org','01a2ea83-2347-7593-b4aa-afa01537d5e5','2027-02-10','Please deliver to the school office, packed by size.');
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
('01a2ea83-25d9-7781-8a60-454089fc1dc1','ABI op Platt','Wat mutt, dat mutt. Nu is Sluss.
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
('01a2ea83-25da-7349-9cd4-88f6d98ffb26');
insert into "polls" values
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','01a2ea83-2360-73f9-8e76-43df41ae8522','ranking','Our school days','[{"id":"01a2ea83-25ea-776f-86a1-0e73f51cc1ec","text":"Who had the best excuse for being late?"},{"id":"01a2ea83-25ea-776f-86a1-1029c0105f42","text":"Whose notes saved us all?"},{"id":"01a2ea83-25ea-776f-86a1-15e0084ea4e1","text":"Who could talk a teacher out of any test?"}]','closed','2027-01-06T10:19:53.335Z',NULL,'2027-01-06T10:19:53.192Z'),
('01a2ea83-2697-7310-a6eb-8dad6313a364','01a2ea83-2360-73f9-8e76-43df41ae8522','ranking','Ten years from now','[{"id":"01a2ea83-2697-7310-a6eb-7ade2adcfc84","text":"Who is most likely to come back as a teacher?"},{"id":"01a2ea83-2697-7310-a6eb-7fef55dc5eca","text":"Who is most likely to be famous?"},{"id":"01a2ea83-2697-7310-a6eb-81601c502947","text":"Who is most likely to live on another continent?"},{"id":"01a2ea83-2697-7310-a6eb-8466d364d89b","text":"Who is most likely to organise the reunion?"},{"id":"01a2ea83-2697-7310-a6eb-8aac2346b594","text":"Who is most likely to turn up late to it?"}]','open','2027-01-15T10:19:53.363Z','FgMEpsbqZ0Nfmo42pJKKAUZnCzjf170NR6pSCTT1mSI','2027-01-06T10:19:53.365Z'),
('01a2ea83-26f9-721d-b2f2-26a7e1d4fed4','01a2ea83-2360-73f9-8e76-43df41ae8522','ranking','The class trip','[{"id":"01a2ea83-26f9-721d-b2f2-1d8ef9023c46","text":"Who packed the most?"},{"id":"01a2ea83-26f9-721d-b2f2-2248635e7862","text":"Who slept the least?"}]','draft',NULL,NULL,'2027-01-06T10:19:53.464Z'),
('01a2ea83-27ee-779a-a8a2-48c97535baf5','01a2ea83-2360-73f9-8e76-43df41ae8522','motto','','[]','open','2027-01-09T10:19:53.706Z','FgMEpsbqZ0Nfmo42pJKKAUZnCzjf170NR6pSCTT1mSI','2027-01-06T10:19:53.708Z');
insert into "votes" values
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','5DNK7_h5SRMmFzbIsYsUTZnDfjVnOJrQbBeMQKkmfXA','01a2ea83-25ea-776f-86a1-0e73f51cc1ec','01a2ea83-23fe-71fc-9d22-90d342d53215',1),
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','5EGf2x81AoNveRLwLCqncyiiZKTgvrc-L0j8PBfPzqE','01a2ea83-25ea-776f-86a1-15e0084ea4e1','01a2ea83-2496-7316-b5cf-0bf0cf01ea2a',4),
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','6Jo_0tU7asbBgj0sMhI1_zYHuKf6b66Hbu6sD9E79-A','01a2ea83-25ea-776f-86a1-15e0084ea4e1','01a2ea83-24b7-77ef-bcc2-1ca3ff3d0a5e',2),
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','BIUumb6UjWn6imxPM4dlNPLGVMgv_cGmBppV4Be_WSE','01a2ea83-25ea-776f-86a1-0e73f51cc1ec','01a2ea83-23a5-74f8-8d55-2ade8e4e2a4c',6),
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','KH-iQXaSp70QlIjwKmLgVhl-D9Qap2xpaO7gjImmJbg','01a2ea83-25ea-776f-86a1-0e73f51cc1ec','01a2ea83-23c0-755a-8ab1-a071b4326a08',3),
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','LCfijLHiSM8FQRMsYizNaOZ2nZJw_H8d8t4Ej1eRsQY','01a2ea83-25ea-776f-86a1-15e0084ea4e1','01a2ea83-24a7-7657-ad0d-dcd47080d2e1',2),
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','MC9Uz1bzJiqhAuKGlnSMuhtaQx_A83BflD0A3rVB-8U','01a2ea83-25ea-776f-86a1-1029c0105f42','01a2ea83-243e-752b-ba22-82d5634f4a06',1),
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','Oj9DuIX3Tl5JrJ317R1DLHh-vK_dZOAPAw_Ky8aHjtM','01a2ea83-25ea-776f-86a1-0e73f51cc1ec','01a2ea83-23d4-73d2-9c4d-425701a96b21',2),
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','RDmqoMon6plEVLxIzi3BGDod3tm01qOeDpb0kWj09uA','01a2ea83-25ea-776f-86a1-1029c0105f42','01a2ea83-2426-736c-952e-60e7fb5d1448',5),
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','UOaPDBMgvJW2LFSjM27I8eosoX7tJ60TfDXZrFt8K8Q','01a2ea83-25ea-776f-86a1-1029c0105f42','01a2ea83-2462-752a-ac6c-e42d27d2b25b',1),
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','UdWBgTsZiR8chkIZefCe35KW1CGKRrKH8phTPYQhztE','01a2ea83-25ea-776f-86a1-1029c0105f42','01a2ea83-2453-7706-8063-3df4978968d2',2),
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','jPTWTUtbeKaFQX_kW5uFgMkXNNd0S0NraEmZ_itJgug','01a2ea83-25ea-776f-86a1-1029c0105f42','01a2ea83-2415-72e4-a662-88307b03f2e0',6),
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','jxS9yqpRnGFKm_StzguoxuZXFEcq8lRmfYGHXR-IHrc','01a2ea83-25ea-776f-86a1-0e73f51cc1ec','01a2ea83-23e4-753b-a39a-653518135498',2),
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','rVLxJB0i9cPnEYLnzAsiUzpFwaP7Pphg8HzFbCRNayE','01a2ea83-25ea-776f-86a1-15e0084ea4e1','01a2ea83-2484-70d8-b6a8-323e612211c1',7),
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','vPP9cLGtKYpNIjM1VSUE92nMxzgA5x9mAo9608wYhZg','01a2ea83-25ea-776f-86a1-15e0084ea4e1','01a2ea83-24c5-7258-8cbb-156153d4aa1f',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','7GD8ApQ3043F304HDiyHggVDbUKBton772VGUwHx5Ys','01a2ea83-2697-7310-a6eb-7ade2adcfc84','01a2ea83-23e4-753b-a39a-653518135498',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','7GD8ApQ3043F304HDiyHggVDbUKBton772VGUwHx5Ys','01a2ea83-2697-7310-a6eb-7fef55dc5eca','01a2ea83-2426-736c-952e-60e7fb5d1448',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','7GD8ApQ3043F304HDiyHggVDbUKBton772VGUwHx5Ys','01a2ea83-2697-7310-a6eb-81601c502947','01a2ea83-2484-70d8-b6a8-323e612211c1',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','7GD8ApQ3043F304HDiyHggVDbUKBton772VGUwHx5Ys','01a2ea83-2697-7310-a6eb-8466d364d89b','01a2ea83-2347-7593-b4aa-afa01537d5e5',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','7GD8ApQ3043F304HDiyHggVDbUKBton772VGUwHx5Ys','01a2ea83-2697-7310-a6eb-8aac2346b594','01a2ea83-23e4-753b-a39a-653518135498',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','HXCzpiltgqgyg_21X7nhAq3vDQVDBwoXXI9T4DVzMYI','01a2ea83-2697-7310-a6eb-7fef55dc5eca','01a2ea83-2426-736c-952e-60e7fb5d1448',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','HXCzpiltgqgyg_21X7nhAq3vDQVDBwoXXI9T4DVzMYI','01a2ea83-2697-7310-a6eb-81601c502947','01a2ea83-2484-70d8-b6a8-323e612211c1',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','HXCzpiltgqgyg_21X7nhAq3vDQVDBwoXXI9T4DVzMYI','01a2ea83-2697-7310-a6eb-8466d364d89b','01a2ea83-2347-7593-b4aa-afa01537d5e5',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','HXCzpiltgqgyg_21X7nhAq3vDQVDBwoXXI9T4DVzMYI','01a2ea83-2697-7310-a6eb-8aac2346b594','01a2ea83-23d4-73d2-9c4d-425701a96b21',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','Qu4eRwPOJlhfkK0xBzTh5JuC80VZNsUbaglpybCogyk','01a2ea83-2697-7310-a6eb-7ade2adcfc84','01a2ea83-23a5-74f8-8d55-2ade8e4e2a4c',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','Qu4eRwPOJlhfkK0xBzTh5JuC80VZNsUbaglpybCogyk','01a2ea83-2697-7310-a6eb-7fef55dc5eca','01a2ea83-2453-7706-8063-3df4978968d2',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','Qu4eRwPOJlhfkK0xBzTh5JuC80VZNsUbaglpybCogyk','01a2ea83-2697-7310-a6eb-81601c502947','01a2ea83-2496-7316-b5cf-0bf0cf01ea2a',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','Qu4eRwPOJlhfkK0xBzTh5JuC80VZNsUbaglpybCogyk','01a2ea83-2697-7310-a6eb-8466d364d89b','01a2ea83-24dc-7678-8d8d-5a48d9be1ab4',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','Ut0tPiBwL4LYp0O-Q3oHg15ZM_st2d7XEXffB5Oph5c','01a2ea83-2697-7310-a6eb-7ade2adcfc84','01a2ea83-23d4-73d2-9c4d-425701a96b21',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','Ut0tPiBwL4LYp0O-Q3oHg15ZM_st2d7XEXffB5Oph5c','01a2ea83-2697-7310-a6eb-7fef55dc5eca','01a2ea83-2426-736c-952e-60e7fb5d1448',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','Ut0tPiBwL4LYp0O-Q3oHg15ZM_st2d7XEXffB5Oph5c','01a2ea83-2697-7310-a6eb-81601c502947','01a2ea83-24b7-77ef-bcc2-1ca3ff3d0a5e',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','Ut0tPiBwL4LYp0O-Q3oHg15ZM_st2d7XEXffB5Oph5c','01a2ea83-2697-7310-a6eb-8466d364d89b','01a2ea83-24dc-7678-8d8d-5a48d9be1ab4',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','Ut0tPiBwL4LYp0O-Q3oHg15ZM_st2d7XEXffB5Oph5c','01a2ea83-2697-7310-a6eb-8aac2346b594','01a2ea83-23e4-753b-a39a-653518135498',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','bEFVPeZ-OAgIHtXS3J7su0glj6rzRWmVgfRP8zeJcvI','01a2ea83-2697-7310-a6eb-7ade2adcfc84','01a2ea83-23c0-755a-8ab1-a071b4326a08',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','bEFVPeZ-OAgIHtXS3J7su0glj6rzRWmVgfRP8zeJcvI','01a2ea83-2697-7310-a6eb-7fef55dc5eca','01a2ea83-2453-7706-8063-3df4978968d2',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','bEFVPeZ-OAgIHtXS3J7su0glj6rzRWmVgfRP8zeJcvI','01a2ea83-2697-7310-a6eb-81601c502947','01a2ea83-2484-70d8-b6a8-323e612211c1',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','bEFVPeZ-OAgIHtXS3J7su0glj6rzRWmVgfRP8zeJcvI','01a2ea83-2697-7310-a6eb-8466d364d89b','01a2ea83-238a-737a-b797-b825b7d21ff6',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','bEFVPeZ-OAgIHtXS3J7su0glj6rzRWmVgfRP8zeJcvI','01a2ea83-2697-7310-a6eb-8aac2346b594','01a2ea83-23d4-73d2-9c4d-425701a96b21',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','i_ant-3RZIyUhAOzhnXKu1tYG-kmoe4GYlEPpqnY_yc','01a2ea83-2697-7310-a6eb-7ade2adcfc84','01a2ea83-23c0-755a-8ab1-a071b4326a08',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','i_ant-3RZIyUhAOzhnXKu1tYG-kmoe4GYlEPpqnY_yc','01a2ea83-2697-7310-a6eb-7fef55dc5eca','01a2ea83-2415-72e4-a662-88307b03f2e0',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','i_ant-3RZIyUhAOzhnXKu1tYG-kmoe4GYlEPpqnY_yc','01a2ea83-2697-7310-a6eb-81601c502947','01a2ea83-24a7-7657-ad0d-dcd47080d2e1',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','i_ant-3RZIyUhAOzhnXKu1tYG-kmoe4GYlEPpqnY_yc','01a2ea83-2697-7310-a6eb-8466d364d89b','01a2ea83-238a-737a-b797-b825b7d21ff6',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','i_ant-3RZIyUhAOzhnXKu1tYG-kmoe4GYlEPpqnY_yc','01a2ea83-2697-7310-a6eb-8aac2346b594','01a2ea83-2415-72e4-a662-88307b03f2e0',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','t86PJJ9Nb88zQBm11srpJ6mQChJgphXoOMJIzViBVQc','01a2ea83-2697-7310-a6eb-7ade2adcfc84','01a2ea83-23e4-753b-a39a-653518135498',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','t86PJJ9Nb88zQBm11srpJ6mQChJgphXoOMJIzViBVQc','01a2ea83-2697-7310-a6eb-7fef55dc5eca','01a2ea83-2415-72e4-a662-88307b03f2e0',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','t86PJJ9Nb88zQBm11srpJ6mQChJgphXoOMJIzViBVQc','01a2ea83-2697-7310-a6eb-81601c502947','01a2ea83-2496-7316-b5cf-0bf0cf01ea2a',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','t86PJJ9Nb88zQBm11srpJ6mQChJgphXoOMJIzViBVQc','01a2ea83-2697-7310-a6eb-8466d364d89b','01a2ea83-24dc-7678-8d8d-5a48d9be1ab4',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','t86PJJ9Nb88zQBm11srpJ6mQChJgphXoOMJIzViBVQc','01a2ea83-2697-7310-a6eb-8aac2346b594','01a2ea83-2426-736c-952e-60e7fb5d1448',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','wuSW4-bGoGfJV2WTUvs7vmV1njDzp6eXYpFLvQOxgdQ','01a2ea83-2697-7310-a6eb-7ade2adcfc84','01a2ea83-23a5-74f8-8d55-2ade8e4e2a4c',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','wuSW4-bGoGfJV2WTUvs7vmV1njDzp6eXYpFLvQOxgdQ','01a2ea83-2697-7310-a6eb-81601c502947','01a2ea83-2496-7316-b5cf-0bf0cf01ea2a',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','wuSW4-bGoGfJV2WTUvs7vmV1njDzp6eXYpFLvQOxgdQ','01a2ea83-2697-7310-a6eb-8466d364d89b','01a2ea83-23a5-74f8-8d55-2ade8e4e2a4c',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','wuSW4-bGoGfJV2WTUvs7vmV1njDzp6eXYpFLvQOxgdQ','01a2ea83-2697-7310-a6eb-8aac2346b594','01a2ea83-23d4-73d2-9c4d-425701a96b21',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','xKdNAW_i7fk8PnG38EBUOCQG5_cudBk_0LrGsIa3G2M','01a2ea83-2697-7310-a6eb-7fef55dc5eca','01a2ea83-2415-72e4-a662-88307b03f2e0',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','xKdNAW_i7fk8PnG38EBUOCQG5_cudBk_0LrGsIa3G2M','01a2ea83-2697-7310-a6eb-81601c502947','01a2ea83-24a7-7657-ad0d-dcd47080d2e1',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','xKdNAW_i7fk8PnG38EBUOCQG5_cudBk_0LrGsIa3G2M','01a2ea83-2697-7310-a6eb-8466d364d89b','01a2ea83-24dc-7678-8d8d-5a48d9be1ab4',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','xKdNAW_i7fk8PnG38EBUOCQG5_cudBk_0LrGsIa3G2M','01a2ea83-2697-7310-a6eb-8aac2346b594','01a2ea83-2415-72e4-a662-88307b03f2e0',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','zkiAvhcsrPvujN9vfYcDj4gNiCaaikFspjn2EbfLEr4','01a2ea83-2697-7310-a6eb-7ade2adcfc84','01a2ea83-23a5-74f8-8d55-2ade8e4e2a4c',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','zkiAvhcsrPvujN9vfYcDj4gNiCaaikFspjn2EbfLEr4','01a2ea83-2697-7310-a6eb-7fef55dc5eca','01a2ea83-243e-752b-ba22-82d5634f4a06',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','zkiAvhcsrPvujN9vfYcDj4gNiCaaikFspjn2EbfLEr4','01a2ea83-2697-7310-a6eb-81601c502947','01a2ea83-2484-70d8-b6a8-323e612211c1',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','zkiAvhcsrPvujN9vfYcDj4gNiCaaikFspjn2EbfLEr4','01a2ea83-2697-7310-a6eb-8466d364d89b','01a2ea83-23a5-74f8-8d55-2ade8e4e2a4c',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','zkiAvhcsrPvujN9vfYcDj4gNiCaaikFspjn2EbfLEr4','01a2ea83-2697-7310-a6eb-8aac2346b594','01a2ea83-23e4-753b-a39a-653518135498',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','zvjdPbC1GFcnB54R887lis_5WWyo_v_eWLoEgvAL3Ts','01a2ea83-2697-7310-a6eb-7ade2adcfc84','01a2ea83-23d4-73d2-9c4d-425701a96b21',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','zvjdPbC1GFcnB54R887lis_5WWyo_v_eWLoEgvAL3Ts','01a2ea83-2697-7310-a6eb-7fef55dc5eca','01a2ea83-2415-72e4-a662-88307b03f2e0',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','zvjdPbC1GFcnB54R887lis_5WWyo_v_eWLoEgvAL3Ts','01a2ea83-2697-7310-a6eb-81601c502947','01a2ea83-24b7-77ef-bcc2-1ca3ff3d0a5e',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','zvjdPbC1GFcnB54R887lis_5WWyo_v_eWLoEgvAL3Ts','01a2ea83-2697-7310-a6eb-8466d364d89b','01a2ea83-238a-737a-b797-b825b7d21ff6',1),
('01a2ea83-2697-7310-a6eb-8dad6313a364','zvjdPbC1GFcnB54R887lis_5WWyo_v_eWLoEgvAL3Ts','01a2ea83-2697-7310-a6eb-8aac2346b594','01a2ea83-23d4-73d2-9c4d-425701a96b21',1),
('01a2ea83-27ee-779a-a8a2-48c97535baf5','34B7zEvpn4uGQq-YEaSJCzXVEbxrlraNSV7LRGU86RM','motto','01a2ea83-275f-7219-852b-f3937d43ca71',1),
('01a2ea83-27ee-779a-a8a2-48c97535baf5','7l27d4pxKX0INnDL-ykWlnbsPUVo6sdUFMBf6MQWQGc','motto','01a2ea83-274c-718f-b022-6215b61915ff',1),
('01a2ea83-27ee-779a-a8a2-48c97535baf5','Mb8S4CRw0xV_l7fhXCKajNpwr94SdwJxKn8zP5p6D-0','motto','01a2ea83-2708-72ce-bcf4-935ee1cd442e',1),
('01a2ea83-27ee-779a-a8a2-48c97535baf5','RzNpemW-Guiyt7x0iKfRVEH8xm62d3v1r-Z9zOTxPmU','motto','01a2ea83-2708-72ce-bcf4-935ee1cd442e',1),
('01a2ea83-27ee-779a-a8a2-48c97535baf5','UNujbDjj2zZPGK4C7YxaWoD1aLaaPnPCaKoGfN2Wkfs','motto','01a2ea83-2708-72ce-bcf4-935ee1cd442e',1),
('01a2ea83-27ee-779a-a8a2-48c97535baf5','X7fy6HlZOz46or0ocyVbJQT9FTUdoZrhK7_tvQfKqHU','motto','01a2ea83-274c-718f-b022-6215b61915ff',1),
('01a2ea83-27ee-779a-a8a2-48c97535baf5','Zbf3iSlhhYcF5iP0aHzdsBXeQ5WqrZLOi4r4fFI5gdE','motto','01a2ea83-275f-7219-852b-f3937d43ca71',1),
('01a2ea83-27ee-779a-a8a2-48c97535baf5','msrtsMqhiCZbFIWRgtd1XNi6SsruhCU9yQBfsm5RdBM','motto','01a2ea83-274c-718f-b022-6215b61915ff',1),
('01a2ea83-27ee-779a-a8a2-48c97535baf5','q6IVzIgMC7DTbjHp0ldFnG7dcGogEdSgMhZv2d0XhBs','motto','01a2ea83-2708-72ce-bcf4-935ee1cd442e',1),
('01a2ea83-27ee-779a-a8a2-48c97535baf5','wIXC66rOj45betPu0IugWZ62d8-rsStPSuixTQAb9EQ','motto','01a2ea83-2782-712e-a97d-28a6d00c7dcb',1);
insert into "voterReceipts" values
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','01a2ea83-23a5-74f8-8d55-2ade8e4e2a4c'),
('01a2ea83-2697-7310-a6eb-8dad6313a364','01a2ea83-23a5-74f8-8d55-2ade8e4e2a4c'),
('01a2ea83-27ee-779a-a8a2-48c97535baf5','01a2ea83-23a5-74f8-8d55-2ade8e4e2a4c'),
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','01a2ea83-23c0-755a-8ab1-a071b4326a08'),
('01a2ea83-2697-7310-a6eb-8dad6313a364','01a2ea83-23c0-755a-8ab1-a071b4326a08'),
('01a2ea83-27ee-779a-a8a2-48c97535baf5','01a2ea83-23c0-755a-8ab1-a071b4326a08'),
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','01a2ea83-23d4-73d2-9c4d-425701a96b21'),
('01a2ea83-2697-7310-a6eb-8dad6313a364','01a2ea83-23d4-73d2-9c4d-425701a96b21'),
('01a2ea83-27ee-779a-a8a2-48c97535baf5','01a2ea83-23d4-73d2-9c4d-425701a96b21'),
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','01a2ea83-23e4-753b-a39a-653518135498'),
('01a2ea83-2697-7310-a6eb-8dad6313a364','01a2ea83-23e4-753b-a39a-653518135498'),
('01a2ea83-27ee-779a-a8a2-48c97535baf5','01a2ea83-23e4-753b-a39a-653518135498'),
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','01a2ea83-23fe-71fc-9d22-90d342d53215'),
('01a2ea83-2697-7310-a6eb-8dad6313a364','01a2ea83-23fe-71fc-9d22-90d342d53215'),
('01a2ea83-27ee-779a-a8a2-48c97535baf5','01a2ea83-23fe-71fc-9d22-90d342d53215'),
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','01a2ea83-2415-72e4-a662-88307b03f2e0'),
('01a2ea83-2697-7310-a6eb-8dad6313a364','01a2ea83-2415-72e4-a662-88307b03f2e0'),
('01a2ea83-27ee-779a-a8a2-48c97535baf5','01a2ea83-2415-72e4-a662-88307b03f2e0'),
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','01a2ea83-2426-736c-952e-60e7fb5d1448'),
('01a2ea83-2697-7310-a6eb-8dad6313a364','01a2ea83-2426-736c-952e-60e7fb5d1448'),
('01a2ea83-27ee-779a-a8a2-48c97535baf5','01a2ea83-2426-736c-952e-60e7fb5d1448'),
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','01a2ea83-243e-752b-ba22-82d5634f4a06'),
('01a2ea83-2697-7310-a6eb-8dad6313a364','01a2ea83-243e-752b-ba22-82d5634f4a06'),
('01a2ea83-27ee-779a-a8a2-48c97535baf5','01a2ea83-243e-752b-ba22-82d5634f4a06'),
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','01a2ea83-2453-7706-8063-3df4978968d2'),
('01a2ea83-2697-7310-a6eb-8dad6313a364','01a2ea83-2453-7706-8063-3df4978968d2'),
('01a2ea83-27ee-779a-a8a2-48c97535baf5','01a2ea83-2453-7706-8063-3df4978968d2'),
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','01a2ea83-2462-752a-ac6c-e42d27d2b25b'),
('01a2ea83-2697-7310-a6eb-8dad6313a364','01a2ea83-2462-752a-ac6c-e42d27d2b25b'),
('01a2ea83-27ee-779a-a8a2-48c97535baf5','01a2ea83-2462-752a-ac6c-e42d27d2b25b'),
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','01a2ea83-2484-70d8-b6a8-323e612211c1'),
('01a2ea83-2697-7310-a6eb-8dad6313a364','01a2ea83-2484-70d8-b6a8-323e612211c1'),
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','01a2ea83-2496-7316-b5cf-0bf0cf01ea2a'),
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','01a2ea83-24a7-7657-ad0d-dcd47080d2e1'),
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','01a2ea83-24b7-77ef-bcc2-1ca3ff3d0a5e'),
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','01a2ea83-24c5-7258-8cbb-156153d4aa1f'),
('01a2ea83-25ea-776f-86a1-1b9d7e12910d','01a2ea83-24dc-7678-8d8d-5a48d9be1ab4');
insert into "ideas" values
('01a2ea83-2708-72ce-bcf4-935ee1cd442e','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23d4-73d2-9c4d-425701a96b21','ABIkalypse','Nach uns die Stille. Vor uns die Welt.','abikalypse','de-abikalypse',NULL,0,1,'2027-01-06T10:19:53.477Z'),
('01a2ea83-274c-718f-b022-6215b61915ff','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23e4-753b-a39a-653518135498','ABI Vegas','Mit schlechten Karten den Jackpot geknackt.','abivegas','de-abi-vegas',NULL,0,1,'2027-01-06T10:19:53.547Z'),
('01a2ea83-275f-7219-852b-f3937d43ca71','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23fe-71fc-9d22-90d342d53215','Out of Office','We will not be replying on our return.','outofoffice',NULL,NULL,0,1,'2027-01-06T10:19:53.567Z'),
('01a2ea83-2782-712e-a97d-28a6d00c7dcb','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2415-72e4-a662-88307b03f2e0','The Last Episode','No cliffhanger. Everybody makes it.','thelastepisode','en-the-last-episode',NULL,0,1,'2027-01-06T10:19:53.602Z'),
('01a2ea83-2797-7658-83ab-5d051ccfd037','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2426-736c-952e-60e7fb5d1448','Gone Like the Wi-Fi','Never really connected.','gonelikethewi-fi',NULL,NULL,0,0,'2027-01-06T10:19:53.623Z'),
('01a2ea83-27a7-776d-a28b-763543107f39','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-243e-752b-ba22-82d5634f4a06','Mission: Passable','This knowledge will self-destruct in five seconds.','mission:passable','en-mission-passable',NULL,0,0,'2027-01-06T10:19:53.639Z'),
('01a2ea83-27b2-706f-bc2c-6c61528507d6','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2453-7706-8063-3df4978968d2','Gone like the school WiFi','','goneliketheschoolwifi',NULL,NULL,0,0,'2027-01-06T10:19:53.650Z'),
('01a2ea83-27bd-75ca-b62f-e3064309802e','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-238a-737a-b797-b825b7d21ff6','Parkour','Über jede Hürde am Gymnasium am Park.','parkour',NULL,NULL,0,0,'2027-01-06T10:19:53.661Z'),
('01a2ea83-27cf-76aa-842d-511b6a7e9150','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2484-70d8-b6a8-323e612211c1','Seas the Day','We finally rose above C level.','seastheday','en-seas-the-day',NULL,0,0,'2027-01-06T10:19:53.678Z');
insert into "ideaLikes" values
('01a2ea83-2708-72ce-bcf4-935ee1cd442e','01a2ea83-23a5-74f8-8d55-2ade8e4e2a4c'),
('01a2ea83-2708-72ce-bcf4-935ee1cd442e','01a2ea83-23c0-755a-8ab1-a071b4326a08'),
('01a2ea83-2708-72ce-bcf4-935ee1cd442e','01a2ea83-23d4-73d2-9c4d-425701a96b21'),
('01a2ea83-2708-72ce-bcf4-935ee1cd442e','01a2ea83-23e4-753b-a39a-653518135498'),
('01a2ea83-2708-72ce-bcf4-935ee1cd442e','01a2ea83-23fe-71fc-9d22-90d342d53215'),
('01a2ea83-2708-72ce-bcf4-935ee1cd442e','01a2ea83-2415-72e4-a662-88307b03f2e0'),
('01a2ea83-2708-72ce-bcf4-935ee1cd442e','01a2ea83-2426-736c-952e-60e7fb5d1448'),
('01a2ea83-2708-72ce-bcf4-935ee1cd442e','01a2ea83-243e-752b-ba22-82d5634f4a06'),
('01a2ea83-2708-72ce-bcf4-935ee1cd442e','01a2ea83-2453-7706-8063-3df4978968d2'),
('01a2ea83-2708-72ce-bcf4-935ee1cd442e','01a2ea83-2462-752a-ac6c-e42d27d2b25b'),
('01a2ea83-2708-72ce-bcf4-935ee1cd442e','01a2ea83-2484-70d8-b6a8-323e612211c1'),
('01a2ea83-2708-72ce-bcf4-935ee1cd442e','01a2ea83-2496-7316-b5cf-0bf0cf01ea2a'),
('01a2ea83-274c-718f-b022-6215b61915ff','01a2ea83-23c0-755a-8ab1-a071b4326a08'),
('01a2ea83-274c-718f-b022-6215b61915ff','01a2ea83-23d4-73d2-9c4d-425701a96b21'),
('01a2ea83-274c-718f-b022-6215b61915ff','01a2ea83-23e4-753b-a39a-653518135498'),
('01a2ea83-274c-718f-b022-6215b61915ff','01a2ea83-23fe-71fc-9d22-90d342d53215'),
('01a2ea83-274c-718f-b022-6215b61915ff','01a2ea83-2415-72e4-a662-88307b03f2e0'),
('01a2ea83-274c-718f-b022-6215b61915ff','01a2ea83-2426-736c-952e-60e7fb5d1448'),
('01a2ea83-274c-718f-b022-6215b61915ff','01a2ea83-243e-752b-ba22-82d5634f4a06'),
('01a2ea83-274c-718f-b022-6215b61915ff','01a2ea83-2453-7706-8063-3df4978968d2'),
('01a2ea83-274c-718f-b022-6215b61915ff','01a2ea83-2462-752a-ac6c-e42d27d2b25b'),
('01a2ea83-274c-718f-b022-6215b61915ff','01a2ea83-2484-70d8-b6a8-323e612211c1'),
('01a2ea83-275f-7219-852b-f3937d43ca71','01a2ea83-23d4-73d2-9c4d-425701a96b21'),
('01a2ea83-275f-7219-852b-f3937d43ca71','01a2ea83-23e4-753b-a39a-653518135498'),
('01a2ea83-275f-7219-852b-f3937d43ca71','01a2ea83-23fe-71fc-9d22-90d342d53215'),
('01a2ea83-275f-7219-852b-f3937d43ca71','01a2ea83-2415-72e4-a662-88307b03f2e0'),
('01a2ea83-275f-7219-852b-f3937d43ca71','01a2ea83-2426-736c-952e-60e7fb5d1448'),
('01a2ea83-275f-7219-852b-f3937d43ca71','01a2ea83-243e-752b-ba22-82d5634f4a06'),
('01a2ea83-275f-7219-852b-f3937d43ca71','01a2ea83-2453-7706-8063-3df4978968d2'),
('01a2ea83-275f-7219-852b-f3937d43ca71','01a2ea83-2462-752a-ac6c-e42d27d2b25b'),
('01a2ea83-275f-7219-852b-f3937d43ca71','01a2ea83-2484-70d8-b6a8-323e612211c1'),
('01a2ea83-2782-712e-a97d-28a6d00c7dcb','01a2ea83-23e4-753b-a39a-653518135498'),
('01a2ea83-2782-712e-a97d-28a6d00c7dcb','01a2ea83-23fe-71fc-9d22-90d342d53215'),
('01a2ea83-2782-712e-a97d-28a6d00c7dcb','01a2ea83-2415-72e4-a662-88307b03f2e0'),
('01a2ea83-2782-712e-a97d-28a6d00c7dcb','01a2ea83-2426-736c-952e-60e7fb5d1448'),
('01a2ea83-2782-712e-a97d-28a6d00c7dcb','01a2ea83-243e-752b-ba22-82d5634f4a06'),
('01a2ea83-2782-712e-a97d-28a6d00c7dcb','01a2ea83-2453-7706-8063-3df4978968d2'),
('01a2ea83-2782-712e-a97d-28a6d00c7dcb','01a2ea83-2462-752a-ac6c-e42d27d2b25b'),
('01a2ea83-2797-7658-83ab-5d051ccfd037','01a2ea83-23fe-71fc-9d22-90d342d53215'),
('01a2ea83-2797-7658-83ab-5d051ccfd037','01a2ea83-2415-72e4-a662-88307b03f2e0'),
('01a2ea83-2797-7658-83ab-5d051ccfd037','01a2ea83-2426-736c-952e-60e7fb5d1448'),
('01a2ea83-2797-7658-83ab-5d051ccfd037','01a2ea83-243e-752b-ba22-82d5634f4a06'),
('01a2ea83-2797-7658-83ab-5d051ccfd037','01a2ea83-2453-7706-8063-3df4978968d2'),
('01a2ea83-27a7-776d-a28b-763543107f39','01a2ea83-2415-72e4-a662-88307b03f2e0'),
('01a2ea83-27a7-776d-a28b-763543107f39','01a2ea83-2426-736c-952e-60e7fb5d1448'),
('01a2ea83-27a7-776d-a28b-763543107f39','01a2ea83-243e-752b-ba22-82d5634f4a06'),
('01a2ea83-27b2-706f-bc2c-6c61528507d6','01a2ea83-2426-736c-952e-60e7fb5d1448'),
('01a2ea83-27b2-706f-bc2c-6c61528507d6','01a2ea83-243e-752b-ba22-82d5634f4a06'),
('01a2ea83-27bd-75ca-b62f-e3064309802e','01a2ea83-243e-752b-ba22-82d5634f4a06');
insert into "mottoVotes" values
('01a2ea83-27ee-779a-a8a2-48c97535baf5','01a2ea83-2360-73f9-8e76-43df41ae8522','[{"id":"01a2ea83-274c-718f-b022-6215b61915ff","text":"ABI Vegas","subline":"Mit schlechten Karten den Jackpot geknackt."},{"id":"01a2ea83-2708-72ce-bcf4-935ee1cd442e","text":"ABIkalypse","subline":"Nach uns die Stille. Vor uns die Welt."},{"id":"01a2ea83-275f-7219-852b-f3937d43ca71","text":"Out of Office","subline":"We will not be replying on our return."},{"id":"01a2ea83-2782-712e-a97d-28a6d00c7dcb","text":"The Last Episode","subline":"No cliffhanger. Everybody makes it."}]',0);
insert into "albums" values
('01a2ea83-2863-7319-83cf-8ab988a9bd5a','01a2ea83-2360-73f9-8e76-43df41ae8522','Sports day','01a2ea83-2347-7593-b4aa-afa01537d5e5'),
('01a2ea83-2a43-7068-8e34-053f1255386f','01a2ea83-2360-73f9-8e76-43df41ae8522','Class trip to Lake Garda','01a2ea83-2347-7593-b4aa-afa01537d5e5'),
('01a2ea83-2c64-70f9-95df-fb5119377146','01a2ea83-2360-73f9-8e76-43df41ae8522','Last week of school','01a2ea83-2347-7593-b4aa-afa01537d5e5');
insert into "photos" values
('01a2ea83-28fd-749a-94fd-d4f86162d460','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-238a-737a-b797-b825b7d21ff6','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-28fd-749a-94fd-d4f86162d460',37023,'jpeg','01a2ea83-2863-7319-83cf-8ab988a9bd5a',NULL,800,600,NULL),
('01a2ea83-2990-7415-bc59-ab54fc8b4919','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23c0-755a-8ab1-a071b4326a08','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-2990-7415-bc59-ab54fc8b4919',44371,'jpeg','01a2ea83-2863-7319-83cf-8ab988a9bd5a',NULL,800,600,NULL),
('01a2ea83-29d5-75db-a5db-3ad03a617fc9','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23d4-73d2-9c4d-425701a96b21','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-29d5-75db-a5db-3ad03a617fc9',48080,'jpeg','01a2ea83-2863-7319-83cf-8ab988a9bd5a',NULL,800,600,NULL),
('01a2ea83-2a1d-76ac-a7c6-61576c65b9b7','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23e4-753b-a39a-653518135498','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-2a1d-76ac-a7c6-61576c65b9b7',39360,'jpeg','01a2ea83-2863-7319-83cf-8ab988a9bd5a',NULL,800,600,NULL),
('01a2ea83-2a5f-7189-baae-4c0d851c52be','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-238a-737a-b797-b825b7d21ff6','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-2a5f-7189-baae-4c0d851c52be',37517,'jpeg','01a2ea83-2a43-7068-8e34-053f1255386f',NULL,800,600,NULL),
('01a2ea83-2aab-70a0-acc2-89ece3d861b6','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2415-72e4-a662-88307b03f2e0','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-2aab-70a0-acc2-89ece3d861b6',46218,'jpeg','01a2ea83-2a43-7068-8e34-053f1255386f',NULL,800,600,NULL),
('01a2ea83-2af2-70a1-afcf-46c4e993712b','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2426-736c-952e-60e7fb5d1448','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-2af2-70a1-afcf-46c4e993712b',40378,'jpeg','01a2ea83-2a43-7068-8e34-053f1255386f',NULL,800,600,NULL),
('01a2ea83-2b3c-7599-bb48-cdabba93613c','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-243e-752b-ba22-82d5634f4a06','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-2b3c-7599-bb48-cdabba93613c',47666,'jpeg','01a2ea83-2a43-7068-8e34-053f1255386f',NULL,800,600,NULL),
('01a2ea83-2b79-769e-8d00-13d0c6deaffa','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-238a-737a-b797-b825b7d21ff6','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-2b79-769e-8d00-13d0c6deaffa',43027,'jpeg','01a2ea83-2a43-7068-8e34-053f1255386f',NULL,800,600,NULL),
('01a2ea83-2bbd-71f1-b8f6-fff414f98828','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2462-752a-ac6c-e42d27d2b25b','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-2bbd-71f1-b8f6-fff414f98828',36035,'jpeg','01a2ea83-2a43-7068-8e34-053f1255386f',NULL,800,600,NULL),
('01a2ea83-2bfc-75d9-8646-2dc550643009','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2484-70d8-b6a8-323e612211c1','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-2bfc-75d9-8646-2dc550643009',40644,'jpeg','01a2ea83-2a43-7068-8e34-053f1255386f',NULL,800,600,NULL),
('01a2ea83-2c38-7433-b560-2ad96dd72808','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2496-7316-b5cf-0bf0cf01ea2a','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-2c38-7433-b560-2ad96dd72808',47062,'jpeg','01a2ea83-2a43-7068-8e34-053f1255386f',NULL,800,600,NULL),
('01a2ea83-2c7a-74c5-9716-6ed1e5ce5dc6','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-238a-737a-b797-b825b7d21ff6','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-2c7a-74c5-9716-6ed1e5ce5dc6',43526,'jpeg','01a2ea83-2c64-70f9-95df-fb5119377146',NULL,800,600,NULL),
('01a2ea83-2cc7-723e-80cc-31e1a05a68fd','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-24b7-77ef-bcc2-1ca3ff3d0a5e','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-2cc7-723e-80cc-31e1a05a68fd',43315,'jpeg','01a2ea83-2c64-70f9-95df-fb5119377146',NULL,800,600,NULL),
('01a2ea83-2cf9-7788-896c-591fe76c6107','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-24c5-7258-8cbb-156153d4aa1f','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-2cf9-7788-896c-591fe76c6107',39977,'jpeg','01a2ea83-2c64-70f9-95df-fb5119377146',NULL,800,600,NULL),
('01a2ea83-2d40-77de-98f4-4a5b94918bb5','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-24dc-7678-8d8d-5a48d9be1ab4','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-2d40-77de-98f4-4a5b94918bb5',39274,'jpeg','01a2ea83-2c64-70f9-95df-fb5119377146',NULL,800,600,NULL),
('01a2ea83-2d91-73ab-9f22-65850d176d48','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-238a-737a-b797-b825b7d21ff6','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-2d91-73ab-9f22-65850d176d48',43927,'jpeg','01a2ea83-2c64-70f9-95df-fb5119377146',NULL,800,600,NULL),
('01a2ea83-2dcb-743e-8929-8ac68b338191','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23c0-755a-8ab1-a071b4326a08','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-2dcb-743e-8929-8ac68b338191',51453,'jpeg','01a2ea83-2c64-70f9-95df-fb5119377146',NULL,800,600,NULL),
('01a2ea83-2e24-719e-9847-dcedab79d71d','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23a5-74f8-8d55-2ade8e4e2a4c','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-2e24-719e-9847-dcedab79d71d',22620,'jpeg',NULL,NULL,600,600,'01a2ea83-2e4c-7379-9aba-ece17e103141'),
('01a2ea83-2e5d-7199-abb4-e9ca7d66b4ba','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23a5-74f8-8d55-2ade8e4e2a4c','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-2e5d-7199-abb4-e9ca7d66b4ba',37023,'jpeg',NULL,NULL,800,600,'01a2ea83-2e4c-7379-9aba-ece17e103141'),
('01a2ea83-2e9b-757a-a6ad-5c0fa015fbd7','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23c0-755a-8ab1-a071b4326a08','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-2e9b-757a-a6ad-5c0fa015fbd7',25163,'jpeg',NULL,NULL,600,600,'01a2ea83-2eb1-75f0-9630-d9a436d07192'),
('01a2ea83-2ec6-770d-93d4-a3ad4346e777','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23d4-73d2-9c4d-425701a96b21','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-2ec6-770d-93d4-a3ad4346e777',21240,'jpeg',NULL,NULL,600,600,'01a2ea83-2ee5-724c-9d1d-78ee67949d34'),
('01a2ea83-2f09-73e8-8f9a-0d1f8045693c','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23e4-753b-a39a-653518135498','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-2f09-73e8-8f9a-0d1f8045693c',24080,'jpeg',NULL,NULL,600,600,'01a2ea83-2f21-7631-b438-17327a8312be'),
('01a2ea83-2f34-7591-b0bd-d18e82c8ddf1','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23fe-71fc-9d22-90d342d53215','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-2f34-7591-b0bd-d18e82c8ddf1',21878,'jpeg',NULL,NULL,600,600,'01a2ea83-2f4f-74af-ab4f-2a92580147d5'),
('01a2ea83-2f70-7550-b5dc-4a9a4adfa878','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23fe-71fc-9d22-90d342d53215','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-2f70-7550-b5dc-4a9a4adfa878',37517,'jpeg',NULL,NULL,800,600,'01a2ea83-2f4f-74af-ab4f-2a92580147d5'),
('01a2ea83-2fb3-7633-ade5-c1d0cd63d2f1','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2415-72e4-a662-88307b03f2e0','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-2fb3-7633-ade5-c1d0cd63d2f1',26016,'jpeg',NULL,NULL,600,600,'01a2ea83-2fd3-7799-9976-e8623bae02b5'),
('01a2ea83-300b-721a-a7b7-45ffdb5617b6','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2426-736c-952e-60e7fb5d1448','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-300b-721a-a7b7-45ffdb5617b6',22713,'jpeg',NULL,NULL,600,600,'01a2ea83-3027-7479-8710-a8c10a489e82'),
('01a2ea83-3042-75fd-911e-af16c1ec5d6c','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-243e-752b-ba22-82d5634f4a06','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-3042-75fd-911e-af16c1ec5d6c',25040,'jpeg',NULL,NULL,600,600,'01a2ea83-305d-7459-a73d-d01186df2c18'),
('01a2ea83-3087-73be-a7b7-b31d4a6201eb','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2453-7706-8063-3df4978968d2','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-3087-73be-a7b7-b31d4a6201eb',22390,'jpeg',NULL,NULL,600,600,'01a2ea83-30b5-77bc-8786-022f0a1504fb'),
('01a2ea83-30d6-721b-bcec-1f5c20c4c396','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2453-7706-8063-3df4978968d2','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-30d6-721b-bcec-1f5c20c4c396',43027,'jpeg',NULL,NULL,800,600,'01a2ea83-30b5-77bc-8786-022f0a1504fb'),
('01a2ea83-3131-7711-a121-8d059481bc63','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2462-752a-ac6c-e42d27d2b25b','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-3131-7711-a121-8d059481bc63',22343,'jpeg',NULL,NULL,600,600,'01a2ea83-314c-73c6-9d33-c1ba93872d1e'),
('01a2ea83-3164-7748-bcd2-cd34c6e026f7','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2484-70d8-b6a8-323e612211c1','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-3164-7748-bcd2-cd34c6e026f7',22790,'jpeg',NULL,NULL,600,600,'01a2ea83-3182-71ee-b8c9-daefd66394e7');
insert into "files" values
('01a2ea83-2e03-7189-b539-4e4e1e313054','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-238a-737a-b797-b825b7d21ff6','01a2ea83-2360-73f9-8e76-43df41ae8522/01a2ea83-2e03-7189-b539-4e4e1e313054',63,'txt','Drama club.txt','2027-01-06T10:19:55.271Z');
insert into "texts" values
('01a2ea83-2dee-75ba-87f6-87e91c840e3f','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23a5-74f8-8d55-2ade8e4e2a4c','Advanced maths with Mr Lindner','courseReport','Fourteen of us signed up, and on good days nine of us were awake.

We learned that every proof is trivial, that chalk can be thrown with real accuracy, and that forgetting your calculator costs one cake. We ate very well in these two years.

Thank you for explaining integrals a fifth time without once looking at the clock.',NULL,'2027-01-06T10:19:55.245Z'),
('01a2ea83-2df9-73bd-982b-f5abf326433d','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23e4-753b-a39a-653518135498','Biology: two years, one surviving fern','courseReport','We began with twelve plants and high hopes. Gerald the fern has outlasted them all and will be repeating the year voluntarily.

Our finest hour was the pond excursion, on which Finn took the deepest water sample in the history of the school.',NULL,'2027-01-06T10:19:55.257Z'),
('01a2ea83-2dfd-76bd-b8aa-d70eacfc5385','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2426-736c-952e-60e7fb5d1448','The back row says goodbye','ownPage','Eight years, four classrooms, one radiator. To whoever inherits our seats: the window on the left opens if you lift it first.',NULL,'2027-01-06T10:19:55.261Z'),
('01a2ea83-2e0b-7745-a0bc-304491dcab5e','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-238a-737a-b797-b825b7d21ff6','Drama club','ownPage',NULL,'01a2ea83-2e03-7189-b539-4e4e1e313054','2027-01-06T10:19:55.274Z');
insert into "profileTemplates" values
('01a2ea83-2360-73f9-8e76-43df41ae8522','[{"key":"nickname","label":"Nickname","type":"short","required":false},{"key":"birthday","label":"Birthday","type":"date","required":true},{"key":"plans","label":"After school","type":"choice","required":true,"options":["University","Apprenticeship","Travelling","No idea yet"]},{"key":"memory","label":"What I will never forget","type":"long","required":true}]','[]',2);
insert into "profiles" values
('01a2ea83-2e14-72b8-8789-cd81590a34ba','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-238a-737a-b797-b825b7d21ff6','{"nickname":"Mimi"}','draft','2027-01-06T10:19:55.283Z'),
('01a2ea83-2e4c-7379-9aba-ece17e103141','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23a5-74f8-8d55-2ade8e4e2a4c','{"nickname":"Leni","birthday":"1.1.2008","plans":"University","memory":"The night ferry on our class trip, and all of us singing to stay warm."}','submitted','2027-01-06T10:19:55.402Z'),
('01a2ea83-2eb1-75f0-9630-d9a436d07192','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23c0-755a-8ab1-a071b4326a08','{"nickname":"The other Lena","birthday":"12.6.2008","plans":"Apprenticeship","memory":"Getting Lena''s maths mark by mistake. Best week of my life."}','submitted','2027-01-06T10:19:55.444Z'),
('01a2ea83-2ee5-724c-9d1d-78ee67949d34','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23d4-73d2-9c4d-425701a96b21','{"nickname":"Captain","birthday":"23.11.2008","plans":"Travelling","memory":"Scoring the winning goal against the teachers, and the test on the next day."}','submitted','2027-01-06T10:19:55.498Z'),
('01a2ea83-2f21-7631-b438-17327a8312be','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23e4-753b-a39a-653518135498','{"nickname":"Clari","birthday":"6.4.2008","plans":"No idea yet","memory":"Rehearsing until the caretaker switched the lights off."}','submitted','2027-01-06T10:19:55.556Z'),
('01a2ea83-2f4f-74af-ab4f-2a92580147d5','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23fe-71fc-9d22-90d342d53215','{"nickname":"Pond Finn","birthday":"17.9.2008","plans":"University","memory":"The biology excursion. Nobody will let me forget it anyway."}','submitted','2027-01-06T10:19:55.672Z'),
('01a2ea83-2fd3-7799-9976-e8623bae02b5','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2415-72e4-a662-88307b03f2e0','{"birthday":"28.2.2008","plans":"Apprenticeship","memory":"Our cake sale that sold out before the first break."}','submitted','2027-01-06T10:19:55.736Z'),
('01a2ea83-3027-7479-8710-a8c10a489e82','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2426-736c-952e-60e7fb5d1448','{"nickname":"Late Noah","birthday":"11.7.2008","plans":"Travelling","memory":"The one morning when I was on time and the lesson was cancelled."}','submitted','2027-01-06T10:19:55.822Z'),
('01a2ea83-305d-7459-a73d-d01186df2c18','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-243e-752b-ba22-82d5634f4a06','{"nickname":"Sofi","birthday":"22.12.2008","plans":"No idea yet","memory":"Translating the menu for forty hungry people at Lake Garda."}','submitted','2027-01-06T10:19:55.882Z'),
('01a2ea83-30b5-77bc-8786-022f0a1504fb','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2453-7706-8063-3df4978968d2','{"birthday":"5.5.2008","plans":"University","memory":"My first day, when three people offered me the seat next to them."}','submitted','2027-01-06T10:19:56.030Z'),
('01a2ea83-314c-73c6-9d33-c1ba93872d1e','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2462-752a-ac6c-e42d27d2b25b','{"nickname":"Eli","birthday":"16.10.2008","plans":"Apprenticeship","memory":"Free periods on the steps behind the gym."}','submitted','2027-01-06T10:19:56.114Z'),
('01a2ea83-3182-71ee-b8c9-daefd66394e7','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2484-70d8-b6a8-323e612211c1','{"nickname":"Paule","birthday":"27.3.2008","plans":"Travelling","memory":"Setting off the fire alarm with a perfectly correct experiment."}','submitted','2027-01-06T10:19:56.168Z');
insert into "comments" values
('01a2ea83-2eb9-726c-8785-5aad0117da1f','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2eb1-75f0-9630-d9a436d07192','01a2ea83-23d4-73d2-9c4d-425701a96b21','Always has a charger, never has a pen.','2027-01-06T10:19:55.449Z','2027-01-06T10:19:55.449Z'),
('01a2ea83-2ef1-7604-b401-a4f285004667','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2ee5-724c-9d1d-78ee67949d34','01a2ea83-23e4-753b-a39a-653518135498','The best laugh in the whole corridor. Never change!','2027-01-06T10:19:55.505Z','2027-01-06T10:19:55.505Z'),
('01a2ea83-2ef6-73ad-8073-d8a40bf2d671','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2ee5-724c-9d1d-78ee67949d34','01a2ea83-23fe-71fc-9d22-90d342d53215','Thanks for eight years of sharing your lunch with me.','2027-01-06T10:19:55.509Z','2027-01-06T10:19:55.509Z'),
('01a2ea83-2fa4-7328-836b-616921e7cedc','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2f4f-74af-ab4f-2a92580147d5','01a2ea83-2415-72e4-a662-88307b03f2e0','Without your notes, half of us would be repeating the year.','2027-01-06T10:19:55.684Z','2027-01-06T10:19:55.684Z'),
('01a2ea83-2fdc-739b-ae54-b10379dc13f3','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2fd3-7799-9976-e8623bae02b5','01a2ea83-2426-736c-952e-60e7fb5d1448','Always has a charger, never has a pen.','2027-01-06T10:19:55.739Z','2027-01-06T10:19:55.739Z'),
('01a2ea83-2fe8-743a-8306-6df6f8f120bb','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2fd3-7799-9976-e8623bae02b5','01a2ea83-243e-752b-ba22-82d5634f4a06','The best laugh in the whole corridor. Never change!','2027-01-06T10:19:55.751Z','2027-01-06T10:19:55.751Z'),
('01a2ea83-306e-715b-8905-c03b9b5fe8b4','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-305d-7459-a73d-d01186df2c18','01a2ea83-2453-7706-8063-3df4978968d2','Thanks for eight years of sharing your lunch with me.','2027-01-06T10:19:55.886Z','2027-01-06T10:19:55.886Z'),
('01a2ea83-310c-72e5-a72b-8f9c7c590b37','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-30b5-77bc-8786-022f0a1504fb','01a2ea83-2462-752a-ac6c-e42d27d2b25b','Without your notes, half of us would be repeating the year.','2027-01-06T10:19:56.043Z','2027-01-06T10:19:56.043Z'),
('01a2ea83-3119-702e-9020-661a3b4ae427','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-30b5-77bc-8786-022f0a1504fb','01a2ea83-2484-70d8-b6a8-323e612211c1','Always has a charger, never has a pen.','2027-01-06T10:19:56.056Z','2027-01-06T10:19:56.056Z'),
('01a2ea83-318f-760c-b846-80ee4c74453e','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-3182-71ee-b8c9-daefd66394e7','01a2ea83-2496-7316-b5cf-0bf0cf01ea2a','The best laugh in the whole corridor. Never change!','2027-01-06T10:19:56.174Z','2027-01-06T10:19:56.174Z');
insert into "quotes" values
('01a2ea83-3198-728a-b985-3c95d232d9aa','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-238a-737a-b797-b825b7d21ff6','The proof is trivial. Give me the weekend.','Herr Brandt','Maths','2027-01-06T10:19:56.182Z'),
('01a2ea83-31bf-710d-bea1-7d5bd7f54f89','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23a5-74f8-8d55-2ade8e4e2a4c','If it starts to smoke, that is part of the plan. Open the windows anyway.','Frau Dr. Seidel','Chemistry','2027-01-06T10:19:56.223Z'),
('01a2ea83-31e4-772d-ad88-77a0fd4e57cb','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23c0-755a-8ab1-a071b4326a08','Herr Krause: Why are you late?
Finn: You started before I got here.','Finn and Herr Krause','History','2027-01-06T10:19:56.259Z'),
('01a2ea83-31f0-77af-b8ad-c424dfb004f8','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23d4-73d2-9c4d-425701a96b21','I did read the book. Just not the inside.','Paul','German','2027-01-06T10:19:56.272Z'),
('01a2ea83-31fd-706c-b733-02006c21856c','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23e4-753b-a39a-653518135498','Ten more laps, then we warm up.','Frau Okafor','Sport','2027-01-06T10:19:56.284Z'),
('01a2ea83-320e-75a9-973b-3e61accf2367','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23fe-71fc-9d22-90d342d53215','Is this going to be in the exam, or is it just interesting?','Amira','Physics','2027-01-06T10:19:56.301Z'),
('01a2ea83-3221-764d-bec5-49a3a38a7a44','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2415-72e4-a662-88307b03f2e0','The projector and I have agreed to see other people.','Herr Brandt',NULL,'2027-01-06T10:19:56.320Z'),
('01a2ea83-322d-73df-870a-f9bb5fa49129','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2426-736c-952e-60e7fb5d1448','I''m not asleep, I''m listening with my forehead.','Noah','Philosophy','2027-01-06T10:19:56.333Z');
insert into "quoteLikes" values
('01a2ea83-3198-728a-b985-3c95d232d9aa','01a2ea83-23a5-74f8-8d55-2ade8e4e2a4c'),
('01a2ea83-3198-728a-b985-3c95d232d9aa','01a2ea83-23c0-755a-8ab1-a071b4326a08'),
('01a2ea83-3198-728a-b985-3c95d232d9aa','01a2ea83-23d4-73d2-9c4d-425701a96b21'),
('01a2ea83-3198-728a-b985-3c95d232d9aa','01a2ea83-23e4-753b-a39a-653518135498'),
('01a2ea83-3198-728a-b985-3c95d232d9aa','01a2ea83-23fe-71fc-9d22-90d342d53215'),
('01a2ea83-3198-728a-b985-3c95d232d9aa','01a2ea83-2415-72e4-a662-88307b03f2e0'),
('01a2ea83-3198-728a-b985-3c95d232d9aa','01a2ea83-2426-736c-952e-60e7fb5d1448'),
('01a2ea83-3198-728a-b985-3c95d232d9aa','01a2ea83-243e-752b-ba22-82d5634f4a06'),
('01a2ea83-3198-728a-b985-3c95d232d9aa','01a2ea83-2453-7706-8063-3df4978968d2'),
('01a2ea83-3198-728a-b985-3c95d232d9aa','01a2ea83-2462-752a-ac6c-e42d27d2b25b'),
('01a2ea83-3198-728a-b985-3c95d232d9aa','01a2ea83-2484-70d8-b6a8-323e612211c1'),
('01a2ea83-31bf-710d-bea1-7d5bd7f54f89','01a2ea83-23a5-74f8-8d55-2ade8e4e2a4c'),
('01a2ea83-31bf-710d-bea1-7d5bd7f54f89','01a2ea83-23c0-755a-8ab1-a071b4326a08'),
('01a2ea83-31bf-710d-bea1-7d5bd7f54f89','01a2ea83-23d4-73d2-9c4d-425701a96b21'),
('01a2ea83-31bf-710d-bea1-7d5bd7f54f89','01a2ea83-23e4-753b-a39a-653518135498'),
('01a2ea83-31bf-710d-bea1-7d5bd7f54f89','01a2ea83-23fe-71fc-9d22-90d342d53215'),
('01a2ea83-31bf-710d-bea1-7d5bd7f54f89','01a2ea83-2415-72e4-a662-88307b03f2e0'),
('01a2ea83-31bf-710d-bea1-7d5bd7f54f89','01a2ea83-2426-736c-952e-60e7fb5d1448'),
('01a2ea83-31bf-710d-bea1-7d5bd7f54f89','01a2ea83-243e-752b-ba22-82d5634f4a06'),
('01a2ea83-31bf-710d-bea1-7d5bd7f54f89','01a2ea83-2453-7706-8063-3df4978968d2'),
('01a2ea83-31bf-710d-bea1-7d5bd7f54f89','01a2ea83-2462-752a-ac6c-e42d27d2b25b'),
('01a2ea83-31bf-710d-bea1-7d5bd7f54f89','01a2ea83-2484-70d8-b6a8-323e612211c1'),
('01a2ea83-31bf-710d-bea1-7d5bd7f54f89','01a2ea83-2496-7316-b5cf-0bf0cf01ea2a'),
('01a2ea83-31bf-710d-bea1-7d5bd7f54f89','01a2ea83-24a7-7657-ad0d-dcd47080d2e1'),
('01a2ea83-31bf-710d-bea1-7d5bd7f54f89','01a2ea83-24b7-77ef-bcc2-1ca3ff3d0a5e'),
('01a2ea83-31e4-772d-ad88-77a0fd4e57cb','01a2ea83-23a5-74f8-8d55-2ade8e4e2a4c'),
('01a2ea83-31e4-772d-ad88-77a0fd4e57cb','01a2ea83-23c0-755a-8ab1-a071b4326a08'),
('01a2ea83-31e4-772d-ad88-77a0fd4e57cb','01a2ea83-23d4-73d2-9c4d-425701a96b21'),
('01a2ea83-31e4-772d-ad88-77a0fd4e57cb','01a2ea83-23e4-753b-a39a-653518135498'),
('01a2ea83-31e4-772d-ad88-77a0fd4e57cb','01a2ea83-23fe-71fc-9d22-90d342d53215'),
('01a2ea83-31e4-772d-ad88-77a0fd4e57cb','01a2ea83-2415-72e4-a662-88307b03f2e0'),
('01a2ea83-31e4-772d-ad88-77a0fd4e57cb','01a2ea83-2426-736c-952e-60e7fb5d1448'),
('01a2ea83-31e4-772d-ad88-77a0fd4e57cb','01a2ea83-243e-752b-ba22-82d5634f4a06'),
('01a2ea83-31e4-772d-ad88-77a0fd4e57cb','01a2ea83-2453-7706-8063-3df4978968d2'),
('01a2ea83-31f0-77af-b8ad-c424dfb004f8','01a2ea83-23a5-74f8-8d55-2ade8e4e2a4c'),
('01a2ea83-31f0-77af-b8ad-c424dfb004f8','01a2ea83-23c0-755a-8ab1-a071b4326a08'),
('01a2ea83-31f0-77af-b8ad-c424dfb004f8','01a2ea83-23d4-73d2-9c4d-425701a96b21'),
('01a2ea83-31f0-77af-b8ad-c424dfb004f8','01a2ea83-23e4-753b-a39a-653518135498'),
('01a2ea83-31f0-77af-b8ad-c424dfb004f8','01a2ea83-23fe-71fc-9d22-90d342d53215'),
('01a2ea83-31f0-77af-b8ad-c424dfb004f8','01a2ea83-2415-72e4-a662-88307b03f2e0'),
('01a2ea83-31f0-77af-b8ad-c424dfb004f8','01a2ea83-2426-736c-952e-60e7fb5d1448'),
('01a2ea83-31fd-706c-b733-02006c21856c','01a2ea83-23a5-74f8-8d55-2ade8e4e2a4c'),
('01a2ea83-31fd-706c-b733-02006c21856c','01a2ea83-23c0-755a-8ab1-a071b4326a08'),
('01a2ea83-31fd-706c-b733-02006c21856c','01a2ea83-23d4-73d2-9c4d-425701a96b21'),
('01a2ea83-31fd-706c-b733-02006c21856c','01a2ea83-23e4-753b-a39a-653518135498'),
('01a2ea83-31fd-706c-b733-02006c21856c','01a2ea83-23fe-71fc-9d22-90d342d53215'),
('01a2ea83-320e-75a9-973b-3e61accf2367','01a2ea83-23a5-74f8-8d55-2ade8e4e2a4c'),
('01a2ea83-320e-75a9-973b-3e61accf2367','01a2ea83-23c0-755a-8ab1-a071b4326a08'),
('01a2ea83-320e-75a9-973b-3e61accf2367','01a2ea83-23d4-73d2-9c4d-425701a96b21'),
('01a2ea83-3221-764d-bec5-49a3a38a7a44','01a2ea83-23a5-74f8-8d55-2ade8e4e2a4c'),
('01a2ea83-3221-764d-bec5-49a3a38a7a44','01a2ea83-23c0-755a-8ab1-a071b4326a08');
insert into "sponsors" values
('01a2ea83-3234-71be-b149-28d9a8f9f421','01a2ea83-2360-73f9-8e76-43df41ae8522','Bäckerei Sonnenkorn','Frau Albrecht',15000,1,'half',1,'Logo is in the shared folder.'),
('01a2ea83-3239-72fa-9ce9-942feaed7fba','01a2ea83-2360-73f9-8e76-43df41ae8522','Fahrschule Grünlicht','Herr Demir',30000,1,'full',1,'Wants the back cover.'),
('01a2ea83-3241-7248-bb90-9770024e8930','01a2ea83-2360-73f9-8e76-43df41ae8522','Eiscafé Gondola','Giulia Conti',8000,0,'quarter',0,'Pays cash after Easter.'),
('01a2ea83-3246-770b-aef0-2913b8402955','01a2ea83-2360-73f9-8e76-43df41ae8522','Optik Weitblick','Herr Lindner',15000,0,'half',1,''),
('01a2ea83-324c-753b-98a8-f24f0fc38817','01a2ea83-2360-73f9-8e76-43df41ae8522','Radhaus am Park','Kim Sommer',7500,1,'quarter',0,'');
insert into "threads" values
('01a2ea83-3250-74fb-8d3b-68aeb258c915','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-23fe-71fc-9d22-90d342d53215','Who can bake for the cake sale?','2027-01-03T17:41:56.368Z','2027-01-04T02:55:56.378Z','01a2ea83-325b-7335-8c45-a93c0f3aee8d'),
('01a2ea83-3269-72c9-9bb0-b7e20d0a2e6b','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-243e-752b-ba22-82d5634f4a06','Theme days for the last week','2027-01-04T07:32:56.392Z','2027-01-04T21:23:56.407Z','01a2ea83-3279-728f-ba88-05109fe5a9f4'),
('01a2ea83-327d-70eb-a490-f5461f8eec60','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2496-7316-b5cf-0bf0cf01ea2a','Photos from the Prague trip','2027-01-05T02:00:56.411Z','2027-01-05T06:37:56.415Z','01a2ea83-3282-743f-8b77-af808150527a'),
('01a2ea83-3286-769a-af0b-5ad9241f1134','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-24b7-77ef-bcc2-1ca3ff3d0a5e','Prom: town hall or boathouse?','2027-01-05T11:14:56.419Z','2027-01-06T10:19:56.455Z','01a2ea83-32aa-752f-9a8e-5bf29b6b1085');
insert into "posts" values
('01a2ea83-3251-7168-a044-965304b6e476','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-3250-74fb-8d3b-68aeb258c915','01a2ea83-23fe-71fc-9d22-90d342d53215','We have the table in the foyer next Wednesday. Everything we earn goes into printing.','2027-01-03T17:41:56.368Z',NULL,0),
('01a2ea83-3257-7763-b2dd-f85aacf83b2c','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-3250-74fb-8d3b-68aeb258c915','01a2ea83-2415-72e4-a662-88307b03f2e0','Two trays of brownies from me.','2027-01-03T22:18:56.374Z',NULL,0),
('01a2ea83-325b-7335-8c45-a93c0f3aee8d','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-3250-74fb-8d3b-68aeb258c915','01a2ea83-2426-736c-952e-60e7fb5d1448','I''ll bring baklava, if someone has a big cool box.','2027-01-04T02:55:56.378Z',NULL,0),
('01a2ea83-3269-72c9-9bb0-bb1d4034747a','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-3269-72c9-9bb0-b7e20d0a2e6b','01a2ea83-243e-752b-ba22-82d5634f4a06','Five days, five themes. So far: first day of school, pyjamas, childhood heroes. Two to go!','2027-01-04T07:32:56.392Z',NULL,0),
('01a2ea83-3270-74bf-8b15-d351a57f430e','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-3269-72c9-9bb0-b7e20d0a2e6b','01a2ea83-2453-7706-8063-3df4978968d2','Dress as your favourite teacher?','2027-01-04T12:09:56.397Z',NULL,0),
('01a2ea83-3275-713c-b777-0c2b46a7c4fe','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-3269-72c9-9bb0-b7e20d0a2e6b','01a2ea83-2462-752a-ac6c-e42d27d2b25b','Only if we ask them first 😄','2027-01-04T16:46:56.402Z',NULL,0),
('01a2ea83-3279-728f-ba88-05109fe5a9f4','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-3269-72c9-9bb0-b7e20d0a2e6b','01a2ea83-2484-70d8-b6a8-323e612211c1','Eighties. My parents'' attic is ready.','2027-01-04T21:23:56.407Z',NULL,0),
('01a2ea83-327d-70eb-a490-f98d855d1ce6','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-327d-70eb-a490-f5461f8eec60','01a2ea83-2496-7316-b5cf-0bf0cf01ea2a','The album is still nearly empty. Who has the pictures from the boat?','2027-01-05T02:00:56.411Z',NULL,0),
('01a2ea83-3282-743f-8b77-af808150527a','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-327d-70eb-a490-f5461f8eec60','01a2ea83-24a7-7657-ad0d-dcd47080d2e1','I do, uploading them tonight.','2027-01-05T06:37:56.415Z',NULL,0),
('01a2ea83-3286-769a-af0b-5cb539d2e8a0','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-3286-769a-af0b-5ad9241f1134','01a2ea83-24b7-77ef-bcc2-1ca3ff3d0a5e','Both are free on the last Saturday in June. The town hall seats 300 and closes at one. The boathouse seats 220 and has no curfew.','2027-01-05T11:14:56.419Z',NULL,0),
('01a2ea83-328a-711d-9f19-1d3e954153c2','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-3286-769a-af0b-5ad9241f1134','01a2ea83-24c5-7258-8cbb-156153d4aa1f','Boathouse! Sunset on the jetty.','2027-01-05T15:51:56.423Z',NULL,0),
('01a2ea83-3297-77a4-b198-e38499f1ccfd','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-3286-769a-af0b-5ad9241f1134','01a2ea83-24dc-7678-8d8d-5a48d9be1ab4','With parents and siblings we''re more than 220, aren''t we?','2027-01-05T20:28:56.436Z',NULL,0),
('01a2ea83-329b-7318-812e-e40c1cf588fa','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-3286-769a-af0b-5ad9241f1134','01a2ea83-238a-737a-b797-b825b7d21ff6','Three guests each would just fit.','2027-01-06T01:05:56.440Z',NULL,0),
('01a2ea83-32a3-7396-a0d2-b089df00752e','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-3286-769a-af0b-5ad9241f1134','01a2ea83-2347-7593-b4aa-afa01537d5e5','My grandma needs step-free access. Does anyone know about that?','2027-01-06T05:42:56.448Z',NULL,0),
('01a2ea83-32aa-752f-9a8e-5bf29b6b1085','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-3286-769a-af0b-5ad9241f1134','01a2ea83-23fe-71fc-9d22-90d342d53215','I''ll ring both on Monday and report back.','2027-01-06T10:19:56.455Z',NULL,0);
insert into "broadcasts" values
('01a2ea83-32ae-7575-8e03-598db9ae465d','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2347-7593-b4aa-afa01537d5e5','Class photo on Friday','We meet on the front steps in the second break. Wear something white, and be on time: the photographer has twenty minutes.','2027-01-02T10:19:56.459Z',18,0),
('01a2ea83-32b8-72c6-b720-240e2f3c71ca','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2347-7593-b4aa-afa01537d5e5','Please finish your profile','Layout starts next month, and a profile that is not submitted cannot be printed.

It takes ten minutes. Thank you!','2027-01-04T10:19:56.469Z',18,0);
insert into "sampleRequests" values
('01a2ea83-32bd-707a-b729-245d6793030f','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2347-7593-b4aa-afa01537d5e5','standard','Jonas Becker
Lindenweg 12
04329 Leipzig','shipped','Two hoodies and a T-shirt, in S, M and XL. Keep them as long as you like.','2027-01-06T10:19:56.473Z'),
('01a2ea83-32ca-74a9-8ab2-e7e7ed3129f5','01a2ea83-2360-73f9-8e76-43df41ae8522','01a2ea83-2347-7593-b4aa-afa01537d5e5','eco','Jonas Becker
Lindenweg 12
04329 Leipzig','requested','','2027-01-06T10:19:56.487Z');
CREATE INDEX "sessions_userId" on "sessions" ("userId");
CREATE INDEX "memberships_classId" on "memberships" ("classId");
CREATE INDEX "outbox_kind_dueAt" on "outbox" ("kind", "dueAt");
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
