import type {Alarm} from '../../src/platform/ports';

const NOTES_HZ = {sos: [988, 740, 988, 740, 988, 740], alert: [660, 880]};
const NOTE_S = 0.18;
const VOLUME = 0.25;

export const createBrowserAlarm = (): Alarm => {
  const audio = new AudioContext();
  const speaker = new GainNode(audio, {gain: VOLUME});
  speaker.connect(audio.destination);

  // A browser lets a page make sound only once a person has used it.
  for (const gesture of ['pointerup', 'keydown']) {
    window.addEventListener(gesture, () => audio.resume(), {capture: true});
  }
  const isBlocked = (): boolean => audio.state !== 'running';

  return {
    isBlocked,
    sound(kind) {
      if (isBlocked()) {
        return;
      }
      const notes = NOTES_HZ[kind];
      const tone = new OscillatorNode(audio, {type: 'square'});
      notes.forEach((hertz, index) =>
        tone.frequency.setValueAtTime(
          hertz,
          audio.currentTime + index * NOTE_S,
        ),
      );
      tone.connect(speaker);
      tone.start();
      tone.stop(audio.currentTime + notes.length * NOTE_S);
    },
    onBlockedChange(listener) {
      audio.addEventListener('statechange', listener);
      return () => audio.removeEventListener('statechange', listener);
    },
  };
};
