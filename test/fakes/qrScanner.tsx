import { View } from 'react-native';
import { createFakePermission } from './permission';

/** Fire `scan`, `start` or `unavailable` on the element with the test ID `scanner`. */
export function createFakeQrScanner() {
  return {
    ...createFakePermission(),
    ScannerView: props => <View testID="scanner" {...props} />,
  };
}
