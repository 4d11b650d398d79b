import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../services/services';

/**
 * Opens the Import screen for each file that another app sends with "Open with". Call it once,
 * inside the navigation container, in the component that renders the navigator.
 */
export function useIncomingFiles(): void {
  const { files } = useServices();
  const navigation = useNavigation();
  useEffect(
    () =>
      // `navigate` would replace the parameters of an import that is still running.
      files.subscribeToIncomingFiles((file) =>
        navigation.dispatch(StackActions.push('Import', { file })),
      ),
    [files, navigation],
  );
}
