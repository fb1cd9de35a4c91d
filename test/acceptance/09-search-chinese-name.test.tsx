import { screen } from '@testing-library/react-native';
import { seedPerson } from '../context';
import { press, renderApp, typeText } from '../renderApp';

// 王芳 is written the same in both scripts, so 陈伟 checks the conversion.
test.each([
  ['王芳', 'wangfang'],
  ['王芳', '王芳'],
  ['陈伟', '陳偉'],
])('%s, added manually, is found by %s', async (name, query) => {
  await renderApp(context => seedPerson(context, { name: 'Ana' }));
  await press('People');
  await press('Add people');
  await press(/^Add manually/);
  await typeText('Name', name);
  await press('Save');

  await typeText('Search people', query);

  expect(screen.getByText(name)).toBeVisible();
  expect(screen.queryByText('Ana')).toBeNull();
});
