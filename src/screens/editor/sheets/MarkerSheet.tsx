import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ColorPicker } from '../../../components/ColorPicker';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast';
import { Touchable } from '../../../components/Touchable';
import type { LatLng } from '../../../geometry/types';
import type { Marker } from '../../../model/marker';
import { useServices } from '../../../services/services';
import { useEditor } from '../../../stores/editor/editorContext';
import { deleteMarker, setMarkerStyle, updateMarker } from '../../../stores/editor/featureActions';
import { useTheme } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';
import { FeatureHeader } from './FeatureHeader';
import { formatCoordinates } from './formatCoordinates';
import { IconPicker } from './IconPicker';
import { NoteField } from './NoteField';
import type { EditorSheetProps } from './SheetHeader';
import { useBufferedValue } from './useBufferedValue';

function CopyableCoordinates({ position }: { position: LatLng }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { system } = useServices();
  const coordinates = formatCoordinates(position);

  function copyCoordinates(): void {
    system.copyText(coordinates);
    showToast({ message: t('editor.coordinatesCopied') });
  }

  return (
    <Touchable
      accessibilityLabel={t('editor.copyCoordinates', { coordinates })}
      hitSlop={SPACING.sm}
      onPress={copyCoordinates}
      style={styles.coordinates}
    >
      <Text variant="control" color="textSecondary">
        {coordinates}
      </Text>
      <Copy size={16} color={colors.textSecondary} />
    </Touchable>
  );
}

export function MarkerSheet({ marker, ...sheetProps }: EditorSheetProps & { marker: Marker }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const { id, color, icon } = marker;
  const title = useBufferedValue(marker.title, (text) =>
    updateMarker(editor, id, { title: text.trim() }),
  );
  const note = useBufferedValue(marker.note, (text) => updateMarker(editor, id, { note: text }));
  return (
    <Sheet {...sheetProps}>
      <FeatureHeader
        name={title}
        note={note}
        onDelete={() => deleteMarker(editor, id)}
        onClose={sheetProps.onClose}
      />
      <CopyableCoordinates position={marker} />
      <NoteField note={note} />
      <Text role="heading" variant="captionStrong" color="textSecondary" style={styles.label}>
        {t('editor.color')}
      </Text>
      <ColorPicker
        layout="grid"
        value={color}
        onChange={(newColor) => setMarkerStyle(editor, id, { color: newColor, icon })}
      />
      <Text role="heading" variant="captionStrong" color="textSecondary" style={styles.label}>
        {t('editor.icon')}
      </Text>
      <IconPicker
        value={icon}
        color={color}
        onChange={(newIcon) => setMarkerStyle(editor, id, { color, icon: newIcon })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  coordinates: {
    alignSelf: 'flex-start',
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: -SPACING.xs,
    marginBottom: SPACING.sm,
  },
  label: { marginTop: SPACING.md, marginBottom: 2 },
});
