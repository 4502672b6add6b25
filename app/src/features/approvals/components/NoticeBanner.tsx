import { useState } from 'react';

import { NOTICE_LABELS, type Noticed } from '@dispensary/domain';

import { Banner } from '@/components';

import { describeDeadline } from '../describe';
import { NoticeModal } from './NoticeModal';

export function NoticeBanner({ discrepancy }: { discrepancy: Noticed }) {
  const [isOpen, setIsOpen] = useState(false);
  const { cause, dueAt } = discrepancy.notice;
  if (!dueAt) return null;
  return (
    <>
      <Banner
        tone="danger"
        title={NOTICE_LABELS[cause]}
        message={describeDeadline(dueAt)}
        action={{ label: 'Record notice', onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <NoticeModal rows={[discrepancy]} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
