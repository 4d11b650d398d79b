const TIME_SLICE_MS = 50;

export interface TaskOptions {
  /** Aborting makes the operation reject with an error named `AbortError`. */
  signal?: AbortSignal;
  /** `fraction` grows from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Splits a long computation into time slices, between which the UI renders and handles touches. */
export interface Task {
  /** Ends the time slice if it is used up. Rejects after an abort. */
  reportProgress(fraction: number): Promise<void>;
  /** Calls `callback` for each item, and maps the whole list to the task's progress. */
  forEach<Item>(items: readonly Item[], callback: (item: Item) => void): Promise<void>;
  /** Returns a task whose progress maps to the range `start` to `end` of this one. */
  createSubtask(start: number, end: number): Task;
}

export function createTask({ signal, onProgress }: TaskOptions = {}): Task {
  let sliceEndMs = Date.now() + TIME_SLICE_MS;

  function createRangeTask(offset: number, scale: number): Task {
    async function reportProgress(fraction: number): Promise<void> {
      if (Date.now() >= sliceEndMs) {
        onProgress?.(offset + fraction * scale);
        await new Promise<void>((resolve) => setTimeout(resolve, 0));
        sliceEndMs = Date.now() + TIME_SLICE_MS;
      }
      if (signal?.aborted) {
        throw Object.assign(new Error('The task was aborted.'), { name: 'AbortError' });
      }
    }

    return {
      reportProgress,
      async forEach(items, callback) {
        for (let index = 0; index < items.length; index++) {
          callback(items[index]);
          // An `await` per item would cost more than most callbacks.
          if (Date.now() >= sliceEndMs) {
            await reportProgress(index / items.length);
          }
        }
      },
      createSubtask: (start, end) => createRangeTask(offset + start * scale, (end - start) * scale),
    };
  }

  return createRangeTask(0, 1);
}
