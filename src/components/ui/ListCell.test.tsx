import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { flushUpdates } from '../../../test/renderApp';
import { ListCell } from './ListCell';

function createList(data) {
  return (
    <FlashList
      data={data}
      CellRendererComponent={ListCell}
      renderItem={({ item }) => <View testID={item} />}
    />
  );
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('a late layout event of a removed row is ignored', async () => {
  jest.useFakeTimers();
  render(createList(['first', 'second']));
  await flushUpdates();
  const handleLayout = findLayoutHandler(screen.getByTestId('second'));
  screen.rerender(createList(['first']));
  await flushUpdates();
  const event = { nativeEvent: { layout: { width: 100, height: 100 } } };
  expect(() => handleLayout(event)).not.toThrow();
});
