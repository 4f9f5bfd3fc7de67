import { getClinicalTerm, getPointName, listPressurePoints } from '../../src/data/pressurePoints';

it.each([
  ['back', 'center', ['occiput', 'sacrum', 'coccyx']],
  ['back', 'left', ['scapula-left', 'elbow-left', 'ischial-left', 'heel-left']],
  ['back', 'right', ['scapula-right', 'elbow-right', 'ischial-right', 'heel-right']],
  ['front', 'center', []],
  ['front', 'left', ['trochanter-left', 'knee-left', 'ankle-left', 'toes-left']],
  ['front', 'right', ['trochanter-right', 'knee-right', 'ankle-right', 'toes-right']],
])('places the %s %s points from head to foot', (view, side, expectedIds) => {
  const points = listPressurePoints(view)
    .filter((point) => point.side === side)
    .sort((first, second) => first.y - second.y);
  expect(points.map(({ id }) => id)).toEqual(expectedIds);
});

it.each([
  ['back', { left: -1, center: 0, right: 1 }],
  ['front', { left: 1, center: 0, right: -1 }],
])("draws each %s point on the person's own side", (view, expectedDirections) => {
  for (const { side, x } of listPressurePoints(view)) {
    expect(Math.sign(x - 0.5)).toBe(expectedDirections[side]);
  }
});

it.each(['front', 'back'])('keeps every %s coordinate between 0 and 1', (view) => {
  const coordinates = listPressurePoints(view).flatMap(({ x, y }) => [x, y]);
  expect(coordinates.filter((value) => value <= 0 || value >= 1)).toEqual([]);
});

it.each([
  ['sacrum', 'Sacrum', undefined],
  ['coccyx', 'Tailbone', 'Coccyx'],
  ['heel-left', 'Left heel', undefined],
  ['ischial-right', 'Right sit bone', 'Ischial'],
])('names %s "%s" with clinical term %s', (id, expectedName, expectedTerm) => {
  expect([getPointName(id), getClinicalTerm(id)]).toEqual([expectedName, expectedTerm]);
});
