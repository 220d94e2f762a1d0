import { buildMailUrl } from './orders';

it('escapes the address and the subject of a mail URL', () => {
  expect(buildMailUrl('ana?bcc=x@example.com', 'Order #1')).toBe(
    'mailto:ana%3Fbcc%3Dx@example.com?subject=Order%20%231',
  );
});
