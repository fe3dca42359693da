import {useState} from 'react';
import type {ReactElement} from 'react';
import type {StaffEvent} from '../../../../core/api/events';
import {numberText} from '../../../../core/format';
import {useFieldStore} from '../../../live/fieldStore';
import {useViewStore} from '../../../live/viewStore';
import type {AlertsTab} from '../../../live/viewStore';
import IncidentLog from '../../organiser/IncidentLog';
import MessageBoard from '../../organiser/MessageBoard';
import SegmentedTabs from '../../SegmentedTabs';
import PanelScroll from '../PanelScroll';
import OpenAlerts from './OpenAlerts';
import ResolvedAlerts from './ResolvedAlerts';

type AlertsPanelProps = {
  event: StaffEvent;
  /** The wall shares the tabs between two panels. */
  tabs: AlertsTab[];
};

const counted = (word: string, count: number): string =>
  count > 0 ? `${word} ${numberText(count)}` : word;

const AlertsPanel = ({event, tabs}: AlertsPanelProps): ReactElement => {
  const urgent = useFieldStore(({board}) => board?.urgent.length ?? 0);
  const stale = useFieldStore(({board}) =>
    board ? board.all.length - board.urgent.length - board.quiet.length : 0,
  );
  const asked = useViewStore(state => state.alertsTab);
  const [tab, setTab] = useState(tabs[0]);
  if (asked !== tab && tabs.includes(asked)) {
    setTab(asked);
  }

  const labels: Record<AlertsTab, string> = {
    urgent: counted('Urgent', urgent),
    stale: counted('Stale', stale),
    resolved: 'Resolved',
    log: 'Log',
    messages: 'Messages',
  };

  return (
    <>
      <SegmentedTabs
        options={tabs.map(value => ({value, label: labels[value]}))}
        value={tab}
        onChange={alertsTab => useViewStore.setState({alertsTab})}
      />
      {(tab === 'urgent' || tab === 'stale') && (
        <OpenAlerts key={tab} event={event} tab={tab} />
      )}
      {tab === 'resolved' && <ResolvedAlerts event={event} />}
      {tab === 'log' && (
        <PanelScroll>
          <IncidentLog event={event} />
        </PanelScroll>
      )}
      {tab === 'messages' && (
        <PanelScroll>
          <MessageBoard event={event} />
        </PanelScroll>
      )}
    </>
  );
};

export default AlertsPanel;
