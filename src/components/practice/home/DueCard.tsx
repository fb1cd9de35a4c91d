import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  estimateSessionMinutes,
  MAX_SESSION_SIZE,
} from '../../../domain/scheduling';
import type { PracticeGroup } from '../../../store/selectors/practiceGroups';
import { fixedColors, radii, spacing } from '../../../theme/tokens';
import { Button, Icon, Text } from '../../ui';
import { FaceStack } from './FaceStack';

interface Props {
  group: PracticeGroup;
  onStart(): void;
}

export function DueCard({ group, onStart }: Props): ReactElement {
  const { t } = useTranslation();
  const { dueCount } = group.summary;
  const details = [
    group.title,
    dueCount > MAX_SESSION_SIZE &&
      t('practice.home.batchSize', { size: MAX_SESSION_SIZE }),
    t('practice.home.duration', { count: estimateSessionMinutes(dueCount) }),
  ];
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text role="heading" preset="display" color="white">
            {t('common.dueCount', { count: dueCount })}
          </Text>
          <Text preset="secondary" color="white">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        {group.scope.type === 'pack' ? (
          <Icon name="albums" size="xl" color="white" />
        ) : (
          <FaceStack />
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
