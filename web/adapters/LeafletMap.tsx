import type {ReactElement} from 'react';

const LeafletMap = (): ReactElement => <div />;

export default LeafletMap;
