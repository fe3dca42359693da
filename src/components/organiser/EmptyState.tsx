import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import AppText from '../AppText';
import Cluster from '../Cluster';
import Icon from '../Icon';
import type {IconName} from '../Icon';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  text: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
};

const EmptyState = ({
  icon,
  title,
  text,
  children,
}: EmptyStateProps): ReactElement => (
  <View style={styles.empty}>
    <Icon name={icon} size={40} />
    <AppText role="heading" aria-level={2} variant="heading" centred>
      {title}
    </AppText>
    <AppText centred style={styles.text}>
      {text}
    </AppText>
    <Cluster style={styles.buttons}>{children}</Cluster>
  </View>
);

const styles = StyleSheet.create({
  empty: {alignItems: 'center', gap: space.s, paddingVertical: space.xl},
  text: {width: '100%', maxWidth: 420},
  buttons: {justifyContent: 'center', marginTop: space.s},
});

export default EmptyState;
