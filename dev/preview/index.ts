import { registerApp } from '../../src/adapters/registerApp';
import { createPreviewServices } from './createPreviewServices';
import { readPreviewConfig } from './previewConfig';

registerApp(createPreviewServices(readPreviewConfig()));
