ALTER TABLE "flights" ALTER COLUMN "tracking" SET DEFAULT '{"selected":null,"movements":[],"lastInputAt":null}'::jsonb;--> statement-breakpoint
-- The movements change from an object with device ids as keys to an array.
CREATE FUNCTION pg_temp.convert_movements(tracking jsonb) RETURNS jsonb LANGUAGE sql AS $$
  SELECT jsonb_set(tracking, '{movements}', to_jsonb(array(
    SELECT value || jsonb_build_object('deviceId', key) FROM jsonb_each(tracking -> 'movements'))))
$$;--> statement-breakpoint
UPDATE "flights" SET "tracking" = pg_temp.convert_movements("tracking");--> statement-breakpoint
UPDATE "flight_baselines"
SET "record" = jsonb_set("record", '{tracking}', pg_temp.convert_movements("record" -> 'tracking'));--> statement-breakpoint
DROP FUNCTION pg_temp.convert_movements;
