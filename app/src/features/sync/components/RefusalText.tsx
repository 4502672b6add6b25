import { Banner } from '@/components';

/** The server's message, beside the control that was refused. */
export function RefusalText({ error }: { error?: { message: string } | null }) {
  return error ? <Banner tone="danger" message={error.message} /> : null;
}
