import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

test('APIs that Hermes lacks are undefined', () => {
  const apis = [
    globalThis.TextDecoder,
    globalThis.structuredClone,
    globalThis.crypto,
    Intl.Locale,
    [].toSorted,
  ];
  expect(apis.filter(Boolean)).toEqual([]);
});

test('dynamic imports resolve', async () => {
  expect((await import('../phone')).WINDOW_SIZE.width).toBe(390);
});

test('a view that fills the screen receives the window size', () => {
  const onLayout = jest.fn();
  render(<View style={{ flex: 1 }} onLayout={onLayout} />);
  expect(onLayout.mock.lastCall[0].nativeEvent.layout).toMatchObject({ width: 390, height: 844 });
});

test('a content-sized bottom sheet opens', async () => {
  const onChange = jest.fn();
  render(
    <GestureHandlerRootView>
      <BottomSheet onChange={onChange}>
        <BottomSheetScrollView>
          <Text>Content</Text>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>,
  );
  await waitFor(() => expect(onChange.mock.lastCall?.[0]).toBe(0));
});

test('FlashList mounts only the first rows', async () => {
  const rows = Array.from({ length: 1_000 }, (_, index) => `Row ${index}`);
  render(<FlashList data={rows} renderItem={({ item }) => <Text>{item}</Text>} />);
  expect(await screen.findByText('Row 5')).toBeOnTheScreen();
  expect(screen.queryByText('Row 100')).toBeNull();
});
