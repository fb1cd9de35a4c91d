import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Pack } from '../../domain/records';
import { useAppState } from '../../hooks/useAppState';
import { selectScopeSummary } from '../../store/selectors/scopes';
import { spacing } from '../../theme/tokens';
import { Badge, Card, IconTile, ListRow, Touchable } from '../ui';
import { countLevels, PackProgress } from './PackProgress';

interface Props {
  pack: Pack;
  onPress(packId: string): void;
}

export function PackCard({ pack, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { cardCount, dueCount, boxCounts } = useAppState(state =>
    selectScopeSummary(state, { type: 'pack', packId: pack.id }),
  );
  const itemCountText = t('common.itemCount', { count: cardCount });
  const dueText = dueCount > 0 && t('common.dueCount', { count: dueCount });
  const levelTexts = countLevels(boxCounts).map(({ level, count }) =>
    t(`practice.boxes.${level}`, { count }),
  );
  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        label={[pack.title, itemCountText, dueText, ...levelTexts]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onPress(pack.id)}
      >
        <ListRow
          title={pack.title}
          subtitle={itemCountText}
          maxLineCount={2}
          leading={<IconTile icon="albums-outline" />}
          badge={dueText ? <Badge label={dueText} /> : undefined}
          hasChevron={!dueText}
        />
        {cardCount > 0 && (
          <View style={styles.progress}>
            <PackProgress boxCounts={boxCounts} />
          </View>
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  progress: { padding: spacing.md, paddingTop: 0 },
});
