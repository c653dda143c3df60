import type { ReactElement } from 'react';
import type { Conversation, Turn } from '../../hooks/assistant/useConversation';
import { type AppNavigation, useAppNavigation } from '../../navigation/useAppNavigation';
import type { AssistantLink } from '../../types/discovery';
import { ProductRail } from '../catalog/ProductRail';
import { OrderCard } from '../orders/OrderCard';
import { AppText } from '../shared/AppText';
import { Notice } from '../shared/Notice';
import { Skeleton, SkeletonGroup } from '../shared/Skeleton';
import { TextLink } from '../shared/TextLink';
import { useAnnouncement } from '../shared/useAnnouncement';
import { AssistantBubble, MemberBubble } from './MessageBubble';
import { ProposalCard } from './ProposalCard';

const LINK_ACTIONS: Record<AssistantLink['screen'], (navigation: AppNavigation, query?: string) => void> = {
  search: (navigation, query) => navigation.push('Search', { query }),
  cart: navigation => navigation.navigate('Cart'),
  orders: navigation => navigation.popTo('Tabs', { screen: 'OrdersTab' }),
  approvals: navigation => navigation.navigate('Approvals'),
  dashboard: navigation => navigation.navigate('Dashboard'),
  credentials: navigation => navigation.navigate('Credentials'),
};

interface ConversationTurnProps {
  turn: Turn;
  conversation: Conversation;
}

export function ConversationTurn({ turn, conversation }: ConversationTurnProps): ReactElement {
  const navigation = useAppNavigation();
  const { question, reply, errorMessage } = turn;
  const link = reply?.link;
  useAnnouncement(reply?.text);
  return (
    <>
      <MemberBubble text={question} />
      {errorMessage ? (
        <Notice
          tone="error"
          message={errorMessage}
          action={{ label: 'Retry', onPress: () => conversation.sendMessage(question) }}
        />
      ) : (
        <AssistantBubble>
          {reply ? (
            <AppText variant="bodyLarge" selectable>
              {reply.text}
            </AppText>
          ) : (
            <SkeletonGroup>
              <Skeleton width={140} height={22} />
            </SkeletonGroup>
          )}
          {link && <TextLink label={link.label} onPress={() => LINK_ACTIONS[link.screen](navigation, link.query)} />}
        </AssistantBubble>
      )}
      {reply?.products && <ProductRail products={reply.products} />}
      {reply?.orders?.map(order => (
        <OrderCard key={order.id} order={order} />
      ))}
      {reply?.proposal && turn === conversation.turns.at(-1) && (
        <ProposalCard proposal={reply.proposal} conversation={conversation} />
      )}
    </>
  );
}
