CREATE SEQUENCE "public"."label_serial_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "accounting_connections" (
	"business_id" uuid PRIMARY KEY NOT NULL,
	"url" text NOT NULL,
	"signing_secret" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "accounting_syncs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"event_type" text NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp (3) with time zone NOT NULL,
	"last_attempt_at" timestamp (3) with time zone,
	"last_error" text
);
--> statement-breakpoint
CREATE TABLE "accounting_totals" (
	"business_id" uuid PRIMARY KEY NOT NULL,
	"synced_count" integer NOT NULL,
	"last_synced_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "businesses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"time_zone" text NOT NULL,
	"premium_until" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"user_id" uuid,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"roles" text[] NOT NULL,
	"status" text NOT NULL,
	"approval_limit_cents" bigint,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "members_businessId_id_unique" UNIQUE("business_id","id"),
	CONSTRAINT "members_businessId_email_unique" UNIQUE("business_id","email")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ups" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"business_name" text NOT NULL,
	"business_type" text NOT NULL,
	"time_zone" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "addresses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"label" text NOT NULL,
	"lines" text NOT NULL,
	"city" text NOT NULL,
	"postal_code" text NOT NULL,
	"region_code" text NOT NULL,
	"contact_name" text,
	"contact_phone" text,
	"delivery_instructions" text,
	"consolidated_weekday" text DEFAULT 'monday' NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"archived_at" timestamp (3) with time zone,
	CONSTRAINT "addresses_businessId_id_unique" UNIQUE("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "session_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"predecessor_id" uuid,
	"access_token_hash" text NOT NULL,
	"access_expires_at" timestamp (3) with time zone NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"is_superseded" boolean DEFAULT false NOT NULL,
	CONSTRAINT "session_tokens_accessTokenHash_unique" UNIQUE("access_token_hash"),
	CONSTRAINT "session_tokens_refreshTokenHash_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cart_lines" (
	"member_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"quantity" integer NOT NULL,
	"unit_price_cents" bigint NOT NULL,
	"position" bigserial NOT NULL,
	CONSTRAINT "cart_lines_member_id_product_id_pk" PRIMARY KEY("member_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "carts" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"address_id" uuid,
	"notices" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"product_count" integer DEFAULT 0 NOT NULL,
	"image_id" text
);
--> statement-breakpoint
CREATE TABLE "images" (
	"id" text PRIMARY KEY NOT NULL,
	"tile" "bytea" NOT NULL,
	"detail" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sku" text NOT NULL,
	"title" text NOT NULL,
	"brand" text,
	"category_id" uuid NOT NULL,
	"description" text,
	"unit_label" text,
	"gtin" text,
	"image_ids" text[] DEFAULT '{}' NOT NULL,
	"base_price_cents" bigint NOT NULL,
	"price_tiers" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"stock" integer DEFAULT 0 NOT NULL,
	"tax_exempt_eligible" boolean DEFAULT false NOT NULL,
	"requires_credential" text,
	"is_active" boolean DEFAULT true NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"rating_star_sum" integer DEFAULT 0 NOT NULL,
	"rating_rank" integer GENERATED ALWAYS AS (-(round(10.0 * rating_star_sum / greatest(rating_count, 1))::integer * 10000000 + rating_count)) STORED NOT NULL,
	CONSTRAINT "products_sku_unique" UNIQUE("sku"),
	CONSTRAINT "products_stock_check" CHECK ("products"."stock" >= 0)
);
--> statement-breakpoint
CREATE TABLE "cost_centres" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"name" text NOT NULL,
	"monthly_budget_cents" bigint,
	"archived_at" timestamp (3) with time zone,
	CONSTRAINT "cost_centres_businessId_id_unique" UNIQUE("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "cover_words" (
	"signature" bigint NOT NULL,
	"word" integer NOT NULL,
	"cover_id" integer NOT NULL,
	"packed_keypoint" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "covers" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "covers_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"image_id" text NOT NULL,
	"features" "bytea" NOT NULL,
	CONSTRAINT "covers_imageId_unique" UNIQUE("image_id")
);
--> statement-breakpoint
CREATE TABLE "credentials" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"type" text NOT NULL,
	"status" text NOT NULL,
	"expires_at" date,
	"sequence_number" bigserial NOT NULL,
	"document_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"content_type" text NOT NULL,
	"rejection_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"reviewed_at" timestamp (3) with time zone,
	CONSTRAINT "credentials_documentId_unique" UNIQUE("document_id")
);
--> statement-breakpoint
CREATE TABLE "private_documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tax_exemptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"region_code" text NOT NULL,
	"status" text NOT NULL,
	"expires_at" date NOT NULL,
	"sequence_number" bigserial NOT NULL,
	"document_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"content_type" text NOT NULL,
	"rejection_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"reviewed_at" timestamp (3) with time zone,
	CONSTRAINT "tax_exemptions_documentId_unique" UNIQUE("document_id"),
	CONSTRAINT "tax_exemptions_businessId_id_unique" UNIQUE("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "credit_note_lines" (
	"business_id" uuid NOT NULL,
	"credit_note_id" uuid NOT NULL,
	"order_line_id" uuid NOT NULL,
	"quantity" integer NOT NULL,
	"subtotal_cents" bigint NOT NULL,
	"tax_cents" bigint NOT NULL,
	CONSTRAINT "credit_note_lines_credit_note_id_order_line_id_pk" PRIMARY KEY("credit_note_id","order_line_id")
);
--> statement-breakpoint
CREATE TABLE "credit_notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"number" text NOT NULL,
	"seller" jsonb NOT NULL,
	"reason" text NOT NULL,
	"idempotency_key" text,
	"subtotal_cents" bigint NOT NULL,
	"tax_cents" bigint NOT NULL,
	"total_cents" bigint NOT NULL,
	"issue_date" date NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "credit_notes_number_unique" UNIQUE("number"),
	CONSTRAINT "credit_notes_businessId_id_unique" UNIQUE("business_id","id"),
	CONSTRAINT "credit_notes_orderId_idempotencyKey_unique" UNIQUE("order_id","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "document_counters" (
	"series" text PRIMARY KEY NOT NULL,
	"last_number" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "document_pdfs" (
	"document_number" text PRIMARY KEY NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"number" text NOT NULL,
	"seller" jsonb NOT NULL,
	"issue_date" date NOT NULL,
	"due_date" date NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invoices_orderId_unique" UNIQUE("order_id"),
	CONSTRAINT "invoices_number_unique" UNIQUE("number")
);
--> statement-breakpoint
CREATE TABLE "item_lists" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid,
	"owner_id" uuid,
	"name" text NOT NULL,
	"description" text,
	"shared" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "item_lists_owner_check" CHECK (("item_lists"."business_id" is null) = ("item_lists"."owner_id" is null))
);
--> statement-breakpoint
CREATE TABLE "list_items" (
	"list_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"quantity" integer NOT NULL,
	"position" bigserial NOT NULL,
	CONSTRAINT "list_items_list_id_product_id_pk" PRIMARY KEY("list_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"store" text NOT NULL,
	"subscription_id" text NOT NULL,
	"is_test" boolean NOT NULL,
	"state" text NOT NULL,
	"is_auto_renewing" boolean NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"entitled_until" timestamp (3) with time zone,
	"next_check_at" timestamp (3) with time zone,
	CONSTRAINT "subscriptions_store_subscriptionId_unique" UNIQUE("store","subscription_id")
);
--> statement-breakpoint
CREATE TABLE "push_devices" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"platform" text NOT NULL,
	"token" text NOT NULL,
	"is_approvals_enabled" boolean NOT NULL,
	"is_shipments_enabled" boolean NOT NULL,
	CONSTRAINT "push_devices_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"product_id" uuid NOT NULL,
	"discount_pct" integer NOT NULL,
	"region_code" text NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "order_events" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"actor_id" uuid,
	"actor_name" text,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "order_lines" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"product_id" uuid NOT NULL,
	"sku" text NOT NULL,
	"title" text NOT NULL,
	"unit_label" text,
	"image_url" text,
	"category_id" uuid NOT NULL,
	"category" text NOT NULL,
	"quantity" integer NOT NULL,
	"base_price_cents" bigint NOT NULL,
	"unit_price_cents" bigint NOT NULL,
	"tax_cents" bigint NOT NULL,
	"is_tax_exempt" boolean NOT NULL,
	"received_qty" integer DEFAULT 0 NOT NULL,
	"credited_qty" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "order_lines_orderId_position_unique" UNIQUE("order_id","position"),
	CONSTRAINT "order_lines_quantity_check" CHECK ("order_lines"."received_qty" + "order_lines"."credited_qty" <= "order_lines"."quantity")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "orders_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1001 CACHE 1),
	"business_id" uuid NOT NULL,
	"business_name" text NOT NULL,
	"buyer_id" uuid NOT NULL,
	"buyer_name" text NOT NULL,
	"idempotency_key" text NOT NULL,
	"status" text NOT NULL,
	"address_id" uuid NOT NULL,
	"address" jsonb NOT NULL,
	"delivery_pref" text NOT NULL,
	"estimated_delivery_date" date NOT NULL,
	"cost_centre_id" uuid,
	"cost_centre" text,
	"purchase_order_number" text,
	"line_count" integer NOT NULL,
	"image_urls" jsonb NOT NULL,
	"currency" text NOT NULL,
	"subtotal_cents" bigint NOT NULL,
	"savings_cents" bigint NOT NULL,
	"tax_rate_ppm" integer NOT NULL,
	"tax_cents" bigint NOT NULL,
	"total_cents" bigint NOT NULL,
	"refunded_cents" bigint DEFAULT 0 NOT NULL,
	"tax_exemption_id" uuid,
	"payment_method_id" uuid NOT NULL,
	"payment_kind" text NOT NULL,
	"approval_reasons" jsonb NOT NULL,
	"routed_approver_ids" uuid[],
	"approver_id" uuid,
	"approver_name" text,
	"approval_note" text,
	"expires_at" timestamp (3) with time zone,
	"reminder_count" integer DEFAULT 0 NOT NULL,
	"fulfilment_stages" text[] DEFAULT '{"to_ship"}' NOT NULL,
	"synced_to_accounting" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"placed_at" timestamp (3) with time zone,
	CONSTRAINT "orders_sequenceNumber_unique" UNIQUE("sequence_number"),
	CONSTRAINT "orders_businessId_id_unique" UNIQUE("business_id","id"),
	CONSTRAINT "orders_buyerId_idempotencyKey_unique" UNIQUE("buyer_id","idempotency_key"),
	CONSTRAINT "orders_refunded_cents_check" CHECK ("orders"."refunded_cents" between 0 and "orders"."total_cents")
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"payment_method_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount_cents" bigint NOT NULL,
	"payment_ref" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payment_methods" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"credit_limit_cents" bigint DEFAULT 0 NOT NULL,
	"balance_cents" bigint DEFAULT 0 NOT NULL,
	"held_cents" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "payment_methods_businessId_id_unique" UNIQUE("business_id","id"),
	CONSTRAINT "payment_methods_businessId_kind_unique" UNIQUE("business_id","kind"),
	CONSTRAINT "payment_methods_held_cents_check" CHECK ("payment_methods"."held_cents" >= 0)
);
--> statement-breakpoint
CREATE TABLE "approval_rules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"threshold_amount_cents" bigint NOT NULL,
	"approver_ids" uuid[] NOT NULL,
	CONSTRAINT "approval_rules_businessId_thresholdAmountCents_unique" UNIQUE("business_id","threshold_amount_cents")
);
--> statement-breakpoint
CREATE TABLE "policies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"category_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"reason" text,
	"preferred_product_ids" uuid[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "policies_businessId_categoryId_unique" UNIQUE("business_id","category_id")
);
--> statement-breakpoint
CREATE TABLE "receipt_lines" (
	"business_id" uuid NOT NULL,
	"receipt_id" uuid NOT NULL,
	"order_line_id" uuid NOT NULL,
	"qty" integer NOT NULL,
	"missing_qty" integer NOT NULL,
	"damaged_qty" integer NOT NULL,
	"extra_qty" integer NOT NULL,
	CONSTRAINT "receipt_lines_receipt_id_order_line_id_pk" PRIMARY KEY("receipt_id","order_line_id")
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"shipment_id" uuid NOT NULL,
	"received_by" uuid NOT NULL,
	"received_by_name" text NOT NULL,
	"idempotency_key" text NOT NULL,
	"scanned_code" text NOT NULL,
	"note" text,
	"scanned_at" timestamp (3) with time zone NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "receipts_businessId_id_unique" UNIQUE("business_id","id"),
	CONSTRAINT "receipts_receivedBy_idempotencyKey_unique" UNIQUE("received_by","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "review_photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"review_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"tile" "bytea" NOT NULL,
	"detail" "bytea" NOT NULL,
	CONSTRAINT "review_photos_reviewId_position_unique" UNIQUE("review_id","position")
);
--> statement-breakpoint
CREATE TABLE "review_reports" (
	"review_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"reason" text NOT NULL,
	CONSTRAINT "review_reports_review_id_member_id_pk" PRIMARY KEY("review_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"product_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"stars" integer NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"reported_at" timestamp (3) with time zone,
	"hidden_at" timestamp (3) with time zone,
	CONSTRAINT "reviews_memberId_productId_unique" UNIQUE("member_id","product_id"),
	CONSTRAINT "reviews_stars_check" CHECK ("reviews"."stars" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "search_documents" (
	"product_id" uuid PRIMARY KEY NOT NULL,
	"category_id" uuid NOT NULL,
	"base_price_cents" integer NOT NULL,
	"title_term_count" smallint NOT NULL,
	"lexemes" "tsvector" NOT NULL,
	"segment" integer GENERATED ALWAYS AS (width_bucket(get_byte(uuid_send(product_id), 0), array[8, 64])) STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_terms" (
	"term" text PRIMARY KEY NOT NULL,
	"word" text NOT NULL,
	"product_count" integer NOT NULL,
	"category_product_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shipment_lines" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"shipment_id" uuid NOT NULL,
	"order_line_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"quantity" integer NOT NULL,
	"received_qty" integer DEFAULT 0 NOT NULL,
	"credited_qty" integer DEFAULT 0 NOT NULL,
	"open_qty" integer GENERATED ALWAYS AS (quantity - received_qty - credited_qty) STORED NOT NULL,
	CONSTRAINT "shipment_lines_shipmentId_orderLineId_unique" UNIQUE("shipment_id","order_line_id"),
	CONSTRAINT "shipment_lines_open_qty_check" CHECK ("shipment_lines"."open_qty" >= 0)
);
--> statement-breakpoint
CREATE TABLE "shipments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"package_number" integer NOT NULL,
	"idempotency_key" text,
	"carrier" text NOT NULL,
	"tracking_code" text NOT NULL,
	"tracking_url" text,
	"label_barcode" text NOT NULL,
	"status" text NOT NULL,
	"estimated_delivery_date" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"delivered_at" timestamp (3) with time zone,
	CONSTRAINT "shipments_labelBarcode_unique" UNIQUE("label_barcode"),
	CONSTRAINT "shipments_businessId_id_unique" UNIQUE("business_id","id"),
	CONSTRAINT "shipments_orderId_packageNumber_unique" UNIQUE("order_id","package_number")
);
--> statement-breakpoint
CREATE TABLE "daily_spend" (
	"business_id" uuid NOT NULL,
	"dimension" text NOT NULL,
	"date" date NOT NULL,
	"key_id" uuid NOT NULL,
	"total_cents" bigint NOT NULL,
	"savings_cents" bigint NOT NULL,
	CONSTRAINT "daily_spend_business_id_dimension_date_key_id_pk" PRIMARY KEY("business_id","dimension","date","key_id")
);
--> statement-breakpoint
CREATE TABLE "tax_rates" (
	"region_code" text PRIMARY KEY NOT NULL,
	"region_name" text NOT NULL,
	"rate_ppm" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"inviter_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invites_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
ALTER TABLE "accounting_connections" ADD CONSTRAINT "accounting_connections_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounting_syncs" ADD CONSTRAINT "accounting_syncs_order_id_fk" FOREIGN KEY ("business_id","order_id") REFERENCES "public"."orders"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounting_totals" ADD CONSTRAINT "accounting_totals_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "addresses" ADD CONSTRAINT "addresses_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_tokens" ADD CONSTRAINT "session_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cart_lines" ADD CONSTRAINT "cart_lines_member_id_carts_member_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."carts"("member_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cart_lines" ADD CONSTRAINT "cart_lines_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "carts" ADD CONSTRAINT "carts_member_id_fk" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "carts" ADD CONSTRAINT "carts_address_id_fk" FOREIGN KEY ("business_id","address_id") REFERENCES "public"."addresses"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cost_centres" ADD CONSTRAINT "cost_centres_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "covers" ADD CONSTRAINT "covers_image_id_images_id_fk" FOREIGN KEY ("image_id") REFERENCES "public"."images"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_document_id_private_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."private_documents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_member_id_fk" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tax_exemptions" ADD CONSTRAINT "tax_exemptions_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tax_exemptions" ADD CONSTRAINT "tax_exemptions_document_id_private_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."private_documents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credit_note_lines" ADD CONSTRAINT "credit_note_lines_order_line_id_order_lines_id_fk" FOREIGN KEY ("order_line_id") REFERENCES "public"."order_lines"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credit_note_lines" ADD CONSTRAINT "credit_note_lines_credit_note_id_fk" FOREIGN KEY ("business_id","credit_note_id") REFERENCES "public"."credit_notes"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credit_notes" ADD CONSTRAINT "credit_notes_order_id_fk" FOREIGN KEY ("business_id","order_id") REFERENCES "public"."orders"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_order_id_fk" FOREIGN KEY ("business_id","order_id") REFERENCES "public"."orders"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_lists" ADD CONSTRAINT "item_lists_owner_id_fk" FOREIGN KEY ("business_id","owner_id") REFERENCES "public"."members"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "list_items" ADD CONSTRAINT "list_items_list_id_item_lists_id_fk" FOREIGN KEY ("list_id") REFERENCES "public"."item_lists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "list_items" ADD CONSTRAINT "list_items_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_order_id_fk" FOREIGN KEY ("business_id","order_id") REFERENCES "public"."orders"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_order_id_fk" FOREIGN KEY ("business_id","order_id") REFERENCES "public"."orders"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_buyer_id_fk" FOREIGN KEY ("business_id","buyer_id") REFERENCES "public"."members"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_approver_id_fk" FOREIGN KEY ("business_id","approver_id") REFERENCES "public"."members"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_address_id_fk" FOREIGN KEY ("business_id","address_id") REFERENCES "public"."addresses"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_cost_centre_id_fk" FOREIGN KEY ("business_id","cost_centre_id") REFERENCES "public"."cost_centres"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_tax_exemption_id_fk" FOREIGN KEY ("business_id","tax_exemption_id") REFERENCES "public"."tax_exemptions"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_payment_method_id_fk" FOREIGN KEY ("business_id","payment_method_id") REFERENCES "public"."payment_methods"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_payment_method_id_fk" FOREIGN KEY ("business_id","payment_method_id") REFERENCES "public"."payment_methods"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_methods" ADD CONSTRAINT "payment_methods_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approval_rules" ADD CONSTRAINT "approval_rules_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "policies" ADD CONSTRAINT "policies_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "policies" ADD CONSTRAINT "policies_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_lines" ADD CONSTRAINT "receipt_lines_order_line_id_order_lines_id_fk" FOREIGN KEY ("order_line_id") REFERENCES "public"."order_lines"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_lines" ADD CONSTRAINT "receipt_lines_receipt_id_fk" FOREIGN KEY ("business_id","receipt_id") REFERENCES "public"."receipts"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_shipment_id_fk" FOREIGN KEY ("business_id","shipment_id") REFERENCES "public"."shipments"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_received_by_fk" FOREIGN KEY ("business_id","received_by") REFERENCES "public"."members"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_photos" ADD CONSTRAINT "review_photos_review_id_reviews_id_fk" FOREIGN KEY ("review_id") REFERENCES "public"."reviews"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_reports" ADD CONSTRAINT "review_reports_review_id_reviews_id_fk" FOREIGN KEY ("review_id") REFERENCES "public"."reviews"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_reports" ADD CONSTRAINT "review_reports_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipment_lines" ADD CONSTRAINT "shipment_lines_order_line_id_order_lines_id_fk" FOREIGN KEY ("order_line_id") REFERENCES "public"."order_lines"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipment_lines" ADD CONSTRAINT "shipment_lines_shipment_id_fk" FOREIGN KEY ("business_id","shipment_id") REFERENCES "public"."shipments"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipments" ADD CONSTRAINT "shipments_order_id_fk" FOREIGN KEY ("business_id","order_id") REFERENCES "public"."orders"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_spend" ADD CONSTRAINT "daily_spend_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_inviter_id_members_id_fk" FOREIGN KEY ("inviter_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "accounting_syncs_business_id_status_last_attempt_at_index" ON "accounting_syncs" USING btree ("business_id","status","last_attempt_at");--> statement-breakpoint
CREATE INDEX "accounting_syncs_business_id_next_attempt_at_index" ON "accounting_syncs" USING btree ("business_id","next_attempt_at") WHERE "accounting_syncs"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "members_user_id_index" ON "members" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_active_user_id_index" ON "members" USING btree ("user_id") WHERE "members"."status" = 'active';--> statement-breakpoint
CREATE INDEX "password_resets_user_id_index" ON "password_resets" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "password_resets_expires_at_index" ON "password_resets" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_ups_email_index" ON "sign_ups" USING btree ("email");--> statement-breakpoint
CREATE INDEX "sign_ups_expires_at_index" ON "sign_ups" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "session_tokens_session_id_index" ON "session_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "session_tokens_access_expires_at_index" ON "session_tokens" USING btree ("access_expires_at");--> statement-breakpoint
CREATE INDEX "sessions_member_id_index" ON "sessions" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "categories_name_index" ON "categories" USING btree (lower("name"));--> statement-breakpoint
CREATE INDEX "products_gtin_index" ON "products" USING btree ("gtin") WHERE "products"."gtin" is not null;--> statement-breakpoint
CREATE INDEX "products_requires_credential_index" ON "products" USING btree ("requires_credential") WHERE "products"."requires_credential" is not null;--> statement-breakpoint
CREATE INDEX "products_sku_key_index" ON "products" USING btree ((regexp_replace(upper("sku"), '[[:space:][:punct:]]', '', 'g')) collate "C");--> statement-breakpoint
CREATE INDEX "products_base_price_cents_sku_index" ON "products" USING btree ("base_price_cents","sku");--> statement-breakpoint
CREATE INDEX "products_rating_rank_sku_index" ON "products" USING btree ("rating_rank","sku");--> statement-breakpoint
CREATE INDEX "products_category_id_base_price_cents_sku_index" ON "products" USING btree ("category_id","base_price_cents","sku");--> statement-breakpoint
CREATE INDEX "products_category_id_rating_rank_sku_index" ON "products" USING btree ("category_id","rating_rank","sku");--> statement-breakpoint
CREATE INDEX "products_image_ids_index" ON "products" USING gin ("image_ids") WHERE "products"."image_ids" <> '{}';--> statement-breakpoint
CREATE UNIQUE INDEX "cost_centres_name_index" ON "cost_centres" USING btree ("business_id",lower("name")) WHERE "cost_centres"."archived_at" is null;--> statement-breakpoint
CREATE INDEX "cover_words_index" ON "cover_words" USING btree ("word","cover_id","signature","packed_keypoint");--> statement-breakpoint
CREATE UNIQUE INDEX "credentials_member_id_type_index" ON "credentials" USING btree ("member_id","type") WHERE "credentials"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "credentials_member_id_index" ON "credentials" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "credentials_business_id_sequence_number_index" ON "credentials" USING btree ("business_id","sequence_number");--> statement-breakpoint
CREATE INDEX "credentials_status_sequence_number_index" ON "credentials" USING btree ("status","sequence_number");--> statement-breakpoint
CREATE UNIQUE INDEX "tax_exemptions_business_id_region_code_index" ON "tax_exemptions" USING btree ("business_id","region_code") WHERE "tax_exemptions"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "tax_exemptions_status_sequence_number_index" ON "tax_exemptions" USING btree ("status","sequence_number");--> statement-breakpoint
CREATE INDEX "credit_note_lines_order_line_id_index" ON "credit_note_lines" USING btree ("order_line_id");--> statement-breakpoint
CREATE INDEX "credit_notes_business_id_issued_at_index" ON "credit_notes" USING btree ("business_id","issued_at");--> statement-breakpoint
CREATE INDEX "item_lists_business_id_created_at_id_index" ON "item_lists" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "item_lists_owner_id_index" ON "item_lists" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "list_items_list_id_position_index" ON "list_items" USING btree ("list_id","position");--> statement-breakpoint
CREATE INDEX "subscriptions_business_id_index" ON "subscriptions" USING btree ("business_id");--> statement-breakpoint
CREATE INDEX "subscriptions_next_check_at_index" ON "subscriptions" USING btree ("next_check_at");--> statement-breakpoint
CREATE INDEX "offers_product_id_index" ON "offers" USING btree ("product_id");--> statement-breakpoint
CREATE INDEX "offers_region_code_ends_at_id_index" ON "offers" USING btree ("region_code","ends_at","id");--> statement-breakpoint
CREATE INDEX "offers_ends_at_id_index" ON "offers" USING btree ("ends_at","id");--> statement-breakpoint
CREATE INDEX "order_events_order_id_index" ON "order_events" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "order_lines_business_id_product_id_index" ON "order_lines" USING btree ("business_id","product_id");--> statement-breakpoint
CREATE INDEX "orders_business_id_sequence_number_index" ON "orders" USING btree ("business_id","sequence_number");--> statement-breakpoint
CREATE INDEX "orders_business_id_status_sequence_number_index" ON "orders" USING btree ("business_id","status","sequence_number");--> statement-breakpoint
CREATE INDEX "orders_business_id_placed_at_index" ON "orders" USING btree ("business_id","placed_at");--> statement-breakpoint
CREATE INDEX "orders_buyer_id_sequence_number_index" ON "orders" USING btree ("buyer_id","sequence_number");--> statement-breakpoint
CREATE INDEX "orders_pending_index" ON "orders" USING btree ("expires_at") WHERE "orders"."status" = 'pending_approval';--> statement-breakpoint
CREATE INDEX "orders_to_ship_index" ON "orders" USING btree ("sequence_number") WHERE status in ('placed', 'shipped', 'partially_received') and fulfilment_stages @> '{to_ship}';--> statement-breakpoint
CREATE INDEX "orders_in_transit_index" ON "orders" USING btree ("sequence_number") WHERE status in ('placed', 'shipped', 'partially_received') and fulfilment_stages @> '{in_transit}';--> statement-breakpoint
CREATE INDEX "orders_short_index" ON "orders" USING btree ("sequence_number") WHERE status in ('placed', 'shipped', 'partially_received') and fulfilment_stages @> '{short}';--> statement-breakpoint
CREATE INDEX "orders_business_id_cost_centre_id_placed_at_index" ON "orders" USING btree ("business_id","cost_centre_id","placed_at");--> statement-breakpoint
CREATE INDEX "orders_routed_index" ON "orders" USING btree ("business_id","sequence_number") WHERE "orders"."routed_approver_ids" is not null;--> statement-breakpoint
CREATE INDEX "orders_routed_approver_ids_index" ON "orders" USING gin ("routed_approver_ids") WHERE "orders"."routed_approver_ids" is not null;--> statement-breakpoint
CREATE INDEX "ledger_entries_business_id_id_index" ON "ledger_entries" USING btree ("business_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_entries_business_id_payment_ref_kind_index" ON "ledger_entries" USING btree ("business_id","payment_ref","kind") WHERE "ledger_entries"."kind" <> 'refund';--> statement-breakpoint
CREATE INDEX "receipt_lines_order_line_id_index" ON "receipt_lines" USING btree ("order_line_id");--> statement-breakpoint
CREATE INDEX "receipts_shipment_id_index" ON "receipts" USING btree ("shipment_id");--> statement-breakpoint
CREATE INDEX "review_reports_member_id_index" ON "review_reports" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "reviews_product_id_created_at_id_index" ON "reviews" USING btree ("product_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reviews_reported_at_id_index" ON "reviews" USING btree ("reported_at","id") WHERE "reviews"."reported_at" is not null;--> statement-breakpoint
CREATE INDEX "search_documents_segment_0_index" ON "search_documents" USING gin ("lexemes") WHERE segment = 0;--> statement-breakpoint
CREATE INDEX "search_documents_segment_1_index" ON "search_documents" USING gin ("lexemes") WHERE segment = 1;--> statement-breakpoint
CREATE INDEX "search_documents_segment_2_index" ON "search_documents" USING gin ("lexemes") WHERE segment = 2;--> statement-breakpoint
CREATE INDEX "search_documents_base_price_cents_index" ON "search_documents" USING btree ("base_price_cents");--> statement-breakpoint
CREATE INDEX "search_terms_term_index" ON "search_terms" USING gin ("term" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "search_terms_word_index" ON "search_terms" USING btree ("word" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "shipment_lines_order_line_id_index" ON "shipment_lines" USING btree ("order_line_id");--> statement-breakpoint
CREATE INDEX "shipment_lines_business_id_product_id_id_index" ON "shipment_lines" USING btree ("business_id","product_id","id");--> statement-breakpoint
CREATE INDEX "shipment_lines_open_index" ON "shipment_lines" USING btree ("business_id","product_id") WHERE "shipment_lines"."open_qty" > 0;--> statement-breakpoint
CREATE INDEX "shipments_business_id_tracking_code_index" ON "shipments" USING btree ("business_id","tracking_code");