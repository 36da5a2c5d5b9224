CREATE TABLE "auth_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "auth_sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"failure_count" integer NOT NULL,
	"locked_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"display_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "alert_preferences" (
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"push" boolean,
	"email" boolean,
	CONSTRAINT "alert_preferences_user_id_type_pk" PRIMARY KEY("user_id","type")
);
--> statement-breakpoint
CREATE TABLE "push_deliveries" (
	"auth_session_id" uuid NOT NULL,
	"alert_id" uuid NOT NULL,
	"alert" jsonb NOT NULL,
	"robot_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "push_deliveries_auth_session_id_alert_id_pk" PRIMARY KEY("auth_session_id","alert_id")
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL,
	"auth_session_id" uuid NOT NULL,
	CONSTRAINT "push_tokens_user_id_token_pk" PRIMARY KEY("user_id","token")
);
--> statement-breakpoint
CREATE TABLE "audit_chains" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"entry_count" integer NOT NULL,
	"newest_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"owner_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"site_ids" uuid[] NOT NULL,
	"robot_id" uuid,
	"robot_name" text,
	"actor_id" uuid,
	"actor_name" text NOT NULL,
	"change" jsonb NOT NULL,
	"previous_hash" text NOT NULL,
	"hash" text NOT NULL,
	CONSTRAINT "audit_entries_owner_id_sequence_pk" PRIMARY KEY("owner_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"robot_id" uuid PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"sent_notice" text DEFAULT 'none' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" text PRIMARY KEY NOT NULL,
	"robot_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"robot_id" uuid NOT NULL,
	"site_code" text,
	"type" text NOT NULL,
	"severity" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"triggered_at" timestamp (3) with time zone NOT NULL,
	"cleared_at" timestamp (3) with time zone,
	"lat" double precision,
	"lon" double precision,
	"geofence_version" integer,
	"seen_by_server" boolean NOT NULL,
	"seen_by_phone" boolean NOT NULL,
	"ack_by" uuid,
	"ack_by_name" text,
	"ack_at" timestamp (3) with time zone,
	"ack_note" text,
	"active" boolean GENERATED ALWAYS AS (severity <> 'info' and (cleared_at is null or (severity = 'critical' and ack_at is null))) STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "theft_modes" (
	"robot_id" uuid PRIMARY KEY NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"started_by" uuid NOT NULL,
	"started_by_name" text NOT NULL,
	"confirmed_at" timestamp (3) with time zone,
	"trail_from" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "work_sessions" (
	"robot_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"site_id" uuid,
	"site_code" text,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"area_m_2" double precision NOT NULL,
	"end_reason" text NOT NULL,
	"point_count" integer NOT NULL,
	"trace" jsonb NOT NULL,
	"overview" jsonb NOT NULL,
	"detail_levels" jsonb NOT NULL,
	CONSTRAINT "work_sessions_robot_id_id_pk" PRIMARY KEY("robot_id","id")
);
--> statement-breakpoint
CREATE TABLE "corridors" (
	"id" uuid PRIMARY KEY NOT NULL,
	"robot_id" uuid NOT NULL,
	"from_zone_id" uuid NOT NULL,
	"to_zone_id" uuid NOT NULL,
	"path" jsonb NOT NULL,
	"width_m" double precision NOT NULL,
	"author_id" uuid NOT NULL,
	"author_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "geofences" (
	"id" uuid PRIMARY KEY NOT NULL,
	"robot_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"polygons" jsonb NOT NULL,
	"source_ids" jsonb NOT NULL,
	"buffer_m" integer NOT NULL,
	"reason" text NOT NULL,
	"author_id" uuid NOT NULL,
	"author_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mapping_sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"robot_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"site_code" text NOT NULL,
	"author_id" uuid NOT NULL,
	"author_name" text NOT NULL,
	"zone_name" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL,
	"point_count" integer NOT NULL,
	"area_m_2" double precision NOT NULL,
	"points" jsonb NOT NULL,
	"polygon" jsonb NOT NULL,
	"simplified_polygon" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "zones" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" text NOT NULL,
	"pin_hash" text NOT NULL,
	"token_hash" text NOT NULL,
	"ble_auth_secret" text NOT NULL,
	"claim_version" integer DEFAULT 1 NOT NULL,
	"firmware" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "devices_serial_unique" UNIQUE("serial"),
	CONSTRAINT "devices_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "robot_configurations" (
	"robot_id" uuid PRIMARY KEY NOT NULL,
	"profiles" jsonb NOT NULL,
	"schedule" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "robot_shares" (
	"robot_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "robot_shares_robot_id_user_id_pk" PRIMARY KEY("robot_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "robots" (
	"id" uuid PRIMARY KEY NOT NULL,
	"device_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"site_id" uuid,
	"name" text NOT NULL,
	"claim_time_zone" text DEFAULT 'UTC' NOT NULL,
	"claimed_at" timestamp (3) with time zone NOT NULL,
	"removed_at" timestamp (3) with time zone,
	"params" jsonb NOT NULL,
	"map_version" integer DEFAULT 0 NOT NULL,
	"applied_map_version" integer DEFAULT 0 NOT NULL,
	"geofence_version" integer DEFAULT 0 NOT NULL,
	"outlines" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"code" text NOT NULL,
	"former_codes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"archived_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "ingest_health" (
	"id" integer PRIMARY KEY NOT NULL,
	"heartbeat_at" timestamp (3) with time zone NOT NULL,
	"recovered_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "live_states" (
	"robot_id" uuid PRIMARY KEY NOT NULL,
	"status" jsonb NOT NULL,
	"last_seen" timestamp (3) with time zone NOT NULL,
	"last_fix_at" timestamp (3) with time zone,
	"is_outside" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "telemetry_reports" (
	"device_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"robot_id" uuid,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "telemetry_reports_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp (3) with time zone NOT NULL,
	"device_at" text NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"state" text NOT NULL,
	"battery_pct" integer NOT NULL,
	"charging" boolean NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"fix_type" text NOT NULL,
	"active_profile_id" uuid,
	"faults" text[] NOT NULL,
	"geofence_version" integer NOT NULL,
	"is_outside" boolean NOT NULL,
	CONSTRAINT "telemetry_reports_device_id_id_pk" PRIMARY KEY("device_id","id")
);
--> statement-breakpoint
ALTER TABLE "auth_sessions" ADD CONSTRAINT "auth_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_preferences" ADD CONSTRAINT "alert_preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_deliveries" ADD CONSTRAINT "push_deliveries_auth_session_id_auth_sessions_id_fk" FOREIGN KEY ("auth_session_id") REFERENCES "public"."auth_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_auth_session_id_auth_sessions_id_fk" FOREIGN KEY ("auth_session_id") REFERENCES "public"."auth_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_chains" ADD CONSTRAINT "audit_chains_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_owner_id_audit_chains_owner_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."audit_chains"("owner_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_robot_id_robots_id_fk" FOREIGN KEY ("robot_id") REFERENCES "public"."robots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_robot_id_robots_id_fk" FOREIGN KEY ("robot_id") REFERENCES "public"."robots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_ack_by_users_id_fk" FOREIGN KEY ("ack_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "theft_modes" ADD CONSTRAINT "theft_modes_robot_id_robots_id_fk" FOREIGN KEY ("robot_id") REFERENCES "public"."robots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "theft_modes" ADD CONSTRAINT "theft_modes_started_by_users_id_fk" FOREIGN KEY ("started_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_sessions" ADD CONSTRAINT "work_sessions_robot_id_robots_id_fk" FOREIGN KEY ("robot_id") REFERENCES "public"."robots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_sessions" ADD CONSTRAINT "work_sessions_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corridors" ADD CONSTRAINT "corridors_robot_id_robots_id_fk" FOREIGN KEY ("robot_id") REFERENCES "public"."robots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corridors" ADD CONSTRAINT "corridors_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "geofences" ADD CONSTRAINT "geofences_robot_id_robots_id_fk" FOREIGN KEY ("robot_id") REFERENCES "public"."robots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "geofences" ADD CONSTRAINT "geofences_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mapping_sessions" ADD CONSTRAINT "mapping_sessions_robot_id_robots_id_fk" FOREIGN KEY ("robot_id") REFERENCES "public"."robots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mapping_sessions" ADD CONSTRAINT "mapping_sessions_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mapping_sessions" ADD CONSTRAINT "mapping_sessions_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "zones" ADD CONSTRAINT "zones_id_mapping_sessions_id_fk" FOREIGN KEY ("id") REFERENCES "public"."mapping_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "robot_configurations" ADD CONSTRAINT "robot_configurations_robot_id_robots_id_fk" FOREIGN KEY ("robot_id") REFERENCES "public"."robots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "robot_shares" ADD CONSTRAINT "robot_shares_robot_id_robots_id_fk" FOREIGN KEY ("robot_id") REFERENCES "public"."robots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "robot_shares" ADD CONSTRAINT "robot_shares_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "robots" ADD CONSTRAINT "robots_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "robots" ADD CONSTRAINT "robots_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "robots" ADD CONSTRAINT "robots_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_states" ADD CONSTRAINT "live_states_robot_id_robots_id_fk" FOREIGN KEY ("robot_id") REFERENCES "public"."robots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_sessions_user_id_index" ON "auth_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "audit_entries_robot_id_at_index" ON "audit_entries" USING btree ("robot_id","at");--> statement-breakpoint
CREATE UNIQUE INDEX "events_uncleared_type_unique" ON "events" USING btree ("robot_id","type") WHERE "events"."cleared_at" is null;--> statement-breakpoint
CREATE INDEX "events_robot_id_at_id_index" ON "events" USING btree ("robot_id","at","id");--> statement-breakpoint
CREATE INDEX "events_robot_id_type_at_index" ON "events" USING btree ("robot_id","type","at");--> statement-breakpoint
CREATE INDEX "events_robot_id_severity_at_index" ON "events" USING btree ("robot_id","severity","at");--> statement-breakpoint
CREATE INDEX "events_acknowledged_index" ON "events" USING btree ("robot_id","at") WHERE "events"."ack_at" is not null;--> statement-breakpoint
CREATE INDEX "events_active_index" ON "events" USING btree ("robot_id","at") WHERE active;--> statement-breakpoint
CREATE INDEX "work_sessions_robot_id_end_index" ON "work_sessions" USING btree ("robot_id","end");--> statement-breakpoint
CREATE INDEX "work_sessions_site_id_index" ON "work_sessions" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "corridors_robot_id_index" ON "corridors" USING btree ("robot_id");--> statement-breakpoint
CREATE UNIQUE INDEX "geofences_robot_id_version_index" ON "geofences" USING btree ("robot_id","version");--> statement-breakpoint
CREATE INDEX "mapping_sessions_robot_id_index" ON "mapping_sessions" USING btree ("robot_id");--> statement-breakpoint
CREATE INDEX "mapping_sessions_site_id_started_at_index" ON "mapping_sessions" USING btree ("site_id","started_at");--> statement-breakpoint
CREATE INDEX "robot_shares_user_id_index" ON "robot_shares" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "robots_linked_device_unique" ON "robots" USING btree ("device_id") WHERE "robots"."removed_at" is null;--> statement-breakpoint
CREATE INDEX "robots_device_id_removed_at_index" ON "robots" USING btree ("device_id","removed_at");--> statement-breakpoint
CREATE INDEX "robots_owner_id_index" ON "robots" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "robots_site_id_index" ON "robots" USING btree ("site_id");--> statement-breakpoint
CREATE UNIQUE INDEX "sites_owner_code_unique" ON "sites" USING btree ("owner_id","code") WHERE "sites"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "telemetry_reports_robot_id_at_sequence_index" ON "telemetry_reports" USING btree ("robot_id","at","sequence");