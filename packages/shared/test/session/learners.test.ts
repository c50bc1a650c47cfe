import { listLearners, resolveLearnerName } from '../../src/session/learners';

const listNames = names =>
  listLearners(names.map(learnerName => ({ learnerName })));

test('names that differ in case, spacing or Unicode form are one learner', () => {
  expect(
    listNames(['Zo\u00eb A', ' zoe\u0308  a\n', 'ZO\u00cb\u00a0A'])
  ).toEqual(['Zo\u00eb A']);
});

test('a blank name is no learner', () => {
  expect(listNames(['', '  ', 'Sam'])).toEqual(['Sam']);
});

test('a name typed in one case takes the known spelling', () => {
  expect(resolveLearnerName(' sam ', ['Sam'])).toBe('Sam');
});

test('a name typed in mixed case corrects the known spelling', () => {
  expect(resolveLearnerName('Sam', ['sam'])).toBe('Sam');
});
