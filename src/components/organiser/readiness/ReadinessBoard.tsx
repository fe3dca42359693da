import {useMemo, useState} from 'react';
import type {ReactElement} from 'react';
import type {StaffEvent} from '../../../../core/api/events';
import type {ReadinessRow} from '../../../../core/api/readiness';
import {formatEventTime, numberText} from '../../../../core/format';
import type {RosterEntry} from '../../../live/roster';
import {useRoster} from '../../../live/useRoster';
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
import EmptyState from '../EmptyState';
import {pollMsFor, useWholeField} from '../queries';
import RosterList from '../RosterList';
import PhoneReportDialog from './PhoneReportDialog';
import {
  groupByReadiness,
  problemLabels,
  getReadinessStatus,
  READINESS_STATUSES,
} from './readinessStatus';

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
  if (roster.data?.length === 0) {
    return (
      <EmptyState
        icon="signal"
        title="Nobody is entered yet"
        text="Once participants join with their codes, this board shows whose phone is ready to track."
      />
    );
  }

  const getGroupSize = (name: string): number => groups[name]?.length ?? 0;
  const problemOptions = Object.entries(problemLabels)
    .filter(([kind]) => getGroupSize(kind) > 0 || kind === group)
    .map(([value, label]) => ({
      value,
      label: `${label} (${numberText(getGroupSize(value))})`,
    }));

  const toggleGroup = (selectedGroup?: string): void =>
    setGroup(selectedGroup === group ? undefined : selectedGroup);

  const renderPerson = ({id, bib, name}: RosterEntry): ReactElement => {
    const row = phones.data?.get(id);
    const [, reportedAt, problems] = row ?? [];
    const detailLines = [
      problems?.map(kind => problemLabels[kind]).join(', '),
      reportedAt &&
        `As of ${formatEventTime(event, reportedAt, 'd MMM, HH:mm')}`,
    ];
    return (
      <BibRow
        bib={bib}
        name={name}
        detail={detailLines.filter(Boolean).join('\n')}
        onPress={() => setOpenId(id)}>
        <Chip {...READINESS_STATUSES[getReadinessStatus(row)]} />
      </BibRow>
    );
  };

  return (
    <>
      <RosterList
        people={group ? (groups[group] ?? []) : people}
        filterKey={[courseId, group].join()}
        renderPerson={renderPerson}
        emptyText="Nobody is in this group."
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
              label={`${numberText(getGroupSize('ready'))} of ${numberText(people.length)} ready, as each phone last reported`}
              value={getGroupSize('ready')}
              total={people.length}
            />
            <Cluster>
              {Object.entries(READINESS_STATUSES).map(
                ([name, {label, icon}]) => (
                  <StatTile
                    key={name}
                    icon={wide ? icon : undefined}
                    label={label}
                    value={numberText(getGroupSize(name))}
                    selected={name === group}
                    onPress={() => toggleGroup(name)}
                  />
                ),
              )}
            </Cluster>
            {problemOptions.length > 0 && (
              <ChoiceChips
                wrap={wide}
                label="Problem"
                options={problemOptions}
                value={group}
                onChange={toggleGroup}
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
