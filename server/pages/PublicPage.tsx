/** @jsxRuntime automatic @jsxImportSource react */
import type {ReactElement, ReactNode} from 'react';
import {brand} from './brand';
import Page from './Page';
import Wordmark from './Wordmark';

type PublicPageProps = {heading: string; css: string; children: ReactNode};

/** A page that a participant opens on their phone. */
const PublicPage = ({
  heading,
  css,
  children,
}: PublicPageProps): ReactElement => (
  <Page title={`${heading} · Sweepline`} css={sharedCss + css}>
    <main>
      <Wordmark />
      <h1>{heading}</h1>
      {children}
    </main>
  </Page>
);

export default PublicPage;

const sharedCss = `
  body { min-height: 100vh; background: linear-gradient(135deg, #fff, ${brand.sky}); }
  main { display: grid; gap: 1rem; max-width: 32rem; margin: auto; padding: 1.5rem 1.25rem; }
  .wordmark { font-size: 1.25rem; }
  h1 { font-size: 1.9rem; line-height: 1.2; color: #000; }
  section { padding: 1.25rem; border-radius: 15px; background: #fff; box-shadow: 0 2px 8px #133e871f; }
`;
