CREATE FUNCTION public.weigh_collections() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
    declare
      change record;
    begin
      for change in select user_id, sum(bytes) as bytes from written group by user_id loop
        update users set bytes = bytes + change.bytes where id = change.user_id;
      end loop;
      if tg_op = 'UPDATE' then
        for change in select user_id, sum(bytes) as bytes from replaced group by user_id loop
          update users set bytes = bytes - change.bytes where id = change.user_id;
        end loop;
      end if;
      return null;
    end $$;
CREATE TABLE public.catalog_entries (
    id uuid NOT NULL,
    barcode text NOT NULL COLLATE pg_catalog."C",
    name text NOT NULL,
    brewery text,
    style text,
    abv double precision,
    version integer NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    phrase text NOT NULL COLLATE pg_catalog."C",
    words tsvector NOT NULL
);
CREATE TABLE public.catalog_versions (
    id uuid NOT NULL,
    barcode text NOT NULL COLLATE pg_catalog."C",
    name text NOT NULL,
    brewery text,
    style text,
    abv double precision,
    version integer NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    updated_by uuid,
    standing boolean NOT NULL
);
CREATE TABLE public.contributions (
    id uuid NOT NULL,
    catalog_id uuid NOT NULL,
    user_id uuid,
    version integer NOT NULL,
    kind text NOT NULL,
    status text NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.counters (
    key text NOT NULL,
    count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.profiles (
    user_id uuid NOT NULL,
    display_name text,
    name_key text COLLATE pg_catalog."C",
    on_wall boolean DEFAULT false NOT NULL,
    caps integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.records (
    user_id uuid NOT NULL,
    table_name text NOT NULL COLLATE pg_catalog."C",
    key text NOT NULL COLLATE pg_catalog."C",
    parent_id uuid,
    revision bigint NOT NULL,
    data jsonb NOT NULL,
    bytes integer GENERATED ALWAYS AS (octet_length((data)::text)) STORED
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sign_in_codes (
    address_hash text NOT NULL,
    code_hash text NOT NULL,
    wrong_tries integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sync_epoch (
    epoch uuid NOT NULL
);
CREATE TABLE public.trades (
    id uuid NOT NULL,
    code text NOT NULL,
    state text NOT NULL,
    from_user uuid,
    to_user uuid,
    offered jsonb NOT NULL,
    returned jsonb NOT NULL,
    check_number text,
    stock_short boolean NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.users (
    id uuid NOT NULL,
    email text NOT NULL,
    revision bigint DEFAULT 0 NOT NULL,
    bytes integer DEFAULT 0 NOT NULL
);
INSERT INTO public.catalog_entries VALUES ('55f4a31d-c862-47f8-9ba4-637ff24a71ce', '0083783000085', 'Pale Ale', 'Sierra Nevada', NULL, 5.6, 1, '2026-06-15 12:00:01+00', 'pale ale', '''ale'' ''nevada'' ''pale'' ''sierra''');
INSERT INTO public.catalog_versions VALUES ('55f4a31d-c862-47f8-9ba4-637ff24a71ce', '0083783000085', 'Pale Ale', 'Sierra Nevada', NULL, 5.6, 1, '2026-06-15 12:00:01+00', '7cc1987b-8886-4603-8dd9-0f1e09be6025', true);
INSERT INTO public.contributions VALUES ('c42d423c-9397-47a5-8215-384fd9c0e7c0', '55f4a31d-c862-47f8-9ba4-637ff24a71ce', '7cc1987b-8886-4603-8dd9-0f1e09be6025', 1, 'add', 'pending', '2026-06-15 12:00:01+00');
INSERT INTO public.counters VALUES ('1qGVd-U4qCjtdXrYRMEKrCZDGmEAD2zAxPbCBWh561w', 1, '2026-06-15 13:00:01+00');
INSERT INTO public.counters VALUES ('DyGir_uOmMiHiTmSPqljL5WNgUBN5Lhdt6GZ86TR6rE', 1, '2026-06-15 13:00:01+00');
INSERT INTO public.counters VALUES ('eHBkrNqjq7C3-Cnndo8FtU8GONcebYo3Gmvtp15gAoQ', 1, '2026-06-15 13:00:01+00');
INSERT INTO public.counters VALUES ('JjYxPRlVCXKLl60t1Dm03EBjmqDRJFMqU-Zzrh9HFZ0', 1, '2026-06-16 12:00:01+00');
INSERT INTO public.counters VALUES ('4IOiNPiHzC8sWyli_0Z6VMDCNBLFA2bFuejv-58GJwg', 1, '2026-06-16 12:00:01+00');
INSERT INTO public.kysely_migration VALUES ('001-accounts', '2027-01-08T00:46:34.146Z');
INSERT INTO public.kysely_migration VALUES ('002-collections', '2027-01-08T00:46:34.156Z');
INSERT INTO public.kysely_migration VALUES ('003-catalog', '2027-01-08T00:46:34.197Z');
INSERT INTO public.kysely_migration VALUES ('004-trades', '2027-01-08T00:46:34.208Z');
INSERT INTO public.kysely_migration VALUES ('005-sharing', '2027-01-08T00:46:34.214Z');
INSERT INTO public.kysely_migration VALUES ('006-collection-size', '2027-01-08T00:46:34.217Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.profiles VALUES ('7cc1987b-8886-4603-8dd9-0f1e09be6025', 'Anna', 'ANNA', true, 0);
INSERT INTO public.records VALUES ('7cc1987b-8886-4603-8dd9-0f1e09be6025', 'beers', '1ae0ddb4-92e6-4aa6-9d4a-3c005fce4ac6', NULL, 1, '{"id": "1ae0ddb4-92e6-4aa6-9d4a-3c005fce4ac6", "abv": 5.55, "list": "stock", "name": "Fou'' Foune 🍑", "notes": "Two lines,\na back\\slash and \\u0000", "style": "<b>\"Lambic\"</b>", "barcode": "0083783000085", "brewery": "Nøgne Ø", "deleted": false, "catalog_id": "3fee909d-8753-4fdf-9386-9cc010135f48", "created_at": "2026-06-15T12:00:00.000Z", "updated_at": "2026-06-15T12:00:00.000Z"}', DEFAULT);
INSERT INTO public.records VALUES ('7cc1987b-8886-4603-8dd9-0f1e09be6025', 'beers', '305589ff-d33a-4aa6-ba22-98906e5e08a7', NULL, 2, '{"id": "305589ff-d33a-4aa6-ba22-98906e5e08a7", "abv": null, "list": "stock", "name": "Rochefort 10", "notes": null, "style": null, "barcode": null, "brewery": null, "deleted": true, "catalog_id": null, "created_at": "2026-06-15T12:00:01.000Z", "updated_at": "2026-06-15T12:00:01.001Z"}', DEFAULT);
INSERT INTO public.records VALUES ('7cc1987b-8886-4603-8dd9-0f1e09be6025', 'batches', '0dd928ae-6b06-49c7-9af5-444dc49209b6', '1ae0ddb4-92e6-4aa6-9d4a-3c005fce4ac6', 3, '{"id": "0dd928ae-6b06-49c7-9af5-444dc49209b6", "note": "null", "year": 2019, "place": "fridge", "shelf": "Box {3}", "beer_id": "1ae0ddb4-92e6-4aa6-9d4a-3c005fce4ac6", "deleted": false, "size_ml": 330, "currency": "EUR", "drink_from": "2026-10-25", "updated_at": "2026-06-15T12:00:00.000Z", "best_before": "2030-01-01", "price_cents": 999999999}', DEFAULT);
INSERT INTO public.records VALUES ('7cc1987b-8886-4603-8dd9-0f1e09be6025', 'batches', 'eee360de-b952-41bb-a1a7-1fb9869e35b8', '305589ff-d33a-4aa6-ba22-98906e5e08a7', 4, '{"id": "eee360de-b952-41bb-a1a7-1fb9869e35b8", "note": null, "year": null, "place": "fridge", "shelf": null, "beer_id": "305589ff-d33a-4aa6-ba22-98906e5e08a7", "deleted": true, "size_ml": 330, "currency": null, "drink_from": null, "updated_at": "2026-06-15T12:00:01.001Z", "best_before": null, "price_cents": null}', DEFAULT);
INSERT INTO public.records VALUES ('7cc1987b-8886-4603-8dd9-0f1e09be6025', 'batches', 'd4a3497d-5e35-443c-8fee-c665e8222214', '1ae0ddb4-92e6-4aa6-9d4a-3c005fce4ac6', 5, '{"id": "d4a3497d-5e35-443c-8fee-c665e8222214", "note": "null", "year": 2019, "place": "stash", "shelf": null, "beer_id": "1ae0ddb4-92e6-4aa6-9d4a-3c005fce4ac6", "deleted": false, "size_ml": 330, "currency": "EUR", "drink_from": "2026-10-25", "updated_at": "2026-06-15T12:00:01.000Z", "best_before": "2030-01-01", "price_cents": 999999999}', DEFAULT);
INSERT INTO public.records VALUES ('7cc1987b-8886-4603-8dd9-0f1e09be6025', 'consumptions', 'af9bba94-83f1-4f38-9d86-a70e72eb12d9', '0dd928ae-6b06-49c7-9af5-444dc49209b6', 6, '{"at": "2026-06-15T12:00:00.001Z", "id": "af9bba94-83f1-4f38-9d86-a70e72eb12d9", "reason": "drunk", "deleted": false, "batch_id": "0dd928ae-6b06-49c7-9af5-444dc49209b6", "quantity": 1}', DEFAULT);
INSERT INTO public.records VALUES ('7cc1987b-8886-4603-8dd9-0f1e09be6025', 'adjustments', '0cfe8267-c13e-42c1-8f78-c4efb86bba1d', '0dd928ae-6b06-49c7-9af5-444dc49209b6', 7, '{"at": "2026-06-15T12:00:00.000Z", "id": "0cfe8267-c13e-42c1-8f78-c4efb86bba1d", "kind": "set", "reason": "added", "deleted": false, "batch_id": "0dd928ae-6b06-49c7-9af5-444dc49209b6", "quantity": 6, "to_batch_id": null}', DEFAULT);
INSERT INTO public.records VALUES ('7cc1987b-8886-4603-8dd9-0f1e09be6025', 'adjustments', '811f3c26-80b9-44a6-877d-105be1fbebff', 'eee360de-b952-41bb-a1a7-1fb9869e35b8', 8, '{"at": "2026-06-15T12:00:01.000Z", "id": "811f3c26-80b9-44a6-877d-105be1fbebff", "kind": "set", "reason": "added", "deleted": false, "batch_id": "eee360de-b952-41bb-a1a7-1fb9869e35b8", "quantity": 6, "to_batch_id": null}', DEFAULT);
INSERT INTO public.records VALUES ('7cc1987b-8886-4603-8dd9-0f1e09be6025', 'adjustments', '19a8df0a-4e79-4279-967a-3bd1e0fe34f7', 'eee360de-b952-41bb-a1a7-1fb9869e35b8', 9, '{"at": "2026-06-15T12:00:01.001Z", "id": "19a8df0a-4e79-4279-967a-3bd1e0fe34f7", "kind": "set", "reason": "removed", "deleted": false, "batch_id": "eee360de-b952-41bb-a1a7-1fb9869e35b8", "quantity": 0, "to_batch_id": null}', DEFAULT);
INSERT INTO public.records VALUES ('7cc1987b-8886-4603-8dd9-0f1e09be6025', 'adjustments', '848629ae-0be4-4f40-992d-8de256a55f82', '0dd928ae-6b06-49c7-9af5-444dc49209b6', 10, '{"at": "2026-06-15T12:00:01.000Z", "id": "848629ae-0be4-4f40-992d-8de256a55f82", "kind": "move", "reason": "moved", "deleted": false, "batch_id": "0dd928ae-6b06-49c7-9af5-444dc49209b6", "quantity": 2, "to_batch_id": "d4a3497d-5e35-443c-8fee-c665e8222214"}', DEFAULT);
INSERT INTO public.records VALUES ('7cc1987b-8886-4603-8dd9-0f1e09be6025', 'tastings', '79afbe45-9908-4a6e-ab42-72fdb4218d91', '1ae0ddb4-92e6-4aa6-9d4a-3c005fce4ac6', 11, '{"at": "2026-06-15T12:00:00.000Z", "id": "79afbe45-9908-4a6e-ab42-72fdb4218d91", "note": "Apricot", "rating": 4.25, "beer_id": "1ae0ddb4-92e6-4aa6-9d4a-3c005fce4ac6", "deleted": false, "updated_at": "2026-06-15T12:00:00.000Z"}', DEFAULT);
INSERT INTO public.records VALUES ('7cc1987b-8886-4603-8dd9-0f1e09be6025', 'group_members', '4b30a613-6f88-4580-9049-c412d608ddd0:1ae0ddb4-92e6-4aa6-9d4a-3c005fce4ac6', '4b30a613-6f88-4580-9049-c412d608ddd0', 13, '{"beer_id": "1ae0ddb4-92e6-4aa6-9d4a-3c005fce4ac6", "deleted": false, "group_id": "4b30a613-6f88-4580-9049-c412d608ddd0", "updated_at": "2026-06-15T12:00:00.000Z"}', DEFAULT);
INSERT INTO public.records VALUES ('7cc1987b-8886-4603-8dd9-0f1e09be6025', 'groups', '4b30a613-6f88-4580-9049-c412d608ddd0', NULL, 14, '{"id": "4b30a613-6f88-4580-9049-c412d608ddd0", "name": "Trappists", "deleted": false, "updated_at": "2026-06-15T12:00:00.000Z", "invite_code": "KA67Q4R8", "public_slug": "0db024f30b6a0a6bd806e262c7223c50", "show_amounts": true}', DEFAULT);
INSERT INTO public.sessions VALUES ('1uf8eavI0JzqXWoRU0tzgNqp3o-_IZwDv3NG8kpPvOs', '7cc1987b-8886-4603-8dd9-0f1e09be6025', '2026-12-12 12:00:01+00');
INSERT INTO public.sync_epoch VALUES ('8eadb241-2a3a-4238-ab01-1dddbdde03af');
INSERT INTO public.trades VALUES ('5d896947-eda9-4488-b5f1-60ec723792b8', 'KSPS8SD3XMY6', 'open', '7cc1987b-8886-4603-8dd9-0f1e09be6025', NULL, '[{"item": {"abv": 5.55, "name": "Fou'' Foune 🍑", "year": 2019, "style": "<b>\"Lambic\"</b>", "barcode": "0083783000085", "brewery": "Nøgne Ø", "size_ml": 330, "quantity": 1, "catalog_id": "3fee909d-8753-4fdf-9386-9cc010135f48", "best_before": "2030-01-01"}, "batchId": "0dd928ae-6b06-49c7-9af5-444dc49209b6"}]', '[]', NULL, false, '2026-06-15 12:10:01+00');
INSERT INTO public.users VALUES ('7cc1987b-8886-4603-8dd9-0f1e09be6025', 'anna@kratje.test', 14, 3389);
ALTER TABLE ONLY public.catalog_entries
    ADD CONSTRAINT catalog_by_barcode UNIQUE (barcode);
ALTER TABLE ONLY public.catalog_entries
    ADD CONSTRAINT catalog_by_id PRIMARY KEY (id);
ALTER TABLE ONLY public.contributions
    ADD CONSTRAINT contributions_by_entry UNIQUE (catalog_id, version);
ALTER TABLE ONLY public.contributions
    ADD CONSTRAINT contributions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.counters
    ADD CONSTRAINT counters_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_name_key_key UNIQUE (name_key);
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_by_key PRIMARY KEY (user_id, table_name, key);
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_by_revision UNIQUE (user_id, revision);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (address_hash);
ALTER TABLE ONLY public.sync_epoch
    ADD CONSTRAINT sync_epoch_pkey PRIMARY KEY (epoch);
ALTER TABLE ONLY public.trades
    ADD CONSTRAINT trades_code_key UNIQUE (code);
ALTER TABLE ONLY public.trades
    ADD CONSTRAINT trades_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.catalog_versions
    ADD CONSTRAINT versions_by_entry PRIMARY KEY (id, version);
CREATE INDEX catalog_by_phrase ON public.catalog_entries USING btree (phrase, barcode);
CREATE INDEX catalog_by_word ON public.catalog_entries USING gin (words);
CREATE INDEX contributions_by_user ON public.contributions USING btree (user_id, status);
CREATE INDEX contributions_pending ON public.contributions USING btree (created_at) WHERE ((status = 'pending'::text) AND (user_id IS NOT NULL));
CREATE UNIQUE INDEX groups_by_invite_code ON public.records USING btree (((data ->> 'invite_code'::text))) WHERE ((table_name = 'groups'::text) AND ((data ->> 'invite_code'::text) IS NOT NULL));
CREATE UNIQUE INDEX groups_by_public_slug ON public.records USING btree (((data ->> 'public_slug'::text))) WHERE ((table_name = 'groups'::text) AND ((data ->> 'public_slug'::text) IS NOT NULL));
CREATE INDEX profiles_on_wall ON public.profiles USING btree (caps DESC, name_key) WHERE (on_wall AND (name_key IS NOT NULL));
CREATE INDEX records_by_parent ON public.records USING btree (user_id, table_name, parent_id) WHERE (parent_id IS NOT NULL);
CREATE INDEX sessions_by_expiry ON public.sessions USING btree (expires_at);
CREATE INDEX sessions_by_user ON public.sessions USING btree (user_id);
CREATE INDEX trades_by_expiry ON public.trades USING btree (expires_at);
CREATE INDEX trades_by_offerer ON public.trades USING btree (from_user);
CREATE INDEX trades_by_receiver ON public.trades USING btree (to_user);
CREATE INDEX versions_by_user ON public.catalog_versions USING btree (updated_by);
CREATE TRIGGER weigh_inserts AFTER INSERT ON public.records REFERENCING NEW TABLE AS written FOR EACH STATEMENT EXECUTE FUNCTION public.weigh_collections();
CREATE TRIGGER weigh_updates AFTER UPDATE ON public.records REFERENCING OLD TABLE AS replaced NEW TABLE AS written FOR EACH STATEMENT EXECUTE FUNCTION public.weigh_collections();
ALTER TABLE ONLY public.catalog_versions
    ADD CONSTRAINT catalog_versions_updated_by_fkey FOREIGN KEY (updated_by) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.contributions
    ADD CONSTRAINT contributions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.trades
    ADD CONSTRAINT trades_from_user_fkey FOREIGN KEY (from_user) REFERENCES public.users(id);
ALTER TABLE ONLY public.trades
    ADD CONSTRAINT trades_to_user_fkey FOREIGN KEY (to_user) REFERENCES public.users(id);
