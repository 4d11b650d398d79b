import { useEffect, useState } from 'react';
import type { ProjectDocument } from '../model/projectDocument';
import { useStores } from './StoresProvider';

type DocumentState =
  | { status: 'loading' }
  | { status: 'failed'; retry(): void }
  | { status: 'ready'; document: ProjectDocument };

const LOADING_STATE: DocumentState = { status: 'loading' };

/** Keeps the project open while the component is mounted. Components share one document. */
export function useProjectDocument(projectId: string): DocumentState {
  const { openDocument } = useStores();
  const [attemptCount, setAttemptCount] = useState(0);
  const [state, setState] = useState(LOADING_STATE);

  useEffect(() => {
    let isCurrent = true;
    const handle = openDocument(projectId);
    const retry = () => setAttemptCount((count) => count + 1);
    handle.document.then(
      (document) => isCurrent && setState({ status: 'ready', document }),
      () => isCurrent && setState({ status: 'failed', retry }),
    );
    return () => {
      isCurrent = false;
      handle.release();
      setState(LOADING_STATE);
    };
  }, [openDocument, projectId, attemptCount]);

  return state;
}
