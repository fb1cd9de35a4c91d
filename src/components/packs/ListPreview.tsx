import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { suggestColumns } from '../../domain/packs/listColumns';
import type { PackItemFields } from '../../domain/packs/packFields';
import type { ListTable } from '../../domain/packs/parseList';
import { reviewList, type ListRow } from '../../domain/packs/reviewList';
import { useAppState } from '../../hooks/useAppState';
import { useBackHandler } from '../../hooks/useBackHandler';
import { selectPackItems } from '../../store/selectors/packs';
import { spacing } from '../../theme/tokens';
import { Button, Header, ListCell, Notice, Screen, Text } from '../ui';
import { ListOptions } from './ListOptions';
import { ListPreviewRow } from './ListPreviewRow';

const MAX_LISTED_LINE_COUNT = 10;

interface Props {
  packId: string;
  tables: readonly [ListTable, ...ListTable[]];
  isSaving: boolean;
  onSave(items: PackItemFields[]): void;
  onBack(): void;
}

function formatLineNumbers(rows: readonly ListRow[]): string {
  const lines = rows.slice(0, MAX_LISTED_LINE_COUNT).map(row => row.firstLine);
  return lines.join(', ') + (rows.length > lines.length ? '…' : '');
}

/** The step of pasting in which the user chooses the rows to save. */
export function ListPreview({
  packId,
  tables,
  isSaving,
  onSave,
  onBack,
}: Props): ReactElement {
  const { t } = useTranslation();
  const currentItems = useAppState(state => selectPackItems(state, packId));
  // Fixed at mount, so that the rows are not marked as duplicates once saved.
  const [savedItems] = useState(currentItems);
  const [table, setTable] = useState(tables[0]);
  const [columns, setColumns] = useState(() => suggestColumns(table));
  const [choicesByLine, setChoicesByLine] = useState<Record<number, boolean>>(
    {},
  );
  const rows = useMemo(
    () => reviewList(table, columns, savedItems),
    [table, columns, savedItems],
  );
  useBackHandler(true, onBack);

  function isSelected({ firstLine, error, warning }: ListRow): boolean {
    return !error && (choicesByLine[firstLine] ?? !warning);
  }

  const selectedRows = rows.filter(isSelected);
  const problemRows = rows.filter(
    row => (row.error || row.warning) && !isSelected(row),
  );
  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('packs.preview.title')} onExit={onBack} />}
      footer={
        <Button
          label={t('packs.preview.save', { count: selectedRows.length })}
          isDisabled={selectedRows.length === 0}
          isPending={isSaving}
          onPress={() => onSave(selectedRows)}
        />
      }
    >
      <FlashList
        CellRendererComponent={ListCell}
        data={rows}
        keyExtractor={row => String(row.firstLine)}
        contentContainerStyle={styles.list}
        renderItem={({ item: row }) => (
          <ListPreviewRow
            row={row}
            isSelected={isSelected(row)}
            onToggle={() =>
              setChoicesByLine({
                ...choicesByLine,
                [row.firstLine]: !isSelected(row),
              })
            }
          />
        )}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <Text preset="secondary" color="muted">
              {t('packs.preview.hint')}
            </Text>
            {problemRows.length > 0 && (
              <Notice
                tone="slipping"
                icon="alert-circle-outline"
                message={t('packs.preview.skippedLines', {
                  count: problemRows.length,
                  lines: formatLineNumbers(problemRows),
                })}
              />
            )}
            <ListOptions
              tables={tables}
              table={table}
              columns={columns}
              onChangeTable={newTable => {
                setTable(newTable);
                setColumns(suggestColumns(newTable));
              }}
              onChangeColumns={setColumns}
            />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md },
  listHeader: { gap: spacing.sm, paddingBottom: spacing.sm },
});
