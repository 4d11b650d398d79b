import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';
import { StatusBar, View } from 'react-native';
import type { MapType } from '../../model/project';
import { useEditorState } from '../../stores/editor/editorContext';
import { createThemedStyles } from '../../theme/theme';
import { DetachedSegmentDialog } from './controls/DetachedSegmentDialog';
import { Dock } from './controls/Dock';
import { MapControls } from './controls/MapControls';
import { TopControls } from './controls/TopControls';
import { EditorMap } from './map/EditorMap';
import { EditorSheets } from './sheets/EditorSheets';
import { ToolPanel } from './tools/ToolPanel';
import { useLocationTracking } from './useLocationTracking';
import { useMapFrame } from './useMapFrame';
import { useRevealImports } from './useRevealImports';
import { useTileStatus } from './useTileStatus';

interface EditorLayoutProps {
  projectId: string;
  name: string;
  mapType: MapType;
}

/** Memoised, because the project's record changes with every edit and camera move. */
export const EditorLayout = memo(function EditorLayout({
  projectId,
  name,
  mapType,
}: EditorLayoutProps) {
  const styles = useStyles();
  const { frame, panelKey, reportPanelHeight } = useMapFrame();
  const { haveTilesFailed, handleTilesLoad } = useTileStatus();
  const isFocused = useIsFocused();
  const tool = useEditorState((state) => state.tool);
  useLocationTracking();
  useRevealImports();

  return (
    <View style={styles.screen}>
      {isFocused && mapType === 'satellite' && !haveTilesFailed && (
        <StatusBar barStyle="light-content" />
      )}
      <EditorMap
        mapType={mapType}
        padding={frame.padding}
        haveTilesFailed={haveTilesFailed}
        onTilesLoad={handleTilesLoad}
      />
      <MapControls projectId={projectId} mapType={mapType} bottom={frame.padding.bottom} />
      <TopControls name={name} haveTilesFailed={haveTilesFailed} />
      {panelKey === null && <Dock />}
      {tool ? (
        <ToolPanel tool={tool} onHeightChange={reportPanelHeight} />
      ) : (
        <EditorSheets key={panelKey} projectName={name} onHeightChange={reportPanelHeight} />
      )}
      <DetachedSegmentDialog />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}));
