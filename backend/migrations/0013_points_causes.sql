ALTER TABLE "points_events" ADD COLUMN "sequence" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "points_events" ADD COLUMN "cause" text;--> statement-breakpoint
ALTER TABLE "points_events" ADD COLUMN "steps" integer;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "points_events" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
-- A revision is one write. Within one, a workout paid before its goal, and a goal moved out before it moved in.
UPDATE "points_events" SET "sequence" = "numbered"."sequence"
FROM (
	SELECT "user_id", "id", row_number() OVER (
		PARTITION BY "user_id"
		ORDER BY "revision", array_position(ARRAY['workout', 'goal', 'achievement'], "reason"), "amount"
	) AS "sequence"
	FROM "points_events"
) AS "numbered"
WHERE "points_events"."user_id" = "numbered"."user_id" AND "points_events"."id" = "numbered"."id";--> statement-breakpoint
UPDATE "users" SET "points_events" = (SELECT count(*) FROM "points_events" WHERE "user_id" = "users"."id");
