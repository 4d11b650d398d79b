import { useEffect, useEffectEvent, useState } from 'react';
import type { TaskOptions } from '../../formats/task';

type FileTaskState<Result> =
  | { status: 'running'; progress: number }
  | { status: 'done'; result: Result }
  | { status: 'failed'; error: unknown; retry(): void };

const INITIAL_STATE = { status: 'running', progress: 0 } as const;

/**
 * Calls `run` for each new `input`, and aborts it on unmount. A null `input` means that the task
 * cannot start yet.
 */
export function useFileTask<Input, Result>(
  input: Input | null,
  run: (input: Input, options: Required<TaskOptions>) => Promise<Result>,
): FileTaskState<Result> {
  const [state, setState] = useState<FileTaskState<Result>>(INITIAL_STATE);
  const [attemptCount, setAttemptCount] = useState(0);
  const startTask = useEffectEvent(run);

  useEffect(() => {
    if (input === null) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    const updateState = (nextState: FileTaskState<Result>) => signal.aborted || setState(nextState);
    const onProgress = (progress: number) => updateState({ status: 'running', progress });
    const retry = () => setAttemptCount((count) => count + 1);
    startTask(input, { signal, onProgress }).then(
      (result) => updateState({ status: 'done', result }),
      (error: unknown) => updateState({ status: 'failed', error, retry }),
    );
    return () => {
      controller.abort();
      setState(INITIAL_STATE);
    };
  }, [input, attemptCount]);

  return state;
}
