import { createVideoPlayer, VideoView } from "expo-video";
import { useEffect, useRef, type ReactNode } from "react";
import { Platform } from "react-native";
import { audioFiles } from "../../../mobile/src/services/audio/audioFiles";
import { createAudioPlayer, getAudioPlayer } from "../../../mobile/src/services/audio/audioPlayer";
import type { AudioFiles, AudioPlayer } from "../../../mobile/src/services/audio/types";
import { browserAudioFiles } from "./browserAudioFiles";

interface DevelopmentAudio {
  getAudioPlayer: () => AudioPlayer;
  audioFiles: AudioFiles;
  /** Render once, beside the app. */
  AudioHost: () => ReactNode;
}

export function createDevelopmentAudio(): DevelopmentAudio {
  if (Platform.OS !== "web") {
    return { getAudioPlayer, audioFiles, AudioHost: () => null };
  }

  const player = createVideoPlayer(null);
  const audioPlayer = createAudioPlayer(player);

  /** In a browser, expo-video makes sound only through a mounted view. */
  function AudioHost(): ReactNode {
    const viewRef = useRef<VideoView>(null);
    useEffect(() => {
      const video: unknown = viewRef.current?.nativeRef.current;
      if (video instanceof HTMLVideoElement) handlePlayRejections(video);
    }, []);
    return <VideoView ref={viewRef} player={player} style={{ display: "none" }} />;
  }

  return { getAudioPlayer: () => audioPlayer, audioFiles: browserAudioFiles, AudioHost };
}

/**
 * A browser rejects `play()` when a pause or a new source interrupts it, and expo-video leaves that
 * promise unhandled. A real playback failure still arrives as an `error` event.
 */
function handlePlayRejections(video: HTMLVideoElement): void {
  video.play = () => HTMLMediaElement.prototype.play.call(video).catch(() => undefined);
}
