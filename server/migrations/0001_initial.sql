CREATE TYPE "public"."user_language" AS ENUM('pt', 'en');--> statement-breakpoint
CREATE TYPE "public"."student_level" AS ENUM('beginner', 'intermediate', 'advanced');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('student', 'teacher', 'admin');--> statement-breakpoint
CREATE TYPE "public"."booking_status" AS ENUM('booked', 'cancelled', 'attended', 'no_show');--> statement-breakpoint
CREATE TYPE "public"."movement_kind" AS ENUM('grant', 'booking', 'refund', 'correction', 'expiry');--> statement-breakpoint
CREATE TYPE "public"."push_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."wind" AS ENUM('offshore', 'onshore', 'cross', 'calm');--> statement-breakpoint
CREATE TYPE "public"."tide_kind" AS ENUM('high', 'low');--> statement-breakpoint
CREATE TABLE "account_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "account_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"profile_id" uuid NOT NULL,
	"actor_id" uuid,
	"kind" text NOT NULL,
	"changed_fields" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"role" "user_role" NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"phone" text,
	"level" "student_level",
	"photo_id" uuid,
	"language" "user_language" DEFAULT 'pt' NOT NULL,
	"notify" boolean DEFAULT true NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"password_hash" text,
	"password_status" text DEFAULT 'none' NOT NULL,
	"password_expires_at" timestamp with time zone,
	"last_sign_in_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"search_text" text GENERATED ALWAYS AS (lower(regexp_replace(normalize(name || ' ' || email || ' ' || coalesce(phone, ''), NFD), '[\u0300-\u036f]', '', 'g') collate "pt-BR-x-icu") collate "default") STORED,
	CONSTRAINT "profiles_email_unique" UNIQUE("email"),
	CONSTRAINT "profiles_email_lower_case" CHECK ("profiles"."email" = lower("profiles"."email"))
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"slot_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"status" "booking_status" DEFAULT 'booked' NOT NULL,
	"booked_by" uuid NOT NULL,
	"package_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"cancelled_at" timestamp with time zone,
	"cancelled_by" uuid,
	"refunded" boolean,
	CONSTRAINT "bookings_cancellation_records_refund" CHECK (("bookings"."status" = 'cancelled') = ("bookings"."refunded" is not null))
);
--> statement-breakpoint
CREATE TABLE "closed_days" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"date" date NOT NULL,
	"reason" varchar(120) NOT NULL,
	"created_by" uuid NOT NULL,
	CONSTRAINT "closed_days_date_unique" UNIQUE("date")
);
--> statement-breakpoint
CREATE TABLE "credit_movements" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "credit_movements_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"student_id" uuid NOT NULL,
	"package_id" uuid NOT NULL,
	"slot_id" uuid,
	"actor_id" uuid,
	"kind" "movement_kind" NOT NULL,
	"delta" integer NOT NULL,
	"note" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "packages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "packages_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"student_id" uuid NOT NULL,
	"lessons_total" integer NOT NULL,
	"lessons_used" integer DEFAULT 0 NOT NULL,
	"expires_on" date,
	"note" text,
	"granted_by" uuid NOT NULL,
	"granted_at" timestamp with time zone NOT NULL,
	CONSTRAINT "packages_used_within_total" CHECK ("packages"."lessons_used" between 0 and "packages"."lessons_total")
);
--> statement-breakpoint
CREATE TABLE "idempotency_records" (
	"digest" text PRIMARY KEY NOT NULL,
	"response" json NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"subject_hash" text NOT NULL,
	"network" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL,
	CONSTRAINT "rate_limit_counters_subject_hash_network_pk" PRIMARY KEY("subject_hash","network")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "notices_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"profile_id" uuid NOT NULL,
	"content" jsonb NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"session_token_hash" text NOT NULL,
	"token" text NOT NULL,
	"platform" "push_platform" NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "push_tokens_session_token_hash_unique" UNIQUE("session_token_hash"),
	CONSTRAINT "push_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"jpeg" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "reports_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"author_id" uuid NOT NULL,
	"spot" text NOT NULL,
	"wave_m" numeric(4, 2),
	"wind" "wind",
	"rating" integer NOT NULL,
	"text" text NOT NULL,
	"photo_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"edited_at" timestamp with time zone,
	CONSTRAINT "reports_sequence_unique" UNIQUE("sequence"),
	CONSTRAINT "reports_rating" CHECK ("reports"."rating" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "tide_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"date" date NOT NULL,
	"time" time NOT NULL,
	"height_m" numeric(3, 2) NOT NULL,
	"kind" "tide_kind" NOT NULL,
	CONSTRAINT "tide_entries_date_time_unique" UNIQUE("date","time")
);
--> statement-breakpoint
CREATE TABLE "slot_templates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"start_time" time NOT NULL,
	"duration_min" integer NOT NULL,
	"teacher_id" uuid,
	"capacity" integer NOT NULL,
	"series_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"weekday" integer NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"first_date" date,
	"last_date" date,
	CONSTRAINT "slot_templates_limits" CHECK (duration_min between 30 and 240 and capacity between 1 and 30),
	CONSTRAINT "slot_templates_weekday" CHECK ("slot_templates"."weekday" between 0 and 6),
	CONSTRAINT "slot_templates_date_order" CHECK ("slot_templates"."first_date" <= "slot_templates"."last_date")
);
--> statement-breakpoint
CREATE TABLE "slots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"start_time" time NOT NULL,
	"duration_min" integer NOT NULL,
	"teacher_id" uuid,
	"capacity" integer NOT NULL,
	"date" date NOT NULL,
	"booked_count" integer DEFAULT 0 NOT NULL,
	"template_id" uuid,
	"series_id" uuid,
	"time_overridden" boolean DEFAULT false NOT NULL,
	"teacher_overridden" boolean DEFAULT false NOT NULL,
	"capacity_overridden" boolean DEFAULT false NOT NULL,
	"cancelled" boolean DEFAULT false NOT NULL,
	"cancel_reason" text,
	"removed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "slots_template_id_date_unique" UNIQUE("template_id","date"),
	CONSTRAINT "slots_series_id_date_unique" UNIQUE("series_id","date"),
	CONSTRAINT "slots_limits" CHECK (duration_min between 30 and 240 and capacity between 1 and 30),
	CONSTRAINT "slots_booked_within_capacity" CHECK ("slots"."booked_count" between 0 and "slots"."capacity"),
	CONSTRAINT "slots_removed_is_empty" CHECK (not "slots"."removed" or "slots"."booked_count" = 0)
);
--> statement-breakpoint
ALTER TABLE "account_events" ADD CONSTRAINT "account_events_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "account_events" ADD CONSTRAINT "account_events_actor_id_profiles_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_slot_id_slots_id_fk" FOREIGN KEY ("slot_id") REFERENCES "public"."slots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_student_id_profiles_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_booked_by_profiles_id_fk" FOREIGN KEY ("booked_by") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_package_id_packages_id_fk" FOREIGN KEY ("package_id") REFERENCES "public"."packages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_cancelled_by_profiles_id_fk" FOREIGN KEY ("cancelled_by") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closed_days" ADD CONSTRAINT "closed_days_created_by_profiles_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credit_movements" ADD CONSTRAINT "credit_movements_student_id_profiles_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credit_movements" ADD CONSTRAINT "credit_movements_package_id_packages_id_fk" FOREIGN KEY ("package_id") REFERENCES "public"."packages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credit_movements" ADD CONSTRAINT "credit_movements_slot_id_slots_id_fk" FOREIGN KEY ("slot_id") REFERENCES "public"."slots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credit_movements" ADD CONSTRAINT "credit_movements_actor_id_profiles_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "packages" ADD CONSTRAINT "packages_student_id_profiles_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "packages" ADD CONSTRAINT "packages_granted_by_profiles_id_fk" FOREIGN KEY ("granted_by") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_token_hash_sessions_token_hash_fk" FOREIGN KEY ("session_token_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_author_id_profiles_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slot_templates" ADD CONSTRAINT "slot_templates_teacher_id_profiles_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_teacher_id_profiles_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_template_id_slot_templates_id_fk" FOREIGN KEY ("template_id") REFERENCES "public"."slot_templates"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "account_events_profile_id_id_index" ON "account_events" USING btree ("profile_id","id");--> statement-breakpoint
CREATE INDEX "profiles_name_order" ON "profiles" USING btree ("name" collate "pt-BR-x-icu","id");--> statement-breakpoint
CREATE INDEX "profiles_role_name_order" ON "profiles" USING btree ("role","name" collate "pt-BR-x-icu","id");--> statement-breakpoint
CREATE INDEX "profiles_active_role" ON "profiles" USING btree ("role") WHERE "profiles"."active";--> statement-breakpoint
CREATE INDEX "profiles_search" ON "profiles" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "profiles_photo_id_index" ON "profiles" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "sessions_profile_id_index" ON "sessions" USING btree ("profile_id");--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_one_per_student_and_slot" ON "bookings" USING btree ("slot_id","student_id") WHERE "bookings"."status" <> 'cancelled';--> statement-breakpoint
CREATE INDEX "bookings_student_id_index" ON "bookings" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "credit_movements_student_id_created_at_id_index" ON "credit_movements" USING btree ("student_id","created_at","id");--> statement-breakpoint
CREATE INDEX "packages_student_id_sequence_index" ON "packages" USING btree ("student_id","sequence");--> statement-breakpoint
CREATE INDEX "notices_profile_id_id_index" ON "notices" USING btree ("profile_id","id");--> statement-breakpoint
CREATE INDEX "reports_photo_id_index" ON "reports" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "slots_date_start_time_index" ON "slots" USING btree ("date","start_time");