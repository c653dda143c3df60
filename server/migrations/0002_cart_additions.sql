CREATE TABLE "cart_additions" (
	"member_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"idempotency_key" text NOT NULL,
	"source_id" uuid NOT NULL,
	CONSTRAINT "cart_additions_member_id_product_id_idempotency_key_pk" PRIMARY KEY("member_id","product_id","idempotency_key")
);
--> statement-breakpoint
ALTER TABLE "cart_additions" ADD CONSTRAINT "cart_additions_cart_line_fk" FOREIGN KEY ("member_id","product_id") REFERENCES "public"."cart_lines"("member_id","product_id") ON DELETE cascade ON UPDATE no action;