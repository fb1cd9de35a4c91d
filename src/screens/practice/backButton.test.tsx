import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import {
  answerCard,
  pressInStepFooter,
  renderSession,
  seedDuePeople,
} from '../../../test/practice';
import { flushUpdates } from '../../../test/renderApp';

const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

async function pressBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}

beforeEach(() =>
  renderSession(context => seedDuePeople(context, ['Ana', 'Bo'])),
);

testOnAndroid('Back leaves the session and keeps its answers', async () => {
  await answerCard('Got it');
  await pressBack();
  expect(screen.getByText('1 due')).toBeVisible();
});

testOnAndroid('Back returns from Meet them first to the session', async () => {
  await pressInStepFooter('Meet them first');
  await pressBack();
  expect(screen.getByText('Who is this?')).toBeVisible();
});
