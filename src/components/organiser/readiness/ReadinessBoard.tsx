import {useMemo, useState} from 'react';
import type {ReactElement} from 'react';
import type {StaffEvent} from '../../../../core/api/events';
import type {ReadinessRow} from '../../../../core/api/readiness';
import {eventTimeText, numberText} from '../../../../core/format';
import type {RosterEntry} from '../../../live/roster';
import {useRoster} from '../../../live/useRoster';
import {joinFacts} from '../../../live/words';
import BibRow from '../../BibRow';
import Chip from '../../Chip';
import ChoiceChips from '../../ChoiceChips';
import Cluster from '../../Cluster';
import Failure from '../../Failure';
import Loading from '../../Loading';
import Meter from '../../Meter';
import StatTile from '../../StatTile';
import {useWide} from '../../useWide';
import {courseOptions} from '../courseOptions';
import {pollMsFor, useWholeField} from '../queries';
import RosterList from '../RosterList';
import PhoneReportDialog from './PhoneReportDialog';
import {
  groupByReadiness,
  problemLabels,
  standingOf,
  standings,
} from './standing';

type ReadinessBoardProps = {event: StaffEvent};

const ReadinessBoard = ({event}: ReadinessBoardProps): ReactElement => {
  const wide = useWide();
  const roster = useRoster(event.id);
  const phones = useWholeField(
    `/events/${event.id}/readiness`,
    (rows: ReadinessRow[]) => new Map(rows.map(row => [row[0], row])),
    pollMsFor(roster.data?.length ?? 0),
  );
  const [courseId, setCourseId] = useState<string>();
  const [group, setGroup] = useState<string>();
  const [openId, setOpenId] = useState<string | null>(null);
  const people = useMemo(
    () =>
      roster.data?.filter(person => !courseId || person.courseId === courseId),
    [roster.data, courseId],
  );
  const groups = useMemo(
    () => people && phones.data && groupByReadiness(people, phones.data),
    [people, phones.data],
  );

  if (!people || !groups) {
    return <Loading what="the phones" query={people ? phones : roster} />;
  }
  const sizeOf = (name: string): number => groups[name]?.length ?? 0;
  const problemOptions = Object.entries(problemLabels)
    .filter(([kind]) => sizeOf(kind) > 0 || kind === group)
    .map(([value, label]) => ({
      value,
      label: `${label} ${numberText(sizeOf(value))}`,
    }));

  const handleGroup = (chosen?: string): void =>
    setGroup(chosen === group ? undefined : chosen);

  const renderPerson = ({id, bib, name}: RosterEntry): ReactElement => {
    const row = phones.data?.get(id);
    const [, reportedAt, problems] = row ?? [];
    return (
      <BibRow
        bib={bib}
        name={name}
        detail={joinFacts(
          problems?.map(kind => problemLabels[kind]).join(', '),
          reportedAt && eventTimeText(event, reportedAt, 'd MMM, HH:mm'),
        )}
        onPress={() => setOpenId(id)}>
        <Chip {...standings[standingOf(row)]} />
      </BibRow>
    );
  };

  return (
    <>
      <RosterList
        people={group ? (groups[group] ?? []) : people}
        renderPerson={renderPerson}
        emptyText={
          people.length > 0
            ? 'Nobody is in this group.'
            : 'Nobody is on the start list yet.'
        }
        panel={
          <>
            <Failure error={phones.error} onRetry={phones.refetch} />
            {event.courses.length > 1 && (
              <ChoiceChips
                wrap={wide}
                label="Course"
                options={[
                  {value: undefined, label: 'All courses'},
                  ...courseOptions(event),
                ]}
                value={courseId}
                onChange={setCourseId}
              />
            )}
            <Meter
              label={`${numberText(sizeOf('ready'))} of ${numberText(people.length)} ready, as each phone last reported`}
              value={sizeOf('ready')}
              total={people.length}
            />
            <Cluster>
              {Object.entries(standings).map(([name, {label, icon}]) => (
                <StatTile
                  key={name}
                  icon={wide ? icon : undefined}
                  label={label}
                  value={numberText(sizeOf(name))}
                  selected={name === group}
                  onPress={() => handleGroup(name)}
                />
              ))}
            </Cluster>
            {problemOptions.length > 0 && (
              <ChoiceChips
                wrap={wide}
                label="Problem"
                options={problemOptions}
                value={group}
                onChange={handleGroup}
              />
            )}
          </>
        }
      />
      {openId !== null && (
        <PhoneReportDialog
          event={event}
          participantId={openId}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
};

export default ReadinessBoard;
