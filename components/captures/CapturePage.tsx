import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useServices } from '@/hooks/useServices';
import type { Capture } from '@/types/capture';

const MAX_ZOOM_SCALE = 4;

function VideoPage({ uri }: { uri: string }): ReactElement {
  const player = useVideoPlayer(uri);
  useEffect(() => player.play(), [player]);
  return (
    <VideoView
      player={player}
      nativeControls
      fullscreenOptions={{ enable: false }}
      style={styles.media}
    />
  );
}

interface CapturePageProps {
  capture: Capture;
  /** Only the visible page holds a video player; the others show the poster. */
  isVisible: boolean;
}

export function CapturePage({ capture, isVisible }: CapturePageProps): ReactElement {
  const { fileStore } = useServices();
  if (capture.type === 'video' && isVisible) {
    return <VideoPage uri={fileStore.getUri(capture.filePath)} />;
  }
  return (
    <ScrollView
      alwaysBounceVertical={false}
      maximumZoomScale={MAX_ZOOM_SCALE}
      contentContainerStyle={styles.media}
    >
      <Image
        accessibilityLabel={capture.type === 'photo' ? 'Photo' : 'Video'}
        source={fileStore.getUri(capture.posterPath ?? capture.filePath)}
        cachePolicy="memory"
        contentFit="contain"
        style={styles.media}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  media: { width: '100%', height: '100%' },
});
