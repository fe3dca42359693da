import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {
  Marker,
  ParticipantDetail,
} from '../../../../core/api/participants';
import {raceStatusWords} from '../../../live/words';
import {colors, space} from '../../../theme';
import AppText from '../../AppText';
import Chip from '../../Chip';
import Cluster from '../../Cluster';
import StateChips from '../StateChips';

const DISC_SIZE = 60;
/** Longer text uses a smaller font, so that it does not push the position off a phone's screen. */
const MAX_LARGE_BIB_LENGTH = 5;
const MAX_LARGE_NAME_LENGTH = 24;

type IdentityProps = {
  person: Pick<
    ParticipantDetail,
    'bib' | 'name' | 'routeStatus' | 'raceStatus'
  >;
  marker: Marker;
};

const Identity = ({person, marker}: IdentityProps): ReactElement => (
  <View style={styles.identity}>
    <View
      accessible
      role="group"
      aria-label={`Bib ${person.bib}`}
      style={styles.disc}>
      <AppText
        variant={person.bib.length > MAX_LARGE_BIB_LENGTH ? 'strong' : 'title'}
        color={colors.white}
        centred>
        {person.bib}
      </AppText>
    </View>
    <View style={styles.text}>
      <AppText
        role="heading"
        aria-level={2}
        variant={
          person.name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'
        }>
        {person.name}
      </AppText>
      <Cluster style={styles.chips}>
        <StateChips marker={marker} routeStatus={person.routeStatus} />
        <Chip label={raceStatusWords[person.raceStatus]} tone="info" />
      </Cluster>
    </View>
  </View>
);

const styles = StyleSheet.create({
  identity: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  disc: {
    minWidth: DISC_SIZE,
    minHeight: DISC_SIZE,
    maxWidth: '40%',
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderRadius: DISC_SIZE / 2,
    backgroundColor: colors.navy,
  },
  text: {flex: 1, gap: 2},
  chips: {gap: space.xs},
});

export default Identity;
