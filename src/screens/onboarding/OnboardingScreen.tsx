import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { StepFooter } from '../../components/practice/session/StepFooter';
import { LanguageOptions } from '../../components/settings/LanguageOptions';
import {
  Button,
  Header,
  IconTile,
  Illustration,
  ListRow,
  RowGroup,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { spacing } from '../../theme/tokens';

const STORAGE_FACTS = [
  { name: 'offline', icon: 'airplane-outline' },
  { name: 'faces', icon: 'scan-outline' },
  { name: 'backup', icon: 'cloud-offline-outline' },
] as const;
/** In points at the default text size. Below it, the backup warning would be off screen. */
const MIN_HEIGHT_WITH_ILLUSTRATION = 640;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const { height, fontScale } = useWindowDimensions();
  const [step, setStep] = useState<'language' | 'storage'>('language');
  useBackHandler(step === 'storage', () => setStep('language'));

  if (step === 'language') {
    return (
      <Screen
        key={step}
        footer={
          <Button
            label={t('onboarding.continue')}
            onPress={() => setStep('storage')}
          />
        }
      >
        <View style={styles.hero}>
          <Illustration icon="person" />
          <Text role="heading" preset="title" isCentered>
            {t('onboarding.welcomeTitle')}
          </Text>
          <Text color="muted" isCentered>
            {t('onboarding.welcomeMessage')}
          </Text>
        </View>
        <Section title={t('onboarding.language')}>
          <LanguageOptions />
        </Section>
      </Screen>
    );
  }
  return (
    <Screen
      key={step}
      header={<Header onExit={() => setStep('language')} />}
      footer={
        <StepFooter>
          <Button
            label={t('onboarding.start')}
            onPress={() => updateSettings({ hasOnboarded: true })}
          />
        </StepFooter>
      }
    >
      <View style={styles.hero}>
        {height / fontScale >= MIN_HEIGHT_WITH_ILLUSTRATION && (
          <Illustration icon="lock-closed" />
        )}
        <Text role="heading" preset="title" isCentered>
          {t('onboarding.storageTitle')}
        </Text>
      </View>
      <RowGroup>
        {STORAGE_FACTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`onboarding.${name}Title`)}
            subtitle={t(`onboarding.${name}Message`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
  },
});
