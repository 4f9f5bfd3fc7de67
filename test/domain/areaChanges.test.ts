import {
  applyAreaChange,
  createAreaRecord,
  getCorrectionChange,
  getReopenChange,
  getResolveChange,
  getSeverityChange,
} from '../../src/domain/areaChanges';
import { createSkinArea } from '../helpers/domainFixtures';

const NOW = '2027-01-08T10:00:00.000Z';
const context = { now: Date.parse(NOW), createId: () => 'new-id' };
const newArea = { pointId: 'heel-left', severity: 'severe', openedOn: '2027-01-06', note: '' };

const applyChange = (area, change) => applyAreaChange({ area, notes: [] }, change, context);

it('creates an active area without a note when the note is empty', () => {
  expect(createAreaRecord(newArea, context)).toEqual({
    area: {
      id: 'new-id',
      pointId: 'heel-left',
      severity: 'severe',
      status: 'active',
      openedOn: '2027-01-06',
      resolvedOn: null,
      createdAt: NOW,
      updatedAt: NOW,
    },
    notes: [],
  });
});

it('starts the timeline with the note of a new area', () => {
  const { notes } = createAreaRecord({ ...newArea, note: 'Warm' }, context);
  expect(notes).toMatchObject([{ text: 'Warm', at: NOW, severityChange: null }]);
});

it('logs a severity change as a note, also without text', () => {
  const area = createSkinArea();
  expect(applyChange(area, getSeverityChange(area, 'severe', ''))).toMatchObject({
    area: { severity: 'severe', updatedAt: NOW },
    notes: [{ areaId: 'area-1', text: '', severityChange: { from: 'mild', to: 'severe' } }],
  });
});

it('resolves on the local day', () => {
  setTimeZone('America/New_York');
  const { area } = applyChange(createSkinArea(), getResolveChange(Date.parse('2027-01-09T01:00Z')));
  expect(area).toMatchObject({ status: 'resolved', resolvedOn: '2027-01-08' });
});

it('records resolvedOn in the reopen note', () => {
  const area = createSkinArea({ resolvedOn: '2027-01-06' });
  expect(applyChange(area, getReopenChange(area))).toMatchObject({
    area: { status: 'active', resolvedOn: null },
    notes: [{ text: 'Reopened. It had been resolved on 6 Jan 2027.' }],
  });
});

it('adds no note when an active area is reopened', () => {
  const area = createSkinArea();
  expect(applyChange(area, getReopenChange(area)).notes).toEqual([]);
});

it.each([
  ['coccyx', '2027-01-04', ['Place corrected from Sacrum to Tailbone.']],
  ['sacrum', '2026-12-30', ['First noticed date corrected from 4 Jan 2027 to 30 Dec 2026.']],
  ['sacrum', '2027-01-04', []],
])('records a correction to %s and %s as %j', (pointId, openedOn, expectedTexts) => {
  const area = createSkinArea();
  const record = applyChange(area, getCorrectionChange(area, { pointId, openedOn }));
  expect(record.area).toMatchObject({ pointId, openedOn });
  expect(record.notes.map(({ text }) => text)).toEqual(expectedTexts);
});
