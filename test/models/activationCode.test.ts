import {
  findActivationCodeProblem,
  formatActivationCode,
  normalizeActivationCode,
} from '../../models/activationCode';

it('accepts spaces, hyphens and lower case', () => {
  expect(normalizeActivationCode(' ab12-cd34 ef56–gh78\n')).toBe(
    'AB12CD34EF56GH78',
  );
});

it.each([
  ['', ''],
  ['AB12', 'AB12'],
  ['AB12C', 'AB12-C'],
  ['AB12CD34EF56GH78', 'AB12-CD34-EF56-GH78'],
])('formats %j as %j', (code, expected) => {
  expect(formatActivationCode(code)).toBe(expected);
});

it.each([
  ['AB12CD34EF56GH78', null],
  ['AB12CD34EF56GH7', 'incomplete'],
  ['AB12CD34EF56GH789', 'tooLong'],
  ['AB12CD34EF56GH7Ö', 'invalidCharacter'],
])('finds in %s the problem %s', (code, expected) => {
  expect(findActivationCodeProblem(code)).toBe(expected);
});
