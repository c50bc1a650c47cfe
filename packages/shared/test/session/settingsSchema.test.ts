import { parseGoalHours } from '../../src/session/settingsSchema';

test.each([
  [' 50 ', 50],
  ['050', 50],
  ['', null],
  ['  ', null],
])('the goal %j is read as %j', (text, expected) => {
  expect(parseGoalHours(text)).toMatchObject({
    success: true,
    output: expected,
  });
});

test.each(['0', '1000', '1.5', '1,5', '-3', 'ten'])(
  'the goal %j is refused',
  text => {
    expect(parseGoalHours(text).success).toBe(false);
  }
);
