import { strFromU8, unzipSync } from 'fflate';
import { generateZipArchive } from '../../src/export/zipArchive.js';
import { encodeDirectoryHeader } from '../../src/export/zipRecords.js';

const modifiedAt = new Date('2027-02-01T05:00:00Z');
// The CRC-32 check value of "123456789", 0xcbf43926, in little-endian order.
const CHECK_VALUE_HEX = '2639f4cb';

async function createArchive(files) {
  const chunks = [];
  for await (const chunk of generateZipArchive(files, modifiedAt)) {
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

describe.each([
  ['a Buffer', Buffer.from('123456789')],
  ['an iterable', ['1234', Buffer.from('56789')]],
])('a file whose content is %s', (description, content) => {
  test('is read back unchanged', async () => {
    const archive = await createArchive([{ name: 'a.txt', content }]);

    expect(strFromU8(unzipSync(archive)['a.txt'])).toBe('123456789');
  });

  test('has its checksum in the entry as well as the central directory', async () => {
    const archive = await createArchive([{ name: 'a.txt', content }]);

    expect([...archive.toString('hex').matchAll(CHECK_VALUE_HEX)]).toHaveLength(2);
  });
});

test('holds more than 65,535 files', async () => {
  const files = Array.from({ length: 65_600 }, (_, index) => ({
    name: `${index}.txt`,
    content: Buffer.from(String(index)),
  }));

  const entries = unzipSync(await createArchive(files));

  expect(strFromU8(entries['65599.txt'])).toBe('65599');
});

test('moves an offset above 4 GiB into the ZIP64 extra field', () => {
  const entry = {
    name: 'a',
    modifiedAt,
    checksum: 0,
    size: 0,
    compressedSize: 0,
    offset: 2 ** 32 + 5,
  };

  const header = encodeDirectoryHeader(entry);

  expect(header.subarray(42).toString('hex')).toBe(
    ['ffffffff', '61', '0100', '0800', '0500000001000000'].join('')
  );
});

test('rejects when the content of a file fails', async () => {
  async function* generateFailingContent() {
    yield 'first row';
    throw new Error('Connection terminated');
  }

  const archivePromise = createArchive([{ name: 'a.csv', content: generateFailingContent() }]);

  await expect(archivePromise).rejects.toThrow('Connection terminated');
});
