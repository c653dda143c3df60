DROP INDEX "search_documents_base_price_cents_index";--> statement-breakpoint
DROP INDEX "search_documents_segment_0_index";--> statement-breakpoint
DROP INDEX "search_documents_segment_1_index";--> statement-breakpoint
DROP INDEX "search_documents_segment_2_index";--> statement-breakpoint
CREATE INDEX "search_documents_segment_0_index" ON "search_documents" USING gin ("lexemes",(array[floor(4 * ln("base_price_cents" + 1.0::float8))::integer])) WHERE segment = 0;--> statement-breakpoint
CREATE INDEX "search_documents_segment_1_index" ON "search_documents" USING gin ("lexemes",(array[floor(4 * ln("base_price_cents" + 1.0::float8))::integer])) WHERE segment = 1;--> statement-breakpoint
CREATE INDEX "search_documents_segment_2_index" ON "search_documents" USING gin ("lexemes",(array[floor(4 * ln("base_price_cents" + 1.0::float8))::integer])) WHERE segment = 2;