/** A store as version 1 writes it. Every later release must open it whole, so never edit it. */
export const VERSION_1_ENTRIES = Object.freeze({
  'sitwell:version': '1',
  'sitwell:settings':
    '{"intervalMin":20,"quietEnabled":true,"quietStart":"23:15","quietEnd":"06:45","dailyGoal":120,"isDailyGoalCustom":true,"sound":false,"vibrate":true,"disclaimerAcceptedAt":"2026-11-02T09:00:00.000Z","cycleAnchor":"2026-12-01T08:00:00.000Z","firstLaunchOn":"2026-11-02","pause":{"startAt":"2027-01-07T14:00:00.000Z","endAt":"2027-01-07T15:00:00.000Z"},"quietHoursOverride":{"startAt":"2026-12-31T23:00:00.000Z","endAt":"2027-01-01T01:00:00.000Z"},"holdDurationSeconds":60,"morningCheckEnabled":true,"morningCheckTime":"07:30","eveningCheckEnabled":false,"eveningCheckTime":"21:00"}',
  'sitwell:lifts:2026-11-02':
    '[{"id":"lift-1","at":"2026-11-02T09:30:00.000Z","note":null,"wasOverdue":false,"dayKey":"2026-11-02"},{"id":"lift-2","at":"2026-11-02T10:00:00.000Z","note":null,"wasOverdue":false,"dayKey":"2026-11-02"}]',
  'sitwell:lifts:2027-01-08':
    '[{"id":"lift-3","at":"2027-01-08T09:00:00.000Z","note":"Said \\"ouch\\" 💪 درد","wasOverdue":true,"dayKey":"2027-01-08"},{"id":"lift-4","at":"2027-01-08T09:50:00.000Z","note":null,"wasOverdue":false,"dayKey":"2027-01-08"}]',
  'sitwell:skinChecks:2026-11-02':
    '[{"id":"check-1","at":"2026-11-02T09:05:00.000Z","dayKey":"2026-11-02"},{"id":"check-2","at":"2026-11-02T21:00:00.000Z","dayKey":"2026-11-02"}]',
  'sitwell:skinChecks:2027-01-07':
    '[{"id":"check-3","at":"2027-01-07T07:30:00.000Z","dayKey":"2027-01-07"},{"id":"check-4","at":"2027-01-07T21:00:00.000Z","dayKey":"2027-01-07"}]',
  'sitwell:area:area-1':
    '{"area":{"id":"area-1","pointId":"sacrum","severity":"severe","openedOn":"2027-01-03","status":"active","resolvedOn":null,"createdAt":"2027-01-04T08:00:00.000Z","updatedAt":"2027-01-06T08:00:00.000Z"},"notes":[{"id":"note-1","areaId":"area-1","at":"2027-01-04T08:00:00.000Z","text":"Warm\\n2 cm","severityChange":null},{"id":"note-2","areaId":"area-1","at":"2027-01-06T08:00:00.000Z","text":"","severityChange":{"from":"mild","to":"severe"}}]}',
  'sitwell:area:area-2':
    '{"area":{"id":"area-2","pointId":"heel-left","severity":"watch","openedOn":"2026-12-06","status":"resolved","resolvedOn":"2026-12-21","createdAt":"2026-12-06T20:00:00.000Z","updatedAt":"2026-12-21T20:00:00.000Z"},"notes":[]}',
});

export const getVersion1Value = (key) => JSON.parse(VERSION_1_ENTRIES[key]);
