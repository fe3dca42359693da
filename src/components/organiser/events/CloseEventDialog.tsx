import type {ReactElement} from 'react';
import type {Alert} from '../../../../core/api/alerts';
import type {List} from '../../../../core/api/common';
import type {StaffEvent} from '../../../../core/api/events';
import type {Participant} from '../../../../core/api/participants';
import {countText, routeKmText} from '../../../../core/format';
import {isStillOut} from '../../../../core/rules/raceStatus';
import {useStaffAction} from '../../../api/staffQueries';
import AppText from '../../AppText';
import Button from '../../Button';
import Callout from '../../Callout';
import Dialog from '../../Dialog';
import Failure from '../../Failure';
import Loading from '../../Loading';
import FirstFew from '../FirstFew';
import {PATIENTLY, usePolled} from '../queries';

type CloseEventDialogProps = {event: StaffEvent; onClose(): void};

const renderPerson = ({
  id,
  bib,
  name,
  progressM,
}: Participant | Alert): ReactElement => (
  <AppText key={id}>
    <AppText variant="strong">{bib}</AppText> {name}
    {progressM !== null && ` · ${routeKmText(progressM)}`}
  </AppText>
);

const renderGroup = (
  tone: 'danger' | 'warn',
  words: string,
  people: (Participant | Alert)[],
): ReactElement | false =>
  people.length > 0 && (
    <>
      <Callout
        tone={tone}
        title={`${countText(people.length, 'participant')} ${words}`}
      />
      <FirstFew items={people} renderItem={renderPerson} />
    </>
  );

const CloseEventDialog = ({
  event,
  onClose,
}: CloseEventDialogProps): ReactElement => {
  const people = usePolled<List<Participant>>(
    `/participants?eventId=${event.id}&out=true`,
  );
  const alerts = usePolled<List<Alert>>(`/alerts?eventId=${event.id}`);
  const closing = useStaffAction(api =>
    api.patch(`/events/${event.id}`, {status: 'closed'}, PATIENTLY),
  );
  // An answer kept from an earlier look could say that everyone is home.
  const unknown = [people, alerts].find(
    query => !query.isSuccess || !query.isFetchedAfterMount,
  );
  const calling = alerts.data?.items.filter(({type}) => type === 'sos') ?? [];
  const listed = people.data?.items ?? [];
  const allClear = !unknown && calling.length + listed.length === 0;

  return (
    <Dialog
      title="Close this event?"
      onClose={onClose}
      buttons={
        <>
          <Button kind="secondary" label="Keep it open" onPress={onClose} />
          <Button
            kind="danger"
            label={unknown || allClear ? 'Close event' : 'Close anyway'}
            disabled={unknown !== undefined}
            busy={closing.isPending}
            onPress={() => closing.mutate(undefined, {onSuccess: onClose})}
          />
        </>
      }>
      <Failure error={closing.error} />
      <AppText>
        Every phone stops tracking, no SOS can reach you, and codes stop
        working. A closed event cannot be reopened.
      </AppText>
      {unknown ? (
        <Loading what="who is still out" query={unknown} />
      ) : (
        <>
          {renderGroup('danger', 'with an unresolved SOS', calling)}
          {renderGroup(
            'warn',
            'still out',
            listed.filter(({raceStatus}) => isStillOut(raceStatus)),
          )}
          {renderGroup(
            'warn',
            'not out, but still tracking',
            listed.filter(({raceStatus}) => !isStillOut(raceStatus)),
          )}
        </>
      )}
      {allClear && (
        <Callout
          tone="good"
          title="Nobody is counted as out or tracking, and no SOS is open"
        />
      )}
    </Dialog>
  );
};

export default CloseEventDialog;
