/** The width of `text` in Latin characters. A Chinese character counts as two. */
export function countCharacterWidths(text: string): number {
  return text.length + (text.match(/[\u4e00-\u9fff]/g)?.length ?? 0);
}
