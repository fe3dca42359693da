/** @jsxRuntime automatic @jsxImportSource react */
import type {ReactElement} from 'react';
import {brand} from '../pages/brand';
import Page from '../pages/Page';
import Wordmark from '../pages/Wordmark';

export type CodeCard = {bib: string; name: string; code: string; qrSvg: string};

type CodeCardsProps = {
  eventName: string;
  cards: CodeCard[];
  /** How many cards come before these, and how many there are in all. */
  skipped: number;
  total: number;
};

const CodeCards = ({
  eventName,
  cards,
  skipped,
  total,
}: CodeCardsProps): ReactElement => (
  <Page title={`Code cards · ${eventName}`} css={css}>
    <header>
      <h1>{eventName}</h1>
      <p>
        {cards.length > 0
          ? `Cards ${skipped + 1} to ${skipped + cards.length} of ${total}. Print this page on A4 or Letter, and cut along the lines.`
          : 'There are no cards here. Add participants and generate their codes first.'}
      </p>
    </header>
    <main>
      {cards.map(({bib, name, code, qrSvg}) => (
        <article key={code}>
          <div className="who">
            <Wordmark />
            <p className="event">{eventName}</p>
            <h2>{bib}</h2>
            <p className="name">{name}</p>
          </div>
          <div className="join">
            <img
              alt={`QR code for bib ${bib}`}
              src={`data:image/svg+xml;base64,${Buffer.from(qrSvg).toString('base64')}`}
            />
            <p className="code">{code}</p>
          </div>
          <p className="how">
            Scan with the phone that you will carry, or type the code into the
            Sweepline app. Keep it to yourself.
          </p>
        </article>
      ))}
    </main>
  </Page>
);

export default CodeCards;

const css = `
  @page { margin: 10mm; }
  @media print { header { display: none; } }
  header, main { width: 186mm; margin: auto; }
  header { padding: 1.5rem 0; }
  h1 { font-size: 1.5rem; color: #000; }
  main { display: grid; grid-template-columns: 93mm 93mm; }
  article { display: grid; grid-template: minmax(0, 1fr) auto / minmax(0, 1fr) 36mm; gap: 1mm 2mm; height: 62mm; padding: 4mm 5mm; border: .2mm dashed ${brand.border}; break-inside: avoid; font-size: 10pt; line-height: 1.2; }
  .who { display: flex; flex-direction: column; gap: 1mm; overflow: hidden; overflow-wrap: anywhere; }
  .event, .name { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; }
  h2 { margin-top: auto; font-size: 24pt; line-height: 1; color: #000; }
  .name { margin-bottom: 3mm; font-size: 11pt; font-weight: 700; -webkit-line-clamp: 3; }
  .join { text-align: center; }
  img { display: block; width: 36mm; height: 36mm; }
  .code { font-size: 16pt; }
.how { grid-column: 1 / -1; }
  .event, .how { font-size: 8.5pt; color: ${brand.secondary}; }
@media screen and (max-width: 190mm) {
  header, main { width: 93mm; max-width: 100%; }
  header { padding: 1rem; }
  main { grid-template-columns: 100%; }
}
`;
