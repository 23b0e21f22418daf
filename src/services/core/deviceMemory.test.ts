import { getNominalMemoryGb } from './deviceMemory';

test.each([
  [2.7, 3],
  [3.6, 4],
  [4, 4],
  [5.5, 6],
  [7.4, 8],
])('rounds a reported %s GiB to %s GB', (reportedGib, expectedGb) => {
  expect(getNominalMemoryGb(reportedGib * 2 ** 30)).toBe(expectedGb);
});
