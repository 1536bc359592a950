import { createFileName } from '@/services/export/fileName';

test.each([
  ['=1+1', '=1+1.csv'],
  ['فيلا، العائلة', 'فيلا، العائلة.csv'],
  ['a/b:c', 'a_b_c.csv'],
  ['<b>A & "B"</b>', '_b_A & _B___b_.csv'],
  ['../../token', '_.._token.csv'],
  ['%2E%2E #1', '_2E_2E _1.csv'],
  ['..', 'Midmak.csv'],
])('the design name %j gives the file name %j', (designName, expectedFileName) => {
  expect(createFileName(designName, 'csv')).toBe(expectedFileName);
});
