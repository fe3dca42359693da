import type {AxiosInstance} from 'axios';
import type {LiveEvents} from '../../core/api/live';
import {POLL_MS} from './liveFeed';
import type {FeedSource} from './liveFeed';

export const httpFeedSource = (
  api: AxiosInstance,
  token: string,
  eventId: string,
): FeedSource => ({
  // React Native's fetch cannot stream, and axios passes progress on from a
  // timer, which a browser slows in a hidden tab. An SOS must not wait for that.
  stream({lastEventId, onText, onEnd}) {
    const request = new XMLHttpRequest();
    let read = 0;
    let closed = false;
    const readOn = (): void => {
      if (!closed && request.status === 200) {
        const text = request.responseText.slice(read);
        read += text.length;
        onText(text);
      }
    };
    request.addEventListener('progress', readOn);
    request.addEventListener('loadend', () => {
      if (!closed) {
        onEnd(request.status);
      }
    });
    request.open('GET', api.getUri({url: `/events/${eventId}/live`}));
    request.setRequestHeader('Accept', 'text/event-stream');
    request.setRequestHeader('Authorization', `Bearer ${token}`);
    if (lastEventId !== undefined) {
      request.setRequestHeader('Last-Event-ID', lastEventId);
    }
    request.send();
    return () => {
      closed = true;
      request.abort();
    };
  },

  async snapshot() {
    const answer = await api.get<LiveEvents['snapshot']>(
      `/events/${eventId}/live/snapshot`,
      {timeout: POLL_MS},
    );
    return answer.data;
  },
});
