import './preview.css';

import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';

const canvasKitUrl = new URL(
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  import.meta.url,
);

// Skia needs CanvasKit when it is imported, so the app's modules are evaluated afterwards.
void LoadSkiaWeb({locateFile: () => canvasKitUrl.href})
  .then(() => import(/* webpackMode: "eager" */ './renderPreview'))
  .then(({renderPreview}) => renderPreview());
