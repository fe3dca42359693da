import type {ReactElement} from 'react';
import AlertsPanel from '../../components/committee/alerts/AlertsPanel';
import LiveTab from '../../components/committee/LiveTab';
import Page from '../../components/Page';

const AlertsScreen = (): ReactElement => (
  <LiveTab>
    {event => (
      <Page title="Alerts" layout="list">
        <AlertsPanel
          event={event}
          tabs={['urgent', 'stale', 'resolved', 'log', 'messages']}
        />
      </Page>
    )}
  </LiveTab>
);

export default AlertsScreen;
