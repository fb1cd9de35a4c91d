import { useState } from 'react';
import { BOXES, type Box } from '../../domain/records';
import { useAppState } from '../../hooks/useAppState';
import type { PeopleFilter } from '../../store/selectors/people';
import { selectScopeSummary } from '../../store/selectors/scopes';
import { selectTags } from '../../store/selectors/tags';

export type PeopleView = 'all' | 'events' | 'box';

interface FilterState extends PeopleFilter {
  isEventView?: boolean;
}

export interface PeopleFilterControls extends PeopleFilter {
  view: PeopleView;
  /** The people in each box, within `tag`. */
  boxCounts: Record<Box, number>;
  setView(view: PeopleView): void;
  setQuery(query: string): void;
  /** Replaces the whole filter. Its identity is stable. */
  setFilter(filter: PeopleFilter): void;
}

export function usePeopleFilter(): PeopleFilterControls {
  const [filter, setFilter] = useState<FilterState>({ query: '' });
  const { query, box, isEventView } = filter;
  // A tag ends with its last person, and then has no chip that could clear it.
  const tag = useAppState(state =>
    selectTags(state).find(other => other === filter.tag),
  );
  if (tag !== filter.tag) {
    setFilter({ ...filter, tag });
  }
  const boxCounts = useAppState(
    state =>
      selectScopeSummary(state, tag ? { type: 'tag', tag } : { type: 'people' })
        .boxCounts,
  );
  const listView = box ? 'box' : 'all';

  function setView(view: PeopleView) {
    if (view === 'events') {
      setFilter({ query: '', tag, isEventView: true });
    } else if (view === 'box') {
      const firstBox = BOXES.find(other => boxCounts[other] > 0) ?? 1;
      setFilter({ query, tag, box: box ?? firstBox });
    } else {
      setFilter({ query, tag });
    }
  }

  return {
    query,
    tag,
    box,
    boxCounts,
    view: isEventView ? 'events' : listView,
    setView,
    setQuery: text => setFilter({ query: text, tag, box }),
    setFilter,
  };
}
