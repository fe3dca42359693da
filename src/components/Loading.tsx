import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {colors, space} from '../theme';
import AppText from './AppText';
import Failure from './Failure';

type LoadingProps = {
  what: string;
  query?: {error: Error | null; refetch(): unknown};
};

/** Stands where data will be: a spinner, or why the query failed. */
const Loading = ({what, query}: LoadingProps): ReactElement =>
  query?.error ? (
    <Failure error={query.error} onRetry={query.refetch} />
  ) : (
    <View role="status" style={styles.waiting}>
      <ActivityIndicator size="large" color={colors.navy} aria-hidden />
      <AppText variant="caption">Loading {what}…</AppText>
    </View>
  );

const styles = StyleSheet.create({
  waiting: {alignItems: 'center', gap: space.s, padding: space.xl},
});

export default Loading;
