import type {ReactElement} from 'react';
import Loading from '../../components/Loading';

const ParticipantsScreen = (): ReactElement => <Loading what="the race" />;

export default ParticipantsScreen;
