import { router } from 'expo-router';

import type { Roadbook } from '@core/roadbook/roadbook';
import { NO_MAP_SOURCE, packStatusText } from '@core/tiles/pack';
import { useApp } from '@state/context';
import { usePack } from '@state/packs/usePack';
import { LinkCard } from '@ui/ActionRow';
import { Notice } from '@ui/Notice';

export function OfflineMapLink({ roadbook }: { roadbook: Roadbook }) {
  const { tileSource } = useApp().services;
  const pack = usePack(roadbook.id);
  const open = () => router.push(`/offline-maps/${roadbook.id}`);

  if (pack) {
    return (
      <LinkCard
        icon="map-outline"
        label="Offline map"
        detail={packStatusText(pack, roadbook)}
        onPress={open}
      />
    );
  }
  if (!tileSource) return <Notice tone="textSoft" text={NO_MAP_SOURCE} />;
  return (
    <LinkCard
      icon="download"
      label="Download offline map"
      detail="For where there is no network"
      onPress={open}
    />
  );
}
