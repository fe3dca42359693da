import {useWindowDimensions} from 'react-native';

/** The START disc and the timer ring: as large as leaves room for the tiles below. */
export const useDialSize = (): number => {
  const {height} = useWindowDimensions();
  return Math.round(Math.min(280, Math.max(180, 0.31 * height)));
};
