CREATE TABLE "replaced_cards" (
	"course_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"replaced_at" timestamp(3) with time zone NOT NULL,
	"cards" jsonb NOT NULL,
	CONSTRAINT "replaced_cards_course_id_revision_pk" PRIMARY KEY("course_id","revision")
);
--> statement-breakpoint
ALTER TABLE "replaced_cards" ADD CONSTRAINT "replaced_cards_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;