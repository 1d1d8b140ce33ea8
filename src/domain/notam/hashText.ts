const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const SPACE_CHAR_CODE = 32;

/** The 32-bit FNV-1a hash of `text`, unsigned, in base 36. Whitespace is ignored, because copies wrap differently. */
export function hashText(text: string): string {
  // Without a JIT, looking up the global `Math` for each character is measurably slower.
  const { imul } = Math;
  let hash = FNV_OFFSET_BASIS | 0;
  for (let index = 0; index < text.length; index += 1) {
    const charCode = text.charCodeAt(index);
    if (charCode > SPACE_CHAR_CODE) hash = imul(hash ^ charCode, FNV_PRIME);
  }
  return (hash >>> 0).toString(36);
}
