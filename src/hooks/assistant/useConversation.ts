import { useState } from 'react';
import { askAssistant } from '../../services/api/assistant.service';
import { getErrorMessage } from '../../services/core/apiError';
import type { AssistantProposal, AssistantReply } from '../../types/discovery';
import { useApplyProposal } from './useApplyProposal';

const MAX_TURN_COUNT = 30;

/** A turn with neither `reply` nor `errorMessage` is waiting for its reply. */
export interface Turn {
  id: number;
  question: string;
  reply?: AssistantReply;
  errorMessage?: string;
}

export interface Conversation {
  turns: Turn[];
  isWaiting: boolean;
  sendMessage: (text: string) => void;
  /** These act on the proposal of the last turn. */
  changeProposal: (proposal: AssistantProposal) => void;
  acceptProposal: (proposal: AssistantProposal) => void;
  declineProposal: () => void;
}

export function useConversation(): Conversation {
  const applyProposal = useApplyProposal();
  const [turns, setTurns] = useState<Turn[]>([]);
  const lastTurn = turns.at(-1);
  // A new message replaces a failed one, and continues from the reply before it.
  const answeredTurns = turns.filter(turn => turn.reply);
  const lastReply = answeredTurns.at(-1)?.reply;

  function updateTurn(id: number, changes: Partial<Turn>): void {
    setTurns(currentTurns => currentTurns.map(turn => (turn.id === id ? { ...turn, ...changes } : turn)));
  }

  function startTurn(question: string, replyPromise: Promise<AssistantReply>): void {
    const id = (lastTurn?.id ?? 0) + 1;
    setTurns([...answeredTurns, { id, question }].slice(-MAX_TURN_COUNT));
    replyPromise.then(
      reply => updateTurn(id, { reply }),
      (error: unknown) => updateTurn(id, { errorMessage: getErrorMessage(error) }),
    );
  }

  // A proposal's suggestions are the request's further items, so they outlast the answer to it.
  async function fetchOutcome(proposal: AssistantProposal): Promise<AssistantReply> {
    return { ...(await applyProposal(proposal)), suggestions: lastReply?.suggestions };
  }

  async function fetchReply(text: string): Promise<AssistantReply> {
    const proposal = lastReply?.proposal;
    const reply = await askAssistant({ text, topic: lastReply?.topic, hasOpenProposal: proposal !== undefined });
    return proposal && reply.decision === 'accept' ? fetchOutcome(proposal) : reply;
  }

  return {
    turns,
    isWaiting: lastTurn !== undefined && !lastTurn.reply && !lastTurn.errorMessage,
    sendMessage: text => startTurn(text, fetchReply(text)),
    changeProposal: proposal => {
      if (lastTurn?.reply) {
        updateTurn(lastTurn.id, { reply: { ...lastTurn.reply, proposal } });
      }
    },
    acceptProposal: proposal => startTurn('Yes, add to cart', fetchOutcome(proposal)),
    declineProposal: () =>
      startTurn(
        'No, thanks',
        Promise.resolve({ text: "Okay, I've left your cart as it is.", suggestions: lastReply?.suggestions }),
      ),
  };
}
