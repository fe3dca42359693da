import {useEffect, useRef} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {space} from '../theme';
import TitleBar from './TitleBar';
import type {TitleBarProps} from './TitleBar';

type PageProps = Partial<TitleBarProps> & {
  /** `list` leaves the scrolling to a list among the children. `centred` suits a short form. */
  layout?: 'scroll' | 'centred' | 'list';
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** Leaves room for two columns on a laptop. */
  wide?: boolean;
  /** Takes keyboard focus. */
  autoFocus?: boolean;
  children: ReactNode;
};

const Page = ({
  title,
  left,
  right,
  layout = 'scroll',
  footer,
  wide,
  autoFocus,
  children,
}: PageProps): ReactElement => {
  const main = useRef<View>(null);
  useEffect(() => {
    if (autoFocus) {
      main.current?.focus();
    }
  }, [autoFocus]);

  return (
    <View ref={main} role="main" tabIndex={-1} style={styles.main}>
      {title !== undefined && (
        <View style={[styles.column, wide && styles.wide]}>
          <TitleBar title={title} left={left} right={right} />
        </View>
      )}
      {layout === 'list' ? (
        <View style={[styles.column, wide && styles.wide, styles.fill]}>
          {children}
        </View>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            wide && styles.wide,
            styles.padded,
            layout === 'centred' && styles.centred,
          ]}>
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View style={[styles.column, wide && styles.wide, styles.padded]}>
          {footer}
        </View>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  main: {flex: 1, outlineWidth: 0},
  fill: {flex: 1},
  column: {
    width: '100%',
    maxWidth: 760,
    alignSelf: 'center',
    paddingHorizontal: space.l,
    gap: space.m,
  },
  wide: {maxWidth: 1240},
  padded: {paddingTop: space.s, paddingBottom: space.l},
  centred: {flexGrow: 1, justifyContent: 'center', maxWidth: 440},
});

export default Page;
