import { startPreviewServer } from './startPreviewServer';

const PORT = Number(process.env.PORT ?? 8090);
const PROGRESS_INTERVAL_MS = 5000;

/** Requests a bundle once, so that the first page load does not wait for Metro. */
async function buildBundle(address: string, entryName: string): Promise<void> {
  const response = await fetch(
    `${address}/dev/preview/${entryName}.bundle?platform=web`,
  );
  const body = await response.text();
  if (!response.ok) {
    console.error(
      `Bundle ${entryName} failed with status ${response.status}: ${JSON.parse(body).message}`,
    );
  }
}

async function startPreview(): Promise<void> {
  const { address } = await startPreviewServer(PORT);

  console.log('Building the preview. The first build takes about a minute.');
  const startTime = Date.now();
  const progressTimer = setInterval(
    () =>
      console.log(
        `Still building (${Math.round((Date.now() - startTime) / 1000)} s)`,
      ),
    PROGRESS_INTERVAL_MS,
  );
  await Promise.all(
    ['phoneEntry', 'controlPanelEntry'].map(entryName =>
      buildBundle(address, entryName),
    ),
  );
  clearInterval(progressTimer);
  console.log(`Tuiqiao preview: ${address}`);
}

startPreview().catch((error: Error) => {
  console.error(
    `Cannot start the preview on port ${PORT} (set PORT to use another): ${error.message}`,
  );
  process.exit(1);
});
