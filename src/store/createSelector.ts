import { createSelectorCreator, lruMemoize } from 'reselect';

/** Caches the latest result only, since `now` is an input that never repeats. */
export const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
  devModeChecks: {
    inputStabilityCheck: 'never',
    identityFunctionCheck: 'never',
  },
});
