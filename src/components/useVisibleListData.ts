import {useIsFocused} from '@react-navigation/native';
import {Platform} from 'react-native';

/**
 * Returns `data`, or no rows on a covered screen in a browser. There each row has zero
 * height, so FlashList would mount all of them. A phone keeps its rows and scroll position.
 */
export const useVisibleListData = <Data>(data: Data): Data | [] =>
  !useIsFocused() && Platform.OS === 'web' ? [] : data;
