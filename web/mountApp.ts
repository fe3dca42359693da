import type {ComponentProps} from 'react';
import {createElement} from 'react';
import {createRoot} from 'react-dom/client';
import type {Root} from 'react-dom/client';
import App from '../src/App';
import './page.css';
import {focusSearchOnDigit} from './searchShortcut';

export const mountApp = (props: ComponentProps<typeof App>): Root => {
  // The capture phase comes before Leaflet's handler, which reads the 6 key as zoom out.
  document.addEventListener('keydown', focusSearchOnDigit, {capture: true});
  const root = createRoot(document.getElementById('root')!);
  root.render(createElement(App, props));
  return root;
};
