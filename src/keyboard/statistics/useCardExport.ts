import { useRef, useState } from 'react';
import type { View } from 'react-native';
import type { ImageExporter, ImageSharer } from '../../services/ImageExporter';

export type CardExportStatus =
  'idle' | 'saving' | 'sharing' | 'saved' | 'permissionDenied' | 'failed';

/** Exports the `StatisticsCard` that receives `cardRef`. */
export function useCardExport(imageExporter: ImageExporter) {
  const cardRef = useRef<View>(null);
  const [status, setStatus] = useState<CardExportStatus>('idle');

  async function exportCard(
    busyStatus: CardExportStatus,
    deliverImage: (imageUri: string) => Promise<CardExportStatus>,
  ): Promise<void> {
    if (cardRef.current === null) {
      return;
    }
    setStatus(busyStatus);
    try {
      setStatus(
        await deliverImage(await imageExporter.captureView(cardRef.current)),
      );
    } catch {
      setStatus('failed');
    }
  }

  return {
    cardRef,
    status,
    resetStatus: () => setStatus('idle'),
    saveCard: () =>
      exportCard('saving', imageUri => imageExporter.saveToPhotos(imageUri)),
    shareCard: (imageSharer: ImageSharer) =>
      exportCard('sharing', async imageUri => {
        await imageSharer.shareImage(imageUri);
        return 'idle';
      }),
  };
}
