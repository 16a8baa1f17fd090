CREATE TYPE "public"."cancel_request_state" AS ENUM('awaiting_buyer', 'confirmed', 'denied', 'expired', 'closed');--> statement-breakpoint
CREATE TYPE "public"."challenge_state" AS ENUM('sending', 'sent', 'failed', 'locked', 'expired', 'verified');--> statement-breakpoint
CREATE TYPE "public"."photo_source" AS ENUM('camera', 'gallery');--> statement-breakpoint
CREATE TYPE "public"."notification_kind" AS ENUM('cancel_confirmed', 'cancel_denied', 'cancel_expired', 'pin_expired', 'sms_failed', 'quota_warning', 'quota_reached', 'plan_activated', 'plan_expiring', 'plan_expired', 'payment_failed', 'trusted_earned', 'dispute_opened', 'dispute_closed', 'verification_approved', 'verification_rejected');--> statement-breakpoint
CREATE TYPE "public"."parcel_condition" AS ENUM('intact', 'damaged');--> statement-breakpoint
CREATE TYPE "public"."dispute_outcome" AS ENUM('delivery_confirmed', 'not_delivered', 'damaged_in_transit', 'settled', 'inconclusive');--> statement-breakpoint
CREATE TYPE "public"."dispute_party" AS ENUM('seller', 'buyer', 'carrier');--> statement-breakpoint
CREATE TYPE "public"."event_type" AS ENUM('registered', 'pickup_confirmed', 'collection_confirmed', 'pin_wrong', 'pin_resent', 'sms_failed', 'carrier_change_started', 'carrier_change_abandoned', 'carrier_changed', 'office_changed', 'eta_changed', 'buyer_phone_changed', 'cancel_requested', 'cancel_confirmed', 'cancel_denied', 'cancel_expired', 'no_show', 'dispute_opened', 'problem_reported', 'dispute_closed');--> statement-breakpoint
CREATE TYPE "public"."no_show_reason" AS ENUM('buyer_absent', 'carrier_absent', 'parcel_lost');--> statement-breakpoint
CREATE TYPE "public"."parcel_mode" AS ENUM('carrier', 'self');--> statement-breakpoint
CREATE TYPE "public"."parcel_status" AS ENUM('registered', 'in_transit', 'delivered', 'cancelled', 'failed');--> statement-breakpoint
CREATE TYPE "public"."pin_purpose" AS ENUM('pickup', 'collection', 'carrier_change');--> statement-breakpoint
CREATE TYPE "public"."paid_plan" AS ENUM('pro', 'business');--> statement-breakpoint
CREATE TYPE "public"."payment_failure" AS ENUM('rejected', 'declined', 'wrong_amount', 'unconfirmed');--> statement-breakpoint
CREATE TYPE "public"."payment_state" AS ENUM('pending', 'paid', 'failed');--> statement-breakpoint
CREATE TYPE "public"."language" AS ENUM('en', 'sw');--> statement-breakpoint
CREATE TYPE "public"."plan" AS ENUM('free', 'pro', 'business');--> statement-breakpoint
CREATE TYPE "public"."verification_state" AS ENUM('none', 'pending', 'verified', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."audit_action" AS ENUM('signed_in', 'parcel_viewed', 'photo_viewed', 'photo_released', 'photo_withdrawn', 'dispute_closed', 'id_number_viewed', 'verification_image_viewed', 'verification_approved', 'verification_rejected');--> statement-breakpoint
CREATE TABLE "code_subjects" (
	"subject_hash" text PRIMARY KEY NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"subject_hash" text NOT NULL,
	"code_hash" text,
	"is_send_unconfirmed" boolean DEFAULT false NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seller_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"previous_token_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash"),
	CONSTRAINT "sessions_previousTokenHash_unique" UNIQUE("previous_token_hash")
);
--> statement-breakpoint
CREATE TABLE "cancel_requests" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "cancel_requests_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"seller_id" uuid NOT NULL,
	"parcel_id" uuid NOT NULL,
	"buyer_phone" text NOT NULL,
	"reply_code" text NOT NULL,
	"state" "cancel_request_state" DEFAULT 'awaiting_buyer' NOT NULL,
	"is_help_sent" boolean DEFAULT false NOT NULL,
	"is_late_reply_answered" boolean DEFAULT false NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dispute_reporters" (
	"dispute_id" uuid NOT NULL,
	"phone" text NOT NULL,
	"party" "dispute_party" NOT NULL,
	"reported_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "dispute_reporters_dispute_id_phone_pk" PRIMARY KEY("dispute_id","phone")
);
--> statement-breakpoint
CREATE TABLE "disputes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seller_id" uuid NOT NULL,
	"parcel_id" uuid NOT NULL,
	"opened_by" "dispute_party" NOT NULL,
	"opened_at" timestamp (3) with time zone NOT NULL,
	"outcome" "dispute_outcome",
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "disputes_outcome" CHECK (("disputes"."closed_at" is null) = ("disputes"."outcome" is null))
);
--> statement-breakpoint
CREATE TABLE "released_photos" (
	"key" uuid PRIMARY KEY NOT NULL,
	"parcel_id" uuid NOT NULL,
	"released_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "former_carriers" (
	"phone" text NOT NULL,
	"parcel_sequence" bigint NOT NULL,
	"parcel_id" uuid NOT NULL,
	CONSTRAINT "former_carriers_phone_parcel_sequence_pk" PRIMARY KEY("phone","parcel_sequence")
);
--> statement-breakpoint
CREATE TABLE "pin_attempts" (
	"challenge_id" uuid NOT NULL,
	"attempt_id" uuid NOT NULL,
	"attempts_left" integer,
	CONSTRAINT "pin_attempts_challenge_id_attempt_id_pk" PRIMARY KEY("challenge_id","attempt_id")
);
--> statement-breakpoint
CREATE TABLE "pin_challenges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"parcel_id" uuid NOT NULL,
	"purpose" "pin_purpose" NOT NULL,
	"recipient_phone" text NOT NULL,
	"pin_hash" text NOT NULL,
	"state" "challenge_state" NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"resend_count" integer DEFAULT 0 NOT NULL,
	"send_id" bigint NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "pin_challenges_attempts" CHECK ("pin_challenges"."attempts" between 0 and 5),
	CONSTRAINT "pin_challenges_resend_count" CHECK ("pin_challenges"."resend_count" between 0 and 3)
);
--> statement-breakpoint
CREATE TABLE "pin_sends" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "pin_sends_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"seller_id" uuid NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inbound_sms_receipts" (
	"message_hash" text PRIMARY KEY NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"key" uuid PRIMARY KEY NOT NULL,
	"seller_id" uuid NOT NULL,
	"parcel_id" uuid,
	"source" "photo_source" NOT NULL,
	"sha256" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"attached_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "media_deletions" (
	"key" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "notifications_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"seller_id" uuid NOT NULL,
	"kind" "notification_kind" NOT NULL,
	"data" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"target_parcel_id" uuid,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "queued_sms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seller_id" uuid,
	"phone" text NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"scheduled_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"parcel_id" uuid NOT NULL,
	"type" "event_type" NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"actor_phone_masked" text,
	"photo_keys" uuid[] DEFAULT '{}' NOT NULL,
	"data" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "parcels" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "parcels_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"code" text NOT NULL,
	"seller_id" uuid NOT NULL,
	"description" text NOT NULL,
	"photo_keys" uuid[] NOT NULL,
	"buyer_phone" text NOT NULL,
	"buyer_name" text,
	"previous_buyer_phone" text,
	"declared_value_tzs" integer NOT NULL,
	"destination_city" text NOT NULL,
	"mode" "parcel_mode" NOT NULL,
	"carrier_phone" text,
	"pending_carrier_phone" text,
	"office" text,
	"waybill_number" text,
	"picked_up_at" timestamp (3) with time zone,
	"eta_date" date,
	"status" "parcel_status" DEFAULT 'registered' NOT NULL,
	"condition" "parcel_condition",
	"no_show_reason" "no_show_reason",
	"change_count" integer DEFAULT 0 NOT NULL,
	"has_sms_failure" boolean DEFAULT false NOT NULL,
	"cancel_request_expires_at" timestamp (3) with time zone,
	"last_event_type" "event_type" NOT NULL,
	"last_event_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"anonymized_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "parcels_code_unique" UNIQUE("code"),
	CONSTRAINT "parcels_change_count" CHECK ("parcels"."change_count" between 0 and 3),
	CONSTRAINT "parcels_declared_value" CHECK ("parcels"."declared_value_tzs" between 1 and 50000000),
	CONSTRAINT "parcels_condition" CHECK (("parcels"."status" = 'delivered') = ("parcels"."condition" is not null)),
	CONSTRAINT "parcels_no_show_reason" CHECK (("parcels"."status" = 'failed') = ("parcels"."no_show_reason" is not null)),
	CONSTRAINT "parcels_self_carry" CHECK ("parcels"."mode" = 'carrier' or "parcels"."status" <> 'in_transit'),
	CONSTRAINT "parcels_distinct_phones" CHECK ("parcels"."carrier_phone" <> "parcels"."buyer_phone")
);
--> statement-breakpoint
CREATE TABLE "api_keys" (
	"seller_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"secret_hash" text NOT NULL,
	"secret_suffix" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	"minute_request_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "api_keys_seller_id_id_pk" PRIMARY KEY("seller_id","id"),
	CONSTRAINT "api_keys_secretHash_unique" UNIQUE("secret_hash")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "subscriptions_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"seller_id" uuid NOT NULL,
	"plan" "paid_plan" NOT NULL,
	"payer_phone" text,
	"amount_tzs" integer NOT NULL,
	"state" "payment_state" DEFAULT 'pending' NOT NULL,
	"failure_reason" "payment_failure",
	"reference" text NOT NULL,
	"provider_ref" text,
	"forfeited_until" timestamp (3) with time zone,
	"period_start" timestamp (3) with time zone,
	"period_end" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"checked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "subscriptions_reference_unique" UNIQUE("reference"),
	CONSTRAINT "subscriptions_period" CHECK (("subscriptions"."state" = 'paid') = ("subscriptions"."period_end" is not null)),
	CONSTRAINT "subscriptions_failure_reason" CHECK (("subscriptions"."state" = 'failed') = ("subscriptions"."failure_reason" is not null))
);
--> statement-breakpoint
CREATE TABLE "contacts" (
	"seller_id" uuid NOT NULL,
	"phone" text NOT NULL,
	"label" text,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "contacts_seller_id_phone_pk" PRIMARY KEY("seller_id","phone")
);
--> statement-breakpoint
CREATE TABLE "deleted_phones" (
	"phone_hash" text PRIMARY KEY NOT NULL,
	"lifetime_parcels" integer NOT NULL,
	"handle_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "handle_reservations" (
	"handle_hash" text PRIMARY KEY NOT NULL,
	"seller_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sellers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text,
	"display_name" text,
	"handle" text,
	"handle_count" integer DEFAULT 0 NOT NULL,
	"city" text,
	"sms_language" "language" DEFAULT 'sw' NOT NULL,
	"plan" "plan" DEFAULT 'free' NOT NULL,
	"plan_expires_at" timestamp (3) with time zone,
	"deferred_pro_seconds" integer DEFAULT 0 NOT NULL,
	"warned_expires_at" timestamp (3) with time zone,
	"lifetime_parcels" integer DEFAULT 0 NOT NULL,
	"month_parcels" integer DEFAULT 0 NOT NULL,
	"month_key" text NOT NULL,
	"status_counts" jsonb DEFAULT '{"registered":0,"in_transit":0,"delivered":0,"cancelled":0,"failed":0}'::jsonb NOT NULL,
	"confirmed_deliveries" integer DEFAULT 0 NOT NULL,
	"damaged_deliveries" integer DEFAULT 0 NOT NULL,
	"distinct_buyers" integer DEFAULT 0 NOT NULL,
	"trusted" boolean DEFAULT false NOT NULL,
	"verification" "verification_state" DEFAULT 'none' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "sellers_phone_unique" UNIQUE("phone"),
	CONSTRAINT "sellers_handle_unique" UNIQUE("handle"),
	CONSTRAINT "sellers_handle_format" CHECK ("sellers"."handle" ~ '^[a-z0-9-]{3,30}$'),
	CONSTRAINT "sellers_damaged_count" CHECK ("sellers"."damaged_deliveries" <= "sellers"."confirmed_deliveries")
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"reviewer_id" uuid NOT NULL,
	"action" "audit_action" NOT NULL,
	"seller_id" uuid,
	"parcel_id" uuid,
	"media_key" uuid,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_attempts" (
	"reviewer_id" uuid NOT NULL,
	"address_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"last_attempt_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "password_attempts_reviewer_id_address_hash_pk" PRIMARY KEY("reviewer_id","address_hash")
);
--> statement-breakpoint
CREATE TABLE "reviewers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"username" text NOT NULL,
	"phone" text NOT NULL,
	"password_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"disabled_at" timestamp (3) with time zone,
	CONSTRAINT "reviewers_username_unique" UNIQUE("username")
);
--> statement-breakpoint
CREATE TABLE "staff_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"reviewer_id" uuid NOT NULL,
	"is_code_confirmed" boolean NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "verifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seller_id" uuid NOT NULL,
	"encrypted_id_number" text NOT NULL,
	"selfie_key" uuid,
	"licence_key" uuid,
	"state" "verification_state" NOT NULL,
	"reason" text,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"reviewed_at" timestamp (3) with time zone,
	CONSTRAINT "verifications_sellerId_unique" UNIQUE("seller_id"),
	CONSTRAINT "verifications_review" CHECK (("verifications"."state" = 'pending') = ("verifications"."reviewed_at" is null)),
	CONSTRAINT "verifications_reason" CHECK (("verifications"."state" = 'rejected') = ("verifications"."reason" is not null))
);
--> statement-breakpoint
ALTER TABLE "one_time_codes" ADD CONSTRAINT "one_time_codes_subject_hash_code_subjects_subject_hash_fk" FOREIGN KEY ("subject_hash") REFERENCES "public"."code_subjects"("subject_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cancel_requests" ADD CONSTRAINT "cancel_requests_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cancel_requests" ADD CONSTRAINT "cancel_requests_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dispute_reporters" ADD CONSTRAINT "dispute_reporters_dispute_id_disputes_id_fk" FOREIGN KEY ("dispute_id") REFERENCES "public"."disputes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "released_photos" ADD CONSTRAINT "released_photos_key_media_key_fk" FOREIGN KEY ("key") REFERENCES "public"."media"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "released_photos" ADD CONSTRAINT "released_photos_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_carriers" ADD CONSTRAINT "former_carriers_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pin_attempts" ADD CONSTRAINT "pin_attempts_challenge_id_pin_challenges_id_fk" FOREIGN KEY ("challenge_id") REFERENCES "public"."pin_challenges"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pin_challenges" ADD CONSTRAINT "pin_challenges_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pin_sends" ADD CONSTRAINT "pin_sends_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_target_parcel_id_parcels_id_fk" FOREIGN KEY ("target_parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "queued_sms" ADD CONSTRAINT "queued_sms_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parcels" ADD CONSTRAINT "parcels_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_keys" ADD CONSTRAINT "api_keys_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handle_reservations" ADD CONSTRAINT "handle_reservations_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_reviewer_id_reviewers_id_fk" FOREIGN KEY ("reviewer_id") REFERENCES "public"."reviewers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_attempts" ADD CONSTRAINT "password_attempts_reviewer_id_reviewers_id_fk" FOREIGN KEY ("reviewer_id") REFERENCES "public"."reviewers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_sessions" ADD CONSTRAINT "staff_sessions_reviewer_id_reviewers_id_fk" FOREIGN KEY ("reviewer_id") REFERENCES "public"."reviewers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verifications" ADD CONSTRAINT "verifications_seller_id_sellers_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."sellers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "code_subjects_updated_at_index" ON "code_subjects" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "one_time_codes_subject_hash_sent_at_index" ON "one_time_codes" USING btree ("subject_hash","sent_at");--> statement-breakpoint
CREATE INDEX "sessions_seller_id_index" ON "sessions" USING btree ("seller_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "cancel_requests_buyer_phone_reply_code_index" ON "cancel_requests" USING btree ("buyer_phone","reply_code");--> statement-breakpoint
CREATE UNIQUE INDEX "cancel_requests_open_index" ON "cancel_requests" USING btree ("parcel_id") WHERE "cancel_requests"."state" = 'awaiting_buyer';--> statement-breakpoint
CREATE INDEX "cancel_requests_parcel_id_index" ON "cancel_requests" USING btree ("parcel_id");--> statement-breakpoint
CREATE INDEX "cancel_requests_expires_at_index" ON "cancel_requests" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "disputes_open_parcel_index" ON "disputes" USING btree ("parcel_id") WHERE "disputes"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "disputes_queue_index" ON "disputes" USING btree ("opened_at") WHERE "disputes"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "released_photos_parcel_id_index" ON "released_photos" USING btree ("parcel_id");--> statement-breakpoint
CREATE INDEX "former_carriers_parcel_id_index" ON "former_carriers" USING btree ("parcel_id");--> statement-breakpoint
CREATE INDEX "pin_challenges_parcel_id_index" ON "pin_challenges" USING btree ("parcel_id");--> statement-breakpoint
CREATE UNIQUE INDEX "pin_challenges_open_index" ON "pin_challenges" USING btree ("parcel_id","purpose","recipient_phone") WHERE "pin_challenges"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "pin_challenges_active_index" ON "pin_challenges" USING btree ("sent_at") WHERE "pin_challenges"."state" in ('sending', 'sent');--> statement-breakpoint
CREATE INDEX "pin_sends_seller_id_sent_at_index" ON "pin_sends" USING btree ("seller_id","sent_at");--> statement-breakpoint
CREATE INDEX "inbound_sms_receipts_received_at_index" ON "inbound_sms_receipts" USING btree ("received_at");--> statement-breakpoint
CREATE INDEX "media_seller_id_attached_at_index" ON "media" USING btree ("seller_id","attached_at");--> statement-breakpoint
CREATE INDEX "media_parcel_id_index" ON "media" USING btree ("parcel_id");--> statement-breakpoint
CREATE INDEX "media_created_at_index" ON "media" USING btree ("created_at") WHERE "media"."attached_at" is null;--> statement-breakpoint
CREATE INDEX "notifications_seller_id_id_index" ON "notifications" USING btree ("seller_id","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("seller_id") WHERE not "notifications"."read";--> statement-breakpoint
CREATE INDEX "notifications_target_parcel_id_index" ON "notifications" USING btree ("target_parcel_id");--> statement-breakpoint
CREATE INDEX "events_parcel_id_id_index" ON "events" USING btree ("parcel_id","id");--> statement-breakpoint
CREATE INDEX "parcels_list_index" ON "parcels" USING btree ("seller_id","sequence","code","anonymized_at");--> statement-breakpoint
CREATE INDEX "parcels_status_list_index" ON "parcels" USING btree ("seller_id","status","sequence","code","anonymized_at");--> statement-breakpoint
CREATE INDEX "parcels_open_index" ON "parcels" USING btree ("seller_id","sequence") WHERE "parcels"."status" in ('registered', 'in_transit');--> statement-breakpoint
CREATE INDEX "parcels_export_index" ON "parcels" USING btree ("seller_id","created_at") WHERE "parcels"."anonymized_at" is null;--> statement-breakpoint
CREATE INDEX "parcels_buyer_phone_seller_id_index" ON "parcels" USING btree ("buyer_phone","seller_id");--> statement-breakpoint
CREATE INDEX "parcels_carrier_phone_sequence_index" ON "parcels" USING btree ("carrier_phone","sequence");--> statement-breakpoint
CREATE INDEX "parcels_previous_buyer_index" ON "parcels" USING btree ("previous_buyer_phone","sequence") WHERE "parcels"."previous_buyer_phone" is not null;--> statement-breakpoint
CREATE INDEX "parcels_pending_carrier_index" ON "parcels" USING btree ("pending_carrier_phone","sequence") WHERE "parcels"."pending_carrier_phone" is not null;--> statement-breakpoint
CREATE INDEX "subscriptions_seller_id_sequence_index" ON "subscriptions" USING btree ("seller_id","sequence");--> statement-breakpoint
CREATE INDEX "subscriptions_pending_index" ON "subscriptions" USING btree ("checked_at") WHERE "subscriptions"."state" = 'pending';--> statement-breakpoint
CREATE INDEX "contacts_seller_id_last_used_at_index" ON "contacts" USING btree ("seller_id","last_used_at");--> statement-breakpoint
CREATE INDEX "sellers_plan_expires_at_index" ON "sellers" USING btree ("plan_expires_at") WHERE "sellers"."plan" <> 'free';--> statement-breakpoint
CREATE INDEX "audit_entries_parcel_id_id_index" ON "audit_entries" USING btree ("parcel_id","id");--> statement-breakpoint
CREATE INDEX "verifications_queue_index" ON "verifications" USING btree ("submitted_at") WHERE "verifications"."reviewed_at" is null;--> statement-breakpoint
CREATE INDEX "verifications_retention_index" ON "verifications" USING btree ("reviewed_at") WHERE "verifications"."selfie_key" is not null;