import type { View } from 'react-native';

export interface ImageExporter {
  /** Renders `view` to a temporary PNG and resolves to its URI. */
  captureView(view: View): Promise<string>;
  /** Asks for add-only photo permission when needed. */
  saveToPhotos(imageUri: string): Promise<'saved' | 'permissionDenied'>;
}

export interface ImageSharer {
  /** Shows the system share sheet. Resolves when it closes, whether or not the user shared. */
  shareImage(imageUri: string): Promise<void>;
}
