import { registerApp } from '../../src/adapters/registerApp';
import { createPreviewServices } from './createPreviewServices';
import { readPreviewConfig } from './previewConfig';

void createPreviewServices(readPreviewConfig()).then(registerApp);
