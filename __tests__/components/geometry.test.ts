import {
  computeArcs,
  computeBars,
  computeColumns,
  scaleCounts,
} from '../../src/components/charts/geometry';

describe('scaleCounts', () => {
  it('scales in proportion to the largest count', () => {
    expect(scaleCounts([1, 4, 2], 80)).toEqual([20, 80, 40]);
  });

  it('keeps a small count longer than a count of 0', () => {
    expect(scaleCounts([0, 1, 1000], 80)).toEqual([2, 6, 80]);
  });

  it('returns the empty length when every count is 0', () => {
    expect(scaleCounts([0, 0], 80)).toEqual([2, 2]);
  });
});

describe('computeColumns', () => {
  it('centres bottom-aligned columns in equal slots', () => {
    expect(computeColumns([1, 4], {width: 100, height: 80})).toEqual([
      {x: 2.5, y: 60, width: 45, height: 20},
      {x: 52.5, y: 0, width: 45, height: 80},
    ]);
  });
});

describe('computeBars', () => {
  it('centres left-aligned bars in equal rows', () => {
    expect(computeBars([4, 1], {width: 102, height: 60})).toEqual([
      {x: 1, y: 8, width: 100, height: 14},
      {x: 1, y: 38, width: 25, height: 14},
    ]);
  });
});

describe('computeArcs', () => {
  it('returns a closed ring for one count', () => {
    expect(computeArcs([3])).toEqual([{startAngle: -90, sweepAngle: 360}]);
  });

  it('separates proportional arcs by equal gaps', () => {
    expect(computeArcs([4, 1])).toEqual([
      {startAngle: -88.75, sweepAngle: 284},
      {startAngle: 197.75, sweepAngle: 71},
    ]);
  });

  it('returns no arcs when counts is empty', () => {
    expect(computeArcs([])).toEqual([]);
  });
});
