/** @jsxRuntime automatic @jsxImportSource react */
import type {ReactElement} from 'react';
import PublicPage from './PublicPage';

type PrivacyPageProps = {contact: string};

const PrivacyPage = ({contact}: PrivacyPageProps): ReactElement => (
  <PublicPage heading="Privacy" css={css}>
    <section>
      <h2>What is collected</h2>
      <ul>
        <li>
          Your phone’s precise position, speed and battery level, also in the
          background and while the app is closed. This runs from START TRACKING
          until you press STOP or leave the event, the event is closed, or two
          hours have passed since its end.
        </li>
        <li>Your position when you send an SOS, also after STOP.</li>
        <li>
          From joining on, an id of your phone, its battery level, and its
          location, notification and battery settings.
        </li>
        <li>
          From the organiser: your name, bib, course and emergency contact, and
          your e-mail address and mobile number if they gave them.
        </li>
        <li>
          For race staff: an e-mail address, what they did in the event, and for
          a few minutes the network address that asked for a sign-in code.
        </li>
      </ul>
    </section>
    <section>
      <h2>Why, and who sees it</h2>
      <p>
        The race committee uses it to see that you are on the route, and to find
        you if you need help. It goes to this server alone, where only the staff
        of your event can read it. They may pass it to rescuers. There is no
        public map, advertising or analytics.
      </p>
    </section>
    <section>
      <h2>How long it is kept</h2>
      <p>
        Positions and contacts are kept until the organiser erases them, which
        they can do once the event is closed. Your name, bib, race status,
        checkpoint times and entries in the incident log stay as the race’s
        record. Leaving the event clears it from your phone.
      </p>
    </section>
    <section>
      <h2>Contact</h2>
      <p>
        For a copy of your data, or to have it erased, write to <b>{contact}</b>
        .
      </p>
    </section>
  </PublicPage>
);

export default PrivacyPage;

const css = `
  h2 { margin-bottom: .4rem; font-size: 1.125rem; color: #000; }
  ul { display: grid; gap: .5rem; padding-left: 1.1rem; }
  b { overflow-wrap: anywhere; }
`;
