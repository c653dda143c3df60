import type { MemberContext } from '../../context.js';
import { getLocalDate } from '../../utils/dates.js';
import { formatMoney } from '../../utils/money.js';
import { getPlan } from '../accounts/businesses.js';
import { listCategories } from '../catalog/categories.js';
import { stemWord } from '../search/tokenize.js';
import { getSpendTotalCents } from '../spend/getSpendTotal.js';
import type { AssistantReply } from './assistant.schemas.js';
import { parsePeriod } from './parsePeriod.js';

const DASHBOARD_LINK = { screen: 'dashboard', label: 'Open dashboard' } as const;
const PERIOD_SUGGESTIONS = ['this month', 'last month', 'this year'];
const FILLER_WORDS = /\b(?:in|during|over|for|the|so far|total|overall|supplies|products|items|stuff|everything)\b/g;

/** Returns the category in text such as "spend on office supplies" or "what did paper cost us". */
function findCategoryName(text: string): string {
  const [, afterPreposition, beforeCost] = /\b(?:on|for) (.*)$|\b(?:did|has|have) (.+) cost us\b/.exec(text) ?? [];
  const subject = afterPreposition ?? beforeCost ?? '';
  return subject
    .replace(FILLER_WORDS, ' ')
    .replace(/[\s,]+/g, ' ')
    .trim();
}

/** It has the dashboard's guards: an admin on the premium plan. */
export async function reportSpend(context: MemberContext, text: string): Promise<AssistantReply> {
  const { database, member, business, clock, config } = context;
  if (!member.roles.includes('admin')) {
    return {
      text: 'Only admins can see what the business spends.',
      link: { screen: 'orders', label: 'See your orders' },
    };
  }
  if (getPlan(business, clock.now()) !== 'premium') {
    return { text: 'Spend totals come with Premium.', link: { screen: 'dashboard', label: 'See what Premium adds' } };
  }

  const { period, label, remainder } = parsePeriod(text, getLocalDate(clock.now(), business.timeZone));
  const categoryName = findCategoryName(remainder);
  const [category] = categoryName
    ? (await listCategories(database, { query: stemWord(categoryName), sort: 'name', limit: 1 })).items
    : [];
  const totalCents = await getSpendTotalCents(database, business, period, { categoryId: category?.id });
  const caveat =
    categoryName && !category ? `I can total by category, and there's none called “${categoryName}”. ` : '';
  const scope = category ? `on ${category.name}` : 'in total';
  return {
    text: `${caveat}${business.name} spent ${formatMoney(totalCents, config.CURRENCY)} ${scope} ${label}, including tax.`,
    link: DASHBOARD_LINK,
    suggestions: PERIOD_SUGGESTIONS.filter(other => other !== label).map(other => `What did we spend ${other}?`),
  };
}
