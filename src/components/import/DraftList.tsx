import { FlashList } from '@shopify/flash-list';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { ListCell } from '../ui';
import {
  isDraftId,
  selectListItems,
  type DraftListItem,
} from './draftListItems';
import { DraftNotices } from './DraftNotices';
import { DraftRow } from './DraftRow';
import { PhotoSection } from './PhotoSection';
import type { Review } from './useReview';
import { useBatchState } from './useBatchState';

function getItemKey(item: DraftListItem): string {
  return isDraftId(item) ? `draft-${item}` : `source-${item.number}`;
}

function getItemType(item: DraftListItem): string {
  return isDraftId(item) ? 'draft' : 'source';
}

interface Props {
  review: Review;
  /** Shown below the last row. */
  children: ReactNode;
}

export function DraftList({ review, children }: Props): ReactElement {
  const { kind, batch, focus } = review;
  const items = useBatchState(batch, state => selectListItems(state, kind));

  useEffect(() => {
    let frame = 0;
    const unsubscribe = focus.store.subscribe(() => {
      cancelAnimationFrame(frame);
      // A row that was just added has no layout until the next frame.
      frame = requestAnimationFrame(() => focus.scrollToActiveRow());
    });
    return () => {
      unsubscribe();
      cancelAnimationFrame(frame);
    };
  }, [focus]);

  return (
    // The keyboard shrinks this view, which can hide the row being typed in.
    <View
      style={styles.list}
      onLayout={({ nativeEvent }) =>
        focus.setViewportHeight(nativeEvent.layout.height)
      }
    >
      <FlashList
        CellRendererComponent={ListCell}
        ref={focus.listRef}
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={({ item }) =>
          isDraftId(item) ? (
            <DraftRow review={review} id={item} />
          ) : (
            <PhotoSection review={review} source={item} />
          )
        }
        ListHeaderComponent={<DraftNotices review={review} />}
        ListFooterComponent={<>{children}</>}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
