import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Camera } from '../geometry/types';
import type { ExternalFile } from '../services/files';

export type RouteParams = {
  Home: undefined;
  Folder: { folderId: string };
  Editor: { projectId: string };
  /** `camera` is the centre of the whole screen, without map padding. */
  Export: { projectId: string; camera: Camera };
  /** Adds `file` to the project with `projectId`, or to a new project. */
  Import: { file: ExternalFile; projectId?: string };
  Backup: undefined;
  Restore: { file: ExternalFile };
  Settings: undefined;
  About: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing hook.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends RouteParams {}
  }
}
