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
  children: ReactNode;
};

const Page = ({
  title,
  left,
  right,
  layout = 'scroll',
  footer,
  children,
}: PageProps): ReactElement => (
  <View role="main" style={styles.fill}>
    {title !== undefined && (
      <View style={styles.column}>
        <TitleBar title={title} left={left} right={right} />
      </View>
    )}
    {layout === 'list' ? (
      <View style={[styles.column, styles.fill]}>{children}</View>
    ) : (
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.column,
          styles.padded,
          layout === 'centred' && styles.centred,
        ]}>
        {children}
      </ScrollView>
    )}
    {footer ? (
      <View style={[styles.column, styles.padded]}>{footer}</View>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  fill: {flex: 1},
  column: {
    width: '100%',
    maxWidth: 760,
    alignSelf: 'center',
    paddingHorizontal: space.l,
    gap: space.m,
  },
  padded: {paddingTop: space.s, paddingBottom: space.l},
  centred: {flexGrow: 1, justifyContent: 'center', maxWidth: 440},
});

export default Page;
