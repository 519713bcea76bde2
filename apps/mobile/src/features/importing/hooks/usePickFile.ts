import { useServices } from '@/providers/services';
import { letScreenDraw } from '@/services/pause';

interface PickedBytes {
  name: string;
  bytes: Uint8Array;
}

/** Lets the person choose a file to import. Null if they backed out. */
export function usePickFile(): () => Promise<PickedBytes | null> {
  const { files } = useServices();

  return async () => {
    const file = await files.pick();
    if (!file) return null;

    await letScreenDraw();
    const { checkFileSize } = await import('@bahi/core/importing');
    checkFileSize(file.size);
    return { name: file.name, bytes: await file.read() };
  };
}
