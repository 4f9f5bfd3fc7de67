export const COLLECTION_LABELS = { lifts: 'Lifts', skinChecks: 'Skin checks' };
