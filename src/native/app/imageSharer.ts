import Share from 'react-native-share';
import type { ImageSharer } from '../../services/ImageExporter';

export const imageSharer: ImageSharer = {
  async shareImage(imageUri) {
    await Share.open({ url: imageUri, type: 'image/png', failOnCancel: false });
  },
};
