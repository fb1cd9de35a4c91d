import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/AppContextProvider';
import { formatReminderTime, getReminderInstant } from '../../domain/reminders';
import { useAppState } from '../../hooks/useAppState';
import { usePermission } from '../../hooks/usePermission';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { selectSettings } from '../../store/selectors/settings';
import {
  DateTimeRow,
  Icon,
  ListRow,
  RowGroup,
  Section,
  SwitchRow,
} from '../ui';

/** Not today, when daylight saving could skip the chosen time. */
const PICKER_DAY = new Date(2025, 0, 15);

export function ReminderSection(): ReactElement {
  const { t } = useTranslation();
  const { device, reminders } = useServices();
  const { reminderOn, reminderTime } = useAppState(selectSettings);
  const updateSettings = useUpdateSettings();
  const { status, requestPermission } = usePermission(reminders);
  const isDenied = reminderOn && status === 'denied';
  const isOn = reminderOn && status !== 'denied' && status !== 'undetermined';
  const pickerValue = useMemo(
    () => getReminderInstant(reminderTime, PICKER_DAY),
    [reminderTime],
  );

  // The choice is saved after a refusal too, so that allowing notifications in
  // Settings is the only step left.
  async function setReminderOn(shouldRemind: boolean) {
    if (shouldRemind) {
      await requestPermission();
    }
    await updateSettings({ reminderOn: shouldRemind });
  }

  return (
    <Section title={t('you.sections.reminder')}>
      <RowGroup>
        <SwitchRow
          leading={
            isDenied ? (
              <Icon name="notifications-off-outline" color="slipping" />
            ) : (
              <Icon name="notifications-outline" color="primary" />
            )
          }
          title={t('you.reminder.toggle')}
          subtitle={t(isDenied ? 'you.reminder.denied' : 'you.reminder.hint')}
          isOn={isOn}
          onChange={setReminderOn}
        />
        {isDenied && (
          <ListRow
            leading={<Icon name="settings-outline" color="primary" />}
            title={t('common.openSettings')}
            titleColor="primary"
            hasChevron
            onPress={() => device.openSettings()}
          />
        )}
        {isOn && (
          <DateTimeRow
            leading={<Icon name="time-outline" color="primary" />}
            title={t('you.reminder.time')}
            mode="time"
            value={pickerValue}
            onChange={time =>
              updateSettings({ reminderTime: formatReminderTime(time) })
            }
          />
        )}
      </RowGroup>
    </Section>
  );
}
