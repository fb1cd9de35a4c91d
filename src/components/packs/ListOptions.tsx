import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ListTable } from '../../domain/packs/parseList';
import { countColumns, type ListColumns } from '../../domain/packs/listColumns';
import { Chip, ChipGroup, Text } from '../ui';

const FIELDS = ['prompt', 'answer'] as const;
const MAX_COLUMN_COUNT = 12;

interface Props {
  tables: readonly ListTable[];
  table: ListTable;
  columns: ListColumns;
  onChangeTable(table: ListTable): void;
  onChangeColumns(columns: ListColumns): void;
}

/** Chooses the separator and the columns, where the pasted text leaves a choice. */
export function ListOptions({
  tables,
  table,
  columns,
  onChangeTable,
  onChangeColumns,
}: Props): ReactElement {
  const { t } = useTranslation();
  const columnCount = Math.min(countColumns(table), MAX_COLUMN_COUNT);
  const swappedColumns = { prompt: columns.answer, answer: columns.prompt };

  function chooseColumn(field: keyof ListColumns, column: number) {
    const isUsedByOtherField = swappedColumns[field] === column;
    onChangeColumns(
      isUsedByOtherField ? swappedColumns : { ...columns, [field]: column },
    );
  }

  return (
    <View>
      {tables.length > 1 && (
        <ChipGroup>
          <Text preset="secondary" color="muted">
            {t('packs.preview.separator')}
          </Text>
          {tables.map(option => (
            <Chip
              key={option.separator}
              text={t(`packs.preview.separators.${option.separator}`)}
              isSelected={option === table}
              onPress={() => onChangeTable(option)}
            />
          ))}
        </ChipGroup>
      )}
      {columnCount > FIELDS.length ? (
        FIELDS.map(field => (
          <ChipGroup key={field}>
            <Text preset="secondary" color="muted">
              {t(`packs.preview.${field}Column`)}
            </Text>
            {Array.from({ length: columnCount }, (_, column) => (
              <Chip
                key={column}
                text={String(column + 1)}
                label={`${t(`packs.preview.${field}Column`)} ${column + 1}`}
                isSelected={columns[field] === column}
                onPress={() => chooseColumn(field, column)}
              />
            ))}
          </ChipGroup>
        ))
      ) : (
        <ChipGroup>
          <Chip
            icon="swap-vertical"
            text={t('packs.preview.swap')}
            isSelected={columns.prompt > columns.answer}
            onPress={() => onChangeColumns(swappedColumns)}
          />
        </ChipGroup>
      )}
    </View>
  );
}
