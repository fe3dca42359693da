/** @jsxRuntime automatic @jsxImportSource react */
import type {CSSProperties, ReactElement} from 'react';
import {brand, htmlDocument} from '../pages/brand';
import type {Mail} from './mailer';

type CodeLetterProps = {
  heading: string;
  opening: string;
  code: string;
  link?: {label: string; url: string};
  steps?: string[];
  closing: string;
};

/** Mail programs drop style sheets and SVG, so the styles are inline and the logo is type. */
const CodeLetter = ({
  heading,
  opening,
  code,
  link,
  steps,
  closing,
}: CodeLetterProps): ReactElement => (
  <html lang="en">
    <head>
      <meta charSet="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>{heading}</title>
    </head>
    <body style={styles.ground}>
      <div style={styles.sheet}>
        <div style={styles.banner}>Sweepline</div>
        <div style={styles.content}>
          <h1 style={styles.heading}>{heading}</h1>
          <p>{opening}</p>
          <p style={styles.code}>{code}</p>
          {link && (
            <a href={link.url} style={styles.button}>
              {link.label}
            </a>
          )}
          {steps && (
            <ol style={styles.steps}>
              {steps.map(step => (
                <li key={step}>{step}</li>
              ))}
            </ol>
          )}
          <p style={styles.closing}>{closing}</p>
        </div>
      </div>
    </body>
  </html>
);

/** The same words as plain text and as HTML. */
export const writeCodeLetter = (
  letter: CodeLetterProps,
): Pick<Mail, 'text' | 'html'> => ({
  text: [
    letter.heading,
    letter.opening,
    letter.code,
    letter.link && `${letter.link.label}: ${letter.link.url}`,
    letter.steps?.map((step, index) => `${index + 1}. ${step}`).join('\n'),
    letter.closing,
  ]
    .filter(Boolean)
    .join('\n\n'),
  html: htmlDocument(<CodeLetter {...letter} />),
});

const styles = {
  ground: {
    margin: 0,
    padding: 16,
    backgroundColor: brand.row,
    color: brand.body,
    fontFamily: brand.font,
    fontSize: 16,
    lineHeight: 1.5,
  },
  sheet: {
    maxWidth: 520,
    margin: '0 auto',
    borderRadius: 15,
    overflow: 'hidden',
    backgroundColor: '#FFFFFF',
  },
  banner: {
    padding: '14px 24px',
    borderBottom: `4px solid ${brand.sky}`,
    backgroundColor: brand.navy,
    color: '#FFFFFF',
    fontSize: 20,
    fontWeight: 700,
  },
  content: {padding: 24, overflowWrap: 'break-word'},
  heading: {margin: 0, color: '#000000', fontSize: 24, lineHeight: 1.25},
  code: {
    padding: 12,
    borderRadius: 10,
    backgroundColor: brand.row,
    color: brand.navy,
    fontFamily: brand.codeFont,
    fontSize: 31,
    fontWeight: 700,
    letterSpacing: 3,
    textAlign: 'center',
  },
  button: {
    display: 'block',
    padding: 12,
    borderRadius: 10,
    backgroundColor: brand.navy,
    color: '#FFFFFF',
    fontSize: 18,
    fontWeight: 700,
    textAlign: 'center',
    textDecoration: 'none',
  },
  steps: {margin: '20px 0', paddingLeft: 24},
  closing: {margin: 0, color: brand.secondary, fontSize: 14},
} satisfies Record<string, CSSProperties>;
