import type {ReactElement} from 'react';
import {useRoster} from '../../live/useRoster';
import Loading from '../Loading';

type FieldLoadingProps = {eventId: string};

const FieldLoading = ({eventId}: FieldLoadingProps): ReactElement => (
  <Loading what="the field" query={useRoster(eventId)} />
);

export default FieldLoading;
