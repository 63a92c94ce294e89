import { printAsync } from 'expo-print';

import { printer } from '@/src/services/device/printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

test('the print dialog receives the HTML at A4 size', async () => {
  await printer.printHtml('<h1>Kota Corner</h1>');

  expect(printAsync).toHaveBeenLastCalledWith({
    html: '<h1>Kota Corner</h1>',
    width: 595,
    height: 842,
  });
});

test('dismissing the print dialog is not an error', async () => {
  printAsync.mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

  await expect(printer.printHtml('<p></p>')).resolves.toBeUndefined();
});

test('a print failure reaches the caller', async () => {
  printAsync.mockRejectedValueOnce(new Error('No print service'));

  await expect(printer.printHtml('<p></p>')).rejects.toThrow('No print service');
});
