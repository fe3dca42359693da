/** @jsxRuntime automatic @jsxImportSource react */
import type {ReactElement, ReactNode} from 'react';
import {brand} from './brand';

type PageProps = {title: string; css: string; children: ReactNode};

const Page = ({title, css, children}: PageProps): ReactElement => (
  <html lang="en">
    <head>
      <meta charSet="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta name="robots" content="noindex" />
      <link rel="icon" href="data:," />
      <title>{title}</title>
      <style>{sharedCss + css}</style>
    </head>
    <body>{children}</body>
  </html>
);

export default Page;

const sharedCss = `
  * { box-sizing: border-box; margin: 0; }
  body { font: 1rem/1.45 ${brand.font}; color: ${brand.body}; }
  .wordmark { display: flex; align-items: center; gap: .4em; font-weight: 700; color: ${brand.navy}; }
  .wordmark svg { width: 1.7em; height: 1.7em; }
  .code { font-family: ${brand.codeFont}; font-weight: 700; letter-spacing: .08em; color: ${brand.navy}; white-space: nowrap; }
`;
