import { createHash, randomUUID } from 'node:crypto';
import { subHours } from 'date-fns';
import { inArray } from 'drizzle-orm';
import type { ServerContext } from '../../src/context.js';
import { runTransaction, type Transaction } from '../../src/database/database.js';
import { ALL_ROLES, members } from '../../src/features/accounts/accounts.tables.js';
import { insertBusiness } from '../../src/features/accounts/businesses.js';
import { images, products, type Product } from '../../src/features/catalog/catalog.tables.js';
import { changeRatedReviews } from '../../src/features/reviews/productRatings.js';
import { reviewPhotos, reviews } from '../../src/features/reviews/reviews.tables.js';
import { GENERAL_REVIEWS, PRODUCT_REVIEWS, REVIEWER_NAMES_BY_BUSINESS, type SampleReview } from './sampleReviews.js';
import type { DemoTeam } from './seedAccounts.js';

const STARS_WITHOUT_TEXT = [5, 5, 5, 5, 5, 5, 4, 4, 4, 3];

/** Returns a number below `limit` that depends only on `key`, so that every seed gives the same ratings. */
function pickNumber(key: string, limit: number): number {
  return createHash('sha256').update(key).digest().readUInt32BE() % limit;
}

async function insertReviewers(transaction: Transaction, context: ServerContext): Promise<string[]> {
  const memberIds: string[] = [];
  for (const [name, displayNames] of Object.entries(REVIEWER_NAMES_BY_BUSINESS)) {
    const business = await insertBusiness(transaction, context, { name, type: 'company', timeZone: 'America/Chicago' });
    const values = displayNames.map(displayName => ({
      businessId: business.id,
      email: `${displayName.toLowerCase().replace(' ', '.')}@example.com`,
      displayName,
      roles: [...ALL_ROLES],
      status: 'active' as const,
    }));
    memberIds.push(...(await transaction.insert(members).values(values).returning()).map(member => member.id));
  }
  return memberIds;
}

/** Lists a product's reviews, newest first. About one product in eight has none. */
function chooseReviews(sku: string): SampleReview[] {
  const specificReviews = PRODUCT_REVIEWS[sku] ?? [];
  if (specificReviews.length === 0 && pickNumber(sku, 8) === 0) {
    return [];
  }
  const generalReviews = GENERAL_REVIEWS.filter(({ stars, text }) => pickNumber(sku + text, 12) < stars);
  const ratingCount = specificReviews.length > 0 ? 8 + pickNumber(sku, 7) : pickNumber(`${sku} count`, 12);
  const ratings = Array.from({ length: ratingCount }, (_, index) => ({
    stars: STARS_WITHOUT_TEXT[pickNumber(`${sku} ${index}`, STARS_WITHOUT_TEXT.length)] ?? 5,
    text: '',
  }));
  return [...specificReviews, ...generalReviews, ...ratings];
}

async function insertReviews(transaction: Transaction, product: Product, authorIds: string[]): Promise<void> {
  const values = chooseReviews(product.sku).flatMap((review, index) => {
    const memberId = authorIds[index];
    const createdAt = subHours(new Date(), 48 + index * 300 + pickNumber(`${product.sku} age ${index}`, 300));
    return memberId ? [{ ...review, id: randomUUID(), productId: product.id, memberId, createdAt }] : [];
  });
  const [newestReview] = values;
  if (!newestReview) {
    return;
  }
  await transaction.insert(reviews).values(values);
  if (product.sku in PRODUCT_REVIEWS) {
    // The demo has no photographs, so the product's other pictures stand in for them.
    const pictures = await transaction
      .select()
      .from(images)
      .where(inArray(images.id, product.imageIds.slice(-2)));
    await transaction
      .insert(reviewPhotos)
      .values(pictures.map(({ tile, detail }, position) => ({ reviewId: newestReview.id, position, tile, detail })));
  }
}

/** The test logins write none, so that each can try the review editor on any product. */
export async function seedReviews(context: ServerContext, team: DemoTeam): Promise<void> {
  await runTransaction(context.database, async transaction => {
    const customerIds = await insertReviewers(transaction, context);
    const catalog = await transaction.select().from(products);
    await changeRatedReviews(
      transaction,
      catalog.map(product => product.id),
      async () => {
        for (const product of catalog) {
          const offset = pickNumber(`${product.sku} authors`, customerIds.length);
          // The demo business has an order history, so its members' reviews show "Verified purchase".
          const colleagueIds =
            product.sku in PRODUCT_REVIEWS ? [team.frontDesk.member.id, team.studioLead.member.id] : [];
          await insertReviews(transaction, product, [
            ...colleagueIds,
            ...customerIds.slice(offset),
            ...customerIds.slice(0, offset),
          ]);
        }
      },
    );
  });
}
