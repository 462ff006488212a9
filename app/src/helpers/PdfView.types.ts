import type { ReactNode } from 'react';

export interface PdfViewProps {
  source: { uri: string; headers: Record<string, string> };
  /** Shown where the device cannot draw the PDF by itself. */
  fallback: ReactNode;
}
