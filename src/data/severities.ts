import type { Severity } from '../domain/records';

export const SEVERITY_LABELS: Record<Severity, string> = {
  watch: 'Watch',
  mild: 'Mild',
  moderate: 'Moderate',
  severe: 'Severe',
};

export const SEVERITY_DESCRIPTIONS: Record<Severity, string> = {
  watch: 'Slight redness that fades within about 30 minutes of relief.',
  mild: 'Redness that does not fade when pressed; skin is unbroken.',
  moderate: 'Blister or shallow break in the skin.',
  severe: 'Deep or open wound. Seek care now.',
};

export const SKIN_TONE_MESSAGE =
  'On darker skin, redness may look purple, bluish or darker, and the area may feel warm or firm. If unsure, ask your care team.';

/** Returns the line that accompanies a Severe area wherever it appears. */
export function getSeekCareMessage(severity: Severity | undefined): string | undefined {
  return severity === 'severe' ? 'Seek medical attention for open wounds' : undefined;
}
