// Must be first: uuid needs the crypto.getRandomValues that it installs.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { createNativeServices } from './src/services/native';
import { registerReminderHandlers } from './src/services/native/reminders';

const services = createNativeServices();

registerReminderHandlers();
registerRootComponent(() => <App services={services} />);
