import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { VirtualList } from './VirtualList';

jest.useFakeTimers();

const createList = data => (
  <VirtualList data={data} renderItem={({ item }) => <Text>{item}</Text>} />
);

test('a layout event for a removed row is ignored', () => {
  render(createList(['Gin', 'Rum']));
  const { onLayout } = screen.root
    .findAllByProps({ index: 1 })
    .at(-1)
    .findByType(View).props;
  screen.rerender(createList(['Gin']));
  expect(() =>
    onLayout({ nativeEvent: { layout: { width: 360, height: 44 } } }),
  ).not.toThrow();
});
