import type {ReactElement} from 'react';
import Loading from '../../components/Loading';

const AlertsScreen = (): ReactElement => <Loading what="the race" />;

export default AlertsScreen;
