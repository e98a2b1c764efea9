DROP TRIGGER "record_rank_move" ON "scores";--> statement-breakpoint
DROP FUNCTION "record_rank_move";--> statement-breakpoint
DROP TABLE "rank_marks";--> statement-breakpoint
DROP TABLE "rank_moves";--> statement-breakpoint
ALTER TABLE "write_stamps" RENAME TO "last_changes";--> statement-breakpoint
ALTER TABLE "last_changes" RENAME CONSTRAINT "write_stamps_user_id_subject_pk" TO "last_changes_user_id_subject_pk";--> statement-breakpoint
ALTER TABLE "last_changes" RENAME CONSTRAINT "write_stamps_user_id_users_id_fk" TO "last_changes_user_id_users_id_fk";
