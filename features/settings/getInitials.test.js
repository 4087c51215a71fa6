import { getInitials } from './getInitials';

test.each([
    ['Field Engineer', 'FE'],
    ['izmit ırmak', 'İI'],
    ['  çorlu  bakım   şefi ', 'ÇŞ'],
    ['s\u0327ef', 'Ş'],
    ['🔧 ekip', '🔧E'],
])('the initials of %j are %s', (displayName, expectedInitials) => {
    expect(getInitials(displayName)).toBe(expectedInitials);
});
