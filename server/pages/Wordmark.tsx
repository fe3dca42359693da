/** @jsxRuntime automatic @jsxImportSource react */
import type {ReactElement} from 'react';
import {brand} from './brand';

const Wordmark = (): ReactElement => (
  <div className="wordmark">
    <svg viewBox="0 0 120 120" fill="none" aria-hidden="true">
      <circle cx="60" cy="60" r="60" fill={brand.navy} />
      <path
        d="M33 90H70a14.5 14.5 0 0 0 0-29H48a13.5 13.5 0 0 1 0-27H57"
        stroke="#FFFFFF"
        strokeWidth="10"
        strokeLinecap="round"
      />
      <circle cx="80" cy="34" r="6.5" fill={brand.sky} />
      <circle cx="80" cy="34" r="12" stroke={brand.sky} strokeWidth="3" />
    </svg>
    Sweepline
  </div>
);

export default Wordmark;
