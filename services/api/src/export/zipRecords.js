// Record layouts of the ZIP format, from section 4.3 of PKWARE's APPNOTE.TXT.

const MAX_UINT16 = 0xffff;
const MAX_UINT32 = 0xffffffff;
const BASE_VERSION = 20;
const ZIP64_VERSION = 45;
const ZIP64_EXTRA_FIELD_ID = 1;
const DATA_DESCRIPTOR_FLAG = 8;
const DEFLATE_METHOD = 8;
const SIGNATURES = {
  localHeader: 0x04034b50,
  dataDescriptor: 0x08074b50,
  directoryHeader: 0x02014b50,
  zip64DirectoryEnd: 0x06064b50,
  zip64Locator: 0x07064b50,
  directoryEnd: 0x06054b50,
};

/** Encodes `{ name: [byteCount, value] }` as consecutive little-endian integers. */
function encodeFields(fields) {
  const entries = Object.values(fields);
  const buffer = Buffer.alloc(entries.reduce((total, [byteCount]) => total + byteCount, 0));
  let offset = 0;
  for (const [byteCount, value] of entries) {
    // writeUIntLE writes at most 6 bytes, which hold offsets up to 256 TiB.
    buffer.writeUIntLE(value, offset, Math.min(byteCount, 6));
    offset += byteCount;
  }
  return buffer;
}

function getSizeFields({ checksum, compressedSize, size }) {
  return { checksum: [4, checksum], compressedSize: [4, compressedSize], size: [4, size] };
}

function getEntryFields(entry) {
  const { modifiedAt: date } = entry;
  return {
    versionNeeded: [2, entry.offset < MAX_UINT32 ? BASE_VERSION : ZIP64_VERSION],
    flags: [2, entry.isStreamed ? DATA_DESCRIPTOR_FLAG : 0],
    method: [2, entry.isStreamed ? DEFLATE_METHOD : 0],
    dosTime: [2, (date.getUTCHours() << 11) | (date.getUTCMinutes() << 5)],
    dosDate: [
      2,
      ((date.getUTCFullYear() - 1980) << 9) | ((date.getUTCMonth() + 1) << 5) | date.getUTCDate(),
    ],
    ...getSizeFields(entry),
    nameLength: [2, Buffer.byteLength(entry.name)],
  };
}

export function encodeLocalHeader(entry) {
  const header = encodeFields({
    signature: [4, SIGNATURES.localHeader],
    ...getEntryFields(entry),
    extraFieldLength: [2, 0],
  });
  return Buffer.concat([header, Buffer.from(entry.name)]);
}

export function encodeDataDescriptor(entry) {
  return encodeFields({ signature: [4, SIGNATURES.dataDescriptor], ...getSizeFields(entry) });
}

export function encodeDirectoryHeader(entry) {
  const zip64Fields = { id: [2, ZIP64_EXTRA_FIELD_ID], size: [2, 8], offset: [8, entry.offset] };
  const extraField = encodeFields(entry.offset < MAX_UINT32 ? {} : zip64Fields);
  const header = encodeFields({
    signature: [4, SIGNATURES.directoryHeader],
    versionMadeBy: [2, ZIP64_VERSION],
    ...getEntryFields(entry),
    extraFieldLength: [2, extraField.length],
    commentLength: [2, 0],
    diskNumber: [2, 0],
    attributes: [6, 0],
    offset: [4, Math.min(entry.offset, MAX_UINT32)],
  });
  return Buffer.concat([header, Buffer.from(entry.name), extraField]);
}

function encodeZip64DirectoryEnd({ entryCount, offset, size }) {
  return encodeFields({
    signature: [4, SIGNATURES.zip64DirectoryEnd],
    remainingRecordSize: [8, 44],
    versionMadeBy: [2, ZIP64_VERSION],
    versionNeeded: [2, ZIP64_VERSION],
    diskNumbers: [8, 0],
    diskEntryCount: [8, entryCount],
    entryCount: [8, entryCount],
    size: [8, size],
    offset: [8, offset],
    locatorSignature: [4, SIGNATURES.zip64Locator],
    recordDiskNumber: [4, 0],
    recordOffset: [8, offset + size],
    diskCount: [4, 1],
  });
}

/** Encodes the end of the central directory, preceded by its ZIP64 form if a value overflows. */
export function encodeDirectoryEnd(directory) {
  const entryCount = Math.min(directory.entryCount, MAX_UINT16);
  const offset = Math.min(directory.offset, MAX_UINT32);
  const record = encodeFields({
    signature: [4, SIGNATURES.directoryEnd],
    diskNumbers: [4, 0],
    diskEntryCount: [2, entryCount],
    entryCount: [2, entryCount],
    size: [4, directory.size],
    offset: [4, offset],
    commentLength: [2, 0],
  });
  const needsZip64 = entryCount === MAX_UINT16 || offset === MAX_UINT32;
  return needsZip64 ? Buffer.concat([encodeZip64DirectoryEnd(directory), record]) : record;
}
