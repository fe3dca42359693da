import {SECOND_MS} from '../../core/clock';
import type {PushPayload} from '../../core/pushChannel';
import type {Notifier} from '../push/localPushChannel';
import './pageNotifier.css';

const SHOWN_MS = 12 * SECOND_MS;

const element = (tag: string, properties: Partial<HTMLElement>): HTMLElement =>
  Object.assign(document.createElement(tag), properties);

/** Draws notifications over the app, as a system would. The browser's own need a permission first. */
export const createPageNotifier = (): Notifier => {
  const listeners = new Set<(payload: PushPayload) => void>();
  const tray = element('aside', {
    className: 'push-tray',
    ariaLabel: 'Push notifications',
  });
  document.body.append(tray);

  return {
    show: async payload => {
      const card = element('button', {
        onclick: () => {
          card.remove();
          listeners.forEach(listener => listener(payload));
        },
      });
      card.append(
        element('small', {textContent: 'Push notification'}),
        element('strong', {textContent: payload.title}),
        payload.body,
      );
      tray.prepend(card);
      setTimeout(() => card.remove(), SHOWN_MS);
    },
    onOpen: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
