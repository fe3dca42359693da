import {NavigationContainer} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {startTransition, Suspense, use, useState} from 'react';
import {Text} from 'react-native';
import VirtualList from '../../../src/components/VirtualList';

jest.useFakeTimers();

const LAYOUT_EVENT = {nativeEvent: {layout: {width: 400, height: 100}}};
const PENDING_PROMISE = new Promise(() => {});

const createList = (names: string[]) => (
  <VirtualList
    data={names}
    keyExtractor={name => name}
    renderItem={({item}) => <Text>{item.toUpperCase()}</Text>}
  />
);

const getRenderedNames = () =>
  screen.queryAllByText(/./).map(({props}) => props.children);

const getCellLayoutHandler = (text: string) => {
  let element = screen.getByText(text);
  while (!element.props.onLayout) {
    element = element.parent;
  }
  return element.props.onLayout;
};

/** Renders `initialNames`, then starts a transition to `pendingNames` that never commits. */
const renderWithPendingTransition = async (
  initialNames: string[],
  pendingNames: string[],
) => {
  const Suspender = () => use(PENDING_PROMISE);
  const Parent = () => {
    const [names, setNames] = useState(initialNames);
    return (
      <Suspense>
        {createList(names)}
        {names === pendingNames && <Suspender />}
        <Text
          testID="start"
          onPress={() => startTransition(() => setNames(pendingNames))}
        />
      </Suspense>
    );
  };
  render(<Parent />, {wrapper: NavigationContainer});
  await act(async () => jest.runAllTimers());
  await act(async () => fireEvent.press(screen.getByTestId('start')));
};

test.each([
  ['unmounted', [], []],
  ['moved to a lower index', ['c'], ['C']],
])(
  'a layout event that arrives after its cell was %s does not throw',
  (_, remainingNames, expectedNames) => {
    render(createList(['a', 'b', 'c']), {wrapper: NavigationContainer});
    const onLayout = getCellLayoutHandler('C');
    screen.rerender(createList(remainingNames));

    act(() => onLayout(LAYOUT_EVENT));

    expect(getRenderedNames()).toEqual(expectedNames);
  },
);

test('a layout event does not throw while a transition to fewer rows is pending', async () => {
  await renderWithPendingTransition(['a', 'b', 'c'], ['a']);

  act(() => getCellLayoutHandler('C')(LAYOUT_EVENT));

  expect(getRenderedNames()).toEqual(['A', 'B', 'C']);
});
