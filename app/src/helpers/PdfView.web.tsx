import type { PdfViewProps } from './PdfView.types';

export const PdfView = ({ fallback }: PdfViewProps) => fallback;
