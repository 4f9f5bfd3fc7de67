// File names of the sounds that app.json passes to the expo-notifications plugin.
export const CHIME_SOUND = 'chime.wav';
export const SILENT_SOUND = 'silence.wav';
