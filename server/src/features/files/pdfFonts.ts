import type { PDFiumPage } from '@hyzyla/pdfium';

/** Parts of PDFium's own interface that the library holds and does not wrap. Objects are pointers. */
interface Unwrapped {
  pageIdx: number;
  module: {
    _FPDFText_LoadPage(page: number): number;
    _FPDFText_CountChars(text: number): number;
    _FPDFText_GetUnicode(text: number, index: number): number;
    _FPDFText_HasUnicodeMapError(text: number, index: number): number;
    _FPDFText_GetTextObject(text: number, index: number): number;
    _FPDFTextObj_GetFont(object: number): number;
    _FPDFTextObj_GetTextRenderMode(object: number): number;
    _FPDFFont_GetIsEmbedded(font: number): number;
  };
}

/** The mode of the text that a scanner lays over a page, to be searched and never seen. */
const INVISIBLE = 3;

/** The fonts that PDFium puts in the place of a missing one have no such letters. */
const BEYOND_SPARE_FONTS = /(?![\p{Script=Latin}\p{Script=Greek}\p{Script=Common}])\p{L}/u;

/** Whether some of a page's text will be left out of its picture. */
export function hasTextWithoutFont(page: PDFiumPage) {
  const { module: pdfium, pageIdx } = page as unknown as Unwrapped;
  const text = pdfium._FPDFText_LoadPage(pageIdx);
  const indexes = Array.from({ length: pdfium._FPDFText_CountChars(text) }, (_, index) => index);
  return indexes.some((index) => {
    const character = String.fromCodePoint(pdfium._FPDFText_GetUnicode(text, index));
    const isUnknown = pdfium._FPDFText_HasUnicodeMapError(text, index) === 1;
    if (!isUnknown && !BEYOND_SPARE_FONTS.test(character)) return false;
    const object = pdfium._FPDFText_GetTextObject(text, index);
    if (pdfium._FPDFTextObj_GetTextRenderMode(object) === INVISIBLE) return false;
    return pdfium._FPDFFont_GetIsEmbedded(pdfium._FPDFTextObj_GetFont(object)) === 0;
  });
}
