CREATE TABLE adjustments (
    id text primary key not null,
    batch_id text not null,
    kind text not null,
    to_batch_id text,
    quantity integer not null,
    reason text not null,
    at text not null,
    deleted integer not null
  ) strict;
INSERT INTO "adjustments" VALUES('0cfe8267-c13e-42c1-8f78-c4efb86bba1d','0dd928ae-6b06-49c7-9af5-444dc49209b6','set',NULL,6,'added','2026-06-15T12:00:00.000Z',0);
INSERT INTO "adjustments" VALUES('811f3c26-80b9-44a6-877d-105be1fbebff','eee360de-b952-41bb-a1a7-1fb9869e35b8','set',NULL,6,'added','2026-06-15T12:00:01.000Z',0);
INSERT INTO "adjustments" VALUES('19a8df0a-4e79-4279-967a-3bd1e0fe34f7','eee360de-b952-41bb-a1a7-1fb9869e35b8','set',NULL,0,'removed','2026-06-15T12:00:01.001Z',0);
INSERT INTO "adjustments" VALUES('848629ae-0be4-4f40-992d-8de256a55f82','0dd928ae-6b06-49c7-9af5-444dc49209b6','move','d4a3497d-5e35-443c-8fee-c665e8222214',2,'moved','2026-06-15T12:00:01.000Z',0);
CREATE TABLE batches (
    id text primary key not null,
    beer_id text not null,
    size_ml integer not null,
    year integer,
    price_cents integer,
    currency text,
    best_before text,
    drink_from text,
    place text not null,
    shelf text,
    note text,
    count integer not null,
    updated_at text not null,
    deleted integer not null
  ) strict;
INSERT INTO "batches" VALUES('0dd928ae-6b06-49c7-9af5-444dc49209b6','1ae0ddb4-92e6-4aa6-9d4a-3c005fce4ac6',330,2019,999999999,'EUR','2030-01-01','2026-10-25','fridge','Box {3}','null',2,'2026-06-15T12:00:00.000Z',0);
INSERT INTO "batches" VALUES('eee360de-b952-41bb-a1a7-1fb9869e35b8','305589ff-d33a-4aa6-ba22-98906e5e08a7',330,NULL,NULL,NULL,NULL,NULL,'fridge',NULL,NULL,0,'2026-06-15T12:00:01.001Z',1);
INSERT INTO "batches" VALUES('d4a3497d-5e35-443c-8fee-c665e8222214','1ae0ddb4-92e6-4aa6-9d4a-3c005fce4ac6',330,2019,999999999,'EUR','2030-01-01','2026-10-25','stash',NULL,'null',2,'2026-06-15T12:00:01.000Z',0);
CREATE TABLE beers (
    id text primary key not null,
    catalog_id text,
    barcode text,
    name text not null,
    brewery text,
    style text,
    abv real,
    list text not null,
    notes text,
    created_at text not null,
    updated_at text not null,
    deleted integer not null
  ) strict;
INSERT INTO "beers" VALUES('1ae0ddb4-92e6-4aa6-9d4a-3c005fce4ac6','3fee909d-8753-4fdf-9386-9cc010135f48','0083783000085','Fou'' Foune 🍑','Nøgne Ø','<b>"Lambic"</b>',5.55,'stock','Two lines,
a back\slash and \u0000','2026-06-15T12:00:00.000Z','2026-06-15T12:00:00.000Z',0);
INSERT INTO "beers" VALUES('305589ff-d33a-4aa6-ba22-98906e5e08a7',NULL,NULL,'Rochefort 10',NULL,NULL,NULL,'stock',NULL,'2026-06-15T12:00:01.000Z','2026-06-15T12:00:01.001Z',1);
CREATE TABLE catalog_cache (
    barcode text primary key not null,
    id text not null,
    name text not null,
    brewery text,
    style text,
    abv real,
    version integer not null,
    updated_at text not null
  ) strict;
INSERT INTO "catalog_cache" VALUES('0083783000085','55f4a31d-c862-47f8-9ba4-637ff24a71ce','Pale Ale','Sierra Nevada',NULL,5.6,1,'2026-06-15T12:00:01.000Z');
CREATE TABLE consumptions (
    id text primary key not null,
    batch_id text not null,
    quantity integer not null,
    reason text not null,
    at text not null,
    deleted integer not null
  ) strict;
INSERT INTO "consumptions" VALUES('af9bba94-83f1-4f38-9d86-a70e72eb12d9','0dd928ae-6b06-49c7-9af5-444dc49209b6',1,'drunk','2026-06-15T12:00:00.001Z',0);
INSERT INTO "consumptions" VALUES('9eea359e-0ce9-4c4a-aef8-9b770de665ef','0dd928ae-6b06-49c7-9af5-444dc49209b6',1,'drunk','2026-06-15T12:00:06.000Z',0);
CREATE TABLE device_state (key text primary key not null, json text not null) strict;
INSERT INTO "device_state" VALUES('owner','{"userId":"7cc1987b-8886-4603-8dd9-0f1e09be6025","email":"anna@kratje.test"}');
INSERT INTO "device_state" VALUES('sessionId','"29928c9e-af72-42c4-80eb-e86bb47041ba"');
INSERT INTO "device_state" VALUES('cursor','"8eadb241-2a3a-4238-ab01-1dddbdde03af.14"');
INSERT INTO "device_state" VALUES('lastPulledAt','"2026-06-15T12:00:01.000Z"');
INSERT INTO "device_state" VALUES('submissions','[]');
INSERT INTO "device_state" VALUES('liveTrade','{"code":"KSPS8SD3XMY6","batchIds":["0dd928ae-6b06-49c7-9af5-444dc49209b6"]}');
INSERT INTO "device_state" VALUES('tray','[{"barcode":"96385074","count":1}]');
INSERT INTO "device_state" VALUES('language','"nl"');
INSERT INTO "device_state" VALUES('stockTake','{"place":"fridge"}');
CREATE TABLE group_members (
    group_id text not null,
    beer_id text not null,
    updated_at text not null,
    deleted integer not null,
    primary key (group_id, beer_id)
  ) strict, without rowid;
INSERT INTO "group_members" VALUES('4b30a613-6f88-4580-9049-c412d608ddd0','1ae0ddb4-92e6-4aa6-9d4a-3c005fce4ac6','2026-06-15T12:00:00.000Z',0);
CREATE TABLE "groups" (
    id text primary key not null,
    name text not null,
    invite_code text,
    public_slug text,
    show_amounts integer not null,
    updated_at text not null,
    deleted integer not null
  ) strict;
INSERT INTO "groups" VALUES('4b30a613-6f88-4580-9049-c412d608ddd0','Trappists','KA67Q4R8','0db024f30b6a0a6bd806e262c7223c50',1,'2026-06-15T12:00:00.000Z',0);
CREATE TABLE listings (
    id text primary key not null,
    list text not null,
    sort_key text not null,
    bottles integer not null
  ) strict, without rowid;
INSERT INTO "listings" VALUES('1ae0ddb4-92e6-4aa6-9d4a-3c005fce4ac6','stock','fou foune 🍑',4);
CREATE TABLE outbox (
    seq integer primary key autoincrement,
    table_name text not null,
    record_key text not null,
    rejection text,
    unique (table_name, record_key)
  ) strict;
INSERT INTO "outbox" VALUES(16,'consumptions','9eea359e-0ce9-4c4a-aef8-9b770de665ef',NULL);
CREATE TABLE tallies (
    batch_id text primary key not null,
    expected integer not null,
    counted integer not null,
    at text not null
  ) strict;
INSERT INTO "tallies" VALUES('0dd928ae-6b06-49c7-9af5-444dc49209b6',3,2,'2026-06-15T12:00:06.001Z');
CREATE TABLE tastings (
    id text primary key not null,
    beer_id text not null,
    rating real,
    note text,
    at text not null,
    updated_at text not null,
    deleted integer not null
  ) strict;
INSERT INTO "tastings" VALUES('79afbe45-9908-4a6e-ab42-72fdb4218d91','1ae0ddb4-92e6-4aa6-9d4a-3c005fce4ac6',4.25,'Apricot','2026-06-15T12:00:00.000Z','2026-06-15T12:00:00.000Z',0);
CREATE INDEX beers_by_barcode on beers (barcode) where barcode is not null;
CREATE INDEX batches_by_beer on batches (beer_id);
CREATE INDEX consumptions_by_batch on consumptions (batch_id);
CREATE INDEX consumptions_by_time on consumptions (at, deleted, quantity);
CREATE INDEX adjustments_by_batch on adjustments (batch_id);
CREATE INDEX adjustments_by_time on adjustments (at);
CREATE INDEX tastings_by_beer on tastings (beer_id);
CREATE INDEX listings_by_list on listings (list, sort_key, id, bottles);
DELETE FROM "sqlite_sequence";
INSERT INTO "sqlite_sequence" VALUES('outbox',16);
PRAGMA user_version = 1;
