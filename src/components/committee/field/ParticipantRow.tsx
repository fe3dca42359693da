import type {ReactElement} from 'react';
import type {StaffEvent} from '../../../../core/api/events';
import {agoText, routeKmText} from '../../../../core/format';
import type {Runner} from '../../../live/field';
import {lowBattery, stoppedMidCourse} from '../../../live/filters';
import {joinFacts, raceStatusWords} from '../../../live/words';
import BibRow from '../../BibRow';
import Chip from '../../Chip';
import StateChips from '../StateChips';
import {useOpenParticipant} from '../useOpenParticipant';

type ParticipantRowProps = {
  event: StaffEvent;
  runner: Runner;
  now: number;
  selected?: boolean;
  /** Goes before the usual facts. */
  note?: string;
};

const describeMissingFix = (event: StaffEvent, runner: Runner): string => {
  if (runner.state === 'registered') {
    return 'No phone joined';
  }
  return event.erasedAt ? 'Position erased' : 'No position yet';
};

const ParticipantRow = ({
  event,
  runner,
  now,
  selected,
  note,
}: ParticipantRowProps): ReactElement => {
  const openParticipant = useOpenParticipant();
  const {fix, raceStatus} = runner;
  return (
    <BibRow
      bib={runner.bib}
      name={runner.name}
      detail={joinFacts(
        note,
        raceStatus !== 'on_course' && raceStatusWords[raceStatus],
        raceStatus !== 'finished' &&
          fix &&
          fix.progressM !== null &&
          routeKmText(fix.progressM),
        fix ? agoText(now - fix.at) : describeMissingFix(event, runner),
      )}
      selected={selected}
      onPress={() => openParticipant(runner.id)}>
      {runner.marker !== 'idle' && (
        <StateChips marker={runner.marker} routeStatus={runner.routeStatus} />
      )}
      {stoppedMidCourse.includes(runner) && (
        <Chip label="Stopped" tone="warn" icon="flag" />
      )}
      {lowBattery.includes(runner) && (
        <Chip label={`${fix?.battery}%`} tone="warn" icon="battery-1" />
      )}
    </BibRow>
  );
};

export default ParticipantRow;
