import { toProblem, type Problem } from '@video-stamp/model';
import { useEffect, useState } from 'react';
import { files } from '../platform/files';

type Loan = { uri?: string; problem?: Problem };

/** A URI that shows a stored file for as long as the component is mounted. */
export function useLentUri(path: string): Loan {
  const [loan, setLoan] = useState<Loan>({});
  useEffect(() => {
    const lent = files.lend(path);
    lent.then(setLoan, (error: unknown) => setLoan({ problem: toProblem(error) }));
    return () =>
      void lent.then(
        ({ release }) => release(),
        () => undefined,
      );
  }, [path]);
  return loan;
}
