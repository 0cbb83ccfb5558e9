import { makeStyles } from '@rneui/themed';
import { useState, type ReactElement } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type ImageResizeMode,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useDevice } from '../hooks/useDevice';
import { useIsOffline } from '../hooks/useIsOffline';
import { layout } from '../styles/layout';
import { radii } from '../theme';
import { Icon } from './Icon';

interface RemoteImageProps {
  /** A server-relative path. Without one, the placeholder stays. */
  path: string | null | undefined;
  /** Omit for an image that only repeats the text beside it. */
  label?: string;
  resizeMode?: ImageResizeMode;
  style?: StyleProp<ViewStyle>;
}

/** Sized by `style`. A failed image loads again when the connection state changes. */
export function RemoteImage({
  path,
  label,
  resizeMode = 'cover',
  style,
}: RemoteImageProps): ReactElement {
  const styles = useStyles();
  const { apiUrl } = useDevice();
  const attemptKey = `${path} ${useIsOffline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  const hasFailed = failedAttemptKey === attemptKey;
  return (
    <View style={[styles.frame, style]} aria-hidden={label === undefined}>
      <View style={layout.disabled}>
        <Icon
          name={hasFailed ? 'image-outline' : 'flower-outline'}
          size={24}
          color="muted"
        />
      </View>
      {path && !hasFailed ? (
        <Image
          source={{ uri: apiUrl + path, cache: 'force-cache' }}
          accessible={label !== undefined}
          aria-label={label}
          accessibilityIgnoresInvertColors
          resizeMode={resizeMode}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

export function Thumbnail({
  path,
  size = 48,
}: {
  path: RemoteImageProps['path'];
  size?: number;
}): ReactElement {
  return (
    <RemoteImage
      path={path}
      style={{ width: size, height: size, borderRadius: radii.control }}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    backgroundColor: colors.fill,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
