import { useState } from 'react';
import { View, type ViewProps } from 'react-native';

class MockVideoPlayer {
  playing = false;

  constructor(readonly source: unknown) {}

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  addListener() {
    return { remove: () => {} };
  }
}

export function useVideoPlayer(
  source: unknown,
  configurePlayer?: (player: MockVideoPlayer) => void,
) {
  const [player] = useState(() => {
    const newPlayer = new MockVideoPlayer(source);
    configurePlayer?.(newPlayer);
    return newPlayer;
  });
  return player;
}

export function VideoView(viewProps: ViewProps) {
  return <View testID="video-view" {...viewProps} />;
}
