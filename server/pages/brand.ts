import type {ReactElement} from 'react';
import {renderToStaticMarkup} from 'react-dom/server';

/** The part of LOOK.md that mail and the server's own pages use. */
export const brand = {
  navy: '#133E87',
  sky: '#B1F0F7',
  row: '#EAF8FF',
  body: '#333333',
  secondary: '#555555',
  border: '#5B7F95',
  font: "'Source Sans 3', system-ui, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif",
  codeFont: 'ui-monospace, Menlo, Consolas, monospace',
} as const;

export const htmlDocument = (page: ReactElement): string =>
  `<!doctype html>${renderToStaticMarkup(page)}`;
