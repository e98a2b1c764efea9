DROP TABLE "exercise_records" CASCADE;--> statement-breakpoint
DROP TABLE "log_sets" CASCADE;