ALTER TABLE "courses" ADD COLUMN "scenery" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "courses" ADD COLUMN "unassigned_shapes" jsonb DEFAULT '[]'::jsonb NOT NULL;