import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatLocalDate } from '../../domain/dates';
import { DateTimeRow, IconTile, RowGroup } from '../ui';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  /** A field that holds a `yyyy-MM-dd` date. */
  name: FieldPathByValue<Values, string>;
}

export function EventDateField<Values extends FieldValues>({
  control,
  name,
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <RowGroup>
      <DateTimeRow
        mode="date"
        title={t('events.date')}
        leading={<IconTile icon="calendar-outline" />}
        value={parseISO(field.value)}
        onChange={time => field.onChange(formatLocalDate(time))}
      />
    </RowGroup>
  );
}
