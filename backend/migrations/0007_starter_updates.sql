ALTER TABLE "starter_items" ADD COLUMN "digest" text;--> statement-breakpoint
ALTER TABLE "starter_items" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;