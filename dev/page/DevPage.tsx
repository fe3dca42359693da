import {useEffect, useState} from 'react';
import type {ReactElement} from 'react';
import Choices from './Choices';
import ConsolePane from './desk/ConsolePane';
import {isConsoleOnMap, showInConsole} from './desk/consoleFrame';
import JoinCodesCard from './desk/JoinCodesCard';
import LoginsCard from './desk/LoginsCard';
import MailboxCard from './desk/MailboxCard';
import type {Handset} from './handset/handset';
import PhonePane from './handset/PhonePane';
import './DevPage.css';
import './desk/desk.css';

type DevPageProps = {handset: Handset; eventId: string; phoneAlone: boolean};

/** A narrow window shows one of these at a time. */
const PANES = {phone: 'Phone', console: 'Console', desk: 'Codes and mail'};

const showRunnerInConsole = (handset: Handset): void => {
  const {participantId, eventId} = handset.state.getState().entry!;
  showInConsole(`/console/participants/${participantId}?eventId=${eventId}`);
};

const DevPage = ({
  handset,
  eventId,
  phoneAlone,
}: DevPageProps): ReactElement => {
  const [pane, setPane] = useState<keyof typeof PANES>('phone');

  // At START, points out the new marker among the two hundred.
  useEffect(
    () =>
      handset.state.subscribe(({entry}, before) => {
        if (entry && entry !== before.entry && isConsoleOnMap()) {
          showRunnerInConsole(handset);
        }
      }),
    [handset],
  );

  const handleFind = (): void => {
    setPane('console');
    showRunnerInConsole(handset);
  };

  const handleConsoleLink = (path: string): void => {
    setPane('console');
    showInConsole(path);
  };

  const handleJoinCode = (code: string): void => {
    setPane('phone');
    void handset.openJoinLink(code);
  };

  if (phoneAlone) {
    return (
      <main className="dev-page alone">
        <PhonePane handset={handset} />
      </main>
    );
  }

  return (
    <main className="dev-page" data-shown={pane}>
      <Choices label="Show" options={PANES} value={pane} onChange={setPane} />
      <ConsolePane eventId={eventId} />
      <div className="desk" data-pane="desk">
        <LoginsCard eventId={eventId} onSignedIn={() => setPane('console')} />
        <JoinCodesCard onJoinCode={handleJoinCode} />
        <MailboxCard
          onJoinCode={handleJoinCode}
          onConsoleLink={handleConsoleLink}
        />
      </div>
      <PhonePane handset={handset} onFind={handleFind} />
    </main>
  );
};

export default DevPage;
