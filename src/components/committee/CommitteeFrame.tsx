import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

type CommitteeFrameProps = {children: ReactNode};

const CommitteeFrame = ({children}: CommitteeFrameProps): ReactElement => (
  <View style={styles.fill}>{children}</View>
);

const styles = StyleSheet.create({fill: {flex: 1}});

export default CommitteeFrame;
