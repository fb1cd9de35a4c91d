import { useRef, useState } from 'react';
import { useAppContext } from '../../context/AppContextProvider';
import type { Rating } from '../../domain/records';
import {
  buildQueue,
  type Answer,
  type PracticeScope,
  type SessionMode,
} from '../../domain/scheduling';
import { useAction } from '../../hooks/useAction';
import { useAppState } from '../../hooks/useAppState';
import type { HapticEffect } from '../../services/device';
import { selectCanUndo } from '../../store/selectors/session';
import { rateCard } from '../../usecases/practice/rateCard';
import { startSession } from '../../usecases/practice/startSession';
import { undoAnswer } from '../../usecases/practice/undoAnswer';

const RATING_EFFECTS: Record<Rating, HapticEffect> = {
  forgot: 'warning',
  hard: 'selection',
  good: 'success',
};

export interface Session {
  mode: SessionMode;
  /** The current card is at index `answers.length`. */
  queue: readonly string[];
  answers: readonly Answer[];
  canUndo: boolean;
  rateItem(itemId: string, rating: Rating): void;
  undoLastAnswer(): void;
}

/** Holds the progress of one session. It advances only after a write has committed. */
export function useSession(scope: PracticeScope): Session {
  const context = useAppContext();
  const { haptics } = context.services;
  const [{ mode, itemIds }] = useState(() => startSession(context, scope));
  const [answers, setAnswers] = useState<readonly Answer[]>([]);
  const lastAnswer = answers.at(-1);
  const canUndo = useAppState(
    state => lastAnswer !== undefined && selectCanUndo(state, lastAnswer),
  );
  const committedAnswers = useRef(answers);
  // Rating and undo share one action, so that neither starts during the other.
  const { runAction } = useAction(
    async (effect: HapticEffect, write: () => Promise<readonly Answer[]>) => {
      // A tap can reach the previous card after its write and before the next render.
      if (committedAnswers.current === answers) {
        committedAnswers.current = await write();
        setAnswers(committedAnswers.current);
        haptics.playEffect(effect);
      }
    },
  );

  return {
    mode,
    queue: buildQueue(itemIds, answers),
    answers,
    canUndo,
    rateItem: (itemId, rating) =>
      runAction(RATING_EFFECTS[rating], async () => [
        ...answers,
        await rateCard(context, itemId, rating, mode),
      ]),
    undoLastAnswer: () =>
      lastAnswer &&
      runAction('selection', async () => {
        await undoAnswer(context, lastAnswer);
        return answers.slice(0, -1);
      }),
  };
}
