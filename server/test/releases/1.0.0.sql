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
('01a2e9dc-34aa-7668-a4cc-e929e36cfd02','organiser@example.org','Jonas','Becker','en','2027-01-06T07:17:32.451Z'),
('01a2e9dc-3513-74f8-91c9-0fbbce0fe209','student@example.org','Mia','Schneider','en','2027-01-06T07:17:32.562Z'),
('01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf','bqq1frqz0ez8@example.org','Lena','Müller','en','2027-01-06T07:17:32.609Z'),
('01a2e9dc-357c-7348-a507-03210259e9e5','hdjy7sgplflk@example.org','Lena','Müller','en','2027-01-06T07:17:32.667Z'),
('01a2e9dc-35d2-7559-8deb-f00dd479b889','gwzppcpsswao@example.org','Emre','Özdemir','en','2027-01-06T07:17:32.745Z'),
('01a2e9dc-3614-718e-b9a3-c56364915b18','raa-be6pv_ut@example.org','Clara','von Arnim','en','2027-01-06T07:17:32.818Z'),
('01a2e9dc-362d-7452-8841-722ee5f727a6','atj-asbfz_cz@example.org','Finn','Kühn','en','2027-01-06T07:17:32.844Z'),
('01a2e9dc-3643-708c-aafd-004f44209aba','avkylpfpjwl-@example.org','Linh','Nguyễn','en','2027-01-06T07:17:32.866Z'),
('01a2e9dc-3669-767b-b14e-9f5687fa4d99','fxbjshycf8au@example.org','Noah','Zimmer','en','2027-01-06T07:17:32.903Z'),
('01a2e9dc-369b-7397-902b-233c323923ae','3yptkraomt3y@example.org','Sofia','Rossi','en','2027-01-06T07:17:32.955Z'),
('01a2e9dc-36de-712e-bf5e-0a21359aaef4','tcojdojvkdxz@example.org','Daan','van Leeuwen','en','2027-01-06T07:17:33.017Z'),
('01a2e9dc-3705-74eb-be00-bb227f7c9ca6','bn5eg1voik9m@example.org','Elif','Yılmaz','en','2027-01-06T07:17:33.060Z'),
('01a2e9dc-372e-73cb-a632-ff293b9e11e9','er0gld7yj3uf@example.org','Paul','Meyer','en','2027-01-06T07:17:33.101Z'),
('01a2e9dc-3745-71df-85fe-5c19e784af55','adjrydk19eaj@example.org','Amira','Haddad','en','2027-01-06T07:17:33.124Z'),
('01a2e9dc-3772-707b-acea-f6574d8c15f4','_8-mjkdwdcuo@example.org','Jakob','Kunz','en','2027-01-06T07:17:33.165Z'),
('01a2e9dc-3799-735e-bd44-29f417b0469f','dym-r1wncl7i@example.org','Olena','Shevchenko','en','2027-01-06T07:17:33.208Z'),
('01a2e9dc-37dc-737b-8aed-38d7ff3c795c','ijx7z9xmjbel@example.org','Tim','Wagner','en','2027-01-06T07:17:33.275Z'),
('01a2e9dc-37fc-712b-a8ec-60038639967d','d47mvtuyhknj@example.org','Hannah','Vogel','en','2027-01-06T07:17:33.307Z'),
('01a2e9dc-382c-700f-8882-e139e26cefeb','operator@example.org','Sam','Operator','en','2027-01-06T07:17:33.349Z');
insert into "sessions" values
('hnYEn-i-gu20PKj9TC3TlR6uF5JM-arq1aBbRxHUamw','01a2e9dc-34aa-7668-a4cc-e929e36cfd02',NULL,NULL,'2027-01-06T07:17:32.451Z'),
('nLMOtPi3Tbf43eDBhNXr0PH3ig0r6PDu9TPLAKjm-x0','01a2e9dc-3513-74f8-91c9-0fbbce0fe209',NULL,NULL,'2027-01-06T07:17:32.562Z'),
('u42cEcaDnn6xPtjbss-Y--5-a3hZGkpC0PT7-sz9RCs','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf',NULL,NULL,'2027-01-06T07:17:32.609Z'),
('nBw_n0msj0_tY6LVpnd0f4hykX0aNI44DsbIyku-Jxk','01a2e9dc-357c-7348-a507-03210259e9e5',NULL,NULL,'2027-01-06T07:17:32.667Z'),
('Ug5u4qsX1Ke3J4tnR12stVa1pSQWWbwoTDNKZuQVrcs','01a2e9dc-35d2-7559-8deb-f00dd479b889',NULL,NULL,'2027-01-06T07:17:32.745Z'),
('xOB3tuf-o6FMiQM6M8nWM7B_IhYKqms8gW6h1J0Hlvo','01a2e9dc-3614-718e-b9a3-c56364915b18',NULL,NULL,'2027-01-06T07:17:32.818Z'),
('5kKjKYVIt_z5WVngIKhANfPfLxQfMMQGiZVEl70E27I','01a2e9dc-362d-7452-8841-722ee5f727a6',NULL,NULL,'2027-01-06T07:17:32.844Z'),
('khCzuthwNdA4m618qzpvpamR7LrGAHBQLfTKUvWRQtM','01a2e9dc-3643-708c-aafd-004f44209aba',NULL,NULL,'2027-01-06T07:17:32.866Z'),
('rACQ7hO35kyr5ztdEHUJAdhlKN5SqqzDY37V62fVZus','01a2e9dc-3669-767b-b14e-9f5687fa4d99',NULL,NULL,'2027-01-06T07:17:32.903Z'),
('Zne_YE_NcLaOnQrT46AwZFbFp41hkrW3vur7vtMbYpU','01a2e9dc-369b-7397-902b-233c323923ae',NULL,NULL,'2027-01-06T07:17:32.955Z'),
('LIo_Cd4r_lwsBfLgKLLsG7SWPHpWqhkgXfSSlu-3xng','01a2e9dc-36de-712e-bf5e-0a21359aaef4',NULL,NULL,'2027-01-06T07:17:33.017Z'),
('xuRRuvporSYohaQp9sBlL1ReB-URXxujuKH-1DgawPs','01a2e9dc-3705-74eb-be00-bb227f7c9ca6',NULL,NULL,'2027-01-06T07:17:33.060Z'),
('6dO9YmAhrkeWUwbbQ18vMUH-UsbsOTLtEL9vPJPPyM0','01a2e9dc-372e-73cb-a632-ff293b9e11e9',NULL,NULL,'2027-01-06T07:17:33.101Z'),
('CnlfmOlaoA99CxaFWgrPQLoTdVyJJTMQOYFlMZw0aeg','01a2e9dc-3745-71df-85fe-5c19e784af55',NULL,NULL,'2027-01-06T07:17:33.124Z'),
('UWk7a7RhjZEVAFqwRi1MrBfeC2H9OPoDMqW16Vp36IQ','01a2e9dc-3772-707b-acea-f6574d8c15f4',NULL,NULL,'2027-01-06T07:17:33.165Z'),
('3ShGQE7jHSGZ6njqAshHiE_VIlNurN2wiEyjbN5XKp8','01a2e9dc-3799-735e-bd44-29f417b0469f',NULL,NULL,'2027-01-06T07:17:33.208Z'),
('bpGITfbuwUcmmI2SqG7UBQpnE1QRFj2Lbczmmg9yO8Q','01a2e9dc-37dc-737b-8aed-38d7ff3c795c',NULL,NULL,'2027-01-06T07:17:33.275Z'),
('_2rGGBfkwVERHJRCh5TOqHAU7GxYn9vNx7NSMTcqunc','01a2e9dc-37fc-712b-a8ec-60038639967d',NULL,NULL,'2027-01-06T07:17:33.307Z'),
('saaPP4DsPbrQV9HgOBlcJFXH3tZgpSOFkx358_0LqvY','01a2e9dc-382c-700f-8882-e139e26cefeb',NULL,NULL,'2027-01-06T07:17:33.349Z');
insert into "classes" values
('01a2e9dc-34dc-7058-9afe-112aa3a7329a','Gymnasium am Park',2027,'Q2','Europe/Berlin','S8TTZ6E7uVaxD5EuD3JD','2027-01-06T07:17:32.508Z');
insert into "memberships" values
('01a2e9dc-34dd-749d-b9a0-6ba9c72816e2','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-34aa-7668-a4cc-e929e36cfd02','organiser',0,NULL,NULL,'2027-01-06T07:17:32.508Z'),
('01a2e9dc-351a-7528-b8f8-a4446b821cf9','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3513-74f8-91c9-0fbbce0fe209','member',0,NULL,NULL,'2027-01-06T07:17:32.562Z'),
('01a2e9dc-3547-7159-82fb-81affcea477d','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf','member',0,NULL,NULL,'2027-01-06T07:17:32.609Z'),
('01a2e9dc-357d-77e8-8a9d-4caad2a8f574','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-357c-7348-a507-03210259e9e5','member',0,NULL,NULL,'2027-01-06T07:17:32.667Z'),
('01a2e9dc-35d3-758d-951c-5a77b3e36d97','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-35d2-7559-8deb-f00dd479b889','member',0,NULL,NULL,'2027-01-06T07:17:32.745Z'),
('01a2e9dc-3617-723d-a1e9-7ca46ee1ebc7','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3614-718e-b9a3-c56364915b18','member',0,NULL,NULL,'2027-01-06T07:17:32.818Z'),
('01a2e9dc-3632-723c-ad9f-26b42d99adf3','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-362d-7452-8841-722ee5f727a6','member',0,NULL,NULL,'2027-01-06T07:17:32.844Z'),
('01a2e9dc-3644-7584-85bc-d62e9e6a38df','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3643-708c-aafd-004f44209aba','member',0,NULL,NULL,'2027-01-06T07:17:32.866Z'),
('01a2e9dc-366d-77eb-82a9-bf9c252ce84a','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3669-767b-b14e-9f5687fa4d99','member',0,NULL,NULL,'2027-01-06T07:17:32.903Z'),
('01a2e9dc-369c-7229-84f8-4a8ec23a8dc4','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-369b-7397-902b-233c323923ae','member',0,NULL,NULL,'2027-01-06T07:17:32.955Z'),
('01a2e9dc-36df-779c-b6c3-395ee1069660','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-36de-712e-bf5e-0a21359aaef4','member',0,NULL,NULL,'2027-01-06T07:17:33.017Z'),
('01a2e9dc-3705-74eb-be00-bc0cfedc078a','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3705-74eb-be00-bb227f7c9ca6','member',0,NULL,NULL,'2027-01-06T07:17:33.060Z'),
('01a2e9dc-372e-73cb-a633-01d60575a223','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-372e-73cb-a632-ff293b9e11e9','member',0,NULL,NULL,'2027-01-06T07:17:33.101Z'),
('01a2e9dc-3746-76b0-8687-3c606a63a0b5','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3745-71df-85fe-5c19e784af55','member',0,NULL,NULL,'2027-01-06T07:17:33.124Z'),
('01a2e9dc-3773-733b-91bc-fa0f65dc3d9b','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3772-707b-acea-f6574d8c15f4','member',0,NULL,NULL,'2027-01-06T07:17:33.165Z'),
('01a2e9dc-37a2-717c-ad6f-eee1e09b3cce','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3799-735e-bd44-29f417b0469f','member',0,NULL,NULL,'2027-01-06T07:17:33.208Z'),
('01a2e9dc-37e2-72ca-a9bc-6784b6881b5d','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-37dc-737b-8aed-38d7ff3c795c','member',0,NULL,NULL,'2027-01-06T07:17:33.275Z'),
('01a2e9dc-37fc-712b-a8ec-65a52e31772e','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-37fc-712b-a8ec-60038639967d','member',0,NULL,NULL,'2027-01-06T07:17:33.307Z');
insert into "timers" values
('01a2e9dc-34dc-7058-9afe-112aa3a7329a','roundClosed','','2027-01-10T19:00:00.000Z'),
('01a2e9dc-34dc-7058-9afe-112aa3a7329a','orderReminder','','2027-01-09T19:00:00.000Z'),
('01a2e9dc-34dc-7058-9afe-112aa3a7329a','orderConfirmation','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf','2027-01-06T07:19:33.453Z'),
('01a2e9dc-34dc-7058-9afe-112aa3a7329a','orderConfirmation','01a2e9dc-357c-7348-a507-03210259e9e5','2027-01-06T07:19:33.478Z'),
('01a2e9dc-34dc-7058-9afe-112aa3a7329a','orderConfirmation','01a2e9dc-35d2-7559-8deb-f00dd479b889','2027-01-06T07:19:33.501Z'),
('01a2e9dc-34dc-7058-9afe-112aa3a7329a','orderConfirmation','01a2e9dc-3614-718e-b9a3-c56364915b18','2027-01-06T07:19:33.513Z'),
('01a2e9dc-34dc-7058-9afe-112aa3a7329a','orderConfirmation','01a2e9dc-362d-7452-8841-722ee5f727a6','2027-01-06T07:19:33.544Z'),
('01a2e9dc-34dc-7058-9afe-112aa3a7329a','orderConfirmation','01a2e9dc-3643-708c-aafd-004f44209aba','2027-01-06T07:19:33.551Z'),
('01a2e9dc-34dc-7058-9afe-112aa3a7329a','orderConfirmation','01a2e9dc-3669-767b-b14e-9f5687fa4d99','2027-01-06T07:19:33.581Z'),
('01a2e9dc-34dc-7058-9afe-112aa3a7329a','orderConfirmation','01a2e9dc-369b-7397-902b-233c323923ae','2027-01-06T07:19:33.595Z'),
('01a2e9dc-34dc-7058-9afe-112aa3a7329a','orderConfirmation','01a2e9dc-36de-712e-bf5e-0a21359aaef4','2027-01-06T07:19:33.604Z'),
('01a2e9dc-34dc-7058-9afe-112aa3a7329a','orderConfirmation','01a2e9dc-3705-74eb-be00-bb227f7c9ca6','2027-01-06T07:19:33.620Z'),
('01a2e9dc-34dc-7058-9afe-112aa3a7329a','orderConfirmation','01a2e9dc-372e-73cb-a632-ff293b9e11e9','2027-01-06T07:19:33.630Z'),
('01a2e9dc-34dc-7058-9afe-112aa3a7329a','orderConfirmation','01a2e9dc-3745-71df-85fe-5c19e784af55','2027-01-06T07:19:33.637Z'),
('01a2e9dc-34dc-7058-9afe-112aa3a7329a','orderConfirmation','01a2e9dc-34aa-7668-a4cc-e929e36cfd02','2027-01-06T07:19:33.653Z'),
('01a2e9dc-34dc-7058-9afe-112aa3a7329a','pollCloses','01a2e9dc-3adc-76eb-b665-491987c8a31a','2027-01-15T07:17:34.036Z'),
('01a2e9dc-34dc-7058-9afe-112aa3a7329a','pollCloses','01a2e9dc-3d68-703a-93f5-bc351dec060b','2027-01-09T07:17:34.688Z');
insert into "rateCounts" values
('V5cfQL-69ND00vzTlZdti9efKIYiZ7_JUoxnWlq8FFE',0,'2027-01-06T07:27:32.408Z'),
('Z1pRcqLc_kO4z0egBrV11k-pm7q4tUR-R8RJ-MR7I_g',0,'2027-01-06T07:27:32.408Z'),
('0beMjF8I53v8CZV7ZNADQXZY5FMh14A4Y5bUzd9gH_Q',0,'2027-01-07T07:17:32.451Z'),
('1OBGc3Yl8GwXjivAHoyTeCE-fKEfESmYp41q-nvJs1s',0,'2027-01-06T07:27:32.543Z'),
('jT3jGlKk49b2M2PHVUH5xpZf-V2e6FN6E0503dG3hQQ',0,'2027-01-07T07:17:32.562Z'),
('EZeN65j2_G0Zk6jGcIGBueOYnCCIEZsnM7Vnv_iw5Aw',0,'2027-01-06T07:27:32.598Z'),
('jS5tCz2QnUCUs0ChYiGfCWrD6JQQ6kpfLR_zHTbgDzM',0,'2027-01-07T07:17:32.609Z'),
('ju2gQMmFPAPfM_b4k3zFq3GQBKNeBQwxOX1Gf6Jzfnk',0,'2027-01-06T07:27:32.646Z'),
('PP5UgL6jRfCYBwb0fVnc_VXWvgr1Kk1BgArz15Mlngc',0,'2027-01-07T07:17:32.667Z'),
('-KX9nY-SVU7ZPIlwc_TpTXI8-I8xvbaRkzGT5rboUsM',0,'2027-01-06T07:27:32.726Z'),
('w-G78j0eHamlHQzbtVGOvP9M31BYxZVYvtjqz7hGo-k',0,'2027-01-07T07:17:32.745Z'),
('b_Jmdbw0HPPnmUieU4hbsiC9DeC8LHRQJNtE_Yzii5g',0,'2027-01-06T07:27:32.805Z'),
('0hLnT2lD5m1g-i1Z5ol2Qlx_SywYbq0asKfeiI0G4O8',0,'2027-01-07T07:17:32.818Z'),
('XESS_U5AEwf0iYF4o9fhvA_7qf1fwnPUOE5EqFHpk5o',0,'2027-01-06T07:27:32.837Z'),
('TU_dsxvbKD4XvLkTNJY4z_h8m_CsLFJare-rLyO5vUk',0,'2027-01-07T07:17:32.844Z'),
('mJY6g038oIIY33pvWJHMibtoqMIlZHjbpjNbX0S8XnI',0,'2027-01-06T07:27:32.859Z'),
('NAD7KLF-bxFSFtRcCEGgBUr2Wwx86u51R3S5Joj0p_0',0,'2027-01-07T07:17:32.866Z'),
('ivOmz4DlKvOL8ysGabLPVlejvYV7Vvg8Grj2h6qhFNQ',0,'2027-01-06T07:27:32.885Z'),
('8_bLWCx75Bo5fj6d8qROl1DES9N-GjO36cYEMW5OD7c',0,'2027-01-07T07:17:32.903Z'),
('-1siU7gxFkzlcS1n6EpElTHuP_TNLt2RwD6kZ6Spiaw',0,'2027-01-06T07:27:32.950Z'),
('FOd5n_PjIyOGxP7tGCqJ1bPea97dftX7DEXSrP89g_Q',0,'2027-01-07T07:17:32.955Z'),
('WfuwrvGlKTv0bePDvu5efOLDpMsahwHai0pmJX7pVIU',0,'2027-01-06T07:27:33.001Z'),
('R0ChPl25tHTPzOm-ljGJzQRW9WdPdSdwIxKr9N0Owbc',0,'2027-01-07T07:17:33.017Z'),
('Wt8rXboHRWD59Pu-rJz8PQ9kWZgSOXzJf4QXfVZSVqQ',0,'2027-01-06T07:27:33.054Z'),
('_Hj0t0xAbjjDAReDQU7EKG99dJN5s89hLr5sRk-FbLw',0,'2027-01-07T07:17:33.060Z'),
('gh0aJopxB7Fdicc45SaM91xkkB3EYN7Wejw_7xIJe_I',0,'2027-01-06T07:27:33.090Z'),
('J3qT6UaG5Qnhf3QXnaM7GkrKXZjrzmbOsqU8D6QkgRk',0,'2027-01-07T07:17:33.101Z'),
('HKTznYRN-i_Qm1qTbLmK2kHoZsS_c5TXexRsMWRgiJk',0,'2027-01-06T07:27:33.117Z'),
('gC7Vi9od_9M_XeM8LlgRIm9ZB8rBndIiDCH-nLiej18',0,'2027-01-07T07:17:33.124Z'),
('OCAdVrpfZbRkmwek5Tr4oxBWCBBlONyC2VPcKGI46ek',0,'2027-01-06T07:27:33.151Z'),
('cZxpKN6lh5N42QB_zPaXK_jjLyxGmUAbqVY1dlyNhrg',0,'2027-01-07T07:17:33.165Z'),
('LNM47BXypOzx8reXPhi4zjF6aZmhowmHi8I34mIn0wA',0,'2027-01-06T07:27:33.191Z'),
('h5efp2nK5x867F19K4R-gvgAAQoy2YSmoUoJSBc_yGw',0,'2027-01-07T07:17:33.208Z'),
('YLhWbO70b9lz4Zbw0W5NtArcx0y-WHtnxZTfxAgTHYY',0,'2027-01-06T07:27:33.262Z'),
('-F3EOllBHgnMfx-PVEPpXIYJVz9ops3PBKV6qracwf4',0,'2027-01-07T07:17:33.275Z'),
('I2fo6UIafFBUC1gr7WFLMBqtlvRWtae5tS_W6m_jSm0',0,'2027-01-06T07:27:33.303Z'),
('vAhxGLJI-FAkrJuop68jZTfAWFfoCqkTuGbHpmHSuS8',0,'2027-01-07T07:17:33.307Z'),
('E2rtzZo8-ex6zttrYdtvPkI5bdAcYG70vHB44j0TDV0',0,'2027-01-06T07:27:33.340Z'),
('cxbyh66q7OPohqCHgj9POORoFHAZAZ4tWbvraTcqwPU',0,'2027-01-07T07:17:33.349Z'),
('gU-Youq_o_fALd9-EZ-j2XKBqgKY3gfiOipIGFpdJA8',1,'2027-01-06T08:17:33.417Z'),
('W716RLpBoJMgDEMGHCT4h2wAI5A1w7lDLE9AVMG-MwA',1,'2027-01-07T07:17:34.695Z'),
('iw4B8fgZiAuywfsaVjxBsbsYwi_tQUaNxNidwWz-BEY',2,'2027-01-07T07:17:39.941Z');
insert into "clothingItems" values
('01a2e9dc-3835-73b8-b541-5db0f4399510','01a2e9dc-34dc-7058-9afe-112aa3a7329a','Hoodie','hoodie',3490,'[{"id":"Q1GtUU8H","name":"XS","swatch":null,"unavailable":false},{"id":"N8bJp4FR","name":"S","swatch":null,"unavailable":false},{"id":"12BQ7R9U","name":"M","swatch":null,"unavailable":false},{"id":"FCdXe3BN","name":"L","swatch":null,"unavailable":false},{"id":"r-OJ6WcC","name":"XL","swatch":null,"unavailable":false},{"id":"PDIKziXS","name":"XXL","swatch":null,"unavailable":false},{"id":"NA3kZguE","name":"3XL","swatch":null,"unavailable":false}]','[{"id":"JJwZVU2G","name":"Navy","swatch":"#1f2c4d","unavailable":false},{"id":"doDgvzIj","name":"Black","swatch":"#1b1b1f","unavailable":false},{"id":"ccgYzoNq","name":"Burgundy","swatch":"#6e1f32","unavailable":false},{"id":"6K6swvG0","name":"Sage","swatch":"#a9bba0","unavailable":false},{"id":"g2ooMNj4","name":"White","swatch":"#fafafa","unavailable":false}]','Unisex and roomy. Between two sizes, take the smaller.','HD-280','Motto on the front, all names on the back',20,0,1,1),
('01a2e9dc-384c-772c-b083-b7fe8b12e3f2','01a2e9dc-34dc-7058-9afe-112aa3a7329a','T-shirt','tShirt',1490,'[{"id":"hrcAn3bj","name":"XS","swatch":null,"unavailable":false},{"id":"LhiJVLKN","name":"S","swatch":null,"unavailable":false},{"id":"l-0f5Hdf","name":"M","swatch":null,"unavailable":false},{"id":"2zNs-9WZ","name":"L","swatch":null,"unavailable":false},{"id":"tLukevKE","name":"XL","swatch":null,"unavailable":false},{"id":"0iOeMDXU","name":"XXL","swatch":null,"unavailable":false},{"id":"JYp-XJs7","name":"3XL","swatch":null,"unavailable":false}]','[{"id":"Kg3WUJ1k","name":"White","swatch":"#fafafa","unavailable":false},{"id":"E01-Megx","name":"Black","swatch":"#1b1b1f","unavailable":false},{"id":"xMxB-nK8","name":"Sky blue","swatch":"#a6cbe8","unavailable":false}]','Organic cotton, regular fit.','TS-150','Motto on the front',NULL,0,2,1),
('01a2e9dc-3854-75b6-9c9d-c57e43aba07e','01a2e9dc-34dc-7058-9afe-112aa3a7329a','Tote bag','bag',650,'[{"id":"ImhnF5WG","name":"One size","swatch":null,"unavailable":false}]','[{"id":"y9z7luJV","name":"Natural","swatch":"#f1e9d6","unavailable":false},{"id":"R729yoQ6","name":"Black","swatch":"#1b1b1f","unavailable":false}]','','BG-101','',NULL,0,3,1);
insert into "clothingRounds" values
('01a2e9dc-34dc-7058-9afe-112aa3a7329a','2027-01-10T19:00:00.000Z',NULL);
insert into "roundChanges" values
('01a2e9dc-386c-76f2-bde5-b78b66c865bd','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-34aa-7668-a4cc-e929e36cfd02','opened','2027-01-10T19:00:00.000Z','2027-01-06T07:17:33.417Z');
insert into "guests" values
('01a2e9dc-395f-77f9-959c-5c9d8ee5e960','01a2e9dc-34dc-7058-9afe-112aa3a7329a','Katrin','Lehmann');
insert into "orders" values
('01a2e9dc-388f-76cf-9081-4a282697316f','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf',NULL,NULL,'01a2e9dc-3835-73b8-b541-5db0f4399510','N8bJp4FR','JJwZVU2G',1,'active',3490,1,'2027-01-06T07:17:33.453Z'),
('01a2e9dc-38a0-7355-8bb8-34a9a8d5a578','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf',NULL,NULL,'01a2e9dc-384c-772c-b083-b7fe8b12e3f2','LhiJVLKN','Kg3WUJ1k',1,'active',1490,1,'2027-01-06T07:17:33.471Z'),
('01a2e9dc-38a9-70ae-9949-765dd81fabc3','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-357c-7348-a507-03210259e9e5',NULL,NULL,'01a2e9dc-3835-73b8-b541-5db0f4399510','12BQ7R9U','ccgYzoNq',1,'active',3490,1,'2027-01-06T07:17:33.478Z'),
('01a2e9dc-38b4-7149-9491-7875f8efe30f','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-357c-7348-a507-03210259e9e5',NULL,NULL,'01a2e9dc-3854-75b6-9c9d-c57e43aba07e','ImhnF5WG','y9z7luJV',1,'active',650,1,'2027-01-06T07:17:33.491Z'),
('01a2e9dc-38bd-720c-9b52-76ce0338d30d','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-35d2-7559-8deb-f00dd479b889',NULL,NULL,'01a2e9dc-3835-73b8-b541-5db0f4399510','FCdXe3BN','doDgvzIj',1,'active',3490,1,'2027-01-06T07:17:33.501Z'),
('01a2e9dc-38c5-7632-ad61-bb4754033ec9','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-35d2-7559-8deb-f00dd479b889',NULL,NULL,'01a2e9dc-384c-772c-b083-b7fe8b12e3f2','2zNs-9WZ','E01-Megx',1,'active',1490,1,'2027-01-06T07:17:33.509Z'),
('01a2e9dc-38ca-7754-b575-9e383e56d8dd','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3614-718e-b9a3-c56364915b18',NULL,NULL,'01a2e9dc-3835-73b8-b541-5db0f4399510','Q1GtUU8H','6K6swvG0',1,'active',3490,1,'2027-01-06T07:17:33.513Z'),
('01a2e9dc-38d3-74cb-ad9d-cea90e744759','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3614-718e-b9a3-c56364915b18',NULL,NULL,'01a2e9dc-384c-772c-b083-b7fe8b12e3f2','hrcAn3bj','Kg3WUJ1k',1,'active',1490,1,'2027-01-06T07:17:33.523Z'),
('01a2e9dc-38de-7239-b683-f278767f8fef','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3614-718e-b9a3-c56364915b18',NULL,NULL,'01a2e9dc-3854-75b6-9c9d-c57e43aba07e','ImhnF5WG','y9z7luJV',1,'active',650,1,'2027-01-06T07:17:33.533Z'),
('01a2e9dc-38e8-7248-92a9-414d6aeecc28','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-362d-7452-8841-722ee5f727a6',NULL,NULL,'01a2e9dc-3835-73b8-b541-5db0f4399510','r-OJ6WcC','JJwZVU2G',1,'active',3490,1,'2027-01-06T07:17:33.544Z'),
('01a2e9dc-38f4-728a-8a52-f2527a7760bf','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3643-708c-aafd-004f44209aba',NULL,NULL,'01a2e9dc-3835-73b8-b541-5db0f4399510','N8bJp4FR','6K6swvG0',1,'active',3490,1,'2027-01-06T07:17:33.551Z'),
('01a2e9dc-3901-75ec-8280-436b45c6076e','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3643-708c-aafd-004f44209aba',NULL,NULL,'01a2e9dc-3854-75b6-9c9d-c57e43aba07e','ImhnF5WG','R729yoQ6',1,'active',650,1,'2027-01-06T07:17:33.569Z'),
('01a2e9dc-390e-70ee-bb36-9e6a4750775d','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3669-767b-b14e-9f5687fa4d99',NULL,NULL,'01a2e9dc-3835-73b8-b541-5db0f4399510','FCdXe3BN','JJwZVU2G',1,'active',3490,1,'2027-01-06T07:17:33.581Z'),
('01a2e9dc-3911-7185-96e8-2583cdd361ef','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3669-767b-b14e-9f5687fa4d99',NULL,NULL,'01a2e9dc-384c-772c-b083-b7fe8b12e3f2','2zNs-9WZ','xMxB-nK8',1,'active',1490,1,'2027-01-06T07:17:33.585Z'),
('01a2e9dc-391b-7211-a2a4-681cb20b1a0a','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-369b-7397-902b-233c323923ae',NULL,NULL,'01a2e9dc-3835-73b8-b541-5db0f4399510','12BQ7R9U','JJwZVU2G',1,'active',3490,1,'2027-01-06T07:17:33.595Z'),
('01a2e9dc-3924-760b-ab22-14c15f2ebc71','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-36de-712e-bf5e-0a21359aaef4',NULL,NULL,'01a2e9dc-3835-73b8-b541-5db0f4399510','PDIKziXS','doDgvzIj',1,'active',3490,1,'2027-01-06T07:17:33.604Z'),
('01a2e9dc-392f-718b-9dc7-b5bb53480520','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-36de-712e-bf5e-0a21359aaef4',NULL,NULL,'01a2e9dc-384c-772c-b083-b7fe8b12e3f2','0iOeMDXU','Kg3WUJ1k',1,'active',1490,1,'2027-01-06T07:17:33.614Z'),
('01a2e9dc-3934-7098-a0f9-698cab775cfd','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3705-74eb-be00-bb227f7c9ca6',NULL,NULL,'01a2e9dc-3835-73b8-b541-5db0f4399510','12BQ7R9U','ccgYzoNq',1,'active',3490,1,'2027-01-06T07:17:33.620Z'),
('01a2e9dc-3939-767f-8d47-19f848c99d2d','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3705-74eb-be00-bb227f7c9ca6',NULL,NULL,'01a2e9dc-3854-75b6-9c9d-c57e43aba07e','ImhnF5WG','y9z7luJV',1,'active',650,1,'2027-01-06T07:17:33.624Z'),
('01a2e9dc-393e-7359-8244-b2a4d2e9def0','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-372e-73cb-a632-ff293b9e11e9',NULL,NULL,'01a2e9dc-3835-73b8-b541-5db0f4399510','FCdXe3BN','JJwZVU2G',1,'active',3490,1,'2027-01-06T07:17:33.630Z'),
('01a2e9dc-3945-7029-960b-0be71b852000','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3745-71df-85fe-5c19e784af55',NULL,NULL,'01a2e9dc-384c-772c-b083-b7fe8b12e3f2','l-0f5Hdf','xMxB-nK8',1,'active',1490,1,'2027-01-06T07:17:33.637Z'),
('01a2e9dc-3955-74be-93be-e276437f1ccc','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-34aa-7668-a4cc-e929e36cfd02',NULL,NULL,'01a2e9dc-3835-73b8-b541-5db0f4399510','FCdXe3BN','JJwZVU2G',1,'active',3490,1,'2027-01-06T07:17:33.653Z'),
('01a2e9dc-395e-7729-8737-ef2c498405c8','01a2e9dc-34dc-7058-9afe-112aa3a7329a',NULL,'01a2e9dc-395f-77f9-959c-5c9d8ee5e960','01a2e9dc-34aa-7668-a4cc-e929e36cfd02','01a2e9dc-3835-73b8-b541-5db0f4399510','12BQ7R9U','JJwZVU2G',1,'active',3490,1,'2027-01-06T07:17:33.662Z');
insert into "orderCounts" values
('01a2e9dc-3835-73b8-b541-5db0f4399510','N8bJp4FR','JJwZVU2G',0,1),
('01a2e9dc-384c-772c-b083-b7fe8b12e3f2','LhiJVLKN','Kg3WUJ1k',0,1),
('01a2e9dc-3835-73b8-b541-5db0f4399510','12BQ7R9U','ccgYzoNq',0,2),
('01a2e9dc-3854-75b6-9c9d-c57e43aba07e','ImhnF5WG','y9z7luJV',0,3),
('01a2e9dc-3835-73b8-b541-5db0f4399510','FCdXe3BN','doDgvzIj',0,1),
('01a2e9dc-384c-772c-b083-b7fe8b12e3f2','2zNs-9WZ','E01-Megx',0,1),
('01a2e9dc-3835-73b8-b541-5db0f4399510','Q1GtUU8H','6K6swvG0',0,1),
('01a2e9dc-384c-772c-b083-b7fe8b12e3f2','hrcAn3bj','Kg3WUJ1k',0,1),
('01a2e9dc-3835-73b8-b541-5db0f4399510','r-OJ6WcC','JJwZVU2G',0,1),
('01a2e9dc-3835-73b8-b541-5db0f4399510','N8bJp4FR','6K6swvG0',0,1),
('01a2e9dc-3854-75b6-9c9d-c57e43aba07e','ImhnF5WG','R729yoQ6',0,1),
('01a2e9dc-3835-73b8-b541-5db0f4399510','FCdXe3BN','JJwZVU2G',0,3),
('01a2e9dc-384c-772c-b083-b7fe8b12e3f2','2zNs-9WZ','xMxB-nK8',0,1),
('01a2e9dc-3835-73b8-b541-5db0f4399510','12BQ7R9U','JJwZVU2G',0,2),
('01a2e9dc-3835-73b8-b541-5db0f4399510','PDIKziXS','doDgvzIj',0,1),
('01a2e9dc-384c-772c-b083-b7fe8b12e3f2','0iOeMDXU','Kg3WUJ1k',0,1),
('01a2e9dc-384c-772c-b083-b7fe8b12e3f2','l-0f5Hdf','xMxB-nK8',0,1);
insert into "clothingAnswers" values
('01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-357c-7348-a507-03210259e9e5',0,1,'Leni'),
('01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-362d-7452-8841-722ee5f727a6',0,1,'Finni K.'),
('01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3772-707b-acea-f6574d8c15f4',1,1,NULL),
('01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3799-735e-bd44-29f417b0469f',1,0,NULL);
insert into "printerDetails" values
('01a2e9dc-34dc-7058-9afe-112aa3a7329a','Clothing committee
clothing@example.org','01a2e9dc-34aa-7668-a4cc-e929e36cfd02','2027-02-10','Please deliver to the school office, packed by size.');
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
('01a2e9dc-39b0-735a-890d-8dbedde27b41','ABI op Platt','Wat mutt, dat mutt. Nu is Sluss.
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
('01a2e9dc-39b0-735a-890d-92a7067ecfa1');
insert into "polls" values
('01a2e9dc-39be-778a-8ed8-44a5f2565701','01a2e9dc-34dc-7058-9afe-112aa3a7329a','ranking','Our school days','[{"id":"01a2e9dc-39ba-70f9-8279-1f4c8fe19c81","text":"Who had the best excuse for being late?"},{"id":"01a2e9dc-39ba-70f9-8279-2106f5887ff3","text":"Whose notes saved us all?"},{"id":"01a2e9dc-39ba-70f9-8279-25f5b4cd700e","text":"Who could talk a teacher out of any test?"}]','closed','2027-01-06T07:17:34.004Z',NULL,'2027-01-06T07:17:33.753Z'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','01a2e9dc-34dc-7058-9afe-112aa3a7329a','ranking','Ten years from now','[{"id":"01a2e9dc-3adc-76eb-b665-36449247dc63","text":"Who is most likely to come back as a teacher?"},{"id":"01a2e9dc-3adc-76eb-b665-3ac05d3dad2e","text":"Who is most likely to be famous?"},{"id":"01a2e9dc-3adc-76eb-b665-3e91a020e9db","text":"Who is most likely to live on another continent?"},{"id":"01a2e9dc-3adc-76eb-b665-43408be8e353","text":"Who is most likely to organise the reunion?"},{"id":"01a2e9dc-3adc-76eb-b665-46410aaf91c4","text":"Who is most likely to turn up late to it?"}]','open','2027-01-15T07:17:34.036Z','FgMEpsbqZ0Nfmo42pJKKAUZnCzjf170NR6pSCTT1mSI','2027-01-06T07:17:34.043Z'),
('01a2e9dc-3b75-778d-b9d4-1c58da77f215','01a2e9dc-34dc-7058-9afe-112aa3a7329a','ranking','The class trip','[{"id":"01a2e9dc-3b75-778d-b9d4-15a3f2ed1446","text":"Who packed the most?"},{"id":"01a2e9dc-3b75-778d-b9d4-194985a505d0","text":"Who slept the least?"}]','draft',NULL,NULL,'2027-01-06T07:17:34.196Z'),
('01a2e9dc-3d68-703a-93f5-bc351dec060b','01a2e9dc-34dc-7058-9afe-112aa3a7329a','motto','','[]','open','2027-01-09T07:17:34.688Z','FgMEpsbqZ0Nfmo42pJKKAUZnCzjf170NR6pSCTT1mSI','2027-01-06T07:17:34.695Z');
insert into "votes" values
('01a2e9dc-39be-778a-8ed8-44a5f2565701','-D-71DJidSbyxGi68Yrs6V93Kxii1Ke31FX146k3QEA','01a2e9dc-39ba-70f9-8279-2106f5887ff3','01a2e9dc-3643-708c-aafd-004f44209aba'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','0Dfpx3TPzreS2BPmlzUR_FcL2yfDi-Y8-6G4zy3wEGI','01a2e9dc-39ba-70f9-8279-2106f5887ff3','01a2e9dc-369b-7397-902b-233c323923ae'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','1BHfieGLAeIwLaAO1LFFkvhO_RS2awvknfAdaDXVqco','01a2e9dc-39ba-70f9-8279-25f5b4cd700e','01a2e9dc-372e-73cb-a632-ff293b9e11e9'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','3eSfplcO4YkSCH01TYIUEiQGgwPPKHsHZegAYaevwRw','01a2e9dc-39ba-70f9-8279-2106f5887ff3','01a2e9dc-3669-767b-b14e-9f5687fa4d99'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','5U8GqfIs2NIn-s8J4tz6WGDYDdFoa4OvnWkItN1tvmE','01a2e9dc-39ba-70f9-8279-2106f5887ff3','01a2e9dc-3669-767b-b14e-9f5687fa4d99'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','77QwijA6efDPT1AtUmRg4QeuCz0293yjxTX_z2Q7tnc','01a2e9dc-39ba-70f9-8279-25f5b4cd700e','01a2e9dc-3799-735e-bd44-29f417b0469f'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','84QaCbK-f-ze8m72coV_rePpJif15IxYQjkpQIUw8v8','01a2e9dc-39ba-70f9-8279-25f5b4cd700e','01a2e9dc-372e-73cb-a632-ff293b9e11e9'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','8xzbGMdS9SAJj8oZqGFOIW6mg3uDQQjRFiyfB3ewrTU','01a2e9dc-39ba-70f9-8279-1f4c8fe19c81','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','AfdZcbgSUka5WhYAsrUcbm77zsqDqXzFh1mHhtN0g8A','01a2e9dc-39ba-70f9-8279-1f4c8fe19c81','01a2e9dc-357c-7348-a507-03210259e9e5'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','B5Q3i2Yd2m7XZijAY2uu0B6cicOUZYF1Avln0NyzpEk','01a2e9dc-39ba-70f9-8279-1f4c8fe19c81','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','DgXDrYboooZut61khBCpvd-keBWT_xnPkwQd_XFLSRA','01a2e9dc-39ba-70f9-8279-2106f5887ff3','01a2e9dc-3705-74eb-be00-bb227f7c9ca6'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','EIWNpcTbEUiKg2NXGq7sOzhpF38-LBnqq7WhUXK1UY4','01a2e9dc-39ba-70f9-8279-25f5b4cd700e','01a2e9dc-37dc-737b-8aed-38d7ff3c795c'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','F2A23ZWVap0277pmdX1n3CvwnV6l0djf1911ReBuxtk','01a2e9dc-39ba-70f9-8279-2106f5887ff3','01a2e9dc-3669-767b-b14e-9f5687fa4d99'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','G3oEzCM_LSjoPyQc__SsVqEka69DJRh5i4MglfbvvVM','01a2e9dc-39ba-70f9-8279-2106f5887ff3','01a2e9dc-3643-708c-aafd-004f44209aba'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','Gei0IbUE8UbixKrbgEKuwj09-YwJJo2G2MR8esP3T3Q','01a2e9dc-39ba-70f9-8279-25f5b4cd700e','01a2e9dc-372e-73cb-a632-ff293b9e11e9'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','HlX4Qb-r-ZyHQTR4JaO3paXtPXDu7z-uCnG-JoQTkgA','01a2e9dc-39ba-70f9-8279-2106f5887ff3','01a2e9dc-36de-712e-bf5e-0a21359aaef4'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','JI5ueBooumpl4jP-aKwWB1-w-oua1pVIkOfEvmWRNhM','01a2e9dc-39ba-70f9-8279-1f4c8fe19c81','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','LRm-8KB6uvY59wrFsjXSKTaGEJfKlZLkludD5aZwOJ4','01a2e9dc-39ba-70f9-8279-25f5b4cd700e','01a2e9dc-372e-73cb-a632-ff293b9e11e9'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','Lzb6zwCkGXn39UA8BNz1-u18onsHK_K0js1Vw49B-9g','01a2e9dc-39ba-70f9-8279-2106f5887ff3','01a2e9dc-3643-708c-aafd-004f44209aba'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','PK7iw13TEfRUbA14RO1-5lmfoLgNsTQ_BzYsDOZd2ic','01a2e9dc-39ba-70f9-8279-1f4c8fe19c81','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','SQYgU34syRzKjFGsKUZENqVBMsMU4TqGd0AsC7sveJo','01a2e9dc-39ba-70f9-8279-1f4c8fe19c81','01a2e9dc-357c-7348-a507-03210259e9e5'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','VU6UIgi7unOZL5MVBjad7tFhAMbwXUUk6YlfwTU0TPs','01a2e9dc-39ba-70f9-8279-25f5b4cd700e','01a2e9dc-372e-73cb-a632-ff293b9e11e9'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','WP1MjOL0GtJtTLvuuobSB0yjA8uXvZ6AVGy_wnYro98','01a2e9dc-39ba-70f9-8279-2106f5887ff3','01a2e9dc-3669-767b-b14e-9f5687fa4d99'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','WmtFhEIsaitowh5W3jlxJTxcm3oFmMxs0Uh4-vLYPps','01a2e9dc-39ba-70f9-8279-2106f5887ff3','01a2e9dc-3643-708c-aafd-004f44209aba'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','XPCuIslr98pWzQXMV4GgN4eE13PoWwYRbAbpfiAeCO0','01a2e9dc-39ba-70f9-8279-1f4c8fe19c81','01a2e9dc-35d2-7559-8deb-f00dd479b889'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','Xt5ko1RNiPdx9u_ORa9U6R9NOX5LHiMm3uRtNEvS7Us','01a2e9dc-39ba-70f9-8279-25f5b4cd700e','01a2e9dc-3799-735e-bd44-29f417b0469f'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','YEcxIcqVeb3y91RR7toGLbZZqAmD2_FCCgB7CwnK_n4','01a2e9dc-39ba-70f9-8279-25f5b4cd700e','01a2e9dc-3772-707b-acea-f6574d8c15f4'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','_i2SOPggpYmJdPC6UuN-hjxHZxe3Vu0zk1QtW5xax_4','01a2e9dc-39ba-70f9-8279-1f4c8fe19c81','01a2e9dc-362d-7452-8841-722ee5f727a6'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','bjqWf5A1DC4b1XLBnd6IGT5TCjz0J8sVxYYamI3GA60','01a2e9dc-39ba-70f9-8279-1f4c8fe19c81','01a2e9dc-35d2-7559-8deb-f00dd479b889'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','cDwx7KSJJprQrhUh1hT3W_Im7EsK-p0TDQui5tz6pAM','01a2e9dc-39ba-70f9-8279-2106f5887ff3','01a2e9dc-3643-708c-aafd-004f44209aba'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','dHN-Rwa1CFvEKc3kBPvK52y1G4soAWpVGCmGwP_wBA8','01a2e9dc-39ba-70f9-8279-25f5b4cd700e','01a2e9dc-3745-71df-85fe-5c19e784af55'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','fmw1pt6DTjWKkP_LeQqD7QM3L6ZskNzjnKa6-OiTTOs','01a2e9dc-39ba-70f9-8279-2106f5887ff3','01a2e9dc-3643-708c-aafd-004f44209aba'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','ftCy_ae5Ht3BCR85DumbnChyFpuvPs2LU-MeEHVLdTo','01a2e9dc-39ba-70f9-8279-2106f5887ff3','01a2e9dc-3669-767b-b14e-9f5687fa4d99'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','fv8fg6stNv-b-04xj1yI_eIYk5d8Bxwc0cqEqmVMIk4','01a2e9dc-39ba-70f9-8279-1f4c8fe19c81','01a2e9dc-3614-718e-b9a3-c56364915b18'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','gqCrGZIsneT95j0JBRFAkiFnPTTkvcUiykJtFZdYNIc','01a2e9dc-39ba-70f9-8279-25f5b4cd700e','01a2e9dc-372e-73cb-a632-ff293b9e11e9'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','k9lG5FHmerRntYeVyU9fBYbzRe2g59PCQACIebTOmk0','01a2e9dc-39ba-70f9-8279-1f4c8fe19c81','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','mlNfbxNP8aerTMyPonbxp4JMk-xvoWel5w2l9KJ0gw0','01a2e9dc-39ba-70f9-8279-1f4c8fe19c81','01a2e9dc-3614-718e-b9a3-c56364915b18'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','nKMl_G-jxxpSVA5QA51AqmqJHOjBJdWN5qxzlFmVCog','01a2e9dc-39ba-70f9-8279-2106f5887ff3','01a2e9dc-36de-712e-bf5e-0a21359aaef4'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','nyPrCp7xn18kea3MFsn7NMBNOpSSHhy_WmiLb26NnhU','01a2e9dc-39ba-70f9-8279-25f5b4cd700e','01a2e9dc-3745-71df-85fe-5c19e784af55'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','oXBKkUIl_uL3J3dpQcwb6DQ6HJtST9iCPbiZvOyJdZo','01a2e9dc-39ba-70f9-8279-25f5b4cd700e','01a2e9dc-3745-71df-85fe-5c19e784af55'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','s5bEMKj9qXnoGiRcuzE_m4QoAAp0gh4WFjPGY1eWLmE','01a2e9dc-39ba-70f9-8279-25f5b4cd700e','01a2e9dc-3772-707b-acea-f6574d8c15f4'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','sMlOnCTfBI2NXIIysogNIJ8js-V7B6T81oZETzeFI4M','01a2e9dc-39ba-70f9-8279-1f4c8fe19c81','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','sqgP-KhevisMmRCcH5CSpX7s3NXIWLlEJPOIKxw2EmQ','01a2e9dc-39ba-70f9-8279-1f4c8fe19c81','01a2e9dc-357c-7348-a507-03210259e9e5'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','yV-AuahHfMshiNM1aWZWEWPRrp9vLe4isl1VD1iQxLQ','01a2e9dc-39ba-70f9-8279-25f5b4cd700e','01a2e9dc-372e-73cb-a632-ff293b9e11e9'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','zhhGEsv-n1HqzQKyZUpbPrX__XhPXEf3twZK82SaPDA','01a2e9dc-39ba-70f9-8279-25f5b4cd700e','01a2e9dc-3745-71df-85fe-5c19e784af55'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','06X-2I5kk12hdwnF2b9b7nH8d15UwUsI_MUIsiu5PqU','01a2e9dc-3adc-76eb-b665-3ac05d3dad2e','01a2e9dc-3643-708c-aafd-004f44209aba'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','06X-2I5kk12hdwnF2b9b7nH8d15UwUsI_MUIsiu5PqU','01a2e9dc-3adc-76eb-b665-3e91a020e9db','01a2e9dc-3772-707b-acea-f6574d8c15f4'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','06X-2I5kk12hdwnF2b9b7nH8d15UwUsI_MUIsiu5PqU','01a2e9dc-3adc-76eb-b665-43408be8e353','01a2e9dc-37fc-712b-a8ec-60038639967d'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','06X-2I5kk12hdwnF2b9b7nH8d15UwUsI_MUIsiu5PqU','01a2e9dc-3adc-76eb-b665-46410aaf91c4','01a2e9dc-3643-708c-aafd-004f44209aba'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','7b_uBwUroK4TSP9KviNduSnuwjwqJO0WTVQYPOOn-74','01a2e9dc-3adc-76eb-b665-36449247dc63','01a2e9dc-357c-7348-a507-03210259e9e5'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','7b_uBwUroK4TSP9KviNduSnuwjwqJO0WTVQYPOOn-74','01a2e9dc-3adc-76eb-b665-3ac05d3dad2e','01a2e9dc-36de-712e-bf5e-0a21359aaef4'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','7b_uBwUroK4TSP9KviNduSnuwjwqJO0WTVQYPOOn-74','01a2e9dc-3adc-76eb-b665-3e91a020e9db','01a2e9dc-372e-73cb-a632-ff293b9e11e9'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','7b_uBwUroK4TSP9KviNduSnuwjwqJO0WTVQYPOOn-74','01a2e9dc-3adc-76eb-b665-43408be8e353','01a2e9dc-3513-74f8-91c9-0fbbce0fe209'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','7b_uBwUroK4TSP9KviNduSnuwjwqJO0WTVQYPOOn-74','01a2e9dc-3adc-76eb-b665-46410aaf91c4','01a2e9dc-35d2-7559-8deb-f00dd479b889'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','9PWORLTu7Fca7boDmvtp1rI__CRzNzKmJLWSeHnFMmg','01a2e9dc-3adc-76eb-b665-36449247dc63','01a2e9dc-35d2-7559-8deb-f00dd479b889'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','9PWORLTu7Fca7boDmvtp1rI__CRzNzKmJLWSeHnFMmg','01a2e9dc-3adc-76eb-b665-3ac05d3dad2e','01a2e9dc-3643-708c-aafd-004f44209aba'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','9PWORLTu7Fca7boDmvtp1rI__CRzNzKmJLWSeHnFMmg','01a2e9dc-3adc-76eb-b665-3e91a020e9db','01a2e9dc-3799-735e-bd44-29f417b0469f'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','9PWORLTu7Fca7boDmvtp1rI__CRzNzKmJLWSeHnFMmg','01a2e9dc-3adc-76eb-b665-43408be8e353','01a2e9dc-3513-74f8-91c9-0fbbce0fe209'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','9PWORLTu7Fca7boDmvtp1rI__CRzNzKmJLWSeHnFMmg','01a2e9dc-3adc-76eb-b665-46410aaf91c4','01a2e9dc-35d2-7559-8deb-f00dd479b889'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','BChEBxs9ZZVNLXKhCHCQ_nS0quEFK53aJoy2wtGEA9Q','01a2e9dc-3adc-76eb-b665-36449247dc63','01a2e9dc-3614-718e-b9a3-c56364915b18'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','BChEBxs9ZZVNLXKhCHCQ_nS0quEFK53aJoy2wtGEA9Q','01a2e9dc-3adc-76eb-b665-3ac05d3dad2e','01a2e9dc-3669-767b-b14e-9f5687fa4d99'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','BChEBxs9ZZVNLXKhCHCQ_nS0quEFK53aJoy2wtGEA9Q','01a2e9dc-3adc-76eb-b665-3e91a020e9db','01a2e9dc-372e-73cb-a632-ff293b9e11e9'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','BChEBxs9ZZVNLXKhCHCQ_nS0quEFK53aJoy2wtGEA9Q','01a2e9dc-3adc-76eb-b665-43408be8e353','01a2e9dc-34aa-7668-a4cc-e929e36cfd02'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','BChEBxs9ZZVNLXKhCHCQ_nS0quEFK53aJoy2wtGEA9Q','01a2e9dc-3adc-76eb-b665-46410aaf91c4','01a2e9dc-3614-718e-b9a3-c56364915b18'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','Msul3xivNZPK00rPPpX34MYU64Z00bwWhLVAhPpOBW8','01a2e9dc-3adc-76eb-b665-36449247dc63','01a2e9dc-3614-718e-b9a3-c56364915b18'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','Msul3xivNZPK00rPPpX34MYU64Z00bwWhLVAhPpOBW8','01a2e9dc-3adc-76eb-b665-3ac05d3dad2e','01a2e9dc-3643-708c-aafd-004f44209aba'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','Msul3xivNZPK00rPPpX34MYU64Z00bwWhLVAhPpOBW8','01a2e9dc-3adc-76eb-b665-3e91a020e9db','01a2e9dc-3745-71df-85fe-5c19e784af55'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','Msul3xivNZPK00rPPpX34MYU64Z00bwWhLVAhPpOBW8','01a2e9dc-3adc-76eb-b665-43408be8e353','01a2e9dc-37fc-712b-a8ec-60038639967d'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','Msul3xivNZPK00rPPpX34MYU64Z00bwWhLVAhPpOBW8','01a2e9dc-3adc-76eb-b665-46410aaf91c4','01a2e9dc-3669-767b-b14e-9f5687fa4d99'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','Noj43WdgGF-q4ekL-HjxFU6XfUv16Cu6zoDWZ_0cpV4','01a2e9dc-3adc-76eb-b665-36449247dc63','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','Noj43WdgGF-q4ekL-HjxFU6XfUv16Cu6zoDWZ_0cpV4','01a2e9dc-3adc-76eb-b665-3ac05d3dad2e','01a2e9dc-36de-712e-bf5e-0a21359aaef4'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','Noj43WdgGF-q4ekL-HjxFU6XfUv16Cu6zoDWZ_0cpV4','01a2e9dc-3adc-76eb-b665-3e91a020e9db','01a2e9dc-3745-71df-85fe-5c19e784af55'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','Noj43WdgGF-q4ekL-HjxFU6XfUv16Cu6zoDWZ_0cpV4','01a2e9dc-3adc-76eb-b665-43408be8e353','01a2e9dc-37fc-712b-a8ec-60038639967d'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','Qr4oxzPq4lOjlTgnhKvHF_pLaHAIxroFxq1JzPzt3XU','01a2e9dc-3adc-76eb-b665-36449247dc63','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','Qr4oxzPq4lOjlTgnhKvHF_pLaHAIxroFxq1JzPzt3XU','01a2e9dc-3adc-76eb-b665-3e91a020e9db','01a2e9dc-3745-71df-85fe-5c19e784af55'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','Qr4oxzPq4lOjlTgnhKvHF_pLaHAIxroFxq1JzPzt3XU','01a2e9dc-3adc-76eb-b665-43408be8e353','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','Qr4oxzPq4lOjlTgnhKvHF_pLaHAIxroFxq1JzPzt3XU','01a2e9dc-3adc-76eb-b665-46410aaf91c4','01a2e9dc-35d2-7559-8deb-f00dd479b889'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','R4QLp7d7uJYuv9X6ap326Rs57uxJ_Hozo6u7q1sggGI','01a2e9dc-3adc-76eb-b665-36449247dc63','01a2e9dc-35d2-7559-8deb-f00dd479b889'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','R4QLp7d7uJYuv9X6ap326Rs57uxJ_Hozo6u7q1sggGI','01a2e9dc-3adc-76eb-b665-3ac05d3dad2e','01a2e9dc-3669-767b-b14e-9f5687fa4d99'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','R4QLp7d7uJYuv9X6ap326Rs57uxJ_Hozo6u7q1sggGI','01a2e9dc-3adc-76eb-b665-3e91a020e9db','01a2e9dc-3799-735e-bd44-29f417b0469f'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','R4QLp7d7uJYuv9X6ap326Rs57uxJ_Hozo6u7q1sggGI','01a2e9dc-3adc-76eb-b665-43408be8e353','01a2e9dc-37fc-712b-a8ec-60038639967d'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','R4QLp7d7uJYuv9X6ap326Rs57uxJ_Hozo6u7q1sggGI','01a2e9dc-3adc-76eb-b665-46410aaf91c4','01a2e9dc-3614-718e-b9a3-c56364915b18'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','azD6EkiuYgf1NdGlkKBFKLGOpma3wioCIu6s19-uAFQ','01a2e9dc-3adc-76eb-b665-36449247dc63','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','azD6EkiuYgf1NdGlkKBFKLGOpma3wioCIu6s19-uAFQ','01a2e9dc-3adc-76eb-b665-3ac05d3dad2e','01a2e9dc-369b-7397-902b-233c323923ae'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','azD6EkiuYgf1NdGlkKBFKLGOpma3wioCIu6s19-uAFQ','01a2e9dc-3adc-76eb-b665-3e91a020e9db','01a2e9dc-372e-73cb-a632-ff293b9e11e9'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','azD6EkiuYgf1NdGlkKBFKLGOpma3wioCIu6s19-uAFQ','01a2e9dc-3adc-76eb-b665-43408be8e353','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','azD6EkiuYgf1NdGlkKBFKLGOpma3wioCIu6s19-uAFQ','01a2e9dc-3adc-76eb-b665-46410aaf91c4','01a2e9dc-3614-718e-b9a3-c56364915b18'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','oOp24cYP_mGflmCb7cV9kQRNV7vNLC7RdD9qrkPsYl8','01a2e9dc-3adc-76eb-b665-36449247dc63','01a2e9dc-357c-7348-a507-03210259e9e5'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','oOp24cYP_mGflmCb7cV9kQRNV7vNLC7RdD9qrkPsYl8','01a2e9dc-3adc-76eb-b665-3ac05d3dad2e','01a2e9dc-3643-708c-aafd-004f44209aba'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','oOp24cYP_mGflmCb7cV9kQRNV7vNLC7RdD9qrkPsYl8','01a2e9dc-3adc-76eb-b665-3e91a020e9db','01a2e9dc-3772-707b-acea-f6574d8c15f4'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','oOp24cYP_mGflmCb7cV9kQRNV7vNLC7RdD9qrkPsYl8','01a2e9dc-3adc-76eb-b665-43408be8e353','01a2e9dc-3513-74f8-91c9-0fbbce0fe209'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','oOp24cYP_mGflmCb7cV9kQRNV7vNLC7RdD9qrkPsYl8','01a2e9dc-3adc-76eb-b665-46410aaf91c4','01a2e9dc-3643-708c-aafd-004f44209aba'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','thK7tgBjyJHfScm8lt0Yozat0kVjloj2hXyd6U45_gQ','01a2e9dc-3adc-76eb-b665-3ac05d3dad2e','01a2e9dc-3669-767b-b14e-9f5687fa4d99'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','thK7tgBjyJHfScm8lt0Yozat0kVjloj2hXyd6U45_gQ','01a2e9dc-3adc-76eb-b665-3e91a020e9db','01a2e9dc-372e-73cb-a632-ff293b9e11e9'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','thK7tgBjyJHfScm8lt0Yozat0kVjloj2hXyd6U45_gQ','01a2e9dc-3adc-76eb-b665-43408be8e353','01a2e9dc-34aa-7668-a4cc-e929e36cfd02'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','thK7tgBjyJHfScm8lt0Yozat0kVjloj2hXyd6U45_gQ','01a2e9dc-3adc-76eb-b665-46410aaf91c4','01a2e9dc-35d2-7559-8deb-f00dd479b889'),
('01a2e9dc-3d68-703a-93f5-bc351dec060b','31mB4CSvUdjFSJH943iC2vC_qYrnHJoQk-oeKWcjgJE','motto','01a2e9dc-3bf2-717e-a00d-31e48dbd93b4'),
('01a2e9dc-3d68-703a-93f5-bc351dec060b','3Xk7UUDGyy1zLRvDD-2MIlCCKvXArJflLlEXvBLsSns','motto','01a2e9dc-3b7d-7667-abd3-e35834c75e29'),
('01a2e9dc-3d68-703a-93f5-bc351dec060b','8sPL84HvwuJOkrbpUtm8pUzCRXP7De4V_udqxpr5AJ0','motto','01a2e9dc-3c64-7148-a705-bceb41595ed8'),
('01a2e9dc-3d68-703a-93f5-bc351dec060b','BGSgzOiIUrPrvajD1hPc6uI7BMyP5hc0HtxfvMotUCI','motto','01a2e9dc-3b7d-7667-abd3-e35834c75e29'),
('01a2e9dc-3d68-703a-93f5-bc351dec060b','WFd30VK8-eC6kUbwuz4g89VX8HTlfT2L36A_1VxXo7o','motto','01a2e9dc-3bf2-717e-a00d-31e48dbd93b4'),
('01a2e9dc-3d68-703a-93f5-bc351dec060b','_N5PWLWxvZ9qO3Y_KnXJgbFivTAwgVFdV2nT07vOWL4','motto','01a2e9dc-3c1f-77ca-84b0-14234913788b'),
('01a2e9dc-3d68-703a-93f5-bc351dec060b','d8SrBx9o6rxQEUx4V3gDWB6uPGLCRczBgDZvjanLuJo','motto','01a2e9dc-3b7d-7667-abd3-e35834c75e29'),
('01a2e9dc-3d68-703a-93f5-bc351dec060b','dMPBp9MO33UBVmPI7YxYTlo76Lqdychm2wH3N3AHGfE','motto','01a2e9dc-3c1f-77ca-84b0-14234913788b'),
('01a2e9dc-3d68-703a-93f5-bc351dec060b','hxFKbsRWGKUA3JwNyCq2gK8uQp6MC77GCpNWpoC91wI','motto','01a2e9dc-3b7d-7667-abd3-e35834c75e29'),
('01a2e9dc-3d68-703a-93f5-bc351dec060b','woTMFe6YP44ReVhjIyj1hNgMucRuwdvO4zdSs5plvLQ','motto','01a2e9dc-3bf2-717e-a00d-31e48dbd93b4');
insert into "voterReceipts" values
('01a2e9dc-39be-778a-8ed8-44a5f2565701','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf'),
('01a2e9dc-3d68-703a-93f5-bc351dec060b','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','01a2e9dc-357c-7348-a507-03210259e9e5'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','01a2e9dc-357c-7348-a507-03210259e9e5'),
('01a2e9dc-3d68-703a-93f5-bc351dec060b','01a2e9dc-357c-7348-a507-03210259e9e5'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','01a2e9dc-35d2-7559-8deb-f00dd479b889'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','01a2e9dc-35d2-7559-8deb-f00dd479b889'),
('01a2e9dc-3d68-703a-93f5-bc351dec060b','01a2e9dc-35d2-7559-8deb-f00dd479b889'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','01a2e9dc-3614-718e-b9a3-c56364915b18'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','01a2e9dc-3614-718e-b9a3-c56364915b18'),
('01a2e9dc-3d68-703a-93f5-bc351dec060b','01a2e9dc-3614-718e-b9a3-c56364915b18'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','01a2e9dc-362d-7452-8841-722ee5f727a6'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','01a2e9dc-362d-7452-8841-722ee5f727a6'),
('01a2e9dc-3d68-703a-93f5-bc351dec060b','01a2e9dc-362d-7452-8841-722ee5f727a6'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','01a2e9dc-3643-708c-aafd-004f44209aba'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','01a2e9dc-3643-708c-aafd-004f44209aba'),
('01a2e9dc-3d68-703a-93f5-bc351dec060b','01a2e9dc-3643-708c-aafd-004f44209aba'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','01a2e9dc-3669-767b-b14e-9f5687fa4d99'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','01a2e9dc-3669-767b-b14e-9f5687fa4d99'),
('01a2e9dc-3d68-703a-93f5-bc351dec060b','01a2e9dc-3669-767b-b14e-9f5687fa4d99'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','01a2e9dc-369b-7397-902b-233c323923ae'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','01a2e9dc-369b-7397-902b-233c323923ae'),
('01a2e9dc-3d68-703a-93f5-bc351dec060b','01a2e9dc-369b-7397-902b-233c323923ae'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','01a2e9dc-36de-712e-bf5e-0a21359aaef4'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','01a2e9dc-36de-712e-bf5e-0a21359aaef4'),
('01a2e9dc-3d68-703a-93f5-bc351dec060b','01a2e9dc-36de-712e-bf5e-0a21359aaef4'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','01a2e9dc-3705-74eb-be00-bb227f7c9ca6'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','01a2e9dc-3705-74eb-be00-bb227f7c9ca6'),
('01a2e9dc-3d68-703a-93f5-bc351dec060b','01a2e9dc-3705-74eb-be00-bb227f7c9ca6'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','01a2e9dc-372e-73cb-a632-ff293b9e11e9'),
('01a2e9dc-3adc-76eb-b665-491987c8a31a','01a2e9dc-372e-73cb-a632-ff293b9e11e9'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','01a2e9dc-3745-71df-85fe-5c19e784af55'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','01a2e9dc-3772-707b-acea-f6574d8c15f4'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','01a2e9dc-3799-735e-bd44-29f417b0469f'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','01a2e9dc-37dc-737b-8aed-38d7ff3c795c'),
('01a2e9dc-39be-778a-8ed8-44a5f2565701','01a2e9dc-37fc-712b-a8ec-60038639967d');
insert into "ideas" values
('01a2e9dc-3b7d-7667-abd3-e35834c75e29','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-35d2-7559-8deb-f00dd479b889','ABIkalypse','Nach uns die Stille. Vor uns die Welt.','abikalypse','de-abikalypse',NULL,0,1,'2027-01-06T07:17:34.204Z'),
('01a2e9dc-3bf2-717e-a00d-31e48dbd93b4','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3614-718e-b9a3-c56364915b18','ABI Vegas','Mit schlechten Karten den Jackpot geknackt.','abivegas','de-abi-vegas',NULL,0,1,'2027-01-06T07:17:34.321Z'),
('01a2e9dc-3c1f-77ca-84b0-14234913788b','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-362d-7452-8841-722ee5f727a6','Out of Office','We will not be replying on our return.','outofoffice',NULL,NULL,0,1,'2027-01-06T07:17:34.366Z'),
('01a2e9dc-3c64-7148-a705-bceb41595ed8','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3643-708c-aafd-004f44209aba','The Last Episode','No cliffhanger. Everybody makes it.','thelastepisode','en-the-last-episode',NULL,0,1,'2027-01-06T07:17:34.430Z'),
('01a2e9dc-3c92-705d-9de4-143b85fca8f2','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3669-767b-b14e-9f5687fa4d99','Gone Like the Wi-Fi','Never really connected.','gonelikethewi-fi',NULL,NULL,0,0,'2027-01-06T07:17:34.481Z'),
('01a2e9dc-3cbb-7122-a9b8-cc3aa92bacc9','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-369b-7397-902b-233c323923ae','Mission: Passable','This knowledge will self-destruct in five seconds.','mission:passable','en-mission-passable',NULL,0,0,'2027-01-06T07:17:34.522Z'),
('01a2e9dc-3ce3-7182-8cf6-afbd5dc16d66','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-36de-712e-bf5e-0a21359aaef4','Gone like the school WiFi','','goneliketheschoolwifi',NULL,NULL,0,0,'2027-01-06T07:17:34.563Z'),
('01a2e9dc-3d03-76e6-97fc-01b05b768303','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3513-74f8-91c9-0fbbce0fe209','Parkour','Über jede Hürde am Gymnasium am Park.','parkour',NULL,NULL,0,0,'2027-01-06T07:17:34.595Z'),
('01a2e9dc-3d21-7749-b5c8-8d4136a39da6','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-372e-73cb-a632-ff293b9e11e9','Seas the Day','We finally rose above C level.','seastheday','en-seas-the-day',NULL,0,0,'2027-01-06T07:17:34.625Z');
insert into "ideaLikes" values
('01a2e9dc-3b7d-7667-abd3-e35834c75e29','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf'),
('01a2e9dc-3b7d-7667-abd3-e35834c75e29','01a2e9dc-357c-7348-a507-03210259e9e5'),
('01a2e9dc-3b7d-7667-abd3-e35834c75e29','01a2e9dc-35d2-7559-8deb-f00dd479b889'),
('01a2e9dc-3b7d-7667-abd3-e35834c75e29','01a2e9dc-3614-718e-b9a3-c56364915b18'),
('01a2e9dc-3b7d-7667-abd3-e35834c75e29','01a2e9dc-362d-7452-8841-722ee5f727a6'),
('01a2e9dc-3b7d-7667-abd3-e35834c75e29','01a2e9dc-3643-708c-aafd-004f44209aba'),
('01a2e9dc-3b7d-7667-abd3-e35834c75e29','01a2e9dc-3669-767b-b14e-9f5687fa4d99'),
('01a2e9dc-3b7d-7667-abd3-e35834c75e29','01a2e9dc-369b-7397-902b-233c323923ae'),
('01a2e9dc-3b7d-7667-abd3-e35834c75e29','01a2e9dc-36de-712e-bf5e-0a21359aaef4'),
('01a2e9dc-3b7d-7667-abd3-e35834c75e29','01a2e9dc-3705-74eb-be00-bb227f7c9ca6'),
('01a2e9dc-3b7d-7667-abd3-e35834c75e29','01a2e9dc-372e-73cb-a632-ff293b9e11e9'),
('01a2e9dc-3b7d-7667-abd3-e35834c75e29','01a2e9dc-3745-71df-85fe-5c19e784af55'),
('01a2e9dc-3bf2-717e-a00d-31e48dbd93b4','01a2e9dc-357c-7348-a507-03210259e9e5'),
('01a2e9dc-3bf2-717e-a00d-31e48dbd93b4','01a2e9dc-35d2-7559-8deb-f00dd479b889'),
('01a2e9dc-3bf2-717e-a00d-31e48dbd93b4','01a2e9dc-3614-718e-b9a3-c56364915b18'),
('01a2e9dc-3bf2-717e-a00d-31e48dbd93b4','01a2e9dc-362d-7452-8841-722ee5f727a6'),
('01a2e9dc-3bf2-717e-a00d-31e48dbd93b4','01a2e9dc-3643-708c-aafd-004f44209aba'),
('01a2e9dc-3bf2-717e-a00d-31e48dbd93b4','01a2e9dc-3669-767b-b14e-9f5687fa4d99'),
('01a2e9dc-3bf2-717e-a00d-31e48dbd93b4','01a2e9dc-369b-7397-902b-233c323923ae'),
('01a2e9dc-3bf2-717e-a00d-31e48dbd93b4','01a2e9dc-36de-712e-bf5e-0a21359aaef4'),
('01a2e9dc-3bf2-717e-a00d-31e48dbd93b4','01a2e9dc-3705-74eb-be00-bb227f7c9ca6'),
('01a2e9dc-3bf2-717e-a00d-31e48dbd93b4','01a2e9dc-372e-73cb-a632-ff293b9e11e9'),
('01a2e9dc-3c1f-77ca-84b0-14234913788b','01a2e9dc-35d2-7559-8deb-f00dd479b889'),
('01a2e9dc-3c1f-77ca-84b0-14234913788b','01a2e9dc-3614-718e-b9a3-c56364915b18'),
('01a2e9dc-3c1f-77ca-84b0-14234913788b','01a2e9dc-362d-7452-8841-722ee5f727a6'),
('01a2e9dc-3c1f-77ca-84b0-14234913788b','01a2e9dc-3643-708c-aafd-004f44209aba'),
('01a2e9dc-3c1f-77ca-84b0-14234913788b','01a2e9dc-3669-767b-b14e-9f5687fa4d99'),
('01a2e9dc-3c1f-77ca-84b0-14234913788b','01a2e9dc-369b-7397-902b-233c323923ae'),
('01a2e9dc-3c1f-77ca-84b0-14234913788b','01a2e9dc-36de-712e-bf5e-0a21359aaef4'),
('01a2e9dc-3c1f-77ca-84b0-14234913788b','01a2e9dc-3705-74eb-be00-bb227f7c9ca6'),
('01a2e9dc-3c1f-77ca-84b0-14234913788b','01a2e9dc-372e-73cb-a632-ff293b9e11e9'),
('01a2e9dc-3c64-7148-a705-bceb41595ed8','01a2e9dc-3614-718e-b9a3-c56364915b18'),
('01a2e9dc-3c64-7148-a705-bceb41595ed8','01a2e9dc-362d-7452-8841-722ee5f727a6'),
('01a2e9dc-3c64-7148-a705-bceb41595ed8','01a2e9dc-3643-708c-aafd-004f44209aba'),
('01a2e9dc-3c64-7148-a705-bceb41595ed8','01a2e9dc-3669-767b-b14e-9f5687fa4d99'),
('01a2e9dc-3c64-7148-a705-bceb41595ed8','01a2e9dc-369b-7397-902b-233c323923ae'),
('01a2e9dc-3c64-7148-a705-bceb41595ed8','01a2e9dc-36de-712e-bf5e-0a21359aaef4'),
('01a2e9dc-3c64-7148-a705-bceb41595ed8','01a2e9dc-3705-74eb-be00-bb227f7c9ca6'),
('01a2e9dc-3c92-705d-9de4-143b85fca8f2','01a2e9dc-362d-7452-8841-722ee5f727a6'),
('01a2e9dc-3c92-705d-9de4-143b85fca8f2','01a2e9dc-3643-708c-aafd-004f44209aba'),
('01a2e9dc-3c92-705d-9de4-143b85fca8f2','01a2e9dc-3669-767b-b14e-9f5687fa4d99'),
('01a2e9dc-3c92-705d-9de4-143b85fca8f2','01a2e9dc-369b-7397-902b-233c323923ae'),
('01a2e9dc-3c92-705d-9de4-143b85fca8f2','01a2e9dc-36de-712e-bf5e-0a21359aaef4'),
('01a2e9dc-3cbb-7122-a9b8-cc3aa92bacc9','01a2e9dc-3643-708c-aafd-004f44209aba'),
('01a2e9dc-3cbb-7122-a9b8-cc3aa92bacc9','01a2e9dc-3669-767b-b14e-9f5687fa4d99'),
('01a2e9dc-3cbb-7122-a9b8-cc3aa92bacc9','01a2e9dc-369b-7397-902b-233c323923ae'),
('01a2e9dc-3ce3-7182-8cf6-afbd5dc16d66','01a2e9dc-3669-767b-b14e-9f5687fa4d99'),
('01a2e9dc-3ce3-7182-8cf6-afbd5dc16d66','01a2e9dc-369b-7397-902b-233c323923ae'),
('01a2e9dc-3d03-76e6-97fc-01b05b768303','01a2e9dc-369b-7397-902b-233c323923ae');
insert into "mottoVotes" values
('01a2e9dc-3d68-703a-93f5-bc351dec060b','01a2e9dc-34dc-7058-9afe-112aa3a7329a','[{"id":"01a2e9dc-3bf2-717e-a00d-31e48dbd93b4","text":"ABI Vegas","subline":"Mit schlechten Karten den Jackpot geknackt."},{"id":"01a2e9dc-3b7d-7667-abd3-e35834c75e29","text":"ABIkalypse","subline":"Nach uns die Stille. Vor uns die Welt."},{"id":"01a2e9dc-3c1f-77ca-84b0-14234913788b","text":"Out of Office","subline":"We will not be replying on our return."},{"id":"01a2e9dc-3c64-7148-a705-bceb41595ed8","text":"The Last Episode","subline":"No cliffhanger. Everybody makes it."}]',0);
insert into "albums" values
('01a2e9dc-3e09-706b-acb0-2c7ae2034e34','01a2e9dc-34dc-7058-9afe-112aa3a7329a','Sports day','01a2e9dc-34aa-7668-a4cc-e929e36cfd02'),
('01a2e9dc-4369-703b-b797-d06d967464d0','01a2e9dc-34dc-7058-9afe-112aa3a7329a','Class trip to Lake Garda','01a2e9dc-34aa-7668-a4cc-e929e36cfd02'),
('01a2e9dc-4687-71c9-8433-13c32f0232cb','01a2e9dc-34dc-7058-9afe-112aa3a7329a','Last week of school','01a2e9dc-34aa-7668-a4cc-e929e36cfd02');
insert into "photos" values
('01a2e9dc-3f9f-708e-b6d1-b746eba0d3c7','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3513-74f8-91c9-0fbbce0fe209','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-3f9f-708e-b6d1-b746eba0d3c7',37023,'jpeg','01a2e9dc-3e09-706b-acb0-2c7ae2034e34',NULL,800,600,NULL),
('01a2e9dc-41eb-742d-8fbc-59e9dc3a7844','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-357c-7348-a507-03210259e9e5','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-41eb-742d-8fbc-59e9dc3a7844',44371,'jpeg','01a2e9dc-3e09-706b-acb0-2c7ae2034e34',NULL,800,600,NULL),
('01a2e9dc-4281-702b-a8a8-879ad9fc5b3e','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-35d2-7559-8deb-f00dd479b889','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-4281-702b-a8a8-879ad9fc5b3e',48080,'jpeg','01a2e9dc-3e09-706b-acb0-2c7ae2034e34',NULL,800,600,NULL),
('01a2e9dc-4317-7415-8c0b-4aeb3a2be94a','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3614-718e-b9a3-c56364915b18','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-4317-7415-8c0b-4aeb3a2be94a',39360,'jpeg','01a2e9dc-3e09-706b-acb0-2c7ae2034e34',NULL,800,600,NULL),
('01a2e9dc-4398-7248-9096-ebb7690d3299','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3513-74f8-91c9-0fbbce0fe209','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-4398-7248-9096-ebb7690d3299',37517,'jpeg','01a2e9dc-4369-703b-b797-d06d967464d0',NULL,800,600,NULL),
('01a2e9dc-4433-74a3-b5c4-f42de5ad0d83','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3643-708c-aafd-004f44209aba','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-4433-74a3-b5c4-f42de5ad0d83',46218,'jpeg','01a2e9dc-4369-703b-b797-d06d967464d0',NULL,800,600,NULL),
('01a2e9dc-44c8-773e-9085-17d6ac514905','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3669-767b-b14e-9f5687fa4d99','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-44c8-773e-9085-17d6ac514905',40378,'jpeg','01a2e9dc-4369-703b-b797-d06d967464d0',NULL,800,600,NULL),
('01a2e9dc-453c-739e-8abb-af59896a0863','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-369b-7397-902b-233c323923ae','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-453c-739e-8abb-af59896a0863',47666,'jpeg','01a2e9dc-4369-703b-b797-d06d967464d0',NULL,800,600,NULL),
('01a2e9dc-4584-76f8-a3f9-c983d6b46c9a','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3513-74f8-91c9-0fbbce0fe209','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-4584-76f8-a3f9-c983d6b46c9a',43027,'jpeg','01a2e9dc-4369-703b-b797-d06d967464d0',NULL,800,600,NULL),
('01a2e9dc-45cd-734b-9a72-6586ba75e32c','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3705-74eb-be00-bb227f7c9ca6','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-45cd-734b-9a72-6586ba75e32c',36035,'jpeg','01a2e9dc-4369-703b-b797-d06d967464d0',NULL,800,600,NULL),
('01a2e9dc-460b-73b2-ad47-6e6056119028','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-372e-73cb-a632-ff293b9e11e9','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-460b-73b2-ad47-6e6056119028',40644,'jpeg','01a2e9dc-4369-703b-b797-d06d967464d0',NULL,800,600,NULL),
('01a2e9dc-4648-7658-a283-718e8cfb519e','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3745-71df-85fe-5c19e784af55','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-4648-7658-a283-718e8cfb519e',47062,'jpeg','01a2e9dc-4369-703b-b797-d06d967464d0',NULL,800,600,NULL),
('01a2e9dc-46b1-777c-8a45-09abd474f595','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3513-74f8-91c9-0fbbce0fe209','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-46b1-777c-8a45-09abd474f595',43526,'jpeg','01a2e9dc-4687-71c9-8433-13c32f0232cb',NULL,800,600,NULL),
('01a2e9dc-4756-703d-91c3-7c3a9ed9dbf4','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3799-735e-bd44-29f417b0469f','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-4756-703d-91c3-7c3a9ed9dbf4',43315,'jpeg','01a2e9dc-4687-71c9-8433-13c32f0232cb',NULL,800,600,NULL),
('01a2e9dc-47f1-71cd-8db1-addb1255e33a','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-37dc-737b-8aed-38d7ff3c795c','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-47f1-71cd-8db1-addb1255e33a',39977,'jpeg','01a2e9dc-4687-71c9-8433-13c32f0232cb',NULL,800,600,NULL),
('01a2e9dc-4878-77e0-adcb-c6b15c530457','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-37fc-712b-a8ec-60038639967d','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-4878-77e0-adcb-c6b15c530457',39274,'jpeg','01a2e9dc-4687-71c9-8433-13c32f0232cb',NULL,800,600,NULL),
('01a2e9dc-48dc-771c-b949-40a5f08d15e9','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3513-74f8-91c9-0fbbce0fe209','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-48dc-771c-b949-40a5f08d15e9',43927,'jpeg','01a2e9dc-4687-71c9-8433-13c32f0232cb',NULL,800,600,NULL),
('01a2e9dc-4962-7275-81a8-05f0b13ce78d','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-357c-7348-a507-03210259e9e5','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-4962-7275-81a8-05f0b13ce78d',51453,'jpeg','01a2e9dc-4687-71c9-8433-13c32f0232cb',NULL,800,600,NULL),
('01a2e9dc-4a6b-703e-b868-94337d32a8e9','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-4a6b-703e-b868-94337d32a8e9',22620,'jpeg',NULL,NULL,600,600,'01a2e9dc-4a93-73ae-80d9-a3517227f99a'),
('01a2e9dc-4ab3-741f-b4be-d2cea1bb07b3','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-4ab3-741f-b4be-d2cea1bb07b3',37023,'jpeg',NULL,NULL,800,600,'01a2e9dc-4a93-73ae-80d9-a3517227f99a'),
('01a2e9dc-4b10-7338-ae78-6bf299fc390d','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-357c-7348-a507-03210259e9e5','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-4b10-7338-ae78-6bf299fc390d',25163,'jpeg',NULL,NULL,600,600,'01a2e9dc-4b47-749e-a2cf-a64d354543e8'),
('01a2e9dc-4b81-75b9-ab09-f50636fb265d','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-35d2-7559-8deb-f00dd479b889','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-4b81-75b9-ab09-f50636fb265d',21240,'jpeg',NULL,NULL,600,600,'01a2e9dc-4bba-735a-bd54-8ec409ee13a5'),
('01a2e9dc-4bf3-763c-9a86-7dc737fd8131','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3614-718e-b9a3-c56364915b18','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-4bf3-763c-9a86-7dc737fd8131',24080,'jpeg',NULL,NULL,600,600,'01a2e9dc-4c25-768f-ba77-de885fe2337c'),
('01a2e9dc-4c5a-74dd-a16b-d19920d03e08','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-362d-7452-8841-722ee5f727a6','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-4c5a-74dd-a16b-d19920d03e08',21878,'jpeg',NULL,NULL,600,600,'01a2e9dc-4c88-775f-a408-0ed65b5ba562'),
('01a2e9dc-4cb3-73bc-b7bf-4c3a847e55a3','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-362d-7452-8841-722ee5f727a6','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-4cb3-73bc-b7bf-4c3a847e55a3',37517,'jpeg',NULL,NULL,800,600,'01a2e9dc-4c88-775f-a408-0ed65b5ba562'),
('01a2e9dc-4d30-705b-afe9-d9ac93b0d0dc','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3643-708c-aafd-004f44209aba','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-4d30-705b-afe9-d9ac93b0d0dc',26016,'jpeg',NULL,NULL,600,600,'01a2e9dc-4d75-71de-8ffd-4efc1649086c'),
('01a2e9dc-4dc1-74ed-8848-5edddac313d6','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3669-767b-b14e-9f5687fa4d99','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-4dc1-74ed-8848-5edddac313d6',22713,'jpeg',NULL,NULL,600,600,'01a2e9dc-4dff-73ef-a84f-77e287668b76'),
('01a2e9dc-4e37-766c-a978-4016c3e2f517','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-369b-7397-902b-233c323923ae','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-4e37-766c-a978-4016c3e2f517',25040,'jpeg',NULL,NULL,600,600,'01a2e9dc-4e6c-72f7-865b-12a1fde1a2db'),
('01a2e9dc-4ea4-712f-889d-9e14a057e9f1','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-36de-712e-bf5e-0a21359aaef4','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-4ea4-712f-889d-9e14a057e9f1',22390,'jpeg',NULL,NULL,600,600,'01a2e9dc-4ee1-717d-8fab-30100ac5c64b'),
('01a2e9dc-4f0b-7769-a353-8c84e2c000ee','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-36de-712e-bf5e-0a21359aaef4','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-4f0b-7769-a353-8c84e2c000ee',43027,'jpeg',NULL,NULL,800,600,'01a2e9dc-4ee1-717d-8fab-30100ac5c64b'),
('01a2e9dc-4f9b-745b-b3ce-aed46ee71e3e','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3705-74eb-be00-bb227f7c9ca6','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-4f9b-745b-b3ce-aed46ee71e3e',22343,'jpeg',NULL,NULL,600,600,'01a2e9dc-4fc7-72ee-9d99-8b090cde9b1d'),
('01a2e9dc-4feb-760c-bd25-25bfa53249dc','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-372e-73cb-a632-ff293b9e11e9','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-4feb-760c-bd25-25bfa53249dc',22790,'jpeg',NULL,NULL,600,600,'01a2e9dc-501e-76ee-8996-f018ef50f4fb');
insert into "files" values
('01a2e9dc-4a10-708b-8429-96f5aa76d0a8','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3513-74f8-91c9-0fbbce0fe209','01a2e9dc-34dc-7058-9afe-112aa3a7329a/01a2e9dc-4a10-708b-8429-96f5aa76d0a8',63,'txt','Drama club.txt','2027-01-06T07:17:37.955Z');
insert into "texts" values
('01a2e9dc-49ca-706c-8433-c20726426e0a','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf','Advanced maths with Mr Lindner','courseReport','Fourteen of us signed up, and on good days nine of us were awake.

We learned that every proof is trivial, that chalk can be thrown with real accuracy, and that forgetting your calculator costs one cake. We ate very well in these two years.

Thank you for explaining integrals a fifth time without once looking at the clock.',NULL,'2027-01-06T07:17:37.862Z'),
('01a2e9dc-49ee-7659-b77a-ea60c0ad8ec7','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3614-718e-b9a3-c56364915b18','Biology: two years, one surviving fern','courseReport','We began with twelve plants and high hopes. Gerald the fern has outlasted them all and will be repeating the year voluntarily.

Our finest hour was the pond excursion, on which Finn took the deepest water sample in the history of the school.',NULL,'2027-01-06T07:17:37.893Z'),
('01a2e9dc-49f8-73de-9da9-d33e241501d2','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3669-767b-b14e-9f5687fa4d99','The back row says goodbye','ownPage','Eight years, four classrooms, one radiator. To whoever inherits our seats: the window on the left opens if you lift it first.',NULL,'2027-01-06T07:17:37.909Z'),
('01a2e9dc-4a2c-7570-bc3a-6981ba0e76c3','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3513-74f8-91c9-0fbbce0fe209','Drama club','ownPage',NULL,'01a2e9dc-4a10-708b-8429-96f5aa76d0a8','2027-01-06T07:17:37.963Z');
insert into "profileTemplates" values
('01a2e9dc-34dc-7058-9afe-112aa3a7329a','[{"key":"nickname","label":"Nickname","type":"short","required":false},{"key":"birthday","label":"Birthday","type":"date","required":true},{"key":"plans","label":"After school","type":"choice","required":true,"options":["University","Apprenticeship","Travelling","No idea yet"]},{"key":"memory","label":"What I will never forget","type":"long","required":true}]','[]',2);
insert into "profiles" values
('01a2e9dc-4a46-749f-a6fb-ee37afef63c3','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3513-74f8-91c9-0fbbce0fe209','{"nickname":"Mimi"}','draft','2027-01-06T07:17:37.985Z'),
('01a2e9dc-4a93-73ae-80d9-a3517227f99a','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf','{"nickname":"Leni","birthday":"1.1.2008","plans":"University","memory":"The night ferry on our class trip, and all of us singing to stay warm."}','submitted','2027-01-06T07:17:38.161Z'),
('01a2e9dc-4b47-749e-a2cf-a64d354543e8','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-357c-7348-a507-03210259e9e5','{"nickname":"The other Lena","birthday":"12.6.2008","plans":"Apprenticeship","memory":"Getting Lena''s maths mark by mistake. Best week of my life."}','submitted','2027-01-06T07:17:38.259Z'),
('01a2e9dc-4bba-735a-bd54-8ec409ee13a5','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-35d2-7559-8deb-f00dd479b889','{"nickname":"Captain","birthday":"23.11.2008","plans":"Travelling","memory":"Scoring the winning goal against the teachers, and the test on the next day."}','submitted','2027-01-06T07:17:38.369Z'),
('01a2e9dc-4c25-768f-ba77-de885fe2337c','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3614-718e-b9a3-c56364915b18','{"nickname":"Clari","birthday":"6.4.2008","plans":"No idea yet","memory":"Rehearsing until the caretaker switched the lights off."}','submitted','2027-01-06T07:17:38.477Z'),
('01a2e9dc-4c88-775f-a408-0ed65b5ba562','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-362d-7452-8841-722ee5f727a6','{"nickname":"Pond Finn","birthday":"17.9.2008","plans":"University","memory":"The biology excursion. Nobody will let me forget it anyway."}','submitted','2027-01-06T07:17:38.691Z'),
('01a2e9dc-4d75-71de-8ffd-4efc1649086c','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3643-708c-aafd-004f44209aba','{"birthday":"28.2.2008","plans":"Apprenticeship","memory":"Our cake sale that sold out before the first break."}','submitted','2027-01-06T07:17:38.816Z'),
('01a2e9dc-4dff-73ef-a84f-77e287668b76','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3669-767b-b14e-9f5687fa4d99','{"nickname":"Late Noah","birthday":"11.7.2008","plans":"Travelling","memory":"The one morning when I was on time and the lesson was cancelled."}','submitted','2027-01-06T07:17:38.954Z'),
('01a2e9dc-4e6c-72f7-865b-12a1fde1a2db','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-369b-7397-902b-233c323923ae','{"nickname":"Sofi","birthday":"22.12.2008","plans":"No idea yet","memory":"Translating the menu for forty hungry people at Lake Garda."}','submitted','2027-01-06T07:17:39.061Z'),
('01a2e9dc-4ee1-717d-8fab-30100ac5c64b','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-36de-712e-bf5e-0a21359aaef4','{"birthday":"5.5.2008","plans":"University","memory":"My first day, when three people offered me the seat next to them."}','submitted','2027-01-06T07:17:39.276Z'),
('01a2e9dc-4fc7-72ee-9d99-8b090cde9b1d','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3705-74eb-be00-bb227f7c9ca6','{"nickname":"Eli","birthday":"16.10.2008","plans":"Apprenticeship","memory":"Free periods on the steps behind the gym."}','submitted','2027-01-06T07:17:39.404Z'),
('01a2e9dc-501e-76ee-8996-f018ef50f4fb','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-372e-73cb-a632-ff293b9e11e9','{"nickname":"Paule","birthday":"27.3.2008","plans":"Travelling","memory":"Setting off the fire alarm with a perfectly correct experiment."}','submitted','2027-01-06T07:17:39.493Z');
insert into "comments" values
('01a2e9dc-4b66-72a2-b3ad-d73e049b1824','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-4b47-749e-a2cf-a64d354543e8','01a2e9dc-35d2-7559-8deb-f00dd479b889','Always has a charger, never has a pen.','2027-01-06T07:17:38.277Z','2027-01-06T07:17:38.277Z'),
('01a2e9dc-4bc7-75ee-8430-47153403d4bf','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-4bba-735a-bd54-8ec409ee13a5','01a2e9dc-3614-718e-b9a3-c56364915b18','The best laugh in the whole corridor. Never change!','2027-01-06T07:17:38.375Z','2027-01-06T07:17:38.375Z'),
('01a2e9dc-4bd2-776c-b1de-adfc20a9221f','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-4bba-735a-bd54-8ec409ee13a5','01a2e9dc-362d-7452-8841-722ee5f727a6','Thanks for eight years of sharing your lunch with me.','2027-01-06T07:17:38.385Z','2027-01-06T07:17:38.385Z'),
('01a2e9dc-4d0f-736f-b2dd-879761534ea4','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-4c88-775f-a408-0ed65b5ba562','01a2e9dc-3643-708c-aafd-004f44209aba','Without your notes, half of us would be repeating the year.','2027-01-06T07:17:38.702Z','2027-01-06T07:17:38.702Z'),
('01a2e9dc-4d8e-762b-ae1f-5fd15848f86f','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-4d75-71de-8ffd-4efc1649086c','01a2e9dc-3669-767b-b14e-9f5687fa4d99','Always has a charger, never has a pen.','2027-01-06T07:17:38.826Z','2027-01-06T07:17:38.826Z'),
('01a2e9dc-4d95-7608-8d45-b14ce2545b5b','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-4d75-71de-8ffd-4efc1649086c','01a2e9dc-369b-7397-902b-233c323923ae','The best laugh in the whole corridor. Never change!','2027-01-06T07:17:38.837Z','2027-01-06T07:17:38.837Z'),
('01a2e9dc-4e85-711b-9fa2-7ec35d9e53c6','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-4e6c-72f7-865b-12a1fde1a2db','01a2e9dc-36de-712e-bf5e-0a21359aaef4','Thanks for eight years of sharing your lunch with me.','2027-01-06T07:17:39.077Z','2027-01-06T07:17:39.077Z'),
('01a2e9dc-4f59-7774-8a69-a23c820553f4','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-4ee1-717d-8fab-30100ac5c64b','01a2e9dc-3705-74eb-be00-bb227f7c9ca6','Without your notes, half of us would be repeating the year.','2027-01-06T07:17:39.289Z','2027-01-06T07:17:39.289Z'),
('01a2e9dc-4f6d-718c-920f-af5985425b4f','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-4ee1-717d-8fab-30100ac5c64b','01a2e9dc-372e-73cb-a632-ff293b9e11e9','Always has a charger, never has a pen.','2027-01-06T07:17:39.302Z','2027-01-06T07:17:39.302Z'),
('01a2e9dc-5032-7079-8ce1-efabefff1570','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-501e-76ee-8996-f018ef50f4fb','01a2e9dc-3745-71df-85fe-5c19e784af55','The best laugh in the whole corridor. Never change!','2027-01-06T07:17:39.505Z','2027-01-06T07:17:39.505Z');
insert into "quotes" values
('01a2e9dc-5042-7544-a5c9-84bf621e81fc','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3513-74f8-91c9-0fbbce0fe209','The proof is trivial. Give me the weekend.','Herr Brandt','Maths','2027-01-06T07:17:39.521Z'),
('01a2e9dc-5062-74e2-9d23-bcd023b6fd03','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf','If it starts to smoke, that is part of the plan. Open the windows anyway.','Frau Dr. Seidel','Chemistry','2027-01-06T07:17:39.554Z'),
('01a2e9dc-5096-74a9-bc1f-485d480ed9ce','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-357c-7348-a507-03210259e9e5','Herr Krause: Why are you late?
Finn: You started before I got here.','Finn and Herr Krause','History','2027-01-06T07:17:39.605Z'),
('01a2e9dc-50c1-7099-94cb-c76f2c570bd9','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-35d2-7559-8deb-f00dd479b889','I did read the book. Just not the inside.','Paul','German','2027-01-06T07:17:39.648Z'),
('01a2e9dc-50ee-701f-8641-35bcb6ed5f21','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3614-718e-b9a3-c56364915b18','Ten more laps, then we warm up.','Frau Okafor','Sport','2027-01-06T07:17:39.693Z'),
('01a2e9dc-5105-72bc-be3b-09a2657976f4','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-362d-7452-8841-722ee5f727a6','Is this going to be in the exam, or is it just interesting?','Amira','Physics','2027-01-06T07:17:39.717Z'),
('01a2e9dc-5110-746e-883f-c608fd677c15','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3643-708c-aafd-004f44209aba','The projector and I have agreed to see other people.','Herr Brandt',NULL,'2027-01-06T07:17:39.728Z'),
('01a2e9dc-5124-713e-bfae-84d7eb6adedb','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3669-767b-b14e-9f5687fa4d99','I''m not asleep, I''m listening with my forehead.','Noah','Philosophy','2027-01-06T07:17:39.748Z');
insert into "quoteLikes" values
('01a2e9dc-5042-7544-a5c9-84bf621e81fc','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf'),
('01a2e9dc-5042-7544-a5c9-84bf621e81fc','01a2e9dc-357c-7348-a507-03210259e9e5'),
('01a2e9dc-5042-7544-a5c9-84bf621e81fc','01a2e9dc-35d2-7559-8deb-f00dd479b889'),
('01a2e9dc-5042-7544-a5c9-84bf621e81fc','01a2e9dc-3614-718e-b9a3-c56364915b18'),
('01a2e9dc-5042-7544-a5c9-84bf621e81fc','01a2e9dc-362d-7452-8841-722ee5f727a6'),
('01a2e9dc-5042-7544-a5c9-84bf621e81fc','01a2e9dc-3643-708c-aafd-004f44209aba'),
('01a2e9dc-5042-7544-a5c9-84bf621e81fc','01a2e9dc-3669-767b-b14e-9f5687fa4d99'),
('01a2e9dc-5042-7544-a5c9-84bf621e81fc','01a2e9dc-369b-7397-902b-233c323923ae'),
('01a2e9dc-5042-7544-a5c9-84bf621e81fc','01a2e9dc-36de-712e-bf5e-0a21359aaef4'),
('01a2e9dc-5042-7544-a5c9-84bf621e81fc','01a2e9dc-3705-74eb-be00-bb227f7c9ca6'),
('01a2e9dc-5042-7544-a5c9-84bf621e81fc','01a2e9dc-372e-73cb-a632-ff293b9e11e9'),
('01a2e9dc-5062-74e2-9d23-bcd023b6fd03','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf'),
('01a2e9dc-5062-74e2-9d23-bcd023b6fd03','01a2e9dc-357c-7348-a507-03210259e9e5'),
('01a2e9dc-5062-74e2-9d23-bcd023b6fd03','01a2e9dc-35d2-7559-8deb-f00dd479b889'),
('01a2e9dc-5062-74e2-9d23-bcd023b6fd03','01a2e9dc-3614-718e-b9a3-c56364915b18'),
('01a2e9dc-5062-74e2-9d23-bcd023b6fd03','01a2e9dc-362d-7452-8841-722ee5f727a6'),
('01a2e9dc-5062-74e2-9d23-bcd023b6fd03','01a2e9dc-3643-708c-aafd-004f44209aba'),
('01a2e9dc-5062-74e2-9d23-bcd023b6fd03','01a2e9dc-3669-767b-b14e-9f5687fa4d99'),
('01a2e9dc-5062-74e2-9d23-bcd023b6fd03','01a2e9dc-369b-7397-902b-233c323923ae'),
('01a2e9dc-5062-74e2-9d23-bcd023b6fd03','01a2e9dc-36de-712e-bf5e-0a21359aaef4'),
('01a2e9dc-5062-74e2-9d23-bcd023b6fd03','01a2e9dc-3705-74eb-be00-bb227f7c9ca6'),
('01a2e9dc-5062-74e2-9d23-bcd023b6fd03','01a2e9dc-372e-73cb-a632-ff293b9e11e9'),
('01a2e9dc-5062-74e2-9d23-bcd023b6fd03','01a2e9dc-3745-71df-85fe-5c19e784af55'),
('01a2e9dc-5062-74e2-9d23-bcd023b6fd03','01a2e9dc-3772-707b-acea-f6574d8c15f4'),
('01a2e9dc-5062-74e2-9d23-bcd023b6fd03','01a2e9dc-3799-735e-bd44-29f417b0469f'),
('01a2e9dc-5096-74a9-bc1f-485d480ed9ce','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf'),
('01a2e9dc-5096-74a9-bc1f-485d480ed9ce','01a2e9dc-357c-7348-a507-03210259e9e5'),
('01a2e9dc-5096-74a9-bc1f-485d480ed9ce','01a2e9dc-35d2-7559-8deb-f00dd479b889'),
('01a2e9dc-5096-74a9-bc1f-485d480ed9ce','01a2e9dc-3614-718e-b9a3-c56364915b18'),
('01a2e9dc-5096-74a9-bc1f-485d480ed9ce','01a2e9dc-362d-7452-8841-722ee5f727a6'),
('01a2e9dc-5096-74a9-bc1f-485d480ed9ce','01a2e9dc-3643-708c-aafd-004f44209aba'),
('01a2e9dc-5096-74a9-bc1f-485d480ed9ce','01a2e9dc-3669-767b-b14e-9f5687fa4d99'),
('01a2e9dc-5096-74a9-bc1f-485d480ed9ce','01a2e9dc-369b-7397-902b-233c323923ae'),
('01a2e9dc-5096-74a9-bc1f-485d480ed9ce','01a2e9dc-36de-712e-bf5e-0a21359aaef4'),
('01a2e9dc-50c1-7099-94cb-c76f2c570bd9','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf'),
('01a2e9dc-50c1-7099-94cb-c76f2c570bd9','01a2e9dc-357c-7348-a507-03210259e9e5'),
('01a2e9dc-50c1-7099-94cb-c76f2c570bd9','01a2e9dc-35d2-7559-8deb-f00dd479b889'),
('01a2e9dc-50c1-7099-94cb-c76f2c570bd9','01a2e9dc-3614-718e-b9a3-c56364915b18'),
('01a2e9dc-50c1-7099-94cb-c76f2c570bd9','01a2e9dc-362d-7452-8841-722ee5f727a6'),
('01a2e9dc-50c1-7099-94cb-c76f2c570bd9','01a2e9dc-3643-708c-aafd-004f44209aba'),
('01a2e9dc-50c1-7099-94cb-c76f2c570bd9','01a2e9dc-3669-767b-b14e-9f5687fa4d99'),
('01a2e9dc-50ee-701f-8641-35bcb6ed5f21','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf'),
('01a2e9dc-50ee-701f-8641-35bcb6ed5f21','01a2e9dc-357c-7348-a507-03210259e9e5'),
('01a2e9dc-50ee-701f-8641-35bcb6ed5f21','01a2e9dc-35d2-7559-8deb-f00dd479b889'),
('01a2e9dc-50ee-701f-8641-35bcb6ed5f21','01a2e9dc-3614-718e-b9a3-c56364915b18'),
('01a2e9dc-50ee-701f-8641-35bcb6ed5f21','01a2e9dc-362d-7452-8841-722ee5f727a6'),
('01a2e9dc-5105-72bc-be3b-09a2657976f4','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf'),
('01a2e9dc-5105-72bc-be3b-09a2657976f4','01a2e9dc-357c-7348-a507-03210259e9e5'),
('01a2e9dc-5105-72bc-be3b-09a2657976f4','01a2e9dc-35d2-7559-8deb-f00dd479b889'),
('01a2e9dc-5110-746e-883f-c608fd677c15','01a2e9dc-3546-773d-ada7-fb1ed1e1ecbf'),
('01a2e9dc-5110-746e-883f-c608fd677c15','01a2e9dc-357c-7348-a507-03210259e9e5');
insert into "sponsors" values
('01a2e9dc-512c-754b-9d89-cf2aee53487a','01a2e9dc-34dc-7058-9afe-112aa3a7329a','Bäckerei Sonnenkorn','Frau Albrecht',15000,1,'half',1,'Logo is in the shared folder.'),
('01a2e9dc-5139-70fa-8175-6765b327a2c5','01a2e9dc-34dc-7058-9afe-112aa3a7329a','Fahrschule Grünlicht','Herr Demir',30000,1,'full',1,'Wants the back cover.'),
('01a2e9dc-5148-738e-819b-80d91afdf2dc','01a2e9dc-34dc-7058-9afe-112aa3a7329a','Eiscafé Gondola','Giulia Conti',8000,0,'quarter',0,'Pays cash after Easter.'),
('01a2e9dc-5150-772d-ae83-fcc15d558852','01a2e9dc-34dc-7058-9afe-112aa3a7329a','Optik Weitblick','Herr Lindner',15000,0,'half',1,''),
('01a2e9dc-5158-731e-80b7-2c1694c7e885','01a2e9dc-34dc-7058-9afe-112aa3a7329a','Radhaus am Park','Kim Sommer',7500,1,'quarter',0,'');
insert into "threads" values
('01a2e9dc-5161-73b3-8051-996b6ca44a12','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-362d-7452-8841-722ee5f727a6','Who can bake for the cake sale?','2027-01-03T14:39:39.809Z','2027-01-03T23:53:39.829Z','01a2e9dc-5179-7758-b986-5efe9bb2ea57'),
('01a2e9dc-517e-70bf-bd1e-43248bffe03f','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-369b-7397-902b-233c323923ae','Theme days for the last week','2027-01-04T04:30:39.838Z','2027-01-04T18:21:39.850Z','01a2e9dc-518b-770d-969e-57be7f40094e'),
('01a2e9dc-518e-70fe-b800-2a46838add45','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3745-71df-85fe-5c19e784af55','Photos from the Prague trip','2027-01-04T22:58:39.853Z','2027-01-05T03:35:39.862Z','01a2e9dc-5197-764c-ae4d-452991de4a8b'),
('01a2e9dc-519e-70d9-8711-145c9c633b89','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-3799-735e-bd44-29f417b0469f','Prom: town hall or boathouse?','2027-01-05T08:12:39.869Z','2027-01-06T07:17:39.905Z','01a2e9dc-51c1-72c1-8925-20b6b15e7d11');
insert into "posts" values
('01a2e9dc-5162-74a1-a53e-4c1ffa8a2569','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-5161-73b3-8051-996b6ca44a12','01a2e9dc-362d-7452-8841-722ee5f727a6','We have the table in the foyer next Wednesday. Everything we earn goes into printing.','2027-01-03T14:39:39.809Z',NULL,0),
('01a2e9dc-516d-772c-8698-2292cbec7ae7','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-5161-73b3-8051-996b6ca44a12','01a2e9dc-3643-708c-aafd-004f44209aba','Two trays of brownies from me.','2027-01-03T19:16:39.821Z',NULL,0),
('01a2e9dc-5179-7758-b986-5efe9bb2ea57','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-5161-73b3-8051-996b6ca44a12','01a2e9dc-3669-767b-b14e-9f5687fa4d99','I''ll bring baklava, if someone has a big cool box.','2027-01-03T23:53:39.829Z',NULL,0),
('01a2e9dc-517e-70bf-bd1e-456502d33a6b','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-517e-70bf-bd1e-43248bffe03f','01a2e9dc-369b-7397-902b-233c323923ae','Five days, five themes. So far: first day of school, pyjamas, childhood heroes. Two to go!','2027-01-04T04:30:39.838Z',NULL,0),
('01a2e9dc-5183-7295-ad19-fb0303932645','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-517e-70bf-bd1e-43248bffe03f','01a2e9dc-36de-712e-bf5e-0a21359aaef4','Dress as your favourite teacher?','2027-01-04T09:07:39.842Z',NULL,0),
('01a2e9dc-5187-729b-a9a8-4ea7d910d966','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-517e-70bf-bd1e-43248bffe03f','01a2e9dc-3705-74eb-be00-bb227f7c9ca6','Only if we ask them first 😄','2027-01-04T13:44:39.847Z',NULL,0),
('01a2e9dc-518b-770d-969e-57be7f40094e','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-517e-70bf-bd1e-43248bffe03f','01a2e9dc-372e-73cb-a632-ff293b9e11e9','Eighties. My parents'' attic is ready.','2027-01-04T18:21:39.850Z',NULL,0),
('01a2e9dc-518e-70fe-b800-2d9144a672f1','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-518e-70fe-b800-2a46838add45','01a2e9dc-3745-71df-85fe-5c19e784af55','The album is still nearly empty. Who has the pictures from the boat?','2027-01-04T22:58:39.853Z',NULL,0),
('01a2e9dc-5197-764c-ae4d-452991de4a8b','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-518e-70fe-b800-2a46838add45','01a2e9dc-3772-707b-acea-f6574d8c15f4','I do, uploading them tonight.','2027-01-05T03:35:39.862Z',NULL,0),
('01a2e9dc-519e-70d9-8711-19b0f22464e3','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-519e-70d9-8711-145c9c633b89','01a2e9dc-3799-735e-bd44-29f417b0469f','Both are free on the last Saturday in June. The town hall seats 300 and closes at one. The boathouse seats 220 and has no curfew.','2027-01-05T08:12:39.869Z',NULL,0),
('01a2e9dc-51a5-75fd-9248-d2cd860cec1a','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-519e-70d9-8711-145c9c633b89','01a2e9dc-37dc-737b-8aed-38d7ff3c795c','Boathouse! Sunset on the jetty.','2027-01-05T12:49:39.876Z',NULL,0),
('01a2e9dc-51ad-7390-b1a6-a8fb2a91b5b5','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-519e-70d9-8711-145c9c633b89','01a2e9dc-37fc-712b-a8ec-60038639967d','With parents and siblings we''re more than 220, aren''t we?','2027-01-05T17:26:39.884Z',NULL,0),
('01a2e9dc-51b6-734f-8ef7-20dd618ab665','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-519e-70d9-8711-145c9c633b89','01a2e9dc-3513-74f8-91c9-0fbbce0fe209','Three guests each would just fit.','2027-01-05T22:03:39.892Z',NULL,0),
('01a2e9dc-51bc-77cb-869f-6b672eb4bed8','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-519e-70d9-8711-145c9c633b89','01a2e9dc-34aa-7668-a4cc-e929e36cfd02','My grandma needs step-free access. Does anyone know about that?','2027-01-06T02:40:39.899Z',NULL,0),
('01a2e9dc-51c1-72c1-8925-20b6b15e7d11','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-519e-70d9-8711-145c9c633b89','01a2e9dc-362d-7452-8841-722ee5f727a6','I''ll ring both on Monday and report back.','2027-01-06T07:17:39.905Z',NULL,0);
insert into "broadcasts" values
('01a2e9dc-51d4-712e-8447-d432394e3d49','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-34aa-7668-a4cc-e929e36cfd02','Class photo on Friday','We meet on the front steps in the second break. Wear something white, and be on time: the photographer has twenty minutes.','2027-01-02T07:17:39.923Z',18,0),
('01a2e9dc-51df-77d3-8123-4bdaff26a964','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-34aa-7668-a4cc-e929e36cfd02','Please finish your profile','Layout starts next month, and a profile that is not submitted cannot be printed.

It takes ten minutes. Thank you!','2027-01-04T07:17:39.932Z',18,0);
insert into "sampleRequests" values
('01a2e9dc-51e6-7413-a16d-224127d027db','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-34aa-7668-a4cc-e929e36cfd02','standard','Jonas Becker
Lindenweg 12
04329 Leipzig','shipped','Two hoodies and a T-shirt, in S, M and XL. Keep them as long as you like.','2027-01-06T07:17:39.941Z'),
('01a2e9dc-51f3-74bd-93ab-bb3476e3600a','01a2e9dc-34dc-7058-9afe-112aa3a7329a','01a2e9dc-34aa-7668-a4cc-e929e36cfd02','eco','Jonas Becker
Lindenweg 12
04329 Leipzig','requested','','2027-01-06T07:17:39.954Z');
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
