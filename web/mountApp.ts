import type {ComponentProps} from 'react';
import {createElement} from 'react';
import {createRoot} from 'react-dom/client';
import App from '../src/App';
import './page.css';

export const mountApp = (props: ComponentProps<typeof App>): void =>
  createRoot(document.getElementById('root')!).render(
    createElement(App, props),
  );
