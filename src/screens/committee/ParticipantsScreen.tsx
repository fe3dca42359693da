import type {ReactElement} from 'react';
import CheckpointsPanel from '../../components/committee/field/CheckpointsPanel';
import ParticipantList from '../../components/committee/field/ParticipantList';
import RollCallPanel from '../../components/committee/field/RollCallPanel';
import LiveTab from '../../components/committee/LiveTab';
import Page from '../../components/Page';
import SegmentedTabs from '../../components/SegmentedTabs';
import {useViewStore} from '../../live/viewStore';

const TABS = [
  {value: 'list', label: 'List'},
  {value: 'rollCall', label: 'Roll call'},
  {value: 'checkpoints', label: 'Checkpoints'},
] as const;

const ParticipantsScreen = (): ReactElement => {
  const tab = useViewStore(state => state.fieldTab);
  return (
    <LiveTab>
      {event => (
        <Page title="Participants" layout="list">
          <SegmentedTabs
            options={TABS}
            value={tab}
            onChange={fieldTab => useViewStore.setState({fieldTab})}
          />
          {tab === 'list' && <ParticipantList event={event} />}
          {tab === 'rollCall' && <RollCallPanel event={event} />}
          {tab === 'checkpoints' && <CheckpointsPanel event={event} />}
        </Page>
      )}
    </LiveTab>
  );
};

export default ParticipantsScreen;
