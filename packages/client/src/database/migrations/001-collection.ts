// No foreign keys: a page of a sync can bring a child before its parent.
export const statements: string[] = [
  `create table beers (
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
  ) strict`,
  `create index beers_by_barcode on beers (barcode) where barcode is not null`,
  `create table batches (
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
  ) strict`,
  `create index batches_by_beer on batches (beer_id)`,
  `create table consumptions (
    id text primary key not null,
    batch_id text not null,
    quantity integer not null,
    reason text not null,
    at text not null,
    deleted integer not null
  ) strict`,
  `create index consumptions_by_batch on consumptions (batch_id)`,
  `create index consumptions_by_time on consumptions (at, deleted, quantity)`,
  `create table adjustments (
    id text primary key not null,
    batch_id text not null,
    kind text not null,
    to_batch_id text,
    quantity integer not null,
    reason text not null,
    at text not null,
    deleted integer not null
  ) strict`,
  `create index adjustments_by_batch on adjustments (batch_id)`,
  `create index adjustments_by_time on adjustments (at)`,
  `create table tastings (
    id text primary key not null,
    beer_id text not null,
    rating real,
    note text,
    at text not null,
    updated_at text not null,
    deleted integer not null
  ) strict`,
  `create index tastings_by_beer on tastings (beer_id)`,
  `create table "groups" (
    id text primary key not null,
    name text not null,
    invite_code text,
    public_slug text,
    show_amounts integer not null,
    updated_at text not null,
    deleted integer not null
  ) strict`,
  `create table group_members (
    group_id text not null,
    beer_id text not null,
    updated_at text not null,
    deleted integer not null,
    primary key (group_id, beer_id)
  ) strict, without rowid`,
  `create table listings (
    id text primary key not null,
    list text not null,
    sort_key text not null,
    bottles integer not null
  ) strict, without rowid`,
  `create index listings_by_list on listings (list, sort_key, id, bottles)`,
  `create table outbox (
    seq integer primary key autoincrement,
    table_name text not null,
    record_key text not null,
    rejection text,
    unique (table_name, record_key)
  ) strict`,
  `create table tallies (
    batch_id text primary key not null,
    expected integer not null,
    counted integer not null,
    at text not null
  ) strict`,
  `create table catalog_cache (
    barcode text primary key not null,
    id text not null,
    name text not null,
    brewery text,
    style text,
    abv real,
    version integer not null,
    updated_at text not null
  ) strict`,
  `create table device_state (key text primary key not null, json text not null) strict`,
];
