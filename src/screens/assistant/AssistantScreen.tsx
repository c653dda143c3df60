import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AssistantWelcome } from '../../components/assistant/AssistantWelcome';
import { ConversationTurn } from '../../components/assistant/ConversationTurn';
import { MessageComposer } from '../../components/assistant/MessageComposer';
import { listStarters } from '../../components/assistant/starters';
import { Chip } from '../../components/shared/Chip';
import { ChipRow } from '../../components/shared/ChipRow';
import { IconButton } from '../../components/shared/IconButton';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { Screen } from '../../components/shared/Screen';
import { StickyFooter } from '../../components/shared/StickyFooter';
import { TopBar } from '../../components/shared/TopBar';
import { useConversation } from '../../hooks/assistant/useConversation';
import { useCanBuy } from '../../hooks/cart/useCanBuy';
import { useCartQuery } from '../../hooks/cart/useCartQuery';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useMember } from '../../hooks/core/useMember';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme/spacing';

export function AssistantScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const isMotionReduced = useReducedMotion();
  const canBuy = useCanBuy();
  const starters = listStarters(useMember());
  const conversation = useConversation();
  const scrollRef = useRef<ScrollView>(null);
  const lastTurnOffset = useRef(0);
  const { turns, isWaiting, sendMessage } = conversation;
  const lastTurn = turns.at(-1);
  const suggestions =
    lastTurn?.reply?.suggestions ?? starters.map(starter => starter.text).filter(text => text !== lastTurn?.question);

  // A long reply is read from its start, so the list scrolls to the last turn instead of to its end.
  function scrollToLastTurn(offset = lastTurnOffset.current): void {
    lastTurnOffset.current = offset;
    scrollRef.current?.scrollTo({ y: offset, animated: !isMotionReduced });
  }

  return (
    <Screen>
      <TopBar title="Assistant" actions={canBuy && <CartButton />} />
      <OfflineBanner message="Reconnect to use the assistant." />
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.body}>
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          onLayout={() => scrollToLastTurn()}
          onContentSizeChange={() => scrollToLastTurn()}
          contentContainerStyle={styles.content}
        >
          {!lastTurn && <AssistantWelcome starters={starters} isDisabled={isOffline} onSend={sendMessage} />}
          {turns.map(turn => (
            <View
              key={turn.id}
              onLayout={event => turn === lastTurn && scrollToLastTurn(event.nativeEvent.layout.y)}
              style={styles.turn}
            >
              <ConversationTurn turn={turn} conversation={conversation} />
            </View>
          ))}
        </ScrollView>
        {lastTurn?.reply && !lastTurn.reply.proposal && !isOffline && (
          <View style={styles.suggestions}>
            <ChipRow>
              {suggestions.map(text => (
                <Chip key={text} label={text} onPress={() => sendMessage(text)} />
              ))}
            </ChipRow>
          </View>
        )}
        <StickyFooter>
          <MessageComposer isSendingDisabled={isWaiting || isOffline} onSend={sendMessage} />
        </StickyFooter>
      </KeyboardAvoidingView>
    </Screen>
  );
}

function CartButton(): ReactElement {
  const navigation = useAppNavigation();
  const { data: cart } = useCartQuery();
  return (
    <IconButton
      icon="cart-outline"
      label="Cart"
      count={cart?.lines.length}
      onPress={() => navigation.navigate('Cart')}
    />
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  turn: { gap: spacing.md, paddingTop: spacing.sm },
  suggestions: { paddingBottom: spacing.xs },
});
