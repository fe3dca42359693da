import type {LiveTopic} from '../../core/api/live';
import {queryClient} from '../api/staffQueries';

const TOPIC_PATHS: Record<LiveTopic, RegExp> = {
  event: /^\/events(\/\d+(\/(checkpoints|summary))?)?$|^\/participants\//,
  roster: /\/(roster|summary|readiness)$|^\/participants/,
  checkpoints: /\/checkpoints/,
  messages: /\/(messages|log)/,
};

/** Reads again those of the API paths on screen that match. */
export const refreshPaths = (paths: RegExp): Promise<void> =>
  queryClient.invalidateQueries({
    predicate: ({queryKey}) => paths.test(String(queryKey[0])),
  });

export const refreshTopic = (topic?: LiveTopic): Promise<void> =>
  topic
    ? refreshPaths(TOPIC_PATHS[topic])
    : queryClient.invalidateQueries({}, {cancelRefetch: false});
