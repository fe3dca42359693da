import type {ReactElement} from 'react';
import Icon from '../../../src/components/Icon';
import {colors} from '../../../src/theme';
import type {Handset} from './handset';
import NoticeList from './NoticeList';
import {useTimeOfDay} from './useTimeOfDay';

type LockScreenProps = {handset: Handset; onUnlock(): void};

const LockScreen = ({handset, onUnlock}: LockScreenProps): ReactElement => (
  <section aria-label="Lock screen" className="wallpaper">
    <Icon name="lock" size={22} color={colors.white} />
    <time>{useTimeOfDay()}</time>
    <NoticeList handset={handset} />
    <button className="pill" onClick={onUnlock}>
      Unlock
    </button>
  </section>
);

export default LockScreen;
