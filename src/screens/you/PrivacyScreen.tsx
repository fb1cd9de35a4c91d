import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Header,
  IconTile,
  Illustration,
  ListRow,
  RowGroup,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { DeleteAllButton } from '../../components/you/DeleteAllButton';
import { useServices } from '../../context/AppContextProvider';
import { spacing } from '../../theme/tokens';

const SECTIONS = [
  {
    section: 'storage',
    facts: [
      { name: 'stored', icon: 'phone-portrait-outline' },
      { name: 'backup', icon: 'cloud-offline-outline' },
      { name: 'faces', icon: 'scan-outline' },
      { name: 'contacts', icon: 'people-outline' },
      { name: 'stats', icon: 'stats-chart-outline' },
    ],
  },
  {
    section: 'sharing',
    facts: [
      { name: 'shared', icon: 'qr-code-outline' },
      { name: 'diagnostics', icon: 'pulse-outline' },
    ],
  },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <Screen header={<Header title={t('you.privacy.title')} />}>
      <View style={styles.hero}>
        <Illustration icon="lock-closed" />
        <Text role="heading" preset="heading" isCentered>
          {t('you.privacy.heading')}
        </Text>
        <Text color="muted" isCentered>
          {t('you.privacy.summary')}
        </Text>
      </View>
      {SECTIONS.map(({ section, facts }) => (
        <Section key={section} title={t(`you.privacy.sections.${section}`)}>
          <RowGroup>
            {facts.map(({ name, icon }) => (
              <ListRow
                key={name}
                leading={<IconTile icon={icon} />}
                title={t(`you.privacy.facts.${name}.title`)}
                subtitle={t(`you.privacy.facts.${name}.message`)}
                style={styles.fact}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      <DeleteAllButton />
      <Text preset="secondary" color="muted" isCentered>
        {t('you.privacy.version', { version: device.getAppVersion() })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs, paddingTop: spacing.sm },
  fact: { alignItems: 'flex-start' },
});
