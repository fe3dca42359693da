import type {ReactElement} from 'react';
import type {Alert} from '../../../../core/api/alerts';
import type {List} from '../../../../core/api/common';
import type {StaffEvent} from '../../../../core/api/events';
import {useField} from '../../../live/useField';
import AppText from '../../AppText';
import Loading from '../../Loading';
import EmptyState from '../../organiser/EmptyState';
import {usePolled} from '../../organiser/queries';
import PanelList from '../PanelList';
import AlertCard from './AlertCard';

type ResolvedAlertsProps = {event: StaffEvent};

const ResolvedAlerts = ({event}: ResolvedAlertsProps): ReactElement => {
  const {now} = useField();
  const query = usePolled<List<Alert>>(
    `/alerts?eventId=${event.id}&state=resolved`,
  );

  if (!query.data || now === 0) {
    return <Loading what="resolved alerts" query={query} />;
  }
  return query.data.items.length === 0 ? (
    <EmptyState
      icon="history"
      title="Nothing resolved yet"
      text="Alerts are kept here, with who dealt with them."
    />
  ) : (
    <PanelList
      data={query.data.items}
      keyExtractor={alert => alert.id}
      renderItem={({item}) => (
        <AlertCard event={event} alert={item} now={now} />
      )}
      ListFooterComponent={
        <AppText variant="empty">The log has the full history.</AppText>
      }
    />
  );
};

export default ResolvedAlerts;
