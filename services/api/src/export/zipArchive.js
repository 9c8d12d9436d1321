import { pipeline } from 'node:stream';
import { constants, crc32, createDeflateRaw, deflateRawSync, inflateRawSync } from 'node:zlib';
import {
  encodeDataDescriptor,
  encodeDirectoryEnd,
  encodeDirectoryHeader,
  encodeLocalHeader,
} from './zipRecords.js';

const DEFLATE_OPTIONS = {
  level: constants.Z_BEST_SPEED,
  chunkSize: 64 * 1024,
  // Holds several chunks, so that the next ones are read while zlib's thread compresses one.
  writableHighWaterMark: 512 * 1024,
};
const HEADERS_PER_BLOCK = 1000;

function* generateStoredEntry(entry, buffer) {
  Object.assign(entry, {
    checksum: crc32(buffer),
    size: buffer.length,
    compressedSize: buffer.length,
  });
  yield encodeLocalHeader(entry);
  yield buffer;
}

async function* generateStreamedEntry(entry, chunks) {
  Object.assign(entry, { isStreamed: true, checksum: 0, size: 0, compressedSize: 0 });
  yield encodeLocalHeader(entry);

  async function* measureChunks() {
    for await (const chunk of chunks) {
      entry.checksum = crc32(chunk, entry.checksum);
      entry.size += Buffer.byteLength(chunk);
      yield chunk;
    }
  }
  // The callback is empty because iterating the returned stream throws the same error.
  for await (const chunk of pipeline(measureChunks, createDeflateRaw(DEFLATE_OPTIONS), () => {})) {
    entry.compressedSize += chunk.length;
    yield chunk;
  }
  yield encodeDataDescriptor(entry);
}

/**
 * Yields a ZIP archive of `files`, an async iterable of `{ name, content }` with ASCII names. A
 * Buffer is stored unchanged; an iterable of chunks is deflated. A file is limited to 4 GiB.
 *
 * ZIP libraries keep an object per file until the end, over 200 MB for 400,000 photos. This keeps
 * the central directory as compressed blocks instead.
 */
export async function* generateZipArchive(files, modifiedAt) {
  const compressedBlocks = [];
  const pendingHeaders = [];
  const directory = { entryCount: 0, offset: 0, size: 0 };

  for await (const { name, content } of files) {
    const entry = { name, modifiedAt, offset: directory.offset };
    const generateEntry = Buffer.isBuffer(content) ? generateStoredEntry : generateStreamedEntry;
    for await (const chunk of generateEntry(entry, content)) {
      directory.offset += chunk.length;
      yield chunk;
    }

    const header = encodeDirectoryHeader(entry);
    directory.entryCount += 1;
    directory.size += header.length;
    pendingHeaders.push(header);
    if (pendingHeaders.length === HEADERS_PER_BLOCK) {
      compressedBlocks.push(deflateRawSync(Buffer.concat(pendingHeaders.splice(0))));
    }
  }

  for (const block of compressedBlocks) {
    yield inflateRawSync(block);
  }
  yield Buffer.concat([...pendingHeaders, encodeDirectoryEnd(directory)]);
}
