import type {ReactElement} from 'react';
import Pdf from 'react-native-pdf';

import type {PdfViewProps} from '../PdfView';

/** Enough to read the smallest print of a 1:250,000 chart. */
const MAX_SCALE = 8;

export function NativePdfView({
  uri,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{uri}}
      trustAllCerts={false}
      maxScale={MAX_SCALE}
      onLoadComplete={pageCount => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onError={() => onError()}
      style={{flex: 1, backgroundColor: 'transparent'}}
    />
  );
}
