CREATE TABLE "deleted_hidden_reviews" (
	"id" uuid PRIMARY KEY NOT NULL,
	"product_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"hidden_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "deleted_hidden_reviews_memberId_productId_unique" UNIQUE("member_id","product_id")
);
--> statement-breakpoint
ALTER TABLE "deleted_hidden_reviews" ADD CONSTRAINT "deleted_hidden_reviews_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_hidden_reviews" ADD CONSTRAINT "deleted_hidden_reviews_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;