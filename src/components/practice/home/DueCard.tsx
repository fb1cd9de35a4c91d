import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  estimateSessionMinutes,
  MAX_SESSION_SIZE,
} from '../../../domain/scheduling';
import type { PracticeGroup } from '../../../store/selectors/practiceGroups';
import { fixedColors, radii, spacing } from '../../../theme/tokens';
import { Button, Icon, Text } from '../../ui';
import { FaceStack } from './FaceStack';

/** In points at the default text size. A narrower card has no room beside the count. */
const MIN_WIDTH_WITH_FACES = 360;

interface Props {
  group: PracticeGroup;
  onStart(): void;
}

export function DueCard({ group, onStart }: Props): ReactElement {
  const { t } = useTranslation();
  const { dueCount } = group;
  const { width, fontScale } = useWindowDimensions();
  const minutes = estimateSessionMinutes(dueCount);
  const duration =
    dueCount > MAX_SESSION_SIZE
      ? t('practice.home.batchDuration', { size: MAX_SESSION_SIZE, minutes })
      : t('practice.home.duration', { count: minutes });
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text role="heading" preset="display" color="white">
            {t('practice.home.dueCount', { count: dueCount })}
          </Text>
          <Text preset="secondary" color="white">
            {group.title ? `${group.title} · ${duration}` : duration}
          </Text>
        </View>
        {group.scope.type === 'pack' ? (
          <Icon name="albums" size="xl" color="white" />
        ) : (
          width / fontScale >= MIN_WIDTH_WITH_FACES && <FaceStack />
        )}
      </View>
      <Button
        variant="inverse"
        label={t('practice.home.start')}
        onPress={onStart}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.xl,
    backgroundColor: fixedColors.brand,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
