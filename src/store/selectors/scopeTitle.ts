import type { PracticeScope } from '../../domain/scheduling';
import type { AppState } from '../appStore';

/** Undefined for all people, and for an event or pack that has been deleted. */
export function selectScopeTitle(
  state: AppState,
  scope: PracticeScope,
): string | undefined {
  switch (scope.type) {
    case 'people':
      return undefined;
    case 'tag':
      return scope.tag;
    case 'event':
      return state.events.get(scope.eventId)?.name;
    case 'pack':
      return state.packs.get(scope.packId)?.title;
  }
}
