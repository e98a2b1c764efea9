ALTER TABLE "entitlements" ADD COLUMN "reminded_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "entitlements" ADD COLUMN "reminder_held_until" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "entitlements_expires_at_index" ON "entitlements" USING btree ("expires_at") WHERE "entitlements"."status" = 'trial';