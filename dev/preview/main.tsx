import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import React from 'react';
import {createRoot} from 'react-dom/client';
import {createPreviewServices} from './createPreviewServices';
import {ignoreNativeDriverWarning} from './ignoreNativeDriverWarning';
import './preview.css';

ignoreNativeDriverWarning();

const [services] = await Promise.all([
  createPreviewServices(new URLSearchParams(window.location.search)),
  LoadSkiaWeb({locateFile: () => canvasKitUrl}),
]);

// Skia reads CanvasKit when it is first imported.
const {default: App} = await import('../../App');

createRoot(document.getElementById('root')!).render(
  <App services={services} />,
);
