import ImageGlyph from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { Image, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, Touchable } from '@/components/ui';
import { useOnline } from '@/lib/data';
import { createSignedUrl, type StoredFile } from '@/lib/files';
import { colors, radius } from '@/lib/theme';

import { useStrings } from '../locales';
import { useOpenFile } from '../use-open-file';

interface StoredImageProps {
  file: StoredFile;
  style?: StyleProp<ViewStyle>;
}

function Picture({ bucket, path }: StoredFile): ReactNode {
  const online = useOnline();
  // Undefined while it is being asked for, and null if the picture could not be had.
  const [uri, setUri] = useState<string | null>();
  const [shown, setShown] = useState(false);
  // On the web an Image loads again whenever a handler changes, and by then the address has expired.
  const show = useCallback(() => setShown(true), []);
  const fail = useCallback(() => setUri(null), []);

  useEffect(() => {
    if (online && !shown) createSignedUrl({ bucket, path }).then(setUri, fail);
  }, [bucket, path, online, shown, fail]);

  if (!uri) return <Icon glyph={uri === null || !online ? ImageOff : ImageGlyph} size={28} />;
  return (
    <Image
      aria-hidden
      source={{ uri }}
      resizeMethod="resize"
      onLoad={show}
      onError={fail}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** A stored picture, cropped to a fixed frame so that a list does not jump. It opens in full. */
export function StoredImage({ file, style }: StoredImageProps): ReactNode {
  const t = useStrings();
  const open = useOpenFile(file);
  return (
    <Touchable
      aria-label={t('open', { name: file.name })}
      onPress={() => open.run()}
      style={[styles.frame, style]}
    >
      <Picture key={file.path} {...file} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 220,
    maxWidth: '100%',
    height: 165,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.panel,
    backgroundColor: colors.tint,
  },
});
