import {
  planSession,
  type PracticeScope,
  type SessionPlan,
} from '../../domain/scheduling';
import { selectScopeCards } from '../../store/selectors/scopes';
import type { AppContext } from '../appContext';

/** Uses the store's time, so that the plan agrees with the due count on screen. */
export function startSession(
  context: AppContext,
  scope: PracticeScope,
): SessionPlan {
  const state = context.store.getState();
  return planSession(selectScopeCards(state, scope), state.now, Math.random);
}
