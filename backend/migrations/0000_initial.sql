CREATE SEQUENCE "public"."content_versions" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "access_periods" (
	"user_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "access_periods_user_id_starts_at_pk" PRIMARY KEY("user_id","starts_at")
);
--> statement-breakpoint
CREATE TABLE "achievement_defs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"published" boolean NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"metric" text NOT NULL,
	"threshold" integer NOT NULL,
	"reward_points" integer NOT NULL,
	"icon_url" text
);
--> statement-breakpoint
CREATE TABLE "activity_days" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"date" date NOT NULL,
	"steps" integer NOT NULL,
	"distance_m" integer NOT NULL,
	"active_kcal" integer NOT NULL,
	"source" text,
	"synced_at" timestamp (3) with time zone,
	"workouts" integer NOT NULL,
	"goal_met" boolean NOT NULL,
	"goal_met_at" timestamp (3) with time zone,
	CONSTRAINT "activity_days_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "applied_writes" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"route" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "applied_writes_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "articles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"published" boolean NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"title" text NOT NULL,
	"topic" text NOT NULL,
	"body" text NOT NULL,
	"video_url" text
);
--> statement-breakpoint
CREATE TABLE "body_entries" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"id" uuid NOT NULL,
	"date" date NOT NULL,
	"weight_kg" double precision,
	"waist_cm" double precision,
	"hips_cm" double precision,
	"chest_cm" double precision,
	"body_fat_pct" double precision,
	"note" text,
	CONSTRAINT "body_entries_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "collections" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"id" uuid NOT NULL,
	"title" text NOT NULL,
	"recipe_ids" jsonb NOT NULL,
	CONSTRAINT "collections_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "content_version" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"version" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "day_readings" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"date" date NOT NULL,
	"readings" jsonb NOT NULL,
	CONSTRAINT "day_readings_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "day_runs" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"first" date NOT NULL,
	"last" date NOT NULL,
	"length" integer NOT NULL,
	CONSTRAINT "day_runs_user_id_first_pk" PRIMARY KEY("user_id","first")
);
--> statement-breakpoint
CREATE TABLE "editorial_collections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"published" boolean NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"title" text NOT NULL,
	"recipe_ids" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"status" text NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"trial_used" boolean NOT NULL,
	"will_renew" boolean NOT NULL,
	"updated_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "exercise_records" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"exercise_id" uuid NOT NULL,
	"best" jsonb NOT NULL,
	"recent" jsonb NOT NULL,
	CONSTRAINT "exercise_records_user_id_exercise_id_pk" PRIMARY KEY("user_id","exercise_id")
);
--> statement-breakpoint
CREATE TABLE "exercises" (
	"id" uuid PRIMARY KEY NOT NULL,
	"published" boolean NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"name" text NOT NULL,
	"video_url" text,
	"thumbnail_url" text,
	"cues" text NOT NULL,
	"equipment" jsonb NOT NULL,
	"sided" boolean NOT NULL,
	"weighted" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"recipe_id" uuid NOT NULL,
	CONSTRAINT "favourites_user_id_recipe_id_pk" PRIMARY KEY("user_id","recipe_id")
);
--> statement-breakpoint
CREATE TABLE "log_sets" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"log_id" uuid NOT NULL,
	"sets" jsonb NOT NULL,
	CONSTRAINT "log_sets_user_id_log_id_pk" PRIMARY KEY("user_id","log_id")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"content_type" text NOT NULL,
	"bytes" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkey_challenges" (
	"hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" text NOT NULL,
	"counter" bigint NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "passkeys_credential_id_unique" UNIQUE("credential_id")
);
--> statement-breakpoint
CREATE TABLE "points_events" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"id" uuid NOT NULL,
	"reason" text NOT NULL,
	"amount" integer NOT NULL,
	"ref_id" text NOT NULL,
	"title" text,
	"date" date NOT NULL,
	CONSTRAINT "points_events_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "programs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"published" boolean NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"type" text NOT NULL,
	"level" text NOT NULL,
	"weeks" integer NOT NULL,
	"sessions_per_week" integer NOT NULL,
	"cover_url" text
);
--> statement-breakpoint
CREATE TABLE "progress_photos" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"id" uuid NOT NULL,
	"date" date NOT NULL,
	"media_id" uuid NOT NULL,
	"pose" text NOT NULL,
	CONSTRAINT "progress_photos_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "rank_marks" (
	"period" text NOT NULL,
	"sort_key" numeric NOT NULL,
	"ahead" integer NOT NULL,
	CONSTRAINT "rank_marks_period_sort_key_pk" PRIMARY KEY("period","sort_key")
);
--> statement-breakpoint
CREATE TABLE "rank_moves" (
	"period" text NOT NULL,
	"sort_key" numeric NOT NULL,
	"change" smallint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recipes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"published" boolean NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"title" text NOT NULL,
	"dish_type" text NOT NULL,
	"kcal" integer NOT NULL,
	"protein_g" double precision NOT NULL,
	"fat_g" double precision NOT NULL,
	"carbs_g" double precision NOT NULL,
	"time_min" integer NOT NULL,
	"difficulty" text NOT NULL,
	"servings" integer NOT NULL,
	"ingredients" jsonb NOT NULL,
	"steps" jsonb NOT NULL,
	"image_url" text
);
--> statement-breakpoint
CREATE TABLE "released_workouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"state" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "removals" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"table_name" text NOT NULL,
	"key" text NOT NULL,
	CONSTRAINT "removals_user_id_table_name_key_pk" PRIMARY KEY("user_id","table_name","key")
);
--> statement-breakpoint
CREATE TABLE "schedules" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"id" uuid NOT NULL,
	"program_id" uuid NOT NULL,
	"program_title" text NOT NULL,
	"start_date" date NOT NULL,
	"weekdays" jsonb NOT NULL,
	"sessions_per_week" integer NOT NULL,
	"total_sessions" integer NOT NULL,
	"ended_at" timestamp (3) with time zone,
	CONSTRAINT "schedules_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "scores" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"period" text NOT NULL,
	"points" integer NOT NULL,
	"reached_at" timestamp (3) with time zone NOT NULL,
	"sort_key" numeric DEFAULT '0' NOT NULL,
	"listed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "scores_user_id_period_pk" PRIMARY KEY("user_id","period")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"id" uuid NOT NULL,
	"schedule_id" uuid NOT NULL,
	"program_id" uuid NOT NULL,
	"workout_id" uuid NOT NULL,
	"title" text NOT NULL,
	"position" integer NOT NULL,
	"date" date NOT NULL,
	"status" text NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"changed_at" timestamp (3) with time zone NOT NULL,
	"previous" jsonb,
	CONSTRAINT "sessions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"sent_at" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"previous_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sign_ins_token_hash_unique" UNIQUE("token_hash"),
	CONSTRAINT "sign_ins_previous_hash_unique" UNIQUE("previous_hash")
);
--> statement-breakpoint
CREATE TABLE "starter_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"store" text NOT NULL,
	"id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"replaces" text,
	"had_trial" boolean NOT NULL,
	"term" jsonb NOT NULL,
	"renewal" jsonb,
	"asked_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "subscriptions_store_id_pk" PRIMARY KEY("store","id")
);
--> statement-breakpoint
CREATE TABLE "user_achievements" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"achievement_id" uuid NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"reward_points" integer NOT NULL,
	"date" date NOT NULL,
	"earned_at" timestamp (3) with time zone NOT NULL,
	"announced" boolean NOT NULL,
	CONSTRAINT "user_achievements_user_id_achievement_id_pk" PRIMARY KEY("user_id","achievement_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"display_name" text NOT NULL,
	"nickname" text,
	"nickname_key" text,
	"height_cm" double precision,
	"unit_system" text NOT NULL,
	"step_goal" integer NOT NULL,
	"active_cal_goal" integer NOT NULL,
	"workout_goal_per_week" integer NOT NULL,
	"leaderboard_opt_in" boolean NOT NULL,
	"timezone" text NOT NULL,
	"preferred_weekdays" jsonb NOT NULL,
	"reminder_time" text,
	"first_day" date NOT NULL,
	"points" integer NOT NULL,
	"workouts" integer NOT NULL,
	"weigh_ins" integer NOT NULL,
	"longest_streak" integer NOT NULL,
	"goal_history" jsonb NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_nickname_key_unique" UNIQUE("nickname_key")
);
--> statement-breakpoint
CREATE TABLE "week_runs" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"first" date NOT NULL,
	"last" date NOT NULL,
	"length" integer NOT NULL,
	CONSTRAINT "week_runs_user_id_first_pk" PRIMARY KEY("user_id","first")
);
--> statement-breakpoint
CREATE TABLE "workout_logs" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"id" uuid NOT NULL,
	"session_id" uuid,
	"workout_id" uuid NOT NULL,
	"title" text NOT NULL,
	"date" date NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL,
	"active_seconds" integer NOT NULL,
	"completed_items" integer NOT NULL,
	"total_items" integer NOT NULL,
	"points_awarded" integer NOT NULL,
	"outcome" text NOT NULL,
	CONSTRAINT "workout_logs_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "workouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"published" boolean NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"program_id" uuid NOT NULL,
	"sort_order" integer NOT NULL,
	"title" text NOT NULL,
	"duration_min" integer NOT NULL,
	"points_value" integer NOT NULL,
	"items" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "write_stamps" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"subject" text NOT NULL,
	"made_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "write_stamps_user_id_subject_pk" PRIMARY KEY("user_id","subject")
);
--> statement-breakpoint
ALTER TABLE "access_periods" ADD CONSTRAINT "access_periods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_days" ADD CONSTRAINT "activity_days_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_writes" ADD CONSTRAINT "applied_writes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "body_entries" ADD CONSTRAINT "body_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collections" ADD CONSTRAINT "collections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "day_readings" ADD CONSTRAINT "day_readings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "day_runs" ADD CONSTRAINT "day_runs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exercise_records" ADD CONSTRAINT "exercise_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "log_sets" ADD CONSTRAINT "log_sets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "points_events" ADD CONSTRAINT "points_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "progress_photos" ADD CONSTRAINT "progress_photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "released_workouts" ADD CONSTRAINT "released_workouts_id_workouts_id_fk" FOREIGN KEY ("id") REFERENCES "public"."workouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removals" ADD CONSTRAINT "removals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scores" ADD CONSTRAINT "scores_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_achievements" ADD CONSTRAINT "user_achievements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "week_runs" ADD CONSTRAINT "week_runs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workout_logs" ADD CONSTRAINT "workout_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workouts" ADD CONSTRAINT "workouts_program_id_programs_id_fk" FOREIGN KEY ("program_id") REFERENCES "public"."programs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "write_stamps" ADD CONSTRAINT "write_stamps_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activity_days_user_id_revision_index" ON "activity_days" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "body_entries_user_id_revision_index" ON "body_entries" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "collections_user_id_revision_index" ON "collections" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "day_readings_user_id_revision_index" ON "day_readings" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "day_runs_user_id_revision_index" ON "day_runs" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "day_runs_user_id_last_index" ON "day_runs" USING btree ("user_id","last");--> statement-breakpoint
CREATE INDEX "day_runs_user_id_length_index" ON "day_runs" USING btree ("user_id","length");--> statement-breakpoint
CREATE INDEX "exercise_records_user_id_revision_index" ON "exercise_records" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "favourites_user_id_revision_index" ON "favourites" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "media_user_id_index" ON "media" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "passkey_challenges_expires_at_index" ON "passkey_challenges" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "passkeys_user_id_index" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "points_events_user_id_revision_index" ON "points_events" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "points_events_user_id_date_index" ON "points_events" USING btree ("user_id","date");--> statement-breakpoint
CREATE INDEX "progress_photos_user_id_revision_index" ON "progress_photos" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "rank_moves_period_index" ON "rank_moves" USING btree ("period");--> statement-breakpoint
CREATE INDEX "removals_user_id_revision_index" ON "removals" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "schedules_user_id_revision_index" ON "schedules" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "scores_period_sort_key_index" ON "scores" USING btree ("period","sort_key") WHERE listed;--> statement-breakpoint
CREATE INDEX "sessions_user_id_revision_index" ON "sessions" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "sessions_user_id_date_index" ON "sessions" USING btree ("user_id","date");--> statement-breakpoint
CREATE INDEX "sessions_user_id_schedule_id_index" ON "sessions" USING btree ("user_id","schedule_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_expires_at_index" ON "sign_in_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_ins_user_id_index" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_ins_expires_at_index" ON "sign_ins" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "user_achievements_user_id_revision_index" ON "user_achievements" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "week_runs_user_id_revision_index" ON "week_runs" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "week_runs_user_id_last_index" ON "week_runs" USING btree ("user_id","last");--> statement-breakpoint
CREATE INDEX "workout_logs_user_id_revision_index" ON "workout_logs" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "workout_logs_user_id_date_index" ON "workout_logs" USING btree ("user_id","date");--> statement-breakpoint
-- Drizzle cannot declare triggers, so these are written here. To change one, use `npm run db:generate -- --custom`.
-- As triggers they also see what no code of ours does, such as the cascade when an account is deleted.
create sequence score_arrivals;
--> statement-breakpoint
-- More points first, then whoever reached them earlier, then whoever's write arrived first.
create function place_score() returns trigger language plpgsql as $$
begin
    if tg_op = 'INSERT' or (new.points, new.reached_at) <> (old.points, old.reached_at) then
        new.sort_key := new.points * -1e30 + round(extract(epoch from new.reached_at) * 1e18)
            + nextval('score_arrivals');
    end if;
    new.listed := new.points > 0
        and exists (select from users where id = new.user_id and leaderboard_opt_in and nickname is not null);
    return new;
end $$;
--> statement-breakpoint
create trigger place_score before insert or update on scores for each row execute function place_score();
--> statement-breakpoint
create function record_rank_move() returns trigger language plpgsql as $$
begin
    insert into rank_moves (period, sort_key, change)
    select old.period, old.sort_key, -1 where old.listed
    union all
    select new.period, new.sort_key, 1 where new.listed;
    return null;
end $$;
--> statement-breakpoint
create trigger record_rank_move after insert or update or delete on scores
    for each row execute function record_rank_move();
--> statement-breakpoint
-- Touching her scores makes place_score judge them again.
create function relist_scores() returns trigger language plpgsql as $$
begin
    update scores set modified_at = now() where user_id = new.id;
    return null;
end $$;
--> statement-breakpoint
create trigger relist_scores after update of leaderboard_opt_in, nickname on users for each row
    when (old.leaderboard_opt_in <> new.leaderboard_opt_in or (old.nickname is null) <> (new.nickname is null))
    execute function relist_scores();
