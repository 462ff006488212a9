import iconv from 'iconv-lite';
import { PDFDocument, PDFName, PDFString } from 'pdf-lib';
import { makePdf } from '../../../demo/kit/documents';

/** Its second page has one word, in a font that the reader is expected to have. */
export async function pdfWithoutFont(
  font = 'HYSMyeongJo-Medium',
  ordering = 'Korea1',
  encoding = 'UniKS-UCS2-H',
  word = '보고서',
) {
  const pdf = await PDFDocument.load(await makePdf({ pages: 2 }));
  const { context } = pdf;
  const named = { Type: 'Font', BaseFont: font };
  const glyphs = {
    ...named,
    Subtype: 'CIDFontType0',
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of(ordering),
      Supplement: 1,
    },
    FontDescriptor: { Type: 'FontDescriptor', FontName: font, Flags: 6 },
  };
  const { node } = pdf.getPage(1);
  const whole = { ...named, Subtype: 'Type0', Encoding: encoding, DescendantFonts: [glyphs] };
  node.setFontDictionary(PDFName.of('Absent'), context.register(context.obj(whole)));
  const codes = iconv.encode(word, 'utf16be').toString('hex');
  node.addContentStream(
    context.register(context.stream(`BT /Absent 28 Tf 50 500 Td <${codes}> Tj ET`)),
  );
  return Buffer.from(await pdf.save());
}
