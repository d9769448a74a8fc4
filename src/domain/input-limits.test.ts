import expectedLimits from '../../contracts/input-limits.json';
import * as inputLimits from './input-limits';

it('has the limits that the server enforces', () => {
  expect(inputLimits).toMatchObject(expectedLimits);
});
