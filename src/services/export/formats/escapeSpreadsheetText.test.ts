import { escapeSpreadsheetText } from './escapeSpreadsheetText';

it.each(['=A1+1', '+33 6 12', '- slack wire', '-5+1', '-Infinity', '@office', ' =1'])(
  'escapes the formula-like text %j',
  (text) => {
    expect(escapeSpreadsheetText(text)).toBe(`\t${text}`);
  },
);

it.each(['0747699', '3017620422003', '12E3', '1.50', '1,5', '3-12', '12/05', '8:30', 'MAR1', '2 déc', '12 A', 'TRUE'])(
  'escapes %j, which a spreadsheet would convert',
  (text) => {
    expect(escapeSpreadsheetText(text)).toBe(`\t${text}`);
  },
);

it.each(['', 'P-012', 'E000757/63041', '747699', '7.5', '-12', '12 rue Blatin', 'Marsat'])(
  'leaves %j unchanged',
  (text) => {
    expect(escapeSpreadsheetText(text)).toBe(text);
  },
);
