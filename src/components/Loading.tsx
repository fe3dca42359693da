import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {colors, space} from '../theme';
import AppText from './AppText';
import Failure from './Failure';
import Icon from './Icon';
import {useWide} from './useWide';

type LoadingProps = {
  what: string;
  query?: {error: Error | null; refetch(): unknown};
};

/** The placeholder for pending data: a progress indicator, or `query.error`. */
const Loading = ({what, query}: LoadingProps): ReactElement => {
  const wide = useWide();
  if (query?.error) {
    return <Failure error={query.error} onRetry={query.refetch} />;
  }
  return (
    <View role="status" style={styles.waiting}>
      {/* Without a GPU, spinners in several columns redraw the whole window each frame. */}
      {wide ? (
        <Icon name="hourglass-half" size={28} />
      ) : (
        <ActivityIndicator size="large" color={colors.navy} aria-hidden />
      )}
      <AppText variant="caption">Loading {what}…</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  waiting: {alignItems: 'center', gap: space.s, padding: space.xl},
});

export default Loading;
