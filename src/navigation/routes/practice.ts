import type { PracticeScope } from '../../domain/scheduling';
import type { GroupKind } from '../../store/selectors/practiceGroups';

export type PracticeRoutes = {
  /** Practises the due cards of `scope`, or runs "Practise anyway" if none is due. */
  Session: { scope: PracticeScope };
  /** Lists every group of `kind`; Practice home shows only the first few. */
  PracticeGroups: { kind: GroupKind };
};
