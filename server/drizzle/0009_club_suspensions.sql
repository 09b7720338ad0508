ALTER TABLE "suspension_acknowledgements" DROP CONSTRAINT "suspension_acknowledgements_suspension_id_suspensions_id_fk";--> statement-breakpoint
ALTER TABLE "suspensions" DROP CONSTRAINT "suspensions_pkey";--> statement-breakpoint
ALTER TABLE "suspensions" ADD CONSTRAINT "suspensions_id_course_id_pk" PRIMARY KEY("id","course_id");
