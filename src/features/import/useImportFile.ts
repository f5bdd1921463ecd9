import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { unpackLink } from '@core/formats/handover';
import { unreadable } from '@core/formats/messages';
import { previewImport, type ImportPreview } from '@core/formats/previewImport';
import type { IncomingFile } from '@core/ports/files';
import { causeOf } from '@core/result';
import { useApp, useUnits } from '@state/context';

type Stage =
  | { name: 'opening' }
  | { name: 'choosing' }
  | { name: 'reading'; fileName: string }
  | { name: 'refused'; message: string }
  | { name: 'preview'; preview: ImportPreview };

/** Parsing holds the JS thread, so "Reading…" gets a few frames to be drawn first. */
const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve, 50));

/** Gets a file, from another app, a computer or the picker, as far as its preview. */
export function useImportFile() {
  const { inbox } = useApp().services;
  const units = useUnits();
  const params = useLocalSearchParams<{ file?: string; at?: string }>();
  const [stage, setStage] = useState<Stage>({ name: 'opening' });
  const [transferred, setTransferred] = useState<IncomingFile[]>([]);

  function fail(error: unknown): void {
    setStage({ name: 'refused', message: unreadable(causeOf(error)).message });
  }

  async function read(file: IncomingFile): Promise<void> {
    setStage({ name: 'reading', fileName: file.name });
    await letScreenDraw();
    const result = await previewImport(file, units).catch((error: unknown) =>
      unreadable(causeOf(error)),
    );
    // A copy that stays behind is no reason to refuse the file.
    await Promise.allSettled([file.release?.()]);
    setStage(
      result.ok
        ? { name: 'preview', preview: result.value }
        : { name: 'refused', message: result.message },
    );
  }

  async function pick(onCancel?: () => void): Promise<void> {
    const file = await inbox.pick();
    if (file) await read(file);
    else onCancel?.();
  }

  async function offer(files: IncomingFile[]): Promise<void> {
    setTransferred(files);
    if (files.length > 0) setStage({ name: 'choosing' });
    else await pick(router.back);
  }

  const begin = useEffectEvent(async () => {
    if (params.file) await inbox.open(unpackLink(params.file)).then(read);
    else await inbox.listTransferred().then(offer);
  });

  useEffect(() => {
    begin().catch(fail);
  }, [params.file, params.at]);

  return {
    stage,
    transferred,
    read,
    pick,
  };
}
