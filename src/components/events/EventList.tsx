import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAppState } from '../../hooks/useAppState';
import { selectEvents } from '../../store/selectors/events';
import { spacing } from '../../theme/tokens';
import { Button, EmptyState, ListCell } from '../ui';
import { EventRow } from './EventRow';

/** The Events filter of the People tab. It scrolls and pads itself. */
export function EventList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const events = useAppState(selectEvents);
  return (
    <View style={styles.fill}>
      {events.length === 0 ? (
        <ScrollView contentContainerStyle={[styles.content, styles.empty]}>
          <EmptyState
            icon="calendar"
            title={t('events.emptyTitle')}
            message={t('events.emptyMessage')}
          />
        </ScrollView>
      ) : (
        <FlashList
          CellRendererComponent={ListCell}
          data={events}
          keyExtractor={event => event.id}
          renderItem={({ item }) => <EventRow event={item} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
        />
      )}
      <View style={styles.buttons}>
        <Button
          label={t('events.join')}
          onPress={() => navigation.navigate('JoinEvent')}
          style={styles.button}
        />
        <Button
          variant="tinted"
          label={t('events.create')}
          onPress={() => navigation.navigate('EventForm')}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: spacing.md },
  empty: { flexGrow: 1 },
  buttons: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  button: { flex: 1 },
});
