import { formatLocalDate } from '../../domain/dates';
import type { ReviewCount } from '../../domain/records';
import type { AppState } from '../../store/appStore';

/** Returns the count of the local date of `reviewedAt` with `delta` added. */
export function adjustReviewCount(
  state: AppState,
  reviewedAt: Date,
  delta: number,
): ReviewCount {
  const date = formatLocalDate(reviewedAt);
  const count = state.reviewCounts.get(date)?.count ?? 0;
  return { date, count: Math.max(0, count + delta) };
}
