import { Platform } from 'react-native';

import { ExpoDocumentSharer } from '../../src/adapters/ExpoDocumentSharer';
import { BrowserDocumentSharer } from '../BrowserDocumentSharer';
import type { DevModule } from '../DevEnvironment';

export function createSharingModule(): DevModule<'documentSharer'> {
  const documentSharer =
    Platform.OS === 'web' ? new BrowserDocumentSharer() : new ExpoDocumentSharer();
  return { adapters: { documentSharer }, controlGroups: [] };
}
