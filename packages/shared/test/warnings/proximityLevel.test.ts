import { getProximityLevel } from '../../src/warnings/proximityLevel';
import { createRoadUser } from '../engine/testDrive';

describe.each([
  { cls: 'car', centerX: 0.5, yellow: 0.18, red: 0.35 },
  { cls: 'car', centerX: 0.3, yellow: 0.18, red: 0.35 },
  { cls: 'bus', centerX: 0.7, yellow: 0.18, red: 0.35 },
  { cls: 'motorcycle', centerX: 0.5, yellow: 0.18, red: 0.35 },
  { cls: 'car', centerX: 0.299, yellow: 0.3, red: 0.5 },
  { cls: 'truck', centerX: 0.701, yellow: 0.3, red: 0.5 },
  { cls: 'person', centerX: 0.5, yellow: 0.108, red: 0.21 },
  { cls: 'bicycle', centerX: 0.7, yellow: 0.108, red: 0.21 },
  { cls: 'person', centerX: 0.1, yellow: 0.18, red: 0.3 },
] as const)('a $cls centred at $centerX', ({ cls, centerX, yellow, red }) => {
  const getLevel = (h: number) =>
    getProximityLevel(cls, createRoadUser(cls, h, centerX).box);

  it(`is yellow from a height of exactly ${yellow}`, () => {
    expect([yellow - 0.0001, yellow].map(getLevel)).toEqual([
      'green',
      'yellow',
    ]);
  });

  it(`is red from a height of exactly ${red}`, () => {
    expect([red - 0.0001, red].map(getLevel)).toEqual(['yellow', 'red']);
  });
});
