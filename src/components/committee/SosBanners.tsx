import type {ReactElement} from 'react';
import {useNoticeStore} from '../../live/noticeStore';
import {useOpenSos} from '../../live/useOpenSos';
import SosBanner from './SosBanner';

type SosBannersProps = {onRespond?(): void};

/** One banner for the watched event, and one for the user's other events. */
const SosBanners = ({onRespond}: SosBannersProps): ReactElement => {
  const watchedSos = useOpenSos();
  const unwatchedSos = useNoticeStore(state => state.unwatchedSos);
  return (
    <>
      {watchedSos.length > 0 && (
        <SosBanner alerts={watchedSos} onRespond={onRespond} />
      )}
      {unwatchedSos.length > 0 && (
        <SosBanner showsEventName alerts={unwatchedSos} onRespond={onRespond} />
      )}
    </>
  );
};

export default SosBanners;
