import type { ReactNode } from 'react';

import { Typography } from './Typography';

interface HeadlineProps {
  title: string;
  message: string;
  variant?: 'title' | 'heading';
}

/** A centred heading and its message. The parent sets the gap between them. */
export function Headline({ title, message, variant = 'title' }: HeadlineProps): ReactNode {
  return (
    <>
      <Typography role="heading" variant={variant} align="center">
        {title}
      </Typography>
      <Typography color="textSecondary" align="center">
        {message}
      </Typography>
    </>
  );
}
