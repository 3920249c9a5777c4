import {CsvRowReader} from '../../../../services/transfer/import/csv/CsvRowReader';

/** Without the blank rows, which the parser ignores. */
function readRows(text) {
  const rows = [];
  const reader = new CsvRowReader(',', cells => rows.push(cells));
  reader.write(text);
  reader.end();
  return rows.filter(cells => cells.join('') !== '');
}

test.each([
  ['another stray quote', '2,"small" fish', ['2', '"small" fish']],
  ['a quoted delimiter', '"a,b",c', ['a,b', 'c']],
  ['an escaped quote', '"a ""b"" c",d', ['a "b" c', 'd']],
  ['a space after the closing quote', '"a" ,b', ['a', 'b']],
  ['a quoted line break', '"a\nb",c', ['a\nb', 'c']],
  ['an inch mark before a quoted cell', '5" x,"a,b"', ['5" x', 'a,b']],
])('the row after a stray quote may hold %s', (_, line, expectedCells) => {
  expect(readRows(`1,"big" fish\n${line}\n`)).toEqual([
    ['1', '"big" fish'],
    expectedCells,
  ]);
});
