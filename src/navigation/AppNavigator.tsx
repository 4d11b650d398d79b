import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ToastHost } from '../components/toast';
import { AboutScreen } from '../screens/about/AboutScreen';
import { LicensesScreen } from '../screens/about/LicensesScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { RestoreScreen } from '../screens/backup/RestoreScreen';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { FolderScreen } from '../screens/folder/FolderScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useTheme } from '../theme/theme';
import type { RouteParams } from './routes';
import { useIncomingFiles } from './useIncomingFiles';

const Stack = createNativeStackNavigator<RouteParams>();

/**
 * For the screens that can open above the editor. Android detaches the screen below an opaque one,
 * and react-native-maps then creates its map again without destroying the previous one.
 */
function getAboveEditorOptions(): NativeStackNavigationOptions {
  return { presentation: Platform.OS === 'android' ? 'transparentModal' : 'card' };
}

export function AppNavigator() {
  const { colors, isDark } = useTheme();
  const [isEditorOnTop, setIsEditorOnTop] = useState(false);
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onStateChange={(state) => setIsEditorOnTop(state?.routes[state.index].name === 'Editor')}
    >
      <ScreenStack />
      <ToastHost position={isEditorOnTop ? 'top' : 'bottom'} />
    </NavigationContainer>
  );
}

function ScreenStack() {
  const isMotionReduced = useReducedMotion();
  useIncomingFiles();

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
    >
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Folder" component={FolderScreen} />
      {/* Swipe-back covers the whole screen from iOS 26 and would take over a stroke. */}
      <Stack.Screen name="Editor" component={EditorScreen} options={{ gestureEnabled: false }} />
      <Stack.Group screenOptions={getAboveEditorOptions}>
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Group>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
    </Stack.Navigator>
  );
}
