import { getInitials } from '../../../features/account/getInitials';

test.each([
  ['Mehta Jewellers Pvt Ltd', 'MJ'],
  ['shah & sons', 'SS'],
  ['Tanvi', 'T'],
  ['मेहता ज्वेलर्स', 'मज'],
  ['&', ''],
])('the initials of %s are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
