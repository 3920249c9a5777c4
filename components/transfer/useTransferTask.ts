import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {CancelledError} from '../../models/cancellation';
import {Task} from '../../services/common/Task';
import {useServices} from '../generic/hooks/useServices';
import {getTransferErrorText} from './transferText';

export interface TaskStatus {
  /** In [0, 1]. */
  progress: number;
  isCancelling: boolean;
  cancel(): void;
}

interface TransferTask<Input, Result> {
  start(input: Input): void;
  reset(): void;
  /** Null unless the task is running. */
  status: TaskStatus | null;
  result: Result | undefined;
  /** Null after a cancellation too. */
  errorText: string | null;
}

/**
 * Runs one long operation at a time, and cancels it when the component unmounts.
 * Progress shows from the call of `startTask`, so `work` can open the file picker first.
 */
export function useTransferTask<Result, Input = void>(
  work: (startTask: () => Task, input: Input) => Promise<Result>,
): TransferTask<Input, Result> {
  const {t} = useTranslation();
  const {lifecycle} = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  const [isCancelling, setIsCancelling] = useState(false);
  const taskRef = useRef<Task | null>(null);
  useEffect(() => () => taskRef.current?.cancel(), []);

  const {mutate, reset, isPending, data, error} = useMutation({
    mutationFn: (input: Input) => {
      const task = new Task(fraction =>
        lifecycle.runInForeground(() => setProgress(fraction)),
      );
      taskRef.current = task;
      return work(() => {
        setProgress(0);
        return task;
      }, input).finally(() => lifecycle.waitForForeground());
    },
    onSettled: () => {
      taskRef.current = null;
    },
  });
  const cancelTask = (): void => {
    setIsCancelling(true);
    taskRef.current?.cancel();
  };

  return {
    start: input => {
      if (!isPending && !taskRef.current) {
        setProgress(null);
        setIsCancelling(false);
        mutate(input);
      }
    },
    reset,
    status:
      isPending && progress !== null
        ? {progress, isCancelling, cancel: cancelTask}
        : null,
    result: data,
    errorText:
      error && !(error instanceof CancelledError)
        ? getTransferErrorText(t, error)
        : null,
  };
}
