import type {ComponentProps} from 'react';
import {createElement} from 'react';
import {createRoot} from 'react-dom/client';
import type {Root} from 'react-dom/client';
import {z} from 'zod';
import App from '../src/App';
import './page.css';
import {focusSearchOnDigit} from './searchShortcut';

// The Content-Security-Policy forbids `new Function`, which Zod's JIT compiler probes for.
z.config({jitless: true});

export const mountApp = (props: ComponentProps<typeof App>): Root => {
  // The capture phase comes before Leaflet's handler, which reads the 6 key as zoom out.
  document.addEventListener('keydown', focusSearchOnDigit, {capture: true});
  const root = createRoot(document.getElementById('root')!);
  root.render(createElement(App, props));
  return root;
};
