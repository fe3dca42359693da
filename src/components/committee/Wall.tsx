import type {NavigationState} from '@react-navigation/native';
import type {ReactNode} from 'react';

type WallProps = {state: NavigationState; children: ReactNode};

const Wall = ({children}: WallProps): ReactNode => children;

export default Wall;
