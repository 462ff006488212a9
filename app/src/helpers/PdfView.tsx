import { useState } from 'react';
import Pdf from 'react-native-pdf';
import { usePalette } from '../styles/theme';
import type { PdfViewProps } from './PdfView.types';

export function PdfView({ source, fallback }: PdfViewProps) {
  const [failed, setFailed] = useState(false);
  const backgroundColor = usePalette().page;
  if (failed) return fallback;
  return (
    <Pdf
      source={source}
      // By default it accepts any certificate, and would hand the token to an impostor.
      trustAllCerts={false}
      onError={() => setFailed(true)}
      style={{ flex: 1, backgroundColor }}
    />
  );
}
