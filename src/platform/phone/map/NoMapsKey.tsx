import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Callout from '../../../components/Callout';
import {space} from '../../../theme';

const NoMapsKey = (): ReactElement => (
  <View style={styles.middle}>
    <Callout
      tone="info"
      title="This build has no map"
      detail="It was made without a Google Maps key. Participants and Alerts still give every position, and the browser console has the map."
    />
  </View>
);

const styles = StyleSheet.create({
  middle: {flex: 1, justifyContent: 'center', padding: space.l},
});

export default NoMapsKey;
