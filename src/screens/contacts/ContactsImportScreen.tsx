import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessExplanation } from '../../components/contacts/AccessExplanation';
import { ImportSummary } from '../../components/contacts/ImportSummary';
import {
  Button,
  EmptyState,
  Header,
  Screen,
  SkeletonList,
} from '../../components/ui';
import { useServices } from '../../context/AppContextProvider';
import { usePermission } from '../../hooks/usePermission';
import type { StackScreenProps } from '../../navigation/routes';
import type { ImportReport } from '../../usecases/contacts/importContacts';
import { ContactPicker } from './ContactPicker';
import { useContactList } from './useContactList';

export function ContactsImportScreen({
  navigation,
}: StackScreenProps<'ContactsImport'>): ReactElement {
  const { t } = useTranslation();
  const { contacts, device } = useServices();
  const { status, requestPermission } = usePermission(contacts);
  const isLimited = status === 'limited';
  const { list, hasFailed, reloadList } = useContactList(
    status === 'granted' || isLimited,
  );
  const [report, setReport] = useState<ImportReport>();
  const header = <Header title={t('contacts.title')} />;
  const settingsButton = (
    <Button label={t('common.openSettings')} onPress={device.openSettings} />
  );

  if (report) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      >
        <ImportSummary report={report} />
      </Screen>
    );
  }
  if (status === 'undetermined') {
    return (
      <Screen
        header={header}
        footer={
          <Button label={t('contacts.continue')} onPress={requestPermission} />
        }
      >
        <AccessExplanation />
      </Screen>
    );
  }
  if (status === 'denied') {
    return (
      <Screen header={header}>
        <EmptyState
          icon="lock-closed"
          tone="neutral"
          title={t('contacts.deniedTitle')}
          message={t('contacts.deniedMessage')}
        >
          {settingsButton}
        </EmptyState>
      </Screen>
    );
  }
  if (!list) {
    return (
      <Screen header={header}>
        {hasFailed ? (
          <EmptyState
            icon="alert-circle"
            tone="danger"
            title={t('contacts.failedTitle')}
            message={t('contacts.failedMessage')}
          >
            <Button label={t('common.retry')} onPress={reloadList} />
          </EmptyState>
        ) : (
          <SkeletonList />
        )}
      </Screen>
    );
  }
  if (list.contacts.length + list.namelessCount === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="people"
          tone="neutral"
          title={t('contacts.emptyTitle')}
          message={t(isLimited ? 'contacts.limited' : 'contacts.emptyMessage')}
        >
          {isLimited ? (
            settingsButton
          ) : (
            <Button
              label={t('contacts.addManually')}
              onPress={() => navigation.replace('PersonForm')}
            />
          )}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <ContactPicker
      header={header}
      list={list}
      isLimited={isLimited}
      onReport={setReport}
    />
  );
}
