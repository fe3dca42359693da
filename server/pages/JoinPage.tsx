/** @jsxRuntime automatic @jsxImportSource react */
import type {ReactElement} from 'react';
import {brand} from './brand';
import PublicPage from './PublicPage';

/** A browser never sends the fragment, so the code reaches no server or proxy log. */
export const joinLink = (publicUrl: string, code: string): string =>
  `${publicUrl}/join#${code}`;

export const JOIN_SCRIPT = `
const showCode = () => {
  const code = location.hash.slice(1).toUpperCase();
  const isCode = /^[A-Z0-9]{6,10}$/.test(code);
  document.getElementById('with-code').hidden = !isCode;
  document.getElementById('without-code').hidden = isCode;
  document.getElementById('code').textContent = isCode ? code : '';
  document.getElementById('open').href =
    'sweepline://join' + (isCode ? '?code=' + code : '');
};
addEventListener('hashchange', showCode);
showCode();
`;

const JoinPage = (): ReactElement => (
  <PublicPage heading="Join your race" css={css}>
    <section>
      <div id="with-code" hidden>
        <p>Your code</p>
        <p id="code" className="code" />
      </div>
      <p id="without-code">
        Your code is in the organiser’s mail, or on your card.
      </p>
      <a id="open" href="sweepline://join">
        Open Sweepline
      </a>
    </section>
    <ol>
      <li>
        <b>Install Sweepline</b> on the phone that you will carry. Your
        organiser says where to get it.
      </li>
      <li>
        <b>Press Open Sweepline</b> on that phone, or type the code into the
        app.
      </li>
      <li>
        <b>Allow location all the time,</b> so that tracking goes on in your
        pocket.
      </li>
      <li>
        <b>Press START TRACKING</b> just before the race begins.
      </li>
    </ol>
    <p className="small">
      The code works on one phone, so keep it to yourself. Only the race
      committee sees your position.
    </p>
    <script src="join.js" />
  </PublicPage>
);

export default JoinPage;

const css = `
  section { text-align: center; }
  .code { font-size: 2.1rem; user-select: all; -webkit-user-select: all; }
  a { display: block; margin-top: .9rem; padding: .8rem; border-radius: 10px; background: ${brand.navy}; color: #fff; font-size: 1.125rem; font-weight: 700; text-decoration: none; }
  a:active { opacity: .8; }
  ol { display: grid; gap: .5rem; padding: 0; list-style: none; }
  li { position: relative; padding: .7rem 1rem .7rem 2.8rem; border-radius: 15px; background: ${brand.row}; counter-increment: step; }
  li::before { content: counter(step); position: absolute; left: 1.1rem; font-weight: 700; color: ${brand.navy}; }
  .small { font-size: .875rem; color: ${brand.secondary}; }
`;
