import fc from 'fast-check';

import {
  checkFile,
  FILE_KINDS,
  fileName,
  IMAGE_KINDS,
  MAX_FILE_BYTES,
  uploadSchema,
} from './attachment.ts';

const bytesOf = (text) => Uint8Array.from(text, (letter) => letter.charCodeAt(0)).buffer;

test('a file is what its contents say, whatever it is called', () => {
  expect(checkFile('scan.pdf', bytesOf('\xFF\xD8\xFF\xE0'), FILE_KINDS)).toBe('jpg');
  expect(checkFile('scan', bytesOf('\xEF\xBB\xBF%PDF-1.7'), FILE_KINDS)).toBe('pdf');
  expect(() => checkFile('a.png', bytesOf('%PDF-1.7'), IMAGE_KINDS)).toThrow(
    'attachment_wrong_type',
  );
  expect(() => checkFile('a.pdf', bytesOf('PK\x03\x04'), FILE_KINDS)).toThrow(
    'attachment_wrong_type',
  );
  expect(() => checkFile('a.pdf', bytesOf(''), FILE_KINDS)).toThrow('attachment_empty');
  expect(() => checkFile('a.pdf', new ArrayBuffer(MAX_FILE_BYTES + 1), FILE_KINDS)).toThrow(
    'attachment_too_large',
  );
});

test.each([
  ['Заява №3.pdf', 'pdf', 'Заява №3.pdf'],
  ['Київ.PDF'.normalize('NFD'), 'pdf', 'Київ.pdf'],
  ['IMG_0042.HEIC', 'jpg', 'IMG_0042.jpg'],
  ['Акт 01.03.2026', 'pdf', 'Акт 01.03.2026.pdf'],
  ['bill\u202Efdp.exe', 'pdf', 'billfdp.exe.pdf'],
])('%s holding a %s is shown as %s', (given, kind, shown) => {
  expect(fileName(given, kind)).toBe(shown);
});

test('any name becomes one that the server takes and that ends as its kind', () => {
  const names = fc.string({ unit: 'binary', maxLength: 400, size: 'max' });
  fc.assert(
    fc.property(names, fc.constantFrom(...FILE_KINDS), (given, kind) => {
      const name = fileName(given, kind);
      expect(name).toMatch(new RegExp(`^[^\\p{Cc}\\p{Cf}\\p{Cs}]+\\.${kind}$`, 'u'));
      expect(uploadSchema.shape.name.parse(name)).toBe(name);
    }),
  );
});
