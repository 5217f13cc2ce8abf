import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useMemo, useState } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import type { Photo } from '../../services/device/types';
import { PhotoSheet } from './PhotoSheet';

const SIZES = {
  thumbnail: 'h-11 w-11 rounded-field border border-rim',
  medium: 'h-52 rounded-card',
  large: 'h-80 rounded-card',
};

interface Props {
  photo: Photo;
  size: keyof typeof SIZES;
}

/** A preview of `photo` that opens it at full size. */
export function ScanPhoto({ photo, size }: Props) {
  const [isEnlarged, setIsEnlarged] = useState(false);
  const source = useMemo(
    () => ({ uri: `data:${photo.mimeType};base64,${photo.base64}` }),
    [photo],
  );
  const isThumbnail = size === 'thumbnail';
  return (
    <View>
      <Pressable
        role="button"
        aria-label={isThumbnail ? 'Show the photo' : 'Enlarge the photo'}
        onPress={() => setIsEnlarged(true)}
        className={`overflow-hidden bg-well active:opacity-70 ${SIZES[size]}`}
      >
        <Image
          source={source}
          resizeMode={isThumbnail ? 'cover' : 'contain'}
          style={StyleSheet.absoluteFill}
        />
        {!isThumbnail && (
          <View className="absolute bottom-2.5 right-2.5 rounded-full bg-card p-2">
            <Icon of={Maximize2} size={18} />
          </View>
        )}
      </Pressable>
      <PhotoSheet
        visible={isEnlarged}
        source={source}
        aspectRatio={photo.width / photo.height}
        onClose={() => setIsEnlarged(false)}
      />
    </View>
  );
}
