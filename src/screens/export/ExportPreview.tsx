import ImageOff from 'lucide-react-native/icons/image-off';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Size } from '../../geometry/types';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { RADII, SHADOWS, SPACING } from '../../theme/tokens';
import type { PreviewImage } from './usePreviewImage';

const MIN_HEIGHT = 200;

/** A larger radius would cut into the map provider's logo. */
const CORNER_RADIUS = 8;

interface ExportPreviewProps {
  preview: PreviewImage;
  /** Gives the image's proportions. */
  frame: Size;
  /** Shown with a spinner over the image. */
  progressMessage: string | null;
  onEnlarge(): void;
}

export function ExportPreview({ preview, frame, progressMessage, onEnlarge }: ExportPreviewProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [area, setArea] = useState<Size>({ width: 0, height: 0 });
  const scale = Math.min(area.width / frame.width, area.height / frame.height);

  if (preview.status === 'failed') {
    return (
      <View style={[styles.area, styles.failure]}>
        <IconTile icon={ImageOff} tone="warning" size={56} />
        <Text role="alert" color="textSecondary" style={styles.centeredText}>
          {t('imageExport.previewFailed')}
        </Text>
        <Button variant="tonal" label={t('common.retry')} onPress={preview.retry} />
      </View>
    );
  }

  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      <Touchable
        accessibilityLabel={t('imageExport.enlargePreview')}
        disabled={preview.status !== 'ready' || progressMessage !== null}
        onPress={onEnlarge}
        style={[styles.card, { width: frame.width * scale, height: frame.height * scale }]}
      >
        {preview.uri && (
          <Image
            testID="export-preview"
            source={{ uri: preview.uri }}
            fadeDuration={0}
            style={styles.image}
          />
        )}
        {preview.uri && (
          <View style={styles.enlargeBadge}>
            <Maximize2 size={14} color={colors.text} />
          </View>
        )}
      </Touchable>
      {progressMessage !== null && (
        <View
          accessible
          role="progressbar"
          aria-label={progressMessage}
          aria-live="polite"
          style={styles.progress}
        >
          <ActivityIndicator color={colors.onOverlay} />
          <Text variant="control" color="onOverlay" style={styles.progressText}>
            {progressMessage}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: { flexGrow: 1, minHeight: MIN_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  failure: { gap: SPACING.md, padding: SPACING.lg },
  centeredText: { textAlign: 'center' },
  // Out of the flow, so that its size follows the area's and never the reverse.
  card: {
    position: 'absolute',
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surfaceMuted,
    // The ring sets a dark map off from the dark page.
    boxShadow: `0 0 0 1px ${colors.border}, ${SHADOWS.floating.boxShadow}`,
  },
  image: { ...StyleSheet.absoluteFill, borderRadius: CORNER_RADIUS },
  enlargeBadge: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    ...SHADOWS.raised,
  },
  progress: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.sheet,
    backgroundColor: colors.overlay,
    ...SHADOWS.floating,
  },
  progressText: { flexShrink: 1 },
}));
