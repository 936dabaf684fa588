import {useEffect, useEffectEvent, useRef, type ReactElement} from 'react';

import type {PdfViewProps} from '@/platform/PdfView';

const RENDER_SCALE = 2;

async function renderPages(uri: string): Promise<HTMLCanvasElement[]> {
  const pdfjs = await import(/* webpackMode: "eager" */ 'pdfjs-dist');
  pdfjs.GlobalWorkerOptions.workerSrc = new URL(
    'pdfjs-dist/build/pdf.worker.min.mjs',
    import.meta.url,
  ).href;
  const pdf = await pdfjs.getDocument(uri).promise;
  const canvases: HTMLCanvasElement[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({scale: RENDER_SCALE});
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
    });
    canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 8px';
    await page.render({canvasContext: canvas.getContext('2d')!, viewport})
      .promise;
    canvases.push(canvas);
  }
  await pdf.destroy();
  return canvases;
}

export function PreviewPdfView({
  uri,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const showPages = useEffectEvent((canvases: HTMLCanvasElement[]) => {
    containerRef.current?.replaceChildren(...canvases);
    onPageChange(1, canvases.length);
  });
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    renderPages(uri).then(
      canvases => showPages(canvases),
      () => reportError(),
    );
  }, [uri]);

  return (
    <div
      ref={containerRef}
      style={{flex: 1, minHeight: 0, overflowY: 'auto'}}
      onScroll={({
        currentTarget: {
          scrollTop,
          scrollHeight,
          clientHeight,
          childElementCount,
        },
      }) =>
        onPageChange(
          Math.ceil(
            ((scrollTop + clientHeight / 2) / scrollHeight) * childElementCount,
          ),
          childElementCount,
        )
      }
    />
  );
}
