ALTER TABLE "schedules" ADD COLUMN "removed_sessions" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
-- Ending a schedule used to shorten it. Its length is its program's, unless an editor has changed that since.
UPDATE "schedules" SET "removed_sessions" = programs.weeks * programs.sessions_per_week - schedules.total_sessions
FROM "programs"
WHERE programs.id = schedules.program_id
	AND (programs.version = 1 OR programs.modified_at <= schedules.created_at)
	AND programs.weeks * programs.sessions_per_week > schedules.total_sessions;
