import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import type {StaffEvent} from '../../../../core/api/events';
import {usePorts} from '../../../contexts/PortsContext';
import {useStaffStore, watchEvent} from '../../../stores/staffStore';
import Button from '../../Button';

type WatchButtonProps = {event: StaffEvent; kind?: 'secondary' | 'link'};

const WatchButton = ({
  event,
  kind = 'secondary',
}: WatchButtonProps): ReactElement => {
  const ports = usePorts();
  const navigation = useNavigation();
  const watched = useStaffStore(state => state.eventId === event.id);

  const handleWatch = (): void => {
    void watchEvent(ports, event.id);
    navigation.navigate('LiveMap', undefined, {pop: true});
  };

  return (
    <Button
      kind={kind}
      icon={watched ? 'map' : 'eye'}
      label={watched ? 'Open the map' : 'Watch'}
      spokenLabel={watched ? undefined : `Watch ${event.name}`}
      onPress={handleWatch}
    />
  );
};

export default WatchButton;
