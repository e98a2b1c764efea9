ALTER TABLE "users" ADD COLUMN "goal" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "experience" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "minutes" integer;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "equipment" jsonb;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "avoid" jsonb DEFAULT '[]'::jsonb NOT NULL;