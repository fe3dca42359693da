import type {ReactElement, ReactNode} from 'react';
import {failureText} from '../../../src/api/client';

type DeskCardProps = {
  title: string;
  hint: string;
  error: Error | null;
  children: ReactNode;
};

const DeskCard = ({
  title,
  hint,
  error,
  children,
}: DeskCardProps): ReactElement => (
  <section className="card" aria-label={title}>
    <header>
      <h2>{title}</h2>
      <span>{hint}</span>
    </header>
    {error && <p role="alert">{failureText(error)}</p>}
    {children}
  </section>
);

export default DeskCard;
