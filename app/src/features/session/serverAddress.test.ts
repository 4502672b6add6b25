import { serverAddressSchema } from './serverAddress';

const schema = serverAddressSchema(false);

test.each([
  [' Inventory.Example.com ', 'https://inventory.example.com'],
  [
    'https://inventory.example.com/audits?open=1',
    'https://inventory.example.com',
  ],
  ['192.168.1.20:3000/', 'https://192.168.1.20:3000'],
])('"%s" means %s', (typed, origin) => {
  expect(schema.parse(typed)).toBe(origin);
});

test.each([
  ['', 'is required'],
  ['my store', 'must look like'],
  ['admin@example.com', 'must look like'],
  ['http://example.com', 'must start with https://'],
])('"%s" is refused: %s', (typed, message) => {
  expect(schema.safeParse(typed).error.issues).toMatchObject([
    { message: expect.stringContaining(message) },
  ]);
});

test('a debug build may use plain HTTP', () => {
  expect(serverAddressSchema(true).parse('http://localhost:3000')).toBe(
    'http://localhost:3000',
  );
});
