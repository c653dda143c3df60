import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { findPurchaseProblem, findRestriction } from '../cart/purchaseProblems.js';
import { categories } from '../catalog/catalog.tables.js';
import type { ProductSummary } from '../catalog/productSummary.schemas.js';
import { policies } from '../policies/policies.tables.js';
import type { AssistantReply, Topic } from './assistant.schemas.js';
import { createProductTopic, findProducts } from './findProducts.js';
import { parseSearchTerms } from './parseSearchTerms.js';

const MAX_LISTED_POLICY_COUNT = 10;

export function createNoProductReply(query: string): AssistantReply {
  return {
    text: `I couldn't find anything for “${query}”. Try another name, a brand or a SKU, or ask what I can do.`,
    suggestions: ['What can you do?'],
  };
}

/** Explains why the caller cannot buy `quantity` units of `product`. Returns null if they can. */
export function createProblemReply(product: ProductSummary, quantity: number): AssistantReply | null {
  const problem = findPurchaseProblem(product, quantity);
  return (
    problem && {
      text: `“${product.title}” can't go in your cart.\n${problem.message}`,
      products: [product],
      link: problem.code === 'credential_required' ? { screen: 'credentials', label: 'Add a credential' } : undefined,
      topic: createProductTopic([product]),
    }
  );
}

export async function searchCatalog(context: MemberContext, query: string, topic: Topic): Promise<AssistantReply> {
  const { products, isExact, isFromTopic, correctedQuery } = await findProducts(context, query, topic);
  if (products.length === 0) {
    return isFromTopic ? { text: 'What are you looking for?' } : createNoProductReply(query);
  }
  if (isFromTopic) return { text: 'Here you go.', products, topic: createProductTopic(products) };

  const shownQuery = correctedQuery ?? query;
  return {
    text: isExact ? `Here's what I found for “${shownQuery}”.` : `These come closest to “${shownQuery}”.`,
    products,
    link: { screen: 'search', label: 'See all results', query: parseSearchTerms(shownQuery).query },
    suggestions: products.some(findRestriction) ? ['Why is this blocked?'] : undefined,
    topic: createProductTopic(products),
  };
}

export async function explainBlock(context: MemberContext, query: string, topic: Topic): Promise<AssistantReply> {
  const { products, isExact } = await findProducts(context, query, topic);
  const product = products.find(findRestriction) ?? products[0];
  if (!product || !isExact) return listBlockedCategories(context);
  return (
    createProblemReply(product, 1) ?? {
      text:
        product.policyStatus === 'non_preferred'
          ? `${product.title} isn't blocked. Your business prefers other ${product.category} products, so the order will need approval.`
          : `${product.title} isn't blocked for your business.`,
      products: [product],
      topic: createProductTopic([product]),
    }
  );
}

async function listBlockedCategories({ database, business }: MemberContext): Promise<AssistantReply> {
  const blocks = await database
    .select({ category: categories.name, reason: policies.reason })
    .from(policies)
    .innerJoin(categories, eq(categories.id, policies.categoryId))
    .where(and(eq(policies.businessId, business.id), eq(policies.kind, 'block')))
    .orderBy(categories.name)
    .limit(MAX_LISTED_POLICY_COUNT + 1);
  if (blocks.length === 0) {
    return { text: "Your business doesn't block any category. Tell me the product's name and I'll check it." };
  }
  const lines = blocks.map(({ category, reason }, index) =>
    index < MAX_LISTED_POLICY_COUNT
      ? `• ${category}: ${reason}`
      : "There are more. Tell me a product and I'll check it.",
  );
  return { text: ['Your business blocks:', ...lines].join('\n') };
}
