import {computeRevealOffset} from '../../src/components/forms/revealOffset';

const viewport = {top: 200, height: 400};

it('keeps the offset when the field is visible', () => {
  expect(computeRevealOffset({top: 300, height: 80}, viewport)).toBe(200);
});

it('scrolls up to a field above the viewport', () => {
  expect(computeRevealOffset({top: 100, height: 80}, viewport)).toBe(84);
});

it('scrolls down to a field below the viewport', () => {
  expect(computeRevealOffset({top: 700, height: 80}, viewport)).toBe(396);
});

it('shows the top of a field that is taller than the viewport', () => {
  expect(computeRevealOffset({top: 700, height: 900}, viewport)).toBe(684);
});

it('never returns a negative offset', () => {
  expect(computeRevealOffset({top: 0, height: 80}, viewport)).toBe(0);
});
