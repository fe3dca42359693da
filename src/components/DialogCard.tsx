import {useState} from 'react';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {DialogProps} from '../stores/dialogStore';
import {colors, radii, space} from '../theme';
import AppText from './AppText';
import Cluster from './Cluster';

type DialogCardProps = {dialog: DialogProps; isHidden: boolean};

const DialogCard = ({
  dialog: {title, buttons, children},
  isHidden,
}: DialogCardProps): ReactElement => {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // The two heights are rounded separately, so they can differ by 1 without overflow.
  const isScrollable = contentHeight > viewportHeight + 1;

  return (
    <View style={[styles.card, isHidden && styles.hidden]}>
      <AppText role="heading" variant="title" centred style={styles.header}>
        {title}
      </AppText>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onLayout={({nativeEvent}) =>
          setViewportHeight(nativeEvent.layout.height)
        }
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        contentContainerStyle={styles.body}>
        {children}
      </ScrollView>
      <Cluster style={[styles.footer, isScrollable && styles.footerShadow]}>
        {buttons}
      </Cluster>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    width: '92%',
    maxWidth: 480,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
  hidden: {display: 'none'},
  header: {padding: space.l, paddingBottom: space.s},
  body: {paddingHorizontal: space.l, paddingVertical: space.s, gap: space.m},
  footer: {justifyContent: 'flex-end', padding: space.l, paddingTop: space.m},
  footerShadow: {boxShadow: '0 -2px 8px rgba(0, 0, 0, 0.14)'},
});

export default DialogCard;
