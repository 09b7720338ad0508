-- In lower case, without accents and apostrophes. normalize() fails in any encoding but UTF8.
CREATE FUNCTION fold_name(name text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN CASE WHEN getdatabaseencoding() = 'UTF8'
  THEN regexp_replace(lower(normalize(name, NFD)), '[\u0300-\u036f''\u2019]', '', 'g')
  ELSE replace(lower(name), '''', '') END;--> statement-breakpoint
-- Each suffix of each word.
CREATE FUNCTION name_suffixes(name text) RETURNS tsvector LANGUAGE sql IMMUTABLE STRICT
RETURN array_to_tsvector(ARRAY(
  SELECT substr(word, start)
  FROM string_to_table(fold_name(name), ' ') AS word, generate_series(1, length(word)) AS start
));--> statement-breakpoint
CREATE INDEX "booking_players_name_suffixes_index" ON "booking_players" USING gin (name_suffixes(name)) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "booking_players_lower_name_index" ON "booking_players" USING btree (lower(name));--> statement-breakpoint
CREATE INDEX "event_participants_name_suffixes_index" ON "event_participants" USING gin (name_suffixes(name)) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "event_participants_lower_name_index" ON "event_participants" USING btree (lower(name));--> statement-breakpoint
CREATE INDEX "rounds_name_suffixes_index" ON "rounds" USING gin (name_suffixes(guest_name)) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "rounds_lower_name_index" ON "rounds" USING btree (lower(guest_name));--> statement-breakpoint
CREATE INDEX "users_name_suffixes_index" ON "users" USING gin (name_suffixes(display_name)) WITH (fastupdate=off);