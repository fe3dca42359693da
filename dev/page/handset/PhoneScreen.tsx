import {useEffect, useRef} from 'react';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import logo from '../../../src/assets/logo.svg';
import type {Handset} from './handset';
import LockScreen from './LockScreen';
import NoticeList from './NoticeList';
import PermissionPrompt from './PermissionPrompt';
import SystemSettings from './SystemSettings';

type PhoneScreenProps = {handset: Handset};

/** The app, or the home screen once it is killed, under whatever the system draws. */
const PhoneScreen = ({handset}: PhoneScreenProps): ReactElement => {
  const {process, overlay, prompt} = useStore(handset.state);
  const app = useRef<HTMLIFrameElement>(null);
  const isCovered = overlay !== null || prompt !== null;

  // This is how the app's AppState hears that it is in front again.
  useEffect(() => {
    if (!isCovered) {
      app.current?.contentDocument?.dispatchEvent(
        new Event('visibilitychange'),
      );
    }
  }, [isCovered]);

  const handleClose = (): void => handset.state.setState({overlay: null});

  return (
    <div className="screen">
      {process ? (
        <iframe
          ref={app}
          key={process.id}
          title="Phone"
          src="/dev/app.html"
          inert={isCovered}
        />
      ) : (
        <div className="wallpaper home" inert={isCovered}>
          <button onClick={() => handset.openApp()}>
            <img src={logo} alt="" width={72} height={72} />
            Sweepline
          </button>
        </div>
      )}
      {!isCovered && <NoticeList handset={handset} newestOnly />}
      {prompt && <PermissionPrompt {...prompt} />}
      {overlay?.kind === 'lock' && (
        <LockScreen handset={handset} onUnlock={handleClose} />
      )}
      {overlay?.kind === 'settings' && (
        <SystemSettings handset={handset} onClose={handleClose} />
      )}
      {overlay?.kind === 'notifications' && (
        <div className="wallpaper">
          <NoticeList handset={handset} />
          <button className="pill" onClick={handleClose}>
            Close
          </button>
        </div>
      )}
      {overlay?.kind === 'link' && (
        <div className="scrim">
          <div role="dialog" aria-label="Another app" className="prompt">
            <h3>A real phone would now open</h3>
            <p>{decodeURIComponent(overlay.url)}</p>
            <button onClick={handleClose}>Back to Sweepline</button>
          </div>
        </div>
      )}
    </div>
  );
};

export default PhoneScreen;
