import Layers from 'lucide-react-native/icons/layers';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { ScaleBar } from '../../../components/map/ScaleBar';
import { MAX_ZOOM, MIN_ZOOM } from '../../../geometry/viewport';
import type { MapType } from '../../../model/project';
import { zoomBy } from '../../../stores/editor/cameraActions';
import { useCameraState, useEditor, useEditorState } from '../../../stores/editor/editorContext';
import { showMyLocation } from '../../../stores/editor/locationActions';
import { useLibraryActions } from '../../../stores/libraryStore';
import { useSettings } from '../../../stores/settingsStore';
import { useTheme } from '../../../theme/theme';
import { SIZES } from '../../../theme/tokens';
import { LOGO_HEIGHT, MAP_MARGIN, ROW_GAP } from '../layout';
import { FloatingGroup } from './FloatingGroup';

/** On a shorter screen, one column of buttons would reach the messages below the title. */
const MIN_HEIGHT_FOR_COLUMN = 640;

function LocationButton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const editor = useEditor();
  const isLocating = useEditorState((state) => state.isLocating);
  return isLocating ? (
    <ActivityIndicator
      accessibilityLabel={t('editor.locating')}
      color={colors.primary}
      style={styles.spinner}
    />
  ) : (
    <IconButton
      icon={LocateFixed}
      accessibilityLabel={t('editor.myLocation')}
      onPress={() => void showMyLocation(editor)}
    />
  );
}

function ZoomButtons() {
  const { t } = useTranslation();
  const editor = useEditor();
  const zoom = useCameraState((state) => state.settledViewport.camera.zoom);
  return (
    <FloatingGroup direction="column">
      <IconButton
        icon={Plus}
        accessibilityLabel={t('editor.zoomIn')}
        disabled={zoom >= MAX_ZOOM}
        onPress={() => zoomBy(editor, 1)}
      />
      <IconButton
        icon={Minus}
        accessibilityLabel={t('editor.zoomOut')}
        disabled={zoom <= MIN_ZOOM}
        onPress={() => zoomBy(editor, -1)}
      />
    </FloatingGroup>
  );
}

function MapScale({ mapType }: { mapType: MapType }) {
  const { isDark } = useTheme();
  const viewport = useCameraState((state) => state.settledViewport);
  const lengthUnit = useSettings((settings) => settings.lengthUnit);
  const isOnDarkMap = isDark || mapType === 'satellite';
  return (
    <View style={styles.scale}>
      <ScaleBar viewport={viewport} lengthUnit={lengthUnit} isOnDarkMap={isOnDarkMap} />
    </View>
  );
}

interface MapControlsProps {
  projectId: string;
  mapType: MapType;
  /** The height of the dock, sheet or tool panel below. */
  bottom: number;
}

/** Hidden above a sheet, which leaves the rest of the map to the selection. */
export function MapControls({ projectId, mapType, bottom }: MapControlsProps) {
  const { t } = useTranslation();
  const { setProjectView } = useLibraryActions();
  const hideZoomButtons = useSettings((settings) => settings.hideZoomButtons);
  const isSheetOpen = useEditorState((state) => state.sheet !== null);
  const isToolActive = useEditorState((state) => state.tool !== null);
  const isShortScreen = useWindowDimensions().height < MIN_HEIGHT_FOR_COLUMN;
  const otherMapType = mapType === 'standard' ? 'satellite' : 'standard';
  if (isSheetOpen) {
    return null;
  }
  return (
    <View style={[styles.frame, { bottom }]}>
      <MapScale mapType={mapType} />
      <View style={[styles.buttons, isShortScreen && styles.buttonRow]}>
        {!isToolActive && (
          <FloatingGroup direction={isShortScreen ? 'row' : 'column'}>
            <IconButton
              icon={Layers}
              accessibilityLabel={t(`editor.showMapType.${otherMapType}`)}
              onPress={() => setProjectView(projectId, { mapType: otherMapType })}
            />
            <LocationButton />
          </FloatingGroup>
        )}
        {!hideZoomButtons && <ZoomButtons />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: MAP_MARGIN,
    right: MAP_MARGIN,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  scale: { marginBottom: LOGO_HEIGHT, pointerEvents: 'none' },
  buttons: { marginLeft: 'auto', marginBottom: ROW_GAP, gap: ROW_GAP, pointerEvents: 'box-none' },
  buttonRow: { flexDirection: 'row', alignItems: 'flex-end' },
  spinner: { width: SIZES.touchTarget, height: SIZES.touchTarget },
});
