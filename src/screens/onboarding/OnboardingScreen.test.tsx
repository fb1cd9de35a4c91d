import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes';
import { pressInStepFooter } from '../../../test/practice';
import { launchApp, press, restartApp } from '../../../test/renderApp';

test('starts in the language of the device', async () => {
  const services = createFakeServices();
  services.device.getLocales.mockReturnValue([
    { languageCode: 'zh', scriptCode: null, regionCode: 'HK' },
  ]);
  await launchApp(services);
  expect(screen.getByText('記住你遇見的每個人')).toBeVisible();
});

test('choosing a language relabels the screen', async () => {
  await launchApp(createFakeServices());
  await press('简体中文');
  expect(screen.getByText('记住你遇见的每个人')).toBeVisible();
});

test('explains on-device storage before the app opens', async () => {
  await launchApp(createFakeServices());
  await press('Continue');
  expect(screen.getByText('Not in cloud backups')).toBeVisible();
});

test('does not show again after a restart', async () => {
  const services = await launchApp(createFakeServices());
  await press('Continue');
  await pressInStepFooter('Get started');
  await restartApp(services);
  expect(screen.getByText('No people yet')).toBeVisible();
});

test('a double tap on Continue does not skip the storage explanation', async () => {
  await launchApp(createFakeServices());
  await press('Continue');
  await press('Get started');
  expect(screen.getByText('Not in cloud backups')).toBeVisible();
});
