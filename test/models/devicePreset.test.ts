import {hostSchema, portSchema} from '../../models/devicePreset';

it('trims a host', () => {
  expect(hostSchema.parse(' 127.0.0.1 ')).toBe('127.0.0.1');
});

it.each(['', '127.0.0', '127.0.0.256', '127.0.0.1:80', 'sonar'])(
  'refuses the host %j',
  host => {
    expect(hostSchema.safeParse(host).success).toBe(false);
  },
);

it('converts a port to a number', () => {
  expect(portSchema.parse('65535')).toBe(65535);
});

it.each(['', '0', '65536', '80.5', '1e3'])('refuses the port %j', port => {
  expect(portSchema.safeParse(port).success).toBe(false);
});
