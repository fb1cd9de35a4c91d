import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GroupRow } from '../../components/practice/home/GroupRow';
import { Header, ListCell, Screen } from '../../components/ui';
import { useAppState } from '../../hooks/useAppState';
import type { StackScreenProps } from '../../navigation/routes';
import { selectPracticeGroups } from '../../store/selectors/practiceGroups';
import { spacing } from '../../theme/tokens';

export function PracticeGroupsScreen({
  route,
}: StackScreenProps<'PracticeGroups'>): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation();
  const groups = useAppState(state => selectPracticeGroups(state, kind));
  return (
    <Screen
      isScrollable={false}
      header={<Header title={t(`practice.groups.${kind}`)} />}
    >
      <FlashList
        CellRendererComponent={ListCell}
        data={groups}
        keyExtractor={group => group.key}
        // A finished group moves to the end, and the list must not follow it.
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <GroupRow group={item} />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
