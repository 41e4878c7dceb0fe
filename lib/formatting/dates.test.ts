import { formatRelativeTime } from './dates';

afterEach(() => vi.useRealTimers());

it.each([
  { timestamp: '2026-03-08T09:40:30', expected: 'Just now' },
  { timestamp: '2026-03-08T09:39:00', expected: '2 min ago' },
  { timestamp: '2026-03-08T08:05:00', expected: '8:05' },
  { timestamp: '2026-03-07T23:59:00', expected: 'Yesterday' },
  { timestamp: '2026-03-02T12:00:00', expected: '2 Mar' },
  { timestamp: '2025-12-31T12:00:00', expected: '31 Dec 2025' },
])('shows $timestamp as $expected at 9:41 on 8 March 2026', ({ timestamp, expected }) => {
  vi.setSystemTime('2026-03-08T09:41:00');
  expect(formatRelativeTime(timestamp)).toBe(expected);
});
