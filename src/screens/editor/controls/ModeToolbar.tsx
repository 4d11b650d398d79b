import Hand from 'lucide-react-native/icons/hand';
import MapPin from 'lucide-react-native/icons/map-pin';
import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Spline from 'lucide-react-native/icons/spline';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useEditor, useEditorState } from '../../../stores/editor/editorContext';
import { EDITOR_MODES } from '../../../stores/editor/editorState';
import { setMode } from '../../../stores/editor/modeActions';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import { RADII } from '../../../theme/tokens';
import { MODE_ROW_HEIGHT } from '../layout';

const MODE_ICONS = {
  pan: Hand,
  polygon: Pentagon,
  polyline: Spline,
  marker: MapPin,
  select: MousePointer2,
};

export function ModeToolbar() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const editor = useEditor();
  const currentMode = useEditorState((state) => state.mode);
  return (
    <View role="radiogroup" accessibilityLabel={t('editor.toolbar')} style={styles.toolbar}>
      {EDITOR_MODES.map((mode) => {
        const Icon = MODE_ICONS[mode];
        const isSelected = mode === currentMode;
        const color = isSelected ? 'onPrimary' : 'textSecondary';
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={t(`editor.modes.${mode}`)}
            onPress={() => setMode(editor, mode)}
            style={[styles.mode, isSelected && styles.selectedMode]}
          >
            <Icon size={22} color={colors[color]} />
            <Text variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {t(`editor.modes.${mode}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: { height: MODE_ROW_HEIGHT, flexDirection: 'row' },
  mode: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: RADII.input,
  },
  selectedMode: { backgroundColor: colors.primary },
}));
