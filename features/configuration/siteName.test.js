import { parseSiteName } from './siteName';

test.each([
    ['Iğdır Şube', 'Igdir Sube'],
    ['çğıöşü ÇĞİÖŞÜ â', 'cgiosu CGIOSU a'],
    ['Ali’nin – “2”', 'Ali\'nin - "2"'],
    ['Vana\t7 🙂', 'Vana 7'],
])('%j is refused with the suggestion %j', (text, suggestion) => {
    expect(parseSiteName(text)).toEqual({ error: { code: 'notAscii', suggestion } });
});

test.each([
    ['', ''],
    [' Gebze ', 'Gebze'],
    ['x'.repeat(20), 'x'.repeat(20)],
])('%j is accepted as %j', (text, value) => {
    expect(parseSiteName(text)).toEqual({ value });
});

test('a name of 21 characters is refused', () => {
    expect(parseSiteName('x'.repeat(21))).toEqual({ error: { code: 'tooLong' } });
});
