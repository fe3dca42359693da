import type {ComponentProps} from 'react';
import {createElement} from 'react';
import {createRoot} from 'react-dom/client';
import type {Root} from 'react-dom/client';
import App from '../src/App';
import './page.css';

export const mountApp = (props: ComponentProps<typeof App>): Root => {
  const root = createRoot(document.getElementById('root')!);
  root.render(createElement(App, props));
  return root;
};
