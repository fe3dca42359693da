import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {numberText, routeKmText} from '../../../core/format';
import {isStillOut} from '../../../core/rules/raceStatus';
import type {Runner} from '../../live/field';
import {useField} from '../../live/useField';
import {joinFacts, markerWords, raceStatusWords} from '../../live/words';
import AppText from '../AppText';
import BibRow from '../BibRow';
import {useOpenParticipant} from '../committee/useOpenParticipant';
import Loading from '../Loading';
import FirstFew from './FirstFew';
import {POLL_MS, useWholeField} from './queries';

type WaitingListProps = {messageId: string};

/** Whose phones have not confirmed a message. Those out on the course come first. */
const WaitingList = ({messageId}: WaitingListProps): ReactElement => {
  const openParticipant = useOpenParticipant();
  const {runners} = useField();
  const ids = useWholeField(
    `/messages/${messageId}/waiting`,
    (rows: string[]) => new Set(rows),
    POLL_MS,
  );
  const waiting = useMemo(
    () => ids.data && runners?.filter(({id}) => ids.data.has(id)),
    [ids.data, runners],
  );

  if (!waiting) {
    return <Loading what="the list" query={ids} />;
  }
  const out = waiting.filter(({raceStatus}) => isStillOut(raceStatus));
  const others = waiting.filter(({raceStatus}) => !isStillOut(raceStatus));

  const renderRunner = ({
    id,
    bib,
    name,
    raceStatus,
    marker,
    fix,
  }: Runner): ReactElement => (
    <BibRow
      key={id}
      bib={bib}
      name={name}
      detail={joinFacts(
        raceStatusWords[raceStatus],
        markerWords[marker],
        fix && fix.progressM !== null && routeKmText(fix.progressM),
      )}
      onPress={() => openParticipant(id)}
    />
  );

  return (
    <View>
      <AppText variant="label">
        Out on the course: {numberText(out.length)} of{' '}
        {numberText(waiting.length)}
      </AppText>
      <FirstFew items={out.concat(others)} renderItem={renderRunner} />
    </View>
  );
};

export default WaitingList;
