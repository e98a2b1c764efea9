CREATE TABLE "deleted_exercises" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "exercise_logs" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"id" uuid NOT NULL,
	"log_id" uuid NOT NULL,
	"exercise_id" uuid NOT NULL,
	"name" text NOT NULL,
	"in_place_of_name" text,
	"date" date NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"feeling" text,
	"measure" text NOT NULL,
	"load" text NOT NULL,
	"rank" integer NOT NULL,
	"sets" jsonb NOT NULL,
	CONSTRAINT "exercise_logs_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "workout_logs" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "workout_logs" ADD COLUMN "feeling" text;--> statement-breakpoint
ALTER TABLE "exercise_logs" ADD CONSTRAINT "exercise_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "exercise_logs_user_id_revision_index" ON "exercise_logs" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "exercise_logs_user_id_date_index" ON "exercise_logs" USING btree ("user_id","date");--> statement-breakpoint
CREATE INDEX "exercise_logs_user_id_exercise_id_date_index" ON "exercise_logs" USING btree ("user_id","exercise_id","date");--> statement-breakpoint
-- Each log's sets, parted by exercise and measure. A log of more sets than any workout has keeps only real exercises.
INSERT INTO "exercise_logs" ("user_id", "revision", "id", "log_id", "exercise_id", "name", "date", "started_at", "measure", "load", "rank", "sets")
SELECT log.user_id, log.revision, gen_random_uuid(), log.id, parsed.exercise_id, coalesce(exercises.name, 'Removed exercise'),
	log.date, log.started_at, parsed.measure, 'usual',
	max(CASE WHEN parsed.measure = 'reps' THEN round(coalesce((performed->>'weightKg')::numeric, 0) * 10) * 1000 + (performed->>'reps')::int ELSE 0 END),
	jsonb_agg((performed - 'exerciseId') || jsonb_build_object('place', place - 1) ORDER BY place)
FROM "log_sets"
JOIN "workout_logs" AS log ON log.user_id = log_sets.user_id AND log.id = log_sets.log_id
CROSS JOIN LATERAL jsonb_array_elements(log_sets.sets) WITH ORDINALITY AS listed(performed, place)
CROSS JOIN LATERAL (
	SELECT (performed->>'exerciseId')::uuid AS exercise_id,
		CASE WHEN performed->>'reps' IS NULL THEN 'seconds' WHEN performed->>'reps' = '0' THEN 'none' ELSE 'reps' END AS measure
) AS parsed
LEFT JOIN "exercises" ON exercises.id = parsed.exercise_id
WHERE exercises.id IS NOT NULL OR jsonb_array_length(log_sets.sets) <= 200
GROUP BY log.user_id, log.id, parsed.exercise_id, exercises.name, parsed.measure;
