ALTER TABLE "exercises" ADD COLUMN "weight_step" text DEFAULT 'dumbbell' NOT NULL;--> statement-breakpoint
ALTER TABLE "exercises" ADD COLUMN "strains" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "exercises" ADD COLUMN "alternatives" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "exercises" ADD COLUMN "difficulty" integer DEFAULT 3 NOT NULL;--> statement-breakpoint
ALTER TABLE "exercises" ADD COLUMN "usual_reps" integer;--> statement-breakpoint
ALTER TABLE "exercises" ADD COLUMN "usual_seconds" integer;--> statement-breakpoint
ALTER TABLE "programs" ADD COLUMN "goals" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "programs" ADD COLUMN "start_note" text;--> statement-breakpoint
ALTER TABLE "programs" ADD COLUMN "for_rest_days" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "workouts" ADD COLUMN "lighter" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "workouts" SET "items" = (
	SELECT coalesce(jsonb_agg('{"round": null}'::jsonb || item ORDER BY place), '[]')
	FROM jsonb_array_elements("items") WITH ORDINALITY AS listed(item, place)
);
