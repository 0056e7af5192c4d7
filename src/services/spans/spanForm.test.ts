import { resolveSpan } from './resolveSpan';
import { applySpanForm, createSpan, createSpanFormSchema, toSpanFormValues } from './spanForm';

const ORIGIN = { lat: 45, lon: 3 };
const TARGET = { id: 'target', name: 'P-002', lat: 45.001, lon: 3 };
const COMPUTED_SPAN = createSpan(ORIGIN, TARGET);

const createContext = (span, units = 'm') => ({
  span,
  origin: ORIGIN,
  target: TARGET,
  fields: [],
  settings: { units, azimuthRef: 'true' },
});

const typeValue = (text) => ({ text, isMeasured: true });

const editSpan = (span, changes, units?) =>
  applySpanForm(createContext(span, units), { ...toSpanFormValues(createContext(span, units)), ...changes });

it('keeps the full precision of values that were not edited', () => {
  expect(editSpan(COMPUTED_SPAN, {})).toEqual(COMPUTED_SPAN);
});

it('marks only the typed value as measured', () => {
  expect(editSpan(COMPUTED_SPAN, { distance: typeValue('110,5') })).toEqual({
    ...COMPUTED_SPAN,
    lengthM: 110.5,
    isLengthMeasured: true,
  });
});

it('stores a length typed in feet as metres', () => {
  expect(editSpan(COMPUTED_SPAN, { distance: typeValue('100') }, 'ft').lengthM).toBe(30.48);
});

it('computes a cleared value again', () => {
  const measuredSpan = editSpan(COMPUTED_SPAN, { azimuth: typeValue('12'), azimuthRef: 'magnetic' });

  expect(editSpan(measuredSpan, { azimuth: typeValue('') })).toEqual(COMPUTED_SPAN);
});

it('moves only the computed values with the target', () => {
  const span = editSpan(COMPUTED_SPAN, { distance: typeValue('110') });

  expect(resolveSpan(span, ORIGIN, { ...TARGET, lat: 44.999 })).toMatchObject({ lengthM: 110, azimuthDeg: 180 });
});

it('has no azimuth between two points at one position', () => {
  expect(createSpan(TARGET, TARGET)).toMatchObject({ lengthM: 0, azimuthDeg: null, azimuthRef: null });
});

it.each([
  { targetLabel: ' ' },
  { distance: typeValue('0') },
  { distance: typeValue('10000') },
  { distance: typeValue('far') },
  { azimuth: typeValue('361') },
])('rejects %j', (changes) => {
  const { error } = createSpanFormSchema([]).safeParse({
    ...toSpanFormValues(createContext(COMPUTED_SPAN)),
    ...changes,
  });

  expect(error.issues.map(({ path }) => path)).toEqual([Object.keys(changes)]);
});
