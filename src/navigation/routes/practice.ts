import type { PracticeScope } from '../../domain/scheduling';

export type PracticeRoutes = {
  /** Practises the due cards of `scope`, or runs "Practise anyway" if none is due. */
  Session: { scope: PracticeScope };
};
