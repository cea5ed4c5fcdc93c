const DIRECTORY_END = 0x06054b50;
const DIRECTORY_ENTRY = 0x02014b50;
const IN_ZIP64 = 0xffffffff;
const ZIP64_FIELD = 1;
const EMPTY_DEFLATE_BYTES = 16;

/**
 * The size that a ZIP's directory declares, read without unpacking anything. hucre stops at each
 * entry's declared size but has no limit for the whole. Throws a RangeError on a damaged file.
 */
export function unpackedSize(zip: Uint8Array): number {
  const view = new DataView(zip.buffer, zip.byteOffset, zip.byteLength);
  const u16 = (at: number): number => view.getUint16(at, true);
  const u32 = (at: number): number => view.getUint32(at, true);
  const u64 = (at: number): number => u32(at) + u32(at + 4) * 2 ** 32;

  function directoryStart(): number {
    let end = zip.length - 22;
    while (u32(end) !== DIRECTORY_END) end -= 1;
    const [count, size, start] = [u16(end + 10), u32(end + 12), u32(end + 16)];
    const isZip64 = count === 0xffff || size === IN_ZIP64 || start === IN_ZIP64;
    return isZip64 ? u64(u64(end - 12) + 48) : start;
  }

  function declaredSize(entry: number): number {
    if (u32(entry + 24) !== IN_ZIP64) return u32(entry + 24);
    let field = entry + 46 + u16(entry + 28);
    while (u16(field) !== ZIP64_FIELD) field += 4 + u16(field + 2);
    return u64(field + 4);
  }

  let total = 0;
  let entry = directoryStart();
  while (u32(entry) === DIRECTORY_ENTRY) {
    const [isDeflated, packed] = [u16(entry + 10) !== 0, u32(entry + 20)];
    const isEmpty = !isDeflated || (packed > 0 && packed <= EMPTY_DEFLATE_BYTES);
    // An entry that declares no size would be unpacked with no bound.
    total += declaredSize(entry) || (isEmpty ? 0 : Infinity);
    entry += 46 + u16(entry + 28) + u16(entry + 30) + u16(entry + 32);
  }
  return total;
}
