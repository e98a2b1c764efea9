CREATE TABLE "standing_swaps" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"modified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"exercise_id" uuid NOT NULL,
	"replacement_id" uuid NOT NULL,
	CONSTRAINT "standing_swaps_user_id_exercise_id_pk" PRIMARY KEY("user_id","exercise_id")
);
--> statement-breakpoint
ALTER TABLE "standing_swaps" ADD CONSTRAINT "standing_swaps_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "standing_swaps_user_id_revision_index" ON "standing_swaps" USING btree ("user_id","revision");