import type {ComponentType} from 'react';

export interface PdfViewProps {
  /** From `FileStorage.getFileUri`. */
  uri: string;
  /** `page` starts at 1. */
  onPageChange(page: number, pageCount: number): void;
  onError(): void;
}

export type PdfViewComponent = ComponentType<PdfViewProps>;
