import {Fragment, useMemo, useState} from 'react';
import type {ReactElement} from 'react';
import type {StaffEvent} from '../../../../core/api/events';
import {unansweredSos} from '../../../live/alertBoard';
import {alertRows} from '../../../live/alertRows';
import type {AlertRow, Unfolded} from '../../../live/alertRows';
import {summariseStaleAlerts} from '../../../live/alertWords';
import {useField} from '../../../live/useField';
import {useViewStore} from '../../../live/viewStore';
import {tones} from '../../../theme';
import InfoRow from '../../InfoRow';
import Loading from '../../Loading';
import EmptyState from '../../organiser/EmptyState';
import PanelList from '../PanelList';
import AlertCard from './AlertCard';
import FoldRow from './FoldRow';

const EMPTY_STATES = {
  urgent: {
    icon: 'check-circle',
    title: 'No urgent alerts',
    text: 'A call for help, or someone who strays or stops, shows here at once.',
  },
  stale: {
    icon: 'check-circle',
    title: 'No stale alerts',
    text: 'A phone that sends nothing for 3 minutes shows here.',
  },
  lost: {
    icon: 'question-circle',
    title: 'Alerts are not getting through',
    text: 'There were none here when the live feed was lost.',
  },
} as const;

/** Bounds the rows in the list's header, which is not virtualised. */
const MAX_HEADER_ROW_COUNT = 20;

type OpenAlertsProps = {event: StaffEvent; tab: 'urgent' | 'stale'};

/** Always for every course: no filter hides an alert. */
const OpenAlerts = ({event, tab}: OpenAlertsProps): ReactElement => {
  const {board, now, status} = useField();
  const [expanded, setExpanded] = useState<Unfolded>(null);
  const rows = useMemo(
    () => board && alertRows(board, tab, event, expanded),
    [board, tab, event, expanded],
  );
  // Never decreases, so that only a new SOS scrolls the list, and an acknowledgement does not.
  const [lastSosRaisedAt, setLastSosRaisedAt] = useState('');
  const [newestSos] = unansweredSos(board);
  if (newestSos && newestSos.raisedAt > lastSosRaisedAt) {
    setLastSosRaisedAt(newestSos.raisedAt);
  }

  if (!board || !rows) {
    return <Loading what="alerts" />;
  }
  const staleSummary = tab === 'urgent' ? summariseStaleAlerts(board) : null;
  // FlashList keeps its cells in mount order, which screen readers and Tab follow.
  // The SOS rows, which lead `rows`, go in its header so that they are reached first.
  const headerRows = rows
    .slice(0, MAX_HEADER_ROW_COUNT)
    .filter(row => row.kind === 'alert' && row.alert.type === 'sos');

  const renderRow = (row: AlertRow, rowIndex: number): ReactElement => {
    switch (row.kind) {
      case 'alert':
        return (
          <AlertCard
            event={event}
            alert={row.alert}
            now={now}
            overdueSince={row.overdueSince}
            positionKey={[rowIndex, lastSosRaisedAt].join()}
          />
        );
      case 'fold':
        return (
          <FoldRow
            title={row.title}
            detail={row.detail}
            open={row.open}
            onPress={() => setExpanded(row.open ? null : row.opens)}
          />
        );
      case 'clear':
        return (
          <EmptyState {...EMPTY_STATES[status === 'lost' ? 'lost' : tab]} />
        );
    }
  };

  return (
    <>
      {staleSummary !== null && (
        <InfoRow
          icon="square"
          iconColor={tones.quiet.ink}
          text={staleSummary}
          onPress={() => useViewStore.setState({alertsTab: 'stale'})}
        />
      )}
      <PanelList
        topKey={lastSosRaisedAt}
        ListHeaderComponent={
          <>
            {headerRows.map((row, index) => (
              <Fragment key={row.key}>{renderRow(row, index)}</Fragment>
            ))}
          </>
        }
        data={rows.slice(headerRows.length)}
        keyExtractor={row => row.key}
        getItemType={row => row.kind}
        renderItem={({item, index}) =>
          renderRow(item, headerRows.length + index)
        }
      />
    </>
  );
};

export default OpenAlerts;
