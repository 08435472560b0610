import { renderHook } from '@testing-library/react-native';
import { Dimensions, Platform, StyleSheet } from 'react-native';
import { useTabBarOptions } from '../navigation/tab-options';

function getBarHeight(fontScale: number) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  const { result, unmount } = renderHook(useTabBarOptions);
  unmount();
  return StyleSheet.flatten(result.current.tabBarStyle).height;
}

test('the tab bar grows with the text size only on Android, where its labels do', () => {
  expect(getBarHeight(2) - getBarHeight(1)).toBe(Platform.OS === 'android' ? 16 : 0);
});
