import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import logo from '../../../src/assets/logo.svg';
import type {Notice} from '../../../src/platform/trackerPorts';
import type {Handset} from './handset';

type NoticeListProps = {
  handset: Handset;
  /** As a banner that slides in and, after a while, out. */
  newestOnly?: boolean;
};

const NoticeList = ({handset, newestOnly}: NoticeListProps): ReactElement => {
  const {shown, ongoing} = useStore(handset.phone);
  const notices = newestOnly
    ? shown.slice(-1)
    : [...(ongoing ? [{...ongoing, id: 'ongoing'}] : []), ...shown].reverse();

  const handleOpen = (opened: Notice): void => {
    handset.phone.setState({shown: shown.filter(notice => notice !== opened)});
    handset.state.setState({overlay: null});
    if (!handset.state.getState().process) {
      handset.openApp();
    }
  };

  return (
    <ul
      aria-label="The phone’s notifications"
      className={newestOnly ? 'notices banner' : 'notices'}>
      {notices.length === 0 && !newestOnly && <li>No notifications</li>}
      {notices.map(notice => (
        <li key={notice.id + notice.title}>
          <button onClick={() => handleOpen(notice)}>
            <img src={logo} alt="" width={32} height={32} />
            <strong>{notice.title}</strong>
            {notice.body}
          </button>
        </li>
      ))}
    </ul>
  );
};

export default NoticeList;
