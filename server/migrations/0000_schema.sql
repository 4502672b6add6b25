CREATE TABLE "organizations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"regulator_license" text DEFAULT '' NOT NULL,
	"auto_approve_units" numeric(14, 2) DEFAULT 0 NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid DEFAULT current_setting('app.org_id')::uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "sessions_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid DEFAULT current_setting('app.org_id')::uuid NOT NULL,
	"display_name" text NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"role" text NOT NULL,
	"can_approve_discrepancies" boolean DEFAULT false NOT NULL,
	"location_ids" uuid[] DEFAULT '{}' NOT NULL,
	"push_token" text,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "users_email" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "discrepancies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid DEFAULT current_setting('app.org_id')::uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"audit_id" uuid,
	"transfer_id" uuid,
	"package_id" uuid NOT NULL,
	"room_id" uuid,
	"expected_qty" numeric(14, 2) NOT NULL,
	"counted_qty" numeric(14, 2) NOT NULL,
	"counted_by" text NOT NULL,
	"counted_by_name" text NOT NULL,
	"counted_at" timestamp(3) with time zone NOT NULL,
	"audit_line_id" text,
	"delta" numeric(14, 2) NOT NULL,
	"reason" text NOT NULL,
	"note" text NOT NULL,
	"unit_cost" numeric(14, 4),
	"created_at" timestamp(3) with time zone NOT NULL,
	"status" text NOT NULL,
	"decided_by" text,
	"decided_by_name" text,
	"decided_at" timestamp(3) with time zone,
	"push_status" text DEFAULT 'none' NOT NULL,
	"push_error" text,
	"pushed_at" timestamp(3) with time zone,
	"push_closed_at" timestamp(3) with time zone,
	"pushed_to_stand_in" boolean DEFAULT false NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "submitted_counts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid DEFAULT current_setting('app.org_id')::uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"audit_id" uuid,
	"transfer_id" uuid,
	"package_id" uuid NOT NULL,
	"room_id" uuid,
	"expected_qty" numeric(14, 2) NOT NULL,
	"counted_qty" numeric(14, 2) NOT NULL,
	"counted_by" text NOT NULL,
	"counted_by_name" text NOT NULL,
	"counted_at" timestamp(3) with time zone NOT NULL,
	"raw_qty" numeric(14, 2) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid DEFAULT current_setting('app.org_id')::uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"room_id" uuid,
	"created_by" text NOT NULL,
	"created_by_name" text NOT NULL,
	"status" text NOT NULL,
	"started_at" timestamp(3) with time zone NOT NULL,
	"finished_at" timestamp(3) with time zone,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "count_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid DEFAULT current_setting('app.org_id')::uuid NOT NULL,
	"audit_id" uuid NOT NULL,
	"code" text NOT NULL,
	"quantity" numeric(14, 2),
	"counted_at" timestamp(3) with time zone NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "locations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid DEFAULT current_setting('app.org_id')::uuid NOT NULL,
	"name" text NOT NULL,
	"license_number" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"time_zone" text NOT NULL,
	"count_every_days" integer DEFAULT 30 NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "packages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid DEFAULT current_setting('app.org_id')::uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"room_id" uuid,
	"product_id" uuid NOT NULL,
	"tag" text NOT NULL,
	"quantity" numeric(14, 2) NOT NULL,
	"status" text NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"version" bigint NOT NULL,
	"unit_cost" numeric(14, 4),
	"regulator_unit" text,
	"source_tags" text[] DEFAULT '{}' NOT NULL,
	"also_in_room_ids" uuid[] DEFAULT '{}' NOT NULL,
	"tare" numeric(14, 2),
	"last_counted_at" timestamp(3) with time zone,
	"parent_id" uuid,
	"provisional_tag" boolean DEFAULT false NOT NULL,
	"checkpoint_at" timestamp(3) with time zone,
	CONSTRAINT "packages_not_negative" CHECK ("packages"."quantity" >= 0),
	CONSTRAINT "packages_status" CHECK ("packages"."status" = case when "packages"."room_id" is null then 'inTransit' when "packages"."quantity" = 0 then 'depleted' else 'active' end)
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid DEFAULT current_setting('app.org_id')::uuid NOT NULL,
	"sku" text NOT NULL,
	"name" text NOT NULL,
	"unit_of_measure" text NOT NULL,
	"category" text NOT NULL,
	"barcodes" text[] DEFAULT '{}' NOT NULL,
	"unit_cost" numeric(14, 4)
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid DEFAULT current_setting('app.org_id')::uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"name" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" bigint PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "ledger_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"org_id" uuid DEFAULT current_setting('app.org_id')::uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"package_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"change" numeric(14, 2) NOT NULL,
	"balance" numeric(14, 2) NOT NULL,
	"room_id" uuid,
	"status" text NOT NULL,
	"from_room_id" uuid,
	"actor_id" text NOT NULL,
	"actor_name" text NOT NULL,
	"cause_id" text,
	"note" text NOT NULL,
	"occurred_at" timestamp(3) with time zone NOT NULL,
	"recorded_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "package_departures" (
	"org_id" uuid DEFAULT current_setting('app.org_id')::uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"package_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "package_departures_location_id_package_id_pk" PRIMARY KEY("location_id","package_id")
);
--> statement-breakpoint
CREATE TABLE "room_moves" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid DEFAULT current_setting('app.org_id')::uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"package_ids" uuid[] NOT NULL,
	"from_room_id" uuid NOT NULL,
	"to_room_id" uuid NOT NULL,
	"by" text NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transfers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid DEFAULT current_setting('app.org_id')::uuid NOT NULL,
	"from_location_id" uuid NOT NULL,
	"from_location_name" text NOT NULL,
	"to_location_id" uuid NOT NULL,
	"to_location_name" text NOT NULL,
	"lines" jsonb NOT NULL,
	"status" text NOT NULL,
	"note" text NOT NULL,
	"manifest_number" text NOT NULL,
	"created_by" text NOT NULL,
	"created_by_name" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"sent_at" timestamp(3) with time zone,
	"received_at" timestamp(3) with time zone,
	"version" integer NOT NULL,
	"from_version" bigint NOT NULL,
	"to_version" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locations" ADD CONSTRAINT "locations_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "packages" ADD CONSTRAINT "packages_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "packages" ADD CONSTRAINT "packages_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_moves" ADD CONSTRAINT "room_moves_from_room_id_rooms_id_fk" FOREIGN KEY ("from_room_id") REFERENCES "public"."rooms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_moves" ADD CONSTRAINT "room_moves_to_room_id_rooms_id_fk" FOREIGN KEY ("to_room_id") REFERENCES "public"."rooms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_from_location_id_locations_id_fk" FOREIGN KEY ("from_location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_to_location_id_locations_id_fk" FOREIGN KEY ("to_location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_org" ON "users" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "discrepancies_location" ON "discrepancies" USING btree ("location_id");--> statement-breakpoint
CREATE INDEX "discrepancies_package" ON "discrepancies" USING btree ("package_id");--> statement-breakpoint
CREATE INDEX "submitted_counts_package" ON "submitted_counts" USING btree ("package_id");--> statement-breakpoint
CREATE INDEX "submitted_counts_audit" ON "submitted_counts" USING btree ("audit_id");--> statement-breakpoint
CREATE INDEX "audits_location" ON "audits" USING btree ("location_id");--> statement-breakpoint
CREATE INDEX "count_entries_audit" ON "count_entries" USING btree ("audit_id","version");--> statement-breakpoint
CREATE UNIQUE INDEX "locations_name" ON "locations" USING btree ("org_id",lower("name"));--> statement-breakpoint
CREATE UNIQUE INDEX "packages_tag" ON "packages" USING btree ("tag","org_id");--> statement-breakpoint
CREATE INDEX "packages_location" ON "packages" USING btree ("location_id");--> statement-breakpoint
CREATE INDEX "packages_product" ON "packages" USING btree ("product_id");--> statement-breakpoint
CREATE INDEX "products_org" ON "products" USING btree ("org_id");--> statement-breakpoint
CREATE UNIQUE INDEX "products_sku" ON "products" USING btree ("org_id",upper("sku")) WHERE "products"."sku" <> '';--> statement-breakpoint
CREATE UNIQUE INDEX "rooms_name" ON "rooms" USING btree ("location_id",lower("name"));--> statement-breakpoint
CREATE INDEX "ledger_entries_package" ON "ledger_entries" USING btree ("package_id");--> statement-breakpoint
CREATE INDEX "ledger_entries_time" ON "ledger_entries" USING btree ("location_id","occurred_at");--> statement-breakpoint
CREATE INDEX "room_moves_location" ON "room_moves" USING btree ("location_id","version");--> statement-breakpoint
CREATE INDEX "transfers_from" ON "transfers" USING btree ("from_location_id");--> statement-breakpoint
CREATE INDEX "transfers_to" ON "transfers" USING btree ("to_location_id");