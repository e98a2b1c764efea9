DROP INDEX "exercise_logs_user_id_exercise_id_date_index";--> statement-breakpoint
DROP INDEX "exercise_logs_best_index";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "full_sync_before" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX "exercise_logs_order_index" ON "exercise_logs" USING btree ("user_id","exercise_id","measure","date","started_at","id");--> statement-breakpoint
CREATE INDEX "exercise_logs_best_index" ON "exercise_logs" USING btree ("user_id","exercise_id","measure","rank" DESC NULLS FIRST,"started_at","id");