CREATE TABLE "report_subscriptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"course_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"club_id" uuid NOT NULL,
	"role" text DEFAULT 'admin' NOT NULL,
	"last_week" date NOT NULL,
	CONSTRAINT "report_subscriptions_recipient_unique" UNIQUE("user_id","course_id")
);
--> statement-breakpoint
ALTER TABLE "report_subscriptions" ADD CONSTRAINT "report_subscriptions_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_subscriptions" ADD CONSTRAINT "report_subscriptions_membership_fk" FOREIGN KEY ("user_id","club_id","role") REFERENCES "public"."club_memberships"("user_id","club_id","role") ON DELETE cascade ON UPDATE no action;