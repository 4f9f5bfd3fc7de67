import {
  getSeekCareMessage,
  SEVERITY_DESCRIPTIONS,
  SEVERITY_LABELS,
} from '../../src/data/severities';
import { SEVERITIES } from '../../src/domain/records';

it('describes the four levels in ascending order', () => {
  const lines = SEVERITIES.map((id) => `${SEVERITY_LABELS[id]}: ${SEVERITY_DESCRIPTIONS[id]}`);
  expect(lines).toEqual([
    'Watch: Slight redness that fades within about 30 minutes of relief.',
    'Mild: Redness that does not fade when pressed; skin is unbroken.',
    'Moderate: Blister or shallow break in the skin.',
    'Severe: Deep or open wound. Seek care now.',
  ]);
});

it.each([
  ['severe', 'Seek medical attention for open wounds'],
  ['moderate', undefined],
  [undefined, undefined],
])('getSeekCareMessage for %s is %s', (severity, expectedMessage) => {
  expect(getSeekCareMessage(severity)).toBe(expectedMessage);
});
