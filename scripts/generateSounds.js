// Writes the WAV files in assets/sounds. Run `node scripts/generateSounds.js` in the project root.
const { Buffer } = require('node:buffer');
const { writeFileSync } = require('node:fs');

const OUTPUT_DIRECTORY = 'assets/sounds';
const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTES = 44;
const MAX_SAMPLE_VALUE = 32_767;

const CHIME_SECONDS = 1.5;
const SILENCE_SECONDS = 0.25;
const ATTACK_SECONDS = 0.012;
const FADE_OUT_SECONDS = 0.3;
const PEAK_AMPLITUDE = 0.85;

/** E5, G#5 and B5: an ascending major triad. */
const NOTES = [
  { frequencyHz: 659.26, startSeconds: 0 },
  { frequencyHz: 830.61, startSeconds: 0.2 },
  { frequencyHz: 987.77, startSeconds: 0.4 },
];
const HARMONICS = [
  { ratio: 1, gain: 1, decaySeconds: 0.36 },
  { ratio: 2, gain: 0.22, decaySeconds: 0.18 },
  { ratio: 3, gain: 0.06, decaySeconds: 0.09 },
];

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

function sampleNote({ frequencyHz, startSeconds }, timeSeconds) {
  const elapsedSeconds = timeSeconds - startSeconds;
  if (elapsedSeconds < 0) return 0;

  const phase = 2 * Math.PI * frequencyHz * elapsedSeconds;
  const amplitudes = HARMONICS.map(
    ({ ratio, gain, decaySeconds }) =>
      gain * Math.exp(-elapsedSeconds / decaySeconds) * Math.sin(ratio * phase),
  );
  return Math.min(1, elapsedSeconds / ATTACK_SECONDS) * sumValues(amplitudes);
}

function sampleChime(timeSeconds) {
  const fadeOutGain = Math.min(1, (CHIME_SECONDS - timeSeconds) / FADE_OUT_SECONDS);
  return fadeOutGain * sumValues(NOTES.map((note) => sampleNote(note, timeSeconds)));
}

function renderSamples(durationSeconds, getSample) {
  const length = Math.round(durationSeconds * SAMPLE_RATE_HZ);
  return Array.from({ length }, (_, index) => getSample(index / SAMPLE_RATE_HZ));
}

function normalizeSamples(samples) {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample) => (sample / peak) * PEAK_AMPLITUDE);
}

/** Encodes `samples`, each from -1 to 1, as 16-bit mono linear PCM. */
function encodeWav(samples) {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const buffer = Buffer.alloc(HEADER_BYTES + dataBytes);
  buffer.write('RIFF', 0);
  buffer.writeUInt32LE(buffer.length - 8, 4);
  buffer.write('WAVEfmt ', 8);
  buffer.writeUInt32LE(16, 16); // Format chunk size
  buffer.writeUInt16LE(1, 20); // Linear PCM
  buffer.writeUInt16LE(1, 22); // Channel count
  buffer.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  buffer.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  buffer.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  buffer.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  buffer.write('data', 36);
  buffer.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) => {
    const offset = HEADER_BYTES + index * BYTES_PER_SAMPLE;
    buffer.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), offset);
  });
  return buffer;
}

const chimeSamples = normalizeSamples(renderSamples(CHIME_SECONDS, sampleChime));
const silenceSamples = renderSamples(SILENCE_SECONDS, () => 0);
writeFileSync(`${OUTPUT_DIRECTORY}/chime.wav`, encodeWav(chimeSamples));
writeFileSync(`${OUTPUT_DIRECTORY}/silence.wav`, encodeWav(silenceSamples));
