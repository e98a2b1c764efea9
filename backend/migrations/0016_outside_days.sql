ALTER TABLE "users" ADD COLUMN "outside_days" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE "users" SET "outside_days" = "counted"."days"
FROM (SELECT "user_id", count(*) AS "days" FROM "activity_days" WHERE "outside_workouts" > 0 GROUP BY "user_id") AS "counted"
WHERE "counted"."user_id" = "users"."id";
