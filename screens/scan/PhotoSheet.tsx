import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { Image, type ImageURISource, ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';

const ZOOM_SCALE = 2.5;

interface Props {
  visible: boolean;
  source: ImageURISource;
  aspectRatio: number;
  onClose(): void;
}

export function PhotoSheet({ visible, source, aspectRatio, onClose }: Props) {
  const [viewportWidth, setViewportWidth] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const width = viewportWidth * (isZoomed ? ZOOM_SCALE : 1);
  return (
    <Sheet
      visible={visible}
      title="Photo"
      onClose={onClose}
      footer={
        <Button
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          icon={isZoomed ? ZoomOut : ZoomIn}
          look="secondary"
          onPress={() => setIsZoomed(!isZoomed)}
        />
      }
    >
      <ScrollView
        horizontal
        onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
      >
        <Image
          accessible
          aria-label="The recipe photo"
          source={source}
          style={{ width, height: width / aspectRatio }}
        />
      </ScrollView>
    </Sheet>
  );
}
