import { Platform } from 'react-native';

import { ExpoDocumentSharer } from '../../src/adapters/ExpoDocumentSharer';
import { BrowserDocumentSharer } from '../BrowserDocumentSharer';
import type { DevEnvironment, DevModule } from '../DevEnvironment';

export function createSharingModule(_environment: DevEnvironment): DevModule<'documentSharer'> {
  const documentSharer =
    Platform.OS === 'web' ? new BrowserDocumentSharer() : new ExpoDocumentSharer();
  return { adapters: { documentSharer }, controlGroups: [] };
}
