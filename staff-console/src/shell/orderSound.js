const TONE_FREQUENCIES_HZ = [784, 988, 1319];
const TONE_INTERVAL_SECONDS = 0.16;
const TONE_DURATION_SECONDS = 0.7;
const INITIAL_GAIN = 0.3;
const FINAL_GAIN = 0.001;

const audioContext = new AudioContext();

// The autoplay policy keeps the context suspended until the user interacts with the page.
for (const eventName of ['click', 'keydown']) {
  window.addEventListener(eventName, () => audioContext.resume(), {
    capture: true,
  });
}

export function isAudioBlocked() {
  return audioContext.state !== 'running';
}

export function subscribeToAudioState(listener) {
  audioContext.addEventListener('statechange', listener);

  return () => audioContext.removeEventListener('statechange', listener);
}

export function playOrderSound() {
  // Tones scheduled on a suspended context would all play together when it resumes.
  if (isAudioBlocked()) {
    return;
  }

  TONE_FREQUENCIES_HZ.forEach((frequency, index) => {
    const startTime = audioContext.currentTime + index * TONE_INTERVAL_SECONDS;
    const endTime = startTime + TONE_DURATION_SECONDS;
    const oscillator = new OscillatorNode(audioContext, { frequency });
    const envelope = new GainNode(audioContext);

    envelope.gain
      .setValueAtTime(INITIAL_GAIN, startTime)
      .exponentialRampToValueAtTime(FINAL_GAIN, endTime);
    oscillator.connect(envelope).connect(audioContext.destination);
    oscillator.start(startTime);
    oscillator.stop(endTime);
  });
}
