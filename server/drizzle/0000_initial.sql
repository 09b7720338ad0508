CREATE TABLE "login_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"purpose" text NOT NULL,
	"email" text NOT NULL,
	"code_hash" text,
	"code_attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"password_reset_expires_at" timestamp(3) with time zone,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"email_verified_at" timestamp(3) with time zone,
	"display_name" text NOT NULL,
	"handicap" double precision,
	"password_hash" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"deletion_requested_at" timestamp(3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "club_memberships" (
	"user_id" uuid NOT NULL,
	"club_id" uuid NOT NULL,
	"role" text NOT NULL,
	CONSTRAINT "club_memberships_user_id_club_id_role_pk" PRIMARY KEY("user_id","club_id","role")
);
--> statement-breakpoint
CREATE TABLE "clubs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"token_hash" text NOT NULL,
	"sent_at" timestamp(3) with time zone NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "invitations_token_hash_unique" UNIQUE("token_hash"),
	CONSTRAINT "invitations_recipient_unique" UNIQUE("club_id","email","role")
);
--> statement-breakpoint
CREATE TABLE "courses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"name" text NOT NULL,
	"town" text NOT NULL,
	"search_text" text NOT NULL,
	"centre" jsonb,
	"time_zone" text NOT NULL,
	"hole_count" integer NOT NULL,
	"tee_interval_min" integer NOT NULL,
	"tee_sets" jsonb NOT NULL,
	"halfway_break" jsonb,
	"pro_shop_phone" text,
	"attribution" text,
	"is_published" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "flag_positions" (
	"course_id" uuid NOT NULL,
	"date" date NOT NULL,
	"hole_number" integer NOT NULL,
	"point" jsonb NOT NULL,
	CONSTRAINT "flag_positions_course_id_date_hole_number_pk" PRIMARY KEY("course_id","date","hole_number")
);
--> statement-breakpoint
CREATE TABLE "holes" (
	"course_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"par" integer,
	"stroke_index" integer,
	"par_time_min" double precision,
	"tee" jsonb,
	"tee_points" jsonb NOT NULL,
	"tee_boxes" jsonb NOT NULL,
	"centre_line" jsonb,
	"green_centre" jsonb,
	"green_polygon" jsonb,
	"fairways" jsonb NOT NULL,
	"hazards" jsonb NOT NULL,
	CONSTRAINT "holes_course_id_number_pk" PRIMARY KEY("course_id","number")
);
--> statement-breakpoint
CREATE TABLE "event_participants" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"player_number" integer NOT NULL,
	"name" text NOT NULL,
	"email" text,
	"handicap" double precision,
	"tee_set_id" text,
	"status" text DEFAULT 'active' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"course_id" uuid NOT NULL,
	"organiser_id" uuid NOT NULL,
	"name" text NOT NULL,
	"date" date NOT NULL,
	"code" text NOT NULL,
	"tee_set_id" text,
	"format" text NOT NULL,
	"ranking_basis" text DEFAULT 'gross' NOT NULL,
	"handicap_allowance_percent" integer DEFAULT 95 NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"is_live_scoring_enabled" boolean DEFAULT true NOT NULL,
	"is_open_entry_enabled" boolean DEFAULT false NOT NULL,
	"closed_at" timestamp(3) with time zone,
	"clubhouse_token_hash" text,
	CONSTRAINT "events_code_unique" UNIQUE("code"),
	CONSTRAINT "events_clubhouse_token_hash_unique" UNIQUE("clubhouse_token_hash")
);
--> statement-breakpoint
CREATE TABLE "fixes" (
	"flight_id" uuid NOT NULL,
	"bucket" integer NOT NULL,
	"user_id" uuid NOT NULL,
	"recorded_at" timestamp(3) with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"accuracy_meters" double precision NOT NULL,
	CONSTRAINT "fixes_flight_id_bucket_pk" PRIMARY KEY("flight_id","bucket")
);
--> statement-breakpoint
CREATE TABLE "flights" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"course_id" uuid NOT NULL,
	"event_id" uuid,
	"code" text NOT NULL,
	"play_date" date NOT NULL,
	"tee_time" timestamp(3) with time zone NOT NULL,
	"start_hole" integer NOT NULL,
	"hole_count" integer NOT NULL,
	"tee_set_id" text,
	"shotgun_label" text,
	"status" text DEFAULT 'waiting' NOT NULL,
	"started_at" timestamp(3) with time zone,
	"finished_at" timestamp(3) with time zone,
	"last_fix" jsonb,
	"last_fix_user_id" uuid,
	"detector" jsonb NOT NULL,
	"primary_device" jsonb,
	"is_position_unavailable" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"change_version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "flights_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "hole_logs" (
	"flight_id" uuid NOT NULL,
	"sequence_index" integer NOT NULL,
	"hole_number" integer NOT NULL,
	"entered_at" timestamp(3) with time zone NOT NULL,
	"left_at" timestamp(3) with time zone,
	"par_time_min" double precision NOT NULL,
	"source" text NOT NULL,
	"is_estimated" boolean DEFAULT false NOT NULL,
	"break_ends_at" timestamp(3) with time zone,
	"elapsed_minutes" double precision,
	"wait_minutes" double precision,
	CONSTRAINT "hole_logs_flight_id_sequence_index_pk" PRIMARY KEY("flight_id","sequence_index")
);
--> statement-breakpoint
CREATE TABLE "rounds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"flight_id" uuid NOT NULL,
	"user_id" uuid,
	"guest_name" text,
	"participant_id" uuid,
	"tee_set_id" text,
	"tee_set_name" text,
	"handicap" double precision,
	"playing_handicap" integer,
	"holes" jsonb NOT NULL,
	"joined_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"sequence_number" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "rounds_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"left_at" timestamp(3) with time zone,
	CONSTRAINT "rounds_participant_id_unique" UNIQUE("participant_id"),
	CONSTRAINT "rounds_player_unique" UNIQUE("flight_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea",
	CONSTRAINT "socket_io_attachments_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "broadcasts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"flight_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "interventions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"flight_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"type" text NOT NULL,
	"at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"flight_id" uuid NOT NULL,
	"broadcast_id" uuid,
	"from_user_id" uuid NOT NULL,
	"sender_role" text NOT NULL,
	"body" text,
	"template" text,
	"skip_hole_number" integer,
	"skip_answer" text,
	"sent_at" timestamp(3) with time zone NOT NULL,
	"ack_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "late_scores" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"round_id" uuid NOT NULL,
	"hole_number" integer NOT NULL,
	"edit" jsonb NOT NULL,
	"received_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	CONSTRAINT "late_scores_edit_unique" UNIQUE("round_id","hole_number","edit")
);
--> statement-breakpoint
CREATE TABLE "score_entries" (
	"round_id" uuid NOT NULL,
	"hole_number" integer NOT NULL,
	"status" text NOT NULL,
	"strokes" integer,
	"putts" integer,
	"fairway" text,
	"penalties" integer,
	"edits" jsonb NOT NULL,
	"skipped_at" timestamp(3) with time zone,
	"corrected_at" timestamp(3) with time zone,
	"corrected_by_user_id" uuid,
	CONSTRAINT "score_entries_round_id_hole_number_pk" PRIMARY KEY("round_id","hole_number")
);
--> statement-breakpoint
CREATE TABLE "sponsor_logos" (
	"id" text PRIMARY KEY NOT NULL,
	"content" "bytea" NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"tone" text NOT NULL,
	"is_opaque" boolean NOT NULL,
	"uploaded_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sponsors" (
	"id" uuid PRIMARY KEY NOT NULL,
	"club_id" uuid NOT NULL,
	"event_id" uuid,
	"name" text NOT NULL,
	"logo_id" text NOT NULL,
	"hole_numbers" integer[] NOT NULL,
	"is_on_leaderboard" boolean NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "suspension_acknowledgements" (
	"suspension_id" uuid NOT NULL,
	"flight_id" uuid NOT NULL,
	"acknowledged_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "suspension_acknowledgements_suspension_id_flight_id_pk" PRIMARY KEY("suspension_id","flight_id")
);
--> statement-breakpoint
CREATE TABLE "suspensions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"course_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"started_at" timestamp(3) with time zone NOT NULL,
	"ended_at" timestamp(3) with time zone
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_memberships" ADD CONSTRAINT "club_memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_memberships" ADD CONSTRAINT "club_memberships_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "courses" ADD CONSTRAINT "courses_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flag_positions" ADD CONSTRAINT "flag_positions_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holes" ADD CONSTRAINT "holes_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_participants" ADD CONSTRAINT "event_participants_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_organiser_id_users_id_fk" FOREIGN KEY ("organiser_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fixes" ADD CONSTRAINT "fixes_flight_id_flights_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."flights"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flights" ADD CONSTRAINT "flights_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flights" ADD CONSTRAINT "flights_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hole_logs" ADD CONSTRAINT "hole_logs_flight_id_flights_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."flights"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rounds" ADD CONSTRAINT "rounds_flight_id_flights_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."flights"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rounds" ADD CONSTRAINT "rounds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rounds" ADD CONSTRAINT "rounds_participant_id_event_participants_id_fk" FOREIGN KEY ("participant_id") REFERENCES "public"."event_participants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "interventions" ADD CONSTRAINT "interventions_flight_id_flights_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."flights"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "interventions" ADD CONSTRAINT "interventions_staff_id_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_flight_id_flights_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."flights"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_broadcast_id_broadcasts_id_fk" FOREIGN KEY ("broadcast_id") REFERENCES "public"."broadcasts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_from_user_id_users_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "late_scores" ADD CONSTRAINT "late_scores_round_id_rounds_id_fk" FOREIGN KEY ("round_id") REFERENCES "public"."rounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "score_entries" ADD CONSTRAINT "score_entries_round_id_rounds_id_fk" FOREIGN KEY ("round_id") REFERENCES "public"."rounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "score_entries" ADD CONSTRAINT "score_entries_corrected_by_user_id_users_id_fk" FOREIGN KEY ("corrected_by_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sponsors" ADD CONSTRAINT "sponsors_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sponsors" ADD CONSTRAINT "sponsors_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sponsors" ADD CONSTRAINT "sponsors_logo_id_sponsor_logos_id_fk" FOREIGN KEY ("logo_id") REFERENCES "public"."sponsor_logos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suspension_acknowledgements" ADD CONSTRAINT "suspension_acknowledgements_suspension_id_suspensions_id_fk" FOREIGN KEY ("suspension_id") REFERENCES "public"."suspensions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suspension_acknowledgements" ADD CONSTRAINT "suspension_acknowledgements_flight_id_flights_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."flights"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suspensions" ADD CONSTRAINT "suspensions_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "login_tokens_email_index" ON "login_tokens" USING btree ("email");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "club_memberships_club_id_index" ON "club_memberships" USING btree ("club_id");--> statement-breakpoint
CREATE INDEX "courses_club_id_index" ON "courses" USING btree ("club_id");--> statement-breakpoint
CREATE INDEX "event_participants_event_id_index" ON "event_participants" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "event_participants_email_index" ON "event_participants" USING btree ("email");--> statement-breakpoint
CREATE INDEX "events_organiser_id_index" ON "events" USING btree ("organiser_id");--> statement-breakpoint
CREATE INDEX "fixes_user_id_index" ON "fixes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "fixes_recorded_at_index" ON "fixes" USING brin ("recorded_at");--> statement-breakpoint
CREATE INDEX "flights_course_id_play_date_index" ON "flights" USING btree ("course_id","play_date");--> statement-breakpoint
CREATE INDEX "flights_event_id_index" ON "flights" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "flights_active_index" ON "flights" USING btree ("status","tee_time") WHERE status in ('waiting', 'playing');--> statement-breakpoint
CREATE INDEX "hole_logs_uncalculated_index" ON "hole_logs" USING btree ("left_at","entered_at") WHERE elapsed_minutes is null;--> statement-breakpoint
CREATE INDEX "rounds_user_id_joined_at_index" ON "rounds" USING btree ("user_id","joined_at");--> statement-breakpoint
CREATE INDEX "interventions_flight_id_index" ON "interventions" USING btree ("flight_id");--> statement-breakpoint
CREATE INDEX "messages_flight_id_index" ON "messages" USING btree ("flight_id");--> statement-breakpoint
CREATE INDEX "messages_from_user_id_index" ON "messages" USING btree ("from_user_id");--> statement-breakpoint
CREATE INDEX "messages_unacknowledged_index" ON "messages" USING btree ("flight_id","sender_role") WHERE "messages"."ack_at" is null;--> statement-breakpoint
CREATE INDEX "sponsors_event_id_club_id_index" ON "sponsors" USING btree ("event_id","club_id");--> statement-breakpoint
CREATE INDEX "sponsors_logo_id_index" ON "sponsors" USING btree ("logo_id");--> statement-breakpoint
CREATE INDEX "suspensions_course_id_ended_at_index" ON "suspensions" USING btree ("course_id","ended_at");--> statement-breakpoint
CREATE UNIQUE INDEX "suspensions_active_index" ON "suspensions" USING btree ("course_id") WHERE "suspensions"."ended_at" is null;