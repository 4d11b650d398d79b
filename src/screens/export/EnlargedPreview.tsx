import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { ModalLayer } from '../../components/ModalLayer';
import { SPACING } from '../../theme/tokens';

interface EnlargedPreviewProps {
  uri: string;
  onClose(): void;
}

/** Shows the image at the screen's size. A tap anywhere closes it. */
export function EnlargedPreview({ uri, onClose }: EnlargedPreviewProps) {
  const { t } = useTranslation();
  const { top, right } = useSafeAreaInsets();
  return (
    <ModalLayer onRequestClose={onClose} onBackdropPress={onClose}>
      <View style={styles.imageLayer}>
        <Image
          accessible
          accessibilityLabel={t('imageExport.preview')}
          source={{ uri }}
          resizeMode="contain"
          style={styles.image}
        />
      </View>
      <View style={[styles.close, { top: top + SPACING.sm, right: right + SPACING.md }]}>
        <IconButton
          variant="floating"
          icon={X}
          accessibilityLabel={t('common.close')}
          onPress={onClose}
        />
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  imageLayer: { flex: 1, pointerEvents: 'none' },
  image: { flex: 1 },
  close: { position: 'absolute' },
});
