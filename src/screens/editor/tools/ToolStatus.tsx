import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Text } from '../../../components/Text';
import type { LandTool } from '../../../editor/landTools';
import { useFormatter } from '../../../i18n/useFormatter';
import type { Shape } from '../../../model/shape';
import { useEditorState } from '../../../stores/editor/editorContext';
import { createThemedStyles } from '../../../theme/theme';
import { RADII, SHADOWS, SPACING } from '../../../theme/tokens';
import { StatusPill } from '../controls/StatusPill';
import { useAreaUnit } from './useAreaUnit';
import { usePreviewPieces } from './usePreviewPieces';

function PieceAreas({ pieces }: { pieces: Shape[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const unit = useAreaUnit(pieces[0]);
  return (
    <View testID="piece-areas" aria-live="polite" style={styles.card}>
      {pieces.map(({ id, areaM2, fillColor }) => {
        const value = formatter.formatQuantity({ baseValue: areaM2 ?? 0, unit });
        return (
          <View key={id} style={styles.piece}>
            {pieces.length > 1 && <View style={[styles.swatch, { backgroundColor: fillColor }]} />}
            <Text variant={pieces.length > 4 ? 'captionStrong' : 'bodyStrong'} color="onOverlay">
              {pieces.length > 1 ? value : t('editor.tools.remainingArea', { value })}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

/** Says what to draw, why the drawing does not work, or which areas it would leave. */
export function ToolStatus({ tool }: { tool: LandTool }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pieces = usePreviewPieces();
  const problem = useEditorState((state) => state.toolResult?.problem);
  const hintKey = tool.type === 'split' ? tool.method : tool.type;
  return (
    <View style={styles.status}>
      {pieces && <PieceAreas pieces={pieces} />}
      {problem && <Banner message={t(`editor.notices.${problem}`)} />}
      {!pieces && !problem && <StatusPill message={t(`editor.tools.hints.${hintKey}`)} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  status: { maxWidth: '100%', pointerEvents: 'none' },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    rowGap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: 22,
    backgroundColor: colors.overlay,
    ...SHADOWS.floating,
  },
  piece: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: {
    width: 12,
    height: 12,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.onOverlay,
  },
}));
