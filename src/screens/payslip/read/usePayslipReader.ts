import { useEffect, useState } from 'react';

import { useServices } from '../../../hooks/useServices';
import { parsePayslips } from '../../../payslip/parser/parsePayslips';
import type { ParsedPayslip } from '../../../payslip/types';
import { PayslipReadError, type PayslipReadErrorCode } from '../../../services/payslipFile/PayslipReadError';
import {
  type PayslipFile,
  type PayslipReadProgress,
  readPayslipFile,
} from '../../../services/payslipFile/readPayslipFile';
import { useAppSelector } from '../../../store/hooks';
import { selectRecords } from '../../../store/selectors';

type FailureCode = Exclude<PayslipReadErrorCode, `password${string}` | 'cancelled'> | 'unexpected';

type ReaderState =
  | { status: 'reading'; progress?: PayslipReadProgress }
  | { status: 'locked'; isPasswordIncorrect: boolean }
  | { status: 'failed'; code: FailureCode }
  | { status: 'read'; payslips: ParsedPayslip[] };

function toErrorState(error: unknown): ReaderState {
  const code = error instanceof PayslipReadError ? error.code : 'unexpected';
  if (code === 'passwordRequired' || code === 'passwordIncorrect') {
    return { status: 'locked', isPasswordIncorrect: code === 'passwordIncorrect' };
  }
  return { status: 'failed', code: code === 'cancelled' ? 'unexpected' : code };
}

/**
 * Reads and parses `file`, and owns it: the file is deleted as soon as it is read or has failed, and on unmount,
 * which also cancels the reading. It is kept only while a password is awaited.
 */
export function usePayslipReader(
  file: PayslipFile,
): [ReaderState, submitPassword: (password: string) => void] {
  const services = useServices();
  // Fixed at mount, since a later change must not read the deleted file again.
  const [{ labelMappings }] = useState(useAppSelector(selectRecords));
  const [state, setState] = useState<ReaderState>({ status: 'reading' });
  // An object, so that submitting the same password again starts another attempt.
  const [attempt, setAttempt] = useState<{ password?: string }>({});

  useEffect(() => {
    const controller = new AbortController();
    const onProgress = (progress: PayslipReadProgress): void => setState({ status: 'reading', progress });
    void readPayslipFile({ file, ...attempt, signal: controller.signal, onProgress }, services)
      .then((pages): ReaderState => {
        const payslips = parsePayslips(pages, labelMappings);
        return payslips.length === 0 ? { status: 'failed', code: 'noText' } : { status: 'read', payslips };
      })
      .catch(toErrorState)
      .then(setState);
    return () => controller.abort();
  }, [file, attempt, labelMappings, services]);

  const isFileNeeded = state.status === 'reading' || state.status === 'locked';
  useEffect(
    () => (isFileNeeded ? () => void services.files.deleteFile(file.uri) : undefined),
    [isFileNeeded, file, services],
  );

  return [
    state,
    (password) => {
      setState({ status: 'reading' });
      setAttempt({ password });
    },
  ];
}
