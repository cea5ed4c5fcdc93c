import { type ReactNode, useEffect, useState } from 'react';
import { Image, type ImageStyle, View } from 'react-native';

import { Button, Row, Text } from '@/components/ui';
import type { ChosenFile } from '@/features/attachments';
import { useCommonStrings, useFormat } from '@/lib/i18n';

import { useStrings } from '../locales';
import { heldImageUri } from '../unsent/held-images';
import { discardUnsent, setFailure, type Unsent } from '../unsent/queue';

export function HeldImage({ image, style }: { image: ChosenFile; style: ImageStyle }): ReactNode {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    void heldImageUri(image).then(setUri);
  }, [image]);
  if (!uri) return <View style={style} />;
  return <Image aria-label={image.name} source={{ uri }} resizeMethod="resize" style={style} />;
}

/** What is wrong with a message, and what its author can do about it. */
export function Trouble({ message }: { message: Unsent }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  if (!message.failure) {
    return (
      message.unsaved && (
        <Text variant="caption" color="warning" align="right">
          {t('unsaved')}
        </Text>
      )
    );
  }
  return (
    <>
      <Text role="alert" variant="caption" color="danger" align="right">
        {format.error(message.failure)}
      </Text>
      <Row>
        <Button
          small
          variant="quiet"
          label={t('delete')}
          onPress={() => void discardUnsent(message)}
        />
        <Button
          small
          variant="outline"
          label={common('retry')}
          onPress={() => void setFailure(message, null)}
        />
      </Row>
    </>
  );
}
