import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { MediaError } from '../../components/MediaError';
import { createThemedStyles } from '../../design/theme';
import type { Asset } from '../../domain/asset';
import { useLocalization } from '../../i18n/LocalizationProvider';

interface VideoPlaybackProps {
  asset: Asset;
  onClose: () => void;
}

/** Plays from the moment it mounts, with the platform's own controls. */
export function VideoPlayback({ asset, onClose }: VideoPlaybackProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  // Only the constructor and replaceAsync accept a ph:// source.
  const player = useVideoPlayer({ uri: asset.uri });
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => player.play(), [player]);

  return (
    <View style={styles.container}>
      {status === 'error' ? (
        <MediaError
          message={t('asset.playbackFailed')}
          actions={[{ label: t('common.back'), onPress: onClose }]}
        />
      ) : (
        <VideoView
          player={player}
          contentFit="contain"
          fullscreenOptions={{ enable: false }}
          style={styles.video}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, backgroundColor: colors.background },
  video: { width: '100%', height: '100%' },
}));
