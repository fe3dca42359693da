import type {ReactElement} from 'react';
import Loading from '../../components/Loading';

const LiveMapScreen = (): ReactElement => <Loading what="the race" />;

export default LiveMapScreen;
