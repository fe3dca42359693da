import type {ReactElement} from 'react';
import Loading from '../../components/Loading';

const ParticipantDetailScreen = (): ReactElement => <Loading what="the race" />;

export default ParticipantDetailScreen;
